"""The area that a remote job covers, if the applicant lives outside it."""

import re
from collections.abc import Iterator
from functools import cache, lru_cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.places import Place, parse_locations
from rolelane.ai.places.gazetteer import find_region_name
from rolelane.ai.places.keys import build_job_keys
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity
from rolelane.ai.text import PhraseMatcher, normalize_text, tokenize_text
from rolelane.ai.vocabulary.qualifiers import DATA_FILE, find_qualifiers, is_neutral_word
from rolelane.ai.vocabulary.role_traits import has_role_trait
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, find_roles

WORD_PATTERN = re.compile(r"[^\W\d]+")
MAX_PLACE_WORD_COUNT = 3


def list_territory_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    if candidate.remote and facts.home and _is_other_territory(facts, facts.home, candidate):
        yield Gap(Severity.DISQUALIFYING, "May be for another part of the country")


def _is_other_territory(facts: ApplicantFacts, home: Place, candidate: Candidate) -> bool:
    has_territories = has_role_trait(candidate.roles, "has_territories")
    words = set(tokenize_text(candidate.title))
    is_limited = has_territories or "only" in words
    if not is_limited and "remote" not in words:
        return False
    places = _find_title_places(candidate.title, home.country) if is_limited else ()
    areas = _load_area_matcher().find_values(candidate.title)
    if areas and not places:
        return not any(home.region in states for states in areas)
    if not places and has_role_trait(candidate.roles, "visits_customers"):
        places = tuple(candidate.places)
    return bool(places) and not any(_covers_home(facts, home, place) for place in places)


def _covers_home(facts: ApplicantFacts, home: Place, place: Place) -> bool:
    if place.coordinates and home.coordinates:
        return not facts.long_commute_keys.isdisjoint(build_job_keys([place]))
    return place.region in ("", home.region)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _find_title_places(title: str, country: str) -> tuple[Place, ...]:
    """Return the cities and regions of `country` that the qualifiers of `title` name."""
    qualifiers = find_qualifiers(title, frozenset(find_roles(title)))
    qualifier_words = {word for words in qualifiers for word in words if not is_neutral_word(word)}
    words = WORD_PATTERN.findall(title)
    names = (
        " ".join(words[start:end])
        for end, word in enumerate(words, start=1)
        if normalize_text(word) in qualifier_words and not _load_area_matcher().find_values(word)
        for start in range(max(0, end - MAX_PLACE_WORD_COUNT), end)
    )
    places = (place for name in names for place in parse_locations(name))
    return tuple(place for place in places if place.country == country and place.region)


@cache
def _load_area_matcher() -> PhraseMatcher[set[str | None]]:
    return PhraseMatcher(
        {
            name: {find_region_name(code, "US") for code in codes.split()}
            for names, codes in load_data_file(DATA_FILE)["territories"].items()
            for name in split_list(names)
        }
    )
