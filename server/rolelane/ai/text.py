"""Text normalization, tokenization, stemming and phrase matching."""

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
    return COMBINING_MARK_PATTERN.sub("", unicodedata.normalize("NFKD", text))


def normalize_text(text: str) -> str:
    """Casefold `text`, remove accents and collapse whitespace. Punctuation is kept."""
    return " ".join(remove_accents(text).casefold().replace("’", "'").split())


def tokenize_text(text: str) -> list[str]:
    """Return the normalized words of `text`. "C++", "C#", ".NET" and "don't" are one token each."""
    return TOKEN_PATTERN.findall(CONTRACTION_APOSTROPHE_PATTERN.sub("", normalize_text(text)))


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
        self._max_lengths: dict[str, int] = {}
        for phrase, value in values_by_phrase.items():
            if tokens := tuple(tokenize(phrase)):
                self._values[tokens] = value
                self._max_lengths[tokens[0]] = max(len(tokens), self._max_lengths.get(tokens[0], 0))

    def get_value(self, tokens: Sequence[str]) -> Value | None:
        """Return the value of the phrase that is exactly `tokens`."""
        return self._values.get(tuple(tokens))

    def find_matches(self, tokens: Sequence[str]) -> list[PhraseMatch[Value]]:
        matches: list[PhraseMatch[Value]] = []
        next_start = 0
        for start, token in enumerate(tokens):
            if token not in self._max_lengths or start < next_start:
                continue
            for end in range(min(start + self._max_lengths[token], len(tokens)), start, -1):
                phrase = tuple(tokens[start:end])
                if phrase in self._values:
                    matches.append(PhraseMatch(self._values[phrase], start, end))
                    next_start = end
                    break
        return matches

    def find_values(self, text: str) -> list[Value]:
        """Return the value of each phrase in `text`, in order, with repeats."""
        return [match.value for match in self.find_matches(self.tokenize(text))]
