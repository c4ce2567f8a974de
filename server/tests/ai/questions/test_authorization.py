import pytest

from rolelane.ai.applicant import Applicant, WorkAuthorization
from rolelane.ai.questions.authorization import answer_authorization_question

CITIZEN = WorkAuthorization("CA", authorized=True, needs_sponsorship=False)
VISA_HOLDER = WorkAuthorization("CA", authorized=True, needs_sponsorship=True)
UNAUTHORIZED = WorkAuthorization("CA", authorized=False, needs_sponsorship=True)


def get_answer(label, *entries, options=(), job_countries=("CA",)):
    applicant = Applicant(country="Canada", work_auth=entries)
    return answer_authorization_question(label, options, applicant, job_countries)


def list_answers(label, options=()):
    entries = (CITIZEN, VISA_HOLDER, UNAUTHORIZED)
    return [get_answer(label, entry, options=options) for entry in entries]


@pytest.mark.parametrize(
    "label",
    [
        "Are you legally entitled to work in Canada?",
        "Do you hold valid Canadian work authorization?",
        "Can you legally work in the country where this role is based?",
        "Are you currently permitted to work for Halden Freight in Canada?",
        "We cannot sponsor visas. Are you eligible to work in Canada?",
        "I am authorised to work in Canada",
        "ARE YOU ELIGIBLE TO WORK IN CANADA?",
        "Besitzen Sie eine gültige Arbeitserlaubnis für Kanada?",
        "Êtes-vous légalement autorisé(e) à travailler au Canada ?",
        "¿Tienes permiso de trabajo en Canadá?",
        "Você tem autorização para trabalhar no Canadá?",
    ],
)
def test_authorization(label):
    assert list_answers(label) == ["Yes", "Yes", "No"]


@pytest.mark.parametrize(
    "label",
    [
        "Would you need us to sponsor a visa?",
        "Do you now, or will you at any point, need sponsorship (e.g. an LMIA) in Canada?",
        "Will you need Halden Freight to sponsor your work authorization?",
        "Is visa sponsorship required for you to work in Canada?",
        "I require sponsorship",
        "¿Necesitas patrocinio para trabajar en Canadá?",
    ],
)
def test_sponsorship(label):
    assert list_answers(label) == ["No", "Yes", "Yes"]


@pytest.mark.parametrize(
    "label",
    [
        "Can you work in Canada without sponsorship?",
        "Are you eligible to work in Canada with no need for visa sponsorship, now or later?",
        "I do not need visa sponsorship",
        "I am eligible to work in Canada and do not need sponsorship",
    ],
)
def test_inverted_wording(label):
    assert list_answers(label) == ["Yes", "No", "No"]


@pytest.mark.parametrize(
    ("label", "expected"),
    [
        ("Do you currently need sponsorship?", ["No", None, "Yes"]),
        ("Are you eligible to work in Canada now and in the future?", ["Yes", None, "No"]),
        ("Are you allowed to work for any employer in Canada?", ["Yes", None, "No"]),
        ("Do you have a permanent right to work in Canada?", [None, None, "No"]),
        ("Do you need a visa to work in Canada?", [None, "Yes", "Yes"]),
        ("Will you need sponsorship? If so, which visa?", ["No", None, None]),
    ],
)
def test_a_stricter_question_is_answered_only_if_the_entry_decides_it(label, expected):
    assert list_answers(label) == expected


@pytest.mark.parametrize("options", [(), ("Yes", "No")])
@pytest.mark.parametrize(
    "label",
    [
        "Are you a Canadian citizen or permanent resident?",
        "Do you hold a work permit?",
        "Which visa do you hold?",
        "Do you need TN sponsorship?",
        "What is your work authorization in Canada?",
        "When does your work authorization expire?",
        "Is your work authorization based on your job?",
        "Have you applied for work authorization?",
        "Can you obtain authorization to work in Canada?",
        "Have you ever required sponsorship?",
        "Does your spouse need sponsorship?",
        "Are you not authorized to work in Canada?",
        "Are you eligible to work in Canada and willing to relocate?",
        "Are you over 18 and eligible to work in Canada?",
        "Are you eligible to work in Canada? Will you need sponsorship?",
        "This role requires work authorization in Canada, do you have that?",
        "Do you understand that we do not provide sponsorship?",
        "Are you eligible to work in Europe?",
        "Are you eligible to work in Berlin?",
        "Are you eligible to work outside Canada?",
        "Are you able to work without assistance?",
    ],
)
def test_a_question_about_anything_else_goes_to_the_user(label, options):
    assert list_answers(label, options) == [None, None, None]


@pytest.mark.parametrize("conjunction", ["and", "or"])
def test_a_question_about_both_facts_goes_to_the_user(conjunction):
    label = f"Are you eligible to work in Canada, {conjunction} will you need sponsorship?"

    assert list_answers(label) == [None, None, None]


@pytest.mark.parametrize("country", ["Mexico", "the US", "the u.s.", "the us", "the UK", "the EU"])
def test_the_country_in_the_question_outranks_the_jobs(country):
    assert get_answer(f"Are you eligible to work in {country}?", CITIZEN) is None


@pytest.mark.parametrize("job_countries", [(), ("CA", "US"), ("DE",)])
def test_a_question_with_no_country_needs_an_entry_for_the_jobs_only_country(job_countries):
    assert get_answer("Will you need sponsorship?", CITIZEN, job_countries=job_countries) is None


def test_a_remark_about_another_country_prevents_an_answer():
    assert get_answer("This role is in Spain. Will you need sponsorship?", CITIZEN) is None


@pytest.mark.parametrize(("job_country", "expected"), [("CA", "Yes"), ("MX", None)])
def test_a_choice_of_countries_means_the_jobs_country(job_country, expected):
    label = "Are you eligible to work in Canada or Mexico?"

    assert get_answer(label, CITIZEN, job_countries=[job_country]) == expected


def test_a_list_of_countries_needs_an_entry_for_each():
    assert get_answer("Are you eligible to work in Mexico and Canada?", CITIZEN) is None


def test_the_country_of_residence_is_the_profiles():
    label = "Are you allowed to work in the country where you live?"

    assert get_answer(label, CITIZEN, job_countries=["DE"]) == "Yes"


def test_each_kind_of_yes_is_read():
    options = ["Yes, and I don't need sponsorship", "Yes, but I will need sponsorship", "No"]

    assert list_answers("Are you eligible to work in Canada?", options) == options


def test_kinds_of_yes_that_the_entry_does_not_tell_apart_go_to_the_user():
    options = ["Yes", "Yes, on a study permit", "No"]

    assert list_answers("Are you eligible to work in Canada?", options) == [None, None, "No"]


def test_options_that_are_sentences_are_read():
    options = [
        "I can work in Canada without sponsorship",
        "I am eligible to work in Canada but will need sponsorship later",
        "I am not eligible to work in Canada",
    ]

    assert list_answers("Which describes your work authorization?", options) == options


def test_an_option_that_begins_with_the_word_no_is_not_the_answer_no():
    options = ["No sponsorship needed", "Sponsorship needed"]

    answers = list_answers("Can you work in Canada without sponsorship?", options)

    assert answers == ["No sponsorship needed", "Sponsorship needed", "Sponsorship needed"]
