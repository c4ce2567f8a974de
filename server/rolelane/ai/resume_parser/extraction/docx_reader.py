"""Reads a DOCX into lines in reading order: page headers, body, tables, text boxes and footers."""

import io
import re
import zipfile
from collections.abc import Iterator
from dataclasses import replace
from itertools import groupby

import docx
from docx.opc.constants import RELATIONSHIP_TYPE
from docx.opc.part import XmlPart
from docx.oxml.ns import qn
from lxml.etree import _Element as Element
from lxml.etree import strip_elements, strip_tags

from rolelane.ai.resume_parser.dates import find_date_range
from rolelane.ai.resume_parser.document import Document, Hyperlink, Line
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction.cleaning import clean_text
from rolelane.ai.resume_parser.extraction.columns import (
    Box,
    mark_column_start,
    merge_row,
    split_regions,
)
from rolelane.ai.resume_parser.extraction.docx_paragraphs import (
    ParagraphReader,
    get_property,
    parse_number,
)
from rolelane.ai.resume_parser.headings import match_heading
from rolelane.ai.resume_parser.limits import MAX_LINE_COUNT, MAX_UNPACKED_BYTES

# Word stores a password-protected document in an OLE container, not in a ZIP archive.
OLE_SIGNATURE = b"\xd0\xcf\x11\xe0"
# Holds a second copy of each text box, for old versions of Word.
FALLBACK_TAG = "{http://schemas.openxmlformats.org/markup-compatibility/2006}Fallback"
HYPERLINK_FIELD_PATTERN = re.compile(r'HYPERLINK "([^"]+)"')
# Nominal sizes in points, which give table text a position.
LINE_HEIGHT = 12
ROW_HEIGHT = MAX_LINE_COUNT * LINE_HEIGHT
GRID_COLUMN_WIDTH = 100


def read_docx(content: bytes) -> Document:
    if content.startswith(OLE_SIGNATURE):
        raise ResumeParseError(ParseErrorCode.ENCRYPTED)
    with zipfile.ZipFile(io.BytesIO(content)) as archive:
        if sum(member.file_size for member in archive.infolist()) > MAX_UNPACKED_BYTES:
            raise ResumeParseError(ParseErrorCode.TOO_MUCH_CONTENT)

    document = docx.Document(io.BytesIO(content))
    paragraph_reader = ParagraphReader(document.styles.element)
    lines: list[Line] = []
    hyperlinks: list[Hyperlink] = []
    for part in (
        *_list_related_parts(document.part, RELATIONSHIP_TYPE.HEADER),
        document.part,
        *_list_related_parts(document.part, RELATIONSHIP_TYPE.FOOTER),
    ):
        strip_elements(part.element, FALLBACK_TAG, qn("w:sdtPr"))
        # Content controls can wrap paragraphs, rows and cells.
        strip_tags(part.element, qn("w:body"), qn("w:sdt"), qn("w:sdtContent"), qn("w:customXml"))
        reader = BlockReader(paragraph_reader)
        lines += mark_column_start(reader.read_blocks(part.element)) + reader.sidebar_lines
        hyperlinks += _read_hyperlinks(part)
    has_images = bool(_list_related_parts(document.part, RELATIONSHIP_TYPE.IMAGE))
    return Document(lines, hyperlinks, has_images)


class BlockReader:
    """`sidebar_lines` collects the text boxes that would otherwise interrupt a section."""

    def __init__(self, paragraph_reader: ParagraphReader) -> None:
        self._paragraph_reader = paragraph_reader
        self.sidebar_lines: list[Line] = []

    def read_blocks(self, container: Element) -> list[Line]:
        lines: list[Line] = []
        follows_empty_block = False
        for block in container.iterchildren(qn("w:p"), qn("w:tbl")):
            is_table = block.tag == qn("w:tbl")
            block_lines = self._read_table(block) if is_table else self._read_paragraph(block)
            lines += _add_gap(block_lines) if follows_empty_block else block_lines
            follows_empty_block = not block_lines
        return lines

    def _read_paragraph(self, paragraph: Element) -> list[Line]:
        lines = list(self._paragraph_reader.read_lines(paragraph))
        for text_box in paragraph.iter(qn("w:txbxContent")):
            if next(text_box.iterancestors(qn("w:p"))) is paragraph:
                box_lines = self.read_blocks(text_box)
                if _is_sidebar(box_lines):
                    self.sidebar_lines += mark_column_start(box_lines)
                else:
                    lines += box_lines
        return lines

    def _read_table(self, table: Element) -> list[Line]:
        lines = []
        for region in split_regions(list(self._position_table_lines(table))):
            region_lines = []
            for _, row_boxes in groupby(region.boxes, lambda box: box.baseline // ROW_HEIGHT):
                cells = groupby(sorted(row_boxes, key=lambda box: box.left), lambda box: box.left)
                region_lines += _read_row([[box.line for box in boxes] for _, boxes in cells])
            lines += mark_column_start(region_lines) if region.starts_column else region_lines
        return lines

    def _position_table_lines(self, table: Element) -> Iterator[Box]:
        for row_index, row in enumerate(table.iterchildren(qn("w:tr"))):
            left = parse_number(get_property([row], "w:trPr/w:gridBefore")) * GRID_COLUMN_WIDTH
            for cell in row.iterchildren(qn("w:tc")):
                span = parse_number(get_property([cell], "w:tcPr/w:gridSpan")) or 1
                right = left + span * GRID_COLUMN_WIDTH
                for line_index, line in enumerate(self.read_blocks(cell)):
                    yield Box(line, left, right, row_index * ROW_HEIGHT + line_index * LINE_HEIGHT)
                left = right


def _read_row(cells: list[list[Line]]) -> list[Line]:
    entry_count = sum(
        len(cell) > 1 and any(find_date_range(line.text) for line in cell if not line.is_bullet)
        for cell in cells
    )
    if entry_count > 1:
        return [line for cell in cells for line in _add_gap(cell)]
    # A short cell holds dates or a location, which belong before the long cell's description.
    other_lines = [line for cell in sorted(cells, key=len) for line in cell[1:]]
    return _add_gap(merge_row([cell[0] for cell in cells])) + other_lines


def _is_sidebar(lines: list[Line]) -> bool:
    return len(lines) > 1 and any(match_heading(line.text) or "@" in line.text for line in lines)


def _add_gap(lines: list[Line]) -> list[Line]:
    first_lines = [replace(line, gap_before=line.gap_before + LINE_HEIGHT) for line in lines[:1]]
    return first_lines + lines[1:]


def _list_related_parts(part: XmlPart, relationship_type: str) -> list[XmlPart]:
    return [
        relationship.target_part
        for relationship in part.rels.values()
        if relationship.reltype == relationship_type and not relationship.is_external
    ]


def _read_hyperlinks(part: XmlPart) -> Iterator[Hyperlink]:
    for link in part.element.iter(qn("w:hyperlink")):
        if relationship := part.rels.get(link.get(qn("r:id"), "")):
            yield Hyperlink(relationship.target_ref, _read_plain_text(link))
    for field in part.element.iter(qn("w:instrText")):
        if match := HYPERLINK_FIELD_PATTERN.search(field.text or ""):
            yield Hyperlink(match[1], _read_plain_text(next(field.iterancestors(qn("w:p")))))


def _read_plain_text(element: Element) -> str:
    return clean_text("".join(text.text or "" for text in element.iter(qn("w:t"))))
