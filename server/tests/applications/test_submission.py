import base64
from dataclasses import replace

import pytest

from rolelane.browser.forms import FormOutcome
from tests.support.applications import (
    NOTICE_PERIOD,
    RESUME,
    SALARY,
    create_form_job,
    fill_form,
    fill_job,
    queue_job,
    submit_through_worker,
)
from tests.support.users import save_profile
from tests.support.worker import run_concurrently
from tests.worker.fake_browser import SCREENSHOT


@pytest.fixture
def application(applicant_client, worker):
    return fill_form(applicant_client, worker)


@pytest.fixture
def form(worker, application):
    return worker.browser.get_form(application.job)


@pytest.fixture
def unconfirmed_application(worker, application, form):
    form.press_outcome = FormOutcome.UNCONFIRMED
    submit_through_worker(worker, application)
    return application


def test_ready_application_waits_for_the_user(application, form):
    assert (application.fetch_state(), form.submissions) == ("ready", [])


def test_receipt_has_the_timeline_and_the_screenshot(client, worker, application):
    body = submit_through_worker(worker, application)

    screenshot = client.get(f"{application.path}/confirmation").json
    event_types = [event["type"] for event in body["timeline"]]
    assert (body["state"], body["submitMode"]) == ("submitted", "app")
    assert event_types == ["queued", "filled", "submit_pressed_by_app", "confirmed"]
    assert base64.b64decode(screenshot["contentBase64"]) == SCREENSHOT


def test_concurrent_requests_and_workers_send_once(worker, application, form):
    def submit_and_drain():
        application.submit()
        worker.drain_queue()

    run_concurrently(*[submit_and_drain] * 4)
    worker.drain_queue()

    assert len(form.submissions) == 1


def test_application_that_needs_input_cannot_be_submitted(applicant_client, worker):
    application = fill_form(applicant_client, worker, NOTICE_PERIOD)

    assert application.submit().json["code"] == "not_ready"


def test_values_freeze_when_submission_is_requested(client, worker, application, form):
    application.submit()

    save_profile(client, firstName="Amara")
    worker.drain_queue()

    assert form.submissions[0]["first_name"] == "Maya"


def test_submitting_application_refuses_every_change(application):
    application.submit()

    responses = [application.remove(), application.mark_sent(), application.edit_field("phone", "")]

    assert {response.json["code"] for response in responses} == {"being_submitted"}


def test_new_required_question_stops_the_submission(worker, application, form):
    form.fields.append(NOTICE_PERIOD)

    body = submit_through_worker(worker, application)

    assert (body["state"], body["errorCode"]) == ("needs_input", "form_changed")
    assert form.submissions == []


def test_new_field_with_a_known_value_is_shown_before_it_is_sent(worker, application, form):
    form.fields.append(RESUME)

    body = submit_through_worker(worker, application)

    assert (body["state"], body["filledFields"], form.submissions) == ("ready", 3, [])


def test_answer_is_not_sent_to_another_question_with_its_field_id(applicant_client, worker):
    application = fill_form(applicant_client, worker, NOTICE_PERIOD)
    application.edit_field("notice", "Two weeks")
    form = worker.browser.get_form(application.job)
    form.fields[-1] = replace(SALARY, field_id="notice")

    submit_through_worker(worker, application)

    assert form.submissions == []


@pytest.mark.parametrize(
    "outcome", [FormOutcome.CAPTCHA, FormOutcome.EMAILED_CODE, FormOutcome.VALUE_REJECTED]
)
def test_recognized_rejection_is_not_possibly_sent(worker, application, form, outcome):
    form.press_outcome = outcome

    body = submit_through_worker(worker, application)

    assert (body["state"], body["possiblySent"]) == ("needs_input", False)
    assert body["error"] == "Finish on the employer's site"


def test_possibly_sent_application_is_retried_only_after_confirmation(unconfirmed_application):
    refusal = unconfirmed_application.retry()
    body = unconfirmed_application.retry(confirmPossiblySent=True).json

    assert (refusal.status_code, refusal.json["code"]) == (409, "possibly_sent")
    assert (body["state"], body["possiblySent"]) == ("queued", False)


def test_possibly_sent_warning_survives_removal(client, worker, unconfirmed_application):
    unconfirmed_application.remove()

    application = queue_job(client, unconfirmed_application.job)

    assert application.fetch()["possiblySent"]
    assert worker.process_next() is None


def test_user_can_mark_an_application_as_sent(unconfirmed_application):
    body = unconfirmed_application.mark_sent().json

    assert (body["state"], body["possiblySent"], body["error"]) == ("submitted", False, None)


def test_submitted_job_can_be_neither_removed_nor_queued(client, worker, application):
    submit_through_worker(worker, application)

    responses = [
        application.remove(),
        client.post("/applications", json={"jobId": application.job.id}),
    ]

    assert {response.json["code"] for response in responses} == {"already_submitted"}


def test_failed_application_gets_three_tries(applicant_client, worker):
    job = create_form_job(worker)
    worker.browser.get_form(job).load_outcome = FormOutcome.UNREACHABLE
    application = fill_job(applicant_client, worker, job)

    statuses = []
    for _ in range(3):
        statuses.append(application.retry().status_code)
        worker.drain_queue()

    assert statuses == [200, 200, 409]
    assert not application.fetch()["canRetry"]
