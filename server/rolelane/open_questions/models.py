import uuid

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from rolelane.applications.models import Application
from rolelane.database import UserRecord


class OpenQuestion(UserRecord):
    """Indexes an unanswered field, so that grouping does not decrypt every application."""

    __tablename__ = "open_questions"
    __table_args__ = (Index(None, "user_id", "question_key", "application_id"),)

    application_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Application.id, ondelete="CASCADE"), index=True
    )
    field_id: Mapped[str]
    question_key: Mapped[str]
