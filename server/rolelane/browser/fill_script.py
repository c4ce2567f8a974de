"""The fill script's source and results. A page can forge the results, so each is validated."""

from dataclasses import dataclass
from enum import StrEnum, auto
from pathlib import Path
from typing import Any, NamedTuple

from marshmallow import fields, post_load, validate

from rolelane.autofill.fields import FieldValue, FormField
from rolelane.autofill.schemas import (
    MAX_FIELD_COUNT,
    MAX_FIELD_ID_LENGTH,
    MAX_LABEL_LENGTH,
    FieldValueField,
    FormFieldSchema,
)
from rolelane.schemas import RequestSchema, Text

SCRIPT_PATH = Path(__file__).parents[3] / "fill-script" / "dist" / "fill-script.js"
MAX_RESULT_LENGTH = 2_000_000
MAX_URL_LENGTH = 8_000

# A page cannot redefine `typeof` or a string's length, so the limit holds whatever it replaces.
CALL_METHODS_FUNCTION = f"""async callsJson => {{
  const results = [];
  for (const [method, ...parameters] of JSON.parse(callsJson)) {{
    results.push(await window.FillScript[method](...parameters));
  }}
  const json = JSON.stringify(results);
  return typeof json === 'string' && json.length <= {MAX_RESULT_LENGTH} ? json : '';
}}"""

# Makes an idle renderer compile the script and load its fonts and form controls.
WARM_UP_FUNCTION = """async () => {
  document.body.innerHTML = `<form style="font-family: system-ui, sans-serif"><h1>Apply</h1>
    <p style="font-family: Helvetica, Arial">Fields with <b>*</b> are required.</p>
    <label>First name * <input required></label>
    <label>Phone <input type="tel"></label>
    <label>Country <select><option></option><option>USA</option></select></label>
    <label>Resume <input type="file"></label>
    <label>Why us? <textarea></textarea></label>
    <button>Submit application</button></form>`;
  const { fields } = FillScript.inspectPage();
  const values = fields.map(field => [field.fieldId, { value: 'United States' }]);
  await FillScript.fillForm(Object.fromEntries(values));
  document.body.replaceChildren();
}"""


def load_init_script() -> str:
    if not SCRIPT_PATH.is_file():
        raise FileNotFoundError(f"{SCRIPT_PATH} is missing: run `npm run build:fill-script`")
    return f"if (window === window.top) {{\n{SCRIPT_PATH.read_text(encoding='utf-8')}\n}}"


class PageState(StrEnum):
    FORM = auto()
    CONFIRMATION = auto()
    LOGIN_WALL = auto()
    CAPTCHA = auto()
    CLOSED = auto()
    NO_FORM = auto()


class NextAction(StrEnum):
    APPLY = auto()
    ADVANCE = auto()
    SUBMIT = auto()
    AMBIGUOUS = auto()
    NONE = auto()


class FillStatus(StrEnum):
    FILLED = auto()
    SKIPPED = auto()
    NO_MATCHING_OPTION = auto()
    REJECTED = auto()


@dataclass(frozen=True)
class PageSnapshot:
    state: PageState
    fields: list[FormField]
    values: dict[str, FieldValue]
    has_visible_captcha: bool
    has_cookie_dialog: bool
    has_repeated_section: bool
    embedded_form_url: str | None
    next_action: NextAction
    # Messages by field ID. The key of a message about the whole form is None.
    validation_errors: dict[str | None, str]
    asks_for_emailed_code: bool
    confirmation_messages: list[str]

    @property
    def field_ids(self) -> set[str]:
        return {field.field_id for field in self.fields}


class WriteResult(NamedTuple):
    statuses: dict[str, FillStatus]
    # What the form held directly after the write.
    values: dict[str, FieldValue]
    stable_snapshot: PageSnapshot


class CurrentValueSchema(RequestSchema):
    value = FieldValueField(required=True)

    @post_load
    def get_value(self, data: dict[str, FieldValue], **_kwargs: Any) -> FieldValue:
        return data["value"]


class ValidationErrorSchema(RequestSchema):
    field_id = Text(MAX_FIELD_ID_LENGTH, trim=False, required=True, allow_none=True)
    message = Text(MAX_LABEL_LENGTH, required=True)


class PageSnapshotSchema(RequestSchema):
    class Meta(RequestSchema.Meta):
        # A class attribute named `fields` would hide Schema.fields.
        include = {  # noqa: RUF012
            "fields": fields.List(
                fields.Nested(FormFieldSchema),
                required=True,
                validate=validate.Length(max=MAX_FIELD_COUNT),
            )
        }

    state = fields.Enum(PageState, by_value=True, required=True)
    values = fields.Dict(values=fields.Nested(CurrentValueSchema), required=True)
    has_visible_captcha = fields.Boolean(required=True)
    has_cookie_dialog = fields.Boolean(required=True)
    has_repeated_section = fields.Boolean(required=True)
    embedded_form_url = Text(MAX_URL_LENGTH, required=True, allow_none=True)
    next_action = fields.Enum(NextAction, by_value=True, required=True)
    validation_errors = fields.List(fields.Nested(ValidationErrorSchema), required=True)
    asks_for_emailed_code = fields.Boolean(required=True)
    confirmation_messages = fields.List(Text(MAX_LABEL_LENGTH), required=True)

    @post_load
    def build_snapshot(self, data: dict[str, Any], **_kwargs: Any) -> PageSnapshot:
        errors = {error["field_id"]: error["message"] for error in data.pop("validation_errors")}
        return PageSnapshot(**data, validation_errors=errors)


SNAPSHOT_RESULTS = fields.Tuple([fields.Nested(PageSnapshotSchema)])
FILL_RESULTS = fields.Tuple(
    [
        fields.Dict(values=fields.Enum(FillStatus, by_value=True)),
        fields.Dict(values=fields.Nested(CurrentValueSchema)),
        fields.Nested(PageSnapshotSchema),
    ]
)
