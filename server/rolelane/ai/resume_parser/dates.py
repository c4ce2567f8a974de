"""Finds the dates of a job or a course of study."""

import re
from collections.abc import Iterable, Iterator
from dataclasses import dataclass
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.resume_parser.lexicon import TERMS_FILE, load_terms

YEAR = r"(?P<year>19[5-9]\d|20[0-4]\d|20XX)"
SHORT_YEAR = r"(?P<year>\d\d)"
MONTH_NUMBER = r"(?P<month>1[0-2]|0?[1-9])"
DAY = r"(?:[12]\d|3[01]|0?[1-9])(?:st|nd|rd|th)?"
DASH = r"[-–—‒―~→]+"
OPEN_END = rf" ?{DASH}(?=$|\))|{DASH}(?= \|)"
# A two-digit year below this is in the 2000s.
CENTURY_PIVOT = 50
SEPARATOR_CHARACTERS = " ,;:|•·-–—/"
EMPTY_BRACKETS_PATTERN = re.compile(r"[(\[][\s,|]*[)\]]")


@dataclass(frozen=True)
class DateRange:
    """A single date has only `end`. `span` is the position of the dates in their text."""

    start: str | None = None
    end: str | None = None
    current: bool = False
    is_range: bool = False
    span: tuple[int, int] = (0, 0)


@dataclass(frozen=True)
class Patterns:
    dates: list[re.Pattern[str]]
    separator: re.Pattern[str]
    present: re.Pattern[str]
    short_end_year: re.Pattern[str]
    start_month: re.Pattern[str]
    since: re.Pattern[str]
    prefix: re.Pattern[str]


def find_date_range(text: str) -> DateRange | None:
    """Return the first range in `text`, or else its last single date."""
    if not any(map(str.isdigit, text)):
        return None
    dates = list(_find_dates(text))
    date_range = None
    for date, next_date in zip(dates, [*dates[1:], None], strict=False):
        date_range = _read_range(text, date, next_date)
        if date_range.is_range:
            break
    return date_range


def has_date_range(text: str) -> bool:
    date_range = find_date_range(text)
    return date_range is not None and date_range.is_range


def remove_dates(text: str) -> str:
    """Replace the dates that `find_date_range` finds with a cell separator."""
    date_range = find_date_range(text)
    if date_range is None:
        return text
    start, end = date_range.span
    remaining_text = EMPTY_BRACKETS_PATTERN.sub(" | ", f"{text[:start]} | {text[end:]}")
    return remaining_text.strip(SEPARATOR_CHARACTERS)


def _find_dates(text: str) -> Iterator[re.Match[str]]:
    matches = [match for pattern in _compile_patterns().dates for match in pattern.finditer(text)]
    position = 0
    for match in sorted(matches, key=lambda match: (match.start(), -match.end())):
        if match.start() >= position:
            position = match.end()
            yield match


def _read_range(text: str, date: re.Match[str], next_date: re.Match[str] | None) -> DateRange:
    patterns = _compile_patterns()
    value = _format_match(date)
    before = text[: date.start()]
    since = patterns.since.search(before)
    left = (since or patterns.prefix.search(before) or date).start()
    if next_date and patterns.separator.fullmatch(text, date.end(), next_date.start()):
        return _build_range(value, _format_match(next_date), (left, next_date.end()))
    if present := patterns.present.match(text, date.end()):
        return DateRange(value, current=True, is_range=True, span=(left, present.end()))
    if short_end := patterns.short_end_year.match(text, date.end()):
        return _build_range(value, _format_match(short_end), (left, short_end.end()))
    if month := patterns.start_month.search(before):
        start = _format_date(date["year"], month["month"])
        return _build_range(start, value, (month.start(), date.end()))
    if since:
        return DateRange(value, current=True, is_range=True, span=(left, date.end()))
    return DateRange(end=value, span=(left, date.end()))


def _build_range(start: str | None, end: str | None, span: tuple[int, int]) -> DateRange:
    # One of two reversed dates is a typing error, so the user is left to enter both.
    if start and end and end < start[: len(end)]:
        return DateRange(is_range=True, span=span)
    return DateRange(start, end, is_range=True, span=span)


def _format_match(date: re.Match[str]) -> str | None:
    return _format_date(date["year"], date.groupdict().get("month", ""))


def _format_date(year_text: str, month_text: str) -> str | None:
    if not year_text.isdecimal():
        return None
    year = int(year_text)
    if len(year_text) == 2:
        year += 2000 if year < CENTURY_PIVOT else 1900
    if month_text.isdecimal():
        return f"{year}-{int(month_text):02}"
    month = _load_months().get(month_text.lower())
    return f"{year}-{month:02}" if month else str(year)


@cache
def _load_months() -> dict[str, int]:
    month_names = enumerate(load_data_file(TERMS_FILE)["months"], start=1)
    return {name: number for number, names in month_names for name in split_list(names)}


def _join_alternatives(terms: Iterable[str]) -> str:
    return "(?:" + "|".join(map(re.escape, sorted(terms, key=len, reverse=True))) + ")"


@cache
def _compile_patterns() -> Patterns:
    def compile_pattern(pattern: str) -> re.Pattern[str]:
        return re.compile(pattern, re.IGNORECASE)

    def join_terms(list_name: str) -> str:
        return _join_alternatives(load_terms(list_name))

    name = _join_alternatives([*_load_months(), *load_terms("seasons")])
    month_name = rf"(?P<month>{name})\.?"
    separator = rf"[ |]*(?:{DASH} ?{join_terms('range_words')}?|{join_terms('range_words')})[ |]*"
    date_formats = [
        rf"(?:{DAY}\.? (?:de )?)?{month_name}(?: {DAY})?(?:,| de| of)? ?[/-]? ?{YEAR}",
        rf"{month_name}(?: ?['’‘]|[ /-]){SHORT_YEAR}",
        rf"{DAY}[./-]{MONTH_NUMBER}[./-]{YEAR}",
        rf"{MONTH_NUMBER}(?:/{DAY})?(?: ?/ ?|[.-]){YEAR}",
        rf"(?P<month>1[0-2]|0[1-9])/{SHORT_YEAR}(?!/)",
        rf"{YEAR}[./年-]{MONTH_NUMBER}(?:月|[./-]\d\d\b)?(?![./]\d)",
        YEAR,
    ]
    return Patterns(
        dates=[compile_pattern(rf"(?<![a-z\d$]){form}(?![a-z\d%+@])") for form in date_formats],
        separator=compile_pattern(rf"(?:{separator}| ?[|/] ?)(?:{join_terms('date_prefixes')} )?"),
        present=compile_pattern(rf"(?:{separator}| ?){join_terms('present_words')}\b|{OPEN_END}"),
        short_end_year=compile_pattern(rf" ?(?:{DASH}|/) ?{SHORT_YEAR}\b(?![./%])"),
        start_month=compile_pattern(rf"\b(?P<month>{name}|1[0-2]|0[1-9])\.?{separator}$"),
        since=compile_pattern(rf"\b{join_terms('since_words')} $"),
        prefix=compile_pattern(rf"\b{join_terms('date_prefixes')}(?::| in)? $"),
    )
