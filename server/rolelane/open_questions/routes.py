from http import HTTPStatus

from rolelane.auth.tokens import get_current_user
from rolelane.autofill.fields import FieldValue, ValueSource
from rolelane.blueprint import Blueprint
from rolelane.open_questions import answering, listing
from rolelane.open_questions.schemas import OpenQuestionAnswerSchema, OpenQuestionListSchema

blueprint = Blueprint("open_questions", __name__)


@blueprint.get("/open-questions")
@blueprint.response(HTTPStatus.OK, OpenQuestionListSchema)
def list_open_questions() -> listing.QuestionList:
    """Group the unanswered questions of all applications, most applications first."""
    return listing.list_open_questions(get_current_user().id)


@blueprint.post("/open-questions/answers")
@blueprint.arguments(OpenQuestionAnswerSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, OpenQuestionListSchema)
def answer_open_question(
    question_id: str, value: FieldValue, source: ValueSource = ValueSource.USER
) -> listing.QuestionList:
    """Save the answer, apply it to every application that asks, and return what is still open."""
    user_id = get_current_user().id
    answering.answer_question(user_id, question_id, value, source)
    return listing.list_open_questions(user_id)
