"""Reads the list of skills."""

import re
from collections.abc import Iterator

from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.header_parts import is_contract_detail, split_cells
from rolelane.ai.resume_parser.headings import SectionKind, match_heading
from rolelane.ai.resume_parser.lexicon import has_term, is_term, split_leading_term
from rolelane.ai.vocabulary import find_skills

ITEM_SEPARATOR_PATTERN = re.compile(r"[,;、()]| [-–—/] ")
CATEGORY_PATTERN = re.compile(r"^([^:,]{1,40}):(?: |$)")
PHRASE_PATTERN = re.compile(r"[\w ]+")
FULL_DATE_PATTERN = re.compile(r"\d\d\.\d\d\.\d{4}$")
MAX_SKILL_WORD_COUNT = 4


def parse_skills(lines: list[Line]) -> tuple[str, ...]:
    skills: dict[str, str] = {}
    is_skill_category = True
    for line in lines:
        if category := CATEGORY_PATTERN.match(line.text):
            is_skill_category = not has_term(category[1], "non_skill_categories")
        for skill in _list_line_skills(line) if is_skill_category else ():
            skills.setdefault(skill.casefold(), skill)
    return tuple(skills.values())


def _list_line_skills(line: Line) -> Iterator[str]:
    if split_leading_term(line.text, "non_skill_categories")[0] or _is_signature(line):
        return
    if any(is_term(item, "language_levels") for item in PHRASE_PATTERN.findall(line.text)):
        return
    # In a table, the first cell names the category of the list beside it.
    has_category_cell = len(line.cells) == 2 and "," in line.cells[1] and "," not in line.cells[0]
    for cell in split_cells(line.cells[1] if has_category_cell else line.text):
        category = CATEGORY_PATTERN.match(cell)
        text = CATEGORY_PATTERN.sub("", cell)
        if category and is_term(text, "proficiency_words"):
            text = category[1]
        for item in ITEM_SEPARATOR_PATTERN.split(text):
            skill = split_leading_term(item.strip().rstrip("."), "conjunctions")[1]
            if len(skill.split()) > MAX_SKILL_WORD_COUNT:
                yield from find_skills(skill)
            elif _is_skill(skill):
                yield skill


def _is_signature(line: Line) -> bool:
    """A German resume ends with a place and a date."""
    return bool(FULL_DATE_PATTERN.search(line.text))


def _is_skill(text: str) -> bool:
    is_level = is_term(text, "proficiency_words") or is_contract_detail(text)
    return not is_level and match_heading(text) is not SectionKind.SKILLS
