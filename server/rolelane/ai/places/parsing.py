"""Parses the location of a posting, a profile or a search filter."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import cache, lru_cache

from rolelane.ai.data_files import load_data_file
from rolelane.ai.places.countries import find_country_code, find_group_countries, join_initials
from rolelane.ai.places.gazetteer import (
    DATA_FILE,
    REGION_CODE_COUNTRIES,
    REGION_NAME_COUNTRIES,
    Place,
    build_name_key,
    load_areas,
    load_cities,
    load_regions,
    locate_town,
)

LOCATION_SEPARATOR_PATTERN = re.compile(r"[;/|•\n]| or ")
PART_SEPARATOR_PATTERN = re.compile(r"[,():\[\]·]| [-–—]+ ")
NAME_SEPARATOR_PATTERN = re.compile(r" and | & |[-–\s]")
STREET_ADDRESS_PATTERN = re.compile(r"\s*\d{1,3} ")
WORD_LIKE_CODES = ("IN", "ON", "OR")
MAX_PART_COUNT = 12
MAX_WORD_COUNT = 8
MAX_CODE_LENGTH = 3
MAJOR_CITY_POPULATION = 400_000
MIN_NAMESAKE_POPULATION = 150_000
# Alone, these codes mean Germany and India rather than Delaware and Indiana.
COUNTRY_FIRST_CODES = ("DE", "IN")
CITY_STATES = ("berlin", "bremen", "delhi", "hamburg")


@dataclass(frozen=True)
class Interpretation:
    """A reading of the last parts of a location. `remaining_parts` precede those parts."""

    place: Place
    recognized_count: int
    remaining_parts: tuple[str, ...]


def parse_locations(text: str) -> list[Place]:
    """Return every place in `text`. A name outside the gazetteer is taken as a city."""
    locations = LOCATION_SEPARATOR_PATTERN.split(join_initials(text))
    places = list(dict.fromkeys(place for item in locations for place in _parse_location(item)))
    return [place for place in places if place.country] or places


def parse_locations_near(text: str, home: Place | None) -> list[Place]:
    """Like `parse_locations`, but "Portland" alone means the one in Maine for a `home` there."""
    places = parse_locations(text)
    if home is None or len(places) != 1 or not places[0].city:
        return places
    namesakes = [
        city
        for city in load_cities().get(build_name_key(text), ())
        if city.country == home.country and city.city == places[0].city
    ]
    regional_cities = [city for city in namesakes if home.region and city.region == home.region]
    large_cities = [city for city in namesakes if city.population >= MIN_NAMESAKE_POPULATION]
    return (regional_cities or large_cities or places)[:1]


def find_named_places(name: str, scope: Place | None = None) -> list[Place]:
    """Return the places inside `scope` that `name` can mean, the most likely first."""
    key = build_name_key(name)
    cities = [city for city in load_cities().get(key, ()) if _is_inside(city, scope)]
    regions = _find_regions(key, scope)
    # "New York" and "LA" mean the city; "Wyoming" and "Victoria" mean the region.
    major_cities = [city for city in cities[:1] if _outranks_regions(key, city, regions)]
    places = [*major_cities, *regions, *cities[len(major_cities) :]]
    if scope is None and (country := find_country_code(name)):
        is_code = len(key) <= MAX_CODE_LENGTH
        us_places = [
            place for place in places if place.country == "US" and (is_code or not place.city)
        ]
        # "CA" and "Georgia" mean the US state unless the rest of the location says otherwise.
        places = list(dict.fromkeys([*us_places, Place(country=country), *places]))
    return places


def find_area_places(name: str) -> list[Place]:
    """Return the members if `name` is an area ("Bay Area") or a group of countries ("EU")."""
    if location := load_areas().get(build_name_key(name)):
        return parse_locations(location)
    return [Place(country=country) for country in find_group_countries(name)]


def _outranks_regions(key: str, city: Place, regions: list[Place]) -> bool:
    is_abbreviation = len(key) <= MAX_CODE_LENGTH and city.population >= MAJOR_CITY_POPULATION
    return is_abbreviation or any(_is_inside(city, region) for region in regions)


def _find_regions(key: str, scope: Place | None) -> list[Place]:
    countries: tuple[str, ...]
    if key in CITY_STATES:
        countries = ()
    elif scope is None:
        countries = REGION_CODE_COUNTRIES if len(key) <= MAX_CODE_LENGTH else REGION_NAME_COUNTRIES
    else:
        countries = () if scope.region else (scope.country,)
    return [
        Place(region=name, country=country)
        for country in countries
        if (name := load_regions(country).get(key))
    ]


def _is_inside(city: Place, scope: Place | None) -> bool:
    if scope is None:
        return True
    regions_agree = not scope.region or city.region in ("", scope.region)
    return city.country == scope.country and regions_agree


@lru_cache(maxsize=20_000)
def _parse_location(location: str) -> tuple[Place, ...]:
    raw_parts = PART_SEPARATOR_PATTERN.split(location)[-MAX_PART_COUNT:]
    parts = tuple(name for part in raw_parts for name in _extract_names(part))[-MAX_PART_COUNT:]
    if len(parts) == 1 and parts[0].upper() in COUNTRY_FIRST_CODES:
        return (Place(country=parts[0].upper()),)
    area_places = tuple(place for part in parts for place in find_area_places(part))
    places = _parse_parts(tuple(part for part in parts if not find_area_places(part)))
    if not area_places or any(place.coordinates for place in places):
        return places
    area_countries = {"", *(place.country for place in area_places)}
    # The Essex of "Essex, MD" is a town, not the English county.
    if area_places[0].city and any(
        item.region and item.country not in area_countries for item in places
    ):
        return _parse_parts(parts)
    return (*area_places, *(place for place in places if place.country not in area_countries))


def _extract_names(part: str) -> list[str]:
    """Return the place names in one comma-separated `part`, without postal codes and filler."""
    if STREET_ADDRESS_PATTERN.match(part):
        return []
    part = " ".join(word for word in part.split() if not any(map(str.isdigit, word)))
    if _is_known_name(part) and not _is_filler_word(part):
        return [part]
    words = [word for word in NAME_SEPARATOR_PATTERN.split(part) if build_name_key(word)]
    if len(words) > MAX_WORD_COUNT:
        return []
    names = _split_into_known_names(words)
    return names if names is not None else [part] * (len(part) > 1)


def _split_into_known_names(words: list[str]) -> list[str] | None:
    """Split "Greater Austin TX" into "Austin" and "TX". Return None if a word is unknown."""
    if not words:
        return []
    is_filler = _is_filler_word(words[0])
    min_length = 2 if is_filler else 1
    for length in range(len(words), min_length - 1, -1):
        name = " ".join(words[:length])
        if _is_known_name(name) and (rest := _split_into_known_names(words[length:])) is not None:
            return [name, *rest]
    return _split_into_known_names(words[1:]) if is_filler else None


def _is_known_name(name: str) -> bool:
    return bool(find_named_places(name) or find_area_places(name))


def _is_filler_word(word: str) -> bool:
    return build_name_key(word) in _load_filler_words() and word not in WORD_LIKE_CODES


@cache
def _load_filler_words() -> frozenset[str]:
    return frozenset(load_data_file(DATA_FILE)["filler_words"].split())


def _parse_parts(parts: tuple[str, ...]) -> tuple[Place, ...]:
    """Read `parts` from the end: one address, or a list such as "Austin, TX, London, Paris"."""
    best = _choose_interpretation(parts)
    if best is None:
        return tuple(Place(city=part) for part in parts[:1])
    country_first = _choose_interpretation(parts[::-1])
    if country_first and country_first.recognized_count > best.recognized_count:
        best = country_first
    places: list[Place] = []
    while best:
        place, remaining_parts = best.place, best.remaining_parts
        if remaining_parts and _is_town_in(remaining_parts[-1], place):
            place = locate_town(replace(place, city=remaining_parts[-1]))
            remaining_parts = remaining_parts[:-1]
        # A street or district often has the name of a small city elsewhere.
        is_prominent = not best.place.city or place.population >= MAJOR_CITY_POPULATION
        if not places or best.recognized_count > 1 or is_prominent:
            places.append(place)
        best = _choose_interpretation(remaining_parts)
    return tuple(reversed(places))


def _is_town_in(name: str, place: Place) -> bool:
    """Return False if `name` is another item of a list of regions or of countries."""
    if place.city or len(name) < MAX_CODE_LENGTH:
        return False
    if place.region:
        return build_name_key(name) not in load_regions(place.country)
    return find_country_code(name) is None


def _choose_interpretation(parts: tuple[str, ...]) -> Interpretation | None:
    """Prefer the reading that explains most parts: in "Toronto, ON, CA", CA is Canada."""

    def score_interpretation(interpretation: Interpretation) -> tuple[int, bool]:
        has_town = bool(interpretation.remaining_parts) and not interpretation.place.city
        return interpretation.recognized_count, has_town

    return max(_list_interpretations(parts, None), key=score_interpretation, default=None)


def _list_interpretations(parts: tuple[str, ...], scope: Place | None) -> Iterator[Interpretation]:
    if not parts or (scope and scope.city):
        return
    places = find_named_places(parts[-1], scope)
    if not places:
        yield from _list_interpretations(parts[:-1], scope)
    for place in places:
        yield Interpretation(place, 1, parts[:-1])
        for inner in _list_interpretations(parts[:-1], place):
            yield replace(inner, recognized_count=inner.recognized_count + 1)
