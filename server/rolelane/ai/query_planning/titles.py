"""Turns a span of a sentence into the titles to search for."""

from collections.abc import Sequence

from rolelane.ai.data_files import split_list
from rolelane.ai.keywords import parse_keywords
from rolelane.ai.query_planning.implied_roles import (
    find_field_roles,
    find_sibling_role,
    guess_roles,
    list_last_resort_roles,
)
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind
from rolelane.ai.query_planning.spans import NOUN_KINDS, has_kind, join_text
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import (
    MANAGER_NOUNS,
    find_named_roles,
    get_title_role,
    load_head_nouns,
    load_roles,
)

PERSON_NOUN_ENDINGS = ("er", "or", "ist", "ian", "advocate", "associate", "coach", "liaison")
DESCRIPTIVE_KINDS = (PhraseKind.INDUSTRY, PhraseKind.SKILL, PhraseKind.SECTOR)


def read_titles(phrases: Sequence[Phrase], span: range, country: str) -> tuple[list[str], int]:
    """Return the titles, and the index at which they end: before the "ICU" of "nurse ICU"."""
    if title := _invert_title(join_text(phrases, span)):
        return [title], span.stop
    end = _find_title_end(phrases, span)
    if _ends_with_specialty(phrases[span.start : end]):
        return [phrases[end - 1].text, join_text(phrases, range(span.start, end - 1))], end
    *modifiers, noun = _remove_repeated_roles(phrases[span.start : end])
    prefix = [phrase.text for phrase in modifiers]
    text = " ".join([*prefix, noun.text])
    named_roles = find_named_roles(text)
    # "Cashier stocker" names two roles.
    titles = {item.value: item.text for item in (*modifiers, noun) if item.value in named_roles}
    if len(titles) > 1:
        return list(titles.values()), end
    is_described = all(phrase.kind in DESCRIPTIVE_KINDS for phrase in modifiers)
    is_broad = noun.kind is PhraseKind.BROAD_TITLE and is_described and not named_roles
    # "Legal operations" is legal work.
    narrows_sector = (
        noun.kind is PhraseKind.FIELD
        and not find_field_roles(noun.text)
        and has_kind(phrases, span, PhraseKind.SECTOR)
    )
    if narrows_sector or (modifiers and _is_noun(noun) and not is_broad):
        return [text], end
    roles = _list_implied_roles(noun, country)
    return [_add_prefix(prefix, role) for role in roles] or [text], end


def _add_prefix(prefix: Sequence[str], role: str) -> str:
    """Leave out the words of `prefix` that `role` has too."""
    new_words = [word for word in prefix if word not in role.lower().split()]
    return " ".join([*new_words, role.lower()]) if new_words else role


def complete_title(
    phrases: Sequence[Phrase], span: range, neighbors: Sequence[range]
) -> str | None:
    """Return the title of a span that shares words with its alternatives `neighbors`."""
    earlier = [join_text(phrases, other) for other in neighbors if other.start < span.start]
    later = [
        join_text(phrases, range(other.start, _find_title_end(phrases, other)))
        for other in neighbors
        if other.start > span.start
    ]
    text = join_text(phrases, span)
    titles = [
        *(_share_modifier(text, title) for title in reversed(earlier) if len(span) == 1),
        *(_share_head_noun(phrases, span, title) for title in later),
    ]
    return next(filter(None, titles), None)


def _share_modifier(noun: str, earlier_title: str) -> str | None:
    """Complete "developer" in "Salesforce admin or developer"."""
    *modifiers, _ = earlier_title.split() or [""]
    if noun in MANAGER_NOUNS and (department := earlier_title.partition(" of ")[2]):
        return f"{department} {noun}"
    title = " ".join([*modifiers, noun])
    if get_title_role(title) not in (None, get_title_role(noun)):
        return title
    if role := get_title_role(noun):
        return _share_branch(noun, role, earlier_title)
    if noun not in load_head_nouns():
        return None
    roles = find_named_roles(earlier_title)
    if modifiers and (find_named_roles(title) or not roles):
        return title
    return find_sibling_role(roles[0], noun) if roles else None


def _share_branch(title: str, role: str, earlier_title: str) -> str | None:
    """Complete "OT" in "pediatric physio or OT", if both roles are of one family."""
    earlier = parse_keywords(earlier_title)
    words = [word for term in earlier.terms if term.branches for word in term.words]
    is_shared = words and load_roles()[earlier.roles[0]].family == load_roles()[role].family
    return " ".join([*words, title]) if is_shared and not find_branches(title, [role]) else None


def _share_head_noun(phrases: Sequence[Phrase], span: range, later_title: str) -> str | None:
    """Complete "data" in "data or business analyst", and "ICU" in "ICU or ER nurse"."""
    text, words = join_text(phrases, span), later_title.split()
    if text in load_head_nouns() and words[1:2] == ["of"]:
        return " ".join([*words[2:], text])
    if len(words) <= 1 or phrases[span[-1]].kind in (PhraseKind.ROLE, PhraseKind.HEAD_NOUN):
        return None
    titles = [" ".join([text, *words[-length:]]) for length in range(1, len(words))]
    if known_title := next(filter(get_title_role, titles), None):
        return known_title
    title = next(filter(find_named_roles, titles), titles[0])
    is_work = has_kind(phrases, span, PhraseKind.SECTOR, PhraseKind.BROAD_TITLE, PhraseKind.FIELD)
    is_modifier = not (is_work or find_field_roles(text))
    return title if is_modifier or find_branches(text, find_named_roles(title)) else None


def _ends_with_specialty(phrases: Sequence[Phrase]) -> bool:
    """True for "digital marketing specialist SEO", which asks for both roles."""
    if [phrase.kind for phrase in phrases[-2:]] != [PhraseKind.ROLE, PhraseKind.ROLE]:
        return False
    title, specialty = phrases[-2:]
    return " " in title.text and title.value in list_role_lineage(specialty.value)[1:]


def _remove_repeated_roles(phrases: Sequence[Phrase]) -> list[Phrase]:
    """Of "HGV lorry driver", keep the first phrase with the narrowest role."""
    kept_phrases: list[Phrase] = []
    for phrase in phrases:
        roles = [item.value for item in kept_phrases if item.kind is PhraseKind.ROLE]
        if not any(phrase.value in list_role_lineage(role) for role in roles):
            broader_roles = list_role_lineage(phrase.value)
            kept_phrases = [item for item in kept_phrases if item.value not in broader_roles]
            kept_phrases.append(phrase)
    return kept_phrases


def _invert_title(text: str) -> str | None:
    """Rewrite "head of sales" as "sales director", and "VP finance" as "finance vp"."""
    head_noun, _, department = text.replace("head of ", "director of ").partition(" of ")
    if department and not get_title_role(text):
        return f"{department} {head_noun}"
    head_noun, _, department = text.partition(" ")
    title = f"{department} {head_noun}"
    is_inverted = department and head_noun in load_head_nouns() and not get_title_role(text)
    return title if is_inverted and get_title_role(title) else None


def _find_title_end(phrases: Sequence[Phrase], span: range) -> int:
    noun_indexes = [index for index in span if _is_noun(phrases[index])]
    field_indexes = [
        index
        for index in span
        if phrases[index].kind is PhraseKind.SECTOR or find_field_roles(phrases[index].text)
    ]
    ends_with_field = not noun_indexes and phrases[span[-1]].kind is PhraseKind.FIELD
    if ends_with_field or any(phrases[index].text == "of" for index in span):
        return span.stop
    return (noun_indexes or field_indexes or span)[-1] + 1


def _is_noun(phrase: Phrase) -> bool:
    """True also for a noun outside the vocabulary, such as the "injector" of "nurse injector"."""
    is_word = phrase.kind in (PhraseKind.UNKNOWN, PhraseKind.FIELD)
    return phrase.kind in NOUN_KINDS or (is_word and phrase.text.endswith(PERSON_NOUN_ENDINGS))


def _list_implied_roles(noun: Phrase, country: str) -> list[str]:
    if noun.kind is PhraseKind.BROAD_TITLE:
        return split_list(noun.value)
    if noun.kind in (PhraseKind.ROLE, PhraseKind.SECTOR):
        return []
    roles = find_field_roles(noun.text) or list_last_resort_roles(noun.text, country)
    is_guessable = noun.kind in (PhraseKind.SKILL, PhraseKind.UNKNOWN)
    return roles or (guess_roles(noun.text) if is_guessable else [])
