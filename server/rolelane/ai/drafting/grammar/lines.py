"""Resume lines as first-person clauses. A line that cannot be converted reliably is skipped."""

import re
from dataclasses import replace

from rolelane.ai.drafting.grammar.clauses import Clause, convert_action, convert_state
from rolelane.ai.drafting.grammar.fragments import (
    convert_activity,
    convert_gerund,
    convert_position,
    describes_organization,
)
from rolelane.ai.drafting.grammar.results import convert_result_note
from rolelane.ai.drafting.grammar.sentences import (
    is_english,
)
from rolelane.ai.drafting.grammar.shorthand import expand_shorthand
from rolelane.ai.drafting.grammar.verbs import VerbForm, has_form
from rolelane.ai.drafting.word_lists import get_words

BULLET_PATTERN = re.compile(r"^([^\w$€£\"“(]+|\d\d?[.)] )")
LABEL_PATTERN = re.compile(r"(\S+ ){0,4}?\S+(:| [–—-]) ")
# A resume can be years old, so "last year" is left out.
TIMED_SENTENCE_PATTERN = re.compile(
    r"(?:(?:Last|This) year|In (?:\d{4}|this \w+)|Recently|Here|There),? (?P<statement>I .+)"
)
SUBJECT_PATTERN = re.compile(r"^((I|He|She) (also )?|Currently )")
UNUSABLE_CHARACTER_PATTERN = re.compile(r"[|•·→\[\]{}]|https?://|:$")
# The ampersand of a name, as in "Pine & Co", stays.
AMPERSAND_PATTERN = re.compile(r"(^\S+|\s[a-z]\S*) & | & (?=[a-z])")
WRAPPED_SLASH_PATTERN = re.compile(r"(?<=\w\w)/ ")
PART_SEPARATOR_PATTERN = re.compile(r"(?:; |(?<!\d) (?:[–—-]|->|→) |(?<=[a-z])—)(?![^(]*\))")
INDEPENDENT_CLAUSE_PATTERN = re.compile(
    r"(it|they|this|the \w+) \w+(s|ed) \w|\w+s (led to|informed|drove) "
)
WORD_COUNTS = range(2, 61)
MAX_REMARK_WORDS = 6


def remove_bullet(line: str) -> str:
    return BULLET_PATTERN.sub("", line).strip()


def convert_line(line: str, *, is_current: bool) -> Clause | None:
    """Convert one sentence of a resume. `is_current` says whether its role is still held."""
    sentence = expand_shorthand(line).rstrip(".;,! ")
    if timed := TIMED_SENTENCE_PATTERN.fullmatch(sentence):
        sentence = timed["statement"]
    text = SUBJECT_PATTERN.sub("", sentence)
    return _convert_text(text, is_current) or _read_first_person(sentence, is_current)


def _read_first_person(sentence: str, is_current: bool) -> Clause | None:
    """Keep "I look after 40 accounts" as it is, although its verb is in no list."""
    subject, *words = _split_words(sentence) or [""]
    if subject != "I" or not words[0].islower():
        return None
    predicate = " ".join(words).removeprefix("also ")
    return Clause("I", predicate, predicate.split()[0], is_past=not is_current)


def _convert_text(text: str, is_current: bool) -> Clause | None:
    label = LABEL_PATTERN.match(text)
    if label and not has_form(text.split()[0], VerbForm.PAST):
        words = _split_words(text[label.end() :])
        return convert_action(words, is_current) if words else None
    first_part, *other_parts = PART_SEPARATOR_PATTERN.split(text)
    # Two dashes enclose a remark.
    if len(other_parts) > 1 and ";" not in text:
        return _convert_part(text, is_current)
    clause = _convert_part(first_part, is_current)
    if not other_parts:
        return clause
    second_part = other_parts[0]
    if describes_previous_object(second_part, first_part) and not convert_result_note(second_part):
        return clause
    if clause:
        return replace(
            clause, predicate=clause.predicate + _convert_ending(clause, second_part, is_current)
        )
    words = _split_words(second_part)
    is_independent = words and get_words("pronouns").isdisjoint(words[:3])
    return convert_action(words, is_current) if is_independent else None


def describes_previous_object(text: str, previous_text: str) -> bool:
    """In "Built a portal. Serves 40 clinics.", the portal does the serving."""
    first_word, previous_first_word = text.partition(" ")[0], previous_text.partition(" ")[0]
    return has_form(first_word, VerbForm.THIRD_PERSON) and has_form(
        previous_first_word, VerbForm.PAST
    )


def _convert_part(text: str, is_current: bool) -> Clause | None:
    words = _split_words(text)
    if not words:
        return None
    converters = [convert_state, convert_action]
    if not describes_organization(words):
        converters += [convert_gerund, convert_position, convert_activity]
    return next(filter(None, (convert(words, is_current) for convert in converters)), None)


def _convert_ending(clause: Clause, part: str, is_current: bool) -> str:
    """Return `part`, which follows a semicolon or a dash, as an ending of `clause`, or ""."""
    if result := convert_result_note(part):
        return f", {result}"
    words = _split_words(part)
    if not words:
        return ""
    second = convert_state(words, is_current) or convert_action(words, is_current)
    if second and second.subject == clause.subject:
        is_simple = second.is_past == clause.is_past and not re.search(",| and ", clause.predicate)
        return f" and {second.predicate}" if is_simple else f", and {second.text}"
    if INDEPENDENT_CLAUSE_PATTERN.match(part):
        return f"; {part}"
    is_figure = part[0].isdigit() and len(words) <= MAX_REMARK_WORDS
    return f" ({part})" if is_figure and "(" not in clause.predicate + part else ""


def _split_words(text: str) -> list[str]:
    """Return no words if `text` is foreign, cut off, in title case or not prose."""
    words = AMPERSAND_PATTERN.sub(r"\1 and ", WRAPPED_SLASH_PATTERN.sub("/", text)).split()
    if len(words) not in WORD_COUNTS or not is_english(text) or text.count("(") != text.count(")"):
        return []
    is_cut_off = words[-1] in get_words("prepositions", "conjunctions") | {"a", "an", "the"}
    is_title_case = sum(map(str.isalpha, words)) > 3 and not any(
        word[0].islower() for word in words
    )
    if is_cut_off or is_title_case or UNUSABLE_CHARACTER_PATTERN.search(text):
        return []
    return words
