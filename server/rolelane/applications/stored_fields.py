"""The fields of an application's form, each with its value and the source of that value."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto

from pydantic import TypeAdapter

from rolelane.applications.models import Application
from rolelane.autofill.fields import FieldValue, FormField, ValueSource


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
    evidence: Sequence[str] = ()

    @property
    def problem(self) -> FieldProblem | None:
        return FieldProblem.MISSING if self.field.required and self.value is None else None


STORED_FIELDS_ADAPTER = TypeAdapter(list[StoredField])


def read_fields(application: Application) -> dict[str, StoredField]:
    """Return the stored fields by field ID, in form order."""
    stored_fields = STORED_FIELDS_ADAPTER.validate_python(application.field_records)
    return {stored.field.field_id: stored for stored in stored_fields}
