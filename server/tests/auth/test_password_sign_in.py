from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from rolelane.auth.models import User
from rolelane.database import db, get_current_time
from tests.support.users import create_client, create_token_client

CREDENTIALS = {"email": "maya@example.com", "password": "correct horse"}


@pytest.fixture
def token(anonymous_client):
    return anonymous_client.post("/auth/signup", json=CREDENTIALS).json["token"]


def sign_in(client, **overrides):
    return client.post("/auth/login", json={**CREDENTIALS, **overrides})


def test_sign_up_returns_a_token_for_a_free_account(token):
    account = create_token_client(token).get("/account").json

    assert (account["email"], account["plan"]) == ("maya@example.com", "free")


def test_password_is_stored_as_an_argon2_hash(token):
    assert db.session.scalar(select(User.password_hash)).startswith("$argon2id$")


def test_email_case_and_surrounding_spaces_are_ignored(anonymous_client, token):
    assert sign_in(anonymous_client, email="  MAYA@Example.com ").status_code == 200


def test_second_sign_up_with_the_same_email_is_refused(anonymous_client, token):
    body = {**CREDENTIALS, "email": "Maya@example.com"}

    response = anonymous_client.post("/auth/signup", json=body)

    assert (response.status_code, response.json["code"]) == (409, "email_taken")


@pytest.mark.parametrize(
    ("field", "value"),
    [
        ("email", "maya"),
        ("email", "maya@example.com\nBcc: other@example.com"),
        ("password", "short"),
        ("password", "x" * 257),
    ],
)
def test_invalid_sign_up_names_the_field(anonymous_client, field, value):
    response = anonymous_client.post("/auth/signup", json={**CREDENTIALS, field: value})

    assert (response.status_code, list(response.json["fields"])) == (422, [field])


def test_wrong_password_and_unknown_email_get_the_same_reply(anonymous_client, token):
    wrong_password = sign_in(anonymous_client, password="wrong password")
    unknown_email = sign_in(anonymous_client, email="nobody@example.com")

    assert wrong_password.status_code == unknown_email.status_code == 401
    assert wrong_password.json == unknown_email.json


def test_composed_and_decomposed_accents_are_the_same_password(anonymous_client):
    anonymous_client.post("/auth/signup", json={**CREDENTIALS, "password": "caf\u00e9 au lait"})

    assert sign_in(anonymous_client, password="cafe\u0301 au lait").status_code == 200


def test_repeated_failures_block_sign_in(anonymous_client, token, override_settings):
    override_settings(sign_in_failure_rate_limit="2 per hour")
    sign_in(anonymous_client, password="wrong 1")
    sign_in(anonymous_client, password="wrong 2", email=" MAYA@example.com")

    response = sign_in(anonymous_client)

    assert (response.status_code, response.json["code"]) == (429, "rate_limited")


def test_successful_sign_ins_are_not_failures(anonymous_client, token, override_settings):
    override_settings(sign_in_failure_rate_limit="1 per hour")

    assert [sign_in(anonymous_client).status_code for _ in range(2)] == [200, 200]


def test_one_client_address_is_limited_across_emails(anonymous_client, override_settings):
    override_settings(auth_rate_limit="1 per hour")
    sign_in(anonymous_client, email="first@example.com")

    assert sign_in(anonymous_client, email="second@example.com").status_code == 429


def test_sign_out_revokes_the_token(client):
    client.post("/auth/logout")

    assert client.get("/account").status_code == 401


def test_sign_out_keeps_other_sessions(user, client):
    create_client(user).post("/auth/logout")

    assert client.get("/account").status_code == 200


def test_token_expires(client):
    with time_machine.travel(get_current_time() + timedelta(days=91)):
        assert client.get("/account").status_code == 401


def test_malformed_token_gets_the_common_error_shape(app):
    response = create_token_client("not-a-token").get("/account")

    assert response.status_code == 401
    assert response.json == {"code": "unauthorized", "message": "Sign in to continue."}
