"""Turns one or several searches into one list of jobs."""

from collections.abc import Sequence

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.places import parse_locations_near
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
from rolelane.jobs.lexemes import (
    ANY_JOB,
    LANGUAGE_IN_TITLE,
    NOT_REMOTE,
    join_all,
    join_alternatives,
    negate_query,
)
from rolelane.jobs.plausibility import interpret_keywords, list_plausibility_filters, relax_keywords
from rolelane.jobs.ranked_pages import SearchResult, fetch_ranked_page
from rolelane.jobs.relevance import list_criteria


def search_jobs(query: SearchQuery, applicant: Applicant, cursor: str | None) -> SearchResult:
    facts = derive_applicant_facts(applicant, get_current_time().date())
    keywords = parse_keywords(query.keywords)
    criteria = list_criteria({query: keywords}, facts) if query.keywords.strip() else []
    level_filters = [text_queries.build_levels_query([query.level])] if query.level else []
    text_query = join_all(*_list_filters(query, keywords, facts), *level_filters)
    return fetch_ranked_page(text_query, criteria, cursor, _has_free_text(keywords))


def search_plausible_jobs(
    queries: Sequence[SearchQuery], applicant: Applicant, cursor: str | None
) -> SearchResult:
    """Merge `queries`. If nothing matches, retry without their least certain parts."""
    facts = derive_applicant_facts(applicant, get_current_time().date())
    searches = {query: interpret_keywords(parse_keywords(query.keywords)) for query in queries}
    criteria = list_criteria(searches, facts)
    reads_description = any(map(_has_free_text, searches.values()))
    own_text = " ".join([join_history_text(applicant), *(query.keywords for query in queries)])
    language_filter = ANY_JOB if names_language(own_text) else negate_query(LANGUAGE_IN_TITLE)

    def build_text_query(is_relaxed: bool) -> str:
        return join_all(_build_plausible_query(searches, facts, is_relaxed), language_filter)

    exact_query = build_text_query(is_relaxed=False)
    result = fetch_ranked_page(exact_query, criteria, cursor, reads_description)
    if result.match_count:
        return result
    relaxed_query = build_text_query(is_relaxed=True)
    if relaxed_query == exact_query:
        return result
    return fetch_ranked_page(relaxed_query, criteria, cursor, reads_description)


def _build_plausible_query(
    searches: dict[SearchQuery, Keywords], facts: ApplicantFacts, is_relaxed: bool
) -> str:
    alternatives = []
    for query, stated_keywords in searches.items():
        keywords = relax_keywords(stated_keywords) if is_relaxed else stated_keywords
        plausibility_filters = list_plausibility_filters(query, keywords, facts, is_relaxed)
        alternatives.append([*_list_filters(query, keywords, facts), *plausibility_filters])
    return join_alternatives(alternatives)


def _list_filters(query: SearchQuery, keywords: Keywords, facts: ApplicantFacts) -> list[str]:
    filters = text_queries.list_keyword_queries(keywords)
    location = query.location or ""
    places = parse_locations_near(location, facts.home)
    if query.remote or "remote" in tokenize_text(location):
        filters.append(text_queries.build_remote_query(places or facts.countries))
    elif places:
        filters.append(text_queries.build_commute_query(places))
    if query.remote is False:
        filters.append(NOT_REMOTE)
    return filters


def _has_free_text(keywords: Keywords) -> bool:
    return any(term.is_free_text for term in keywords.terms)
