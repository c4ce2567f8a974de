"""How well a job's location suits an applicant."""

from rolelane.ai.levels import is_entry_role, is_flat_role
from rolelane.ai.places import Place
from rolelane.ai.places.keys import (
    REGION_LIMIT_KEY,
    UNKNOWN_PLACE_KEY,
    build_region_key,
)
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.candidates import Candidate

LONG_COMMUTE_SCORE = 0.7
UNKNOWN_REMOTE_SCOPE_SCORE = 0.6
SAME_REGION_SCORE = 0.4
RELOCATION_SCORE = 0.2


def score_location(facts: ApplicantFacts, candidate: Candidate) -> float:
    """Return 0 for a job, remote or not, in a country that the applicant has no tie to."""
    keys = set(candidate.place_keys)
    if not facts.countries:
        return float(candidate.remote)
    if keys & facts.commute_keys:
        return 1.0
    if UNKNOWN_PLACE_KEY in keys:
        names_town = len(keys) > 1
        return UNKNOWN_REMOTE_SCOPE_SCORE if candidate.remote and not names_town else 0.0
    if keys.isdisjoint(facts.remote_keys):
        return 0.0
    is_in_home_region = build_region_key(facts.home or Place()) in keys
    if candidate.remote and (is_in_home_region or REGION_LIMIT_KEY not in keys):
        return 1.0
    if keys & facts.long_commute_keys:
        return LONG_COMMUTE_SCORE
    return SAME_REGION_SCORE if is_in_home_region else RELOCATION_SCORE


def requires_moving(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """False if the applicant's city and region are unknown."""
    has_address = bool(facts.home and (facts.home.city or facts.home.region))
    has_coordinates = bool(facts.home and facts.home.coordinates)
    max_score = SAME_REGION_SCORE if has_coordinates else RELOCATION_SCORE
    return has_address and score_location(facts, candidate) <= max_score


def is_worth_moving_for(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """Few move for an entry role, or leave their region unasked."""
    is_in_home_region = score_location(facts, candidate) >= SAME_REGION_SCORE
    return is_in_home_region and not is_entry_role(facts.main_evidence.role)


def is_distant(facts: ApplicantFacts, candidate: Candidate) -> bool:
    is_long_commute = score_location(facts, candidate) == LONG_COMMUTE_SCORE
    return requires_moving(facts, candidate) or (
        is_long_commute and is_flat_role(facts.main_evidence.role)
    )
