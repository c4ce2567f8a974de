"""Writes a resume from the profile, for a user who has no file."""

import uuid
from http import HTTPStatus

from rolelane.ai.applicant import Applicant
from rolelane.ai.resume_parser.limits import PDF_MIME_TYPE
from rolelane.errors import ApiError
from rolelane.files.typesetting import (
    DETAIL_POINTS,
    TextBlock,
    build_letterhead,
    can_typeset_text,
    join_details,
    render_pdf,
)
from rolelane.profiles.service import load_applicant
from rolelane.resumes.models import Resume
from rolelane.resumes.service import find_resume, save_resume
from rolelane.resumes.uploads import Upload, build_safe_stem

HEADING_POINTS = 14
ENTRY_TITLE_POINTS = 12


def generate_resume(user_id: uuid.UUID) -> Resume:
    if find_resume(user_id) is not None:
        message = "You already have a resume. Remove it to create a new one."
        raise ApiError(HTTPStatus.CONFLICT, "resume_exists", message)
    applicant = load_applicant(user_id)
    if not applicant.first_name or not (applicant.work_items or applicant.education):
        message = "Add your name, and a role or your education, to your profile first."
        raise ApiError(HTTPStatus.CONFLICT, "profile_incomplete", message)
    blocks = _build_blocks(applicant)
    if not all(can_typeset_text(block.text) for block in blocks):
        message = "Your profile has characters that we can't print yet. Choose a file instead."
        raise ApiError(HTTPStatus.CONFLICT, "unsupported_characters", message)
    content = render_pdf("Resume", blocks)
    stem = build_safe_stem(f"{applicant.first_name} {applicant.last_name} Resume").replace(" ", "_")
    upload = Upload(file_name=f"{stem}.pdf", mime_type=PDF_MIME_TYPE, content=content)
    return save_resume(user_id, upload).resume


def _build_blocks(applicant: Applicant) -> list[TextBlock]:
    blocks = [*build_letterhead(applicant), TextBlock("\n".join(applicant.links), DETAIL_POINTS)]
    if applicant.work_items:
        blocks.append(_build_heading("Experience"))
    for role in applicant.work_items:
        period = _format_period(role.start, "Present" if role.current else role.end)
        blocks += _build_entry(role.title, join_details(role.company, period))
        achievements = filter(None, (line.strip(" •") for line in role.summary.splitlines()))
        blocks += [TextBlock(f"• {line.removeprefix('- ')}") for line in achievements]
    if applicant.education:
        blocks.append(_build_heading("Education"))
    for entry in applicant.education:
        title = ", ".join(filter(None, (entry.degree, entry.field)))
        period = _format_period(entry.start, entry.end)
        blocks += _build_entry(title, join_details(entry.school, period))
    if applicant.skills:
        skills = TextBlock(", ".join(applicant.skills), top_margin_millimeters=3)
        blocks += [_build_heading("Skills"), skills]
    return blocks


def _build_heading(text: str) -> TextBlock:
    return TextBlock(text, HEADING_POINTS, top_margin_millimeters=6, has_bottom_border=True)


def _build_entry(title: str, details: str) -> list[TextBlock]:
    return [
        TextBlock(title, ENTRY_TITLE_POINTS, top_margin_millimeters=3),
        TextBlock(details, DETAIL_POINTS),
    ]


def _format_period(start: str | None, end: str | None) -> str:
    """Write `YYYY-MM` as `MM/YYYY`, and omit a missing date."""
    return " – ".join("/".join(reversed(date.split("-"))) for date in (start, end) if date)
