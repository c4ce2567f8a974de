"""Each test lists questions that share most of their words and must not share an answer."""

import pytest

from rolelane.ai.questions import classify_question


def count_distinct_questions(labels):
    return len({classify_question(label, "Halden Freight").canonical_form for label in labels})


@pytest.mark.parametrize(
    "labels",
    [
        [
            "Are you relocating?",
            "Are you willing to relocate?",
            "Would you have to relocate?",
            "Will you be relocating?",
            "Are you interested in relocating?",
        ],
        ["Do you travel for work?", "Will you travel for work?", "Do you have to travel for work?"],
        ["How much do you travel?", "How much are you willing to travel?"],
        [
            "Do you have a background check?",
            "Have you had a background check?",
            "Are you undergoing a background check?",
            "Will you undergo a background check?",
            "Will you consent to a background check?",
            "Could you pass a background check?",
        ],
        ["Do you take drug tests?", "Will you take a drug test?"],
        ["Do you work in an office?", "Can you work in an office?"],
        ["Are you able to drive a forklift?", "Are you willing to drive a forklift?"],
        ["Can you work in Canada?", "Are you willing to work in Canada?"],
        ["Are you comfortable with SQL?", "Are you open to SQL?"],
        ["Are you in high school?", "Have you completed high school?"],
        ["Are you subject to a non-compete?", "Were you subject to a non-compete?"],
        ["Are you a mentor?", "Do you have a mentor?"],
        ["When can you start?", "When do you have to start?"],
        ["Reisen Sie?", "Sind Sie bereit zu reisen?"],
    ],
)
def test_fact_willingness_ability_and_history_differ(labels):
    assert count_distinct_questions(labels) == len(labels)


@pytest.mark.parametrize(
    "labels",
    [
        ["Do you have commercial experience?", "Do you have experience?"],
        ["Years of commercial experience in HVAC", "Years of experience in HVAC"],
        ["Years of professional driving experience", "Years of driving experience"],
        ["Do you have work experience with Python?", "Have you ever used Python?"],
        ["Years of employment law experience", "Years of law experience"],
        ["Do you have experience with land use?", "Do you have experience with land?"],
        ["Have you used childcare?", "Have you worked in childcare?"],
        ["Do you need accommodation?", "Do you need accommodations for the interview?"],
        ["Do you live with a person with a disability?", "Do you have a disability?"],
        ["Describe your current role", "What is your current role?"],
    ],
)
def test_a_qualifier_is_not_dropped(labels):
    assert count_distinct_questions(labels) == len(labels)


@pytest.mark.parametrize(
    "labels",
    [
        ["Years of experience working at Oracle", "Years of experience working with Oracle"],
        ["Years of experience as a recruiter", "Years of experience with recruiters"],
        ["Years of experience as a pilot", "Years of experience with pilots"],
        ["Can you travel to London?", "Can you travel in London?"],
        ["Can you start by June 1?", "Can you start on June 1?"],
    ],
)
def test_the_preposition_before_a_qualifier_counts(labels):
    assert count_distinct_questions(labels) == len(labels)


@pytest.mark.parametrize(
    "labels",
    [
        ["Do you mind a background check?", "Are you OK with a background check?"],
        ["Is travel a problem for you?", "Is travel an option for you?"],
        ["Which days are you not available?", "Which days are you available?"],
        ["Who referred you?", "Who have you referred?"],
    ],
)
def test_a_reversed_question_differs(labels):
    assert count_distinct_questions(labels) == len(labels)


@pytest.mark.parametrize(
    "labels",
    [
        [
            "Can you work at least 20 and at most 30 hours?",
            "Can you work at most 20 and at least 30 hours?",
        ],
        ["Do you have 2.5 years of experience?", "Do you have 2 to 5 years of experience?"],
        ["Can you work any weekend?", "Can you work some weekends?", "Can you work weekends?"],
        ["Do you speak some Spanish?", "Do you speak Spanish?"],
    ],
)
def test_amounts_differ(labels):
    assert count_distinct_questions(labels) == len(labels)
