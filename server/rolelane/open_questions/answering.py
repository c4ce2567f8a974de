"""Applies one answer to every application that asks the question."""

import uuid
from http import HTTPStatus

from sqlalchemy import select

from rolelane.answers.service import save_field_answer
from rolelane.applications.editing import (
    FieldEdit,
    apply_edit,
    find_value_error,
    require_valid_value,
)
from rolelane.applications.locks import lock_applications, lock_user
from rolelane.applications.models import Application
from rolelane.applications.readiness import update_readiness
from rolelane.applications.refresh import REFRESH_CHUNK_SIZE
from rolelane.applications.stored_fields import StoredField, read_fields, write_fields
from rolelane.autofill.fields import FieldValue, ValueSource
from rolelane.autofill.service import ValueResolver, load_value_resolver
from rolelane.batches.progress import commit_applications
from rolelane.database import db
from rolelane.errors import ApiError, NotFoundError
from rolelane.open_questions.listing import OCCURRENCE_ORDER
from rolelane.open_questions.models import OpenQuestion


def answer_question(
    user_id: uuid.UUID, question_key: str, value: FieldValue, source: ValueSource
) -> None:
    """Update one chunk of applications. The saved answer reaches the rest in the background."""
    if not value:
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "invalid_value", "Enter an answer.")
    lock_user(user_id)
    occurrences = db.session.execute(
        select(OpenQuestion.application_id, OpenQuestion.field_id)
        .where(OpenQuestion.user_id == user_id, OpenQuestion.question_key == question_key)
        .order_by(*OCCURRENCE_ORDER)
        .limit(REFRESH_CHUNK_SIZE)
    ).all()
    if not occurrences:
        raise NotFoundError
    is_affected = Application.id.in_([application_id for application_id, _ in occurrences])
    applications = {item.id: item for item in lock_applications(user_id, is_affected)}
    edits = [
        (applications[application_id], FieldEdit(field_id, value, source))
        for application_id, field_id in occurrences
    ]

    _save_answer(*edits[0])
    resolver = load_value_resolver(user_id)
    for application, edit in edits:
        stored_fields = read_fields(application)
        stored = _answer_field(application, stored_fields[edit.field_id], edit, resolver)
        if write_fields(application, (stored_fields | {edit.field_id: stored}).values()):
            update_readiness(application)
    commit_applications(*applications.values())


def _save_answer(application: Application, edit: FieldEdit) -> None:
    stored = read_fields(application)[edit.field_id]
    require_valid_value(stored, edit.value)
    # A form that refused the saved answer must not replace it for the forms that accepted it.
    if stored.rejection is None:
        save_field_answer(
            application.user_id, stored.field, edit.value, application.job, edit.source
        )


def _answer_field(
    application: Application, stored: StoredField, edit: FieldEdit, resolver: ValueResolver
) -> StoredField:
    """Prefer the saved answer: the application then follows later edits to it."""
    resolved = resolver.resolve_values([stored.field], application.job).get(edit.field_id)
    if resolved and stored.rejection is None and resolved.source is not ValueSource.PROFILE:
        return stored.replace_value(resolved.value, resolved.source)
    if find_value_error(stored, edit.value):
        return stored
    return apply_edit(application, stored, edit)
