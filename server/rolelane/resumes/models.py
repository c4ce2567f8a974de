import uuid
from datetime import datetime

from sqlalchemy import ForeignKey, UniqueConstraint
from sqlalchemy.orm import Mapped, mapped_column, relationship

from rolelane.database import UserRecord, get_current_time
from rolelane.encryption import EncryptedText
from rolelane.files.models import StoredFile


class Resume(UserRecord):
    __tablename__ = "resumes"
    __table_args__ = (UniqueConstraint("user_id"),)

    file_key: Mapped[uuid.UUID] = mapped_column(ForeignKey(StoredFile.id, ondelete="CASCADE"))
    file_name: Mapped[str]
    mime_type: Mapped[str]
    size_bytes: Mapped[int]
    text: Mapped[str] = mapped_column(EncryptedText, default="", deferred=True)
    uploaded_at: Mapped[datetime] = mapped_column(default=get_current_time)
    parsed_at: Mapped[datetime | None]

    file: Mapped[StoredFile] = relationship()
