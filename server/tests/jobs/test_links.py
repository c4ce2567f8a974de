import pytest

from tests.support.jobs import create_job
from tests.support.users import save_profile

URL = "https://careers.example.com/jobs/7"


def add_link(client, url=URL, **properties):
    return client.post("/jobs/links", json={"url": url, **properties})


def test_link_becomes_a_private_job(client):
    job_id = add_link(client, title="Baker", company="Crumb").json["id"]

    job = client.get(f"/jobs/{job_id}").json

    assert (job["title"], job["company"], job["applyUrl"]) == ("Baker", "Crumb", URL)
    assert job["private"] is True


def test_company_defaults_to_the_name_in_the_link(client):
    assert (
        add_link(client, "https://jobs.lever.co/crumb-bakery/1").json["company"] == "Crumb Bakery"
    )


def test_pasting_a_link_again_returns_the_same_job(client):
    first_job = add_link(client, title="Baker").json

    second_job = add_link(client, f"{URL}?utm_source=mail").json

    assert (second_job["id"], second_job["title"]) == (first_job["id"], "Baker")


def test_link_to_a_job_of_the_board_returns_that_job(client):
    job = create_job(apply_url=URL)

    assert add_link(client, title="Another title").json["id"] == str(job.id)


def test_another_user_cannot_open_a_private_job(client, other_client):
    job_id = add_link(client).json["id"]

    assert other_client.get(f"/jobs/{job_id}").status_code == 404


def test_another_user_cannot_queue_a_private_job(client, other_client):
    job_id = add_link(client).json["id"]

    assert other_client.post("/applications", json={"jobId": job_id}).status_code == 404


@pytest.mark.parametrize("keywords", ["", "baker"])
def test_another_user_cannot_find_a_private_job(client, other_client, keywords):
    add_link(client, title="Baker")

    assert other_client.get("/jobs", query_string={"q": keywords}).json["items"] == []


def test_another_user_is_not_matched_with_a_private_job(client, other_client):
    add_link(client, title="Product Designer (Remote, US)")
    save_profile(other_client)

    assert other_client.post("/matches", json={}).json["items"] == []


def test_another_user_who_pastes_the_link_gets_a_separate_job(client, other_client):
    own_job = add_link(client, title="Baker").json

    other_job = add_link(other_client).json

    assert other_job["id"] != own_job["id"]
    assert other_job["title"] != "Baker"


@pytest.mark.parametrize(
    "url",
    [
        "javascript:void(0)",
        "file:///resume.pdf",
        "careers.example.com/jobs/7",
        "https://",
        "https://name:secret@example.com/",
        "https://example.com:port/",
        "https://example.com\\@example.org/",
    ],
)
def test_link_that_is_no_web_url_is_refused(client, url):
    response = add_link(client, url)

    assert response.status_code == 422
    assert response.json["message"] == "Paste the job's full link, starting with https://"
