"""The Flask application, on a database and Redis key prefix of this test run."""

import dataclasses
import os
import secrets
import uuid

import pytest
from cryptography.fernet import Fernet
from flask.testing import FlaskClient

from rolelane.ai.service import create_ai_service
from rolelane.app import create_app
from rolelane.browser.address_policy import AddressPolicy
from rolelane.collaborators import Collaborators
from rolelane.config import Settings
from rolelane.database import Base, db
from rolelane.redis_client import build_redis_key, get_redis_client
from tests.support.databases import create_temporary_database


@dataclasses.dataclass
class SentMessage:
    recipient: str
    subject: str
    body: str


class RecordingMailer:
    def __init__(self):
        self.messages = []

    def send_message(self, recipient, subject, body):
        self.messages.append(SentMessage(recipient, subject, body))


class IsolatedClient(FlaskClient):
    """Gives each request its own application context and database session, as a server does."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def server_environment():
    """The environment variables that give a subprocess the configuration of `app`."""
    with create_temporary_database() as database_url:
        yield {
            "DATABASE_URL": database_url,
            "REDIS_URL": os.environ.get("REDIS_URL", "redis://127.0.0.1:6379"),
            "REDIS_KEY_PREFIX": f"rolelane-test-{uuid.uuid4().hex[:12]}:",
            "JWT_SECRET_KEY": secrets.token_hex(32),
            "ENCRYPTION_KEYS": Fernet.generate_key().decode(),
            "SMTP_HOST": "127.0.0.1",
            "MAIL_SENDER": "Rolelane <codes@rolelane.example>",
            "EMPLOYER_HOST_INTERVAL_SECONDS": "0",
        }


@pytest.fixture(scope="session")
def settings(server_environment):
    return Settings(**{name.lower(): value for name, value in server_environment.items()})


@pytest.fixture(scope="session")
def shared_app(settings):
    collaborators = Collaborators(RecordingMailer(), create_ai_service(settings), AddressPolicy())
    app = create_app(settings, collaborators)
    app.test_client_class = IsolatedClient
    with app.app_context():
        Base.metadata.create_all(db.engine)
    return app


@pytest.fixture
def app(shared_app):
    """Runs the test in an application context, then deletes its rows and Redis keys."""
    with shared_app.app_context():
        shared_app.extensions["celery"].set_current()
        shared_app.extensions["celery"].set_default()
        yield shared_app
        db.session.rollback()
        for table in reversed(Base.metadata.sorted_tables):
            db.session.execute(table.delete())
        db.session.commit()
        for key in get_redis_client().scan_iter(build_redis_key("*"), count=1000):
            get_redis_client().delete(key)


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def override_settings(app, monkeypatch):
    def set_values(**values):
        for name, value in values.items():
            monkeypatch.setattr(app.extensions["settings"], name, value)

    return set_values


@pytest.fixture
def override_collaborators(app, monkeypatch):
    def set_values(**values):
        collaborators = dataclasses.replace(app.extensions["collaborators"], **values)
        monkeypatch.setitem(app.extensions, "collaborators", collaborators)

    return set_values


@pytest.fixture
def mailer(override_collaborators):
    mailer = RecordingMailer()
    override_collaborators(mailer=mailer)
    return mailer
