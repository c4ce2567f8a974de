"""Authenticates billing notifications."""

import hmac
from http import HTTPStatus

from flask import request

from rolelane.config import get_settings
from rolelane.errors import ApiError

SIGNATURE_HEADER = "X-Rolelane-Signature"


def require_valid_signature() -> None:
    """Raise unless SIGNATURE_HEADER is the hexadecimal HMAC-SHA256 of the request body."""
    secret = get_settings().billing_notification_secret
    if secret is not None:
        expected = hmac.new(secret.get_secret_value().encode(), request.get_data(), "sha256")
        actual = request.headers.get(SIGNATURE_HEADER, "")
        if hmac.compare_digest(expected.hexdigest().encode(), actual.encode()):
            return
    message = f"{SIGNATURE_HEADER} does not match the request body."
    raise ApiError(HTTPStatus.FORBIDDEN, "invalid_signature", message)
