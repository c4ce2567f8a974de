import io

import pdfplumber

from rolelane.ai.applicant import Applicant
from rolelane.drafts.cover_letter import render_cover_letter_pdf

APPLICANT = Applicant(first_name="Łucja", last_name="Nguyễn", city="Київ", email="l@example.com")


def read_pages(content):
    with pdfplumber.open(io.BytesIO(content)) as pdf:
        return [page.extract_text() for page in pdf.pages]


def test_pdf_has_the_letterhead_and_the_text_verbatim():
    content = render_cover_letter_pdf(
        "Dear Hiring Team,\n\nI saved €5 <b>**a day**</b>.", APPLICANT
    )

    assert read_pages(content) == [
        "Łucja Nguyễn\nКиїв · l@example.com\nDear Hiring Team,\nI saved €5 <b>**a day**</b>."
    ]


def test_long_letter_continues_on_another_page():
    pages = read_pages(render_cover_letter_pdf("A line.\n" * 60 + "The end.", APPLICANT))

    assert len(pages) == 2
    assert pages[1].endswith("The end.")
