"""Base classes for request and response schemas. Attributes are snake_case, JSON is camelCase."""

import base64
import re
from typing import Any

from marshmallow import EXCLUDE, Schema, ValidationError, fields, validate
from pydantic.alias_generators import to_camel

# PostgreSQL rejects NUL, and a lone surrogate has no UTF-8 encoding.
UNSTORABLE_CHARACTER_PATTERN = re.compile("[\x00\ud800-\udfff]")


class RequestSchema(Schema):
    class Meta:
        unknown = EXCLUDE

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        field_obj.data_key = field_obj.data_key or to_camel(field_name)


class ResponseSchema(RequestSchema):
    """Declares every field as always present. A field that can be null sets `allow_none`."""

    def on_bind_field(self, field_name: str, field_obj: fields.Field[Any]) -> None:
        super().on_bind_field(field_name, field_obj)
        field_obj.required = True


class Text(fields.String):
    """The field for every string in a request: length-limited, storable, and trimmed."""

    def __init__(
        self, max_length: int, *, min_length: int = 0, trim: bool = True, **kwargs: Any
    ) -> None:
        super().__init__(**kwargs)
        self.trim = trim
        too_short_message = "Fill this in." if min_length == 1 else "Use {min} characters or more."
        self.validators = [
            validate.Length(min=min_length, error=too_short_message),
            validate.Length(max=max_length, error="Use {max} characters or fewer."),
            *self.validators,
        ]

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        text = super()._deserialize(value, *args, **kwargs)
        if UNSTORABLE_CHARACTER_PATTERN.search(text):
            raise ValidationError("This text has a character that can't be saved. Retype it.")
        return text.strip() if self.trim else text


class Base64Bytes(fields.String):
    def _serialize(self, value: Any, *args: Any, **kwargs: Any) -> str:
        return base64.b64encode(value).decode()


class ErrorSchema(Schema):
    code = fields.String(required=True)
    message = fields.String(required=True)
    field_messages = fields.Dict(keys=fields.String(), values=fields.String(), data_key="fields")


class FileContentSchema(ResponseSchema):
    file_name = fields.String()
    mime_type = fields.String()
    content_base64 = Base64Bytes(attribute="content")
