"""Splits text into clauses, and finds the cues of `cues.toml` in them."""

import re
from collections.abc import Sequence
from functools import cache, lru_cache
from typing import Literal

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher

Cue = Literal[
    "required",
    "optional",
    "substitute",
    "language",
    "optional_heading",
    "other_heading",
    "pending",
    "unrelated",
]

# Some feeds drop their line breaks: "…degree requiredThree years…", "…related field5+ years…".
# The pattern matches a line's first character and then looks behind, which is faster.
LINE_ENDS = (r"[a-z]{3}", r"[a-z]{3}[.:]", r"\)", r"\)\.", r"[A-Z]{3}\.")
AFTER_LINE_END = "|".join(f"(?<={end}.)" for end in LINE_ENDS)
JOINED_LINE_PATTERN = re.compile(f"[A-Z0-9](?:{AFTER_LINE_END})")
# Others join list items with a space, which leaves only an item's usual first word to go by.
ITEM_START = (
    r"Ability|Able|Must|Strong|Excellent|Knowledge|Proven|Demonstrated|Proficien|Familiar|Minimum"
    r"|Valid|Bachelor|Experience [a-z]"
)
SEPARATOR_PATTERN = re.compile(
    rf"[\n;•·►●▪|]|[.!](?<=[\w)]{{2}}.) | (?<=[a-z]{{4}} )(?={ITEM_START})"
)


# An import reads each description twice in a row.
@lru_cache(maxsize=1)
def split_clauses(text: str) -> tuple[str, ...]:
    """Return the lines, list items and sentences of `text`."""
    separated_text = JOINED_LINE_PATTERN.sub("\n\\g<0>", text)
    return tuple(filter(None, map(str.strip, SEPARATOR_PATTERN.split(separated_text))))


def has_cue(words: Sequence[str], cue: Cue) -> bool:
    return bool(_load_matcher(cue).find_matches(words))


def remove_unrelated_words(words: list[str]) -> list[str]:
    """Drop the rest of a clause such as "works under the supervision of a registered nurse"."""
    matches = _load_matcher("unrelated").find_matches(words)
    return words[: matches[0].start] if matches else words


@cache
def _load_matcher(cue: Cue) -> PhraseMatcher[Cue]:
    phrases = split_list(load_data_file("eligibility/cues.toml")[cue])
    return PhraseMatcher(dict.fromkeys(phrases, cue))
