import uuid
from datetime import datetime

from sqlalchemy import Uuid
from sqlalchemy.dialects.postgresql import ARRAY, JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rolelane.database import UserRecord, get_current_time


class MatchRun(UserRecord):
    """One press of "Find matches" that found jobs. `reasons` is keyed by job ID."""

    __tablename__ = "match_runs"

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    job_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid))
    reasons: Mapped[dict[str, str]] = mapped_column(JSONB)


class AiSearchPage(UserRecord):
    """One page of AI Mode results. An application to one of its jobs is AI-assisted."""

    __tablename__ = "ai_search_pages"

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    job_ids: Mapped[list[uuid.UUID]] = mapped_column(ARRAY(Uuid))
