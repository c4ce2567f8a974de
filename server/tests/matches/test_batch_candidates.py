from dataclasses import replace

import pytest

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.ai.ranking.applicant_facts import derive_applicant_facts
from rolelane.database import get_current_time
from tests.matches.batch_helpers import (
    DESIGNER,
    NURSE,
    create_mid_level_job,
    find_candidates,
    find_jobs,
    find_selected_titles,
)
from tests.support.jobs import create_job


@pytest.mark.parametrize(
    ("overrides", "note"),
    [
        ({"level": ""}, "Level not stated"),
        ({"location": ""}, "Location not stated"),
        ({"location": "Remote"}, "Doesn't say which countries it hires in"),
        ({"location": "Remote in Ohio"}, "Remote, but may require living in another region"),
        ({"location": "Ohio", "remote": True}, "Remote, but may require living in another region"),
    ],
)
def test_job_with_an_underivable_fact_starts_unticked(user, overrides, note):
    create_mid_level_job(**overrides)

    (candidate,) = find_candidates(user).items

    assert (candidate.selected, candidate.note) == (False, note)


@pytest.mark.parametrize(
    ("role", "title"),
    [
        ("Warehouse associate", "Warehouse Security Liaison"),
        ("Product manager", "Product Launch Manager"),
        ("Data scientist", "Data Science Instructor"),
        ("Owner", "Product Owner"),
        ("Manager", "Aquarium Manager"),
        ("Oncology nurse", "School Nurse"),
        ("Design Engineer", "Electrical Design Engineer"),
        ("Software engineer", "COBOL Programmer"),
    ],
)
def test_job_whose_role_is_uncertain_starts_unticked(user, role, title):
    create_mid_level_job(title=title, description="Refers patients to oncology.")

    (candidate,) = find_candidates(user, roles=[role]).items

    assert not candidate.selected


def test_specialty_that_a_preferred_role_names_starts_ticked(user):
    create_mid_level_job(title="Java Developer")

    assert find_selected_titles(user, roles=["Java developer"]) == ["Java Developer"]


@pytest.mark.parametrize(
    ("role", "title", "qualifier"),
    [
        ("Registered nurse", "RN - Cath Lab - Nights", "cardiology"),
        ("Teacher", "Music Teacher", "music"),
        ("Accountant", "Tax Accountant", "tax"),
        ("Marketing manager", "Social Media Marketing Manager", "Social Media"),
        ("Product designer", "Product Designer, Robotics", "Robotics"),
    ],
)
def test_qualifier_that_the_applicant_lacks_starts_unticked(user, role, title, qualifier):
    create_mid_level_job(title=title)
    applicant = replace(DESIGNER, work_items=(WorkEntry(role),))

    (candidate,) = find_candidates(user, applicant=applicant, roles=[role]).items

    assert candidate.note == f"Your profile doesn't mention “{qualifier}”"


@pytest.mark.parametrize(
    "title",
    [
        "Staff Nurse (RN) II",
        "RN - Full Time Nights, 7p-7a",
        "Registered Nurse - $10,000 Sign-On Bonus",
        "Registered Nurse - East Oakland",
        "Registered Nurse - Jack London Square",
        "Registered Nurse (San Leandro)",
        "Now Hiring: Registered Nurse at Halden",
    ],
)
def test_hours_pay_and_workplace_in_a_title_do_not_untick(user, title):
    create_mid_level_job(title=title)

    assert find_selected_titles(user, applicant=NURSE, roles=["Registered nurse"]) == [title]


@pytest.mark.parametrize(
    ("role", "title", "location", "is_ticked"),
    [
        ("Account executive", "Account Executive - Oakland", "US", True),
        ("Account executive", "Account Executive (West)", "US", True),
        ("Account executive", "Account Executive", "Boston, MA", True),
        ("Account executive", "Account Executive - Denver", "US", False),
        ("Account executive", "Account Executive, New York/Boston", "US", False),
        ("Account executive", "Account Executive (Southeast)", "US", False),
        ("Territory manager", "Territory Manager", "Boston, MA", False),
        ("Receptionist", "Receptionist - Greater Boston Only", "US", False),
        ("Executive assistant", "Executive Assistant (Remote, Midwest)", "US", False),
    ],
)
def test_territory_of_a_remote_job_must_be_the_applicants(user, role, title, location, is_ticked):
    create_mid_level_job(title=title, location=location, remote=True)

    (candidate,) = find_candidates(user, roles=[role]).items

    assert candidate.selected is is_ticked


def test_broad_role_does_not_tick_a_sibling_of_the_applicants_role(user):
    for title in ("Software Engineer", "Front-End Engineer", "Full-Stack Engineer"):
        create_mid_level_job(title=title, description="We use Python and AWS.")
    work_item = WorkEntry("Backend Engineer", summary="Python and AWS services for the front end")
    applicant = replace(DESIGNER, work_items=(work_item,))
    roles = derive_applicant_facts(applicant, get_current_time().date()).default_roles

    assert find_selected_titles(user, applicant=applicant, roles=roles) == ["Software Engineer"]


def test_role_shows_the_skill_that_it_is_named_after(user):
    title = "Technical Project Manager"
    create_mid_level_job(title=title, description="Project management, budgeting, SAP and payroll")
    applicant = replace(DESIGNER, work_items=(WorkEntry(title, summary="Agile, Jira and Scrum"),))

    assert find_selected_titles(user, applicant=applicant, roles=[title]) == [title]


@pytest.mark.parametrize(
    ("description", "expected"),
    [("Salesforce", "May be outside your industry"), ("Salesforce, upselling, negotiation", None)],
)
def test_sales_job_of_an_unknown_market_needs_shared_skills(user, description, expected):
    create_mid_level_job(title="Account Manager", company="Alder", description=description)
    summary = "Freight and logistics accounts: Salesforce, upselling and negotiation"
    work_item = WorkEntry("Account Manager", start="2020", end="2024", summary=summary)
    applicant = replace(DESIGNER, work_items=(work_item,))

    (candidate,) = find_candidates(user, applicant=applicant, roles=["Account manager"]).items

    assert candidate.note == expected


def test_market_of_the_work_history_shows_a_qualifier(user):
    create_mid_level_job(title="IT Business Analyst")
    work_item = WorkEntry("Business Analyst", summary="UAT, SQL and Jira")

    titles = find_selected_titles(
        user, applicant=replace(DESIGNER, work_items=(work_item,)), roles=["Business analyst"]
    )

    assert titles == ["IT Business Analyst"]


def test_one_word_of_a_short_resume_shows_the_market_to_tick(user):
    for company, description in (("Code", "SaaS, cloud software"), ("Ship", "LTL freight fleet")):
        create_mid_level_job(title="Account Executive", company=company, description=description)
    work_item = WorkEntry("Account Executive", start="2020", end="2024", summary="Sold SaaS")
    applicant = replace(DESIGNER, work_items=(work_item,))

    items = find_candidates(user, applicant=applicant, roles=["Account executive"]).items

    assert [item.job.company for item in items if item.selected] == ["Code"]


def test_applicants_own_title_starts_ticked_without_a_shared_skill(user):
    create_mid_level_job(title="Accountant", description="QuickBooks, payroll, SAP and budgeting")
    work_item = WorkEntry("Accountant", summary="NetSuite, GAAP, Excel and Tableau")
    applicant = replace(DESIGNER, work_items=(work_item,))

    assert find_selected_titles(user, applicant=applicant, roles=["Accountant"]) == ["Accountant"]


def test_care_assistant_is_ticked_for_support_work(user):
    create_mid_level_job(title="Support Worker")
    applicant = replace(DESIGNER, work_items=(WorkEntry("Care Assistant"),))

    titles = find_selected_titles(user, applicant=applicant, roles=["Caregiver"])

    assert titles == ["Support Worker"]


@pytest.mark.parametrize(
    ("role", "title", "is_ticked"),
    [
        ("Registered nurse", "Nurse - Apheresis", False),
        ("Accountant", "Royalties Accountant", False),
        ("Accountant", "Accountant, Northstar Team", True),
        ("Accountant", "Staff Accountant Specalist", True),
        ("Product designer", "Product Designer, Discovery", True),
        ("Account executive", "Enterprise Account Executive", True),
        ("Security guard", "Hotel Security Guard", True),
        ("Security guard", "Female Security Guard", False),
        ("Security guard", "Security Guard (Male/Female)", True),
    ],
)
def test_unknown_qualifier_unticks_only_where_it_may_be_a_specialty(user, role, title, is_ticked):
    create_mid_level_job(title=title)
    applicant = replace(DESIGNER, work_items=(WorkEntry(role),))

    (candidate,) = find_candidates(user, applicant=applicant, roles=[role]).items

    assert candidate.selected is is_ticked


def test_resume_must_show_every_qualifier_of_a_ticked_title(user):
    create_mid_level_job(title="Critical Care Nurse")
    create_mid_level_job(title="Pediatric Critical Care Nurse")
    applicant = replace(NURSE, resume_text="Three years in an adult ICU")

    titles = find_selected_titles(user, applicant=applicant, roles=["Registered nurse"])

    assert titles == ["Critical Care Nurse"]


@pytest.mark.parametrize(
    ("skills", "is_ticked"), [(("React", "Python"), True), (("React",), False)]
)
def test_skills_can_show_a_qualifier_without_its_words(user, skills, is_ticked):
    create_mid_level_job(title="Full-Stack Engineer", description="We build with React.")
    applicant = replace(DESIGNER, skills=skills, work_items=(WorkEntry("Software Engineer"),))

    (candidate,) = find_candidates(user, applicant=applicant, roles=["Software engineer"]).items

    assert candidate.selected is is_ticked


def test_qualifier_that_a_preferred_role_names_starts_ticked(user):
    create_mid_level_job(title="Oncology Nurse")

    titles = find_selected_titles(user, applicant=NURSE, roles=["Oncology nurse"])

    assert titles == ["Oncology Nurse"]


def test_unticked_job_does_not_take_the_place_of_a_ticked_one(user):
    create_mid_level_job(title="Product Designer, Tax", description="Figma")
    job = create_mid_level_job(description="Photoshop")

    assert find_jobs(user, limit=1) == [job]


def test_role_of_one_word_ticks_only_the_applicants_line_of_work(user):
    create_mid_level_job(title="Product Designer")
    create_mid_level_job(title="Interior Designer")

    assert find_selected_titles(user, roles=["Designer"]) == ["Product Designer"]


def test_without_preferred_levels_a_distant_level_starts_unticked(user):
    create_job(title="Junior Product Designer")
    create_job(title="Principal Product Designer")

    assert find_selected_titles(user, levels=[]) == ["Junior Product Designer"]


def test_without_any_location_nothing_starts_ticked(user):
    create_mid_level_job()

    assert find_selected_titles(user, applicant=Applicant(), locations=[]) == []
