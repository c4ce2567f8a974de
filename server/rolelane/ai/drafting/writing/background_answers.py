"""Answers about who the applicant is."""

import re
from dataclasses import replace

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.area_selection import (
    find_strongest_areas,
    keep_first_areas,
)
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import cite_role, format_position
from rolelane.ai.drafting.selection import (
    rank_achievements,
    rank_skills,
)
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.writing.job_statements import list_core_work
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    describe_education,
    describe_position,
    introduce_applicant,
    list_examples,
    name_skills,
    name_work_areas,
)

OTHER_TOOL_PATTERN = re.compile(r"framework|tool|technolog|stack|librar")
SINGLE_STRENGTH_PATTERN = re.compile(r"\b(strength|superpower|skill)\b")
STRENGTH_COUNT = 3
MAX_LISTED_SKILL_COUNT = 5


def outline_about_yourself(context: DraftContext) -> list[Part]:
    career = context.career
    introduction = introduce_applicant(context)
    if not introduction:
        return []
    achievements = rank_achievements(context, career.achievements or career.projects)
    latest_role = next(iter(career.roles), None)
    # The first line of a role usually states its core duty.
    ordered = dict.fromkeys([*career.achievements[:1], *achievements])
    latest_work = [item for item in ordered if item.role == latest_role]
    parts: list[Part] = [
        *introduction,
        *list_examples(latest_work[:3], Priority.HIGH, Priority.NORMAL),
    ]
    for role, priority in zip(career.roles[1:], (Priority.NORMAL, Priority.EXTRA), strict=False):
        parts.append(replace(_describe_earlier_role(role, achievements), priority=priority))
    degrees = [degree for degree in describe_education(career)[:1] if degree not in introduction]
    parts += [replace(degree, priority=Priority.NORMAL) for degree in degrees]
    names = _choose_skills(context, career.established_skill_names)
    skills = _outline_skills(context, "My skills include", names)[:1]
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
    """Name the kinds of work that the best lines show, or else the listed skills."""
    career = context.career
    if context.subject.requirements:
        return []
    is_singular = bool(SINGLE_STRENGTH_PATTERN.search(context.intent.sentence))
    work = keep_first_areas(find_strongest_areas(context), 1 if is_singular else STRENGTH_COUNT)
    names = [] if is_singular else _choose_skills(context, career.established_skill_names)
    if not work:
        return _outline_core_skills(context, "My core skills are", names)
    areas, lines = name_work_areas(work), list(work.values())
    if len(work) == 1:
        ranked = rank_achievements(context, career.main_achievements)
        lines = [item for item in ranked if areas.text in context.work_areas[item]]
    opening = "My greatest strength is" if is_singular else "I'm strongest in"
    other_names = [name for name in names if career.skill_names[name] not in areas.text]
    closing = _outline_skills(context, "My skills also include", other_names)[:1]
    if "teach" in context.intent.text.split():
        closing = [Statement(f"I'd be glad to share what I know about {next(iter(work))}.")]
    return [
        Statement(finish_sentence(f"{opening} {areas.text}"), areas.evidence),
        *list_examples(lines, Priority.HIGH, Priority.NORMAL, Priority.NORMAL),
        *(replace(part, priority=Priority.NORMAL) for part in closing),
    ]


def outline_tools(context: DraftContext) -> list[Part]:
    career = context.career
    if context.subject.requirements:
        return []
    # Office software is no strength, but it answers this question.
    names = [*career.established_skill_names, *filter(career.has_used_skill, career.skill_names)]
    tools = list(filter(career.is_tool, dict.fromkeys(names)))
    if _asks_only_for_languages(context.intent.sentence):
        tools = [name for name in tools if name.lower() in get_words("programming_languages")]
    return _outline_core_skills(context, "I work with", _choose_skills(context, tools))


def _describe_earlier_role(role: WorkEntry, achievements: list[Achievement]) -> Part:
    """Give the best result of `role`, or only its title if it lists routine duties."""
    for achievement in achievements:
        is_notable = achievement.has_quantity or achievement.has_verb_in("creation_verbs")
        if achievement.role == role and is_notable:
            return Example(achievement)
    opening = "I also work" if role.current else "I previously worked"
    return Statement(finish_sentence(f"{opening} {format_position(role)}"), (cite_role(role),))


def _outline_core_skills(context: DraftContext, opening: str, names: list[str]) -> list[Part]:
    """Add the applicant's best work if no line names one of the skills."""
    parts = _outline_skills(context, opening, names)
    if len(parts) != 1:
        return parts
    return [*parts, *list_core_work(context, [], Priority.HIGH, Priority.NORMAL)]


def _outline_skills(context: DraftContext, opening: str, names: list[str]) -> list[Part]:
    """Name the skills, followed by the lines that show them."""
    if len(names) < 2:
        return []
    career = context.career
    skills = name_skills(career, names)
    lines = [item for item in career.main_achievements if any(map(item.shows_skill, names))]
    return [
        Statement(finish_sentence(f"{opening} {skills.text}"), skills.evidence),
        *list_examples(rank_achievements(context, lines), Priority.HIGH, Priority.NORMAL),
    ]


def _choose_skills(context: DraftContext, names: list[str]) -> list[str]:
    return rank_skills(context, names)[:MAX_LISTED_SKILL_COUNT]


def _asks_only_for_languages(sentence: str) -> bool:
    return "language" in sentence and not OTHER_TOOL_PATTERN.search(sentence)
