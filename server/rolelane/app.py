"""The application factory."""

from pathlib import Path

from flask import Flask, Response
from flask_cors import CORS
from flask_migrate import Migrate
from werkzeug.middleware.proxy_fix import ProxyFix

from rolelane.api import register_api
from rolelane.auth.tokens import configure_jwt
from rolelane.billing.commands import billing_commands
from rolelane.collaborators import Collaborators
from rolelane.config import Settings
from rolelane.database import db
from rolelane.encryption import create_cipher
from rolelane.errors import register_error_handlers
from rolelane.jobs.commands import jobs_commands
from rolelane.logs import register_request_logging
from rolelane.operations.key_rotation import key_commands
from rolelane.rate_limits import limiter
from rolelane.realtime import configure_socketio
from rolelane.redis_client import REDIS_TIMEOUT_SECONDS, create_redis_client
from rolelane.task_queue import configure_celery

MAX_REQUEST_BYTES = 6 * 1024 * 1024
DATABASE_CONNECT_TIMEOUT_SECONDS = 5
MIGRATIONS_DIRECTORY = Path(__file__).parent.parent / "migrations"


def create_app(settings: Settings, collaborators: Collaborators) -> Flask:
    app = Flask("rolelane", static_folder=None)
    app.config.update(
        MAX_CONTENT_LENGTH=MAX_REQUEST_BYTES,
        SQLALCHEMY_DATABASE_URI=settings.sqlalchemy_url,
        SQLALCHEMY_ENGINE_OPTIONS={
            "pool_pre_ping": True,
            "hide_parameters": True,
            "connect_args": {
                "connect_timeout": DATABASE_CONNECT_TIMEOUT_SECONDS,
                "options": "-c timezone=UTC",
            },
        },
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "key_prefix": f"{settings.redis_key_prefix}limits",
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    app.extensions.update(
        settings=settings,
        collaborators=collaborators,
        cipher=create_cipher(settings),
        redis=create_redis_client(settings),
    )
    app.wsgi_app = ProxyFix(app.wsgi_app, x_for=settings.trusted_proxy_count, x_proto=0)  # type: ignore[method-assign]

    register_request_logging(app)
    app.after_request(_add_privacy_headers)
    db.init_app(app)
    Migrate(app, db, directory=str(MIGRATIONS_DIRECTORY))
    CORS(app, origins=settings.cors_origins, max_age=3600)
    limiter.init_app(app)
    configure_jwt(app, settings)
    configure_celery(app, settings)
    configure_socketio(app, settings)
    register_api(app)
    register_error_handlers(app)
    for commands in (jobs_commands, billing_commands, key_commands):
        app.cli.add_command(commands)
    return app


def _add_privacy_headers(response: Response) -> Response:
    # A phone's HTTP cache would otherwise keep responses on disk after sign-out.
    response.headers["Cache-Control"] = "no-store"
    response.headers["X-Content-Type-Options"] = "nosniff"
    return response
