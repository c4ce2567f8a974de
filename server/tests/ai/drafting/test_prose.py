from dataclasses import replace

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolelane.ai.applicant import Applicant, JobContext
from rolelane.ai.drafting.request import NoDraftReason
from tests.support.drafting import (
    COMMON_QUESTIONS,
    CURRENT_ROLE,
    DEGREE,
    EARLIER_ROLE,
    JOB,
    build_applicant,
    build_applicant_with_lines,
    request_draft,
)

RESUME_LINES = {*CURRENT_ROLE.summary.splitlines(), *EARLIER_ROLE.summary.splitlines()}


@pytest.mark.parametrize("question", COMMON_QUESTIONS)
def test_common_question_is_answered_from_a_resume_line(question):
    draft = request_draft(question)

    assert not RESUME_LINES.isdisjoint(draft.evidence)


@pytest.mark.parametrize("question", COMMON_QUESTIONS)
def test_skill_that_only_the_posting_names_is_never_claimed(question):
    assert "Rust" not in request_draft(question).text


@pytest.mark.parametrize("question", COMMON_QUESTIONS)
def test_empty_profile_gets_no_draft(question):
    assert isinstance(request_draft(question, Applicant()), NoDraftReason)


def test_rewordings_of_a_question_do_not_all_get_one_answer():
    questions = [f"Anything else {ending}?" for ending in ("to add", "to share", "we should know")]

    assert len({request_draft(question).text for question in questions}) > 1


def test_course_is_no_example_of_experience():
    applicant = build_applicant_with_lines("Attended a Kubernetes course")

    result = request_draft("Describe your experience with Kubernetes", applicant)

    assert result is NoDraftReason.NO_EVIDENCE


def test_slogan_is_left_out_of_the_company_name():
    job = replace(JOB, company="Halden Freight: Always On Time")

    assert "Always On Time" not in request_draft("Why us?", job=job).text


def test_evidence_follows_the_job():
    job = JobContext("Frontend Engineer", "Quill", "Build our React storefront for readers.")

    assert "React storefront" in request_draft("Why this role?", job=job).text


def test_highlight_is_the_recent_result_whatever_the_postings_keywords():
    job = replace(JOB, description="Automate stock reports with Python and save hours each week.")
    role = replace(CURRENT_ROLE, summary="Rebuilt the invoice service, cutting errors by 40%")
    applicant = build_applicant(work_items=(role, EARLIER_ROLE))

    assert "invoice service" in request_draft("Share a career highlight", applicant, job).text


def test_most_recently_shipped_work_can_be_a_change():
    role = replace(CURRENT_ROLE, summary="Migrated 12 services to Kubernetes")
    applicant = build_applicant(work_items=(role, EARLIER_ROLE))

    draft = request_draft("Describe something you recently shipped", applicant)

    assert "migrated 12 services" in draft.text


@pytest.mark.parametrize("company", ["Orchard Mobility", "Docker"])
def test_employer_is_not_named_when_the_question_names_another(company):
    assert "Halden" not in request_draft(f"Why do you want to work at {company}?").text


def test_question_about_another_vacancy_gets_no_draft():
    assert (
        request_draft("Why are you a fit for the Pastry Chef role?") is NoDraftReason.UNRECOGNIZED
    )


def test_question_about_the_job_needs_a_job():
    assert request_draft("Why us?", job=None) is NoDraftReason.JOB_REQUIRED


def test_cover_letter_is_addressed_and_signed():
    paragraphs = request_draft("Cover letter").text.split("\n\n")

    assert paragraphs[0] == "Dear Hiring Team,"
    assert "the Backend Engineer role at Halden Freight." in paragraphs[1]
    assert paragraphs[-1] == "Sincerely,\nNoor Halvorsen"


def test_ongoing_duty_outranks_past_work_as_a_current_responsibility():
    applicant = build_applicant_with_lines("Trained 4 interns", "Responsible for the help desk")

    draft = request_draft("Describe your current responsibilities (2 sentences)", applicant)

    assert draft.text.endswith("I am responsible for the help desk.")


def test_experience_answer_uses_only_lines_about_the_subject():
    assert request_draft("Describe your experience with k8s").text == (
        "I've worked with Kubernetes as a Senior Software Engineer at Tidewater Labs. In that "
        "role, I migrated 12 services to Kubernetes. My related skills include Terraform."
    )


@pytest.mark.parametrize(
    ("subject", "line"),
    [
        ("Java", "Wrote JavaScript widgets"),
        ("React Native", "Built pages with React"),
        ("customer service", "Built a service for each customer"),
        ("leading projects", "Cut lead time on 4 projects"),
        ("prompt engineering", "Sent prompt replies"),
        ("having to learn a tool or system", "Built a billing system"),
        ("managing a team", "Advised supervisors on discipline"),
        ("Python in banking", "Wrote Python scripts"),
    ],
)
def test_similar_words_are_no_evidence_of_experience(subject, line):
    applicant = build_applicant_with_lines(line)

    result = request_draft(f"Describe your experience with {subject}", applicant)

    assert result is NoDraftReason.NO_EVIDENCE


def test_experience_with_a_work_area_is_shown_by_its_lines():
    applicant = build_applicant_with_lines("Posted 90 accruals each month", title="Accountant")

    draft = request_draft("Describe your experience with month-end close", applicant)

    assert "posted 90 accruals" in draft.text


def test_yes_or_no_question_is_answered_before_its_example():
    draft = request_draft("Have you mentored engineers? Please give an example.")

    assert (
        draft.text
        == "Yes. In my current role at Tidewater Labs, I have mentored 3 junior engineers."
    )


def test_coaching_in_another_occupation_is_not_mentoring_engineers():
    applicant = build_applicant_with_lines("Coached 9 waiters", title="Restaurant Manager")

    result = request_draft("Have you mentored junior engineers? Give an example.", applicant)

    assert result is NoDraftReason.NO_EVIDENCE


@pytest.mark.parametrize(
    "line",
    [
        "Answered the phone",
        "Delivered friendly customer service to guests",
        "Built strong relationships with local clients",
    ],
)
def test_routine_duty_is_not_offered_as_an_achievement(line):
    applicant = build_applicant_with_lines(line)

    assert request_draft("Share a career highlight", applicant) is NoDraftReason.NO_EVIDENCE


@pytest.mark.parametrize("name", ["C++", "C#", ".NET", "NASA's toolkit"])
def test_name_with_punctuation_passes_the_grounding_check(name):
    applicant = build_applicant_with_lines(f"Built a flight planner with {name}")

    assert name in request_draft("Describe a system you designed", applicant).text


def test_introduction_uses_the_resumes_summary():
    applicant = build_applicant(resume_text="Summary\nBackend engineer with a taste for billing.")

    draft = request_draft("Give us a short bio", applicant)

    assert draft.text.startswith("I'm a backend engineer with a taste for billing.")


def test_side_project_comes_from_the_resumes_projects():
    applicant = build_applicant(resume_text="Projects\nTidepool\nOpen-source app that charts tides")

    draft = request_draft("Tell us about a side project", applicant)

    assert draft.text == "In one of my projects, I developed an open-source app that charts tides."


def test_unfinished_degree_is_not_claimed():
    applicant = build_applicant(education=(replace(DEGREE, end="2028"),))

    assert request_draft("Describe your academic background", applicant).text == (
        "I am studying for a BSc in Computer Science at the University of Larkfield."
    )


def test_abandoned_degree_is_not_described_as_ongoing():
    applicant = build_applicant(education=(replace(DEGREE, degree="BSc (incomplete)"),))

    assert (
        request_draft("Describe your academic background", applicant) is NoDraftReason.NO_EVIDENCE
    )


def test_fit_within_a_tight_limit_keeps_its_example():
    assert "migrated 12 services" in request_draft("Why should we pick you? (25 words)").text


def test_resume_in_another_language_gets_no_prose():
    applicant = build_applicant_with_lines("Entwicklung von Werkzeugen für die Buchhaltung")

    assert request_draft("Give us a short bio", applicant) is NoDraftReason.UNSUPPORTED_LANGUAGE


def test_posting_in_another_language_gets_no_english_cover_letter():
    job = replace(
        JOB, description="Wir suchen eine Verstärkung für das Team und freuen uns auf dich."
    )

    assert request_draft("Cover letter", job=job) is NoDraftReason.UNSUPPORTED_LANGUAGE


def test_second_question_of_a_form_uses_other_examples():
    first = request_draft("Why us?")

    second = request_draft("Why this role?", other_drafts=(first.text,))

    assert RESUME_LINES.intersection(first.evidence).isdisjoint(second.evidence)


@given(text=st.text(max_size=60), question=st.sampled_from(COMMON_QUESTIONS))
def test_any_text_in_the_profile_or_job_gives_a_reason_or_a_draft_with_evidence(text, question):
    applicant = replace(
        build_applicant_with_lines(f"Built {text}", text, title=text, company=text),
        skills=(text, "Go"),
    )

    result = request_draft(question, applicant, JobContext(text, text, text))

    assert isinstance(result, NoDraftReason) or result.evidence
