"""Search words that stand for several roles, such as "marketing"."""

from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.roles import GRAMMAR_FILE, load_roles, tokenize_title

# The roles that need no degree, license or experience.
STARTER_SECTOR = "starter jobs"


@cache
def load_sectors() -> dict[str, tuple[str, ...]]:
    """Return the role names for each sector phrase."""
    sectors: dict[str, tuple[str, ...]] = {}
    for phrases, members in load_data_file(GRAMMAR_FILE)["sectors"].items():
        names = set(split_list(members))
        roles = [role.name for role in load_roles().values() if {role.name, role.family} & names]
        sectors |= dict.fromkeys(split_list(phrases), tuple(roles))
    return sectors


@cache
def load_sector_matcher() -> PhraseMatcher[tuple[str, ...]]:
    return PhraseMatcher(load_sectors(), tokenize_title)
