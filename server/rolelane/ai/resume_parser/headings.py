"""Recognizes section headings by their words."""

import re
from enum import StrEnum
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.resume_parser.lexicon import has_role_word
from rolelane.ai.text import normalize_text, tokenize_text

HEADINGS_FILE = "resume_parser/data/headings.toml"
MAX_HEADING_LENGTH = 50
CONJUNCTION_PATTERN = re.compile(r" (?:and|und|et|y|e) | ?[&/+] ?|, ", re.IGNORECASE)
NUMBERING_PATTERN = re.compile(r"^(?:\d{1,2}[.)]?|[IVX]{1,4}\.) ")


class SectionKind(StrEnum):
    UNTITLED = "untitled"
    CONTACT = "contact"
    SUMMARY = "summary"
    WORK = "work"
    EDUCATION = "education"
    SKILLS = "skills"
    PROJECTS = "projects"
    REFERENCES = "references"
    OTHER = "other"
    UNRECOGNIZED = "unrecognized"


ENTRY_KINDS = (SectionKind.WORK, SectionKind.EDUCATION)


def match_heading(text: str) -> SectionKind | None:
    """Return the kind if the whole of `text` is a known heading, or a list of known headings."""
    if len(text) > MAX_HEADING_LENGTH or "|" in text or text.endswith((".", ",")):
        return None
    text = NUMBERING_PATTERN.sub("", text)
    kinds_by_key = _load_phrases()
    kinds = [kinds_by_key.get(_build_key(part)) for part in CONJUNCTION_PATTERN.split(text)]
    return kinds_by_key.get(_build_key(text)) or (kinds[0] if all(kinds) else None)


def infer_heading_kind(text: str) -> SectionKind | None:
    """Return the kind that a keyword suggests, for `text` that is formatted as a heading."""
    if has_role_word(text):
        return None
    tokens = set(tokenize_text(text))
    for kind, keywords in load_data_file(HEADINGS_FILE)["keywords"].items():
        if tokens.intersection(tokenize_text(keywords)):
            return SectionKind(kind)
    return match_heading(CONJUNCTION_PATTERN.split(text)[0])


def _build_key(text: str) -> str:
    # Without spaces, the key is the same however letter spacing has split the words.
    return "".join(filter(str.isalnum, normalize_text(text)))


@cache
def _load_phrases() -> dict[str, SectionKind]:
    return {
        _build_key(phrase): SectionKind(kind)
        for kind, phrases in load_data_file(HEADINGS_FILE)["phrases"].items()
        for phrase in split_list(phrases)
    }
