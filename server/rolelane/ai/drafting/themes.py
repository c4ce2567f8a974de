"""The themes of questions, and the patterns that recognize them."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from rolelane.ai.drafting.word_lists import load_drafting_data

FRAGMENT_PATTERN = re.compile(r"\{([a-z_]+)\}")


class Theme(StrEnum):
    PERSONAL_FACT = auto()
    STORY = auto()
    OPINION = auto()

    YEARS_OF_EXPERIENCE = auto()
    HAS_MINIMUM_YEARS = auto()
    HAS_EXPERIENCE = auto()
    HAS_DEGREE = auto()
    HIGHEST_DEGREE = auto()

    COVER_LETTER = auto()
    ABOUT_YOURSELF = auto()
    WHY_COMPANY = auto()
    WHY_ROLE = auto()
    FIT = auto()
    CONTRIBUTION = auto()
    NEXT_ROLE = auto()
    ADDITIONAL_INFORMATION = auto()
    PROUDEST_WORK = auto()
    SOMETHING_BUILT = auto()
    SOLVED_PROBLEM = auto()
    SIDE_PROJECT = auto()
    EXAMPLE = auto()
    EXPERIENCE = auto()
    STRENGTHS = auto()
    TOOLS = auto()
    CURRENT_ROLE = auto()
    EDUCATION = auto()


@dataclass(frozen=True)
class ThemeRule:
    theme: Theme
    pattern: re.Pattern[str]
    exclusion_pattern: re.Pattern[str] | None

    def matches_sentence(self, sentence: str) -> bool:
        is_excluded = self.exclusion_pattern and self.exclusion_pattern.search(sentence)
        return not is_excluded and bool(self.pattern.search(sentence))


@cache
def load_theme_rules() -> list[ThemeRule]:
    return [
        ThemeRule(
            Theme(rule["theme"]),
            _compile_patterns(rule["patterns"]),
            _compile_patterns([rule["unless"]]) if "unless" in rule else None,
        )
        for rule in load_drafting_data("themes")["rules"]
    ]


@cache
def load_pattern(name: str) -> re.Pattern[str]:
    """Return the top-level pattern list `name` of themes.toml as one pattern."""
    return _compile_patterns(load_drafting_data("themes")[name])


def _compile_patterns(patterns: list[str]) -> re.Pattern[str]:
    fragments: dict[str, str] = load_drafting_data("themes")["fragments"]
    return re.compile(FRAGMENT_PATTERN.sub(lambda match: fragments[match[1]], "|".join(patterns)))
