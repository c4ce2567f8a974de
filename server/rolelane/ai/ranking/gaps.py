"""What a job asks for that an applicant does not show."""

from collections.abc import Iterator
from dataclasses import dataclass
from enum import IntEnum

from rolelane.ai.eligibility import list_unmet_requirements
from rolelane.ai.eligibility.industry_experience import depends_on_industry
from rolelane.ai.levels import is_beginner_title
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.title_fit import find_missing_qualifier
from rolelane.ai.vocabulary.credentials import CredentialKind
from rolelane.ai.vocabulary.roles import find_named_roles
from rolelane.ai.vocabulary.specialties import find_title_specialties

MAX_NAMED_ALTERNATIVE_COUNT = 2
TOLERATED_MISSING_YEARS = 1
# A job is out of reach if it asks for this many more years, and this many times the applicant's.
DISQUALIFYING_MISSING_YEARS = 3
DISQUALIFYING_YEARS_RATIO = 1.5
MAX_BEGINNER_YEARS = 2
# A posting with fewer skills than this says too little about the work to be compared.
MIN_COMPARABLE_SKILL_COUNT = 4


class Severity(IntEnum):
    # Most applicants have it without saying so.
    SLIGHT = 0
    DOUBTFUL = 1
    DISQUALIFYING = 2


@dataclass(frozen=True)
class Gap:
    severity: Severity
    note: str


def list_gaps(facts: ApplicantFacts, background: Background, candidate: Candidate) -> list[Gap]:
    """Return the most severe first."""
    gaps = [
        *_list_credential_gaps(background, candidate),
        *_list_title_gaps(background, candidate),
        *_list_experience_gaps(facts, candidate),
        *_list_industry_gaps(facts, background, candidate),
        *_list_skill_gaps(facts, candidate),
    ]
    return sorted(gaps, key=lambda gap: -gap.severity)


def _create_gap(note: str, *, is_disqualifying: bool) -> Gap:
    return Gap(Severity.DISQUALIFYING if is_disqualifying else Severity.DOUBTFUL, note)


def _list_credential_gaps(background: Background, candidate: Candidate) -> Iterator[Gap]:
    for group in list_unmet_requirements(candidate.required_credentials, background.credentials):
        names = " or ".join(item.name for item in group[:MAX_NAMED_ALTERNATIVE_COUNT])
        note = f"Required, but not in your profile: {names}"
        is_expected = any(item.name in background.expected_credentials for item in group)
        if is_expected or any(item.kind is CredentialKind.DRIVING for item in group):
            yield Gap(Severity.SLIGHT, note)
        else:
            yield _create_gap(note, is_disqualifying=all(item.is_mandatory for item in group))


def _list_title_gaps(background: Background, candidate: Candidate) -> Iterator[Gap]:
    specialties = find_title_specialties(candidate.title)
    if specialties and specialties.isdisjoint(background.specialties):
        yield Gap(Severity.DISQUALIFYING, "Needs a specialty that isn't in your profile")
    elif qualifier := find_missing_qualifier(background, candidate):
        # People change their role or their field, but rarely both at once.
        is_other_role = background.roles.isdisjoint(find_named_roles(candidate.title))
        note = f"Your profile doesn't mention “{qualifier}”"
        yield _create_gap(note, is_disqualifying=is_other_role and bool(candidate.roles))


def _list_experience_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    required_years = candidate.required_years or 0
    missing_years = required_years - facts.year_count
    if missing_years > TOLERATED_MISSING_YEARS:
        is_far_short = (
            facts.has_dated_history
            and missing_years >= DISQUALIFYING_MISSING_YEARS
            and required_years > DISQUALIFYING_YEARS_RATIO * facts.year_count
        )
        note = f"Asks for {required_years}+ years of experience"
        yield _create_gap(note, is_disqualifying=is_far_short)
    if facts.year_count > MAX_BEGINNER_YEARS and is_beginner_title(candidate.title):
        yield _create_gap("Meant for beginners", is_disqualifying=not facts.is_entry_level)


def _list_industry_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[Gap]:
    if candidate.industry is None or candidate.industry in background.industries:
        return
    note = f"Your profile shows no work in {candidate.industry}"
    if not candidate.roles or depends_on_industry(candidate.roles, "bound_roles"):
        yield _create_gap(note, is_disqualifying=bool(background.industries))
    elif depends_on_industry(candidate.roles, "preferring_roles") and not facts.is_entry_level:
        yield Gap(Severity.DOUBTFUL, note)


def _list_skill_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    counts = (len(candidate.skills), len(facts.skill_companies))
    shares_skill = any(skill in facts.skill_companies for skill in candidate.skills)
    if min(counts) >= MIN_COMPARABLE_SKILL_COUNT and not shares_skill:
        yield Gap(Severity.DOUBTFUL, "Asks for skills that aren't in your profile")
