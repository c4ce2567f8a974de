"""Sign-up, sign-in, sign-out and password changes."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from datetime import timedelta
from http import HTTPStatus

from sqlalchemy import delete, select
from sqlalchemy.exc import IntegrityError

from rolelane.auth.codes import consume_code
from rolelane.auth.models import AuthSession, User
from rolelane.auth.passwords import hash_password, verify_password
from rolelane.auth.tokens import issue_token, list_session_ids
from rolelane.database import db, get_current_time
from rolelane.errors import ApiError
from rolelane.profiles.models import Profile
from rolelane.realtime import disconnect_after_commit

RECENT_SIGN_IN_WINDOW = timedelta(minutes=15)


@dataclass(frozen=True)
class SignInResult:
    token: str
    user: User


def create_account(email: str, password: str) -> SignInResult:
    return _start_session(_add_user(email, hash_password(password)))


def authenticate_password(email: str, password: str) -> SignInResult:
    user = _lock_user(email)
    is_valid = verify_password(user.password_hash if user else None, password)
    if user is None or not is_valid:
        message = "That e-mail and password don't match."
        raise ApiError(HTTPStatus.UNAUTHORIZED, "invalid_credentials", message)
    return _start_session(user)


def authenticate_code(email: str, code: str) -> SignInResult:
    """Sign in the owner of `email`, creating the account if there is none."""
    consume_code(email, code)
    user = _lock_user(email) or _add_user(email, password_hash=None)
    if not user.email_verified:
        # Somebody else may have registered this address: end their access.
        user.password_hash = None
        revoke_sessions(list_session_ids(user.id))
        user.email_verified = True
    return _start_session(user)


def confirm_email(user: User, code: str) -> None:
    consume_code(user.email, code)
    user.email_verified = True
    db.session.commit()


def change_password(
    user: User, session_id: uuid.UUID, new_password: str, current_password: str | None
) -> None:
    """Set the password and revoke every session but `session_id`.

    `current_password` may be None if the user has no password or has just signed in, which is
    how a one-time code replaces a forgotten password.
    """
    if current_password is None:
        session_age = get_current_time() - db.session.get_one(AuthSession, session_id).created_at
        is_authorized = not user.has_password or session_age < RECENT_SIGN_IN_WINDOW
    else:
        is_authorized = verify_password(user.password_hash, current_password)
    if not is_authorized:
        message = "Enter your current password, or sign in again with a code."
        fields = {"currentPassword": message}
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "password_incorrect", message, fields)
    user.password_hash = hash_password(new_password)
    revoke_sessions([other_id for other_id in list_session_ids(user.id) if other_id != session_id])
    db.session.commit()


def end_session(session_id: uuid.UUID) -> None:
    revoke_sessions([session_id])
    db.session.commit()


def revoke_sessions(session_ids: Sequence[uuid.UUID]) -> None:
    db.session.execute(delete(AuthSession).where(AuthSession.id.in_(session_ids)))
    disconnect_after_commit(session_ids)


def _lock_user(email: str) -> User | None:
    # The lock keeps a password sign-in from adding a session during a concurrent revocation.
    query = select(User).where(User.email == email).with_for_update(key_share=True)
    return db.session.scalar(query)


def _add_user(email: str, password_hash: str | None) -> User:
    user = User(email=email, password_hash=password_hash)
    db.session.add(user)
    try:
        db.session.flush()
    except IntegrityError as error:
        db.session.rollback()
        message = "That e-mail already has an account. Sign in instead."
        raise ApiError(HTTPStatus.CONFLICT, "email_taken", message, {"email": message}) from error
    db.session.add(Profile(user_id=user.id))
    return user


def _start_session(user: User) -> SignInResult:
    token = issue_token(user)
    db.session.commit()
    return SignInResult(token, user)
