"""The result that a hastily written resume line appends to its action."""

import re

from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

RESULT_CLAUSE_PATTERN = re.compile(
    r", (?P<subject>(?:[\w-]+ ){1,3})(?=(?:went|fell|rose|dropped|grew) (?:from|by|to|up|down|\d))"
)
RESULT_NOTE_PATTERN = re.compile(
    r", (?P<note>(?P<subject>(?:[\w-]+ ){1,3})(?:up|down) [^,()]*\d%)$"
)
RELATIVE_CLAUSE_PATTERN = re.compile(r"(?<=\w) which (\w+)")


def punctuate_result(predicate: str) -> str:
    """Repair "…, queue time fell by half", "…, sales up 9%" and "… which cut waste"."""
    predicate = RESULT_CLAUSE_PATTERN.sub(_join_clause, predicate)
    predicate = RESULT_NOTE_PATTERN.sub(_parenthesize_note, predicate)
    return RELATIVE_CLAUSE_PATTERN.sub(_separate_relative_clause, predicate)


def _join_clause(match: re.Match[str]) -> str:
    words = match["subject"].split()
    if not _is_noun_phrase(words):
        return match[0]
    needs_article = words[-1] in get_words("count_nouns") and words[0] not in get_words(
        "determiners"
    )
    return f", and {'the ' if needs_article else ''}{match['subject']}"


def _parenthesize_note(match: re.Match[str]) -> str:
    return f" ({match['note']})" if _is_noun_phrase(match["subject"].split()) else match[0]


def _separate_relative_clause(match: re.Match[str]) -> str:
    verb = find_verb(match[1])
    is_result = verb and verb.form is VerbForm.PAST and verb.base in get_words("result_verbs")
    return f",{match[0]}" if is_result else match[0]


def _is_noun_phrase(words: list[str]) -> bool:
    has_connective = not get_words("prepositions", "conjunctions").isdisjoint(words)
    is_participle = words[0].endswith("ing") or has_form(words[0], VerbForm.PAST)
    return not (has_connective or is_participle)
