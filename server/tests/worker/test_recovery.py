from datetime import timedelta

import pytest
from sqlalchemy import select
from structlog.testing import capture_logs

from rolelane.applications.models import Application
from rolelane.browser.forms import FormOutcome
from rolelane.database import db
from rolelane.jobs.service import close_job
from tests.support.applications import create_form_job, queue_job, submit_through_worker
from tests.support.polling import wait_until
from tests.worker.fake_browser import kill_worker

PAST_CLAIM_TIMEOUT = timedelta(hours=2)


@pytest.fixture(autouse=True)
def long_claim_timeout(override_settings):
    override_settings(claim_timeout_seconds=3600)


@pytest.fixture
def application(applicant_client, worker):
    return queue_job(applicant_client, create_form_job(worker))


@pytest.fixture
def ready_application(worker, application):
    worker.drain_queue()
    return application


def raise_error(*_arguments):
    raise RuntimeError


def test_visit_that_cannot_start_fails_after_three_tries(worker, application, monkeypatch):
    monkeypatch.setattr("rolelane.worker.visit.FieldResolver", raise_error)

    processed_ids = [worker.process_next() for _ in range(4)]

    assert processed_ids == [application.id] * 3 + [None]
    assert application.fetch()["errorCode"] == "interrupted"


def test_fill_of_a_dead_worker_is_repeated(worker, application):
    worker.browser.call_once("filled", kill_worker)
    worker.drain_queue()

    worker.recover_queue(after=PAST_CLAIM_TIMEOUT)
    worker.drain_queue()

    assert application.fetch_state() == "ready"


def test_claim_that_has_not_expired_is_left_alone(worker, application):
    worker.browser.call_once("filled", worker.recover_queue)

    worker.process_next()

    assert application.fetch_state() == "ready"


@pytest.mark.parametrize(
    ("stage", "expected_state", "is_possibly_sent"),
    [("filled", "submitted", False), ("pressed", "failed", True)],
)
def test_submission_of_a_dead_worker_is_sent_once(
    worker, ready_application, stage, expected_state, is_possibly_sent
):
    worker.browser.call_once(stage, kill_worker)
    submit_through_worker(worker, ready_application)

    worker.recover_queue(after=PAST_CLAIM_TIMEOUT)
    worker.drain_queue()

    body = ready_application.fetch()
    assert (body["state"], body["possiblySent"]) == (expected_state, is_possibly_sent)
    assert worker.browser.count_submissions() == 1


def test_stalled_worker_cannot_press_after_another_took_over(worker, ready_application):
    def take_over():
        worker.recover_queue(after=PAST_CLAIM_TIMEOUT)
        worker.drain_queue()

    worker.browser.call_once("filled", take_over)

    body = submit_through_worker(worker, ready_application)

    assert (body["state"], worker.browser.count_submissions()) == ("submitted", 1)


def test_form_that_always_crashes_the_browser_fails(worker, application):
    worker.browser.get_form(application.job).load_outcome = FormOutcome.BROWSER_CRASH

    worker.drain_queue()

    body = application.fetch()
    assert (body["state"], body["errorCode"], body["canRetry"]) == ("failed", "interrupted", True)


def test_unexpected_error_after_the_press_is_possibly_sent(worker, ready_application):
    worker.browser.call_once("pressed", raise_error)

    body = submit_through_worker(worker, ready_application)

    assert (body["possiblySent"], worker.browser.count_submissions()) == (True, 1)


def test_job_that_closed_while_queued_is_not_opened(worker, application):
    close_job(application.job)
    db.session.commit()

    worker.drain_queue()

    body = application.fetch()
    assert (body["errorCode"], body["canRetry"], body["fields"]) == ("closed", False, [])


def test_account_deletion_stops_a_submission_quietly(client, worker, ready_application):
    ready_application.submit()
    worker.browser.call_once("filled", lambda: client.delete("/account"))

    with capture_logs() as logs:
        worker.drain_queue()

    assert worker.browser.count_submissions() == 0
    assert [entry for entry in logs if entry["log_level"] == "error"] == []


def test_live_worker_renews_its_claim(worker, application, override_settings):
    override_settings(claim_timeout_seconds=0.2)
    query = select(Application.claim_expires_at)

    def wait_for_renewal():
        first_expiry = db.session.scalar(query)
        wait_until(lambda: db.session.scalar(query) > first_expiry)

    worker.browser.call_once("load", wait_for_renewal)

    worker.process_next()

    assert application.fetch_state() == "ready"
