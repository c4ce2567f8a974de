"""Sends valid and invalid requests that Schemathesis generates from openapi.json."""

from pathlib import Path

import pytest
import schemathesis
from hypothesis import given, settings
from schemathesis import GenerationMode

SCHEMA = schemathesis.openapi.from_path(Path(__file__).parents[1] / "openapi.json")
OPERATIONS = [result.ok() for result in SCHEMA.get_all_operations()]


@pytest.mark.parametrize("operation", OPERATIONS, ids=lambda operation: operation.label)
def test_no_request_causes_a_server_error(operation, applicant_client, server_url, request):
    has_path_parameter = "{" in operation.path
    record_ids = request.getfixturevalue("populated_account") if has_path_parameter else {}
    headers = {"Authorization": applicant_client.environ_base["HTTP_AUTHORIZATION"]}

    @settings(max_examples=20)
    @given(operation.as_strategy() | operation.as_strategy(GenerationMode.NEGATIVE))
    def check_response(case):
        case.path_parameters = {name: record_ids[name] for name in case.path_parameters}
        assert case.call(base_url=server_url, headers=headers, timeout=120).status_code < 500

    check_response()
