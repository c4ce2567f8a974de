"""Opens, renews and closes fill sessions."""

import uuid
from dataclasses import dataclass

from sqlalchemy import select

from rolelane.applications.creation import add_application
from rolelane.applications.locks import lock_applications, lock_posting_application, lock_user
from rolelane.applications.models import Application
from rolelane.applications.timeline import TimelineEventType
from rolelane.batches.progress import commit_applications
from rolelane.database import db, get_current_time
from rolelane.errors import NotFoundError
from rolelane.fill_sessions.leases import extend_lease, release_lease
from rolelane.fill_sessions.models import FillSession
from rolelane.jobs.service import load_job
from rolelane.profiles.service import load_profile


@dataclass(frozen=True)
class OpenedSession:
    id: uuid.UUID
    application: Application
    entry_counts: dict[str, int]


def open_session(user_id: uuid.UUID, job_id: uuid.UUID) -> OpenedSession:
    lock_user(user_id)
    job = load_job(user_id, job_id)
    application = lock_posting_application(user_id, job.posting_key) or add_application(
        user_id, job, TimelineEventType.OPENED, provisional=True, removed_at=get_current_time()
    )
    session = FillSession(user_id=user_id, application=application)
    extend_lease(session)
    db.session.add(session)
    commit_applications(application)
    profile = load_profile(user_id)
    entry_counts = {"work": len(profile.work_items), "education": len(profile.education)}
    return OpenedSession(session.id, application, entry_counts)


def renew_session(user_id: uuid.UUID, session_id: uuid.UUID) -> None:
    extend_lease(lock_session(user_id, session_id))
    db.session.commit()


def close_session(user_id: uuid.UUID, session_id: uuid.UUID) -> None:
    session = lock_session(user_id, session_id)
    application = session.application
    db.session.delete(session)
    release_lease(application)
    commit_applications(application)


def load_session(user_id: uuid.UUID, session_id: uuid.UUID) -> FillSession:
    session = db.session.scalar(
        select(FillSession).where(FillSession.id == session_id, FillSession.user_id == user_id)
    )
    if session is None:
        raise NotFoundError
    return session


def lock_session(user_id: uuid.UUID, session_id: uuid.UUID) -> FillSession:
    """Return the session with its user and its application locked."""
    lock_user(user_id)
    session = load_session(user_id, session_id)
    lock_applications(user_id, Application.id == session.application_id)
    return session
