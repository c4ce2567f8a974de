"""Branches of an occupation, such as the "Neonatal" of a nurse or the "Class A" of a driver.

Unlike a specialty, a branch that the applicant lacks does not hide a job: people change branches.
"""

from collections import Counter
from collections.abc import Collection, Iterable, Sequence
from dataclasses import dataclass
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.roles import load_roles, normalize_title_word, tokenize_title

MIN_MENTION_COUNT = 3
MIN_MENTION_SHARE = 0.6


@dataclass(frozen=True)
class BranchGroup:
    families: frozenset[str]
    names_by_phrase: dict[str, str]
    matcher: PhraseMatcher[str]
    is_read_in_descriptions: bool


def list_branch_phrases(names: Collection[str]) -> list[str]:
    entries = (entry for group in _load_groups() for entry in group.names_by_phrase.items())
    return [phrase for phrase, name in entries if name in names]


def find_branches(text: str, roles: Iterable[str]) -> set[str]:
    """Return the branches of `roles` that `text` names."""
    groups = _select_groups(roles)
    words = tokenize_title(text) if groups else []
    return {match.value for group in groups for match in group.matcher.find_matches(words)}


def find_main_branch(description_words: Sequence[str], roles: Iterable[str]) -> str | None:
    """Return the branch that a description keeps mentioning, such as a ward's specialty."""
    counts = Counter(
        match.value
        for group in _select_groups(roles)
        if group.is_read_in_descriptions
        for match in group.matcher.find_matches(list(map(normalize_title_word, description_words)))
    )
    min_count = max(MIN_MENTION_COUNT, MIN_MENTION_SHARE * counts.total())
    return next((name for name, count in counts.most_common(1) if count >= min_count), None)


def _select_groups(roles: Iterable[str]) -> list[BranchGroup]:
    families = {load_roles()[role].family for role in roles if role in load_roles()}
    return [group for group in _load_groups() if group.families & families]


@cache
def _load_groups() -> list[BranchGroup]:
    groups = []
    for table in load_data_file("vocabulary/branches.toml").values():
        branches = table["branches"]
        names = {text: name for name in branches for text in (name, *split_list(branches[name]))}
        families = frozenset(split_list(table["families"]))
        matcher = PhraseMatcher(names, tokenize_title)
        groups.append(BranchGroup(families, names, matcher, table.get("in_descriptions", False)))
    return groups
