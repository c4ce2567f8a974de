"""Seniority levels, and the evidence for one in a title, a role or years of experience."""

import re
from enum import StrEnum
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher, tokenize_text
from rolelane.ai.vocabulary.roles import tokenize_title

DATA_FILE = "vocabulary/levels.toml"
# The rest of "Assistant to the CEO" is somebody else's title.
SUPERIOR_PATTERN = re.compile(r"(?<=assistant) (to|for) .*|\b(to the|office of) .*", re.IGNORECASE)
FIRST_GRADE_PATTERN = re.compile(r"[A-Za-z] I(?=$| [-–(]|[,(-])")
MIN_MID_YEARS = 2
MIN_SENIOR_YEARS = 5


class Level(StrEnum):
    INTERN = "intern"
    JUNIOR = "junior"
    MID = "mid"
    SENIOR = "senior"
    LEAD = "lead"
    EXECUTIVE = "executive"


LEVEL_RANKS = {level: rank for rank, level in enumerate(Level)}


def find_title_level(title: str) -> Level | None:
    data = load_data_file(DATA_FILE)
    words = tokenize_title(SUPERIOR_PATTERN.sub("", title))
    levels = {match.value for match in _load_title_word_matcher().find_matches(words)}
    if "entry" in words and Level.JUNIOR in levels:
        levels -= {Level.MID, Level.SENIOR}
    if _precedes_noun("staff", words, data["titles"]["staff_nouns"]):
        levels.add(Level.LEAD)
    is_associate = _precedes_noun("associate", words, data["titles"]["associate_nouns"])
    if is_associate or FIRST_GRADE_PATTERN.search(title):
        levels.add(Level.JUNIOR)
    return next((Level(name) for name in data["title_words"] if name in levels), None)


def find_source_level(text: str) -> Level | None:
    """Return the level for a feed's own wording, such as "Entry level"."""
    return _load_levels("source_levels").get(" ".join(tokenize_text(text)))


def get_role_level(role: str) -> Level | None:
    """Return `LEAD` for a role that manages people and `JUNIOR` for an entry role."""
    return _load_levels("role_levels").get(role)


def is_manager_role(role: str) -> bool:
    return get_role_level(role) is Level.LEAD or role.endswith(" manager")


def is_team_manager(title: str, role: str) -> bool:
    """Return whether a `title` with `role` manages people."""
    role_level = get_role_level(role)
    managed_roles = split_list(load_data_file(DATA_FILE)["titles"]["managed_roles"])
    is_managed_role = role_level is Level.JUNIOR or role in managed_roles
    return role_level is Level.LEAD or (is_managed_role and "manager" in tokenize_title(title))


def get_level_for_years(year_count: float) -> Level:
    if year_count >= MIN_SENIOR_YEARS:
        return Level.SENIOR
    return Level.MID if year_count >= MIN_MID_YEARS else Level.JUNIOR


def is_level_word(word: str) -> bool:
    return _load_title_word_matcher().get_value(tokenize_title(word)) is not None


def _precedes_noun(word: str, words: list[str], nouns: str) -> bool:
    if word not in words[:2]:
        return False
    return not set(split_list(nouns)).isdisjoint(words[words.index(word) :])


@cache
def _load_levels(table_name: str) -> dict[str, Level]:
    table = load_data_file(DATA_FILE)[table_name]
    return {item: Level(name) for name, items in table.items() for item in split_list(items)}


@cache
def _load_title_word_matcher() -> PhraseMatcher[Level | None]:
    neutral_phrases = split_list(load_data_file(DATA_FILE)["titles"]["neutral_phrases"])
    levels = {**_load_levels("title_words"), **dict.fromkeys(neutral_phrases)}
    return PhraseMatcher(levels, tokenize_title)
