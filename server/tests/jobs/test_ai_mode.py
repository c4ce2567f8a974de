import pytest

from rolelane.matches.service import was_found_by_ai
from tests.support.ai import FIXED_QUERIES
from tests.support.jobs import create_job
from tests.support.users import create_client, create_user, save_profile


def plan_queries(client, text):
    return client.post("/ai/queries", json={"text": text}).json["queries"]


def search_titles(client, text):
    response = client.post("/ai/search", json={"queries": plan_queries(client, text)})
    return [job["title"] for job in response.json["items"]]


def test_queries_come_from_the_ai_service(client, fake_ai_service):
    labels = [query["label"] for query in plan_queries(client, "anything")]

    assert labels == [query.label for query in FIXED_QUERIES]


def test_job_that_several_queries_find_appears_once(client):
    create_job(title="Junior UX Designer/Product Designer", remote=True)
    create_job(title="Senior Product Designer", remote=True)
    create_job(title="Junior Product Designer", remote=False)

    titles = search_titles(client, "remote junior designer")

    assert titles == ["Junior UX Designer/Product Designer"]


@pytest.mark.parametrize(
    ("sentence", "other_title"),
    [
        ("production supervisor", "Plant Manager"),
        ("executive chef", "Commis Chef"),
        ("director of marketing or VP", "Marketing Manager"),
    ],
)
def test_other_rank_of_the_role_is_left_out(client, sentence, other_title):
    create_job(title=other_title)

    assert search_titles(client, sentence) == []


def test_requested_title_outranks_a_remote_job_with_an_unusual_title(client):
    save_profile(client)
    create_job(title="Civil Engineer", location="Boston, MA", remote=False)
    create_job(title="Forensic Structural Engineer", location="United States", remote=True)

    assert search_titles(client, "civil engineer") == [
        "Civil Engineer",
        "Forensic Structural Engineer",
    ]


def test_junior_search_is_not_widened_to_the_next_level(client):
    create_job(title="UX Designer", level="mid", description="You have 4 years of experience.")

    assert search_titles(client, "junior UX designer") == []


def test_stated_role_outranks_a_newer_related_role(client):
    create_job(title="Janitor")
    create_job(title="Housekeeper")

    assert search_titles(client, "janitor") == ["Janitor", "Housekeeper"]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("paralegal at a nonprofit", ["Paralegal I"]),
        ("paralegal, ideally at a nonprofit", ["Paralegal I", "Paralegal II"]),
        ("paralegal with Westlaw", ["Paralegal I", "Paralegal II"]),
    ],
)
def test_industry_filters_and_a_preference_only_ranks(client, sentence, expected):
    create_job(title="Paralegal I", description="Use Westlaw at our nonprofit.")
    create_job(title="Paralegal II", description="Join our firm.")

    assert search_titles(client, sentence) == expected


@pytest.mark.parametrize(
    "sentence",
    ["snazzy accountant", "cost accountant", "accountant at a nonprofit", "senior accountant"],
)
def test_qualifier_or_level_is_dropped_if_nothing_matches(client, sentence):
    create_job(title="Accountant", description="")

    assert search_titles(client, sentence) == ["Accountant"]


@pytest.mark.parametrize(
    "sentence", ["part time teacher", "math teacher", "teacher in Boston", "teacher internship"]
)
def test_requirement_is_kept_if_nothing_matches(client, sentence):
    create_job(title="Teacher", description="")

    assert search_titles(client, sentence) == []


@pytest.mark.parametrize(
    ("sentence", "title", "other_title"),
    [
        ("payroll manager", "Payroll Supervisor", "Payroll Clerk"),
        ("events coordinator", "Event Planner", "Events Manager"),
        ("cleaning supervisor", "Custodial Supervisor", "Cleaner"),
        ("python developer", "Software Engineer", "Java Developer"),
        ("marketing", "Brand Manager", "Business Analyst, Marketing"),
        ("retail job", "Cashier", "Store Manager"),
        ("pediatric nurse", "Children's Nurse", "Pediatric Licensed Practical Nurse"),
        ("newly qualified midwife", "Midwife", "Senior Midwife"),
        ("any part time job", "Part-Time Cashier", "Part-Time Pharmacist"),
        ("backend engineer with python", "Software Engineer", "Frontend Engineer"),
        ("senior accounting manager", "Senior Accounting Manager", "Senior Accountant"),
        ("any job except recruiting", "HR Generalist", "Talent Partner"),
        ("ios developer, swift", "iOS Engineer", "Android Engineer"),
        ("laborer", "Laborer", "Construction Analyst"),
        ("forklift operator", "Warehouse Associate", "Warehouse Manager"),
        ("cook, no nights", "Cook, Days or Nights", "Night Cook"),
        ("plant manager", "Production Manager", "Production Supervisor"),
        ("python developer", "Django Engineer", "Android Engineer"),
        ("sommelier", "Sommelier", "Server"),
    ],
)
def test_only_the_fitting_title_is_listed(client, sentence, title, other_title):
    create_job(title=title, description="We use Python and have a sommelier.")
    create_job(title=other_title, description="We use Python and have a sommelier.")

    assert search_titles(client, sentence) == [title]


@pytest.mark.parametrize(
    ("sentence", "skills", "expected_count"),
    [("paralegal", [], 0), ("bilingual paralegal", [], 1), ("paralegal", ["Korean"], 1)],
)
def test_bilingual_job_needs_a_stated_language(client, sentence, skills, expected_count):
    save_profile(client, skills=skills)
    create_job(title="Bilingual Korean Paralegal")

    assert len(search_titles(client, sentence)) == expected_count


def test_each_alternative_is_searched_in_its_own_location(client):
    create_job(title="Welder I", location="Denver, CO")
    create_job(title="Welder II", location="Boston, MA")

    assert search_titles(client, "welder in Denver or plumber in Boston") == ["Welder I"]


def test_cursor_continues_a_widened_list(client):
    for index in range(33):
        create_job(title="Editor", location="Remote, US" if index else "Boston, MA")
    queries = plan_queries(client, "editor in Boston")

    first_page = client.post("/ai/search", json={"queries": queries}).json
    body = {"queries": queries, "cursor": first_page["nextCursor"]}
    second_page = client.post("/ai/search", json=body).json

    assert len({job["id"] for job in first_page["items"] + second_page["items"]}) == 33


def test_short_list_is_extended_with_nearby_and_remote_jobs(client):
    create_job(title="Editor I", location="San Francisco, CA")
    create_job(title="Editor II", location="San Jose, CA")
    create_job(title="Editor III", location="Remote, US")
    create_job(title="Editor IV", location="Fresno, CA")

    titles = search_titles(client, "editor in San Francisco")

    assert titles == ["Editor I", "Editor III", "Editor II"]


def test_job_that_is_remote_in_another_state_is_left_out(client):
    save_profile(client)
    create_job(title="Editor (Remote in Ohio)", location="United States")
    create_job(title="Editor (Remote)", location="United States")

    assert search_titles(client, "remote editor") == ["Editor (Remote)"]


@pytest.mark.parametrize("overrides", [{"location": "Berlin, Germany"}, {"level": "intern"}])
def test_implausible_job_does_not_pad_the_list(client, overrides):
    save_profile(client)
    create_job(title="Paralegal")
    create_job(title="Legal Assistant", **overrides)

    assert search_titles(client, "paralegal") == ["Paralegal"]


@pytest.mark.parametrize(
    ("title", "other_title"),
    [
        ("QA Engineer", "Vibration Test Engineer"),
        ("Product Manager", "Product Launch Manager"),
        ("Bank Teller", "Personal Banker"),
        ("Bookkeeper", "Collections Specialist"),
        ("Salesforce Administrator", "ServiceNow Administrator"),
        ("Housekeeper", "Laundry Worker"),
    ],
)
def test_neighboring_occupation_does_not_pad_the_list(client, title, other_title):
    create_job(title=title)
    create_job(title=other_title)

    assert search_titles(client, title) == [title]


def test_job_that_only_mentions_the_stated_branch_does_not_pad_the_list(client):
    create_job(title="Critical Care Nurse", description="Join our ICU.")
    create_job(title="Clinic Nurse", description="ICU experience is welcome.")

    assert search_titles(client, "ICU nurse") == ["Critical Care Nurse"]


def test_field_of_work_finds_its_role_and_not_every_job_that_mentions_it(client):
    create_job(title="Welder", description="Welding of steel frames.")
    create_job(title="Truck Driver", description="Some welding helps.")

    assert search_titles(client, "welding work") == ["Welder"]


def test_internship_whose_title_names_only_a_field_is_listed(client):
    create_job(title="Recruiting Intern")
    create_job(title="Recruiter Intern")

    assert "Recruiting Intern" in search_titles(client, "recruiter internship")


def test_job_abroad_is_left_out_even_if_there_is_no_other(client):
    save_profile(client)
    create_job(title="Paralegal", location="Berlin, Germany")

    assert search_titles(client, "paralegal") == []


def test_query_also_works_as_plain_search_parameters(client):
    expected_job = create_job(title="Paralegal", location="New York, NY")
    create_job(title="Senior Paralegal", location="New York, NY")
    create_job(title="Paralegal", location="Austin, TX")
    (query,) = plan_queries(client, "paralegal in NYC, not senior")

    parameters = {"q": query["keywords"], "location": query["location"]}
    jobs = client.get("/jobs", query_string=parameters).json["items"]

    assert [job["id"] for job in jobs] == [str(expected_job.id)]


def test_ai_mode_result_counts_as_found_by_ai_for_that_user_only(client, user):
    job = create_job(title="Chef")

    search_titles(client, "chef")

    assert was_found_by_ai(user.id, job.id)
    assert not was_found_by_ai(create_user().id, job.id)


def test_plain_search_result_does_not_count_as_found_by_ai(client, user):
    job = create_job(title="Chef")

    client.get("/jobs?q=chef")

    assert not was_found_by_ai(user.id, job.id)


@pytest.mark.parametrize(
    ("path", "body"),
    [
        ("/ai/queries", {"text": "chef"}),
        ("/ai/search", {"queries": [{"keywords": "chef"}]}),
        ("/matches", {}),
    ],
)
def test_ai_route_answers_402_at_the_free_cap(app, path, body):
    client = create_client(create_user(ai_apps_used=15))

    assert client.post(path, json=body).status_code == 402


def test_plain_search_works_at_the_free_cap(app):
    client = create_client(create_user(ai_apps_used=15))

    assert client.get("/jobs?q=chef").status_code == 200
