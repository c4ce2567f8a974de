"""Every change of an application's state. Callers hold the lock from `lock_application`."""

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.models import Application
from rolelane.applications.scheduling import dequeue_application, enqueue_application, revoke_claim
from rolelane.applications.schemas import ApplicationSchema
from rolelane.applications.states import ApplicationState as State
from rolelane.applications.timeline import TimelineEventType, append_timeline_event
from rolelane.billing.entitlements import count_ai_application
from rolelane.database import db, get_current_time
from rolelane.open_questions.index import index_open_questions
from rolelane.realtime import emit_after_commit

NEXT_STATES = {
    State.QUEUED: {State.FILLING, State.SUBMITTED},
    State.FILLING: {State.READY, State.NEEDS_INPUT, State.FAILED, State.QUEUED, State.SUBMITTED},
    State.NEEDS_INPUT: {State.READY, State.QUEUED, State.SUBMITTED},
    State.READY: {State.SUBMITTING, State.NEEDS_INPUT, State.SUBMITTED},
    State.SUBMITTING: {State.SUBMITTED, State.NEEDS_INPUT, State.FAILED},
    State.FAILED: {State.QUEUED, State.SUBMITTED},
    State.SUBMITTED: set(),
}
TIMELINE_EVENT_BY_STATE = {
    State.READY: TimelineEventType.FILLED,
    State.NEEDS_INPUT: TimelineEventType.NEEDS_INPUT,
    State.FAILED: TimelineEventType.FAILED,
    State.SUBMITTED: TimelineEventType.CONFIRMED,
}
APPLICATION_SCHEMA = ApplicationSchema()


class InvalidTransitionError(Exception):
    pass


def transition_application(
    application: Application,
    state: State,
    error_code: ErrorCode | None = None,
    event_type: TimelineEventType | None = None,
) -> None:
    """`event_type` replaces the default timeline event of `state`."""
    if state not in NEXT_STATES[application.state]:
        raise InvalidTransitionError(f"no transition from {application.state} to {state}")
    application.state = state
    application.error_code = error_code
    _update_queue_entry(application)
    if state is State.SUBMITTED:
        application.submitted_at = get_current_time()
        application.missing_count = 0
        if application.ai_assisted:
            count_ai_application(application.user_id)
    event_type = event_type or TIMELINE_EVENT_BY_STATE.get(state)
    is_intermediate = state is State.NEEDS_INPUT and error_code is None
    if event_type and not is_intermediate:
        append_timeline_event(application, event_type)
    publish_application(application)


def publish_application(application: Application) -> None:
    """Give `application` a new version, and send it to its owner after the commit."""
    application.version += 1
    application.updated_at = get_current_time()
    index_open_questions(application)
    if not application.provisional:
        payload = APPLICATION_SCHEMA.dump(application)
        emit_after_commit(application.user_id, "applicationChanged", payload)


def hide_application(application: Application) -> None:
    """Soft-delete `application`. The row stays, so that batches skip its posting."""
    application.removed_at = get_current_time()
    application.auto_submit = False
    cancel_fill(application)
    dequeue_application(application)
    publish_application(application)


def restore_application(application: Application) -> None:
    """Show a removed or provisional application. The caller publishes the change."""
    application.removed_at = None
    application.provisional = False
    if application.state is State.QUEUED:
        enqueue_application(application)


def delete_application(application: Application) -> None:
    if not application.removed:
        hide_application(application)
    db.session.delete(application)
    db.session.flush()


def cancel_fill(application: Application) -> None:
    """Take an application that is not being submitted away from its worker."""
    revoke_claim(application)
    if application.state is State.FILLING:
        transition_application(application, State.QUEUED)


def _update_queue_entry(application: Application) -> None:
    if application.state is State.QUEUED:
        revoke_claim(application)
    if application.state in (State.QUEUED, State.SUBMITTING):
        enqueue_application(application)
    elif application.state is not State.FILLING:
        dequeue_application(application)
