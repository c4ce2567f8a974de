import pytest

from rolelane.browser.forms import Attachment
from tests.browser.applicant import RECEIVED_BASIC_FIELDS, RECEIVED_RESUME, RESUME

SURVEY_ANSWERS = {"Are you able to work in the United States without visa sponsorship?": "Yes"}


@pytest.mark.parametrize(
    "form_type",
    [
        "basic",
        "shadow",
        "description",
        "popup",
        "cookie",
        "embedded",
        "invisible-captcha",
        "dialogs",
        "rerender",
        "resume-parser",
    ],
)
def test_employer_receives_the_values_and_resume_once(send_application, form_type):
    submission = send_application(form_type)

    assert submission["fields"] == RECEIVED_BASIC_FIELDS
    assert submission["files"] == {"resume": RECEIVED_RESUME}


@pytest.mark.parametrize("form_type", ["german", "french", "spanish", "portuguese"])
def test_translated_labels_get_the_same_values(send_application, form_type):
    submission = send_application(form_type)

    assert list(submission["fields"].values()) == [
        "Maya",
        "Okafor",
        "maya@example.com",
        "+15035550142",
        "Portland",
    ]
    assert submission["files"] == {"field_5": RECEIVED_RESUME}


def test_react_state_receives_text_and_a_button_group(send_application):
    submission = send_application("react")

    assert submission["fields"] == {
        "full_name": "Maya Okafor",
        "email": "maya@example.com",
        "phone": "+15035550142",
        "linkedin": "https://www.linkedin.com/in/maya-okafor",
        "work_authorization": "Yes",
    }


def test_react_select_receives_dropdowns_a_typeahead_and_a_split_phone(send_application):
    submission = send_application("react-select")

    assert submission["fields"] == {
        "first_name": "Maya",
        "last_name": "Okafor",
        "email": "maya@example.com",
        "phone_country": "United States +1",
        "phone": "5035550142",
        "location": "Portland, Oregon, United States",
        "country": "United States of America",
        "work_authorization": "Yes",
        "sponsorship": "No",
    }


def test_masked_phone_receives_the_national_number(send_application):
    assert send_application("mask")["fields"]["phone"] == "(503) 555-0142"


def test_repeated_sections_receive_every_entry(send_application):
    submission = send_application("history")

    assert submission["fields"] == RECEIVED_BASIC_FIELDS | {
        "work_count": "2",
        "work_0_company": "Northwind Labs",
        "work_0_title": "Product Designer",
        "work_0_start": "Mar/2022",
        "work_0_current": "Yes",
        "work_0_summary": "Redesigned checkout.",
        "work_1_company": "Orchard Mobility",
        "work_1_title": "UX Designer",
        "work_1_start": "Sep/2019",
        "work_1_end": "Feb/2022",
        "education_count": "1",
        "education_0_school": "Cascade University",
        "education_0_degree": "Bachelor's degree",
        "education_0_field": "Graphic Design",
        "education_0_start": "Sep/2015",
        "education_0_end": "Jun/2019",
    }


def test_every_step_is_sent_from_the_review_step(send_application):
    submission = send_application("multi-step")

    assert submission["fields"] == RECEIVED_BASIC_FIELDS | {
        "current_company": "Northwind Labs",
        "work_authorization": "Yes",
        "sponsorship": "No",
    }


def test_optional_resume_of_an_earlier_step_is_sent(send_application):
    assert send_application("optional-resume")["files"] == {"resume": RECEIVED_RESUME}


def test_profile_fills_all_25_benchmark_fields(send_application):
    submission = send_application("benchmark")

    received_values = submission["fields"] | submission["files"]
    assert len(received_values) == 25
    assert [name for name, value in received_values.items() if not value] == []


@pytest.mark.parametrize(
    ("form_type", "empty_names"),
    [("honeypot", ["website"]), ("references", ["contact_name", "contact_email", "contact_phone"])],
)
def test_fields_that_are_not_about_the_applicant_stay_empty(
    send_application, form_type, empty_names
):
    submission = send_application(form_type)

    assert submission["fields"] == RECEIVED_BASIC_FIELDS | dict.fromkeys(empty_names, "")


def test_answer_arrives_as_text_whatever_it_contains(send_application):
    answer = 'I shipped `${checkout}` </textarea><script>alert("✓")</script> \\n'

    submission = send_application(
        "open-question", {"Tell us about a project you're proud of": answer}
    )

    assert submission["fields"]["project"] == answer


def test_each_file_field_receives_its_own_file(employer_site, submit_form):
    url = employer_site.build_posting_url("cover-letter")
    letter = Attachment("Cover letter.pdf", "application/pdf", b"%PDF-1.7 letter")
    files_by_kind = {"resume_file": RESUME, "cover_letter": letter}

    submit_form(
        url,
        {"Cover letter": letter.file_name},
        get_file=lambda field: files_by_kind[field.field_kind],
    )

    (submission,) = employer_site.list_submissions(url)
    sizes = {name: file["size"] for name, file in submission["files"].items()}
    assert sizes == {"resume": len(RESUME.content), "cover_letter": len(letter.content)}


def test_screening_answers_are_sent(send_application):
    answers = {
        "What is your notice period?": "One month",
        "What are your salary expectations?": "$95,000",
    }

    submission = send_application("screening", answers)

    assert submission["fields"] == RECEIVED_BASIC_FIELDS | {
        "notice_period": "One month",
        "salary": "$95,000",
    }


def test_conditional_question_is_answered_once_it_appears(send_application):
    answers = {
        "Are you willing to relocate?": "Yes",
        "What relocation support would you need?": "Moving costs",
    }

    submission = send_application("conditional", answers)

    assert submission["fields"]["relocation_support"] == "Moving costs"


def test_only_the_consent_that_was_given_is_sent(send_application):
    answers = {"I have read and agree to the candidate privacy notice": "Yes"}

    submission = send_application("consent", answers)

    assert submission["fields"] == RECEIVED_BASIC_FIELDS | {"privacy_notice": "Yes"}


def test_options_are_matched_by_negation_range_and_list(send_application):
    answers = SURVEY_ANSWERS | {
        "Veteran status": "Not a veteran",
        "How many people have you managed?": "6",
        "Which shifts can you work?": ["Mornings", "Weekends"],
    }

    fields = send_application("survey", answers)["fields"]

    assert fields["veteran_status"] == "I am not a protected veteran"
    assert fields["team_size"] == "4-9"
    assert fields["shifts"] == ["Mornings", "Weekends"]


def test_keyword_inside_a_question_gets_no_profile_value(send_application):
    fields = send_application("survey", SURVEY_ANSWERS)["fields"]

    assert (fields["reason"], fields["essay"]) == ("", "")
