"""The entry point of the Celery workers that `start_worker` starts."""

import json
import os

from rolelane.ai.service import create_ai_service
from rolelane.app import create_app
from rolelane.browser.address_policy import AddressPolicy
from rolelane.collaborators import Collaborators
from rolelane.config import Settings
from rolelane.logs import configure_logging
from rolelane.mail import SmtpMailer

endpoints = frozenset(map(tuple, json.loads(os.environ["EMPLOYER_SITE_ENDPOINTS"])))
settings = Settings()
configure_logging(settings.log_level)
collaborators = Collaborators(
    SmtpMailer(settings), create_ai_service(settings), AddressPolicy(allowed_endpoints=endpoints)
)
celery = create_app(settings, collaborators).extensions["celery"]
