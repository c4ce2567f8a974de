import uuid
from datetime import datetime
from enum import StrEnum, auto
from typing import Any

from sqlalchemy import BigInteger, ForeignKey, Index, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column, relationship, validates

from rolelane.applications.error_codes import ERROR_MESSAGES, PERMANENT_CODES, ErrorCode
from rolelane.applications.states import (
    FROZEN_STATES,
    GROUP_BY_STATE,
    ApplicationGroup,
    ApplicationState,
)
from rolelane.batches.models import Batch
from rolelane.database import Base, UserRecord, get_current_time
from rolelane.encryption import EncryptedJson
from rolelane.files.models import StoredFile
from rolelane.jobs.models import Job

__all__ = ["Application", "ApplicationState", "EmployerHost", "SubmitMode"]

MAX_ATTEMPT_COUNT = 3
GROUP_RANKS = {group: -index for index, group in enumerate(ApplicationGroup)}
ENQUEUED_PREDICATE = text("queue_round IS NOT NULL")


class SubmitMode(StrEnum):
    USER = auto()
    APP = auto()


class Application(UserRecord):
    __tablename__ = "applications"
    __table_args__ = (
        UniqueConstraint("user_id", "posting_key"),
        Index(
            "ix_applications_list",
            "user_id",
            "group_rank",
            "created_at",
            "id",
            postgresql_where=text("removed_at IS NULL"),
        ),
        Index(
            "ix_applications_queue",
            "queue_priority",
            "queue_round",
            "created_at",
            postgresql_where=ENQUEUED_PREDICATE,
        ),
        Index(
            None, "user_id", "queue_priority", "queue_round", postgresql_where=ENQUEUED_PREDICATE
        ),
        Index(
            "ix_applications_unsent",
            *("user_id", "applicant_version"),
            postgresql_where=text("state IN ('ready', 'needs_input') AND removed_at IS NULL"),
        ),
        Index(None, "claim_expires_at", postgresql_where=text("claim_expires_at IS NOT NULL")),
        Index(None, "lease_expires_at", postgresql_where=text("lease_expires_at IS NOT NULL")),
    )

    job_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"), index=True)
    posting_key: Mapped[str]
    request_id: Mapped[str | None]
    batch_id: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(Batch.id, ondelete="CASCADE"), index=True
    )
    # The batch submits the application once it is ready.
    auto_submit: Mapped[bool] = mapped_column(default=False)

    state: Mapped[ApplicationState] = mapped_column(default=ApplicationState.QUEUED)
    group_rank: Mapped[int] = mapped_column(default=GROUP_RANKS[ApplicationGroup.FILLING])
    error_code: Mapped[ErrorCode | None]
    attempt_count: Mapped[int] = mapped_column(default=1)
    version: Mapped[int] = mapped_column(default=0)
    timeline: Mapped[list[dict[str, Any]]] = mapped_column(JSONB, default=list)

    field_records: Mapped[list[dict[str, Any]]] = mapped_column(
        EncryptedJson, default=list, deferred=True
    )
    filled_fields: Mapped[int] = mapped_column(default=0)
    total_fields: Mapped[int] = mapped_column(default=0)
    draft_count: Mapped[int] = mapped_column(default=0)
    missing_count: Mapped[int] = mapped_column(default=0)
    has_unread_steps: Mapped[bool] = mapped_column(default=True)
    # The rows that the form's repeated sections were given.
    work_entry_count: Mapped[int] = mapped_column(default=0)
    education_entry_count: Mapped[int] = mapped_column(default=0)
    # The `User.applicant_version` that the values were resolved from.
    applicant_version: Mapped[int] = mapped_column(default=0)
    found_by_ai: Mapped[bool] = mapped_column(default=False)

    # `queue_round` is null unless a worker has something to do.
    employer_host: Mapped[str] = mapped_column(default="")
    queue_priority: Mapped[int] = mapped_column(default=0)
    queue_round: Mapped[int | None] = mapped_column(BigInteger)
    claim_token: Mapped[uuid.UUID | None]
    claim_expires_at: Mapped[datetime | None]
    interruption_count: Mapped[int] = mapped_column(default=0)

    lease_expires_at: Mapped[datetime | None]
    # Created by a fill session and hidden until the user edits or submits the form.
    provisional: Mapped[bool] = mapped_column(default=False)

    submit_mode: Mapped[SubmitMode | None]
    submit_pressed_at: Mapped[datetime | None]
    submitted_at: Mapped[datetime | None]
    confirmation_file_key: Mapped[uuid.UUID | None] = mapped_column(
        ForeignKey(StoredFile.id, ondelete="SET NULL"), index=True
    )

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    removed_at: Mapped[datetime | None]

    job: Mapped[Job] = relationship()
    batch: Mapped[Batch | None] = relationship()
    confirmation_file: Mapped[StoredFile | None] = relationship()

    @validates("state")
    def update_group_rank(self, _key: str, state: ApplicationState) -> ApplicationState:
        self.group_rank = GROUP_RANKS[GROUP_BY_STATE[state]]
        return state

    @property
    def group(self) -> ApplicationGroup:
        return GROUP_BY_STATE[self.state]

    @property
    def error(self) -> str | None:
        return ERROR_MESSAGES[self.error_code] if self.error_code else None

    @property
    def ai_assisted(self) -> bool:
        return self.found_by_ai or self.draft_count > 0

    @property
    def possibly_sent(self) -> bool:
        return self.submit_pressed_at is not None and self.state not in FROZEN_STATES

    @property
    def can_retry(self) -> bool:
        has_failed = (
            self.state is ApplicationState.FAILED or self.error_code is ErrorCode.UNCONFIRMED
        )
        return (
            has_failed
            and self.error_code not in PERMANENT_CODES
            and self.attempt_count < MAX_ATTEMPT_COUNT
        )

    @property
    def entry_counts(self) -> tuple[int, int]:
        return self.work_entry_count, self.education_entry_count

    @property
    def leased(self) -> bool:
        return self.lease_expires_at is not None and self.lease_expires_at > get_current_time()

    @property
    def removed(self) -> bool:
        return self.removed_at is not None

    @property
    def has_confirmation_screenshot(self) -> bool:
        return self.confirmation_file_key is not None


class EmployerHost(Base):
    """The earliest time at which a worker may open the next form on `name`."""

    __tablename__ = "employer_hosts"

    name: Mapped[str] = mapped_column(primary_key=True)
    available_at: Mapped[datetime]
