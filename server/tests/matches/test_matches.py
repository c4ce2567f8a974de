import pytest

from tests.matches.run_helpers import FOUR_YEAR_WORK_ITEM, find_matches, find_values, save_work
from tests.support.jobs import create_job
from tests.support.users import save_profile


@pytest.fixture(autouse=True)
def designer_profile(client):
    """A mid-level product designer in Oakland."""
    save_profile(client, workItems=[FOUR_YEAR_WORK_ITEM])


def test_own_role_outranks_a_related_one_and_unrelated_roles_are_left_out(client):
    for title in ("Product Designer", "UX Designer", "Accountant"):
        create_job(title=title)

    assert find_values(client, "title") == ["Product Designer", "UX Designer"]


@pytest.mark.parametrize("location", ["Berlin, Germany", "Remote, Canada only"])
def test_job_in_another_country_is_left_out(client, location):
    create_job(location=location)

    assert find_matches(client) == []


def test_distant_jobs_follow_the_nearby_ones_nearest_first(client):
    locations = ["San Francisco, CA", "Reno, NV", "Los Angeles, CA", "Boston, MA"]
    for location in locations:
        create_job(location=location, company=location)

    assert find_values(client, "location") == locations


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        ("Boston, MA", "Outside your area. "),
        ("United States", "City not stated. "),
        ("Pescadero, CA", "Elsewhere in California. "),
    ],
)
def test_reason_says_that_a_job_is_not_known_to_be_near(client, location, expected):
    create_job(location=location)

    assert find_matches(client)[0]["reason"].startswith(expected)


def test_distant_job_of_a_related_role_does_not_pad_a_run(client):
    create_job()
    create_job(title="UX Researcher", location="Boston, MA")

    assert find_values(client, "title") == ["Product Designer"]


@pytest.mark.parametrize("title", ["Warehouse Associate", "Line Cook", "Store Manager"])
def test_distant_job_does_not_pad_a_run_for_local_work(client, title):
    save_work(client, title)
    create_job(title=title, company="Near")
    create_job(title=title, company="Far", location="Los Angeles, CA")

    assert find_values(client, "company") == ["Near"]


def test_run_without_a_good_match_has_the_three_nearest_jobs(client):
    save_work(client, "Line Cook")
    locations = ["Reno, NV", "Los Angeles, CA", "Denver, CO", "Boston, MA"]
    for location in locations:
        create_job(title="Line Cook", location=location, company=location)

    assert find_values(client, "location") == locations[:3]


@pytest.mark.parametrize(
    ("title", "description"),
    [
        ("Retail Sales & Marketing Supervisor", "SEO"),
        ("Marketing Mailroom Lead", "SEO"),
        ("Marketing Manager, Proposals", "Logistics, negotiation, budgeting and payroll"),
    ],
)
def test_other_work_under_a_similar_title_is_left_out(client, title, description):
    save_work(client, "Marketing Manager", "SEO, HubSpot and Google Ads for online store sales")
    create_job(title=title, description=description, level="mid")

    assert find_matches(client) == []


def test_other_specialty_is_offered_only_if_it_is_open_to_newcomers(client):
    save_work(client, "Registered Nurse")
    create_job(title="Oncology Nurse", description="We train you.")
    create_job(title="Dialysis Nurse", description="3+ years of experience")

    assert find_values(client, "title") == ["Oncology Nurse"]


@pytest.mark.parametrize(
    ("description", "location"),
    [("Freight, trucking, logistics. 4+ years of experience", "Oakland"), ("Sell.", "Boston, MA")],
)
def test_seller_is_not_offered_an_expert_or_distant_job_outside_their_market(
    client, description, location
):
    save_work(client, "Account Executive", "Sold SaaS software")
    create_job(title="Account Executive", company="Code", description="SaaS, software and cloud")
    create_job(
        title="Account Executive", company="Alder", description=description, location=location
    )

    assert find_values(client, "company") == ["Code"]


def test_remote_job_of_unknown_scope_does_not_pad_a_run_outside_the_us(client):
    save_profile(client, city="Leeds", region="", country="GB", workAuth=[])
    create_job(company="Known", location="Remote, UK")
    create_job(company="Unknown", location="Remote")

    assert find_values(client, "company") == ["Known"]


def test_lower_level_job_is_left_out_for_an_applicant_with_over_twice_its_years(client):
    work_item = {**FOUR_YEAR_WORK_ITEM, "title": "Senior Product Designer", "start": "2017-01"}
    save_profile(client, workItems=[work_item])
    create_job(company="Four", description="4+ years of experience")
    create_job(company="Two", description="2+ years of experience")

    assert find_values(client, "company") == ["Four"]


def test_own_title_does_not_match_another_occupation_by_its_words(client):
    degree = {"school": "Alder College", "degree": "BS", "field": "Mechanical Engineering"}
    work_item = {**FOUR_YEAR_WORK_ITEM, "title": "Design Engineer", "summary": "Electrical boxes"}
    save_profile(client, workItems=[work_item], education=[degree])
    for title in ("Design Engineer", "Electrical Design Engineer"):
        create_job(title=title)

    assert find_values(client, "title") == ["Design Engineer"]


def test_ios_developer_is_not_offered_a_general_job_of_unknown_technologies(client):
    save_work(client, "iOS Developer", "Built apps in Swift")
    create_job(title="Mobile Engineer", description="We use Swift.")
    create_job(title="Software Engineer", description="Write code.")

    assert find_values(client, "title") == ["Mobile Engineer"]


def test_related_role_needs_its_usual_title(client):
    save_work(client, "Account Executive")
    for title in ("Account Manager", "Renewal Manager"):
        create_job(title=title)

    assert find_values(client, "title") == ["Account Manager"]


def test_reason_does_not_claim_the_license_of_another_state(client):
    save_work(client, "Registered Nurse")
    for location in ("Oakland, CA", "Reno, NV"):
        create_job(title="Registered Nurse", location=location, company=location, description="")

    assert ["license" in match["reason"] for match in find_matches(client)] == [True, False]


def test_without_a_country_only_remote_jobs_are_offered(client):
    save_profile(client, city="", region="", country="", workAuth=[])
    create_job(company="Office")
    create_job(company="Home", location="Remote")

    assert find_values(client, "company") == ["Home"]


@pytest.mark.parametrize(
    ("own_title", "other_title"),
    [("Python Developer", "Java Developer"), ("Math Teacher", "French Teacher")],
)
def test_another_specialty_of_the_role_is_left_out(client, own_title, other_title):
    save_work(client, own_title)
    create_job(title=own_title)
    create_job(title=other_title)

    assert find_values(client, "title") == [own_title]


def test_new_graduate_is_offered_a_distant_junior_job_rather_than_a_mid_level_one(client):
    degree = {"school": "Alder College", "degree": "BA", "field": "Marketing"}
    save_profile(client, workItems=[], education=[degree])
    create_job(title="Junior Marketing Specialist", location="Boston, MA")
    create_job(title="Marketing Specialist II", location="Remote, US")

    assert find_values(client, "level") == ["junior"]


def test_own_level_outranks_the_next_one_and_distant_levels_are_left_out(client):
    for level in ("mid", "senior", "executive", "intern"):
        create_job(level=level, company=level)

    assert find_values(client, "level") == ["mid", "senior"]


@pytest.mark.parametrize(
    "description", ["Active Secret clearance required", "Fluent Japanese", "8+ years of experience"]
)
def test_job_that_the_applicant_cannot_hold_is_left_out(client, description):
    create_job(description=description)

    assert find_matches(client) == []


def test_job_with_an_unshown_qualifier_ranks_lower(client):
    create_job(title="Product Designer", description="Photoshop")
    create_job(title="Product Designer, Robotics", description="Figma and prototyping")

    assert find_values(client, "title") == ["Product Designer", "Product Designer, Robotics"]


def test_related_role_with_an_unshown_specialty_is_left_out(client):
    create_job(title="UX Researcher, Robotics")

    assert find_matches(client) == []


def test_job_with_two_doubtful_gaps_is_left_out(client):
    create_job(title="Product Designer, Robotics", description="6+ years of experience")

    assert find_matches(client) == []


def test_project_manager_is_matched_only_within_their_industry(client):
    save_work(client, "Project Manager", "Ran cloud migrations with Agile teams")
    create_job(title="Project Manager", company="Code", description="Software, Scrum and Jira")
    create_job(title="Project Manager", company="Site", description="Subcontractors, RFIs, bids")

    assert find_values(client, "company") == ["Code"]


def test_shared_skills_outrank_a_newer_job(client):
    create_job(company="Shared", description="Figma and prototyping")
    create_job(company="Other", description="Photoshop")

    assert find_values(client, "company") == ["Shared", "Other"]


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        (
            "Figma, Photoshop and design systems",
            "Asks for Figma and design systems, both in your role at Fieldstone",
        ),
        ("Photoshop and prototyping", "Asks for prototyping, one of your skills"),
        ("3+ years of experience", "Wants 3+ years of experience; you have 4"),
        (
            "5+ years of experience",
            "Matches your work as Product Designer at Fieldstone, in the Oakland area",
        ),
    ],
)
def test_reason_states_only_what_the_job_and_profile_share(client, description, expected):
    create_job(description=description)

    assert find_matches(client)[0]["reason"] == expected


def test_reason_does_not_claim_a_credential_that_is_only_mentioned(client):
    save_profile(client, workItems=[FOUR_YEAR_WORK_ITEM], skills=["PMP (in progress)"])
    create_job(description="A PMP is a plus.")

    assert "PMP" not in find_matches(client)[0]["reason"]


def test_title_outside_the_vocabulary_matches_by_its_words(client):
    save_work(client, "Sommelier")
    create_job(title="Restaurant Sommelier")
    create_job(title="Product Designer")

    assert find_values(client, "title") == ["Restaurant Sommelier"]
