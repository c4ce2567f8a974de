import pytest
from hypothesis import given
from hypothesis import strategies as st

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.ai.query_planning import SearchQuery, plan_queries
from rolelane.ai.query_planning.phrases import PhraseKind, load_phrase_matcher, load_phrases

WELDER = Applicant(city="Oakland", country="US", work_items=(WorkEntry("Welder"),))
SENTENCE_WORDS = [
    "not",
    "or",
    ",",
    "in",
    "at",
    "of",
    "remote",
    "senior",
    "nurse",
    "head",
    "NYC",
    "Go",
    "nights",
    "want",
    "company",
    "ok",
    "former",
    "degree",
    "become",
    "manager",
    "retail",
    "designer",
    "with",
    "/",
]


def plan_labels(sentence):
    return [query.label for query in plan_queries(sentence, WELDER)]


def test_broad_title_gives_one_query_for_each_role():
    assert plan_queries("remote junior designer", WELDER) == [
        SearchQuery("Product designer", "junior", None, True),
        SearchQuery("UX designer", "junior", None, True),
        SearchQuery("Graphic designer", "junior", None, True),
    ]


def test_related_roles_follow_the_stated_role():
    assert plan_labels("janitor") == ["Janitor", "Housekeeper"]


def test_negated_role_of_a_broad_title_is_not_searched():
    assert plan_labels("writer, not technical") == ["Copywriter · Not technical"]


def test_filler_words_are_dropped():
    sentence = "Hi, I'm really looking for a good paralegal job in Boston please"

    assert plan_labels(sentence) == ["Paralegal · Boston, MA"]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("plumber or electrician", ["Plumber", "Electrician"]),
        ("data or business analyst", ["Data analyst", "Business analyst"]),
        ("Salesforce admin or developer", ["Salesforce admin", "Salesforce developer"]),
        (
            "director of marketing or VP",
            ["Marketing director · Executive", "Marketing VP · Executive"],
        ),
        ("digital marketer seo", ["SEO specialist", "Digital marketer"]),
        ("I'm a hotel manager and want a GM job", ["Hotel general manager"]),
        ("HR assistant or coordinator", ["HR assistant", "HR coordinator"]),
        ("ICU or ER nurse", ["ICU nurse", "Emergency room nurse"]),
        ("nurse in oncology or dialysis", ["Oncology nurse", "Dialysis nurse"]),
        ("AP/AR clerk", ["AP clerk", "AR clerk"]),
        ("welder, part time or contract", ["Part time welder", "Contract welder"]),
        ("dentist or PA", ["Dentist", "Physician assistant"]),
        ("nurse, ICU preferred", ["ICU nurse", "Nurse"]),
        ("manager or director of sales", ["Sales manager", "Sales director · Executive"]),
        ("oncology physio or OT", ["Oncology physio", "Oncology occupational therapist"]),
        ("admin/retail", ["Admin", "Retail"]),
        ("line cook or dishwasher", ["Line cook", "Dishwasher"]),
        ("warehouse or delivery driver", ["Warehouse", "Delivery driver"]),
        ("plumber or part time welder", ["Plumber", "Part time welder"]),
        ("auditor in banking or retail", ["Auditor · Banking", "Auditor · Retail"]),
        ("junior or mid plumber", ["Plumber · Junior", "Plumber · Mid"]),
        ("plumber in Denver or Boise", ["Plumber · Denver, CO", "Plumber · Boise, ID"]),
        (
            "dentist in Austin or remote",
            ["Dentist · Austin, TX", "Dentist · United States · Remote"],
        ),
        ("plumber, nights or weekends", ["Night plumber", "Weekend plumber"]),
        ("plumber at Halden or Tidewater", ["Plumber at Halden", "Plumber at Tidewater"]),
        ("programmer with Go or Rust", ["Programmer with Go", "Programmer with Rust"]),
    ],
)
def test_alternatives_give_separate_queries(sentence, expected):
    assert plan_labels(sentence) == expected


def test_each_alternative_keeps_its_own_level_and_location():
    assert plan_labels("senior welder in Denver or junior plumber in Boston") == [
        "Welder · Senior · Denver, CO",
        "Plumber · Junior · Boston, MA",
    ]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("paralegal, not senior", SearchQuery("paralegal -senior")),
        ("nurse, no nights or weekends", SearchQuery("nurse -night -weekend")),
        ("paralegal but I don't want remote", SearchQuery("paralegal", remote=False)),
        ("anything but sales", SearchQuery("-sales")),
        ("any job except sales, retail or HR", SearchQuery("-sales -retail -hr")),
        ("manager, no direct reports", SearchQuery("manager -direct -reports")),
        ("sales, no sales experience", SearchQuery("sales")),
        ("carer, days", SearchQuery("carer -night -evening")),
        ("cook, no late nights", SearchQuery("cook -late -night")),
        ("no nights, paralegal", SearchQuery("paralegal -night")),
        ("paralegal, no experience", SearchQuery("paralegal", level="junior")),
    ],
)
def test_negation(sentence, expected):
    assert plan_queries(sentence, WELDER) == [expected]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("sr swe sf", "Software engineer · Senior · San Francisco, CA"),
        ("RN wfh", "Registered nurse · Remote"),
        ("PM in the UK", "Product manager · United Kingdom"),
    ],
)
def test_abbreviations_are_expanded(sentence, expected):
    assert plan_labels(sentence) == [expected]


def test_typing_errors_are_corrected():
    assert plan_labels("remtoe sofware enginer in Germny") == [
        "Software engineer · Germany · Remote"
    ]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("plumber in the US", ["United States"]),
        ("plumber in Canada or the States", ["Canada", "United States"]),
        ("plumber in Texas, USA", ["Texas, United States"]),
    ],
)
def test_country_is_read_beside_words_that_are_state_codes(sentence, expected):
    assert [query.location for query in plan_queries(sentence, WELDER)] == expected


def test_field_of_study_is_not_searched():
    assert plan_labels("finished my law degree, want my first paralegal job") == [
        "Paralegal · Junior"
    ]


def test_region_selects_among_cities_of_one_name():
    assert plan_labels("plumber in Portland, Maine") == ["Plumber · Portland, ME"]


def test_title_outside_the_vocabulary_is_searched_by_its_words():
    assert plan_labels("looking for a sommelier job") == ["Sommelier"]


def test_current_occupation_is_not_searched():
    assert plan_labels("I'm a teacher and want to become a paralegal") == ["Paralegal · Not senior"]


@pytest.mark.parametrize(
    "sentence",
    [
        "paralegal to the CEO",
        "paralegal, flexible schedule",
        "results driven paralegal with strong values",
        "paralegal, open to contract",
        "meaningful paralegal work",
        "paralegal, remote is ok",
        "paralegal, weekends are fine",
        "I don't mind travel, paralegal",
    ],
)
def test_words_around_the_requested_job_are_not_searched(sentence):
    assert plan_labels(sentence) == ["Paralegal"]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("cook looking for paralegal work", "Paralegal · Not senior"),
        ("from cook to paralegal", "Paralegal · Not senior"),
        ("I've been a waitress for 5 years and want an office job", "Office job · Not senior"),
        ("former chef who wants to get into healthcare", "Healthcare · Not senior"),
        ("accountant looking for a job in healthcare", "Accountant · Healthcare"),
        ("I'm a senior accountant looking for a manager role", "Accounting manager"),
        ("I'm a plumber looking for something in Denver", "Plumber · Denver, CO"),
        ("teacher who wants out of the classroom", "Training specialist · Not classroom"),
        ("junior paralegal looking for a senior role", "Paralegal · Senior"),
        ("college senior majoring in accounting, need an internship", "Accountant · Intern"),
        ("I work nights at Halden and want a welder job", "Welder"),
        ("I'm an electrician and want a foreman position", "Electrician foreman"),
        ("welder, live in Tampa", "Welder · Tampa, FL"),
        ("welder with 3 years at Halden", "Welder"),
        ("I know QuickBooks", "Bookkeeper with QuickBooks"),
    ],
)
def test_self_description_leads_to_the_next_job(sentence, expected):
    assert plan_labels(sentence)[0] == expected


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("assistant manager retail", "Retail assistant manager"),
        ("project manager in construction", "Construction project manager"),
        ("VP finance", "Finance VP · Executive"),
        ("paralegal for a software company", "Paralegal · Software"),
        ("marketing in healthcare", "Marketing · Healthcare"),
        ("HGV class 1 driver", "Class 1 driver"),
        ("security guard, armed", "Armed security guard"),
        ("I want to drive for a living", "Driver"),
        ("leasing", "Leasing consultant"),
        ("welder, vegas", "Welder · Las Vegas, NV"),
        ("anything that pays the rent", "Any job"),
        ("any job, never worked", "Starter jobs · Junior"),
        ("executive assistant supporting the C-suite", "Executive assistant"),
        ("vice president of sales", "Sales VP · Executive"),
        ("brand analyst", "Brand analyst"),
        ("nurse navigator", "Nurse navigator"),
        ("I like kids", "Work with kids"),
        ("work with kids, daycare", "Daycare"),
        ("jobs at Halden", "Any job at Halden"),
        ("trainee accountant", "Accountant · Junior"),
        ("plumbing jobs", "Plumber"),
        ("entry level IT", "IT · Junior"),
        ("MA jobs", "Medical assistant"),
        ("welder in MA", "Welder · Massachusetts, United States"),
    ],
)
def test_title_is_assembled_from_its_parts(sentence, expected):
    assert plan_labels(sentence) == [expected]


@pytest.mark.parametrize(
    ("sentence", "expected"),
    [
        ("welder in the north west", "Welder · North West England"),
        ("welder Burnley", "Welder · Burnley, United Kingdom"),
        ("PA jobs", "Executive assistant"),
    ],
)
def test_words_are_read_as_in_the_applicants_country(sentence, expected):
    (query,) = plan_queries(sentence, Applicant(city="Leeds", country="GB"))

    assert query.label == expected


def test_field_of_study_alone_gives_its_first_roles():
    assert plan_labels("jobs for an accounting major") == ["Accountant", "Auditor"]


def test_sentence_without_a_job_or_place_uses_the_profile():
    assert plan_labels("something near me")[0] == "Welder · Oakland, CA"


def test_no_synonym_contains_a_phrase_that_is_replaced_again():
    replacements = [item.value for item in load_phrases() if item.kind is PhraseKind.SYNONYM]

    phrases = [item for text in replacements for item in load_phrase_matcher().find_values(text)]

    assert [item.text for item in phrases if item.kind is PhraseKind.SYNONYM] == []


@given(st.text(max_size=200) | st.lists(st.sampled_from(SENTENCE_WORDS)).map(" ".join))
def test_any_sentence_gives_one_to_five_labeled_queries(sentence):
    labels = plan_labels(sentence)

    assert 1 <= len(labels) <= 5
    assert all(labels)
