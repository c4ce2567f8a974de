import pytest

from tests.browser.applicant import RECEIVED_RESUME, get_field_result


@pytest.mark.parametrize(
    ("form_type", "expected_outcome"),
    [
        ("basic", "complete"),
        ("multi-step", "complete"),
        ("screening", "missing_values"),
        ("ambiguous", "ambiguous_button"),
        ("login", "login_wall"),
        ("closed", "closed"),
        ("removed", "closed"),
        ("no-form", "no_form"),
        ("load-error", "unreachable"),
        ("redirect-loop", "unreachable"),
    ],
)
def test_filling_reports_the_outcome_and_never_submits(
    employer_site, fill_form, form_type, expected_outcome
):
    url = employer_site.build_posting_url(form_type)

    result = fill_form(url)

    assert result.outcome == expected_outcome
    assert employer_site.list_submissions(url) == []


def test_form_with_a_visible_captcha_is_still_filled(employer_site, fill_form):
    result = fill_form(employer_site.build_posting_url("captcha"))

    assert result.outcome == "captcha"
    assert [item.status for item in result.fields] == ["filled"] * 6


@pytest.mark.parametrize("form_type", ["react", "optional-resume"])
def test_resume_is_not_uploaded_before_submission_is_authorized(
    employer_site, fill_form, form_type
):
    url = employer_site.build_posting_url(form_type)

    result = fill_form(url)

    assert result.outcome == "complete"
    assert employer_site.list_uploads(url) == []


def test_resume_is_uploaded_when_a_step_requires_it(employer_site, fill_form):
    url = employer_site.build_posting_url("multi-step")

    fill_form(url)

    assert [upload["files"] for upload in employer_site.list_uploads(url)] == [
        {"resume": RECEIVED_RESUME}
    ]


def test_missing_value_leaves_later_steps_unread(employer_site, fill_form):
    url = employer_site.build_posting_url("multi-step")

    result = fill_form(url, {"Phone": None})

    assert (result.outcome, result.has_unread_steps) == ("missing_values", True)
    assert employer_site.list_uploads(url) == []


def test_revealed_question_without_an_answer_is_missing(employer_site, fill_form):
    url = employer_site.build_posting_url("conditional")

    result = fill_form(url, {"Are you willing to relocate?": "Yes"})

    assert result.outcome == "missing_values"
    assert get_field_result(result, "What relocation support would you need?").status == "empty"


def test_unanswered_combobox_is_reported_with_its_options(employer_site, fill_form):
    result = fill_form(employer_site.build_posting_url("react-select"))

    options = get_field_result(result, "How did you hear about us?").field.options
    assert options == ("Job board", "Careers page", "A friend", "An event")


def test_answer_that_matches_no_option_selects_nothing(employer_site, fill_form):
    label = "What is your notice period?"

    result = fill_form(employer_site.build_posting_url("screening"), {label: "It depends"})

    field_result = get_field_result(result, label)
    assert (field_result.status, field_result.page_value) == ("no_matching_option", None)


def test_answer_over_the_length_limit_is_not_truncated(employer_site, fill_form):
    label = "Describe yourself in one line"

    result = fill_form(employer_site.build_posting_url("mask"), {label: "Designer. " * 5})

    field_result = get_field_result(result, label)
    assert (field_result.status, field_result.page_value) == ("rejected", None)


def test_consent_that_the_page_preselected_is_cleared(page_server, fill_form):
    url = page_server.add_form(
        '<label><input type="checkbox" name="news" checked> Send me marketing emails</label>'
    )

    result = fill_form(url)

    assert result.outcome == "complete"
    assert get_field_result(result, "Send me marketing emails").page_value is None


def test_default_that_cannot_be_cleared_needs_an_answer(page_server, fill_form):
    url = page_server.add_form("""<label for="record">Do you have a criminal record?</label>
        <select id="record" onchange="this.value ||= 'Yes'"><option>Yes<option>No</select>""")

    result = fill_form(url)

    assert result.outcome == "missing_values"
    assert get_field_result(result, "Do you have a criminal record?").field.required


def test_progress_counts_the_fields_of_every_step_read_so_far(employer_site, fill_form):
    counts = []

    fill_form(
        employer_site.build_posting_url("multi-step"),
        report_progress=lambda *progress: counts.append(progress),
    )

    assert (counts[0], counts[-1]) == ((6, 6), (9, 9))


def test_cookies_do_not_reach_the_next_application(page_server, fill_form):
    fill_form(page_server.add_form("<script>document.cookie = 'applicant=maya'</script>"))
    next_url = page_server.add_form()

    fill_form(next_url)

    assert "Cookie" not in page_server.request_headers_by_url[next_url]


def test_question_that_a_lookup_reveals_is_read(page_server, fill_form):
    question_url = page_server.add_page("<label>Why do you apply again? <input required></label>")
    url = page_server.add_form(f"""<div id="question"></div><script>
        document.forms[0].email.addEventListener('input', async () => {{
          question.innerHTML = await (await fetch('{question_url}')).text();
        }}, {{once: true}});
    </script>""")

    result = fill_form(url)

    assert get_field_result(result, "Why do you apply again?").status == "empty"


def test_next_button_that_ends_in_a_confirmation_is_possibly_sent(page_server, fill_form):
    url = page_server.add_form(
        extra_html="<p>Step 1 of 2</p>",
        on_submit="document.body.innerHTML = '<h1>Thank you for applying</h1>'",
        button_text="Next",
    )

    assert fill_form(url).outcome == "unconfirmed"


def test_error_text_that_precedes_any_input_rejects_nothing(page_server, fill_form):
    url = page_server.add_form("""<div><label>Phone <input type="tel" required></label>
        <p class="error">Enter a valid phone number.</p></div>""")

    assert fill_form(url).outcome == "complete"
