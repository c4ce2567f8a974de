"""Finds the applicant's name and divides it into first and last name."""

import re
from collections.abc import Iterator
from itertools import pairwise

from rolelane.ai.resume_parser.casing import restore_name_case
from rolelane.ai.resume_parser.headings import match_heading
from rolelane.ai.resume_parser.labels import LabeledValue, find_labeled_text
from rolelane.ai.resume_parser.lexicon import (
    has_role_word,
    has_school_word,
    is_term,
    split_leading_term,
)
from rolelane.ai.resume_parser.locations import is_unambiguous_location
from rolelane.ai.text import tokenize_text

NAME_END_PATTERN = re.compile(r",| [-–—/] ")
NICKNAME_PATTERN = re.compile(r"\([^)]*\)|[\"“][^\"”]*[\"”]")
NAME_WORD_PATTERN = re.compile(r"[^\W\d_](?:[^\W\d_]|['’.-])*")
INITIALS_PATTERN = re.compile(r"(?:\w\.)+|[A-Z]")
HAN_NAME_PATTERN = re.compile(r"[\u4e00-\u9fff]{2,4}")
MAX_NAME_WORD_COUNT = 6
# Scores are in points of font size.
EMAIL_WORD_SCORE = 6
ROLE_WORD_SCORE = -5
MIN_EMAIL_WORD_LENGTH = 3


def find_name(values: list[LabeledValue], email: str, *, has_two_surnames: bool) -> tuple[str, str]:
    """Return (first name, last name), or empty strings."""
    full_name = find_labeled_text(values, "name_labels")
    first_name = find_labeled_text(values, "first_name_labels")
    last_name = find_labeled_text(values, "last_name_labels")
    if first_name or last_name:
        # Beside "Prénom", "Nom" is the last name. Beside "Apellidos", "Nombre" is the first.
        return restore_name_case(first_name or full_name), restore_name_case(last_name or full_name)

    def score_candidate(candidate: tuple[list[str], float]) -> float:
        words, font_size = candidate
        name = " ".join(words)
        email_word_count = sum(
            len(token) >= MIN_EMAIL_WORD_LENGTH and token in email.lower().partition("@")[0]
            for token in tokenize_text(name)
        )
        return (
            font_size + EMAIL_WORD_SCORE * email_word_count + ROLE_WORD_SCORE * has_role_word(name)
        )

    best_words, _ = max(_list_candidates(values), key=score_candidate, default=([], 0))
    words = _split_name_words(full_name) or best_words
    return _divide_name(words, has_two_surnames=has_two_surnames) if words else ("", "")


def _list_candidates(values: list[LabeledValue]) -> Iterator[tuple[list[str], float]]:
    max_size = max((value.line.style.size for value in values), default=0)
    largest_values = [value for value in values if value.line.style.size >= 0.8 * max_size]
    for value, next_value in pairwise(values):
        # A large name can wrap, or be set as two lines.
        is_pair = largest_values == [value, next_value] and value.line is not next_value.line
        is_wrapped = is_pair and len(values) > 2 and not has_role_word(next_value.text)
        is_stacked = " " not in value.text + next_value.text and next_value in largest_values
        if (is_wrapped or is_stacked) and (
            words := _split_name_words(f"{value.text} {next_value.text}")
        ):
            yield words, value.line.style.size
    for value in values:
        if not value.label and (words := _split_name_words(value.text)):
            yield words, value.line.style.size


def _split_name_words(text: str) -> list[str]:
    """Return the words of `text`, given name first and without titles, if it can be a name."""
    if HAN_NAME_PATTERN.fullmatch(text) and not is_term(text, "document_titles"):
        return [text[1:], text[0]]
    text = split_leading_term(NICKNAME_PATTERN.sub("", text), "document_titles")[1]
    name, *other_parts = NAME_END_PATTERN.split(text.removeprefix("of "))
    is_surname = " " not in split_leading_term(name, "name_particles")[1]
    if is_surname and text.startswith(f"{name},"):
        name = f"{other_parts[0]} {name}"
    words = [
        word
        for word in name.split()
        if not any(is_term(word.replace(".", ""), item) for item in ("honorifics", "name_suffixes"))
        and not is_term(word, "document_titles")
    ]
    is_name = (
        2 <= len(words) <= MAX_NAME_WORD_COUNT
        and all(map(NAME_WORD_PATTERN.fullmatch, words))
        and (name.islower() or (words[0][0].isupper() and not words[-1].islower()))
        and not (
            match_heading(name) or has_school_word(name) or is_term(words[0], "seniority_words")
        )
        and not is_unambiguous_location(text)
    )
    return words if is_name else []


def _divide_name(words: list[str], *, has_two_surnames: bool) -> tuple[str, str]:
    index = _find_last_name_index(words, has_two_surnames=has_two_surnames)
    given_names = [word for word in words[:index] if not INITIALS_PATTERN.fullmatch(word)]
    first_name, last_name = " ".join(given_names or words[:index]), " ".join(words[index:])
    return restore_name_case(first_name), restore_name_case(last_name)


def _find_last_name_index(words: list[str], *, has_two_surnames: bool) -> int:
    default_index = min(len(words) // 2, 2) if has_two_surnames else len(words) - 1
    for index, word in enumerate(words[1:-1], start=1):
        if INITIALS_PATTERN.fullmatch(word):
            return index + 1
        if is_term(word, "name_particles"):
            return min(index, default_index)
    return default_index
