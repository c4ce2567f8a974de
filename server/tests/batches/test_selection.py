import pytest

from rolelane.autofill.fields import ControlType, FieldKind, FormField
from tests.batches.helpers import (
    PREFERENCES,
    BatchClient,
    create_fitting_job,
    create_fitting_jobs,
    save_preferences,
)
from tests.support.applications import fill_form, list_applications, queue_job
from tests.support.users import grant_premium
from tests.support.worker import run_concurrently

PRIVACY_LABEL = "I have read and accept the privacy notice"


def build_consent_field(label):
    return FormField("consent", label, ControlType.CHECKBOX, True, FieldKind.CONSENT)


def list_preview_ids(client, **body):
    return {item["job"]["id"] for item in client.post("/batches/preview", json=body).json["items"]}


def test_default_preferences_come_from_the_profile(applicant_client):
    body = applicant_client.get("/apply-prefs").json

    assert body["roles"] == ["Product designer", "UX designer"]
    assert "mid" in body["levels"]
    assert body["locations"] == ["Oakland, California"]
    assert body["excludedCompanies"] == ["Northwind Labs"]
    assert (body["acceptPrivacyNotices"], body["confirmedAt"]) == (False, None)


def test_preferences_are_saved_for_their_owner_only(premium_client, other_client):
    save_preferences(premium_client, remote="only")

    assert premium_client.get("/apply-prefs").json["remote"] == "only"
    assert other_client.get("/apply-prefs").json["confirmedAt"] is None


@pytest.mark.parametrize("path", ["/batches", "/batches/preview"])
def test_free_user_gets_the_paywall_and_no_batch(applicant_client, worker, path):
    save_preferences(applicant_client)
    create_fitting_job(worker)

    response = applicant_client.post(path, json={})

    assert (response.status_code, applicant_client.get("/batches").json["items"]) == (402, [])


def test_start_needs_confirmed_preferences(applicant_client, user):
    grant_premium(user)

    assert applicant_client.post("/batches", json={}).json["code"] == "prefs_required"


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": "Registered Nurse"},
        {"level": "senior"},
        {"location": "Berlin, Germany"},
        {"company": "Northwind Labs, Inc."},
    ],
)
def test_job_outside_the_preferences_never_pads_a_batch(premium_client, worker, overrides):
    job = create_fitting_job(worker, **overrides)

    response = premium_client.post("/batches", json={"tickedJobIds": [job.id]})

    assert response.json["code"] == "no_matching_jobs"


def test_preview_takes_unsaved_preferences(premium_client, worker):
    job = create_fitting_job(worker, level="senior")

    job_ids = list_preview_ids(premium_client, prefs={**PREFERENCES, "levels": ["senior"]})

    assert (job_ids, list_preview_ids(premium_client)) == ({str(job.id)}, set())


def test_batch_takes_one_copy_of_a_posting(premium_client, worker):
    save_preferences(premium_client, locations=["Oakland, CA", "Denver, CO"])
    for location in ["Oakland, CA", "Denver, CO"]:
        create_fitting_job(worker, company="Lumen Health", location=location)

    assert BatchClient(premium_client).fetch()["target"] == 1


def test_job_of_unknown_level_is_sent_only_if_ticked(premium_client, worker):
    ticked_job, _ = [create_fitting_job(worker, level="") for _ in range(2)]

    BatchClient(premium_client, tickedJobIds=[ticked_job.id])

    assert [item["jobId"] for item in list_applications(premium_client)] == [str(ticked_job.id)]


def test_unticked_job_and_its_copy_stay_skipped(premium_client, worker):
    copies = [create_fitting_job(worker, company="Lumen Health") for _ in range(2)]
    create_fitting_job(worker)

    BatchClient(premium_client, untickedJobIds=[job.id for job in copies])
    worker.drain_queue()

    assert (worker.browser.count_submissions(), list_preview_ids(premium_client)) == (1, set())


def test_copy_imported_after_the_preview_stays_unticked(premium_client, worker):
    unticked_job = create_fitting_job(worker, company="Lumen Health")
    create_fitting_job(worker)
    create_fitting_job(worker, company="Lumen Health")

    batch = BatchClient(premium_client, untickedJobIds=[unticked_job.id])

    assert batch.fetch()["target"] == 1


def test_removed_job_stays_skipped(premium_client, worker):
    queue_job(premium_client, create_fitting_job(worker)).remove()

    assert list_preview_ids(premium_client) == set()


def test_double_press_starts_one_batch(premium_client, worker):
    create_fitting_jobs(worker, 2)

    batches = run_concurrently(*[lambda: BatchClient(premium_client)] * 3)

    assert len({batch.id for batch in batches}) == 1


def test_company_excluded_during_a_batch_gets_nothing(premium_client, worker):
    kept_job, *excluded_jobs = create_fitting_jobs(worker, 9)
    batch = BatchClient(premium_client)

    save_preferences(premium_client, excludedCompanies=[job.company for job in excluded_jobs])
    worker.drain_queue()

    assert batch.fetch_progress() == ("done", 1)
    assert worker.browser.get_form(kept_job).submissions


@pytest.mark.parametrize(
    ("label", "is_switch_on", "expected_sent_count"),
    [
        (PRIVACY_LABEL, True, 1),
        (PRIVACY_LABEL, False, 0),
        ("I consent to a background check", True, 0),
        ("I agree to receive marketing messages", True, 0),
        ("I accept the privacy notice and the arbitration agreement", True, 0),
    ],
)
def test_switch_accepts_only_privacy_notices(
    premium_client, worker, label, is_switch_on, expected_sent_count
):
    save_preferences(premium_client, acceptPrivacyNotices=is_switch_on)
    create_fitting_job(worker, build_consent_field(label))

    BatchClient(premium_client)
    worker.drain_queue()

    assert worker.browser.count_submissions() == expected_sent_count


def test_switch_does_not_apply_to_one_click_apply(premium_client, worker):
    save_preferences(premium_client, acceptPrivacyNotices=True)

    application = fill_form(premium_client, worker, build_consent_field(PRIVACY_LABEL))

    assert application.fetch_state() == "needs_input"
