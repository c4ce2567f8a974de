"""Chooses the achievements and skills that suit one question and one job."""

from collections.abc import Iterable
from typing import TypeVar

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.request import Draft
from rolelane.ai.drafting.terms import find_content_stems
from rolelane.ai.drafting.themes import Theme

SHARED_SKILL_SCORE = 1.0
SECOND_SHARED_SKILL_SCORE = 0.5
SHARED_WORDS_SCORE = 3.0
MEASURED_RESULT_SCORE = 2.0
QUANTITY_SCORE = 1.0
OWNERSHIP_SCORE = 1.0
MINOR_PART_SCORE = -1.5
SAME_OCCUPATION_SCORE = 1.5
EARLIER_ROLE_SCORE = -1.0
VAGUE_LINE_SCORE = -3.0
SHORT_LINE_SCORE = -1.5
SHORT_LINE_WORD_COUNT = 5
# At most this is added at random, so that different questions draw on different good lines.
VARIETY_SCORE = 2.5
MAX_HASH = 255
# A reworded sentence still shares most of its words with its source.
MIN_REPEATED_WORD_RATIO = 0.8

Item = TypeVar("Item")


def select_achievements(context: DraftContext) -> list[Achievement]:
    """Return the lines that cover the question's subject, best first."""
    achievements = [*context.career.achievements, *context.career.projects]
    return rank_achievements(
        context,
        (item for item in achievements if context.subject.is_covered_by(item.keys_with_title)),
    )


def rank_achievements(
    context: DraftContext, achievements: Iterable[Achievement]
) -> list[Achievement]:
    """Order `achievements` best first. Those in the form's other drafts count only if all are."""
    ranked = sorted(achievements, key=lambda item: -score_achievement(context, item))
    other_stems = [find_content_stems(text) for text in context.other_drafts]
    ranked = [item for item in ranked if not _is_repeated(item, other_stems)] or ranked
    return rotate_items(ranked, context.variant)


def has_new_example(context: DraftContext, draft: Draft, earlier_text: str) -> bool:
    """Return whether `draft` rests on a resume line that `earlier_text` lacks."""
    earlier_stems = [find_content_stems(earlier_text)]
    return any(
        item.line in draft.evidence and not _is_repeated(item, earlier_stems)
        for item in [*context.career.achievements, *context.career.projects]
    )


def rotate_items(items: list[Item], offset: int) -> list[Item]:
    start = offset % len(items) if items else 0
    return items[start:] + items[:start]


def rank_skills(context: DraftContext, names: Iterable[str]) -> list[str]:
    """Put a skill of the job's title first, then those that a line shows, listed ones first."""
    achievements = context.career.main_achievements

    def build_sort_key(name: str) -> tuple[bool, bool, bool, int]:
        is_in_title = name.lower() in context.posting.job.title.lower().split()
        is_listed = name in context.career.listed_skill_names
        line_count = sum(item.shows_skill(name) for item in achievements)
        return is_in_title, line_count > 0, is_listed, line_count

    return sorted(names, key=build_sort_key, reverse=True)


def score_achievement(context: DraftContext, achievement: Achievement) -> float:
    score = _score_significance(context, achievement)
    # The applicant's best work depends on neither the posting nor the question's wording.
    if context.intent.theme in (Theme.PROUDEST_WORK, Theme.STRENGTHS):
        return score
    score += _score_posting_overlap(context, achievement)
    if context.intent.theme is Theme.SOMETHING_BUILT and "most" in context.intent.sentence.split():
        return score
    return score + VARIETY_SCORE * context.hash_text(achievement.line) / MAX_HASH


def _score_significance(context: DraftContext, achievement: Achievement) -> float:
    roles = context.career.roles
    is_owner = achievement.has_verb_in("creation_verbs", "change_verbs", "leadership_verbs")
    is_minor = (
        achievement.has_verb_in("minor_verbs", "routine_verbs") or not achievement.clause.verb
    )
    return (
        MEASURED_RESULT_SCORE * achievement.has_measured_result
        + QUANTITY_SCORE * achievement.has_quantity
        + OWNERSHIP_SCORE * is_owner
        + MINOR_PART_SCORE * is_minor
        + SHORT_LINE_SCORE * (len(achievement.line.split()) <= SHORT_LINE_WORD_COUNT)
        + VAGUE_LINE_SCORE * achievement.is_vague
        + SAME_OCCUPATION_SCORE * (achievement.role in context.similar_roles)
        + EARLIER_ROLE_SCORE * (roles.index(achievement.role) if achievement.role else len(roles))
    )


def _score_posting_overlap(context: DraftContext, achievement: Achievement) -> float:
    stems = achievement.content_stems
    shared_skill_count = sum(map(achievement.shows_skill, context.shared_skills))
    return (
        SHARED_SKILL_SCORE * (shared_skill_count > 0)
        + SECOND_SHARED_SKILL_SCORE * (shared_skill_count > 1)
        + SHARED_WORDS_SCORE * len(stems & context.posting.content_stems) / (len(stems) + 2)
    )


def _is_repeated(achievement: Achievement, other_stems: list[set[str]]) -> bool:
    stems = achievement.content_stems
    return any(len(stems & other) >= MIN_REPEATED_WORD_RATIO * len(stems) for other in other_stems)
