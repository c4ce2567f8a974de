"""Finds the phrases of a search sentence that a negation covers."""

from collections.abc import Sequence
from dataclasses import replace
from itertools import takewhile

from rolelane.ai.query_planning.phrases import Phrase, PhraseKind

# A negation passes over these to reach what it negates.
TRANSPARENT_KINDS = (
    PhraseKind.FILLER,
    PhraseKind.ARTICLE,
    PhraseKind.JOB_NOUN,
    PhraseKind.PREFERENCE,
    PhraseKind.GOAL_MARKER,
    PhraseKind.TOLERANCE,
    PhraseKind.ORGANIZATION,
    PhraseKind.PLACE_MARKER,
    PhraseKind.EMPLOYER_MARKER,
)
JOB_KINDS = (PhraseKind.ROLE, PhraseKind.BROAD_TITLE, PhraseKind.SECTOR, PhraseKind.FIELD)
TRAIT_KINDS = (PhraseKind.INDUSTRY, PhraseKind.WORK_TERM)


def mark_negations(phrases: Sequence[Phrase]) -> list[Phrase]:
    """A negation covers the next phrase and the rest of its list: "no sales, retail or HR"."""
    marked_phrases: list[Phrase] = []
    is_pending = False
    last_negated: Phrase | None = None
    for index, phrase in enumerate(phrases):
        if phrase.kind is PhraseKind.NEGATION:
            is_pending = True
        elif phrase.kind is PhraseKind.ALTERNATIVE:
            is_pending = is_pending or (last_negated is not None and phrase.text in ("or", "nor"))
        elif phrase.kind is PhraseKind.BOUNDARY:
            is_pending = last_negated is not None and _continues_list(last_negated, phrases[index:])
            last_negated = None
        elif phrase.kind not in TRANSPARENT_KINDS:
            is_negated = is_pending or _continues_trait(phrase, marked_phrases)
            phrase = replace(phrase, negated=is_negated)
            last_negated, is_pending = phrase if is_negated else None, False
        marked_phrases.append(phrase)
    return marked_phrases


def _continues_list(item: Phrase, later_phrases: Sequence[Phrase]) -> bool:
    """True if `later_phrases` are more items of the kind of `item`, with "or" before the last."""
    item_kinds = {item.kind}.union(
        *(kinds for kinds in (JOB_KINDS, TRAIT_KINDS) if item.kind in kinds)
    )

    def is_in_list(phrase: Phrase) -> bool:
        return phrase.kind in item_kinds or phrase.text in (",", "or")

    # The first two phrases are the comma and an item: in "no sales, or HR", HR is not negated.
    list_phrases = list(takewhile(is_in_list, later_phrases))
    return any(phrase.text == "or" for phrase in list_phrases[2:])


def _continues_trait(phrase: Phrase, earlier_phrases: Sequence[Phrase]) -> bool:
    """True for the last word of "no travel contracts" and of "no heavy lifting"."""
    if not earlier_phrases or not earlier_phrases[-1].negated:
        return False
    if earlier_phrases[-1].kind is PhraseKind.UNKNOWN:
        return phrase.kind in (PhraseKind.UNKNOWN, *TRAIT_KINDS)
    return phrase.kind in TRAIT_KINDS and earlier_phrases[-1].kind in TRAIT_KINDS
