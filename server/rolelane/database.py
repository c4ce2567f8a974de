"""The SQLAlchemy extension, base classes for models, and after-commit callbacks."""

import uuid
from collections.abc import Callable
from datetime import UTC, datetime
from enum import StrEnum

import structlog
from flask_sqlalchemy import SQLAlchemy
from sqlalchemy import DateTime, Enum, ForeignKey, MetaData, Text, event
from sqlalchemy.orm import (
    DeclarativeBase,
    Mapped,
    Session,
    SessionTransaction,
    mapped_column,
    registry,
)

logger = structlog.get_logger()

CONSTRAINT_NAMING_CONVENTION = {
    "ix": "ix_%(table_name)s_%(column_0_N_name)s",
    "uq": "uq_%(table_name)s_%(column_0_N_name)s",
    "ck": "ck_%(table_name)s_%(constraint_name)s",
    "fk": "fk_%(table_name)s_%(column_0_name)s",
    "pk": "pk_%(table_name)s",
}
CALLBACKS_KEY = "after_commit_callbacks"


def get_current_time() -> datetime:
    return datetime.now(UTC)


def _list_enum_values(enum_class: type[StrEnum]) -> list[str]:
    return [member.value for member in enum_class]


class Base(DeclarativeBase):
    registry = registry(
        metadata=MetaData(naming_convention=CONSTRAINT_NAMING_CONVENTION),
        type_annotation_map={
            str: Text,
            datetime: DateTime(timezone=True),
            StrEnum: Enum(StrEnum, native_enum=False, length=40, values_callable=_list_enum_values),
        },
    )


class Entity(Base):
    __abstract__ = True

    id: Mapped[uuid.UUID] = mapped_column(primary_key=True, default=uuid.uuid4, sort_order=-2)


class UserRecord(Entity):
    """A row that belongs to one user. Export and account deletion find it by `user_id`."""

    __abstract__ = True

    user_id: Mapped[uuid.UUID] = mapped_column(
        ForeignKey("users.id", ondelete="CASCADE"), index=True, sort_order=-1
    )


db = SQLAlchemy(metadata=Base.metadata)


def run_after_commit(callback: Callable[[], object]) -> None:
    """Call `callback` after the current transaction commits; discard it on rollback.

    `callback` must not use the database session. Its failure is logged and not raised: the data
    is already committed, and clients and the queue recover from a lost Redis message.
    """
    db.session.info.setdefault(CALLBACKS_KEY, []).append(callback)


@event.listens_for(Session, "after_commit")
def _run_callbacks(session: Session) -> None:
    if session.in_nested_transaction():
        return
    for callback in session.info.pop(CALLBACKS_KEY, []):
        try:
            callback()
        except Exception:
            logger.exception("after_commit_callback_failed")


@event.listens_for(Session, "after_transaction_end")
def _discard_callbacks(session: Session, transaction: SessionTransaction) -> None:
    if transaction.parent is None:
        session.info.pop(CALLBACKS_KEY, None)
