"""The dev employer site, on ephemeral ports."""

import json
import subprocess
import uuid
from pathlib import Path
from urllib.parse import urlencode, urlsplit

import httpx
import pytest

from rolelane.browser.address_policy import AddressPolicy
from tests.support.polling import wait_until

PROJECT_DIRECTORY = Path(__file__).parents[3]
RUN_TYPESCRIPT = ["node", "--import", "tsx"]
HOST = "127.0.0.1"
# Includes the start of a Celery worker and its Chromium.
HOLD_TIMEOUT_SECONDS = 240


def get_posting_id(posting_url):
    return urlsplit(posting_url).path.split("/")[3]


class EmployerSite:
    """A `stage` is "load" or "submit". A held submission is recorded before its response waits."""

    def __init__(self, url, embed_url):
        self.url = url
        self.embed_url = embed_url
        self.port = urlsplit(url).port
        self.embed_port = urlsplit(embed_url).port
        self.endpoints = frozenset({(HOST, self.port), (HOST, self.embed_port)})
        self.address_policy = AddressPolicy(allowed_endpoints=self.endpoints)
        self._client = httpx.Client(
            base_url=url, timeout=60, trust_env=False, headers={"Connection": "close"}
        )

    def build_posting_url(self, form_type, company="halden-freight", title="Product Designer"):
        """Return the URL of a posting that no other test uses."""
        return f"{self.url}/{form_type}/{company}/{uuid.uuid4().hex}?{urlencode({'title': title})}"

    def list_submissions(self, posting_url):
        return self._list_records("/_submissions", posting_url)

    def list_uploads(self, posting_url):
        """Return the files that the page sent as soon as they were attached."""
        return self._list_records("/_uploads", posting_url)

    def hold(self, posting_url, stage):
        self._control_posting("PUT", posting_url, f"holds/{stage}")

    def wait_until_held(self, posting_url, stage):
        path = f"holds/{stage}"
        wait_until(
            lambda: self._control_posting("GET", posting_url, path).json()["waitingCount"],
            HOLD_TIMEOUT_SECONDS,
        )

    def release(self, posting_url, stage):
        self._control_posting("DELETE", posting_url, f"holds/{stage}")

    def replace_form(self, posting_url, form_type):
        self._control_posting("PUT", posting_url, f"form-type/{form_type}")

    def _list_records(self, path, posting_url):
        records = self._client.get(path).raise_for_status().json()
        return [record for record in records if record["postingId"] == get_posting_id(posting_url)]

    def _control_posting(self, method, posting_url, path):
        url = f"/_postings/{get_posting_id(posting_url)}/{path}"
        return self._client.request(method, url).raise_for_status()


@pytest.fixture(scope="session")
def employer_site():
    options = ["--host", HOST, "--port", "0", "--embed-port", "0"]
    command = [*RUN_TYPESCRIPT, "dev/employer-site/main.ts", *options]
    with subprocess.Popen(command, cwd=PROJECT_DIRECTORY, stdout=subprocess.PIPE) as process:
        try:
            addresses = json.loads(process.stdout.readline())
            yield EmployerSite(addresses["url"], addresses["embedUrl"])
        finally:
            process.terminate()
