"""Reads a resume file into an applicant."""

from dataclasses import asdict, replace

from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry
from rolelane.ai.resume_parser.addresses import find_address
from rolelane.ai.resume_parser.contact import EMAIL_PATTERN, find_email, find_links, find_phone
from rolelane.ai.resume_parser.document import Document, Line
from rolelane.ai.resume_parser.education import parse_education
from rolelane.ai.resume_parser.entries import Entry, split_entries
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction.process import run_extraction
from rolelane.ai.resume_parser.headings import SectionKind
from rolelane.ai.resume_parser.labels import split_labeled_values
from rolelane.ai.resume_parser.lexicon import has_role_word, has_school_word, has_term
from rolelane.ai.resume_parser.names import find_name
from rolelane.ai.resume_parser.sections import Section, get_lines, split_sections
from rolelane.ai.resume_parser.skills import parse_skills
from rolelane.ai.resume_parser.work import parse_work
from rolelane.ai.vocabulary import find_skills

# Contact details without a heading are looked for this many lines around the e-mail address.
CONTACT_BLOCK_RADIUS = 3
MAX_CONTACT_LINE_WORD_COUNT = 8


def parse_resume(content: bytes, mime_type: str) -> Applicant:
    """Return what `content` states about its author, or raise ResumeParseError."""
    applicant = parse_document(run_extraction(content, mime_type))
    if not (applicant.email or applicant.phone or applicant.work_items or applicant.education):
        raise ResumeParseError(ParseErrorCode.NO_DETAILS)
    return applicant


def parse_document(document: Document) -> Applicant:
    sections = split_sections(document.lines)
    work_items = _find_work_items(sections)
    work_text = "\n".join(item.summary for item in work_items)
    skills = parse_skills(get_lines(sections, SectionKind.SKILLS))
    return replace(
        _find_contact_details(document, sections),
        work_items=tuple(work_items),
        education=tuple(_find_education(sections)),
        skills=skills or tuple(find_skills(work_text)),
        resume_text="\n".join(line.text for line in document.lines),
    )


def _find_contact_details(document: Document, sections: list[Section]) -> Applicant:
    # The contact details under "References" are other people's.
    own_lines = get_lines(sections, *(set(SectionKind) - {SectionKind.REFERENCES}))
    own_text = "\n".join(line.text for line in own_lines)
    hyperlinks = [link for link in document.hyperlinks if link.text in own_text]
    lines = get_lines(sections, SectionKind.UNTITLED, SectionKind.CONTACT)
    if not any(EMAIL_PATTERN.search(line.text) for line in lines):
        lines += _find_contact_block(own_lines)
    values = split_labeled_values(lines)
    email, phone = find_email(values, hyperlinks), find_phone(values)
    first_name, last_name = find_name(
        values + split_labeled_values(_find_largest_lines(document.lines, excluded=lines)),
        email,
        has_two_surnames=has_term(" ".join(_list_headings(sections)), "two_surname_markers"),
    )
    # A name such as "Austin Reed" must not become part of the address below it.
    address_values = [
        value
        for value in values
        if not (
            first_name
            and {*f"{first_name} {last_name}".lower().split()}
            <= {*value.text.lower().replace(",", " ").split()}
        )
    ]
    return Applicant(
        first_name=first_name,
        last_name=last_name,
        email=email,
        phone=phone,
        links=find_links(values, hyperlinks),
        **asdict(find_address(address_values, phone)),
    )


def _list_headings(sections: list[Section]) -> list[str]:
    return [section.heading.cells[0] for section in sections if section.heading]


def _find_contact_block(lines: list[Line]) -> list[Line]:
    for index, email_line in enumerate(lines):
        if EMAIL_PATTERN.search(email_line.text) and not has_role_word(email_line.text):
            block = lines[max(index - CONTACT_BLOCK_RADIUS, 0) : index + CONTACT_BLOCK_RADIUS + 1]
            return [
                line
                for line in block
                if line is email_line or len(line.text.split()) <= MAX_CONTACT_LINE_WORD_COUNT
            ]
    return []


def _find_largest_lines(lines: list[Line], excluded: list[Line]) -> list[Line]:
    """Return the one or two lines in the largest type, which can be a name inside a section."""
    max_size = max((line.style.size for line in lines), default=0)
    largest_lines = [line for line in lines if line.style.size == max_size]
    return [line for line in largest_lines if len(largest_lines) <= 2 and line not in excluded]


def _find_work_items(sections: list[Section]) -> list[WorkEntry]:
    if entry_lists := _split_section_entries(sections, SectionKind.WORK):
        return [item for entries in entry_lists for item in parse_work(entries)]
    items = parse_work(_list_unclassified_entries(sections))
    return [item for item in items if item.start and has_role_word(item.title)]


def _find_education(sections: list[Section]) -> list[EducationEntry]:
    if entry_lists := _split_section_entries(sections, SectionKind.EDUCATION):
        return [item for entries in entry_lists for item in parse_education(entries)]
    items = parse_education(_list_unclassified_entries(sections, SectionKind.OTHER))
    return [item for item in items if item.degree and has_school_word(item.school)]


def _split_section_entries(sections: list[Section], *kinds: SectionKind) -> list[list[Entry]]:
    return [split_entries(section.lines) for section in sections if section.kind in kinds]


def _list_unclassified_entries(sections: list[Section], *extra_kinds: SectionKind) -> list[Entry]:
    kinds = (SectionKind.UNTITLED, SectionKind.UNRECOGNIZED, *extra_kinds)
    return [entry for entries in _split_section_entries(sections, *kinds) for entry in entries]
