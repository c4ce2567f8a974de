"""The dev entry point for gunicorn, Celery and the `flask` command."""

from celery import Celery

from dev.server import routes
from dev.server.mailer import ConsoleMailer
from dev.server.settings import DEV_HOST, EMBEDDED_FORM_PORT, EMPLOYER_SITE_PORT, load_dev_settings
from rolelane.ai.service import create_ai_service
from rolelane.app import create_app
from rolelane.browser.address_policy import AddressPolicy
from rolelane.collaborators import Collaborators
from rolelane.logs import configure_logging

EMPLOYER_SITE_ENDPOINTS = frozenset(
    {(DEV_HOST, EMPLOYER_SITE_PORT), (DEV_HOST, EMBEDDED_FORM_PORT)}
)

settings = load_dev_settings()
configure_logging(settings.log_level)
app = create_app(
    settings,
    Collaborators(
        mailer=ConsoleMailer(),
        ai_service=create_ai_service(settings),
        address_policy=AddressPolicy(allowed_endpoints=EMPLOYER_SITE_ENDPOINTS),
    ),
)
app.register_blueprint(routes.blueprint)
celery: Celery = app.extensions["celery"]
