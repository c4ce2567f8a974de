"""The themes of questions, and the patterns that recognize them."""

import re
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from rolelane.ai.drafting.word_lists import get_words, load_drafting_data
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.roles import load_head_nouns

FRAGMENT_PATTERN = re.compile(r"\{([a-z_]+)\}")
MAX_TITLE_WORDS = 4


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
    AI_USE = auto()
    EXAMPLE = auto()
    EXPERIENCE = auto()
    STRENGTHS = auto()
    TOOLS = auto()
    CURRENT_ROLE = auto()
    EDUCATION = auto()


@dataclass(frozen=True)
class ThemeRule:
    theme: Theme
    pattern: re.Pattern[str] | None
    cues: tuple[re.Pattern[str], ...]
    exclusion_pattern: re.Pattern[str] | None

    def matches_sentence(self, sentence: str) -> bool:
        if self.exclusion_pattern and self.exclusion_pattern.search(sentence):
            return False
        if self.pattern:
            return bool(self.pattern.search(sentence))
        return all(cue.search(sentence) for cue in self.cues) and _has_only_general_words(sentence)


@cache
def load_theme_rules() -> list[ThemeRule]:
    return [
        ThemeRule(
            Theme(rule["theme"]),
            _compile_patterns(rule["patterns"]) if "patterns" in rule else None,
            tuple(_compile_patterns([cue]) for cue in rule.get("cues", ())),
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


def list_specific_words(sentence: str) -> list[str]:
    """Return the words of `sentence` that a general question about a job does not have."""
    general_words = get_words(
        "function_words", "experience_words", "generic_words", "application_words"
    )
    return [
        word for word in tokenize_text(sentence) if word.isalpha() and word not in general_words
    ]


def _has_only_general_words(sentence: str) -> bool:
    """A job title counts as general, as in "Why do you want to be a nurse with us?"."""
    words = list_specific_words(sentence)
    return not words or (len(words) <= MAX_TITLE_WORDS and words[-1] in load_head_nouns())
