"""Answers that consist of examples. The first example covers the question's whole subject."""

import re
from collections.abc import Callable

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.names import format_position, format_workplace
from rolelane.ai.drafting.selection import DraftContext, rank_achievements
from rolelane.ai.drafting.subjects import build_title_keys, parse_subject
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    choose_wording,
    describe_experience,
    list_examples,
)

WHY_PATTERN = re.compile(r"\bwhy\W*$")
RECENT_PATTERN = re.compile(r"\b(recent|recently|latest|last)\b")
PROJECT_PATTERN = re.compile(r"\b(project|built|shipped|created)\b")


def outline_proudest_work(context: DraftContext) -> list[Part]:
    asks_for_project = PROJECT_PATTERN.search(context.intent.sentence)
    achievements = _select_achievements(context, _is_project) if asks_for_project else []
    achievements = achievements or _select_achievements(context, _is_accomplishment)
    if not achievements:
        return []
    noun = "project" if asks_for_project and _is_project(achievements[0]) else "achievement"
    opening = (
        f"one {noun} I'm proud of"
        if "proud" in context.intent.text
        else f"one {noun} that stands out"
    )
    parts = _outline_one_example(achievements, opening)
    if WHY_PATTERN.search(context.intent.text) and achievements[0].has_measured_result:
        parts.insert(
            1,
            Statement(
                "I chose it because it made a measurable difference.", priority=Priority.HIGH
            ),
        )
    return parts


def outline_something_built(context: DraftContext) -> list[Part]:
    return _outline_one_example(_select_achievements(context, _is_project))


def outline_solved_problem(context: DraftContext) -> list[Part]:
    achievements = _select_achievements(context, _is_improvement)
    return _outline_one_example(achievements, "one example")


def outline_example(context: DraftContext) -> list[Part]:
    if not context.subject.requirements:
        return []
    achievements = _select_achievements(
        context, lambda item: context.subject.is_covered_by(item.keys)
    )
    return _outline_one_example(achievements, "one example")


def outline_side_project(context: DraftContext) -> list[Part]:
    ignored_words = get_words(
        "function_words", "experience_words", "generic_words", "side_project_words"
    )
    subject = parse_subject(context.intent.sentence, ignored_words)
    projects = [item for item in context.career.projects if subject.is_covered_by(item.keys)]
    return [
        *list_examples(rank_achievements(context, projects), Priority.REQUIRED, Priority.NORMAL)
    ]


def outline_experience(context: DraftContext) -> list[Part]:
    career, subject = context.career, context.subject
    achievements = _select_achievements(context, lambda _: True)
    if not subject.requirements or not achievements:
        return []
    parts: list[Part] = [Statement("Yes.")] if context.intent.theme is Theme.HAS_EXPERIENCE else []
    if roles := [
        role for role in career.roles if subject.is_covered_by(build_title_keys(role.title))
    ]:
        parts.append(describe_experience(career, roles, "experience in this field"))
    return [*parts, *list_examples(achievements, Priority.REQUIRED, Priority.HIGH, Priority.NORMAL)]


def outline_additional_information(context: DraftContext) -> list[Part]:
    achievements = rank_achievements(
        context, filter(_is_accomplishment, context.career.achievements)
    )
    if not achievements:
        return []
    first, *others = achievements
    workplace = format_workplace(first.role) if first.role else ""
    closing = choose_wording(
        context,
        "I'd be glad to go into more detail when we talk",
        "I'm happy to share more about this work",
    )
    return [
        Example(first, lead_in=f"I'd like to highlight my work {workplace}, where"),
        *list_examples(others),
        Statement(closing, priority=Priority.NORMAL),
    ]


def _select_achievements(
    context: DraftContext, is_suitable: Callable[[Achievement], bool]
) -> list[Achievement]:
    achievements = [
        item
        for item in [*context.career.achievements, *context.career.projects]
        if is_suitable(item) and context.subject.is_covered_by(item.keys_with_title)
    ]
    if RECENT_PATTERN.search(context.intent.sentence):
        achievements = [item for item in achievements if item.role == achievements[0].role]
    return rank_achievements(context, achievements)


def _outline_one_example(achievements: list[Achievement], opening: str = "") -> list[Part]:
    if not achievements:
        return []
    first, *others = achievements
    lead_in = (
        f"{opening} comes from my work {format_position(first.role)}, where"
        if opening and first.role
        else ""
    )
    further_examples = sorted(list_examples(others), key=lambda example: example.role != first.role)
    return [Example(first, lead_in=lead_in), *further_examples]


def _is_project(achievement: Achievement) -> bool:
    return achievement.clause.is_past and achievement.has_verb_in("creation_verbs", "change_verbs")


def _is_improvement(achievement: Achievement) -> bool:
    is_change = achievement.has_verb_in("change_verbs", "result_verbs")
    return achievement.clause.is_past and is_change and achievement.has_measured_result


def _is_accomplishment(achievement: Achievement) -> bool:
    is_notable = achievement.has_quantity or achievement.has_verb_in("result_verbs")
    return is_notable or _is_project(achievement)
