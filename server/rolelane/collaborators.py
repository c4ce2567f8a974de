"""The objects that an entry point hands to `create_app`."""

from dataclasses import dataclass
from typing import cast

from flask import current_app

from rolelane.ai.service import AiService
from rolelane.browser.address_policy import AddressPolicy
from rolelane.mail import Mailer


@dataclass(frozen=True)
class Collaborators:
    mailer: Mailer
    ai_service: AiService
    address_policy: AddressPolicy


def get_collaborators() -> Collaborators:
    return cast(Collaborators, current_app.extensions["collaborators"])
