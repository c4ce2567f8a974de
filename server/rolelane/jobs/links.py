"""Jobs that a user adds by pasting a link. The API never opens the link."""

import uuid

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rolelane.database import db, get_current_time
from rolelane.jobs.indexing import build_job_values
from rolelane.jobs.models import Job
from rolelane.jobs.posting_keys import build_posting_key, find_board_company, get_host_name
from rolelane.jobs.postings import MAX_COMPANY_LENGTH, Posting
from rolelane.jobs.text_search import IS_LISTED

UNTITLED_LINK_TITLE = "Job from your link"


def add_job_link(user_id: uuid.UUID, url: str, title: str, company: str) -> uuid.UUID:
    """Return the ID of the board's open job at `url`, or else of the user's private job."""
    same_posting = select(Job).where(Job.posting_key == build_posting_key(url))
    if listed_job := db.session.scalar(same_posting.where(IS_LISTED)):
        return listed_job.id
    if own_job := db.session.scalar(same_posting.where(Job.user_id == user_id)):
        title, company = title or own_job.title, company or own_job.company
    posting = Posting(
        title=title or UNTITLED_LINK_TITLE,
        company=(company or find_board_company(url) or get_host_name(url))[:MAX_COMPANY_LENGTH],
        apply_url=url,
        posted_at=get_current_time(),
    )
    values = {**build_job_values(posting), "closed_at": None}
    job_id = db.session.execute(
        insert(Job)
        .values(user_id=user_id, **values)
        .on_conflict_do_update(index_elements=[Job.user_id, Job.posting_key], set_=values)
        .returning(Job.id)
    ).scalar_one()
    db.session.commit()
    return job_id
