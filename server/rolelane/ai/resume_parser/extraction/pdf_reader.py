"""Reads a PDF into lines in reading order."""

import io
import re
from collections.abc import Iterator
from dataclasses import replace

import pdfplumber
from pdfplumber.page import Page

from rolelane.ai.resume_parser.document import Document, Hyperlink, Line
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction.cleaning import clean_text
from rolelane.ai.resume_parser.extraction.columns import mark_column_start, split_regions
from rolelane.ai.resume_parser.extraction.entry_grids import split_entry_grids
from rolelane.ai.resume_parser.extraction.pdf_glyphs import count_unmapped_glyphs, read_glyphs
from rolelane.ai.resume_parser.extraction.pdf_pages import PageContent, read_page_content
from rolelane.ai.resume_parser.extraction.pdf_rows import build_lines
from rolelane.ai.resume_parser.extraction.pdf_segments import Segment, build_segments, group_rows
from rolelane.ai.resume_parser.limits import MAX_CHARACTER_COUNT, MAX_PAGE_COUNT

MARGIN_FRACTION = 0.09
# Text that was converted to outlines is a picture too.
MIN_OUTLINE_COUNT = 50
PAGE_NUMBER_PATTERN = re.compile(r"^\W*\d{1,2}(?: ?/ ?\d| of \d)?\W*$")
PAGE_LABEL_PATTERN = re.compile(r"\b(?:page|seite|p[áa]gina) \d", re.IGNORECASE)


def read_pdf(content: bytes) -> Document:
    with pdfplumber.open(io.BytesIO(content)) as pdf:
        contents = _read_contents(pdf.pages)
        page_segments = [
            (page, build_segments(read_glyphs(page_content)))
            for page, page_content in zip(pdf.pages, contents, strict=True)
        ]
        hyperlinks = [
            link for page, items in page_segments for link in _read_hyperlinks(page, items)
        ]

    running_segments = _find_running_segments(page_segments)
    lines = _read_body(
        [item for _, items in page_segments for item in items if item not in running_segments]
    )
    # Running headers and footers may hold contact details, but belong to no section.
    lines += dict.fromkeys(replace(item.line, starts_column=True) for item in running_segments)
    return Document(lines, hyperlinks, has_images=any(page.has_images for page in contents))


def _read_body(segments: list[Segment]) -> list[Line]:
    lines = []
    for region in split_regions(segments):
        blocks = split_entry_grids(region.boxes)
        region_lines = [line for block in blocks for line in build_lines(block)]
        lines += mark_column_start(region_lines) if region.starts_column else region_lines
    return lines


def _read_contents(pages: list[Page]) -> list[PageContent]:
    if not pages:
        raise ResumeParseError(ParseErrorCode.DAMAGED)
    if len(pages) > MAX_PAGE_COUNT:
        raise ResumeParseError(ParseErrorCode.TOO_MANY_PAGES)
    contents = [read_page_content(page) for page in pages]
    character_count = sum(len(content.characters) for content in contents)
    if character_count > MAX_CHARACTER_COUNT:
        raise ResumeParseError(ParseErrorCode.TOO_MUCH_CONTENT)
    if sum(map(count_unmapped_glyphs, contents)) > character_count / 2:
        raise ResumeParseError(ParseErrorCode.UNREADABLE_TEXT)
    return contents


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
        yield Hyperlink(clean_text(link["uri"]), next(covered_texts, ""))
