"""Stores the records of a feed, one transaction per chunk."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from itertools import islice
from typing import Any

from sqlalchemy import case, false, func, select, text, update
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
        import_times = _load_import_times([row["posting_key"] for _, row in valid_rows])
        unique_rows = []
        for position, row in valid_rows:
            posting_key = row["posting_key"]
            if import_times.get(posting_key) == self.started_at:
                self.counts.duplicate += 1
                self.report_problem(f"{position}: skipped: an earlier record has this applyUrl")
                continue
            if posting_key in import_times:
                self.counts.updated += 1
            else:
                self.counts.added += 1
            import_times[posting_key] = self.started_at
            unique_rows.append(row)
        if unique_rows:
            _upsert_rows(unique_rows)
        db.session.commit()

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


def _load_import_times(posting_keys: list[str]) -> dict[str, datetime | None]:
    query = select(Job.posting_key, Job.imported_at).where(
        Job.user_id.is_(None), Job.posting_key.in_(posting_keys)
    )
    return {row.posting_key: row.imported_at for row in db.session.execute(query)}


def _upsert_rows(rows: list[dict[str, Any]]) -> None:
    statement = insert(Job)
    incoming = statement.excluded
    upsert = statement.on_conflict_do_update(
        index_elements=[Job.posting_key],
        index_where=Job.user_id.is_(None),
        set_={
            **{name: incoming[name] for name in rows[0]},
            "posted_at": func.least(Job.posted_at, incoming.posted_at),
            "closed_at": case((~Job.missing_from_feed, Job.closed_at)),
            "missing_from_feed": false(),
        },
    )
    # Without `render_nulls`, rows with different null columns are sent in separate batches.
    db.session.execute(upsert.execution_options(render_nulls=True), rows)
