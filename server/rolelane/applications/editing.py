"""The user's edits to the stored values of one application."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from http import HTTPStatus

from rapidfuzz import fuzz

from rolelane.answers.service import is_secret, save_field_answer
from rolelane.applications.conflicts import require_unsent
from rolelane.applications.models import Application
from rolelane.applications.readiness import update_readiness
from rolelane.applications.refresh import lock_current_application
from rolelane.applications.state_machine import restore_application
from rolelane.applications.stored_fields import (
    StoredField,
    is_listed_option,
    list_texts,
    read_fields,
    write_fields,
)
from rolelane.autofill.fields import ControlType, FieldValue, ValueSource
from rolelane.batches.progress import commit_applications
from rolelane.errors import ApiError, NotFoundError

# On RapidFuzz's scale of 100. Below it, an edited draft has become the user's own text.
MIN_DRAFT_SIMILARITY = 70


@dataclass(frozen=True)
class FieldEdit:
    field_id: str
    value: FieldValue
    source: ValueSource = ValueSource.USER
    evidence: Sequence[str] = ()
    save_answer: bool = False


def edit_fields(
    user_id: uuid.UUID, application_id: uuid.UUID, edits: Sequence[FieldEdit]
) -> Application:
    application = lock_current_application(user_id, application_id)
    require_unsent(application)
    stored_fields = read_fields(application)
    for edit in edits:
        if edit.field_id not in stored_fields:
            raise NotFoundError
        require_valid_value(stored_fields[edit.field_id], edit.value)
        stored_fields[edit.field_id] = apply_edit(application, stored_fields[edit.field_id], edit)
    if application.leased or application.provisional:
        restore_application(application)
    write_fields(application, stored_fields.values())
    update_readiness(application)
    commit_applications(application)
    return application


def apply_edit(application: Application, stored: StoredField, edit: FieldEdit) -> StoredField:
    """Return `stored` with the edit applied, and save the answer if the edit asks for it."""
    is_draft = edit.source is ValueSource.AI_DRAFT or _is_revised_draft(stored, edit.value)
    source = ValueSource.AI_DRAFT if is_draft else ValueSource.USER
    evidence = tuple(edit.evidence or stored.evidence) if is_draft else ()
    if edit.save_answer:
        save_field_answer(application.user_id, stored.field, edit.value, application.job, source)
    # The form's earlier response is dropped, so that the user can insist on a rejected value.
    return StoredField(stored.field).replace_value(
        edit.value, source, evidence=evidence, edited=True
    )


def require_valid_value(stored: StoredField, value: FieldValue) -> None:
    if message := find_value_error(stored, value):
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_value", message)


def find_value_error(stored: StoredField, value: FieldValue) -> str | None:
    """Return why the field cannot take `value`, in the user's words."""
    field = stored.field
    texts = list_texts(value)
    if contains_secret(stored, value):
        return "We never keep passwords or ID and bank numbers. Enter it on the employer's site."
    if not stored.editable:
        return "Attach this file on the employer's site."
    if len(texts) > 1 and not field.multiple:
        return "Choose one option."
    # A combobox can search for options beyond those that it listed.
    if field.control_type is not ControlType.COMBOBOX and not is_listed_option(field, value):
        return "Choose one of the options."
    if field.max_length and any(len(text) > field.max_length for text in texts):
        return f"Use {field.max_length} characters or fewer."
    return None


def contains_secret(stored: StoredField, value: FieldValue) -> bool:
    return is_secret(stored.field.label, " ".join(list_texts(value)))


def _is_revised_draft(stored: StoredField, value: FieldValue) -> bool:
    if stored.source is not ValueSource.AI_DRAFT or stored.field.options:
        return False
    return fuzz.ratio(str(stored.value), str(value)) >= MIN_DRAFT_SIMILARITY
