"""Completes a place name while the user types it."""

import heapq
from bisect import bisect_left
from functools import cache
from typing import NamedTuple

from rolelane.ai.data_files import load_data_file
from rolelane.ai.places.countries import find_country_code, get_country_name, load_country_names
from rolelane.ai.places.gazetteer import (
    DATA_FILE,
    REGION_NAME_COUNTRIES,
    Place,
    build_name_key,
    format_place,
    load_cities,
    load_regions,
)
from rolelane.ai.places.parsing import parse_locations

# A city's weight is its population.
COUNTRY_WEIGHT = 1_500_000
REGION_WEIGHT = 700_000
HOME_COUNTRY_FACTOR = 10


class Entry(NamedTuple):
    name_key: str
    weight: int
    label: str
    country: str


def complete_place_name(prefix: str, limit: int, home_country: str | None = None) -> list[str]:
    """Large places come first, and those in `home_country`, an ISO code, count as larger."""

    def get_weight(entry: Entry) -> int:
        return entry.weight * (HOME_COUNTRY_FACTOR if entry.country == home_country else 1)

    key = build_name_key(prefix)
    if not key:
        return []
    entries = _load_entries()
    start = bisect_left(entries, (key,))
    end = bisect_left(entries, (key + "\uffff",))
    best_entries = heapq.nlargest(2 * limit, entries[start:end], key=get_weight)
    labels = [entry.label for entry in best_entries]
    if key in ("us", "usa", "uk", "uae") and (country := find_country_code(key)):
        labels.insert(0, get_country_name(country))
    return list(dict.fromkeys(labels))[:limit]


@cache
def _load_entries() -> list[Entry]:
    """Return the entries sorted by name key."""
    data = load_data_file(DATA_FILE)
    cities = load_cities()
    weights = {city: city.population for group in cities.values() for city in group}
    for country in REGION_NAME_COUNTRIES:
        regions = [Place(region=name, country=country) for name in load_regions(country).values()]
        weights |= dict.fromkeys(regions, REGION_WEIGHT)
    countries = [Place(country=country) for country in load_country_names().values()]
    weights |= dict.fromkeys(countries, COUNTRY_WEIGHT)
    rows = [(weight, format_place(place), place.country) for place, weight in weights.items()]
    rows += [(REGION_WEIGHT, area, parse_locations(area)[0].country) for area in data["areas"]]
    entries = [Entry(build_name_key(label), weight, label, code) for weight, label, code in rows]
    for key in map(build_name_key, data["city_aliases"]):
        city = cities[key][0]
        entries.append(Entry(key, city.population, format_place(city), city.country))
    return sorted(entries)
