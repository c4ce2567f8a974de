"""Collects every record of one user. Tables are found from the schema, not listed by name."""

import base64
from typing import Any

from pydantic.alias_generators import to_camel
from pydantic_core import to_jsonable_python
from sqlalchemy import Column, ColumnElement, Table, select
from sqlalchemy.dialects.postgresql import TSVECTOR

from rolelane.auth.models import SignInCode, User
from rolelane.database import Base, db

TABLES_KEYED_BY_EMAIL = (User.__tablename__, SignInCode.__tablename__)


def build_owner_condition(table: Table, user: User) -> ColumnElement[bool] | None:
    """Return the condition for the rows of `user`, or None if `table` has no user's data."""
    if table.name in TABLES_KEYED_BY_EMAIL:
        return table.c.email == user.email
    if "user_id" in table.c:
        return table.c.user_id == user.id
    return None


def collect_records(user: User) -> dict[str, list[dict[str, Any]]]:
    """Return the decrypted rows of `user` by table. File content is Base64."""
    records = {}
    for table in Base.metadata.sorted_tables:
        condition = build_owner_condition(table, user)
        if condition is not None:
            query = select(*filter(_is_exported, table.columns)).where(condition)
            records[to_camel(table.name)] = [
                {to_camel(name): _serialize_value(value) for name, value in row.items()}
                for row in db.session.execute(query).mappings()
            ]
    return records


def _is_exported(column: Column[Any]) -> bool:
    return not column.info.get("credential") and not isinstance(column.type, TSVECTOR)


def _serialize_value(value: object) -> Any:
    if isinstance(value, bytes):
        return base64.b64encode(value).decode()
    return to_jsonable_python(value)
