"""The lexemes of the full-text index, and the text forms of `tsvector` and `tsquery`.

Words are stemmed here and not by PostgreSQL, whose parser reads "C++" as "c" and keeps accents.
Derived facts are lexemes too, so that one GIN index answers a search with all of its filters.
"""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from enum import StrEnum
from functools import lru_cache

from rolelane.ai.text import STEM_CACHE_SIZE, stem_word

MAX_VALUE_LENGTH = 80
LEXEME_PATTERN = re.compile(r"'(?:[^']|'')*'")


class LexemeKind(StrEnum):
    """The value is the lexeme's prefix."""

    STEM = ""
    # A stem of the title, company, location or level.
    HEADING_STEM = "h:"
    TITLE_WORD = "t:"
    # A role of the title, or a broader role of which that one is a kind.
    ROLE = "r:"
    FAMILY = "g:"
    SKILL = "s:"
    SPECIALTY = "k:"
    BRANCH = "b:"
    INDUSTRY = "n:"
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
    """`ANY_JOB`, whose index entry is the longest, is added only if every query is negated."""
    operands = [query for query in dict.fromkeys(queries) if query != ANY_JOB]
    if all(query.startswith("!") for query in operands):
        operands.append(ANY_JOB)
    return f"({' & '.join(operands)})" if len(operands) > 1 else operands[0]


def join_any(*queries: str) -> str:
    if ANY_JOB in queries:
        return ANY_JOB
    return f"({' | '.join(dict.fromkeys(queries))})" if queries else NO_JOB


def join_alternatives(alternatives: Sequence[Sequence[str]]) -> str:
    """Match all the queries of any one of `alternatives`.

    A query that several of them share is written once, because each lexeme slows an index scan.
    """
    counts = Counter(query for queries in alternatives for query in dict.fromkeys(queries))
    repeated_queries = [query for query, count in counts.items() if count > 1]
    if not repeated_queries:
        return join_any(*(join_all(*queries) for queries in alternatives))
    factor = max(repeated_queries, key=lambda query: (counts[query], len(query)))
    remainders = [
        [query for query in queries if query != factor]
        for queries in alternatives
        if factor in queries
    ]
    others = [queries for queries in alternatives if factor not in queries]
    return join_alternatives([[join_all(factor, join_alternatives(remainders))], *others])


def remove_description_words(query: str) -> str:
    """Return a query on `title_vector` that matches at least the jobs that `query` does."""
    return LEXEME_PATTERN.sub(lambda match: match[0] if ":" in match[0] else ANY_JOB, query)


def negate_query(query: str) -> str:
    """Join the result with a positive query, or PostgreSQL scans the whole index."""
    return f"!{query}"


ANY_JOB = format_lexeme(LexemeKind.FLAG, "job")
NO_JOB = format_lexeme(LexemeKind.FLAG, "none")
REMOTE = format_lexeme(LexemeKind.FLAG, "remote")
NOT_REMOTE = format_lexeme(LexemeKind.FLAG, "onsite")
NO_NAMED_ROLE = format_lexeme(LexemeKind.FLAG, "unnamed")
OPEN_TO_NEWCOMERS = format_lexeme(LexemeKind.FLAG, "newcomer")
LICENSED_ROLE = format_lexeme(LexemeKind.FLAG, "licensed")
PLAIN_TITLE = format_lexeme(LexemeKind.FLAG, "plain")
LANGUAGE_IN_TITLE = format_lexeme(LexemeKind.FLAG, "language")
MIXED_TITLE = format_lexeme(LexemeKind.FLAG, "mixed")
VAGUE_TITLE = format_lexeme(LexemeKind.FLAG, "vague")
NO_SPECIALTY = format_lexeme(LexemeKind.FLAG, "general")
UNKNOWN_LEVEL = format_lexeme(LexemeKind.LEVEL, "unknown")
