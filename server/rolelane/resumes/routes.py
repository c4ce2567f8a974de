from contextlib import suppress
from http import HTTPStatus

from flask import Response, request
from werkzeug.datastructures import FileStorage
from werkzeug.exceptions import ClientDisconnected, RequestEntityTooLarge
from werkzeug.wsgi import LimitedStream

from rolelane.auth.tokens import get_current_user
from rolelane.blueprint import Blueprint
from rolelane.config import get_settings
from rolelane.errors import NotFoundError, build_error_response
from rolelane.files.models import StoredFile
from rolelane.rate_limits import get_user_key, limiter
from rolelane.resumes import generation, service
from rolelane.resumes.models import Resume
from rolelane.resumes.schemas import (
    CurrentResumeSchema,
    ResumeFileSchema,
    ResumeSchema,
    ResumeUploadSchema,
)
from rolelane.resumes.uploads import ResumeRefusedError, read_upload
from rolelane.schemas import FileContentSchema

MAX_DISCARDED_BYTES = 100 * 1024 * 1024
DISCARD_CHUNK_BYTES = 64 * 1024

blueprint = Blueprint("resumes", __name__)
limit_uploads = limiter.limit(
    lambda: get_settings().resume_upload_rate_limit, key_func=get_user_key
)


@blueprint.errorhandler(RequestEntityTooLarge)
def refuse_oversized_request(_exception: RequestEntityTooLarge) -> Response:
    # A client that is still sending sees a broken connection unless its body is read first.
    body = LimitedStream(
        request.input_stream, min(request.content_length or 0, MAX_DISCARDED_BYTES)
    )
    with suppress(ClientDisconnected):
        while body.read(DISCARD_CHUNK_BYTES):
            pass
    return build_error_response(ResumeRefusedError(HTTPStatus.REQUEST_ENTITY_TOO_LARGE))


@blueprint.post("/resume")
@limit_uploads
@blueprint.arguments(ResumeFileSchema, location="files", as_kwargs=True)
@blueprint.response(HTTPStatus.CREATED, ResumeUploadSchema)
def upload_resume(file: FileStorage) -> service.UploadResult:
    """Replace the resume and propose profile values from it. The profile is not changed."""
    return service.save_resume(get_current_user().id, read_upload(file))


@blueprint.post("/resume/from-profile")
@limit_uploads
@blueprint.response(HTTPStatus.CREATED, ResumeSchema)
def generate_resume() -> Resume:
    """Create a PDF resume from the profile. A user who has a resume gets 409."""
    return generation.generate_resume(get_current_user().id)


@blueprint.get("/resume")
@blueprint.response(HTTPStatus.OK, CurrentResumeSchema)
def get_resume() -> dict[str, Resume | None]:
    """Return the resume's details, or null when there is none."""
    return {"resume": service.find_resume(get_current_user().id)}


@blueprint.delete("/resume")
@blueprint.response(HTTPStatus.NO_CONTENT)
def delete_resume() -> None:
    """Delete the resume and its file, if there is one."""
    service.delete_resume(get_current_user().id)


@blueprint.get("/resume/content")
@blueprint.response(HTTPStatus.OK, FileContentSchema)
def get_resume_content() -> StoredFile:
    """Return the resume file."""
    resume = service.find_resume(get_current_user().id)
    if resume is None:
        raise NotFoundError
    return resume.file
