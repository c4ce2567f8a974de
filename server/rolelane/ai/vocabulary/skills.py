"""The skills that a text names."""

import re
from collections.abc import Sequence
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher, singularize_word, tokenize_text

DATA_FILE = "vocabulary/skills.toml"
# Evidence that an ambiguous name is a skill: it is inside a sentence, or an item of a list.
INSIDE_SENTENCE_PATTERN = re.compile(r"([,/(:|;]|\b[a-z]+)[ ]*$")
LIST_ITEM_END_PATTERN = re.compile(r" *([,/)|;\n]|$|and |or |[Dd]evelop|[Ee]ngineer)")
CONTEXT_LENGTH = 30


def find_skills(text: str, tokens: Sequence[str] | None = None) -> list[str]:
    """Return each skill in `text` once, in order. `tokens` is `tokenize_text(text)`, if at hand."""
    tokens = tokenize_text(text) if tokens is None else tokens
    skills_by_spelling = {
        " ".join(tokens[match.start : match.end]): match.value
        for match in load_skill_matcher().find_matches(tokens)
    }
    patterns = _load_case_sensitive_patterns()
    skills = (
        skill
        for spelling, skill in skills_by_spelling.items()
        if spelling not in patterns
        or len(tokens) == 1
        or _is_used_as_skill(patterns[spelling], text)
    )
    return list(dict.fromkeys(skills))


@cache
def load_skill_spellings() -> dict[str, str]:
    """Return the skill's name for each of its spellings."""
    names: dict[str, str] = {}
    for entries in load_data_file(DATA_FILE)["skills"].values():
        for entry in split_list(entries):
            spellings = entry.split(" = ")
            names |= dict.fromkeys(spellings, spellings[0])
    return names


@cache
def load_skill_matcher() -> PhraseMatcher[str]:
    names = {}
    for spelling, name in load_skill_spellings().items():
        *words, last_word = tokenize_text(spelling)
        if words:
            singular = " ".join([*words, singularize_word(last_word)])
            names[singular] = names[f"{singular}s"] = name
    return PhraseMatcher(names | load_skill_spellings())


@cache
def _load_case_sensitive_patterns() -> dict[str, re.Pattern[str]]:
    names = split_list(load_data_file(DATA_FILE)["case_sensitive"])
    return {
        " ".join(tokenize_text(name)): re.compile(rf"{name}(?<![\w.&-]{name})(?![\w&+#'’-])")
        for name in names
    }


def _is_used_as_skill(pattern: re.Pattern[str], text: str) -> bool:
    for match in pattern.finditer(text):
        preceding_text = text[max(0, match.start() - CONTEXT_LENGTH) : match.start()]
        if INSIDE_SENTENCE_PATTERN.search(preceding_text):
            return True
        # "Series C," and "Parcel Express," are no list items.
        follows_word = preceding_text.rstrip(" ")[-1:].isalpha()
        end_match = LIST_ITEM_END_PATTERN.match(text, match.end())
        if end_match and (not follows_word or end_match[1].lower() in ("develop", "engineer")):
            return True
    return False
