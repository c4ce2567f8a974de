"""Decides which part of a job's header is the title and which is the company."""

import re
from collections.abc import Iterator
from dataclasses import dataclass
from itertools import permutations

from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.header_parts import (
    Part,
    is_contract_detail,
    split_header,
    trim_part,
)
from rolelane.ai.resume_parser.lexicon import (
    has_legal_form,
    has_role_word,
    has_school_word,
    has_term,
    is_term,
)
from rolelane.ai.resume_parser.locations import (
    is_location,
    is_unambiguous_location,
    remove_trailing_location,
)
from rolelane.ai.vocabulary import find_roles

# These also occur within one title or company, so each has a cost: the weaker, the higher.
SEPARATOR_COSTS = {
    re.compile(r" (?:at|bei der|beim?|chez) | ?@ ?", re.IGNORECASE): 0.5,
    re.compile(r" [-–] | ?— ?"): 0.6,
    re.compile(r"[,:] | / |(?<=\w{5})\. "): 0.8,
    re.compile(r" (?:en|na|no) (?=[A-Z])"): 1.3,
    re.compile(r" (?:for|with|in) | \((?=[^()]*\)?$)"): 1.6,
}
STRONG_SEPARATOR_PATTERN = re.compile(r" at | — ")
STYLE_CHANGE_COST = 0.3
COMPANY_DETAIL_PATTERN = re.compile(r", | [-–—] |(?<=\w{5})\. ")
DEPARTMENT_PATTERN = re.compile(r"^(?:Department|Dept\.|Faculty) of [^,]+, (?=.*Univ)")
MAX_PART_COUNT = 6
MAX_PART_LENGTH = 250
# Each name that a reading explains adds to its score, and each line that it skips subtracts.
NAME_SCORE = 1.5
LINE_COST = 0.3
# For reading "Manager, Client Services | Acme" as a manager at Client Services.
SKIPPED_NAME_COST = 1.6
MAX_NAME_WORD_COUNT = 6


@dataclass(frozen=True)
class Position:
    """One reading of a header."""

    title: Part | None = None
    company: Part | None = None
    score: float = 0
    is_title_first: bool | None = None


def list_positions(header: list[Line]) -> list[Position]:
    """Return every reading of `header`, including the empty one."""
    parts = [part for part in split_header(header) if _can_be_name(part.text)][:MAX_PART_COUNT]
    positions = [Position()]
    for part in parts:
        positions += [_build_position(part, None), _build_position(None, part)]
        skips_name = any(_is_likely_name(other.text) for other in parts if other is not part)
        for first, second, division_cost in _divide_part(part, header[part.line_index]):
            cost = division_cost + SKIPPED_NAME_COST * skips_name
            positions.append(_build_position(first, second, cost, is_title_first=True))
            positions.append(_build_position(second, first, cost, is_title_first=False))
    for (title_index, title), (company_index, company) in permutations(enumerate(parts), 2):
        cost = LINE_COST * (abs(title_index - company_index) - 1)
        is_title_first = title_index < company_index
        positions.append(_build_position(title, company, cost, is_title_first=is_title_first))
    return positions


def _can_be_name(text: str) -> bool:
    is_detail = is_contract_detail(text) or is_term(text, "legal_forms")
    return len(text) <= MAX_PART_LENGTH and not is_detail and not is_unambiguous_location(text)


def _is_likely_name(text: str) -> bool:
    words = [
        word for word in remove_trailing_location(text).split() if not is_term(word, "connectors")
    ]
    is_capitalized = len(words) <= MAX_NAME_WORD_COUNT and not any(map(str.islower, words))
    return is_capitalized and not is_location(text) and not has_role_word(text)


def _divide_part(part: Part, line: Line) -> Iterator[tuple[Part, Part, float]]:
    divisions = [
        (part.text[: match.start()], part.text[match.end() :], cost)
        for pattern, cost in SEPARATOR_COSTS.items()
        for match in pattern.finditer(part.text)
    ]
    lead_text = trim_part(line.lead_text)
    if lead_text and part.text.startswith(lead_text):
        remainders = (second for first, second, _ in divisions if trim_part(first) == lead_text)
        remainder = next(remainders, part.text.removeprefix(lead_text))
        divisions.append((lead_text, remainder, STYLE_CHANGE_COST))
    for first, second, cost in divisions:
        first, second = trim_part(first), trim_part(second)
        skips_name = any(map(_is_likely_name, STRONG_SEPARATOR_PATTERN.split(second)[1:]))
        if _can_be_name(first) and _can_be_name(second):
            total_cost = cost + SKIPPED_NAME_COST * skips_name
            yield Part(first, part.line_index), Part(second, part.line_index), total_cost


def _build_position(
    title: Part | None, company: Part | None, cost: float = 0, is_title_first: bool | None = None
) -> Position:
    score = -cost
    if title:
        name = remove_trailing_location(title.text)
        # A location normally follows the company.
        score += _score_title(name) - 0.5 * (name != title.text) - LINE_COST * title.line_index
        title = Part(name, title.line_index)
    if company:
        name = _remove_company_details(company.text)
        score += _score_company(name, company.text) - LINE_COST * company.line_index
        company = Part(name, company.line_index)
    return Position(title, company, score, is_title_first)


def _score_title(text: str) -> float:
    first_phrase, *other_phrases = COMPANY_DETAIL_PATTERN.split(text)
    is_role = has_role_word(text)
    return (
        NAME_SCORE
        + 2 * is_role
        + 1 * has_role_word(first_phrase)
        # An English title ends in its role word, and "Baker Hughes" does not.
        + 0.7 * has_role_word(first_phrase.rpartition(" ")[2])
        + 0.7 * bool(find_roles(first_phrase))
        + 1 * has_term(first_phrase, "seniority_words")
        - 3 * has_legal_form(text)
        - 1 * any(map(_is_organization, other_phrases if is_role else [text]))
        - 2 * is_location(text)
    )


def _score_company(name: str, full_text: str) -> float:
    is_organization = _is_organization(name) or is_term(name, "self_employment")
    return (
        NAME_SCORE
        + 2 * has_legal_form(name)
        + 0.5 * is_organization
        + 0.3 * (remove_trailing_location(full_text) != full_text)
        - 0.8 * has_role_word(name)
        - 2 * _is_department(name)
        - 0.9 * is_location(name)
        - 1 * name.islower()
    )


def _is_organization(text: str) -> bool:
    has_word = has_term(text, "organization_words") or has_school_word(text)
    return has_word and not _is_department(text)


def _is_department(text: str) -> bool:
    return has_term(text, "department_words")


def _remove_company_details(text: str) -> str:
    """Remove the town, department or description that follows the name in `text`."""
    text = DEPARTMENT_PATTERN.sub("", remove_trailing_location(text))
    for separator in COMPANY_DETAIL_PATTERN.finditer(text):
        next_phrase = COMPANY_DETAIL_PATTERN.split(text[separator.end() :])[0]
        continues_name = is_term(next_phrase, "legal_forms") or has_legal_form(next_phrase)
        if not continues_name and not (separator[0] == ", " and " & " in next_phrase):
            return text[: separator.start()]
    return text
