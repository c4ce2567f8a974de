"""Rate limits of the routes that accept a credential or send a code."""

import hashlib
from http import HTTPStatus

from flask import Response, request

from rolelane.config import get_settings
from rolelane.rate_limits import get_user_key, limiter

REJECTED_CREDENTIAL_STATUSES = (HTTPStatus.UNAUTHORIZED, HTTPStatus.UNPROCESSABLE_ENTITY)


def _get_email_key() -> str:
    # Limits are checked before the body is validated.
    body = request.get_json(silent=True)
    email = body.get("email") if isinstance(body, dict) else None
    return hashlib.sha256(str(email).strip().lower().encode(errors="replace")).hexdigest()


def _is_rejected_credential(response: Response) -> bool:
    return response.status_code in REJECTED_CREDENTIAL_STATUSES


def _get_failure_limit() -> str:
    return get_settings().sign_in_failure_rate_limit


limit_per_client_address = limiter.shared_limit(
    lambda: get_settings().auth_rate_limit, scope="auth"
)
limit_code_requests_per_email = limiter.limit(
    lambda: get_settings().code_request_rate_limit, key_func=_get_email_key
)
limit_failures_per_email = limiter.limit(
    _get_failure_limit, key_func=_get_email_key, deduct_when=_is_rejected_credential
)
limit_failures_per_user = limiter.limit(
    _get_failure_limit, key_func=get_user_key, deduct_when=_is_rejected_credential
)
