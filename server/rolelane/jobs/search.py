"""Turns one or several searches into one list of jobs."""

from collections.abc import Collection, Sequence
from enum import Enum, auto
from typing import NamedTuple

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.levels import is_entry_role
from rolelane.ai.places import parse_locations_near
from rolelane.ai.places.keys import build_commute_keys
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.ranking.applicant_facts import (
    LOCAL_ROLE_COMMUTE_RADIUS_KM,
    LONG_COMMUTE_RADIUS_KM,
    ApplicantFacts,
    derive_applicant_facts,
    join_history_text,
)
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.title_forms import names_language
from rolelane.database import get_current_time
from rolelane.jobs import text_queries
from rolelane.jobs.interpretation import interpret_keywords, remove_qualifiers
from rolelane.jobs.lexemes import (
    NOT_REMOTE,
    join_all,
    join_alternatives,
    join_any,
    remove_description_words,
)
from rolelane.jobs.plausibility import (
    build_eligibility_query,
    list_plausibility_filters,
    list_row_filters,
)
from rolelane.jobs.ranked_pages import SearchResult, fetch_ranked_page
from rolelane.jobs.relevance import list_criteria


class Relaxation(Enum):
    QUALIFIERS = auto()
    LOCATION = auto()
    LEVEL = auto()


class Filters(NamedTuple):
    """The arguments of `fetch_ranked_page` that select the jobs."""

    text_query: str
    row_query: str


# In this order, each relaxation is added if the search has fewer matches than its number.
MIN_MATCH_COUNTS = {Relaxation.QUALIFIERS: 1, Relaxation.LOCATION: 3, Relaxation.LEVEL: 1}


def search_jobs(query: SearchQuery, applicant: Applicant, cursor: str | None) -> SearchResult:
    facts = derive_applicant_facts(applicant, get_current_time().date())
    keywords = parse_keywords(query.keywords)
    criteria = list_criteria({query: keywords}, facts) if query.keywords.strip() else []
    text_query = join_all(
        text_queries.build_role_or_title_query(keywords),
        *text_queries.list_term_queries(keywords),
        *_list_location_filters(query, facts),
        *([text_queries.build_levels_query([query.level])] if query.level else []),
    )
    return fetch_ranked_page(text_query, criteria, cursor)


def search_plausible_jobs(
    queries: Sequence[SearchQuery], applicant: Applicant, cursor: str | None
) -> SearchResult:
    """Merge `queries`. A short list is extended with other jobs of the same roles."""
    facts = derive_applicant_facts(applicant, get_current_time().date())
    searches = {query: interpret_keywords(parse_keywords(query.keywords)) for query in queries}
    criteria = list_criteria(searches, facts)
    own_text = " ".join([join_history_text(applicant), *(query.keywords for query in queries)])
    eligibility_query = build_eligibility_query(queries, facts, names_language(own_text))

    def fetch_result(filters: Filters) -> SearchResult:
        row_query = join_all(filters.row_query, eligibility_query)
        return fetch_ranked_page(filters.text_query, criteria, cursor, row_query)

    relaxations: list[Relaxation] = []
    filters = _build_filters(queries, facts, relaxations)
    result = fetch_result(filters)
    for relaxation, min_count in MIN_MATCH_COUNTS.items():
        if result.match_count >= min_count:
            continue
        relaxations.append(relaxation)
        if (wider_filters := _build_filters(queries, facts, relaxations)) == filters:
            continue
        if result.match_count:
            criteria.insert(0, filters.row_query)
        filters = wider_filters
        result = fetch_result(filters)
    return result


def _build_filters(
    queries: Sequence[SearchQuery], facts: ApplicantFacts, relaxations: Collection[Relaxation]
) -> Filters:
    widens_level = Relaxation.LEVEL in relaxations
    keyword_alternatives, location_alternatives, row_alternatives = [], [], []
    for query in queries:
        keywords = parse_keywords(query.keywords)
        if Relaxation.QUALIFIERS in relaxations:
            keywords = remove_qualifiers(keywords)
        keywords = interpret_keywords(keywords)
        radius_km = _choose_wide_radius(keywords) if Relaxation.LOCATION in relaxations else None
        location_filters = _list_location_filters(query, facts, radius_km)
        keyword_filters = [
            *text_queries.list_term_queries(keywords),
            *list_plausibility_filters(query, keywords, facts, widens_level),
        ]
        row_filters = list_row_filters(query, keywords, facts, widens_level)
        keyword_alternatives.append(keyword_filters)
        location_alternatives.append(location_filters)
        row_alternatives.append([*keyword_filters, *location_filters, *row_filters])
    # The index finds any of the keywords in any of the locations, and the row query pairs them.
    text_query = join_all(*map(join_alternatives, (keyword_alternatives, location_alternatives)))
    row_query = remove_description_words(join_alternatives(row_alternatives))
    return Filters(text_query, row_query)


def _choose_wide_radius(keywords: Keywords) -> int:
    has_entry_role = any(map(is_entry_role, keywords.roles))
    return LOCAL_ROLE_COMMUTE_RADIUS_KM if has_entry_role else LONG_COMMUTE_RADIUS_KM


def _list_location_filters(
    query: SearchQuery, facts: ApplicantFacts, wide_radius_km: int | None = None
) -> list[str]:
    """With `wide_radius_km`, a place includes that radius and the remote jobs open to it."""
    filters = [NOT_REMOTE] if query.remote is False else []
    location = query.location or ""
    places = parse_locations_near(location, facts.home)
    if query.remote or "remote" in tokenize_text(location):
        filters.append(text_queries.build_remote_query(places or facts.countries))
    elif places and wide_radius_km:
        nearby_query = text_queries.build_place_keys_query(
            build_commute_keys(places, wide_radius_km)
        )
        remote_query = join_all(
            text_queries.build_remote_query(places), text_queries.build_open_regions_query(places)
        )
        filters.append(join_any(nearby_query, remote_query))
    elif places:
        filters.append(text_queries.build_commute_query(places))
    return filters
