"""Gives an application its position in the workers' queue.

Workers take the lowest (priority, round). A user has one application per round and joins at the
current round, so users alternate however long their backlogs are.
"""

import uuid
from enum import IntEnum
from functools import partial

from sqlalchemy import func, select

from rolelane.applications.models import Application, ApplicationState
from rolelane.database import db, run_after_commit
from rolelane.task_queue import PROCESS_TASK, send_task

# A longer backlog is bulk work. Otherwise one user could suspend every batch.
MAX_INTERACTIVE_COUNT = 25


class Priority(IntEnum):
    INTERACTIVE = 0
    BULK = 1


def enqueue_application(application: Application) -> None:
    """An application that is already in the queue keeps its position."""
    if application.removed:
        return
    if application.queue_round is None:
        priority = _choose_priority(application)
        application.queue_round = _choose_round(application, priority)
        application.queue_priority = priority
    wake_worker()


def wake_worker() -> None:
    run_after_commit(partial(send_task, PROCESS_TASK))


def dequeue_application(application: Application) -> None:
    application.queue_round = None
    revoke_claim(application)


def revoke_claim(application: Application) -> None:
    """The worker that held the claim can no longer write to `application` or press submit."""
    application.claim_token = None
    application.claim_expires_at = None


def _choose_priority(application: Application) -> Priority:
    if application.state is ApplicationState.SUBMITTING:
        return Priority.INTERACTIVE
    if application.auto_submit or _count_interactive(application.user_id) >= MAX_INTERACTIVE_COUNT:
        return Priority.BULK
    return Priority.INTERACTIVE


def _count_interactive(user_id: uuid.UUID) -> int:
    query = select(func.count()).where(
        Application.user_id == user_id,
        Application.queue_priority == Priority.INTERACTIVE,
        Application.queue_round.is_not(None),
    )
    return db.session.scalars(query).one()


def _choose_round(application: Application, priority: Priority) -> int:
    is_enqueued = (Application.queue_priority == priority) & Application.queue_round.is_not(None)
    current_round = db.session.scalar(
        select(func.min(Application.queue_round)).where(
            is_enqueued, Application.lease_expires_at.is_(None)
        )
    )
    # A batch's ready application has waited for its round once already, to be filled.
    if current_round is None or application.state is ApplicationState.READY:
        return current_round or 0
    last_user_round = db.session.scalar(
        select(func.max(Application.queue_round)).where(
            is_enqueued, Application.user_id == application.user_id
        )
    )
    return current_round if last_user_round is None else last_user_round + 1
