"""Runs one or several searches as one list: best match first, then newest first."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, case, func, literal, select

from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.places import Place, parse_locations
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.roles import load_roles
from rolelane.database import db
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import NOT_REMOTE, join_all, join_any
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import IS_LISTED, force_bitmap_scans, match_listed_jobs, match_title
from rolelane.pagination import Page, fetch_page

MAX_TOTAL_COUNT = 1000
RECENCY_KEYS = (Job.posted_at, Job.id)


@dataclass(frozen=True)
class SearchResult:
    """`match_count` is at most `MAX_TOTAL_COUNT + 1`."""

    page: Page[uuid.UUID]
    match_count: int


def search_jobs(
    queries: Sequence[SearchQuery], home_places: Sequence[Place], cursor: str | None
) -> SearchResult:
    """`home_places` decide which remote jobs a query without a location finds."""
    if list(queries) == [SearchQuery("")]:
        page = fetch_page(select(Job.id).where(IS_LISTED), RECENCY_KEYS, cursor)
        return SearchResult(page, _count_jobs(IS_LISTED))
    keyword_sets = [parse_keywords(query.keywords) for query in queries]
    text_query = join_any(
        *(
            join_all(
                text_queries.build_keywords_query(keywords), *_build_filters(query, home_places)
            )
            for query, keywords in zip(queries, keyword_sets, strict=True)
        )
    )
    with force_bitmap_scans():
        page = _fetch_ranked_page(text_query, keyword_sets, cursor)
        return SearchResult(page, _count_jobs(match_listed_jobs(text_query)))


def _build_filters(query: SearchQuery, home_places: Sequence[Place]) -> list[str]:
    filters = [text_queries.build_levels_query([query.level])] if query.level else []
    location = query.location or ""
    places = parse_locations(location)
    if query.remote or "remote" in tokenize_text(location):
        filters.append(text_queries.build_remote_query(places or home_places))
    elif places:
        filters.append(text_queries.build_commute_query(places))
    if query.remote is False:
        filters.append(NOT_REMOTE)
    return filters


def _count_jobs(condition: ColumnElement[bool]) -> int:
    rows = select(Job.id).where(condition).limit(MAX_TOTAL_COUNT + 1).subquery()
    return db.session.execute(select(func.count()).select_from(rows)).scalar_one()


def _fetch_ranked_page(
    text_query: str, keyword_sets: Sequence[Keywords], cursor: str | None
) -> Page[uuid.UUID]:
    job_ids = select(Job.id)
    if not any(keywords.roles or keywords.terms for keywords in keyword_sets):
        return fetch_page(job_ids.where(match_listed_jobs(text_query)), RECENCY_KEYS, cursor)
    strong_query = join_any(*map(_build_strong_query, keyword_sets))
    sort_keys = (_build_score(strong_query, keyword_sets), *RECENCY_KEYS)
    # Strong matches sort first. While they fill the page, the many weak ones need no sorting.
    strong_ids = job_ids.where(match_listed_jobs(join_all(text_query, strong_query)))
    page = fetch_page(strong_ids, sort_keys, cursor)
    if page.next_cursor:
        return page
    return fetch_page(job_ids.where(match_listed_jobs(text_query)), sort_keys, cursor)


def _build_strong_query(keywords: Keywords) -> str:
    """Match the jobs whose title names the role or, without a role, has every term."""
    if keywords.roles:
        return text_queries.build_named_roles_query(keywords.roles)
    return _build_heading_terms_query(keywords)


def _build_heading_terms_query(keywords: Keywords) -> str:
    return join_all(*map(text_queries.build_heading_query, keywords.terms))


def _build_score(strong_query: str, keyword_sets: Sequence[Keywords]) -> ColumnElement[int]:
    """Each criterion outweighs all the later ones together."""
    with_terms = [keywords for keywords in keyword_sets if keywords.terms]
    with_roles = [keywords for keywords in keyword_sets if keywords.roles]
    criteria = [match_title(strong_query)]
    if 0 < len(with_terms) < len(keyword_sets):
        narrow_query = join_any(*map(text_queries.build_keywords_query, with_terms))
        narrow_ids = select(Job.id).where(match_listed_jobs(narrow_query)).correlate(None)
        criteria.append(Job.id.in_(narrow_ids))
    if len(with_roles) > 1:
        main_roles = _list_main_roles(with_roles)
        criteria.append(match_title(text_queries.build_roles_query(main_roles)))
    if with_terms:
        criteria.append(match_title(join_any(*map(_build_heading_terms_query, with_terms))))
    if with_roles:
        titles = {keywords.role_words for keywords in with_roles}
        criteria.append(match_title(join_any(*map(text_queries.build_title_words_query, titles))))
    points = (case((item, 2**index), else_=0) for index, item in enumerate(reversed(criteria)))
    return sum(points, start=literal(0))


def _list_main_roles(keyword_sets: Sequence[Keywords]) -> list[str]:
    """Return the searched roles, without those that are related to an earlier search's role."""
    main_roles: list[str] = []
    for keywords in keyword_sets:
        related_roles = {name for role in main_roles for name in load_roles()[role].related}
        main_roles += [role for role in keywords.roles if role not in related_roles]
    return main_roles
