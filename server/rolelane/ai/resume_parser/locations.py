"""Tells a place from the name of an employer or a school."""

import re

from rolelane.ai.places.parsing import find_area_places, find_named_places
from rolelane.ai.resume_parser.degrees import split_degree
from rolelane.ai.resume_parser.lexicon import (
    has_legal_form,
    has_role_word,
    has_school_word,
    has_term,
    is_term,
)

PLACE_SEPARATOR_PATTERN = re.compile(r" ?[,/()] ?| [-–—] ")
TRAILING_SEPARATOR_PATTERN = re.compile(r", | [-–—/] | \(| in |-(?=[\w ]+, [A-Z]{2}$)")
POSTAL_NUMBER_PATTERN = re.compile(r"\b\d[\d-]+\b")
REGION_CODE_PATTERN = re.compile(r"[A-Z]{2,3}")
MAX_TOWN_WORD_COUNT = 3
MAX_NAME_COUNT = 4
# Companies often share a name with a smaller city, as Nokia and Orange do.
MIN_UNAMBIGUOUS_POPULATION = 250_000


def is_location(text: str) -> bool:
    """Return whether `text` can be a place. Either its town or its region must be known."""
    names = _split_names(text)
    if not 0 < len(names) <= MAX_NAME_COUNT or split_degree(names[0]):
        return False
    if REGION_CODE_PATTERN.fullmatch(names[0]) and len(names[0]) == 2:
        # Other country codes, such as QA, IT and HR, are more often job titles.
        return len(names) <= 2 and (_is_region(names[0]) or names[0] in ("UK", "US"))
    unknown_names = [name for name in names if not _is_place_name(name)]
    if not unknown_names:
        return True
    if "," not in text or any(
        split_degree(name) or not is_town_name(name) for name in unknown_names
    ):
        return False
    return _is_place_name(names[0]) or _is_region("".join(names[1:2]))


def is_unambiguous_location(text: str) -> bool:
    if not is_location(text):
        return False
    first_name, *other_names = _split_names(text)
    if not _is_place_name(first_name) or REGION_CODE_PATTERN.fullmatch(text):
        return False
    return _is_major_place(first_name) or any(map(_is_region_or_country, other_names))


def _is_region(name: str) -> bool:
    return any(place.region and not place.city for place in find_named_places(name)[:1])


def _is_major_place(name: str) -> bool:
    return all(
        not place.city or place.population >= MIN_UNAMBIGUOUS_POPULATION
        for place in find_named_places(name)[:1]
    )


def _is_region_or_country(name: str) -> bool:
    is_known = any(not place.city for place in find_named_places(name))
    return is_known or bool(REGION_CODE_PATTERN.fullmatch(name))


def remove_trailing_location(text: str) -> str:
    for separator in TRAILING_SEPARATOR_PATTERN.finditer(text):
        tail = text[separator.end() :]
        if is_location(tail) and not is_term(tail, "legal_forms"):
            return text[: separator.start()]
    return text


def _is_place_name(name: str) -> bool:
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
