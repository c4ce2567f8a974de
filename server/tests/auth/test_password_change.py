from datetime import timedelta

import pytest
import time_machine

from rolelane.auth.passwords import hash_password
from rolelane.database import get_current_time
from tests.support.users import create_client, create_user


@pytest.fixture
def user(app):
    return create_user(email="maya@example.com", password_hash=hash_password("old password"))


def change_password_after_an_hour(client, current_password):
    body = {"currentPassword": current_password, "newPassword": "new password"}
    with time_machine.travel(get_current_time() + timedelta(hours=1)):
        return client.put("/auth/password", json=body)


def test_new_password_signs_in(client, anonymous_client):
    change_password_after_an_hour(client, "old password")

    body = {"email": "maya@example.com", "password": "new password"}
    assert anonymous_client.post("/auth/login", json=body).status_code == 200


@pytest.mark.parametrize("current_password", [None, "wrong password"])
def test_old_session_needs_the_current_password(client, current_password):
    response = change_password_after_an_hour(client, current_password)

    assert (response.status_code, response.json["code"]) == (422, "password_incorrect")


def test_new_session_replaces_a_forgotten_password(client):
    assert client.put("/auth/password", json={"newPassword": "new password"}).status_code == 200


def test_user_without_a_password_sets_one(app):
    response = change_password_after_an_hour(create_client(create_user()), None)

    assert response.json["hasPassword"] is True


def test_change_revokes_only_the_other_sessions(user, client):
    second_client = create_client(user)

    change_password_after_an_hour(client, "old password")

    assert client.get("/account").status_code == 200
    assert second_client.get("/account").status_code == 401
