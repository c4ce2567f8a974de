"""Text normalization, tokenization, stemming and phrase matching."""

import itertools
import re
import unicodedata
from collections.abc import Callable, Mapping, Sequence
from dataclasses import dataclass
from functools import lru_cache
from typing import Generic, TypeVar

import snowballstemmer

COMBINING_MARK_PATTERN = re.compile("[\u0300-\u036f]")
CONTRACTION_APOSTROPHE_PATTERN = re.compile(r"'(?<=\w')(?=[st]\b)")
TOKEN_PATTERN = re.compile(r"c\+\+|[cf]#|[^\W_]+|\B\.net\b")
STEM_CACHE_SIZE = 100_000
MAX_ACRONYM_LENGTH = 3

Value = TypeVar("Value")


def remove_accents(text: str) -> str:
    if text.isascii():
        return text
    return COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))


def normalize_text(text: str) -> str:
    """Casefold `text`, remove accents and collapse whitespace. Punctuation is kept."""
    return " ".join(_fold_text(text).split())


def tokenize_text(text: str) -> list[str]:
    """Return the normalized words of `text`. "C++", "C#", ".NET" and "don't" are one token each."""
    return TOKEN_PATTERN.findall(CONTRACTION_APOSTROPHE_PATTERN.sub("", _fold_text(text)))


def _fold_text(text: str) -> str:
    return remove_accents(text).casefold().replace("’", "'")


@lru_cache(maxsize=STEM_CACHE_SIZE)
def stem_word(word: str) -> str:
    """Return the English Snowball stem of the normalized `word`."""
    # A stemmer has mutable state, so threads cannot share one.
    return str(snowballstemmer.stemmer("english").stemWord(word))


def singularize_word(word: str) -> str:
    """Remove a regular English plural ending from the normalized `word`."""
    if len(word) <= MAX_ACRONYM_LENGTH or word.endswith(("ss", "us", "sis")):
        return word
    if word.endswith("ies"):
        return word.removesuffix("ies") + "y"
    return word.removesuffix("es" if word.endswith(("ches", "sses")) else "s")


def stem_text(text: str) -> list[str]:
    return [stem_word(token) for token in tokenize_text(text)]


@dataclass(frozen=True)
class PhraseMatch(Generic[Value]):
    """The phrase is `tokens[start:end]`."""

    value: Value
    start: int
    end: int


class PhraseMatcher(Generic[Value]):
    """Finds whole-word phrases: leftmost first, longest first, without overlaps."""

    def __init__(
        self,
        values_by_phrase: Mapping[str, Value],
        tokenize: Callable[[str], list[str]] = tokenize_text,
    ) -> None:
        self.tokenize = tokenize
        self._values: dict[tuple[str, ...], Value] = {}
        self._first_tokens: set[str] = set()
        self._prefixes: set[tuple[str, ...]] = set()
        for phrase, value in values_by_phrase.items():
            if tokens := tuple(tokenize(phrase)):
                self._values[tokens] = value
                self._first_tokens.add(tokens[0])
                self._prefixes.update(tokens[:length] for length in range(1, len(tokens)))

    def get_value(self, tokens: Sequence[str]) -> Value | None:
        """Return the value of the phrase that is exactly `tokens`."""
        return self._values.get(tuple(tokens))

    def find_matches(self, tokens: Sequence[str]) -> list[PhraseMatch[Value]]:
        matches: list[PhraseMatch[Value]] = []
        # Most tokens start no phrase, and `compress` skips those without running Python code.
        is_first_token = map(self._first_tokens.__contains__, tokens)
        for start in itertools.compress(itertools.count(), is_first_token):
            is_free = not matches or start >= matches[-1].end
            if is_free and (phrase := self._find_longest_phrase(tokens, start)):
                matches.append(PhraseMatch(self._values[phrase], start, start + len(phrase)))
        return matches

    def find_values(self, text: str) -> list[Value]:
        """Return the value of each phrase in `text`, in order, with repeats."""
        return [match.value for match in self.find_matches(self.tokenize(text))]

    def _find_longest_phrase(self, tokens: Sequence[str], start: int) -> tuple[str, ...]:
        longest_phrase: tuple[str, ...] = ()
        phrase: tuple[str, ...] = ()
        for index in range(start, len(tokens)):
            phrase += (tokens[index],)
            if phrase in self._values:
                longest_phrase = phrase
            if phrase not in self._prefixes:
                break
        return longest_phrase
