"""Chooses the jobs of a batch."""

import uuid
from collections.abc import Collection

from sqlalchemy import select

from rolelane.applications.models import Application
from rolelane.batches.models import Batch, UntickedJob
from rolelane.batches.preferences import Preferences
from rolelane.batches.quota import MONTHLY_LIMIT
from rolelane.batches.withdrawal import withdraw_applications
from rolelane.database import db
from rolelane.jobs.models import Job
from rolelane.matches.batch_candidates import BatchCandidates, find_batch_candidates
from rolelane.matches.batch_criteria import BatchCriteria, match_criteria
from rolelane.profiles.service import load_applicant


def list_candidates(user_id: uuid.UUID, preferences: Preferences) -> BatchCandidates:
    criteria = _build_criteria(user_id, preferences)
    return find_batch_candidates(user_id, load_applicant(user_id), criteria, MONTHLY_LIMIT)


def drop_unfitting_jobs(batch: Batch, preferences: Preferences) -> None:
    criteria = _build_criteria(batch.user_id, preferences)
    is_fitting = match_criteria(load_applicant(batch.user_id), criteria)
    query = select(Job.id).where(Job.id.in_(batch.waiting_job_ids), is_fitting)
    fitting_ids = set(db.session.scalars(query))
    batch.waiting_job_ids = [job_id for job_id in batch.waiting_job_ids if job_id in fitting_ids]
    is_unfitting = Application.job.has(~is_fitting)
    withdraw_applications(batch.user_id, (Application.batch_id == batch.id) & is_unfitting)


def select_job_ids(
    user_id: uuid.UUID,
    preferences: Preferences,
    unticked_job_ids: Collection[uuid.UUID],
    ticked_job_ids: Collection[uuid.UUID],
) -> list[uuid.UUID]:
    """Apply the user's choices to the preview, and remember the unticked jobs.

    No other job replaces an unticked one, because the user has not seen it. A copy that was
    imported since the preview counts as unticked too.
    """
    keys = select(Job.company_key, Job.title_key).where(Job.id.in_(unticked_job_ids))
    unticked_keys = set(map(tuple, db.session.execute(keys)))
    job_ids = []
    for candidate in list_candidates(user_id, preferences).items:
        job = candidate.job
        if (job.company_key, job.title_key) in unticked_keys:
            db.session.add(UntickedJob(user_id=user_id, job_id=job.id))
        elif candidate.selected or job.id in ticked_job_ids:
            job_ids.append(job.id)
    return job_ids


def _build_criteria(user_id: uuid.UUID, preferences: Preferences) -> BatchCriteria:
    unticked_job_ids = select(UntickedJob.job_id).where(UntickedJob.user_id == user_id)
    return BatchCriteria(
        levels=preferences.levels,
        locations=preferences.locations,
        remote=preferences.remote,
        roles=preferences.roles,
        excluded_companies=preferences.excluded_companies,
        excluded_job_ids=db.session.scalars(unticked_job_ids).all(),
    )
