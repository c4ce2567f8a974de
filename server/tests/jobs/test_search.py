from datetime import timedelta

import pytest

from rolelane.database import get_current_time
from rolelane.jobs import listings, ranked_pages
from tests.support.jobs import create_job
from tests.support.users import save_profile


def search_values(client, name, **parameters):
    response = client.get("/jobs", query_string=parameters)
    assert response.status_code == 200, response.json
    return [job[name] for job in response.json["items"]]


def search_titles(client, **parameters):
    return search_values(client, "title", **parameters)


def create_jobs(*titles):
    """The last title is the newest job."""
    for title in titles:
        create_job(title=title, description="")


def test_without_keywords_the_newest_job_is_first(client):
    create_job(title="Newer")
    create_job(title="Older", posted_at=get_current_time() - timedelta(days=1))

    assert search_titles(client) == ["Newer", "Older"]


@pytest.mark.parametrize("keywords", ["", "designer"])
def test_closed_job_is_hidden(client, keywords):
    create_job(closed_at=get_current_time())

    assert search_titles(client, q=keywords) == []


def test_role_is_found_under_its_other_titles(client):
    create_jobs("RN, Nights", "Cook")

    assert search_titles(client, q="registered nurses") == ["RN, Nights"]


def test_role_does_not_match_a_title_with_the_same_stem(client):
    create_jobs("Accountant", "Account Executive")

    assert search_titles(client, q="accountant") == ["Accountant"]


def test_role_does_not_match_a_mention_in_the_description(client):
    create_job(title="Cook", description="Cook lunch for every product designer.")

    assert search_titles(client, q="product designer") == []


def test_role_does_not_match_another_role_with_its_words(client):
    create_jobs("Product Manager", "Product Marketing Manager")

    assert search_titles(client, q="product manager") == ["Product Manager"]


def test_work_term_needs_the_title_or_a_statement(client):
    create_job(title="Part-Time Cook")
    create_job(title="Line Cook", description="This is a part-time position.")
    create_job(title="Prep Cook", description="Be part of the team, and on time.")

    assert search_titles(client, q="part time cook") == ["Part-Time Cook", "Line Cook"]


def test_without_a_location_nearer_jobs_come_first(client):
    save_profile(client)
    locations = ["Berkeley, CA", "Boston, MA", "Berlin, Germany"]
    for location in locations:
        create_job(title="Cook", location=location)

    assert search_values(client, "location", q="cook") == locations


def test_title_match_outranks_a_newer_description_match(client):
    create_job(title="Sommelier")
    create_job(title="Server", description="Assist our sommelier.")

    assert search_titles(client, q="sommelier") == ["Sommelier", "Server"]


def test_skill_in_a_title_search_is_required(client):
    create_job(title="Software Engineer", description="We use Python.")
    create_job(title="Java Developer", description="We use Java.")

    assert search_titles(client, q="python developer") == ["Software Engineer"]


def test_symbols_distinguish_programming_languages(client):
    create_jobs("C++ Developer", "C# Developer")

    assert search_titles(client, q="c++") == ["C++ Developer"]


@pytest.mark.parametrize("keywords", ["cafe lumiere", "at Café Lumière", "sommel"])
def test_company_and_unfinished_title_are_searchable(client, keywords):
    create_job(title="Sommelier", company="Café Lumière")
    create_job(title="Cook")

    assert search_titles(client, q=keywords) == ["Sommelier"]


def test_level_word_does_not_match_a_mention_in_the_description(client):
    create_job(title="Senior Paralegal")
    create_job(title="Junior Paralegal", description="Support our senior partners.")

    assert search_titles(client, q="senior paralegal") == ["Senior Paralegal"]


def test_excluding_senior_also_excludes_higher_levels(client):
    create_jobs("Paralegal", "Senior Paralegal", "Lead Paralegal")

    assert search_titles(client, q="paralegal -senior") == ["Paralegal"]


@pytest.mark.parametrize("keywords", ["x' | 'f:job", "zzz\\", "(zzz & !", "zzz:*", "z" * 500])
def test_query_syntax_in_keywords_is_plain_text(client, keywords):
    create_job()

    assert search_titles(client, q=keywords) == []


def test_level_filter(client):
    create_jobs("Junior Accountant", "Senior Accountant", "Accountant")

    assert search_titles(client, level="junior") == ["Junior Accountant"]


@pytest.mark.parametrize(
    ("location", "expected"),
    [
        ("NYC", {"New York, NY", "Jersey City, NJ"}),
        ("Bay Area", {"Berkeley, CA"}),
        ("California", {"Berkeley, CA"}),
        ("Canada", {"Toronto, ON, CA"}),
        ("Marfa", {"Marfa, TX"}),
        ("Nowhereville", set()),
    ],
)
def test_location_filter(client, location, expected):
    for text in ("New York, NY", "Jersey City, NJ", "Berkeley, CA", "Toronto, ON, CA", "Marfa, TX"):
        create_job(location=text)

    assert set(search_values(client, "location", location=location)) == expected


@pytest.mark.parametrize("remote", [True, False])
def test_remote_filter(client, remote):
    create_job(remote=True)
    create_job(remote=False)

    assert search_values(client, "remote", remote=remote) == [remote]


def test_job_that_is_remote_in_another_country_is_not_remote_for_the_user(client):
    save_profile(client, city="Berlin", region="", country="Germany", workAuth=[])
    for location in ("Remote, US only", "Remote (EU)", "Remote, worldwide"):
        create_job(location=location)

    assert search_values(client, "location", remote=True) == ["Remote, worldwide", "Remote (EU)"]


@pytest.mark.parametrize("keywords", ["", "sommelier"])
def test_cursor_visits_each_job_once(client, keywords):
    posted_at = get_current_time()
    titles = ["Sommelier"] * 32 + ["Server"] * 3
    jobs = [
        create_job(title=title, description="sommelier", posted_at=posted_at) for title in titles
    ]

    first_page = client.get("/jobs", query_string={"q": keywords}).json
    cursor = first_page["nextCursor"]
    second_page = client.get("/jobs", query_string={"q": keywords, "cursor": cursor}).json

    found_ids = [job["id"] for job in first_page["items"] + second_page["items"]]
    assert sorted(found_ids) == sorted(str(job.id) for job in jobs)
    assert first_page["totalCount"] == 35
    assert second_page["nextCursor"] is None


@pytest.mark.parametrize("keywords", ["", "cook", "smoker", "smoker cook"])
def test_order_does_not_depend_on_the_window_of_newest_jobs(client, monkeypatch, keywords):
    for title in ["Smoker Cook", "Cook Intern", "Cook"] * 2 + ["Cook"] * 33 + ["Cook Intern"] * 2:
        create_job(title=title, description="Run the smoker.")
    monkeypatch.setattr(ranked_pages, "WINDOW_SIZE", 0)
    expected_page = client.get("/jobs", query_string={"q": keywords}).json

    monkeypatch.setattr(ranked_pages, "WINDOW_SIZE", 35)

    assert client.get("/jobs", query_string={"q": keywords}).json == expected_page


def test_total_count_stops_at_the_maximum(client, monkeypatch):
    create_jobs("Cook", "Cook", "Cook")
    monkeypatch.setattr(listings, "MAX_TOTAL_COUNT", 2)

    page = client.get("/jobs?q=cook").json

    assert (page["totalCount"], page["totalCountCapped"]) == (2, True)


def test_plain_title_outranks_a_newer_narrower_one(client):
    create_jobs("Project Manager", "Signage Project Manager")

    assert search_titles(client, q="project manager")[0] == "Project Manager"


@pytest.mark.parametrize("title", ["Bilingual Receptionist", "Payroll and Front Desk Receptionist"])
def test_title_that_needs_a_language_or_another_field_ranks_last(client, title):
    create_jobs("Clinic Receptionist", title)

    assert search_titles(client, q="receptionist")[-1] == title


def test_excluding_a_branch_excludes_its_other_names(client):
    create_jobs("Staff Nurse", "Children's Nurse")

    assert search_titles(client, q="nurse -pediatric") == ["Staff Nurse"]


def test_job_shows_only_the_users_own_application(client, other_client):
    job = create_job()
    application = client.post("/applications", json={"jobId": str(job.id)}).json

    assert search_values(client, "applicationId") == [application["id"]]
    assert search_values(other_client, "applicationId") == [None]


def test_job_does_not_show_a_removed_application(client):
    application = client.post("/applications", json={"jobId": str(create_job().id)}).json

    client.delete(f"/applications/{application['id']}")

    assert search_values(client, "applicationState") == [None]


def test_place_names_are_suggested(client):
    assert client.get("/places?q=oakl").json["items"][0] == "Oakland, CA"


@pytest.mark.parametrize(
    ("country", "expected"),
    [("United States", "San Antonio, TX"), ("Chile", "Santiago, Chile")],
)
def test_places_in_the_profiles_country_are_suggested_first(client, country, expected):
    save_profile(client, country=country)

    assert client.get("/places?q=san").json["items"][0] == expected


def test_role_does_not_find_another_occupation_with_the_same_noun(client):
    create_job(title="Internal Auditor")
    create_job(title="Night Auditor")

    assert search_values(client, "title", q="auditor") == ["Internal Auditor"]


def test_role_names_are_suggested(client):
    assert client.get("/roles?q=registered+nu").json["items"][0] == "Registered nurse"
