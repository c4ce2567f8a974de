"""Answers about who the applicant is."""

import re
from dataclasses import replace

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.career import Achievement, Career
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import cite_role, format_position
from rolelane.ai.drafting.selection import DraftContext, rank_achievements, rank_skills
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    describe_education,
    describe_position,
    introduce_applicant,
    list_examples,
    name_skills,
)
from rolelane.ai.text import tokenize_text

OTHER_TOOL_PATTERN = re.compile(r"framework|tool|technolog|stack|librar")
MAX_LISTED_SKILL_COUNT = 5


def outline_about_yourself(context: DraftContext) -> list[Part]:
    career = context.career
    introduction = introduce_applicant(context)
    if not introduction:
        return []
    achievements = rank_achievements(context, career.achievements or career.projects)
    latest_role = next(iter(career.roles), None)
    latest_work = [item for item in achievements if item.role == latest_role]
    parts: list[Part] = [
        *introduction,
        *list_examples(latest_work[:3], Priority.HIGH, Priority.NORMAL),
    ]
    for role, priority in zip(career.roles[1:], (Priority.NORMAL, Priority.EXTRA), strict=False):
        parts.append(replace(_describe_earlier_role(role, achievements), priority=priority))
    degrees = [degree for degree in describe_education(career)[:1] if degree not in introduction]
    parts += [replace(degree, priority=Priority.NORMAL) for degree in degrees]
    names = _choose_skills(context, list(career.skill_names))
    skills = _outline_skills(context, "My skills include", names, [])
    skills_priority = Priority.EXTRA if achievements else Priority.NORMAL
    return parts + [replace(statement, priority=skills_priority) for statement in skills]


def outline_current_role(context: DraftContext) -> list[Part]:
    career = context.career
    achievements = [item for item in career.achievements if item.role == career.roles[0]]
    if not achievements:
        return []
    ranked = sorted(
        rank_achievements(context, achievements),
        key=lambda item: (item.is_accomplishment, item.clause.is_past),
    )
    examples = list_examples(ranked, Priority.HIGH, Priority.NORMAL, Priority.NORMAL)
    return [describe_position(career.roles[0]), *examples]


def outline_education(context: DraftContext) -> list[Part]:
    return [
        replace(degree, text=degree.text.replace("I hold", "I also hold")) if index else degree
        for index, degree in enumerate(describe_education(context.career))
    ]


def outline_strengths(context: DraftContext) -> list[Part]:
    if context.subject.requirements:
        return []
    names = _choose_skills(context, list(context.career.skill_names))
    return _outline_skills(
        context, "My core skills are", names, _list_demonstrations(context, names)
    )


def outline_tools(context: DraftContext) -> list[Part]:
    if context.subject.requirements:
        return []
    tools = [name for name in context.career.skill_names if _is_tool(context.career, name)]
    if _asks_only_for_languages(context.intent.sentence):
        tools = [name for name in tools if name.lower() in get_words("programming_languages")]
    names = _choose_skills(context, tools)
    return _outline_skills(
        context, "I have experience with", names, _list_demonstrations(context, names)
    )


def _describe_earlier_role(role: WorkEntry, achievements: list[Achievement]) -> Part:
    """Give the best result of `role`, or only its title if it lists routine duties."""
    for achievement in achievements:
        is_notable = achievement.has_quantity or achievement.has_verb_in("creation_verbs")
        if achievement.role == role and is_notable:
            return Example(achievement)
    opening = "I also work" if role.current else "I previously worked"
    return Statement(finish_sentence(f"{opening} {format_position(role)}"), (cite_role(role),))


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
    """Keep the skills that the applicant lists, and the tools that a resume line names."""
    career = context.career
    names = [name for name in names if name in career.listed_skill_names or _is_tool(career, name)]
    return rank_skills(context, names, [])[:MAX_LISTED_SKILL_COUNT]


def _is_tool(career: Career, name: str) -> bool:
    is_name = not career.skill_names[name].split()[-1].islower()
    return is_name and get_words("non_tool_names").isdisjoint(tokenize_text(name))


def _asks_only_for_languages(sentence: str) -> bool:
    return "language" in sentence and not OTHER_TOOL_PATTERN.search(sentence)


def _list_demonstrations(context: DraftContext, names: list[str]) -> list[Achievement]:
    return [item for item in context.career.achievements if any(map(item.shows_skill, names))]
