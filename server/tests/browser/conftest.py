import os
import threading
import uuid
from contextlib import closing, contextmanager
from functools import partial
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer

import pytest

from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.service import FormBrowser
from tests.browser.applicant import fill_posting, submit_posting


class PageHandler(BaseHTTPRequestHandler):
    def handle(self):
        self.server.connection_count += 1
        super().handle()

    def do_GET(self):
        self.server.request_headers_by_url[self.server.url + self.path] = self.headers
        status, headers, html = self.server.responses.get(self.path, (404, {}, ""))
        self.send_response(status)
        for name, value in {"Content-Type": "text/html; charset=utf-8", **headers}.items():
            self.send_header(name, value)
        self.end_headers()
        self.wfile.write(html.encode())

    def log_message(self, *arguments):
        pass


class PageServer(ThreadingHTTPServer):
    """Serves pages that a test writes itself, on loopback."""

    def __init__(self):
        super().__init__(("127.0.0.1", 0), PageHandler)
        self.url = f"http://127.0.0.1:{self.server_port}"
        self.responses = {}
        self.connection_count = 0
        self.request_headers_by_url = {}

    def add_page(self, html="", status=200, headers=None):
        path = f"/{uuid.uuid4().hex}"
        self.responses[path] = (status, headers or {}, html)
        return self.url + path

    def add_redirect(self, location):
        return self.add_page(status=302, headers={"Location": location})

    def add_form(self, extra_html="", on_submit="", button_text="Submit application"):
        return self.add_page(f"""<!doctype html><h1>Apply for this job</h1>
            <form onsubmit="event.preventDefault(); {on_submit}">
              <p><label>First name <input name="first_name" required></label></p>
              <p><label>Last name <input name="last_name" required></label></p>
              <p><label>Email <input name="email" type="email" required></label></p>
              {extra_html}
              <button>{button_text}</button>
            </form>""")


@contextmanager
def run_page_server():
    with PageServer() as server:
        threading.Thread(target=server.serve_forever, args=(0.02,), daemon=True).start()
        yield server
        server.shutdown()


@pytest.fixture(scope="session")
def page_server():
    with run_page_server() as server:
        yield server


@pytest.fixture
def private_server():
    """A loopback server that the address policy has no exception for."""
    with run_page_server() as server:
        yield server


@pytest.fixture(scope="module")
def form_browser(employer_site, page_server):
    policy = AddressPolicy(employer_site.endpoints | {page_server.server_address})
    with closing(FormBrowser(policy, os.environ.get("CHROMIUM_PATH"))) as browser:
        # A test with a short deadline must not spend it on the launch.
        fill_posting(browser, page_server.add_form())
        yield browser


@pytest.fixture
def fill_form(form_browser):
    return partial(fill_posting, form_browser)


@pytest.fixture
def recorded_presses():
    return []


@pytest.fixture
def submit_form(form_browser, recorded_presses):
    def submit(url, *args, **kwargs):
        record_press = partial(recorded_presses.append, url)
        return submit_posting(form_browser, url, *args, record_press=record_press, **kwargs)

    return submit


@pytest.fixture
def send_application(employer_site, submit_form):
    """Submits a new posting of `form_type` and returns the one submission that was received."""

    def send(form_type, answers=None):
        url = employer_site.build_posting_url(form_type)
        result = submit_form(url, answers)
        assert result.outcome == "confirmed", result.fields
        (submission,) = employer_site.list_submissions(url)
        return submission

    return send
