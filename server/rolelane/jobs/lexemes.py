"""The lexemes of the full-text index, and the text forms of `tsvector` and `tsquery`.

Words are stemmed here and not by PostgreSQL, whose parser reads "C++" as "c" and keeps accents.
Derived facts are lexemes too, so that one GIN index answers a search with all of its filters.
"""

from collections.abc import Iterable
from enum import StrEnum
from functools import lru_cache

from rolelane.ai.text import STEM_CACHE_SIZE, stem_word

MAX_VALUE_LENGTH = 80


class LexemeKind(StrEnum):
    """The value is the lexeme's prefix."""

    STEM = ""
    # A stem of the title, company, location or level.
    HEADING_STEM = "h:"
    TITLE_WORD = "t:"
    NAMED_ROLE = "r:"
    INFERRED_ROLE = "i:"
    SKILL = "s:"
    SPECIALTY = "k:"
    BRANCH = "b:"
    WORK_TERM = "w:"
    LEVEL = "l:"
    PLACE = "p:"
    FLAG = "f:"


def format_lexeme(kind: LexemeKind, value: str) -> str:
    escaped_value = value[:MAX_VALUE_LENGTH].replace("\\", "\\\\").replace("'", "''")
    return f"'{kind.value}{escaped_value}'"


def format_lexemes(kind: LexemeKind, values: Iterable[str]) -> list[str]:
    return [format_lexeme(kind, value) for value in values]


@lru_cache(maxsize=STEM_CACHE_SIZE)
def format_stem_lexeme(word: str) -> str:
    return format_lexeme(LexemeKind.STEM, stem_word(word))


def join_all(*queries: str) -> str:
    return f"({' & '.join(dict.fromkeys(queries))})" if queries else ANY_JOB


def join_any(*queries: str) -> str:
    return f"({' | '.join(dict.fromkeys(queries))})" if queries else NO_JOB


def negate_query(query: str) -> str:
    """Join the result with a positive query, or PostgreSQL scans the whole index."""
    return f"!{query}"


ANY_JOB = format_lexeme(LexemeKind.FLAG, "job")
NO_JOB = format_lexeme(LexemeKind.FLAG, "none")
REMOTE = format_lexeme(LexemeKind.FLAG, "remote")
NOT_REMOTE = format_lexeme(LexemeKind.FLAG, "onsite")
NO_NAMED_ROLE = format_lexeme(LexemeKind.FLAG, "unnamed")
NO_SPECIALTY = format_lexeme(LexemeKind.FLAG, "general")
UNKNOWN_LEVEL = format_lexeme(LexemeKind.LEVEL, "unknown")
