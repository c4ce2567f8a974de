"""Moves a batch forward. Callers hold the lock on the user's row."""

from collections.abc import Sequence

from sqlalchemy import select

from rolelane.applications.creation import add_application
from rolelane.applications.locks import lock_applications
from rolelane.applications.models import Application, ApplicationState, SubmitMode
from rolelane.applications.scheduling import dequeue_application, enqueue_application
from rolelane.applications.state_machine import publish_application, transition_application
from rolelane.applications.timeline import TimelineEventType
from rolelane.auth.models import User
from rolelane.batches.models import Batch, BatchState, PauseReason
from rolelane.batches.quota import Quota, load_quota
from rolelane.batches.summary import publish_batch, update_summary
from rolelane.billing.entitlements import is_premium
from rolelane.database import db, get_current_time
from rolelane.jobs.models import Job

# A batch creates its applications as it goes, so that Pause and Stop leave few behind.
MAX_ACTIVE_COUNT = 6
ACTIVE_STATES = (
    ApplicationState.QUEUED,
    ApplicationState.FILLING,
    ApplicationState.READY,
    ApplicationState.SUBMITTING,
)


def commit_applications(*applications: Application) -> None:
    """Commit changed applications together with the effect on their batches."""
    for batch in {application.batch for application in applications if application.batch}:
        advance_batch(batch)
    db.session.commit()


def advance_batch(batch: Batch, *, has_changed: bool = False) -> None:
    """Queue what can go out, then pause or finish. `has_changed` forces the event."""
    previous_progress = (batch.state, batch.counts)
    quota = load_quota(batch.user_id)
    if batch.state is BatchState.RUNNING and (reason := _find_pause_reason(batch, quota)):
        batch.state, batch.pause_reason = BatchState.PAUSED, reason

    active_applications = list(_lock_active_applications(batch))
    can_send = batch.state is BatchState.RUNNING and quota.remaining > 0
    if can_send:
        active_applications += _queue_waiting_jobs(batch, active_applications, quota)
    # An application that is answered after its batch has finished still goes out.
    if can_send or batch.finished_at:
        _enqueue_ready_applications(active_applications)

    update_summary(batch)
    if not active_applications and not batch.waiting_job_ids:
        _finish_batch(batch)
    if has_changed or (batch.state, batch.counts) != previous_progress:
        publish_batch(batch)


def start_batch_submission(application: Application, batch: Batch) -> None:
    """Reserve a quota slot by moving a ready application to `submitting`, or dequeue it."""
    is_allowed = batch.state is not BatchState.PAUSED and _has_premium(batch)
    if is_allowed and load_quota(batch.user_id).remaining > 0:
        application.submit_mode = SubmitMode.APP
        transition_application(application, ApplicationState.SUBMITTING)
        return
    dequeue_application(application)
    if batch.finished_at:
        # A finished batch cannot be resumed, so the application is the user's to send.
        application.auto_submit = False
        publish_application(application)


def _has_premium(batch: Batch) -> bool:
    return is_premium(db.session.get_one(User, batch.user_id))


def _find_pause_reason(batch: Batch, quota: Quota) -> PauseReason | None:
    if not _has_premium(batch):
        return PauseReason.PLAN_LAPSED
    return PauseReason.MONTHLY_LIMIT if quota.exhausted else None


def _lock_active_applications(batch: Batch) -> Sequence[Application]:
    """Lock the applications that progress without the user."""
    return lock_applications(
        batch.user_id,
        Application.batch_id == batch.id,
        Application.auto_submit.is_(True),
        Application.state.in_(ACTIVE_STATES),
        Application.lease_expires_at.is_(None),
    )


def _enqueue_ready_applications(applications: Sequence[Application]) -> None:
    for application in applications:
        if application.state is ApplicationState.READY and application.queue_round is None:
            enqueue_application(application)


def _queue_waiting_jobs(
    batch: Batch, active_applications: Sequence[Application], quota: Quota
) -> list[Application]:
    unreserved_count = sum(
        application.state is not ApplicationState.SUBMITTING for application in active_applications
    )
    capacity = min(MAX_ACTIVE_COUNT - len(active_applications), quota.remaining - unreserved_count)
    applications: list[Application] = []
    while batch.waiting_job_ids and len(applications) < capacity:
        job_id, *batch.waiting_job_ids = batch.waiting_job_ids
        job = db.session.get(Job, job_id)
        if job and not job.closed and not _was_applied_to_since_start(batch, job):
            event_type = TimelineEventType.QUEUED_BY_BATCH
            applications.append(
                add_application(batch.user_id, job, event_type, batch_id=batch.id, auto_submit=True)
            )
    return applications


def _was_applied_to_since_start(batch: Batch, job: Job) -> bool:
    query = select(Application.id).where(Application.user_id == batch.user_id)
    same_posting = query.where(Application.posting_key == job.posting_key)
    copies = query.join(Job).where(
        Application.created_at >= batch.started_at,
        Job.company_key == job.company_key,
        Job.title_key == job.title_key,
    )
    return bool(db.session.scalar(select(same_posting.exists() | copies.exists())))


def _finish_batch(batch: Batch) -> None:
    failed_count = batch.counts["failed"]
    has_only_failures = 0 < failed_count == batch.target - batch.counts["skipped"]
    batch.state = BatchState.FAILED if has_only_failures and not batch.stopped else BatchState.DONE
    batch.pause_reason = None
    batch.finished_at = batch.finished_at or get_current_time()
