"""Records the press of an employer's submit button and its result, for every host."""

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.models import Application, ApplicationState, SubmitMode
from rolelane.applications.state_machine import (
    publish_application,
    restore_application,
    transition_application,
)
from rolelane.applications.timeline import TimelineEventType, append_timeline_event
from rolelane.batches.quota import detach_if_over_quota
from rolelane.database import get_current_time

PRESS_EVENT_BY_MODE = {
    SubmitMode.APP: TimelineEventType.SUBMIT_PRESSED_BY_APP,
    SubmitMode.USER: TimelineEventType.SUBMIT_PRESSED_BY_USER,
}


def record_press(application: Application, submit_mode: SubmitMode) -> None:
    """No worker takes the application again until `clear_press`."""
    detach_if_over_quota(application)
    restore_application(application)
    application.submit_mode = submit_mode
    application.submit_pressed_at = get_current_time()
    append_timeline_event(application, PRESS_EVENT_BY_MODE[submit_mode])
    publish_application(application)


def clear_press(application: Application) -> None:
    """Call only if the employer rejected the press, or the user confirmed that it had no effect."""
    application.submit_mode = None
    application.submit_pressed_at = None


def record_unconfirmed_press(application: Application) -> None:
    """Stop an application whose user pressed submit and saw no confirmation or rejection."""
    if application.state is ApplicationState.QUEUED:
        # The user's own host did the filling.
        transition_application(application, ApplicationState.FILLING)
    if application.state in (ApplicationState.NEEDS_INPUT, ApplicationState.FAILED):
        application.error_code = ErrorCode.UNCONFIRMED
        publish_application(application)
    else:
        transition_application(application, ApplicationState.NEEDS_INPUT, ErrorCode.UNCONFIRMED)


def record_user_submission(application: Application, event_type: TimelineEventType) -> None:
    detach_if_over_quota(application)
    restore_application(application)
    application.submit_mode = SubmitMode.USER
    transition_application(application, ApplicationState.SUBMITTED, event_type=event_type)
