"""Real Socket.IO connections to the application under test."""

import threading

import pytest
import socketio
from werkzeug.serving import make_server

from rolelane.redis_client import build_redis_key, get_redis_client
from tests.support.polling import wait_until


class RecordingSocket:
    def __init__(self, server_url, token):
        self.events = []
        self.client = socketio.Client(reconnection=False)
        self.client.on("*", lambda name, payload: self.events.append((name, payload)))
        self.client.connect(
            server_url, auth={"token": token}, transports=["websocket"], wait_timeout=30
        )

    def get_payloads(self, event_name):
        return [payload for name, payload in self.events if name == event_name]


@pytest.fixture(scope="session")
def server_url(shared_app):
    server = make_server("127.0.0.1", 0, shared_app, threaded=True)
    threading.Thread(target=server.serve_forever, daemon=True).start()
    yield f"http://127.0.0.1:{server.port}"
    server.shutdown()


@pytest.fixture
def connect_socket(app, server_url):
    sockets = []

    def connect(token):
        sockets.append(RecordingSocket(server_url, token))
        # The server subscribes to Redis in a thread that its first connection starts.
        channel = build_redis_key("events")
        wait_until(lambda: dict(get_redis_client().pubsub_numsub(channel))[channel])
        return sockets[-1]

    yield connect
    for socket in sockets:
        # disconnect() blocks for 3 s on the closing handshake.
        threading.Thread(target=socket.client.disconnect, daemon=True).start()
