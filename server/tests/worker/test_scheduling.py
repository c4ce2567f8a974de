from datetime import timedelta

import time_machine

from rolelane.applications.scheduling import MAX_INTERACTIVE_COUNT
from rolelane.database import get_current_time
from rolelane.worker.claims import claim_next_application
from tests.batches.helpers import BatchClient, create_fitting_jobs, save_preferences
from tests.support.applications import queue_job
from tests.support.jobs import create_job
from tests.support.users import grant_premium
from tests.support.worker import run_concurrently

HOST_INTERVAL = timedelta(hours=1)


def queue_jobs(client, job_count):
    return [queue_job(client, create_job(title="Courier")).id for _ in range(job_count)]


def claim_next_id():
    claim = claim_next_application()
    return claim and str(claim.application_id)


def start_batch(client, user, worker):
    grant_premium(user)
    save_preferences(client)
    [job] = create_fitting_jobs(worker, 1)
    return BatchClient(client).find_application(job)


def test_users_alternate_whatever_their_backlogs(client, other_client):
    first_ids = queue_jobs(client, 6)
    claim_next_id()
    second_ids = queue_jobs(other_client, 2)

    claimed_ids = [claim_next_id() for _ in range(4)]

    assert claimed_ids == [second_ids[0], first_ids[1], second_ids[1], first_ids[2]]


def test_one_click_apply_goes_before_a_batch(client, user, other_client, worker):
    start_batch(client, user, worker)

    application_ids = queue_jobs(other_client, 2)

    assert [claim_next_id(), claim_next_id()] == application_ids


def test_long_backlog_does_not_suspend_a_batch(client, user, other_client, worker):
    queue_jobs(other_client, MAX_INTERACTIVE_COUNT + 5)
    application = start_batch(client, user, worker)

    claimed_ids = [claim_next_id() for _ in range(MAX_INTERACTIVE_COUNT + 2)]

    assert application.id in claimed_ids


def test_concurrent_workers_claim_different_applications(client):
    application_ids = queue_jobs(client, 5)

    claimed_ids = run_concurrently(*[claim_next_id] * 5)

    assert sorted(claimed_ids) == sorted(application_ids)


def test_concurrent_workers_get_one_visit_to_a_host_per_interval(client, override_settings):
    override_settings(employer_host_interval_seconds=HOST_INTERVAL.total_seconds())
    queue_jobs(client, 4)

    claimed_ids = run_concurrently(*[claim_next_id] * 4)

    assert claimed_ids.count(None) == 3
    with time_machine.travel(get_current_time() + HOST_INTERVAL):
        assert claim_next_id() is not None


def test_paced_host_does_not_delay_another_host(client, override_settings):
    override_settings(employer_host_interval_seconds=HOST_INTERVAL.total_seconds())
    queue_jobs(client, 2)
    application = queue_job(client, create_job(apply_url="https://careers.example.org/1"))

    claim_next_id()

    assert claim_next_id() == application.id
