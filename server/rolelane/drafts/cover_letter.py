"""A cover letter as a PDF, for forms that accept only a file."""

from rolelane.ai.applicant import Applicant
from rolelane.files.typesetting import TextBlock, build_letterhead, render_pdf


def render_cover_letter_pdf(text: str, applicant: Applicant) -> bytes:
    body = TextBlock(text, top_margin_millimeters=6)
    return render_pdf("Cover letter", [*build_letterhead(applicant), body])
