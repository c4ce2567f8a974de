"""The input and output of ranking."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass

from rolelane.ai.levels import Level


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
    industry: str | None
    location: str
    remote: bool
    place_keys: Sequence[str]


@dataclass(frozen=True)
class RankedMatch:
    job_id: uuid.UUID
    reason: str
