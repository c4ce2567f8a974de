"""PostgreSQL drops the connections to this test run's database."""

from sqlalchemy import text

from rolelane.database import db
from tests.faults.helpers import READY, SUBMITTED, wait_for_result

TERMINATE_OTHER_CONNECTIONS = text(
    "SELECT pg_terminate_backend(pid, timeout => 60000) FROM pg_stat_activity"
    " WHERE datname = current_database() AND usename = current_user AND pid <> pg_backend_pid()"
)


def drop_connections():
    assert any(db.session.scalars(TERMINATE_OTHER_CONNECTIONS).all())
    db.session.rollback()


def test_connection_dropped_while_filling_is_replaced(
    employer_site, posting_url, filling_application
):
    drop_connections()
    employer_site.release(posting_url, "load")

    assert wait_for_result(filling_application) == READY
    assert employer_site.list_submissions(posting_url) == []


def test_connection_dropped_while_recording_the_press_sends_once(
    employer_site, posting_url, application_before_press
):
    drop_connections()

    assert wait_for_result(application_before_press) == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1


def test_connection_dropped_after_the_press_keeps_the_confirmation(
    employer_site, posting_url, application_after_press
):
    drop_connections()
    employer_site.release(posting_url, "submit")

    assert wait_for_result(application_after_press) == SUBMITTED
    assert len(employer_site.list_submissions(posting_url)) == 1
