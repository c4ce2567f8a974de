"""The roles that a field of study leads to."""

from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.roles import tokenize_title


def find_study_roles(field_of_study: str) -> list[str]:
    """The concentration of "Business Administration, Marketing" counts before the degree."""
    parts = reversed(field_of_study.split(","))
    return next((roles for part in parts for roles in _load_matcher().find_values(part)), [])


@cache
def _load_matcher() -> PhraseMatcher[list[str]]:
    entries = load_data_file("vocabulary/studies.toml").items()
    roles = {field: split_list(names) for fields, names in entries for field in split_list(fields)}
    return PhraseMatcher(roles, tokenize_title)
