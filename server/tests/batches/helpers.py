import uuid

from rolelane.applications.models import Application, ApplicationState
from rolelane.batches.models import Batch, BatchState
from rolelane.database import db, get_current_time
from tests.support.applications import (
    ApplicationClient,
    create_form_job,
    get_success_body,
    list_applications,
)
from tests.support.jobs import create_job

PREFERENCES = {
    "levels": ["junior", "mid"],
    "locations": ["Oakland, CA"],
    "remote": "yes",
    "roles": ["Product Designer"],
}


class BatchClient:
    """Starts a batch, and sends its user's requests about it."""

    def __init__(self, client, **choices):
        self.id = get_success_body(client.post("/batches", json=choices))["id"]
        self.path = f"/batches/{self.id}"
        self._client = client

    def fetch(self):
        return get_success_body(self._client.get(self.path))

    def fetch_progress(self):
        body = self.fetch()
        return body["state"], body["sent"]

    def send_action(self, action):
        return self._client.post(f"{self.path}/{action}")

    def find_application(self, job):
        items = list_applications(self._client, batchId=self.id)
        application_id = next(item["id"] for item in items if item["jobId"] == str(job.id))
        return ApplicationClient(self._client, job, application_id)


def save_preferences(client, **overrides):
    return get_success_body(client.put("/apply-prefs", json={**PREFERENCES, **overrides}))


def create_fitting_job(worker, *extra_fields, **overrides):
    return create_form_job(worker, *extra_fields, **{"level": "mid", **overrides})


def create_fitting_jobs(worker, job_count):
    return [create_fitting_job(worker) for _ in range(job_count)]


def use_quota(user, submission_count):
    now = get_current_time()
    batch = Batch(user_id=user.id, state=BatchState.DONE, target=submission_count, finished_at=now)
    job = create_job(title="Courier")
    attributes = {"user_id": user.id, "job": job, "batch": batch, "submitted_at": now}
    db.session.add_all(
        Application(posting_key=uuid.uuid4().hex, state=ApplicationState.SUBMITTED, **attributes)
        for _ in range(submission_count)
    )
    db.session.commit()


def fetch_quota(client):
    return get_success_body(client.get("/batches"))["quota"]
