"""Finds the saved answer for a form field."""

import uuid
from collections import defaultdict
from collections.abc import Sequence
from datetime import datetime

from sqlalchemy import select

from rolelane.ai.questions.dates import is_expired
from rolelane.ai.questions.question import get_scope_width
from rolelane.ai.questions.veterans import is_other_veteran_status
from rolelane.answers.field_questions import classify_field
from rolelane.answers.keys import compute_rules_version, get_current_key, hash_question
from rolelane.answers.models import Answer, AnswerSource
from rolelane.answers.scopes import is_in_scope
from rolelane.autofill.fields import FormField
from rolelane.database import db, get_current_time
from rolelane.jobs.models import Job


def find_answers(
    user_id: uuid.UUID, fields: Sequence[FormField], job: Job | None
) -> dict[str, Answer]:
    """Return the best saved answer by field ID, with one query."""
    keys_by_field_id = {field.field_id: _list_keys(user_id, field, job) for field in fields}
    all_keys = {key for keys in keys_by_field_id.values() for key in keys}
    query = select(Answer).where(
        Answer.user_id == user_id,
        Answer.question_key.in_(all_keys) | (Answer.rules_version != compute_rules_version()),
    )
    answers_by_key = defaultdict(list)
    for answer in db.session.scalars(query):
        answers_by_key[get_current_key(answer)].append(answer)

    best_answers = {}
    for field in fields:
        keys = keys_by_field_id[field.field_id]
        answers = [answer for key in keys for answer in answers_by_key[key]]
        if usable_answers := [answer for answer in answers if _is_usable(answer, field, job)]:
            best_answers[field.field_id] = max(usable_answers, key=_rank_answer)
    return best_answers


def has_past_date(answer: Answer) -> bool:
    today = get_current_time().date()
    return is_expired(answer.question_text, answer.answer, answer.updated_at.date(), today)


def _list_keys(user_id: uuid.UUID, field: FormField, job: Job | None) -> set[str]:
    """Return the keys that an answer to `field` has if it was saved with a job, and without."""
    questions = [classify_field(field, context) for context in {job, None}]
    return {hash_question(user_id, question) for question in questions if question}


def _is_usable(answer: Answer, field: FormField, job: Job | None) -> bool:
    saved_texts = [answer.question_text, answer.answer]
    needs_matching = field.options and answer.answer not in field.options
    if needs_matching and is_other_veteran_status(saved_texts, [field.label, *field.options]):
        return False
    has_no_job = job is None and answer.employer is None
    return (has_no_job or is_in_scope(answer, job)) and not has_past_date(answer)


def _rank_answer(answer: Answer) -> tuple[bool, int, datetime]:
    return answer.source is AnswerSource.USER, -get_scope_width(answer.scope), answer.updated_at
