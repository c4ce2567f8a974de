"""The Redis connection for keys that Celery, Socket.IO and the rate limiter do not manage."""

from typing import cast

from flask import current_app
from redis import Redis

from rolelane.config import Settings, get_settings

REDIS_TIMEOUT_SECONDS = 2


def create_redis_client(settings: Settings) -> Redis:
    return Redis.from_url(
        settings.redis_url,
        decode_responses=True,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
    )


def get_redis_client() -> Redis:
    return cast(Redis, current_app.extensions["redis"])


def build_redis_key(name: str) -> str:
    return get_settings().redis_key_prefix + name
