"""Joins the wrapped lines of a PDF region and arranges the result in rows."""

import re
from dataclasses import dataclass, replace

from rolelane.ai.resume_parser.dates import find_date_range, is_date_range, remove_dates
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.extraction.columns import merge_row
from rolelane.ai.resume_parser.extraction.pdf_segments import Segment, group_rows
from rolelane.ai.resume_parser.headings import match_heading
from rolelane.ai.resume_parser.lexicon import is_term

MAX_LINE_SPACING = 1.9
ALIGNMENT_TOLERANCE_POINTS = 2.5
MIN_PROSE_WORD_COUNT = 7

ADDRESS_PATTERN = re.compile(r"\S*(?:@|www\.|://|\.com\b)\S*")
UNFINISHED_ADDRESS_PATTERN = re.compile(r"(?:@[\w-]*\.?|\.com/\S*-|/in/)$")
HYPHENATED_END_PATTERN = re.compile(r"\b(\w+)-$")
WORD_PATTERN = re.compile(r"\w*")


@dataclass
class Paragraph:
    """`right_limit` is how far the last of `segments` could have extended."""

    segments: list[Segment]
    right_limit: float

    def build_line(self) -> Line:
        cells = self.segments[0].line.cells
        for segment in self.segments[1:]:
            first_cell, *other_cells = segment.line.cells
            cells = (*cells[:-1], _join_wrapped_text(cells[-1], first_cell), *other_cells)
        return replace(self.segments[0].line, cells=cells)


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
    """Return, for each row, the paragraphs that start in it."""
    region_right = max(segment.right for segment in segments)
    paragraphs: list[Paragraph] = []
    rows = []
    for row in group_rows(segments, lambda segment: (segment.baseline, segment.line.style.size)):
        row.sort(key=lambda segment: segment.left)
        right_limits = [segment.left for segment in row[1:]] + [region_right]
        new_paragraphs: list[Paragraph] = []
        for segment, right_limit in zip(row, right_limits, strict=True):
            above = _find_paragraph_above(segment, paragraphs)
            follows_date = any(item.segments[0].is_dated for item in new_paragraphs)
            if above and not follows_date and _continues_paragraph(above, segment):
                above.segments.append(segment)
                above.right_limit = right_limit
            else:
                new_paragraphs.append(Paragraph([segment], right_limit))
        paragraphs += new_paragraphs
        rows.append(new_paragraphs)
    return [row for row in rows if row]


def _find_paragraph_above(segment: Segment, paragraphs: list[Paragraph]) -> Paragraph | None:
    for paragraph in reversed(paragraphs):
        last = paragraph.segments[-1]
        if last.left < segment.right and segment.left < last.right:
            distance = segment.baseline - last.baseline
            return paragraph if 0 < distance <= MAX_LINE_SPACING * last.last_style.size else None
    return None


def _continues_paragraph(paragraph: Paragraph, segment: Segment) -> bool:
    first, last = paragraph.segments[0], paragraph.segments[-1]
    previous_text, text = last.line.cells[-1], segment.line.cells[0]
    has_marker = segment.text_left > segment.left
    if abs(segment.line.style.size - last.last_style.size) > 0.5 or has_marker:
        return False
    has_same_style = segment.line.style == last.last_style
    joined_text = f"{previous_text} {text}"
    if has_same_style and (match_heading(joined_text) or is_date_range(joined_text)):
        return True
    if first.line.is_bullet and abs(segment.left - first.text_left) <= ALIGNMENT_TOLERANCE_POINTS:
        return text[0].islower() or _is_full(paragraph, segment) or _is_unfinished(previous_text)
    if UNFINISHED_ADDRESS_PATTERN.search(previous_text):
        return " " not in text
    if last.is_heading or ADDRESS_PATTERN.match(text) or not remove_dates(text):
        return False
    if _is_unfinished(previous_text):
        return has_same_style or _is_full(paragraph, segment)
    return _is_full(paragraph, segment) and _reads_as_continuation(last, segment)


def _reads_as_continuation(last: Segment, segment: Segment) -> bool:
    """The longest line of a region always looks full, so the text must also suggest a wrap."""
    previous_text, text = last.line.cells[-1], segment.line.cells[0]
    if text.split()[0].islower():
        return bool(remove_dates(previous_text))
    if segment.line.style != last.last_style or segment.is_heading or previous_text.endswith("."):
        return False
    if segment.left < last.left - ALIGNMENT_TOLERANCE_POINTS or ":" in text:
        return False
    if last.is_dated or segment.is_dated or (find_date_range(text) and not last.line.is_bullet):
        return False
    is_prose = len(previous_text.split()) >= MIN_PROSE_WORD_COUNT
    return is_prose or last.last_style.bold or is_term(text, "school_words")


def _is_full(paragraph: Paragraph, segment: Segment) -> bool:
    """Return whether the first word of `segment` had no room on the paragraph's last line."""
    text = segment.line.text
    character_width = (segment.right - segment.left) / len(text)
    # The margin covers the space, and letters that are wider than the average.
    word_width = (len(text.split()[0]) + 3) * character_width
    return paragraph.segments[-1].right + word_width > paragraph.right_limit


def _is_unfinished(text: str) -> bool:
    last_word = text.split()[-1]
    # In "Gary, IN" and "Dover, DE", the last word is a state.
    is_connector = is_term(last_word, "connectors") and (last_word.islower() or "," not in text)
    is_open_range = text[-1] in "-–—" and find_date_range(text) is not None
    ends_in_separator = text[-1] in ",&/-–—" and not is_open_range
    return ends_in_separator or (is_connector and len(last_word) > 1) or _has_open_bracket(text)


def _has_open_bracket(text: str) -> bool:
    return text.count("(") > text.count(")")


def _join_wrapped_text(first: str, second: str) -> str:
    if UNFINISHED_ADDRESS_PATTERN.search(first):
        return first + second
    hyphenated = HYPHENATED_END_PATTERN.search(first)
    if hyphenated is None:
        return f"{first} {second}"
    prefix, suffix = hyphenated[1], WORD_PATTERN.findall(second)[0]
    is_compound = is_term(prefix, "compound_words") or is_term(suffix, "compound_words")
    is_split_word = prefix[-1].islower() and suffix.islower() and not is_compound
    return (first[:-1] if is_split_word else first) + second
