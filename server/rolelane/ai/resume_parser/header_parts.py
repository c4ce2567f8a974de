"""Splits the header of an entry into the parts that can name a role, employer, degree or school."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from rolelane.ai.resume_parser.dates import SEPARATOR_CHARACTERS, remove_dates
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.lexicon import is_term
from rolelane.ai.text import tokenize_text

CELL_SEPARATOR_PATTERN = re.compile(r"[|•∙⋅⋄]| · | // ")
URL_PATTERN = re.compile(r"(?:https?://|www\.)\S+|\S+\.\w+/\S+|\S+@\S+\.\w+")
ROLE_INTRODUCTION_PATTERN = re.compile(r"^(?:currently )?work(?:ed|ing) as (?:an? )?", re.I)
BRACKETED_PATTERN = re.compile(r" ?\(([^()]*)\)")
# Abbreviations such as "Inc." and "B.Sc." keep their period.
FINAL_PERIOD_PATTERN = re.compile(r"(?:(?<=\w{5})|(?<=\W))\.$")


@dataclass(frozen=True)
class Part:
    text: str
    line_index: int


def split_cells(text: str) -> list[str]:
    return [cell.strip() for cell in CELL_SEPARATOR_PATTERN.split(text) if cell.strip()]


def is_label_row(line: Line) -> bool:
    """Return whether `line` is the header row of a table, such as "Position | Company | Dates"."""
    label_count = sum(is_term(cell, "entry_labels") for cell in line.cells)
    return label_count >= 2 and not any(map(str.isdigit, line.text))


def split_header(header: list[Line]) -> Iterator[Part]:
    """Yield the cells of `header` without dates, labels, web addresses and contract details."""
    for line_index, line in enumerate(header):
        cells = split_cells(URL_PATTERN.sub("|", remove_dates(line.text)))
        if len(cells) > 1 and is_term(cells[0], "entry_labels"):
            del cells[0]
        for cell in cells:
            label, _, value = cell.partition(":")
            text = value if is_term(label, "entry_labels") else cell
            text = ROLE_INTRODUCTION_PATTERN.sub("", text)
            text = trim_part(BRACKETED_PATTERN.sub(_drop_contract_detail, text))
            if not is_contract_detail(text):
                yield Part(text, line_index)


def trim_part(text: str) -> str:
    """Remove the punctuation that a split leaves at the ends of `text`."""
    if text.count("(") != text.count(")"):
        text = text.strip(f"{SEPARATOR_CHARACTERS}()")
    return FINAL_PERIOD_PATTERN.sub("", text.strip(f"{SEPARATOR_CHARACTERS}[]"))


def is_contract_detail(text: str) -> bool:
    """Return whether `text` is only an employment type, a duration or a number."""
    is_duration = all(
        token.isdigit() or is_term(token, "duration_units") for token in tokenize_text(text)
    )
    return is_duration or is_term(text, "employment_types")


def _drop_contract_detail(match: re.Match[str]) -> str:
    return "" if is_contract_detail(match[1]) or is_term(match[1], "remote_words") else match[0]
