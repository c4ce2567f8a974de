"""Creates and drops the database in DATABASE_URL: `python -m dev.server.databases create|drop`."""

import click
import psycopg
from psycopg import sql
from redis import RedisError
from sqlalchemy import make_url

from dev.server.settings import load_dev_settings
from rolelane.config import Settings
from rolelane.redis_client import create_redis_client

CONNECT_TIMEOUT_SECONDS = 5


def execute_on_server(settings: Settings, statement: sql.SQL) -> None:
    """Run `statement`, whose placeholder is the database name, on the maintenance database."""
    url = settings.sqlalchemy_url
    server_url = url.set(drivername="postgresql", database="postgres")
    with psycopg.connect(
        server_url.render_as_string(hide_password=False),
        autocommit=True,
        connect_timeout=CONNECT_TIMEOUT_SECONDS,
    ) as connection:
        connection.execute(statement.format(sql.Identifier(str(url.database))))


def can_connect(settings: Settings) -> bool:
    url = settings.sqlalchemy_url.set(drivername="postgresql").render_as_string(hide_password=False)
    try:
        psycopg.connect(url, connect_timeout=CONNECT_TIMEOUT_SECONDS).close()
    except psycopg.OperationalError:
        return False
    return True


@click.group()
def commands() -> None:
    pass


@commands.command("create")
def create_database() -> None:
    """Check that Redis and PostgreSQL respond, and create the database if it is missing."""
    settings = load_dev_settings()
    try:
        create_redis_client(settings).ping()
    except RedisError as error:
        url = make_url(settings.redis_url)
        message = f"Redis does not respond at {url}. Start it or set REDIS_URL."
        raise click.ClickException(message) from error
    if can_connect(settings):
        return
    try:
        execute_on_server(
            settings, sql.SQL("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0")
        )
    except psycopg.Error as error:
        cause = str(error).splitlines()[0]
        message = f"PostgreSQL is not usable ({cause}). Start it or set DATABASE_URL."
        raise click.ClickException(message) from error


@commands.command("drop")
def drop_database() -> None:
    """Drop the database and delete the Redis keys under REDIS_KEY_PREFIX."""
    settings = load_dev_settings()
    execute_on_server(settings, sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)"))
    redis_client = create_redis_client(settings)
    for key in redis_client.scan_iter(f"{settings.redis_key_prefix}*"):
        redis_client.delete(key)


if __name__ == "__main__":
    commands()
