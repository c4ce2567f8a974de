from typing import Any

from marshmallow import fields, post_load, validate

from rolelane.applications.schemas import ApplicationDetailSchema
from rolelane.autofill.fields import FormField
from rolelane.autofill.schemas import (
    MAX_FIELD_COUNT,
    FieldValueField,
    FormFieldPropertiesSchema,
    FormFieldSchema,
    ResolvedValueSchema,
)
from rolelane.fill_sessions.models import SessionEventType
from rolelane.fill_sessions.values import ReportedField
from rolelane.schemas import RequestSchema, ResponseSchema


class FillSessionRequestSchema(RequestSchema):
    job_id = fields.UUID(required=True)


class EntryCountsSchema(ResponseSchema):
    work = fields.Integer()
    education = fields.Integer()


class FillSessionSchema(ResponseSchema):
    id = fields.UUID()
    application = fields.Nested(ApplicationDetailSchema)
    entry_counts = fields.Nested(EntryCountsSchema)


class SessionFieldsSchema(RequestSchema):
    form_fields = fields.List(
        fields.Nested(FormFieldSchema),
        required=True,
        validate=validate.Length(max=MAX_FIELD_COUNT),
        data_key="fields",
    )


class SessionValueSchema(ResolvedValueSchema):
    evidence = fields.List(fields.String())


class SessionValuesSchema(ResponseSchema):
    session_values = fields.Dict(
        keys=fields.String(), values=fields.Nested(SessionValueSchema), data_key="values"
    )


class ReportedFieldSchema(FormFieldPropertiesSchema):
    value = FieldValueField(load_default=None)
    edited_by_user = fields.Boolean(load_default=False)

    @post_load
    def build_reported_field(self, data: dict[str, Any], **_kwargs: Any) -> ReportedField:
        value, edited_by_user = data.pop("value"), data.pop("edited_by_user")
        return ReportedField(FormField(**data), value or "", edited_by_user)


class SessionReportSchema(RequestSchema):
    reported_fields = fields.List(
        fields.Nested(ReportedFieldSchema),
        required=True,
        validate=validate.Length(max=MAX_FIELD_COUNT),
        data_key="fields",
    )


class SessionEventSchema(RequestSchema):
    event_type = fields.Enum(
        SessionEventType, by_value=fields.String, required=True, data_key="type"
    )
