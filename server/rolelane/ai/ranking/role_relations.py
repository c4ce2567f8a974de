"""How two roles of a career relate. A title outside the vocabulary relates only to itself."""

from rolelane.ai.levels import is_entry_role, is_flat_role, is_manager_role
from rolelane.ai.vocabulary.credentials import list_role_credentials
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import load_roles


def are_related(role: str, other_role: str) -> bool:
    first, second = load_roles().get(role), load_roles().get(other_role)
    if first is None or second is None:
        return role == other_role
    return first.family == second.family or other_role in first.related or role in second.related


def are_interchangeable(role: str, other_role: str) -> bool:
    """True for a product and a UX designer, but not for a chef and a cook."""
    first, second = load_roles().get(role), load_roles().get(other_role)
    if not (first and second and role in second.related and other_role in first.related):
        return False
    if is_flat_role(role) or is_flat_role(other_role):
        return is_entry_role(role) and is_entry_role(other_role)
    return role.split()[-1] == other_role.split()[-1]


def list_similar_roles(role: str) -> list[str]:
    """Return the broader roles of `role`, and those for much the same work at the same rank."""
    related_roles = load_roles()[role].related if role in load_roles() else ()
    equal_roles = [name for name in related_roles if are_interchangeable(role, name)]
    return [*list_role_lineage(role)[1:], *equal_roles]


def is_compatible_role(earlier_role: str, main_role: str) -> bool:
    """Nobody goes back to an entry job, or to the job before their license or first team."""
    licenses = list_role_credentials(main_role)
    is_step_down = (
        (is_entry_role(earlier_role) and not is_entry_role(main_role))
        or (is_manager_role(main_role) and not is_manager_role(earlier_role))
        or (bool(licenses) and licenses != list_role_credentials(earlier_role))
    )
    return are_related(main_role, earlier_role) and not is_step_down
