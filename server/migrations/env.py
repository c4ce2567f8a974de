"""Alembic's entry point. `flask db` runs it inside an application context."""

from typing import Literal

from alembic import context

from rolelane.database import Base, db
from rolelane.encryption import EncryptedBytes


def render_item(kind: str, item: object, _context: object) -> str | Literal[False]:
    """Render an encrypted column as its storage type, so that migrations import no model code."""
    if kind == "type" and isinstance(item, EncryptedBytes):
        return "sa.LargeBinary()"
    return False


with db.engine.connect() as connection:
    context.configure(connection=connection, target_metadata=Base.metadata, render_item=render_item)
    with context.begin_transaction():
        context.run_migrations()
