"""What makes a title narrower than its role, as in "Java Developer" and "Math Teacher"."""

from collections.abc import Iterable
from functools import cache, lru_cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.vocabulary.roles import (
    GRAMMAR_FILE,
    TITLE_CACHE_SIZE,
    find_roles,
    load_specialty_words,
    tokenize_title,
)
from rolelane.ai.vocabulary.skills import find_skills


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def find_title_specialties(title: str) -> frozenset[str]:
    """Return skill names and specialty words. An applicant needs one of them, if there are any."""
    role_words = find_specialties(" ".join(find_roles(title)), skills=())
    return find_specialties(title, find_skills(title)) - role_words


def find_specialties(text: str, skills: Iterable[str]) -> frozenset[str]:
    """Return the specialty words of `text`, and the specialties among `skills`."""
    words = load_specialty_words().intersection(tokenize_title(text))
    return words | _load_specialty_skills().intersection(skills)


@cache
def _load_specialty_skills() -> frozenset[str]:
    return frozenset(split_list(load_data_file(GRAMMAR_FILE)["specialty_skills"]))
