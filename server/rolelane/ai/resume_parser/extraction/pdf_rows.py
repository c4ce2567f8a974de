"""Arranges the segments of a PDF region as lines, row by row."""

from dataclasses import replace
from itertools import groupby

from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.extraction.columns import merge_row
from rolelane.ai.resume_parser.extraction.pdf_paragraphs import (
    MAX_LINE_SPACING,
    NORMAL_LINE_SPACING,
    Paragraph,
    continues_paragraph,
    measure_spacing,
)
from rolelane.ai.resume_parser.extraction.pdf_segments import Segment, group_rows


def build_lines(segments: list[Segment]) -> list[Line]:
    lines = []
    previous_baseline = segments[0].baseline
    for row in _group_paragraphs(segments):
        first_segment = row[0].segments[0]
        gap = first_segment.baseline - first_segment.line.style.size - previous_baseline
        first_line, *other_lines = merge_row([paragraph.build_line() for paragraph in row])
        lines += [replace(first_line, gap_before=max(gap, 0)), *other_lines]
        previous_baseline = max(paragraph.segments[-1].baseline for paragraph in row)
    return lines


def _group_paragraphs(segments: list[Segment]) -> list[list[Paragraph]]:
    """Return, for each row, the paragraphs that belong to it."""
    region_right = max(segment.right for segment in segments)
    paragraphs: list[Paragraph] = []
    rows = group_rows(segments, lambda segment: (segment.baseline, segment.line.style.size))
    for row_index, row in enumerate(rows):
        row.sort(key=lambda segment: segment.left)
        right_limits = [segment.left for segment in row[1:]] + [region_right]
        row_paragraphs: list[Paragraph] = []
        for segment, right_limit in zip(row, right_limits, strict=True):
            above = _find_paragraph_above(segment, paragraphs)
            follows_date = any(item.segments[-1].is_dated for item in row_paragraphs)
            if above and not follows_date and continues_paragraph(above, segment):
                above.segments.append(segment)
                above.right_limit = right_limit
                row_paragraphs.append(above)
            else:
                paragraphs.append(Paragraph([segment], right_limit, row_index, above))
                row_paragraphs.append(paragraphs[-1])
        _move_margin_notes(row_paragraphs)
    paragraphs = [item for item in paragraphs if any(map(str.isalnum, item.build_line().text))]
    paragraphs.sort(key=lambda paragraph: paragraph.row_index)
    return [list(row) for _, row in groupby(paragraphs, lambda paragraph: paragraph.row_index)]


def _move_margin_notes(row: list[Paragraph]) -> None:
    """Move a date or a location that is stacked beside a description up to its header's row."""
    if any(paragraph.is_description for paragraph in row):
        for paragraph in row:
            above = paragraph.above
            if above and not (paragraph.is_description or above.is_description):
                spacing = measure_spacing(above.segments[-1], paragraph.segments[0])
                if spacing <= NORMAL_LINE_SPACING and not paragraph.segments[0].is_heading:
                    paragraph.row_index = above.row_index


def _find_paragraph_above(segment: Segment, paragraphs: list[Paragraph]) -> Paragraph | None:
    for paragraph in reversed(paragraphs):
        last = paragraph.segments[-1]
        if last.left < segment.right and segment.left < last.right:
            return paragraph if 0 < measure_spacing(last, segment) <= MAX_LINE_SPACING else None
    return None
