"""The employer's site responds, but wrongly."""

import pytest

from tests.faults.helpers import POSSIBLY_SENT, SUBMITTED, Result, wait_for_result

UNREACHABLE = Result("failed", "We couldn't reach the employer's site. Nothing was sent.")


@pytest.mark.parametrize("form_type", ["load-error", "redirect-loop"])
def test_page_that_does_not_load_fails_the_fill(employer_site, queue_posting, form_type):
    url = employer_site.build_posting_url(form_type)

    application = queue_posting(url)

    assert wait_for_result(application) == UNREACHABLE
    assert employer_site.list_submissions(url) == []


def test_page_that_no_longer_loads_fails_the_submission(
    employer_site, posting_url, ready_application
):
    employer_site.replace_form(posting_url, "load-error")

    ready_application.submit()

    assert wait_for_result(ready_application) == UNREACHABLE
    assert employer_site.list_submissions(posting_url) == []


@pytest.mark.parametrize(
    ("form_type", "expected_result"),
    [("dialogs", SUBMITTED), ("submit-error", POSSIBLY_SENT), ("connection-drop", POSSIBLY_SENT)],
)
def test_fault_at_the_press_sends_once(employer_site, queue_posting, form_type, expected_result):
    url = employer_site.build_posting_url(form_type)
    application = queue_posting(url)
    wait_for_result(application)

    application.submit()

    assert wait_for_result(application) == expected_result
    assert len(employer_site.list_submissions(url)) == 1
