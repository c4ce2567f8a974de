from dataclasses import dataclass
from enum import IntEnum


class Severity(IntEnum):
    """Any gap unticks a job of a batch. In Matches, two doubtful ones disqualify it."""

    SLIGHT = 0
    DOUBTFUL = 1
    DISQUALIFYING = 2


@dataclass(frozen=True)
class Gap:
    """`note` is shown to the user."""

    severity: Severity
    note: str


def create_gap(note: str, *, is_disqualifying: bool) -> Gap:
    return Gap(Severity.DISQUALIFYING if is_disqualifying else Severity.DOUBTFUL, note)
