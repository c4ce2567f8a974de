"""Reads a resume file into an applicant."""

import io
import re

import docx
import pdfplumber

from rolelane.ai.applicant import Applicant
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.limits import PDF_MIME_TYPE

EMAIL_PATTERN = re.compile(r"[\w.+-]+@[\w-]+(?:\.[\w-]+)+")


def parse_resume(content: bytes, mime_type: str) -> Applicant:
    """Return what `content` states about its author, or raise ResumeParseError."""
    try:
        if mime_type == PDF_MIME_TYPE:
            with pdfplumber.open(io.BytesIO(content)) as pdf:
                text = "\n".join(page.extract_text() for page in pdf.pages)
        else:
            text = "\n".join(item.text for item in docx.Document(io.BytesIO(content)).paragraphs)
    except Exception as error:
        raise ResumeParseError(ParseErrorCode.DAMAGED) from error
    email_match = EMAIL_PATTERN.search(text)
    return Applicant(email=email_match[0] if email_match else "", resume_text=text)
