"""The length that a question asks for."""

import math
import re
from dataclasses import dataclass
from enum import StrEnum

from rolelane.ai.drafting.grammar.sentences import replace_number_words, split_sentences

LIMIT_PATTERN = re.compile(
    r"\b(?:(?P<low>\d{1,5}) ?(?:[-–—]|to|or|and) ?)?(?P<count>\d{1,5})(?P<plus>\+)?[ -]?"
    r"(?:short |brief |full |or (?:fewer|less) )?(?P<unit>word|char|sentence|line)(?:acter)?s?\b"
)
MINIMUM_PREFIX_PATTERN = re.compile(r"(at least|min(imum|\.)?( of)?:?|no (less|fewer) than) $")
MINIMUM_SUFFIX_PATTERN = re.compile(r" (min(imum)?|or more)\b")
SINGLE_UNIT_PATTERN = re.compile(r"\bin a (single |short )?(?=sentence|line)")
THOUSANDS_SEPARATOR_PATTERN = re.compile(r"(?<=\d)[,.](?=\d{3}\b)")
UNIT_FIRST_PATTERN = re.compile(r"(word|character) (?:limit|count|max\w*)(?: is| of|:)? (\d+)")
VAGUE_COUNTS = {
    "a sentence or 2": "2 sentences",
    "a few sentences": "4 sentences",
    "a couple of sentences": "3 sentences",
}


class Unit(StrEnum):
    WORD = "word"
    CHARACTER = "char"
    SENTENCE = "sentence"


@dataclass(frozen=True)
class Limit:
    unit: Unit
    minimum: int = 0
    maximum: float = math.inf


def parse_limits(question_text: str, max_length: int | None) -> list[Limit]:
    """Return the limits that `question_text` states, and `max_length` as a character limit."""
    text = _normalize_counts(question_text)
    limits = [Limit(Unit.CHARACTER, maximum=max_length)] if max_length else []
    for match in LIMIT_PATTERN.finditer(text):
        unit = Unit.SENTENCE if match["unit"] == "line" else Unit(match["unit"])
        is_minimum = (
            match["plus"]
            or MINIMUM_PREFIX_PATTERN.search(text, endpos=match.start())
            or MINIMUM_SUFFIX_PATTERN.match(text, match.end())
        )
        if is_minimum:
            limits.append(Limit(unit, minimum=int(match["low"] or match["count"])))
        else:
            limits.append(Limit(unit, int(match["low"] or 0), int(match["count"])))
    return limits


def meets_limits(text: str, limits: list[Limit]) -> bool:
    return all(limit.minimum <= _count_units(text, limit.unit) <= limit.maximum for limit in limits)


def _normalize_counts(question_text: str) -> str:
    text = THOUSANDS_SEPARATOR_PATTERN.sub("", replace_number_words(question_text.lower()))
    for phrase, count in VAGUE_COUNTS.items():
        text = text.replace(phrase, count)
    return UNIT_FIRST_PATTERN.sub(r"\2 \1", SINGLE_UNIT_PATTERN.sub("in 1 ", text))


def _count_units(text: str, unit: Unit) -> int:
    if unit is Unit.WORD:
        return len(text.split())
    if unit is Unit.SENTENCE:
        return len(split_sentences(text))
    # A form submits each line break as two characters.
    return len(text) + text.count("\n")
