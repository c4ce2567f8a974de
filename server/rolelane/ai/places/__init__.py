"""Countries, regions and cities."""

from rolelane.ai.places.countries import find_countries, find_country_code, get_country_name
from rolelane.ai.places.gazetteer import Place, find_region_name
from rolelane.ai.places.parsing import parse_locations, parse_locations_near

__all__ = [
    "Place",
    "find_countries",
    "find_country_code",
    "find_region_name",
    "get_country_name",
    "parse_locations",
    "parse_locations_near",
]
