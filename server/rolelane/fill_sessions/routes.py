import uuid
from http import HTTPStatus
from typing import Any

from rolelane.applications.models import Application
from rolelane.applications.schemas import ApplicationDetailSchema, ApplicationSchema
from rolelane.auth.tokens import get_current_user
from rolelane.autofill.fields import FormField
from rolelane.blueprint import Blueprint
from rolelane.fill_sessions import events, service, values
from rolelane.fill_sessions.models import SessionEventType
from rolelane.fill_sessions.schemas import (
    FillSessionRequestSchema,
    FillSessionSchema,
    SessionEventSchema,
    SessionFieldsSchema,
    SessionReportSchema,
    SessionValuesSchema,
)

blueprint = Blueprint("fill_sessions", __name__)


@blueprint.post("/fill-sessions")
@blueprint.arguments(FillSessionRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, FillSessionSchema)
def open_fill_session(job_id: uuid.UUID) -> service.OpenedSession:
    """Take the lease on the job's application. One that is sent or being sent gets 409."""
    return service.open_session(get_current_user().id, job_id)


@blueprint.post("/fill-sessions/<uuid:session_id>/heartbeat")
@blueprint.response(HTTPStatus.NO_CONTENT)
def renew_fill_session(session_id: uuid.UUID) -> None:
    """Extend the lease, or take it again. 409 means that the form must not be submitted."""
    service.renew_session(get_current_user().id, session_id)


@blueprint.post("/fill-sessions/<uuid:session_id>/values")
@blueprint.arguments(SessionFieldsSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, SessionValuesSchema)
def resolve_session_values(session_id: uuid.UUID, form_fields: list[FormField]) -> dict[str, Any]:
    """Resolve from the user's edits, the profile, saved answers and then AI drafts."""
    user_id = get_current_user().id
    return {"session_values": values.resolve_session_values(user_id, session_id, form_fields)}


@blueprint.post("/fill-sessions/<uuid:session_id>/report")
@blueprint.arguments(SessionReportSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ApplicationDetailSchema)
def report_session_fields(
    session_id: uuid.UUID, reported_fields: list[values.ReportedField]
) -> Application:
    """Record what the page holds, and save the answers that the user typed."""
    return values.record_report(get_current_user().id, session_id, reported_fields)


@blueprint.post("/fill-sessions/<uuid:session_id>/events")
@blueprint.arguments(SessionEventSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ApplicationSchema)
def record_session_event(session_id: uuid.UUID, event_type: SessionEventType) -> Application:
    """Record the user's submit press or its result, even after the lease has expired."""
    return events.record_event(get_current_user().id, session_id, event_type)


@blueprint.delete("/fill-sessions/<uuid:session_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def close_fill_session(session_id: uuid.UUID) -> None:
    service.close_session(get_current_user().id, session_id)
