from dataclasses import replace
from datetime import date

import pytest

from rolelane.ai import ranking
from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry


def suggest_roles(applicant):
    return ranking.suggest_roles(applicant, date(2027, 1, 15))


def create_applicant(current_title, earlier_title, education=()):
    work_items = (
        WorkEntry(earlier_title, start="2018", end="2022"),
        WorkEntry(current_title, start="2022", current=True),
    )
    return Applicant(work_items=work_items, education=education)


def test_current_role_comes_before_an_earlier_one():
    applicant = create_applicant("Senior UX Designer", "Graphic Designer")

    assert suggest_roles(applicant) == ["UX designer", "Graphic designer"]


def test_earlier_career_is_left_out():
    assert suggest_roles(create_applicant("Accountant", "Chef")) == ["Accountant"]


def test_earlier_entry_role_is_left_out():
    assert suggest_roles(create_applicant("RN", "Nursing Assistant")) == ["Registered nurse"]


def test_recent_degree_outranks_a_student_job():
    education = (EducationEntry(field="Computer Science", end="2026"),)

    assert suggest_roles(create_applicant("Barista", "Cashier", education)) == ["Software engineer"]


def test_title_outside_the_vocabulary_is_kept_without_its_level():
    assert suggest_roles(create_applicant("Senior Sommelier", "Sommelier")) == ["Sommelier"]


def test_resume_text_is_used_without_a_work_history():
    assert suggest_roles(Applicant(resume_text="Ada Quill\nElectrician\n")) == ["Electrician"]


@pytest.mark.parametrize(
    ("current_title", "earlier_title", "expected"),
    [
        ("RN", "LPN", "Registered nurse"),
        ("Attorney", "Paralegal", "Attorney"),
        ("Director of Marketing", "Marketing Specialist", "Marketing manager"),
    ],
)
def test_role_before_a_license_or_promotion_is_left_out(current_title, earlier_title, expected):
    assert suggest_roles(create_applicant(current_title, earlier_title)) == [expected]


@pytest.mark.parametrize(
    ("title", "summary", "expected"),
    [
        ("Assistant Manager", "Ran the sales floor of a $2M store", "Store manager"),
        ("General Manager", "Ran a 90-seat restaurant and its kitchen", "Restaurant manager"),
        ("Associate", "Took depositions in commercial litigation", "Attorney"),
        ("Project Manager", "Managed subcontractors and RFIs", "Construction project manager"),
    ],
)
def test_general_title_gets_its_role_from_the_work(title, summary, expected):
    applicant = Applicant(work_items=(WorkEntry(title, summary=summary),))

    assert suggest_roles(applicant)[0] == expected


@pytest.mark.parametrize(
    "title", ["Associate", "Senior Consultant", "Co-Founder", "Stay-at-Home Parent", "Career Break"]
)
def test_title_that_names_no_occupation_is_skipped(title):
    assert suggest_roles(create_applicant(title, "Accountant")) == ["Accountant"]


@pytest.mark.parametrize(
    ("introduction", "expected"),
    [
        ("Teacher transitioning into UX design.", "UX designer"),
        ("Aspiring data analyst with strong SQL.", "Data analyst"),
        ("Project Manager", "Teacher"),
        ("Teacher seeking to inspire the next generation.", "Teacher"),
    ],
)
def test_only_a_stated_career_change_outranks_the_latest_job(introduction, expected):
    applicant = replace(
        create_applicant("Teacher", "Teacher"), resume_text=f"Ada Quill\n{introduction}"
    )

    assert suggest_roles(applicant) == [expected]


def test_headline_outranks_the_latest_job_after_a_course_for_it():
    course = EducationEntry(field="Web Development", end="2026")
    applicant = replace(
        create_applicant("Chef", "Cook", (course,)),
        resume_text="Ada Quill\nFrontend developer with a background in restaurants.",
    )

    assert suggest_roles(applicant) == ["Frontend engineer"]


def test_internship_comes_before_the_roles_of_a_general_degree():
    degree = EducationEntry(field="Business Administration", end="2026")

    roles = suggest_roles(create_applicant("Cashier", "Marketing Intern", (degree,)))

    assert roles[0] == "Marketing specialist"


def test_nursing_student_is_no_nurse_until_licensed():
    degree = EducationEntry(field="Nursing", end="2029")

    assert suggest_roles(create_applicant("CNA", "CNA", (degree,))) == ["Nursing assistant"]


def test_degree_names_the_role_of_an_unlisted_title():
    degree = EducationEntry(field="Mechanical Engineering", end="2017")

    roles = suggest_roles(create_applicant("Valve Engineer", "Engineer", (degree,)))

    assert roles == ["Mechanical engineer", "Valve Engineer"]


@pytest.mark.parametrize(
    ("title", "end"), [("Cashier", "2023"), ("Sales development representative", "2026")]
)
def test_degree_does_not_outrank_a_settled_or_graduate_job(title, end):
    degree = EducationEntry(field="Psychology", end=end)

    assert suggest_roles(create_applicant(title, title, (degree,))) == [title]


def test_title_with_a_slash_names_both_roles():
    assert suggest_roles(create_applicant("Bartender / Waitress", "Chef"))[:2] == [
        "Bartender",
        "Server",
    ]
