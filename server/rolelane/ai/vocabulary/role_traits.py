"""How employers and applicants treat a role, such as whether its jobs have territories."""

from collections.abc import Iterable
from functools import cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.levels import is_entry_role, is_flat_role
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import list_narrower_roles, load_families

DATA_FILE = "vocabulary/role_traits.toml"

RoleTrait = Literal[
    "is_generalist",
    "is_specialist",
    "has_territories",
    "visits_customers",
    "is_bound_to_market",
    "prefers_market",
    "is_local",
    "is_recruited_widely",
]


def has_role_trait(roles: Iterable[str], trait: RoleTrait) -> bool:
    return not _load_trait_roles(trait).isdisjoint(roles)


def is_role_of_any_market(role: str) -> bool:
    """True for "Project manager", but not for its narrower "Technical project manager"."""
    return role in _load_listed_roles("is_bound_to_market")


def is_local_role(role: str) -> bool:
    """Return whether people rarely relocate for a job in `role`."""
    is_local = is_flat_role(role) or has_role_trait([role], "is_local")
    return is_local and not has_role_trait([role], "is_recruited_widely")


def list_synonym_roles(role: str) -> list[str]:
    """Return the other roles under which employers post the jobs of `role`."""
    synonyms = load_data_file(DATA_FILE)["synonyms"]
    broader_roles = [
        name
        for name in list_role_lineage(role)[1:2]
        if name in split_list(synonyms["broad_roles"]) or is_entry_role(name)
    ]
    groups = [group for group in map(split_list, synonyms["groups"]) if role in group]
    equal_roles = [name for group in groups for name in group if name != role]
    return [*broader_roles, *equal_roles, *split_list(synonyms["included_roles"].get(role, ""))]


@cache
def _load_listed_roles(trait: RoleTrait) -> frozenset[str]:
    names = split_list(load_data_file(DATA_FILE)["traits"][trait])
    return frozenset(role for name in names for role in load_families().get(name, [name]))


@cache
def _load_trait_roles(trait: RoleTrait) -> frozenset[str]:
    roles = _load_listed_roles(trait)
    return roles.union(*map(list_narrower_roles, roles))
