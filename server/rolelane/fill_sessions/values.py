"""The values that a fill session receives, and those that it reports back."""

import uuid
from collections.abc import Mapping, Sequence
from dataclasses import dataclass, replace
from http import HTTPStatus

from rolelane.applications.attachments import get_fill_value
from rolelane.applications.editing import FieldEdit, apply_edit, contains_secret
from rolelane.applications.models import Application
from rolelane.applications.readiness import update_readiness
from rolelane.applications.resolution import FieldResolver
from rolelane.applications.state_machine import restore_application
from rolelane.applications.states import FROZEN_STATES
from rolelane.applications.stored_fields import (
    StoredField,
    merge_field,
    read_fields,
    write_fields,
)
from rolelane.autofill.fields import FieldKind, FieldValue, FormField
from rolelane.autofill.schemas import MAX_FIELD_COUNT
from rolelane.batches.progress import commit_applications
from rolelane.errors import ApiError
from rolelane.fill_sessions.leases import extend_lease
from rolelane.fill_sessions.service import load_session, lock_session

# The other kinds belong to the profile, so an edit to one applies to this application only.
QUESTION_KINDS = (
    FieldKind.QUESTION,
    FieldKind.WORK_AUTHORIZATION,
    FieldKind.VISA_SPONSORSHIP,
    FieldKind.DEMOGRAPHIC,
    FieldKind.CONSENT,
)


@dataclass(frozen=True)
class ReportedField:
    field: FormField
    value: FieldValue
    edited_by_user: bool


def resolve_session_values(
    user_id: uuid.UUID, session_id: uuid.UUID, fields: Sequence[FormField]
) -> dict[str, StoredField]:
    """Store `fields` with their values, and return those that have one for the fill script."""
    application = load_session(user_id, session_id).application
    resolver = FieldResolver(user_id)
    resolved_fields = resolver.resolve_fields(application, fields, read_fields(application))

    extend_lease(lock_session(user_id, session_id))
    stored_fields = read_fields(application)
    for field in fields:
        # The user can have edited the field during resolution.
        if (stored := merge_field(stored_fields, field)).edited:
            resolved_fields[field.field_id] = stored
    application.applicant_version = min(application.applicant_version, resolver.applicant_version)
    _commit_fields(application, stored_fields | resolved_fields)
    return {
        field_id: replace(stored, value=get_fill_value(stored))
        for field_id, stored in resolved_fields.items()
        if stored.value
    }


def record_report(
    user_id: uuid.UUID, session_id: uuid.UUID, reported_fields: Sequence[ReportedField]
) -> Application:
    session = lock_session(user_id, session_id)
    application = session.application
    # Not an error: a host reports before it sends its submit event, which must still arrive.
    if application.state in FROZEN_STATES:
        return application
    extend_lease(session)
    stored_fields = read_fields(application)
    page_values = dict(session.page_values)
    for reported in reported_fields:
        stored = merge_field(stored_fields, reported.field)
        is_storable = not contains_secret(stored, reported.value)
        if reported.edited_by_user and is_storable and not stored.is_file:
            stored = _record_edit(application, stored, reported.value)
        stored_fields[reported.field.field_id] = stored
        page_values[reported.field.field_id] = (reported.value or None) if is_storable else None
    session.page_values = page_values
    _commit_fields(application, stored_fields)
    return application


def _record_edit(application: Application, stored: StoredField, value: FieldValue) -> StoredField:
    if (value or None) == stored.value:
        return stored
    restore_application(application)
    save_answer = stored.field.field_kind in QUESTION_KINDS
    edit = FieldEdit(stored.field.field_id, value, save_answer=save_answer)
    return apply_edit(application, stored, edit)


def _commit_fields(application: Application, stored_fields: Mapping[str, StoredField]) -> None:
    if len(stored_fields) > MAX_FIELD_COUNT:
        message = f"This form has more than {MAX_FIELD_COUNT} fields, which is too many to fill."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "too_many_fields", message)
    new_field_ids = stored_fields.keys() - read_fields(application).keys()
    # The user can hide a conditional question again, so a worker checks that it is still asked.
    application.has_unread_steps |= any(stored_fields[key].problem for key in new_field_ids)
    if write_fields(application, stored_fields.values()):
        update_readiness(application)
    commit_applications(application)
