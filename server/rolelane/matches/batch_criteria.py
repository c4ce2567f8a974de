"""The preferences of an Apply For Me batch as SQL conditions. Each is a hard filter."""

import re
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import ColumnElement, String, false, func, or_

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.levels import Level
from rolelane.ai.places import Place, parse_locations_near
from rolelane.ai.ranking.applicant_facts import find_home, list_work_countries
from rolelane.ai.vocabulary import normalize_company
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import ANY_JOB, NOT_REMOTE, join_all, join_any
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import match_listed_jobs


class RemotePreference(StrEnum):
    YES = "yes"
    NO = "no"
    ONLY = "only"


@dataclass(frozen=True)
class BatchCriteria:
    """Empty `levels` accept any level. Empty `locations` mean the applicant's countries."""

    levels: Sequence[Level]
    locations: Sequence[str]
    remote: RemotePreference
    roles: Sequence[str]
    excluded_companies: Sequence[str] = ()
    excluded_job_ids: Sequence[uuid.UUID] = ()


def match_criteria(applicant: Applicant, criteria: BatchCriteria) -> ColumnElement[bool]:
    """Select the open jobs that contradict no preference, whether applied to or not."""
    text_query = join_all(
        join_any(*(_build_role_query(parse_keywords(role)) for role in criteria.roles)),
        text_queries.build_possible_levels_query(criteria.levels or Level),
        _build_location_query(applicant, criteria),
    )
    return match_listed_jobs(text_query) & ~match_companies(criteria.excluded_companies)


def match_companies(names: Sequence[str]) -> ColumnElement[bool]:
    return or_(false(), *map(_match_company, names))


def list_preferred_places(criteria: BatchCriteria, home: Place | None) -> list[Place]:
    return [place for text in criteria.locations for place in parse_locations_near(text, home)]


def _build_location_query(applicant: Applicant, criteria: BatchCriteria) -> str:
    home = find_home(applicant)
    area = (
        list_preferred_places(criteria, home)
        if criteria.locations
        else list_work_countries(applicant)
    )
    queries = []
    if criteria.remote != RemotePreference.NO:
        queries.append(text_queries.build_remote_query([*area, home] if home else area))
    if criteria.remote != RemotePreference.ONLY:
        is_unlimited = not criteria.locations and not area
        area_query = ANY_JOB if is_unlimited else text_queries.build_commute_query(area)
        queries.append(join_all(NOT_REMOTE, join_any(area_query, text_queries.UNKNOWN_PLACE)))
    return join_any(*queries)


def _build_role_query(role: Keywords) -> str:
    """A role outside the vocabulary needs all of its words in the title."""
    if not role.roles:
        words = [word for term in role.terms for word in term.words]
        return text_queries.build_title_words_query(words)
    term_queries = map(text_queries.build_term_query, role.terms)
    return join_all(text_queries.build_roles_query(role.roles), *term_queries)


def _match_company(name: str) -> ColumnElement[bool]:
    """Match other forms too: "Acme Health" matches "Acme", "AcmeHealth" and "My Acme Health"."""
    words = normalize_company(name).split()
    leading_forms = [" ".join(words[:count]) for count in range(1, len(words) + 1)]
    compact_name = "".join(words)
    compact_key = func.replace(Job.company_key, " ", "", type_=String)
    # The name as whole words, however it is spaced. The substring test before it is faster.
    pattern = f"(^| ){' ?'.join(map(re.escape, compact_name))}( |$)"
    has_name = compact_key.contains(compact_name, autoescape=True) & Job.company_key.regexp_match(
        pattern
    )
    return Job.company_key.in_(leading_forms) | has_name
