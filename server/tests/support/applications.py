"""Form fields, and the requests that a user makes about applications."""

import uuid

from rolelane.autofill.fields import ControlType, FieldKind, FormField
from rolelane.autofill.schemas import FormFieldSchema
from rolelane.database import db
from rolelane.files.models import StoredFile
from rolelane.profiles.changes import mark_applicant_changed
from rolelane.resumes.models import Resume
from tests.support.jobs import create_job

FIRST_NAME = FormField("first_name", "First name", required=True, field_kind=FieldKind.FIRST_NAME)
PHONE = FormField("phone", "Phone", required=True, field_kind=FieldKind.PHONE)
CONTACT_FIELDS = (FIRST_NAME, PHONE)
RESUME = FormField("resume", "Resume", ControlType.FILE, True, FieldKind.RESUME_FILE)
NOTICE_PERIOD = FormField("notice", "What is your notice period?", required=True)
SALARY = FormField("salary", "What are your salary expectations?", required=True)
PROJECT = FormField(
    "project", "Tell us about a project you're proud of", ControlType.TEXTAREA, required=True
)
SOCIAL_SECURITY_NUMBER = FormField("ssn", "Social Security number", required=True)

RESUME_FILE_NAME = "Maya_Okafor_Resume.pdf"
RESUME_CONTENT = b"%PDF-1.7 resume of Maya Okafor"


def store_resume(user):
    """Give `user` a resume without running the parser."""
    attributes = {"user_id": user.id, "file_name": RESUME_FILE_NAME, "mime_type": "application/pdf"}
    mark_applicant_changed(user.id)
    stored_file = StoredFile(content=RESUME_CONTENT, **attributes)
    db.session.add(Resume(file=stored_file, size_bytes=len(RESUME_CONTENT), **attributes))
    db.session.commit()


def create_form_job(worker, *extra_fields, **job_overrides):
    """Create a job whose form in the worker's `FakeBrowser` adds `extra_fields`."""
    job = create_job(**{"company": f"Employer {uuid.uuid4().hex[:8]}", **job_overrides})
    worker.browser.get_form(job).fields += extra_fields
    return job


def get_success_body(response):
    assert response.status_code < 300, response.json
    return response.json


class ApplicationClient:
    """Sends a user's requests about one application."""

    def __init__(self, client, job, application_id):
        self.id = application_id
        self.job = job
        self.path = f"/applications/{application_id}"
        self._client = client

    def fetch(self):
        return get_success_body(self._client.get(self.path))

    def fetch_state(self):
        return self.fetch()["state"]

    def fetch_field(self, field):
        return next(item for item in self.fetch()["fields"] if item["fieldId"] == field.field_id)

    def submit(self):
        return self._client.post(f"{self.path}/submit", json={})

    def retry(self, **body):
        return self._client.post(f"{self.path}/retry", json=body)

    def mark_sent(self):
        return self._client.post(f"{self.path}/mark-sent")

    def remove(self):
        return self._client.delete(self.path)

    def edit_field(self, field_id, value, **properties):
        edit = {"fieldId": field_id, "value": value, **properties}
        return self._client.put(f"{self.path}/fields", json={"values": [edit]})


class FillSessionClient:
    """Opens a fill session, and sends the requests of its web view."""

    def __init__(self, client, job):
        self.body = get_success_body(client.post("/fill-sessions", json={"jobId": job.id}))
        self.application = ApplicationClient(client, job, self.body["application"]["id"])
        self.path = f"/fill-sessions/{self.body['id']}"
        self._client = client

    def resolve_values(self, *fields):
        body = {"fields": FormFieldSchema(many=True).dump(fields)}
        return get_success_body(self._client.post(f"{self.path}/values", json=body))["values"]

    def report_value(self, field, value, edited_by_user=True):
        reported = {**FormFieldSchema().dump(field), "value": value, "editedByUser": edited_by_user}
        return self._client.post(f"{self.path}/report", json={"fields": [reported]})

    def send_event(self, event_type):
        return get_success_body(self._client.post(f"{self.path}/events", json={"type": event_type}))

    def renew(self):
        return self._client.post(f"{self.path}/heartbeat")

    def close(self):
        return self._client.delete(self.path)


def queue_job(client, job):
    body = get_success_body(client.post("/applications", json={"jobId": job.id}))
    return ApplicationClient(client, job, body["id"])


def fill_job(client, worker, job):
    application = queue_job(client, job)
    worker.drain_queue()
    return application


def fill_form(client, worker, *extra_fields):
    return fill_job(client, worker, create_form_job(worker, *extra_fields))


def submit_through_worker(worker, application):
    """Return the application after "Let the app submit" has run."""
    get_success_body(application.submit())
    worker.drain_queue()
    return application.fetch()


def list_applications(client, **query):
    return get_success_body(client.get("/applications", query_string=query))["items"]
