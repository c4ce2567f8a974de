"""Orders positioned text by column.

A vertical gap alone does not make two columns: dates, labels and headings also stand beside their
text, and must be read in the same row. A column is recognized by having headings of its own.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import groupby
from typing import Generic, TypeVar

from rolelane.ai.resume_parser.dates import has_date_range, remove_dates
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.headings import ENTRY_KINDS, SectionKind, match_heading

MIN_COLUMN_BOX_COUNT = 2
# A heading and the header of its first entry.
MAX_SECTION_OPENING_BOX_COUNT = 5
ROW_TOLERANCE_POINTS = 4


@dataclass
class Box:
    """A line's position in points. `baseline` increases down the document, across pages."""

    line: Line
    left: float
    right: float
    baseline: float

    @cached_property
    def is_heading(self) -> bool:
        return not self.line.is_bullet and match_heading(self.line.text) is not None

    @cached_property
    def is_dated(self) -> bool:
        return has_date_range(self.line.text)


BoxType = TypeVar("BoxType", bound=Box)


@dataclass(frozen=True)
class Region(Generic[BoxType]):
    """`starts_column` is false for full-width text, which can continue the previous section."""

    boxes: list[BoxType]
    starts_column: bool


def split_regions(boxes: list[BoxType], *, starts_column: bool = False) -> list[Region[BoxType]]:
    """Return the regions of `boxes` in reading order. Each is read row by row."""
    if not boxes:
        return []
    boxes = sorted(boxes, key=lambda box: box.baseline)
    splits = [
        (band, gutter)
        for gutter in {int(box.left) for box in boxes}
        for band in _find_bands(boxes, gutter)
        if _are_columns(*_divide_band(band, gutter))
    ]
    if not splits:
        return [Region(boxes, starts_column)]
    band, gutter = max(splits, key=lambda split: (len(split[0]), split[1]))
    left_boxes, right_boxes = _divide_band(band, gutter)
    start_index = boxes.index(band[0])
    return [
        *split_regions(boxes[:start_index], starts_column=starts_column),
        *split_regions(left_boxes, starts_column=True),
        *split_regions(right_boxes, starts_column=True),
        *split_regions(boxes[start_index + len(band) :]),
    ]


def merge_row(lines: Sequence[Line]) -> list[Line]:
    """Join `lines`, given from left to right, as cells. Each bullet starts a line of its own."""
    merged: list[Line] = []
    for line in lines:
        if merged and not line.is_bullet:
            row = merged[-1]
            lead_text = row.lead_text if remove_dates(row.text) else line.lead_text
            merged[-1] = replace(row, cells=row.cells + line.cells, lead_text=lead_text)
        else:
            merged.append(line)
    return merged


def mark_column_start(lines: list[Line]) -> list[Line]:
    return [replace(line, starts_column=True) for line in lines[:1]] + lines[1:]


def _find_bands(boxes: list[BoxType], gutter: float) -> Iterator[list[BoxType]]:
    """Yield each vertical run of `boxes` in which none crosses `gutter`."""
    is_below_heading = False
    for crosses_gutter, group in groupby(boxes, lambda box: box.left < gutter < box.right):
        run = list(group)
        if not crosses_gutter:
            band = _trim_previous_section(run) if is_below_heading else run
            band = _trim_work_section(band, gutter)
            yield band if run[-1] is boxes[-1] else _trim_next_section(band, gutter)
        is_below_heading = is_below_heading or any(box.is_heading for box in run)


def _trim_previous_section(band: list[BoxType]) -> list[BoxType]:
    """Drop the last, short lines of a full-width section above the columns."""
    top = next((box.baseline for box in band if box.is_heading), band[0].baseline)
    return [box for box in band if box.baseline >= top - ROW_TOLERANCE_POINTS]


def _trim_work_section(band: list[BoxType], gutter: float) -> list[BoxType]:
    """Drop a work section that is laid out as a table above side-by-side headings."""
    headings = [box for box in band if box.is_heading]
    right_heading = next((box for box in headings if box.left >= gutter), None)
    if right_heading is None:
        return band
    top = right_heading.baseline - ROW_TOLERANCE_POINTS
    bottom = right_heading.baseline + ROW_TOLERANCE_POINTS
    kinds_above = [match_heading(box.line.text) for box in headings if box.baseline < top]
    is_side_by_side = sum(top <= box.baseline <= bottom for box in headings) > 1
    if is_side_by_side and SectionKind.WORK in kinds_above:
        return [box for box in band if box.baseline >= top]
    return band


def _trim_next_section(band: list[BoxType], gutter: float) -> list[BoxType]:
    """Drop the first, short lines of a full-width section below the columns."""
    headings = [box for box in band[-MAX_SECTION_OPENING_BOX_COUNT:] if box.is_heading]
    if headings and headings[-1].left < gutter:
        return band[: band.index(headings[-1])]
    return band


def _divide_band(band: list[BoxType], gutter: float) -> tuple[list[BoxType], list[BoxType]]:
    return [box for box in band if box.left < gutter], [box for box in band if box.left >= gutter]


def _are_columns(left_boxes: Sequence[Box], right_boxes: Sequence[Box]) -> bool:
    if min(len(left_boxes), len(right_boxes)) < MIN_COLUMN_BOX_COUNT:
        return False
    if any(box.is_heading and _is_emphasized(box, right_boxes) for box in right_boxes):
        if not any(box.is_heading for box in left_boxes):
            return _is_contact_sidebar(left_boxes, main_boxes=right_boxes)
        is_date_column = _is_date_column(left_boxes, right_boxes)
        return not is_date_column and not _is_heading_column(left_boxes, right_boxes)
    return _is_contact_sidebar(right_boxes, main_boxes=left_boxes)


def _is_contact_sidebar(boxes: Sequence[Box], main_boxes: Sequence[Box]) -> bool:
    """A sidebar of contact details needs no heading."""
    return (
        any("@" in box.line.text for box in boxes)
        and _count_dated(boxes) == 0
        and _count_characters(boxes) < _count_characters(main_boxes)
    )


def _is_emphasized(heading: Box, boxes: Sequence[Box]) -> bool:
    """Tell a heading from body text with the same word, such as the skill "Training"."""
    style = heading.line.style
    body_style = max(boxes, key=lambda box: len(box.line.text)).line.style
    return heading.line.text.isupper() or style.bold or style.size > body_style.size


def _is_date_column(left_boxes: Sequence[Box], right_boxes: Sequence[Box]) -> bool:
    first_box = next((box for box in left_boxes if box.is_heading or box.is_dated), None)
    starts_with_date = first_box is not None and first_box.is_dated
    return starts_with_date and _count_dated(left_boxes) > _count_dated(right_boxes)


def _is_heading_column(left_boxes: Sequence[Box], right_boxes: Sequence[Box]) -> bool:
    """Return whether the left headings title the text on the right, whose headings are labels."""
    left_headings = [box.line for box in left_boxes if box.is_heading]
    right_headings = [box.line for box in right_boxes if box.is_heading]
    if any(match_heading(line.text) in ENTRY_KINDS for line in right_headings):
        return False
    if len(left_headings) > len(left_boxes) / 2:
        return True
    left_prominence = max(line.prominence for line in left_headings)
    is_narrow = _count_characters(left_boxes) < _count_characters(right_boxes) / 2
    return is_narrow and all(line.prominence < left_prominence for line in right_headings)


def _count_dated(boxes: Sequence[Box]) -> int:
    return sum(box.is_dated for box in boxes)


def _count_characters(boxes: Sequence[Box]) -> int:
    return sum(len(box.line.text) for box in boxes)
