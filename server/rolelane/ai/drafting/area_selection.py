"""Chooses the work areas that a draft names, each with a different line that shows it."""

from collections import Counter
from collections.abc import Mapping

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.selection import rank_achievements, rotate_items, score_achievement
from rolelane.ai.drafting.work_areas import is_general_area

MAX_SCORED_MENTION_COUNT = 4
ACHIEVEMENT_WEIGHT = 0.6
# A line that is this much weaker than the best one is not worth naming an area for.
MAX_SCORE_GAP = 4.0
# Mentoring is part of many jobs, and the point of few.
GENERAL_AREA_SCORE = -3.0


def find_strongest_areas(context: DraftContext) -> dict[str, Achievement]:
    """Return the areas of the applicant's own field, the best shown first."""
    achievements = filter(context.career.is_in_field, context.career.main_achievements)
    line_counts = Counter(area for item in achievements for area in context.work_areas[item])
    return _pair_areas(context, _remove_title_areas(context, line_counts)) or _pair_areas(
        context, line_counts
    )


def find_shared_areas(context: DraftContext) -> dict[str, Achievement]:
    """Return the areas of the job that the applicant has worked in, the best match first."""
    return _pair_areas(context, _remove_title_areas(context, context.job_area_counts))


def _remove_title_areas(context: DraftContext, counts: Counter[str]) -> Counter[str]:
    """That a recruiter has experience in recruiting goes without saying."""
    title_areas = context.job_title_areas if context.holds_job_title else []
    return Counter({area: count for area, count in counts.items() if area not in title_areas})


def keep_first_areas(work: Mapping[str, Achievement], count: int) -> dict[str, Achievement]:
    return dict(list(work.items())[:count])


def _pair_areas(context: DraftContext, mention_counts: Counter[str]) -> dict[str, Achievement]:
    achievements = rank_achievements(context, context.career.main_achievements)
    item_scores = {
        item: ACHIEVEMENT_WEIGHT * score_achievement(context, item) for item in achievements
    }
    minimum_score = max(item_scores.values(), default=0) - MAX_SCORE_GAP
    scores = {}
    for item, item_score in item_scores.items():
        area = context.find_main_area(item)
        if area in mention_counts and item_score >= minimum_score and not item.is_minor:
            scores[area, item] = (
                item_score
                + min(mention_counts[area], MAX_SCORED_MENTION_COUNT)
                + GENERAL_AREA_SCORE * is_general_area(area)
            )
    work: dict[str, Achievement] = {}
    for area, item in sorted(scores, key=lambda pair: -scores[pair]):
        if item not in work.values():
            work.setdefault(area, item)
    return dict(rotate_items(list(work.items()), context.variant))
