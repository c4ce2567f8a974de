import pytest

from rolelane.ai.drafting.request import DraftLength, DraftRequest, NoDraftReason, SavedAnswer
from rolelane.billing.entitlements import FREE_AI_APPLICATION_LIMIT
from rolelane.drafts.reasons import REASON_MESSAGES
from tests.support.ai import FIXED_DRAFT
from tests.support.jobs import create_job
from tests.support.users import create_client, create_user, save_profile


def post_draft(client, **properties):
    return client.post("/ai/draft", json={"questionText": "Why us?", **properties})


def test_draft_is_written_from_the_stored_profile_and_job(client):
    save_profile(client)

    body = post_draft(client, jobId=str(create_job().id)).json

    assert "Halden Freight" in body["draft"]
    assert "redesigned mobile checkout, raising completion by 18%." in body["draft"]
    assert "Redesigned mobile checkout, raising completion by 18%" in body["evidence"]


def test_draft_has_no_reason(client, fake_ai_service):
    assert post_draft(client).json == {
        "draft": FIXED_DRAFT.text,
        "evidence": list(FIXED_DRAFT.evidence),
        "reason": None,
        "reasonCode": None,
    }


def test_missing_draft_has_a_reason_in_the_users_words(client, fake_ai_service):
    fake_ai_service.draft_result = NoDraftReason.CONSENT

    assert post_draft(client).json == {
        "draft": None,
        "evidence": [],
        "reason": "Only you can agree to this.",
        "reasonCode": "consent",
    }


def test_every_reason_has_a_message():
    assert set(REASON_MESSAGES) == set(NoDraftReason)


def test_request_properties_reach_the_ai_service(client, fake_ai_service):
    post_draft(
        client,
        maxLength=90,
        options=["A"],
        length="shorter",
        currentDraft="B",
        variant=2,
        otherDrafts=["C"],
    )

    ((request, _),) = fake_ai_service.draft_calls
    assert request == DraftRequest("Why us?", 90, ("A",), DraftLength.SHORTER, "B", 2, ("C",))


def test_only_the_users_own_answers_in_scope_are_evidence(client, fake_ai_service):
    other_job_id = str(create_job(company="Orchard Mobility").id)
    for answer in (
        {"questionText": "What are you proudest of?", "answer": "My bakery."},
        {"questionText": "Introduce yourself", "answer": "I design.", "source": "ai_draft"},
        {"questionText": "Why do you want to join us?", "answer": "Bikes.", "jobId": other_job_id},
    ):
        assert "id" in client.post("/answers", json=answer).json

    post_draft(client, jobId=str(create_job().id))

    ((_, sources),) = fake_ai_service.draft_calls
    assert sources.saved_answers == (SavedAnswer("What are you proudest of?", "My bakery."),)


def test_free_user_at_the_cap_gets_402(app):
    client = create_client(create_user(ai_apps_used=FREE_AI_APPLICATION_LIMIT))

    assert post_draft(client).status_code == 402


def test_another_users_job_is_not_found(user, other_client):
    job = create_job(user_id=user.id)

    assert post_draft(other_client, jobId=str(job.id)).status_code == 404


@pytest.mark.parametrize(
    "properties",
    [{"questionText": " "}, {"questionText": "x" * 5001}, {"maxLength": 0}, {"length": "epic"}],
)
def test_invalid_request_is_refused(client, properties):
    assert post_draft(client, **properties).status_code == 422
