"""SQL that narrows the whole board to the few hundred jobs that are scored in Python."""

import uuid
from collections.abc import Iterable, Sequence
from dataclasses import fields

from sqlalchemy import ColumnElement, Float, Select, and_, cast, func, select, tuple_
from sqlalchemy.dialects.postgresql import TSQUERY

from rolelane.ai.ranking import Candidate
from rolelane.applications.models import Application
from rolelane.jobs.lexemes import LexemeKind, format_lexemes, join_any
from rolelane.jobs.models import Job

MAX_COUNTED_SKILLS = 12
# In the order of the fields of `Candidate`.
CANDIDATE_COLUMNS = (Job.id, *(getattr(Job, field.name) for field in fields(Candidate)[1:]))


def build_candidate(job: Job) -> Candidate:
    return Candidate(*(getattr(job, column.key) for column in CANDIDATE_COLUMNS))


def exclude_copies(job_ids: Sequence[uuid.UUID] | Select[uuid.UUID]) -> ColumnElement[bool]:
    """Exclude `job_ids`, and every job with the same company and title as one of them."""
    copy_keys = select(Job.company_key, Job.title_key).where(Job.id.in_(job_ids)).correlate(None)
    return tuple_(Job.company_key, Job.title_key).not_in(copy_keys)


def exclude_applied_jobs(user_id: uuid.UUID) -> ColumnElement[bool]:
    """Exclude the jobs of the user's applications, removed ones included, and their copies."""
    is_own = Application.user_id == user_id
    return and_(
        Job.posting_key.not_in(select(Application.posting_key).where(is_own)),
        exclude_copies(select(Application.job_id).where(is_own)),
    )


def score_shared_skills(skills: Iterable[str]) -> ColumnElement[float]:
    """Return a score that is proportional to the number of `skills` that a job names."""
    skills_query = join_any(*format_lexemes(LexemeKind.SKILL, list(skills)[:MAX_COUNTED_SKILLS]))
    return func.ts_rank(Job.title_vector, cast(skills_query, TSQUERY), type_=Float)
