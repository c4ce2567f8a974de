"""Divides the lines of a resume into sections."""

from dataclasses import dataclass, field, replace

from rolelane.ai.resume_parser.document import Line, Style
from rolelane.ai.resume_parser.headings import (
    ENTRY_KINDS,
    MAX_HEADING_LENGTH,
    SectionKind,
    infer_heading_kind,
    match_heading,
)
from rolelane.ai.resume_parser.lexicon import has_legal_form, has_role_word, has_school_word

MAX_HEADING_WORD_COUNT = 5


@dataclass
class Section:
    kind: SectionKind
    heading: Line | None = None
    lines: list[Line] = field(default_factory=list)


@dataclass(frozen=True)
class Format:
    style: Style
    is_uppercase: bool


def split_sections(lines: list[Line]) -> list[Section]:
    lines = _unmark_bulleted_headings(lines)
    classifier = HeadingClassifier(lines)
    sections = [Section(SectionKind.UNTITLED)]
    for line in lines:
        if line.starts_column:
            sections.append(Section(SectionKind.UNTITLED))
        line = _split_inline_heading(line, sections[-1])
        if kind := classifier.classify_line(line, sections[-1]):
            sections.append(Section(kind, heading=line))
            if line.cells[1:]:
                sections[-1].lines.append(Line(line.cells[1:]))
        else:
            sections[-1].lines.append(line)
    return sections


def get_lines(sections: list[Section], *kinds: SectionKind) -> list[Line]:
    return [line for section in sections if section.kind in kinds for line in section.lines]


class HeadingClassifier:
    """Learns from the work and education headings how a resume formats its headings."""

    def __init__(self, lines: list[Line]) -> None:
        self._heading_formats: set[Format] = set()
        content_lines = [_find_body_line(lines)]
        for index, line in enumerate(lines):
            if not line.is_bullet and match_heading(line.cells[0]) in ENTRY_KINDS:
                self._heading_formats.add(_get_format(line))
                content_lines += lines[index + 1 : index + 2]
                content_lines += filter(_is_entry_header, lines[index + 2 : index + 4])
        content_formats = {
            _get_format(line) for line in content_lines if not match_heading(line.cells[0])
        }
        self._exclusive_formats = self._heading_formats - content_formats

    def classify_line(self, line: Line, section: Section) -> SectionKind | None:
        """Return the kind of the section that `line` starts, or None if it continues `section`."""
        if line.is_bullet:
            return None
        text, line_format = line.cells[0], _get_format(line)
        if kind := match_heading(text):
            is_heading = line_format in self._heading_formats or not _is_subordinate(line, section)
            is_label = len(line.cells) > 1 and _is_subordinate(line, section)
            return kind if is_heading and not is_label else None
        if not _has_heading_shape(line):
            return None
        if line_format in self._exclusive_formats:
            # Above the first heading, such a line is the applicant's name or headline.
            default_kind = SectionKind.UNRECOGNIZED if section.heading else None
            return infer_heading_kind(text) or default_kind
        if line_format in self._heading_formats and line_format.is_uppercase:
            return infer_heading_kind(text)
        return None


def _unmark_bulleted_headings(lines: list[Line]) -> list[Line]:
    """Some templates decorate their headings with a dot."""
    body_size = _find_body_line(lines).style.size

    def is_heading(line: Line) -> bool:
        is_prominent = line.style.size > body_size + 1 or (line.style.bold and line.text.isupper())
        return is_prominent and match_heading(line.text) is not None

    return [replace(line, is_bullet=False) if is_heading(line) else line for line in lines]


def _find_body_line(lines: list[Line]) -> Line:
    return max(lines, key=lambda line: len(line.text))


def _get_format(line: Line) -> Format:
    return Format(line.style, line.cells[0].isupper())


def _has_heading_shape(line: Line) -> bool:
    text = line.text
    is_short = len(text) <= MAX_HEADING_LENGTH and len(text.split()) <= MAX_HEADING_WORD_COUNT
    has_data = any(character.isdigit() or character in "@|" for character in text)
    return is_short and not _is_entry_header(line) and not has_data


def _is_entry_header(line: Line) -> bool:
    return has_role_word(line.text) or has_school_word(line.text) or has_legal_form(line.text)


def _is_subordinate(line: Line, section: Section) -> bool:
    """Return whether `line` is less prominent than the heading, as "Achievements" in a job is."""
    if section.heading is None:
        return False
    if line.cells[0].endswith(":") and not section.heading.cells[0].endswith(":"):
        return line.prominence <= section.heading.prominence
    return line.prominence < section.heading.prominence


def _split_inline_heading(line: Line, section: Section) -> Line:
    """Give the heading of "SKILLS: Welding, Rigging" a cell of its own."""
    label, _, content = line.cells[0].partition(": ")
    if not content or match_heading(label) not in (SectionKind.SKILLS, *ENTRY_KINDS):
        return line
    split_line = replace(line, cells=(label, content, *line.cells[1:]))
    is_entry_label = section.kind in ENTRY_KINDS and not label.isupper()
    return line if is_entry_label or _is_subordinate(split_line, section) else split_line
