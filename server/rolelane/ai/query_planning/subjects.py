"""Finds the jobs that a sentence asks for, each with the words that describe it."""

from collections.abc import Sequence
from dataclasses import dataclass
from itertools import groupby

from rolelane.ai.data_files import split_list
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind
from rolelane.ai.vocabulary.roles import find_named_roles, load_title_matcher, tokenize_title
from rolelane.ai.vocabulary.skills import find_skills
from rolelane.ai.vocabulary.studies import find_study_roles

NOUN_KINDS = (PhraseKind.ROLE, PhraseKind.BROAD_TITLE, PhraseKind.HEAD_NOUN)
MODIFIER_KINDS = (PhraseKind.SECTOR, PhraseKind.SKILL, PhraseKind.UNKNOWN)
# Between two titles, these make the second one the object of the first.
OBJECT_MARKERS = ("to", "for", "hiring", "with", "under")


@dataclass(frozen=True)
class Subject:
    """One job, named by `phrases[start:end]`. `optional_words` may be mere description."""

    title: str
    start: int
    end: int
    optional_words: tuple[str, ...] = ()


def remove_background(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Drop the "teacher" of "I'm a teacher" and the "law" of "law degree", if a job remains."""
    spans = _find_noun_spans(phrases)
    background_spans = [span for span in spans if _is_background(phrases, span, spans)]
    if background_spans == spans:
        return list(phrases)
    background_indexes = {index for span in background_spans for index in span}
    return [phrase for index, phrase in enumerate(phrases) if index not in background_indexes]


def find_subjects(phrases: Sequence[Phrase]) -> list[Subject]:
    """Prefer titles, then sectors, then skills, then words outside every vocabulary."""
    all_spans = _find_noun_spans(phrases)
    spans = [span for span in all_spans if not _is_context(phrases, span, all_spans)] or all_spans

    def select_spans(*kinds: PhraseKind) -> list[range]:
        return [span for span in spans if _has_kind(phrases, span, *kinds)]

    main_spans = (
        select_spans(*NOUN_KINDS)
        or select_spans(PhraseKind.SECTOR)
        or select_spans(PhraseKind.SKILL)
        or spans[:1]
    )
    subjects = []
    for span in spans:
        neighbors = [other for other in main_spans if _are_alternatives(phrases, span, other)]
        shared_title = _share_head_noun(phrases, span, neighbors)
        if shared_title:
            subjects.append(Subject(shared_title, span.start, span.stop))
        elif span in main_spans or (neighbors and not _is_skill_list(phrases, span, neighbors)):
            subjects += _build_subjects(phrases, span)
    return subjects


def _find_noun_spans(phrases: Sequence[Phrase]) -> list[range]:
    """Return the index ranges of adjacent title words, such as "pediatric nurse"."""

    def is_title_part(index: int) -> bool:
        phrase = phrases[index]
        if phrase.text == "of":
            return index > 0 and phrases[index - 1].kind is PhraseKind.HEAD_NOUN
        return phrase.kind in (*NOUN_KINDS, *MODIFIER_KINDS) and not phrase.negated

    groups = [list(group) for key, group in groupby(range(len(phrases)), is_title_part) if key]
    return [range(group[0], group[-1] + 1) for group in groups]


def _get_kind(phrases: Sequence[Phrase], index: int) -> PhraseKind | None:
    return phrases[index].kind if 0 <= index < len(phrases) else None


def _has_kind(phrases: Sequence[Phrase], span: range, *kinds: PhraseKind) -> bool:
    return any(phrases[index].kind in kinds for index in span)


def _is_background(phrases: Sequence[Phrase], span: range, spans: Sequence[range]) -> bool:
    gaps_to_later_titles = [
        range(span.stop, other.start)
        for other in spans
        if other.start > span.start
        and _has_kind(phrases, other, PhraseKind.ROLE, PhraseKind.BROAD_TITLE)
        and _get_kind(phrases, other.stop) is not PhraseKind.ORGANIZATION
        and phrases[other.start - 1].text != "with"
    ]
    precedes_goal = any(
        _has_kind(phrases, gap, PhraseKind.GOAL_MARKER)
        and not _has_kind(phrases, gap, PhraseKind.ALTERNATIVE)
        for gap in gaps_to_later_titles
    )
    return (
        precedes_goal
        or _get_kind(phrases, span.start - 1) is PhraseKind.BACKGROUND_MARKER
        or (span.start > 0 and phrases[span.start - 1].text == "from")
        or _get_kind(phrases, span.stop) is PhraseKind.EDUCATION
    )


def _is_context(phrases: Sequence[Phrase], span: range, spans: Sequence[range]) -> bool:
    """True for "software" in "software company", and for "CEO" in "assistant to a CEO"."""
    if _get_kind(phrases, span.stop) is PhraseKind.ORGANIZATION:
        return True
    titles = [other for other in spans if _has_kind(phrases, other, *NOUN_KINDS)]
    title_ends = [title.stop for title in titles if title.stop < span.start]
    gap = range(max(title_ends, default=span.start), span.start)
    has_marker = any(phrases[index].text in OBJECT_MARKERS for index in gap)
    is_same_clause = not _has_kind(phrases, gap, PhraseKind.ALTERNATIVE, PhraseKind.BOUNDARY)
    return has_marker and is_same_clause


def _are_alternatives(phrases: Sequence[Phrase], first: range, second: range) -> bool:
    between = phrases[min(first.stop, second.stop) : max(first.start, second.start)]
    kinds = {phrase.kind for phrase in between} - {*NOUN_KINDS, *MODIFIER_KINDS}
    allowed_kinds = {PhraseKind.ALTERNATIVE, PhraseKind.BOUNDARY, PhraseKind.ARTICLE}
    return PhraseKind.ALTERNATIVE in kinds and kinds <= allowed_kinds


def _is_skill_list(phrases: Sequence[Phrase], span: range, neighbors: list[range]) -> bool:
    """True for "Rust" in "developer, Go or Rust", but not in "developer or Rust"."""
    follows_or = phrases[span.start - 1].text == "or"
    is_own_option = follows_or and any(other.stop + 1 == span.start for other in neighbors)
    return phrases[span[-1]].kind is PhraseKind.SKILL and not is_own_option


def _share_head_noun(phrases: Sequence[Phrase], span: range, neighbors: list[range]) -> str | None:
    """Complete "data" in "data or business analyst", and "ICU" in "ICU or ER nurse"."""
    following = [other for other in neighbors if other.start > span.start]
    last_kind = phrases[span[-1]].kind
    if not following or last_kind in (PhraseKind.ROLE, PhraseKind.HEAD_NOUN):
        return None
    *modifiers, head_noun = _join_text(phrases, following[0]).split()
    title = f"{_join_text(phrases, span)} {head_noun}"
    is_title = load_title_matcher().get_value(tokenize_title(title))
    is_modifier = last_kind in (PhraseKind.SKILL, PhraseKind.UNKNOWN) and len(following[0]) > 1
    return title if modifiers and (is_title or is_modifier) else None


def _build_subjects(phrases: Sequence[Phrase], span: range) -> list[Subject]:
    last_phrase = phrases[span[-1]]
    is_field_of_study = _get_kind(phrases, span.stop) is PhraseKind.EDUCATION
    if is_field_of_study and (study_roles := find_study_roles(_join_text(phrases, span))):
        return [Subject(role, span.start, span.stop) for role in study_roles]
    if len(span) == 1 and last_phrase.kind is PhraseKind.BROAD_TITLE:
        return [Subject(role, span.start, span.stop) for role in split_list(last_phrase.value)]
    role_indexes = [index for index in span if phrases[index].kind is PhraseKind.ROLE]
    named_roles = find_named_roles(_join_text(phrases, span))
    main_indexes = [index for index in role_indexes if phrases[index].value in named_roles]
    if not main_indexes:
        return [Subject(_invert_title(_join_text(phrases, span)), span.start, span.stop)]
    modifiers = [phrases[index] for index in span if index < main_indexes[0]]
    skills = [phrase.text for phrase in modifiers if find_skills(phrase.text)]
    optional_words = tuple(phrase.text for phrase in modifiers if phrase.text not in skills)
    # "CDL truck driver" names one role twice.
    indexes_by_role = {phrases[index].value: index for index in reversed(main_indexes)}
    return [
        Subject(" ".join([*skills, phrases[index].text]), span.start, index + 1, optional_words)
        for index in sorted(indexes_by_role.values())
    ]


def _invert_title(title: str) -> str:
    """Rewrite "director of sales" and "head of sales" as "sales director"."""
    head_noun, _, department = f"{title} ".replace("head of ", "director of ").partition(" of ")
    return f"{department}{head_noun}".strip()


def _join_text(phrases: Sequence[Phrase], span: range) -> str:
    return " ".join(phrases[index].text for index in span)
