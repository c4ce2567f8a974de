from datetime import UTC, datetime, timedelta

import pytest
import time_machine

from rolelane.batches.quota import load_quota
from rolelane.browser.forms import FormOutcome
from tests.batches.helpers import (
    BatchClient,
    create_fitting_job,
    create_fitting_jobs,
    fetch_quota,
    use_quota,
)
from tests.support.applications import NOTICE_PERIOD, submit_through_worker
from tests.support.worker import run_concurrently
from tests.worker.fake_browser import kill_worker


def fetch_reset_time(client):
    return datetime.fromisoformat(fetch_quota(client)["resetsAt"])


def test_one_more_is_sent_after_199(premium_client, user, worker):
    use_quota(user, 199)
    create_fitting_jobs(worker, 3)
    batch = BatchClient(premium_client)

    worker.drain_queue()

    assert (worker.browser.count_submissions(), fetch_quota(premium_client)["used"]) == (1, 200)
    assert batch.fetch_progress() == ("paused", 1)
    assert batch.fetch()["message"] == "Monthly limit reached"


def test_batch_cannot_start_at_the_limit(premium_client, user, worker):
    use_quota(user, 200)
    create_fitting_job(worker)

    assert premium_client.post("/batches", json={}).json["message"] == "Monthly limit reached"


def test_limit_holds_when_workers_compete_for_the_last_slots(premium_client, user, worker):
    use_quota(user, 198)
    for _ in range(6):
        create_fitting_job(worker, NOTICE_PERIOD)
    BatchClient(premium_client)
    worker.drain_queue()
    [question] = premium_client.get("/open-questions").json["items"]
    answer = {"questionId": question["id"], "value": "Two weeks"}
    premium_client.post("/open-questions/answers", json=answer)

    run_concurrently(*[worker.drain_queue] * 6)

    assert (worker.browser.count_submissions(), fetch_quota(premium_client)["used"]) == (2, 200)


@pytest.mark.parametrize(
    ("stage", "outcome", "expected_used_count"),
    [
        ("load_outcome", FormOutcome.CLOSED, 0),
        ("load_outcome", FormOutcome.LOGIN_WALL, 0),
        ("load_outcome", FormOutcome.UNREACHABLE, 0),
        ("press_outcome", FormOutcome.VALUE_REJECTED, 0),
        ("press_outcome", FormOutcome.UNCONFIRMED, 1),
    ],
)
def test_only_a_possible_submission_keeps_its_slot(
    premium_client, worker, stage, outcome, expected_used_count
):
    form = worker.browser.get_form(create_fitting_job(worker))
    BatchClient(premium_client)
    worker.process_next()
    setattr(form, stage, outcome)

    worker.drain_queue()

    assert fetch_quota(premium_client)["used"] == expected_used_count


@pytest.mark.parametrize("stage", ["filled", "pressed"])
def test_limit_holds_across_a_worker_restart(premium_client, user, worker, stage):
    use_quota(user, 199)
    create_fitting_jobs(worker, 3)
    batch = BatchClient(premium_client)
    worker.process_next()
    worker.browser.call_once(stage, kill_worker)
    worker.drain_queue()

    worker.recover_queue(after=timedelta(minutes=1))
    worker.drain_queue()

    assert (worker.browser.count_submissions(), batch.fetch()["state"]) == (1, "paused")


def test_paused_batch_can_resume_in_the_next_month(premium_client, user, worker):
    use_quota(user, 199)
    create_fitting_jobs(worker, 3)
    batch = BatchClient(premium_client)
    worker.drain_queue()
    assert batch.send_action("resume").json["code"] == "monthly_limit"

    with time_machine.travel(fetch_reset_time(premium_client)):
        batch.send_action("resume")
        worker.drain_queue()

        assert (batch.fetch_progress(), fetch_quota(premium_client)["used"]) == (("done", 3), 2)


def test_submission_in_progress_holds_a_slot_of_the_next_month(premium_client, worker):
    create_fitting_job(worker)
    BatchClient(premium_client)
    worker.process_next()
    worker.browser.call_once("filled", kill_worker)
    worker.process_next()

    with time_machine.travel(fetch_reset_time(premium_client)):
        assert fetch_quota(premium_client)["used"] == 1


@pytest.mark.parametrize(
    ("now", "expected_reset_date"),
    [
        ("2027-01-31T23:59:59Z", (2027, 2, 1)),
        ("2027-02-01T00:00:00Z", (2027, 3, 1)),
        ("2027-12-15T12:00:00Z", (2028, 1, 1)),
    ],
)
def test_quota_resets_at_the_next_utc_month(user, now, expected_reset_date):
    with time_machine.travel(datetime.fromisoformat(now), tick=False):
        assert load_quota(user.id).resets_at == datetime(*expected_reset_date, tzinfo=UTC)


def test_user_can_send_a_batchs_application_past_the_limit(premium_client, user, worker):
    job = create_fitting_job(worker)
    application = BatchClient(premium_client).find_application(job)
    use_quota(user, 200)
    worker.drain_queue()

    body = submit_through_worker(worker, application)

    assert (body["state"], body["batchId"]) == ("submitted", None)
    assert fetch_quota(premium_client)["used"] == 200
