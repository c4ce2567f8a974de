import pytest

from tests.browser.applicant import get_field_result, submit_posting

JPEG_SIGNATURE = b"\xff\xd8\xff"


def test_confirmation_comes_with_a_screenshot(employer_site, submit_form):
    result = submit_form(employer_site.build_posting_url("basic"))

    assert result.screenshot.startswith(JPEG_SIGNATURE)


def test_press_is_recorded_once_before_the_employer_receives_anything(employer_site, form_browser):
    url = employer_site.build_posting_url("multi-step")
    submission_counts = []

    submit_posting(
        form_browser,
        url,
        record_press=lambda: submission_counts.append(len(employer_site.list_submissions(url))),
    )

    assert submission_counts == [0]


def test_nothing_is_sent_when_the_press_cannot_be_recorded(employer_site, form_browser):
    url = employer_site.build_posting_url("basic")

    def fail_to_record():
        raise ConnectionError

    with pytest.raises(ConnectionError):
        submit_posting(form_browser, url, record_press=fail_to_record)

    assert employer_site.list_submissions(url) == []


@pytest.mark.parametrize(
    ("new_form_type", "expected_outcome"),
    [
        ("screening", "form_changed"),
        ("closed", "closed"),
        ("captcha", "captcha"),
        ("ambiguous", "ambiguous_button"),
    ],
)
def test_posting_that_changed_is_not_pressed(
    employer_site, submit_form, recorded_presses, new_form_type, expected_outcome
):
    url = employer_site.build_posting_url("basic")
    employer_site.replace_form(url, new_form_type)

    result = submit_form(url)

    assert result.outcome == expected_outcome
    assert recorded_presses == []
    assert employer_site.list_submissions(url) == []


def test_optional_value_that_cannot_be_written_stops_the_submission(
    employer_site, submit_form, recorded_presses
):
    url = employer_site.build_posting_url("mask")

    result = submit_form(url, {"Describe yourself in one line": "Designer. " * 5})

    assert (result.outcome, recorded_presses) == ("value_rejected", [])


def test_value_that_the_page_keeps_replacing_stops_the_submission(
    page_server, submit_form, recorded_presses
):
    url = page_server.add_form("""<script>
        document.addEventListener('input', () => setTimeout(() => {
          document.forms[0].last_name.value = 'Smith';
        }));
    </script>""")

    result = submit_form(url)

    assert (result.outcome, recorded_presses) == ("value_rejected", [])


def test_employers_validation_message_is_reported_on_its_field(employer_site, submit_form):
    result = submit_form(employer_site.build_posting_url("validation"))

    assert result.outcome == "value_rejected"
    assert [item.field.label for item in result.fields if item.status != "filled"] == ["Phone"]
    assert (
        get_field_result(result, "Phone").error_message
        == "Enter 10 digits, with no spaces or symbols."
    )


@pytest.mark.parametrize(
    ("form_type", "expected_outcome"),
    [("submit-captcha", "captcha"), ("emailed-code", "emailed_code")],
)
def test_challenge_after_the_press_is_left_to_the_user(
    employer_site, submit_form, form_type, expected_outcome
):
    url = employer_site.build_posting_url(form_type)

    result = submit_form(url)

    assert result.outcome == expected_outcome
    assert employer_site.list_submissions(url) == []


def test_server_error_after_the_press_is_unconfirmed_and_not_repeated(employer_site, submit_form):
    url = employer_site.build_posting_url("submit-error")

    result = submit_form(url)

    assert result.outcome == "unconfirmed"
    assert len(employer_site.list_submissions(url)) == 1


@pytest.mark.parametrize("form_type", ["unconfirmed", "misleading-text"])
def test_press_without_a_new_confirmation_is_unconfirmed(employer_site, submit_form, form_type):
    url = employer_site.build_posting_url(form_type)

    result = submit_form(url, confirmation_timeout_seconds=3)

    assert result.outcome == "unconfirmed"


def test_confirmation_after_a_progress_page_is_detected(page_server, submit_form):
    url = page_server.add_form(
        on_submit="""document.body.innerHTML = '<p>One moment</p>';
        setTimeout(() => document.body.innerHTML = '<h1>Thank you for applying</h1>', 500)"""
    )

    assert submit_form(url).outcome == "confirmed"
