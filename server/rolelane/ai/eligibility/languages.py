"""The language that a text is written in."""

from collections import Counter
from functools import cache

from rolelane.ai.data_files import load_data_file
from rolelane.ai.text import tokenize_text

DATA_FILE = "vocabulary/credentials/languages.toml"
SAMPLE_LENGTH = 1500
MIN_COMMON_WORD_COUNT = 5


def find_foreign_language(text: str) -> str | None:
    """Return the language of `text`; None if it is English or unrecognized."""
    # A posting can start and end with the employer's boilerplate in another language.
    start = max(0, (len(text) - SAMPLE_LENGTH) // 2)
    word_counts = Counter(tokenize_text(text[start : start + SAMPLE_LENGTH]))
    counts = {
        language: sum(word_counts[word] for word in words)
        for language, words in _load_common_words().items()
    }
    language = max(counts, key=lambda name: counts[name])
    return language if language != "English" and counts[language] >= MIN_COMMON_WORD_COUNT else None


@cache
def _load_common_words() -> dict[str, list[str]]:
    table = load_data_file(DATA_FILE)["common_words"]
    return {language: tokenize_text(words) for language, words in table.items()}
