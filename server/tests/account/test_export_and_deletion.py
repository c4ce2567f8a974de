import base64

from pydantic.alias_generators import to_camel
from sqlalchemy import func, select

from rolelane.database import Base, db
from tests.support.applications import RESUME_CONTENT
from tests.support.users import save_profile

# Any other table must be filled by `populated_account`, exported, and emptied by deletion.
TABLES_WITHOUT_USER_DATA = {"employer_hosts"}
USER_TABLES = [
    table for table in Base.metadata.sorted_tables if table.name not in TABLES_WITHOUT_USER_DATA
]


def count_user_rows(table):
    query = select(func.count()).select_from(table)
    if "user_id" in table.c:
        query = query.where(table.c.user_id.is_not(None))
    return db.session.scalar(query)


def list_exported_tables(client):
    return {name for name, rows in client.get("/export").json["records"].items() if rows}


def test_export_has_rows_of_every_table(client, populated_account):
    assert list_exported_tables(client) == {to_camel(table.name) for table in USER_TABLES}


def test_export_has_nothing_of_another_user(other_client, populated_account):
    assert list_exported_tables(other_client) == {"users", "profiles", "authSessions"}


def test_export_has_no_credential(client, populated_account):
    records = client.get("/export").json["records"]

    assert "passwordHash" not in records["users"][0]
    assert "codeHash" not in records["signInCodes"][0]


def test_export_has_the_resume_file(applicant_client):
    [stored_file] = applicant_client.get("/export").json["records"]["storedFiles"]

    assert base64.b64decode(stored_file["content"]) == RESUME_CONTENT


def test_deletion_empties_every_table(client, populated_account):
    client.delete("/account")

    assert [table.name for table in USER_TABLES if count_user_rows(table)] == []


def test_deletion_keeps_other_users(client, other_client):
    expected = save_profile(other_client)

    client.delete("/account")

    assert other_client.get("/profile").json == expected


def test_deletion_ends_the_session(client):
    client.delete("/account")

    assert client.get("/account").status_code == 401
