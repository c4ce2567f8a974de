"""JSON logs with a request ID. No log line contains request data or an exception's message."""

import logging
import re
import sys
import time
import traceback
import uuid

import structlog
from flask import Flask, Response, g, request
from structlog.typing import EventDict, Processor, WrappedLogger

REQUEST_ID_HEADER = "X-Request-ID"
REQUEST_ID_PATTERN = re.compile(r"[\w-]{8,64}", re.ASCII)

logger = structlog.get_logger()


def configure_logging(level: str) -> None:
    processors: list[Processor] = [
        structlog.contextvars.merge_contextvars,
        structlog.stdlib.add_log_level,
        structlog.processors.TimeStamper(fmt="iso"),
        _describe_exception,
    ]
    structlog.configure(
        processors=[*processors, structlog.stdlib.ProcessorFormatter.wrap_for_formatter],
        logger_factory=structlog.stdlib.LoggerFactory(),
    )
    handler = logging.StreamHandler()
    handler.setFormatter(
        structlog.stdlib.ProcessorFormatter(
            processor=structlog.processors.JSONRenderer(), foreign_pre_chain=processors
        )
    )
    logging.basicConfig(handlers=[handler], level=logging.WARNING, force=True)
    logging.getLogger("rolelane").setLevel(level)
    # pdfminer's warnings quote the content of the document.
    logging.getLogger("pdfminer").setLevel(logging.CRITICAL)


def register_request_logging(app: Flask) -> None:
    app.before_request(_start_request)
    app.after_request(_log_response)


def _describe_exception(_logger: WrappedLogger, _method_name: str, event: EventDict) -> EventDict:
    """Replace `exc_info` with its type and stack: the message can quote a user's data."""
    exc_info = event.pop("exc_info", None)
    if exc_info is True:
        exc_info = sys.exc_info()
    exception = exc_info[1] if isinstance(exc_info, tuple) else exc_info
    if isinstance(exception, BaseException):
        event["exception_type"] = type(exception).__qualname__
        event["stack"] = [
            f"{frame.filename}:{frame.lineno} {frame.name}"
            for frame in traceback.extract_tb(exception.__traceback__)
        ]
    return event


def _start_request() -> None:
    supplied_id = request.headers.get(REQUEST_ID_HEADER, "")
    g.request_id = supplied_id if REQUEST_ID_PATTERN.fullmatch(supplied_id) else uuid.uuid4().hex
    g.start_time = time.perf_counter()
    structlog.contextvars.bind_contextvars(request_id=g.request_id)


def _log_response(response: Response) -> Response:
    response.headers[REQUEST_ID_HEADER] = g.request_id
    logger.info(
        "request_completed",
        method=request.method,
        route=request.url_rule.rule if request.url_rule else None,
        status=response.status_code,
        duration_ms=round((time.perf_counter() - g.start_time) * 1000, 1),
    )
    return response
