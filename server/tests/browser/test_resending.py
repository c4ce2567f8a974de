"""Chromium repeats a POST whose reused connection closes before the response."""

import os
from contextlib import closing

import pytest

from rolelane.browser import chromium, resend_guard
from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.service import FormBrowser
from tests.browser.applicant import submit_posting
from tests.browser.tls_proxy import run_tls_proxy


@pytest.fixture(autouse=True)
def shorten_response_event_timeout(monkeypatch):
    monkeypatch.setattr(resend_guard, "RESPONSE_EVENT_TIMEOUT_SECONDS", 0.2)


@pytest.fixture
def https_endpoint(employer_site, tmp_path):
    with run_tls_proxy(employer_site.port, tmp_path) as endpoint:
        yield endpoint


@pytest.fixture
def https_browser(https_endpoint, monkeypatch):
    arguments = [*chromium.CHROMIUM_ARGUMENTS, "--ignore-certificate-errors"]
    monkeypatch.setattr(chromium, "CHROMIUM_ARGUMENTS", arguments)
    policy = AddressPolicy(frozenset({https_endpoint}))
    with closing(FormBrowser(policy, os.environ.get("CHROMIUM_PATH"))) as browser:
        yield browser


def test_form_post_is_not_repeated_after_its_connection_drops(employer_site, submit_form):
    url = employer_site.build_posting_url("connection-drop")

    result = submit_form(url)

    assert (result.outcome, len(employer_site.list_submissions(url))) == ("unconfirmed", 1)


def test_fetch_is_not_repeated_after_its_connection_drops(employer_site, submit_form):
    url = employer_site.build_posting_url("react-connection-drop")

    result = submit_form(url, confirmation_timeout_seconds=10)

    assert (result.outcome, len(employer_site.list_submissions(url))) == ("unconfirmed", 1)


def test_https_post_is_not_repeated_after_its_connection_drops(
    employer_site, https_endpoint, https_browser
):
    host, port = https_endpoint
    http_url = employer_site.build_posting_url("connection-drop")
    url = http_url.replace(employer_site.url, f"https://{host}:{port}")

    result = submit_posting(https_browser, url)

    assert (result.outcome, len(employer_site.list_submissions(url))) == ("unconfirmed", 1)


def test_connection_that_closes_after_the_response_does_not_block_the_confirmation(
    employer_site, submit_form, monkeypatch
):
    monkeypatch.setattr(resend_guard, "RESPONSE_EVENT_TIMEOUT_SECONDS", 60)

    result = submit_form(employer_site.build_posting_url("no-keep-alive"))

    assert result.outcome == "confirmed"
