"""A validated posting, before anything is derived from it."""

from dataclasses import dataclass
from datetime import datetime

MAX_TITLE_LENGTH = 300
MAX_COMPANY_LENGTH = 200


@dataclass(frozen=True)
class Posting:
    """`level` is the source's own wording. `remote` is False if the source does not state it."""

    title: str
    company: str
    apply_url: str
    posted_at: datetime
    source_id: str = ""
    location: str = ""
    remote: bool = False
    level: str = ""
    description: str = ""
