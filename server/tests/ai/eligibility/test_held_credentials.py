from datetime import date

import pytest

from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry
from rolelane.ai.eligibility import find_held_credentials


def find_names(**values):
    return find_held_credentials(Applicant(**values), date(2027, 1, 15))


@pytest.mark.parametrize(
    ("resume_text", "expected"),
    [
        ("Dana Whitfield, BSN, RN", "RN license"),
        ("State Bar of Ohio, 2021", "bar admission"),
        ("Class A CDL", "Class B license"),
        ("Active Top Secret clearance", "security clearance"),
        ("French (basic), Spanish (native)", "Spanish"),
    ],
)
def test_resume_shows_a_credential(resume_text, expected):
    assert expected in find_names(resume_text=resume_text)


@pytest.mark.parametrize(
    "resume_text",
    [
        "CPA candidate",
        "CPA, expected June 2027",
        "Reported changes to the physician, RN or LPN",
        "Spanish (beginner)",
        "GCSEs in English, Maths and French",
        "Secret clearance (expired)",
    ],
)
def test_mention_shows_no_credential(resume_text):
    assert find_names(resume_text=resume_text) == set()


@pytest.mark.parametrize(("title", "expected"), [("Staff Nurse", True), ("Student Nurse", False)])
def test_qualified_work_in_a_regulated_role_shows_its_license(title, expected):
    assert ("RN license" in find_names(work_items=(WorkEntry(title),))) is expected


@pytest.mark.parametrize(("end", "expected"), [("2020", True), ("2027-05", True), ("2029", False)])
def test_degree_counts_from_the_year_it_ends(end, expected):
    names = find_names(education=(EducationEntry(degree="B.S.", end=end),))

    assert ("bachelor's degree" in names) is expected


def test_skill_of_the_profile_shows_a_credential():
    assert "driver's license" in find_names(skills=("Driver's license",))
