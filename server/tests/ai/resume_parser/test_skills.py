import pytest

from tests.support.resumes import parse_markup


@pytest.mark.parametrize(
    "markup",
    [
        "Welding, Rigging, and Forklifts.",
        "• Welding\n• Rigging\n• Forklifts\n• welding",
        "Metal: Welding • Rigging\nVehicles: Forklifts",
        "Welding (Expert)\nRigging - 5 years\nForklifts: Advanced",
        "Welding; Rigging; Forklifts\nEnglish (Native)\nHobbies: Chess",
    ],
)
def test_skills_are_listed_without_categories_or_levels(markup):
    assert parse_markup(f"## Skills\n{markup}").skills == ("Welding", "Rigging", "Forklifts")


def test_skills_come_from_achievements_without_a_skills_section():
    applicant = parse_markup("## Experience\nAnalyst, Fauna\t2020 - 2023\n• Wrote reports in SQL")

    assert "SQL" in applicant.skills


def test_list_that_wraps_after_a_separator_keeps_its_items_apart():
    applicant = parse_markup("## Skills\nWelding • Rigging • Brazing • Milling •\nForklifts")

    assert applicant.skills[-2:] == ("Milling", "Forklifts")
