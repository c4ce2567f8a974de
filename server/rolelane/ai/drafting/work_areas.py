"""The kinds of work, such as "month-end close", that a resume line or a duty is about."""

import re
from collections.abc import Sequence
from collections.abc import Set as AbstractSet
from dataclasses import dataclass
from functools import cache

from rolelane.ai.data_files import split_list
from rolelane.ai.drafting.grammar.sentences import join_phrases
from rolelane.ai.drafting.grammar.verbs import find_verb
from rolelane.ai.drafting.word_lists import load_drafting_data
from rolelane.ai.text import PhraseMatcher, singularize_word, tokenize_text
from rolelane.ai.vocabulary import find_roles
from rolelane.ai.vocabulary.roles import load_roles

# "Family-style meals" are not about families.
ADJECTIVE_PATTERN = re.compile(r"\b\w+-(friendly|like|owned|run|style)\b")


@dataclass(frozen=True)
class AreaGroup:
    """Without `families`, the areas apply to every role."""

    families: frozenset[str]
    matcher: PhraseMatcher[str]


def find_work_areas(text: str, families: AbstractSet[str]) -> list[str]:
    """Return the areas of `text` in a role of one of `families`, in the order of their phrases."""
    lemmas = _list_lemmas(text)
    matches = [
        match
        for group in load_area_groups()
        if not group.families or group.families & families
        for match in group.matcher.find_matches(lemmas)
    ]
    matches.sort(key=lambda match: match.start)
    # In "payment unit tests", the first phrase only modifies the second.
    starts = {match.start for match in matches}
    matches.sort(key=lambda match: match.start > 0 and match.end in starts and "," not in text)
    return list(dict.fromkeys(match.value for match in matches if match.value))


def join_areas(areas: Sequence[str]) -> str:
    """Return "API and backend development" for two areas that end with the same word."""
    modifier, _, head = areas[0].rpartition(" ")
    if len(areas) == 2 and modifier and areas[1].endswith(f" {head}"):
        return f"{modifier} and {areas[1]}"
    return join_phrases(areas)


def is_general_area(area: str) -> bool:
    """Return whether `area` is part of any occupation, as mentoring is."""
    groups = load_drafting_data("work_areas")["groups"]
    return any(area in group["areas"] for group in groups if area and "families" not in group)


def find_families(title: str) -> frozenset[str]:
    return frozenset(load_roles()[name].family for name in find_roles(title))


@cache
def load_area_groups() -> list[AreaGroup]:
    return [
        AreaGroup(
            frozenset(group.get("families", "").split()),
            PhraseMatcher(
                {cue: area for area, cues in group["areas"].items() for cue in split_list(cues)},
                _list_lemmas,
            ),
        )
        for group in load_drafting_data("work_areas")["groups"]
    ]


def _list_lemmas(text: str) -> list[str]:
    """Stems would equate "product" and "production". A count, as in "trained 6 new", is skipped."""
    return [
        verb.base if (verb := find_verb(token)) else singularize_word(token)
        for token in tokenize_text(ADJECTIVE_PATTERN.sub("", text))
        if not token.isdigit()
    ]
