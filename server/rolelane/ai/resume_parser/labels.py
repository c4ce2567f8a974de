"""Splits contact lines into values, each with the label that precedes it."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass

from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.header_parts import split_cells
from rolelane.ai.resume_parser.lexicon import has_term, is_term, split_leading_term

LABELED_VALUE_PATTERN = re.compile(r"([^:\d@,]{1,40}):(?!//) ?(.*)")
LABEL_LISTS = (
    "name_labels",
    "first_name_labels",
    "last_name_labels",
    "address_labels",
    "phone_labels",
    "unrelated_labels",
)


@dataclass(frozen=True)
class LabeledValue:
    """`label` is empty when the value has none."""

    label: str
    text: str
    line: Line


def split_labeled_values(lines: Iterable[Line]) -> list[LabeledValue]:
    """Return the values of `lines`, except a birthplace, a fax number and the like."""
    return [
        value
        for value in _pair_labels(lines)
        if not has_term(value.label, "unrelated_labels")
        and not split_leading_term(value.text, "unrelated_labels")[0]
    ]


def find_labeled_text(values: list[LabeledValue], list_name: str) -> str:
    return next((value.text for value in values if is_term(value.label, list_name)), "")


def _pair_labels(lines: Iterable[Line]) -> Iterator[LabeledValue]:
    """A label stands before a colon, in the previous cell, or alone on the previous line."""
    label = ""
    for line in lines:
        for cell in split_cells(line.text):
            text = cell.lstrip(": ")
            if match := LABELED_VALUE_PATTERN.fullmatch(text):
                label, text = match.groups()
            elif any(is_term(text, list_name) for list_name in LABEL_LISTS):
                label, text = text, ""
            if text:
                yield LabeledValue(label, text, line)
                label = ""
