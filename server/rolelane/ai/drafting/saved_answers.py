"""Reuses the user's own prose for a question that asks the same thing in other words."""

from collections.abc import Iterable

from rolelane.ai.drafting.classification import Intent, classify_intent
from rolelane.ai.drafting.context import parse_open_subject
from rolelane.ai.drafting.grammar.sentences import is_english, split_sentences
from rolelane.ai.drafting.request import SavedAnswer
from rolelane.ai.drafting.terms import build_text_keys
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.writing.outline import Part, Priority, Statement

# Any two questions of one of these themes ask the same thing.
SUBJECTLESS_THEMES = {
    Theme.ABOUT_YOURSELF,
    Theme.WHY_COMPANY,
    Theme.WHY_ROLE,
    Theme.FIT,
    Theme.NEXT_ROLE,
    Theme.STRENGTHS,
}
# Two questions of one of these themes ask the same thing if their subjects agree.
SUBJECT_THEMES = {Theme.STORY, Theme.OPINION, Theme.EXAMPLE, Theme.EXPERIENCE}
OPTIONAL_SUBJECT_THEMES = {Theme.PROUDEST_WORK, Theme.SOMETHING_BUILT, Theme.SOLVED_PROBLEM}
MIN_PROSE_WORD_COUNT = 12
MAX_COMPARED_ANSWER_COUNT = 50


def outline_saved_answer(
    intent: Intent, saved_answers: Iterable[SavedAnswer], company: str
) -> list[Part]:
    """Return the sentences of the first of `saved_answers` that answers `intent`."""
    prose_answers = [
        saved for saved in saved_answers if len(saved.answer.split()) >= MIN_PROSE_WORD_COUNT
    ]
    for saved in prose_answers[:MAX_COMPARED_ANSWER_COUNT]:
        if _answers_intent(saved, intent, company) and is_english(saved.answer):
            return [
                Statement(
                    sentence,
                    (f"Your saved answer: {sentence}",),
                    Priority.NORMAL if index else Priority.REQUIRED,
                )
                for index, sentence in enumerate(split_sentences(saved.answer))
            ]
    return []


def _answers_intent(saved: SavedAnswer, intent: Intent, company: str) -> bool:
    saved_intent = classify_intent(saved.question_text, company)
    if not isinstance(saved_intent, Intent) or saved_intent.theme is not intent.theme:
        return False
    if saved_intent.names_other_company or intent.names_other_company:
        return False
    if intent.theme in SUBJECTLESS_THEMES:
        return True
    subject = parse_open_subject(intent)
    if not subject.requirements:
        return intent.theme in OPTIONAL_SUBJECT_THEMES
    is_comparable = intent.theme in SUBJECT_THEMES | OPTIONAL_SUBJECT_THEMES
    return is_comparable and subject.is_covered_by(build_text_keys(saved.question_text))
