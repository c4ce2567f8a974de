"""Recognizes passwords, one-time codes, and government and bank numbers."""

import re

from rolelane.ai.questions.sentences import URL_PATTERN
from rolelane.ai.questions.vocabulary import find_groups, merge_groups, split_words

SOCIAL_SECURITY_NUMBER_PATTERN = re.compile(r"(?<![\w+/-])\d{3}-\d{2}-\d{4}(?![\w-])")
BRAZILIAN_TAX_NUMBER_PATTERN = re.compile(r"\b\d{3}\.\d{3}\.\d{3}-\d{2}\b")
NATIONAL_INSURANCE_NUMBER_PATTERN = re.compile(r"\b[A-Z]{2}( ?\d{2}){3} ?[A-D]\b")
IBAN_PATTERN = re.compile(r"(?<!\S)[A-Z]{2}\d{2} ?[A-Z\d]{4}( ?\d{4}){2}")
PAYMENT_CARD_PATTERN = re.compile(r"(?<!\S)[3-6]\d{3}([ -]?)(\d{4}\1\d{4}\1\d{4}|\d{6}\1\d{5})\b")
STATED_PASSWORD_PATTERN = re.compile(r"\b(pass(word|wort|code)?|pwd?) ?[:=]", re.IGNORECASE)
SECRET_VALUE_PATTERNS = (
    SOCIAL_SECURITY_NUMBER_PATTERN,
    BRAZILIAN_TAX_NUMBER_PATTERN,
    NATIONAL_INSURANCE_NUMBER_PATTERN,
    IBAN_PATTERN,
    PAYMENT_CARD_PATTERN,
    STATED_PASSWORD_PATTERN,
)
# Three digits anywhere, a word of letters and digits, or a bank identifier code.
POSSIBLE_NUMBER_PATTERN = re.compile(r"\d\D*\d\D*\d|[A-Za-z]\d|^[A-Z]{8}([A-Z]{3})?$")
YES_OR_NO_PATTERN = re.compile(r"yes|no|ja|nein|oui|non|s[ií]|sim|não|n/a", re.IGNORECASE)
# "Have you worked with credit cards?" names a secret and does not ask for one.
WORK_QUESTION_GROUPS = ("experience", "story", "worked", "why", "interest")


def is_secret(label: str, value: str = "") -> bool:
    """Return whether `value`, or any value if it is empty, is a secret in the field `label`."""
    if any(pattern.search(value) for pattern in SECRET_VALUE_PATTERNS):
        return True
    if YES_OR_NO_PATTERN.fullmatch(value) or URL_PATTERN.fullmatch(value):
        return False
    groups = find_groups(split_words(label))
    if merge_groups(groups, WORK_QUESTION_GROUPS):
        return False
    may_be_number = not value or POSSIBLE_NUMBER_PATTERN.search(value)
    secret_groups = ["password", "secret_number"] if may_be_number else ["password"]
    return bool(merge_groups(groups, secret_groups) - groups["compound"])
