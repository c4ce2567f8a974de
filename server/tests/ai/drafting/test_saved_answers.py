from rolelane.ai.drafting.request import NoDraftReason, SavedAnswer
from tests.support.drafting import (
    request_draft,
)

OWN_STORY = "I once shipped a bad price list. I told my manager at once and added a review step."


def test_own_story_answers_the_same_question_in_other_words():
    saved_answers = [SavedAnswer("Tell us about a mistake you made at work", OWN_STORY)]

    assert (
        request_draft("Describe your biggest mistake", saved_answers=saved_answers).text
        == OWN_STORY
    )


def test_own_story_does_not_answer_a_different_question():
    saved_answers = [SavedAnswer("Tell us about a mistake you made at work", OWN_STORY)]

    result = request_draft("Describe a conflict with a colleague", saved_answers=saved_answers)

    assert result is NoDraftReason.PERSONAL_STORY


def test_own_answer_outranks_the_resume():
    own_answer = "I taught my whole team to review code kindly, and nobody has left since then."
    saved_answers = [SavedAnswer("What are you proudest of?", own_answer)]

    assert request_draft("Share a career highlight", saved_answers=saved_answers).text == own_answer
