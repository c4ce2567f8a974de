"""Orders entries that stand side by side within one section."""

from collections.abc import Iterator
from itertools import groupby, pairwise

from rolelane.ai.resume_parser.extraction.columns import ROW_TOLERANCE_POINTS, BoxType


def split_entry_grids(boxes: list[BoxType]) -> Iterator[list[BoxType]]:
    """Yield `boxes` as blocks in reading order. Each column of entries is a block of its own."""
    block: list[BoxType] = []
    for _, group in groupby(boxes, lambda box: box.is_heading):
        section_boxes = list(group)
        while (gutter := _find_gutter(section_boxes)) is not None:
            yield block + [box for box in section_boxes if box.left < gutter]
            block, section_boxes = [], [box for box in section_boxes if box.left >= gutter]
        block += section_boxes
    yield block


def _find_gutter(boxes: list[BoxType]) -> float | None:
    """Return a position that no box crosses, between two date ranges of the same row."""
    for pair in pairwise(box for box in boxes if box.is_dated):
        first, second = sorted(pair, key=lambda box: box.left)
        if abs(first.baseline - second.baseline) <= ROW_TOLERANCE_POINTS:
            for gutter in sorted(
                box.left for box in boxes if first.right < box.left <= second.left
            ):
                if not any(box.left < gutter < box.right for box in boxes):
                    return gutter
    return None
