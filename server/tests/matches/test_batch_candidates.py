from dataclasses import replace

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


def find_selected_titles(user, **arguments):
    return [item.job.title for item in find_candidates(user, **arguments).items if item.selected]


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
        ({"location": "Ohio", "remote": True}, "Remote, but may require living in another region"),
    ],
)
def test_job_with_an_underivable_fact_starts_unticked(user, overrides, note):
    create_mid_level_job(**overrides)

    (candidate,) = find_candidates(user).items

    assert (candidate.selected, candidate.note) == (False, note)


@pytest.mark.parametrize(
    ("role", "title"),
    [
        ("Warehouse associate", "Warehouse Security Liaison"),
        ("Product manager", "Product Launch Manager"),
        ("Data scientist", "Data Science Instructor"),
        ("Owner", "Product Owner"),
        ("Manager", "Aquarium Manager"),
        ("Oncology nurse", "School Nurse"),
        ("Software engineer", "COBOL Programmer"),
    ],
)
def test_job_whose_role_is_uncertain_starts_unticked(user, role, title):
    create_mid_level_job(title=title, description="Refers patients to oncology.")

    (candidate,) = find_candidates(user, roles=[role]).items

    assert not candidate.selected


def test_specialty_that_a_preferred_role_names_starts_ticked(user):
    create_mid_level_job(title="Java Developer")

    assert find_selected_titles(user, roles=["Java developer"]) == ["Java Developer"]


@pytest.mark.parametrize(
    ("role", "title"),
    [
        ("Registered nurse", "Learning Disabilities Nurse"),
        ("Registered nurse", "Ward Nurse (RMN)"),
        ("Teacher", "Music Teacher"),
        ("Accountant", "Tax Accountant"),
        ("Truck driver", "Hazmat Truck Driver"),
    ],
)
def test_branch_that_the_applicant_lacks_starts_unticked(user, role, title):
    create_mid_level_job(title=title)
    applicant = replace(DESIGNER, work_items=(WorkEntry(role),))

    (candidate,) = find_candidates(user, applicant=applicant, roles=[role]).items

    assert candidate.note == "Needs a specialty that isn't in your profile"


def test_resume_must_show_every_branch_of_a_ticked_title(user):
    create_mid_level_job(title="Critical Care Nurse")
    create_mid_level_job(title="Pediatric Critical Care Nurse")
    applicant = replace(DESIGNER, resume_text="Three years in an adult ICU")

    titles = find_selected_titles(user, applicant=applicant, roles=["Registered nurse"])

    assert titles == ["Critical Care Nurse"]


def test_branch_that_a_preferred_role_names_starts_ticked(user):
    create_mid_level_job(title="Oncology Nurse")

    assert find_selected_titles(user, roles=["Oncology nurse"]) == ["Oncology Nurse"]


def test_branch_of_another_occupation_does_not_untick(user):
    create_mid_level_job(title="Product Designer, Tax")

    assert find_selected_titles(user) == ["Product Designer, Tax"]


def test_role_of_one_word_ticks_only_the_applicants_line_of_work(user):
    create_mid_level_job(title="Product Designer")
    create_mid_level_job(title="Interior Designer")

    assert find_selected_titles(user, roles=["Designer"]) == ["Product Designer"]


def test_without_preferred_levels_a_distant_level_starts_unticked(user):
    create_job(title="Junior Product Designer")
    create_job(title="Principal Product Designer")

    assert find_selected_titles(user, levels=[]) == ["Junior Product Designer"]


def test_without_any_location_nothing_starts_ticked(user):
    create_mid_level_job()

    assert find_selected_titles(user, applicant=Applicant(), locations=[]) == []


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
