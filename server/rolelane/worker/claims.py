"""A claim gives one worker an application. Its token fences every write that the worker makes."""

import threading
import uuid
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass
from datetime import timedelta

import structlog
from sqlalchemy import Engine, and_, select, update
from sqlalchemy.exc import DBAPIError
from sqlalchemy.orm import joinedload

from rolelane.applications.models import Application
from rolelane.applications.refresh import lock_current_application
from rolelane.applications.scheduling import wake_worker
from rolelane.config import get_settings
from rolelane.database import db, get_current_time
from rolelane.errors import NotFoundError
from rolelane.jobs.models import Job
from rolelane.worker.pacing import reserve_host, select_paced_hosts

logger = structlog.get_logger()

RENEWALS_PER_TIMEOUT = 4
IS_CLAIMABLE = and_(
    Application.queue_round.is_not(None),
    Application.claim_token.is_(None),
    Application.lease_expires_at.is_(None),
    Application.submit_pressed_at.is_(None),
)


@dataclass(frozen=True)
class Claim:
    user_id: uuid.UUID
    application_id: uuid.UUID
    token: uuid.UUID
    apply_url: str


class ClaimLostError(Exception):
    """The claim expired or was revoked, or its application or user was deleted."""


def claim_next_application() -> Claim | None:
    while True:
        application = db.session.scalar(
            select(Application)
            .where(IS_CLAIMABLE, Application.employer_host.not_in(select_paced_hosts()))
            .order_by(Application.queue_priority, Application.queue_round, Application.created_at)
            .limit(1)
            .options(joinedload(Application.job, innerjoin=True).load_only(Job.apply_url))
            .with_for_update(skip_locked=True, key_share=True, of=Application)
        )
        if application is None:
            return None
        if reserve_host(application.employer_host):
            claim = Claim(
                application.user_id, application.id, uuid.uuid4(), application.job.apply_url
            )
            application.claim_token = claim.token
            application.claim_expires_at = get_current_time() + _get_claim_timeout()
            # Another worker looks for the next application, so one task drains the whole queue.
            wake_worker()
            db.session.commit()
            return claim
        db.session.rollback()


def lock_claimed_application(claim: Claim) -> Application:
    try:
        application = lock_current_application(claim.user_id, claim.application_id)
    except NotFoundError as error:
        raise ClaimLostError from error
    require_claim(application, claim)
    return application


def require_claim(application: Application, claim: Claim) -> None:
    if application.claim_token != claim.token:
        raise ClaimLostError


@contextmanager
def keep_claim_alive(claim: Claim) -> Iterator[None]:
    stop_event = threading.Event()
    arguments = (db.engine, claim, _get_claim_timeout(), stop_event)
    threading.Thread(target=_renew_until_stopped, args=arguments, daemon=True).start()
    try:
        yield
    finally:
        stop_event.set()


def _renew_until_stopped(
    engine: Engine, claim: Claim, timeout: timedelta, stop_event: threading.Event
) -> None:
    statement = update(Application).where(
        Application.id == claim.application_id, Application.claim_token == claim.token
    )
    while not stop_event.wait(timeout.total_seconds() / RENEWALS_PER_TIMEOUT):
        try:
            with engine.begin() as connection:
                connection.execute(statement.values(claim_expires_at=get_current_time() + timeout))
        except DBAPIError:
            logger.exception("claim_renewal_failed")


def _get_claim_timeout() -> timedelta:
    return timedelta(seconds=get_settings().claim_timeout_seconds)
