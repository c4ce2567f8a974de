"""Finds the common words that have a meaning only because of the words beside them."""

from collections.abc import Sequence

from rolelane.ai.questions.vocabulary import GroupIndexes

# The distance from "as" to "nurse" in "as a senior registered nurse".
MAX_OCCUPATION_DISTANCE = 4


def find_qualifier_prepositions(groups: GroupIndexes, qualifier_indexes: set[int]) -> set[int]:
    """Return the prepositions whose object is a qualifier, like the "at" of "worked at Oracle"."""
    return {
        index
        for index in groups["preposition"]
        if index + (2 if index + 1 in groups["determiner"] else 1) in qualifier_indexes
    }


def find_occupation_prepositions(
    preposition: str, tokens: Sequence[str], groups: GroupIndexes
) -> set[int]:
    """Return the indexes at which `preposition` introduces an occupation."""
    return {
        index
        for index, token in enumerate(tokens)
        if token == preposition
        and groups["occupation"].intersection(range(index, index + MAX_OCCUPATION_DISTANCE + 1))
    }


def find_qualifier_nouns(groups: GroupIndexes, qualifier_indexes: set[int]) -> set[int]:
    """Return the words that form one term with a qualifier, as in "employment law", "land use"."""
    modifiers = {index for index in groups["term_start"] if index + 1 in qualifier_indexes}
    heads = {index for index in groups["term_end"] if index - 1 in qualifier_indexes}
    return modifiers | (heads - groups["work_experience"])
