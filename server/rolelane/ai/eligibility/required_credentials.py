"""The licenses, registrations, clearances, degrees and languages that a posting requires.

A requirement is stored as the names of the credentials that satisfy it, joined by "|".
"""

import re
from collections.abc import Collection, Iterable, Iterator, Sequence

from rolelane.ai.eligibility.clauses import has_cue, remove_colleagues, split_clauses
from rolelane.ai.eligibility.languages import find_foreign_language
from rolelane.ai.levels import is_trainee_title
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.credentials import (
    Credential,
    find_credentials,
    list_role_credentials,
    load_credentials,
)

ALTERNATIVE_SEPARATOR = "|"
MAX_HEADING_WORD_COUNT = 6
# What follows is optional even if the start of the clause is required.
AFTERTHOUGHT_PATTERN = re.compile(
    r"\b(?:preferably|ideally)\b.*|(?<=required)[, ].*preferred", re.I
)


def find_required_credentials(title: str, description: str, roles: Sequence[str]) -> list[str]:
    """Return the requirements, such as `["RN license|LPN license", "Spanish"]`."""
    stated_groups = [*_read_title(title), *_read_description(description)]
    language = find_foreign_language(description)
    groups = [_list_role_alternatives(title, roles, stated_groups), *stated_groups]
    groups += [[language]] if language else []
    return list(dict.fromkeys(ALTERNATIVE_SEPARATOR.join(group) for group in groups if group))


def list_unmet_requirements(
    requirements: Iterable[str], held_names: Collection[str]
) -> list[list[Credential]]:
    """Return the alternatives of each requirement that none of `held_names` satisfies."""
    credentials = load_credentials()
    groups = (requirement.split(ALTERNATIVE_SEPARATOR) for requirement in requirements)
    # A job that an earlier release imported can name a credential that is no longer listed.
    return [
        [credentials[name] for name in group]
        for group in groups
        if all(name in credentials and name not in held_names for name in group)
    ]


def _list_role_alternatives(
    title: str, roles: Sequence[str], stated_groups: list[list[str]]
) -> list[str]:
    """Return what a regulated role needs, unless the posting itself lists alternatives to it."""
    names_by_role = [list_role_credentials(role) for role in roles]
    names = list(dict.fromkeys(name for role_names in names_by_role for name in role_names))
    is_stated = any(name in group for group in stated_groups for name in names)
    return [] if is_stated or not all(names_by_role) or is_trainee_title(title) else names


def _read_title(title: str) -> list[list[str]]:
    words = tokenize_text(title)
    if has_cue(words, "optional") or is_trainee_title(title):
        return []
    return _group_alternatives(title, find_credentials(words, skip_role_names=True))


def _read_description(description: str) -> Iterator[list[str]]:
    is_in_optional_section = False
    for clause in split_clauses(description):
        words = tokenize_text(clause)
        if find_credentials(words):
            if not is_in_optional_section or "required" in words or "must" in words:
                yield from _read_clause(AFTERTHOUGHT_PATTERN.sub("", clause))
        elif len(words) <= MAX_HEADING_WORD_COUNT and not clause.startswith("- "):
            # "Experience preferred" is an item, but "Preferred experience" is a heading.
            if has_cue(
                words[:-1] if words[1:][-1:] == ["preferred"] else words, "optional_heading"
            ):
                is_in_optional_section = True
            elif has_cue(words, "other_heading") or clause.startswith("## "):
                is_in_optional_section = has_cue(words, "optional_heading")


def _read_clause(clause: str) -> list[list[str]]:
    words = tokenize_text(clause)
    own_words = remove_colleagues(words)
    if has_cue(words, "optional") or not has_cue(words, "required"):
        return []
    credentials = find_credentials(own_words)
    if "equivalent" in words or "diploma" in words or "ged" in words:
        credentials = [item for item in credentials if item.is_mandatory]
    return _group_alternatives(clause, credentials)


def _group_alternatives(clause: str, credentials: list[Credential]) -> list[list[str]]:
    """Credentials of one kind are alternatives. So are all, if "or" is the only conjunction."""
    words = tokenize_text(clause)
    is_one_choice = "or" in words and "and" not in words and "with" not in words
    groups: dict[str, list[str]] = {}
    for credential in credentials:
        # "Bilingual in Spanish" and "CDL Class A" ask for the narrower credential.
        if "or" in words or not any(credential.name in item.includes for item in credentials):
            groups.setdefault("" if is_one_choice else credential.kind, []).append(credential.name)
    return list(groups.values())
