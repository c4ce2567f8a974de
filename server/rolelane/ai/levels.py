"""Seniority levels, and the evidence for one in a title, a role or years of experience."""

import re
from collections.abc import Sequence
from enum import StrEnum
from functools import cache, lru_cache
from itertools import pairwise

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher, tokenize_text
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, load_roles, split_title, tokenize_title

DATA_FILE = "vocabulary/levels.toml"
# The rest of "Assistant to the CEO" is somebody else's title.
SUPERIOR_PATTERN = re.compile(
    r"(?<=assistant)( to| for|,| [-–]) .*|\b(to the|office of) .*", re.IGNORECASE
)
FIRST_GRADE_PATTERN = re.compile(r"[A-Za-z] I(?=$| [-–(]|[,(-])")
MIN_MID_YEARS = 2
MIN_SENIOR_YEARS = 5
MANAGER_WORDS = frozenset({"manager", "controller", "principal"})
EXPERIENCED_NOUNS = frozenset({"manager", "architect"})
DEPUTY_WORDS = frozenset({"assistant", "deputy", "associate"})
TEAM_LEADER_WORDS = frozenset({"lead", "leader", "supervisor", "foreman"})


class Level(StrEnum):
    INTERN = "intern"
    JUNIOR = "junior"
    MID = "mid"
    SENIOR = "senior"
    LEAD = "lead"
    EXECUTIVE = "executive"


LEVEL_RANKS = {level: rank for rank, level in enumerate(Level)}
GRADE_LEVELS = {
    "i": Level.JUNIOR,
    "1": Level.JUNIOR,
    "2": Level.MID,
    "3": Level.SENIOR,
    "4": Level.SENIOR,
}


def derive_level(
    title: str, roles: Sequence[str], stated_level: str, required_years: int | None
) -> Level | None:
    """Use the strongest evidence. A feed's own wording is weak: boards fill it in by default."""
    if stated_level in tuple(Level):
        return Level(stated_level)
    role = roles[0] if roles else ""
    if position_level := find_position_level(title, role):
        return position_level
    level = _estimate_level(title, role, find_source_level(stated_level), required_years)
    needs_experience = not EXPERIENCED_NOUNS.isdisjoint(tokenize_title(title))
    return Level.MID if needs_experience and level is Level.JUNIOR else level


def find_position_level(title: str, role: str) -> Level | None:
    """Return the level that `title` states, or has because it manages people."""
    words = tokenize_title(title)
    level = find_title_level(title)
    is_leader_role = level in (None, Level.LEAD) and role in _load_list("team_leader_roles")
    if is_leader_role or (level is Level.LEAD and _is_working_team_leader(words, role)):
        return Level.SENIOR
    if level in (None, Level.SENIOR, Level.LEAD) and (not role or is_team_manager(title, role)):
        if is_deputy_manager(title):
            return Level.SENIOR
        return Level.LEAD if role else level
    return level


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def find_title_level(title: str) -> Level | None:
    words = tokenize_title(SUPERIOR_PATTERN.sub("", title))
    levels = {match.value for match in load_title_level_matcher().find_matches(words)}
    if "entry" in words and Level.JUNIOR in levels:
        levels -= {Level.MID, Level.SENIOR}
    if _precedes_noun(frozenset({"staff"}), words, _load_list("staff_nouns")):
        levels.add(Level.LEAD)
    is_associate = _precedes_noun(DEPUTY_WORDS, words, _load_list("associate_nouns"))
    if is_associate or FIRST_GRADE_PATTERN.search(title):
        levels.add(Level.JUNIOR)
    for word, next_word in pairwise(tokenize_title(title)):
        # A pay band of the NHS is exact, unlike the "Senior" or "Lead" beside it.
        if word == "band" and (level := load_title_level_matcher().get_value([word, next_word])):
            return level
        if word in _load_list("graded_nouns"):
            levels.add(GRADE_LEVELS.get(next_word))
    precedence = load_data_file(DATA_FILE)["title_words"]
    return next((Level(name) for name in precedence if name in levels), None)


def find_source_level(text: str) -> Level | None:
    """Return the level for a feed's own wording, such as "Entry level"."""
    return _load_levels("source_levels").get(" ".join(tokenize_text(text)))


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def get_role_level(role: str) -> Level | None:
    """Return `LEAD` for a role that manages people and `JUNIOR` for an entry role."""
    levels = _load_levels("role_levels")
    return next((levels[name] for name in list_role_lineage(role) if name in levels), None)


def get_level_for_years(year_count: int, role: str) -> Level:
    """In a flat role, years alone make nobody senior."""
    if year_count >= MIN_SENIOR_YEARS and not is_flat_role(role):
        return Level.SENIOR
    return Level.MID if year_count >= MIN_MID_YEARS else Level.JUNIOR


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def get_executive_rank(title: str) -> int:
    """Return 2 for a chief officer, 1 for a vice president, and 0 for anybody else."""
    words = set(tokenize_title(title))
    if find_title_level(title) is not Level.EXECUTIVE or words & {"director", "head"}:
        return 0
    return 1 if "vp" in words else 2


def is_entry_role(role: str) -> bool:
    return get_role_level(role) is Level.JUNIOR


def is_manager_role(role: str) -> bool:
    is_named_manager = any(name.endswith(" manager") for name in list_role_lineage(role))
    return is_named_manager or get_role_level(role) is Level.LEAD


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def is_flat_role(role: str) -> bool:
    """Return whether newcomers and veterans of `role` apply to the same jobs, as nurses do."""
    if role_level := get_role_level(role):
        return role_level is Level.JUNIOR
    return not is_manager_role(role) and any(
        name in _load_list("flat_roles") or load_roles()[name].family in _load_list("flat_families")
        for name in list_role_lineage(role)
    )


def is_team_manager(title: str, role: str) -> bool:
    is_managed_role = not _load_list("managed_roles").isdisjoint(list_role_lineage(role))
    words = tokenize_title(title)
    has_team = (is_managed_role or is_flat_role(role)) and "case" not in words
    return get_role_level(role) is Level.LEAD or (has_team and "manager" in words)


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def is_deputy_manager(title: str) -> bool:
    words = tokenize_title(split_title(title)[0])
    return not DEPUTY_WORDS.isdisjoint(words[:-1]) and not MANAGER_WORDS.isdisjoint(words[1:])


def is_level_word(word: str) -> bool:
    return load_title_level_matcher().get_value(tokenize_title(word)) is not None


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def is_support_title(title: str) -> bool:
    """True for "Marketing Coordinator", but not for "Assistant Marketing Manager"."""
    last_words = [word for part in split_title(title) for word in tokenize_title(part)[-1:]]
    return not _load_list("support_nouns").isdisjoint(last_words)


def is_trainee_title(title: str) -> bool:
    return bool(_load_phrase_matcher("trainee_phrases").find_values(title))


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def is_beginner_title(title: str) -> bool:
    is_for_beginner = bool(_load_phrase_matcher("beginner_phrases").find_values(title))
    is_entry_level = find_title_level(title) in (Level.INTERN, Level.JUNIOR)
    return is_entry_level and (is_for_beginner or is_trainee_title(title))


def _estimate_level(
    title: str, role: str, source_level: Level | None, required_years: int | None
) -> Level | None:
    is_flat = is_flat_role(role)
    if is_entry_role(role) or (is_support_title(title) and not is_flat):
        return Level.JUNIOR if (required_years or 0) <= MIN_MID_YEARS else Level.MID
    if required_years is not None:
        return get_level_for_years(required_years, role)
    if "founding" in tokenize_title(title):
        return Level.SENIOR
    # "Staff Accountant" names the ordinary grade, as a plain title does in a flat role.
    is_ordinary = is_flat or "staff" in tokenize_title(title)
    return Level.MID if is_ordinary and source_level is not Level.JUNIOR else source_level


def _is_working_team_leader(words: list[str], role: str) -> bool:
    """A "Lead Cook" or "Restaurant Supervisor" is between the team and its manager."""
    if "manager" in words:
        return False
    if get_role_level(role) is Level.LEAD:
        return "supervisor" in words or ("team", "leader") in pairwise(words)
    return is_flat_role(role) and not TEAM_LEADER_WORDS.isdisjoint(words)


def _precedes_noun(modifiers: frozenset[str], words: list[str], nouns: frozenset[str]) -> bool:
    """Return whether one of `modifiers` starts the title, and one of `nouns` follows it."""
    start = 1 if words[:1] == ["senior"] else 0
    return not modifiers.isdisjoint(words[start : start + 1]) and not nouns.isdisjoint(words[1:])


@cache
def _load_list(name: str) -> frozenset[str]:
    return frozenset(split_list(load_data_file(DATA_FILE)["titles"][name]))


@cache
def _load_phrase_matcher(name: str) -> PhraseMatcher[str]:
    return PhraseMatcher(dict.fromkeys(_load_list(name), name), tokenize_title)


@cache
def _load_levels(table_name: str) -> dict[str, Level]:
    table = load_data_file(DATA_FILE)[table_name]
    return {item: Level(name) for name, items in table.items() for item in split_list(items)}


@cache
def load_title_level_matcher() -> PhraseMatcher[Level | None]:
    levels = {**_load_levels("title_words"), **dict.fromkeys(_load_list("neutral_phrases"))}
    return PhraseMatcher(levels, tokenize_title)
