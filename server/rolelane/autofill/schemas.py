from typing import Any

from marshmallow import fields, post_load, validate

from rolelane.autofill.fields import ControlType, FieldKind, FieldValue, FormField, ValueSource
from rolelane.schemas import RequestSchema, ResponseSchema, Text

MAX_FIELD_COUNT = 500
MAX_FIELD_ID_LENGTH = 500
MAX_LABEL_LENGTH = 5_000
MAX_OPTION_COUNT = 5_000
MAX_OPTION_LENGTH = 5_000
MAX_VALUE_LENGTH = 10_000
MAX_SELECTED_OPTION_COUNT = 100


class FieldValueField(fields.Field[FieldValue]):
    """A string, or a list of strings for a control that takes several options."""

    def __init__(self, **kwargs: Any) -> None:
        json_types = [{"type": "string"}, {"type": "array", "items": {"type": "string"}}]
        super().__init__(metadata={"anyOf": json_types}, **kwargs)
        self.text_field = Text(MAX_VALUE_LENGTH)
        self.list_field = fields.List(
            Text(MAX_OPTION_LENGTH), validate=validate.Length(max=MAX_SELECTED_OPTION_COUNT)
        )

    def _deserialize(self, value: Any, *args: Any, **kwargs: Any) -> FieldValue:
        if isinstance(value, list):
            return [option for option in self.list_field.deserialize(value) if option]
        return str(self.text_field.deserialize(value))


class FormFieldPropertiesSchema(RequestSchema):
    """Loads as a dict. The base of schemas that add properties to a field."""

    field_id = Text(MAX_FIELD_ID_LENGTH, min_length=1, trim=False, required=True)
    label = Text(MAX_LABEL_LENGTH, required=True)
    control_type = fields.Enum(ControlType, by_value=fields.String, required=True)
    required = fields.Boolean(required=True)
    field_kind = fields.Enum(FieldKind, by_value=fields.String, required=True)
    entry_index = fields.Integer(allow_none=True, strict=True, validate=validate.Range(min=0))
    options = fields.List(Text(MAX_OPTION_LENGTH), validate=validate.Length(max=MAX_OPTION_COUNT))
    max_length = fields.Integer(allow_none=True, strict=True, validate=validate.Range(min=0))
    multiple = fields.Boolean()


class FormFieldSchema(FormFieldPropertiesSchema):
    """Loads as a `FormField`."""

    @post_load
    def build_form_field(self, data: dict[str, Any], **_kwargs: Any) -> FormField:
        return FormField(**{**data, "options": tuple(data.get("options", ()))})


class AutofillRequestSchema(RequestSchema):
    form_fields = fields.List(
        fields.Nested(FormFieldSchema),
        required=True,
        validate=validate.Length(max=MAX_FIELD_COUNT),
        data_key="fields",
    )
    job_id = fields.UUID(load_default=None)


class ResolvedValueSchema(ResponseSchema):
    value = FieldValueField()
    source = fields.Enum(ValueSource, by_value=fields.String)


class AutofillValuesSchema(ResponseSchema):
    resolved_values = fields.Dict(
        keys=fields.String(), values=fields.Nested(ResolvedValueSchema), data_key="values"
    )
