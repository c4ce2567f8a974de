"""Orders jobs for an applicant."""

from collections import deque
from collections.abc import Sequence
from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, derive_applicant_facts
from rolelane.ai.ranking.background import Background, derive_background
from rolelane.ai.ranking.candidates import Candidate, RankedMatch
from rolelane.ai.ranking.gaps import Severity, list_gaps
from rolelane.ai.ranking.location_fit import measure_distance_km, requires_moving
from rolelane.ai.ranking.reasons import describe_move, list_reasons
from rolelane.ai.ranking.scoring import (
    count_doubts,
    is_own_role,
    is_suitable,
    is_worth_moving_for,
    score_candidate,
)

MATCHES_PER_RUN = 10
# A reason is not repeated within this many rows while the job has another one.
REASON_REPEAT_DISTANCE = 2
# The order of a run: whether a job requires moving, and the most doubts that it may have.
TIERS = ((False, 1), (True, 0), (False, 2), (True, 1))


def rank_matches(
    applicant: Applicant, candidates: Sequence[Candidate], today: date
) -> list[RankedMatch]:
    """Return the best `MATCHES_PER_RUN` of `candidates`, one for each company and title."""
    facts = derive_applicant_facts(applicant, today)
    background = derive_background(applicant, facts, today)
    sort_keys = {
        candidate.job_id: sort_key
        for candidate in candidates
        if (sort_key := _build_sort_key(facts, background, candidate))
    }
    suitable = [candidate for candidate in candidates if candidate.job_id in sort_keys]
    matches: dict[tuple[str, str], RankedMatch] = {}
    recent_reasons: deque[str] = deque(maxlen=REASON_REPEAT_DISTANCE)
    for candidate in sorted(suitable, key=lambda item: sort_keys[item.job_id]):
        key = (candidate.company_key, candidate.title_key)
        if key not in matches and len(matches) < MATCHES_PER_RUN:
            reason = min(list_reasons(facts, background, candidate), key=recent_reasons.count)
            recent_reasons.append(reason)
            prefix = describe_move(facts, candidate) if requires_moving(facts, candidate) else ""
            matches[key] = RankedMatch(candidate.job_id, prefix + reason)
    return list(matches.values())


def _build_sort_key(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> tuple[int, float] | None:
    """Return None if `candidate` is no match. Only the first tier takes a related role."""
    if not is_suitable(facts, candidate):
        return None
    gaps = list_gaps(facts, background, candidate)
    if sum(gap.severity for gap in gaps) >= Severity.DISQUALIFYING:
        return None
    doubt_count = count_doubts(facts, candidate, gaps)
    is_far = requires_moving(facts, candidate)
    if is_far and not is_worth_moving_for(facts, candidate, gaps):
        return None
    tiers = TIERS if is_own_role(facts, candidate) else TIERS[:1]
    for tier_index, (is_far_tier, max_doubt_count) in enumerate(tiers):
        if is_far is is_far_tier and doubt_count <= max_doubt_count:
            if is_far:
                return tier_index, measure_distance_km(facts, candidate)
            return tier_index, -score_candidate(facts, candidate, gaps)
    return None
