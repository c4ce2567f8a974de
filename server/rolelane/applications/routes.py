import uuid
from http import HTTPStatus
from typing import Any

from rolelane.applications import attachments, editing, listing, service
from rolelane.applications.models import Application
from rolelane.applications.schemas import (
    ApplicationDetailSchema,
    ApplicationPageSchema,
    ApplicationQuerySchema,
    ApplicationRequestSchema,
    ApplicationSchema,
    FieldEditsSchema,
    FieldReferenceSchema,
    RetryRequestSchema,
)
from rolelane.auth.tokens import get_current_user
from rolelane.blueprint import Blueprint
from rolelane.browser.forms import Attachment
from rolelane.errors import NotFoundError
from rolelane.files.models import StoredFile
from rolelane.schemas import FileContentSchema

blueprint = Blueprint("applications", __name__)


@blueprint.post("/applications")
@blueprint.arguments(ApplicationRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, ApplicationSchema)
def create_application(job_id: uuid.UUID, request_id: str | None) -> Application:
    """Queue a job. A duplicate gets 409, unless it repeats the `requestId` of the original."""
    return service.queue_job(get_current_user().id, job_id, request_id)


@blueprint.get("/applications")
@blueprint.arguments(ApplicationQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ApplicationPageSchema)
def list_applications(**query: Any) -> listing.ApplicationPage:
    """List by group, then newest first. With `batchId`, newest first only."""
    return listing.list_applications(get_current_user().id, **query)


@blueprint.get("/applications/<uuid:application_id>")
@blueprint.response(HTTPStatus.OK, ApplicationDetailSchema)
def get_application(application_id: uuid.UUID) -> Application:
    return service.load_current_application(get_current_user().id, application_id)


@blueprint.delete("/applications/<uuid:application_id>")
@blueprint.response(HTTPStatus.OK, ApplicationSchema)
def remove_application(application_id: uuid.UUID) -> Application:
    """Remove an application that is not being submitted and has not been submitted."""
    return service.remove_application(get_current_user().id, application_id)


@blueprint.post("/applications/<uuid:application_id>/submit")
@blueprint.response(HTTPStatus.OK, ApplicationSchema)
def submit_application(application_id: uuid.UUID) -> Application:
    """Have a worker send the stored values. Repeating the request changes nothing."""
    return service.request_submission(get_current_user().id, application_id)


@blueprint.post("/applications/<uuid:application_id>/retry")
@blueprint.arguments(RetryRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ApplicationSchema)
def retry_application(application_id: uuid.UUID, confirm_possibly_sent: bool) -> Application:
    """Queue it again. One that was possibly sent gets 409 without `confirmPossiblySent`."""
    return service.retry_application(get_current_user().id, application_id, confirm_possibly_sent)


@blueprint.post("/applications/<uuid:application_id>/mark-sent")
@blueprint.response(HTTPStatus.OK, ApplicationSchema)
def mark_application_sent(application_id: uuid.UUID) -> Application:
    """Record that the user sent the application themselves."""
    return service.mark_application_sent(get_current_user().id, application_id)


@blueprint.put("/applications/<uuid:application_id>/fields")
@blueprint.arguments(FieldEditsSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, ApplicationDetailSchema)
def update_application_fields(
    application_id: uuid.UUID, edits: list[dict[str, Any]]
) -> Application:
    """Replace the given values and keep the others. An empty value clears its field."""
    field_edits = [editing.FieldEdit(**edit) for edit in edits]
    return editing.edit_fields(get_current_user().id, application_id, field_edits)


@blueprint.get("/applications/<uuid:application_id>/confirmation")
@blueprint.response(HTTPStatus.OK, FileContentSchema)
def get_confirmation_screenshot(application_id: uuid.UUID) -> StoredFile:
    application = service.load_current_application(get_current_user().id, application_id)
    if application.confirmation_file is None:
        raise NotFoundError
    return application.confirmation_file


@blueprint.get("/applications/<uuid:application_id>/file")
@blueprint.arguments(FieldReferenceSchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, FileContentSchema)
def get_application_file(application_id: uuid.UUID, field_id: str) -> Attachment:
    """Return the resume or the cover letter PDF that a file field takes."""
    application = service.load_current_application(get_current_user().id, application_id)
    return attachments.load_field_attachment(application, field_id)
