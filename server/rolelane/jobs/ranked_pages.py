"""Fetches a page of matching jobs, by score and then by date, without scoring every match.

The matches among the newest `WINDOW_SIZE` jobs are ranked first. If they fill the page, an older
job can enter it only with a higher score than the last of them, and the GIN index finds just
those jobs. If they do not, the search has few matches, and all are scored.
"""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, func, select
from sqlalchemy.orm import Bundle

from rolelane.database import db
from rolelane.jobs.lexemes import NO_JOB, join_all
from rolelane.jobs.models import Job
from rolelane.jobs.relevance import build_higher_score_query, build_score
from rolelane.jobs.text_search import (
    IS_LISTED,
    force_bitmap_scans,
    match_listed_jobs,
    match_title,
    match_vector,
)
from rolelane.pagination import DEFAULT_PAGE_SIZE, Page, fetch_page

MAX_TOTAL_COUNT = 200
WINDOW_SIZE = 2000
MIN_SHARE_FOR_TABLE_SCAN = 0.02


@dataclass(frozen=True)
class SearchResult:
    """`match_count` is exact up to `MAX_TOTAL_COUNT`."""

    page: Page[uuid.UUID]
    match_count: int


def fetch_ranked_page(
    text_query: str, criteria: Sequence[str], cursor: str | None, reads_description: bool
) -> SearchResult:
    """`reads_description` is False if `title_vector` has every kind of lexeme in `text_query`."""
    window_rows = _rank_window(text_query, criteria, cursor, reads_description)
    condition = match_vector(Job.search_vector, text_query)
    if len(window_rows) > DEFAULT_PAGE_SIZE:
        condition = Job.id.in_([row.id for row in window_rows])
        higher_score_query = build_higher_score_query(criteria, window_rows[-1].score)
        if higher_score_query != NO_JOB:
            condition |= match_vector(Job.search_vector, join_all(higher_score_query, text_query))
    sort_keys = (build_score(Job.title_vector, criteria), Job.posted_at, Job.id)
    with force_bitmap_scans():
        page = fetch_page(select(Job.id).where(IS_LISTED, condition), sort_keys, cursor)
    if not cursor and not page.next_cursor:
        return SearchResult(page, len(page.items))
    window_count = window_rows[0].match_count if window_rows else 0
    return SearchResult(page, _count_matches(text_query, window_count, reads_description))


def count_jobs(text_query: str) -> int:
    """Return at most `MAX_TOTAL_COUNT + 1`."""
    with force_bitmap_scans():
        return _count_rows(match_listed_jobs(text_query))


def _rank_window(
    text_query: str, criteria: Sequence[str], cursor: str | None, reads_description: bool
) -> list[Any]:
    """Return the window's best rows after `cursor`: a page of them, and one more."""
    window = (
        select(Job.id, Job.posted_at, Job.title_vector, Job.search_vector)
        .where(IS_LISTED)
        .order_by(Job.posted_at.desc(), Job.id.desc())
        .limit(WINDOW_SIZE)
    )
    columns = window.subquery().c
    score = build_score(columns.title_vector, criteria)
    row: Bundle[Any] = Bundle(
        "row", columns.id, score.label("score"), func.count().over().label("match_count")
    )
    vector = columns.search_vector if reads_description else columns.title_vector
    query = select(row).where(match_vector(vector, text_query))
    sort_keys = (score, columns.posted_at, columns.id)
    return fetch_page(query, sort_keys, cursor, DEFAULT_PAGE_SIZE + 1).items


def _count_matches(text_query: str, window_count: int, reads_description: bool) -> int:
    if window_count > MAX_TOTAL_COUNT:
        return window_count
    # The GIN index cannot stop early, so a table scan reaches the maximum count sooner.
    if window_count > WINDOW_SIZE * MIN_SHARE_FOR_TABLE_SCAN and not reads_description:
        return _count_rows(IS_LISTED & match_title(text_query))
    return count_jobs(text_query)


def _count_rows(condition: ColumnElement[bool]) -> int:
    rows = select(Job.id).where(condition).limit(MAX_TOTAL_COUNT + 1).subquery()
    return db.session.execute(select(func.count()).select_from(rows)).scalar_one()
