"""Reads the visible glyphs of a PDF page."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache

from pdfminer.layout import LTChar

from rolelane.ai.resume_parser.document import Style
from rolelane.ai.resume_parser.extraction.pdf_pages import PageContent

ICON = "\ue000"
BULLET = "•"

BOLD_FONT_PATTERN = re.compile(r"bold|black|heavy|demi|medi|-bd|bx", re.IGNORECASE)
ITALIC_FONT_PATTERN = re.compile(r"ital|oblique|it$|(?:cm|sf)(?:ti|sl|ssi)", re.IGNORECASE)
# These fonts map their pictures to arbitrary letters.
ICON_FONT_PATTERN = re.compile(r"awesome|icon|icomoon|marvosym|materialsymbols", re.IGNORECASE)
BULLET_FONT_PATTERN = re.compile(r"wingding|webding|dingbat", re.IGNORECASE)
UNMAPPED_GLYPH_PATTERN = re.compile(r"\(cid:\d+\)|[\x00\ufffd\ue000-\uf8ff]")
BULLET_SHAPE_POINTS = (1.5, 5.5)
# Bitmap fonts report a size in their own units.
MIN_PLAUSIBLE_FONT_SIZE = 2


@dataclass(frozen=True)
class Glyph:
    """`space_count` is the number of space characters drawn before the glyph."""

    text: str
    left: float
    right: float
    baseline: float
    style: Style
    space_count: int = 0

    def overprints(self, other: "Glyph") -> bool:
        """Simulated bold and shadows draw the same text twice with a small offset."""
        offset = abs(self.left - other.left) + abs(self.baseline - other.baseline)
        return self.text == other.text and offset < (self.right - self.left) / 3


def read_glyphs(page: PageContent) -> Iterator[Glyph]:
    """Yield glyphs in drawing order, with baselines measured from the top of the document."""
    previous = None
    space_count = 0
    for character in page.characters:
        if character.get_text().isspace():
            space_count += 1
        elif character.upright and character.get_text() not in ("", "\u200b"):
            glyph = _build_glyph(character, page.origin, previous, space_count)
            if previous is None or not glyph.overprints(previous):
                yield glyph
            previous, space_count = glyph, 0
    yield from _read_drawn_bullets(page)


def count_unmapped_glyphs(page: PageContent) -> int:
    return sum(
        bool(UNMAPPED_GLYPH_PATTERN.match(character.get_text())) for character in page.characters
    )


def _build_glyph(
    character: LTChar, origin: float, previous: Glyph | None, space_count: int
) -> Glyph:
    font_name = str(character.fontname)
    style = _build_style(font_name, character.size, str(character.graphicstate.ncolor))
    text = _get_glyph_text(character.get_text(), font_name)
    if UNMAPPED_GLYPH_PATTERN.match(text) and text != ICON:
        # Within running text, an unmapped glyph is a ligature.
        is_in_text = previous is not None and previous.style == style and previous.text.isalpha()
        is_adjacent = previous is not None and abs(character.x0 - previous.right) < style.size / 2
        text = "\x00" if is_in_text and is_adjacent else ICON
    baseline = origin - character.matrix[5]
    return Glyph(text, character.x0, character.x1, baseline, style, space_count)


@cache
def _get_glyph_text(text: str, font_name: str) -> str:
    if ICON_FONT_PATTERN.search(font_name):
        return ICON
    # Word's first-level bullet is U+F0B7 in the Symbol font.
    if text == "\uf0b7" or BULLET_FONT_PATTERN.search(font_name):
        return BULLET
    # A soft hyphen that was drawn is visible.
    return text.replace("\u00ad", "-")


@cache
def _build_style(font_name: str, size: float, color: str) -> Style:
    # A subset font's name starts with six random letters and "+".
    base_name = font_name.rpartition("+")[2]
    return Style(
        size=round(size * 2) / 2 if size >= MIN_PLAUSIBLE_FONT_SIZE else Style.size,
        bold=bool(BOLD_FONT_PATTERN.search(base_name)),
        italic=bool(ITALIC_FONT_PATTERN.search(base_name)),
        color=color,
    )


def _read_drawn_bullets(page: PageContent) -> Iterator[Glyph]:
    """Browsers draw list markers as shapes, not as text."""
    min_size, max_size = BULLET_SHAPE_POINTS
    for shape in page.shapes:
        if min_size <= shape.width <= max_size and abs(shape.width - shape.height) < 0.1:
            baseline = page.origin - shape.y0 + 1
            yield Glyph(BULLET, shape.x0, shape.x1, baseline, Style())
