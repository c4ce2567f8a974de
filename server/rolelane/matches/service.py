"""Match runs, and the record of which jobs AI showed to a user."""

import uuid
from collections.abc import Sequence
from datetime import timedelta

from sqlalchemy import delete, exists, select

from rolelane.ai.ranking import Candidate, rank_matches
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, derive_applicant_facts
from rolelane.ai.text import tokenize_text
from rolelane.collaborators import get_collaborators
from rolelane.database import db, get_current_time
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import join_all, join_any
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import force_bitmap_scans, match_listed_jobs, match_title
from rolelane.matches.models import AiSearchPage, MatchRun
from rolelane.matches.preselection import (
    CANDIDATE_COLUMNS,
    build_candidate,
    exclude_applied_jobs,
    exclude_copies,
    score_shared_skills,
)
from rolelane.profiles.models import Profile
from rolelane.profiles.service import load_applicant

REMEMBERED_RUN_COUNT = 5
CANDIDATE_COUNT = 300
AI_SEARCH_RETENTION = timedelta(days=1)


def create_match_run(user_id: uuid.UUID, excluded_job_ids: Sequence[uuid.UUID]) -> MatchRun | None:
    """Store and return the best jobs that the last runs did not show; None if there are none."""
    # Without the lock, two concurrent presses would return the same jobs.
    db.session.get_one(Profile, user_id, with_for_update=True)
    runs = list_match_runs(user_id)
    shown_job_ids = [*excluded_job_ids, *(job_id for run in runs for job_id in run.job_ids)]
    applicant = load_applicant(user_id)
    today = get_current_time().date()
    candidates = _load_candidates(user_id, derive_applicant_facts(applicant, today), shown_job_ids)
    matches = get_collaborators().ai_service.rank_matches(applicant, candidates, today)
    if not matches:
        return None
    new_run = MatchRun(
        user_id=user_id,
        job_ids=[match.job_id for match in matches],
        reasons={str(match.job_id): match.reason for match in matches},
    )
    db.session.add(new_run)
    for run in runs[REMEMBERED_RUN_COUNT - 1 :]:
        db.session.delete(run)
    db.session.commit()
    return new_run


def list_match_runs(user_id: uuid.UUID) -> Sequence[MatchRun]:
    """Return the newest first."""
    query = select(MatchRun).where(MatchRun.user_id == user_id)
    return db.session.scalars(query.order_by(MatchRun.created_at.desc())).all()


def find_fit_reason(user_id: uuid.UUID, job: Job) -> str | None:
    today = get_current_time().date()
    matches = rank_matches(load_applicant(user_id), [build_candidate(job)], today)
    return matches[0].reason if matches else None


def record_ai_search_page(user_id: uuid.UUID, job_ids: list[uuid.UUID]) -> None:
    is_expired = AiSearchPage.created_at < get_current_time() - AI_SEARCH_RETENTION
    db.session.execute(delete(AiSearchPage).where(AiSearchPage.user_id == user_id, is_expired))
    db.session.add(AiSearchPage(user_id=user_id, job_ids=job_ids))
    db.session.commit()


def was_found_by_ai(user_id: uuid.UUID, job_id: uuid.UUID) -> bool:
    """Return whether a remembered match run or a recent AI Mode search showed the job."""
    in_match_run = exists().where(MatchRun.user_id == user_id, MatchRun.job_ids.contains([job_id]))
    in_search = exists().where(
        AiSearchPage.user_id == user_id,
        AiSearchPage.job_ids.contains([job_id]),
        AiSearchPage.created_at >= get_current_time() - AI_SEARCH_RETENTION,
    )
    return bool(db.session.scalar(select(in_match_run | in_search)))


def _load_candidates(
    user_id: uuid.UUID, facts: ApplicantFacts, shown_job_ids: Sequence[uuid.UUID]
) -> list[Candidate]:
    own_roles = [evidence.role for evidence in facts.role_evidence]
    reachable_query = text_queries.build_reachable_query(facts.home, facts.long_commute_keys)
    query = (
        select(*CANDIDATE_COLUMNS)
        .where(
            match_listed_jobs(_build_text_query(facts)),
            exclude_applied_jobs(user_id),
            exclude_copies(shown_job_ids),
        )
        .order_by(
            match_title(reachable_query).desc(),
            match_title(text_queries.build_named_roles_query(own_roles)).desc(),
            score_shared_skills(facts.skill_companies).desc(),
            Job.posted_at.desc(),
        )
        .limit(CANDIDATE_COUNT)
    )
    with force_bitmap_scans():
        return [Candidate(*row) for row in db.session.execute(query)]


def _build_text_query(facts: ApplicantFacts) -> str:
    titles = [tokenize_text(title) for title in facts.unlisted_titles]
    role_query = text_queries.build_roles_query(list(facts.role_weights))
    return join_all(
        join_any(role_query, *map(text_queries.build_title_words_query, titles)),
        text_queries.build_possible_levels_query(facts.acceptable_levels),
        text_queries.build_specialties_query(facts.specialties),
        text_queries.build_countries_query(facts.countries),
    )
