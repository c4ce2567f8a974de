from dataclasses import replace

import pytest

from rolelane.autofill.fields import ControlType, FieldKind, FormField
from tests.support.applications import (
    FIRST_NAME,
    NOTICE_PERIOD,
    RESUME,
    SOCIAL_SECURITY_NUMBER,
    create_form_job,
    fill_form,
    fill_job,
    list_applications,
    queue_job,
    store_resume,
    submit_through_worker,
)
from tests.support.users import save_profile

SHIFT = FormField("shift", "Preferred shift", ControlType.SELECT, True, options=("Day", "Night"))
TERMS = FormField("terms", "I accept the terms", ControlType.CHECKBOX, True, FieldKind.CONSENT)
TRANSCRIPT = FormField("transcript", "Transcript", ControlType.FILE, required=True)


def test_supplied_value_makes_the_application_ready(applicant_client, worker):
    application = fill_form(applicant_client, worker, NOTICE_PERIOD)
    assert application.fetch_field(NOTICE_PERIOD)["problem"] == "missing"

    body = application.edit_field("notice", "Two weeks").json

    assert (body["state"], body["fieldValues"]["notice"]) == ("ready", "Two weeks")


def test_supplied_value_queues_a_form_with_unread_steps(applicant_client, worker):
    job = create_form_job(worker, NOTICE_PERIOD)
    worker.browser.get_form(job).has_more_steps = True
    application = fill_job(applicant_client, worker, job)

    state_after_edit = application.edit_field("notice", "Two weeks").json["state"]
    worker.drain_queue()

    assert (state_after_edit, application.fetch_state()) == ("queued", "ready")


def test_cleared_required_value_needs_input(applicant_client, worker):
    application = fill_form(applicant_client, worker)

    body = application.edit_field("phone", "").json

    assert (body["state"], body["missingCount"]) == ("needs_input", 1)


def test_declined_required_consent_keeps_the_application_blocked(applicant_client, worker):
    application = fill_form(applicant_client, worker, TERMS)

    assert application.edit_field("terms", "No").json["state"] == "needs_input"


@pytest.mark.parametrize(
    ("save_answer", "expected_state"), [(True, "ready"), (False, "needs_input")]
)
def test_edit_is_reused_only_if_saved(applicant_client, worker, save_answer, expected_state):
    application = fill_form(applicant_client, worker, NOTICE_PERIOD)

    application.edit_field("notice", "Two weeks", saveAnswer=save_answer)

    assert fill_form(applicant_client, worker, NOTICE_PERIOD).fetch_state() == expected_state


@pytest.mark.parametrize(
    ("field", "value"),
    [
        (SHIFT, "Weekend"),
        (SHIFT, ["Day", "Night"]),
        (replace(NOTICE_PERIOD, max_length=5), "Two weeks"),
        (SOCIAL_SECURITY_NUMBER, "078-05-1120"),
        (TRANSCRIPT, "transcript.pdf"),
    ],
)
def test_value_that_the_field_cannot_take_is_refused(applicant_client, worker, field, value):
    application = fill_form(applicant_client, worker, field)

    response = application.edit_field(field.field_id, value)

    assert response.status_code == 422
    assert application.fetch_field(field)["value"] is None


@pytest.mark.parametrize("field", [SOCIAL_SECURITY_NUMBER, TRANSCRIPT])
def test_field_that_cannot_be_stored_is_left_to_the_employers_site(applicant_client, worker, field):
    application = fill_form(applicant_client, worker, field)

    assert application.fetch()["error"] == "Finish on the employer's site"


def test_added_resume_unblocks_the_application(client, user, worker):
    save_profile(client)
    application = fill_form(client, worker, RESUME)
    assert application.fetch()["errorCode"] == "missing_resume"

    store_resume(user)
    worker.drain_queue()

    assert list_applications(client)[0]["state"] == "ready"


def test_removed_profile_value_blocks_a_ready_application(applicant_client, worker):
    fill_form(applicant_client, worker)

    save_profile(applicant_client, phone="")
    worker.drain_queue()

    assert list_applications(applicant_client)[0]["state"] == "needs_input"


def test_submission_uses_the_current_profile_without_the_refresh_task(applicant_client, worker):
    application = fill_form(applicant_client, worker)
    save_profile(applicant_client, firstName="Amara")

    application.submit()
    worker.process_next()

    assert worker.browser.get_form(application.job).submissions[0]["first_name"] == "Amara"


def test_profile_edit_during_the_fill_is_applied(applicant_client, worker):
    queue_job(applicant_client, create_form_job(worker))
    worker.browser.call_once("filled", lambda: save_profile(applicant_client, phone=""))

    worker.process_next()

    assert list_applications(applicant_client)[0]["state"] == "needs_input"


def test_users_edit_outlives_a_profile_edit(applicant_client, worker):
    application = fill_form(applicant_client, worker)
    application.edit_field("first_name", "May")

    save_profile(applicant_client, firstName="Amara")

    field = application.fetch_field(FIRST_NAME)
    assert (field["value"], field["source"]) == ("May", "user")


def test_users_edit_during_a_fill_is_kept(applicant_client, worker):
    job = create_form_job(worker, NOTICE_PERIOD)
    worker.browser.get_form(job).has_more_steps = True
    application = fill_job(applicant_client, worker, job)
    application.edit_field("notice", "Two weeks")
    worker.browser.call_once("filled", lambda: application.edit_field("notice", "One month"))

    worker.drain_queue()

    assert application.fetch_field(NOTICE_PERIOD)["value"] == "One month"


def test_profile_edit_leaves_a_receipt_unchanged(applicant_client, worker):
    application = fill_form(applicant_client, worker)
    submit_through_worker(worker, application)

    save_profile(applicant_client, firstName="Amara")
    worker.drain_queue()

    assert application.fetch_field(FIRST_NAME)["value"] == "Maya"


def test_changed_answer_without_a_matching_option_is_asked_again(applicant_client, worker):
    field = replace(NOTICE_PERIOD, control_type=ControlType.SELECT, options=("None", "Two weeks"))
    application = fill_form(applicant_client, worker, field)

    for answer in ["Two weeks", "Six months"]:
        applicant_client.post("/answers", json={"questionText": field.label, "answer": answer})
        worker.drain_queue()

    assert application.fetch_field(field)["problem"] == "no_matching_option"
