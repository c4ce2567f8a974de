"""Answers about who the applicant is."""

from dataclasses import replace

from rolelane.ai.drafting.career import Achievement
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
    names = _choose_skills(context, list(career.skill_names))
    skills = _outline_skills(context, "My skills include", names, [])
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
    names = _choose_skills(context, list(context.career.skill_names))
    achievements = _list_demonstrations(context, names) or context.career.achievements
    return _outline_skills(context, "My core skills are", names, achievements)


def outline_tools(context: DraftContext) -> list[Part]:
    if context.subject.requirements:
        return []
    wordings = context.career.skill_names
    tools = [name for name, wording in wordings.items() if not wording.split()[-1].islower()]
    names = _choose_skills(context, tools)
    return _outline_skills(
        context, "I mainly work with", names, _list_demonstrations(context, names)
    )


def _outline_skills(
    context: DraftContext, opening: str, names: list[str], achievements: list[Achievement]
) -> list[Part]:
    if len(names) < 2:
        return []
    skills = name_skills(context.career, names)
    return [
        Statement(finish_sentence(f"{opening} {skills.text}"), skills.evidence),
        *list_examples(rank_achievements(context, achievements), Priority.HIGH, Priority.NORMAL),
    ]


def _choose_skills(context: DraftContext, names: list[str]) -> list[str]:
    """Prefer the skills that the applicant lists to those that a resume line only mentions."""
    listed_names = [name for name in names if name in context.career.listed_skill_names]
    return rank_skills(context, listed_names or names, [])[:MAX_LISTED_SKILL_COUNT]


def _list_demonstrations(context: DraftContext, names: list[str]) -> list[Achievement]:
    return [item for item in context.career.achievements if not set(names).isdisjoint(item.skills)]
