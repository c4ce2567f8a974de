"""Orders jobs for an applicant."""

from collections import deque
from collections.abc import Sequence
from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, derive_applicant_facts
from rolelane.ai.ranking.background import Background, derive_background
from rolelane.ai.ranking.candidates import Candidate, RankedMatch
from rolelane.ai.ranking.gaps import Severity, list_gaps
from rolelane.ai.ranking.location_fit import is_worth_moving_for, requires_moving
from rolelane.ai.ranking.reasons import list_reasons
from rolelane.ai.ranking.scoring import (
    count_doubts,
    is_suitable,
    score_candidate,
)

MATCHES_PER_RUN = 10
# A reason is not repeated within this many rows while the job has another one.
REASON_REPEAT_DISTANCE = 2
MOVING_PREFIX = "Outside your area. "


def rank_matches(
    applicant: Applicant, candidates: Sequence[Candidate], today: date
) -> list[RankedMatch]:
    """Return the best `MATCHES_PER_RUN` of `candidates`, one for each company and title.

    Jobs that require moving are returned only if there are no others.
    """
    facts = derive_applicant_facts(applicant, today)
    background = derive_background(applicant, facts, today)
    suitable = _sort_suitable(facts, background, candidates)
    reachable = [candidate for candidate in suitable if not requires_moving(facts, candidate)]
    prefix = "" if reachable else MOVING_PREFIX
    matches: dict[tuple[str, str], RankedMatch] = {}
    recent_reasons: deque[str] = deque(maxlen=REASON_REPEAT_DISTANCE)
    for candidate in reachable or [item for item in suitable if is_worth_moving_for(facts, item)]:
        key = (candidate.company_key, candidate.title_key)
        if key not in matches and len(matches) < MATCHES_PER_RUN:
            reason = min(list_reasons(facts, background, candidate), key=recent_reasons.count)
            recent_reasons.append(reason)
            matches[key] = RankedMatch(candidate.job_id, prefix + reason)
    return list(matches.values())


def _sort_suitable(
    facts: ApplicantFacts, background: Background, candidates: Sequence[Candidate]
) -> list[Candidate]:
    scored_candidates: list[tuple[float, Candidate]] = []
    for candidate in candidates:
        if is_suitable(facts, candidate):
            gaps = list_gaps(facts, background, candidate)
            if count_doubts(facts, candidate, gaps) < Severity.DISQUALIFYING:
                scored_candidates.append((score_candidate(facts, candidate, gaps), candidate))
    return [candidate for _, candidate in sorted(scored_candidates, key=lambda item: -item[0])]
