"""Chooses the jobs of a batch."""

import uuid
from collections.abc import Collection

from sqlalchemy import select

from rolelane.batches.models import UntickedJob
from rolelane.batches.preferences import Preferences
from rolelane.batches.quota import MONTHLY_LIMIT
from rolelane.database import db
from rolelane.matches.batch_candidates import BatchCandidates, BatchCriteria, find_batch_candidates
from rolelane.profiles.service import load_applicant


def list_candidates(
    user_id: uuid.UUID, preferences: Preferences, limit: int = MONTHLY_LIMIT
) -> BatchCandidates:
    unticked_job_ids = select(UntickedJob.job_id).where(UntickedJob.user_id == user_id)
    criteria = BatchCriteria(
        levels=preferences.levels,
        locations=preferences.locations,
        remote=preferences.remote,
        roles=preferences.roles,
        excluded_companies=preferences.excluded_companies,
        excluded_job_ids=db.session.scalars(unticked_job_ids).all(),
    )
    return find_batch_candidates(user_id, load_applicant(user_id), criteria, limit)


def select_job_ids(
    user_id: uuid.UUID,
    preferences: Preferences,
    unticked_job_ids: Collection[uuid.UUID],
    ticked_job_ids: Collection[uuid.UUID],
) -> list[uuid.UUID]:
    """Apply the user's choices to the preview, and remember the unticked jobs.

    No other job replaces an unticked one, because the user has not seen it.
    """
    job_ids = []
    for candidate in list_candidates(user_id, preferences).items:
        if candidate.job.id in unticked_job_ids:
            db.session.add(UntickedJob(user_id=user_id, job_id=candidate.job.id))
        elif candidate.selected or candidate.job.id in ticked_job_ids:
            job_ids.append(candidate.job.id)
    return job_ids
