import pytest

from rolelane.autofill.schemas import MAX_FIELD_COUNT
from tests.support.answers import post_answer, resolve_field, resolve_value
from tests.support.jobs import create_job
from tests.support.resumes import upload_resume
from tests.support.users import save_profile

EXPECTED_VALUES = {
    "first_name": "Maya",
    "last_name": "Okafor",
    "full_name": "Maya Okafor",
    "preferred_name": "Maya",
    "email": "maya.okafor@example.com",
    "phone": "+14155550134",
    "phone_country_code": "United States (+1)",
    "street_address": "12 Alder Street",
    "city": "Oakland",
    "region": "California",
    "postal_code": "94607",
    "country": "United States",
    "location": "Oakland, California, United States",
    "linkedin_url": "https://www.linkedin.com/in/maya-okafor-example",
    "github_url": None,
    "website_url": "https://maya.example.com",
    "cover_letter": None,
    "current_company": "Northwind Labs",
    "current_title": "Product Designer",
    "work_company": "Northwind Labs",
    "work_title": "Product Designer",
    "work_start_date": "2024-03",
    "work_end_date": None,
    "work_current": "Yes",
    "education_school": "Lakeside University",
    "education_degree": "Bachelor of Arts",
    "education_field": "Interaction Design",
    "education_start_date": "2018",
    "education_end_date": "2022",
    "work_authorization": None,
    "visa_sponsorship": None,
    "demographic": None,
    "consent": None,
    "question": None,
}


@pytest.fixture(autouse=True)
def profile(client):
    return save_profile(client)


def test_each_kind_gets_its_profile_value(client):
    values = {kind: resolve_value(client, "Label", fieldKind=kind) for kind in EXPECTED_VALUES}

    assert values == EXPECTED_VALUES


@pytest.mark.parametrize(("entry_index", "expected"), [(1, "Fieldstone Creative"), (2, None)])
def test_a_row_gets_the_entry_at_its_index(client, entry_index, expected):
    value = resolve_value(client, "Company", fieldKind="work_company", entryIndex=entry_index)

    assert value == expected


def test_a_city_typeahead_gets_the_whole_location(client):
    value = resolve_value(client, "City", fieldKind="city", controlType="combobox")

    assert value == "Oakland, California, United States"


@pytest.mark.parametrize(("later_degree", "expected"), [("MSc", "MSc"), ("Magister", None)])
def test_a_degree_outside_a_row_is_the_highest_one(client, later_degree, expected):
    education = [
        {"school": "Lakeside University", "degree": "BA", "end": "2020"},
        {"school": "Lakeside University", "degree": later_degree, "end": "2022"},
    ]
    save_profile(client, education=education)

    assert resolve_value(client, "Highest degree", fieldKind="education_degree") == expected


@pytest.mark.parametrize(("kind", "expected"), [("resume_file", "maya.pdf"), ("question", None)])
def test_only_a_resume_field_gets_the_resume(client, kind, expected):
    upload_resume(client, file_name="maya.pdf")

    assert resolve_value(client, "Upload", controlType="file", fieldKind=kind) == expected


@pytest.mark.parametrize(
    ("location", "expected"),
    [("Oakland, CA", {"value": "No", "source": "profile"}), ("Berlin, Germany", None)],
)
def test_sponsorship_comes_from_the_entry_for_the_jobs_country(client, location, expected):
    job = create_job(location=location)

    result = resolve_field(client, "Will you need a sponsor?", job, fieldKind="visa_sponsorship")

    assert result == expected


def test_the_user_answers_what_the_authorization_entry_cannot(client):
    label = "Do you hold a green card?"
    job = create_job()
    post_answer(client, label, "Yes", job)

    result = resolve_field(client, label, job, fieldKind="work_authorization")

    assert result == {"value": "Yes", "source": "saved_answer"}


def test_an_answer_over_the_length_limit_is_not_truncated(client):
    post_answer(client, "Introduce yourself", "I design tools for dispatchers.")

    assert resolve_value(client, "Introduce yourself", maxLength=20) is None


def test_a_saved_draft_is_still_marked_as_a_draft(client):
    post_answer(client, "Introduce yourself", "A draft", source="ai_draft")

    assert resolve_field(client, "Introduce yourself")["source"] == "ai_draft"


def test_too_many_fields_are_refused(client):
    field = {"fieldId": "a", "label": "", "controlType": "text", "required": False}
    fields = [{**field, "fieldKind": "email"}] * (MAX_FIELD_COUNT + 1)

    assert client.post("/autofill", json={"fields": fields}).status_code == 422
