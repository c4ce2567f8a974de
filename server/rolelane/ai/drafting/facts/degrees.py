"""Answers about completed degrees."""

import re
from collections.abc import Sequence
from datetime import date
from functools import cache
from typing import NamedTuple

from rolelane.ai.applicant import EducationEntry
from rolelane.ai.drafting.career import Career
from rolelane.ai.drafting.facts.options import answer_yes
from rolelane.ai.drafting.request import Draft, NoDraftReason
from rolelane.ai.drafting.subjects import parse_subject
from rolelane.ai.drafting.terms import build_text_keys
from rolelane.ai.drafting.word_lists import get_words, load_drafting_data
from rolelane.ai.experience import has_date_passed
from rolelane.ai.text import PhraseMatcher, tokenize_text

OR_HIGHER_PATTERN = re.compile(r"or (higher|above)|at least|minimum")
# The degree is somebody else's, or not yet earned.
OTHER_DEGREE_PATTERN = re.compile(
    r"\b(parent|mother|father|guardian|spouse|household|plan|intend|expect|pursu|enrol|taught)"
)
UNFINISHED_PATTERN = re.compile(
    r"incomplete|unfinished|candidate|coursework|in progress|\bsome\b|\bnot?\b", re.IGNORECASE
)


class Degree(NamedTuple):
    level: int
    entry: EducationEntry


def answer_highest_degree(
    career: Career, question: str, options: Sequence[str]
) -> Draft | NoDraftReason:
    if OTHER_DEGREE_PATTERN.search(question):
        return NoDraftReason.PERSONAL_FACT
    degree = find_highest_degree(career.applicant.education, career.today)
    if degree is None:
        return NoDraftReason.NO_EVIDENCE
    level, entry = degree
    text = _choose_degree_option(entry, level, options) if options else _get_level_name(level)
    return Draft(text, (cite_education(entry),)) if text else NoDraftReason.NO_MATCHING_OPTION


def answer_has_degree(
    career: Career, question: str, options: Sequence[str]
) -> Draft | NoDraftReason:
    """Answer "Yes" or nothing, because a resume need not list every qualification."""
    levels = set(_load_level_matcher().find_values(question))
    if levels and OR_HIGHER_PATTERN.search(question):
        levels.update(range(min(levels), len(load_drafting_data("degrees")["levels"])))
    field = parse_subject(question, get_words("function_words", "degree_words"))
    for level, entry in _list_completed_degrees(career.applicant.education, career.today):
        keys = build_text_keys(f"{entry.degree.replace('.', '')}, {entry.field}")
        is_asked_level = level in levels if levels else "degree" in question and level > 0
        if is_asked_level and field.is_covered_by(keys):
            return answer_yes([cite_education(entry)], options)
    return NoDraftReason.NO_EVIDENCE


def find_highest_degree(education: Sequence[EducationEntry], today: date) -> Degree | None:
    """Return the highest completed degree, or None if another entry may outrank it."""
    degrees = _list_completed_degrees(education, today)
    highest = max(degrees, key=lambda degree: degree.level, default=None)
    if highest and any(_may_outrank(entry, highest) for entry in education):
        return None
    return highest


def find_degree_level(text: str) -> int | None:
    """Return the index in degrees.toml of the level that `text` names. High school is 0."""
    return next(iter(_load_level_matcher().find_values(text)), None)


def is_completed(entry: EducationEntry, today: date) -> bool:
    has_ended = entry.end is not None and has_date_passed(entry.end, today)
    return has_ended and not UNFINISHED_PATTERN.search(f"{entry.degree} {entry.field}")


def cite_education(entry: EducationEntry) -> str:
    return ", ".join(filter(None, (entry.degree, entry.field, entry.school, (entry.end or "")[:4])))


def _list_completed_degrees(education: Sequence[EducationEntry], today: date) -> list[Degree]:
    return [
        Degree(level, entry)
        for entry in education
        if is_completed(entry, today) and (level := find_degree_level(entry.degree)) is not None
    ]


def _may_outrank(other: EducationEntry, highest: Degree) -> bool:
    """Return whether `other` is a later degree of unknown level, or a higher one with no date."""
    level = find_degree_level(other.degree)
    if level is None:
        return not other.end or other.end > (highest.entry.end or "")
    return level > highest.level and not other.end


def _choose_degree_option(entry: EducationEntry, level: int, options: Sequence[str]) -> str | None:
    """Prefer the option that names this very degree, such as an MBA, to the level's general one."""
    degree_words = set(_tokenize_degree(entry.degree))
    general_words = get_words("function_words", "degree_words")
    specific_words = {
        option: set(_tokenize_degree(option)) - general_words
        for option in options
        if find_degree_level(option) == level and not UNFINISHED_PATTERN.search(option)
    }
    exact_options = [
        option
        for option, words in specific_words.items()
        if words and (words <= degree_words or degree_words <= words)
    ]
    general_options = [
        option
        for option in specific_words
        if general_words.issuperset(_tokenize_degree(option.partition("(")[0]))
    ]
    return next(iter(exact_options + general_options), None)


def _get_level_name(level: int) -> str:
    return str(load_drafting_data("degrees")["levels"][level]["name"])


def _tokenize_degree(text: str) -> list[str]:
    return tokenize_text(text.replace(".", ""))


@cache
def _load_level_matcher() -> PhraseMatcher[int]:
    levels = load_drafting_data("degrees")["levels"]
    indexes = {phrase: index for index, level in enumerate(levels) for phrase in level["phrases"]}
    return PhraseMatcher(indexes, _tokenize_degree)
