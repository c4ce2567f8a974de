import pytest

from rolelane.ai.questions.secrets import is_secret


@pytest.mark.parametrize(
    "label",
    [
        "Create a password",
        "Enter the 6-digit code we sent you",
        "Last four digits of your SSN",
        "National Insurance number",
        "Passport number",
        "Driver's license number",
        "Bank account",
        "Steuer-ID",
        "Numéro de sécurité sociale",
        "DNI / NIE",
        "CPF",
    ],
)
def test_a_label_that_asks_for_a_secret(label):
    assert is_secret(label, "482913")


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("Create a password", "Available on request"),
        ("Passport number", "It ends in 4 8 2"),
        ("Share code", "WXY ZA7 BCD"),
        ("SWIFT code", "ABCDDEFF"),
    ],
)
def test_a_value_that_can_be_the_requested_secret(label, value):
    assert is_secret(label, value)


@pytest.mark.parametrize(
    "value",
    [
        "My number is 000-12-3456",
        "QQ 12 34 56 C",
        "DE00 1234 5678 9012 3456 78",
        "4111 1111 1111 1111",
        "000.111.222-33",
        "https://maya.example.com, password: tulip",
    ],
)
def test_a_value_that_is_a_secret_under_any_label(value):
    assert is_secret("Anything else?", value)


@pytest.mark.parametrize(
    ("label", "value"),
    [
        ("Do you have a National Insurance number?", "Yes"),
        ("Describe your experience with credit card fraud", "Three years at a bank"),
        ("Which password manager have you administered?", "Two of them"),
        ("Portfolio link, with its password if it has one", "https://maya.example.com"),
        ("What is your phone number?", "415-555-0134"),
        ("Postal code", "94607"),
        ("Social Security number", "Available on request"),
        ("Bank account", "I can send it within 2 days"),
    ],
)
def test_an_ordinary_answer_is_no_secret(label, value):
    assert not is_secret(label, value)
