"""Length of work experience."""

from collections.abc import Iterable
from datetime import date

from rolelane.ai.applicant import WorkEntry

MONTHS_PER_YEAR = 12
# A date without a month counts from or to mid-year, so "2019" to "2022" is 36 months.
ASSUMED_START_MONTH = 7
ASSUMED_END_MONTH = 6


def count_experience_months(work_items: Iterable[WorkEntry], today: date) -> int:
    """Count the completed calendar months covered by `work_items`. Overlaps count once."""
    return len({month for item in work_items for month in _list_month_indexes(item, today)})


def has_date_passed(partial_date: str, today: date) -> bool:
    """Return whether the whole month or year of `partial_date` is before `today`."""
    return partial_date < today.isoformat()[: len(partial_date)]


def _list_month_indexes(item: WorkEntry, today: date) -> range:
    current_index = today.year * MONTHS_PER_YEAR + today.month
    if not item.start or not (item.end or item.current):
        return range(0)
    stop_index = _parse_month_index(item.end, ASSUMED_END_MONTH) + 1 if item.end else current_index
    return range(
        _parse_month_index(item.start, ASSUMED_START_MONTH), min(stop_index, current_index)
    )


def _parse_month_index(partial_date: str, assumed_month: int) -> int:
    year, _, month = partial_date.partition("-")
    return int(year) * MONTHS_PER_YEAR + int(month or assumed_month)
