import pytest

from tests.support.answers import list_answer_texts, post_answer, resolve_value
from tests.support.jobs import create_job
from tests.support.users import save_profile

QUESTION = "How long is your notice period?"


@pytest.fixture(autouse=True)
def saved_answer(client):
    return post_answer(client, QUESTION, "Two weeks")


@pytest.mark.parametrize("search_text", ["", "weeks"])
def test_another_user_cannot_list_an_answer(other_client, search_text):
    assert list_answer_texts(other_client, q=search_text) == []


def test_another_users_screening_questions_stay_unanswered(other_client):
    items = other_client.get("/answers/screening-questions").json["items"]

    assert {item["answer"] for item in items} == {None}


def test_another_users_form_gets_no_answer(other_client):
    assert resolve_value(other_client, QUESTION) is None


def test_another_users_form_gets_no_profile_value(client, other_client):
    save_profile(client)

    assert resolve_value(other_client, "Phone", fieldKind="phone") is None


def test_another_users_answer_replaces_nothing(client, other_client):
    post_answer(other_client, QUESTION, "One month")

    assert list_answer_texts(client) == ["Two weeks"]


@pytest.mark.parametrize("method", ["PUT", "DELETE"])
def test_another_user_cannot_change_an_answer(client, other_client, saved_answer, method):
    body = {"questionText": QUESTION, "answer": "One month"}

    response = other_client.open(f"/answers/{saved_answer['id']}", method=method, json=body)

    assert response.status_code == 404
    assert list_answer_texts(client) == ["Two weeks"]


@pytest.mark.parametrize("path", ["/answers", "/autofill"])
def test_another_user_cannot_use_a_pasted_link(user, other_client, path):
    job = create_job(user_id=user.id)
    body = {"questionText": QUESTION, "answer": "One month", "fields": [], "jobId": job.id}

    assert other_client.post(path, json=body).status_code == 404
