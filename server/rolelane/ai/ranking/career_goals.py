"""The roles that the top of a resume names: its headline, and its stated objective."""

import re

from rolelane.ai.vocabulary.roles import find_named_roles, find_roles
from rolelane.ai.vocabulary.studies import find_study_roles

HEADLINE_LINE_COUNT = 4
INTRODUCTION_LINE_COUNT = 15
MAX_HEADLINE_LENGTH = 80
CHANGE = r"(?:transition|mov|pivot|switch|break)\w* (?:careers? )?(?:from .{3,40}? )?(?:in)?to"
WISH = r"aspiring|seeking|seeks|looking for|retrain\w* (?:as|in)|career (?:change to|in|as)"
OBJECTIVE_PATTERN = re.compile(rf"\b(?:{CHANGE}|{WISH})\b(?=([^.;:]{{3,70}}))", re.IGNORECASE)
OBJECTIVE_END_PATTERN = re.compile(r"\b(?:where|with|after|that|which|to|at|from)\b.*|,.*")


def list_objective_roles(resume_text: str) -> list[str]:
    """Return the role of "Teacher moving into UX design" or "Seeking a data analyst position"."""
    introduction = " ".join(_list_lines(resume_text)[:INTRODUCTION_LINE_COUNT])
    for text in OBJECTIVE_PATTERN.findall(introduction):
        goal = OBJECTIVE_END_PATTERN.sub("", text)
        if roles := find_roles(goal) or find_study_roles(goal)[:1]:
            return roles
    return []


def list_headline_roles(resume_text: str, line_count: int = HEADLINE_LINE_COUNT) -> list[str]:
    lines = _list_lines(resume_text)[:line_count]
    headlines = [line for line in lines if len(line) <= MAX_HEADLINE_LENGTH and "@" not in line]
    return [role for line in headlines for role in find_named_roles(line)]


def _list_lines(resume_text: str) -> list[str]:
    """The first line is the applicant's name, which can be "Cook" or "Baker"."""
    return [line for line in resume_text.splitlines() if line.strip()][1:]
