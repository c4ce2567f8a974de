"""Sentences, lists, numbers and language detection."""

import re
from collections.abc import Sequence

from babel.lists import format_list

from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import remove_accents

SENTENCE_BREAK_PATTERN = re.compile(r"(?<=[.!?])\s+(?=[A-Z\"“(])|(?<=[!?])\s+|\n+")
ABBREVIATION_PATTERN = re.compile(
    r"(\b(Dr|Mrs?|Ms|St|Sr|Jr|Inc|Corp|Co|Ltd|No|vs|approx|incl)"
    r"|\b[A-Z][a-z]+ [A-Z]|\b\w+\.[A-Za-z])\.$"
)
WORD_PATTERN = re.compile(r"(?<![\w.@/-])[^\W\d_]+(?![\w@/-]|\.\w)")
NUMBER_WORDS = (
    "zero",
    "one",
    "two",
    "three",
    "four",
    "five",
    "six",
    "seven",
    "eight",
    "nine",
    "ten",
)
NUMBER_WORD_PATTERN = re.compile(rf"\b({'|'.join(NUMBER_WORDS)})\b", re.IGNORECASE | re.ASCII)
MAX_ABBREVIATION_LENGTH = 30
MAX_NON_LATIN_RATIO = 0.2


def split_sentences(text: str) -> list[str]:
    sentences: list[str] = []
    for part in filter(None, map(str.strip, SENTENCE_BREAK_PATTERN.split(text))):
        if sentences and ABBREVIATION_PATTERN.search(sentences[-1][-MAX_ABBREVIATION_LENGTH:]):
            sentences[-1] += f" {part}"
        else:
            sentences.append(part)
    return sentences


def finish_sentence(text: str) -> str:
    """Capitalize `text` and end it with one full stop."""
    return f"{text[0].upper()}{text[1:].removesuffix('.')}."


def lower_first_letter(text: str) -> str:
    return text[0].lower() + text[1:]


def lower_common_words(phrase: str) -> str:
    """Lower the case of "Payroll Processing", and keep that of "SAP" and "DevOps"."""
    return " ".join(
        word.lower() if word.istitle() and len(word) > 1 else word for word in phrase.split()
    )


def join_phrases(phrases: Sequence[str]) -> str:
    return format_list(list(phrases), locale="en_GB")


def spell_number(number: int) -> str:
    return NUMBER_WORDS[number] if number < len(NUMBER_WORDS) else str(number)


def replace_number_words(text: str) -> str:
    """Replace "zero" to "ten" with digits."""
    return NUMBER_WORD_PATTERN.sub(lambda match: str(NUMBER_WORDS.index(match[0].lower())), text)


def is_english(text: str) -> bool:
    """Return False for another script, or when foreign function words outnumber English ones."""
    letters = [character for character in remove_accents(text) if character.isalpha()]
    if sum(not letter.isascii() for letter in letters) > MAX_NON_LATIN_RATIO * len(letters):
        return False
    # A capitalized word after the first is usually part of a name, such as "Los Angeles".
    words = WORD_PATTERN.findall(text[:1].lower() + text[1:])
    english_words = get_words("prepositions", "conjunctions", "determiners", "function_words")
    english_count = sum(
        word in english_words and word not in get_words("homographs") for word in words
    )
    return sum(word in get_words("foreign_words") for word in words) <= english_count
