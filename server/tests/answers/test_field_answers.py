import pytest

from rolelane.answers.service import build_question_key, save_field_answer
from rolelane.autofill.fields import ControlType, FieldKind, FormField
from rolelane.autofill.service import resolve_values
from tests.support.jobs import create_job


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (FormField("id", "Choose a password"), "tulip-lantern"),
        (FormField("id", "Verification code"), "482913"),
        (FormField("id", "Routing number"), "000000000"),
        (FormField("id", "Are you a robot?"), "No"),
        (FormField("id", "Other"), "A podcast"),
        (FormField("id", "Shoe size"), " "),
        (FormField("id", "Writing sample", ControlType.FILE), "sample.pdf"),
        (FormField("id", "Start date", field_kind=FieldKind.WORK_START_DATE), "2099-01"),
    ],
)
def test_a_value_that_must_not_be_reused_is_not_saved(user, field, value):
    assert save_field_answer(user.id, field, value, create_job()) is None


def test_selected_options_come_back_as_a_list(user):
    field = FormField("id", "Which languages do you speak?", ControlType.SELECT, multiple=True)
    selection = ["English", "Chinese, Mandarin"]

    save_field_answer(user.id, field, selection, create_job())

    assert resolve_values(user.id, [field], None)["id"].value == selection


def test_a_detail_that_the_profile_lacks_is_reused_for_its_kind_only(user):
    save_field_answer(user.id, FormField("a", "Phone", field_kind=FieldKind.PHONE), "555", None)
    fields = [FormField("own", "Mobile", field_kind=FieldKind.PHONE), FormField("referee", "Phone")]

    assert list(resolve_values(user.id, fields, None)) == ["own"]


def test_a_consent_field_is_scoped_to_the_employer_whatever_its_label(user):
    field = FormField("id", "Text alerts", ControlType.CHECKBOX, field_kind=FieldKind.CONSENT)

    answer = save_field_answer(user.id, field, "Yes", create_job(company="Brightwell"))

    assert (answer.scope, answer.scope_label) == ("employer", "Brightwell")


@pytest.mark.usefixtures("app")
@pytest.mark.parametrize(
    ("first_label", "second_label", "expected_equal"),
    [
        ("Notice period?", "How much notice do you need to give?", True),
        ("Desired pay", "What salary do you expect at Brightwell?", True),
        ("Desired pay", "Current pay", False),
        ("Why us?", "Why us?", False),
        ("Please specify", "Please specify", False),
    ],
)
def test_keys_are_equal_if_one_answer_serves_both_forms(first_label, second_label, expected_equal):
    first_key = build_question_key(FormField("id", first_label), create_job(company="Halden"))
    second_key = build_question_key(FormField("id", second_label), create_job(company="Brightwell"))

    assert (first_key == second_key) is expected_equal
