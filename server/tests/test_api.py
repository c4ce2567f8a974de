import re
import uuid

import pytest

from rolelane.app import MAX_REQUEST_BYTES

PUBLIC_PATHS = {
    "/auth/signup",
    "/auth/login",
    "/auth/code/request",
    "/auth/code/verify",
    "/billing/notifications",
    "/health",
    "/ready",
}


def test_only_the_public_routes_answer_without_a_token(app, anonymous_client):
    def get_status(rule, method):
        path = re.sub("<[^>]+>", str(uuid.uuid4()), rule.rule)
        return anonymous_client.open(path, method=method).status_code

    open_paths = {
        rule.rule
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
        if get_status(rule, method) != 401
    }

    assert open_paths == PUBLIC_PATHS


@pytest.mark.parametrize(
    ("method", "path", "body", "expected"),
    [
        ("GET", "/missing", None, (404, "not_found")),
        ("PATCH", "/profile", None, (405, "method_not_allowed")),
        ("PUT", "/profile", "{", (400, "malformed_request")),
        ("PUT", "/profile", "[]", (422, "invalid_request")),
        ("PUT", "/profile", " " * (MAX_REQUEST_BYTES + 1), (413, "request_too_large")),
    ],
    ids=["unknown path", "wrong method", "malformed JSON", "wrong type", "too large"],
)
def test_refusal_has_the_common_error_shape(client, method, path, body, expected):
    response = client.open(path, method=method, data=body, content_type="application/json")

    assert (response.status_code, response.json["code"]) == expected
    assert response.json["message"]


def test_request_limit_is_per_user(client, other_client, override_settings):
    override_settings(user_rate_limit="1 per hour")
    client.get("/profile")

    assert client.get("/plan").status_code == 429
    assert other_client.get("/plan").status_code == 200


def test_responses_are_not_cacheable(client):
    assert client.get("/profile").headers["Cache-Control"] == "no-store"


def test_unlisted_origin_gets_no_cors_permission(client):
    response = client.get("/profile", headers={"Origin": "https://other.example"})

    assert "Access-Control-Allow-Origin" not in response.headers
