import pytest

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.database import get_current_time
from rolelane.matches.batch_candidates import BatchCriteria, find_batch_candidates
from tests.support.jobs import create_job

DESIGNER = Applicant(
    city="Oakland", country="US", skills=("Figma",), work_items=(WorkEntry("Product Designer"),)
)
CRITERIA = {
    "levels": ["mid"],
    "locations": ["Oakland, CA"],
    "remote": "yes",
    "roles": ["Product designer"],
}


def create_mid_level_job(**overrides):
    return create_job(**{"level": "mid", **overrides})


def find_candidates(user, applicant=DESIGNER, limit=10, **overrides):
    return find_batch_candidates(user.id, applicant, BatchCriteria(**CRITERIA | overrides), limit)


def find_jobs(user, **arguments):
    return [candidate.job for candidate in find_candidates(user, **arguments).items]


def test_job_within_the_preferences_is_selected(user):
    job = create_mid_level_job()

    (candidate,) = find_candidates(user).items

    assert (candidate.job, candidate.selected, candidate.note) == (job, True, None)


@pytest.mark.parametrize(
    "overrides",
    [
        {"title": "UX Designer"},
        {"title": "Product Manager, Designer Tools"},
        {"level": "senior"},
        {"location": "Austin, TX"},
        {"location": "Remote, Canada only"},
        {"closed_at": get_current_time()},
    ],
)
def test_job_outside_the_preferences_is_left_out(user, overrides):
    create_mid_level_job(**overrides)

    assert find_jobs(user) == []


@pytest.mark.parametrize(
    ("overrides", "note"),
    [
        ({"level": ""}, "Level not stated"),
        ({"location": ""}, "Location not stated"),
        ({"location": "Remote"}, "Doesn't say which countries it hires in"),
        ({"location": "Remote in Ohio"}, "Remote, but may require living in another region"),
    ],
)
def test_job_with_an_underivable_fact_starts_unticked(user, overrides, note):
    create_mid_level_job(**overrides)

    (candidate,) = find_candidates(user).items

    assert (candidate.selected, candidate.note) == (False, note)


def test_job_whose_role_is_only_inferred_starts_unticked(user):
    create_mid_level_job(title="Warehouse Security Liaison")

    (candidate,) = find_candidates(user, roles=["Warehouse associate"]).items

    assert not candidate.selected


@pytest.mark.parametrize(
    ("preference", "expected"), [("yes", {True, False}), ("no", {False}), ("only", {True})]
)
def test_remote_preference(user, preference, expected):
    create_mid_level_job(company="Office")
    create_mid_level_job(company="Home", location="Remote, US only")

    assert {job.remote for job in find_jobs(user, remote=preference)} == expected


def test_us_only_job_is_not_remote_for_an_applicant_in_germany(user):
    create_mid_level_job(location="Remote, US only")
    applicant = Applicant(city="Berlin", country="Germany")

    assert find_jobs(user, applicant=applicant, locations=[], remote="only") == []


def test_role_includes_its_narrower_roles(user):
    job = create_mid_level_job(title="Backend Developer")

    assert find_jobs(user, roles=["Software engineer"]) == [job]


def test_role_outside_the_vocabulary_needs_its_words_in_the_title(user):
    job = create_mid_level_job(title="Hotel Sommelier")
    create_mid_level_job(title="Server", description="Assist the sommelier.")

    assert find_jobs(user, roles=["Sommelier"]) == [job]


@pytest.mark.parametrize("roles", [[], ["???"]])
def test_without_a_role_nothing_matches(user, roles):
    create_mid_level_job()

    assert find_jobs(user, roles=roles) == []


@pytest.mark.parametrize("name", ["halden freight, inc.", "Halden", "Halden Freight Europe"])
def test_excluded_company_is_left_out(user, name):
    create_mid_level_job(company="Halden Freight")
    other_job = create_mid_level_job(company="Haldenberg")

    assert find_jobs(user, excluded_companies=[name]) == [other_job]


def test_only_the_copy_in_the_preferred_city_is_taken(user):
    job = create_mid_level_job(title="Product Designer - Oakland", location="Oakland, CA")
    create_mid_level_job(title="Product Designer - Berkeley", location="Berkeley, CA")
    create_mid_level_job(title="Product Designer (Remote)", location="United States")

    assert find_jobs(user) == [job]


def test_copy_of_an_unticked_job_is_left_out(user):
    job = create_mid_level_job()
    create_mid_level_job(location="Berkeley, CA")

    assert find_jobs(user, excluded_job_ids=[job.id]) == []


def test_job_of_a_removed_application_is_left_out(client, user):
    application = client.post("/applications", json={"jobId": str(create_mid_level_job().id)}).json
    client.delete(f"/applications/{application['id']}")

    assert find_jobs(user) == []


def test_limit_keeps_the_best_fit_and_the_total_counts_all(user):
    best_job = create_mid_level_job(company="Shared", description="Figma")
    create_mid_level_job(company="Other", description="Photoshop")

    candidates = find_candidates(user, limit=1)

    assert [candidate.job for candidate in candidates.items] == [best_job]
    assert candidates.total_count == 2
