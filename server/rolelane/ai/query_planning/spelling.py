"""Corrects typing errors against the words of the vocabularies."""

import re
from collections import Counter
from functools import cache

from rapidfuzz import process
from rapidfuzz.distance import OSA

from rolelane.ai.places.countries import get_country_name, list_group_names, load_country_names
from rolelane.ai.places.gazetteer import load_areas, load_cities, load_regions
from rolelane.ai.query_planning.phrases import load_phrases
from rolelane.ai.text import singularize_word, tokenize_text
from rolelane.ai.vocabulary.roles import normalize_title_word

VERB_ENDING_PATTERN = re.compile(r"e[dns]?$")
SIMILAR_SOUNDS = ("aeiouy", "ckqstz", "gj", "mn")
MIN_WORD_LENGTH = 4
MIN_LENGTH_FOR_EXTRA_LETTER = 6
MIN_LENGTH_FOR_TWO_EDITS = 8
MIN_CITY_POPULATION = 250_000


def correct_word(word: str) -> str:
    """Return the closest vocabulary word with the same first letter, or else `word`."""
    candidates = _load_words_by_initial().get(word[0], [])
    if is_known_word(word) or word in load_cities() or len(word) < MIN_WORD_LENGTH:
        return word
    max_distance = 2 if len(word) >= MIN_LENGTH_FOR_TWO_EDITS else 1
    for spelling in (word, singularize_word(word)):
        matches = process.extract(
            spelling, candidates, scorer=OSA.distance, score_cutoff=max_distance
        )
        for candidate, _, _ in matches:
            if _is_likely_typo(spelling, candidate):
                return str(candidate)
    return word


def is_known_word(word: str) -> bool:
    words = _load_words_by_initial().get(word[0], [])
    return any(form in words for form in (word, singularize_word(word), normalize_title_word(word)))


def _is_likely_typo(word: str, candidate: str) -> bool:
    """False for another word that is as close: "reports" to "resorts", "driven" to "driver"."""
    root = VERB_ENDING_PATTERN.sub("", word)
    if root != word and candidate.startswith(root):
        return False
    extra_letters = Counter(word) - Counter(candidate)
    missing_letters = Counter(candidate) - Counter(word)
    if extra_letters.total() > 1 or abs(len(word) - len(candidate)) > 1:
        return False
    if extra_letters and missing_letters:
        exchanged_letters = {*extra_letters, *missing_letters}
        is_misheard = any(exchanged_letters.issubset(group) for group in SIMILAR_SOUNDS)
        return is_misheard and len(word) > MIN_WORD_LENGTH
    return not extra_letters or len(word) >= MIN_LENGTH_FOR_EXTRA_LETTER


@cache
def _load_words_by_initial() -> dict[str, list[str]]:
    """The most frequent words come first, so that they win a tie."""
    cities = {city for group in load_cities().values() for city in group}
    texts = [
        *(phrase.text for phrase in load_phrases()),
        *load_areas(),
        *list_group_names(),
        *sorted(city.city for city in cities if city.population >= MIN_CITY_POPULATION),
        *sorted(set(load_regions("US").values())),
        *sorted(map(get_country_name, set(load_country_names().values()))),
    ]
    words_by_initial: dict[str, list[str]] = {}
    for word, _ in Counter(tokenize_text(" ".join(texts))).most_common():
        words_by_initial.setdefault(word[0], []).append(word)
    return words_by_initial
