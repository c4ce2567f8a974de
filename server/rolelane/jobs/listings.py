"""Jobs as one user sees them: with the state of that user's application."""

import uuid
from collections.abc import Sequence
from typing import Any

from sqlalchemy import select

from rolelane.applications.models import Application
from rolelane.database import db
from rolelane.jobs.models import Job
from rolelane.jobs.posting_keys import get_host_name
from rolelane.jobs.ranked_pages import MAX_TOTAL_COUNT, SearchResult

JobListing = dict[str, Any]


def load_listings(user_id: uuid.UUID, job_ids: Sequence[uuid.UUID]) -> list[JobListing]:
    """Return the values of `JobSchema` for `job_ids`, in the same order."""
    is_visible_application = (
        (Application.user_id == user_id)
        & (Application.posting_key == Job.posting_key)
        & Application.removed_at.is_(None)
        & ~Application.provisional
    )
    query = (
        select(Job.id, Job.source_id, Job.title, Job.company, Job.location, Job.remote, Job.level)
        .add_columns(Job.description, Job.apply_url, Job.posted_at)
        .add_columns(
            Job.closed_at.is_not(None).label("closed"),
            Job.user_id.is_not(None).label("private"),
            Application.id.label("application_id"),
            Application.state.label("application_state"),
        )
        .outerjoin(Application, is_visible_application)
        .where(Job.id.in_(job_ids))
    )
    listings = {
        row["id"]: {**row, "source": get_host_name(row["apply_url"])}
        for row in db.session.execute(query).mappings()
    }
    return [listings[job_id] for job_id in job_ids if job_id in listings]


def build_listing_page(user_id: uuid.UUID, result: SearchResult) -> dict[str, object]:
    """Return the values of `JobPageSchema`."""
    return {
        "items": load_listings(user_id, result.page.items),
        "next_cursor": result.page.next_cursor,
        "total_count": min(result.match_count, MAX_TOTAL_COUNT),
        "total_count_capped": result.match_count > MAX_TOTAL_COUNT,
    }
