"""Repairs what a dead worker, a vanished phone or a lost Redis message left behind."""

from collections.abc import Callable, Iterator
from contextlib import contextmanager
from datetime import timedelta

import structlog
from sqlalchemy import ColumnElement, delete, select

from rolelane.applications.locks import lock_applications, lock_user
from rolelane.applications.models import Application, EmployerHost
from rolelane.applications.refresh import list_stale_user_ids, request_refresh
from rolelane.batches.models import Batch, BatchState
from rolelane.batches.progress import advance_batch, commit_applications
from rolelane.batches.service import load_batch
from rolelane.database import db, get_current_time
from rolelane.errors import NotFoundError
from rolelane.fill_sessions.leases import release_lease
from rolelane.fill_sessions.models import FillSession
from rolelane.fill_sessions.service import close_session
from rolelane.worker.claims import IS_CLAIMABLE
from rolelane.worker.outcomes import record_interruption
from rolelane.worker.pacing import schedule_wake_up

logger = structlog.get_logger()

# How long after its lease a fill session can still report a submission.
SESSION_RETENTION = timedelta(days=7)


def recover_queue() -> None:
    now = get_current_time()
    _repair_applications(Application.claim_expires_at <= now, record_interruption)
    _repair_applications(Application.lease_expires_at <= now, release_lease)
    _close_sessions(FillSession.expires_at <= now - SESSION_RETENTION)
    _advance_running_batches()
    db.session.execute(delete(EmployerHost).where(EmployerHost.available_at <= now))
    db.session.commit()

    schedule_wake_up(IS_CLAIMABLE)
    for user_id in list_stale_user_ids():
        request_refresh(user_id)


@contextmanager
def _isolate_failure() -> Iterator[None]:
    """A row that cannot be repaired must not keep the others from being repaired."""
    try:
        yield
    except NotFoundError:
        db.session.rollback()
    except Exception:
        db.session.rollback()
        logger.exception("recovery_failed")


def _repair_applications(
    condition: ColumnElement[bool], repair_application: Callable[[Application], None]
) -> None:
    query = select(Application.user_id, Application.id).where(condition)
    for user_id, application_id in db.session.execute(query).all():
        with _isolate_failure():
            lock_user(user_id)
            # `condition` is checked again, because it can have changed before the lock.
            applications = lock_applications(user_id, Application.id == application_id, condition)
            for application in applications:
                repair_application(application)
            commit_applications(*applications)


def _close_sessions(condition: ColumnElement[bool]) -> None:
    query = select(FillSession.user_id, FillSession.id).where(condition)
    for user_id, session_id in db.session.execute(query).all():
        with _isolate_failure():
            close_session(user_id, session_id)


def _advance_running_batches() -> None:
    """A plan expires without any event, so running batches are checked periodically."""
    query = select(Batch.user_id, Batch.id).where(
        Batch.finished_at.is_(None), Batch.state == BatchState.RUNNING
    )
    for user_id, batch_id in db.session.execute(query).all():
        with _isolate_failure():
            lock_user(user_id)
            advance_batch(load_batch(user_id, batch_id))
            db.session.commit()
