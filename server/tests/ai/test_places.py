import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolelane.ai.places import Place, find_countries, find_country_code, parse_locations
from rolelane.ai.places.suggestions import complete_place_name

NEW_YORK = Place("New York City", "New York", "US")
AUSTIN = Place("Austin", "Texas", "US")
LONDON = Place("London", "England", "GB")
BERLIN = Place("Berlin", "Berlin", "DE")


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("NYC", [NEW_YORK]),
        ("New York, NY", [NEW_YORK]),
        ("12 Alder St, New York, NY 10007", [NEW_YORK]),
        ("Greater Austin Area", [AUSTIN]),
        ("austin tx", [AUSTIN]),
        ("US-TX-Austin", [AUSTIN]),
        ("Toronto, ON, CA", [Place("Toronto", "Ontario", "CA")]),
        ("Oakland, CA", [Place("Oakland", "California", "US")]),
        ("Berlin, DE", [BERLIN]),
        ("Dover, DE", [Place("Dover", "Delaware", "US")]),
        ("DL, IN", [Place("", "Delhi", "IN")]),
        ("München", [Place("Munich", "Bayern", "DE")]),
        ("LA", [Place("Los Angeles", "California", "US")]),
        ("Portland, Maine", [Place("Portland", "Maine", "US")]),
        ("Paris, KY", [Place("Paris", "Kentucky", "US")]),
        ("Washington, D.C.", [Place("Washington", "District of Columbia", "US")]),
        ("Tbilisi, Georgia", [Place("Tbilisi", "", "GE")]),
        ("Hybrid - London", [LONDON]),
        ("London, Berlin", [LONDON, BERLIN]),
        ("Austin, TX / New York, NY", [AUSTIN, NEW_YORK]),
        ("Remote, US only", [Place(country="US")]),
        ("Remote (US or Canada)", [Place(country="US"), Place(country="CA")]),
        ("Sussex, WI", [Place("Sussex", "Wisconsin", "US")]),
        ("Merseyside", [Place("Liverpool", "England", "GB")]),
        ("Remote (EST)", []),
        ("", []),
    ],
)
def test_parse_locations(text, expected):
    assert parse_locations(text) == expected


def test_area_stands_for_its_cities():
    cities = [place.city for place in parse_locations("Bay Area")]

    assert cities == ["San Francisco", "Oakland", "San Jose"]


@given(st.text(max_size=200))
def test_any_text_gives_only_nonempty_places(text):
    assert Place() not in parse_locations(text)


@pytest.mark.parametrize(
    ("name", "expected"),
    [("U.S.A.", "US"), ("Deutschland", "DE"), ("uk", "GB"), ("CAN", "CA"), ("Texas", None)],
)
def test_find_country_code(name, expected):
    assert find_country_code(name) == expected


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("May you work in the U.S.?", ["US"]),
        ("Are you a Canadian citizen or UK resident?", ["CA", "GB"]),
        ("Dürfen Sie in Österreich arbeiten?", ["AT"]),
        ("Tell us more", []),
        ("TELL US MORE", []),
        ("Do you live in New Mexico?", []),
    ],
)
def test_find_countries(sentence, expected):
    assert find_countries(sentence) == expected


def test_european_union_stands_for_its_members():
    countries = find_countries("Can you work in the EU?")

    assert "DE" in countries
    assert "GB" not in countries


@pytest.mark.parametrize(
    ("prefix", "expected"),
    [("san fr", "San Francisco, CA"), ("nyc", "New York City, NY"), ("germ", "Germany")],
)
def test_completion_starts_with_the_most_likely_place(prefix, expected):
    assert complete_place_name(prefix, limit=5)[0] == expected


@pytest.mark.parametrize(
    ("text", "is_located"),
    [("Oak Brook, IL", True), ("Oak Brook, TX", False), ("Oak Brook", False)],
)
def test_small_town_is_located_only_within_its_region(text, is_located):
    (place,) = parse_locations(text)

    assert bool(place.coordinates) is is_located
