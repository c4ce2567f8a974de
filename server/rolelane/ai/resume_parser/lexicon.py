"""Looks up text in the term lists of data/terms.toml."""

from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher, tokenize_text

TERMS_FILE = "resume_parser/data/terms.toml"


@cache
def load_terms(list_name: str) -> tuple[str, ...]:
    return tuple(split_list(load_data_file(TERMS_FILE)[list_name]))


def is_term(text: str, list_name: str) -> bool:
    return _load_matcher(list_name).get_value(tokenize_text(text)) is not None


def has_term(text: str, list_name: str) -> bool:
    return bool(_load_matcher(list_name).find_values(text))


def has_suffix(text: str, list_name: str) -> bool:
    return any(token.endswith(_load_suffixes(list_name)) for token in tokenize_text(text))


def split_leading_term(text: str, list_name: str) -> tuple[str, str]:
    """Return the longest run of leading words that is a term, or "", and the remaining text."""
    words = text.split()
    for count in range(min(len(words), _get_max_word_count(list_name)), 0, -1):
        if is_term(leading_text := " ".join(words[:count]), list_name):
            return leading_text, " ".join(words[count:])
    return "", text


def has_role_word(text: str) -> bool:
    return has_term(text, "role_words") or has_suffix(text, "role_suffixes")


def has_school_word(text: str) -> bool:
    return has_term(text, "school_words") or has_suffix(text, "school_suffixes")


def has_legal_form(text: str) -> bool:
    return any(is_term(word, "legal_forms") for word in text.split()[1:])


@cache
def _load_matcher(list_name: str) -> PhraseMatcher[str]:
    return PhraseMatcher({term: term for term in load_terms(list_name)})


@cache
def _load_suffixes(list_name: str) -> tuple[str, ...]:
    return tuple(tokenize_text(term)[0] for term in load_terms(list_name))


@cache
def _get_max_word_count(list_name: str) -> int:
    return max(len(tokenize_text(term)) for term in load_terms(list_name))
