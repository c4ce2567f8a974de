from dataclasses import replace

import pytest

from rolelane.ai.drafting.grammar.sentences import split_sentences
from rolelane.ai.drafting.grounding import GroundingFault, find_grounding_fault
from rolelane.ai.drafting.postings.posting import Posting
from rolelane.ai.drafting.request import Draft, NoDraftReason
from tests.support.drafting import (
    ENGINEER,
    build_applicant_with_lines,
    build_job,
    request_draft,
)

MISSION = "Our mission is to move freight by rail."
INVOICE_DUTY = "Reduce errors in our invoice pipeline."
CLOUD_DUTY = "You'll scale our cloud clusters."
MENTORING_DUTY = "You'll mentor junior engineers."


def test_why_company_names_the_employers_work_then_a_duty_then_a_line():
    draft = request_draft("Why us?", job=build_job(MISSION, CLOUD_DUTY))

    first, second, third, *_ = split_sentences(draft.text)
    assert first.endswith("Halden Freight is your mission to move freight by rail.")
    assert second.endswith("to scale your cloud clusters.")
    assert third.endswith("at Tidewater Labs, where I migrated 12 services to Kubernetes.")


def test_cited_sentence_of_the_posting_is_shown_as_evidence():
    draft = request_draft("Why us?", job=build_job(MISSION, CLOUD_DUTY))

    assert draft.evidence[:2] == (f"Job posting: {MISSION}", f"Job posting: {CLOUD_DUTY}")


@pytest.mark.parametrize("question", ["Why this role?", "Why you?", "Cover letter"])
def test_duty_is_followed_by_the_line_that_shows_it(question):
    draft = request_draft(question, job=build_job(CLOUD_DUTY))

    next_sentence = draft.text.partition("to scale your cloud clusters. ")[2].partition(".")[0]
    assert next_sentence.endswith("I migrated 12 services to Kubernetes")


@pytest.mark.parametrize(
    "sentence",
    [
        "Negotiate contracts with shipping lines.",
        "Deploy Rust services to our cloud.",
        "Maintain services for the team.",
        "Write firmware that reports to the cloud.",
    ],
)
def test_duty_that_the_resume_does_not_show_is_not_claimed(sentence):
    assert "someone to" not in request_draft("Why you?", job=build_job(sentence)).text


def test_supporting_work_is_no_evidence_for_a_leadership_duty():
    applicant = build_applicant_with_lines("Helped test the invoice pipeline")

    draft = request_draft("Why you?", applicant, build_job("You'll own our invoice pipeline."))

    assert "own your invoice pipeline" not in draft.text


def test_junior_title_is_no_evidence_of_mentoring():
    applicant = build_applicant_with_lines("Built 9 stock reports", title="Junior Developer")

    assert "mentor" not in request_draft("Why you?", applicant, build_job(MENTORING_DUTY)).text


def test_assisting_residents_is_a_main_duty():
    applicant = build_applicant_with_lines("Helped residents wash each day", title="Care Assistant")
    job = replace(build_job("Assist residents with bathing."), title="Care Assistant")

    assert "to assist residents with bathing" in request_draft("Why us?", applicant, job).text


def test_duty_is_paired_by_its_subject_and_not_by_the_occupation():
    lines = ("Created a component library used by 5 teams", "Cut load time from 4s to 1s")
    applicant = build_applicant_with_lines(*lines, title="Frontend Engineer")
    job = replace(build_job("Optimize our website performance."), title="Frontend Engineer")

    assert "where I cut load time" in request_draft("Why this role?", applicant, job).text


@pytest.mark.parametrize(
    ("properties", "expected_sentence"),
    [
        ({"skills": ("Bilingual Polish/English",)}, "I also speak Polish."),
        ({"resume_text": "Noor Halvorsen, PMP"}, "I also hold the PMP credential."),
    ],
)
def test_language_or_credential_that_the_posting_asks_for_is_named(properties, expected_sentence):
    job = build_job("Polish, English and a PMP are required.")

    assert expected_sentence in request_draft("Why you?", replace(ENGINEER, **properties), job).text


@pytest.mark.parametrize("skill", ["Polish (basic)", "PMP candidate"])
def test_incomplete_language_or_credential_is_not_claimed(skill):
    job = build_job("Polish and a PMP are required.")

    draft = request_draft("Why you?", replace(ENGINEER, skills=(skill,)), job)

    assert skill.split()[0] not in draft.text


def test_duty_without_a_line_is_not_quoted_as_a_reason():
    job = build_job("You'll design our freight routing rules.")

    assert "routing" not in request_draft("Why this role?", job=job).text


def test_duty_with_a_vendor_that_the_resume_lacks_is_not_quoted():
    job = build_job("You'll scale our Contoso cloud clusters.")

    assert "Contoso" not in request_draft("Why you?", job=job).text


def test_main_areas_of_the_duties_are_a_reason_but_no_claim():
    job = build_job(
        "Responsibilities",
        "Design our firewall rules.",
        "Redesign our DNS zones.",
        "Build firmware for our scanners.",
        "Port our bootloader to new boards.",
    )

    first_sentence = split_sentences(request_draft("Why this role?", job=job).text)[0]

    assert first_sentence.endswith("to focus on networking and embedded software.")


def test_shared_occupation_alone_is_stated_as_a_goal():
    first_sentence = split_sentences(request_draft("Why us?", job=build_job()).text)[0]

    assert "as a software engineer, and " in first_sentence
    assert "because" not in first_sentence


def test_answer_without_a_cited_duty_names_the_core_duty():
    lines = ("Maintain the order service for 9 warehouses", "Cut errors by 40%", "Cut costs by 9%")

    draft = request_draft("Why you?", build_applicant_with_lines(*lines), build_job())

    assert "I maintain the order service" in draft.text


def test_line_that_is_true_of_any_developer_is_no_story():
    applicant = build_applicant_with_lines("Developed clean and scalable code for Python services")

    assert (
        request_draft("Tell us about something you built", applicant) is NoDraftReason.NO_EVIDENCE
    )


def test_question_about_tools_includes_office_software():
    applicant = replace(
        build_applicant_with_lines("Booked travel for 4 executives"), skills=("Outlook", "Concur")
    )

    draft = request_draft("What tools do you use most often?", applicant)

    assert draft.text.startswith("I work with Concur and Outlook. In my current role")


def test_duty_of_any_job_is_not_the_first_reason():
    draft = request_draft("Why this role?", job=build_job(MENTORING_DUTY, CLOUD_DUTY))

    assert split_sentences(draft.text)[0].endswith("to scale your cloud clusters.")


def test_second_question_of_a_form_cites_another_duty():
    job = build_job(INVOICE_DUTY, CLOUD_DUTY)
    first = request_draft("Why us? (2 sentences)", job=job)

    second = request_draft("Why this role?", job=job, other_drafts=(first.text,))

    assert second.evidence[0].startswith("Job posting: ")
    assert first.evidence[0] not in second.evidence


def test_cover_letter_cites_the_employer():
    draft = request_draft("Cover letter", job=build_job(MISSION, CLOUD_DUTY))

    assert "your mission to move freight by rail." in draft.text


@pytest.mark.parametrize(
    "question",
    [
        "What excites you about our mission?",
        "What specifically about Halden Freight appeals to you?",
        "Why do you want to join us rather than a competitor?",
        "Which part of this job excites you?",
    ],
)
def test_pointed_question_is_drafted_only_if_the_posting_answers_it(question):
    assert isinstance(request_draft(question, job=build_job(MISSION, CLOUD_DUTY)), Draft)
    assert request_draft(question, job=build_job()) is NoDraftReason.NO_EVIDENCE


def test_early_impact_names_one_kind_of_work():
    draft = request_draft(
        "How could you make an impact in your first month?", job=build_job(CLOUD_DUTY)
    )

    assert " in cloud infrastructure, because" in split_sentences(draft.text)[0]


def test_duty_restated_as_the_applicants_own_work_is_rejected():
    posting = Posting(build_job("Manage 40 freight services."))
    draft = Draft("I manage 40 freight services.", posting.duties[0].evidence)

    assert find_grounding_fault(draft, ENGINEER, posting) is GroundingFault.NUMBER
