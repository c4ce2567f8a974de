"""The words that make a title narrower than its role, such as the "Payments" of an analyst."""

import itertools
from collections.abc import Collection
from functools import cache, lru_cache
from typing import Literal

from rapidfuzz.distance import DamerauLevenshtein

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.levels import load_title_level_matcher
from rolelane.ai.text import PhraseMatcher, tokenize_text
from rolelane.ai.vocabulary.industries import load_industry_matcher
from rolelane.ai.vocabulary.roles import (
    TITLE_CACHE_SIZE,
    WORD_CACHE_SIZE,
    load_field_matcher,
    load_head_nouns,
    load_title_matcher,
    normalize_title_word,
    split_title,
    tokenize_title,
)
from rolelane.ai.vocabulary.skills import load_skill_matcher

DATA_FILE = "vocabulary/qualifiers.toml"
MIN_MISSPELLED_WORD_LENGTH = 7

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


def find_known_specialty(
    words: tuple[str, ...], missing_words: Collection[str], *, counts_fields: bool
) -> tuple[str, ...]:
    """Return the skill, role or field of work in `words` that has one of `missing_words`."""
    title_words = [normalize_title_word(word) for word in words]
    matches = load_skill_matcher().find_matches(words)
    matches += load_title_matcher().find_matches(title_words)
    if counts_fields:
        matches += load_field_matcher().find_matches(title_words)
        matches += load_industry_matcher().find_matches(title_words)
    phrases = [words[match.start : match.end] for match in matches]
    phrases += [(word,) for word in words if normalize_title_word(word) in load_head_nouns()]
    return next((phrase for phrase in phrases if any(word in missing_words for word in phrase)), ())


@lru_cache(maxsize=WORD_CACHE_SIZE)
def is_neutral_word(word: str) -> bool:
    title_word = normalize_title_word(word)
    is_neutral = _load_neutral_matcher().get_value([title_word]) is not None
    return is_neutral or title_word in load_workplace_words("organization")


def list_implied_words(text: str) -> list[str]:
    """Return "backend" for a `text` that mentions microservices."""
    words = tokenize_title(text)
    return [
        implied
        for implied, matchers in _load_evidence().items()
        if all(matcher.find_matches(words) for matcher in matchers)
    ]


@cache
def load_workplace_words(
    list_name: Literal["organization", "directions", "place_nouns"],
) -> frozenset[str]:
    return frozenset(split_list(load_data_file(DATA_FILE)["workplace"][list_name]))


def _find_neutral_indexes(words: list[str], roles: Collection[str]) -> set[int]:
    title_words = [normalize_title_word(word) for word in words]
    spans = [
        (match.start, match.end) for match in _load_neutral_matcher().find_matches(title_words)
    ]
    for level in load_title_level_matcher().find_matches(title_words):
        spans.append((level.start, level.end if level.value else level.start + 1))
    other_role_indexes: set[int] = set()
    for role in load_title_matcher().find_matches(title_words):
        if role.value in roles:
            spans.append((role.start, role.end))
        else:
            other_role_indexes.update(range(role.start, role.end))
    indexes = {index for start, end in spans for index in range(start, end)}
    indexes |= {index for index, word in enumerate(words) if _is_code(word) or _is_typo(word)}
    return indexes - other_role_indexes


def _is_typo(word: str) -> bool:
    """True for a misspelled noun of a title, such as "Specalist"."""
    return len(word) >= MIN_MISSPELLED_WORD_LENGTH and any(
        DamerauLevenshtein.distance(normalize_title_word(word), noun) == 1
        for noun in load_head_nouns()
    )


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
