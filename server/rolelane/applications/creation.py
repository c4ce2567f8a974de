import uuid
from typing import Any
from urllib.parse import urlsplit

from rolelane.applications.models import Application
from rolelane.applications.scheduling import enqueue_application
from rolelane.applications.state_machine import publish_application
from rolelane.applications.timeline import TimelineEventType, append_timeline_event
from rolelane.database import db
from rolelane.jobs.models import Job
from rolelane.matches.service import was_found_by_ai


def add_application(
    user_id: uuid.UUID, job: Job, event_type: TimelineEventType, **attributes: Any
) -> Application:
    """Insert a queued application. The caller holds the lock on the row of `user_id`."""
    application = Application(
        user_id=user_id,
        job=job,
        posting_key=job.posting_key,
        employer_host=urlsplit(job.apply_url).hostname,
        found_by_ai="batch_id" in attributes or was_found_by_ai(user_id, job.id),
        **attributes,
    )
    db.session.add(application)
    db.session.flush()
    enqueue_application(application)
    append_timeline_event(application, event_type)
    publish_application(application)
    return application
