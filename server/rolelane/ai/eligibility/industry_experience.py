"""The industry that a posting or a work history is about."""

import re
from collections import Counter
from collections.abc import Iterable, Sequence
from functools import cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher, tokenize_text
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import tokenize_title

DATA_FILE = "eligibility/industry_experience.toml"
GENERIC_MANAGER_PATTERN = re.compile(
    r"((senior|assistant|deputy|duty|general|operation|area|district) )*manager"
)
MIN_POSTING_TERM_COUNT = 3
MIN_HISTORY_TERM_COUNT = 2
# A history also shows an industry that has this share of the terms of its main one.
MIN_HISTORY_SHARE = 0.4


def find_main_industry(words: Sequence[str]) -> str | None:
    """Return the industry with the most distinct terms in `words`; None if there are too few."""
    counts = _count_terms(words).most_common(1)
    return next((name for name, count in counts if count >= MIN_POSTING_TERM_COUNT), None)


def list_history_industries(words: Sequence[str]) -> list[str]:
    """Return the industries of a work history, the main one first."""
    counts = _count_terms(words)
    min_count = max(MIN_HISTORY_TERM_COUNT, MIN_HISTORY_SHARE * max(counts.values(), default=0))
    return [name for name, count in counts.most_common() if count >= min_count]


def find_industry_manager_roles(title: str, work_text: str) -> list[str]:
    """Return "Store manager" for an "Assistant Manager" whose `work_text` is about retail."""
    data = load_data_file(DATA_FILE)
    if not GENERIC_MANAGER_PATTERN.fullmatch(" ".join(tokenize_title(title))):
        return []
    industries = [name for name, _ in _count_terms(tokenize_text(work_text)).most_common(1)]
    return [data["manager_roles"][name] for name in industries if name in data["manager_roles"]]


def depends_on_industry(
    roles: Iterable[str], role_list: Literal["bound_roles", "preferring_roles"]
) -> bool:
    return any(not _load_roles(role_list).isdisjoint(list_role_lineage(role)) for role in roles)


def _count_terms(words: Sequence[str]) -> Counter[str]:
    terms = sorted({match.value for match in _load_matcher().find_matches(words)})
    return Counter(name for term in terms for name in _load_industries_by_term()[term])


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
