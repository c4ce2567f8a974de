"""The user's own submit press, and the employer's response to it."""

import uuid
from dataclasses import replace

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.models import Application, ApplicationState, SubmitMode
from rolelane.applications.state_machine import publish_application
from rolelane.applications.stored_fields import read_fields, write_fields
from rolelane.applications.submit_press import (
    clear_press,
    record_press,
    record_unconfirmed_press,
    record_user_submission,
)
from rolelane.applications.timeline import TimelineEventType
from rolelane.batches.progress import commit_applications
from rolelane.fill_sessions.leases import extend_lease
from rolelane.fill_sessions.models import FillSession, SessionEventType
from rolelane.fill_sessions.service import lock_session


def record_event(
    user_id: uuid.UUID, session_id: uuid.UUID, event_type: SessionEventType
) -> Application:
    session = lock_session(user_id, session_id)
    application = session.application
    if application.state is not ApplicationState.SUBMITTED:
        EVENT_HANDLERS[event_type](session)
        commit_applications(application)
    return application


def _handle_press(session: FillSession) -> None:
    application = session.application
    # An earlier press stays on record, whatever the result of this one.
    if application.submit_pressed_at is not None:
        return
    session.has_pending_press = True
    record_press(application, SubmitMode.USER)
    if application.state is ApplicationState.SUBMITTING:
        # The lease had expired. This revokes the worker's claim before it presses too.
        record_unconfirmed_press(application)
    extend_lease(session)


def _handle_rejection(session: FillSession) -> None:
    application = session.application
    if not session.has_pending_press or application.submit_mode is not SubmitMode.USER:
        return
    session.has_pending_press = False
    clear_press(application)
    if application.error_code is ErrorCode.UNCONFIRMED:
        application.error_code = ErrorCode.FORM_REJECTED
    publish_application(application)


def _handle_confirmation(session: FillSession) -> None:
    """The receipt shows what the page held, which can differ from the values that it was given."""
    stored_fields = read_fields(session.application)
    for field_id in stored_fields.keys() & session.page_values.keys():
        stored = replace(
            stored_fields[field_id], page_value=session.page_values[field_id], rejection=None
        )
        stored_fields[field_id] = stored.replace_with_page_value()
    write_fields(session.application, stored_fields.values())
    record_user_submission(session.application, TimelineEventType.CONFIRMED)


EVENT_HANDLERS = {
    SessionEventType.SUBMIT_PRESSED: _handle_press,
    SessionEventType.SUBMIT_REJECTED: _handle_rejection,
    SessionEventType.CONFIRMED: _handle_confirmation,
}
