import pytest

from rolelane.ai.eligibility import find_required_years


@pytest.mark.parametrize(
    ("description", "expected"),
    [
        ("3+ years of product design", 3),
        ("You bring 2-4 years of experience.", 2),
        ("Experience: five (5) years in a clinic", 5),
        ("You must be 15 years old; no experience needed", None),
        ("We have 12 years of experience in freight", None),
        ("A degree in a related field8+ years of experience", 8),
        ("A nursing diplomaThree years of ward experience", 3),
        ("- Minimum of two (2) years in a security role", 2),
        ("- Nursing: 1 year (required)", 1),
        ("Experience on a ward within the last 2 years", None),
        ("A 4 year degree", None),
    ],
)
def test_find_required_years(description, expected):
    assert find_required_years(description) == expected
