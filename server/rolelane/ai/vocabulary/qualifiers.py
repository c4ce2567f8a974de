"""The words that make a title narrower than its role, such as the "Payments" of an analyst."""

import itertools
from collections.abc import Collection
from functools import cache, lru_cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.levels import load_title_level_matcher
from rolelane.ai.text import PhraseMatcher, tokenize_text
from rolelane.ai.vocabulary.roles import (
    TITLE_CACHE_SIZE,
    load_head_nouns,
    load_title_matcher,
    normalize_title_word,
    split_title,
    tokenize_title,
)
from rolelane.ai.vocabulary.skills import load_skill_matcher

DATA_FILE = "vocabulary/qualifiers.toml"

Qualifier = tuple[str, ...]


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def find_qualifiers(title: str, roles: frozenset[str]) -> tuple[Qualifier, ...]:
    """Return each run of words in `title` that names none of `roles`, no level and no condition."""
    qualifiers: list[Qualifier] = []
    for segment in split_title(title):
        words = tokenize_text(segment)
        neutral_indexes = _find_neutral_indexes(words, roles)
        runs = itertools.groupby(range(len(words)), key=neutral_indexes.__contains__)
        qualifiers += [
            tuple(words[index] for index in run) for is_neutral, run in runs if not is_neutral
        ]
    return tuple(qualifiers)


def list_implied_words(text: str) -> list[str]:
    """Return "backend" for a `text` that mentions microservices."""
    words = tokenize_title(text)
    return [
        implied
        for implied, matchers in _load_evidence().items()
        if all(matcher.find_matches(words) for matcher in matchers)
    ]


@cache
def load_workplace_words(list_name: Literal["directions", "place_nouns"]) -> frozenset[str]:
    return frozenset(split_list(load_data_file(DATA_FILE)["on_site"][list_name]))


def _find_neutral_indexes(words: list[str], roles: Collection[str]) -> set[int]:
    title_words = [normalize_title_word(word) for word in words]
    spans = [
        (match.start, match.end) for match in _load_neutral_matcher().find_matches(title_words)
    ]
    for level in load_title_level_matcher().find_matches(title_words):
        spans.append((level.start, level.end if level.value else level.start + 1))
    for role in load_title_matcher().find_matches(title_words):
        if role.value in roles:
            spans.append((role.start, role.end))
        elif role.end - role.start > 1 and title_words[role.end - 1] in load_head_nouns():
            spans.append((role.end - 1, role.end))
    indexes = {index for start, end in spans for index in range(start, end)}
    return indexes | {index for index, word in enumerate(words) if _is_code(word)}


def _is_code(word: str) -> bool:
    """True for a number, a time or a reference, but not for the skills "C" and "S3"."""
    looks_like_code = len(word) == 1 or any(character.isdigit() for character in word)
    return looks_like_code and load_skill_matcher().get_value([word]) is None


@cache
def _load_neutral_matcher() -> PhraseMatcher[str]:
    lists = load_data_file(DATA_FILE)["neutral"].items()
    kinds = {phrase: kind for kind, phrases in lists for phrase in split_list(phrases)}
    return PhraseMatcher(kinds, tokenize_title)


@cache
def _load_evidence() -> dict[str, list[PhraseMatcher[None]]]:
    return {
        implied: [
            PhraseMatcher(dict.fromkeys(split_list(phrases)), tokenize_title)
            for phrases in lists.split("+")
        ]
        for implied, lists in load_data_file(DATA_FILE)["evidence"].items()
    }
