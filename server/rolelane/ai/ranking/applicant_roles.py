"""The roles to suggest to an applicant, their weights, and the work that counts toward them."""

from datetime import UTC, date, datetime

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.ai.levels import is_entry_role, is_team_manager
from rolelane.ai.ranking.role_evidence import (
    RoleEvidence,
    is_internship,
    list_role_evidence,
    read_work_roles,
)
from rolelane.ai.ranking.role_relations import (
    are_interchangeable,
    are_related,
    is_compatible_role,
)
from rolelane.ai.vocabulary.credentials import list_role_credentials
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.role_traits import list_synonym_roles
from rolelane.ai.vocabulary.roles import list_narrower_roles, load_roles

EARLIER_ROLE_WEIGHT = 0.8
SAME_KIND_WEIGHT = 0.9
BROADER_ROLE_WEIGHT = 0.85
RELATED_ROLE_WEIGHT = 0.75
RELATED_ROLE_WEIGHT_STEP = 0.05


def suggest_roles(applicant: Applicant, today: date | None = None) -> list[str]:
    """Return the roles to target, the most relevant first."""
    evidence = list_role_evidence(applicant, today or datetime.now(UTC).date())
    return [item.role for item in evidence]


def list_default_roles(evidence: list[RoleEvidence]) -> list[str]:
    """Return the current roles, and the other names under which employers post the main one."""
    synonyms = list_synonym_roles(evidence[0].role) if evidence else []
    return list(dict.fromkeys([*list_current_roles(evidence), *synonyms]))


def list_current_roles(evidence: list[RoleEvidence]) -> list[str]:
    """Return the main role, the others of the same job, and earlier ones that are its equal."""
    return [
        item.role
        for item in evidence
        if item is evidence[0]
        or (item.work_item and item.work_item is evidence[0].work_item)
        or are_interchangeable(item.role, evidence[0].role)
    ]


def list_career_items(applicant: Applicant, main: RoleEvidence) -> list[WorkEntry]:
    """Return the work that counts as experience for the role of `main`. Internships do not."""
    return [
        item
        for item in applicant.work_items
        if not is_internship(item.title)
        if item is main.work_item
        or any(_counts_toward(role, main) for role in read_work_roles(item))
    ]


def weigh_roles(evidence: list[RoleEvidence]) -> dict[str, float]:
    """Return a weight from 0 to 1 for each role of the vocabulary that fits `evidence`."""
    weights: dict[str, float] = {}
    own_roles = [item.role for item in evidence if item.role in load_roles()]
    current_roles = list_current_roles(evidence)
    for role in own_roles:
        lineage = list_role_lineage(role)
        # A narrow role without related roles of its own has those of its broader role.
        related_roles = next(filter(None, (load_roles()[name].related for name in lineage)), ())
        factors = {
            name: RELATED_ROLE_WEIGHT - index * RELATED_ROLE_WEIGHT_STEP
            for index, name in enumerate(related_roles if role == own_roles[0] else ())
        }
        factors |= dict.fromkeys(lineage, BROADER_ROLE_WEIGHT)
        same_kind = [*list_narrower_roles(role), *list_synonym_roles(role)]
        factors |= dict.fromkeys(same_kind, SAME_KIND_WEIGHT)
        factors[role] = 1.0
        own_weight = 1.0 if role in current_roles else EARLIER_ROLE_WEIGHT
        for name, factor in factors.items():
            weights[name] = max(weights.get(name, 0.0), own_weight * factor)
    return weights


def _counts_toward(role: str, main: RoleEvidence) -> bool:
    is_newcomer = main.work_item is None or is_internship(main.title)
    manages_people = is_team_manager(main.title, main.role)
    if list_role_credentials(main.role) or (is_newcomer and not manages_people):
        return is_compatible_role(role, main.role)
    # Managers come from many occupations, and an unlisted title is probably a related one.
    is_plausible = role not in load_roles() or manages_people
    return are_related(main.role, role) or (is_plausible and not is_entry_role(role))
