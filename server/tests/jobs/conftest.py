import pytest


@pytest.fixture
def import_feed(app, tmp_path):
    """Writes a feed file and runs `flask jobs import` on it."""

    def run_import(file_name, content, *options):
        path = tmp_path / file_name
        path.write_bytes(content if isinstance(content, bytes) else content.encode())
        arguments = ["jobs", "import", str(path), *options]
        return app.test_cli_runner().invoke(args=arguments, catch_exceptions=False)

    return run_import


@pytest.fixture
def list_jobs(client):
    return lambda: client.get("/jobs").json["items"]
