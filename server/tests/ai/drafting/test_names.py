from dataclasses import replace

import pytest

from tests.support.drafting import (
    JOB,
    build_job,
    request_draft,
)


def test_bare_rank_with_a_seniority_does_not_name_the_role():
    job = replace(build_job(), title="Software Platforms, Sr Manager")

    assert "for this role at Halden Freight" in request_draft("Cover letter", job=job).text


@pytest.mark.parametrize(
    ("company", "expected_name"),
    [("HALDEN FREIGHT LLC", "Halden Freight"), ("HDFC BANK", "HDFC Bank"), ("NASA", "NASA")],
)
def test_name_in_upper_case_keeps_only_its_acronyms(company, expected_name):
    draft = request_draft("Cover letter", job=replace(JOB, company=company))

    assert f"role at {expected_name}." in draft.text


def test_tagline_is_left_out_of_the_employers_name():
    draft = request_draft("Cover letter", job=replace(JOB, company="Halden - Rail and Road"))

    assert "role at Halden." in draft.text


def test_undisclosed_employer_is_not_named():
    draft = request_draft("Why us?", job=replace(JOB, company="Confidential"))

    assert "Confidential" not in draft.text
