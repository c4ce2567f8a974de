"""Posting dates as feeds and spreadsheets write them."""

import re
from contextlib import suppress
from datetime import UTC, datetime, timedelta
from functools import lru_cache

NUMBER_PATTERN = re.compile(r"\d+(\.\d+)?")
YEAR_FIRST_PATTERN = re.compile(r"\d{4}")
SPREADSHEET_EPOCH = datetime(1899, 12, 30, tzinfo=UTC)
UNIX_EPOCH = datetime(1970, 1, 1, tzinfo=UTC)
# The epoch and unit of a number, by the count of its integer digits.
NUMBER_SCALES = {
    5: (SPREADSHEET_EPOCH, timedelta(days=1)),
    10: (UNIX_EPOCH, timedelta(seconds=1)),
    13: (UNIX_EPOCH, timedelta(milliseconds=1)),
}
DATE_ORDERS = ("DMY", "MDY")
LANGUAGES = ["en", "de", "fr", "es", "pt"]


@lru_cache(maxsize=4096)
def parse_date(text: str, date_order: str | None) -> datetime:
    """Raise ValueError if `text` is no date, or needs a `date_order`. No time zone means UTC."""
    if NUMBER_PATTERN.fullmatch(text) and (scale := NUMBER_SCALES.get(len(text.split(".")[0]))):
        epoch, unit = scale
        return epoch + float(text) * unit
    with suppress(ValueError):
        return _assume_utc(datetime.fromisoformat(text))
    orders = [date_order] if date_order else list(DATE_ORDERS)
    if YEAR_FIRST_PATTERN.match(text):
        orders = ["YMD"]
    dates = {date for order in orders if (date := _parse_written_date(text, order))}
    if not dates:
        raise ValueError("is not a date")
    if len(dates) > 1:
        raise ValueError("is ambiguous; pass --date-order DMY or --date-order MDY")
    return _assume_utc(dates.pop())


def _assume_utc(value: datetime) -> datetime:
    return value if value.tzinfo else value.replace(tzinfo=UTC)


def _parse_written_date(text: str, date_order: str) -> datetime | None:
    # A top-level import would slow the start of every API and worker process.
    import dateparser

    return dateparser.parse(
        text, languages=LANGUAGES, settings={"DATE_ORDER": date_order, "STRICT_PARSING": True}
    )
