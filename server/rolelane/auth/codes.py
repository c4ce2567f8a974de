"""One-time sign-in codes."""

import hmac
import secrets
from datetime import timedelta
from http import HTTPStatus

import structlog
from sqlalchemy import delete, select
from sqlalchemy.dialects.postgresql import insert

from rolelane.auth.models import SignInCode
from rolelane.collaborators import get_collaborators
from rolelane.config import get_settings
from rolelane.database import db, get_current_time
from rolelane.errors import ApiError

CODE_DIGIT_COUNT = 6
CODE_LIFETIME_MINUTES = 10
MAX_ATTEMPT_COUNT = 5

logger = structlog.get_logger()


def send_code(email: str) -> None:
    """Replace the code of `email` and mail it. Known and unknown addresses take the same path."""
    code = str(secrets.randbelow(10**CODE_DIGIT_COUNT)).zfill(CODE_DIGIT_COUNT)
    now = get_current_time()
    values = {
        "code_hash": _hash_code(email, code),
        "expires_at": now + timedelta(minutes=CODE_LIFETIME_MINUTES),
        "attempt_count": 0,
    }
    db.session.execute(delete(SignInCode).where(SignInCode.expires_at <= now))
    db.session.execute(
        insert(SignInCode)
        .values(email=email, **values)
        .on_conflict_do_update(index_elements=[SignInCode.email], set_=values)
    )
    db.session.commit()
    _mail_code(email, code)


def consume_code(email: str, code: str) -> None:
    """Delete the code of `email` in the current transaction, or raise if `code` is not valid."""
    record = db.session.scalar(
        select(SignInCode)
        .where(
            SignInCode.email == email,
            SignInCode.expires_at > get_current_time(),
            SignInCode.attempt_count < MAX_ATTEMPT_COUNT,
        )
        .with_for_update()
    )
    if record is None:
        message = "That code no longer works. Ask for a new one."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "code_expired", message)
    if not hmac.compare_digest(record.code_hash, _hash_code(email, code)):
        record.attempt_count += 1
        db.session.commit()
        message = "That code isn't right. Check the latest e-mail and try again."
        raise ApiError(HTTPStatus.UNPROCESSABLE_ENTITY, "code_incorrect", message)
    db.session.delete(record)


def _hash_code(email: str, code: str) -> str:
    # Keyed, because an unkeyed hash of six digits can be reversed by trying every value.
    key = get_settings().jwt_secret_key.get_secret_value().encode()
    return hmac.new(key, f"sign-in-code:{email}:{code}".encode(), "sha256").hexdigest()


def _mail_code(email: str, code: str) -> None:
    body = (
        f"Your Rolelane code is {code}\n\n"
        f"It works once, for the next {CODE_LIFETIME_MINUTES} minutes.\n"
        "If you didn't ask for it, you can ignore this e-mail.\n"
    )
    try:
        get_collaborators().mailer.send_message(email, "Your Rolelane code", body)
    except OSError as error:
        logger.exception("mail_delivery_failed")
        message = "We couldn't send the e-mail. Check the address, or try again in a moment."
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "mail_unavailable", message) from error
