import pytest

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.autofill.profile_values import build_profile_values


@pytest.mark.parametrize(
    ("phone", "country", "expected_phone", "expected_code"),
    [
        ("(415) 555-0134", "USA", "+14155550134", "United States (+1)"),
        ("416 555 0134", "Canada", "+14165550134", "Canada (+1)"),
        ("020 7946 0123", "United Kingdom", "+442079460123", "United Kingdom (+44)"),
        ("+49 30 5550134", "France", "+49305550134", "Germany (+49)"),
        ("020 7946 0123", "", "020 7946 0123", None),
        ("555-0134", "USA", "555-0134", None),
    ],
)
def test_phone_and_dialing_code(phone, country, expected_phone, expected_code):
    values = build_profile_values(Applicant(phone=phone, country=country))

    assert (values["phone"], values.get("phone_country_code")) == (expected_phone, expected_code)


def test_links_are_assigned_by_host():
    website = "https://maya.example.com/linkedin.com"
    linkedin = "https://de.linkedin.com/in/maya-example"
    github = "https://GitHub.com/maya-example"
    links = ("https://x.com/maya-example", website, linkedin, github)

    values = build_profile_values(Applicant(links=links))

    assert values["website_url"] == website
    assert values["linkedin_url"] == linkedin
    assert values["github_url"] == github


def test_a_location_has_english_names():
    values = build_profile_values(Applicant(city="Oakland", region="CA", country="US"))

    assert values["location"] == "Oakland, California, United States"


def test_a_past_role_is_not_the_current_one():
    applicant = Applicant(work_items=(WorkEntry("Designer", "Northwind", "2020", "2022"),))

    assert build_profile_values(applicant)["current_company"] == ""


def test_a_first_name_alone_is_no_full_name():
    assert build_profile_values(Applicant(first_name="Maya"))["full_name"] == ""
