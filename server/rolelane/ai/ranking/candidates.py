"""The input and output of ranking."""

import re
import uuid
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property

from rolelane.ai.levels import Level, find_title_level, is_entry_role
from rolelane.ai.places import Place, parse_locations
from rolelane.ai.vocabulary.lineage import list_role_lineage

MIN_EXPERT_YEARS = 2
ALTERNATIVES_PATTERN = re.compile(r"/| or ", re.IGNORECASE)


@dataclass(frozen=True)
class Candidate:
    """The facts of one job."""

    job_id: uuid.UUID
    title: str
    company_key: str
    title_key: str
    roles: Sequence[str]
    skills: Sequence[str]
    level: Level | None
    required_years: int | None
    required_credentials: Sequence[str]
    # A market of `industries.toml`.
    industry: str | None
    branch: str | None
    location: str
    remote: bool
    place_keys: Sequence[str]

    @property
    def places(self) -> list[Place]:
        return parse_locations(self.location)

    @property
    def has_alternative_titles(self) -> bool:
        return ALTERNATIVES_PATTERN.search(self.title) is not None

    @property
    def is_for_experts(self) -> bool:
        """If True, the employer will not train a newcomer to the job's specialty or market."""
        has_high_grade = find_title_level(self.title) not in (None, Level.INTERN, Level.JUNIOR)
        return has_high_grade or (self.required_years or 0) >= MIN_EXPERT_YEARS

    @cached_property
    def is_entry_job(self) -> bool:
        return bool(self.roles) and all(map(is_entry_role, self.roles))

    @cached_property
    def role_lineage(self) -> list[str]:
        """`roles` and their broader roles."""
        return [name for role in self.roles for name in list_role_lineage(role)]


@dataclass(frozen=True)
class RankedMatch:
    job_id: uuid.UUID
    reason: str
