"""The fields of an application's form, each with its value and the source of that value."""

from collections.abc import Iterable, Mapping
from dataclasses import dataclass, replace
from enum import StrEnum, auto
from typing import Any

from pydantic import TypeAdapter

from rolelane.ai.text import tokenize_text
from rolelane.answers.service import is_secret
from rolelane.applications.models import Application
from rolelane.autofill.fields import ControlType, FieldKind, FieldValue, FormField, ValueSource

CHECKED_VALUE = "Yes"
UNCHECKED_VALUE = "No"


class FieldProblem(StrEnum):
    MISSING = auto()
    NO_MATCHING_OPTION = auto()
    REJECTED = auto()


@dataclass(frozen=True)
class StoredField:
    """A file field's `value` is a file name, except that a cover letter's is its text."""

    field: FormField
    value: FieldValue | None = None
    source: ValueSource | None = None
    evidence: tuple[str, ...] = ()
    # A digest of the data from which a draft was written, or could not be written.
    draft_fingerprint: str | None = None
    # The user set `value` for this application, so it is never resolved again.
    edited: bool = False

    # How the form responded to `value`. Without a `value`, `page_value` is the form's default.
    page_value: FieldValue | None = None
    rejection: FieldProblem | None = None
    employer_message: str | None = None
    # `rejection` stopped the form, even if the field is optional.
    blocking: bool = False

    @property
    def filled(self) -> bool:
        return self.value is not None and self.rejection is None

    @property
    def problem(self) -> FieldProblem | None:
        """Why this field keeps the application from being sent."""
        if not self.field.required and not self.blocking:
            return None
        is_single_box = self.field.control_type is ControlType.CHECKBOX and not self.field.options
        if self.value is None or (is_single_box and self.value == UNCHECKED_VALUE):
            return FieldProblem.MISSING
        return self.rejection

    @property
    def needs_option_match(self) -> bool:
        """Only the fill script can tell which option `value` means, and it has not tried yet."""
        if self.value is None or self.page_value or self.rejection:
            return False
        return not is_listed_option(self.field, self.value)

    @property
    def is_file(self) -> bool:
        return self.field.control_type is ControlType.FILE

    @property
    def is_cover_letter_file(self) -> bool:
        return self.is_file and self.field.field_kind is FieldKind.COVER_LETTER

    @property
    def editable(self) -> bool:
        return self.is_cover_letter_file if self.is_file else not is_secret(self.field.label)

    def replace_value(
        self, value: FieldValue | None, source: ValueSource | None = None, **attributes: Any
    ) -> "StoredField":
        """Return a copy with `value`. The form's response is kept only for an unchanged value."""
        updated = StoredField(self.field, value or None, source if value else None, **attributes)
        if updated.value != self.value:
            return updated
        return replace(
            updated,
            page_value=self.page_value,
            rejection=self.rejection,
            employer_message=self.employer_message,
            blocking=self.blocking,
        )

    def replace_with_page_value(self) -> "StoredField":
        """Return a copy whose `value` is what the form holds, which is what it would send."""
        if not (self.filled and self.page_value):
            return StoredField(self.field, self.page_value)
        return self if self.is_cover_letter_file else replace(self, value=self.page_value)


STORED_FIELDS_ADAPTER = TypeAdapter(list[StoredField])


def list_texts(value: FieldValue) -> list[str]:
    return [text for text in ([value] if isinstance(value, str) else value) if text]


def is_listed_option(field: FormField, value: FieldValue) -> bool:
    """Also true for a field without options."""
    return not field.options or set(list_texts(value)) <= set(field.options)


def read_fields(application: Application) -> dict[str, StoredField]:
    """Return the stored fields by field ID, in form order."""
    stored_fields = STORED_FIELDS_ADAPTER.validate_python(application.field_records)
    return {stored.field.field_id: stored for stored in stored_fields}


def write_fields(application: Application, stored_fields: Iterable[StoredField]) -> bool:
    """Replace the stored fields and their counts. Return whether anything changed."""
    items = list(stored_fields)
    records = STORED_FIELDS_ADAPTER.dump_python(items, mode="json")
    has_changed = bool(records != application.field_records)
    application.field_records = records
    application.total_fields = len(items)
    application.filled_fields = sum(item.filled for item in items)
    application.missing_count = sum(item.problem is not None for item in items)
    application.draft_count = sum(
        item.filled and item.source is ValueSource.AI_DRAFT for item in items
    )
    return has_changed


def find_stored_field(
    stored_fields: Mapping[str, StoredField], field: FormField
) -> StoredField | None:
    """Return the entry for `field` with its current description, if it is the same question.

    The label is compared because an employer can reuse a field ID for another question.
    """
    stored = stored_fields.get(field.field_id)
    if stored is None or tokenize_text(stored.field.label) != tokenize_text(field.label):
        return None
    # A closed combobox lists no options.
    return replace(stored, field=replace(field, options=field.options or stored.field.options))


def merge_field(stored_fields: Mapping[str, StoredField], field: FormField) -> StoredField:
    return find_stored_field(stored_fields, field) or StoredField(field)
