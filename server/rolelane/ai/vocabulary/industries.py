"""The industries and kinds of employer that a posting shows, such as "hospital" and "startup"."""

from collections import Counter
from collections.abc import Sequence
from functools import cache
from typing import Literal, get_args

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import load_roles, normalize_title_word, tokenize_title

DATA_FILE = "vocabulary/industries.toml"
MIN_TOPIC_COUNT = 2

PhraseList = Literal["words", "topics", "statements", "jargon"]


def count_industry_phrases(tokens: Sequence[str]) -> Counter[str]:
    """Count the phrases of every list in `tokens`, so that a description is scanned once."""
    matches = _load_phrase_matcher().find_matches(list(map(normalize_title_word, tokens)))
    return Counter(match.value for match in matches)


def find_industries(title: str, company: str, description_phrases: Counter[str]) -> set[str]:
    """`description_phrases` comes from `count_industry_phrases`."""
    industries = {
        *_list_mentions(tokenize_title(title), ("topics", "statements")),
        *_list_mentions(tokenize_title(company), ("words", "topics", "statements")),
    }
    topic_counts: Counter[str] = Counter()
    for phrase, count in description_phrases.items():
        industries.update(list_phrase_industries(phrase, ("statements",)))
        topic_counts.update(dict.fromkeys(list_phrase_industries(phrase, ("topics",)), count))
    return industries | {name for name, count in topic_counts.items() if count >= MIN_TOPIC_COUNT}


@cache
def list_phrase_industries(phrase: str, list_names: tuple[PhraseList, ...]) -> tuple[str, ...]:
    """Return the industries that have the counted `phrase`, or a part of it, in `list_names`."""
    return tuple(sorted(_list_mentions(phrase.split(), list_names)))


def get_industry_market(industry: str) -> str | None:
    market: str | None = load_data_file(DATA_FILE)[industry].get("market")
    return market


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
    return load_industry_matcher().get_value(tokenize_title(text))


@cache
def load_industry_matcher() -> PhraseMatcher[str]:
    return PhraseMatcher(load_industry_words(), tokenize_title)


def _list_mentions(words: Sequence[str], list_names: tuple[PhraseList, ...]) -> list[str]:
    matches = _load_evidence_matcher(list_names).find_matches(words)
    return [name for match in matches for name in match.value]


@cache
def _load_evidence_matcher(list_names: tuple[PhraseList, ...]) -> PhraseMatcher[set[str]]:
    names_by_phrase: dict[str, set[str]] = {}
    for name, entry in load_data_file(DATA_FILE).items():
        for list_name in list_names:
            for phrase in split_list(entry.get(list_name, "")):
                names_by_phrase.setdefault(" ".join(tokenize_title(phrase)), set()).add(name)
    return PhraseMatcher(names_by_phrase, str.split)


@cache
def _load_phrase_matcher() -> PhraseMatcher[str]:
    phrases = (
        " ".join(tokenize_title(phrase))
        for entry in load_data_file(DATA_FILE).values()
        for list_name in get_args(PhraseList)
        for phrase in split_list(entry.get(list_name, ""))
    )
    return PhraseMatcher({phrase: phrase for phrase in phrases}, str.split)
