"""Reads CSV files as spreadsheets and job boards export them."""

import csv
from collections.abc import Iterator, Sequence
from itertools import islice
from typing import TextIO

from rolelane.ai.text import tokenize_text
from rolelane.jobs.importing.records import FeedError, FeedRecord
from rolelane.jobs.importing.validation import MISSING_VALUES

DELIMITERS = ",;\t|"
MAX_HEADER_LINE_NUMBER = 30
MAX_CELL_LENGTH = 10_000_000
# Headers without case, spaces and punctuation. The first column that has a value is used.
COLUMN_NAMES = {
    "sourceId": ("sourceid", "jobid", "id", "reference"),
    "title": ("title", "jobtitle", "position", "role"),
    "company": ("company", "companyname", "employer", "organization"),
    "location": ("location", "joblocation", "city"),
    "region": ("state", "region", "province"),
    "country": ("country",),
    "remote": ("remote", "isremote", "workplacetype"),
    "level": ("level", "joblevel", "seniority", "senioritylevel", "experiencelevel"),
    "description": ("description", "jobdescription", "descriptiontext"),
    "applyUrl": ("applyurl", "applylink", "joburldirect", "joburl", "joblink", "url", "link"),
    "postedAt": ("postedat", "dateposted", "posteddate", "posted", "publishedat", "date"),
}


def read_csv_feed(file: TextIO) -> Iterator[FeedRecord]:
    """Skip title rows above the header, empty rows and repeated headers."""
    csv.field_size_limit(MAX_CELL_LENGTH)
    header_line_number, delimiter, header = _find_header(file)
    column_indexes = _map_columns(header)
    reader = csv.reader(file, delimiter=delimiter, skipinitialspace=True, strict=True)
    while True:
        position = f"line {header_line_number + reader.line_num + 1}"
        try:
            row = next(reader, None)
        except csv.Error as error:
            yield FeedRecord(position, error=f"invalid CSV quoting: {error}")
            continue
        if row is None:
            return
        if any(cell.strip() for cell in row[len(header) :]):
            cause = f"{len(row)} cells for {len(header)} columns; quote cells with {delimiter!r}"
            yield FeedRecord(position, error=cause)
        elif any(cell.strip() for cell in row) and row != header:
            yield FeedRecord(position, _read_row(row, column_indexes))


def _find_header(file: TextIO) -> tuple[int, str, list[str]]:
    """Consume `file` through the header. Return its line number, delimiter and cells."""
    for line_number, line in enumerate(islice(file, MAX_HEADER_LINE_NUMBER), start=1):
        for delimiter in DELIMITERS:
            cells = next(csv.reader([line], delimiter=delimiter, skipinitialspace=True))
            column_indexes = _map_columns(cells)
            if column_indexes["title"] and column_indexes["applyUrl"]:
                return line_number, delimiter, cells
    raise FeedError(
        f"no header with the columns title and applyUrl in the first {MAX_HEADER_LINE_NUMBER} lines"
    )


def _map_columns(header: Sequence[str]) -> dict[str, list[int]]:
    keys = ["".join(tokenize_text(cell)) for cell in header]
    return {
        field: [index for name in names for index, key in enumerate(keys) if key == name]
        for field, names in COLUMN_NAMES.items()
    }


def _read_row(row: Sequence[str], column_indexes: dict[str, list[int]]) -> dict[str, str]:
    values = {}
    for field, indexes in column_indexes.items():
        cells = (row[index].strip() for index in indexes if index < len(row))
        values[field] = next((cell for cell in cells if cell.lower() not in MISSING_VALUES), "")
    parts = (values["location"], values.pop("region"), values.pop("country"))
    return {**values, "location": ", ".join(dict.fromkeys(filter(None, parts)))}
