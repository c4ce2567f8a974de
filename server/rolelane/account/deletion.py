from sqlalchemy import delete

from rolelane.auth.models import SignInCode, User
from rolelane.auth.service import revoke_sessions
from rolelane.auth.tokens import list_session_ids
from rolelane.database import db


def delete_user(user: User) -> None:
    """Delete `user`; foreign keys cascade to every record and file.

    A worker commits the submit press to the application's row before pressing, so running work
    cannot send anything once that row is gone.
    """
    revoke_sessions(list_session_ids(user.id))
    db.session.execute(delete(SignInCode).where(SignInCode.email == user.email))
    db.session.execute(delete(User).where(User.id == user.id))
    db.session.commit()
