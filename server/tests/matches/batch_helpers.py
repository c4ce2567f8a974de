from dataclasses import replace

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.matches.batch_candidates import find_batch_candidates
from rolelane.matches.batch_criteria import BatchCriteria
from tests.support.jobs import create_job

DESIGNER = Applicant(
    city="Oakland", country="US", skills=("Figma",), work_items=(WorkEntry("Product Designer"),)
)


NURSE = replace(DESIGNER, work_items=(WorkEntry("Registered Nurse", start="2020", end="2024"),))


CRITERIA = {
    "levels": ["mid"],
    "locations": ["Oakland, CA"],
    "remote": "yes",
    "roles": ["Product designer"],
}


def create_mid_level_job(**overrides):
    return create_job(**{"level": "mid", **overrides})


def find_candidates(user, applicant=DESIGNER, limit=10, **overrides):
    return find_batch_candidates(user.id, applicant, BatchCriteria(**CRITERIA | overrides), limit)


def find_jobs(user, **arguments):
    return [candidate.job for candidate in find_candidates(user, **arguments).items]


def find_selected_titles(user, **arguments):
    return [item.job.title for item in find_candidates(user, **arguments).items if item.selected]
