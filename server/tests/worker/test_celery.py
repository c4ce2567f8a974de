"""The queue with a real Celery worker."""

from rolelane.redis_client import build_redis_key, get_redis_client
from rolelane.task_queue import APPLICATIONS_QUEUE
from tests.batches.helpers import BatchClient, save_preferences
from tests.support.applications import list_applications, queue_job
from tests.support.jobs import create_job
from tests.support.polling import wait_until
from tests.support.users import create_token, grant_premium, save_profile

NO_RECOVERY = {"recovery_interval_seconds": 3600}


def test_lost_task_is_recovered_and_the_socket_sees_each_state(
    applicant_client, user, employer_site, connect_socket, start_worker
):
    socket = connect_socket(create_token(user))
    queue_job(applicant_client, create_job(apply_url=employer_site.build_posting_url("basic")))
    assert get_redis_client().delete(build_redis_key(APPLICATIONS_QUEUE))

    start_worker()

    wait_until(lambda: len(socket.events) >= 3)
    events = sorted(socket.get_payloads("applicationChanged"), key=lambda event: event["version"])
    assert [event["state"] for event in events] == ["queued", "filling", "ready"]


def test_profile_edit_reaches_the_queue_without_recovery(client, employer_site, start_worker):
    start_worker(**NO_RECOVERY)
    queue_job(client, create_job(apply_url=employer_site.build_posting_url("basic")))
    missing_count = wait_until(lambda: list_applications(client)[0]["missingCount"])

    save_profile(client)

    assert wait_until(lambda: list_applications(client)[0]["missingCount"] < missing_count)


def test_paced_batch_finishes_without_recovery(applicant_client, user, employer_site, start_worker):
    start_worker(concurrency=2, employer_host_interval_seconds=0.5, **NO_RECOVERY)
    urls = [employer_site.build_posting_url("basic") for _ in range(3)]
    for index, url in enumerate(urls):
        create_job(apply_url=url, company=f"Employer {index}", level="mid")
    grant_premium(user)
    save_preferences(applicant_client)

    batch = BatchClient(applicant_client)

    wait_until(lambda: batch.fetch()["finishedAt"], timeout_seconds=240)
    assert batch.fetch_progress() == ("done", 3)
    assert [len(employer_site.list_submissions(url)) for url in urls] == [1, 1, 1]
