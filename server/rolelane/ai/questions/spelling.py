"""Corrects typing errors in the words that most often decide a question's topic."""

import re

from rapidfuzz import process
from rapidfuzz.distance import OSA

from rolelane.ai.data_files import load_data_file
from rolelane.ai.questions.vocabulary import find_groups, split_words

LONG_WORD_PATTERN = re.compile(r"\b[A-Za-z]{6,20}\b")


def correct_spelling(text: str) -> str:
    return LONG_WORD_PATTERN.sub(lambda match: _correct_word(match[0]), text)


def _correct_word(word: str) -> str:
    targets: list[str] = load_data_file("questions/data/en.toml")["spelling_targets"].split()
    nearest = process.extractOne(word.lower(), targets, scorer=OSA.distance, score_cutoff=1)
    if nearest is None or find_groups(split_words(word)):
        return word
    is_inflection = word.lower() in (nearest[0], f"{nearest[0]}s", f"{nearest[0]}d")
    return word if is_inflection else nearest[0]
