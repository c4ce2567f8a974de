"""Lines with several verbs, such as "designs, builds and tests"."""

import re
from itertools import pairwise

from rolelane.ai.drafting.grammar.verbs import Verb, VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

COORDINATED_GERUND_PATTERN = re.compile(r"(,| and| or) (\w+ly )?[a-z]+ing\b")
ADJECTIVE_ENDINGS = ("ble,", "ive,", "ed,", "fast,", "robust,", "secure,", "new,")
RELATIVE_PRONOUNS = {"that", "which", "who"}


def lower_opening_verbs(words: list[str]) -> list[str]:
    """Lower the case of each verb in an opening such as "Designed, Built and Tested"."""
    count = count_opening_words(words)
    return [word.lower() for word in words[:count]] + words[count:]


def join_clauses(words: list[str], form: VerbForm) -> list[str]:
    """Supply the "and" of "managed the budget, trained 4 clerks"."""
    verbs = _list_coordinated_verbs(words, form)
    is_verb_list = form is VerbForm.PAST or _has_second_verb(words, verbs)
    indexes = [index for index, _ in verbs if is_verb_list and not words[index].endswith(",")]
    index = max(indexes, default=0)
    if not 1 < index < len(words) - 1 or words[index - 1] in {"and", "or"}:
        return words
    verb = find_verb(words[index])
    is_active = verb is not None and verb.base in get_words("intransitive_verbs")
    is_participle = words[index + 1] in get_words("prepositions", "conjunctions") and not is_active
    next_items = [word for previous, word in pairwise(words[index:]) if previous == "and"]
    is_in_list = any(word.endswith("ed") or has_form(word, form) for word in next_items)
    # In "built a scalable, automated pipeline", the comma separates adjectives.
    is_adjective = words[index - 1].endswith(ADJECTIVE_ENDINGS)
    if is_participle or is_in_list or is_adjective:
        return words
    previous_word = words[index - 1].rstrip(",;")
    return [*words[: index - 1], previous_word, "and", words[index].lower(), *words[index + 1 :]]


def conjugate_verbs(words: list[str], form: VerbForm, *, to_past: bool) -> list[str] | None:
    """Put each verb of `form` in the first person, or return None if one may not be a main verb."""
    verbs = _list_coordinated_verbs(words, form)
    opening_count = count_opening_words(words)
    subordinators = RELATIVE_PRONOUNS | ({"to"} if form is VerbForm.BASE else set())
    conjugated_words = list(words)
    for index, verb in verbs:
        if index >= opening_count:
            if verb.is_ambiguous and (index == len(words) - 1 or words[index].endswith(",")):
                # Without an object it is a noun, as in "prepares budgets and reports".
                continue
            # In "answers phones, schedules visits and greets guests", "greets" settles it.
            is_in_verb_list = words[index - 1].endswith(",") and _has_second_verb(words, verbs)
            has_object = not get_words("determiners").isdisjoint(words[index + 1 : index + 2])
            is_certain = not verb.is_ambiguous or is_in_verb_list or has_object
            if not is_certain or subordinators.intersection(words[:index]):
                return None
        punctuation = "," if words[index].endswith(",") else ""
        conjugated_words[index] = (verb.past if to_past else verb.base) + punctuation
    return conjugated_words


def has_coordinated_gerund(text: str) -> bool:
    """Recognize the verb that `conjugate_verbs` does not know in "cut waste and upcycling"."""
    return bool(COORDINATED_GERUND_PATTERN.search(text))


def _has_second_verb(words: list[str], verbs: list[tuple[int, Verb]]) -> bool:
    return any(
        index >= count_opening_words(words) and not verb.is_ambiguous for index, verb in verbs
    )


def _list_coordinated_verbs(words: list[str], form: VerbForm) -> list[tuple[int, Verb]]:
    return [
        (index, verb)
        for index, verb in enumerate(map(find_verb, words))
        if verb and verb.form is form and (index == 0 or _follows_conjunction(words, index))
    ]


def count_opening_words(words: list[str]) -> int:
    """Count the words of the opening run of verbs and conjunctions."""
    for index, word in enumerate(words[1:], start=1):
        if word != "and" and not (_follows_conjunction(words, index) and find_verb(word)):
            return index
    return len(words)


def _follows_conjunction(words: list[str], index: int) -> bool:
    return words[index - 1] in {"and", "or"} or words[index - 1].endswith((",", ";"))
