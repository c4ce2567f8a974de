"""Finds the date in a short answer, such as "1 March" or "from 2027-03-01"."""

import calendar
import re
from collections.abc import Iterator
from datetime import date
from functools import cache

from babel.dates import get_month_names

from rolelane.ai.questions.vocabulary import LANGUAGE_CODES, find_groups, merge_groups, split_words
from rolelane.ai.text import tokenize_text

# A longer answer is prose, where a date tells of the applicant's history.
MAX_DATE_ANSWER_LENGTH = 80
YEAR_FIRST_PATTERN = re.compile(r"\b(20\d\d)[-/](\d\d?)(?:[-/](\d\d?))?\b")
YEAR_LAST_PATTERN = re.compile(r"\b(\d\d?)[-./](\d\d?)[-./](?:20)?(\d\d)\b")
MONTH_AND_YEAR_PATTERN = re.compile(r"(?<![\d./-])(\d\d?)[./](20\d\d)\b")
YEAR_PATTERN = re.compile(r"\b20\d\d\b")
DAY_PATTERN = re.compile(r"\b(\d\d?)(?:st|nd|rd|th|er)?\b")
LAST_DAY = 31
# "name" is here because April and June are names.
HISTORY_GROUPS = ("history", "birth_date", "ever", "experience", "name")


def is_expired(question_text: str, answer: str, saved_on: date, today: date) -> bool:
    """Return whether `answer` is a date before `today`, to a question that is not about history."""
    if len(answer) > MAX_DATE_ANSWER_LENGTH:
        return False
    has_past_date = any(
        date(year, month, min(day, calendar.monthrange(year, month)[1])) < today
        for year, month, day in [*_find_numeric_dates(answer), *_find_named_dates(answer, saved_on)]
        if 1 <= month <= 12 and 1 <= day <= LAST_DAY
    )
    return has_past_date and not _asks_about_history(question_text)


def _asks_about_history(question_text: str) -> bool:
    return bool(merge_groups(find_groups(split_words(question_text)), HISTORY_GROUPS))


def _find_numeric_dates(text: str) -> Iterator[tuple[int, int, int]]:
    """Yield (year, month, day), in both readings where the order of day and month is unknown."""
    for year, month, day in YEAR_FIRST_PATTERN.findall(text):
        yield int(year), int(month), int(day or LAST_DAY)
    for first, second, short_year in YEAR_LAST_PATTERN.findall(text):
        yield 2000 + int(short_year), int(first), int(second)
        yield 2000 + int(short_year), int(second), int(first)
    for month, year in MONTH_AND_YEAR_PATTERN.findall(text):
        yield int(year), int(month), LAST_DAY


def _find_named_dates(text: str, saved_on: date) -> Iterator[tuple[int, int, int]]:
    """Yield (year, month, day). A date without a year is its next occurrence after `saved_on`."""
    year_match = YEAR_PATTERN.search(text)
    day_match = DAY_PATTERN.search(text)
    day = int(day_match[1]) if day_match else LAST_DAY
    for month in filter(None, map(_load_month_numbers().get, tokenize_text(text))):
        is_next_year = (month, day) < (saved_on.month, saved_on.day)
        yield int(year_match[0]) if year_match else saved_on.year + is_next_year, month, day


@cache
def _load_month_numbers() -> dict[str, int]:
    month_names = [get_month_names("wide", locale=code) for code in LANGUAGE_CODES]
    month_names.append(get_month_names("abbreviated", locale="en"))
    return {tokenize_text(name)[0]: month for names in month_names for month, name in names.items()}
