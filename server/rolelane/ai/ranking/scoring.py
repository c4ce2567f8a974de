"""Scores a job for an applicant by role, location, level and skills."""

from collections.abc import Sequence
from functools import lru_cache

from rolelane.ai.keywords import STOP_WORDS
from rolelane.ai.levels import LEVEL_RANKS, Level, is_entry_role, is_flat_role, is_manager_role
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.applicant_roles import SAME_KIND_WEIGHT
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps import Gap
from rolelane.ai.ranking.location_fit import is_long_commute, is_probably_abroad, score_location
from rolelane.ai.vocabulary.role_traits import has_role_trait, is_local_role
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, find_named_roles, tokenize_title

ROLE_WEIGHT = 5.0
LOCATION_WEIGHT = 3.5
LEVEL_WEIGHT = 1.5
SKILL_WEIGHT = 2.5
TITLE_WEIGHT = 1.0
DOUBT_PENALTY = 1.5
GAP_PENALTY = 0.7

ABROAD_DOUBT_COUNT = 2
# An applicant with more than this many times the required years is overqualified.
MAX_YEARS_RATIO = 2
INFERRED_ROLE_FACTOR = 0.6
# Admits an inferred role only if it is the applicant's own, and not merely a related one.
MIN_ROLE_SCORE = 0.55
UNKNOWN_LEVEL_SCORE = 0.5
OTHER_LEVEL_SCORE = 0.6
# This many shared skills give half of the skill score.
HALF_SCORE_SKILL_COUNT = 2


def score_candidate(facts: ApplicantFacts, candidate: Candidate, gaps: Sequence[Gap]) -> float:
    return (
        ROLE_WEIGHT * _score_role(facts, candidate)
        + LOCATION_WEIGHT * score_location(facts, candidate)
        + LEVEL_WEIGHT * _score_level(facts, candidate)
        + SKILL_WEIGHT * _score_skills(facts, candidate)
        + TITLE_WEIGHT * _score_title(facts, candidate)
        - DOUBT_PENALTY * count_doubts(facts, candidate, gaps)
        - GAP_PENALTY * len(gaps)
    )


def count_doubts(facts: ApplicantFacts, candidate: Candidate, gaps: Sequence[Gap]) -> int:
    """Count `gaps` by severity, plus the doubts about the role, the level and the distance."""
    is_other_role = _score_role(facts, candidate) < SAME_KIND_WEIGHT
    is_other_level = _is_other_level(facts, candidate)
    gap_count = sum(gap.severity for gap in gaps)
    doubts = [
        is_other_role,
        is_other_role and _is_weakly_related(facts, candidate),
        is_other_level,
        is_other_level and _is_overqualified(facts, candidate),
        _is_beyond_first_job(facts, candidate) and not gap_count,
        is_local_role(facts.main_evidence.role) and is_long_commute(facts, candidate),
        ABROAD_DOUBT_COUNT * is_probably_abroad(facts, candidate),
    ]
    return gap_count + sum(doubts)


def is_suitable(facts: ApplicantFacts, candidate: Candidate) -> bool:
    return (
        _score_role(facts, candidate) >= MIN_ROLE_SCORE
        and score_location(facts, candidate) > 0
        and (candidate.level or Level.MID) in facts.acceptable_levels
        and candidate.company_key not in facts.current_company_keys
    )


def justifies_relocation(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> bool:
    """People move for their own role, sellers within their market, and nobody for local work."""
    if is_local_role(facts.main_evidence.role):
        return False
    if (
        has_role_trait(candidate.roles, "has_territories")
        and candidate.industry not in background.markets
    ):
        return False
    return not candidate.roles or not set(facts.default_roles).isdisjoint(candidate.role_lineage)


def has_title_words(title: str, own_title: str) -> bool:
    own_words = _collect_title_words(own_title)
    return bool(own_words) and own_words <= _collect_title_words(title)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _collect_title_words(title: str) -> frozenset[str]:
    return frozenset(tokenize_title(title)) - STOP_WORDS


def _is_weakly_related(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """A related job needs a like rank, a shared skill and its role's usual title.

    "Renewal Manager" is an unusual title, and so a special kind, of "Account manager".
    """
    own_role = facts.main_evidence.role
    if candidate.is_entry_job:
        return not is_entry_role(own_role) and not facts.is_entry_level
    if facts.is_entry_level and candidate.level is None:
        return True
    subjects = [role.rsplit(maxsplit=1)[0] for role in candidate.roles]
    has_usual_title = any(has_title_words(candidate.title, subject) for subject in subjects)
    is_comparable = bool(candidate.skills and facts.skill_companies) and not is_flat_role(own_role)
    return not has_usual_title or (is_comparable and _score_skills(facts, candidate) == 0)


def _is_other_level(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """A job without a level is most likely a mid or senior one."""
    if candidate.level is Level.JUNIOR and is_flat_role(facts.main_evidence.role):
        return False
    likely_levels = [candidate.level] if candidate.level else [Level.MID, Level.SENIOR]
    return not any(level in facts.target_levels for level in likely_levels)


def _is_overqualified(facts: ApplicantFacts, candidate: Candidate) -> bool:
    if candidate.level is None or candidate.required_years is None:
        return False
    is_lower_level = LEVEL_RANKS[candidate.level] < LEVEL_RANKS[facts.level]
    return is_lower_level and facts.year_count > MAX_YEARS_RATIO * candidate.required_years


def _is_beyond_first_job(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """Without experience, a mid-level job is unlikely, and so is a remote one of no level."""
    is_starter = facts.is_entry_level and facts.year_count == 0 and facts.has_dated_history
    role = facts.main_evidence.role
    # The jobs of a role such as "Account manager" start at mid level.
    if not is_starter or is_flat_role(role) or is_manager_role(role):
        return False
    return candidate.level is Level.MID or (candidate.level is None and candidate.remote)


def _get_role_weight(facts: ApplicantFacts, candidate: Candidate) -> float:
    return max((facts.role_weights.get(role, 0.0) for role in candidate.roles), default=0.0)


def _score_role(facts: ApplicantFacts, candidate: Candidate) -> float:
    """A mechanical "Design Engineer" does not match "Electrical Design Engineer" by its words."""
    weight = _get_role_weight(facts, candidate)
    is_named = bool(find_named_roles(candidate.title))
    is_other_occupation = (
        is_named and weight == 0 and facts.main_evidence.role in facts.role_weights
    )
    has_own_title = any(has_title_words(candidate.title, title) for title in facts.unlisted_titles)
    if has_own_title and not is_other_occupation:
        return 1.0
    return weight if is_named else weight * INFERRED_ROLE_FACTOR


def _score_title(facts: ApplicantFacts, candidate: Candidate) -> float:
    """Favor the applicant's specialty within a role, such as the "Pediatric" of a nurse."""
    own_words = _collect_title_words(facts.main_evidence.title)
    return len(own_words & _collect_title_words(candidate.title)) / max(len(own_words), 1)


def _score_level(facts: ApplicantFacts, candidate: Candidate) -> float:
    if candidate.level is None:
        return UNKNOWN_LEVEL_SCORE
    return 1.0 if candidate.level is facts.level else OTHER_LEVEL_SCORE


def _score_skills(facts: ApplicantFacts, candidate: Candidate) -> float:
    shared_count = len(facts.list_shared_skills(candidate.skills))
    return shared_count / (shared_count + HALF_SCORE_SKILL_COUNT)
