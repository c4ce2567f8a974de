"""The qualifiers of a job title that an applicant does not show, if employers screen on them."""

import re
from collections.abc import Iterator
from functools import lru_cache

from rolelane.ai.places import Place, parse_locations
from rolelane.ai.places.keys import build_region_key
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.qualifiers import (
    Qualifier,
    find_known_specialty,
    find_qualifiers,
    is_neutral_word,
    load_workplace_words,
)
from rolelane.ai.vocabulary.role_traits import has_role_trait
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, find_roles, split_title

UNKNOWN_SPECIALTY_NOTE = "May need a specialty that isn't in your profile"


def list_qualifier_notes(background: Background, candidate: Candidate) -> Iterator[str]:
    for qualifier, words in _list_unexplained_qualifiers(background, candidate):
        specialty = find_known_specialty(qualifier, words, counts_fields=not candidate.is_entry_job)
        if specialty:
            yield format_missing_term(_find_spelling(specialty, candidate.title))
        elif _may_be_specialty(qualifier, candidate) and not _names_place(words, candidate):
            yield UNKNOWN_SPECIALTY_NOTE


def has_unexplained_qualifier(background: Background, candidate: Candidate) -> bool:
    qualifiers = _list_unexplained_qualifiers(background, candidate)
    return any(not _names_place(words, candidate) for _, words in qualifiers)


def format_missing_term(term: str) -> str:
    return f"Your profile doesn't mention “{term}”"


def _list_plain_roles(background: Background, candidate: Candidate) -> frozenset[str]:
    """Leave out a narrower kind of the applicant's role: the "Tax" of "Tax Accountant" counts."""
    is_own_role = not background.roles.isdisjoint(find_roles(candidate.title))
    if candidate.has_alternative_titles:
        roles = candidate.roles
    else:
        roles = [] if is_own_role else candidate.roles[:1]
    lineages = map(list_role_lineage, roles)
    return background.roles.union(*filter(background.roles.isdisjoint, lineages))


def _list_unexplained_qualifiers(
    background: Background, candidate: Candidate
) -> Iterator[tuple[Qualifier, tuple[str, ...]]]:
    """Yield each with its words that are not in the background, the company or the workplace."""
    workplace = [] if candidate.remote else [candidate.location, *candidate.place_keys]
    for qualifier in find_qualifiers(candidate.title, _list_plain_roles(background, candidate)):
        job_words = tokenize_text(" ".join([candidate.company_key, *workplace]))
        if words := tuple(
            word
            for word in qualifier
            if not (word in job_words or is_neutral_word(word) or background.has_word(word))
        ):
            yield qualifier, words


def _may_be_specialty(qualifier: Qualifier, candidate: Candidate) -> bool:
    """After the role, an unknown word more often names a team or a site than a specialty."""
    if candidate.is_entry_job or has_role_trait(candidate.roles, "is_generalist"):
        return False
    is_beside_role = qualifier[0] in tokenize_text(split_title(candidate.title)[0])
    return is_beside_role or has_role_trait(candidate.roles, "is_specialist")


def _names_place(words: tuple[str, ...], candidate: Candidate) -> bool:
    name = " ".join(word for word in words if word not in load_workplace_words("directions"))
    if not name or words[-1] in load_workplace_words("place_nouns"):
        return True
    places = _list_known_places(name)
    return any(
        candidate.remote or build_region_key(item) in candidate.place_keys for item in places
    )


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _list_known_places(name: str) -> tuple[Place, ...]:
    return tuple(place for place in parse_locations(name.title()) if place.country)


def _find_spelling(words: tuple[str, ...], title: str) -> str:
    match = re.search(r"(?<!\w)" + r"\W+".join(map(re.escape, words)), title, re.IGNORECASE)
    return match[0] if match else " ".join(words)
