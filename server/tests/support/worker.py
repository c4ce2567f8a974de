"""Runs the worker: in the test's own thread, or as a Celery process."""

import json
import os
import subprocess
import sys
import threading
from concurrent.futures import ThreadPoolExecutor
from contextlib import suppress
from datetime import timedelta
from pathlib import Path

import psutil
import pytest
import time_machine
from flask import current_app

from rolelane.applications.refresh import list_stale_user_ids, refresh_applications
from rolelane.browser.service import FormBrowser
from rolelane.database import get_current_time
from rolelane.worker.claims import claim_next_application
from rolelane.worker.processing import process_claim
from rolelane.worker.recovery import recover_queue
from tests.support.applications import store_resume
from tests.support.users import save_profile
from tests.worker.fake_browser import FakeBrowser, WorkerKilled

SERVER_DIRECTORY = Path(__file__).parents[2]
WORKER_COMMAND = [
    *(sys.executable, "-m", "celery", "-A", "tests.worker.celery_entry", "--quiet"),
    *("worker", "--beat", "--without-mingle", "--without-gossip", "--without-heartbeat"),
]


class InlineWorker:
    """Does a worker's tasks on request, each with a database session of its own."""

    def __init__(self, app, browser):
        self.browser = browser
        self._app = app

    def process_next(self):
        """Return the ID of the processed application, or None if none could be claimed."""
        with self._app.app_context():
            claim = claim_next_application()
            if claim is None:
                return None
            with suppress(WorkerKilled):
                process_claim(claim, self.browser)
            return str(claim.application_id)

    def drain_queue(self):
        while self._refresh_stale_applications() or self.process_next():
            pass

    def recover_queue(self, after=timedelta()):
        with self._app.app_context(), time_machine.travel(get_current_time() + after):
            recover_queue()

    def _refresh_stale_applications(self):
        with self._app.app_context():
            return any(refresh_applications(user_id) for user_id in list_stale_user_ids())


class WorkerProcess:
    """Celery with its beat scheduler. `overrides` are `Settings` fields."""

    def __init__(self, server_environment, employer_site, concurrency=1, **overrides):
        settings = {"recovery_interval_seconds": 1, **overrides}
        self.environment = {
            **os.environ,
            **server_environment,
            **{name.upper(): str(value) for name, value in settings.items()},
            "EMPLOYER_SITE_ENDPOINTS": json.dumps(list(employer_site.endpoints)),
        }
        self._command = [*WORKER_COMMAND, f"--concurrency={concurrency}"]
        self.start()

    def start(self):
        self._process = subprocess.Popen(self._command, cwd=SERVER_DIRECTORY, env=self.environment)

    def list_processes(self):
        """Return Celery's main process and its descendants, Chromium included."""
        main_process = psutil.Process(self._process.pid)
        return [main_process, *main_process.children(recursive=True)]

    def kill(self):
        if self._process.poll() is not None:
            return
        # Suspended first, so that Celery starts no process after they have been listed.
        psutil.Process(self._process.pid).suspend()
        for process in self.list_processes():
            with suppress(psutil.NoSuchProcess):
                process.kill()
        self._process.wait()


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread, and return their results."""
    app = current_app._get_current_object()
    barrier = threading.Barrier(len(functions))

    def run_function(function):
        with app.app_context():
            barrier.wait()
            return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


@pytest.fixture
def worker(app):
    """An inline worker with a `FakeBrowser`."""
    return InlineWorker(app, FakeBrowser())


@pytest.fixture(scope="session")
def worker_chromium(employer_site, settings):
    browser = FormBrowser(employer_site.address_policy, settings.chromium_path)
    yield browser
    browser.close()


@pytest.fixture
def chromium_worker(app, worker_chromium):
    """An inline worker whose Chromium can reach `employer_site`."""
    return InlineWorker(app, worker_chromium)


@pytest.fixture
def start_worker(app, server_environment, employer_site):
    workers = []

    def start_process(**options):
        workers.append(WorkerProcess(server_environment, employer_site, **options))
        return workers[-1]

    yield start_process
    for worker_process in workers:
        worker_process.kill()


@pytest.fixture
def applicant_client(user, client):
    """Sends requests as `user`, who has a complete profile and a resume."""
    save_profile(client)
    store_resume(user)
    return client
