"""Fetches a page of matching jobs, by score and then by date, without scoring every match.

The matches among the newest `WINDOW_SIZE` jobs are ranked first. If they fill the page, an older
job can enter it only with a higher score than the last of them, and the GIN index finds just
those jobs. If they do not, the search has few matches, and all are scored.
"""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnCollection,
    ColumnElement,
    Subquery,
    Uuid,
    any_,
    func,
    literal,
    select,
)
from sqlalchemy.orm import Bundle

from rolelane.database import db
from rolelane.jobs.lexemes import ANY_JOB, NO_JOB, join_all, remove_description_words
from rolelane.jobs.models import Job
from rolelane.jobs.relevance import build_higher_score_query, build_score
from rolelane.jobs.text_search import (
    IS_LISTED,
    force_bitmap_scans,
    match_title,
    match_vector,
)
from rolelane.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page

MAX_TOTAL_COUNT = 200
WINDOW_SIZE = 2000
JOB_COLUMNS = Job.__table__.c

Columns = ColumnCollection[str, Any]


@dataclass(frozen=True)
class SearchResult:
    """`match_count` is exact up to `MAX_TOTAL_COUNT`."""

    page: Page[uuid.UUID]
    match_count: int


def fetch_ranked_page(
    text_query: str, criteria: Sequence[str], cursor: str | None, row_query: str = ANY_JOB
) -> SearchResult:
    """Jobs must also match `row_query`, which excludes too few to be worth an index scan."""
    window = _select_window(WINDOW_SIZE).c
    window_rows = _rank_rows(
        window,
        _match_without_index(window, text_query) & match_vector(window.title_vector, row_query),
        criteria,
        cursor,
        page_size=DEFAULT_PAGE_SIZE + 1,
    ).items
    is_allowed = IS_LISTED & match_title(row_query)
    is_match = is_contender = match_vector(Job.search_vector, text_query)
    is_window_full = len(window_rows) > DEFAULT_PAGE_SIZE
    if is_window_full:
        is_contender = Job.id == any_(literal([row.id for row in window_rows], ARRAY(Uuid)))
        last_row = window_rows[-1]
        higher_score_query = build_higher_score_query(
            criteria, last_row.score, last_row.common_bits
        )
        if higher_score_query != NO_JOB:
            is_contender |= match_vector(
                Job.search_vector, join_all(higher_score_query, text_query)
            )
    with force_bitmap_scans():
        page = _rank_rows(
            JOB_COLUMNS, is_allowed & is_contender, criteria, cursor, DEFAULT_PAGE_SIZE
        )

    match_count = max((row.match_count for row in (*window_rows, *page.items)), default=0)
    if match_count <= MAX_TOTAL_COUNT and (is_window_full or cursor):
        if is_window_full and not _reads_description(text_query):
            # The GIN index cannot stop early, so a table scan reaches the maximum count sooner.
            match_count = _count_jobs(is_allowed & match_title(text_query))
        else:
            with force_bitmap_scans():
                match_count = _count_jobs(is_allowed & is_match)
    return SearchResult(Page([row.id for row in page.items], page.next_cursor), match_count)


@cache
def _select_window(size: int) -> Subquery:
    return (
        select(Job.id, Job.posted_at, Job.title_vector, Job.search_vector)
        .where(IS_LISTED)
        .order_by(Job.posted_at.desc(), Job.id.desc())
        .limit(size)
        .subquery()
    )


def _reads_description(text_query: str) -> bool:
    return remove_description_words(text_query) != text_query


def _match_without_index(columns: Columns, text_query: str) -> ColumnElement[bool]:
    """Read `search_vector`, which is in TOAST storage, only if `title_vector` cannot decide."""
    condition = match_vector(columns.title_vector, remove_description_words(text_query))
    if _reads_description(text_query):
        condition &= match_vector(columns.search_vector, text_query)
    return condition


def _rank_rows(
    columns: Columns,
    condition: ColumnElement[bool],
    criteria: Sequence[str],
    cursor: str | None,
    page_size: int,
) -> Page[Any]:
    """A row's `common_bits` and `match_count` describe all the rows after `cursor`."""
    score = build_score(criteria).label("score")
    # The offset keeps PostgreSQL from inlining the subquery, which would score each row twice.
    scored = select(columns.id, columns.posted_at, score).where(condition).offset(0).subquery().c
    row: Bundle[Any] = Bundle(
        "row",
        scored.id,
        scored.score,
        func.bit_and(scored.score).over().label("common_bits"),
        func.count().over().label("match_count"),
    )
    return fetch_page(select(row), (scored.score, scored.posted_at, scored.id), cursor, page_size)


def _count_jobs(condition: ColumnElement[bool]) -> int:
    rows = select(Job.id).where(condition).limit(MAX_TOTAL_COUNT + 1).subquery()
    return db.session.execute(select(func.count()).select_from(rows)).scalar_one()
