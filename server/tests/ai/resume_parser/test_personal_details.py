import pytest

from tests.support.resumes import parse_markup


@pytest.mark.parametrize(
    ("markup", "first_name", "last_name"),
    [
        ("# Curriculum Vitae\nAda Quill", "Ada", "Quill"),
        ("Product Manager\nAda Quill", "Ada", "Quill"),
        ("# Dr. Ada R. Quill, PhD", "Ada", "Quill"),
        ("# OWEN MCBRIDE JR.", "Owen", "McBride"),
        ("# Ada\n# Quill", "Ada", "Quill"),
        ("# Ada Quill | Always Learning", "Ada", "Quill"),
        ("# QUILL, ADA", "Ada", "Quill"),
        ("# Femke van den Bos", "Femke", "van den Bos"),
        ("Prénom : Anaïs\nNom : ROUX", "Anaïs", "Roux"),
        ("# Lucía Vega Soto\n## Formación", "Lucía", "Vega Soto"),
    ],
)
def test_name_is_found(markup, first_name, last_name):
    applicant = parse_markup(markup)

    assert (applicant.first_name, applicant.last_name) == (first_name, last_name)


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("9 Elm St, Apt 2, Salem, OR 97301", "9 Elm St, Apt 2|Salem|Oregon|97301|United States"),
        ("9 ELM STREET SALEM OR 97301", "9 Elm Street|Salem|Oregon|97301|United States"),
        ("Savannah, Georgia", "|Savannah|Georgia||United States"),
        ("Toronto, ON, CA", "|Toronto|Ontario||Canada"),
        ("Ulmenweg 4\n24103 Kiel\nDeutschland", "Ulmenweg 4|Kiel||24103|Germany"),
        ("3 rue Haute 35000 Rennes | +33 6 55 50 12 34", "3 rue Haute|Rennes||35000|France"),
        ("2 Mill Lane, Leeds, LS1 4AB", "2 Mill Lane|Leeds||LS1 4AB|"),
        ("Cambridge", "|Cambridge|||"),
        ("Greater Boston Area", "|Boston|||"),
        ("Place of birth: Lisbon, Portugal", "||||"),
    ],
)
def test_address_has_only_the_parts_that_the_resume_supports(text, expected):
    applicant = parse_markup(f"# Ada Quill\n{text}")

    names = ("street_address", "city", "region", "postal_code", "country")
    assert "|".join(getattr(applicant, name) for name in names) == expected


@pytest.mark.parametrize(
    ("text", "expected"),
    [
        ("Salem, OR 97301 503-555-0100", "503-555-0100"),
        ("Fax: 503-555-0199 | Mobile: (503) 555-0100", "(503) 555-0100"),
        ("0431 / 555 01 00", "0431 / 555 01 00"),
        ("503-555-0100 / 503-555-0101", "503-555-0100"),
        ("12.03.1988", ""),
    ],
)
def test_phone_is_told_from_other_numbers(text, expected):
    assert parse_markup(f"# Ada Quill\n{text}").phone == expected


def test_contact_details_of_references_are_ignored():
    applicant = parse_markup("# Ada Quill\n## References\nBo Reed, bo@example.com, 503-555-0199")

    assert (applicant.email, applicant.phone) == ("", "")


def test_written_links_get_a_scheme():
    applicant = parse_markup("# Ada Quill\nNode.js developer\nada@example.com | ada.example.com/cv")

    assert applicant.links == ("https://ada.example.com/cv",)
