"""The sentences of a posting, each with the section that it is in."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from enum import StrEnum, auto

from rolelane.ai.drafting.achievements import list_sentences
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb
from rolelane.ai.drafting.postings.quotations import load_posting_pattern
from rolelane.ai.drafting.word_lists import get_words

# A feed that strips HTML joins list items: "Count stock.Train staff" or "count stock Train staff".
LOST_BREAK_PATTERN = re.compile(r"(?<=[a-z)]{2}[.:;!?])(?=[A-Z][A-Za-z])| ?[•●▪·] ?")
POSSIBLE_BREAK_PATTERN = re.compile(
    r"\b(?P<last>[A-Za-z][a-z]{2,}\)?)(?P<space> *)(?=(?P<first>[A-Z][a-z]+)(,? [a-z]|:|\n))"
)
WRAPPED_LINE_PATTERN = re.compile(r"(?<=[\w,]) *\n+ *(?=[a-z]{2})")
INLINE_HEADING_PATTERN = re.compile(r"(?P<heading>[^:.]{3,60}): +(?P<text>\S.*)")
MAX_HEADING_WORD_COUNT = 8


class Section(StrEnum):
    BENEFITS = auto()
    DUTIES = auto()
    REQUIREMENTS = auto()
    EMPLOYER = auto()


@dataclass(frozen=True)
class PostingSentence:
    """`section` is None before the first recognized heading."""

    text: str
    section: Section | None


def read_sentences(description: str) -> Iterator[PostingSentence]:
    lines = WRAPPED_LINE_PATTERN.sub(" ", description.replace("**", "").replace("\xa0", " "))
    lines = LOST_BREAK_PATTERN.sub("\n", lines)
    section = None
    for text in list_sentences(POSSIBLE_BREAK_PATTERN.sub(_restore_line_break, lines)):
        if inline_heading := INLINE_HEADING_PATTERN.fullmatch(text):
            yield PostingSentence(text, _find_section(inline_heading["heading"]) or section)
        elif heading_section := _find_section(text):
            section = heading_section
        else:
            yield PostingSentence(text, section)


def _restore_line_break(match: re.Match[str]) -> str:
    last_word, first_word = match["last"], match["first"]
    if last_word in get_words("prepositions", "conjunctions", "determiners", "function_words"):
        return match[0]
    verb = find_verb(first_word)
    # "QuickBooks" and "Data Processing" are names.
    is_name = last_word.istitle() and (match["space"] or (verb and verb.is_ambiguous))
    opens_item = (
        (verb and verb.form is not VerbForm.PAST)
        or (last_word.islower() and not match["space"])
        or load_posting_pattern("item_opening").match(first_word)
    )
    return f"{last_word}\n" if opens_item and not is_name else match[0]


def _find_section(text: str) -> Section | None:
    words = text.split()
    verb = find_verb(words[0]) if words[1:] else None
    is_duty = verb and verb.form is not VerbForm.PAST and words[-1].islower()
    is_short = len(words) <= MAX_HEADING_WORD_COUNT and not (is_duty or text.endswith("."))
    if not (is_short or text.endswith(":")):
        return None
    sections = (item for item in Section if load_posting_pattern(f"{item}_heading").search(text))
    return next(sections, None)
