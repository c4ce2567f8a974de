"""Resolves stored values again after the profile, the resume or a saved answer has changed."""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, and_, select
from sqlalchemy.orm import selectinload, undefer

from rolelane.applications.locks import lock_application, lock_applications, lock_user
from rolelane.applications.models import Application
from rolelane.applications.readiness import update_readiness
from rolelane.applications.resolution import FieldResolver
from rolelane.applications.states import FILLED_STATES
from rolelane.applications.stored_fields import StoredField, read_fields, write_fields
from rolelane.auth.models import User
from rolelane.batches.progress import commit_applications
from rolelane.database import db
from rolelane.profiles.changes import applicant_changed
from rolelane.task_queue import REFRESH_TASK, send_task

REFRESH_CHUNK_SIZE = 50
# Lower than every `User.applicant_version`.
UNRESOLVED_VERSION = -1
IS_STALE = and_(
    Application.user_id == User.id,
    Application.applicant_version < User.applicant_version,
    Application.state.in_(FILLED_STATES),
    Application.removed_at.is_(None),
)


@applicant_changed.connect
def request_refresh(user_id: uuid.UUID) -> None:
    send_task(REFRESH_TASK, str(user_id))


def list_stale_user_ids() -> Sequence[uuid.UUID]:
    return db.session.scalars(select(Application.user_id).where(IS_STALE).distinct()).all()


def lock_current_application(user_id: uuid.UUID, application_id: uuid.UUID) -> Application:
    """Lock an application whose values are current, whether or not REFRESH_TASK has run."""
    stale_query = select(Application.id).where(Application.id == application_id, IS_STALE)
    while True:
        application = lock_application(user_id, application_id)
        if application.state not in FILLED_STATES or not db.session.scalar(stale_query):
            return application
        db.session.rollback()
        refresh_applications(user_id, Application.id == application_id)


def refresh_applications(user_id: uuid.UUID, *conditions: ColumnElement[bool]) -> bool:
    """Refresh and commit one chunk of stale applications. Return whether there were any."""
    applications = db.session.scalars(
        select(Application)
        .where(Application.user_id == user_id, IS_STALE, *conditions)
        .options(undefer(Application.field_records), selectinload(Application.job))
        .order_by(Application.missing_count.desc())
        .limit(REFRESH_CHUNK_SIZE)
    ).all()
    if not applications:
        return False
    resolver = FieldResolver(user_id)
    resolved_fields = {item.id: _resolve_again(item, resolver) for item in applications}
    versions = {item.id: item.version for item in applications}

    lock_user(user_id)
    changed_applications = []
    for application in lock_applications(user_id, Application.id.in_(versions)):
        # An application that changed during resolution stays stale until the next chunk.
        if application.version != versions[application.id]:
            continue
        stored_fields = resolved_fields[application.id]
        application.applicant_version = resolver.applicant_version
        application.has_unread_steps |= len(stored_fields) < len(application.field_records)
        if write_fields(application, stored_fields):
            update_readiness(application)
            changed_applications.append(application)
    commit_applications(*changed_applications)
    return True


def _resolve_again(application: Application, resolver: FieldResolver) -> list[StoredField]:
    stored_fields = read_fields(application)
    fields = [stored.field for stored in stored_fields.values()]
    if application.entry_counts != resolver.entry_counts:
        # A worker has to read the repeated sections again, with their new number of rows.
        fields = [field for field in fields if field.entry_index is None]
    return list(resolver.resolve_fields(application, fields, stored_fields).values())
