"""Typesets the PDFs that the server writes in an applicant's name."""

from collections.abc import Iterable
from dataclasses import dataclass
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
BODY_POINTS = 11
DETAIL_POINTS = 9.5


@dataclass(frozen=True)
class TextBlock:
    text: str
    font_points: float = BODY_POINTS
    top_margin_millimeters: float = 0
    has_bottom_border: bool = False


def can_typeset_text(text: str) -> bool:
    """Return whether the font has every character of `text`. It has no Chinese or Arabic."""
    return _load_code_points().issuperset(map(ord, "".join(text.split())))


def join_details(*details: str) -> str:
    return " · ".join(filter(None, details))


def build_letterhead(applicant: Applicant) -> list[TextBlock]:
    return [
        TextBlock(f"{applicant.first_name} {applicant.last_name}".strip(), NAME_POINTS),
        TextBlock(join_details(applicant.city, applicant.email, applicant.phone), DETAIL_POINTS),
    ]


def render_pdf(title: str, blocks: Iterable[TextBlock]) -> bytes:
    pdf = FPDF(format="A4")
    pdf.set_title(title)
    pdf.set_margin(MARGIN_MILLIMETERS)
    pdf.add_font(FONT_FAMILY, fname=FONT_PATH)
    pdf.add_page()
    for block in blocks:
        if block.text:
            _write_block(pdf, block)
    return bytes(pdf.output())


def _write_block(pdf: FPDF, block: TextBlock) -> None:
    pdf.set_y(pdf.get_y() + block.top_margin_millimeters)
    pdf.set_font(FONT_FAMILY, size=block.font_points)
    line_height = pdf.font_size * LINE_HEIGHT_RATIO
    pdf.multi_cell(0, line_height, block.text, align=Align.L, new_x=XPos.LMARGIN, new_y=YPos.NEXT)
    if block.has_bottom_border:
        pdf.line(pdf.l_margin + pdf.c_margin, pdf.get_y(), pdf.w - pdf.r_margin, pdf.get_y())


@cache
def _load_code_points() -> frozenset[int]:
    pdf = FPDF()
    pdf.add_font(FONT_FAMILY, fname=FONT_PATH)
    return frozenset(cast(TTFFont, pdf.fonts[FONT_FAMILY.lower()]).cmap)
