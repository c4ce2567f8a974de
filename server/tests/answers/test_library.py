from concurrent.futures import ThreadPoolExecutor

import pytest
from sqlalchemy import text

from rolelane.database import db
from rolelane.pagination import DEFAULT_PAGE_SIZE
from tests.support.answers import list_answer_texts, post_answer, resolve_value
from tests.support.users import create_client

QUESTION = "How long is your notice period?"


def put_answer(client, saved, **changes):
    return client.put(f"/answers/{saved['id']}", json={**saved, **changes})


def test_answers_are_listed_newest_first_across_pages(client):
    texts = [f"Answer {index}" for index in range(DEFAULT_PAGE_SIZE + 1)]
    for index, answer in enumerate(texts):
        post_answer(client, f"Years of tool{index} experience", answer)

    cursor = client.get("/answers").json["nextCursor"]

    assert list_answer_texts(client) + list_answer_texts(client, cursor=cursor) == texts[::-1]


def test_search_reads_questions_and_answers_without_case_or_accents(client):
    post_answer(client, "Where do you live?", "Zürich")
    post_answer(client, QUESTION, "Two weeks")

    assert list_answer_texts(client, q="LIVE zuri") == ["Zürich"]


def test_another_wording_replaces_the_answer_and_keeps_its_id(client):
    first = post_answer(client, QUESTION, "Two weeks")

    second = post_answer(client, "Kündigungsfrist", "One month")

    assert second["id"] == first["id"]
    assert list_answer_texts(client) == ["One month"]


def test_concurrent_saves_of_one_question_leave_one_answer(user, client):
    clients = [create_client(user) for _ in range(4)]

    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda each: post_answer(each, QUESTION, "Two weeks"), clients))

    assert list_answer_texts(client) == ["Two weeks"]


def test_a_draft_does_not_replace_the_users_answer(client):
    post_answer(client, "Introduce yourself", "My own words")

    post_answer(client, "Introduce yourself", "A draft", source="ai_draft")

    assert list_answer_texts(client) == ["My own words"]


def test_an_edited_draft_becomes_the_users_answer(client):
    saved = post_answer(client, "Introduce yourself", "A draft", source="ai_draft")

    assert put_answer(client, saved, answer="My own words").json["source"] == "user"


def test_an_edited_question_is_matched_by_its_new_text(client):
    saved = post_answer(client, "Years of Kotlin experience", "4")

    put_answer(client, saved, questionText="Years of Swift experience")

    assert resolve_value(client, "Years of Swift experience") == "4"
    assert resolve_value(client, "Years of Kotlin experience") is None


def test_an_edit_older_than_the_stored_answer_is_refused(client):
    saved = post_answer(client, QUESTION, "Two weeks")

    response = put_answer(client, saved, answer="One month", updatedAt="2020-01-01T00:00:00Z")

    assert response.status_code == 409
    assert list_answer_texts(client) == ["Two weeks"]


def test_a_deleted_answer_is_not_filled(client):
    saved = post_answer(client, QUESTION, "Two weeks")

    assert client.delete(f"/answers/{saved['id']}").status_code == 204
    assert resolve_value(client, QUESTION) is None


@pytest.mark.parametrize(
    ("question_text", "answer", "expected_code"),
    [
        (QUESTION, "  ", "invalid_request"),
        (QUESTION, "x" * 10_001, "invalid_request"),
        ("Account password", "tulip-lantern", "secret_answer"),
    ],
    ids=["blank", "too long", "secret"],
)
def test_an_invalid_answer_is_refused(client, question_text, answer, expected_code):
    response = client.post("/answers", json={"questionText": question_text, "answer": answer})

    assert (response.status_code, response.json["code"]) == (422, expected_code)
    assert list_answer_texts(client) == []


def test_an_edit_cannot_add_a_secret(client):
    saved = post_answer(client, "Anything else?", "No")

    assert put_answer(client, saved, answer="My SSN is 000-12-3456").status_code == 422


def test_questions_and_answers_are_encrypted_at_rest(client):
    post_answer(client, "Disability status", "Dyslexia")

    row = db.session.execute(text("SELECT * FROM answers")).one()

    stored_text = " ".join(str(value) for value in row).lower()
    assert "dyslexia" not in stored_text
    assert "disability" not in stored_text


def test_a_screening_question_shows_the_answer_to_another_wording(client):
    post_answer(client, QUESTION, "Two weeks")

    items = client.get("/answers/screening-questions").json["items"]

    answers = {item["questionText"]: item["answer"] for item in items if item["answer"]}
    assert answers == {"What is your notice period?": "Two weeks"}


def test_every_screening_answer_is_global(client):
    items = client.get("/answers/screening-questions").json["items"]

    scopes = {post_answer(client, item["questionText"], "Ask Dana")["scope"] for item in items}

    assert scopes == {"global"}
