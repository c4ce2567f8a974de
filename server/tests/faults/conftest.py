import pytest
from sqlalchemy import text

from rolelane.applications.locks import lock_user
from rolelane.database import db
from tests.faults.helpers import READY, wait_for_result
from tests.support.applications import queue_job
from tests.support.jobs import create_job
from tests.support.polling import wait_until
from tests.support.worker import WorkerProcess

BLOCKED_LOCK_COUNT_QUERY = text(
    "SELECT count(*) FROM pg_locks"
    " WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))"
)


@pytest.fixture(scope="module")
def worker_settings():
    """A module overrides this fixture to change `Settings` fields of its worker."""
    return {}


@pytest.fixture(scope="module", autouse=True)
def celery_worker(shared_app, server_environment, employer_site, worker_settings):
    # One process runs both visits and recovery, so no claim is revoked during a slow visit.
    worker = WorkerProcess(
        server_environment, employer_site, concurrency=1, claim_timeout_seconds=1, **worker_settings
    )
    yield worker
    worker.kill()


@pytest.fixture
def queue_posting(applicant_client):
    return lambda url: queue_job(applicant_client, create_job(apply_url=url))


@pytest.fixture
def posting_url(employer_site):
    # With no file to load, a submission's first transaction after the page load records the press.
    return employer_site.build_posting_url("no-resume")


@pytest.fixture
def filling_application(employer_site, posting_url, queue_posting):
    """The worker is waiting for the employer's page, which is held."""
    employer_site.hold(posting_url, "load")
    application = queue_posting(posting_url)
    employer_site.wait_until_held(posting_url, "load")
    return application


@pytest.fixture
def ready_application(posting_url, queue_posting):
    application = queue_posting(posting_url)
    assert wait_for_result(application) == READY
    return application


@pytest.fixture
def application_before_press(user, employer_site, posting_url, ready_application):
    """The worker has filled the form, and cannot record the press until `db.session` rolls back."""
    employer_site.hold(posting_url, "load")
    ready_application.submit()
    employer_site.wait_until_held(posting_url, "load")
    lock_user(user.id)
    employer_site.release(posting_url, "load")
    wait_until(lambda: db.session.scalar(BLOCKED_LOCK_COUNT_QUERY))
    return ready_application


@pytest.fixture
def application_after_press(employer_site, posting_url, ready_application):
    """The employer has recorded the submission, and its response is held."""
    employer_site.hold(posting_url, "submit")
    ready_application.submit()
    employer_site.wait_until_held(posting_url, "submit")
    return ready_application
