import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ARRAY, ForeignKey, Index, Text, UniqueConstraint, Uuid, text
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rolelane.database import UserRecord, get_current_time
from rolelane.jobs.models import Job


class BatchState(StrEnum):
    RUNNING = auto()
    PAUSED = auto()
    DONE = auto()
    FAILED = auto()


class PauseReason(StrEnum):
    USER = auto()
    MONTHLY_LIMIT = auto()
    PLAN_LAPSED = auto()


PAUSE_MESSAGES = {
    PauseReason.USER: "Paused",
    PauseReason.MONTHLY_LIMIT: "Monthly limit reached",
    PauseReason.PLAN_LAPSED: "Your Premium plan has ended",
}


class ApplyPrefs(UserRecord):
    __tablename__ = "apply_prefs"
    __table_args__ = (UniqueConstraint("user_id"),)

    levels: Mapped[list[str]] = mapped_column(ARRAY(Text))
    locations: Mapped[list[str]] = mapped_column(ARRAY(Text))
    remote: Mapped[str]
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text))
    excluded_companies: Mapped[list[str]] = mapped_column(ARRAY(Text))
    accept_privacy_notices: Mapped[bool]
    confirmed_at: Mapped[datetime]


class Batch(UserRecord):
    __tablename__ = "batches"
    __table_args__ = (
        Index(
            "uq_batches_unfinished",
            "user_id",
            unique=True,
            postgresql_where=text("finished_at IS NULL"),
        ),
    )

    state: Mapped[BatchState] = mapped_column(default=BatchState.RUNNING)
    pause_reason: Mapped[PauseReason | None]
    stopped: Mapped[bool] = mapped_column(default=False)
    target: Mapped[int]
    sent: Mapped[int] = mapped_column(default=0)
    counts: Mapped[dict[str, int]] = mapped_column(JSONB, default=dict)
    # The selected jobs that have no application yet, best fit first.
    waiting_job_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid), default=list)
    version: Mapped[int] = mapped_column(default=0)
    started_at: Mapped[datetime] = mapped_column(default=get_current_time)
    finished_at: Mapped[datetime | None]

    @property
    def message(self) -> str | None:
        if self.state is BatchState.FAILED:
            return "None of these applications could be sent"
        return PAUSE_MESSAGES[self.pause_reason] if self.pause_reason else None


class UntickedJob(UserRecord):
    """A job that the user unticked before starting a batch. Later batches skip it too."""

    __tablename__ = "unticked_jobs"
    __table_args__ = (UniqueConstraint("job_id", "user_id"),)

    job_id: Mapped[uuid.UUID] = mapped_column(ForeignKey(Job.id, ondelete="CASCADE"))
