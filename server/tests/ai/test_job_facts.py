import pytest

from rolelane.ai.job_facts import (
    derive_work_location,
    split_boilerplate,
)
from rolelane.ai.places import Place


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


@pytest.mark.parametrize(
    ("title", "description"),
    [("Editor (m/w/d)", ""), ("Editor", "Wir suchen Sie für die Arbeit mit der Redaktion.")],
)
def test_language_limits_a_remote_job_that_names_no_country(title, description):
    location = derive_work_location(title, "Remote", description, True)

    assert [place.country for place in location.places] == ["DE", "AT", "CH"]


def test_benefits_are_separated_from_the_work():
    description = "## Duties\n- Run payroll\n## Benefits\n- Free childcare\n## Skills\n- Excel"

    _, boilerplate = split_boilerplate(description)

    assert boilerplate == "## Benefits\n- Free childcare"
