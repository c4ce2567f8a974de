"""Kinds of nouns, and the extent of a noun phrase."""

import re

from rolelane.ai.drafting.grammar.sentences import lower_first_letter
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.vocabulary import find_skills

ADJECTIVE_PATTERN = re.compile(r"[A-Z][a-z]+(-[a-z]+|ed|en|ly|ic|ive|ate|ous|le),?")
MAX_NOUN_PHRASE_WORDS = 6


def is_activity_noun(word: str) -> bool:
    has_suffix = word.endswith(tuple(get_words("activity_suffixes")))
    return has_suffix or word in get_words("activity_nouns")


def is_person_noun(word: str) -> bool:
    if is_activity_noun(word) or word in get_words(
        "prepositions", "conjunctions", "non_person_nouns"
    ):
        return False
    return word in get_words("person_nouns") or word.endswith(tuple(get_words("person_suffixes")))


def lower_opening_word(phrase: str) -> str:
    """Lower the case of the first word, unless it belongs to a name or a capitalized title."""
    first_word, second_word, *_ = phrase.split()
    is_name = not first_word[1:].islower() or first_word in find_skills(first_word)
    is_in_title = second_word.istitle() and not find_skills(second_word)
    is_common_word = ADJECTIVE_PATTERN.fullmatch(first_word) or not (is_name or is_in_title)
    return lower_first_letter(phrase) if is_common_word else phrase


def read_noun_phrase(words: list[str]) -> list[str]:
    """Return the noun phrase that opens `words`, or [] if its end is unclear."""
    boundary_words = get_words("prepositions", "conjunctions", "particles")
    for index, word in enumerate(words[: MAX_NOUN_PHRASE_WORDS + 1]):
        next_word = words[index + 1] if index + 1 < len(words) else ""
        starts_clause = (
            has_form(next_word, VerbForm.PAST)
            or next_word.endswith("ing")
            or next_word in get_words("prepositions") | {"now", "which"}
        )
        if word == "and" and index and _joins_modifiers(words[index - 1], words[index + 1 :]):
            continue
        if word in {"and", "or", "&"}:
            # In "platform and data teams", the first noun only modifies the last.
            return words[:index] if index > 1 or has_form(next_word, VerbForm.PAST) else []
        if word == "to" and index and words[index - 1].isdigit() and next_word.isdigit():
            continue
        if word in boundary_words or word.startswith("(") or _opens_participle_phrase(words, index):
            return words[:index]
        if index and word[0].isdigit() and words[index - 1] in get_words("count_nouns"):
            return words[:index]
        if word.endswith(",") and not starts_clause:
            return []
        if not next_word or word.endswith((",", ";", ":")):
            return [*words[:index], word.rstrip(",;:")]
    return []


def _joins_modifiers(previous_word: str, following_words: list[str]) -> bool:
    """Tell "strength and balance class" from "budget and hiring plan" and "menus and wine list"."""
    rest = read_noun_phrase(following_words)
    if len(rest) < 2 or rest[-1] not in get_words("count_nouns", "created_nouns"):
        return False
    verb = find_verb(rest[0])
    is_clause = verb and (verb.form is VerbForm.PAST or not verb.is_ambiguous)
    is_head = previous_word.endswith("s") or previous_word in get_words("count_nouns")
    return not (is_clause or is_head)


def _opens_participle_phrase(words: list[str], index: int) -> bool:
    """Tell "queue serving 9 shops" and "tool used by" from "team building events"."""
    if not 0 < index < len(words) - 1 or not has_form(words[index], VerbForm.PAST, VerbForm.GERUND):
        return False
    next_word = words[index + 1]
    if words[index] in get_words("result_participles") and words[index - 1] in get_words(
        "count_nouns"
    ):
        return True
    if next_word in get_words("prepositions"):
        # "Audit logging for" is a compound noun.
        return has_form(words[index], VerbForm.PAST) or words[index] in {"resulting", "running"}
    return next_word in get_words("determiners", "quantity_words") or not next_word[0].islower()
