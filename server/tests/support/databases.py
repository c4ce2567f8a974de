"""Temporary PostgreSQL databases on the server in DATABASE_URL."""

import os
import uuid
from contextlib import contextmanager

import psycopg
from psycopg import sql
from sqlalchemy import make_url

SERVER_URL = make_url(os.environ.get("DATABASE_URL", "postgresql:///postgres"))


def build_database_url(name):
    url = SERVER_URL.set(drivername="postgresql", database=name)
    return url.render_as_string(hide_password=False)


def execute_on_server(statement, database_name):
    with psycopg.connect(build_database_url("postgres"), autocommit=True) as connection:
        connection.execute(sql.SQL(statement).format(sql.Identifier(database_name)))


@contextmanager
def create_temporary_database():
    name = f"rolelane_test_{uuid.uuid4().hex[:12]}"
    execute_on_server("CREATE DATABASE {} ENCODING 'UTF8' TEMPLATE template0", name)
    execute_on_server("ALTER DATABASE {} SET synchronous_commit = off", name)
    try:
        yield build_database_url(name)
    finally:
        execute_on_server("DROP DATABASE {} WITH (FORCE)", name)
