"""Place keys: a job is in a searched location if their two sets of keys overlap."""

import itertools
import math
from collections.abc import Iterable
from functools import cache, lru_cache

from rolelane.ai.places.gazetteer import Place, build_name_key, load_cities, load_towns

WORLDWIDE_KEY = "worldwide"
UNKNOWN_PLACE_KEY = "unknown"
REGION_LIMIT_KEY = "regional"
COMMUTE_RADIUS_KM = 35
CELL_SIZE_DEGREES = 0.2
KM_PER_DEGREE = 111


def build_exact_key(place: Place) -> str:
    """Return "country/region/city", with an empty segment for each unknown part."""
    return f"{place.country}/{build_name_key(place.region)}/{build_name_key(place.city)}"


def build_region_key(place: Place) -> str:
    return build_exact_key(Place(region=place.region, country=place.country))


def build_job_keys(places: Iterable[Place]) -> list[str]:
    """Return the keys of every area that contains one of `places`."""
    keys = set()
    for place in places:
        areas = {
            place,
            Place(country=place.country),
            Place(region=place.region, country=place.country),
        }
        if place.coordinates:
            keys.add(_format_cell(place.country, *_get_cell(place.coordinates)))
        else:
            areas |= {Place(city=place.city), Place(city=place.city, country=place.country)}
        keys |= {build_exact_key(area) for area in areas if area != Place()}
    return sorted(keys)


def build_commute_keys(places: Iterable[Place], radius_km: int = COMMUTE_RADIUS_KM) -> list[str]:
    """Return the keys of the jobs in `places`, or within about `radius_km` of a city."""
    keys = set()
    for place in places:
        keys.add(build_exact_key(place))
        if place.coordinates:
            cells = _list_nearby_cells(place.coordinates, radius_km)
            keys |= {_format_cell(place.country, *cell) for cell in cells}
    return sorted(keys)


def build_remote_keys(places: Iterable[Place]) -> list[str]:
    """Return the keys of the remote jobs that are open to somebody in one of `places`."""
    countries = sorted({place.country for place in places if place.country})
    return [WORLDWIDE_KEY, *(build_exact_key(Place(country=country)) for country in countries)]


def _get_cell(coordinates: tuple[float, float]) -> tuple[int, int]:
    latitude, longitude = coordinates
    return round(latitude / CELL_SIZE_DEGREES), round(longitude / CELL_SIZE_DEGREES)


def _format_cell(country: str, row: int, column: int) -> str:
    return f"{country}@{row},{column}"


@lru_cache(maxsize=1000)
def _list_nearby_cells(coordinates: tuple[float, float], radius_km: int) -> list[tuple[int, int]]:
    latitude, longitude = coordinates
    center_row, center_column = _get_cell(coordinates)
    # Cells are half as wide as they are high at 60 degrees of latitude.
    max_offset = math.ceil(2 * radius_km / KM_PER_DEGREE / CELL_SIZE_DEGREES)
    offsets = range(-max_offset, max_offset + 1)

    def measure_distance_km(row: int, column: int) -> float:
        north = row * CELL_SIZE_DEGREES - latitude
        east = (column * CELL_SIZE_DEGREES - longitude) * math.cos(math.radians(latitude))
        return math.hypot(north, east) * KM_PER_DEGREE

    cells = [(center_row + row, center_column + column) for row in offsets for column in offsets]
    inhabited_cells = filter(_load_inhabited_cells().__contains__, cells)
    return [cell for cell in inhabited_cells if measure_distance_km(*cell) <= radius_km]


@cache
def _load_inhabited_cells() -> frozenset[tuple[int, int]]:
    """A job's coordinates are those of a city or town, so no other cell has a job."""
    cities = itertools.chain(*load_cities().values(), *load_towns().values())
    return frozenset(_get_cell(city.coordinates) for city in cities if city.coordinates)
