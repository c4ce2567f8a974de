"""Finds employers' names in questions and answers."""

import re
from collections.abc import Sequence
from functools import lru_cache

from rolelane.ai.questions.sentences import expand_abbreviations
from rolelane.ai.questions.vocabulary import detect_language, find_groups, merge_groups, split_words
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary import find_skills, normalize_company

CAPITALIZED_WORD_PATTERN = re.compile(r"\b[a-z]?[A-ZÀ-Þ]\w+")

# Where a question puts an employer's name: "Why Acme?", "working at Acme", "Acme's mission".
EMPLOYER_POSITION_PATTERN = re.compile(
    r"\b(?i:why|about|at|join|joining|help|bei|chez) ([a-z]?[A-Z]\w+)|\b([A-Z]\w+)['’]s\b"
)


def find_employer_indexes(tokens: Sequence[str], employer: str) -> set[int]:
    """Return the indexes of `tokens` that spell the name `employer`, without its legal form."""
    matches = _build_employer_matcher(employer).find_matches(tokens)
    return {index for match in matches for index in range(match.start, match.end)}


def find_unknown_employers(text: str) -> set[str]:
    """Return the words of `text` that look like some employer's name."""
    words = [first or second for first, second in EMPLOYER_POSITION_PATTERN.findall(text)]
    return {name for word in words if not find_skills(word) for name in find_possible_names(word)}


def has_employer_name(text: str, employer: str) -> bool:
    return bool(find_employer_indexes(split_words(text), employer))


def may_name_employer(text: str, employer: str) -> bool:
    """Also true for the first word of `employer`: people shorten "Halden Freight" to "Halden"."""
    short_name = split_words(normalize_company(employer))[:1]
    return has_employer_name(text, employer) or not find_possible_names(text).isdisjoint(short_name)


def find_possible_names(text: str) -> set[str]:
    """Return the capitalized words of `text` that the question vocabulary does not know."""
    tokens = split_words(text)
    groups = find_groups(tokens)
    known_words = {tokens[index] for index in merge_groups(groups, groups.keys())}
    capitalized_words = set(split_words(" ".join(CAPITALIZED_WORD_PATTERN.findall(text))))
    return capitalized_words - known_words - detect_language(tokens).stop_words


@lru_cache
def _build_employer_matcher(employer: str) -> PhraseMatcher[bool]:
    spellings = [employer, normalize_company(employer), expand_abbreviations(employer)]
    return PhraseMatcher(dict.fromkeys(spellings, True), split_words)
