from sqlalchemy.orm import Mapped, mapped_column

from rolelane.database import UserRecord
from rolelane.encryption import EncryptedBytes


class StoredFile(UserRecord):
    """A resume or a confirmation screenshot. Other tables refer to `id` as a file key."""

    __tablename__ = "stored_files"

    file_name: Mapped[str]
    mime_type: Mapped[str]
    content: Mapped[bytes] = mapped_column(EncryptedBytes, deferred=True)
