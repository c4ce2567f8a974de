"""The monthly limit of Apply For Me. A count is reliable while the user's row is locked."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

from sqlalchemy import ColumnElement, func, select

from rolelane.applications.models import Application, ApplicationState
from rolelane.batches.models import Batch
from rolelane.batches.summary import publish_batch, update_summary
from rolelane.database import db, get_current_time

MONTHLY_LIMIT = 200
LONGEST_MONTH = timedelta(days=31)


@dataclass(frozen=True)
class Quota:
    # Includes `reserved`, the submissions in progress, which can still return their slots.
    used: int
    reserved: int
    resets_at: datetime
    limit: int = MONTHLY_LIMIT

    @property
    def remaining(self) -> int:
        return max(self.limit - self.used, 0)

    @property
    def exhausted(self) -> bool:
        return self.used - self.reserved >= self.limit


def load_quota(user_id: uuid.UUID, *conditions: ColumnElement[bool]) -> Quota:
    """Count this UTC month's confirmed and unconfirmed submissions.

    A submission in progress counts in every month, because it can end after the boundary.
    """
    month_start = get_current_time().replace(day=1, hour=0, minute=0, second=0, microsecond=0)
    is_reserved = Application.state == ApplicationState.SUBMITTING
    sent_at = func.coalesce(Application.submitted_at, Application.submit_pressed_at)
    used, reserved = db.session.execute(
        select(func.count(), func.count().filter(is_reserved))
        .join_from(Batch, Application)
        .where(Batch.user_id == user_id, is_reserved | (sent_at >= month_start), *conditions)
    ).one()
    return Quota(used, reserved, resets_at=(month_start + LONGEST_MONTH).replace(day=1))


def detach_if_over_quota(application: Application) -> None:
    """The user can always send an application themselves. Past the limit it leaves its batch."""
    batch = application.batch
    if batch is None or application.state is ApplicationState.SUBMITTING:
        return
    if load_quota(application.user_id, Application.id != application.id).remaining == 0:
        application.batch = None
        application.auto_submit = False
        update_summary(batch)
        publish_batch(batch)
