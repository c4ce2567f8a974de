"""Reads schools, degrees and fields of study."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, field, replace

from rolelane.ai.applicant import EducationEntry
from rolelane.ai.resume_parser.casing import restore_title_case
from rolelane.ai.resume_parser.dates import DateRange
from rolelane.ai.resume_parser.degrees import split_degree
from rolelane.ai.resume_parser.document import Line
from rolelane.ai.resume_parser.entries import Entry
from rolelane.ai.resume_parser.header_parts import (
    BRACKETED_PATTERN,
    Part,
    is_contract_detail,
    split_header,
    trim_part,
)
from rolelane.ai.resume_parser.lexicon import has_school_word, has_term, is_term, split_leading_term
from rolelane.ai.resume_parser.locations import (
    is_location,
    is_unambiguous_location,
    remove_trailing_location,
)
from rolelane.ai.vocabulary.studies import find_study_roles

PHRASE_SEPARATOR_PATTERN = re.compile(r"[,;] | [-–/] | ?— ?|(?<=\w{5})\. | (?=C?GPA\b)")
SCHOOL_PREPOSITION_PATTERN = re.compile(
    r" (?:at|from|an der|am|à l'|à l’|en la|pela|na) ?(?=[A-ZÉ])"
)
CAMPUS_PATTERN = re.compile(r"(?:University of (\w+)|(\w+) State University), [A-Z][a-z][\w ]+")
MAX_DETAIL_LINE_COUNT = 2
# These university systems name each campus after its city.
MULTI_CAMPUS_STATES = ("California", "Maryland", "Nevada", "Illinois", "Massachusetts", "Wisconsin")


@dataclass
class Study:
    """The parts of one course of study. `other_parts` has those that no vocabulary explains."""

    first_line_index: int = 0
    school: str = ""
    degree: str = ""
    field_of_study: str = ""
    degree_line_index: int | None = None
    other_parts: list[Part] = field(default_factory=list)

    @property
    def has_specific_degree(self) -> bool:
        return bool(self.degree) and not is_term(self.degree, "education_levels")


def parse_education(entries: list[Entry]) -> list[EducationEntry]:
    items: list[EducationEntry] = []
    heading_school = ""
    for entry in entries:
        studies = _collect_studies(entry)
        ends = [*(study.first_line_index for study in studies[1:]), len(entry.header)]
        for study, end in zip(studies, ends, strict=True):
            dates = Entry(entry.header[study.first_line_index : end], []).dates
            if study.school or study.degree or (dates and study.other_parts):
                item = _build_item(study, dates or DateRange())
                items.append(replace(item, school=item.school or heading_school))
            if study.school:
                # A school on a line above its degree also applies to the degrees that follow.
                is_heading = (study.degree_line_index or 0) > study.first_line_index
                heading_school = restore_title_case(study.school) if is_heading else ""
    return items


def _collect_studies(entry: Entry) -> list[Study]:
    """A second school or degree on a later line starts another study."""
    studies = [Study()]
    previous_line_index = 0
    for part in _split_phrases(entry.header):
        if part.line_index > previous_line_index and _starts_next_study(studies[-1], part.text):
            studies.append(Study(part.line_index))
        _assign_part(studies[-1], part)
        previous_line_index = part.line_index
    for line in entry.description[:MAX_DETAIL_LINE_COUNT]:
        parts = list(_split_phrases([line]))
        if parts and _completes_study(studies[-1], parts[0].text):
            for part in parts:
                _assign_part(studies[-1], replace(part, line_index=len(entry.header)))
    return studies


def _starts_next_study(study: Study, text: str) -> bool:
    if not (study.school and study.degree):
        return False
    return _is_school(text) or (study.has_specific_degree and _names_study(text))


def _completes_study(study: Study, text: str) -> bool:
    """Return whether a description that starts with `text` gives something that `study` lacks."""
    if split_leading_term(text, "field_labels")[0]:
        return not study.field_of_study
    return _names_study(text) and not (study.school if _is_school(text) else study.degree)


def _names_study(text: str) -> bool:
    return has_school_word(text) or split_degree(text) is not None


def _assign_part(study: Study, part: Part) -> None:
    text = part.text
    label, labeled_text = split_leading_term(text, "field_labels")
    degree = split_degree(text)
    if label:
        study.field_of_study = split_leading_term(labeled_text, "field_prepositions")[1]
    elif _is_school(text):
        study.school = study.school or text
    elif degree and not study.has_specific_degree:
        study.degree, study.degree_line_index = degree[0], part.line_index
        if degree[1] and not has_term(degree[1], "education_notes"):
            study.field_of_study = degree[1]
    elif not degree and not _is_note(text):
        study.other_parts.append(part)


def _is_note(text: str) -> bool:
    return has_term(text, "education_notes") or text[0].islower() or ":" in text


def _is_school(text: str) -> bool:
    is_qualification = has_term(text, "qualification_words") or is_term(text, "education_levels")
    return has_school_word(text) and not is_qualification


def _build_item(study: Study, dates: DateRange) -> EducationEntry:
    school, field_of_study = study.school, study.field_of_study
    parts = [part for part in study.other_parts if not (school and is_location(part.text))]
    if parts and not school:
        # Beside a degree that lacks a field, the first part is that field.
        is_field = not field_of_study and parts[0].line_index == study.degree_line_index
        is_acronym = parts[0].text.isupper()
        school = parts.pop(1 if is_field and len(parts) > 1 and not is_acronym else 0).text
    if parts and not field_of_study:
        field_of_study = min(
            parts, key=lambda part: part.line_index != study.degree_line_index
        ).text
    elif concentration := _find_concentration(study, parts):
        field_of_study = f"{field_of_study}, {concentration}"
    return EducationEntry(
        school=restore_title_case(school),
        degree=restore_title_case(study.degree),
        field=restore_title_case(field_of_study),
        start=dates.start,
        end=dates.end,
    )


def _find_concentration(study: Study, parts: list[Part]) -> str:
    """Return the "Marketing" of "BS in Business Administration, Marketing"."""
    texts = (part.text for part in parts if part.line_index == study.degree_line_index)
    return next(filter(find_study_roles, texts), "")


def _split_phrases(lines: list[Line]) -> Iterator[Part]:
    for part in split_header(lines):
        text = BRACKETED_PATTERN.sub(_drop_note, part.text)
        if is_unambiguous_location(text) or ("," in text and is_location(text)):
            continue
        campus = CAMPUS_PATTERN.search(text)
        if campus and (campus[1] or campus[2]) in MULTI_CAMPUS_STATES:
            yield Part(campus[0].strip(), part.line_index)
            text = text.replace(campus[0], "")
        for phrase in PHRASE_SEPARATOR_PATTERN.split(remove_trailing_location(text)):
            for piece in _separate_degree_from_school(trim_part(phrase), lines[part.line_index]):
                if not is_contract_detail(piece):
                    yield Part(piece, part.line_index)


def _separate_degree_from_school(text: str, line: Line) -> list[str]:
    """Split `text` where only a preposition, a colon or a change of style divides the two."""
    divisions = [SCHOOL_PREPOSITION_PATTERN.split(text, maxsplit=1), text.split(": ", maxsplit=1)]
    if line.lead_text and text.startswith(line.lead_text):
        divisions.append([line.lead_text, text.removeprefix(line.lead_text)])
    for division in divisions:
        pieces = list(map(trim_part, division))
        if (
            len(pieces) == 2
            and all(map(_names_study, pieces))
            and sum(map(_is_school, pieces)) == 1
        ):
            return pieces
    return [text]


def _drop_note(match: re.Match[str]) -> str:
    is_grade = any(map(str.isdigit, match[1])) or has_term(match[1], "education_notes")
    return "" if is_grade and not match[1].lower().startswith("hon") else match[0]
