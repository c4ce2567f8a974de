import uuid
from datetime import datetime
from http import HTTPStatus

from rolelane.answers import library, service
from rolelane.answers.models import Answer, AnswerSource
from rolelane.answers.schemas import (
    AnswerEditSchema,
    AnswerInputSchema,
    AnswerPageSchema,
    AnswerQuerySchema,
    AnswerSchema,
    ScreeningQuestionListSchema,
)
from rolelane.auth.tokens import get_current_user
from rolelane.blueprint import Blueprint
from rolelane.database import db
from rolelane.jobs.service import load_job
from rolelane.pagination import Page

blueprint = Blueprint("answers", __name__)


@blueprint.get("/answers")
@blueprint.arguments(AnswerQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AnswerPageSchema)
def list_answers(q: str, cursor: str | None) -> Page[Answer]:
    """List saved answers, newest first. `q` searches the question, answer and scope label."""
    return library.search_answers(get_current_user().id, q, cursor)


@blueprint.get("/answers/screening-questions")
@blueprint.response(HTTPStatus.OK, ScreeningQuestionListSchema)
def list_screening_questions() -> dict[str, list[library.ScreeningQuestion]]:
    """List common questions that only the user can answer, each with its saved answer."""
    return {"items": library.list_screening_questions(get_current_user().id)}


@blueprint.post("/answers")
@blueprint.arguments(AnswerInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, AnswerSchema)
def create_answer(
    question_text: str,
    answer: str,
    job_id: uuid.UUID | None,
    source: AnswerSource = AnswerSource.USER,
) -> Answer:
    """Save an answer in place of the one to the same question in the same scope.

    A draft never replaces the user's own answer. A secret, such as a password, gets 422.
    """
    user_id = get_current_user().id
    job = load_job(user_id, job_id) if job_id else None
    saved_answer = service.save_answer(user_id, question_text, answer, job, source)
    db.session.commit()
    return saved_answer


@blueprint.put("/answers/<uuid:answer_id>")
@blueprint.arguments(AnswerEditSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, AnswerSchema)
def update_answer(
    answer_id: uuid.UUID, question_text: str, answer: str, updated_at: datetime | None
) -> Answer:
    """Edit an answer. If the stored answer is newer than `updatedAt`, the response is 409."""
    user_id = get_current_user().id
    saved_answer = service.update_answer(user_id, answer_id, question_text, answer, updated_at)
    db.session.commit()
    return saved_answer


@blueprint.delete("/answers/<uuid:answer_id>")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_answer(answer_id: uuid.UUID) -> None:
    """Delete an answer."""
    service.delete_answer(get_current_user().id, answer_id)
    db.session.commit()
