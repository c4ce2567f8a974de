"""Stores the records of a feed, one transaction per chunk."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from itertools import islice
from typing import Any

from sqlalchemy import Boolean, case, func, literal_column, text, update
from sqlalchemy.dialects.postgresql import insert

from rolelane.database import db, get_current_time
from rolelane.jobs.importing.records import FeedRecord
from rolelane.jobs.importing.validation import InvalidRecordError, parse_posting
from rolelane.jobs.indexing import build_job_values
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import IS_LISTED

CHUNK_SIZE = 500


@dataclass
class ImportCounts:
    added: int = 0
    updated: int = 0
    duplicate: int = 0
    rejected: int = 0
    closed: int = 0

    def __str__(self) -> str:
        return " ".join(f"{name}={count}" for name, count in vars(self).items())


@dataclass
class FeedImport:
    """One import of one feed. `report_problem` receives a line for each record not stored."""

    feed_name: str
    report_problem: Callable[[str], object]
    default_company: str = ""
    date_order: str | None = None
    counts: ImportCounts = field(default_factory=ImportCounts)
    started_at: datetime = field(default_factory=get_current_time)
    stored_feed_names: set[str] = field(default_factory=set)

    def store_records(
        self, records: Iterable[FeedRecord], report_progress: Callable[[ImportCounts], object]
    ) -> None:
        record_iterator = iter(records)
        while chunk := list(islice(record_iterator, CHUNK_SIZE)):
            self._store_chunk(chunk)
            report_progress(self.counts)
        # Until autovacuum runs, every search would scan the index's list of pending entries.
        db.session.execute(text("SELECT gin_clean_pending_list('ix_jobs_search_vector')"))
        db.session.execute(text("ANALYZE jobs"))
        db.session.commit()

    def close_missing_jobs(self) -> None:
        """Close the open jobs of this feed that `store_records` did not see."""
        closed_ids = db.session.scalars(
            update(Job)
            .where(IS_LISTED, Job.feed_name.in_(self.stored_feed_names))
            .where(Job.imported_at < self.started_at)
            .values(closed_at=get_current_time(), missing_from_feed=True)
            .returning(Job.id)
        )
        self.counts.closed = len(closed_ids.all())
        db.session.commit()

    def _store_chunk(self, records: list[FeedRecord]) -> None:
        valid_rows = [(item.position, row) for item in records if (row := self._build_row(item))]
        first_rows = {row["posting_key"]: row for _, row in reversed(valid_rows)}
        is_new_by_key = _upsert_rows(list(first_rows.values())) if first_rows else {}
        db.session.commit()
        for position, row in valid_rows:
            if row["posting_key"] not in is_new_by_key:
                self.counts.duplicate += 1
                self.report_problem(f"{position}: skipped: an earlier record has this applyUrl")
            elif is_new_by_key.pop(row["posting_key"]):
                self.counts.added += 1
            else:
                self.counts.updated += 1

    def _build_row(self, record: FeedRecord) -> dict[str, Any] | None:
        try:
            if record.error:
                raise InvalidRecordError(record.error)
            posting = parse_posting(record.values, self.default_company, self.date_order)
        except InvalidRecordError as error:
            self.counts.rejected += 1
            self.report_problem(f"{record.position}: rejected: {error}")
            return None
        feed_name = record.feed_name or self.feed_name
        self.stored_feed_names.add(feed_name)
        return {**build_job_values(posting), "feed_name": feed_name, "imported_at": self.started_at}


def _upsert_rows(rows: list[dict[str, Any]]) -> dict[str, bool]:
    """Return whether each stored posting key is new. A key of an earlier chunk is omitted."""
    statement = insert(Job)
    incoming = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=[Job.posting_key],
        index_where=Job.user_id.is_(None),
        set_={
            **{name: incoming[name] for name in rows[0]},
            "posted_at": func.least(Job.posted_at, incoming.posted_at),
            "closed_at": case((~Job.missing_from_feed, Job.closed_at)),
            "missing_from_feed": False,
        },
        where=Job.imported_at.is_distinct_from(incoming.imported_at),
    )
    # PostgreSQL leaves `xmax` at 0 in an inserted row and sets it in an updated one.
    query = upsert.returning(Job.posting_key, literal_column("xmax = 0", Boolean))
    # Without `render_nulls`, rows with different null columns are sent in separate statements.
    result = db.session.execute(query.execution_options(render_nulls=True), rows)
    return {row[0]: row[1] for row in result}
