"""The worker or its Chromium is killed."""

from signal import SIGKILL, SIGSTOP

from rolelane.database import db
from tests.batches.helpers import BatchClient, fetch_quota, save_preferences
from tests.browser.processes import DRIVER_ARGUMENT, MAIN_PROCESS_ARGUMENT, signal_processes
from tests.faults.helpers import (
    POSSIBLY_SENT,
    READY,
    RESULT_TIMEOUT_SECONDS,
    SUBMITTED,
    wait_for_result,
)
from tests.support.jobs import create_job
from tests.support.polling import wait_until
from tests.support.users import grant_premium


def test_worker_killed_while_filling_fills_again(
    celery_worker, employer_site, posting_url, filling_application
):
    celery_worker.kill()
    employer_site.release(posting_url, "load")
    celery_worker.start()

    assert wait_for_result(filling_application) == READY
    assert employer_site.list_submissions(posting_url) == []


def test_worker_killed_before_recording_the_press_sends_once(
    celery_worker, employer_site, posting_url, application_before_press
):
    celery_worker.kill()
    db.session.rollback()
    celery_worker.start()

    assert wait_for_result(application_before_press) == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_worker_killed_between_recording_and_pressing_is_possibly_sent(
    celery_worker, employer_site, posting_url, application_before_press
):
    application = application_before_press
    signal_processes(celery_worker.list_processes(), DRIVER_ARGUMENT, SIGSTOP)
    db.session.rollback()
    wait_until(lambda: application.fetch()["timeline"][-1]["type"] == "submit_pressed_by_app")

    celery_worker.kill()
    celery_worker.start()

    assert wait_for_result(application) == POSSIBLY_SENT
    assert employer_site.list_submissions(posting_url) == []


def test_worker_killed_after_the_press_is_possibly_sent(
    celery_worker, employer_site, posting_url, application_after_press
):
    celery_worker.kill()
    employer_site.release(posting_url, "submit")
    celery_worker.start()

    assert wait_for_result(application_after_press) == POSSIBLY_SENT
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_chromium_crash_while_filling_fills_again(
    celery_worker, employer_site, posting_url, filling_application
):
    signal_processes(celery_worker.list_processes(), MAIN_PROCESS_ARGUMENT, SIGKILL)
    employer_site.release(posting_url, "load")

    assert wait_for_result(filling_application) == READY
    assert employer_site.list_submissions(posting_url) == []


def test_chromium_crash_before_the_press_sends_once(
    celery_worker, employer_site, posting_url, ready_application
):
    employer_site.hold(posting_url, "load")
    ready_application.submit()
    employer_site.wait_until_held(posting_url, "load")

    signal_processes(celery_worker.list_processes(), MAIN_PROCESS_ARGUMENT, SIGKILL)
    employer_site.release(posting_url, "load")

    assert wait_for_result(ready_application) == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_chromium_crash_after_the_press_is_possibly_sent(
    celery_worker, employer_site, posting_url, application_after_press
):
    signal_processes(celery_worker.list_processes(), MAIN_PROCESS_ARGUMENT, SIGKILL)

    assert wait_for_result(application_after_press) == POSSIBLY_SENT
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_batch_with_a_killed_worker_sends_each_job_once(
    celery_worker, employer_site, applicant_client, user
):
    urls = [employer_site.build_posting_url("basic") for _ in range(3)]
    jobs = [
        create_job(apply_url=url, company=f"Employer {index}", level="mid")
        for index, url in enumerate(urls)
    ]
    grant_premium(user)
    save_preferences(applicant_client)
    employer_site.hold(urls[1], "submit")
    batch = BatchClient(applicant_client)
    employer_site.wait_until_held(urls[1], "submit")

    celery_worker.kill()
    employer_site.release(urls[1], "submit")
    celery_worker.start()

    wait_until(lambda: batch.fetch()["finishedAt"], RESULT_TIMEOUT_SECONDS)
    results = [wait_for_result(batch.find_application(job)) for job in jobs]
    assert results == [SUBMITTED, POSSIBLY_SENT, SUBMITTED]
    assert [len(employer_site.list_submissions(url)) for url in urls] == [1, 1, 1]
    assert fetch_quota(applicant_client)["used"] == 3
