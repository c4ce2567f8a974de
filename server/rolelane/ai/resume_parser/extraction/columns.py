"""Orders positioned text by column.

A vertical gap alone does not make two columns: dates, labels and headings also stand beside their
text, and must be read in the same row. A column is recognized by having headings of its own.
"""

from collections.abc import Iterator, Sequence
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import groupby
from typing import Generic, TypeVar

from rolelane.ai.resume_parser.dates import has_date_range
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.headings import match_heading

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
            merged[-1] = replace(merged[-1], cells=merged[-1].cells + line.cells)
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
            yield band if run[-1] is boxes[-1] else _trim_next_section(band, gutter)
        is_below_heading = is_below_heading or any(box.is_heading for box in run)


def _trim_previous_section(band: list[BoxType]) -> list[BoxType]:
    """Drop the last, short lines of a full-width section above the columns."""
    top = next((box.baseline for box in band if box.is_heading), band[0].baseline)
    return [box for box in band if box.baseline >= top - ROW_TOLERANCE_POINTS]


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
        return not _is_date_column(left_boxes, right_boxes)
    # A sidebar of contact details may have no heading.
    return (
        any("@" in box.line.text for box in right_boxes)
        and _count_dated(right_boxes) == 0
        and _count_characters(left_boxes) > _count_characters(right_boxes)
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


def _count_dated(boxes: Sequence[Box]) -> int:
    return sum(box.is_dated for box in boxes)


def _count_characters(boxes: Sequence[Box]) -> int:
    return sum(len(box.line.text) for box in boxes)
