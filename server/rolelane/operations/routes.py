from http import HTTPStatus

from marshmallow import fields
from redis import RedisError
from sqlalchemy import select

from rolelane.blueprint import Blueprint
from rolelane.database import db
from rolelane.errors import ApiError
from rolelane.redis_client import get_redis_client
from rolelane.schemas import ResponseSchema

public_blueprint = Blueprint("operations", __name__, public=True)


class HealthSchema(ResponseSchema):
    status = fields.String()


@public_blueprint.get("/health")
@public_blueprint.response(HTTPStatus.OK, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 while the process serves requests."""
    return {"status": "ok"}


@public_blueprint.get("/ready")
@public_blueprint.response(HTTPStatus.OK, HealthSchema)
def get_readiness() -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis respond, otherwise 503."""
    db.session.execute(select(1))
    try:
        get_redis_client().ping()
    except RedisError as error:
        message = "The Redis server at REDIS_URL does not respond."
        raise ApiError(HTTPStatus.SERVICE_UNAVAILABLE, "unavailable", message) from error
    return {"status": "ok"}
