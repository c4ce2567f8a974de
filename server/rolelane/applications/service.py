"""The user's actions on an application."""

import uuid

from sqlalchemy import select

from rolelane.applications.conflicts import Conflict, ConflictError, require_unsent
from rolelane.applications.creation import add_application
from rolelane.applications.locks import lock_application, lock_posting_application, lock_user
from rolelane.applications.models import Application, ApplicationState, SubmitMode
from rolelane.applications.refresh import lock_current_application, refresh_applications
from rolelane.applications.state_machine import (
    delete_application,
    hide_application,
    publish_application,
    restore_application,
    transition_application,
)
from rolelane.applications.states import FROZEN_STATES, ApplicationGroup
from rolelane.applications.submit_press import clear_press, record_user_submission
from rolelane.applications.timeline import TimelineEventType
from rolelane.batches.progress import commit_applications
from rolelane.batches.quota import detach_if_over_quota
from rolelane.database import db
from rolelane.errors import NotFoundError
from rolelane.fill_sessions.models import FillSession
from rolelane.jobs.service import load_job


def queue_job(user_id: uuid.UUID, job_id: uuid.UUID, request_id: str | None) -> Application:
    lock_user(user_id)
    job = load_job(user_id, job_id)
    application = lock_posting_application(user_id, job.posting_key)
    if application and request_id and application.request_id == request_id:
        return application
    if application and not application.removed:
        is_submitted = application.state is ApplicationState.SUBMITTED
        raise ConflictError(Conflict.ALREADY_SUBMITTED if is_submitted else Conflict.ALREADY_QUEUED)
    if job.closed:
        raise ConflictError(Conflict.JOB_CLOSED)

    if application and (application.possibly_sent or _has_fill_session(application)):
        # The row has recorded a submit press, or can still receive one.
        restore_application(application)
        application.request_id = request_id
        publish_application(application)
    else:
        if application:
            delete_application(application)
        application = add_application(user_id, job, TimelineEventType.QUEUED, request_id=request_id)
    commit_applications(application)
    return application


def load_current_application(user_id: uuid.UUID, application_id: uuid.UUID) -> Application:
    refresh_applications(user_id, Application.id == application_id)
    application = db.session.get(Application, application_id)
    if application is None or application.user_id != user_id:
        raise NotFoundError
    return application


def remove_application(user_id: uuid.UUID, application_id: uuid.UUID) -> Application:
    application = lock_application(user_id, application_id)
    require_unsent(application)
    hide_application(application)
    commit_applications(application)
    return application


def request_submission(user_id: uuid.UUID, application_id: uuid.UUID) -> Application:
    application = lock_current_application(user_id, application_id)
    if application.state in FROZEN_STATES:
        return application
    if application.possibly_sent:
        raise ConflictError(Conflict.POSSIBLY_SENT)
    if application.state is not ApplicationState.READY or application.removed:
        raise ConflictError(Conflict.NOT_READY)
    _require_no_lease(application)
    detach_if_over_quota(application)
    application.auto_submit = False
    application.submit_mode = SubmitMode.APP
    transition_application(application, ApplicationState.SUBMITTING)
    commit_applications(application)
    return application


def retry_application(
    user_id: uuid.UUID, application_id: uuid.UUID, confirm_possibly_sent: bool
) -> Application:
    application = lock_application(user_id, application_id)
    require_unsent(application)
    if application.group is ApplicationGroup.FILLING:
        return application
    if not application.can_retry or application.removed:
        raise ConflictError(Conflict.CANNOT_RETRY)
    if application.possibly_sent and not confirm_possibly_sent:
        raise ConflictError(Conflict.POSSIBLY_SENT)
    _require_no_lease(application)
    clear_press(application)
    application.attempt_count += 1
    application.interruption_count = 0
    transition_application(
        application, ApplicationState.QUEUED, event_type=TimelineEventType.RETRIED
    )
    commit_applications(application)
    return application


def mark_application_sent(user_id: uuid.UUID, application_id: uuid.UUID) -> Application:
    application = lock_application(user_id, application_id)
    if application.state is not ApplicationState.SUBMITTED:
        require_unsent(application)
        record_user_submission(application, TimelineEventType.MARKED_SENT)
        commit_applications(application)
    return application


def _require_no_lease(application: Application) -> None:
    if application.leased:
        raise ConflictError(Conflict.FORM_OPEN)


def _has_fill_session(application: Application) -> bool:
    query = select(FillSession.id).where(FillSession.application_id == application.id)
    return db.session.scalar(query.limit(1)) is not None
