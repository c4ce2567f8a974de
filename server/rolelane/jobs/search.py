"""Runs one or several searches as one list: best match first, then newest first."""

import uuid
from collections.abc import Sequence
from contextlib import nullcontext
from dataclasses import dataclass

from sqlalchemy import ColumnElement, func, select

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import EXCLUSION_PATTERN, parse_keywords
from rolelane.ai.places import parse_locations_near
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, derive_applicant_facts
from rolelane.ai.text import tokenize_text
from rolelane.database import db, get_current_time
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import NOT_REMOTE, join_all, join_any
from rolelane.jobs.models import Job
from rolelane.jobs.relevance import Criterion, build_plausible_query, build_score, list_criteria
from rolelane.jobs.text_search import (
    IS_LISTED,
    force_bitmap_scans,
    match_listed_jobs,
    match_title,
    match_vector,
)
from rolelane.pagination import Page, fetch_page

MAX_TOTAL_COUNT = 1000
NEWEST_SCAN_COUNT = 2000
NEWEST_MATCH_COUNT = 100
RECENCY_KEYS = (Job.posted_at, Job.id)


@dataclass(frozen=True)
class SearchResult:
    """`match_count` is at most `MAX_TOTAL_COUNT + 1`."""

    page: Page[uuid.UUID]
    match_count: int


def search_jobs(query: SearchQuery, applicant: Applicant, cursor: str | None) -> SearchResult:
    facts = derive_applicant_facts(applicant, get_current_time().date())
    return _run_search(_build_text_query(query, facts), [query], facts, cursor)


def search_plausible_jobs(
    queries: Sequence[SearchQuery], applicant: Applicant, cursor: str | None
) -> SearchResult:
    """Merge `queries`. Jobs abroad or of a distant level appear only if there are no others."""
    facts = derive_applicant_facts(applicant, get_current_time().date())
    stated_queries = {query: _build_text_query(query, facts) for query in queries}
    plausible_queries = [
        join_all(text_query, build_plausible_query(query, facts))
        for query, text_query in stated_queries.items()
    ]
    result = _run_search(join_any(*plausible_queries), queries, facts, cursor)
    if result.match_count:
        return result
    return _run_search(join_any(*stated_queries.values()), queries, facts, cursor)


def _run_search(
    text_query: str, queries: Sequence[SearchQuery], facts: ApplicantFacts, cursor: str | None
) -> SearchResult:
    # Where most jobs match, a sequential scan reaches the maximum count before the index does.
    with nullcontext() if any(map(_matches_most_jobs, queries)) else force_bitmap_scans():
        match_count = _count_jobs(text_query)
    is_large = match_count > MAX_TOTAL_COUNT
    if any(query.keywords.strip() for query in queries):
        page = _fetch_ranked_page(text_query, list_criteria(queries, facts), cursor, is_large)
    else:
        page = _fetch_newest_page(text_query, cursor, is_large)
    return SearchResult(page, match_count)


def _build_text_query(query: SearchQuery, facts: ApplicantFacts) -> str:
    filters = [text_queries.build_levels_query([query.level])] if query.level else []
    location = query.location or ""
    places = parse_locations_near(location, facts.home)
    if query.remote or "remote" in tokenize_text(location):
        filters.append(text_queries.build_remote_query(places or facts.countries))
    elif places:
        filters.append(text_queries.build_commute_query(places))
    if query.remote is False:
        filters.append(NOT_REMOTE)
    return join_all(text_queries.build_keywords_query(parse_keywords(query.keywords)), *filters)


def _matches_most_jobs(query: SearchQuery) -> bool:
    has_keywords = bool(EXCLUSION_PATTERN.sub("", query.keywords).strip())
    return not (has_keywords or query.level or query.location or query.remote)


def _count_jobs(text_query: str) -> int:
    rows = select(Job.id).where(match_listed_jobs(text_query)).limit(MAX_TOTAL_COUNT + 1).subquery()
    return db.session.execute(select(func.count()).select_from(rows)).scalar_one()


def _fetch_newest_page(filter_query: str, cursor: str | None, is_large: bool) -> Page[uuid.UUID]:
    """If the result `is_large`, a scan of the date index fills the page sooner than a sort."""
    if is_large:
        job_ids = select(Job.id).where(IS_LISTED, match_title(filter_query))
        return fetch_page(job_ids, RECENCY_KEYS, cursor)
    with force_bitmap_scans():
        return fetch_page(
            select(Job.id).where(match_listed_jobs(filter_query)), RECENCY_KEYS, cursor
        )


def _fetch_ranked_page(
    text_query: str, criteria: Sequence[Criterion], cursor: str | None, is_large: bool
) -> Page[uuid.UUID]:
    """While the leading part of a large result fills the page, the rest is not scored."""
    leading_parts = _list_leading_parts(text_query, criteria) if is_large else []
    sort_keys = (build_score(criteria), *RECENCY_KEYS)
    with force_bitmap_scans():
        for condition in (*leading_parts, match_listed_jobs(text_query)):
            page = fetch_page(select(Job.id).where(condition), sort_keys, cursor)
            if page.next_cursor:
                break
    return page


def _list_leading_parts(
    text_query: str, criteria: Sequence[Criterion]
) -> list[ColumnElement[bool]]:
    """Return conditions that each select a prefix of the sorted result, the shortest first."""
    queries = [criterion.text_query for criterion in criteria]
    common_criteria = [criterion for criterion in criteria if not criterion.may_be_rare]
    is_newest = Job.id.in_(_list_newest_ids(text_query, common_criteria))
    meets_all = match_listed_jobs(join_all(text_query, *queries))
    rare_index = next((index for index, item in enumerate(criteria) if item.may_be_rare), None)
    if rare_index is None:
        return [is_newest, meets_all]
    meets_rare = match_listed_jobs(join_all(text_query, *queries[: rare_index + 1]))
    return [is_newest & match_title(queries[rare_index]), meets_all, meets_rare | is_newest]


def _list_newest_ids(text_query: str, criteria: Sequence[Criterion]) -> Sequence[uuid.UUID]:
    """Return the newest matches that meet `criteria`, reading at most `NEWEST_SCAN_COUNT` jobs."""
    title_query = join_all(*(item.text_query for item in criteria if not item.reads_description))
    full_query = join_all(
        text_query, *(item.text_query for item in criteria if item.reads_description)
    )
    newest_jobs = (
        select(Job.id, Job.posted_at, Job.title_vector, Job.search_vector)
        .where(IS_LISTED)
        .order_by(Job.posted_at.desc(), Job.id.desc())
        .limit(NEWEST_SCAN_COUNT)
    )
    columns = newest_jobs.subquery().c
    query = (
        select(columns.id)
        .where(match_vector(columns.title_vector, title_query))
        .where(match_vector(columns.search_vector, full_query))
        .order_by(columns.posted_at.desc(), columns.id.desc())
        .limit(NEWEST_MATCH_COUNT)
    )
    return db.session.scalars(query).all()
