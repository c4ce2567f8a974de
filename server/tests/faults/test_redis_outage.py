"""A Redis server that this module starts loses its data or stops."""

import socket
import subprocess
import sys

import httpx
import pytest
from redis import Redis

from tests.faults.helpers import READY, RESULT_TIMEOUT_SECONDS, SUBMITTED, wait_for_result
from tests.support.polling import wait_until
from tests.support.ports import find_free_port
from tests.support.users import create_token
from tests.support.worker import SERVER_DIRECTORY

HOST = "127.0.0.1"


class RedisServer:
    """Saves nothing, so it is empty after each start."""

    def __init__(self, directory):
        self._directory = directory
        self._port = find_free_port()
        self.url = f"redis://{HOST}:{self._port}"
        self.start()

    def start(self):
        command = ["redis-server", "--bind", HOST, "--port", str(self._port), "--save", ""]
        self._process = subprocess.Popen(command, cwd=self._directory, stdout=subprocess.DEVNULL)
        wait_until(self._is_listening)

    def flush(self):
        with Redis.from_url(self.url) as client:
            client.flushall()

    def kill(self):
        self._process.kill()
        self._process.wait()

    def _is_listening(self):
        with socket.socket() as probe:
            return probe.connect_ex((HOST, self._port)) == 0


@pytest.fixture(scope="module")
def redis_server(tmp_path_factory):
    server = RedisServer(tmp_path_factory.mktemp("redis"))
    yield server
    server.kill()


@pytest.fixture(scope="module")
def worker_settings(redis_server):
    return {"redis_url": redis_server.url}


@pytest.fixture(scope="module")
def api_url(celery_worker):
    """An API process that uses `redis_server`, which `app` does not."""
    with socket.create_server((HOST, 0)) as listener:
        descriptor = listener.fileno()
        with subprocess.Popen(
            [sys.executable, "-m", "gunicorn", f"--bind=fd://{descriptor}", "rolelane.wsgi:app"],
            cwd=SERVER_DIRECTORY,
            env=celery_worker.environment,
            pass_fds=[descriptor],
        ) as process:
            yield f"http://{HOST}:{listener.getsockname()[1]}"
            process.terminate()


@pytest.fixture
def api_client(api_url, user):
    headers = {"Authorization": f"Bearer {create_token(user)}"}
    with httpx.Client(
        base_url=api_url, headers=headers, timeout=RESULT_TIMEOUT_SECONDS, trust_env=False
    ) as client:
        yield client


def test_submission_whose_task_was_flushed_is_sent_once(
    redis_server, api_client, employer_site, posting_url, ready_application, queue_posting
):
    # The worker is occupied, so the submission's task stays in Redis.
    held_url = employer_site.build_posting_url("basic")
    employer_site.hold(held_url, "load")
    queue_posting(held_url)
    employer_site.wait_until_held(held_url, "load")
    api_client.post(f"{ready_application.path}/submit").raise_for_status()

    redis_server.flush()
    employer_site.release(held_url, "load")

    assert wait_for_result(ready_application) == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_submission_requested_while_redis_is_down_is_sent_once(
    redis_server, api_client, employer_site, posting_url, ready_application
):
    redis_server.kill()
    response = api_client.post(f"{ready_application.path}/submit")
    redis_server.start()

    assert response.status_code == 200
    assert wait_for_result(ready_application) == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_confirmation_is_stored_while_redis_is_down(
    redis_server, employer_site, posting_url, application_after_press
):
    redis_server.kill()
    employer_site.release(posting_url, "submit")
    result = wait_for_result(application_after_press)
    redis_server.start()

    assert result == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_worker_takes_more_work_after_a_restart_during_a_fill(
    redis_server, employer_site, posting_url, filling_application, queue_posting
):
    redis_server.kill()
    redis_server.start()
    employer_site.release(posting_url, "load")
    next_application = queue_posting(employer_site.build_posting_url("basic"))

    assert wait_for_result(filling_application) == READY
    assert wait_for_result(next_application) == READY
    assert employer_site.list_submissions(posting_url) == []
