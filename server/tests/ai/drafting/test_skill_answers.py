from dataclasses import replace

import pytest

from tests.support.drafting import (
    COMMON_QUESTIONS,
    CURRENT_ROLE,
    EARLIER_ROLE,
    build_applicant,
    build_applicant_with_lines,
    request_draft,
)


@pytest.mark.parametrize("question", COMMON_QUESTIONS)
def test_skill_from_one_internship_is_not_offered(question):
    internship = replace(EARLIER_ROLE, title="Software Intern", summary="Fixed Rust warnings")
    applicant = build_applicant(work_items=(CURRENT_ROLE, internship), skills=("Rust", "Python"))

    assert "Rust" not in request_draft(question, applicant).text


def test_skill_from_a_course_is_not_listed():
    line = "Attended a Git and Rust course"
    applicant = build_applicant_with_lines("Built 3 Python and Kubernetes tools", line)

    draft = request_draft("What is your tech stack?", applicant)

    assert draft.text.startswith("I work with Python and Kubernetes.")


def test_strengths_of_a_resume_without_skills_are_its_kinds_of_work():
    applicant = build_applicant_with_lines("Cut latency by 30%", "Built 4 payment services")

    draft = request_draft("What are your strengths?", applicant)

    opening = draft.text.partition(". ")[0]
    assert "performance optimization" in opening
    assert "payment systems" in opening


def test_spoken_language_is_no_tool():
    applicant = build_applicant(skills=("Python", "Icelandic"))

    assert "Icelandic" not in request_draft("What is your tech stack?", applicant).text


def test_brand_in_a_listed_skill_keeps_its_capital():
    applicant = build_applicant(skills=("Quill POS", "Python"))

    assert "Quill POS" in request_draft("What is your tech stack?", applicant).text


def test_ai_use_names_the_listed_tools():
    applicant = build_applicant(skills=("Python", "GitHub Copilot"))

    assert (
        request_draft("Which AI tools do you use?", applicant).text == "I work with GitHub Copilot."
    )


def test_item_that_lists_two_skills_names_each_once():
    applicant = build_applicant(skills=("Python/Kubernetes",))

    draft = request_draft("What is your tech stack?", applicant)

    assert draft.text.startswith("I work with Python, Kubernetes and React.")


def test_only_programming_languages_answer_a_question_about_them():
    applicant = build_applicant(skills=("Python", "Kubernetes", "Go", "Spanish"))

    draft = request_draft("Which programming languages do you use?", applicant)

    assert draft.text.startswith("I work with Python and Go.")
