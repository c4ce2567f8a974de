"""Keeps Chromium from sending a submission twice.

When a reused connection closes before the response, Chromium repeats the request on another
connection, even a POST, and reports nothing. The proxy cannot read HTTPS, so the guard works on
connections: once one that may have carried an unanswered request closes, nothing more is sent to
that endpoint until the request has a response.
"""

import asyncio
from collections.abc import Iterator
from contextlib import contextmanager
from dataclasses import dataclass, field

# A server can close the connection directly after its response, before Chromium reports it.
RESPONSE_EVENT_TIMEOUT_SECONDS = 5

Endpoint = tuple[str, int]


@dataclass(eq=False)
class Connection:
    endpoint: Endpoint


@dataclass(eq=False)
class GuardedRequest:
    endpoint: Endpoint
    response_received: asyncio.Event = field(default_factory=asyncio.Event)
    # The connections to `endpoint` that have sent data since the request began.
    connections: set[Connection] = field(default_factory=set)
    # In event loop time. None until one of `connections` closes.
    response_deadline: float | None = None


class ResendGuard:
    def __init__(self) -> None:
        self._requests: set[GuardedRequest] = set()

    @contextmanager
    def guard_request(self, endpoint: Endpoint) -> Iterator[GuardedRequest]:
        request = GuardedRequest(endpoint)
        self._requests.add(request)
        try:
            yield request
        finally:
            self._requests.remove(request)

    async def authorize_write(self, connection: Connection) -> None:
        """Raise TimeoutError if the next data on `connection` may be a repeated request."""
        for request in [item for item in self._requests if item.endpoint == connection.endpoint]:
            request.connections.add(connection)
            if request.response_deadline is not None:
                async with asyncio.timeout_at(request.response_deadline):
                    await request.response_received.wait()

    def record_close(self, connection: Connection) -> None:
        deadline = asyncio.get_running_loop().time() + RESPONSE_EVENT_TIMEOUT_SECONDS
        for request in self._requests:
            if connection in request.connections and request.response_deadline is None:
                request.response_deadline = deadline
