"""The broader roles of a role."""

from functools import lru_cache

from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, load_roles


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def list_role_lineage(name: str) -> tuple[str, ...]:
    """Return `name`, its parent, and so on. Empty for a name outside the vocabulary."""
    role = load_roles().get(name)
    return (name, *list_role_lineage(role.parent or "")) if role else ()
