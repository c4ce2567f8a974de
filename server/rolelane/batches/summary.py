"""A batch's counts, and its `batchChanged` event."""

from sqlalchemy import func, select

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.models import Application
from rolelane.applications.states import GROUP_BY_STATE, ApplicationGroup
from rolelane.batches.models import Batch
from rolelane.batches.schemas import BatchSchema
from rolelane.database import db
from rolelane.realtime import emit_after_commit

POSSIBLY_SENT = "possibly_sent"
BATCH_SCHEMA = BatchSchema()


def update_summary(batch: Batch) -> None:
    batch.counts = _count_outcomes(batch)
    batch.sent = batch.counts[ApplicationGroup.SUBMITTED]


def publish_batch(batch: Batch) -> None:
    batch.version += 1
    emit_after_commit(batch.user_id, "batchChanged", BATCH_SCHEMA.dump(batch))


def _count_outcomes(batch: Batch) -> dict[str, int]:
    """Return counts that sum to `batch.target`. A closed or removed job counts as skipped."""
    rows = db.session.execute(
        select(Application.state, Application.error_code, func.count())
        .where(Application.batch_id == batch.id, Application.removed_at.is_(None))
        .group_by(Application.state, Application.error_code)
    )
    counts = dict.fromkeys([*map(str, ApplicationGroup), POSSIBLY_SENT], 0)
    for state, error_code, row_count in rows:
        if error_code is ErrorCode.UNCONFIRMED:
            counts[POSSIBLY_SENT] += row_count
        elif error_code is not ErrorCode.CLOSED:
            counts[GROUP_BY_STATE[state]] += row_count
    counts["waiting"] = len(batch.waiting_job_ids)
    return {**counts, "skipped": batch.target - sum(counts.values())}
