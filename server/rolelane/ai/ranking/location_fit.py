"""How well a job's location suits an applicant."""

import math

from rolelane.ai.places import Place
from rolelane.ai.places.keys import (
    KM_PER_DEGREE,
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
SAME_REGION_DISTANCE_KM = 150.0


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
    shares_region = is_in_home_region(facts, candidate)
    if candidate.remote and (shares_region or REGION_LIMIT_KEY not in keys):
        return 1.0
    if keys & facts.long_commute_keys:
        return LONG_COMMUTE_SCORE
    return SAME_REGION_SCORE if shares_region else RELOCATION_SCORE


def requires_relocation(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """False if the applicant's city and region are unknown."""
    has_address = bool(facts.home and (facts.home.city or facts.home.region))
    has_coordinates = bool(facts.home and facts.home.coordinates)
    max_score = SAME_REGION_SCORE if has_coordinates else RELOCATION_SCORE
    return has_address and score_location(facts, candidate) <= max_score


def is_in_home_region(facts: ApplicantFacts, candidate: Candidate) -> bool:
    return build_region_key(facts.home or Place()) in candidate.place_keys


def is_long_commute(facts: ApplicantFacts, candidate: Candidate) -> bool:
    return score_location(facts, candidate) == LONG_COMMUTE_SCORE


def is_probably_abroad(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """Most remote jobs that name no country hire only in the US."""
    has_unknown_scope = score_location(facts, candidate) == UNKNOWN_REMOTE_SCOPE_SCORE
    return has_unknown_scope and Place(country="US") not in facts.countries


def measure_distance_km(facts: ApplicantFacts, candidate: Candidate) -> float:
    """Return the distance from home to the job's nearest city, or else an estimate."""
    estimate = SAME_REGION_DISTANCE_KM if is_in_home_region(facts, candidate) else math.inf
    if not facts.home or not facts.home.coordinates:
        return estimate
    latitude, longitude = facts.home.coordinates
    distances = (
        KM_PER_DEGREE
        * math.hypot(north - latitude, (east - longitude) * math.cos(math.radians(latitude)))
        for north, east in filter(None, (place.coordinates for place in candidate.places))
    )
    return min(distances, default=estimate)
