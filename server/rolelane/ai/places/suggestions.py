"""Completes a place name while the user types it."""

import heapq
from bisect import bisect_left
from functools import cache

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

# A city's weight is its population.
COUNTRY_WEIGHT = 1_500_000
REGION_WEIGHT = 700_000


def complete_place_name(prefix: str, limit: int) -> list[str]:
    key = build_name_key(prefix)
    if not key:
        return []
    entries = _load_entries()
    start = bisect_left(entries, (key,))
    end = bisect_left(entries, (key + "\uffff",))
    best_entries = heapq.nlargest(2 * limit, entries[start:end], key=lambda entry: entry[1])
    labels = [label for _, _, label in best_entries]
    if key in ("us", "usa", "uk", "uae") and (country := find_country_code(key)):
        labels.insert(0, get_country_name(country))
    return list(dict.fromkeys(labels))[:limit]


@cache
def _load_entries() -> list[tuple[str, int, str]]:
    """Return (name key, weight, label), sorted by name key."""
    data = load_data_file(DATA_FILE)
    cities = load_cities()
    weights = {format_place(city): city.population for group in cities.values() for city in group}
    weights |= dict.fromkeys(data["areas"], REGION_WEIGHT)
    for country in REGION_NAME_COUNTRIES:
        regions = [Place(region=name, country=country) for name in load_regions(country).values()]
        weights |= dict.fromkeys(map(format_place, regions), REGION_WEIGHT)
    countries = set(load_country_names().values())
    weights |= dict.fromkeys(map(get_country_name, countries), COUNTRY_WEIGHT)
    entries = [(build_name_key(label), weight, label) for label, weight in weights.items()]
    for key in map(build_name_key, data["city_aliases"]):
        entries.append((key, cities[key][0].population, format_place(cities[key][0])))
    return sorted(entries)
