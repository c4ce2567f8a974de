import subprocess
import sys

import pytest


@pytest.mark.parametrize(
    ("name", "value"),
    [
        ("JWT_SECRET_KEY", ""),
        ("ENCRYPTION_KEYS", "not-a-fernet-key"),
        ("DATABASE_URL", "sqlite://"),
    ],
)
def test_release_entry_point_names_an_invalid_variable_in_one_line(server_environment, name, value):
    result = subprocess.run(
        [sys.executable, "-m", "rolelane.wsgi"],
        env={**server_environment, name: value},
        capture_output=True,
        text=True,
    )

    [line] = result.stderr.splitlines()
    assert line.startswith(f"Invalid configuration. {name}: ")
