import base64
import io

import pdfplumber
import pytest

from tests.support.applications import RESUME, fill_form
from tests.support.users import save_profile


def read_resume_lines(client):
    content = base64.b64decode(client.get("/resume/content").json["contentBase64"])
    with pdfplumber.open(io.BytesIO(content)) as pdf:
        return pdf.pages[0].extract_text().splitlines()


def test_generated_resume_states_the_profile(client):
    save_profile(client)

    client.post("/resume/from-profile")

    assert {
        "Maya Okafor",
        "Northwind Labs · 03/2024 – Present",
        "• Built the Figma design system used by 6 teams",
        "Lakeside University · 2018 – 2022",
    } <= set(read_resume_lines(client))


def test_file_is_named_after_the_applicant(client):
    save_profile(client)

    assert client.post("/resume/from-profile").json["fileName"] == "Maya_Okafor_Resume.pdf"


def test_empty_section_is_omitted(client):
    save_profile(client, workItems=[])

    client.post("/resume/from-profile")

    assert "Experience" not in read_resume_lines(client)


def test_generated_resume_unblocks_a_waiting_application(client, worker):
    save_profile(client)
    application = fill_form(client, worker, RESUME)

    client.post("/resume/from-profile")
    worker.drain_queue()

    assert application.fetch_state() == "ready"


def test_existing_resume_is_not_replaced(applicant_client):
    expected_file = applicant_client.get("/resume/content").json

    response = applicant_client.post("/resume/from-profile")

    assert response.status_code == 409
    assert applicant_client.get("/resume/content").json == expected_file


def test_another_users_profile_is_not_used(client, other_client):
    save_profile(client)

    assert other_client.post("/resume/from-profile").json["code"] == "profile_incomplete"


@pytest.mark.parametrize(
    ("overrides", "expected_code"),
    [
        ({"workItems": [], "education": []}, "profile_incomplete"),
        ({"lastName": "山田"}, "unsupported_characters"),
    ],
)
def test_unusable_profile_is_refused(client, overrides, expected_code):
    save_profile(client, **overrides)

    assert client.post("/resume/from-profile").json["code"] == expected_code
