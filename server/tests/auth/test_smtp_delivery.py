import re

import pytest
from aiosmtpd.controller import Controller
from aiosmtpd.handlers import Message

from rolelane.mail import SmtpMailer
from tests.support.ports import find_free_port

EMAIL = "maya@example.com"


class RecordingHandler(Message):
    def __init__(self):
        super().__init__()
        self.messages = []

    def handle_message(self, message):
        self.messages.append(message)


class RejectingHandler:
    async def handle_DATA(self, *_arguments):  # noqa: N802
        return "554 Transaction failed"


@pytest.fixture
def start_smtp_server(settings, override_settings, override_collaborators, request):
    def start(handler):
        controller = Controller(
            handler,
            hostname="127.0.0.1",
            port=find_free_port(),
            server_hostname="localhost",
            ready_timeout=60,
        )
        controller.start()
        request.addfinalizer(controller.stop)
        override_settings(smtp_port=controller.port, smtp_security="none")
        override_collaborators(mailer=SmtpMailer(settings))
        return handler

    return start


def test_code_received_through_smtp_signs_in(anonymous_client, start_smtp_server):
    handler = start_smtp_server(RecordingHandler())
    anonymous_client.post("/auth/code/request", json={"email": EMAIL})
    [message] = handler.messages
    code = re.search(r"\d{6}", message.get_payload()).group()

    response = anonymous_client.post("/auth/code/verify", json={"email": EMAIL, "code": code})

    assert message["X-RcptTo"] == response.json["user"]["email"] == EMAIL


def test_rejected_message_is_reported(anonymous_client, start_smtp_server):
    start_smtp_server(RejectingHandler())

    response = anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    assert (response.status_code, response.json["code"]) == (503, "mail_unavailable")


def test_code_is_not_sent_in_cleartext_when_starttls_is_unavailable(
    anonymous_client, start_smtp_server, override_settings
):
    handler = start_smtp_server(RecordingHandler())
    override_settings(smtp_security="starttls")

    response = anonymous_client.post("/auth/code/request", json={"email": EMAIL})

    assert (response.status_code, handler.messages) == (503, [])
