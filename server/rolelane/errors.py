"""The API's one error shape: `{code, message}`, plus `fields` for invalid input."""

from collections.abc import Iterator
from http import HTTPStatus
from typing import Any

import structlog
from flask import Flask, Response, jsonify
from sqlalchemy.exc import OperationalError
from werkzeug.exceptions import HTTPException

logger = structlog.get_logger()

HTTP_ERRORS = {
    400: ("malformed_request", "We couldn't read that request."),
    404: ("not_found", "We couldn't find that."),
    405: ("method_not_allowed", "That action isn't available here."),
    413: ("request_too_large", "That is too large to send."),
    429: ("rate_limited", "Too many tries. Wait a few minutes, then try again."),
}
DEFAULT_HTTP_ERROR = ("request_refused", "We couldn't accept that request.")


class ApiError(Exception):
    """`code` is for programs. `message` and the values of `fields` are shown to the user."""

    def __init__(
        self, status: int, code: str, message: str, fields: dict[str, str] | None = None
    ) -> None:
        super().__init__(code)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields


class NotFoundError(ApiError):
    """Also raised for another user's record, so that its existence stays private."""

    def __init__(self) -> None:
        super().__init__(HTTPStatus.NOT_FOUND, *HTTP_ERRORS[HTTPStatus.NOT_FOUND])


def build_error_response(error: ApiError) -> Response:
    body: dict[str, object] = {"code": error.code, "message": error.message}
    if error.fields:
        body["fields"] = error.fields
    response = jsonify(body)
    response.status_code = error.status
    return response


def register_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, build_error_response)
    app.register_error_handler(HTTPException, _handle_http_exception)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(Exception, _handle_unexpected_error)


def _flatten_messages(messages: Any, path: tuple[str, ...] = ()) -> Iterator[tuple[str, str]]:
    """Yield (dotted field path, first message) for marshmallow's nested `messages`."""
    if isinstance(messages, dict):
        for key, nested_messages in messages.items():
            yield from _flatten_messages(nested_messages, (*path, str(key)))
    else:
        # path[0] is the request location, such as "json" or "query".
        yield ".".join(path[1:]), str(messages[0])


def _handle_http_exception(exception: HTTPException) -> Response:
    status = exception.code or HTTPStatus.BAD_REQUEST
    validation_messages = getattr(exception, "data", {}).get("messages")
    if status == HTTPStatus.UNPROCESSABLE_ENTITY and validation_messages:
        fields = dict(_flatten_messages(validation_messages))
        error = ApiError(status, "invalid_request", next(iter(fields.values())), fields)
    else:
        error = ApiError(status, *HTTP_ERRORS.get(status, DEFAULT_HTTP_ERROR))
    response = build_error_response(error)
    response.headers.extend(item for item in exception.get_headers() if item[0] != "Content-Type")
    return response


def _handle_database_outage(exception: OperationalError) -> Response:
    logger.error("database_unavailable", exc_info=exception)
    message = "Rolelane is unavailable right now. Try again in a moment."
    return build_error_response(ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", message))


def _handle_unexpected_error(exception: Exception) -> Response:
    logger.error("unhandled_exception", exc_info=exception)
    message = "Something went wrong on our side. Try again."
    return build_error_response(ApiError(HTTPStatus.INTERNAL_SERVER_ERROR, "server_error", message))
