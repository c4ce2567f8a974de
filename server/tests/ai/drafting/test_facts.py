from dataclasses import replace

import pytest

from rolelane.ai.applicant import EducationEntry, WorkEntry
from rolelane.ai.drafting.facts.options import choose_duration_option
from rolelane.ai.drafting.request import NoDraftReason
from rolelane.ai.experience import count_experience_months
from tests.support.drafting import (
    DEGREE,
    TODAY,
    build_applicant,
    build_applicant_with_lines,
    request_draft,
)

YES_NO = ("Yes", "No")
HIGHEST_DEGREE_QUESTION = "Highest degree earned"
DEGREE_OPTIONS = ("High school", "Some college", "Bachelor's degree", "MBA", "Master's degree")


@pytest.mark.parametrize(
    ("work_items", "expected_months"),
    [
        ([WorkEntry(start="2020-01", end="2020-12")], 12),
        (
            [WorkEntry(start="2020-01", end="2021-12"), WorkEntry(start="2021-01", end="2022-06")],
            30,
        ),
        (
            [WorkEntry(start="2018-01", end="2018-06"), WorkEntry(start="2022-01", end="2022-06")],
            12,
        ),
        ([WorkEntry(start="2019", end="2022")], 36),
        ([WorkEntry(start="2026-01", current=True)], 6),
        ([WorkEntry(start="2026-01", end="2030-01")], 6),
        ([WorkEntry(start="2019-01"), WorkEntry(end="2020-01")], 0),
    ],
)
def test_each_worked_month_counts_once(work_items, expected_months):
    assert count_experience_months(work_items, TODAY) == expected_months


@pytest.mark.parametrize(
    ("question", "expected_text"),
    [
        ("How many years have you used Python?", "6"),
        ("years of experience with react", "3"),
        ("How many years have you used Rust or React?", "3"),
        ("How many years have you worked in software development?", "6"),
        ("Overall years of work experience", "6"),
        ("How long have you worked with React?", "3 years"),
    ],
)
def test_years_come_from_the_roles_that_show_the_subject(question, expected_text):
    assert request_draft(question).text == expected_text


@pytest.mark.parametrize("subject", ["Rust", "React Native", "Terraform", "Python in robotics"])
def test_years_without_a_dated_role_are_left_to_the_user(subject):
    assert request_draft(f"How many years have you used {subject}?") is NoDraftReason.NO_EVIDENCE


@pytest.mark.parametrize(
    "line",
    [
        "Attended a two-day Docker workshop",
        "Migrated 12 services to Docker",
        "Introduced Docker to the team",
        "Rebuilt the Docker images in 2026",
        "Wrote shell scripts and some Docker",
        "Built a Docker plugin at a hackathon",
    ],
)
def test_skill_used_for_part_of_a_role_gives_no_years(line):
    applicant = build_applicant_with_lines(line)

    assert request_draft("Years of Docker experience", applicant) is NoDraftReason.NO_EVIDENCE


def test_skill_of_a_migrated_system_counts_for_the_whole_role():
    applicant = build_applicant_with_lines("Moved the Java services to Docker")

    assert request_draft("Years of Java experience", applicant).text == "3"


def test_training_is_no_experience():
    applicant = build_applicant_with_lines("Attended a two-day Docker workshop")

    result = request_draft("Do you have experience with Docker?", applicant, options=YES_NO)

    assert result is NoDraftReason.NO_EVIDENCE


def test_one_ordinary_word_in_a_line_gives_no_years():
    applicant = build_applicant_with_lines("Built marketing pages")

    assert request_draft("Years of marketing experience", applicant) is NoDraftReason.NO_EVIDENCE


@pytest.mark.parametrize(("skill", "expected_text"), [("Python", "8"), ("Terraform", "2")])
def test_years_stated_in_the_summary_apply_to_their_own_skill(skill, expected_text):
    summary = "Summary\nEngineer with eight years of Python, including 2 years of Terraform."
    applicant = build_applicant(resume_text=summary)

    assert request_draft(f"How many years have you used {skill}?", applicant).text == expected_text


@pytest.mark.parametrize(
    ("month_count", "options", "expected_option"),
    [
        (47, ["0-1", "2-3", "4+"], "2-3"),
        (66, ["2 to 5 years", "5+ years"], "5+ years"),
        (60, ["3-5 years", "More than 5 years"], "3-5 years"),
        (8, ["None", "Under a year", "1-2 years"], "Under a year"),
        (8, ["0-6 months", "6 months - 1 year"], "6 months - 1 year"),
        (30, ["One", "Two", "Three"], "Two"),
        (30, ["5-9 years", "10+ years"], None),
    ],
)
def test_duration_maps_to_the_option_that_contains_it(month_count, options, expected_option):
    assert choose_duration_option(month_count, options) == expected_option


@pytest.mark.parametrize(
    "question",
    [
        "Do you have at least five years of Python experience?",
        "3+ years of experience with React",
        "Do you have experience with Terraform?",
        "Do you hold a bachelor's degree or higher?",
        "Do you have a degree in mathematics or computer science?",
    ],
)
def test_proven_fact_is_answered_yes(question):
    assert request_draft(question, options=YES_NO).text == "Yes"


@pytest.mark.parametrize(
    "question",
    [
        "Do you have at least 7 years of Python experience?",
        "Do you have more than 3 years of React experience?",
        "Do you have less than 2 years of Python experience?",
        "Do you have experience with Rust?",
        "Do you have experience with Python and Rust?",
        "Do you have expert knowledge of Python?",
        "Do you have experience teaching Rust or Python?",
        "Do you hold a master's degree?",
        "Do you hold a bachelor's degree in nursing?",
    ],
)
def test_unproven_fact_is_never_answered(question):
    assert isinstance(request_draft(question, options=YES_NO), NoDraftReason)


def test_qualified_yes_is_not_chosen():
    result = request_draft("Do you have experience with Python?", options=("Yes, daily", "No"))

    assert result is NoDraftReason.NO_MATCHING_OPTION


@pytest.mark.parametrize(
    ("degree", "end", "expected_option"),
    [
        ("M.Sc.", "2022", "Master's degree"),
        ("M.Ed.", "2022", "Master's degree"),
        ("MBA", "2022", "MBA"),
        ("MSc", "2027", "Bachelor's degree"),
    ],
)
def test_highest_completed_degree_maps_to_its_option(degree, end, expected_option):
    applicant = build_applicant(education=(DEGREE, replace(DEGREE, degree=degree, end=end)))

    draft = request_draft(HIGHEST_DEGREE_QUESTION, applicant, options=DEGREE_OPTIONS)

    assert draft.text == expected_option


def test_later_degree_of_unknown_level_leaves_the_highest_to_the_user():
    applicant = build_applicant(education=(DEGREE, EducationEntry(degree="Magister", end="2023")))

    assert request_draft(HIGHEST_DEGREE_QUESTION, applicant) is NoDraftReason.NO_EVIDENCE


def test_open_question_with_options_gets_no_prose():
    assert request_draft("Why us?", options=("Pay", "Team")) is NoDraftReason.NO_MATCHING_OPTION


def test_subject_in_an_earlier_sentence_limits_the_years():
    assert request_draft("Have you used Rust? How many years?") is NoDraftReason.NO_EVIDENCE
