"""Lines with several verbs, such as "designs, builds and tests"."""

from rolelane.ai.drafting.grammar.verbs import Verb, VerbForm, find_verb
from rolelane.ai.drafting.word_lists import get_words

ADJECTIVE_ENDINGS = ("ble,", "ive,", "ed,", "fast,", "robust,", "secure,", "new,")
RELATIVE_PRONOUNS = {"that", "which", "who"}


def lower_opening_verbs(words: list[str]) -> list[str]:
    """Lower the case of each verb in an opening such as "Designed, Built and Tested"."""
    count = _count_opening_words(words)
    return [word.lower() for word in words[:count]] + words[count:]


def join_past_clauses(words: list[str]) -> list[str]:
    """Supply the "and" of "managed the budget, trained 4 clerks"."""
    indexes = [index for index, _ in _list_coordinated_verbs(words, VerbForm.PAST)]
    index = max(indexes, default=0)
    if not 2 < index < len(words) - 1 or words[index - 1] in {"and", "or"}:
        return words
    is_participle = words[index + 1] in get_words("prepositions", "conjunctions")
    is_in_list = words[index - 1].endswith(",") and "and" in words[index:]
    # In "built a scalable, automated pipeline", the comma separates adjectives.
    is_adjective = words[index - 1].endswith(ADJECTIVE_ENDINGS)
    if is_participle or is_in_list or is_adjective:
        return words
    previous_word = words[index - 1].rstrip(",;")
    return [*words[: index - 1], previous_word, "and", words[index].lower(), *words[index + 1 :]]


def conjugate_verbs(words: list[str], form: VerbForm, *, to_past: bool) -> list[str] | None:
    """Put each verb of `form` in the first person, or return None if one may not be a main verb."""
    verbs = _list_coordinated_verbs(words, form)
    opening_count = _count_opening_words(words)
    subordinators = RELATIVE_PRONOUNS | ({"to"} if form is VerbForm.BASE else set())
    conjugated_words = list(words)
    for index, verb in verbs:
        if index >= opening_count:
            if verb.is_ambiguous and (index == len(words) - 1 or words[index].endswith(",")):
                # Without an object it is a noun, as in "prepares budgets and reports".
                continue
            # In "answers phones, schedules visits and greets guests", the last verb settles it.
            is_in_verb_list = words[index - 1].endswith(",") and not verbs[-1][1].is_ambiguous
            has_object = not get_words("determiners").isdisjoint(words[index + 1 : index + 2])
            is_certain = not verb.is_ambiguous or is_in_verb_list or has_object
            if not is_certain or subordinators.intersection(words[:index]):
                return None
        punctuation = "," if words[index].endswith(",") else ""
        conjugated_words[index] = (verb.past if to_past else verb.base) + punctuation
    return conjugated_words


def _list_coordinated_verbs(words: list[str], form: VerbForm) -> list[tuple[int, Verb]]:
    return [
        (index, verb)
        for index, verb in enumerate(map(find_verb, words))
        if verb and verb.form is form and (index == 0 or _follows_conjunction(words, index))
    ]


def _count_opening_words(words: list[str]) -> int:
    """Count the words of the opening run of verbs and conjunctions."""
    for index, word in enumerate(words[1:], start=1):
        if word != "and" and not (_follows_conjunction(words, index) and find_verb(word)):
            return index
    return len(words)


def _follows_conjunction(words: list[str], index: int) -> bool:
    return words[index - 1] in {"and", "or"} or words[index - 1].endswith((",", ";"))
