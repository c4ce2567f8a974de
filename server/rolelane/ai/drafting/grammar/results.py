"""The result that a hastily written resume line appends to its action."""

import re

from rolelane.ai.drafting.grammar.nouns import is_person_noun
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

RESULT_CLAUSE_PATTERN = re.compile(
    r", (?P<subject>(?:[\w-]+ ){1,3})(?=(?:went|fell|rose|dropped|grew) (?:from|by|to|up|down|\d))"
)
RESULT_NOTE_PATTERN = re.compile(
    r"(?P<subject>(?:[\w-]+ ){1,4})(?P<direction>up |down |[+-])(?:by )?"
    r"(?P<amount>(?:about |over |from )?\d[^,()]*)"
)
BARE_PERCENTAGE_PATTERN = re.compile(
    r"\b(?P<verb>[a-z]+) (?=(?P<measure>(?:[A-Za-z][\w/-]* ){1,4}?)"
    r"(?:about |over |nearly |roughly |almost |more than )?[\d.]+(?:%| percent)(?P<next> \w+)?)"
)
FIGURE_NOTE_PATTERN = re.compile(r"(?:[a-z-]+ ){0,3}[$€£]?\d\S*(?: [\w-]+){0,4}")
GROUP_RESULT_PATTERN = re.compile(r"(?P<person>\w+)s, (both|all|two|three|[2-9]) (?=(?P<verb>\w+))")
RELATIVE_CLAUSE_PATTERN = re.compile(r"(?<=\w) which (\w+)")


def punctuate_result(predicate: str) -> str:
    """Repair "…, queue time fell by half", "…, sales up 9%" and "… which cut waste"."""
    predicate = RESULT_CLAUSE_PATTERN.sub(_join_clause, predicate)
    predicate = GROUP_RESULT_PATTERN.sub(_relate_group_result, predicate)
    action, _, note = predicate.rpartition(", ")
    if action and (result := convert_result_note(note)):
        predicate = f"{action}, {result}"
    elif action and ", " not in action and "(" not in predicate and _is_figure_note(note):
        predicate = f"{action} ({note})"
    return _restore_by(RELATIVE_CLAUSE_PATTERN.sub(_separate_relative_clause, predicate))


def convert_result_note(note: str) -> str | None:
    """Return "increasing sales by 9%" for "sales up 9%", or None if `note` is no result."""
    if RESULT_CLAUSE_PATTERN.match(f", {note}"):
        return RESULT_CLAUSE_PATTERN.sub(_join_clause, f", {note}").removeprefix(", ")
    match = RESULT_NOTE_PATTERN.fullmatch(note)
    if not match or not _is_noun_phrase(match["subject"].split()):
        return None
    verb = "increasing" if match["direction"] in ("up ", "+") else "reducing"
    preposition = "" if match["amount"].startswith("from") else "by "
    return f"{verb} {match['subject']}{preposition}{match['amount']}"


def _is_figure_note(note: str) -> bool:
    """Recognize "120 covers a night", "average order $40" and "now 9k readers"."""
    words = note.split()
    if words[0] in {"now", "currently"} and words[1:] and words[1][0].isdigit():
        return True
    return (
        bool(FIGURE_NOTE_PATTERN.fullmatch(note))
        and _is_noun_phrase(words[:1])
        and "and" not in words
    )


def _restore_by(predicate: str) -> str:
    """Turn "cut waste 20%" into "cut waste by 20%", but leave "grew sales with 20% less"."""
    for match in reversed(list(BARE_PERCENTAGE_PATTERN.finditer(predicate))):
        verb, next_word = find_verb(match["verb"]), (match["next"] or "and").strip()
        is_change = verb and verb.base in get_words("reduction_verbs", "growth_verbs")
        ends_phrase = next_word in get_words("prepositions", "conjunctions") - {"by"} | {"year"}
        if is_change and ends_phrase and _is_noun_phrase(["the", *match["measure"].split()]):
            index = match.end("measure")
            predicate = f"{predicate[:index]}by {predicate[index:]}"
    return predicate


def _relate_group_result(match: re.Match[str]) -> str:
    """Turn "2 interns, both received offers" into "2 interns, both of whom received offers"."""
    if not (is_person_noun(match["person"]) and has_form(match["verb"], VerbForm.PAST)):
        return match[0]
    is_passive = match["verb"] in get_words("sometimes_passive_participles")
    return f"{match[0]}of whom {'were ' if is_passive else ''}"


def _join_clause(match: re.Match[str]) -> str:
    words = match["subject"].split()
    if not _is_noun_phrase(words):
        return match[0]
    needs_article = words[-1] in get_words("count_nouns") and words[0] not in get_words(
        "determiners"
    )
    return f", and {'the ' if needs_article else ''}{match['subject']}"


def _separate_relative_clause(match: re.Match[str]) -> str:
    verb = find_verb(match[1])
    is_result = verb and verb.form is VerbForm.PAST and verb.base in get_words("result_verbs")
    return f",{match[0]}" if is_result else match[0]


def _is_noun_phrase(words: list[str]) -> bool:
    has_connective = not get_words("prepositions", "conjunctions").isdisjoint(words)
    is_participle = words[0].endswith("ing") or has_form(words[0], VerbForm.PAST)
    return not (has_connective or is_participle)
