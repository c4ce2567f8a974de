import subprocess
import sys

from tests.support.databases import create_temporary_database


def run_database_command(name, environment):
    command = [sys.executable, "-m", "flask", "--app", "rolelane.wsgi", "db", name]
    return subprocess.run(command, env=environment, capture_output=True, text=True)


def test_migrations_produce_the_schema_of_the_models(server_environment):
    with create_temporary_database() as database_url:
        environment = {**server_environment, "DATABASE_URL": database_url}
        run_database_command("upgrade", environment)

        result = run_database_command("check", environment)

    assert result.returncode == 0, result.stdout + result.stderr
