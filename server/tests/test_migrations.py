import subprocess
import sys

import psycopg
from psycopg.rows import dict_row

from tests.support.databases import create_temporary_database

INSERT_FIRST_RELEASE_JOB = """
    INSERT INTO jobs (
        id, source_id, title, company, location, remote, level, apply_url, posting_key, posted_at,
        missing_from_feed, company_key, title_key, roles, skills, countries, place_keys,
        title_vector, search_vector, description
    ) VALUES (
        gen_random_uuid(), '1', 'Cook', 'Crumb', 'Austin, TX', false, 'mid',
        'https://example.com/1', 'example.com/1', now(), false, 'crumb', 'cook', '{Cook}',
        '{baking}', '{US}', '{US//}', 'cook', 'cook bread', 'Bakes bread.'
    ) RETURNING *
"""


def run_database_command(name, environment, *arguments):
    command = [sys.executable, "-m", "flask", "--app", "rolelane.wsgi", "db", name, *arguments]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_migrations_produce_the_schema_of_the_models(server_environment):
    with create_temporary_database() as database_url:
        environment = {**server_environment, "DATABASE_URL": database_url}
        run_database_command("upgrade", environment)

        result = run_database_command("check", environment)

    assert result.returncode == 0, result.stdout + result.stderr


def test_job_of_the_first_release_survives_the_upgrade(server_environment):
    with create_temporary_database() as database_url:
        environment = {**server_environment, "DATABASE_URL": database_url}
        run_database_command("upgrade", environment, "0001")
        with psycopg.connect(database_url, autocommit=True, row_factory=dict_row) as connection:
            stored_job = connection.execute(INSERT_FIRST_RELEASE_JOB).fetchone()

            run_database_command("upgrade", environment)

            job = connection.execute("SELECT * FROM jobs").fetchone()

    assert job == {**stored_job, "required_credentials": [], "industry": None, "branch": None}
