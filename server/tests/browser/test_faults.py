import os
import subprocess
import sys
from concurrent.futures import ThreadPoolExecutor
from contextlib import closing
from signal import SIGKILL

import psutil
import pytest

from rolelane.browser.service import FormBrowser
from tests.browser.applicant import fill_posting, submit_posting
from tests.browser.processes import (
    DRIVER_ARGUMENT,
    MAIN_PROCESS_ARGUMENT,
    RENDERER_ARGUMENT,
    signal_processes,
)
from tests.support.employer_site import PROJECT_DIRECTORY
from tests.support.polling import wait_until

WORKER_PROGRAM = """
import os, sys
from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.service import FormBrowser
from tests.browser.applicant import fill_posting

policy = AddressPolicy(frozenset({("127.0.0.1", int(sys.argv[1]))}))
fill_posting(FormBrowser(policy, os.environ.get("CHROMIUM_PATH")), sys.argv[2])
"""


class KillableBrowser(FormBrowser):
    def __init__(self, address_policy):
        self.unrelated_children = set(psutil.Process().children())
        super().__init__(address_policy, os.environ.get("CHROMIUM_PATH"))

    def wait_for_next_page(self):
        self.start()
        wait_until(lambda: self._chromium._next_page and self._chromium._next_page.done())

    def kill_processes(self, argument):
        """Kill those of this browser's processes whose command line contains `argument`."""
        (driver,) = set(psutil.Process().children()) - self.unrelated_children
        signal_processes([driver, *driver.children(recursive=True)], argument, SIGKILL)


@pytest.fixture
def killable_browser(employer_site):
    with closing(KillableBrowser(employer_site.address_policy)) as browser:
        yield browser


def has_exited(process):
    try:
        return process.status() == psutil.STATUS_ZOMBIE
    except psutil.NoSuchProcess:
        return True


@pytest.mark.parametrize("form_type", ["hang", "endless", "spin"])
def test_page_that_never_finishes_times_out_and_the_next_form_works(
    employer_site, fill_form, form_type
):
    result = fill_form(employer_site.build_posting_url(form_type), timeout_seconds=2)
    next_result = fill_form(employer_site.build_posting_url("basic"))

    assert (result.outcome, next_result.outcome) == ("timeout", "complete")


def test_posting_that_is_left_while_loading_does_not_delay_the_next_form(
    employer_site, form_browser, fill_form
):
    url = employer_site.build_posting_url("basic")
    employer_site.hold(url, "load")

    with form_browser.open_posting(url, timeout_seconds=3600):
        employer_site.wait_until_held(url, "load")

    assert fill_form(employer_site.build_posting_url("basic")).outcome == "complete"


@pytest.mark.parametrize(
    "forged_result",
    [
        "null",
        "({...snapshot, state: 'hired'})",
        "({...snapshot, fields: Array(501).fill(snapshot.fields[0])})",
        "({...snapshot, fields: [{...snapshot.fields[0], label: 'a\\0b'}]})",
        "({...snapshot, padding: 'x'.repeat(3e6)})",
    ],
)
def test_forged_script_result_is_refused(page_server, fill_form, forged_result):
    url = page_server.add_form(f"""<script>
        const snapshot = FillScript.inspectPage();
        const stringify = JSON.stringify;
        JSON.stringify = value => stringify(value?.[0]?.state ? [{forged_result}] : value);
    </script>""")

    result = fill_form(url)

    assert (result.outcome, result.fields) == ("no_form", ())


@pytest.mark.parametrize("argument", [MAIN_PROCESS_ARGUMENT, RENDERER_ARGUMENT, DRIVER_ARGUMENT])
def test_crash_while_filling_is_reported_and_the_next_form_works(
    employer_site, killable_browser, argument
):
    def kill_browser(fields):
        killable_browser.kill_processes(argument)
        return {}

    url = employer_site.build_posting_url("basic")

    result = fill_posting(killable_browser, url, get_values=kill_browser)
    next_result = fill_posting(killable_browser, url)

    assert (result.outcome, next_result.outcome) == ("browser_crash", "complete")


@pytest.mark.parametrize("argument", [MAIN_PROCESS_ARGUMENT, RENDERER_ARGUMENT, DRIVER_ARGUMENT])
def test_crash_while_idle_does_not_fail_the_next_form(employer_site, killable_browser, argument):
    killable_browser.wait_for_next_page()

    killable_browser.kill_processes(argument)

    result = fill_posting(killable_browser, employer_site.build_posting_url("basic"))
    assert result.outcome == "complete"


def test_crash_after_the_press_is_unconfirmed(employer_site, killable_browser):
    url = employer_site.build_posting_url("basic")
    employer_site.hold(url, "submit")

    with ThreadPoolExecutor() as executor:
        future = executor.submit(submit_posting, killable_browser, url)
        employer_site.wait_until_held(url, "submit")
        killable_browser.kill_processes(MAIN_PROCESS_ARGUMENT)

    assert future.result().outcome == "unconfirmed"
    assert len(employer_site.list_submissions(url)) == 1


def test_killed_worker_leaves_no_browser_process(employer_site):
    url = employer_site.build_posting_url("basic")
    employer_site.hold(url, "load")
    command = [sys.executable, "-c", WORKER_PROGRAM, str(employer_site.port), url]

    with subprocess.Popen(command, cwd=PROJECT_DIRECTORY / "server") as worker:
        try:
            employer_site.wait_until_held(url, "load")
            descendants = psutil.Process(worker.pid).children(recursive=True)
        finally:
            worker.kill()

    assert descendants
    assert wait_until(lambda: all(has_exited(process) for process in descendants))
