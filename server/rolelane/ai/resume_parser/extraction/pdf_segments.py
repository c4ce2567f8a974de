"""Groups the glyphs of a PDF page into segments: text on one baseline without a wide gap."""

import re
from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass
from itertools import groupby, pairwise, takewhile
from typing import TypeVar

from rolelane.ai.resume_parser.document import Line, Style
from rolelane.ai.resume_parser.extraction.cleaning import clean_text, remove_bullet
from rolelane.ai.resume_parser.extraction.columns import Box
from rolelane.ai.resume_parser.extraction.pdf_glyphs import ICON, Glyph

# Distances, as multiples of the font size.
WORD_GAP = 0.12
SEGMENT_GAP = 0.9
JUSTIFIED_WORD_GAP = 2.5
BULLET_GAP = 3.0
BASELINE_TOLERANCE = 0.45

# An icon before a sentence is a bullet. Before a date or an address, it is a label.
MIN_ICON_BULLET_WORD_COUNT = 7
# A dash can stand alone between two stacked dates.
CONTENT_PATTERN = re.compile(r"[^\W_]|[-–—]")

Item = TypeVar("Item")


@dataclass
class Segment(Box):
    """`text_left` is where the text starts after its bullet or icon."""

    text_left: float
    last_style: Style


def build_segments(glyphs: Iterable[Glyph]) -> list[Segment]:
    segments = []
    for row in group_rows(_split_runs(glyphs), lambda run: (run[-1].baseline, run[-1].style.size)):
        for run in _join_adjacent_runs(row):
            if any(CONTENT_PATTERN.match(glyph.text) for glyph in run):
                segments.append(_build_segment(run))
    return [segment for segment in segments if segment.line.cells]


def group_rows(
    items: Iterable[Item], get_metrics: Callable[[Item], tuple[float, float]]
) -> list[list[Item]]:
    """Group `items` that share a baseline. `get_metrics` returns (baseline, font size)."""
    rows: list[list[Item]] = []
    for item in sorted(items, key=get_metrics):
        baseline, size = get_metrics(item)
        if rows and baseline - get_metrics(rows[-1][0])[0] <= BASELINE_TOLERANCE * size:
            rows[-1].append(item)
        else:
            rows.append([item])
    return rows


def _split_runs(glyphs: Iterable[Glyph]) -> list[list[Glyph]]:
    """Follow the drawing order, which keeps neighboring columns apart."""
    runs: list[list[Glyph]] = []
    for glyph in glyphs:
        if runs and _continues_run(runs[-1][-1], glyph):
            runs[-1].append(glyph)
        else:
            runs.append([glyph])
    return runs


def _continues_run(previous: Glyph, glyph: Glyph) -> bool:
    size = min(previous.style.size, glyph.style.size)
    is_in_sentence = glyph.space_count == 1 and glyph.text.islower() and previous.text.islower()
    max_gap = JUSTIFIED_WORD_GAP if is_in_sentence else SEGMENT_GAP
    return (
        abs(glyph.baseline - previous.baseline) <= BASELINE_TOLERANCE * size
        and -size <= glyph.left - previous.right <= max_gap * size
    )


def _join_adjacent_runs(row: list[list[Glyph]]) -> Iterator[list[Glyph]]:
    runs = sorted(row, key=lambda run: run[0].left)
    joined = runs[0]
    for previous, run in pairwise(runs):
        if len(run) == len(previous) and run[0].overprints(previous[0]):
            continue
        is_bullet = len(joined) == 1 and _is_marker(joined[0])
        size = run[0].style.size
        max_gap = BULLET_GAP * size if is_bullet else SEGMENT_GAP * min(size, joined[-1].style.size)
        if run[0].left - joined[-1].right <= max_gap:
            joined = joined + run
        else:
            yield joined
            joined = run
    yield joined


def _is_marker(glyph: Glyph) -> bool:
    return glyph.text == ICON or remove_bullet(f"{glyph.text}\t")[1]


def _join_glyphs(glyphs: list[Glyph]) -> str:
    """Return the text of `glyphs`, with a space wherever a gap exceeds the letter spacing."""
    text = ""
    previous = glyphs[0]
    for style, group in groupby(glyphs, lambda glyph: glyph.style):
        styled_glyphs = list(group)
        word_gap = _measure_letter_spacing(styled_glyphs) + WORD_GAP * style.size
        for glyph in styled_glyphs:
            space_count = glyph.space_count or int(glyph.left - previous.right > word_gap)
            text += " " * space_count + glyph.text
            previous = glyph
    return text


def _measure_letter_spacing(glyphs: list[Glyph]) -> float:
    gaps = sorted(
        second.left - first.right
        for first, second in pairwise(glyphs)
        if first.text.isalnum() and second.text.isalnum()
    )
    return max(gaps[(len(gaps) - 1) // 2], 0) if gaps else 0


def _build_segment(glyphs: list[Glyph]) -> Segment:
    text, is_bullet = remove_bullet(_join_glyphs(glyphs))
    has_icon = glyphs[0].text == ICON
    text_glyphs = (glyphs[1:] or glyphs) if is_bullet or has_icon else glyphs
    letters = [glyph for glyph in text_glyphs if glyph.text.isalnum()] or text_glyphs
    style = letters[0].style
    lead_glyphs = list(
        takewhile(lambda glyph: glyph.style == style or not glyph.text.isalnum(), text_glyphs)
    )
    line = Line(
        cells=tuple(filter(CONTENT_PATTERN.search, map(clean_text, text.split(ICON)))),
        style=style,
        lead_text=clean_text(_join_glyphs(lead_glyphs)),
        is_bullet=is_bullet or (has_icon and _is_icon_bullet(text)),
    )
    return Segment(
        line,
        left=glyphs[0].left,
        right=glyphs[-1].right,
        baseline=letters[0].baseline,
        text_left=text_glyphs[0].left,
        last_style=letters[-1].style,
    )


def _is_icon_bullet(text: str) -> bool:
    return text.count(ICON) == 1 and len(text.split()) >= MIN_ICON_BULLET_WORD_COUNT
