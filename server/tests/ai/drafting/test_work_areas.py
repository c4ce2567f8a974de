from dataclasses import replace

import pytest

from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.work_areas import find_work_areas, join_areas, load_area_groups
from rolelane.ai.vocabulary.roles import load_roles
from tests.support.drafting import (
    build_applicant_with_lines,
    build_job,
    request_draft,
)


def test_routine_line_is_no_evidence_of_a_work_area():
    applicant = build_applicant_with_lines("Followed the cloud release checklist")

    assert "cloud infrastructure" not in request_draft("Why us?", applicant).text


def test_area_that_repeats_the_applicants_own_title_is_no_reason():
    applicant = build_applicant_with_lines("Cut time to fill by 9 days", title="Recruiter")
    job = replace(build_job("Experience with interviews is required."), title="Recruiter")

    assert "in recruiting" not in request_draft("Why you?", applicant, job).text


def test_result_of_a_line_is_no_area_of_experience():
    applicant = build_applicant_with_lines("Wrote a guide that shortened staff training by a week")

    draft = request_draft("What are your strengths?", replace(applicant, skills=("Python", "SQL")))

    assert "in staff training" not in draft.text


def test_area_of_any_job_is_not_the_reason_for_a_fit():
    applicant = build_applicant_with_lines("Built 9 stock reports", "Mentored 3 junior developers")

    draft = request_draft("Why you?", applicant, build_job("Experience as a mentor is required."))

    assert "in mentoring" not in draft.text


def test_area_of_a_head_noun_precedes_that_of_its_modifier():
    assert find_work_areas("Wrote payment unit tests", {"software"})[0] == "automated testing"


def test_adjective_is_no_cue_of_a_work_area():
    assert find_work_areas("Serve family-style meals", {"education"}) == []


def test_areas_with_the_same_last_word_share_it():
    assert join_areas(["API development", "backend development"]) == "API and backend development"


@pytest.mark.parametrize(
    ("family", "expected_areas"),
    [("nursing", ["patient assessment"]), ("education", ["student assessment"]), ("sales", [])],
)
def test_work_area_of_a_word_depends_on_the_occupation(family, expected_areas):
    assert find_work_areas("Completed 30 assessments", {family}) == expected_areas


def test_budget_in_an_office_role_is_no_budgeting():
    assert find_work_areas("Ran a conference under budget", {"office"}) == ["event planning"]


def test_every_family_that_drafting_names_is_in_the_vocabulary():
    families = get_words("technical_families").union(
        *(group.families for group in load_area_groups())
    )

    assert families <= {role.family for role in load_roles().values()}
