"""Separates what a sentence says about its writer from the job that it asks for."""

from collections.abc import Sequence

from rolelane.ai.keywords import parse_keywords
from rolelane.ai.levels import Level, get_role_level, is_level_word
from rolelane.ai.query_planning.implied_roles import (
    find_field_roles,
    find_sibling_role,
    list_career_changes,
    list_last_resort_roles,
)
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind
from rolelane.ai.query_planning.spans import NOUN_KINDS, find_spans, get_kind, has_kind, join_text
from rolelane.ai.vocabulary.industries import find_named_industry
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.role_traits import is_role_of_any_market
from rolelane.ai.vocabulary.roles import (
    MANAGER_NOUNS,
    find_roles,
    get_title_role,
    list_narrower_roles,
    load_roles,
)
from rolelane.ai.vocabulary.studies import find_study_roles

GOAL_KINDS = (PhraseKind.GOAL_MARKER, PhraseKind.CHANGE_MARKER)
SELF_KINDS = (PhraseKind.BACKGROUND_MARKER, PhraseKind.FORMER_MARKER)
HISTORY_KINDS = (PhraseKind.EDUCATION, PhraseKind.EXPERIENCE)
CIRCUMSTANCE_KINDS = (
    PhraseKind.EMPLOYER,
    PhraseKind.WORK_TERM,
    PhraseKind.REMOTE,
    PhraseKind.ON_SITE,
)
STUDENT_WORDS = ("grad", "graduate", "new grad", "student")
BLANK = Phrase(PhraseKind.FILLER, "")
NOT_SENIOR = Phrase(PhraseKind.LEVEL, Level.SENIOR, Level.SENIOR, negated=True)


def resolve_background(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Drop the "teacher" of "I'm a teacher" if another job is asked for; else search by it."""
    spans = find_spans(phrases)
    own_spans = [span for span in spans if _is_background(phrases, span)]
    own_roles = [role for span in own_spans for role in find_roles(join_text(phrases, span))]
    goal_spans = [span for span in spans if span not in own_spans and _is_goal(phrases, span)]
    resolved = _remove_own_circumstances(phrases)
    for span in goal_spans:
        if own_roles and (role := _complete_goal(join_text(phrases, span), own_roles[0])):
            _replace_span(resolved, span, [role])
    for span in own_spans:
        if not goal_spans:
            if roles := _list_next_roles(phrases, span):
                _replace_span(resolved, span, roles)
        elif any(phrases[index].kind is not PhraseKind.SKILL for index in span):
            _replace_span(resolved, span, [])
    goal_roles = [
        role for span in goal_spans for role in parse_keywords(join_text(resolved, span)).roles
    ]
    if any(map(is_role_of_any_market, goal_roles)) and not _is_leaving(phrases):
        resolved += _list_own_industries(phrases, own_spans, resolved)
    is_newcomer = bool(goal_spans) and _is_newcomer(
        phrases[: goal_spans[-1].stop], own_roles, goal_roles
    )
    has_level = any(phrase.kind is PhraseKind.LEVEL for phrase in resolved)
    return [*resolved, NOT_SENIOR] if is_newcomer and not has_level else resolved


def _list_own_industries(
    phrases: Sequence[Phrase], own_spans: Sequence[range], resolved: Sequence[Phrase]
) -> list[Phrase]:
    """To a restaurant manager, "GM" is a restaurant's, unless `resolved` names an industry."""
    if any(find_named_industry(phrase.text) for phrase in resolved):
        return []
    words = [word for span in own_spans for word in join_text(phrases, span).split()]
    return [Phrase(PhraseKind.INDUSTRY, word) for word in filter(find_named_industry, words)]


def _remove_own_circumstances(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Drop the employer, hours and level of "I work nights at Acme and want a senior job"."""
    goal_index = next((index for index, item in enumerate(phrases) if item.kind in GOAL_KINDS), 0)
    has_goal_level = any(item.kind is PhraseKind.LEVEL for item in phrases[goal_index:])

    def is_own(index: int) -> bool:
        if phrases[index].kind is PhraseKind.LEVEL:
            return has_goal_level
        return phrases[index].kind in CIRCUMSTANCE_KINDS and _is_self_description(phrases, index)

    return [
        BLANK if index < goal_index and not phrase.negated and is_own(index) else phrase
        for index, phrase in enumerate(phrases)
    ]


def _is_self_description(phrases: Sequence[Phrase], index: int) -> bool:
    clause_kinds = (*SELF_KINDS, *GOAL_KINDS, PhraseKind.BOUNDARY)
    return _find_last_kind(phrases[:index], clause_kinds) in SELF_KINDS


def _complete_goal(text: str, own_role: str) -> str | None:
    """To a nurse, "manager" is a nurse manager and "case management" a nurse case manager."""
    combined_role = get_title_role(f"{text} {own_role.split()[-1]}")
    if combined_role in list_narrower_roles(own_role):
        return combined_role
    if is_level_word(text) and text not in MANAGER_NOUNS and not get_title_role(text):
        return f"{own_role} {text}"
    return None if get_title_role(text) else find_sibling_role(own_role, text)


def _is_newcomer(phrases: Sequence[Phrase], own_roles: list[str], goal_roles: list[str]) -> bool:
    """True for a move to another family of roles, unless its jobs all manage people."""
    if goal_roles and all(get_role_level(role) is Level.LEAD for role in goal_roles):
        return False
    if any(phrase.kind is PhraseKind.CHANGE_MARKER for phrase in phrases):
        return not any(phrase.text.endswith(MANAGER_NOUNS) for phrase in phrases)
    own_families = {load_roles()[role].family for role in own_roles}
    goal_families = {load_roles()[role].family for role in goal_roles}
    return bool(own_families and goal_families) and own_families.isdisjoint(goal_families)


def _replace_span(phrases: list[Phrase], span: range, roles: Sequence[str]) -> None:
    """Replace the span, and the "senior" before it, by `roles`. Indexes stay valid."""
    has_level = span.start > 0 and phrases[span.start - 1].value in (Level.SENIOR, Level.LEAD)
    for index in range(span.start - has_level, span.stop):
        phrases[index] = BLANK
    if roles:
        phrases[span.start] = Phrase(PhraseKind.BROAD_TITLE, "", ", ".join(roles))


def _is_background(phrases: Sequence[Phrase], span: range) -> bool:
    if get_kind(phrases, span.stop) in HISTORY_KINDS or _is_field_of_study(phrases, span):
        return True
    if get_kind(phrases, span.stop) is PhraseKind.JOB_NOUN:
        return False
    if span.start > 0 and phrases[span.start - 1].text == "from":
        return True
    if _is_self_description(phrases, span.start):
        return True
    precedes_goal = _find_last_kind(phrases[span.stop :], GOAL_KINDS) is not None
    return precedes_goal and not _find_last_kind(phrases[: span.start], GOAL_KINDS)


def _is_field_of_study(phrases: Sequence[Phrase], span: range) -> bool:
    before = phrases[max(0, span.start - 2) : span.start]
    if [phrase.kind for phrase in before] == [PhraseKind.EDUCATION, PhraseKind.PLACE_MARKER]:
        return True
    return any(
        phrase.kind is PhraseKind.EDUCATION or phrase.text in STUDENT_WORDS
        for phrase in phrases[span.stop : span.stop + 1]
    )


def _is_goal(phrases: Sequence[Phrase], span: range) -> bool:
    """ "Healthcare" is a job after "move into", and an industry in "accountant in healthcare"."""
    if get_kind(phrases, span.stop) is PhraseKind.ORGANIZATION:
        return False
    follows_with = phrases[span.start - 1].text == "with"
    if has_kind(phrases, span, *NOUN_KINDS):
        return not follows_with
    text = join_text(phrases, span)
    is_context = follows_with or find_named_industry(text)
    if has_kind(phrases, span, PhraseKind.SECTOR) or find_field_roles(phrases[span[-1]].text):
        follows_occupation = has_kind(phrases, range(span.start), *NOUN_KINDS)
        return not (is_context and follows_occupation) or _is_leaving(phrases)
    is_stressed = _is_leaving(phrases) or get_kind(phrases, span.stop) is PhraseKind.JOB_NOUN
    return is_stressed and not follows_with and bool(list_last_resort_roles(text, country=""))


def _is_leaving(phrases: Sequence[Phrase]) -> bool:
    return bool(_find_last_kind(phrases, (PhraseKind.CHANGE_MARKER, PhraseKind.FORMER_MARKER)))


def _list_next_roles(phrases: Sequence[Phrase], span: range) -> list[str]:
    """Return the roles that a field of study leads to, or that an occupation is left for."""
    text = join_text(phrases, span)
    if _is_field_of_study(phrases, span):
        return find_study_roles(text)
    lineage = {name for role in find_roles(text) for name in list_role_lineage(role)}
    is_negated = any(
        lineage.intersection(parse_keywords(phrase.text).roles)
        for phrase in phrases
        if phrase.negated
    )
    has_marker = any(
        phrase.kind is PhraseKind.FORMER_MARKER
        or (phrase.kind is PhraseKind.CHANGE_MARKER and not find_spans(phrases[index:]))
        for index, phrase in enumerate(phrases)
    )
    return list_career_changes(text) if is_negated or has_marker else []


def _find_last_kind(phrases: Sequence[Phrase], kinds: Sequence[PhraseKind]) -> PhraseKind | None:
    return next((phrase.kind for phrase in reversed(phrases) if phrase.kind in kinds), None)
