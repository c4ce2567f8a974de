import pytest

from rolelane.ai.applicant import Applicant
from rolelane.database import get_current_time
from tests.matches.batch_helpers import (
    create_mid_level_job,
    find_candidates,
    find_jobs,
)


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


def test_ambiguous_city_is_the_one_in_the_applicants_region(user):
    job = create_mid_level_job(company="East", location="Portland, ME")
    create_mid_level_job(company="West", location="Portland, OR")
    applicant = Applicant(city="Bangor", region="Maine", country="US")

    assert find_jobs(user, applicant=applicant, locations=["Portland"]) == [job]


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


@pytest.mark.parametrize(
    "name",
    ["halden freight, inc.", "Halden", "Halden Freight Europe", "HaldenFreight", "halden.com"],
)
def test_excluded_company_is_left_out(user, name):
    create_mid_level_job(company="Halden Freight")
    other_job = create_mid_level_job(company="Haldenberg")

    assert find_jobs(user, excluded_companies=[name]) == [other_job]


def test_brand_of_an_excluded_company_is_left_out(user):
    create_mid_level_job(company="Parcels by Halden")

    assert find_jobs(user, excluded_companies=["Halden"]) == []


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
