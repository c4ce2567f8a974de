"""A cover letter as a PDF, for forms that accept only a file."""

from functools import cache
from pathlib import Path
from typing import cast

from fpdf import FPDF, Align, XPos, YPos
from fpdf.fonts import TTFFont

from rolelane.ai.applicant import Applicant

FONT_FAMILY = "Noto Sans"
FONT_PATH = Path(__file__).parent / "fonts" / "NotoSans-Regular.ttf"
MARGIN_MILLIMETERS = 25
LINE_HEIGHT_RATIO = 1.5
NAME_POINTS = 18
CONTACT_POINTS = 9.5
BODY_POINTS = 11


def can_typeset_text(text: str) -> bool:
    """Return whether the font has every character of `text`. It has no Chinese or Arabic."""
    return _load_code_points().issuperset(map(ord, "".join(text.split())))


def render_cover_letter_pdf(text: str, applicant: Applicant) -> bytes:
    """Typeset `text` under a letterhead with the name and contact details of `applicant`."""
    name = f"{applicant.first_name} {applicant.last_name}".strip()
    contact_details = filter(None, (applicant.city, applicant.email, applicant.phone))

    pdf = FPDF(format="A4")
    pdf.set_title("Cover letter")
    pdf.set_author(name)
    pdf.set_margin(MARGIN_MILLIMETERS)
    pdf.add_font(FONT_FAMILY, fname=FONT_PATH)
    pdf.add_page()
    _write_block(pdf, name, NAME_POINTS)
    _write_block(pdf, " · ".join(contact_details), CONTACT_POINTS)
    _write_block(pdf, f"\n{text}", BODY_POINTS)
    return bytes(pdf.output())


def _write_block(pdf: FPDF, text: str, font_points: float) -> None:
    pdf.set_font(FONT_FAMILY, size=font_points)
    line_height = pdf.font_size * LINE_HEIGHT_RATIO
    pdf.multi_cell(0, line_height, text, align=Align.L, new_x=XPos.LMARGIN, new_y=YPos.NEXT)


@cache
def _load_code_points() -> frozenset[int]:
    pdf = FPDF()
    pdf.add_font(FONT_FAMILY, fname=FONT_PATH)
    return frozenset(cast(TTFFont, pdf.fonts[FONT_FAMILY.lower()]).cmap)
