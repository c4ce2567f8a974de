from typing import Any

from marshmallow import fields, validate

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.models import Application, SubmitMode
from rolelane.applications.states import FROZEN_STATES, ApplicationGroup, ApplicationState
from rolelane.applications.stored_fields import FieldProblem, StoredField, read_fields
from rolelane.applications.timeline import TimelineEventType
from rolelane.autofill.fields import ValueSource
from rolelane.autofill.schemas import (
    MAX_FIELD_COUNT,
    MAX_FIELD_ID_LENGTH,
    MAX_VALUE_LENGTH,
    FieldValueField,
    FormFieldPropertiesSchema,
)
from rolelane.jobs.schemas import JobSummarySchema
from rolelane.pagination import PageQuerySchema, PageSchema
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_REQUEST_ID_LENGTH = 100
MAX_EVIDENCE_COUNT = 50


class ApplicationSchema(ResponseSchema):
    id = fields.UUID()
    user_id = fields.UUID()
    job_id = fields.UUID()
    job = fields.Nested(JobSummarySchema)
    batch_id = fields.UUID(allow_none=True)
    auto_submit = fields.Boolean()
    state = fields.Enum(ApplicationState, by_value=fields.String)
    group = fields.Enum(ApplicationGroup, by_value=fields.String)
    submit_mode = fields.Enum(SubmitMode, by_value=fields.String, allow_none=True)
    ai_assisted = fields.Boolean()
    filled_fields = fields.Integer()
    total_fields = fields.Integer()
    draft_count = fields.Integer()
    missing_count = fields.Integer()
    error_code = fields.Enum(ErrorCode, by_value=fields.String, allow_none=True)
    error = fields.String(allow_none=True)
    possibly_sent = fields.Boolean()
    can_retry = fields.Boolean()
    removed = fields.Boolean()
    version = fields.Integer()
    created_at = fields.DateTime()
    updated_at = fields.DateTime()
    submitted_at = fields.DateTime(allow_none=True)


class ApplicationFieldSchema(FormFieldPropertiesSchema):
    value = FieldValueField(required=True, allow_none=True)
    source = fields.Enum(ValueSource, by_value=fields.String, required=True, allow_none=True)
    evidence = fields.List(fields.String(), required=True)
    problem = fields.Enum(FieldProblem, by_value=fields.String, required=True, allow_none=True)
    employer_message = fields.String(required=True, allow_none=True)
    editable = fields.Boolean(required=True)


def _describe_field(stored: StoredField, state: ApplicationState) -> dict[str, Any]:
    is_frozen = state in FROZEN_STATES
    problem = None if is_frozen else stored.problem
    shown = stored if stored.filled or stored.problem else stored.replace_with_page_value()
    return {
        **vars(stored.field),
        **vars(shown),
        "problem": problem,
        "editable": not is_frozen and stored.editable,
    }


class TimelineEventSchema(ResponseSchema):
    type = fields.String(validate=validate.OneOf([member.value for member in TimelineEventType]))
    occurred_at = fields.String(metadata={"format": "date-time"})
    filled_fields = fields.Integer()
    total_fields = fields.Integer()
    message = fields.String(allow_none=True)


class ApplicationDetailSchema(ApplicationSchema):
    field_values = fields.Dict(keys=fields.String(), values=FieldValueField())
    form_fields = fields.List(fields.Nested(ApplicationFieldSchema), data_key="fields")
    timeline = fields.List(fields.Nested(TimelineEventSchema))
    has_confirmation_screenshot = fields.Boolean()

    def get_attribute(self, obj: Application, attr: str, default: Any) -> Any:
        if attr == "form_fields":
            return [_describe_field(stored, obj.state) for stored in read_fields(obj).values()]
        if attr == "field_values":
            return {key: item.value for key, item in read_fields(obj).items() if item.filled}
        return super().get_attribute(obj, attr, default)


class ApplicationCountsSchema(ResponseSchema):
    filling = fields.Integer()
    ready = fields.Integer()
    needs_input = fields.Integer()
    submitted = fields.Integer()
    failed = fields.Integer()


class ApplicationPageSchema(PageSchema):
    items = fields.List(fields.Nested(ApplicationSchema))
    counts = fields.Nested(ApplicationCountsSchema)


class ApplicationQuerySchema(PageQuerySchema):
    group = fields.Enum(ApplicationGroup, by_value=fields.String, load_default=None)
    batch_id = fields.UUID(load_default=None)


class ApplicationRequestSchema(RequestSchema):
    job_id = fields.UUID(required=True)
    request_id = Text(MAX_REQUEST_ID_LENGTH, min_length=1, load_default=None)


class RetryRequestSchema(RequestSchema):
    confirm_possibly_sent = fields.Boolean(load_default=False)


class FieldReferenceSchema(RequestSchema):
    field_id = Text(MAX_FIELD_ID_LENGTH, min_length=1, trim=False, required=True)


class FieldEditSchema(FieldReferenceSchema):
    value = FieldValueField(required=True)
    source = fields.Enum(ValueSource, by_value=fields.String)
    evidence = fields.List(Text(MAX_VALUE_LENGTH), validate=validate.Length(max=MAX_EVIDENCE_COUNT))
    save_answer = fields.Boolean()


class FieldEditsSchema(RequestSchema):
    edits = fields.List(
        fields.Nested(FieldEditSchema),
        required=True,
        validate=validate.Length(max=MAX_FIELD_COUNT),
        data_key="values",
    )
