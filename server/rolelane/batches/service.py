"""The user's actions on a batch."""

import uuid
from collections.abc import Collection
from typing import Any

from sqlalchemy import select

from rolelane.applications.conflicts import Conflict, ConflictError
from rolelane.applications.locks import lock_user
from rolelane.applications.models import Application
from rolelane.batches.models import Batch, BatchState, PauseReason
from rolelane.batches.preferences import load_preferences, save_preferences
from rolelane.batches.progress import advance_batch
from rolelane.batches.quota import load_quota
from rolelane.batches.selection import drop_unfitting_jobs, select_job_ids
from rolelane.batches.withdrawal import withdraw_applications
from rolelane.billing.entitlements import require_premium
from rolelane.database import db, get_current_time
from rolelane.errors import NotFoundError
from rolelane.matches.batch_criteria import match_companies
from rolelane.pagination import Page, fetch_page


def start_batch(
    user_id: uuid.UUID,
    unticked_job_ids: Collection[uuid.UUID] = (),
    ticked_job_ids: Collection[uuid.UUID] = (),
) -> Batch:
    require_premium(lock_user(user_id))
    if unfinished_batch := _find_unfinished_batch(user_id):
        if unfinished_batch.state is BatchState.PAUSED:
            raise ConflictError(Conflict.BATCH_PAUSED)
        return unfinished_batch
    preferences = load_preferences(user_id)
    if preferences.confirmed_at is None:
        raise ConflictError(Conflict.PREFS_REQUIRED)
    _require_quota(user_id)
    job_ids = select_job_ids(user_id, preferences, set(unticked_job_ids), set(ticked_job_ids))
    if not job_ids:
        raise ConflictError(Conflict.NO_MATCHING_JOBS)
    batch = Batch(user_id=user_id, target=len(job_ids), waiting_job_ids=job_ids)
    db.session.add(batch)
    db.session.flush()
    return _commit_batch(batch)


def pause_batch(user_id: uuid.UUID, batch_id: uuid.UUID) -> Batch:
    lock_user(user_id)
    batch = load_batch(user_id, batch_id)
    if batch.state is BatchState.RUNNING:
        batch.state, batch.pause_reason = BatchState.PAUSED, PauseReason.USER
    return _commit_batch(batch)


def resume_batch(user_id: uuid.UUID, batch_id: uuid.UUID) -> Batch:
    user = lock_user(user_id)
    batch = load_batch(user_id, batch_id)
    if batch.finished_at:
        raise ConflictError(Conflict.BATCH_FINISHED)
    require_premium(user)
    _require_quota(user_id)
    batch.state, batch.pause_reason = BatchState.RUNNING, None
    return _commit_batch(batch)


def stop_batch(user_id: uuid.UUID, batch_id: uuid.UUID) -> Batch:
    lock_user(user_id)
    batch = load_batch(user_id, batch_id)
    batch.state, batch.pause_reason = BatchState.DONE, None
    batch.stopped = True
    batch.finished_at = batch.finished_at or get_current_time()
    batch.waiting_job_ids = []
    withdraw_applications(user_id, Application.batch_id == batch_id)
    return _commit_batch(batch)


def update_preferences(user_id: uuid.UUID, changes: dict[str, Any]) -> None:
    lock_user(user_id)
    preferences = save_preferences(user_id, changes)
    # An earlier batch can still send an application once it is answered.
    is_excluded = Application.job.has(match_companies(preferences.excluded_companies))
    withdraw_applications(user_id, is_excluded)
    if batch := _find_unfinished_batch(user_id):
        drop_unfitting_jobs(batch, preferences)
        advance_batch(batch)
    db.session.commit()


def load_batch(user_id: uuid.UUID, batch_id: uuid.UUID) -> Batch:
    batch = db.session.get(Batch, batch_id)
    if batch is None or batch.user_id != user_id:
        raise NotFoundError
    return batch


def list_batches(user_id: uuid.UUID, cursor: str | None) -> Page[Batch]:
    query = select(Batch).where(Batch.user_id == user_id)
    return fetch_page(query, [Batch.started_at, Batch.id], cursor)


def _find_unfinished_batch(user_id: uuid.UUID) -> Batch | None:
    return db.session.scalar(
        select(Batch).where(Batch.user_id == user_id, Batch.finished_at.is_(None))
    )


def _require_quota(user_id: uuid.UUID) -> None:
    if load_quota(user_id).exhausted:
        raise ConflictError(Conflict.MONTHLY_LIMIT)


def _commit_batch(batch: Batch) -> Batch:
    advance_batch(batch, has_changed=True)
    db.session.commit()
    return batch
