from marshmallow import fields

from rolelane.ai.questions import AnswerScope
from rolelane.answers.models import AnswerSource
from rolelane.autofill.fields import ControlType
from rolelane.autofill.schemas import MAX_LABEL_LENGTH, MAX_VALUE_LENGTH
from rolelane.pagination import PageQuerySchema, PageSchema
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_SEARCH_LENGTH = 200


class AnswerQuerySchema(PageQuerySchema):
    q = Text(MAX_SEARCH_LENGTH, load_default="")


class AnswerTextSchema(RequestSchema):
    question_text = Text(MAX_LABEL_LENGTH, min_length=1, required=True)
    answer = Text(MAX_VALUE_LENGTH, min_length=1, required=True)


class AnswerInputSchema(AnswerTextSchema):
    job_id = fields.UUID(load_default=None)
    source = fields.Enum(AnswerSource, by_value=fields.String)


class AnswerEditSchema(AnswerTextSchema):
    updated_at = fields.AwareDateTime(load_default=None)


class AnswerSchema(ResponseSchema):
    id = fields.UUID()
    question_text = fields.String()
    answer = fields.String()
    source = fields.Enum(AnswerSource, by_value=fields.String)
    scope = fields.Enum(AnswerScope, by_value=fields.String)
    scope_label = fields.String(allow_none=True)
    updated_at = fields.DateTime()


class AnswerPageSchema(PageSchema):
    items = fields.List(fields.Nested(AnswerSchema))


class ScreeningQuestionSchema(ResponseSchema):
    question_text = fields.String()
    control_type = fields.Enum(ControlType, by_value=fields.String)
    options = fields.List(fields.String())
    answer = fields.String(allow_none=True)


class ScreeningQuestionListSchema(ResponseSchema):
    items = fields.List(fields.Nested(ScreeningQuestionSchema))
