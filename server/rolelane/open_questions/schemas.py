from marshmallow import fields

from rolelane.autofill.fields import ControlType, FieldKind, ValueSource
from rolelane.autofill.schemas import FieldValueField
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_QUESTION_ID_LENGTH = 200


class BlockedApplicationSchema(ResponseSchema):
    id = fields.UUID()
    job_id = fields.UUID()
    title = fields.String(attribute="job.title")
    company = fields.String(attribute="job.company")


class OpenQuestionSchema(ResponseSchema):
    id = fields.String()
    label = fields.String(attribute="field.label")
    control_type = fields.Enum(ControlType, by_value=fields.String, attribute="field.control_type")
    field_kind = fields.Enum(FieldKind, by_value=fields.String, attribute="field.field_kind")
    options = fields.List(fields.String(), attribute="field.options")
    max_length = fields.Integer(allow_none=True, attribute="field.max_length")
    multiple = fields.Boolean(attribute="field.multiple")
    application_count = fields.Integer()
    applications = fields.List(fields.Nested(BlockedApplicationSchema))


class OpenQuestionListSchema(ResponseSchema):
    items = fields.List(fields.Nested(OpenQuestionSchema))
    application_count = fields.Integer()
    unblocked_count = fields.Integer()


class OpenQuestionAnswerSchema(RequestSchema):
    question_id = Text(MAX_QUESTION_ID_LENGTH, min_length=1, required=True)
    value = FieldValueField(required=True)
    source = fields.Enum(ValueSource, by_value=fields.String)
