import pytest

from rolelane.ai.eligibility import find_required_credentials, parse_requirement
from rolelane.ai.vocabulary import find_roles


def find_requirements(title, description=""):
    return find_required_credentials(title, description, find_roles(title))


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("Must hold an active CPA.", ["CPA license"]),
        ("Current RN or LPN license", ["RN license|LPN license"]),
        ("- Valid CDL Class A", ["Class A license"]),
        ("Active TS/SCI clearance", ["top secret clearance"]),
        ("Bilingual in English and Spanish", ["Spanish"]),
        ("Excel preferredValid driver’s license", ["driver's license"]),
        ("Bachelor's degree required, MBA preferred", ["bachelor's degree"]),
        ("- Current RN license\n- Current APRN license", ["nurse practitioner license"]),
        ("## Preferred\n- Active CPA\n## Required\n- PMP certification", ["PMP certification"]),
        (
            "One of:\n- Licensed Clinical Social Worker\n- Licensed Professional Counselor",
            ["clinical social work license|counseling license"],
        ),
    ],
)
def test_description_states_a_requirement(description, expected):
    assert find_requirements("Specialist", description) == expected


@pytest.mark.parametrize(
    "description",
    [
        "CPA license preferred.",
        "Fluent Spanish is a plus.",
        "Must be able to obtain a Secret clearance.",
        "CNA certification required within 90 days of hire",
        "Bachelor's degree or equivalent",
        "## Preferred qualifications\n- Active PE license",
        "Must work under the supervision of a Registered Nurse.",
        "You must hold a high bar for clarity, usability, or polish.",
        "Tuition reimbursement for your master's degree",
    ],
)
def test_mention_is_not_a_requirement(description):
    assert find_requirements("Specialist", description) == []


@pytest.mark.parametrize(
    ("title", "expected"),
    [
        ("Staff Nurse", ["RN license"]),
        ("Staff Nurse (RMN)", ["mental health nurse registration"]),
        ("Appeals Manager (RN)", ["RN license"]),
        ("Associate Attorney", ["bar admission"]),
        ("Bilingual Receptionist", ["second language"]),
        ("LPN or Medical Assistant", []),
        ("CDL Driver Trainee", []),
        ("Non-CDL Delivery Driver", []),
        ("Italian Chef", []),
    ],
)
def test_requirements_of_a_title(title, expected):
    assert find_requirements(title) == expected


def test_posting_requires_the_language_that_it_is_written_in():
    description = "Wir suchen Sie für die Arbeit mit der Buchhaltung und für die Planung."

    assert find_requirements("Accountant", description) == ["German"]


def test_stored_name_outside_the_vocabulary_is_ignored():
    assert [item.name for item in parse_requirement("retired name|Spanish")] == ["Spanish"]
