"""Answers about experience with a subject. Each example covers the question's whole subject."""

import re

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.facts.usage import remove_training
from rolelane.ai.drafting.follow_ups import asks_for
from rolelane.ai.drafting.grammar.sentences import finish_sentence, join_phrases
from rolelane.ai.drafting.names import cite_role, format_position
from rolelane.ai.drafting.postings.posting import is_same_occupation
from rolelane.ai.drafting.selection import rank_achievements, select_achievements
from rolelane.ai.drafting.subjects import Subject
from rolelane.ai.drafting.terms import build_text_keys, build_title_keys, list_stems
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.work_areas import find_work_areas
from rolelane.ai.drafting.writing.background_answers import outline_about_yourself
from rolelane.ai.drafting.writing.outline import Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import describe_experience, list_examples, name_skills

OCCUPATION_PATTERN = re.compile(
    r"\byour (\w+ )?experience (working )?as an? (?P<title>(\w+ ){0,2}\w+)\W*$"
)
AI_KEY = "concept:ai"
AI_TOOLS_KEY = "concept:ai_tools"
EXAMPLE_PRIORITIES = (Priority.REQUIRED, Priority.NORMAL, Priority.NORMAL)
MAX_RELATED_TOOL_COUNT = 3


def outline_experience(context: DraftContext) -> list[Part]:
    career, subject = context.career, context.subject
    if _asks_about_own_occupation(context):
        return outline_about_yourself(context)
    achievements = [item for item in select_achievements(context) if remove_training(item.line)]
    if context.intent.theme is Theme.EXPERIENCE or achievements:
        achievements += [item for item in _list_area_work(context) if item not in achievements]
    if asks_for(context.intent, "result"):
        achievements = [item for item in achievements if item.has_quantity]
    if not subject.requirements or not achievements:
        return []
    parts: list[Part] = [Statement("Yes.")] if context.intent.theme is Theme.HAS_EXPERIENCE else []
    roles = [role for role in career.roles if subject.is_covered_by(build_title_keys(role.title))]
    tools = _list_named_tools(context, achievements[0])
    if roles:
        parts.append(describe_experience(career, roles, "relevant experience"))
    elif len(achievements) == 1 and (tools or not parts):
        parts += _name_source(context, achievements[0], tools)
    examples = list_examples(achievements, *EXAMPLE_PRIORITIES)
    return [*parts, *examples, *_name_related_tools(context, achievements, tools)]


def outline_ai_use(context: DraftContext) -> list[Part]:
    career = context.career
    achievements = [
        item for item in select_achievements(context) if _shows_ai_use(item, context.subject)
    ]
    examples = list_examples(achievements, *EXAMPLE_PRIORITIES)
    tools = [name for name in career.skill_names if AI_TOOLS_KEY in build_text_keys(name)]
    # A tool's name answers "Which AI tools do you use?", but not "How do you use them?".
    if tools and not examples and "how" not in context.intent.text.split():
        phrase = name_skills(career, tools)
        return [Statement(f"I work with {phrase.text}.", phrase.evidence)]
    if achievements and AI_TOOLS_KEY not in achievements[0].keys:
        return [Statement("I use AI in the products I build.", priority=Priority.HIGH), *examples]
    return [*examples]


def _asks_about_own_occupation(context: DraftContext) -> bool:
    """Recognize "Summarize your experience as a nurse" for a nurse."""
    match = OCCUPATION_PATTERN.search(context.intent.sentence)
    return any(
        is_same_occupation(role.title, match["title"]) for role in context.career.roles[:1] if match
    )


def _list_area_work(context: DraftContext) -> list[Achievement]:
    """Return the lines of a work area whose name is the question's whole subject."""
    question_stems = set(list_stems(context.intent.sentence))

    def is_subject(area: str) -> bool:
        return question_stems.issuperset(list_stems(area)) and context.subject.is_covered_by(
            build_text_keys(area)
        )

    achievements = context.career.main_achievements
    return rank_achievements(
        context, (item for item in achievements if any(map(is_subject, context.work_areas[item])))
    )


def _list_named_tools(context: DraftContext, achievement: Achievement) -> list[str]:
    """Return the tools of `achievement` that are the question's subject."""
    return [
        name
        for name in filter(context.career.is_tool, achievement.skills)
        if context.subject.is_covered_by(build_text_keys(name))
    ]


def _name_source(context: DraftContext, achievement: Achievement, tools: list[str]) -> list[Part]:
    role = achievement.role
    if role is None:
        return []
    names = join_phrases([context.career.skill_names[name] for name in tools])
    opening = f"I've worked with {names}" if tools else "I've gained this experience"
    text = finish_sentence(f"{opening} {format_position(role)}")
    return [Statement(text, (cite_role(role), achievement.line), Priority.HIGH, role=role)]


def _name_related_tools(
    context: DraftContext, achievements: list[Achievement], tools: list[str]
) -> list[Part]:
    """After an answer about Kubernetes, name the applicant's Docker and Terraform."""
    career = context.career
    areas = set(find_work_areas(", ".join(tools), career.families))
    names = [
        name
        for name in filter(career.is_tool, career.established_skill_names)
        if areas.intersection(find_work_areas(name, career.families))
        and not any(item.shows_skill(name) for item in achievements)
    ]
    if not names:
        return []
    related = name_skills(career, names[:MAX_RELATED_TOOL_COUNT])
    text = finish_sentence(f"My related skills include {related.text}")
    return [Statement(text, related.evidence, Priority.NORMAL)]


def _shows_ai_use(achievement: Achievement, subject: Subject) -> bool:
    """An AI feature answers "How do you use AI?", but not "How do you use AI in testing?"."""
    is_feature = achievement.is_accomplishment and subject.is_covered_by({AI_KEY})
    return AI_TOOLS_KEY in achievement.keys or (is_feature and AI_KEY in achievement.keys)
