"""The parts of a resume that the profile does not hold: its summary and its projects."""

import re

from rolelane.ai.drafting.grammar.articles import add_indefinite_article, restore_articles
from rolelane.ai.drafting.grammar.nouns import is_person_noun, lower_opening_word
from rolelane.ai.drafting.grammar.sentences import finish_sentence, is_english, lower_first_letter
from rolelane.ai.drafting.grammar.shorthand import expand_shorthand
from rolelane.ai.drafting.names import REMARK_PATTERN
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.resume_parser.headings import SectionKind, match_heading

SELF_DESCRIPTION_PATTERN = re.compile(
    r"(?:I am |I['’]m )?(?:[Aa]n? )?(?P<phrase>(?P<head>.{3,80}?) "
    r"(?:with|who|speciali[sz]ing in|focused on|experienced in|skilled in) .+)"
)
EXPERIENCE_PATTERN = re.compile(
    r"(^|^Having |^I have | with )"
    r"(?P<experience>([Oo]ver |[Mm]ore than )?\S+ years['’]? (of )?(\S+ )?experience .+)"
)
DURATION_PATTERN = re.compile(r"(?P<duration>(?:Over )?\S+ years) (?P<field>(?:in|as|across) .+)")
OFFER_PATTERN = re.compile(r" (?:offering|bringing) (?=(?:\S+ ){1,3}years)")
THIRD_PERSON_WORDS = {"is", "has", "he", "she", "his", "her"}
# These open an objective or a clause, or name a course of study.
NON_OCCUPATION_WORDS = {"i", "a", "an", "seeking", "looking", "major"}
MAX_DESCRIPTION_WORDS = 45
CELL_SEPARATOR = " | "


def convert_self_description(sentence: str) -> str | None:
    """Turn "Staff nurse with five years of…" into "I'm a staff nurse with five years of…"."""
    sentence = REMARK_PATTERN.sub("", expand_shorthand(sentence)).partition(";")[0]
    sentence = OFFER_PATTERN.sub(" with ", sentence)
    words = sentence.lower().split()
    is_third_person = not THIRD_PERSON_WORDS.isdisjoint(words)
    if len(words) > MAX_DESCRIPTION_WORDS or is_third_person or not is_english(sentence):
        return None
    if (match := SELF_DESCRIPTION_PATTERN.fullmatch(sentence)) and _names_person(match["head"]):
        phrase = restore_articles(lower_opening_word(match["phrase"]).split())
        return finish_sentence(f"I'm {add_indefinite_article(phrase)}")
    if match := EXPERIENCE_PATTERN.search(sentence):
        return finish_sentence(f"I have {lower_first_letter(match['experience'])}")
    if match := DURATION_PATTERN.fullmatch(sentence):
        return finish_sentence(f"I have {match['duration'].lower()} of experience {match['field']}")
    return None


def read_section(resume_text: str, kind: SectionKind) -> list[str]:
    lines = []
    current_kind = None
    for line in resume_text.splitlines():
        first_cell, _, other_cells = line.partition(CELL_SEPARATOR)
        heading_kind = match_heading(first_cell)
        current_kind = heading_kind or current_kind
        if current_kind is kind:
            lines.append(other_cells if heading_kind else line)
    return lines


def _names_person(phrase: str) -> bool:
    words = phrase.lower().split()
    is_noun_phrase = get_words("prepositions").isdisjoint(
        words
    ) and not NON_OCCUPATION_WORDS.intersection(words)
    return is_noun_phrase and any(map(is_person_noun, words[-1:]))
