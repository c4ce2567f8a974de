"""Turns a parsed resume into profile properties that `PUT /profile` accepts."""

import dataclasses
from typing import Any

from pydantic.alias_generators import to_camel

from rolelane.ai.applicant import Applicant
from rolelane.profiles.schemas import MAX_ENTRY_COUNT, MAX_LINK_COUNT, MAX_SKILL_COUNT
from rolelane.resumes.schemas import ProposalSchema

MAX_ITEM_COUNTS = {
    "links": MAX_LINK_COUNT,
    "skills": MAX_SKILL_COUNT,
    "work_items": MAX_ENTRY_COUNT,
    "education": MAX_ENTRY_COUNT,
}


def build_proposal(applicant: Applicant) -> dict[str, Any]:
    """Return the values of `applicant` that are not empty and pass the profile's validation."""
    schema = ProposalSchema()

    def is_valid(name: str, value: object) -> bool:
        return not schema.validate({to_camel(name): value})

    proposal = {}
    for name, value in dataclasses.asdict(applicant).items():
        if max_count := MAX_ITEM_COUNTS.get(name):
            value = [item for item in value[:max_count] if is_valid(name, [item])]
        if value and name in schema.fields and is_valid(name, value):
            proposal[name] = value
    return proposal
