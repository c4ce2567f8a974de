"""The input and output of drafting."""

from dataclasses import dataclass
from datetime import date
from enum import StrEnum, auto

from rolelane.ai.applicant import Applicant, JobContext


class DraftLength(StrEnum):
    SHORTER = auto()
    LONGER = auto()


@dataclass(frozen=True)
class SavedAnswer:
    question_text: str
    answer: str


@dataclass(frozen=True)
class DraftSources:
    """What a draft may draw on. `saved_answers` are written by the user and in `job`'s scope."""

    applicant: Applicant
    today: date
    job: JobContext | None = None
    saved_answers: tuple[SavedAnswer, ...] = ()


@dataclass(frozen=True)
class DraftRequest:
    """`length` is relative to `current_draft`. Each `variant` leads with different evidence.

    `other_drafts` are the answers to the form's other questions, which this one avoids repeating.
    """

    question_text: str
    max_length: int | None = None
    options: tuple[str, ...] = ()
    length: DraftLength | None = None
    current_draft: str = ""
    variant: int = 0
    other_drafts: tuple[str, ...] = ()


@dataclass(frozen=True)
class Draft:
    """`evidence` has the lines of the profile, resume or saved answers that support `text`."""

    text: str
    evidence: tuple[str, ...]


class NoDraftReason(StrEnum):
    PERSONAL_FACT = auto()
    LEGAL = auto()
    DEMOGRAPHIC = auto()
    CONSENT = auto()
    HUMAN_TEST = auto()
    AI_FORBIDDEN = auto()
    PERSONAL_STORY = auto()
    OPINION = auto()
    UNSUPPORTED_LANGUAGE = auto()
    UNRECOGNIZED = auto()
    JOB_REQUIRED = auto()
    NO_EVIDENCE = auto()
    NO_MATCHING_OPTION = auto()
    LENGTH_LIMIT = auto()
    NO_SHORTER_DRAFT = auto()
    NO_LONGER_DRAFT = auto()
    NO_OTHER_EXAMPLE = auto()
