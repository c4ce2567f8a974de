"""Fetches a page of matching jobs, by score and then by date, without scoring every match.

A criterion is a `tsquery` on `title_vector`. Each is one bit of a job's score, so it outweighs all
the later ones together.

The matches among the newest `WINDOW_SIZE` jobs are ranked first. If they fill the page, an older
job can enter it only with a higher score than the last of them, and the GIN index finds just
those jobs. If they do not, the search has few matches, and all are scored.
"""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import datetime
from typing import Any

from sqlalchemy import Row, Select

from rolelane.database import db, get_current_time
from rolelane.jobs import ranking_statements as statements
from rolelane.jobs.lexemes import ANY_JOB, NO_JOB, join_all, join_any, remove_description_words
from rolelane.jobs.text_search import force_bitmap_scans
from rolelane.pagination import DEFAULT_PAGE_SIZE, Page, decode_cursor, encode_cursor

MAX_TOTAL_COUNT = 200
WINDOW_SIZE = 2000


@dataclass(frozen=True)
class SearchResult:
    """`match_count` is exact up to `MAX_TOTAL_COUNT`."""

    page: Page[uuid.UUID]
    match_count: int


def fetch_ranked_page(
    text_query: str, criteria: Sequence[str], cursor: str | None, row_query: str | None = None
) -> SearchResult:
    """`row_query` is `text_query` for `title_vector`, plus filters not worth an index scan."""
    title_query = remove_description_words(text_query)
    reads_description = title_query != text_query
    parameters = {
        **_build_order_parameters(criteria, cursor),
        "text_query": text_query,
        "title_query": row_query or title_query,
        "reads_description": reads_description,
        "window_size": WINDOW_SIZE,
        "window_ids": [],
        "max_count": MAX_TOTAL_COUNT + 1,
    }

    def fetch_rows(statement: Select[Any], **overrides: object) -> Sequence[Row[Any]]:
        return db.session.execute(statement, parameters | overrides).all()

    rows = window_rows = fetch_rows(statements.RANK_WINDOW)
    is_window_full = len(window_rows) > DEFAULT_PAGE_SIZE
    higher_score_query = (
        _build_higher_score_query(criteria, rows[-1]) if is_window_full else ANY_JOB
    )
    if higher_score_query != NO_JOB:
        with force_bitmap_scans():
            rows = fetch_rows(
                statements.RANK_BY_INDEX,
                text_query=join_all(higher_score_query, text_query),
                window_ids=[row.id for row in window_rows],
            )

    match_count = max((row.match_count for row in (*window_rows, *rows)), default=0)
    if match_count <= MAX_TOTAL_COUNT and is_window_full and not reads_description:
        # The GIN index cannot stop early, so a table scan reaches the maximum count sooner.
        match_count = fetch_rows(statements.COUNT_BY_TABLE_SCAN)[0].match_count
    elif match_count <= MAX_TOTAL_COUNT and (is_window_full or cursor):
        with force_bitmap_scans():
            match_count = fetch_rows(statements.COUNT_BY_INDEX)[0].match_count
    return SearchResult(_build_page(rows), match_count)


def _build_order_parameters(criteria: Sequence[str], cursor: str | None) -> dict[str, object]:
    padding = [NO_JOB] * (len(statements.CRITERION_NAMES) - len(criteria))
    start = [2 ** len(criteria), get_current_time(), uuid.UUID(int=0)]
    position = decode_cursor(cursor, [int, datetime, uuid.UUID]) if cursor else start
    return {
        **dict(zip(statements.CRITERION_NAMES, [*reversed(criteria), *padding], strict=True)),
        **dict(zip(statements.CURSOR_NAMES, position, strict=True)),
    }


def _build_higher_score_query(criteria: Sequence[str], row: Row[Any]) -> str:
    """Match at least the jobs that outscore `row`; `NO_JOB` if it has the maximum score.

    The criteria in `row.common_bits` are not tested, because nearly every match meets them.
    """
    query = NO_JOB
    for index, criterion in enumerate(reversed(criteria)):
        if not row.score & 2**index:
            query = join_any(criterion, query)
        elif query != NO_JOB and not row.common_bits & 2**index:
            query = join_all(criterion, query)
    return query


def _build_page(rows: Sequence[Row[Any]]) -> Page[uuid.UUID]:
    job_ids = [row.id for row in rows[:DEFAULT_PAGE_SIZE]]
    if len(rows) <= DEFAULT_PAGE_SIZE:
        return Page(job_ids, next_cursor=None)
    last_row = rows[DEFAULT_PAGE_SIZE - 1]
    return Page(job_ids, encode_cursor([last_row.score, last_row.posted_at, last_row.id]))
