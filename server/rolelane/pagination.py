"""Keyset pagination with signed, opaque cursors."""

from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus
from typing import Any, Generic, TypeVar

from itsdangerous import BadData, URLSafeSerializer
from marshmallow import fields
from pydantic import TypeAdapter, ValidationError
from pydantic_core import to_jsonable_python
from sqlalchemy import Label, Select, SQLColumnExpression, literal, tuple_

from rolelane.config import get_settings
from rolelane.database import db
from rolelane.errors import ApiError
from rolelane.schemas import RequestSchema, ResponseSchema, Text

DEFAULT_PAGE_SIZE = 30
MAX_CURSOR_LENGTH = 500

Item = TypeVar("Item")


@dataclass(frozen=True)
class Page(Generic[Item]):
    items: list[Item]
    next_cursor: str | None


class PageQuerySchema(RequestSchema):
    cursor = Text(MAX_CURSOR_LENGTH, load_default=None)


class PageSchema(ResponseSchema):
    """A subclass adds `items`."""

    next_cursor = fields.String(allow_none=True)


def fetch_page(
    query: Select[Item],
    sort_keys: Sequence[SQLColumnExpression[Any]],
    cursor: str | None,
    page_size: int = DEFAULT_PAGE_SIZE,
) -> Page[Item]:
    """Return the rows of `query` after `cursor`, in descending order of `sort_keys`.

    `sort_keys` must be typed, not nullable, and together unique.
    """
    labeled_keys: list[Label[Any]] = [key.label(None) for key in sort_keys]
    if cursor:
        values = decode_cursor(cursor, [key.type.python_type for key in labeled_keys])
        bounds = [literal(value, key.type) for value, key in zip(values, labeled_keys, strict=True)]
        query = query.where(tuple_(*sort_keys) < tuple_(*bounds))
    sorted_query = query.add_columns(*labeled_keys).order_by(*(key.desc() for key in labeled_keys))
    rows = db.session.execute(sorted_query.limit(page_size + 1)).all()
    has_next_page = len(rows) > page_size
    return Page(
        items=[row[0] for row in rows[:page_size]],
        next_cursor=encode_cursor(rows[page_size - 1][1:]) if has_next_page else None,
    )


def encode_cursor(values: Sequence[object]) -> str:
    return _create_serializer().dumps(to_jsonable_python(list(values)))


def decode_cursor(cursor: str, value_types: Sequence[type]) -> list[Any]:
    try:
        values = _create_serializer().loads(cursor)
        return [
            TypeAdapter(value_type).validate_python(value)
            for value_type, value in zip(value_types, values, strict=True)
        ]
    except (BadData, ValidationError, ValueError) as error:
        message = "This list has changed. Refresh it to see more."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_cursor", message) from error


def _create_serializer() -> URLSafeSerializer:
    return URLSafeSerializer(get_settings().jwt_secret_key.get_secret_value(), salt="cursor")
