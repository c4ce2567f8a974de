import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, Index, Text, UniqueConstraint, text
from sqlalchemy.dialects.postgresql import ARRAY, TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rolelane.ai.levels import Level
from rolelane.database import Entity


class Job(Entity):
    """A posting of the board or, if `user_id` is set, a link that only that user can see."""

    __tablename__ = "jobs"
    __table_args__ = (
        UniqueConstraint("user_id", "posting_key"),
        Index(None, "posting_key", unique=True, postgresql_where=text("user_id IS NULL")),
        Index(None, "posted_at", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
        # Moves `description` and `search_vector` out of the heap rows that a search reads.
        {"postgresql_with": {"toast_tuple_target": 1600}},
    )

    user_id: Mapped[uuid.UUID | None] = mapped_column(ForeignKey("users.id", ondelete="CASCADE"))
    source_id: Mapped[str]
    title: Mapped[str]
    company: Mapped[str]
    location: Mapped[str]
    remote: Mapped[bool]
    level: Mapped[Level | None]
    apply_url: Mapped[str]
    posting_key: Mapped[str]
    posted_at: Mapped[datetime]
    closed_at: Mapped[datetime | None]

    feed_name: Mapped[str | None]
    imported_at: Mapped[datetime | None]
    # True if an import set `closed_at`. Only such a posting reopens when it returns to a feed.
    missing_from_feed: Mapped[bool] = mapped_column(default=False)

    # Derived by jobs/indexing.py.
    company_key: Mapped[str]
    title_key: Mapped[str]
    roles: Mapped[list[str]] = mapped_column(ARRAY(Text))
    skills: Mapped[list[str]] = mapped_column(ARRAY(Text))
    countries: Mapped[list[str]] = mapped_column(ARRAY(Text))
    place_keys: Mapped[list[str]] = mapped_column(ARRAY(Text))
    required_years: Mapped[int | None]
    required_credentials: Mapped[list[str]] = mapped_column(ARRAY(Text), server_default="{}")
    industry: Mapped[str | None]
    branch: Mapped[str | None]
    # The lexemes of `search_vector` other than the description's words.
    title_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)
    search_vector: Mapped[str] = mapped_column(TSVECTOR, deferred=True)

    description: Mapped[str] = mapped_column(deferred=True)

    @property
    def closed(self) -> bool:
        return self.closed_at is not None
