"""The licenses, registrations, clearances, degrees and languages that a posting requires.

A requirement is stored as the names of the credentials that satisfy it, joined by "|".
"""

import re
from collections.abc import Iterator, Sequence

from rolelane.ai.eligibility.clauses import has_cue, remove_unrelated_words, split_clauses
from rolelane.ai.eligibility.languages import find_foreign_language
from rolelane.ai.levels import is_trainee_title
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.credentials import (
    Credential,
    CredentialKind,
    add_included_credentials,
    find_credentials,
    list_role_credentials,
    load_credentials,
)

ALTERNATIVE_SEPARATOR = "|"
MAX_HEADING_WORD_COUNT = 6
# The length of a clause such as "Spanish is required".
MAX_LABEL_WORD_COUNT = 3
# What follows is optional even if the start of the clause is required.
OPTIONAL_SUFFIX_PATTERN = re.compile(
    r"\b(?:preferably|ideally)\b.*|(?<=required)[, ].{0,100}preferred", re.I
)


def find_required_credentials(title: str, description: str, roles: Sequence[str]) -> list[str]:
    """Return the requirements, such as `["RN license|LPN license", "Spanish"]`."""
    clause_groups = [*_read_title(title, roles), *_read_description(description)]
    stated_groups = _merge_licenses(_merge_degrees(clause_groups))
    groups = [_list_role_alternatives(title, roles, stated_groups), *stated_groups]
    if language := find_foreign_language(description):
        groups.append([language])
    return list(dict.fromkeys(ALTERNATIVE_SEPARATOR.join(group) for group in groups if group))


def parse_requirement(requirement: str) -> list[Credential]:
    """Return the alternatives, without any that a later release has dropped from the vocabulary."""
    names = requirement.split(ALTERNATIVE_SEPARATOR)
    return [load_credentials()[name] for name in names if name in load_credentials()]


def _list_role_alternatives(
    title: str, roles: Sequence[str], stated_groups: list[list[str]]
) -> list[str]:
    """Return what a regulated role needs, unless the posting itself lists alternatives to it."""
    names_by_role = [list_role_credentials(role) for role in roles]
    names = list(dict.fromkeys(name for role_names in names_by_role for name in role_names))
    is_stated = any(add_included_credentials(group).intersection(names) for group in stated_groups)
    return [] if is_stated or not all(names_by_role) or is_trainee_title(title) else names


def _merge_degrees(groups: list[list[str]]) -> list[list[str]]:
    """A posting that names degrees in separate clauses asks for fewer years with the higher one."""
    degree_groups = [
        group
        for group in groups
        if all(load_credentials()[name].kind is CredentialKind.DEGREE for name in group)
    ]
    names = dict.fromkeys(name for group in degree_groups for name in group)
    return [*(group for group in groups if group not in degree_groups), list(names)]


def _merge_licenses(groups: list[list[str]]) -> list[list[str]]:
    """A job needs one license, so those of separate clauses are alternatives.

    An implied license is no alternative: a nurse practitioner's job lists the RN license too.
    """
    license_groups = [group for group in groups if _names_license(group)]
    names = [
        name
        for group in license_groups
        if not any(_implies(other, group) for other in license_groups)
        for name in group
    ]
    return [list(dict.fromkeys(names)), *(group for group in groups if not _names_license(group))]


def _names_license(group: list[str]) -> bool:
    return any(load_credentials()[name].kind is CredentialKind.LICENSE for name in group)


def _implies(group: list[str], lesser_group: list[str]) -> bool:
    return set(group).isdisjoint(lesser_group) and all(
        add_included_credentials([name]).intersection(lesser_group) for name in group
    )


def _read_title(title: str, roles: Sequence[str]) -> list[list[str]]:
    """In "LPN or Medical Assistant", the license belongs to only one of the roles."""
    words = tokenize_text(title)
    if has_cue(words, "optional") or is_trainee_title(title):
        return []
    groups = _group_alternatives(words, find_credentials(words))
    return [group for group in groups if len(roles) <= 1 or not _names_license(group)]


def _read_description(description: str) -> Iterator[list[str]]:
    is_in_optional_section = False
    for clause in split_clauses(description):
        words = tokenize_text(clause)
        if find_credentials(words):
            if not is_in_optional_section or "required" in words or "must" in words:
                yield from _read_clause(OPTIONAL_SUFFIX_PATTERN.sub("", clause))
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
    if has_cue(words, "optional") or not has_cue(words, "required"):
        return []
    credentials = find_credentials(remove_unrelated_words(words))
    if has_cue(words, "substitute"):
        credentials = [item for item in credentials if item.is_mandatory]
    if len(words) > MAX_LABEL_WORD_COUNT and not has_cue(words, "language"):
        credentials = [item for item in credentials if item.kind is not CredentialKind.LANGUAGE]
    return _group_alternatives(words, credentials)


def _group_alternatives(words: list[str], credentials: list[Credential]) -> list[list[str]]:
    """Credentials of one kind are alternatives. So are all, if "or" is the only conjunction."""
    is_one_choice = "or" in words and "and" not in words and "with" not in words
    groups: dict[str, list[Credential]] = {}
    for credential in credentials:
        groups.setdefault("" if is_one_choice else credential.kind, []).append(credential)
    return [_drop_general_names(group) for group in groups.values()]


def _drop_general_names(group: list[Credential]) -> list[str]:
    """Return only the narrower credential of "bilingual in Spanish" or "CDL Class A"."""
    return [item.name for item in [item for item in group if not item.is_general] or group]
