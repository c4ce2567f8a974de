"""The roles that an applicant has held, studied for or aims at."""

import re
from dataclasses import dataclass
from datetime import date

from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry
from rolelane.ai.eligibility.held_credentials import find_stated_credentials
from rolelane.ai.levels import Level, find_title_level, is_entry_role, is_level_word
from rolelane.ai.ranking.introduction import list_career_change_roles, list_stated_roles
from rolelane.ai.ranking.role_relations import are_related, is_compatible_role
from rolelane.ai.vocabulary import find_roles
from rolelane.ai.vocabulary.credentials import list_role_credentials
from rolelane.ai.vocabulary.markets import find_main_market, list_market_roles
from rolelane.ai.vocabulary.qualifiers import find_qualifiers
from rolelane.ai.vocabulary.roles import (
    find_named_roles,
    load_head_nouns,
    load_roles,
    split_title,
    tokenize_title,
)
from rolelane.ai.vocabulary.studies import find_study_roles

MAX_ROLE_COUNT = 5
RECENT_STUDY_YEARS = 2
SCHOOL_PATTERN = re.compile(r"high school|\bgcse|\ba.levels?\b", re.IGNORECASE)
# Graduates take these entry roles to start a career, and not to get by.
GRADUATE_ROLES = ("Sales development representative", "HR assistant")
NO_OCCUPATION_WORDS = frozenset(
    {"owner", "founder", "co", "partner", "self", "employed", "volunteer", "student"}
    | {"stay", "home", "parent", "mom", "mum", "dad", "homemaker"}
    | {"break", "sabbatical", "gap", "parental", "maternity", "leave", "unemployed", "retired"}
)


@dataclass(frozen=True)
class RoleEvidence:
    """`role` is a name of the vocabulary, or else a title in the applicant's own words."""

    role: str
    work_item: WorkEntry | None = None
    field_of_study: str = ""

    @property
    def title(self) -> str:
        return self.work_item.title if self.work_item else ""


def list_role_evidence(applicant: Applicant, today: date) -> list[RoleEvidence]:
    """Return the current or intended line of work. An earlier career or student job is left out."""
    held_roles = [
        RoleEvidence(role, item)
        for item in sort_work_items(applicant)
        for role in read_work_roles(item)
        if not _is_vague_title(role)
    ]
    leading_roles = _list_leading_roles(applicant, held_roles, today)
    evidence = [*leading_roles, *held_roles]
    main_roles = [item.role for item in evidence[:1]]
    main_roles += [item.role for item in evidence if item.role in load_roles()][:1]
    by_role: dict[str, RoleEvidence] = {}
    for item in evidence:
        is_current = item in leading_roles or item.work_item is evidence[0].work_item
        if is_current or any(is_compatible_role(item.role, role) for role in main_roles):
            by_role.setdefault(item.role, item)
    return list(by_role.values())[:MAX_ROLE_COUNT]


def sort_work_items(applicant: Applicant) -> list[WorkEntry]:
    """Return the most recent first, and volunteer work last."""
    return sorted(
        applicant.work_items,
        key=lambda item: (
            "volunteer" not in item.title.lower(),
            item.current,
            item.end or item.start or "",
        ),
        reverse=True,
    )


def read_work_roles(item: WorkEntry) -> list[str]:
    """A title such as "Assistant Manager" gets its role from the market of the work."""
    market = find_main_market(f"{item.company} {item.summary}")
    first_segment = split_title(item.title)[0]
    # The rest of "Manager, Tax" names the role, but that of "Project Manager, East" does not.
    is_general = find_roles(first_segment) == find_roles(item.title)
    roles = list_market_roles(first_segment, market) if is_general else []
    roles += find_roles(item.title)
    roles += [role for part in item.title.split("/") for role in find_named_roles(part)]
    words = [word for word in first_segment.split() if not is_level_word(word)]
    own_titles = [" ".join(words).removeprefix("of ")] if words else []
    return list(dict.fromkeys(roles)) or own_titles


def is_internship(title: str) -> bool:
    return find_title_level(title) is Level.INTERN


def _list_leading_roles(
    applicant: Applicant, held_roles: list[RoleEvidence], today: date
) -> list[RoleEvidence]:
    """Return the roles that come before the latest job's; none if that job says enough."""
    latest_role = held_roles[0].role if held_roles else ""
    for role in list_career_change_roles(applicant.resume_text):
        if not is_compatible_role(latest_role, role):
            return [_find_held_role(role, held_roles) or RoleEvidence(role)]
    study_roles = _list_recent_study_roles(applicant, today)
    for role in list_stated_roles(applicant.resume_text):
        if not is_compatible_role(latest_role, role):
            if any(are_related(role, item.role) for item in study_roles):
                return [RoleEvidence(role, None, study_roles[0].field_of_study)]
            if is_entry_role(latest_role):
                return [_find_held_role(role, held_roles) or RoleEvidence(role)]
            if latest_role not in load_roles():
                return [RoleEvidence(role, next(iter(sort_work_items(applicant)), None))]
    if study_roles and all(map(_is_student_job, held_roles[:1])):
        internships = [item for item in held_roles if is_internship(item.title)]
        return [*(item for item in internships if item.role in load_roles()), *study_roles]
    return _name_role_by_degree(applicant, held_roles[0]) if held_roles else []


def _find_held_role(role: str, held_roles: list[RoleEvidence]) -> RoleEvidence | None:
    items = (item.work_item for item in held_roles if is_compatible_role(item.role, role))
    return next((RoleEvidence(role, work_item) for work_item in items), None)


def _list_recent_study_roles(applicant: Applicant, today: date) -> list[RoleEvidence]:
    """Return the roles of recent studies, or of any if the applicant has had no job.

    A regulated role is left out until the applicant has its license, unless they have no job.
    """
    min_end_year = str(today.year - RECENT_STUDY_YEARS) if applicant.work_items else ""
    studies = [item for item in applicant.education if not SCHOOL_PATTERN.search(item.degree)]
    for entry in sorted(studies, key=_get_end_year, reverse=True):
        subject = entry.field if find_study_roles(entry.field) else entry.degree
        roles = find_study_roles(subject)
        if roles and _get_end_year(entry) >= min_end_year:
            licenses = set(list_role_credentials(roles[0])) if applicant.work_items else set()
            if not licenses or licenses & set(find_stated_credentials(applicant.resume_text)):
                return [RoleEvidence(role, None, subject) for role in roles]
    return []


def _get_end_year(entry: EducationEntry) -> str:
    """Studies with a start and no end continue. Those without dates are taken as old."""
    return (entry.end or ("9999" if entry.start else ""))[:4]


def _name_role_by_degree(applicant: Applicant, latest: RoleEvidence) -> list[RoleEvidence]:
    """A "Design Engineer" with a degree in mechanical engineering is a mechanical engineer."""
    if latest.role in load_roles():
        return []
    roles = [role for entry in applicant.education for role in find_study_roles(entry.field)]
    words = tokenize_title(latest.title)
    return [RoleEvidence(role, latest.work_item) for role in roles if role.split()[-1] in words][:1]


def _is_student_job(item: RoleEvidence) -> bool:
    is_campus_job = item.role not in load_roles() and "assistant" in tokenize_title(item.title)
    is_casual_job = is_entry_role(item.role) and item.role not in GRADUATE_ROLES
    return is_campus_job or is_casual_job or is_internship(item.title)


def _is_vague_title(title: str) -> bool:
    """A title such as "Associate" or "Consultant" is part of the titles of unrelated jobs."""
    words = {word for qualifier in find_qualifiers(title, frozenset()) for word in qualifier}
    return title not in load_roles() and words <= load_head_nouns() | NO_OCCUPATION_WORDS
