import pytest
from sqlalchemy import text

from rolelane.database import db
from tests.support.users import COMPLETE_PROFILE, save_profile

US_AUTHORIZATION = {"country": "US", "authorized": True, "needsSponsorship": False}


def test_new_user_has_an_empty_profile(client):
    profile = client.get("/profile").json

    assert (profile["version"], profile["firstName"], profile["workItems"]) == (0, "", [])


def test_response_is_a_valid_request_body(client):
    profile = save_profile(client)

    response = client.put("/profile", json={**profile, "phone": "+1 510 555 0100"})

    assert (response.json["phone"], response.json["version"]) == ("+1 510 555 0100", 2)


def test_omitted_properties_are_kept(client):
    save_profile(client)

    profile = client.put("/profile", json={"version": 1, "city": "Reno"}).json

    assert (profile["city"], profile["firstName"], len(profile["workItems"])) == ("Reno", "Maya", 2)


def test_work_history_keeps_its_order(client):
    save_profile(client)

    profile = save_profile(client, workItems=COMPLETE_PROFILE["workItems"][::-1])

    companies = [item["company"] for item in profile["workItems"]]
    assert companies == ["Fieldstone Creative", "Northwind Labs"]


def test_stale_version_is_refused_and_changes_nothing(client):
    save_profile(client)

    response = client.put("/profile", json={"version": 0, "firstName": "Stale"})

    assert (response.status_code, response.json["message"]) == (409, "Updated on another device")
    assert client.get("/profile").json["firstName"] == "Maya"


def test_dates_keep_their_precision(client):
    [entry] = save_profile(client, education=[{"start": "2020-06", "end": "2020"}])["education"]

    assert (entry["start"], entry["end"]) == ("2020-06", "2020")


def test_link_without_a_scheme_gets_https(client):
    assert save_profile(client, links=["maya.example.com"])["links"] == ["https://maya.example.com"]


@pytest.mark.parametrize(
    ("changes", "expected_field"),
    [
        ({"email": "maya"}, "email"),
        ({"firstName": "Ma\x00ya"}, "firstName"),
        ({"firstName": "\ud83d"}, "firstName"),
        ({"city": "x" * 201}, "city"),
        ({"links": ["javascript://example.com/%0Aalert(1)"]}, "links.0"),
        ({"workItems": [{"start": "2020-13"}]}, "workItems.0.start"),
        ({"workItems": [{"start": "2021", "end": "2020-05"}]}, "workItems.0.end"),
        ({"workAuth": [{**US_AUTHORIZATION, "country": "ZZ"}]}, "workAuth.0.country"),
        ({"workAuth": [US_AUTHORIZATION, US_AUTHORIZATION]}, "workAuth"),
    ],
)
def test_invalid_value_names_its_field(client, changes, expected_field):
    response = client.put("/profile", json={"version": 0, **changes})

    assert (response.status_code, list(response.json["fields"])) == (422, [expected_field])


def test_work_authorization_is_encrypted_at_rest(client):
    save_profile(client)

    assert b"authorized" not in db.session.scalar(text("SELECT work_auth FROM profiles"))


def test_profile_is_private_to_its_user(client, other_client):
    profile = save_profile(client)

    other_client.put("/profile", json={**profile, "version": 0, "firstName": "Other"})

    assert client.get("/profile").json == profile
    assert other_client.get("/profile").json["firstName"] == "Other"
