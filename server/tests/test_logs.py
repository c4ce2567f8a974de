import json
import logging

import pytest

from rolelane.logs import configure_logging


@pytest.fixture
def read_logs(capsys, monkeypatch):
    """Call once to start recording, and again to get the recorded text."""
    monkeypatch.setattr(logging.root, "handlers", [])

    def read():
        configure_logging("INFO")
        return capsys.readouterr().err

    return read


def test_request_is_logged_with_the_id_in_its_response(client, read_logs):
    read_logs()

    response = client.get("/profile")

    entry = json.loads(read_logs().splitlines()[-1])
    assert (entry["route"], entry["request_id"]) == ("/profile", response.headers["X-Request-ID"])


def test_request_data_and_token_are_not_logged(client, read_logs):
    read_logs()

    client.post("/answers?q=zanzibar", json={"questionText": "Where?", "answer": "zanzibar"})

    logs = read_logs()
    assert "request_completed" in logs
    assert "zanzibar" not in logs
    assert client.environ_base["HTTP_AUTHORIZATION"].removeprefix("Bearer ") not in logs


def test_exception_is_logged_without_its_message(client, read_logs, monkeypatch):
    def raise_error(_user_id):
        raise ValueError("zanzibar")

    monkeypatch.setattr("rolelane.profiles.service.load_profile", raise_error)
    read_logs()

    response = client.get("/profile")

    logs = read_logs()
    assert "ValueError" in logs
    assert "zanzibar" not in logs + response.text
