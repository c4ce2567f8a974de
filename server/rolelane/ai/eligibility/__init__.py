"""What a posting requires of an applicant, and which of it an applicant has."""

from rolelane.ai.eligibility.held_credentials import find_held_credentials
from rolelane.ai.eligibility.required_credentials import (
    find_required_credentials,
    parse_requirement,
)
from rolelane.ai.eligibility.required_years import find_required_years

__all__ = [
    "find_held_credentials",
    "find_required_credentials",
    "find_required_years",
    "parse_requirement",
]
