"""Decides whether a line of a PDF continues the paragraph above it."""

import re
from dataclasses import dataclass, replace

from rolelane.ai.resume_parser.dates import find_date_range, has_date_range, remove_dates
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.extraction.pdf_segments import Segment
from rolelane.ai.resume_parser.headings import match_heading
from rolelane.ai.resume_parser.lexicon import is_term

# Distances between baselines, as multiples of the font size.
TIGHT_LINE_SPACING = 1.45
NORMAL_LINE_SPACING = 1.9
MAX_LINE_SPACING = 2.8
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
    row_index: int
    above: "Paragraph | None"

    @property
    def is_description(self) -> bool:
        first_line = self.segments[0].line
        is_wrapped = len(self.segments) > 1
        return first_line.is_bullet or (is_wrapped and _is_prose(first_line.text))

    def build_line(self) -> Line:
        cells = self.segments[0].line.cells
        for segment in self.segments[1:]:
            first_cell, *other_cells = segment.line.cells
            cells = (*cells[:-1], _join_wrapped_text(cells[-1], first_cell), *other_cells)
        return replace(self.segments[0].line, cells=cells)


def measure_spacing(upper: Segment, lower: Segment) -> float:
    return (lower.baseline - upper.baseline) / upper.last_style.size


def continues_paragraph(paragraph: Paragraph, segment: Segment) -> bool:
    first, last = paragraph.segments[0], paragraph.segments[-1]
    previous_text, text = paragraph.build_line().cells[-1], segment.line.cells[0]
    has_marker = segment.text_left > segment.left
    if abs(segment.line.style.size - last.last_style.size) > 0.5 or has_marker:
        return False
    starts_in_lowercase = text.split()[0].islower()
    if measure_spacing(last, segment) > NORMAL_LINE_SPACING and not starts_in_lowercase:
        return False
    has_same_style = segment.line.style == last.last_style
    joined_text = f"{previous_text} {text}"
    if has_same_style and (match_heading(joined_text) or _splits_dates(previous_text, text)):
        return True
    if first.line.is_bullet and abs(segment.left - first.text_left) <= ALIGNMENT_TOLERANCE_POINTS:
        return starts_in_lowercase or _is_full(paragraph, segment) or _is_unfinished(previous_text)
    if UNFINISHED_ADDRESS_PATTERN.search(previous_text):
        return not text[0].isupper()
    is_date = not (remove_dates(previous_text) and remove_dates(text))
    if last.is_heading or ADDRESS_PATTERN.match(text) or is_date:
        return False
    if _is_unfinished(previous_text):
        return has_same_style or _is_full(paragraph, segment)
    return _is_full(paragraph, segment) and _reads_as_continuation(last, segment)


def _splits_dates(previous_text: str, text: str) -> bool:
    date_range = find_date_range(f"{previous_text} {text}")
    if date_range is None or not date_range.is_range:
        return False
    start, end = date_range.span
    return start < len(previous_text) < end and not has_date_range(text)


def _reads_as_continuation(last: Segment, segment: Segment) -> bool:
    """The longest line of a region always looks full, so the text must also suggest a wrap."""
    previous_text, text = last.line.cells[-1], segment.line.cells[0]
    if text.split()[0].islower():
        return True
    if segment.line.style != last.last_style or previous_text.endswith("."):
        return False
    # The last word of a title, such as "Education", can wrap onto a line of its own.
    is_emphasized = last.last_style.bold or last.last_style.italic
    is_title_end = is_emphasized and measure_spacing(last, segment) <= TIGHT_LINE_SPACING
    if segment.is_heading and not is_title_end:
        return False
    if segment.left < last.left - ALIGNMENT_TOLERANCE_POINTS or ":" in text:
        return False
    if last.is_dated or segment.is_dated or (find_date_range(text) and not last.line.is_bullet):
        return False
    return _is_prose(previous_text) or last.last_style.bold or is_term(text, "school_words")


def _is_prose(text: str) -> bool:
    return len(text.split()) >= MIN_PROSE_WORD_COUNT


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
