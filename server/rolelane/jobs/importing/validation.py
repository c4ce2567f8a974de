"""Validates one record of the JSON Lines format, to which every other format is converted."""

import html
import re
from collections.abc import Mapping
from datetime import datetime

from rolelane.database import get_current_time
from rolelane.jobs.importing.dates import parse_date
from rolelane.jobs.importing.descriptions import format_description
from rolelane.jobs.posting_keys import MAX_URL_LENGTH, is_web_url
from rolelane.jobs.postings import MAX_COMPANY_LENGTH, MAX_TITLE_LENGTH, Posting
from rolelane.schemas import UNSTORABLE_CHARACTER_PATTERN

# Tags are listed by name, so that the text of "Cook <Nights>" stays.
BLOCK_TAG_PATTERN = re.compile(r"</?(br|p|div|li|ul|h[1-6])(\s[^<>]*)?/?>", re.IGNORECASE)
INLINE_TAG_PATTERN = re.compile(
    r"</?(a|b|i|u|em|strong|span|font|mark|small|su[bp]|img|script|style)(\s[^<>]*)?/?>",
    re.IGNORECASE,
)
# Terminal escape sequences, and control, zero-width and direction characters other than whitespace.
CONTROL_CODE_PATTERN = re.compile(
    r"\x1b\[[0-9;]*[A-Za-z]|[\x01-\x08\x0e-\x1b\x7f-\x84\x86-\x9f\u200b\u202a-\u202e\u2066-\u2069\ufeff]"
)
MAX_DESCRIPTION_LENGTH = 200_000
MAX_VALUE_LENGTH = 2000
MIN_POSTING_YEAR = 1990
MISSING_VALUES = frozenset({"", "null", "nan", "n/a", "#n/a", "-"})
TRUE_VALUES = frozenset({"true", "yes", "y", "1", "x", "remote", "wahr", "vrai", "verdadero"})
FALSE_VALUES = frozenset(
    {"", "false", "no", "n", "0", "hybrid", "onsite", "on-site", "falsch", "faux", "falso"}
)


class InvalidRecordError(Exception):
    pass


def parse_posting(values: object, default_company: str, date_order: str | None) -> Posting:
    if not isinstance(values, Mapping):
        raise InvalidRecordError("the record is not a JSON object")
    posting = Posting(
        source_id=_read_line(values, "sourceId"),
        title=_read_line(values, "title", MAX_TITLE_LENGTH),
        company=_read_line(values, "company", MAX_COMPANY_LENGTH) or default_company,
        location=_read_line(values, "location"),
        remote=_read_remote(values),
        level=_read_line(values, "level"),
        description=format_description(_read_text(values, "description", MAX_DESCRIPTION_LENGTH)),
        apply_url=_read_text(values, "applyUrl", MAX_URL_LENGTH).replace(" ", "%20"),
        posted_at=_read_posted_at(values, date_order),
    )
    required = {"title": posting.title, "company": posting.company, "applyUrl": posting.apply_url}
    if missing_names := [name for name, value in required.items() if not value]:
        raise InvalidRecordError(f"missing {', '.join(missing_names)}")
    if not is_web_url(posting.apply_url):
        raise InvalidRecordError(f"applyUrl {posting.apply_url!r} is not an http or https URL")
    return posting


def _read_text(values: Mapping[str, object], name: str, max_length: int) -> str:
    value = values.get(name)
    if isinstance(value, dict | list):
        raise InvalidRecordError(f"{name} must be text, not a JSON array or object")
    text = "" if value is None else UNSTORABLE_CHARACTER_PATTERN.sub("", str(value))
    text = CONTROL_CODE_PATTERN.sub("", text).strip()
    if len(text) > max_length:
        raise InvalidRecordError(f"{name} has {len(text)} characters; the limit is {max_length}")
    return "" if text.lower() in MISSING_VALUES else text


def _read_line(values: Mapping[str, object], name: str, max_length: int = MAX_VALUE_LENGTH) -> str:
    text = _read_text(values, name, max_length)
    # Without a semicolon, "&copy" in "Print&copy" is no character reference.
    text = CONTROL_CODE_PATTERN.sub("", html.unescape(text)) if ";" in text else text
    return " ".join(INLINE_TAG_PATTERN.sub("", BLOCK_TAG_PATTERN.sub(" ", text)).split())


def _read_remote(values: Mapping[str, object]) -> bool:
    text = _read_line(values, "remote")
    if text.lower() not in TRUE_VALUES | FALSE_VALUES:
        raise InvalidRecordError(f"remote {text!r} is neither true nor false")
    return text.lower() in TRUE_VALUES


def _read_posted_at(values: Mapping[str, object], date_order: str | None) -> datetime:
    """A missing or future date is the time of the import."""
    text = _read_line(values, "postedAt")
    try:
        posted_at = parse_date(text, date_order) if text else get_current_time()
    except ValueError as error:
        raise InvalidRecordError(f"postedAt {text!r} {error}") from error
    if posted_at.year < MIN_POSTING_YEAR:
        raise InvalidRecordError(f"postedAt {text!r} is before {MIN_POSTING_YEAR}")
    return min(posted_at, get_current_time())
