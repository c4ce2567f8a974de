"""The lists of the Answers screen."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import select

from rolelane.ai.text import normalize_text
from rolelane.answers.lookup import find_answers
from rolelane.answers.models import Answer
from rolelane.autofill.fields import ControlType, FormField
from rolelane.database import db
from rolelane.pagination import Page, fetch_page

YES_NO_OPTIONS = ("Yes", "No")
SCREENING_QUESTIONS = (
    ("What is your notice period?", ControlType.TEXT, ()),
    ("What is your earliest start date?", ControlType.DATE, ()),
    ("What are your salary expectations?", ControlType.TEXT, ()),
    ("Are you willing to relocate?", ControlType.RADIO, YES_NO_OPTIONS),
    ("Are you at least 18 years old?", ControlType.RADIO, YES_NO_OPTIONS),
    ("Are you open to a background check?", ControlType.RADIO, YES_NO_OPTIONS),
    ("Do you have a valid driver's license?", ControlType.RADIO, YES_NO_OPTIONS),
    ("How did you hear about us?", ControlType.TEXT, ()),
)


@dataclass(frozen=True)
class ScreeningQuestion:
    question_text: str
    control_type: ControlType
    options: Sequence[str]
    answer: str | None


def search_answers(user_id: uuid.UUID, search_text: str, cursor: str | None) -> Page[Answer]:
    """Return the answers that contain every word of `search_text`, newest first."""
    query = select(Answer).where(Answer.user_id == user_id)
    if words := normalize_text(search_text).split():
        # The texts are encrypted, so the database cannot search them.
        answers = db.session.scalars(query)
        matching_ids = [answer.id for answer in answers if _contains_words(answer, words)]
        query = query.where(Answer.id.in_(matching_ids))
    return fetch_page(query, [Answer.updated_at, Answer.id], cursor)


def list_screening_questions(user_id: uuid.UUID) -> list[ScreeningQuestion]:
    """Return the questions that most often stop an application, with the user's global answers."""
    fields = [
        FormField(field_id=text, label=text, control_type=control_type, options=options)
        for text, control_type, options in SCREENING_QUESTIONS
    ]
    texts = {key: answer.answer for key, answer in find_answers(user_id, fields, None).items()}
    return [
        ScreeningQuestion(field.label, field.control_type, field.options, texts.get(field.field_id))
        for field in fields
    ]


def _contains_words(answer: Answer, words: list[str]) -> bool:
    text = normalize_text(f"{answer.question_text} {answer.answer} {answer.scope_label or ''}")
    return all(word in text for word in words)
