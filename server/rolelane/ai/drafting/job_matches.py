"""Pairs what a job involves with the resume lines that show the same kind of work."""

from dataclasses import dataclass

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.area_selection import (
    ACHIEVEMENT_WEIGHT,
    GENERAL_AREA_SCORE,
)
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.postings.duties import Duty
from rolelane.ai.drafting.selection import rank_achievements, rotate_items, score_achievement
from rolelane.ai.drafting.terms import find_specific_stems
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.work_areas import find_work_areas, is_general_area

SHARED_AREA_SCORE = 2.0
MAIN_AREA_SCORE = 1.0
SHARED_WORD_SCORE = 1.0
UNSHARED_WORD_SCORE = -0.2
# The longer a duty is, the more of it a line can fail to show.
DUTY_LENGTH_SCORE = -0.05
# A pair below this is about different work that happens to share a phrase.
MIN_SIMILARITY = 2.38
MIN_CLOSE_SIMILARITY = 3.5
EXPLICIT_DUTY_SCORE = 1.0
MIN_SHARED_WORD_COUNT = 2
# With fewer other lines, one such as "Assisted customers" is the applicant's main work.
MIN_OWN_WORK_COUNT = 3
OPENING_WORD_COUNT = 5


@dataclass(frozen=True)
class DutyMatch:
    """`area` is "" if the duty and the achievement only share words."""

    duty: Duty
    achievement: Achievement
    area: str
    similarity: float

    @property
    def is_close(self) -> bool:
        return self.similarity >= MIN_CLOSE_SIMILARITY


def match_duties(context: DraftContext) -> list[DutyMatch]:
    """Return the best match, then the other close ones. No line, duty or area occurs twice."""
    achievements = rank_achievements(context, context.career.main_achievements)
    own_work = [item for item in achievements if not item.is_minor]
    if len(own_work) >= MIN_OWN_WORK_COUNT:
        achievements = own_work
    scores = {item: ACHIEVEMENT_WEIGHT * score_achievement(context, item) for item in achievements}
    candidates = [
        match
        for duty in _list_citable_duties(context)
        for match in _match_duty(context, duty, achievements)
    ]

    def score_match(match: DutyMatch) -> float:
        return (
            match.similarity
            + scores[match.achievement]
            + EXPLICIT_DUTY_SCORE * match.duty.is_explicit
            + GENERAL_AREA_SCORE * is_general_area(match.area)
        )

    matches: list[DutyMatch] = []
    for candidate in sorted(candidates, key=score_match, reverse=True):
        is_convincing = candidate.is_close or all(is_general_area(match.area) for match in matches)
        if is_convincing and not any(_is_overlapping(candidate, match) for match in matches):
            matches.append(candidate)
    return rotate_items(matches, context.variant)


def _is_overlapping(match: DutyMatch, other: DutyMatch) -> bool:
    is_same_area = bool(match.area) and match.area == other.area
    return (
        is_same_area or match.achievement == other.achievement or match.duty.text == other.duty.text
    )


def _match_duty(
    context: DraftContext, duty: Duty, achievements: list[Achievement]
) -> list[DutyMatch]:
    title = context.posting.job.title
    title_areas = context.job_title_areas
    # For a Frontend Engineer, "improve website performance" is about performance.
    duty_areas = sorted(find_work_areas(duty.text, context.job_families), key=title_areas.count)
    duty_stems = duty.specific_stems - find_specific_stems(f"{title} {duty.verb}")
    matches = []
    for achievement in achievements:
        if duty.verb in get_words("leadership_verbs") and achievement.has_verb_in("minor_verbs"):
            continue
        line_areas = context.work_areas[achievement]
        area = next((area for area in duty_areas if area in line_areas), "")
        shared_word_count = len(duty_stems & achievement.content_stems)
        is_main_area = duty_areas[:1] == line_areas[:1] == [area]
        is_same_subject = is_main_area and (area not in title_areas or shared_word_count)
        if not is_same_subject and shared_word_count < MIN_SHARED_WORD_COUNT:
            continue
        similarity = (
            SHARED_AREA_SCORE * bool(area)
            + MAIN_AREA_SCORE * is_main_area
            + SHARED_WORD_SCORE * shared_word_count
            + UNSHARED_WORD_SCORE * len(duty.specific_stems - achievement.content_stems)
            + DUTY_LENGTH_SCORE * len(duty.text.split())
        )
        # A long duty names several things, and a line must match it closely.
        if similarity >= (MIN_CLOSE_SIMILARITY if duty.is_compound else MIN_SIMILARITY):
            matches.append(DutyMatch(duty, achievement, area, similarity))
    return matches


def _list_citable_duties(context: DraftContext) -> list[Duty]:
    """To cite "write Go and Rust services" would suggest that the applicant has used both."""
    other_text = " ".join(context.other_drafts)
    applicant_text = " ".join(item.line for item in context.career.achievements)
    return [
        duty
        for duty in context.posting.duties
        if all(map(context.career.has_used_skill, duty.tools))
        and all(name in applicant_text for name in duty.names)
        and duty.specific_stems
        and _names_work(context, duty)
        and duty.text not in other_text
    ]


def _names_work(context: DraftContext, duty: Duty) -> bool:
    """Tell "provide wound care" from "provide updates on the status of wound care"."""
    opening = " ".join(duty.text.split()[:OPENING_WORD_COUNT])
    is_light = duty.verb in get_words("light_duty_verbs")
    return not is_light or bool(find_work_areas(opening, context.job_families))
