"""Builders of small resume files, and their upload."""

import io
import zipfile
from dataclasses import dataclass
from functools import cache

import docx
from fpdf import FPDF

from rolelane.ai.resume_parser.extraction.formats import extract_document
from rolelane.ai.resume_parser.limits import DOCX_MIME_TYPE, PDF_MIME_TYPE
from rolelane.ai.resume_parser.parser import parse_document

LINE_SPACING = 1.4

# The person of COMPLETE_PROFILE.
RESUME_MARKUP = """
# Maya Okafor
maya.okafor@example.com | +1 415 555 0134 | Oakland, CA

## Experience
**Product Designer\tMar 2024 - Present
Northwind Labs
• Redesigned mobile checkout, raising completion by 18%
• Built the Figma design system used by 6 teams

**Junior Designer\tJul 2022 - Feb 2024
Fieldstone Creative
• Ran usability testing with 40 customers for a banking app

## Education
**Lakeside University\t2018 - 2022
Bachelor of Arts in Interaction Design

## Skills
Figma, Prototyping, Design systems, Usability testing
"""

# Line prefix: (font size, bold).
MARKUP_STYLES = {"# ": (22, True), "## ": (13, True), "**": (10, True), "": (10, False)}


@dataclass
class Column:
    """Lines of `markup` at a position in points. Text after a tab is aligned to `right`."""

    markup: str
    left: float = 50
    right: float = 545
    top: float = 50


def split_markup(markup):
    """Yield (text, font size, bold) for each line of `markup`; see MARKUP_STYLES."""
    for line in markup.strip().splitlines():
        text = line.lstrip(" ")
        prefix = next(prefix for prefix in MARKUP_STYLES if text.startswith(prefix))
        yield text.removeprefix(prefix), *MARKUP_STYLES[prefix]


def create_pdf_document():
    pdf = FPDF(unit="pt")
    pdf.core_fonts_encoding = "windows-1252"
    pdf.add_page()
    pdf.set_font("Helvetica", size=10)
    return pdf


def draw_column(pdf, column):
    baseline = column.top
    for text, size, bold in split_markup(column.markup):
        baseline += size * LINE_SPACING
        left_text, _, right_text = text.partition("\t")
        pdf.set_font("Helvetica", "B" if bold else "", size)
        pdf.text(column.left, baseline, left_text)
        pdf.set_font("Helvetica", size=10)
        pdf.text(column.right - pdf.get_string_width(right_text), baseline, right_text)


def build_column_pdf(*columns):
    pdf = create_pdf_document()
    for column in columns:
        draw_column(pdf, column)
    return bytes(pdf.output())


@cache
def build_pdf(markup=RESUME_MARKUP):
    """Cached because a PDF holds its creation time, and tests compare the bytes."""
    return build_column_pdf(Column(markup))


def add_paragraphs(container, markup):
    for text, size, bold in split_markup(markup):
        run = container.add_paragraph().add_run(text)
        run.bold = bold
        run.font.size = docx.shared.Pt(size)


def save_docx(document):
    output = io.BytesIO()
    document.save(output)
    return output.getvalue()


def build_docx(markup=RESUME_MARKUP):
    document = docx.Document()
    add_paragraphs(document, markup)
    return save_docx(document)


def post_resume(client, content, file_name="resume.pdf"):
    return client.post("/resume", data={"file": (io.BytesIO(content), file_name)})


def upload_resume(client, content=None, file_name="resume.pdf"):
    """Upload `content`, by default `build_pdf()`, and return the response body."""
    response = post_resume(client, content or build_pdf(), file_name)
    assert response.status_code == 201, response.json
    return response.json


def parse_in_process(content):
    """Parse a PDF or DOCX without the cost of starting the child process."""
    mime_type = PDF_MIME_TYPE if content.startswith(b"%PDF") else DOCX_MIME_TYPE
    return parse_document(extract_document(bytes(content), mime_type))


def parse_markup(markup):
    return parse_in_process(build_pdf(markup))


def list_positions(applicant):
    return [(item.title, item.company) for item in applicant.work_items]


def build_archive(members):
    output = io.BytesIO()
    with zipfile.ZipFile(output, "w", zipfile.ZIP_DEFLATED) as archive:
        for name, content in members.items():
            archive.writestr(name, content)
    return output.getvalue()
