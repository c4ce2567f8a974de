"""The role, specialty and branch of a job that an applicant's background does not show."""

from collections.abc import Iterator
from functools import lru_cache

from rolelane.ai.levels import is_entry_role
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity
from rolelane.ai.ranking.gaps.qualifiers import format_missing_term, list_qualifier_notes
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, find_roles
from rolelane.ai.vocabulary.specialties import find_title_specialties

SIMILAR_ROLE_NOTE = "Similar to your roles, but not the same"


def list_title_gaps(background: Background, candidate: Candidate) -> Iterator[Gap]:
    specialties = find_title_specialties(candidate.title)
    is_entry = all(map(is_entry_role, candidate.roles))
    if specialties and specialties.isdisjoint(background.specialties):
        yield Gap(Severity.DISQUALIFYING, "Needs a specialty that isn't in your profile")
    elif note := next(_list_title_notes(background, candidate), None):
        yield Gap(Severity.DOUBTFUL, note)
        # A narrower role that the applicant lacks, such as "Tax accountant", is a second doubt.
        if background.roles.isdisjoint(candidate.roles) and not is_entry:
            yield Gap(Severity.DOUBTFUL, SIMILAR_ROLE_NOTE)
    elif candidate.branch and candidate.branch not in background.branches:
        # Employers train the holders of an entry role for their branch.
        severity = Severity.SLIGHT if is_entry else Severity.DOUBTFUL
        yield Gap(severity, format_missing_term(candidate.branch))
    if candidate.roles and background.roles.isdisjoint(candidate.role_lineage):
        yield Gap(Severity.SLIGHT, SIMILAR_ROLE_NOTE)


def _list_title_notes(background: Background, candidate: Candidate) -> Iterator[str]:
    branches = _find_title_branches(candidate.title) - background.branches
    yield from map(format_missing_term, sorted(branches))
    yield from list_qualifier_notes(background, candidate)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _find_title_branches(title: str) -> frozenset[str]:
    return frozenset(find_branches(title, find_roles(title)))
