"""The roles that an applicant's history supports."""

from dataclasses import dataclass

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.ai.eligibility.industry_experience import find_industry_manager_roles
from rolelane.ai.levels import Level, get_role_level, is_level_word, is_manager_role
from rolelane.ai.ranking.career_goals import list_headline_roles, list_objective_roles
from rolelane.ai.vocabulary import find_roles
from rolelane.ai.vocabulary.roles import (
    list_narrower_roles,
    load_roles,
    split_title,
)
from rolelane.ai.vocabulary.studies import find_study_roles

MAX_SUGGESTED_ROLE_COUNT = 5
UNPARSED_RESUME_LINE_COUNT = 40
EARLIER_ROLE_WEIGHT = 0.8
SAME_KIND_WEIGHT = 0.9
RELATED_ROLE_WEIGHT = 0.75
RELATED_ROLE_WEIGHT_STEP = 0.05


@dataclass(frozen=True)
class RoleEvidence:
    """`role` is a name of the vocabulary, or else a title in the applicant's own words."""

    role: str
    work_item: WorkEntry | None = None
    field_of_study: str = ""


def suggest_roles(applicant: Applicant) -> list[str]:
    """Return the roles to target, the most relevant first."""
    return [evidence.role for evidence in list_role_evidence(applicant)]


def list_role_evidence(applicant: Applicant) -> list[RoleEvidence]:
    """Return the current or intended line of work. An earlier career or student job is left out."""
    held_roles = [
        RoleEvidence(role, item) for item in sort_work_items(applicant) for role in _read_item(item)
    ]
    intended_roles = _list_goal_roles(applicant, held_roles)
    evidence = [*(intended_roles or _list_degree_roles(applicant, held_roles)), *held_roles]
    if not evidence:
        resume_roles = list_headline_roles(applicant.resume_text, UNPARSED_RESUME_LINE_COUNT)
        evidence = [RoleEvidence(role) for role in resume_roles]
    main_roles = [item.role for item in evidence[:1]]
    main_roles += [item.role for item in evidence if item.role in load_roles()][:1]
    by_role: dict[str, RoleEvidence] = {}
    for item in evidence:
        is_intended = item.field_of_study or item in intended_roles
        if is_intended or any(is_same_career(role, item.role) for role in main_roles):
            by_role.setdefault(item.role, item)
    return list(by_role.values())[:MAX_SUGGESTED_ROLE_COUNT]


def list_career_items(applicant: Applicant, evidence: list[RoleEvidence]) -> list[WorkEntry]:
    """Return the work that counts as experience for the roles of `evidence`."""
    own_roles = [item.role for item in evidence]
    is_established = any(item.work_item for item in evidence[:1])

    def counts_as_experience(role: str) -> bool:
        if any(is_same_career(own_role, role) for own_role in own_roles):
            return True
        # Managers come from many occupations, and an unlisted title is probably a related one.
        is_plausible = role not in load_roles() or any(map(is_manager_role, own_roles[:1]))
        return is_established and is_plausible and not _is_entry_role(role)

    return [
        item for item in applicant.work_items if any(map(counts_as_experience, _read_item(item)))
    ]


def sort_work_items(applicant: Applicant) -> list[WorkEntry]:
    """Return the most recent first."""
    return sorted(
        applicant.work_items,
        key=lambda item: (item.current, item.end or item.start or ""),
        reverse=True,
    )


def is_same_career(main_role: str, other_role: str) -> bool:
    roles = load_roles()
    if main_role not in roles or other_role not in roles:
        return main_role == other_role
    if _is_entry_role(other_role) and not _is_entry_role(main_role):
        return False
    main, other = roles[main_role], roles[other_role]
    return main.family == other.family or other_role in main.related


def weigh_roles(evidence: list[RoleEvidence]) -> dict[str, float]:
    """Return a weight from 0 to 1 for each role of the vocabulary that fits `evidence`."""
    weights: dict[str, float] = {}
    own_roles = [load_roles()[item.role] for item in evidence if item.role in load_roles()]
    for role in own_roles:
        factors = {
            name: RELATED_ROLE_WEIGHT - index * RELATED_ROLE_WEIGHT_STEP
            for index, name in enumerate(role.related if role is own_roles[0] else ())
        }
        same_kind = [*list_narrower_roles(role.name), *filter(None, [role.parent])]
        factors |= dict.fromkeys(same_kind, SAME_KIND_WEIGHT) | {role.name: 1.0}
        own_weight = 1.0 if role.name == evidence[0].role else EARLIER_ROLE_WEIGHT
        for name, factor in factors.items():
            weights[name] = max(weights.get(name, 0.0), own_weight * factor)
    return weights


def _is_entry_role(role: str) -> bool:
    return get_role_level(role) is Level.JUNIOR


def _read_item(item: WorkEntry) -> list[str]:
    """A title such as "Assistant Manager" gets its role from the industry of the work."""
    words = [word for word in split_title(item.title)[0].split() if not is_level_word(word)]
    roles = find_roles(item.title) or ([" ".join(words).removeprefix("of ")] if words else [])
    return [*find_industry_manager_roles(item.title, f"{item.company} {item.summary}"), *roles]


def _list_goal_roles(applicant: Applicant, held_roles: list[RoleEvidence]) -> list[RoleEvidence]:
    """Return the roles that the resume aims at, if they differ from the latest job's career."""
    text = applicant.resume_text
    roles = list_objective_roles(text) or list_headline_roles(text)[:1]
    if any(is_same_career(role, item.role) for role in roles for item in held_roles[:1]):
        return []
    held_by_role = {item.role: item for item in reversed(held_roles)}
    return [held_by_role.get(role, RoleEvidence(role)) for role in roles]


def _list_degree_roles(applicant: Applicant, held_roles: list[RoleEvidence]) -> list[RoleEvidence]:
    """A degree leads if the latest job is an entry job that began before the degree ended."""
    if not all(_is_entry_role(item.role) for item in held_roles[:1]):
        return []
    latest_start_year = max(((item.start or "")[:4] for item in applicant.work_items), default="")
    for entry in sorted(applicant.education, key=lambda entry: entry.end or "9999", reverse=True):
        roles = find_study_roles(entry.field or entry.degree)
        if roles and (entry.end or "9999")[:4] >= latest_start_year:
            return [RoleEvidence(role, None, entry.field or entry.degree) for role in roles]
    return []
