"""The broader roles of a role."""

from rolelane.ai.vocabulary.roles import load_roles


def list_role_lineage(name: str) -> tuple[str, ...]:
    """Return `name`, its parent, and so on. Empty for a name outside the vocabulary."""
    role = load_roles().get(name)
    return (name, *list_role_lineage(role.parent or "")) if role else ()
