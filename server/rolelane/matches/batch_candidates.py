"""The jobs that an Apply For Me batch may apply to, and which of them start ticked."""

import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import ColumnElement, Select, case, func, literal, null, select
from sqlalchemy.dialects.postgresql import distinct_on
from sqlalchemy.orm import defer

from rolelane.ai.applicant import Applicant
from rolelane.ai.keywords import Keywords, parse_keywords
from rolelane.ai.places.keys import build_exact_key
from rolelane.ai.ranking import Candidate
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, derive_applicant_facts
from rolelane.ai.ranking.background import derive_background
from rolelane.ai.ranking.gaps import list_gaps
from rolelane.ai.ranking.gaps.title import SIMILAR_ROLE_NOTE
from rolelane.ai.ranking.scoring import score_candidate
from rolelane.database import db, get_current_time
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import NO_JOB, NO_NAMED_ROLE, join_all, join_any, negate_query
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import force_bitmap_scans, match_title
from rolelane.matches.batch_criteria import BatchCriteria, list_preferred_places, match_criteria
from rolelane.matches.preselection import (
    CANDIDATE_COLUMNS,
    exclude_applied_jobs,
    exclude_copies,
    score_shared_skills,
)

# At most this many jobs are compared with the applicant's background in one preview.
MAX_REVIEWED_JOB_COUNT = 600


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


@dataclass(frozen=True)
class Review:
    job_id: uuid.UUID
    note: str | None
    score: float


def find_batch_candidates(
    user_id: uuid.UUID, applicant: Applicant, criteria: BatchCriteria, limit: int
) -> BatchCandidates:
    """Return one job per company and title: the selected ones first, then by fit."""
    today = get_current_time().date()
    facts = derive_applicant_facts(applicant, today)
    background = derive_background(applicant, facts, today, criteria.roles, criteria.levels)
    with force_bitmap_scans():
        rows = db.session.execute(_build_query(user_id, applicant, criteria, facts)).all()

    reviews: list[Review] = []
    selected_count = 0
    for _, preference_note, *values in rows:
        candidate = Candidate(*values)
        gaps = list_gaps(facts, background, candidate)
        note = gaps[0].note if gaps else preference_note
        reviews.append(Review(candidate.job_id, note, score_candidate(facts, candidate, gaps)))
        selected_count += note is None
        if selected_count == limit:
            break
    reviews.sort(key=lambda review: (review.note is not None, -review.score))
    return BatchCandidates(_load_items(reviews[:limit]), rows[0].total_count if rows else 0)


def _build_query(
    user_id: uuid.UUID, applicant: Applicant, criteria: BatchCriteria, facts: ApplicantFacts
) -> Select[*tuple[Any, ...]]:
    """Select the total count, the preference note and `CANDIDATE_COLUMNS`, the likeliest first."""
    note = _build_preference_note(criteria, facts).label("note")
    places = list_preferred_places(criteria, facts.home)
    is_in_named_place = Job.place_keys.overlap([build_exact_key(place) for place in places])
    # Any order groups the copies, and a byte order sorts fastest.
    copy_keys = (Job.company_key.collate("C"), Job.title_key.collate("C"))
    distinct_jobs = (
        select(Job.id, Job.posted_at, note, score_shared_skills(facts.skill_companies).label("fit"))
        .where(
            match_criteria(applicant, criteria),
            exclude_applied_jobs(user_id),
            exclude_copies(criteria.excluded_job_ids),
        )
        .ext(distinct_on(*copy_keys))
        .order_by(*copy_keys, note.is_not(None), ~is_in_named_place)
        .order_by(Job.posted_at.desc(), Job.id)
        .subquery()
    )
    columns = distinct_jobs.c
    best_jobs = (
        select(columns.id, columns.note, columns.fit, func.count().over().label("total_count"))
        .order_by(columns.note.is_not(None), columns.fit.desc(), columns.posted_at.desc())
        .order_by(columns.id)
        .limit(MAX_REVIEWED_JOB_COUNT)
        .subquery()
    )
    return (
        select(best_jobs.c.total_count, best_jobs.c.note, *CANDIDATE_COLUMNS)
        .join_from(best_jobs, Job, best_jobs.c.id == Job.id)
        .order_by(best_jobs.c.note.is_not(None), best_jobs.c.fit.desc())
        .order_by(Job.posted_at.desc(), Job.id)
    )


def _load_items(reviews: list[Review]) -> list[BatchCandidate]:
    query = select(Job).where(Job.id.in_([review.job_id for review in reviews]))
    # Decoding the arrays would take most of this query's time, and no caller reads them.
    array_columns = (Job.roles, Job.skills, Job.countries, Job.place_keys, Job.required_credentials)
    query = query.options(*map(defer, array_columns))
    jobs = {job.id: job for job in db.session.scalars(query)}
    return [BatchCandidate(jobs[item.job_id], item.note is None, item.note) for item in reviews]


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


def _build_preference_note(
    criteria: BatchCriteria, facts: ApplicantFacts
) -> ColumnElement[str | None]:
    """Say why a job may be outside the preferences although it contradicts none."""
    places = [*list_preferred_places(criteria, facts.home), *filter(None, [facts.home])]
    regions_query = text_queries.build_open_regions_query(places)
    roles_query = join_any(
        *(_build_certain_role_query(parse_keywords(role), facts) for role in criteria.roles)
    )
    certain_query = join_all(regions_query, negate_query(text_queries.UNKNOWN_PLACE), roles_query)
    has_unknown_place = match_title(text_queries.UNKNOWN_PLACE)
    has_suitable_level = Job.level.in_(criteria.levels or facts.acceptable_levels)
    return case(
        (literal(not places and not facts.countries), "You haven't said where you want to work"),
        # Most jobs have no note, and one test of `title_vector` is faster than several.
        (has_suitable_level & match_title(certain_query), null()),
        (~match_title(regions_query), "Remote, but may require living in another region"),
        (has_unknown_place & Job.remote, "Doesn't say which countries it hires in"),
        (has_unknown_place, "Location not stated"),
        (Job.level.is_(None), "Level not stated"),
        (~has_suitable_level, "Far from your current level"),
        else_=SIMILAR_ROLE_NOTE,
    )
