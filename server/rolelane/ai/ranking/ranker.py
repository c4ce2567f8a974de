"""Orders jobs for an applicant."""

from collections import deque
from collections.abc import Sequence
from dataclasses import dataclass, field
from datetime import date
from enum import IntEnum

from rolelane.ai.applicant import Applicant
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, derive_applicant_facts
from rolelane.ai.ranking.background import Background, derive_background
from rolelane.ai.ranking.candidates import Candidate, RankedMatch
from rolelane.ai.ranking.gaps import Severity, list_gaps
from rolelane.ai.ranking.location_fit import measure_distance_km, requires_relocation
from rolelane.ai.ranking.reasons import describe_relocation, list_reasons
from rolelane.ai.ranking.scoring import (
    count_doubts,
    is_suitable,
    justifies_relocation,
    score_candidate,
)

MATCHES_PER_RUN = 10
# A reason is not repeated within this many rows while the job has another one.
REASON_REPEAT_DISTANCE = 2
# A run without a good match returns this many of the closest jobs.
FALLBACK_MATCH_COUNT = 3
MAX_NEARBY_DOUBT_COUNT = 1
MAX_FALLBACK_DOUBT_COUNT = 2


class Tier(IntEnum):
    NEARBY = 0
    DISTANT = 1
    FALLBACK = 2


@dataclass(frozen=True, order=True)
class Rating:
    """A better match sorts first."""

    tier: Tier
    sort_key: tuple[float, ...]
    doubt_count: int
    candidate: Candidate = field(compare=False)


def rank_matches(
    applicant: Applicant, candidates: Sequence[Candidate], today: date
) -> list[RankedMatch]:
    """Return the best `MATCHES_PER_RUN` of `candidates`, one for each company and title."""
    facts = derive_applicant_facts(applicant, today)
    background = derive_background(applicant, facts, today)
    ratings = sorted(
        filter(None, (_rate_candidate(facts, background, item) for item in candidates))
    )
    matches = []
    recent_reasons: deque[str] = deque(maxlen=REASON_REPEAT_DISTANCE)
    for candidate in _select_candidates(ratings):
        reason = min(list_reasons(facts, background, candidate), key=recent_reasons.count)
        recent_reasons.append(reason)
        prefix = (
            describe_relocation(facts, candidate) if requires_relocation(facts, candidate) else ""
        )
        matches.append(RankedMatch(candidate.job_id, prefix + reason))
    return matches


def _select_candidates(ratings: list[Rating]) -> list[Candidate]:
    """`ratings` is sorted. A fallback takes only the jobs with the fewest doubts."""
    good_ratings = [rating for rating in ratings if rating.tier is not Tier.FALLBACK]
    fallback_ratings = [item for item in ratings if item.doubt_count == ratings[0].doubt_count]
    candidates: dict[tuple[str, str], Candidate] = {}
    for candidate in (rating.candidate for rating in good_ratings or fallback_ratings):
        candidates.setdefault((candidate.company_key, candidate.title_key), candidate)
    return list(candidates.values())[: MATCHES_PER_RUN if good_ratings else FALLBACK_MATCH_COUNT]


def _rate_candidate(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Rating | None:
    """Return None if `candidate` is no match."""
    if not is_suitable(facts, candidate):
        return None
    gaps = list_gaps(facts, background, candidate)
    if sum(gap.severity for gap in gaps) >= Severity.DISQUALIFYING:
        return None
    doubt_count = count_doubts(facts, candidate, gaps)
    if doubt_count > MAX_FALLBACK_DOUBT_COUNT:
        return None
    is_far = requires_relocation(facts, candidate)
    distance_km = measure_distance_km(facts, candidate) if is_far else 0.0
    sort_key = (distance_km, -score_candidate(facts, candidate, gaps))
    if not is_far and doubt_count <= MAX_NEARBY_DOUBT_COUNT:
        return Rating(Tier.NEARBY, sort_key, doubt_count, candidate)
    if doubt_count == 0 and justifies_relocation(facts, background, candidate):
        return Rating(Tier.DISTANT, sort_key, doubt_count, candidate)
    return Rating(Tier.FALLBACK, (doubt_count, *sort_key), doubt_count, candidate)
