"""Reads the name of a place at one position of a search sentence."""

from rolelane.ai.places.countries import load_country_names
from rolelane.ai.places.gazetteer import (
    Place,
    build_name_key,
    find_local_name,
    format_place,
    is_city_alias,
)
from rolelane.ai.places.parsing import (
    MAJOR_CITY_POPULATION,
    MAX_CODE_LENGTH,
    find_area_places,
    find_named_places,
    parse_locations,
)
from rolelane.ai.query_planning.phrases import load_phrase_matcher
from rolelane.ai.query_planning.spelling import is_known_word

COMMA = ","
MIN_DOMESTIC_POPULATION = 150_000


def read_place(
    words: list[str], home_country: str, follows_marker: bool, follows_job: bool
) -> tuple[str, int]:
    """Return the label of the place at the start of `words` and its length, which may be 0.

    A town of `home_country` needs no "in" before it if it follows a job and ends its clause.
    """
    clause = _cut_at_comma(words)
    for length in range(len(clause), 0, -1):
        name = " ".join(words[:length])
        if local_name := find_local_name(name, home_country):
            return local_name, length
        if find_area_places(name):
            return name.upper() if len(name) <= MAX_CODE_LENGTH else name.title(), length
        places = find_named_places(name)
        if not places:
            continue
        qualified_place, qualifier_length = _read_qualifier(name, words[length:])
        if qualified_place:
            return format_place(qualified_place), length + qualifier_length
        is_domestic = any(place.country == home_country for place in places)
        is_likely = (
            is_domestic and follows_job and length == len(clause) and not is_known_word(name)
        )
        if follows_marker or is_likely or _is_unmistakable(name, places[0], is_domestic):
            return format_place(next(iter(parse_locations(name)), places[0])), length
    return "", 0


def _read_qualifier(city_name: str, words: list[str]) -> tuple[Place | None, int]:
    """Read the region or country in "Portland, Maine" or "London Ontario"."""
    comma_count = int(words[:1] == [COMMA])
    clause = _cut_at_comma(words[comma_count:])
    for length in range(len(clause), 0, -1):
        # "or", "in" and "me" are state codes only at the end of a clause.
        if length < len(clause) and load_phrase_matcher().get_value(clause[:length]):
            continue
        for scope in find_named_places(" ".join(clause[:length])):
            cities = [place for place in find_named_places(city_name, scope) if place.city]
            if cities and not scope.city:
                return cities[0], comma_count + length
    return None, 0


def _cut_at_comma(words: list[str]) -> list[str]:
    return words[: words.index(COMMA)] if COMMA in words else words


def _is_unmistakable(name: str, place: Place, is_domestic: bool) -> bool:
    """Without "in" before it, a code or a small city's name is more likely an ordinary word."""
    if place.city:
        is_own_name = len(name) <= MAX_CODE_LENGTH or build_name_key(place.city)[:3] == name[:3]
        min_population = MIN_DOMESTIC_POPULATION if is_domestic else MAJOR_CITY_POPULATION
        return (is_own_name or is_city_alias(name)) and place.population >= min_population
    return len(name) > MAX_CODE_LENGTH or place.country == "US" or name in load_country_names()
