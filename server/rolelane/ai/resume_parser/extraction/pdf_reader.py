"""Reads a PDF into lines in reading order."""

import io
import re
from collections.abc import Iterator
from dataclasses import replace

import pdfplumber
from pdfplumber.page import Page

from rolelane.ai.resume_parser.document import Document, Hyperlink, Line
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction.columns import mark_column_start, split_regions
from rolelane.ai.resume_parser.extraction.entry_grids import split_entry_grids
from rolelane.ai.resume_parser.extraction.pdf_glyphs import count_unmapped_glyphs, read_glyphs
from rolelane.ai.resume_parser.extraction.pdf_rows import build_lines
from rolelane.ai.resume_parser.extraction.pdf_segments import Segment, build_segments, group_rows
from rolelane.ai.resume_parser.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT

MARGIN_FRACTION = 0.09
PAGE_NUMBER_PATTERN = re.compile(r"^\W*\d{1,2}(?: ?/ ?\d| of \d)?\W*$")
PAGE_LABEL_PATTERN = re.compile(r"\b(?:page|seite|p[áa]gina) \d", re.IGNORECASE)


def read_pdf(content: bytes) -> Document:
    body_segments: list[Segment] = []
    margin_lines: dict[str, Line] = {}
    hyperlinks: list[Hyperlink] = []
    with pdfplumber.open(io.BytesIO(content)) as pdf:
        _check_pages(pdf.pages)
        page_segments = [(page, build_segments(read_glyphs(page))) for page in pdf.pages]
        running_segments = _find_running_segments(page_segments)
        for page, segments in page_segments:
            hyperlinks += _read_hyperlinks(page, segments)
            body_segments += [segment for segment in segments if segment not in running_segments]
        # Text that was converted to outlines is a picture too.
        has_images = any(page.images or page.curves for page in pdf.pages)

    lines = []
    for region in split_regions(body_segments):
        blocks = split_entry_grids(region.boxes)
        region_lines = [line for block in blocks for line in build_lines(block)]
        lines += mark_column_start(region_lines) if region.starts_column else region_lines
    # Running headers and footers may hold contact details, but belong to no section.
    for segment in running_segments:
        margin_lines[segment.line.text] = replace(segment.line, starts_column=True)
    return Document([*lines, *margin_lines.values()], hyperlinks, has_images)


def _check_pages(pages: list[Page]) -> None:
    if not pages:
        raise ResumeParseError(ParseErrorCode.DAMAGED)
    if len(pages) > MAX_PAGE_COUNT:
        raise ResumeParseError(ParseErrorCode.TOO_MANY_PAGES)
    glyph_count = 0
    for page in pages:
        glyph_count += len(page.chars)
        if glyph_count > MAX_CHARACTER_COUNT:
            raise ResumeParseError(ParseErrorCode.TOO_MUCH_CONTENT)
    if sum(map(count_unmapped_glyphs, pages)) > glyph_count / 2:
        raise ResumeParseError(ParseErrorCode.UNREADABLE_TEXT)


def _find_running_segments(page_segments: list[tuple[Page, list[Segment]]]) -> list[Segment]:
    """Return the rows in the page margins that have a page number or repeat on another page."""
    margin_rows = [row for page, items in page_segments for row in _find_margin_rows(page, items)]
    row_texts = [[segment.line.text for segment in row] for row in margin_rows]
    first_page_middle = page_segments[0][0].height / 2
    running_segments = []
    for row, texts in zip(margin_rows, row_texts, strict=True):
        is_numbered = any(
            PAGE_NUMBER_PATTERN.search(text) or PAGE_LABEL_PATTERN.search(text) for text in texts
        )
        if row[0].baseline > first_page_middle and (is_numbered or row_texts.count(texts) > 1):
            running_segments += row
    return running_segments


def _find_margin_rows(page: Page, segments: list[Segment]) -> list[list[Segment]]:
    body_top = page.initial_doctop + MARGIN_FRACTION * page.height
    body_bottom = page.initial_doctop + (1 - MARGIN_FRACTION) * page.height
    return group_rows(
        (segment for segment in segments if not body_top < segment.baseline < body_bottom),
        lambda segment: (segment.baseline, segment.line.style.size),
    )


def _read_hyperlinks(page: Page, segments: list[Segment]) -> Iterator[Hyperlink]:
    for link in page.hyperlinks:
        covered_texts = (
            segment.line.cells[0]
            for segment in segments
            if segment.left < link["x1"]
            and link["x0"] < segment.right
            and 0 <= segment.baseline - link["doctop"] <= link["height"] + 1
        )
        yield Hyperlink(link["uri"], next(covered_texts, ""))
