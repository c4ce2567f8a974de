from datetime import timedelta
from unittest.mock import Mock

from rolelane.batches.progress import MAX_ACTIVE_COUNT
from rolelane.browser.forms import FormOutcome
from rolelane.database import db, get_current_time
from rolelane.worker.outcomes import MAX_INTERRUPTION_COUNT
from tests.batches.helpers import (
    BatchClient,
    create_fitting_job,
    create_fitting_jobs,
    save_preferences,
)
from tests.support.applications import (
    NOTICE_PERIOD,
    FillSessionClient,
    list_applications,
    queue_job,
)
from tests.support.polling import wait_until
from tests.support.users import create_token, grant_premium, save_profile
from tests.support.worker import run_concurrently

JOB_COUNT = MAX_ACTIVE_COUNT + 2


def test_batch_sends_each_job_once(premium_client, worker):
    jobs = create_fitting_jobs(worker, JOB_COUNT)
    batch = BatchClient(premium_client)

    worker.drain_queue()

    assert batch.fetch_progress() == ("done", JOB_COUNT)
    assert {len(worker.browser.get_form(job).submissions) for job in jobs} == {1}


def test_submission_that_cannot_start_is_left_to_the_user(premium_client, worker, monkeypatch):
    create_fitting_job(worker)
    batch = BatchClient(premium_client)
    worker.process_next()
    monkeypatch.setattr("rolelane.worker.visit.FieldResolver", Mock(side_effect=RuntimeError))

    for _ in range(MAX_INTERRUPTION_COUNT):
        worker.process_next()

    assert batch.fetch_progress() == ("done", 0)
    assert [item["state"] for item in list_applications(premium_client)] == ["ready"]


def test_last_event_carries_the_finished_batch(premium_client, user, worker, connect_socket):
    create_fitting_job(worker)
    socket = connect_socket(create_token(user))
    batch = BatchClient(premium_client)

    worker.drain_queue()

    assert wait_until(lambda: batch.fetch() in socket.get_payloads("batchChanged"))


def test_summary_counts_each_outcome(premium_client, worker):
    forms = [worker.browser.get_form(job) for job in create_fitting_jobs(worker, 5)]
    forms[0].fields.append(NOTICE_PERIOD)
    forms[1].load_outcome = FormOutcome.UNREACHABLE
    forms[2].load_outcome = FormOutcome.CLOSED
    forms[3].press_outcome = FormOutcome.UNCONFIRMED
    batch = BatchClient(premium_client)

    worker.drain_queue()

    counts = {name: count for name, count in batch.fetch()["counts"].items() if count}
    assert counts == {"needsInput": 1, "failed": 1, "skipped": 1, "possiblySent": 1, "submitted": 1}
    assert batch.fetch_progress() == ("done", 1)


def test_batch_with_only_failures_has_failed(premium_client, worker):
    worker.browser.get_form(create_fitting_job(worker)).load_outcome = FormOutcome.TIMEOUT
    batch = BatchClient(premium_client)

    worker.drain_queue()

    assert batch.fetch_progress() == ("failed", 0)


def test_paused_batch_sends_nothing_until_it_is_resumed(premium_client, worker):
    create_fitting_jobs(worker, JOB_COUNT)
    batch = BatchClient(premium_client)
    worker.process_next()

    batch.send_action("pause")
    worker.drain_queue()
    paused_progress = batch.fetch_progress()
    batch.send_action("resume")
    worker.drain_queue()

    assert (paused_progress, batch.fetch_progress()) == (("paused", 0), ("done", JOB_COUNT))


def test_stop_just_before_the_press_sends_nothing(premium_client, worker):
    create_fitting_jobs(worker, JOB_COUNT)
    batch = BatchClient(premium_client)
    worker.process_next()
    worker.browser.call_once("filled", lambda: batch.send_action("stop"))

    worker.drain_queue()

    assert (batch.fetch_progress(), worker.browser.count_submissions()) == (("done", 0), 0)
    assert [item["errorCode"] for item in list_applications(premium_client)] == ["batch_stopped"]


def test_stop_just_after_the_press_still_records_the_submission(premium_client, worker):
    create_fitting_jobs(worker, 2)
    batch = BatchClient(premium_client)
    worker.browser.call_once("pressed", lambda: batch.send_action("stop"))

    worker.drain_queue()

    assert batch.fetch_progress() == ("done", 1)


def test_stopped_batch_leaves_its_jobs_to_the_next_one(premium_client, worker):
    create_fitting_jobs(worker, 2)
    batch = BatchClient(premium_client)

    batch.send_action("stop")

    assert batch.send_action("resume").json["code"] == "batch_finished"
    assert BatchClient(premium_client).fetch()["target"] == 2


def test_answered_application_goes_out_after_the_batch_finished(premium_client, worker):
    job = create_fitting_job(worker, NOTICE_PERIOD)
    batch = BatchClient(premium_client)
    worker.drain_queue()

    batch.find_application(job).edit_field("notice", "Two weeks")
    worker.drain_queue()

    assert batch.fetch_progress() == ("done", 1)


def test_answered_application_of_a_stopped_batch_stays_ready(premium_client, worker):
    job = create_fitting_job(worker, NOTICE_PERIOD)
    batch = BatchClient(premium_client)
    worker.drain_queue()
    batch.send_action("stop")

    batch.find_application(job).edit_field("notice", "Two weeks")
    worker.drain_queue()

    assert batch.find_application(job).fetch_state() == "ready"


def test_application_open_in_the_web_view_goes_out_after_it_closes(premium_client, worker):
    job = create_fitting_job(worker)
    BatchClient(premium_client)
    worker.process_next()
    session = FillSessionClient(premium_client, job)

    worker.drain_queue()
    count_while_open = worker.browser.count_submissions()
    session.close()
    worker.drain_queue()

    assert (count_while_open, worker.browser.count_submissions()) == (0, 1)


def test_waiting_job_that_the_user_queued_is_left_to_them(premium_client, worker):
    jobs = create_fitting_jobs(worker, JOB_COUNT)
    batch = BatchClient(premium_client)
    started_ids = {item["jobId"] for item in list_applications(premium_client)}
    waiting_job = next(job for job in jobs if str(job.id) not in started_ids)

    application = queue_job(premium_client, waiting_job)
    worker.drain_queue()

    assert (application.fetch_state(), batch.fetch_progress()) == ("ready", ("done", JOB_COUNT - 1))


def test_lapsed_plan_pauses_the_batch_until_it_is_renewed(premium_client, user, worker):
    create_fitting_jobs(worker, 2)
    batch = BatchClient(premium_client)
    worker.process_next()
    user.premium_until = get_current_time()
    db.session.commit()

    worker.drain_queue()

    assert (batch.fetch()["pauseReason"], worker.browser.count_submissions()) == ("plan_lapsed", 0)
    assert batch.send_action("resume").status_code == 402
    grant_premium(user)
    assert batch.send_action("resume").json["state"] == "running"


def test_batch_sends_the_current_profile_without_the_refresh_task(premium_client, worker):
    form = worker.browser.get_form(create_fitting_job(worker))
    BatchClient(premium_client)
    worker.process_next()
    save_profile(premium_client, firstName="Amara")

    worker.process_next()

    assert form.submissions[0]["first_name"] == "Amara"


def test_batch_does_not_send_a_form_that_may_still_be_open(premium_client, worker):
    job = create_fitting_job(worker)
    BatchClient(premium_client)
    session = FillSessionClient(premium_client, job)

    worker.recover_queue(after=timedelta(hours=1))
    worker.drain_queue()

    assert session.application.fetch_state() == "ready"


def test_level_excluded_during_a_pause_is_not_sent(premium_client, worker):
    create_fitting_jobs(worker, JOB_COUNT)
    batch = BatchClient(premium_client)
    batch.send_action("pause")
    worker.drain_queue()

    save_preferences(premium_client, levels=["senior"])
    worker.drain_queue()

    assert batch.fetch_progress() == ("done", 0)


def test_requests_during_a_batch_neither_deadlock_nor_duplicate(premium_client, worker):
    jobs = create_fitting_jobs(worker, JOB_COUNT)
    batch = BatchClient(premium_client)

    def edit_profile():
        for index in range(5):
            save_profile(premium_client, firstName=f"Maya {index}")

    def pause_and_resume():
        for action in ["pause", "resume"] * 3:
            assert batch.send_action(action).status_code in (200, 409)

    run_concurrently(edit_profile, pause_and_resume, *[worker.drain_queue] * 3)
    worker.drain_queue()

    assert {len(worker.browser.get_form(job).submissions) for job in jobs} == {1}
