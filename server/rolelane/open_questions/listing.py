"""Groups the equivalent questions of a user's applications."""

import uuid
from dataclasses import dataclass, replace

from sqlalchemy import distinct, func, select, true
from sqlalchemy.orm import selectinload, undefer

from rolelane.applications.models import Application
from rolelane.applications.stored_fields import read_fields
from rolelane.autofill.fields import ControlType, FormField
from rolelane.database import db
from rolelane.open_questions.models import OpenQuestion

MAX_QUESTION_COUNT = 100
MAX_EXAMPLE_COUNT = 5
APPLICATION_COUNT = func.count(distinct(OpenQuestion.application_id))
# The first occurrence gives a group its wording and options.
OCCURRENCE_ORDER = (OpenQuestion.application_id, OpenQuestion.field_id)


@dataclass(frozen=True)
class QuestionGroup:
    id: str
    field: FormField
    application_count: int
    applications: list[Application]


@dataclass(frozen=True)
class QuestionList:
    items: list[QuestionGroup]
    application_count: int
    # The applications that have no other problem than the questions of `items`.
    unblocked_count: int


def list_open_questions(user_id: uuid.UUID) -> QuestionList:
    is_owned = OpenQuestion.user_id == user_id
    counts = (
        select(OpenQuestion.question_key, APPLICATION_COUNT.label("application_count"))
        .where(is_owned)
        .group_by(OpenQuestion.question_key)
        .order_by(APPLICATION_COUNT.desc(), OpenQuestion.question_key)
        .limit(MAX_QUESTION_COUNT)
        .subquery()
    )
    examples = (
        select(OpenQuestion.application_id, OpenQuestion.field_id)
        .where(is_owned, OpenQuestion.question_key == counts.c.question_key)
        .order_by(*OCCURRENCE_ORDER)
        .limit(MAX_EXAMPLE_COUNT)
        .lateral()
    )
    rows = db.session.execute(
        select(counts.c.question_key, counts.c.application_count, examples.c.field_id, Application)
        .join_from(counts, examples, true())
        .join(Application, Application.id == examples.c.application_id)
        .options(undefer(Application.field_records), selectinload(Application.job))
        .order_by(counts.c.application_count.desc(), counts.c.question_key, *examples.c)
    )
    groups: dict[str, QuestionGroup] = {}
    for question_key, application_count, field_id, application in rows:
        if question_key not in groups:
            field = _describe_field(application, field_id)
            groups[question_key] = QuestionGroup(question_key, field, application_count, [])
        if application not in groups[question_key].applications:
            groups[question_key].applications.append(application)
    total_count = db.session.scalars(select(APPLICATION_COUNT).where(is_owned)).one()
    return QuestionList(list(groups.values()), total_count, _count_unblocked(user_id, list(groups)))


def _count_unblocked(user_id: uuid.UUID, question_keys: list[str]) -> int:
    unblocked_ids = (
        select(Application.id)
        .join(OpenQuestion)
        .where(OpenQuestion.user_id == user_id, OpenQuestion.question_key.in_(question_keys))
        .group_by(Application.id)
        .having(func.count() == Application.missing_count)
        .subquery()
    )
    return db.session.scalars(select(func.count()).select_from(unblocked_ids)).one()


def _describe_field(application: Application, field_id: str) -> FormField:
    stored = read_fields(application)[field_id]
    if stored.is_cover_letter_file:
        return replace(stored.field, control_type=ControlType.TEXTAREA)
    return stored.field
