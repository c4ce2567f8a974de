"""Evaluates a sentence about work authorization against one country's profile entry.

The vocabulary is closed: a sentence with any other word, such as "citizen" or "H-1B", says
something that the entry's two booleans do not, and evaluates to None (unknown).
"""

import re
from collections.abc import Iterable

from rolelane.ai.applicant import WorkAuthorization
from rolelane.ai.places import find_countries
from rolelane.ai.questions.vocabulary import (
    GroupIndexes,
    find_groups,
    list_group_names,
    split_words,
)
from rolelane.ai.text import tokenize_text

NAME_EXPRESSION = r"[A-Z][a-z]\w*(?:,? [A-Z]\w*\.?){0,3}"
# An employer's name, in the only positions where a name cannot be a visa type or a place.
EMPLOYER_NAME_PATTERN = re.compile(
    rf"(?:(?<=require )|(?<=need )){NAME_EXPRESSION}(?= to |['’]s )"
    rf"|(?:(?<= for )|(?<= at )|(?<=sponsorship from )){NAME_EXPRESSION}"
)
CLAUSE_BOUNDARY_PATTERN = re.compile(
    r";|\b(?:but|aber|mais|pero|mas)\b|(?:,|\band\b|\bor\b)(?= (?:i|do|will|would|am|are)\b)"
    r"|\band(?= (?:require|need|don|won))",
    re.IGNORECASE,
)
MAX_COUNTRY_TOKEN_COUNT = 4
# Words of these groups make no claim by themselves.
NEUTRAL_GROUPS = {"filler", "both", "now", "future", "require"}


def evaluate_question(text: str, entry: WorkAuthorization) -> bool | None:
    """Return the answer to the yes-or-no question `text`, if its clauses all ask the same."""
    # For this entry, a clause on authorization and a clause on sponsorship always disagree.
    contrasting_entry = WorkAuthorization(entry.country, authorized=True, needs_sponsorship=False)
    is_compound = len(set(_evaluate_clauses(text, contrasting_entry))) > 1
    results = set(_evaluate_clauses(text, entry))
    return results.pop() if len(results) == 1 and not is_compound else None


def evaluate_statement(text: str, entry: WorkAuthorization) -> bool | None:
    """Return whether every clause of `text` is true."""
    results = _evaluate_clauses(text, entry)
    return combine_results(results) if results else None


def combine_results(results: Iterable[bool | None]) -> bool | None:
    """Return the three-valued conjunction of `results`."""
    distinct_results = set(results)
    if False in distinct_results:
        return False
    return None if None in distinct_results else True


def find_authorization_groups(text: str) -> GroupIndexes:
    groups = find_groups(split_words(text), "authorization")
    groups["not"] -= groups["without"] | groups["preposition"]
    return groups


def _evaluate_clauses(text: str, entry: WorkAuthorization) -> list[bool | None]:
    text = EMPLOYER_NAME_PATTERN.sub(_replace_employer_name, text)
    sentence_groups = find_authorization_groups(text)
    results: list[bool | None] = []
    for clause in CLAUSE_BOUNDARY_PATTERN.split(text):
        groups = find_authorization_groups(clause)
        if _has_unknown_word(clause, groups):
            results.append(None)
        elif list_group_names(groups) - NEUTRAL_GROUPS:
            if groups["sponsorship"]:
                # "Do you need sponsorship now, or will you later?" has "later" in another clause.
                groups["future"] |= sentence_groups["future"]
            results.append(_evaluate_clause(groups, entry))
    return results


def _replace_employer_name(match: re.Match[str]) -> str:
    """In a label that is set in title case, the match can be ordinary words."""
    groups = find_authorization_groups(match[0])
    return match[0] if list_group_names(groups) - NEUTRAL_GROUPS else " the company "


def _has_unknown_word(clause: str, groups: GroupIndexes) -> bool:
    known_indexes = {index for indexes in groups.values() for index in indexes}
    tokens = tokenize_text(clause)
    for start in set(range(len(tokens))) - known_indexes:
        known_indexes.update(_find_country_indexes(tokens, start))
    return len(known_indexes) < len(tokens) or bool(groups["other_subject"])


def _find_country_indexes(tokens: list[str], start: int) -> range:
    """Return the indexes of the shortest country name that begins at `start`."""
    for end in range(start + 1, min(start + MAX_COUNTRY_TOKEN_COUNT, len(tokens)) + 1):
        if _is_country_name(tokens[start:end]):
            return range(0) if _is_country_name(tokens[start + 1 : end]) else range(start, end)
    return range(0)


def _is_country_name(tokens: list[str]) -> bool:
    return bool(find_countries(" ".join(tokens)))


def _evaluate_clause(groups: GroupIndexes, entry: WorkAuthorization) -> bool | None:
    result = _evaluate_positive_clause(groups, entry)
    if result is None or len(groups["not"]) > 1:
        return None
    return result != bool(groups["not"])


def _evaluate_positive_clause(groups: GroupIndexes, entry: WorkAuthorization) -> bool | None:
    sponsorship = groups["sponsorship"] | groups["visa"] | groups["support"]
    # "Able to work" alone can be about health or hours.
    is_legal_ability = groups["legally"] or groups["sponsorship"]
    authorization = groups["authorized"] or (groups["able"] if is_legal_ability else set())
    if without := groups["without"] - groups["unrestricted"]:
        if _precedes(authorization, without) and _precedes(without, sponsorship):
            return _evaluate_authorization(groups, entry, without_sponsorship=True)
        return None
    if _is_sponsorship_need(groups):
        is_compound = _precedes(authorization, groups["require"] | sponsorship)
        return None if is_compound else _evaluate_sponsorship(groups, entry)
    if authorization and groups["work"] and not sponsorship | groups["require"] | groups["obtain"]:
        return _evaluate_authorization(groups, entry, without_sponsorship=False)
    return None


def _is_sponsorship_need(groups: GroupIndexes) -> bool:
    if groups["sponsorship"]:
        return bool(groups["require"] or groups["required"])
    return _precedes(groups["require"], groups["visa"] | groups["authorized"])


def _precedes(first_indexes: set[int], second_indexes: set[int]) -> bool:
    return bool(first_indexes and second_indexes) and min(first_indexes) < min(second_indexes)


def _evaluate_sponsorship(groups: GroupIndexes, entry: WorkAuthorization) -> bool | None:
    if not entry.needs_sponsorship:
        return None if _is_about_any_visa(groups) else False
    # The entry says "now or in the future". A visa holder may need no sponsor today.
    return None if entry.authorized and _is_only_about_now(groups) else True


def _evaluate_authorization(
    groups: GroupIndexes, entry: WorkAuthorization, *, without_sponsorship: bool
) -> bool | None:
    if not entry.authorized:
        # The applicant may be authorized by a later date.
        return None if groups["future"] and not groups["now"] else False
    if entry.needs_sponsorship and without_sponsorship:
        return None if _is_only_about_now(groups) else False
    if groups["unrestricted"] or (without_sponsorship and _is_about_any_visa(groups)):
        return None
    if entry.needs_sponsorship and (groups["future"] or groups["any_employer"]):
        return None
    return True


def _is_about_any_visa(groups: GroupIndexes) -> bool:
    """An applicant who needs no sponsor can still need a visa, such as a spouse's."""
    return not (groups["sponsorship"] or groups["support"])


def _is_only_about_now(groups: GroupIndexes) -> bool:
    return bool(groups["now"]) and not groups["future"]
