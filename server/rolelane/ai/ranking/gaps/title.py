"""The role, specialty and branch of a job that an applicant's background does not show."""

from collections.abc import Iterator
from functools import lru_cache

from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity, create_gap
from rolelane.ai.ranking.gaps.qualifiers import (
    format_missing_term,
    has_unexplained_qualifier,
    list_qualifier_notes,
)
from rolelane.ai.ranking.role_relations import are_related
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.role_traits import has_role_trait
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, find_named_roles, find_roles
from rolelane.ai.vocabulary.specialties import find_title_specialties

SEX_WORDS = frozenset({"female", "male"})
SIMILAR_ROLE_NOTE = "Similar to your roles, but not the same"


def list_title_gaps(background: Background, candidate: Candidate) -> Iterator[Gap]:
    # Some care and security jobs are lawfully open to one sex, which matching does not know.
    if len(sexes := SEX_WORDS.intersection(candidate.title_key.split())) == 1:
        yield Gap(Severity.DOUBTFUL, f"May be open only to {min(sexes)} applicants")
    specialties = find_title_specialties(candidate.title)
    if specialties and specialties.isdisjoint(background.specialties):
        yield Gap(Severity.DISQUALIFYING, "Needs a specialty that isn't in your profile")
    elif note := next(_list_title_notes(background, candidate), None):
        # A narrower role that the applicant lacks, such as "Tax accountant", is a second doubt.
        is_other_role = bool(candidate.roles) and background.roles.isdisjoint(candidate.roles)
        is_other_work = is_other_role and not candidate.is_entry_job
        yield create_gap(note, is_disqualifying=is_other_work or _is_for_specialists(candidate))
    elif candidate.branch and candidate.branch not in background.branches:
        # Employers train the holders of an entry role for their branch.
        severity = Severity.SLIGHT if candidate.is_entry_job else Severity.DOUBTFUL
        yield Gap(severity, format_missing_term(candidate.branch))


def list_role_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[Gap]:
    if _is_mainly_other_occupation(facts, background, candidate):
        yield Gap(Severity.DISQUALIFYING, "May be a different kind of job")
    elif candidate.roles and not any(
        _is_targeted(facts, background, role) for role in candidate.roles
    ):
        yield Gap(Severity.SLIGHT, SIMILAR_ROLE_NOTE)


def _is_for_specialists(candidate: Candidate) -> bool:
    return candidate.is_for_experts and has_role_trait(candidate.roles, "is_specialist")


def _is_mainly_other_occupation(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> bool:
    """True for a marketer and "Cashier & Marketing Assistant" or "Marketing Mailroom Lead"."""
    roles = find_named_roles(candidate.title)
    if not roles and not candidate.is_entry_job:
        is_inferred = any(role in facts.role_weights for role in candidate.roles)
        return is_inferred and has_unexplained_qualifier(background, candidate)
    if len(roles) <= 1 or candidate.has_alternative_titles or roles[0] in facts.role_weights:
        return False
    return not any(are_related(roles[0], role) for role in background.roles)


def _is_targeted(facts: ApplicantFacts, background: Background, role: str) -> bool:
    """For a backend engineer, "Software engineer" does not cover its other narrower roles."""
    nearest_role = next(
        (name for name in list_role_lineage(role) if name in background.roles), None
    )
    broader_roles = list_role_lineage(facts.main_evidence.role)[1:]
    return nearest_role == role or nearest_role not in (None, *broader_roles)


def _list_title_notes(background: Background, candidate: Candidate) -> Iterator[str]:
    branches = _find_title_branches(candidate.title) - background.branches
    yield from map(format_missing_term, sorted(branches))
    yield from list_qualifier_notes(background, candidate)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _find_title_branches(title: str) -> frozenset[str]:
    return frozenset(find_branches(title, find_roles(title)))
