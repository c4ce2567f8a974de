import pytest

from rolelane.ai.drafting.request import Draft
from rolelane.autofill.fields import ControlType, FieldKind, FormField
from rolelane.billing.entitlements import FREE_AI_APPLICATION_LIMIT
from rolelane.drafts.service import draft_fields
from tests.support.ai import FIXED_DRAFT
from tests.support.jobs import create_job
from tests.support.users import create_user, save_profile

WHY_US = FormField("why", "Why us?", ControlType.TEXTAREA)
LETTER_FILE = FormField("letter", "Attach", ControlType.FILE, field_kind=FieldKind.COVER_LETTER)


def test_open_question_is_drafted(user, fake_ai_service):
    assert draft_fields(user.id, [WHY_US], create_job()) == {"why": FIXED_DRAFT}


@pytest.mark.parametrize(
    "field",
    [
        FormField("field", "Why us?", field_kind=FieldKind.CONSENT),
        FormField("field", "Why us?", field_kind=FieldKind.DEMOGRAPHIC),
        FormField("field", "Why us?", ControlType.FILE),
        FormField("field", "Why us?", ControlType.CHECKBOX),
        FormField("field", "Why us?", ControlType.COMBOBOX),
        FormField("field", "Why us?", ControlType.SELECT, options=["A", "B"], multiple=True),
        FormField("field", "Why us?", entry_index=0),
    ],
)
def test_field_that_takes_no_draft_is_skipped(user, fake_ai_service, field):
    assert draft_fields(user.id, [field], None) == {}


def test_user_at_the_cap_gets_no_drafts(fake_ai_service):
    user = create_user(ai_apps_used=FREE_AI_APPLICATION_LIMIT)

    assert draft_fields(user.id, [WHY_US], None) == {}


def test_two_questions_of_one_form_get_different_answers(user, client):
    save_profile(client)
    fields = [WHY_US, FormField("join", "Why would you like to join our team?")]

    drafts = draft_fields(user.id, fields, create_job())

    assert drafts["why"].text != drafts["join"].text


def test_cover_letter_file_is_drafted_whatever_its_label(user, client):
    save_profile(client)

    drafts = draft_fields(user.id, [LETTER_FILE], create_job())

    assert drafts["letter"].text.endswith("Sincerely,\nMaya Okafor")


def test_letter_that_the_font_cannot_show_is_not_drafted_as_a_file(user, fake_ai_service):
    fake_ai_service.draft_result = Draft("Sincerely,\n林", ("Evidence",))

    assert draft_fields(user.id, [LETTER_FILE], None) == {}


def test_single_line_input_gets_no_line_breaks(user, fake_ai_service):
    fake_ai_service.draft_result = Draft("One.\n\nTwo.", ("Evidence",))

    drafts = draft_fields(user.id, [FormField("why", "Why us?", ControlType.TEXT)], None)

    assert drafts["why"].text == "One. Two."
