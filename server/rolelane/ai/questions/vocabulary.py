"""Loads the topics and word lists of data/. The header of topics.toml describes the format."""

from collections import defaultdict
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cache
from typing import Any

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.questions.question import AnswerScope, AnswerType
from rolelane.ai.text import PhraseMatcher, singularize_word, tokenize_text

# English is first because it wins a tie in language detection.
LANGUAGE_CODES = ("en", "de", "fr", "es", "pt")
# A shorter word that ends in "s" is seldom a plural: "SaaS", or French "pays".
MIN_PLURAL_LENGTH = 5

GroupIndexes = defaultdict[str, set[int]]


@dataclass(frozen=True)
class Language:
    stop_words: frozenset[str]
    openers: PhraseMatcher[AnswerType]


@dataclass(frozen=True)
class Topic:
    name: str | None
    # Each pattern is a set of word groups that must all occur.
    patterns: tuple[frozenset[str], ...] = ()
    ignored_groups: frozenset[str] = frozenset()
    groups_ignored_alone: frozenset[str] = frozenset()
    kept_groups: frozenset[str] = frozenset()
    excluded_groups: frozenset[str] = frozenset()
    equal_predicates: frozenset[str] = frozenset()
    scope: AnswerScope = AnswerScope.GLOBAL
    user_only: bool = False
    default_answer_type: AnswerType = AnswerType.VALUE
    has_free_subject: bool = False
    ignores_answer_type: bool = False
    ignores_remarks: bool = False
    ignores_preamble: bool = False
    remark_conditions: frozenset[str] = frozenset()


def split_words(text: str) -> list[str]:
    """Tokenize `text` and remove plural endings.

    Stemming would merge near misses, such as "hospital" and "hospitality" or "live" and "lived".
    """
    return [
        singularize_word(token) if len(token) >= MIN_PLURAL_LENGTH else token
        for token in tokenize_text(text)
    ]


def find_groups(tokens: Sequence[str], section: str = "groups") -> GroupIndexes:
    """Return the indexes of `tokens` that each word group of `section` covers. Groups overlap."""
    groups_by_phrase = _load_groups_by_phrase(section)
    indexes: GroupIndexes = defaultdict(set)
    for start in range(len(tokens)):
        for end in range(start + 1, len(tokens) + 1):
            groups = groups_by_phrase.get(tuple(tokens[start:end]))
            if groups is None:
                break
            for group in groups:
                indexes[group].update(range(start, end))
    return indexes


def merge_groups(groups: GroupIndexes, names: Iterable[str]) -> set[int]:
    return {index for name in names for index in groups[name]}


def list_group_names(groups: GroupIndexes) -> set[str]:
    return {name for name, indexes in groups.items() if indexes}


def detect_language(tokens: Sequence[str]) -> Language:
    words = set(tokens)
    return max(_load_languages(), key=lambda language: len(language.stop_words & words))


def list_predicates() -> list[str]:
    """Return the names of the `predicates` section, highest priority first."""
    return list(_read_data_file("en")["predicates"])


@cache
def load_synonyms() -> PhraseMatcher[str]:
    """Maps each phrase of the `synonyms` and `slots` sections to its canonical term."""
    entries = _list_entries("synonyms") + _list_entries("slots")
    return PhraseMatcher({phrase: term for term, phrase in entries}, split_words)


@cache
def load_slot_terms() -> frozenset[str]:
    return frozenset(term for term, _phrase in _list_entries("slots"))


@cache
def load_topics() -> list[Topic]:
    return [
        Topic(
            name=name,
            patterns=tuple(frozenset(pattern.split()) for pattern in entry["patterns"]),
            ignored_groups=frozenset(entry.get("ignores", "").split()),
            groups_ignored_alone=frozenset(entry.get("ignores_alone", "").split()),
            kept_groups=frozenset(entry.get("keeps", "").split()),
            excluded_groups=frozenset(entry.get("excludes", "").split()),
            equal_predicates=frozenset(entry.get("equal_predicates", "").split()),
            scope=AnswerScope(entry.get("scope", AnswerScope.GLOBAL)),
            user_only=not entry.get("draftable", False),
            default_answer_type=AnswerType(entry.get("default_answer_type", AnswerType.VALUE)),
            has_free_subject=entry.get("has_free_subject", False),
            ignores_answer_type=entry.get("ignores_answer_type", False),
            ignores_remarks=entry.get("ignores_remarks", False),
            ignores_preamble=entry.get("ignores_preamble", False),
            remark_conditions=frozenset(entry.get("remark_conditions", "").split()),
        )
        for name, entry in _read_data_file("topics").items()
    ]


def _read_data_file(name: str) -> dict[str, Any]:
    return load_data_file(f"questions/data/{name}.toml")


def _list_entries(section: str, codes: Sequence[str] = LANGUAGE_CODES) -> list[tuple[str, str]]:
    """Return (name, phrase) for each comma-separated phrase in `section`."""
    return [
        (name, phrase)
        for code in codes
        for name, phrases in _read_data_file(code)[section].items()
        for phrase in split_list(phrases)
    ]


@cache
def _load_groups_by_phrase(section: str) -> dict[tuple[str, ...], set[str]]:
    """Every prefix of a phrase is a key too, so a missing key means that no phrase continues."""
    groups_by_phrase: dict[tuple[str, ...], set[str]] = {}
    for group, phrase in _list_entries(section):
        tokens = tuple(split_words(phrase))
        for end in range(1, len(tokens) + 1):
            groups_by_phrase.setdefault(tokens[:end], set())
        groups_by_phrase[tokens].add(group)
    return groups_by_phrase


@cache
def _load_languages() -> list[Language]:
    return [
        Language(
            stop_words=frozenset(split_words(_read_data_file(code)["stop_words"])),
            openers=PhraseMatcher(
                {phrase: AnswerType(name) for name, phrase in _list_entries("openers", [code])},
                split_words,
            ),
        )
        for code in LANGUAGE_CODES
    ]
