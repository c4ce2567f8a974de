"""Access to the data files of drafting."""

from functools import cache
from typing import Any

from rolelane.ai.data_files import load_data_file


def load_drafting_data(name: str) -> dict[str, Any]:
    return load_data_file(f"drafting/data/{name}.toml")


@cache
def get_words(*list_names: str) -> frozenset[str]:
    """Return the union of the named lists of words.toml."""
    word_lists = load_drafting_data("words")
    return frozenset(word for name in list_names for word in word_lists[name].split())
