"""Reads a resume file into an applicant."""

from dataclasses import replace

from rolelane.ai.applicant import Applicant, EducationEntry, WorkEntry
from rolelane.ai.resume_parser.document import Document
from rolelane.ai.resume_parser.education import parse_education
from rolelane.ai.resume_parser.entries import Entry, split_entries
from rolelane.ai.resume_parser.errors import ParseErrorCode, ResumeParseError
from rolelane.ai.resume_parser.extraction.process import run_extraction
from rolelane.ai.resume_parser.headings import SectionKind
from rolelane.ai.resume_parser.lexicon import has_role_word, has_school_word
from rolelane.ai.resume_parser.personal_details import find_personal_details
from rolelane.ai.resume_parser.sections import Section, get_lines, split_sections
from rolelane.ai.resume_parser.skills import parse_skills
from rolelane.ai.resume_parser.work import parse_work
from rolelane.ai.vocabulary import find_skills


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
        find_personal_details(document, sections),
        work_items=tuple(work_items),
        education=tuple(_find_education(sections)),
        skills=skills or tuple(find_skills(work_text)),
        resume_text="\n".join(line.text for line in document.lines),
    )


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
