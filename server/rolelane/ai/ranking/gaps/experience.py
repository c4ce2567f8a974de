"""The years and rank of a job that an applicant does not show."""

from collections.abc import Iterator

from rolelane.ai.levels import (
    Level,
    find_title_level,
    get_executive_rank,
    is_beginner_title,
    is_deputy_manager,
    is_flat_role,
    is_manager_role,
    is_support_title,
)
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity, create_gap
from rolelane.ai.ranking.role_relations import are_related
from rolelane.ai.vocabulary.credentials import list_role_credentials

TOLERATED_MISSING_YEARS = 1
# A job is out of reach if it asks for this many more years, and this many times the applicant's.
DISQUALIFYING_MISSING_YEARS = 3
DISQUALIFYING_YEARS_RATIO = 1.5


def list_experience_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    year_count = facts.year_count if _is_own_line_of_work(facts, candidate) else 0
    required_years = candidate.required_years or 0
    missing_years = required_years - year_count
    if missing_years > TOLERATED_MISSING_YEARS:
        is_far_short = (
            facts.has_dated_history
            and missing_years >= DISQUALIFYING_MISSING_YEARS
            and required_years > DISQUALIFYING_YEARS_RATIO * year_count
        )
        note = f"Asks for {required_years}+ years of experience"
        yield create_gap(note, is_disqualifying=is_far_short)
    elif required_years > year_count == 0 and any(map(list_role_credentials, candidate.roles)):
        yield Gap(Severity.SLIGHT, "Asks for a year of experience")


def list_rank_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[Gap]:
    """Compare the ranks that the six levels do not tell apart."""
    if candidate.level in background.added_levels or not _is_own_line_of_work(facts, candidate):
        return
    if _is_lower_rank(facts, candidate):
        note = "Below your current level"
        yield create_gap(note, is_disqualifying=is_support_title(candidate.title))
    if not facts.is_entry_level and is_beginner_title(candidate.title):
        yield Gap(Severity.DISQUALIFYING, "Meant for beginners")
    if _is_next_grade(facts, candidate):
        yield Gap(Severity.SLIGHT, "Above your current grade")
    if get_executive_rank(candidate.title) > get_executive_rank(facts.main_evidence.title) + 1:
        yield Gap(Severity.DOUBTFUL, "Far from your current level")


def _is_own_line_of_work(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """False for a role that the applicant chose without having worked near it."""
    own_roles = [item.role for item in facts.role_evidence]
    return not candidate.roles or any(
        role in facts.role_weights or are_related(own_role, role)
        for role in candidate.roles
        for own_role in own_roles
    )


def _is_next_grade(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """In a flat role, years alone do not take a Band 5 nurse to Band 6."""
    own = facts.main_evidence
    is_first_grade = is_flat_role(own.role) and find_title_level(own.title) is Level.JUNIOR
    return is_first_grade and find_title_level(candidate.title) is Level.MID


def _is_lower_rank(facts: ApplicantFacts, candidate: Candidate) -> bool:
    own = facts.main_evidence
    if get_executive_rank(own.title) > 0:
        return candidate.level not in facts.target_levels
    if is_support_title(candidate.title) and not is_flat_role(own.role):
        return not (facts.is_entry_level or is_support_title(own.title))
    if is_deputy_manager(candidate.title) and own.role in candidate.role_lineage:
        return is_manager_role(own.role) and not is_deputy_manager(own.title)
    is_lower_title = find_title_level(candidate.title) in (Level.JUNIOR, Level.MID)
    return is_lower_title and find_title_level(own.title) is Level.SENIOR
