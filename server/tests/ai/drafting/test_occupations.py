from dataclasses import replace

import pytest

from rolelane.ai.applicant import JobContext
from rolelane.ai.drafting.request import NoDraftReason
from tests.support.drafting import (
    CURRENT_ROLE,
    EARLIER_ROLE,
    JOB,
    build_applicant,
    build_applicant_with_lines,
    request_draft,
)


def build_applicant_with_titles(current_title, earlier_title):
    roles = (replace(CURRENT_ROLE, title=current_title), replace(EARLIER_ROLE, title=earlier_title))
    return build_applicant(work_items=roles)


@pytest.mark.parametrize(
    ("titles", "expected_phrase"),
    [
        (("Staff Nurse", "Clinic Nurse"), "as a nurse, currently as a Staff Nurse at Tidewater"),
        (("Teacher", "Teacher"), "as a teacher, currently at Tidewater"),
    ],
)
def test_introduction_names_the_occupation_of_all_roles(titles, expected_phrase):
    draft = request_draft("Give us a short bio", build_applicant_with_titles(*titles))

    assert draft.text.startswith(f"I have six years of experience {expected_phrase}")


@pytest.mark.parametrize("titles", [("Teacher", "Cashier"), ("Store Manager", "Product Manager")])
def test_years_in_different_occupations_are_not_credited_to_one(titles):
    draft = request_draft("Give us a short bio", build_applicant_with_titles(*titles))

    assert draft.text.startswith("I have six years of professional experience")


def test_years_are_stated_once_in_an_introduction_with_a_reason():
    question = "Tell us about yourself and why you want to join us"

    draft = request_draft(question, job=replace(JOB, description=""))

    assert draft.text.count("six years") == 1


def test_graduate_is_introduced_by_degree_and_not_by_years_of_any_work():
    applicant = build_applicant_with_titles("Software Intern", "Barista")

    assert request_draft("Give us a short bio", applicant).text.startswith("I hold a BSc")


def test_earlier_occupation_is_not_called_the_most_recent():
    role = replace(EARLIER_ROLE, title="Sales Manager", start="2022-07")

    draft = request_draft(
        "Describe your sales experience", build_applicant(work_items=(CURRENT_ROLE, role))
    )

    assert draft.text.startswith("I previously worked as a Sales Manager")


def test_internship_does_not_count_toward_stated_years():
    applicant = build_applicant_with_titles("Software Engineer", "Software Intern")

    assert request_draft("Give us a short bio", applicant).text.startswith("I have three years")


def test_introduction_includes_the_core_duty():
    applicant = build_applicant_with_lines(
        "Greet patients at the desk", "Cut waits by 9%", "Trained 3 clerks"
    )

    assert "greet patients" in request_draft("Give us a short bio", applicant).text


def test_next_role_does_not_name_the_level_of_the_vacancy():
    job = replace(JOB, title="Junior Software Engineer")

    draft = request_draft("What do you want from your next job?", job=job)

    assert draft.text.startswith("I'm looking for a role as a software engineer where")


def test_years_in_matching_roles_are_stated_without_claiming_a_field():
    draft = request_draft("Describe your experience in software engineering")

    assert draft.text.startswith("I have six years of relevant experience")


def test_pay_grade_is_left_out_of_the_shared_occupation():
    applicant = build_applicant_with_titles("Software Engineer II", "Junior Developer")

    draft = request_draft("Why us?", applicant, replace(JOB, description=""))

    assert "my experience as a Software Engineer," in draft.text


@pytest.mark.parametrize("site_code", ["DOCKSIDE HQ", "HS", "Store 408", "#2210", "Larkfield"])
def test_site_code_is_left_out_of_the_job_title(site_code):
    job = replace(JOB, title=f"Backend Engineer {site_code}")

    assert "the Backend Engineer role" in request_draft("Why us?", job=job).text


def test_reason_for_a_career_change_is_left_to_the_user():
    job = JobContext("Pastry Chef", "Quill", "Bake bread.")

    assert request_draft("Why this role?", job=job) is NoDraftReason.NO_EVIDENCE


def test_fit_is_not_claimed_for_a_job_of_unknown_occupation():
    draft = request_draft("Why this role?", job=JobContext("Open application", "Quill", ""))

    assert draft.text.endswith("I'd like to bring that experience to this role at Quill.")
