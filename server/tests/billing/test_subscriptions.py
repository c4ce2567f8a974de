import hmac
import json
from datetime import timedelta

import pytest
import time_machine
from pydantic import HttpUrl, SecretStr

from rolelane.database import get_current_time

SECRET = "test-billing-notification-secret-value"


@pytest.fixture
def send_notification(anonymous_client, user, override_settings):
    override_settings(billing_notification_secret=SecretStr(SECRET))
    now = get_current_time()

    def send(status="active", remaining_days=30, age_days=0, secret=SECRET):
        notification = {
            "userId": str(user.id),
            "providerCustomerId": "customer-1",
            "status": status,
            "periodEnd": (now + timedelta(days=remaining_days)).isoformat(),
            "occurredAt": (now - timedelta(days=age_days)).isoformat(),
        }
        body = json.dumps(notification).encode()
        headers = {"X-Rolelane-Signature": hmac.new(secret.encode(), body, "sha256").hexdigest()}
        return anonymous_client.post(
            "/billing/notifications", data=body, headers=headers, content_type="application/json"
        )

    return send


def get_plan(client):
    return client.get("/plan").json["plan"]


@pytest.mark.parametrize(
    ("status", "remaining_days", "expected_plan"),
    [
        ("active", 30, "premium"),
        ("past_due", -1, "premium"),
        ("past_due", -4, "free"),
        ("canceled", 5, "premium"),
        ("canceled", -1, "free"),
    ],
)
def test_plan_follows_the_subscription(
    client, send_notification, status, remaining_days, expected_plan
):
    send_notification(status, remaining_days)

    assert get_plan(client) == expected_plan


def test_premium_expires_without_a_renewal(client, send_notification):
    send_notification()

    with time_machine.travel(get_current_time() + timedelta(days=34)):
        assert get_plan(client) == "free"


def test_repeated_notification_changes_nothing(client, send_notification):
    send_notification()
    expected = client.get("/plan").json

    assert send_notification().status_code == 204
    assert client.get("/plan").json == expected


def test_late_notification_does_not_undo_a_newer_one(client, send_notification):
    send_notification("canceled", remaining_days=-1)

    send_notification("active", age_days=2)

    assert get_plan(client) == "free"


def test_wrong_signature_is_refused(client, send_notification):
    assert send_notification(secret="another secret").status_code == 403
    assert get_plan(client) == "free"


def test_notifications_are_refused_without_a_configured_secret(
    send_notification, override_settings
):
    override_settings(billing_notification_secret=None)

    assert send_notification(secret="").status_code == 403


def test_subscription_is_private_to_its_user(other_client, send_notification):
    send_notification()

    assert other_client.get("/plan").json["subscription"] is None


def test_release_has_no_route_that_sets_the_plan(client):
    assert client.put("/dev/plan", json={"plan": "premium"}).status_code == 404


def test_checkout_url_identifies_the_user(client, user, override_settings):
    override_settings(checkout_url=HttpUrl("https://pay.example.com/start?offer=1"))

    checkout_url = client.get("/plan").json["checkoutUrl"]

    assert checkout_url == f"https://pay.example.com/start?offer=1&userId={user.id}"


def test_plan_has_the_operators_price_and_portal(client, override_settings):
    portal_url = "https://pay.example.com/account"
    override_settings(premium_price="€9 a month", billing_portal_url=HttpUrl(portal_url))

    body = client.get("/plan").json

    assert (body["price"], body["portalUrl"]) == ("€9 a month", portal_url)


def test_operator_command_sets_the_plan(app, client, user):
    arguments = ["billing", "set-subscription", user.email, "--period-end", "2100-01-01"]

    app.test_cli_runner().invoke(args=arguments)

    assert get_plan(client) == "premium"
