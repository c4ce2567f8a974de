"""Row locks. A transaction locks the user's row before any other row of that user.

Claiming and renewing a claim skip the user's row; they never wait for it afterwards.
"""

import uuid
from collections.abc import Sequence

from sqlalchemy import ColumnElement, select
from sqlalchemy.orm import joinedload, undefer

from rolelane.applications.models import Application
from rolelane.auth.models import User
from rolelane.database import db
from rolelane.errors import NotFoundError


def lock_user(user_id: uuid.UUID) -> User:
    # Rows that were loaded before the lock can be out of date.
    db.session.expire_all()
    user = db.session.scalar(select(User).where(User.id == user_id).with_for_update(key_share=True))
    if user is None:
        raise NotFoundError
    return user


def lock_applications(
    user_id: uuid.UUID, *conditions: ColumnElement[bool]
) -> Sequence[Application]:
    """The caller holds the lock on the row of `user_id`."""
    return db.session.scalars(
        select(Application)
        .where(Application.user_id == user_id, *conditions)
        .options(undefer(Application.field_records), joinedload(Application.job, innerjoin=True))
        .with_for_update(key_share=True, of=Application)
        .execution_options(populate_existing=True)
    ).all()


def lock_application(user_id: uuid.UUID, application_id: uuid.UUID) -> Application:
    lock_user(user_id)
    applications = lock_applications(user_id, Application.id == application_id)
    if not applications:
        raise NotFoundError
    return applications[0]


def lock_posting_application(user_id: uuid.UUID, posting_key: str) -> Application | None:
    """The caller holds the lock on the row of `user_id`."""
    return next(iter(lock_applications(user_id, Application.posting_key == posting_key)), None)
