"""Choosing the form's option for a computed fact."""

import math
import re
from collections.abc import Sequence

from rolelane.ai.drafting.grammar.sentences import replace_number_words
from rolelane.ai.drafting.request import Draft, NoDraftReason
from rolelane.ai.experience import MONTHS_PER_YEAR
from rolelane.ai.text import tokenize_text

DURATION_PATTERN = re.compile(r"(\d+(?:\.\d+)?)(?=(?:.*?(month|year))?)")
UPPER_BOUND_PATTERN = re.compile(r"less than|fewer than|under|below|<|up to|or less|or fewer")
EXCLUSIVE_LOWER_BOUND_PATTERN = re.compile(r"more than|greater than|over \d|above \d|>")
LOWER_BOUND_PATTERN = re.compile(r"\+|or more|at least|and (above|over|up)|plus")


def answer_yes(evidence: Sequence[str], options: Sequence[str]) -> Draft | NoDraftReason:
    """Choose the plain "Yes". An option such as "Yes, daily" claims more than `evidence` shows."""
    if not evidence:
        return NoDraftReason.NO_EVIDENCE
    for option in options or ["Yes"]:
        if tokenize_text(option) == ["yes"]:
            return Draft(option, tuple(evidence))
    return NoDraftReason.NO_MATCHING_OPTION


def choose_duration_option(month_count: int, options: Sequence[str]) -> str | None:
    """Return the option that contains `month_count`. Of several, the one that starts last wins."""
    ranges = {option: bounds for option in options if (bounds := _parse_month_range(option))}
    matches = [option for option, (start, stop) in ranges.items() if start <= month_count < stop]
    return max(matches, key=lambda option: ranges[option][0], default=None)


def _parse_month_range(option: str) -> tuple[float, float] | None:
    """Return the half-open range of months that `option` describes."""
    text = replace_number_words(option.lower()).replace("a year", "1 year")
    durations = [
        (float(number), 1 if unit == "month" else MONTHS_PER_YEAR)
        for number, unit in DURATION_PATTERN.findall(text)
    ]
    if not durations:
        return None
    month_counts = [number * unit_months for number, unit_months in durations]
    start = month_counts[0] + bool(EXCLUSIVE_LOWER_BOUND_PATTERN.search(text))
    if UPPER_BOUND_PATTERN.search(text):
        return (start if len(durations) > 1 else 0), month_counts[-1]
    if LOWER_BOUND_PATTERN.search(text) or start > month_counts[-1]:
        return start, math.inf
    # "3-5 years" includes five years and eleven months.
    return start, month_counts[-1] + durations[-1][1]
