"""Announces a change to the data that applications are filled from."""

import uuid
from functools import partial

from blinker import Signal
from sqlalchemy import update

from rolelane.auth.models import User
from rolelane.database import db, run_after_commit

# Sent after the commit, with the user ID as the sender. Receivers must not use the session.
applicant_changed = Signal()


def mark_applicant_changed(user_id: uuid.UUID) -> None:
    """Call in the transaction that changes the profile, resume, answers or plan of `user_id`."""
    db.session.execute(
        update(User).where(User.id == user_id).values(applicant_version=User.applicant_version + 1)
    )
    run_after_commit(partial(applicant_changed.send, user_id))
