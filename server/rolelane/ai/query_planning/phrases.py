"""The phrases that a search sentence can contain."""

from collections.abc import Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.query_planning.implied_roles import load_role_table
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.industries import load_industry_words
from rolelane.ai.vocabulary.roles import load_head_nouns, load_roles, tokenize_title
from rolelane.ai.vocabulary.sectors import load_sectors
from rolelane.ai.vocabulary.skills import load_skill_spellings
from rolelane.ai.vocabulary.work_terms import load_work_term_phrases

DATA_FILE = "query_planning/phrases.toml"


class PhraseKind(StrEnum):
    ROLE = auto()
    BROAD_TITLE = auto()
    HEAD_NOUN = auto()
    SECTOR = auto()
    SKILL = auto()
    FIELD = auto()
    INDUSTRY = auto()
    WORK_TERM = auto()
    EMPLOYER = auto()
    UNKNOWN = auto()
    LEVEL = auto()
    PLACE = auto()
    REMOTE = auto()
    ON_SITE = auto()
    NEARBY = auto()
    OWN_ROLE = auto()
    NEGATION = auto()
    ALTERNATIVE = auto()
    BOUNDARY = auto()
    PLACE_MARKER = auto()
    EMPLOYER_MARKER = auto()
    BACKGROUND_MARKER = auto()
    FORMER_MARKER = auto()
    GOAL_MARKER = auto()
    CHANGE_MARKER = auto()
    PREFERENCE = auto()
    TOLERANCE = auto()
    ORGANIZATION = auto()
    EDUCATION = auto()
    EXPERIENCE = auto()
    JOB_NOUN = auto()
    SYNONYM = auto()
    ARTICLE = auto()
    FILLER = auto()


@dataclass(frozen=True)
class Phrase:
    """`value` is the canonical name of the role, skill, work term, level or place in `text`."""

    kind: PhraseKind
    text: str
    value: str = ""
    negated: bool = False


def is_tolerated(phrases: Sequence[Phrase], index: int) -> bool:
    """True for "nights" in "nights are fine" and "I don't mind nights": accepted, not required."""
    sides = (reversed(phrases[:index]), phrases[index + 1 :])
    neighbor_kinds = (
        next(
            (
                phrase.kind
                for phrase in side
                if phrase.kind not in (PhraseKind.FILLER, PhraseKind.JOB_NOUN)
            ),
            None,
        )
        for side in sides
    )
    is_offered = (
        phrases[index].kind is PhraseKind.WORK_TERM and phrases[index - 1].text == "open to"
    )
    return is_offered or PhraseKind.TOLERANCE in neighbor_kinds


@cache
def load_phrases() -> list[Phrase]:
    """A text that has several meanings gets the last one listed here."""
    data = load_data_file(DATA_FILE)
    roles = load_roles().values()
    phrases = [
        *(Phrase(PhraseKind.FIELD, text) for text in load_role_table("last_resort")),
        *(Phrase(PhraseKind.FIELD, text) for role in roles for text in role.fields),
        *(Phrase(PhraseKind.HEAD_NOUN, noun) for noun in sorted(load_head_nouns())),
        *(Phrase(PhraseKind.SKILL, *entry) for entry in load_skill_spellings().items()),
        *(Phrase(PhraseKind.WORK_TERM, *item) for item in load_work_term_phrases("words").items()),
        *(Phrase(PhraseKind.INDUSTRY, *entry) for entry in load_industry_words().items()),
        *(Phrase(PhraseKind.SECTOR, text) for text in load_sectors()),
        *(
            Phrase(PhraseKind.ROLE, _format_title(title, role.name), role.name)
            for role in roles
            for title in role.titles[::-1]
        ),
        *(
            Phrase(PhraseKind.BROAD_TITLE, text, ", ".join(names))
            for text, names in load_role_table("broad_titles").items()
        ),
    ]
    for level, texts in data["levels"].items():
        phrases += [Phrase(PhraseKind.LEVEL, text, level) for text in split_list(texts)]
    for kind, texts in data["kinds"].items():
        phrases += [Phrase(PhraseKind(kind), text) for text in split_list(texts)]
    for replacement, texts in data["synonyms"].items():
        phrases += [Phrase(PhraseKind.SYNONYM, text, replacement) for text in split_list(texts)]
    return phrases


def _format_title(title: str, role_name: str) -> str:
    """In a role's other titles, a hyphen only groups words."""
    return title.lower() if title == role_name else title.replace("-", " ")


@cache
def load_phrase_matcher() -> PhraseMatcher[Phrase]:
    phrases = {" ".join(tokenize_title(phrase.text)): phrase for phrase in load_phrases()}
    return PhraseMatcher(phrases, str.split)
