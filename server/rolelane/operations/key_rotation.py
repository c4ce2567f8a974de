"""Re-encrypts stored values with the first of ENCRYPTION_KEYS."""

from typing import Any

import click
from cryptography.fernet import InvalidToken
from flask.cli import AppGroup
from sqlalchemy import Column, LargeBinary, select, tuple_, type_coerce, update

from rolelane.database import Base, db
from rolelane.encryption import EncryptedBytes, get_cipher

key_commands = AppGroup("keys", help="Manage encryption keys.")


@key_commands.command("rotate")
def rotate_keys() -> None:
    """Re-encrypt every encrypted column. Safe to repeat, and to run beside a live server."""
    for table in Base.metadata.sorted_tables:
        for column in table.columns:
            if isinstance(column.type, EncryptedBytes):
                try:
                    click.echo(f"{column}: row_count={_rotate_column(column)}")
                except InvalidToken as error:
                    message = f"no key in ENCRYPTION_KEYS decrypts a value of {column}"
                    raise click.ClickException(message) from error


def _rotate_column(column: Column[Any]) -> int:
    table = column.table
    key_columns = table.primary_key.columns
    # Assigning a column to itself suppresses its `onupdate` timestamp.
    unchanged_values = {other: other for other in table.columns if other.onupdate is not None}
    primary_keys = db.session.execute(select(*key_columns).where(column.is_not(None))).all()
    for primary_key in primary_keys:
        condition = tuple_(*key_columns) == tuple(primary_key)
        ciphertext = db.session.scalar(
            select(type_coerce(column, LargeBinary)).where(condition).with_for_update()
        )
        if ciphertext is not None:
            rotated = type_coerce(get_cipher().rotate(ciphertext), LargeBinary)
            db.session.execute(
                update(table).where(condition).values({**unchanged_values, column: rotated})
            )
        db.session.commit()
    return len(primary_keys)
