"""The parameters of one search, and their label."""

from dataclasses import dataclass
from functools import cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.keywords import EXCLUSION_PATTERN
from rolelane.ai.levels import Level
from rolelane.ai.query_planning.phrases import DATA_FILE
from rolelane.ai.vocabulary.industries import find_named_industry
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
        parts = [
            *map(
                _capitalize_text,
                _split_description(EXCLUSION_PATTERN.sub("", self.keywords).strip()),
            ),
            self.level.capitalize() if self.level else None,
            self.location,
            REMOTE_LABELS[self.remote],
            *(
                _capitalize_text(f"not {''.join(groups)}")
                for groups in EXCLUSION_PATTERN.findall(self.keywords)
            ),
        ]
        return " · ".join(part for part in parts if part)


def _split_description(text: str) -> list[str]:
    """Return "cook" and "hotel" for "cook in hotel", and "work with kids" for "kids"."""
    description, skill_marker, skills = text.partition(" with ")
    title, _, industry = description.rpartition(" in ")
    if not (title and find_named_industry(industry)):
        title, industry = description, ""
    formats = load_data_file(DATA_FILE)["labels"]["formats"].items()
    title_format = next((key for key, titles in formats if title in split_list(titles)), "{}")
    if not title or title.startswith("at "):
        title_format = "any job {}"
    return [title_format.format(title) + skill_marker + skills, industry]


def _capitalize_text(text: str) -> str:
    words = [_load_spellings().get(word, word) for word in text.split()]
    first_words = [word.capitalize() if word.islower() else word for word in words[:1]]
    return " ".join([*first_words, *words[1:]])


@cache
def _load_spellings() -> dict[str, str]:
    """Return the words with inner capitals, such as "UX" and "iOS", by their lowercase form."""
    extra_words = split_list(load_data_file(DATA_FILE)["labels"]["capitalized_words"])
    words = [*" ".join(load_roles()).split(), *extra_words]
    return {word.lower(): word for word in words if not word[1:].islower()}
