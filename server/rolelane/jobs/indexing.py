"""Computes the columns of a job from its posting."""

from dataclasses import asdict
from typing import Any

from rolelane.ai.text import normalize_text
from rolelane.jobs.posting_keys import build_posting_key
from rolelane.jobs.postings import Posting


def build_job_values(posting: Posting) -> dict[str, Any]:
    return {
        **asdict(posting),
        "level": posting.level or None,
        "posting_key": build_posting_key(posting.apply_url),
        "company_key": normalize_text(posting.company),
        "title_key": normalize_text(posting.title),
        "roles": [],
        "skills": [],
        "countries": [],
        "place_keys": [],
        "title_vector": "",
        "search_vector": "",
    }
