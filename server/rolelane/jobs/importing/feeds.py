"""Chooses the reader for a feed file."""

import json
from collections.abc import Iterator
from pathlib import Path
from typing import TextIO

from rolelane.jobs.importing.ats_feeds import read_json_feed
from rolelane.jobs.importing.csv_feed import read_csv_feed
from rolelane.jobs.importing.records import FeedError, FeedRecord


def read_feed(path: Path, encoding: str, company: str) -> Iterator[FeedRecord]:
    """Stream the records of `path`. Its extension selects the format."""
    try:
        with path.open(encoding=encoding, newline="") as file:
            match path.suffix.lower():
                case ".jsonl" | ".ndjson":
                    yield from _read_json_lines(file)
                case ".csv" | ".tsv" | ".txt":
                    yield from read_csv_feed(file)
                case ".json":
                    yield from read_json_feed(file, company)
                case _:
                    raise FeedError(f"unknown extension {path.suffix!r}; use .jsonl, .csv or .json")
    except UnicodeError as error:
        message = f"the file is not {encoding} text; pass --encoding, such as cp1252 or utf-16"
        raise FeedError(message) from error


def _read_json_lines(file: TextIO) -> Iterator[FeedRecord]:
    for line_number, line in enumerate(file, start=1):
        if not line.strip():
            continue
        try:
            yield FeedRecord(f"line {line_number}", json.loads(line))
        except json.JSONDecodeError as error:
            cause = f"invalid JSON at column {error.colno}: {error.msg}"
            yield FeedRecord(f"line {line_number}", error=cause)
