import pytest
import socketio

from rolelane.database import db
from rolelane.realtime import emit_after_commit
from tests.support.polling import wait_until
from tests.support.users import create_token, create_token_client, create_user


def emit_event(user, event_name, payload):
    emit_after_commit(user.id, event_name, payload)
    db.session.commit()


@pytest.mark.parametrize("event_name", ["applicationChanged", "batchChanged"])
def test_event_reaches_only_its_owner(user, connect_socket, event_name):
    other_user = create_user()
    owner_socket = connect_socket(create_token(user))
    other_socket = connect_socket(create_token(other_user))

    emit_event(user, event_name, "private")
    wait_until(lambda: owner_socket.events)
    emit_event(other_user, event_name, "sentinel")

    assert wait_until(lambda: other_socket.events) == [(event_name, "sentinel")]


def test_event_of_a_user_without_sessions_is_not_broadcast(user, connect_socket):
    socket = connect_socket(create_token(user))

    emit_event(create_user(), "applicationChanged", "private")
    emit_event(user, "applicationChanged", "sentinel")

    assert wait_until(lambda: socket.events) == [("applicationChanged", "sentinel")]


def test_event_of_a_rolled_back_transaction_is_discarded(user, connect_socket):
    socket = connect_socket(create_token(user))

    emit_after_commit(user.id, "applicationChanged", "rolled back")
    db.session.rollback()
    emit_event(user, "applicationChanged", "sentinel")

    assert wait_until(lambda: socket.events) == [("applicationChanged", "sentinel")]


@pytest.mark.parametrize("token", [None, "not-a-token", 7])
def test_connection_without_a_valid_token_is_refused(connect_socket, token):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(token)


def test_connection_with_a_revoked_token_is_refused(user, connect_socket):
    token = create_token(user)
    create_token_client(token).post("/auth/logout")

    with pytest.raises(socketio.exceptions.ConnectionError):
        connect_socket(token)


@pytest.mark.parametrize(("method", "path"), [("POST", "/auth/logout"), ("DELETE", "/account")])
def test_ending_the_session_closes_its_socket(user, connect_socket, method, path):
    token = create_token(user)
    socket = connect_socket(token)

    create_token_client(token).open(path, method=method)

    assert wait_until(lambda: not socket.client.connected)
