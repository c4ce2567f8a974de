"""The jobs that an Apply For Me batch may apply to. Every preference is a hard filter."""

import re
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum

from sqlalchemy import ColumnElement, String, case, false, func, literal, or_, select
from sqlalchemy.dialects.postgresql import distinct_on

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.levels import Level
from rolelane.ai.places import Place, parse_locations_near
from rolelane.ai.places.keys import build_exact_key
from rolelane.ai.ranking.applicant_facts import (
    ApplicantFacts,
    derive_applicant_facts,
    find_home,
    join_history_text,
    list_work_countries,
)
from rolelane.ai.ranking.scoring import score_candidate
from rolelane.ai.vocabulary import normalize_company
from rolelane.ai.vocabulary.branches import find_branches, list_branches
from rolelane.ai.vocabulary.specialties import find_title_specialties
from rolelane.database import db, get_current_time
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import ANY_JOB, NO_JOB, NO_NAMED_ROLE, NOT_REMOTE, join_all, join_any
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
    """`note` says why the fit is uncertain. Such a job is not `selected`."""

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
    note = _build_note(applicant, criteria, facts).label("note")
    places = _list_places(criteria, facts.home)
    is_in_named_place = Job.place_keys.overlap([build_exact_key(place) for place in places])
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
        text_queries.build_possible_levels_query(criteria.levels or Level),
        _build_location_query(applicant, criteria),
    )
    return match_listed_jobs(text_query) & ~match_companies(criteria.excluded_companies)


def match_companies(names: Sequence[str]) -> ColumnElement[bool]:
    return or_(false(), *map(_match_company, names))


def _list_places(criteria: BatchCriteria, home: Place | None) -> list[Place]:
    return [place for text in criteria.locations for place in parse_locations_near(text, home)]


def _build_location_query(applicant: Applicant, criteria: BatchCriteria) -> str:
    home = find_home(applicant)
    area = _list_places(criteria, home) if criteria.locations else list_work_countries(applicant)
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


def _build_certain_role_query(role: Keywords, facts: ApplicantFacts) -> str:
    """Match the titles that state all of `role` themselves."""
    title_terms = [term for term in role.terms if not term.work_term]
    queries = [text_queries.build_title_words_query(term.words) for term in title_terms]
    if role.roles:
        queries.append(text_queries.build_named_roles_query(role.roles))
    elif len(role.terms) == 1:
        # One word, such as "Owner" or "Manager", is in the titles of unrelated roles too.
        own_roles_query = text_queries.build_named_roles_query(facts.role_weights)
        unlisted_query = NO_JOB if role.terms[0].is_head_noun else NO_NAMED_ROLE
        queries.append(join_any(own_roles_query, unlisted_query))
    return join_all(*queries) if queries else NO_JOB


def _list_missing_branches(
    applicant: Applicant, criteria: BatchCriteria, facts: ApplicantFacts
) -> set[str]:
    chosen_roles = [role for text in criteria.roles for role in parse_keywords(text).roles]
    roles = [*chosen_roles, *facts.role_weights]
    known_text = " ".join([join_history_text(applicant), *criteria.roles])
    return list_branches(roles) - find_branches(known_text, roles)


def _build_note(
    applicant: Applicant, criteria: BatchCriteria, facts: ApplicantFacts
) -> ColumnElement[str | None]:
    places = [*_list_places(criteria, facts.home), *filter(None, [facts.home])]
    is_for_other_region = ~match_title(text_queries.build_open_regions_query(places))
    has_unknown_place = match_title(text_queries.UNKNOWN_PLACE)
    role_queries = [
        _build_certain_role_query(parse_keywords(role), facts) for role in criteria.roles
    ]
    specialties = facts.specialties.union(*map(find_title_specialties, criteria.roles))
    has_specialty = match_title(text_queries.build_specialties_query(specialties))
    missing_branches = _list_missing_branches(applicant, criteria, facts)
    lacks_branch = match_title(text_queries.build_branches_query(missing_branches))
    return case(
        (literal(not places and not facts.countries), "You haven't said where you want to work"),
        (is_for_other_region, "Remote, but may require living in another region"),
        (has_unknown_place & Job.remote, "Doesn't say which countries it hires in"),
        (has_unknown_place, "Location not stated"),
        (Job.level.is_(None), "Level not stated"),
        (
            Job.level.not_in(criteria.levels or facts.acceptable_levels),
            "Far from your current level",
        ),
        (~match_title(join_any(*role_queries)), "Similar to your roles, but not the same"),
        (~has_specialty | lacks_branch, "Needs a specialty that isn't in your profile"),
    )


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
