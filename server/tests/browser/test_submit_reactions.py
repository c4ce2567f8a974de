from dataclasses import replace

import pytest

from rolelane.autofill.fields import FormField
from rolelane.browser.fill_script import NextAction, PageSnapshot, PageState
from rolelane.browser.outcomes import classify_submit_reaction

FILLED_FORM = PageSnapshot(
    state=PageState.FORM,
    fields=[FormField("email", "Email")],
    values={"email": "maya@example.com"},
    has_visible_captcha=False,
    has_cookie_dialog=False,
    has_repeated_section=False,
    embedded_form_url=None,
    next_action=NextAction.SUBMIT,
    validation_errors={},
    asks_for_emailed_code=False,
    confirmation_messages=[],
)
CONFIRMATION = replace(
    FILLED_FORM,
    state=PageState.CONFIRMATION,
    fields=[],
    values={},
    next_action=NextAction.NONE,
    confirmation_messages=["Thank you for applying"],
)


def test_new_confirmation_message_confirms():
    assert classify_submit_reaction(FILLED_FORM, CONFIRMATION, 200) == "confirmed"


def test_message_that_was_shown_before_the_press_proves_nothing():
    before = replace(FILLED_FORM, confirmation_messages=CONFIRMATION.confirmation_messages)

    assert classify_submit_reaction(before, CONFIRMATION, 200) is None


def test_confirmation_text_on_an_error_response_proves_nothing():
    assert classify_submit_reaction(FILLED_FORM, CONFIRMATION, 404) is None


def test_error_on_a_field_that_kept_its_value_is_a_rejection():
    after = replace(FILLED_FORM, validation_errors={"email": "Use a work address."})

    assert classify_submit_reaction(FILLED_FORM, after, 422) == "value_rejected"


@pytest.mark.parametrize(
    "changes", [{"validation_errors": {"email": "Required"}}, {"has_visible_captcha": True}]
)
def test_form_that_reset_itself_is_not_a_rejection(changes):
    after = replace(FILLED_FORM, values={}, **changes)

    assert classify_submit_reaction(FILLED_FORM, after, 200) is None


@pytest.mark.parametrize("state", [PageState.LOGIN_WALL, PageState.CLOSED, PageState.NO_FORM])
def test_other_page_after_the_press_proves_nothing(state):
    after = replace(CONFIRMATION, state=state, confirmation_messages=[])

    assert classify_submit_reaction(FILLED_FORM, after, 200) is None


def test_captcha_of_a_different_form_is_not_a_rejection():
    after = replace(FILLED_FORM, fields=[FormField("rating", "Rate us")], has_visible_captcha=True)

    assert classify_submit_reaction(FILLED_FORM, after, 200) is None
