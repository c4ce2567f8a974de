from typing import Any

from marshmallow import fields, post_load, validate

from rolelane.ai.drafting.request import DraftLength, NoDraftReason
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_QUESTION_LENGTH = 5_000
MAX_DRAFT_LENGTH = 20_000
MAX_OPTION_LENGTH = 1_000
MAX_OPTION_COUNT = 1_000
MAX_OTHER_DRAFT_COUNT = 50


class DraftInputSchema(RequestSchema):
    question_text = Text(MAX_QUESTION_LENGTH, min_length=1, required=True)
    job_id = fields.UUID(load_default=None)
    max_length = fields.Integer(strict=True, allow_none=True, validate=validate.Range(min=1))
    options = fields.List(Text(MAX_OPTION_LENGTH), validate=validate.Length(max=MAX_OPTION_COUNT))
    length = fields.Enum(DraftLength, by_value=fields.String)
    current_draft = Text(MAX_DRAFT_LENGTH)
    variant = fields.Integer(strict=True, validate=validate.Range(min=0))
    other_drafts = fields.List(
        Text(MAX_DRAFT_LENGTH), validate=validate.Length(max=MAX_OTHER_DRAFT_COUNT)
    )

    @post_load
    def convert_lists_to_tuples(self, data: dict[str, Any], **_kwargs: Any) -> dict[str, Any]:
        return {
            key: tuple(value) if isinstance(value, list) else value for key, value in data.items()
        }


class DraftSchema(ResponseSchema):
    draft = fields.String(allow_none=True)
    evidence = fields.List(fields.String())
    reason = fields.String(allow_none=True)
    reason_code = fields.Enum(NoDraftReason, by_value=fields.String, allow_none=True)
