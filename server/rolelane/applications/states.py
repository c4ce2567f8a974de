"""The states of an application, and the groups that the queue tab shows them in."""

from enum import StrEnum, auto


class ApplicationState(StrEnum):
    QUEUED = auto()
    FILLING = auto()
    NEEDS_INPUT = auto()
    READY = auto()
    SUBMITTING = auto()
    SUBMITTED = auto()
    FAILED = auto()


class ApplicationGroup(StrEnum):
    """Declared in list order."""

    FILLING = auto()
    READY = auto()
    NEEDS_INPUT = auto()
    SUBMITTED = auto()
    FAILED = auto()


GROUP_BY_STATE = {
    ApplicationState.QUEUED: ApplicationGroup.FILLING,
    ApplicationState.FILLING: ApplicationGroup.FILLING,
    ApplicationState.READY: ApplicationGroup.READY,
    ApplicationState.SUBMITTING: ApplicationGroup.READY,
    ApplicationState.NEEDS_INPUT: ApplicationGroup.NEEDS_INPUT,
    ApplicationState.SUBMITTED: ApplicationGroup.SUBMITTED,
    ApplicationState.FAILED: ApplicationGroup.FAILED,
}

# The stored values of an application in one of these states never change.
FROZEN_STATES = (ApplicationState.SUBMITTING, ApplicationState.SUBMITTED)
# The form has been read, and the stored values decide between these two states.
FILLED_STATES = (ApplicationState.READY, ApplicationState.NEEDS_INPUT)
