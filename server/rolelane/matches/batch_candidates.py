"""The jobs that an Apply For Me batch may apply to. Every preference is a hard filter."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import ColumnElement, case, false, func, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.levels import Level
from rolelane.ai.places import Place, parse_locations
from rolelane.ai.places.keys import (
    REGION_LIMIT_KEY,
    UNKNOWN_PLACE_KEY,
    build_exact_key,
    build_region_key,
)
from rolelane.ai.ranking.applicant_facts import (
    derive_applicant_facts,
    find_home,
    list_work_countries,
)
from rolelane.ai.ranking.scoring import score_candidate
from rolelane.ai.vocabulary import normalize_company
from rolelane.database import db, get_current_time
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import ANY_JOB, NOT_REMOTE, UNKNOWN_LEVEL, join_all, join_any
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import force_bitmap_scans, match_listed_jobs, match_title
from rolelane.matches.preselection import (
    build_candidate,
    count_shared_skills,
    exclude_applied_jobs,
    exclude_copies,
)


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


@dataclass(frozen=True)
class BatchCandidate:
    """`note` names the preference that could not be checked. Such a job is not `selected`."""

    job: Job
    selected: bool
    note: str | None


@dataclass(frozen=True)
class BatchCandidates:
    items: list[BatchCandidate]
    total_count: int


def find_batch_candidates(
    user_id: uuid.UUID, applicant: Applicant, criteria: BatchCriteria, limit: int
) -> BatchCandidates:
    """Return one job per company and title: the selected ones first, then by fit."""
    facts = derive_applicant_facts(applicant, get_current_time().date())
    note = _build_note(criteria, facts.home).label("note")
    is_in_named_place = Job.place_keys.overlap(list(map(build_exact_key, _list_places(criteria))))
    distinct_jobs = (
        select(Job.id, Job.posted_at, note, count_shared_skills(facts.skill_companies).label("fit"))
        .where(
            match_criteria(applicant, criteria),
            exclude_applied_jobs(user_id),
            exclude_copies(criteria.excluded_job_ids),
        )
        .ext(distinct_on(Job.company_key, Job.title_key))
        .order_by(Job.company_key, Job.title_key, note.is_not(None), ~is_in_named_place)
        .order_by(Job.posted_at.desc(), Job.id)
        .subquery()
    )
    columns = distinct_jobs.c
    best_jobs = (
        select(columns.id, columns.note, func.count().over().label("total_count"))
        .order_by(columns.note.is_not(None), columns.fit.desc(), columns.posted_at.desc())
        .order_by(columns.id)
        .limit(limit)
        .subquery()
    )
    query = select(Job, best_jobs.c.note, best_jobs.c.total_count).join(
        best_jobs, best_jobs.c.id == Job.id
    )
    with force_bitmap_scans():
        rows = db.session.execute(query.order_by(Job.posted_at.desc(), Job.id)).all()
    items = [BatchCandidate(job, selected=note is None, note=note) for job, note, _ in rows]
    items.sort(
        key=lambda item: (not item.selected, -score_candidate(facts, build_candidate(item.job)))
    )
    return BatchCandidates(items, total_count=rows[0].total_count if rows else 0)


def match_criteria(applicant: Applicant, criteria: BatchCriteria) -> ColumnElement[bool]:
    """Select the open jobs that contradict no preference, whether applied to or not."""
    text_query = join_all(
        join_any(*(_build_role_query(parse_keywords(role)) for role in criteria.roles)),
        join_any(text_queries.build_levels_query(criteria.levels or Level), UNKNOWN_LEVEL),
        _build_location_query(applicant, criteria),
    )
    return match_listed_jobs(text_query) & ~match_companies(criteria.excluded_companies)


def match_companies(names: Sequence[str]) -> ColumnElement[bool]:
    return or_(false(), *map(_match_company, names))


def _list_places(criteria: BatchCriteria) -> list[Place]:
    return [place for location in criteria.locations for place in parse_locations(location)]


def _build_location_query(applicant: Applicant, criteria: BatchCriteria) -> str:
    area = _list_places(criteria) if criteria.locations else list_work_countries(applicant)
    queries = []
    if criteria.remote != RemotePreference.NO:
        home = find_home(applicant)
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


def _build_note(criteria: BatchCriteria, home: Place | None) -> ColumnElement[str | None]:
    exact_role_queries = [
        text_queries.build_named_roles_query(role.roles) if role.roles else _build_role_query(role)
        for role in map(parse_keywords, criteria.roles)
    ]
    has_unknown_place = Job.place_keys.contains([UNKNOWN_PLACE_KEY])
    region_keys = [build_region_key(place) for place in (*_list_places(criteria), home) if place]
    is_for_other_region = Job.place_keys.contains([REGION_LIMIT_KEY])
    is_for_other_region &= ~Job.place_keys.overlap(region_keys)
    return case(
        (is_for_other_region, "Remote, but may require living in another region"),
        (has_unknown_place & Job.remote, "Doesn't say which countries it hires in"),
        (has_unknown_place, "Location not stated"),
        (Job.level.is_(None), "Level not stated"),
        (~match_title(join_any(*exact_role_queries)), "Similar to your roles, but not the same"),
    )


def _match_company(name: str) -> ColumnElement[bool]:
    """Match a longer or shorter form too: "Acme" and "Acme Health" exclude each other."""
    words = normalize_company(name).split()
    leading_forms = [" ".join(words[:count]) for count in range(1, len(words) + 1)]
    longer_form = Job.company_key.startswith(" ".join(words) + " ", autoescape=True)
    return Job.company_key.in_(leading_forms) | longer_form
