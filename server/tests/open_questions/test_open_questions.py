from dataclasses import replace

import pytest

from rolelane.autofill.fields import ControlType, FieldKind, FormField
from tests.support.applications import (
    NOTICE_PERIOD,
    RESUME,
    SALARY,
    SOCIAL_SECURITY_NUMBER,
    fill_form,
    list_applications,
)
from tests.support.users import save_profile

REWORDED_NOTICE_PERIOD = FormField("question_7", "Notice period", required=True)
HUMAN_TEST = FormField("sum", "To prove that you are human, what is 3 + 4?", required=True)
TERMS = FormField("terms", "I accept the terms", ControlType.CHECKBOX, True, FieldKind.CONSENT)


def list_questions(client):
    return client.get("/open-questions").json["items"]


def answer_question(client, question, value):
    body = {"questionId": question["id"], "value": value}
    return client.post("/open-questions/answers", json=body)


def list_states(client):
    return sorted(item["state"] for item in list_applications(client))


def test_equivalent_questions_are_grouped_largest_first(applicant_client, worker):
    fill_form(applicant_client, worker, NOTICE_PERIOD)
    application = fill_form(applicant_client, worker, REWORDED_NOTICE_PERIOD, SALARY)

    body = applicant_client.get("/open-questions").json

    assert [question["applicationCount"] for question in body["items"]] == [2, 1]
    assert body["items"][1]["applications"][0]["company"] == application.job.company
    assert (body["applicationCount"], body["unblockedCount"]) == (2, 2)


def test_application_that_also_lacks_a_resume_is_not_unblocked(client, worker):
    save_profile(client)
    fill_form(client, worker, NOTICE_PERIOD)
    fill_form(client, worker, NOTICE_PERIOD, RESUME)

    body = client.get("/open-questions").json

    assert (body["applicationCount"], body["unblockedCount"]) == (2, 1)


def test_application_with_an_unlisted_question_is_not_unblocked(
    applicant_client, worker, monkeypatch
):
    monkeypatch.setattr("rolelane.open_questions.listing.MAX_QUESTION_COUNT", 1)
    fill_form(applicant_client, worker, NOTICE_PERIOD)
    fill_form(applicant_client, worker, NOTICE_PERIOD, SALARY)

    assert applicant_client.get("/open-questions").json["unblockedCount"] == 1


def test_one_answer_moves_every_application_on(applicant_client, worker):
    fill_form(applicant_client, worker, NOTICE_PERIOD)
    fill_form(applicant_client, worker, REWORDED_NOTICE_PERIOD)

    response = answer_question(applicant_client, list_questions(applicant_client)[0], "Two weeks")

    assert response.json == {"items": [], "applicationCount": 0, "unblockedCount": 0}
    assert list_states(applicant_client) == ["ready", "ready"]


def test_answer_reaches_a_long_queue_in_the_background(applicant_client, worker, monkeypatch):
    monkeypatch.setattr("rolelane.open_questions.answering.REFRESH_CHUNK_SIZE", 1)
    for _ in range(3):
        fill_form(applicant_client, worker, NOTICE_PERIOD)

    answer_question(applicant_client, list_questions(applicant_client)[0], "Two weeks")
    worker.drain_queue()

    assert list_states(applicant_client) == ["ready"] * 3


def test_answer_is_saved_for_later_forms(applicant_client, worker):
    fill_form(applicant_client, worker, NOTICE_PERIOD)
    answer_question(applicant_client, list_questions(applicant_client)[0], "Two weeks")

    field = fill_form(applicant_client, worker, NOTICE_PERIOD).fetch_field(NOTICE_PERIOD)

    assert (field["value"], field["source"]) == ("Two weeks", "saved_answer")


def test_consent_is_asked_for_each_employer(applicant_client, worker):
    fill_form(applicant_client, worker, TERMS)
    fill_form(applicant_client, worker, TERMS)

    answer_question(applicant_client, list_questions(applicant_client)[0], "Yes")
    worker.drain_queue()

    assert list_states(applicant_client) == ["needs_input", "ready"]


def test_form_without_a_matching_option_asks_again(applicant_client, worker):
    for options in [("One week", "Two weeks"), ("Three months", "Six months")]:
        field = replace(NOTICE_PERIOD, control_type=ControlType.SELECT, options=options)
        fill_form(applicant_client, worker, field)
    [question] = list_questions(applicant_client)

    answer_question(applicant_client, question, question["options"][0])
    worker.drain_queue()

    [next_question] = list_questions(applicant_client)
    assert next_question["options"] != question["options"]
    assert list_states(applicant_client) == ["needs_input", "ready"]


def test_answer_for_other_options_leaves_the_first_form_ready(applicant_client, worker):
    for options in [("One week", "Two weeks"), ("Under a month", "Longer")]:
        field = replace(NOTICE_PERIOD, control_type=ControlType.SELECT, options=options)
        fill_form(applicant_client, worker, field)

    for _ in range(2):
        [question] = list_questions(applicant_client)
        answer_question(applicant_client, question, question["options"][0])
        worker.drain_queue()

    assert list_states(applicant_client) == ["ready", "ready"]


def test_answer_that_cannot_be_reused_stays_with_its_application(applicant_client, worker):
    application = fill_form(applicant_client, worker, HUMAN_TEST)

    answer_question(applicant_client, list_questions(applicant_client)[0], "7")

    assert application.fetch_field(HUMAN_TEST)["value"] == "7"
    assert applicant_client.get("/answers").json["items"] == []


def test_secret_is_never_asked(applicant_client, worker):
    fill_form(applicant_client, worker, SOCIAL_SECURITY_NUMBER)

    assert list_questions(applicant_client) == []


def test_removed_application_asks_nothing(applicant_client, worker):
    fill_form(applicant_client, worker, NOTICE_PERIOD).remove()

    assert list_questions(applicant_client) == []


@pytest.mark.parametrize("value", ["", "  ", []])
def test_blank_answer_is_refused(applicant_client, worker, value):
    fill_form(applicant_client, worker, NOTICE_PERIOD)

    response = answer_question(applicant_client, list_questions(applicant_client)[0], value)

    assert response.status_code == 422


def test_another_user_can_neither_see_nor_answer_a_question(applicant_client, other_client, worker):
    fill_form(applicant_client, worker, NOTICE_PERIOD)

    response = answer_question(other_client, list_questions(applicant_client)[0], "None")

    assert (response.status_code, list_questions(other_client)) == (404, [])
    assert list_states(applicant_client) == ["needs_input"]
