"""Gives one spelling and one order to the words that narrow a question's topic."""

from collections.abc import Iterator, Sequence
from itertools import groupby

from rolelane.ai.places import find_country_code
from rolelane.ai.questions.vocabulary import load_slot_terms, load_synonyms

CONJUNCTIONS = ("and", "or")
# Shorter strings are ISO codes, which collide with "AI", "CA" and "ML".
MIN_COUNTRY_NAME_LENGTH = 4


def build_qualifiers(tokens: Sequence[str], indexes: set[int]) -> list[str]:
    """Return the terms for `tokens` at `indexes`: slots sorted, then the number, then words.

    Words keep their order, which tells "Java to Go" from "Go to Java".
    """
    terms = list(_replace_synonyms(tokens, indexes))
    numbers = [term for term in terms if term.isdigit()]
    if len(numbers) > 1:
        # Only its position shows which number a unit or a threshold belongs to.
        return terms
    slots = load_slot_terms().intersection(terms)
    words = [term for term in terms if term not in slots and not term.isdigit()]
    return [*sorted(slots), *numbers, *_order_phrases(words)]


def _order_phrases(words: Sequence[str]) -> list[str]:
    """Split `words` at conjunctions. The operands of a single conjunction are sorted."""
    runs = groupby(words, key=lambda word: word in CONJUNCTIONS)
    phrases = [_replace_country_name(" ".join(run)) for _, run in runs]
    # A conjunction at either end joined words of the topic, as in "race or ethnicity".
    if words and words[0] in CONJUNCTIONS:
        phrases = phrases[1:]
    if words and words[-1] in CONJUNCTIONS:
        phrases = phrases[:-1]
    match phrases:
        case [first, conjunction, second]:
            return [min(first, second), conjunction, max(first, second)]
    return phrases


def _replace_synonyms(tokens: Sequence[str], indexes: set[int]) -> Iterator[str]:
    terms_by_index = {index: tokens[index] for index in indexes}
    for match in load_synonyms().find_matches(tokens):
        if matched_indexes := indexes.intersection(range(match.start, match.end)):
            for index in matched_indexes:
                del terms_by_index[index]
            terms_by_index[match.start] = match.value
    return (term for _index, term in sorted(terms_by_index.items()))


def _replace_country_name(phrase: str) -> str:
    if len(phrase) < MIN_COUNTRY_NAME_LENGTH:
        return phrase
    return find_country_code(phrase) or phrase
