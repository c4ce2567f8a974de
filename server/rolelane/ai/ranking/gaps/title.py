"""The specialty, qualifiers and branch of a job that an applicant's background does not show."""

import re
from collections.abc import Iterator
from functools import lru_cache

from rolelane.ai.levels import is_entry_role
from rolelane.ai.places import parse_locations
from rolelane.ai.places.keys import build_region_key
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity, create_gap
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.qualifiers import Qualifier, find_qualifiers, load_workplace_words
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, find_roles
from rolelane.ai.vocabulary.specialties import find_title_specialties

SIMILAR_ROLE_NOTE = "Similar to your roles, but not the same"
MIN_TRANSFERABLE_SKILL_COUNT = 3
ALTERNATIVES_PATTERN = re.compile(r"/| or ", re.IGNORECASE)


def list_title_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[Gap]:
    specialties = find_title_specialties(candidate.title)
    if specialties and specialties.isdisjoint(background.specialties):
        yield Gap(Severity.DISQUALIFYING, "Needs a specialty that isn't in your profile")
    elif qualifier := _find_missing_qualifier(background, candidate):
        note = f"Your profile doesn't mention “{qualifier}”"
        yield create_gap(note, is_disqualifying=_is_other_occupation(facts, background, candidate))
    elif candidate.branch and candidate.branch not in background.branches:
        # Employers train the holders of an entry role for their branch.
        severity = (
            Severity.SLIGHT if all(map(is_entry_role, candidate.roles)) else Severity.DOUBTFUL
        )
        yield Gap(severity, f"Your profile doesn't mention “{candidate.branch}”")
    if candidate.roles and background.roles.isdisjoint(candidate.role_lineage):
        yield Gap(Severity.SLIGHT, SIMILAR_ROLE_NOTE)


def _is_other_occupation(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> bool:
    """True for a narrower role, such as "Tax accountant", that shares few skills."""
    return (
        background.roles.isdisjoint(candidate.roles)
        and not all(map(is_entry_role, candidate.roles))
        and len(facts.list_shared_skills(candidate.skills)) < MIN_TRANSFERABLE_SKILL_COUNT
    )


def _find_missing_qualifier(background: Background, candidate: Candidate) -> str | None:
    """Return the first qualifier of the title that `background` lacks, as the title spells it."""
    for qualifier in find_qualifiers(candidate.title, _list_plain_roles(background, candidate)):
        words = tuple(word for word in qualifier if not background.has_word(word))
        if words and not _names_workplace(words, candidate):
            return _find_spelling(qualifier, candidate.title)
    return min(_find_title_branches(candidate.title) - background.branches, default=None)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _find_title_branches(title: str) -> frozenset[str]:
    return frozenset(find_branches(title, find_roles(title)))


def _list_plain_roles(background: Background, candidate: Candidate) -> frozenset[str]:
    """Leave out a narrower kind of the applicant's role: the "Tax" of "Tax Accountant" counts."""
    is_own_role = not background.roles.isdisjoint(find_roles(candidate.title))
    if ALTERNATIVES_PATTERN.search(candidate.title):
        roles = candidate.roles
    else:
        roles = [] if is_own_role else candidate.roles[:1]
    lineages = map(list_role_lineage, roles)
    return background.roles.union(*filter(background.roles.isdisjoint, lineages))


def _names_workplace(words: Qualifier, candidate: Candidate) -> bool:
    """A place in the title of a remote job is a territory, and so not merely its workplace."""
    known_words = set(candidate.company_key.split())
    if candidate.remote:
        return known_words.issuperset(words)
    if words[-1] in load_workplace_words("place_nouns"):
        return True
    known_words |= load_workplace_words("directions")
    known_words.update(tokenize_text(" ".join([candidate.location, *candidate.place_keys])))
    other_words = [word for word in words if word not in known_words]
    region_keys = _list_region_keys(" ".join(other_words))
    return not other_words or not region_keys.isdisjoint(candidate.place_keys)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _list_region_keys(place_name: str) -> frozenset[str]:
    places = parse_locations(place_name.title())
    return frozenset(build_region_key(place) for place in places if place.country)


def _find_spelling(qualifier: Qualifier, title: str) -> str:
    pattern = r"(?<!\w)" + r"\W+".join(map(re.escape, qualifier))
    match = re.search(pattern, title, re.IGNORECASE)
    return match[0] if match else " ".join(qualifier)
