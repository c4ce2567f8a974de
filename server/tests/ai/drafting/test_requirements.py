from dataclasses import replace

import pytest

from rolelane.ai.drafting.grounding import GroundingFault, find_grounding_fault
from rolelane.ai.drafting.posting import Posting
from rolelane.ai.drafting.request import Draft, NoDraftReason
from tests.support.drafting import ENGINEER, JOB, build_applicant_with_lines, request_draft

INVOICE_DUTY = "Reduce errors in our invoice pipeline."
MENTORING_DUTY = "You'll mentor junior engineers."


def build_job(*sentences):
    return replace(JOB, description="\n".join(sentences))


@pytest.mark.parametrize(
    ("description", "expected_texts"),
    [
        ("- Maintain our cold rooms.", ["maintain your cold rooms"]),
        ("Prepares the weekly rota.", ["prepare the weekly rota"]),
        ("You will be responsible for training new bakers.", ["train new bakers"]),
        ("Inspect each delivery, including frozen goods.", ["inspect each delivery"]),
        (
            "Inspect each delivery.Greet every guest.",
            ["inspect each delivery", "greet every guest"],
        ),
        (
            "You'll train new bakers, and inspect each delivery.",
            ["train new bakers", "inspect each delivery"],
        ),
        ("5+ years of experience with deck ovens is a plus.", ["experience with deck ovens"]),
        ("Responsible for training new bakers, ensuring safety.", ["train new bakers"]),
        ("Join a friendly team.", []),
        ("Help us choose what you bake.", []),
        ("Build Your Future Here.", []),
        ("Inspect each delivery of fl", []),
    ],
)
def test_requirements_are_reworded_for_citation(description, expected_texts):
    requirements = Posting(build_job(description)).requirements

    assert [requirement.text for requirement in requirements] == expected_texts


@pytest.mark.parametrize("question", ["Why us?", "Why this role?", "Why you?", "Cover letter"])
def test_duty_is_followed_by_the_line_that_shows_it(question):
    draft = request_draft(question, job=build_job(MENTORING_DUTY))

    next_sentence = draft.text.partition("to mentor junior engineers. ")[2].partition(".")[0]
    assert next_sentence.endswith("I have mentored 3 junior engineers")


@pytest.mark.parametrize(
    ("sentence", "cited_word"),
    [
        ("Negotiate contracts with shipping lines.", "contracts"),
        ("Experience with Python and Rust.", "Rust"),
        ("Maintain services for the team.", "maintain"),
        ("Mentor warehouse drivers on winter road safety.", "drivers"),
    ],
)
def test_requirement_that_the_resume_does_not_show_is_not_cited(sentence, cited_word):
    assert cited_word not in request_draft("Cover letter", job=build_job(sentence)).text


@pytest.mark.parametrize("duty", ["work with Kubernetes clusters", "leverage Kubernetes clusters"])
def test_use_of_a_tool_is_not_given_as_motivation(duty):
    draft = request_draft("Why us?", job=build_job(f"You will {duty}."))

    assert duty not in draft.text.partition(". ")[0]


def test_supporting_work_is_no_evidence_for_a_leadership_duty():
    applicant = build_applicant_with_lines("Helped test the invoice pipeline")

    draft = request_draft("Cover letter", applicant, build_job("You'll own our invoice pipeline."))

    assert "own your invoice pipeline" not in draft.text


def test_second_question_of_a_form_cites_another_duty():
    job = build_job(INVOICE_DUTY, MENTORING_DUTY)
    first = request_draft("Why us? (2 sentences)", job=job)

    second = request_draft("Why this role?", job=job, other_drafts=(first.text,))

    assert "to mentor junior engineers" in first.text
    assert "the chance to reduce errors in your invoice pipeline" in second.text


def test_duty_restated_as_the_applicants_own_work_is_rejected():
    posting = Posting(build_job("Maintain 40 freight services."))
    draft = Draft("I maintain 40 freight services.", ("Mentored 3 junior engineers",))

    assert find_grounding_fault(draft, ENGINEER, posting) is GroundingFault.NUMBER


def test_question_about_a_part_of_the_job_needs_a_matching_duty():
    assert request_draft("Which part of this job excites you?") is NoDraftReason.NO_EVIDENCE
