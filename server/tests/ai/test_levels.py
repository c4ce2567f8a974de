import pytest

from rolelane.ai.levels import derive_level, find_title_level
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
        ("Support Analyst 2", "mid"),
        ("Assistant Buyer", "junior"),
        ("Senior Care Assistant", "senior"),
        ("Associate Director, Finance", "lead"),
        ("Staff Nurse - Band 5", "junior"),
        ("Senior Staff Nurse (Band 6)", "mid"),
        ("Band 8a Clinical Psychologist", "lead"),
        ("Executive Assistant, CEO", None),
        ("Lead Teacher", None),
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
    ("title", "stated_level", "required_years", "expected"),
    [
        ("Senior Accountant", "mid", None, "mid"),
        ("Senior Accountant", "Entry level", None, "senior"),
        ("Accountant", "Entry level", 6, "senior"),
        ("Accountant", "Entry level", None, "junior"),
        ("Store Manager", "", 2, "lead"),
        ("Senior Engineering Manager", "", None, "lead"),
        ("Payroll Manager", "", 3, "lead"),
        ("Assistant Store Manager", "", 1, "senior"),
        ("Assistant Manager", "Entry level", None, "senior"),
        ("Restaurant Supervisor", "", None, "senior"),
        ("Paralegal", "", 7, "mid"),
        ("Marketing Coordinator", "", None, "junior"),
        ("Staff Accountant", "", None, "mid"),
        ("Founding Designer", "", None, "senior"),
        ("Night Nurse Unit Manager", "", None, "lead"),
        ("Lead Cook", "", None, "senior"),
        ("Renewal Manager", "Entry level", None, "mid"),
        ("Account Executive", "Entry level", 2, "mid"),
        ("Staff Nurse", "", None, "mid"),
        ("Science Teacher", "Executive", None, "mid"),
        ("Cashier", "", None, "junior"),
        ("Accountant", "", None, None),
    ],
)
def test_level_follows_the_strongest_evidence(title, stated_level, required_years, expected):
    assert derive_level(title, find_roles(title), stated_level, required_years) == expected
