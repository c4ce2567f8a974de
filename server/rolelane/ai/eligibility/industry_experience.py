"""The industry of the work that a posting or a work history describes.

It can differ from the employer's: a bank's project manager normally works in software.
"""

from collections import Counter
from collections.abc import Iterable, Sequence
from functools import cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import tokenize_title

DATA_FILE = "eligibility/industry_experience.toml"
RANK_WORDS = ("senior", "assistant", "deputy")
# A repeated term counts up to this many times.
MAX_TERM_MENTION_COUNT = 3
MIN_POSTING_MENTION_COUNT = 3
MIN_HISTORY_MENTION_COUNT = 2
# A history also shows an industry that has this share of the terms of its main one.
MIN_HISTORY_SHARE = 0.4


def find_main_industry(
    words: Sequence[str], min_count: int = MIN_POSTING_MENTION_COUNT
) -> str | None:
    """Return the industry with the most mentions in `words`; None if below `min_count`."""
    counts = _count_mentions(words).most_common(1)
    return next((name for name, count in counts if count >= min_count), None)


def list_history_industries(words: Sequence[str]) -> list[str]:
    """Return the industries of a work history, the main one first."""
    counts = _count_mentions(words)
    min_count = max(MIN_HISTORY_MENTION_COUNT, MIN_HISTORY_SHARE * max(counts.values(), default=0))
    return [name for name, count in counts.most_common() if count >= min_count]


def list_industry_roles(title: str, industry: str | None) -> list[str]:
    """Return "Store manager" for an "Assistant Manager" in retail; none for a specific title."""
    words = [word for word in tokenize_title(title) if word not in RANK_WORDS]
    tables = load_data_file(DATA_FILE)["general_titles"].items()
    return [
        roles[industry]
        for titles, roles in tables
        if " ".join(words) in split_list(titles) and industry in roles
    ]


def depends_on_industry(
    roles: Iterable[str], role_list: Literal["bound_roles", "preferring_roles"]
) -> bool:
    return any(not _load_roles(role_list).isdisjoint(list_role_lineage(role)) for role in roles)


def is_role_of_any_industry(role: str) -> bool:
    """True for "Project manager", but not for its narrower "Technical project manager"."""
    return role in _load_roles("bound_roles")


def _count_mentions(words: Sequence[str]) -> Counter[str]:
    counts: Counter[str] = Counter()
    term_counts = Counter(match.value for match in _load_matcher().find_matches(words))
    for term, count in term_counts.items():
        for name in _load_industries_by_term()[term]:
            counts[name] += min(count, MAX_TERM_MENTION_COUNT)
    return counts


@cache
def _load_roles(role_list: str) -> frozenset[str]:
    return frozenset(split_list(load_data_file(DATA_FILE)[role_list]))


@cache
def _load_industries_by_term() -> dict[str, list[str]]:
    industries: dict[str, list[str]] = {}
    for name, terms in load_data_file(DATA_FILE)["industries"].items():
        for term in split_list(terms):
            industries.setdefault(term, []).append(name)
    return industries


@cache
def _load_matcher() -> PhraseMatcher[str]:
    terms = _load_industries_by_term()
    return PhraseMatcher({form: term for term in terms for form in (term, f"{term}s")})
