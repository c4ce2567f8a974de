"""The 409 responses of the queue and of batches."""

from enum import Enum
from http import HTTPStatus

from rolelane.applications.models import Application, ApplicationState
from rolelane.errors import ApiError


class Conflict(Enum):
    """The name is the error code and the value is the message."""

    ALREADY_QUEUED = "Already in your queue"
    ALREADY_SUBMITTED = "You've already applied to this job."
    BEING_SUBMITTED = "This application is being sent right now."
    JOB_CLOSED = "This job is no longer taking applications."
    NOT_READY = "This application isn't ready to send yet."
    FORM_OPEN = "This form is open on one of your devices. Send or close it there."
    POSSIBLY_SENT = "This may already have been sent. Check your email first."
    CANNOT_RETRY = "This can't be tried again. Finish on the employer's site."

    PREFS_REQUIRED = "Tell us what to apply to first."
    BATCH_PAUSED = "Apply For Me is paused. Resume or stop it first."
    BATCH_FINISHED = "This batch has already finished."
    MONTHLY_LIMIT = "Monthly limit reached"
    NO_MATCHING_JOBS = "No new jobs fit these answers. Try more roles or places."


class ConflictError(ApiError):
    def __init__(self, conflict: Conflict) -> None:
        super().__init__(HTTPStatus.CONFLICT, conflict.name.lower(), conflict.value)


def require_unsent(application: Application) -> None:
    if application.state is ApplicationState.SUBMITTING:
        raise ConflictError(Conflict.BEING_SUBMITTED)
    if application.state is ApplicationState.SUBMITTED:
        raise ConflictError(Conflict.ALREADY_SUBMITTED)
