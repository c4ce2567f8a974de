"""Registers the routes of every feature and describes them in OpenAPI."""

import flask_smorest
from flask import Flask

from rolelane.account import routes as account
from rolelane.answers import routes as answers
from rolelane.applications import routes as applications
from rolelane.auth import routes as auth
from rolelane.autofill import routes as autofill
from rolelane.batches import routes as batches
from rolelane.billing import routes as billing
from rolelane.drafts import routes as drafts
from rolelane.fill_sessions import routes as fill_sessions
from rolelane.jobs import routes as jobs
from rolelane.matches import routes as matches
from rolelane.open_questions import routes as open_questions
from rolelane.operations import routes as operations
from rolelane.profiles import routes as profiles
from rolelane.resumes import routes as resumes
from rolelane.schemas import ErrorSchema

BLUEPRINTS = (
    auth.public_blueprint,
    auth.blueprint,
    account.blueprint,
    profiles.blueprint,
    resumes.blueprint,
    answers.blueprint,
    jobs.blueprint,
    matches.blueprint,
    autofill.blueprint,
    drafts.blueprint,
    applications.blueprint,
    open_questions.blueprint,
    fill_sessions.blueprint,
    batches.blueprint,
    billing.blueprint,
    billing.public_blueprint,
    operations.public_blueprint,
)


class Api(flask_smorest.Api):
    ERROR_SCHEMA = ErrorSchema  # type: ignore[assignment]


def register_api(app: Flask) -> None:
    app.config.update(API_TITLE="Rolelane API", API_VERSION="1", OPENAPI_VERSION="3.1.0")
    api = Api(app)
    api.spec.components.security_scheme("bearerToken", {"type": "http", "scheme": "bearer"})
    for blueprint in BLUEPRINTS:
        api.register_blueprint(blueprint)
