import uuid

from rolelane.ai.applicant import JobContext
from rolelane.database import db, get_current_time
from rolelane.errors import NotFoundError
from rolelane.jobs.links import UNTITLED_LINK_TITLE
from rolelane.jobs.models import Job


def load_job(user_id: uuid.UUID, job_id: uuid.UUID) -> Job:
    """Return a job of the board, open or closed, or a link that `user_id` pasted."""
    job = db.session.get(Job, job_id)
    if job is None or job.user_id not in (None, user_id):
        raise NotFoundError
    return job


def build_job_context(job: Job) -> JobContext:
    # The placeholder must not reach a draft as if it were the job's title.
    title = "" if job.title == UNTITLED_LINK_TITLE else job.title
    return JobContext(title, job.company, job.description, job.location, tuple(job.countries))


def close_job(job: Job) -> None:
    """Hide `job` because the employer's page says that it is closed. The caller commits."""
    job.closed_at = job.closed_at or get_current_time()
    job.missing_from_feed = False
