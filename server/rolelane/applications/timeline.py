"""The history that an application's receipt shows."""

from enum import StrEnum, auto

from rolelane.applications.models import Application
from rolelane.database import get_current_time

MAX_TIMELINE_LENGTH = 50


class TimelineEventType(StrEnum):
    QUEUED = auto()
    QUEUED_BY_BATCH = auto()
    OPENED = auto()
    FILLED = auto()
    NEEDS_INPUT = auto()
    FAILED = auto()
    RETRIED = auto()
    SUBMIT_PRESSED_BY_APP = auto()
    SUBMIT_PRESSED_BY_USER = auto()
    CONFIRMED = auto()
    MARKED_SENT = auto()


def append_timeline_event(application: Application, event_type: TimelineEventType) -> None:
    has_message = event_type in (TimelineEventType.NEEDS_INPUT, TimelineEventType.FAILED)
    event = {
        "type": event_type,
        "occurred_at": get_current_time().isoformat(),
        "filled_fields": application.filled_fields,
        "total_fields": application.total_fields,
        "message": application.error if has_message else None,
    }
    application.timeline = [*application.timeline, event][-MAX_TIMELINE_LENGTH:]
