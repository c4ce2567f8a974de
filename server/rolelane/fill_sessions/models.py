import uuid
from datetime import datetime
from enum import StrEnum, auto

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rolelane.applications.models import Application
from rolelane.autofill.fields import FieldValue
from rolelane.database import UserRecord
from rolelane.encryption import EncryptedJson


class SessionEventType(StrEnum):
    SUBMIT_PRESSED = auto()
    SUBMIT_REJECTED = auto()
    CONFIRMED = auto()


class FillSession(UserRecord):
    """A form that is open in the web view or the extension.

    The row outlives `expires_at`, so that a suspended phone can still report its submission.
    """

    __tablename__ = "fill_sessions"

    application_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey(Application.id, ondelete="CASCADE"), index=True
    )
    expires_at: Mapped[datetime] = mapped_column(index=True)
    # `Application.submit_pressed_at` is this session's press, so its rejection clears it.
    has_pending_press: Mapped[bool] = mapped_column(default=False)
    # What the page last held, by field ID.
    page_values: Mapped[dict[str, FieldValue | None]] = mapped_column(EncryptedJson, default=dict)

    application: Mapped[Application] = relationship()
