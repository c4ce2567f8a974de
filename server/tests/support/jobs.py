"""Jobs of the board."""

import uuid

from rolelane.database import db, get_current_time
from rolelane.jobs.indexing import build_job_values
from rolelane.jobs.models import Job
from rolelane.jobs.postings import Posting


def create_job(**overrides):
    """Store a job as an import does. `overrides` are `Posting` fields or `Job` columns."""
    source_id = uuid.uuid4().hex
    posting_values = {
        "source_id": source_id,
        "title": "Product Designer",
        "company": "Halden Freight",
        "location": "Oakland, CA",
        "remote": False,
        "level": "",
        "description": "Design tools for dispatchers, using Figma and prototyping.",
        "apply_url": f"https://jobs.example.com/{source_id}",
        "posted_at": get_current_time(),
    }
    posting = Posting(
        **{name: overrides.pop(name, value) for name, value in posting_values.items()}
    )
    job = Job(**{**build_job_values(posting), **overrides})
    db.session.add(job)
    db.session.commit()
    return job
