"""Turns the negated phrases of a sentence into excluded keywords."""

from collections.abc import Sequence

from rolelane.ai.keywords import parse_keywords
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind
from rolelane.ai.query_planning.spans import MODIFIER_KINDS, NOUN_KINDS
from rolelane.ai.vocabulary.lineage import list_role_lineage

CANONICAL_KINDS = (PhraseKind.LEVEL, PhraseKind.PLACE, PhraseKind.WORK_TERM)
EXCLUDABLE_KINDS = (*CANONICAL_KINDS, *NOUN_KINDS, *MODIFIER_KINDS, PhraseKind.EMPLOYER)


def list_exclusions(phrases: Sequence[Phrase], title: str) -> list[str]:
    """Leave out the negation of "sales, no sales experience", which would leave no job."""
    texts = [text for text in _list_negated_texts(phrases) if not _excludes_title(text, title)]
    return [f'-"{text}"' if " " in text else f"-{text}" for text in dict.fromkeys(texts)]


def is_excluded(phrases: Sequence[Phrase], title: str) -> bool:
    return any(_excludes_title(text, title) for text in _list_negated_texts(phrases))


def _list_negated_texts(phrases: Sequence[Phrase]) -> list[str]:
    return [
        phrase.value.split(",")[0] if phrase.kind in CANONICAL_KINDS else phrase.text
        for phrase in phrases
        if phrase.negated and phrase.kind in EXCLUDABLE_KINDS
    ]


def _excludes_title(text: str, title: str) -> bool:
    roles, excluded_roles = parse_keywords(title).roles, set(parse_keywords(text).roles)
    lineages = map(list_role_lineage, roles)
    return text in title.lower().split() or (
        bool(roles) and all(map(excluded_roles.intersection, lineages))
    )
