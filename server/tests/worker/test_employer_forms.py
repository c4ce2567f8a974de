"""The queue with the real browser. Assertions are on what the employer received."""

import base64
import hashlib

import pytest

from tests.support.applications import RESUME_CONTENT, fill_job, submit_through_worker
from tests.support.jobs import create_job
from tests.support.users import COMPLETE_PROFILE, save_profile


@pytest.fixture
def fill_posting(applicant_client, chromium_worker, employer_site):
    def fill_form_type(form_type):
        job = create_job(apply_url=employer_site.build_posting_url(form_type))
        return fill_job(applicant_client, chromium_worker, job)

    return fill_form_type


def test_employer_receives_the_stored_values_once(
    client, fill_posting, chromium_worker, employer_site
):
    application = fill_posting("basic")
    first_name = next(item for item in application.fetch()["fields"] if item["value"] == "Maya")
    application.edit_field(first_name["fieldId"], "May")
    assert employer_site.list_submissions(application.job.apply_url) == []

    submit_through_worker(chromium_worker, application)

    [submission] = employer_site.list_submissions(application.job.apply_url)
    screenshot = client.get(f"{application.path}/confirmation").json
    assert submission["fields"].items() >= {"first_name": "May", "last_name": "Okafor"}.items()
    assert submission["files"]["resume"]["sha256"] == hashlib.sha256(RESUME_CONTENT).hexdigest()
    assert base64.b64decode(screenshot["contentBase64"]).startswith(b"\xff\xd8")


@pytest.mark.parametrize("form_type", ["multi-step", "react-select", "cover-letter"])
def test_stored_values_complete_the_form_at_its_second_load(
    fill_posting, chromium_worker, employer_site, fake_ai_service, form_type
):
    application = fill_posting(form_type)

    body = submit_through_worker(chromium_worker, application)

    assert (body["state"], body["error"]) == ("submitted", None)
    assert len(employer_site.list_submissions(application.job.apply_url)) == 1


def test_form_with_a_captcha_is_filled_and_left_to_the_user(fill_posting):
    body = fill_posting("captcha").fetch()

    assert (body["state"], body["error"]) == ("needs_input", "Finish on the employer's site")
    assert "Maya" in body["fieldValues"].values()


def test_closed_posting_leaves_the_board(client, fill_posting):
    body = fill_posting("closed").fetch()

    assert (body["state"], body["errorCode"]) == ("failed", "closed")
    assert client.get("/jobs").json["items"] == []


def test_changed_form_asks_its_new_questions(client, fill_posting, chromium_worker, employer_site):
    application = fill_posting("basic")
    employer_site.replace_form(application.job.apply_url, "screening")

    body = submit_through_worker(chromium_worker, application)

    assert body["state"] == "needs_input"
    assert client.get("/open-questions").json["applicationCount"] == 1
    assert employer_site.list_submissions(application.job.apply_url) == []


def test_press_without_a_confirmation_is_possibly_sent(
    fill_posting, chromium_worker, override_settings
):
    override_settings(confirmation_timeout_seconds=1)

    body = submit_through_worker(chromium_worker, fill_posting("unconfirmed"))

    assert (body["state"], body["possiblySent"]) == ("failed", True)


def test_role_removed_from_the_profile_leaves_the_form(
    client, fill_posting, chromium_worker, employer_site
):
    application = fill_posting("history")
    save_profile(client, workItems=COMPLETE_PROFILE["workItems"][:1])
    chromium_worker.drain_queue()

    submit_through_worker(chromium_worker, application)

    [submission] = employer_site.list_submissions(application.job.apply_url)
    assert "Northwind Labs" in submission["fields"].values()
    assert "Fieldstone Creative" not in submission["fields"].values()


def test_rejected_value_is_sent_after_the_user_corrects_it(
    fill_posting, chromium_worker, employer_site
):
    application = fill_posting("validation")
    fields = submit_through_worker(chromium_worker, application)["fields"]
    [rejected_field] = [field for field in fields if field["employerMessage"]]

    application.edit_field(rejected_field["fieldId"], "4155550134")
    submit_through_worker(chromium_worker, application)

    [submission] = employer_site.list_submissions(application.job.apply_url)
    assert submission["fields"]["phone"] == "4155550134"
