import re
from datetime import timedelta

import pytest
import time_machine
from sqlalchemy import select

from rolelane.auth.models import SignInCode
from rolelane.database import db, get_current_time
from tests.support.users import create_client, create_token_client, create_user

EMAIL = "maya@example.com"
CREDENTIALS = {"email": EMAIL, "password": "correct horse"}


@pytest.fixture
def request_code(anonymous_client, mailer):
    def send_request(email=EMAIL):
        anonymous_client.post("/auth/code/request", json={"email": email})
        return re.search(r"\d{6}", mailer.messages[-1].body).group()

    return send_request


@pytest.fixture
def verify_code(anonymous_client):
    def send_request(code, email=EMAIL):
        return anonymous_client.post("/auth/code/verify", json={"email": email, "code": code})

    return send_request


def build_other_code(code):
    return "000000" if code != "000000" else "111111"


def test_code_signs_in_an_existing_user(request_code, verify_code):
    user = create_user(email=EMAIL)

    assert verify_code(request_code()).json["user"]["id"] == str(user.id)


def test_code_creates_a_verified_account_for_a_new_address(request_code, verify_code):
    account = verify_code(request_code()).json["user"]

    assert (account["emailVerified"], account["hasPassword"]) == (True, False)


def test_known_and_unknown_addresses_get_the_same_reply(anonymous_client, mailer):
    create_user(email=EMAIL)

    known = anonymous_client.post("/auth/code/request", json={"email": EMAIL})
    unknown = anonymous_client.post("/auth/code/request", json={"email": "new@example.com"})

    assert (known.status_code, known.data) == (unknown.status_code, unknown.data) == (204, b"")


def test_code_is_stored_hashed(request_code):
    request_code()

    assert re.fullmatch("[0-9a-f]{64}", db.session.scalar(select(SignInCode.code_hash)))


def test_code_works_once(request_code, verify_code):
    code = request_code()
    verify_code(code)

    assert verify_code(code).json["code"] == "code_expired"


def test_code_expires_after_ten_minutes(request_code, verify_code):
    code = request_code()

    with time_machine.travel(get_current_time() + timedelta(minutes=10, seconds=1)):
        assert verify_code(code).json["code"] == "code_expired"


def test_code_does_not_work_for_another_address(request_code, verify_code):
    assert verify_code(request_code(), email="other@example.com").status_code == 422


def test_five_wrong_attempts_invalidate_the_code(request_code, verify_code):
    code = request_code()
    for _ in range(5):
        assert verify_code(build_other_code(code)).json["code"] == "code_incorrect"

    assert verify_code(code).json["code"] == "code_expired"


def test_requests_per_address_are_limited(anonymous_client, mailer, override_settings):
    override_settings(code_request_rate_limit="2 per hour")

    responses = [
        anonymous_client.post("/auth/code/request", json={"email": EMAIL}) for _ in range(3)
    ]

    assert [response.status_code for response in responses] == [204, 204, 429]
    assert len(mailer.messages) == 2


def test_first_code_sign_in_ends_the_registrants_access(
    anonymous_client, request_code, verify_code
):
    token = anonymous_client.post("/auth/signup", json=CREDENTIALS).json["token"]

    verify_code(request_code())

    assert create_token_client(token).get("/account").status_code == 401
    assert anonymous_client.post("/auth/login", json=CREDENTIALS).status_code == 401


def test_code_sign_in_to_a_verified_address_keeps_other_sessions(request_code, verify_code):
    client = create_client(create_user(email=EMAIL, email_verified=True))

    verify_code(request_code())

    assert client.get("/account").status_code == 200


def test_verifying_while_signed_in_keeps_the_password(anonymous_client, request_code):
    token = anonymous_client.post("/auth/signup", json=CREDENTIALS).json["token"]

    response = create_token_client(token).post("/auth/email/verify", json={"code": request_code()})

    assert (response.json["emailVerified"], response.json["hasPassword"]) == (True, True)
