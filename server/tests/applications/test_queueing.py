from sqlalchemy import text

from rolelane.database import db, get_current_time
from tests.support.applications import (
    FIRST_NAME,
    NOTICE_PERIOD,
    create_form_job,
    fill_form,
    list_applications,
    queue_job,
    submit_through_worker,
)
from tests.support.jobs import create_job
from tests.support.polling import wait_until
from tests.support.users import create_token, create_user
from tests.support.worker import run_concurrently


def test_new_user_has_an_empty_queue(client):
    body = client.get("/applications").json

    assert body["items"] == []
    assert set(body["counts"].values()) == {0}


def test_second_request_for_a_job_is_refused(client):
    job = create_job()
    queue_job(client, job)

    response = client.post("/applications", json={"jobId": job.id})

    assert (response.status_code, response.json["message"]) == (409, "Already in your queue")


def test_pasted_link_to_a_queued_posting_is_a_duplicate(client, user):
    job = create_job()
    pasted_job = create_job(apply_url=f"{job.apply_url}?utm_source=feed", user_id=user.id)
    queue_job(client, job)

    assert client.post("/applications", json={"jobId": pasted_job.id}).status_code == 409


def test_concurrent_requests_create_one_application(client):
    body = {"jobId": create_job().id}

    statuses = run_concurrently(*[lambda: client.post("/applications", json=body).status_code] * 5)

    assert sorted(statuses) == [201, 409, 409, 409, 409]


def test_replayed_request_returns_the_same_application(client):
    body = {"jobId": create_job().id, "requestId": "offline-1"}
    first_response = client.post("/applications", json=body)

    response = client.post("/applications", json=body)

    assert (response.status_code, response.json["id"]) == (201, first_response.json["id"])


def test_replayed_request_does_not_undo_a_removal(client):
    body = {"jobId": create_job().id, "requestId": "offline-1"}
    client.delete(f"/applications/{client.post('/applications', json=body).json['id']}")

    client.post("/applications", json=body)

    assert list_applications(client) == []


def test_closed_job_cannot_be_queued(client):
    job = create_job(closed_at=get_current_time())

    assert client.post("/applications", json={"jobId": job.id}).json["code"] == "job_closed"


def test_each_state_reaches_only_the_owner(applicant_client, user, worker, connect_socket):
    socket = connect_socket(create_token(user))
    other_socket = connect_socket(create_token(create_user()))

    fill_form(applicant_client, worker)

    wait_until(lambda: len(socket.events) == 3)
    events = sorted(socket.get_payloads("applicationChanged"), key=lambda event: event["version"])
    assert [event["state"] for event in events] == ["queued", "filling", "ready"]
    assert other_socket.events == []


def test_stored_values_are_encrypted(applicant_client, worker):
    application = fill_form(applicant_client, worker)

    row = db.session.execute(text("SELECT * FROM applications")).one()

    assert application.fetch_field(FIRST_NAME)["value"] == "Maya"
    assert "4155550134" not in repr(tuple(row))


def test_removed_application_is_not_filled(client, worker):
    application = queue_job(client, create_job())

    application.remove()

    assert worker.process_next() is None
    assert list_applications(client) == []


def test_removal_during_the_fill_discards_its_result(applicant_client, worker):
    application = queue_job(applicant_client, create_job())
    worker.browser.call_once("filled", application.remove)

    worker.drain_queue()

    assert application.fetch()["fields"] == []
    assert list_applications(applicant_client) == []


def test_removed_job_can_be_queued_again(applicant_client, worker):
    removed_application = fill_form(applicant_client, worker)
    removed_application.remove()

    application = queue_job(applicant_client, removed_application.job)

    assert application.fetch_state() == "queued"


def test_list_is_ordered_by_group(applicant_client, worker):
    fill_form(applicant_client, worker)
    submit_through_worker(worker, fill_form(applicant_client, worker))
    fill_form(applicant_client, worker, NOTICE_PERIOD)
    queue_job(applicant_client, create_form_job(worker))

    states = [item["state"] for item in list_applications(applicant_client)]

    assert states == ["queued", "ready", "needs_input", "submitted"]


def test_group_filter_keeps_every_count(applicant_client, worker):
    fill_form(applicant_client, worker)
    blocked_application = fill_form(applicant_client, worker, NOTICE_PERIOD)

    body = applicant_client.get("/applications?group=needs_input").json

    assert [item["id"] for item in body["items"]] == [blocked_application.id]
    assert body["counts"] == {
        "filling": 0,
        "ready": 1,
        "needsInput": 1,
        "submitted": 0,
        "failed": 0,
    }


def test_pages_hold_each_application_once_newest_first(client):
    expected_ids = [queue_job(client, create_job()).id for _ in range(32)][::-1]

    first_page = client.get("/applications").json
    second_items = list_applications(client, cursor=first_page["nextCursor"])

    assert [item["id"] for item in first_page["items"] + second_items] == expected_ids
