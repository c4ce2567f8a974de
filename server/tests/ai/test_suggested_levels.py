from datetime import date

import pytest

from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry
from rolelane.ai.ranking.applicant_facts import derive_applicant_facts

TODAY = date(2027, 1, 15)


@pytest.mark.parametrize(
    ("title", "year_count", "expected"),
    [
        ("Financial Analyst", 1, ["junior"]),
        ("Financial Analyst", 3, ["mid"]),
        ("Account Executive", 6, ["mid", "senior"]),
        ("Senior Accountant", 6, ["senior"]),
        ("Staff Software Engineer", 10, ["senior", "lead"]),
        ("Staff Nurse", 12, ["junior", "mid"]),
        ("Lead Teacher", 4, ["junior", "mid"]),
        ("Assistant Store Manager", 3, ["senior", "lead"]),
        ("Tax Manager", 8, ["lead"]),
        ("Customer Service Representative II", 7, ["junior", "mid"]),
        ("Store Manager", 6, ["lead"]),
        ("Director of Marketing", 14, ["executive"]),
    ],
)
def test_target_levels_follow_the_title_and_years(title, year_count, expected):
    work_item = WorkEntry(title, start=f"{TODAY.year - year_count}-01", current=True)

    facts = derive_applicant_facts(Applicant(work_items=(work_item,)), TODAY)

    assert facts.target_levels == expected


@pytest.mark.parametrize(
    ("end", "expected"),
    [("2028-05", ["intern"]), ("2027-05", ["intern", "junior"]), ("2026-12", ["junior"])],
)
def test_internships_are_only_for_students(end, expected):
    applicant = Applicant(
        work_items=(WorkEntry("Marketing Intern", start="2026-06", end="2026-08"),),
        education=(EducationEntry(field="Marketing", end=end),),
    )

    assert derive_applicant_facts(applicant, TODAY).target_levels == expected


def test_years_in_an_earlier_career_do_not_raise_the_level():
    work_items = (
        WorkEntry("Customer Success Manager", start="2026-01", current=True),
        WorkEntry("Teacher", start="2015-01", end="2025-12"),
    )

    assert derive_applicant_facts(Applicant(work_items=work_items), TODAY).level == "junior"
