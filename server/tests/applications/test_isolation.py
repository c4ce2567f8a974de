"""No route of the queue shows or changes another user's data."""

import pytest

from rolelane.autofill.schemas import FormFieldSchema
from tests.batches.helpers import BatchClient, create_fitting_job, save_preferences
from tests.support.applications import (
    FIRST_NAME,
    RESUME,
    FillSessionClient,
    fill_form,
    list_applications,
    submit_through_worker,
)
from tests.support.jobs import create_job
from tests.support.users import grant_premium

# Valid for every route, because each ignores the properties that it does not know.
BODY = {
    "values": [{"fieldId": "first_name", "value": "Eve"}],
    "fields": [FormFieldSchema().dump(FIRST_NAME)],
    "type": "confirmed",
}


@pytest.fixture
def batch(applicant_client, user, worker):
    grant_premium(user)
    save_preferences(applicant_client)
    create_fitting_job(worker)
    return BatchClient(applicant_client)


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("GET", ""),
        ("DELETE", ""),
        ("POST", "/submit"),
        ("POST", "/retry"),
        ("POST", "/mark-sent"),
        ("PUT", "/fields"),
        ("GET", "/file?fieldId=resume"),
    ],
)
def test_application_is_private(applicant_client, other_client, worker, method, suffix):
    application = fill_form(applicant_client, worker, RESUME)
    expected_body = application.fetch()

    response = other_client.open(application.path + suffix, method=method, json=BODY)

    assert (response.status_code, application.fetch()) == (404, expected_body)


def test_confirmation_screenshot_is_private(applicant_client, other_client, worker):
    application = fill_form(applicant_client, worker)
    assert submit_through_worker(worker, application)["hasConfirmationScreenshot"]

    assert other_client.get(f"{application.path}/confirmation").status_code == 404


@pytest.mark.parametrize(
    ("method", "suffix"),
    [
        ("DELETE", ""),
        *[("POST", f"/{name}") for name in ("heartbeat", "values", "report", "events")],
    ],
)
def test_fill_session_is_private(applicant_client, other_client, method, suffix):
    session = FillSessionClient(applicant_client, create_job())
    expected_body = session.application.fetch()

    response = other_client.open(session.path + suffix, method=method, json=BODY)

    assert (response.status_code, session.application.fetch()) == (404, expected_body)


@pytest.mark.parametrize(
    ("method", "suffix"), [("GET", ""), ("POST", "/pause"), ("POST", "/resume"), ("POST", "/stop")]
)
def test_batch_is_private(batch, other_client, method, suffix):
    expected_body = batch.fetch()

    response = other_client.open(batch.path + suffix, method=method)

    assert (response.status_code, batch.fetch()) == (404, expected_body)


def test_lists_hold_nothing_of_another_user(batch, other_client):
    assert list_applications(other_client) == []
    assert list_applications(other_client, batchId=batch.id) == []
    assert other_client.get("/batches").json["items"] == []


@pytest.mark.parametrize("path", ["/applications", "/fill-sessions"])
def test_another_users_pasted_link_cannot_be_applied_to(user, other_client, path):
    job = create_job(user_id=user.id)

    assert other_client.post(path, json={"jobId": job.id}).status_code == 404
