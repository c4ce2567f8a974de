"""Answers that tell of one piece of work: where it was, what was done and what came of it."""

import re
from dataclasses import replace

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.follow_ups import asks_for
from rolelane.ai.drafting.grammar.outcomes import (
    Outcome,
    find_aim,
    split_method,
    split_purpose,
    split_result,
    split_scale,
    split_second_clause,
)
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import cite_role, format_position
from rolelane.ai.drafting.selection import rank_achievements, select_achievements
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.writing.outline import Ending, Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import choose_phrase, choose_wording, list_examples

CHANGE_PATTERN = re.compile(r"project|shipped")
PROJECT_PATTERN = re.compile(r"\b(project|built|shipped|created)\b")
SINGLE_PATTERN = re.compile(r"\b(single|1|biggest|greatest|highest|most significant)\b")
RECENT_PATTERN = re.compile(r"\b(recent|recently|latest|last)\b")
PLURAL_OBJECT_PATTERN = re.compile(r"\w+( and \w+)? (\d+\+?|multiple|several|numerous) ")
MIN_STORY_WORD_COUNT = 5
FULL_STORY_WORD_COUNT = 15


def outline_proudest_work(context: DraftContext) -> list[Part]:
    stories = _select_stories(context)
    achievements = [item for item in stories if item.is_accomplishment] or [
        item for item in stories if item.clause.is_past and item.has_quantity
    ]
    if PROJECT_PATTERN.search(context.intent.sentence):
        achievements = list(filter(_is_project, achievements)) or achievements
    if asks_for(context.intent, "reason"):
        achievements = list(filter(_has_outcome, achievements))
    if not achievements:
        return []
    first, *others = achievements
    link = "the achievement that stands out most comes from my work"
    if "proud" in context.intent.text:
        link = choose_phrase(context, "I'm especially proud of my work", "I'm proudest of my work")
    story = _tell_story(first, link)
    result = split_result(first.clause)
    if result and asks_for(context.intent, "reason"):
        story = _add_ending(story, result, f"What makes it count for me is that it {result.text}")
    is_complete = story.ending or SINGLE_PATTERN.search(context.intent.sentence)
    second = [] if is_complete else _list_other_role_work(context, first)[:1]
    others = [item for item in others if item not in second]
    return [story, *list_examples(second, Priority.NORMAL), *list_examples(others)]


def outline_something_built(context: DraftContext) -> list[Part]:
    """A change to something that existed is a project or something shipped, but not built."""
    sentence = context.intent.sentence
    projects = list(filter(_is_project, _select_stories(context)))
    if RECENT_PATTERN.search(sentence) and projects:
        latest_role = min((item.role for item in projects), key=[*context.career.roles, None].index)
        projects = [item for item in projects if item.role == latest_role]
    if asks_for(context.intent, "reason"):
        projects = [
            item
            for item in projects
            if find_aim(item.clause) or split_result(item.clause) or split_purpose(item.clause)
        ]
    if asks_for(context.intent, "result"):
        projects.sort(key=lambda item: not item.has_measured_result)
    # "Delivered 11 websites" is no single project.
    projects.sort(key=lambda item: bool(PLURAL_OBJECT_PATTERN.match(item.text)))
    creations = [item for item in projects if item.has_verb_in("creation_verbs")]
    if not CHANGE_PATTERN.search(sentence) or (creations and not RECENT_PATTERN.search(sentence)):
        projects = creations
    if not projects:
        return []
    if asks_for(context.intent, "reason") and find_aim(projects[0].clause):
        return _outline_aim(projects, "my aim in one project")
    link = choose_phrase(context, "a good example is my work", "one example comes from my work")
    return _outline_story(context, projects, link)


def outline_solved_problem(context: DraftContext) -> list[Part]:
    """Prefer a line that names what was wrong. A project is a challenge too."""
    achievements = [item for item in _select_stories(context) if item.clause.is_past]
    achievements = [
        item for item in achievements if not item.has_verb_in("teaching_verbs", "minor_verbs")
    ] or achievements
    noun = "goals" if "goal" in context.intent.sentence else "challenges"
    opening = f"one of the biggest {noun} I took on"
    if improvements := [item for item in achievements if find_aim(item.clause)]:
        return _outline_aim(improvements, opening)
    projects = [item for item in achievements if item.is_project]
    projects = list(filter(_has_outcome, projects)) or projects
    if not projects or asks_for(context.intent, "method"):
        return []
    return _outline_story(context, projects, f"{opening} was")


def outline_example(context: DraftContext) -> list[Part]:
    """A routine duty is no answer to "Describe a time when you…"."""
    achievements = [
        item
        for item in _select_stories(context)
        if context.subject.is_covered_by(item.keys)
        and item.clause.is_past
        and item.is_accomplishment
    ]
    if asks_for(context.intent, "method") or asks_for(context.intent, "reason"):
        achievements = [item for item in achievements if find_aim(item.clause)]
    if not (context.subject.requirements and achievements):
        return []
    if find_aim(achievements[0].clause):
        return _outline_aim(achievements, "one of my goals")
    return _outline_story(context, achievements, "one example comes from my work")


def outline_side_project(context: DraftContext) -> list[Part]:
    projects = [item for item in select_achievements(context) if item.role is None]
    return [*list_examples(projects, Priority.REQUIRED, Priority.NORMAL)]


def outline_additional_information(context: DraftContext) -> list[Part]:
    career = context.career
    accomplishments = [item for item in career.main_achievements if item.is_accomplishment]
    if not accomplishments:
        return []
    results = [item for item in accomplishments if item.has_measured_result]
    first, *others = rank_achievements(context, results if len(results) > 1 else accomplishments)
    link = choose_phrase(
        context, "I'd like to highlight my work", "one thing I'd draw your attention to is my work"
    )
    closing = choose_wording(
        context,
        "I'd be glad to tell you more in an interview",
        "I'm happy to go into more detail, and thank you for considering my application",
    )
    return [
        _tell_story(first, link),
        *list_examples(others),
        Statement(closing, priority=Priority.NORMAL),
    ]


def _select_stories(context: DraftContext) -> list[Achievement]:
    """Return the lines that have each detail that the question asks for."""
    intent, career = context.intent, context.career
    is_other_field = career.families and career.families.isdisjoint(get_words("technical_families"))
    if "technical" in intent.sentence and is_other_field:
        return []
    tools = list(filter(career.is_tool, career.skill_names))
    needs_result, needs_tools = asks_for(intent, "result"), asks_for(intent, "tools")
    return [
        item
        for item in select_achievements(context)
        if len(item.line.split()) >= MIN_STORY_WORD_COUNT
        and not item.is_vague
        and (not needs_result or _has_outcome(item))
        and (any(map(item.shows_skill, tools)) or not needs_tools)
    ]


def _list_other_role_work(context: DraftContext, achievement: Achievement) -> list[Achievement]:
    return [
        item
        for item in select_achievements(context)
        if item.role == achievement.role and item != achievement
    ]


def _has_outcome(achievement: Achievement) -> bool:
    clause = achievement.clause
    return achievement.has_quantity or bool(split_result(clause) or split_purpose(clause))


def _is_project(achievement: Achievement) -> bool:
    return achievement.is_project or bool(
        achievement.clause.is_past and find_aim(achievement.clause)
    )


def _tell_story(achievement: Achievement, link: str) -> Example:
    """Give the method, result, scale or purpose of `achievement` a sentence of its own."""
    story = Example(achievement, link=link)
    if method := split_method(achievement.clause):
        return _add_ending(story, method, f"I did that {method.text}")
    if result := split_result(achievement.clause):
        return _add_ending(story, result, f"That work {result.text}")
    if second := split_second_clause(achievement.clause):
        return _add_ending(story, second, second.text)
    if scale := split_scale(achievement.clause):
        return _add_ending(story, scale, f"What sets it apart for me is its scale: {scale.text}")
    if purpose := split_purpose(achievement.clause):
        return _add_ending(story, purpose, f"The aim was to {purpose.text}")
    return story


def _add_ending(story: Example, outcome: Outcome, ending: str) -> Example:
    return replace(story, ending=Ending(outcome.action, finish_sentence(ending)))


def _outline_story(context: DraftContext, achievements: list[Achievement], link: str) -> list[Part]:
    """Tell the best example. A second one follows if it is related, or if the first is short."""
    first, *others = achievements
    story = _tell_story(first, link)
    areas = set(context.work_areas[first])
    same_role = [item for item in others if item.role == first.role]
    related = [item for item in same_role if areas.intersection(context.work_areas[item])]
    second = (
        related
        if story.ending or len(first.line.split()) >= FULL_STORY_WORD_COUNT
        else related or same_role or _list_other_role_work(context, first) or others
    )[:1]
    remaining = [item for item in others if item not in second]
    return [story, *list_examples(second, Priority.NORMAL), *list_examples(remaining)]


def _outline_aim(achievements: list[Achievement], opening: str) -> list[Part]:
    """Tell the best example as an aim, an action and a result."""
    first, *others = achievements
    aim = find_aim(first.clause)
    if aim is None or first.role is None:
        return []
    sentences = [f"{opening} {format_position(first.role)} was to {aim.text}"]
    if result := split_result(first.clause):
        sentences += [
            f"To get there, {result.action.text}",
            f"That {aim.shorten_result(result.text)}",
        ]
    elif method := split_method(first.clause):
        sentences.append(f"{method.text}, {aim.shorten_result(method.action.text)}")
    text = " ".join(map(finish_sentence, sentences))
    story = Statement(text, (cite_role(first.role), first.line), role=first.role)
    return [story, *list_examples(others)]
