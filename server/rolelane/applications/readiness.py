"""Decides from the stored fields whether an application can be sent."""

from rolelane.applications.error_codes import FIELD_CODES, ErrorCode
from rolelane.applications.models import Application, ApplicationState
from rolelane.applications.state_machine import publish_application, transition_application
from rolelane.applications.stored_fields import FieldProblem, StoredField, read_fields
from rolelane.autofill.fields import FieldKind

CODES_BY_PRECEDENCE = (
    ErrorCode.UNSUPPORTED_FIELD,
    ErrorCode.MISSING_RESUME,
    ErrorCode.VALUE_REJECTED,
    ErrorCode.MISSING_VALUES,
)


def find_field_error(
    application: Application, *, has_form_changed: bool = False
) -> ErrorCode | None:
    stored_fields = read_fields(application).values()
    error_codes = {_get_error_code(stored) for stored in stored_fields if stored.problem}
    if has_form_changed and error_codes == {ErrorCode.MISSING_VALUES}:
        return ErrorCode.FORM_CHANGED
    return next((code for code in CODES_BY_PRECEDENCE if code in error_codes), None)


def update_readiness(application: Application) -> None:
    """Publish `application` in the state that follows from its changed fields."""
    is_ready = application.state is ApplicationState.READY
    if not is_ready and application.error_code not in FIELD_CODES:
        publish_application(application)
        return
    has_form_changed = application.error_code is ErrorCode.FORM_CHANGED
    error_code = find_field_error(application, has_form_changed=has_form_changed)
    state = ApplicationState.NEEDS_INPUT if error_code else _choose_complete_state(application)
    if state is application.state:
        application.error_code = error_code
        publish_application(application)
        return
    if is_ready and state is ApplicationState.QUEUED:
        # The state machine has no direct transition between these two.
        transition_application(application, ApplicationState.NEEDS_INPUT)
    transition_application(application, state, error_code)


def _choose_complete_state(application: Application) -> ApplicationState:
    stored_fields = read_fields(application).values()
    if application.has_unread_steps or any(stored.needs_option_match for stored in stored_fields):
        return ApplicationState.QUEUED
    return ApplicationState.READY


def _get_error_code(stored: StoredField) -> ErrorCode:
    if stored.field.field_kind is FieldKind.RESUME_FILE and stored.value is None:
        return ErrorCode.MISSING_RESUME
    if not stored.editable:
        return ErrorCode.UNSUPPORTED_FIELD
    if stored.problem is FieldProblem.REJECTED:
        return ErrorCode.VALUE_REJECTED
    return ErrorCode.MISSING_VALUES
