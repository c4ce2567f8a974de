import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import delete, select

from rolelane.ai.resume_parser.errors import ResumeParseError
from rolelane.collaborators import get_collaborators
from rolelane.database import db, get_current_time
from rolelane.files.models import StoredFile
from rolelane.profiles.changes import mark_applicant_changed
from rolelane.resumes.models import Resume
from rolelane.resumes.proposals import build_proposal
from rolelane.resumes.uploads import Upload


@dataclass(frozen=True)
class UploadResult:
    """Exactly one of `proposal` and `parse_error` is set."""

    resume: Resume
    proposal: dict[str, Any] | None = None
    parse_error: ResumeParseError | None = None


def find_resume(user_id: uuid.UUID) -> Resume | None:
    return db.session.scalar(select(Resume).where(Resume.user_id == user_id))


def save_resume(user_id: uuid.UUID, upload: Upload) -> UploadResult:
    """Replace the resume of `user_id`, also when `upload` cannot be parsed."""
    stored_file = StoredFile(
        user_id=user_id,
        file_name=upload.file_name,
        mime_type=upload.mime_type,
        content=upload.content,
    )
    resume = Resume(
        user_id=user_id,
        file=stored_file,
        file_name=upload.file_name,
        mime_type=upload.mime_type,
        size_bytes=len(upload.content),
    )
    # Ending the transaction returns its connection to the pool for the duration of the parse.
    db.session.commit()
    try:
        applicant = get_collaborators().ai_service.parse_resume(upload.content, upload.mime_type)
    except ResumeParseError as error:
        result = UploadResult(resume, parse_error=error)
    else:
        resume.text = applicant.resume_text
        resume.parsed_at = get_current_time()
        result = UploadResult(resume, proposal=build_proposal(applicant))
    _delete_resume_rows(user_id)
    db.session.add(resume)
    db.session.flush()
    # A detached row is not loaded again, so the response survives a concurrent replacement.
    db.session.expunge(resume)
    db.session.commit()
    return result


def delete_resume(user_id: uuid.UUID) -> None:
    _delete_resume_rows(user_id)
    db.session.commit()


def _delete_resume_rows(user_id: uuid.UUID) -> None:
    # This comes first because it locks the user's row, which serializes concurrent uploads.
    mark_applicant_changed(user_id)
    file_keys = select(Resume.file_key).where(Resume.user_id == user_id)
    # The foreign key cascades to the resume's row.
    db.session.execute(delete(StoredFile).where(StoredFile.id.in_(file_keys)))
