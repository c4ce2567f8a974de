import base64

import pytest

from rolelane.autofill.fields import ControlType, FormField
from tests.support.applications import (
    CONTACT_FIELDS,
    FIRST_NAME,
    NOTICE_PERIOD,
    PHONE,
    PROJECT,
    RESUME,
    RESUME_CONTENT,
    RESUME_FILE_NAME,
    SOCIAL_SECURITY_NUMBER,
    FillSessionClient,
    fill_form,
)
from tests.support.jobs import create_job

MOTIVATION = FormField("why", "Why do you want to work here?", ControlType.TEXTAREA)
COMMENTS = FormField("comments", "Is there anything else we should know?", ControlType.TEXTAREA)


@pytest.fixture
def session(applicant_client):
    return FillSessionClient(applicant_client, create_job())


def test_session_has_the_counts_of_repeated_sections(session):
    assert session.body["entryCounts"] == {"work": 2, "education": 1}


def test_page_receives_values_only_for_its_own_fields(session):
    values = session.resolve_values(FIRST_NAME, NOTICE_PERIOD)

    assert values == {"first_name": {"value": "Maya", "source": "profile", "evidence": []}}


def test_review_receives_the_users_edit(applicant_client, worker):
    application = fill_form(applicant_client, worker)
    application.edit_field("first_name", "May")

    values = FillSessionClient(applicant_client, application.job).resolve_values(FIRST_NAME)

    assert values["first_name"]["value"] == "May"


def test_draft_is_written_once(session, fake_ai_service):
    session.resolve_values(PROJECT)

    values = session.resolve_values(PROJECT)

    assert (values["project"]["source"], len(fake_ai_service.draft_calls)) == ("ai_draft", 1)


def test_file_field_gets_the_resume(client, session):
    values = session.resolve_values(RESUME)

    body = client.get(f"{session.application.path}/file?fieldId=resume").json

    assert values["resume"]["value"] == RESUME_FILE_NAME
    assert base64.b64decode(body["contentBase64"]) == RESUME_CONTENT


@pytest.mark.parametrize(
    ("field", "company", "is_reused"),
    [
        (NOTICE_PERIOD, "Lumen Health", True),
        (MOTIVATION, "Halden Freight", True),
        (MOTIVATION, "Lumen Health", False),
    ],
)
def test_typed_answer_is_reused_within_its_scope(client, session, field, company, is_reused):
    session.report_value(field, "My own words")

    values = FillSessionClient(client, create_job(company=company)).resolve_values(field)

    assert bool(values) == is_reused


def test_value_that_the_user_did_not_type_is_not_saved(client, session):
    session.report_value(NOTICE_PERIOD, "Immediately", edited_by_user=False)

    assert client.get("/answers").json["items"] == []


def test_edited_contact_detail_is_not_saved_as_an_answer(client, session):
    session.report_value(FIRST_NAME, "May")

    assert session.application.fetch_field(FIRST_NAME)["value"] == "May"
    assert client.get("/answers").json["items"] == []


@pytest.mark.parametrize("field", [SOCIAL_SECURITY_NUMBER, COMMENTS])
def test_secret_is_kept_nowhere(client, session, field):
    session.report_value(field, "078-05-1120")
    session.send_event("confirmed")

    export = client.get("/export").text

    assert field.label in export
    assert "078-05-1120" not in export


def test_receipt_shows_what_the_page_held(session):
    session.resolve_values(*CONTACT_FIELDS)
    session.report_value(FIRST_NAME, None, edited_by_user=False)
    session.report_value(PHONE, "(415) 555-0134", edited_by_user=False)

    session.send_event("confirmed")

    assert session.application.fetch()["fieldValues"] == {"phone": "(415) 555-0134"}


def test_submitted_draft_counts_as_one_ai_application(client, session, fake_ai_service):
    session.resolve_values(PROJECT)

    session.send_event("confirmed")
    session.send_event("confirmed")

    assert client.get("/plan").json["aiAppsUsed"] == 1
