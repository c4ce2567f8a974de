"""Saves and lists answers. No function here commits."""

import uuid
from datetime import datetime, timedelta
from http import HTTPStatus

from sqlalchemy import select

from rolelane.ai.questions import AnswerScope, Question, classify_question
from rolelane.ai.questions.employers import may_name_employer
from rolelane.ai.questions.question import get_scope_width
from rolelane.ai.questions.secrets import is_secret
from rolelane.answers.field_questions import (
    build_question_key,
    classify_field,
    get_question_text,
    is_privacy_notice,
)
from rolelane.answers.keys import compute_rules_version, update_key
from rolelane.answers.lookup import has_past_date
from rolelane.answers.models import Answer, AnswerSource
from rolelane.answers.scopes import ScopeTarget, is_in_scope, select_edited_target, select_target
from rolelane.autofill.fields import FieldValue, FormField, ValueSource
from rolelane.database import db, get_current_time
from rolelane.errors import ApiError, NotFoundError
from rolelane.jobs.models import Job
from rolelane.profiles.changes import mark_applicant_changed

__all__ = [
    "build_question_key",
    "delete_answer",
    "is_privacy_notice",
    "is_secret",
    "list_answers_in_scope",
    "save_answer",
    "save_field_answer",
    "update_answer",
]

# A JavaScript date has no microseconds.
CLIENT_TIME_PRECISION = timedelta(milliseconds=1)
SECRET_MESSAGE = (
    "Rolelane never saves passwords, codes, or government or bank numbers. "
    "Type those on the employer's site."
)


def save_answer(
    user_id: uuid.UUID,
    question_text: str,
    answer: str,
    job: Job | None,
    source: AnswerSource = AnswerSource.USER,
) -> Answer:
    """Save `answer` in place of the one to the same question in the same scope."""
    _refuse_secret(question_text, answer)
    question = classify_question(question_text, job.company if job else None)
    record = Answer(user_id=user_id, question_text=question_text, answer=answer, source=source)
    return _store_answer(record, question, job)


def save_field_answer(
    user_id: uuid.UUID,
    field: FormField,
    value: FieldValue,
    job: Job | None,
    source: ValueSource = ValueSource.USER,
) -> Answer | None:
    """Save `value` for other forms. Return None if it is blank, secret or not reusable."""
    text = (value if isinstance(value, str) else "\n".join(value)).strip()
    question = classify_field(field, job)
    if question is None or not text or is_secret(field.label, text):
        return None
    record = Answer(
        user_id=user_id,
        question_text=get_question_text(field),
        answer=text,
        source=AnswerSource.AI_DRAFT if source == ValueSource.AI_DRAFT else AnswerSource.USER,
    )
    return _store_answer(record, question, job)


def update_answer(
    user_id: uuid.UUID,
    answer_id: uuid.UUID,
    question_text: str,
    answer: str,
    updated_at: datetime | None,
) -> Answer:
    """Apply the user's edit, unless the stored answer is newer than `updated_at`."""
    _refuse_secret(question_text, answer)
    _begin_change(user_id)
    record = _load_answer(user_id, answer_id)
    if updated_at is not None and record.updated_at - updated_at >= CLIENT_TIME_PRECISION:
        raise ApiError(HTTPStatus.CONFLICT, "version_conflict", "Updated on another device")
    is_new_question = record.scope is AnswerScope.GLOBAL and question_text != record.question_text
    if is_new_question and not may_name_employer(answer, record.employer or ""):
        # The employer did not ask the new question, so it is scoped like one saved without a job.
        record.employer = None
    record.question_text = question_text
    record.answer = answer
    record.source = AnswerSource.USER
    record.updated_at = get_current_time()
    _set_target(record, select_edited_target(record))
    update_key(record)
    for other in _list_equivalent_answers(record):
        if _has_same_target(other, record):
            db.session.delete(other)
    return record


def delete_answer(user_id: uuid.UUID, answer_id: uuid.UUID) -> None:
    _begin_change(user_id)
    db.session.delete(_load_answer(user_id, answer_id))


def list_answers_in_scope(user_id: uuid.UUID, job: Job | None) -> list[Answer]:
    """Return the answers that hold for `job` today, newest first."""
    query = select(Answer).where(Answer.user_id == user_id).order_by(Answer.updated_at.desc())
    answers = db.session.scalars(query)
    return [answer for answer in answers if is_in_scope(answer, job) and not has_past_date(answer)]


def _refuse_secret(question_text: str, answer: str) -> None:
    if is_secret(question_text, answer):
        status = HTTPStatus.UNPROCESSABLE_ENTITY
        raise ApiError(status, "secret_answer", SECRET_MESSAGE, {"answer": SECRET_MESSAGE})


def _load_answer(user_id: uuid.UUID, answer_id: uuid.UUID) -> Answer:
    answer = db.session.get(Answer, answer_id)
    if answer is None or answer.user_id != user_id:
        raise NotFoundError
    return answer


def _begin_change(user_id: uuid.UUID) -> None:
    # This locks the user's row, so two saves of one question cannot both insert.
    mark_applicant_changed(user_id)
    is_stale = Answer.rules_version != compute_rules_version()
    for answer in db.session.scalars(select(Answer).where(Answer.user_id == user_id, is_stale)):
        update_key(answer)


def _store_answer(record: Answer, question: Question, job: Job | None) -> Answer:
    _begin_change(record.user_id)
    record.id = uuid.uuid4()
    record.employer = job.company if job else None
    record.updated_at = get_current_time()
    _set_target(record, select_target(question, record, job))
    update_key(record)
    replaced_answers = [
        other
        for other in _list_equivalent_answers(record)
        if _has_same_target(other, record) or _would_outrank(other, record, job)
    ]
    if record.source is AnswerSource.AI_DRAFT:
        for other in replaced_answers:
            if other.source is AnswerSource.USER:
                return other
    if replaced_answers:
        record.id = replaced_answers.pop().id
    for other in replaced_answers:
        db.session.delete(other)
    return db.session.merge(record)


def _set_target(answer: Answer, target: ScopeTarget) -> None:
    answer.scope, answer.scope_key, answer.scope_label = target.scope, target.key, target.label


def _list_equivalent_answers(answer: Answer) -> list[Answer]:
    query = select(Answer).where(
        Answer.user_id == answer.user_id,
        Answer.question_key == answer.question_key,
        Answer.id != answer.id,
    )
    return list(db.session.scalars(query))


def _has_same_target(first: Answer, second: Answer) -> bool:
    return (first.scope, first.scope_key) == (second.scope, second.scope_key)


def _would_outrank(old: Answer, new: Answer, job: Job | None) -> bool:
    """A narrower `old` answer would be filled for `job` again, although `new` corrects it."""
    return is_in_scope(old, job) and get_scope_width(old.scope) < get_scope_width(new.scope)
