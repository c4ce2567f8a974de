"""Runs of adjacent phrases that can name a job, such as "pediatric nurse"."""

from collections.abc import Sequence
from itertools import groupby, takewhile

from rolelane.ai.query_planning.phrases import Phrase, PhraseKind

NOUN_KINDS = (PhraseKind.ROLE, PhraseKind.BROAD_TITLE, PhraseKind.HEAD_NOUN)
MODIFIER_KINDS = (
    PhraseKind.SECTOR,
    PhraseKind.FIELD,
    PhraseKind.INDUSTRY,
    PhraseKind.SKILL,
    PhraseKind.UNKNOWN,
)
LIST_KINDS = (
    *NOUN_KINDS,
    *MODIFIER_KINDS,
    PhraseKind.ALTERNATIVE,
    PhraseKind.ARTICLE,
    PhraseKind.BOUNDARY,
    PhraseKind.JOB_NOUN,
    PhraseKind.LEVEL,
)


def find_spans(phrases: Sequence[Phrase]) -> list[range]:
    """Return ranges of indexes into `phrases`."""

    def is_title_part(index: int) -> bool:
        phrase = phrases[index]
        if phrase.text == "of":
            return get_kind(phrases, index - 1) is PhraseKind.HEAD_NOUN and is_title_part(index - 1)
        return phrase.kind in (*NOUN_KINDS, *MODIFIER_KINDS) and not phrase.negated

    groups = [list(group) for key, group in groupby(range(len(phrases)), is_title_part) if key]
    return [range(group[0], group[-1] + 1) for group in groups]


def get_kind(phrases: Sequence[Phrase], index: int) -> PhraseKind | None:
    return phrases[index].kind if 0 <= index < len(phrases) else None


def has_kind(phrases: Sequence[Phrase], span: range, *kinds: PhraseKind) -> bool:
    return any(phrases[index].kind in kinds for index in span)


def join_text(phrases: Sequence[Phrase], span: range) -> str:
    return " ".join(phrases[index].text for index in span)


def are_alternatives(phrases: Sequence[Phrase], first: range, second: range) -> bool:
    """True if the spans are items of one list with "or" or "and"."""
    start, stop = min(first.stop, second.stop), max(first.start, second.start)
    list_phrases = list(takewhile(lambda phrase: phrase.kind in LIST_KINDS, phrases[start:]))
    has_conjunction = any(phrase.kind is PhraseKind.ALTERNATIVE for phrase in list_phrases)
    return has_conjunction and start < stop < start + len(list_phrases)
