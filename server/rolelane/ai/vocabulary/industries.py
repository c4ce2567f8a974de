"""The industries and kinds of employer that a posting shows, such as "hospital" and "startup"."""

from collections import Counter
from collections.abc import Sequence
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import load_roles, normalize_title_word, tokenize_title

DATA_FILE = "vocabulary/industries.toml"
MIN_TOPIC_COUNT = 2


def find_industries(title: str, company: str, description_tokens: Sequence[str]) -> set[str]:
    words = list(map(normalize_title_word, description_tokens))
    topic_counts = Counter(_list_mentions(words, ("topics",)))
    return {
        *_list_mentions(tokenize_title(title), ("topics", "statements")),
        *_list_mentions(tokenize_title(company), ("words", "topics", "statements")),
        *_list_mentions(words, ("statements",)),
        *(name for name, count in topic_counts.items() if count >= MIN_TOPIC_COUNT),
    }


def is_implied_industry(industry: str, role: str) -> bool:
    """True for "insurance" and an underwriter."""
    names = split_list(load_data_file(DATA_FILE)[industry].get("roles", ""))
    return any(name in names for name in (*list_role_lineage(role), load_roles()[role].family))


def load_industry_words() -> dict[str, str]:
    """Return the industry for each phrase that names one in a search."""
    entries = load_data_file(DATA_FILE).items()
    return {phrase: name for name, entry in entries for phrase in split_list(entry["words"])}


def find_named_industry(text: str) -> str | None:
    """Return the industry that the whole of `text` names."""
    return _load_word_matcher().get_value(tokenize_title(text))


@cache
def _load_word_matcher() -> PhraseMatcher[str]:
    return PhraseMatcher(load_industry_words(), tokenize_title)


def _list_mentions(words: Sequence[str], list_names: tuple[str, ...]) -> list[str]:
    matches = _load_evidence_matcher(list_names).find_matches(words)
    return [name for match in matches for name in match.value]


@cache
def _load_evidence_matcher(list_names: tuple[str, ...]) -> PhraseMatcher[set[str]]:
    names_by_phrase: dict[str, set[str]] = {}
    for name, entry in load_data_file(DATA_FILE).items():
        for list_name in list_names:
            for phrase in split_list(entry.get(list_name, "")):
                names_by_phrase.setdefault(" ".join(tokenize_title(phrase)), set()).add(name)
    return PhraseMatcher(names_by_phrase, str.split)
