"""Restores normal capitalization to text that a template prints in capitals."""

import re

from rolelane.ai.resume_parser.lexicon import has_role_word, is_term
from rolelane.ai.text import normalize_text

WORD_PATTERN = re.compile(r"[^\W\d_]+(?:['’]S\b)?")
VOWEL_PATTERN = re.compile(r"[aeiouy]")
MC_PREFIX_PATTERN = re.compile(r"\bMc([a-z])")
MAX_ACRONYM_LENGTH = 5


def restore_name_case(name: str) -> str:
    words = (word.title() if word.isupper() or name.islower() else word for word in name.split())
    return MC_PREFIX_PATTERN.sub(lambda match: f"Mc{match[1].upper()}", " ".join(words))


def restore_title_case(text: str) -> str:
    """Keeps acronyms, and a single short word, which is likely to be one."""
    if not text.isupper() or (len(text) <= MAX_ACRONYM_LENGTH and not has_role_word(text)):
        return text
    return WORD_PATTERN.sub(_restore_word_case, text)


def _restore_word_case(match: re.Match[str]) -> str:
    word = match[0]
    if match.start() > 0 and len(word) > 1 and is_term(word, "connectors"):
        return word.lower()
    is_pronounceable = len(word) > 2 and VOWEL_PATTERN.search(normalize_text(word))
    if not is_pronounceable or word == "III" or is_term(word, "acronyms"):
        return word
    return word.capitalize()
