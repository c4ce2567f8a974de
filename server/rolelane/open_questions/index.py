from sqlalchemy import delete

from rolelane.answers.service import build_question_key
from rolelane.applications.error_codes import FIELD_CODES
from rolelane.applications.models import Application
from rolelane.applications.stored_fields import FieldProblem, StoredField, read_fields
from rolelane.database import db
from rolelane.open_questions.models import OpenQuestion


def index_open_questions(application: Application) -> None:
    """Record the unanswered fields of `application`, if answering them can unblock it."""
    db.session.execute(delete(OpenQuestion).where(OpenQuestion.application_id == application.id))
    if application.error_code not in FIELD_CODES or application.removed:
        return
    questions = [
        OpenQuestion(
            user_id=application.user_id,
            application_id=application.id,
            field_id=field_id,
            question_key=build_question_key(stored.field, application.job),
        )
        for field_id, stored in read_fields(application).items()
        if _is_open_question(stored)
    ]
    db.session.add_all(questions)


def _is_open_question(stored: StoredField) -> bool:
    """A declined consent or a rejected format is for the user to change in its application."""
    is_unanswered = stored.problem is FieldProblem.MISSING and stored.value is None
    return (is_unanswered or stored.problem is FieldProblem.NO_MATCHING_OPTION) and stored.editable
