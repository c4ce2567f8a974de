"""Turns one or several searches into one list of jobs."""

from collections.abc import Collection, Sequence
from enum import Enum, auto

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import parse_keywords
from rolelane.ai.levels import Level, get_role_level
from rolelane.ai.places import parse_locations_near
from rolelane.ai.places.keys import build_commute_keys
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.ranking.applicant_facts import (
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
)
from rolelane.jobs.plausibility import build_eligibility_query, list_plausibility_filters
from rolelane.jobs.ranked_pages import SearchResult, fetch_ranked_page
from rolelane.jobs.relevance import list_criteria

WIDE_RADIUS_KM = 80
ENTRY_ROLE_WIDE_RADIUS_KM = 50


class Relaxation(Enum):
    QUALIFIERS = auto()
    LOCATION = auto()
    LEVEL = auto()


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
    row_query = build_eligibility_query(queries, facts, names_language(own_text))

    def build_text_query(relaxations: Collection[Relaxation]) -> str:
        return join_alternatives([_list_ai_filters(query, facts, relaxations) for query in queries])

    relaxations: list[Relaxation] = []
    text_query = build_text_query(relaxations)
    result = fetch_ranked_page(text_query, criteria, cursor, row_query)
    for relaxation, min_count in MIN_MATCH_COUNTS.items():
        if result.match_count >= min_count:
            continue
        relaxations.append(relaxation)
        if (wider_query := build_text_query(relaxations)) == text_query:
            continue
        if result.match_count:
            criteria = [text_query, *criteria]
        text_query = wider_query
        result = fetch_ranked_page(text_query, criteria, cursor, row_query)
    return result


def _list_ai_filters(
    query: SearchQuery, facts: ApplicantFacts, relaxations: Collection[Relaxation]
) -> list[str]:
    keywords = parse_keywords(query.keywords)
    if Relaxation.QUALIFIERS in relaxations:
        keywords = remove_qualifiers(keywords)
    keywords = interpret_keywords(keywords)
    is_entry_role = Level.JUNIOR in map(get_role_level, keywords.roles)
    radius_km = ENTRY_ROLE_WIDE_RADIUS_KM if is_entry_role else WIDE_RADIUS_KM
    return [
        *text_queries.list_term_queries(keywords),
        *_list_location_filters(
            query, facts, radius_km if Relaxation.LOCATION in relaxations else None
        ),
        *list_plausibility_filters(query, keywords, facts, Relaxation.LEVEL in relaxations),
    ]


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
