from datetime import timedelta

import pytest
from sqlalchemy import func, select

from rolelane.applications.models import Application
from rolelane.browser.forms import FormOutcome
from rolelane.database import db
from tests.support.applications import (
    CONTACT_FIELDS,
    FIRST_NAME,
    NOTICE_PERIOD,
    FillSessionClient,
    create_form_job,
    fill_form,
    list_applications,
    queue_job,
    submit_through_worker,
)


@pytest.fixture
def new_session(applicant_client, worker):
    return FillSessionClient(applicant_client, create_form_job(worker))


@pytest.fixture
def review_session(applicant_client, worker):
    return FillSessionClient(applicant_client, fill_form(applicant_client, worker).job)


def count_application_rows():
    return db.session.scalar(select(func.count(Application.id)))


def test_session_closed_untouched_leaves_nothing(new_session):
    new_session.resolve_values(*CONTACT_FIELDS)
    new_session.report_value(FIRST_NAME, "Maya", edited_by_user=False)

    response = new_session.close()

    assert (response.status_code, count_application_rows()) == (204, 0)


def test_abandoned_untouched_session_is_never_listed(client, worker, new_session):
    worker.recover_queue(after=timedelta(hours=1))

    assert (list_applications(client), worker.process_next()) == ([], None)


def test_abandoned_untouched_session_is_deleted_after_a_week(worker, new_session):
    worker.recover_queue(after=timedelta(days=8))

    assert count_application_rows() == 0


def test_edited_form_stays_in_the_queue_with_its_answer(applicant_client, worker):
    session = FillSessionClient(applicant_client, create_form_job(worker, NOTICE_PERIOD))
    session.report_value(NOTICE_PERIOD, "Two weeks")

    session.close()
    worker.drain_queue()

    assert list_applications(applicant_client)[0]["state"] == "ready"


def test_job_queued_during_a_session_is_filled_after_it(client, worker, new_session):
    application = queue_job(client, new_session.application.job)
    assert worker.process_next() is None

    new_session.close()
    worker.drain_queue()

    assert application.fetch_state() == "ready"


def test_session_takes_an_application_from_the_worker(applicant_client, worker):
    application = queue_job(applicant_client, create_form_job(worker))
    worker.browser.call_once("load", lambda: FillSessionClient(applicant_client, application.job))

    worker.drain_queue()

    assert application.fetch_state() == "queued"


def test_app_cannot_submit_until_every_session_is_closed(client, review_session):
    application = review_session.application
    second_session = FillSessionClient(client, application.job)

    review_session.close()
    refusal = application.submit()
    second_session.close()

    assert refusal.json["code"] == "form_open"
    assert application.submit().json["state"] == "submitting"


def test_session_cannot_open_during_a_submission(applicant_client, worker):
    application = fill_form(applicant_client, worker)
    application.submit()

    response = applicant_client.post("/fill-sessions", json={"jobId": application.job.id})

    assert (response.status_code, response.json["code"]) == (409, "being_submitted")


def test_heartbeat_takes_an_expired_lease_again(worker, review_session):
    worker.recover_queue(after=timedelta(hours=1))

    review_session.renew()

    assert review_session.application.submit().json["code"] == "form_open"


def test_heartbeat_reports_that_the_app_has_sent_the_application(worker, review_session):
    worker.recover_queue(after=timedelta(hours=1))
    submit_through_worker(worker, review_session.application)

    assert review_session.renew().json["code"] == "already_submitted"


def test_confirmation_marks_the_application_submitted(review_session):
    review_session.send_event("submit_pressed")

    body = review_session.send_event("confirmed")

    assert (body["state"], body["submitMode"]) == ("submitted", "user")
    assert body["submittedAt"]


def test_repeated_confirmation_changes_nothing(review_session):
    assert review_session.send_event("confirmed") == review_session.send_event("confirmed")


def test_submission_is_recorded_after_the_lease_expired(client, worker, new_session):
    worker.recover_queue(after=timedelta(hours=1))

    new_session.send_event("confirmed")

    assert list_applications(client)[0]["state"] == "submitted"


@pytest.mark.parametrize("event_type", ["submit_pressed", "confirmed"])
def test_late_user_submission_keeps_the_worker_from_pressing(worker, review_session, event_type):
    worker.recover_queue(after=timedelta(hours=1))
    worker.browser.call_once("filled", lambda: review_session.send_event(event_type))

    submit_through_worker(worker, review_session.application)

    assert worker.browser.count_submissions() == 0


@pytest.mark.parametrize("session_fixture", ["new_session", "review_session"])
def test_press_without_a_result_is_possibly_sent(request, client, worker, session_fixture):
    session = request.getfixturevalue(session_fixture)
    session.send_event("submit_pressed")

    session.close()

    [item] = list_applications(client)
    assert (item["state"], item["possiblySent"], item["canRetry"]) == ("needs_input", True, True)
    assert session.application.submit().json["code"] == "possibly_sent"


def test_press_from_a_phone_that_vanished_is_possibly_sent(worker, review_session):
    review_session.send_event("submit_pressed")

    worker.recover_queue(after=timedelta(hours=1))

    assert review_session.application.fetch()["errorCode"] == "unconfirmed"


def test_rejected_press_leaves_the_application_ready(review_session):
    review_session.send_event("submit_pressed")

    review_session.send_event("submit_rejected")
    review_session.close()

    body = review_session.application.fetch()
    assert (body["state"], body["possiblySent"]) == ("ready", False)


def test_rejected_press_keeps_the_warning_of_an_earlier_press(applicant_client, worker):
    application = fill_form(applicant_client, worker)
    worker.browser.get_form(application.job).press_outcome = FormOutcome.UNCONFIRMED
    submit_through_worker(worker, application)
    session = FillSessionClient(applicant_client, application.job)

    session.send_event("submit_pressed")

    assert session.send_event("submit_rejected")["possiblySent"]


def test_question_that_the_form_no_longer_asks_does_not_block(worker, review_session):
    review_session.resolve_values(NOTICE_PERIOD)

    review_session.close()
    worker.drain_queue()

    assert review_session.application.fetch_state() == "ready"
