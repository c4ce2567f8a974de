"""Finds the jobs that a sentence asks for."""

from collections import Counter
from collections.abc import Sequence
from dataclasses import dataclass, replace

from rolelane.ai.keywords import parse_keywords
from rolelane.ai.query_planning.implied_roles import (
    find_field_roles,
    guess_roles,
    list_last_resort_roles,
    list_skill_roles,
)
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind
from rolelane.ai.query_planning.spans import (
    NOUN_KINDS,
    are_alternatives,
    find_spans,
    get_kind,
    has_kind,
    join_text,
)
from rolelane.ai.query_planning.titles import complete_title, read_titles
from rolelane.ai.vocabulary.industries import find_named_industry
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import get_title_role, load_head_nouns
from rolelane.ai.vocabulary.sectors import load_sectors

# Between two spans, these make the second one describe the first.
OBJECT_MARKERS = ("to", "for", "hiring", "with", "under", "in", "at", "on", "supporting")
JOB_PRONOUNS = ("anything", "something", "whatever")
JOB_MARKERS = ("as", "in", "at", "involving", "work with", "working with")


@dataclass(frozen=True)
class Subject:
    """One job, named by `phrases[start:end]`."""

    title: str
    start: int
    end: int


def find_subjects(phrases: Sequence[Phrase], country: str) -> list[Subject]:
    """Prefer titles, then fields of work, then skills, then words outside every vocabulary."""
    spans = _remove_context(phrases, find_spans(phrases))
    title_spans = [span for span in spans if has_kind(phrases, span, *NOUN_KINDS)]
    main_spans = (
        title_spans
        or [span for span in spans if _names_work(phrases, span)]
        or [span for span in spans if list_last_resort_roles(phrases[span[-1]].text, country)]
    )
    subjects = []
    for span in spans:
        neighbors = [other for other in main_spans if are_alternatives(phrases, span, other)]
        if title := complete_title(phrases, span, neighbors):
            subjects.append(Subject(title, span.start, span.stop))
        elif span in main_spans or _is_listed_job(phrases, span, neighbors):
            titles, end = read_titles(phrases, span, country)
            subjects += [Subject(title, span.start, end) for title in titles]
    subjects = [item for item in subjects if not _is_spelled_out(phrases, item, subjects)]
    skill_roles = _list_roles_of_skills(phrases)
    return (
        [_narrow_head_noun(subject, skill_roles) for subject in subjects]
        or [Subject(role, 0, 0) for role in skill_roles]
        or _find_unlisted_subjects(phrases, spans)
    )


def _is_spelled_out(
    phrases: Sequence[Phrase], subject: Subject, subjects: Sequence[Subject]
) -> bool:
    """True for "marketing" in "marketing, SEO or email marketing"."""
    later_subjects = [other for other in subjects if other.start > subject.start]
    if not later_subjects or subject.title not in load_sectors():
        return False
    if has_kind(phrases, range(subject.end, later_subjects[0].start), PhraseKind.ALTERNATIVE):
        return False
    sector_roles = set(load_sectors()[subject.title])
    later_roles = [role for other in later_subjects for role in parse_keywords(other.title).roles]
    return all(sector_roles.intersection(list_role_lineage(role)) for role in later_roles or [""])


def _narrow_head_noun(subject: Subject, skill_roles: Sequence[str]) -> Subject:
    """The "engineer" of "engineer with Python" is a software engineer."""
    roles = (role for role in skill_roles if role.endswith(f" {subject.title}"))
    return replace(subject, title=next(roles, subject.title))


def _names_work(phrases: Sequence[Phrase], span: range) -> bool:
    has_field = any(find_field_roles(phrases[index].text) for index in span)
    return has_field or has_kind(phrases, span, *NOUN_KINDS, PhraseKind.SECTOR)


def _is_industry(phrases: Sequence[Phrase], span: range) -> bool:
    return find_named_industry(join_text(phrases, span)) is not None


def _remove_context(phrases: Sequence[Phrase], spans: Sequence[range]) -> list[range]:
    """Drop the "software" of "software company", and the "CEO" of "assistant to a CEO"."""
    kept_spans: list[range] = []
    for span in spans:
        work_spans = [other for other in kept_spans if _names_work(phrases, other)]
        is_object = bool(work_spans) and _is_object(phrases, span, work_spans[-1])
        if not is_object and get_kind(phrases, span.stop) is not PhraseKind.ORGANIZATION:
            kept_spans.append(span)
    return kept_spans


def _is_object(phrases: Sequence[Phrase], span: range, work_span: range) -> bool:
    gap = range(work_span.stop, span.start)
    marker_indexes = [index for index in gap if phrases[index].text in OBJECT_MARKERS]
    if not marker_indexes:
        return not are_alternatives(phrases, work_span, span) and _is_department(
            join_text(phrases, span), join_text(phrases, work_span)
        )
    is_title = has_kind(phrases, span, *NOUN_KINDS)
    if is_title and not has_kind(phrases, work_span, *NOUN_KINDS):
        return False
    # In "analyst in retail or finance", the list goes on after the marker.
    is_list_item = not is_title and not has_kind(phrases, gap, PhraseKind.PLACE)
    checked_gap = range(gap.start, marker_indexes[0]) if is_list_item else gap
    return not has_kind(phrases, checked_gap, PhraseKind.ALTERNATIVE, PhraseKind.BOUNDARY)


def _is_department(text: str, title: str) -> bool:
    """True for the second part of "engineer, backend" and "manager, call center"."""
    head_noun = title.rpartition(" ")[2]
    return head_noun in load_head_nouns() and get_title_role(f"{text} {head_noun}") is not None


def _is_listed_job(phrases: Sequence[Phrase], span: range, neighbors: Sequence[range]) -> bool:
    """True for "retail" in "cashier or retail", but not in "accountant, healthcare or retail"."""
    if not neighbors:
        return False
    follows_or = phrases[span.start - 1].text == "or" and any(
        other.stop < span.start
        and not find_spans(phrases[other.stop : span.start])
        and _names_work(phrases, other[-1:])
        for other in neighbors
    )
    is_work = _names_work(phrases, span) or has_kind(phrases, span, PhraseKind.FIELD)
    is_first = span.start < neighbors[0].start
    later_spans = [
        item for item in find_spans(phrases) if neighbors[0].stop < item.start <= span.start
    ]
    describes_title = any(_is_industry(phrases, item) for item in later_spans)
    return follows_or or is_first or (is_work and not describes_title)


def _list_roles_of_skills(phrases: Sequence[Phrase]) -> list[str]:
    """Return the roles that use most of the skills."""
    skills = [item.value for item in phrases if item.kind is PhraseKind.SKILL and not item.negated]
    counts = Counter(role for skill in skills for role in list_skill_roles(skill))
    return [role for role, count in counts.items() if count == max(counts.values())]


def _can_name_job(phrases: Sequence[Phrase], span: range) -> bool:
    """True for "sommelier" in "job as a sommelier", but not for "rent" in "job that pays rent"."""
    earlier = [item for item in phrases[: span.start] if item.kind is not PhraseKind.ARTICLE]
    if not any(item.kind is PhraseKind.JOB_NOUN or item.text in JOB_PRONOUNS for item in earlier):
        return True
    earlier_text = " " + " ".join(phrase.text for phrase in earlier)
    return earlier_text.endswith(tuple(f" {marker}" for marker in JOB_MARKERS))


def _find_unlisted_subjects(phrases: Sequence[Phrase], spans: Sequence[range]) -> list[Subject]:
    skill_spans = [span for span in spans if has_kind(phrases, span, PhraseKind.SKILL)]
    word_spans = [
        span
        for span in spans
        if has_kind(phrases, span, PhraseKind.UNKNOWN, PhraseKind.FIELD)
        and _can_name_job(phrases, span)
    ]
    alternatives = [span for span in word_spans if are_alternatives(phrases, word_spans[0], span)]
    return [
        Subject(title, span.start, span.stop)
        for span in skill_spans or [*word_spans[:1], *alternatives]
        for title in guess_roles(join_text(phrases, span)) or [join_text(phrases, span)]
    ]
