"""Looks up the roles that a sentence implies but does not name."""

from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import stem_word
from rolelane.ai.vocabulary.roles import (
    MANAGER_NOUNS,
    find_roles,
    get_title_role,
    list_narrower_roles,
    load_families,
    load_field_matcher,
    load_head_nouns,
    load_roles,
    tokenize_title,
)

DATA_FILE = "query_planning/implied_roles.toml"
MAX_GUESSED_ROLE_COUNT = 2


@cache
def load_role_table(name: str) -> dict[str, list[str]]:
    """Return the table `name`, with one entry for each item of a key."""
    entries = load_data_file(DATA_FILE)[name].items()
    return {key: split_list(values) for keys, values in entries for key in split_list(keys)}


def list_peer_roles(role: str) -> list[str]:
    return load_role_table("peers").get(role, [])


def find_field_roles(text: str) -> list[str]:
    """Return "Welder" for "welding"."""
    role = load_field_matcher().get_value(tokenize_title(text))
    return [role] if role else []


def list_last_resort_roles(text: str, country: str) -> list[str]:
    local_roles = load_data_file(DATA_FILE)["last_resort_by_country"].get(country, {}).get(text, "")
    return split_list(local_roles) or load_role_table("last_resort").get(text, [])


def guess_roles(text: str) -> list[str]:
    """Return "Welder" for the verb "weld", and "Leasing consultant" for its first word."""
    stem = stem_word(text).removesuffix("e")
    if role := get_title_role(f"{stem}er") or get_title_role(f"{stem}or"):
        return [role]
    roles = {get_title_role(f"{text} {noun}") for noun in load_head_nouns()}
    names = sorted(filter(None, roles))
    return names if len(names) <= MAX_GUESSED_ROLE_COUNT else []


def list_skill_roles(skill: str) -> list[str]:
    return [role for role, skills in load_role_table("skills").items() if skill in skills]


def list_career_changes(background: str) -> list[str]:
    families = [load_roles()[role].family for role in find_roles(background)]
    table = load_role_table("career_changes")
    return next((table[key] for key in (*families, *background.split()) if key in table), [])


def find_sibling_role(role_name: str, head_noun: str) -> str | None:
    """Return "Accounting manager" for the role "Accountant" and the noun "manager"."""
    role = load_roles()[role_name]
    family = load_families()[role.family]
    nouns = [head_noun, "manager"] if head_noun in MANAGER_NOUNS else [head_noun]
    names = [
        name for noun in nouns for name in (*role.related, *family) if name.endswith(f" {noun}")
    ]
    return next((name for name in names if name not in list_narrower_roles(role_name)), None)
