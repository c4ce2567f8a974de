"""The parameters of one search, and their label."""

from dataclasses import dataclass
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.keywords import EXCLUSION_PATTERN
from rolelane.ai.levels import Level
from rolelane.ai.query_planning.phrases import DATA_FILE
from rolelane.ai.vocabulary.roles import load_roles

REMOTE_LABELS = {True: "Remote", False: "Not remote", None: None}


@dataclass(frozen=True)
class SearchQuery:
    """An unstated filter is None."""

    keywords: str
    level: Level | None = None
    location: str | None = None
    remote: bool | None = None

    @property
    def label(self) -> str:
        words = EXCLUSION_PATTERN.sub("", self.keywords).split() or ["any", "job"]
        first_word, *other_words = [_load_spellings().get(word, word) for word in words]
        parts = [
            " ".join(
                [first_word.capitalize() if first_word.islower() else first_word, *other_words]
            ),
            self.level.capitalize() if self.level else None,
            self.location,
            REMOTE_LABELS[self.remote],
            *(f"Not {''.join(groups)}" for groups in EXCLUSION_PATTERN.findall(self.keywords)),
        ]
        return " · ".join(part for part in parts if part)


@cache
def _load_spellings() -> dict[str, str]:
    """Return the words with inner capitals, such as "UX" and "iOS", by their lowercase form."""
    extra_words = split_list(load_data_file(DATA_FILE)["labels"]["capitalized_words"])
    words = [*" ".join(load_roles()).split(), *extra_words]
    return {word.lower(): word for word in words if not word[1:].islower()}
