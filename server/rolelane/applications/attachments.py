"""The files that an application's file fields take."""

import uuid

from rolelane.applications.models import Application
from rolelane.applications.stored_fields import StoredField, read_fields
from rolelane.autofill.fields import FieldKind, FieldValue
from rolelane.browser.forms import Attachment
from rolelane.drafts.cover_letter import render_cover_letter_pdf
from rolelane.errors import NotFoundError
from rolelane.profiles.service import load_applicant
from rolelane.resumes.service import find_resume

COVER_LETTER_FILE_NAME = "Cover_Letter.pdf"


def get_fill_value(stored: StoredField) -> FieldValue | None:
    """Return the value for the fill script, which takes a file's name."""
    return COVER_LETTER_FILE_NAME if stored.is_cover_letter_file and stored.value else stored.value


def find_attachment(user_id: uuid.UUID, stored: StoredField) -> Attachment | None:
    if stored.is_cover_letter_file and isinstance(stored.value, str):
        content = render_cover_letter_pdf(stored.value, load_applicant(user_id))
        return Attachment(COVER_LETTER_FILE_NAME, "application/pdf", content)
    resume = find_resume(user_id) if stored.field.field_kind is FieldKind.RESUME_FILE else None
    if resume is None or resume.file_name != stored.value:
        return None
    return Attachment(resume.file_name, resume.mime_type, resume.file.content)


def load_field_attachment(application: Application, field_id: str) -> Attachment:
    stored = read_fields(application).get(field_id)
    attachment = find_attachment(application.user_id, stored) if stored else None
    if attachment is None:
        raise NotFoundError
    return attachment
