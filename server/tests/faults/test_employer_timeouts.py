"""The employer's page never finishes loading."""

import pytest

from tests.faults.helpers import Result, wait_for_result

TIMED_OUT = Result("failed", "The employer's site took too long to respond. Nothing was sent.")


@pytest.fixture(scope="module")
def worker_settings():
    return {"form_timeout_seconds": 3}


@pytest.mark.parametrize("form_type", ["hang", "endless"])
def test_page_that_never_finishes_times_out(employer_site, queue_posting, form_type):
    url = employer_site.build_posting_url(form_type)

    application = queue_posting(url)

    assert wait_for_result(application) == TIMED_OUT
    assert employer_site.list_submissions(url) == []
