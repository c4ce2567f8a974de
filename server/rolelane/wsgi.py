"""The release entry point for gunicorn, Celery and the `flask` command."""

from celery import Celery
from pydantic import ValidationError

from rolelane.ai.service import create_ai_service
from rolelane.app import create_app
from rolelane.browser.address_policy import AddressPolicy
from rolelane.collaborators import Collaborators
from rolelane.config import Settings
from rolelane.logs import configure_logging
from rolelane.mail import SmtpMailer


def load_settings() -> Settings:
    try:
        return Settings()
    except ValidationError as error:
        problems = [f"{str(item['loc'][0]).upper()}: {item['msg']}" for item in error.errors()]
        raise SystemExit("Invalid configuration. " + "; ".join(problems)) from None


settings = load_settings()
configure_logging(settings.log_level)
app = create_app(
    settings, Collaborators(SmtpMailer(settings), create_ai_service(settings), AddressPolicy())
)
celery: Celery = app.extensions["celery"]
