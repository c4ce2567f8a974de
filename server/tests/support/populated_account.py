import pytest

from tests.support.answers import post_answer
from tests.support.applications import (
    SALARY,
    FillSessionClient,
    create_form_job,
    fill_form,
    get_success_body,
    submit_through_worker,
)

APPLY_PREFS = {
    "roles": ["Product designer"],
    "levels": ["mid"],
    "locations": ["Oakland, CA"],
    "remote": "yes",
}


@pytest.fixture
def populated_account(app, user, applicant_client, worker, mailer):
    """Uses every feature as `user`, and returns record IDs by path parameter name."""
    client = applicant_client
    subscription = ["set-subscription", user.email, "--period-end", "2100-01-01"]
    app.test_cli_runner().invoke(args=["billing", *subscription])
    client.post("/auth/code/request", json={"email": user.email})
    post_answer(client, "What is your notice period?", "Two weeks")
    client.post("/jobs/links", json={"url": "https://careers.example.com/jobs/1"})
    submit_through_worker(worker, fill_form(client, worker))
    fill_form(client, worker, SALARY)
    application = fill_form(client, worker)
    session = FillSessionClient(client, create_form_job(worker))
    jobs = [create_form_job(worker, level="mid") for _ in range(3)]
    client.post("/matches", json={})
    client.post("/ai/search", json={"queries": [{"keywords": "designer"}]})
    get_success_body(client.put("/apply-prefs", json=APPLY_PREFS))
    batch = get_success_body(client.post("/batches", json={"untickedJobIds": [jobs[0].id]}))
    return {
        "answer_id": client.get("/answers").json["items"][0]["id"],
        "application_id": application.id,
        "batch_id": batch["id"],
        "job_id": str(jobs[0].id),
        "session_id": session.body["id"],
    }
