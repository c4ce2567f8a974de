import base64
from dataclasses import replace

import pytest

from rolelane.ai.drafting.request import Draft
from rolelane.autofill.fields import ControlType, FieldKind, FormField
from rolelane.database import db
from tests.support.ai import FIXED_DRAFT
from tests.support.applications import FIRST_NAME, PROJECT, fill_form, submit_through_worker
from tests.support.users import save_profile
from tests.support.worker import run_concurrently

pytestmark = pytest.mark.usefixtures("fake_ai_service")

COVER_LETTER = FormField("letter", "Cover letter", ControlType.FILE, True, FieldKind.COVER_LETTER)
OTHER_DRAFT = Draft("I ran usability testing.", ("Ran usability testing",))


def set_used_count(user, used_count):
    user.ai_apps_used = used_count
    db.session.commit()


def fetch_used_count(client):
    return client.get("/plan").json["aiAppsUsed"]


def test_required_question_gets_a_draft_with_its_evidence(applicant_client, worker):
    field = fill_form(applicant_client, worker, PROJECT).fetch_field(PROJECT)

    assert (field["value"], field["source"]) == (FIXED_DRAFT.text, "ai_draft")
    assert field["evidence"] == list(FIXED_DRAFT.evidence)


def test_optional_question_costs_no_ai_application(applicant_client, worker):
    application = fill_form(applicant_client, worker, replace(PROJECT, required=False))

    body = submit_through_worker(worker, application)

    assert (body["aiAssisted"], fetch_used_count(applicant_client)) == (False, 0)


def test_fifteenth_ai_application_ends_drafts_but_not_autofill(applicant_client, user, worker):
    set_used_count(user, 14)

    submit_through_worker(worker, fill_form(applicant_client, worker, PROJECT))

    next_application = fill_form(applicant_client, worker, PROJECT)
    draft_response = applicant_client.post("/ai/draft", json={"questionText": PROJECT.label})
    assert (fetch_used_count(applicant_client), draft_response.status_code) == (15, 402)
    assert next_application.fetch_field(PROJECT)["value"] is None
    assert next_application.fetch_field(FIRST_NAME)["value"] == "Maya"


def test_draft_from_before_the_cap_can_still_be_sent(applicant_client, user, worker):
    application = fill_form(applicant_client, worker, PROJECT)
    set_used_count(user, 15)
    save_profile(applicant_client, city="Berkeley")

    body = submit_through_worker(worker, application)

    assert (body["state"], fetch_used_count(applicant_client)) == ("submitted", 15)


def test_concurrent_submissions_are_each_counted(applicant_client, worker):
    for application in [fill_form(applicant_client, worker, PROJECT) for _ in range(4)]:
        application.submit()

    run_concurrently(*[worker.drain_queue] * 4)

    assert fetch_used_count(applicant_client) == 4


@pytest.mark.parametrize(
    ("text", "expected_source"),
    [("I redesigned our mobile checkout.", "ai_draft"), ("A garden for my street.", "user")],
)
def test_edited_draft_counts_until_it_is_rewritten(applicant_client, worker, text, expected_source):
    application = fill_form(applicant_client, worker, PROJECT)

    application.edit_field("project", text, source="user")

    assert application.fetch_field(PROJECT)["source"] == expected_source


def test_draft_is_written_again_after_a_profile_edit(applicant_client, worker, fake_ai_service):
    application = fill_form(applicant_client, worker, PROJECT)
    fake_ai_service.draft_result = OTHER_DRAFT

    save_profile(applicant_client, workItems=[])

    assert application.fetch_field(PROJECT)["value"] == OTHER_DRAFT.text


def test_draft_stays_after_an_unrelated_answer(applicant_client, worker, fake_ai_service):
    application = fill_form(applicant_client, worker, PROJECT)
    fake_ai_service.draft_result = OTHER_DRAFT

    applicant_client.post("/answers", json={"questionText": "Notice period", "answer": "None"})

    assert application.fetch_field(PROJECT)["value"] == FIXED_DRAFT.text


def test_users_saved_answer_replaces_the_draft(applicant_client, worker):
    application = fill_form(applicant_client, worker, PROJECT)

    applicant_client.post("/answers", json={"questionText": PROJECT.label, "answer": "A garden."})

    assert application.fetch_field(PROJECT)["value"] == "A garden."
    assert not application.fetch()["aiAssisted"]


def test_cover_letter_file_is_a_pdf_of_the_draft(applicant_client, worker):
    application = fill_form(applicant_client, worker, COVER_LETTER)

    body = applicant_client.get(f"{application.path}/file?fieldId=letter").json

    assert application.fetch_field(COVER_LETTER)["value"] == FIXED_DRAFT.text
    assert base64.b64decode(body["contentBase64"]).startswith(b"%PDF")
