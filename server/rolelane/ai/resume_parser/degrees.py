"""Recognizes a degree and separates it from its field of study."""

import re

from rolelane.ai.resume_parser.header_parts import trim_part
from rolelane.ai.resume_parser.lexicon import has_term, is_term, split_leading_term

FIELD_SEPARATOR_PATTERN = re.compile(r",? (?:(?:with a )?major(?:ing)? )?(?:in|en|em) |: ", re.I)
HONORS_PATTERN = re.compile(r"\(?Hon(?:ou?r)?s\.?\)?(?: degree)?", re.IGNORECASE)
OPEN_DEGREE_PATTERN = re.compile(r"(?:of|and|&) ", re.IGNORECASE)


def split_degree(text: str) -> tuple[str, str] | None:
    """Return (degree, field) if `text` names a degree. The field can be empty."""
    degree, remaining_text = _split_leading_degree(text)
    # "Bachelor of Social Work" continues past its known first word.
    if degree and not OPEN_DEGREE_PATTERN.match(remaining_text):
        if honors := HONORS_PATTERN.match(remaining_text):
            degree, remaining_text = f"{degree} {honors[0]}", remaining_text[honors.end() :]
        return trim_part(degree), _clean_field(remaining_text)
    if degree or has_term(text, "qualification_words") or has_term(text, "degree_names"):
        degree, *fields = FIELD_SEPARATOR_PATTERN.split(text, maxsplit=1)
        return degree, _clean_field("".join(fields))
    if is_term(text, "education_levels"):
        return text, ""
    field, _, last_word = text.rpartition(" ")
    return (last_word.strip("()"), trim_part(field)) if _is_abbreviation(last_word) else None


def _split_leading_degree(text: str) -> tuple[str, str]:
    words = text.split()
    # "M. Sc." is written as two words.
    for count in (2, 1):
        if _is_abbreviation(abbreviation := " ".join(words[:count])):
            return abbreviation, " ".join(words[count:])
    return split_leading_term(text, "degree_names")


def _is_abbreviation(text: str) -> bool:
    letters = "".join(filter(str.isalnum, text))
    return letters[:1].isupper() and is_term(letters, "degree_abbreviations")


def _clean_field(text: str) -> str:
    first_word, _, other_words = text.strip().partition(" ")
    if first_word.startswith("(") and _is_abbreviation(first_word):
        text = other_words
    field = trim_part(split_leading_term(trim_part(text), "field_prepositions")[1])
    other_words, _, last_word = field.rpartition(" ")
    if last_word.startswith("(") and _is_abbreviation(last_word):
        return other_words
    return field[1:-1] if field.startswith("(") and field.endswith(")") else field
