from datetime import date

import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolelane.ai.questions.dates import is_expired

SAVED_ON = date(2030, 2, 10)
TODAY = date(2030, 6, 15)


@pytest.mark.parametrize(
    "answer",
    [
        "2030-06-14",
        "2030-05",
        "14.06.2030",
        "6/14/30",
        "05/2030",
        "03/09/2030",
        "From March 1st",
        "April 2030",
        "ab 1. März 2030",
        "1er février 2030",
    ],
)
def test_a_past_date_is_expired(answer):
    assert is_expired("When can you start?", answer, SAVED_ON, TODAY)


@pytest.mark.parametrize(
    "answer",
    ["2030-06-15", "2030-06", "June 2030", "15 January", "Immediately", "3 months", "2030-99-99"],
)
def test_any_other_answer_is_not_expired(answer):
    assert not is_expired("When can you start?", answer, SAVED_ON, TODAY)


@pytest.mark.parametrize(
    "question", ["Date of birth", "Geburtsdatum", "When did you graduate?", "License issue date"]
)
def test_a_date_in_the_applicants_history_never_expires(question):
    assert not is_expired(question, "2004-03-09", SAVED_ON, TODAY)


@given(st.dates(date(2000, 1, 1), date(2099, 12, 31)))
def test_an_iso_date_is_expired_exactly_if_it_is_before_today(start_date):
    expired = is_expired("Start date", start_date.isoformat(), SAVED_ON, TODAY)

    assert expired == (start_date < TODAY)
