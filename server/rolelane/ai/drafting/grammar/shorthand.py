"""Writes out the shorthand of a resume line, such as "~40 hrs/wk"."""

import re
from functools import cache

from rolelane.ai.drafting.word_lists import load_drafting_data


def expand_shorthand(text: str) -> str:
    for pattern, replacement in _load_replacements():
        text = pattern.sub(replacement, text)
    return text


@cache
def _load_replacements() -> list[tuple[re.Pattern[str], str]]:
    return [
        (re.compile(pattern), text) for pattern, text in load_drafting_data("shorthand").items()
    ]
