import uuid
from datetime import datetime
from typing import Any

from sqlalchemy import ARRAY, ForeignKey, Text
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rolelane.database import Base, UserRecord, get_current_time
from rolelane.encryption import EncryptedJson


class WorkItem(UserRecord):
    """`start` and `end` are `YYYY-MM` or `YYYY`: a date keeps the precision that the user gave."""

    __tablename__ = "work_items"

    position: Mapped[int]
    title: Mapped[str]
    company: Mapped[str]
    start: Mapped[str | None]
    end: Mapped[str | None]
    current: Mapped[bool]
    summary: Mapped[str]


class Education(UserRecord):
    __tablename__ = "education"

    position: Mapped[int]
    school: Mapped[str]
    degree: Mapped[str]
    field: Mapped[str]
    start: Mapped[str | None]
    end: Mapped[str | None]


class Profile(Base):
    __tablename__ = "profiles"

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), primary_key=True
    )
    first_name: Mapped[str] = mapped_column(default="")
    last_name: Mapped[str] = mapped_column(default="")
    preferred_name: Mapped[str] = mapped_column(default="")
    email: Mapped[str] = mapped_column(default="")
    phone: Mapped[str] = mapped_column(default="")
    street_address: Mapped[str] = mapped_column(default="")
    city: Mapped[str] = mapped_column(default="")
    region: Mapped[str] = mapped_column(default="")
    postal_code: Mapped[str] = mapped_column(default="")
    country: Mapped[str] = mapped_column(default="")
    links: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    skills: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    work_auth: Mapped[list[dict[str, Any]]] = mapped_column(EncryptedJson, default=list)
    updated_at: Mapped[datetime] = mapped_column(default=get_current_time)
    # 0 until the first save.
    version: Mapped[int] = mapped_column(default=0)

    work_items: Mapped[list[WorkItem]] = relationship(
        primaryjoin="Profile.user_id == foreign(WorkItem.user_id)",
        order_by=WorkItem.position,
        cascade="all, delete-orphan",
    )
    education: Mapped[list[Education]] = relationship(
        primaryjoin="Profile.user_id == foreign(Education.user_id)",
        order_by=Education.position,
        cascade="all, delete-orphan",
    )
