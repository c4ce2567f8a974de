import pytest

from rolelane.database import db
from rolelane.jobs.service import close_job
from rolelane.matches.service import was_found_by_ai
from tests.matches.run_helpers import FOUR_YEAR_WORK_ITEM, find_matches, find_values
from tests.support.ai import FIXED_MATCH_REASON
from tests.support.jobs import create_job
from tests.support.users import save_profile


@pytest.fixture(autouse=True)
def designer_profile(client):
    """A mid-level product designer in Oakland."""
    save_profile(client, workItems=[FOUR_YEAR_WORK_ITEM])


def test_second_run_shares_no_job_with_the_first(client):
    for index in range(12):
        create_job(company=f"Studio {index}")

    first_ids, second_ids = find_values(client, "id"), find_values(client, "id")

    assert (len(first_ids), len(second_ids)) == (10, 2)
    assert set(first_ids).isdisjoint(second_ids)


@pytest.mark.parametrize(("later_run_count", "expected"), [(4, []), (5, ["First"])])
def test_job_is_excluded_for_five_runs(client, later_run_count, expected):
    for company in ["First", *(f"Studio {index}" for index in range(later_run_count))]:
        create_job(company=company)
        find_matches(client)

    assert find_values(client, "company") == expected


def test_empty_run_has_a_message(client):
    response = client.post("/matches", json={})

    assert response.json["message"] == "No new matches; update your profile"


def test_excluded_job_is_left_out(client):
    job = create_job()

    assert find_matches(client, excludedJobIds=[str(job.id)]) == []


def test_applied_job_and_its_copy_are_left_out(client):
    job = create_job()
    create_job(location="Berkeley, CA")
    client.post("/applications", json={"jobId": str(job.id)})

    assert find_matches(client) == []


def test_current_employer_is_left_out(client):
    save_profile(client)
    create_job(company="Northwind Labs, Inc.")

    assert find_matches(client) == []


def test_reasons_come_from_the_ai_service(client, fake_ai_service):
    create_job()

    assert find_matches(client)[0]["reason"] == FIXED_MATCH_REASON


def test_match_counts_as_found_by_ai(client, user):
    job = create_job()

    find_matches(client)

    assert was_found_by_ai(user.id, job.id)


def test_latest_matches_repeat_the_last_run(client):
    create_job()
    matches = find_matches(client)

    assert client.get("/matches/latest").json["items"] == matches


def test_latest_matches_omit_a_job_that_has_closed(client):
    job = create_job()
    find_matches(client)

    close_job(job)
    db.session.commit()

    assert client.get("/matches/latest").json["items"] == []


def test_another_user_cannot_see_the_matches(client, other_client):
    create_job()
    find_matches(client)

    assert other_client.get("/matches/latest").json["items"] == []


@pytest.mark.parametrize(
    ("title", "expected"),
    [("UX Designer", "Asks for Figma, part of your role at Fieldstone"), ("Accountant", None)],
)
def test_job_detail_has_a_reason_only_if_the_job_fits(client, title, expected):
    job = create_job(title=title, description="We use Figma.")

    assert client.get(f"/jobs/{job.id}").json["fitReason"] == expected
