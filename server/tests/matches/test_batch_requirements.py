from dataclasses import replace

import pytest

from rolelane.ai.applicant import WorkEntry
from tests.matches.batch_helpers import (
    DESIGNER,
    NURSE,
    create_mid_level_job,
    find_candidates,
    find_selected_titles,
)
from tests.support.jobs import create_job


def test_choosing_a_regulated_role_does_not_stand_in_for_its_license(user):
    create_mid_level_job(title="Registered Nurse")

    (candidate,) = find_candidates(user, roles=["Registered nurse"]).items

    assert candidate.note == "Required, but not in your profile: RN license"


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("Must be fluent in Spanish.", "Required, but not in your profile: Spanish"),
        ("Fluent Spanish preferred.", None),
        ("A valid driver's license", None),
        (
            "Our dialysis unit needs renal and dialysis skills.",
            "Your profile doesn't mention “dialysis”",
        ),
        ("6+ years of experience", "Asks for 6+ years of experience"),
        ("5+ years of experience", None),
    ],
)
def test_unmet_requirement_starts_unticked(user, description, expected):
    create_mid_level_job(title="Registered Nurse", description=description)

    (candidate,) = find_candidates(user, applicant=NURSE, roles=["Registered nurse"]).items

    assert candidate.note == expected


def test_license_of_another_state_starts_unticked(user):
    create_mid_level_job(title="Registered Nurse", location="Reno, NV")

    (candidate,) = find_candidates(user, applicant=NURSE, roles=["RN"], locations=[]).items

    assert candidate.note == "May require a license for Nevada"


def test_remote_job_with_driving_in_another_state_starts_unticked(user):
    create_mid_level_job(location="Houston, TX", remote=True, description="Valid driver's license")

    (candidate,) = find_candidates(user).items

    assert candidate.note == "Remote, but may involve driving in Texas"


def test_british_mental_health_nurse_is_not_ticked_for_a_general_ward(user):
    for title in ("Staff Nurse", "Staff Nurse (RMN)"):
        create_mid_level_job(title=title, location="Leeds, UK")
    applicant = replace(NURSE, city="Leeds", country="GB", resume_text="Ada Quill, RMN")

    titles = find_selected_titles(user, applicant=applicant, roles=["Nurse"], locations=[])

    assert titles == ["Staff Nurse (RMN)"]


@pytest.mark.parametrize(
    ("own_title", "title", "note"),
    [
        ("Recruiter", "Recruiting Coordinator", "Below your current level"),
        ("Property Manager", "Assistant Property Manager", "Below your current level"),
        ("Sous Chef", "Chef de Partie", "Below your current level"),
        ("Electrician", "Apprentice Electrician", "Meant for beginners"),
        ("Marketing Director", "Chief Marketing Officer", "Far from your current level"),
    ],
)
def test_other_rank_of_the_same_role_starts_unticked(user, own_title, title, note):
    create_job(title=title)
    applicant = replace(DESIGNER, work_items=(WorkEntry(own_title, start="2020", end="2024"),))

    (candidate,) = find_candidates(user, applicant=applicant, roles=[own_title], levels=[]).items

    assert candidate.note == note


def test_next_pay_grade_starts_unticked(user):
    create_job(title="Staff Nurse Band 6")
    work_item = WorkEntry("Staff Nurse (Band 5)", start="2020", end="2024")
    applicant = replace(NURSE, work_items=(work_item,))

    (candidate,) = find_candidates(user, applicant=applicant, roles=["Nurse"]).items

    assert candidate.note == "Above your current grade"


def test_level_that_the_user_adds_starts_ticked(user):
    create_job(title="Junior Product Designer")
    applicant = replace(DESIGNER, work_items=(WorkEntry("Senior Product Designer"),))

    titles = find_selected_titles(user, applicant=applicant, levels=["junior"])

    assert titles == ["Junior Product Designer"]


def test_years_in_another_career_do_not_count(user):
    create_mid_level_job(description="3+ years of experience")

    (candidate,) = find_candidates(user, applicant=NURSE).items

    assert candidate.note == "Asks for 3+ years of experience"
