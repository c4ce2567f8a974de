"""The SQL of `ranked_pages`. It is built once, because that takes as long as running it."""

from typing import Any

from sqlalchemy import (
    ARRAY,
    Boolean,
    ColumnElement,
    FromClause,
    Integer,
    Select,
    Uuid,
    and_,
    any_,
    bindparam,
    cast,
    func,
    literal,
    or_,
    select,
    tuple_,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from rolelane.jobs.models import Job
from rolelane.jobs.text_search import IS_LISTED
from rolelane.pagination import DEFAULT_PAGE_SIZE

MAX_CRITERION_COUNT = 12
# The least important criterion is the first.
CRITERION_NAMES = [f"criterion_{index}" for index in range(MAX_CRITERION_COUNT)]
CURSOR_NAMES = ["cursor_score", "cursor_posted_at", "cursor_id"]
JOBS = Job.__table__


def _match_parameter(vector: ColumnElement[str], name: str) -> ColumnElement[bool]:
    return vector.bool_op("@@")(cast(bindparam(name), TSQUERY))


def _select_ranked(jobs: FromClause, *conditions: ColumnElement[bool]) -> Select[Any]:
    """Select a page and one more row. `common_bits` and `match_count` describe all the matches."""
    points = (
        cast(_match_parameter(jobs.c.title_vector, name), Integer) * 2**index
        for index, name in enumerate(CRITERION_NAMES)
    )
    score = sum(points, start=literal(0)).label("score")
    # The offset keeps PostgreSQL from inlining the subquery, which would score each row repeatedly.
    matches = select(score, jobs.c.posted_at, jobs.c.id).where(*conditions).offset(0).subquery()
    cursor = (
        bindparam(name, type_=key.type) for name, key in zip(CURSOR_NAMES, matches.c, strict=True)
    )
    return (
        select(matches)
        .add_columns(func.bit_and(matches.c.score).over().label("common_bits"))
        .add_columns(func.count().over().label("match_count"))
        .where(tuple_(*matches.c) < tuple_(*cursor))
        .order_by(*(key.desc() for key in matches.c))
        .limit(DEFAULT_PAGE_SIZE + 1)
    )


def _select_count(*conditions: ColumnElement[bool]) -> Select[Any]:
    rows = select(JOBS.c.id).where(*conditions).limit(bindparam("max_count")).subquery()
    return select(func.count().label("match_count")).select_from(rows)


_WINDOW = (
    select(JOBS.c.id, JOBS.c.posted_at, JOBS.c.title_vector, JOBS.c.search_vector)
    .where(IS_LISTED)
    .order_by(JOBS.c.posted_at.desc(), JOBS.c.id.desc())
    .limit(bindparam("window_size"))
    .subquery()
)
_MATCHES_TITLE = and_(IS_LISTED, _match_parameter(JOBS.c.title_vector, "title_query"))
_MATCHES_TEXT = _match_parameter(JOBS.c.search_vector, "text_query")
_IS_IN_WINDOW = JOBS.c.id == any_(bindparam("window_ids", type_=ARRAY(Uuid)))

RANK_WINDOW = _select_ranked(
    _WINDOW,
    _match_parameter(_WINDOW.c.title_vector, "title_query"),
    # `search_vector` is in TOAST storage, so it is read only if `title_vector` cannot decide.
    or_(
        ~bindparam("reads_description", type_=Boolean),
        _match_parameter(_WINDOW.c.search_vector, "text_query"),
    ),
)
RANK_BY_INDEX = _select_ranked(JOBS, _MATCHES_TITLE, _IS_IN_WINDOW | _MATCHES_TEXT)
COUNT_BY_INDEX = _select_count(_MATCHES_TITLE, _MATCHES_TEXT)
COUNT_BY_TABLE_SCAN = _select_count(_MATCHES_TITLE)
