"""Socket.IO connections. Each joins the room of its sign-in session and only receives."""

import uuid
from collections.abc import Sequence
from functools import partial
from typing import Any, cast

from flask import Flask, current_app, request
from flask_socketio import SocketIO, join_room

from rolelane.auth.tokens import SESSION_LIFETIME, find_session_by_token, list_session_ids
from rolelane.config import Settings
from rolelane.database import run_after_commit
from rolelane.redis_client import build_redis_key, get_redis_client

MAX_CLIENT_MESSAGE_BYTES = 10_000


def configure_socketio(app: Flask, settings: Settings) -> None:
    socketio = SocketIO(  # type: ignore[call-arg]
        app,
        async_mode="threading",
        message_queue=settings.redis_url,
        channel=f"{settings.redis_key_prefix}events",
        # Without HTTP long-polling, API processes need no sticky sessions.
        transports=["websocket"],
        # The credential is a token in the handshake, not a cookie, so the origin grants nothing.
        cors_allowed_origins="*",
        max_http_buffer_size=MAX_CLIENT_MESSAGE_BYTES,
    )
    socketio.on_event("connect", _authenticate_connection)


def emit_after_commit(user_id: uuid.UUID, event_name: str, payload: object) -> None:
    """Send the event to every signed-in device of `user_id` once the transaction commits."""
    rooms = [str(session_id) for session_id in list_session_ids(user_id)]
    # Socket.IO broadcasts to every client when `to` is empty.
    if rooms:
        run_after_commit(partial(_get_server().emit, event_name, payload, to=rooms))


def disconnect_after_commit(session_ids: Sequence[uuid.UUID]) -> None:
    for session_id in session_ids:
        run_after_commit(partial(_disconnect_session, session_id))


def _get_server() -> Any:
    return current_app.extensions["socketio"].server


def _build_sockets_key(session_id: uuid.UUID) -> str:
    return build_redis_key(f"sockets:{session_id}")


def _authenticate_connection(auth: object = None) -> bool:
    token = auth.get("token") if isinstance(auth, dict) else None
    session = find_session_by_token(token) if isinstance(token, str) else None
    if session is None:
        return False
    join_room(str(session.id))
    sockets_key = _build_sockets_key(session.id)
    get_redis_client().sadd(sockets_key, cast(Any, request).sid)
    get_redis_client().expire(sockets_key, SESSION_LIFETIME)
    return True


def _disconnect_session(session_id: uuid.UUID) -> None:
    sockets_key = _build_sockets_key(session_id)
    for socket_id in cast(set[str], get_redis_client().smembers(sockets_key)):
        _get_server().disconnect(socket_id)
    get_redis_client().delete(sockets_key)
