"""Issues and checks the JWT of a sign-in session."""

import uuid
from collections.abc import Sequence
from datetime import timedelta
from http import HTTPStatus
from typing import Any, cast

import flask_jwt_extended
from flask import Flask, Response
from flask_jwt_extended.exceptions import JWTExtendedException
from jwt import PyJWTError
from sqlalchemy import delete, select

from rolelane.auth.models import AuthSession, User
from rolelane.config import Settings
from rolelane.database import db, get_current_time
from rolelane.errors import ApiError, build_error_response

SESSION_LIFETIME = timedelta(days=90)
SESSION_ID_CLAIM = "sid"


def configure_jwt(app: Flask, settings: Settings) -> None:
    app.config.update(
        JWT_SECRET_KEY=settings.jwt_secret_key.get_secret_value(),
        JWT_ACCESS_TOKEN_EXPIRES=SESSION_LIFETIME,
    )
    manager = flask_jwt_extended.JWTManager(app)
    manager.user_lookup_loader(_find_user_by_claims)
    manager.unauthorized_loader(_build_unauthorized_response)
    manager.invalid_token_loader(_build_unauthorized_response)
    manager.expired_token_loader(_build_unauthorized_response)
    manager.user_lookup_error_loader(_build_unauthorized_response)


def issue_token(user: User) -> str:
    """Add a session for `user` to the current transaction and return its token."""
    now = get_current_time()
    db.session.execute(
        delete(AuthSession).where(AuthSession.user_id == user.id, AuthSession.expires_at <= now)
    )
    session = AuthSession(id=uuid.uuid4(), user_id=user.id, expires_at=now + SESSION_LIFETIME)
    db.session.add(session)
    claims = {SESSION_ID_CLAIM: str(session.id)}
    return str(flask_jwt_extended.create_access_token(str(user.auth_id), additional_claims=claims))


def get_current_user() -> User:
    return cast(User, flask_jwt_extended.get_current_user())


def get_current_session_id() -> uuid.UUID:
    return uuid.UUID(flask_jwt_extended.get_jwt()[SESSION_ID_CLAIM])


def find_session_by_token(token: str) -> AuthSession | None:
    try:
        claims = flask_jwt_extended.decode_token(token)
    except (PyJWTError, JWTExtendedException):
        return None
    return db.session.get(AuthSession, uuid.UUID(claims[SESSION_ID_CLAIM]))


def list_session_ids(user_id: uuid.UUID) -> Sequence[uuid.UUID]:
    return db.session.scalars(
        select(AuthSession.id).where(
            AuthSession.user_id == user_id, AuthSession.expires_at > get_current_time()
        )
    ).all()


def _find_user_by_claims(_header: dict[str, Any], claims: dict[str, Any]) -> User | None:
    session_id = uuid.UUID(claims[SESSION_ID_CLAIM])
    return db.session.scalar(select(User).join(AuthSession).where(AuthSession.id == session_id))


def _build_unauthorized_response(*_details: object) -> Response:
    error = ApiError(HTTPStatus.UNAUTHORIZED, "unauthorized", "Sign in to continue.")
    return build_error_response(error)
