"""The hours and kind of contract that a posting states, such as "part time"."""

from collections.abc import Sequence
from functools import cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher

PhraseList = Literal["words", "statements"]


def find_work_terms(title: str, description_tokens: Sequence[str]) -> set[str]:
    """A posting that does not state part time is taken as full time."""
    statements = load_work_term_matcher("statements").find_matches(description_tokens)
    terms = {
        *load_work_term_matcher("words").find_values(title),
        *(item.value for item in statements),
    }
    return terms if "part time" in terms else terms | {"full time"}


@cache
def load_work_term_matcher(phrase_list: PhraseList) -> PhraseMatcher[str]:
    return PhraseMatcher(load_work_term_phrases(phrase_list))


def load_work_term_phrases(phrase_list: PhraseList) -> dict[str, str]:
    entries = load_data_file("vocabulary/work_terms.toml").items()
    return {phrase: name for name, entry in entries for phrase in split_list(entry[phrase_list])}
