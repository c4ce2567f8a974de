"""Loads the dev board and the test logins. A second run adds nothing."""

import json
from http import HTTPStatus
from pathlib import Path

import httpx

from dev.seed.applicants import save_applicant
from dev.seed.board import generate_postings
from dev.server.settings import EMPLOYER_SITE_URL
from dev.server.wsgi import app
from rolelane.jobs.importing.importer import FeedImport
from rolelane.jobs.importing.records import FeedRecord

POSTING_COUNT = 500
TEST_LOGINS = json.loads((Path(__file__).parent / "test-logins.json").read_bytes())


def import_board() -> None:
    postings = generate_postings(POSTING_COUNT, EMPLOYER_SITE_URL)
    records = (FeedRecord(f"posting {index}", values) for index, values in enumerate(postings))
    with app.app_context():
        feed_import = FeedImport("dev", report_problem=print)
        feed_import.store_records(records, report_progress=lambda _counts: None)
        # Closes the postings of a previous DEV_HOST.
        feed_import.close_missing_jobs()


def create_test_login(email: str, profile_name: str, plan: str) -> None:
    with httpx.Client(transport=httpx.WSGITransport(app), base_url="http://localhost") as client:
        credentials = {"email": email, "password": TEST_LOGINS["password"]}
        response = client.post("/auth/signup", json=credentials)
        if response.status_code == HTTPStatus.CONFLICT:
            return
        client.headers["Authorization"] = f"Bearer {response.raise_for_status().json()['token']}"
        save_applicant(client, profile_name)
        if plan == "premium":
            client.put("/dev/plan", json={"plan": plan}).raise_for_status()


import_board()
create_test_login(TEST_LOGINS["freeEmail"], "designer", "free")
create_test_login(TEST_LOGINS["premiumEmail"], "engineer", "premium")
