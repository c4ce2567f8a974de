"""Writes out the shorthand of a resume line, such as "~40 hrs/wk"."""

import re

from rolelane.ai.drafting.word_lists import load_drafting_data


def expand_shorthand(text: str) -> str:
    for pattern, replacement in load_drafting_data("shorthand").items():
        text = re.sub(pattern, replacement, text)
    return text
