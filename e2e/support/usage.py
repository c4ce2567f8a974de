"""Records past usage for a test's user, which no route can set."""

import click
from sqlalchemy import select

from dev.server.wsgi import app
from rolelane.applications.models import Application, ApplicationState
from rolelane.auth.models import User
from rolelane.batches.models import Batch, BatchState
from rolelane.batches.summary import update_summary
from rolelane.database import db, get_current_time
from rolelane.jobs.models import Job


def add_finished_batch(user: User, submission_count: int) -> None:
    now = get_current_time()
    batch = Batch(user_id=user.id, state=BatchState.DONE, target=submission_count, finished_at=now)
    # Design jobs stay available to the test's own batch.
    jobs = db.session.scalars(
        select(Job)
        .where(Job.user_id.is_(None), ~Job.title.icontains("design"))
        .limit(submission_count)
    )
    db.session.add_all(
        Application(
            user_id=user.id,
            job=job,
            posting_key=job.posting_key,
            batch=batch,
            state=ApplicationState.SUBMITTED,
            submitted_at=now,
        )
        for job in jobs.all()
    )
    db.session.flush()
    update_summary(batch)


@click.command()
@click.argument("email")
@click.option("--ai-application-count", default=0)
@click.option("--batch-submission-count", default=0)
def record_usage(email: str, ai_application_count: int, batch_submission_count: int) -> None:
    with app.app_context():
        user = db.session.scalars(select(User).where(User.email == email)).one()
        user.ai_apps_used = ai_application_count
        if batch_submission_count:
            add_finished_batch(user, batch_submission_count)
        db.session.commit()


record_usage()
