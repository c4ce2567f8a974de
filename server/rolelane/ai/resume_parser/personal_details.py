"""Chooses the lines that describe the applicant, and reads the contact details from them."""

from dataclasses import asdict

from rolelane.ai.applicant import Applicant
from rolelane.ai.resume_parser.addresses import find_address
from rolelane.ai.resume_parser.contact import EMAIL_PATTERN, find_email, find_links, find_phone
from rolelane.ai.resume_parser.document import Document, Line
from rolelane.ai.resume_parser.headings import SectionKind
from rolelane.ai.resume_parser.labels import LabeledValue, split_labeled_values
from rolelane.ai.resume_parser.lexicon import has_role_word, has_term, is_term
from rolelane.ai.resume_parser.names import find_name
from rolelane.ai.resume_parser.sections import Section, get_lines
from rolelane.ai.text import tokenize_text

# The contact details under "References" are other people's.
OWN_KINDS = tuple(kind for kind in SectionKind if kind is not SectionKind.REFERENCES)
# Contact details without a heading are looked for this many lines around the e-mail address.
CONTACT_BLOCK_RADIUS = 3
MAX_CONTACT_LINE_WORD_COUNT = 8
MAX_NAME_LINE_COUNT = 2


def find_personal_details(document: Document, sections: list[Section]) -> Applicant:
    own_text = "\n".join(line.text for line in get_lines(sections, *OWN_KINDS))
    hyperlinks = [link for link in document.hyperlinks if link.text in own_text]
    values = _list_contact_values(sections)
    email, phone = find_email(values, hyperlinks), find_phone(values)
    headings = " ".join(section.heading.cells[0] for section in sections if section.heading)
    first_name, last_name = find_name(
        values + [value for value in _list_largest_values(document.lines) if value not in values],
        email,
        has_two_surnames=has_term(headings, "two_surname_markers"),
    )
    return Applicant(
        first_name=first_name,
        last_name=last_name,
        email=email,
        phone=phone,
        links=find_links(values, hyperlinks),
        **asdict(find_address(_exclude_name(values, f"{first_name} {last_name}"), phone)),
    )


def _list_contact_values(sections: list[Section]) -> list[LabeledValue]:
    lines = get_lines(sections, SectionKind.UNTITLED, SectionKind.CONTACT)
    if not any(EMAIL_PATTERN.search(line.text) for line in lines):
        lines += _find_contact_block(get_lines(sections, *OWN_KINDS))
    other_lines = get_lines(sections, SectionKind.SUMMARY, SectionKind.UNRECOGNIZED)
    return split_labeled_values(dict.fromkeys(lines)) + [
        value
        for value in split_labeled_values(other_lines)
        if is_term(value.label, "address_labels") or is_term(value.label, "phone_labels")
    ]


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


def _list_largest_values(lines: list[Line]) -> list[LabeledValue]:
    """Return the text in the largest type, which can be a name inside a section."""
    max_size = max(line.style.size for line in lines)
    largest_lines = [line for line in lines if line.style.size == max_size]
    return split_labeled_values(largest_lines) if len(largest_lines) <= MAX_NAME_LINE_COUNT else []


def _exclude_name(values: list[LabeledValue], name: str) -> list[LabeledValue]:
    """A name such as "Reed, Austin" must not become part of the address below it."""
    name_words = set(tokenize_text(name))

    def is_name(text: str) -> bool:
        return "@" not in text and bool(name_words) and name_words <= set(tokenize_text(text))

    return [value for value in values if not is_name(value.text)]
