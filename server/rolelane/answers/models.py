from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy.orm import Mapped, mapped_column

from rolelane.ai.questions import AnswerScope
from rolelane.database import UserRecord, get_current_time
from rolelane.encryption import EncryptedText


class AnswerSource(StrEnum):
    USER = auto()
    AI_DRAFT = auto()


class Answer(UserRecord):
    """A saved answer. Several selected options are one line of `answer` each."""

    __tablename__ = "answers"

    question_text: Mapped[str] = mapped_column(EncryptedText)
    answer: Mapped[str] = mapped_column(EncryptedText)
    source: Mapped[AnswerSource]
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)

    # The company of the job that asked the question. None if the answer was saved without a job.
    employer: Mapped[str | None]
    scope: Mapped[AnswerScope]
    # The job ID, company key or country code of `scope`. Empty if it is global or unknown.
    scope_key: Mapped[str]
    scope_label: Mapped[str | None]

    # Derived by answers/keys.py. `question_key` is valid only while `rules_version` is current.
    question_key: Mapped[str]
    rules_version: Mapped[str]
