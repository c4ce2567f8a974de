"""Answers about who the applicant is."""

from dataclasses import replace

from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import cite_role, format_position
from rolelane.ai.drafting.selection import DraftContext, rank_achievements, rank_skills
from rolelane.ai.drafting.writing.outline import Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    describe_education,
    describe_position,
    introduce_applicant,
    list_examples,
    name_skills,
)

MAX_LISTED_SKILL_COUNT = 5


def outline_about_yourself(context: DraftContext) -> list[Part]:
    career = context.career
    parts: list[Part] = [*introduce_applicant(context)]
    if not parts:
        return []
    achievements = rank_achievements(context, career.achievements or career.projects)
    latest_role = next(iter(career.roles), None)
    parts += list_examples(
        [item for item in achievements if item.role == latest_role][:3], Priority.HIGH
    )
    priorities = (Priority.NORMAL, Priority.EXTRA)
    for role, priority in zip(career.roles[1:], priorities, strict=False):
        examples = list_examples([item for item in achievements if item.role == role][:1], priority)
        text = finish_sentence(f"I have also worked {format_position(role)}")
        parts += examples or [Statement(text, (cite_role(role),), priority)]
    if career.roles:
        parts += [
            replace(degree, priority=Priority.NORMAL) for degree in describe_education(career)[:1]
        ]
    skills_priority = Priority.EXTRA if achievements else Priority.NORMAL
    skills = _state_skills(context, "My skills include", list(career.skill_names))
    return parts + [replace(statement, priority=skills_priority) for statement in skills]


def outline_current_role(context: DraftContext) -> list[Part]:
    career = context.career
    achievements = [item for item in career.achievements if item.role == career.roles[0]]
    if not achievements:
        return []
    ranked = rank_achievements(context, achievements)
    examples = list_examples(ranked, Priority.HIGH, Priority.NORMAL, Priority.NORMAL)
    return [describe_position(career.roles[0]), *examples]


def outline_education(context: DraftContext) -> list[Part]:
    return list(describe_education(context.career))


def outline_strengths(context: DraftContext) -> list[Part]:
    return _outline_skills(context, "My core skills are", list(context.career.skill_names))


def outline_tools(context: DraftContext) -> list[Part]:
    if context.subject.requirements:
        return []
    tools = [
        name
        for name, wording in context.career.skill_names.items()
        if not wording.split()[-1].islower()
    ]
    return _outline_skills(context, "I mainly work with", tools)


def _outline_skills(context: DraftContext, opening: str, names: list[str]) -> list[Part]:
    statements = _state_skills(context, opening, names)
    if not statements:
        return []
    listed_names = set(rank_skills(context, names, [])[:MAX_LISTED_SKILL_COUNT])
    achievements = context.career.achievements
    demonstrations = [item for item in achievements if listed_names.intersection(item.skills)]
    ranked = rank_achievements(context, demonstrations or achievements)
    return [*statements, *list_examples(ranked, Priority.HIGH, Priority.NORMAL)]


def _state_skills(context: DraftContext, opening: str, names: list[str]) -> list[Statement]:
    if len(names) < 2:
        return []
    skills, evidence = name_skills(
        context.career, rank_skills(context, names, [])[:MAX_LISTED_SKILL_COUNT]
    )
    return [Statement(finish_sentence(f"{opening} {skills}"), evidence)]
