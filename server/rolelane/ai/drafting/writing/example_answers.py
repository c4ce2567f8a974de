"""Answers that consist of examples. The first example covers the question's whole subject."""

import re
from collections.abc import Callable

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.facts.usage import remove_training
from rolelane.ai.drafting.names import format_position, format_workplace
from rolelane.ai.drafting.selection import DraftContext, rank_achievements
from rolelane.ai.drafting.subjects import Subject
from rolelane.ai.drafting.terms import build_text_keys, build_title_keys, list_topic_keys
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    describe_experience,
    list_examples,
    name_skills,
)

AI_KEY = "concept:ai"
AI_TOOLS_KEY = "concept:ai_tools"
MIN_PROJECT_WORD_COUNT = 5
WHY_PATTERN = re.compile(r"\bwhy\W*$")
RECENT_PATTERN = re.compile(r"\b(recent|recently|latest|last)\b")
CHANGE_PATTERN = re.compile(r"project|shipped")
PROJECT_PATTERN = re.compile(r"\b(project|built|shipped|created)\b")


def outline_proudest_work(context: DraftContext) -> list[Part]:
    asks_for_project = PROJECT_PATTERN.search(context.intent.sentence)
    achievements = (
        _select_achievements(context, lambda item: item.is_project) if asks_for_project else []
    )
    achievements = achievements or _select_achievements(
        context, lambda item: item.is_accomplishment
    )
    opening = "a highlight of my career is"
    if "proud" in context.intent.text:
        opening = "I'm especially proud of"
        if not achievements and not asks_for_project:
            achievements = _select_achievements(context, lambda item: item.has_quantity)
    parts = _outline_one_example(context, achievements, opening)
    if parts and WHY_PATTERN.search(context.intent.text) and achievements[0].has_measured_result:
        reason = "I chose it because it made a measurable difference."
        parts.insert(1, Statement(reason, priority=Priority.HIGH, role=achievements[0].role))
    return parts


def outline_something_built(context: DraftContext) -> list[Part]:
    """A change to something that existed is a project or something shipped, but not built."""
    sentence = context.intent.sentence
    projects = _select_achievements(
        context, lambda item: item.is_project and item.has_verb_in("creation_verbs")
    )
    if CHANGE_PATTERN.search(sentence) and (not projects or RECENT_PATTERN.search(sentence)):
        projects = _select_achievements(context, lambda item: item.is_project)
    described = [item for item in projects if len(item.line.split()) >= MIN_PROJECT_WORD_COUNT]
    return _outline_one_example(context, described)


def outline_solved_problem(context: DraftContext) -> list[Part]:
    achievements = _select_achievements(context, _is_improvement)
    return _outline_one_example(context, achievements, "one example comes from")


def outline_example(context: DraftContext) -> list[Part]:
    if not context.subject.requirements:
        return []
    achievements = _select_achievements(
        context, lambda item: context.subject.is_covered_by(item.keys)
    )
    return _outline_one_example(context, achievements, "one example comes from")


def outline_side_project(context: DraftContext) -> list[Part]:
    projects = _select_achievements(context, lambda item: item.role is None)
    return [*list_examples(projects, Priority.REQUIRED, Priority.NORMAL)]


def outline_experience(context: DraftContext) -> list[Part]:
    career, subject = context.career, context.subject
    achievements = _select_achievements(context, lambda item: bool(remove_training(item.line)))
    if not subject.requirements or not achievements:
        return []
    parts: list[Part] = [Statement("Yes.")] if context.intent.theme is Theme.HAS_EXPERIENCE else []
    roles = [role for role in career.roles if subject.is_covered_by(build_title_keys(role.title))]
    if roles:
        parts.append(describe_experience(career, roles, "relevant experience"))
    return [*parts, *list_examples(achievements, Priority.REQUIRED, Priority.NORMAL)]


def outline_ai_use(context: DraftContext) -> list[Part]:
    career = context.career
    achievements = _select_achievements(context, lambda item: _shows_ai_use(item, context.subject))
    examples = list_examples(achievements, Priority.REQUIRED, Priority.NORMAL)
    tools = [name for name in career.skill_names if AI_TOOLS_KEY in build_text_keys(name)]
    if tools:
        phrase = name_skills(career, tools)
        return [Statement(f"I work with {phrase.text}.", phrase.evidence), *examples]
    if any(item.is_project for item in achievements[:2]):
        return [Statement("I use AI in the things I build.", priority=Priority.HIGH), *examples]
    return [*examples]


def outline_additional_information(context: DraftContext) -> list[Part]:
    accomplishments = [item for item in context.career.achievements if item.is_accomplishment]
    achievements = rank_achievements(context, accomplishments)
    if not achievements:
        return []
    first, *others = achievements
    workplace = format_workplace(first.role) if first.role else ""
    return [
        Example(first, lead_in=f"I'd like to highlight my work {workplace}, where"),
        *list_examples(others),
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


def _outline_one_example(
    context: DraftContext, achievements: list[Achievement], opening: str = ""
) -> list[Part]:
    """Give the best example, and related work from the same role."""
    if not achievements:
        return []
    first, *others = achievements
    lead_in = ""
    if opening and first.role:
        lead_in = f"{opening} my work {format_position(first.role)}, where"
    related = [item for item in others if _is_related(item, first)][:1]
    unrelated = [item for item in others if item not in related]
    return [
        Example(first, lead_in=lead_in),
        *list_examples(related, Priority.NORMAL),
        *sorted(list_examples(unrelated), key=lambda example: example.role != first.role),
    ]


def _is_related(achievement: Achievement, other: Achievement) -> bool:
    return achievement.role == other.role and bool(list_topic_keys(achievement.keys & other.keys))


def _is_improvement(achievement: Achievement) -> bool:
    is_change = achievement.has_verb_in("change_verbs", "result_verbs")
    return achievement.clause.is_past and is_change and achievement.has_measured_result


def _shows_ai_use(achievement: Achievement, subject: Subject) -> bool:
    """An AI feature answers "How do you use AI?", but not "How do you use AI in testing?"."""
    is_feature = achievement.is_accomplishment and subject.is_covered_by({AI_KEY})
    return AI_TOOLS_KEY in achievement.keys or (is_feature and AI_KEY in achievement.keys)
