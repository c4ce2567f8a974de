"""Tells a place from the name of an employer or a school."""

import re

from rolelane.ai.places.parsing import find_area_places, find_named_places
from rolelane.ai.resume_parser.lexicon import (
    has_legal_form,
    has_role_word,
    has_school_word,
    has_term,
    is_term,
)

PLACE_SEPARATOR_PATTERN = re.compile(r" ?[,/()] ?| [-–—] ")
TRAILING_SEPARATOR_PATTERN = re.compile(r", | [-–—/] | \(")
POSTAL_NUMBER_PATTERN = re.compile(r"\b\d[\d-]+\b")
REGION_CODE_PATTERN = re.compile(r"[A-Z]{2,3}")
MAX_TOWN_WORD_COUNT = 3
MAX_NAME_COUNT = 4
# Companies often share a name with a smaller city, as Nokia and Orange do.
MIN_UNAMBIGUOUS_POPULATION = 150_000


def is_location(text: str) -> bool:
    """Return whether `text` can be a place: known names, or any town before a known region."""
    names = _split_names(text)
    if not 0 < len(names) <= MAX_NAME_COUNT:
        return False
    first_name, *other_names = names
    if is_place_name(first_name):
        return all(
            is_place_name(name) or REGION_CODE_PATTERN.fullmatch(name) for name in other_names
        )
    return (
        bool(other_names)
        and is_town_name(first_name)
        and any(place.region and not place.city for place in find_named_places(other_names[0])[:1])
        and all(map(is_place_name, other_names))
    )


def is_unambiguous_location(text: str) -> bool:
    if not is_location(text):
        return False
    first_name, *other_names = _split_names(text)
    if other_names:
        return is_place_name(first_name)
    return not REGION_CODE_PATTERN.fullmatch(first_name) and all(
        not place.city or place.population >= MIN_UNAMBIGUOUS_POPULATION
        for place in find_named_places(first_name)[:1]
    )


def remove_trailing_location(text: str) -> str:
    for separator in TRAILING_SEPARATOR_PATTERN.finditer(text):
        tail = text[separator.end() :]
        if is_location(tail) and not is_term(tail, "legal_forms"):
            return text[: separator.start()]
    return text


def is_place_name(name: str) -> bool:
    return bool(is_term(name, "remote_words") or find_named_places(name) or find_area_places(name))


def is_town_name(name: str) -> bool:
    """Return whether `name` has the form of a town that the gazetteer may lack."""
    is_organization = (
        has_term(name, "organization_words") or has_school_word(name) or has_legal_form(name)
    )
    is_short = 0 < len(name.split()) <= MAX_TOWN_WORD_COUNT
    return is_short and name[0].isupper() and not is_organization and not has_role_word(name)


def _split_names(text: str) -> list[str]:
    names = PLACE_SEPARATOR_PATTERN.split(POSTAL_NUMBER_PATTERN.sub("", text).replace(".", ""))
    return [name.strip() for name in names if name.strip()]
