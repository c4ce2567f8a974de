import pytest
from sqlalchemy import update

from rolelane.answers.models import Answer
from rolelane.answers.service import list_answers_in_scope
from rolelane.database import db
from tests.support.answers import list_answer_texts, post_answer, resolve_field, resolve_value
from tests.support.jobs import create_job
from tests.support.users import save_profile


@pytest.fixture
def jobs(app):
    return {
        "original": create_job(company="Halden Freight"),
        "same employer": create_job(company="Halden Freight, Inc.", location="Berlin, Germany"),
        "same country": create_job(company="Brightwell"),
    }


def list_filled_jobs(client, label, jobs):
    return [name for name, job in jobs.items() if resolve_value(client, label, job)]


def mark_keys_as_outdated():
    db.session.execute(update(Answer).values(question_key="outdated", rules_version="outdated"))
    db.session.commit()


def test_an_answer_is_reused_for_another_wording(client):
    post_answer(client, "Years of Kotlin experience", "4")

    result = resolve_field(client, "How many years have you worked with Kotlin?")

    assert result == {"value": "4", "source": "saved_answer"}


def test_years_are_not_claimed_for_another_skill(client):
    post_answer(client, "Years of Java experience", "4")

    assert resolve_value(client, "Years of JavaScript experience") is None


@pytest.mark.parametrize(
    ("answer", "options", "expected_reuse"),
    [
        ("I am not a protected veteran", ["Veteran", "Not a veteran"], False),
        ("I am a veteran", ["Protected veteran", "Not a protected veteran"], False),
        ("I am not a veteran", ["Protected veteran", "Not a protected veteran"], True),
    ],
)
def test_a_veteran_is_not_assumed_to_be_a_protected_one(client, answer, options, expected_reuse):
    post_answer(client, "Veteran status", answer)

    value = resolve_value(client, "Veteran status", controlType="select", options=options)

    assert (value == answer) is expected_reuse


def test_a_cover_letter_does_not_answer_how_the_user_heard_of_the_job(client, jobs):
    post_answer(client, "Cover letter", "I heard about this job from a friend.", jobs["original"])

    assert resolve_value(client, "How did you hear of this job?", jobs["original"]) is None


@pytest.mark.parametrize(
    ("question", "answer", "expected_jobs"),
    [
        ("Notice period?", "Two weeks", ["original", "same employer", "same country"]),
        ("Desired pay", "95000", ["original", "same country"]),
        ("Why us?", "I like logistics.", ["original", "same employer"]),
        ("Can you reliably commute?", "Yes", ["original"]),
        ("Introduce yourself", "I admire halden freight.", ["original", "same employer"]),
        ("Anything else?", "Halden's tools impress me.", ["original", "same employer"]),
        ("Will you need a sponsor?", "Not from Halden Freight", ["original"]),
        ("If yes, please explain", "It was in 2019", []),
        ("What is 7 + 4?", "11", []),
        ("When can you start?", "2020-03-01", []),
    ],
)
def test_an_answer_stays_in_its_scope(client, jobs, question, answer, expected_jobs):
    post_answer(client, question, answer, jobs["original"])

    assert list_filled_jobs(client, question, jobs) == expected_jobs


@pytest.mark.parametrize(
    ("question", "answer", "expected_jobs"),
    [
        ("Desired pay", "95000", ["original", "same employer", "same country"]),
        ("Why us?", "I like small teams.", ["original", "same employer", "same country"]),
        ("Why us?", "Brightwell builds tools I use.", ["same country"]),
        ("Do you hold a work permit?", "Yes", ["original", "same country"]),
    ],
)
def test_the_scope_of_an_answer_saved_without_a_job(client, jobs, question, answer, expected_jobs):
    save_profile(client, country="United States")

    post_answer(client, question, answer)

    assert list_filled_jobs(client, question, jobs) == expected_jobs


def test_an_edit_that_names_the_employer_narrows_the_scope(client, jobs):
    saved = post_answer(client, "Introduce yourself", "I design tools.", jobs["original"])

    client.put(f"/answers/{saved['id']}", json={**saved, "answer": "I admire Halden Freight."})

    assert list_filled_jobs(client, "Introduce yourself", jobs) == ["original", "same employer"]


def test_a_draft_stays_with_its_job(client, jobs):
    post_answer(client, "Introduce yourself", "A draft", jobs["original"], source="ai_draft")

    assert list_filled_jobs(client, "Introduce yourself", jobs) == ["original"]


def test_pasted_links_with_one_company_name_share_no_employer_answer(user, client):
    first, second = (create_job(user_id=user.id, company="jobs.example.com") for _ in range(2))

    post_answer(client, "Why us?", "I like logistics.", first)

    assert resolve_value(client, "Why us?", second) is None


def test_the_users_answer_outranks_a_newer_draft(client, jobs):
    post_answer(client, "Introduce yourself", "My own words")
    post_answer(client, "Introduce yourself", "A draft", jobs["original"], source="ai_draft")

    assert resolve_value(client, "Introduce yourself", jobs["original"]) == "My own words"


def test_a_countrys_answer_outranks_a_global_one(client, jobs):
    post_answer(client, "Desired pay", "70000 EUR", jobs["same employer"])
    post_answer(client, "Desired pay", "95000 USD")

    assert resolve_value(client, "Desired pay", jobs["same employer"]) == "70000 EUR"


def test_a_correction_replaces_a_narrower_answer(client, jobs):
    post_answer(client, "Anything else?", "I admire Halden Freight.", jobs["original"])
    post_answer(client, "Anything else?", "Nothing to add.", jobs["original"])

    assert resolve_value(client, "Anything else?", jobs["original"]) == "Nothing to add."


def test_draft_evidence_has_no_answer_about_another_employer(user, client, jobs):
    post_answer(client, "Why us?", "I like logistics.", jobs["original"])
    post_answer(client, "Why Northgate?", "I use its app.")
    post_answer(client, "Introduce yourself", "I design tools.", jobs["original"])

    answers = list_answers_in_scope(user.id, jobs["same country"])

    assert [answer.answer for answer in answers] == ["I design tools."]


def test_an_answer_keyed_by_an_earlier_release_is_reused(client):
    post_answer(client, "Notice period?", "Two weeks")
    mark_keys_as_outdated()

    assert resolve_value(client, "Kündigungsfrist") == "Two weeks"


def test_an_answer_keyed_by_an_earlier_release_is_replaced(client):
    post_answer(client, "Notice period?", "Two weeks")
    mark_keys_as_outdated()

    post_answer(client, "Kündigungsfrist", "One month")

    assert list_answer_texts(client) == ["One month"]
