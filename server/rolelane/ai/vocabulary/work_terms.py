"""The hours, kind of contract and languages that a posting states, such as "part time"."""

from collections.abc import Sequence
from functools import cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher

DATA_FILE = "vocabulary/work_terms.toml"

PhraseList = Literal["words", "statements"]


def find_work_terms(title: str, description_tokens: Sequence[str]) -> set[str]:
    """A posting that does not state part time is taken as full time."""
    terms = set(load_work_term_matcher("words").find_values(title))
    # The description of a "Day Shift Cook" may list the employer's other shifts too.
    title_groups = set(map(get_work_term_group, terms))
    statements = load_work_term_matcher("statements").find_matches(description_tokens)
    terms |= {
        match.value for match in statements if get_work_term_group(match.value) not in title_groups
    }
    return terms if "part time" in terms else terms | {"full time"}


def get_work_term_group(name: str) -> str:
    return str(load_data_file(DATA_FILE)[name].get("group", name))


@cache
def load_work_term_matcher(phrase_list: PhraseList) -> PhraseMatcher[str]:
    return PhraseMatcher(load_work_term_phrases(phrase_list))


def load_work_term_phrases(phrase_list: PhraseList) -> dict[str, str]:
    entries = load_data_file(DATA_FILE).items()
    return {phrase: name for name, entry in entries for phrase in split_list(entry[phrase_list])}
