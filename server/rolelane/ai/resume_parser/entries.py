"""Divides a work or education section into entries, each with a header and a description."""

import re
from dataclasses import dataclass, replace
from itertools import pairwise, takewhile

from rolelane.ai.resume_parser.dates import DateRange, find_date_range, remove_dates
from rolelane.ai.resume_parser.degrees import split_degree
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.header_parts import is_label_row, split_header
from rolelane.ai.resume_parser.lexicon import has_role_word, has_school_word, is_term

MAX_LINE_COUNT_BEFORE_DATE = 3
MAX_HEADER_WORD_COUNT = 22
MIN_SENTENCE_WORD_COUNT = 4
GAP_TOLERANCE_POINTS = 2
DESCRIPTION_SEPARATOR_PATTERN = re.compile(r"\)?(?:[:.]| [-–—|]) ")
LABEL_PATTERN = re.compile(r"([^:|,]{1,30}):(?: |$)")


@dataclass(frozen=True)
class Entry:
    header: list[Line]
    description: list[Line]

    @property
    def dates(self) -> DateRange | None:
        found = [dates for line in self.header if (dates := find_date_range(line.text))]
        return max(found, key=lambda dates: dates.is_range, default=None)


def split_entries(section_lines: list[Line]) -> list[Entry]:
    lines = _unmark_bulleted_headers([line for line in section_lines if not is_label_row(line)])
    lines = [item for line in lines for item in _split_inline_description(line)]
    header_indexes = {index for index, line in enumerate(lines) if not _is_description(line)}
    starts = _find_dated_starts(lines, header_indexes)
    starts += _find_undated_starts(lines, header_indexes, starts)
    entries = []
    for start, end in pairwise([*sorted(starts), len(lines)]):
        header_end = start + len(list(takewhile(header_indexes.__contains__, range(start, end))))
        entries.append(Entry(lines[start:header_end], lines[header_end:end]))
    return entries


def _unmark_bulleted_headers(lines: list[Line]) -> list[Line]:
    """Some resumes list the entries themselves as bullets, or draw a timeline dot beside them."""

    def is_header(line: Line, next_line: Line) -> bool:
        if _has_date_cell(line):
            return True
        if not lines[0].is_bullet or line.style != lines[0].style:
            return False
        return line.style.bold or not next_line.is_bullet or bool(find_date_range(line.text))

    return [
        replace(line, is_bullet=False) if line.is_bullet and is_header(line, next_line) else line
        for line, next_line in pairwise(lines + lines[-1:])
    ]


def _has_date_cell(line: Line) -> bool:
    return not all(map(remove_dates, line.cells))


def _split_inline_description(line: Line) -> list[Line]:
    """Divide "Cook at Osteria (2019-2021): Ran the grill." into a header and a description."""
    dates = find_date_range(line.text)
    if line.is_bullet or dates is None or not _names_entry(line.text[: dates.span[0]]):
        return [line]
    separator = DESCRIPTION_SEPARATOR_PATTERN.match(line.text, dates.span[1])
    if separator and dates.is_range:
        description = Line((line.text[separator.end() :],), is_bullet=True)
        if _is_sentence(description.text, description):
            return [replace(line, cells=(line.text[: separator.end()],)), description]
    return [line]


def _is_description(line: Line) -> bool:
    if line.is_bullet:
        return True
    if _has_date_cell(line):
        return False
    label = LABEL_PATTERN.match(line.text)
    if label and not _is_header_label(label[1]):
        return True
    parts = [part.text for part in split_header([line])]
    return bool(parts) and _is_sentence(parts[0], line)


def _is_header_label(label: str) -> bool:
    is_known = is_term(label, "entry_labels") or is_term(label, "field_labels")
    return is_known or _names_entry(label) or find_date_range(label) is not None


def _names_entry(text: str) -> bool:
    return has_role_word(text) or has_school_word(text) or split_degree(text) is not None


def _is_sentence(text: str, line: Line) -> bool:
    """Return whether `text`, a part of `line`, is prose and not a name or a title."""
    words = text.split()
    if len(words) > MAX_HEADER_WORD_COUNT or text.endswith("。"):
        return True
    content_words = [
        word for word in words if word[0].isalpha() and not is_term(word, "connectors")
    ]
    lowercase_count = sum(word.islower() for word in content_words)
    if lowercase_count == 0 or len(words) == 1:
        return False
    is_past_tense = words[0].endswith("ed") and not has_role_word(" ".join(words[1:3]))
    if is_past_tense or is_term(words[0], "action_verbs"):
        return True
    is_dated = find_date_range(line.text) is not None
    if text.endswith(".") and not is_dated and not line.style.bold:
        return True
    # French, Spanish and Portuguese titles are written in lower case.
    if _names_entry(" ".join(words[:2])) and (is_dated or len(content_words) <= 8):
        return False
    is_mostly_lowercase = lowercase_count >= len(content_words) / 2
    return is_mostly_lowercase and len(words) >= MIN_SENTENCE_WORD_COUNT and not line.style.bold


def _find_dated_starts(lines: list[Line], header_indexes: set[int]) -> list[int]:
    """Return, for each dated header line, the index of the line at which its entry starts."""
    date_indexes = [index for index in sorted(header_indexes) if find_date_range(lines[index].text)]
    starts: list[int] = []
    for previous_index, date_index in pairwise([-1, *date_indexes]):
        limit = max(previous_index, date_index - MAX_LINE_COUNT_BEFORE_DATE - 1)
        candidates = list(takewhile(header_indexes.__contains__, range(date_index, limit, -1)))
        if not starts:
            starts.append(candidates[-1])
            continue
        # Entries of one section repeat the layout of the first.
        expected_index = date_index - (date_indexes[0] - starts[0])
        widest_gap = max(lines[index].gap_before for index in candidates)
        scores = {
            index: 2 * (lines[index].gap_before >= widest_gap - GAP_TOLERANCE_POINTS)
            + 2 * (lines[index].style == lines[starts[0]].style)
            + 2 * lines[index - 1].is_bullet
            + 1.5 * (index == expected_index)
            + 0.5 * (index - 1 not in header_indexes)
            for index in candidates
        }
        starts.append(max(scores, key=scores.__getitem__))
    return starts


def _find_undated_starts(
    lines: list[Line], header_indexes: set[int], dated_starts: list[int]
) -> list[int]:
    """Return the headers after a description that have no date but look like the first header."""
    starts: list[int] = []
    first_index = min(header_indexes, default=0)
    for index in sorted(header_indexes.difference(dated_starts)):
        line = lines[index]
        if index - 1 in header_indexes:
            continue
        is_emphasized = line.style.bold and line.style == lines[first_index].style
        precedes_bullet = any(item.is_bullet for item in lines[index + 1 : index + 3])
        if index == first_index or is_emphasized or (precedes_bullet and _names_entry(line.text)):
            starts.append(index)
    return starts
