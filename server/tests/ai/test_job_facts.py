import pytest

from rolelane.ai.job_facts import (
    derive_level,
    derive_work_location,
    find_required_years,
    split_boilerplate,
)
from rolelane.ai.levels import find_title_level
from rolelane.ai.places import Place
from rolelane.ai.vocabulary import find_roles


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Design Intern", "intern"),
        ("Graphic Designer I", "junior"),
        ("Associate UX Designer", "junior"),
        ("Engineer II", "mid"),
        ("Sr. Accountant", "senior"),
        ("Staff Software Engineer", "lead"),
        ("Vice President, Sales", "executive"),
        ("Staff Nurse", None),
        ("Associate Professor", None),
        ("Account Executive", None),
        ("Assistant to the CEO", None),
        ("Cook, Senior Living", None),
        ("Lead Generation Specialist", None),
    ],
)
def test_find_title_level(title, expected):
    assert find_title_level(title) == expected


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("3+ years of product design", 3),
        ("You bring 2-4 years of experience.", 2),
        ("Experience: five (5) years in a clinic", 5),
        ("You must be 15 years old; no experience needed", None),
        ("We have 12 years of experience in freight", None),
        ("A 4 year degree", None),
    ],
)
def test_find_required_years(description, expected):
    assert find_required_years(description) == expected


@pytest.mark.parametrize(
    ("title", "stated_level", "required_years", "expected"),
    [
        ("Senior Accountant", "mid", None, "mid"),
        ("Senior Accountant", "Entry level", None, "senior"),
        ("Accountant", "Entry level", 6, "senior"),
        ("Accountant", "Entry level", None, "junior"),
        ("Store Manager", "", 2, "lead"),
        ("Senior Engineering Manager", "", None, "lead"),
        ("Payroll Manager", "", 3, "lead"),
        ("Cashier", "", None, "junior"),
        ("Accountant", "", None, None),
    ],
)
def test_level_follows_the_strongest_evidence(title, stated_level, required_years, expected):
    assert derive_level(title, find_roles(title), stated_level, required_years) == expected


@pytest.mark.parametrize(
    ("title", "description", "stated_remote", "expected"),
    [
        ("Editor (Remote)", "", False, True),
        ("Editor", "This is a fully remote role.", False, True),
        ("Editor (Hybrid)", "", True, False),
        ("Editor (not remote)", "", False, False),
        ("Remote Sensing Analyst", "", False, False),
    ],
)
def test_remote_flag(title, description, stated_remote, expected):
    assert derive_work_location(title, "Austin, TX", description, stated_remote).remote is expected


def test_description_limits_the_scope_of_a_remote_job():
    location = derive_work_location("Editor", "Remote", "You must be based in Canada.", True)

    assert location.places == [Place(country="CA")]


def test_us_benefits_limit_a_remote_job_that_names_no_country():
    location = derive_work_location("Editor", "Remote", "We match your 401(k).", True)

    assert location.places == [Place(country="US")]


def test_benefits_are_separated_from_the_work():
    description = "## Duties\n- Run payroll\n## Benefits\n- Free childcare\n## Skills\n- Excel"

    _, boilerplate = split_boilerplate(description)

    assert boilerplate == "## Benefits\n- Free childcare"
