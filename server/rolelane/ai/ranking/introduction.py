"""The roles that the top of a resume names: in its headline, summary or objective."""

import itertools
import re

from rolelane.ai.resume_parser.headings import SectionKind, match_heading
from rolelane.ai.vocabulary.roles import find_named_roles, find_roles
from rolelane.ai.vocabulary.studies import find_study_roles

MAX_INTRODUCTION_LINE_COUNT = 15
MAX_HEADLINE_LENGTH = 80
INTRODUCTION_KINDS = (None, SectionKind.SUMMARY, SectionKind.CONTACT)
GOAL = r"\b(?=([^.;:]{3,70}))"
MOVE = r"(?:transition|pivot|switch|mov|break)(?:e|ing)? (?:careers? )?(?:from .{3,40}? )?(?:in)?to"
CAREER_CHANGE_PATTERN = re.compile(
    rf"\b(?:{MOVE}|aspiring|(?:retrain\w*|career change|new career) (?:to|into|in|as)){GOAL}",
    re.IGNORECASE,
)
OBJECTIVE_PATTERN = re.compile(rf"\b(?:seeking|seeks|looking for|to obtain){GOAL}", re.IGNORECASE)
PHRASE_END_PATTERN = re.compile(
    r" (?:where|with|after|that|which|who|to|at|from|supporting) .*|[,.] .*"
)


def list_career_change_roles(resume_text: str) -> list[str]:
    """Return the role of "Teacher moving into UX design" or "Aspiring data analyst"."""
    goals = _list_goals(CAREER_CHANGE_PATTERN, resume_text)
    return [role for goal in goals for role in find_roles(goal) or find_study_roles(goal)][:1]


def list_stated_roles(resume_text: str) -> list[str]:
    """Return the role of "Seeking a paralegal position", or else the one that opens a line."""
    openings = [PHRASE_END_PATTERN.sub("", line) for line in _list_introduction_lines(resume_text)]
    headlines = [
        text for text in openings if len(text) <= MAX_HEADLINE_LENGTH and text[:1].isupper()
    ]
    phrases = [*_list_goals(OBJECTIVE_PATTERN, resume_text), *headlines]
    return [role for phrase in phrases for role in find_named_roles(phrase)][:1]


def _list_goals(pattern: re.Pattern[str], resume_text: str) -> list[str]:
    introduction = " ".join(_list_introduction_lines(resume_text))
    return [PHRASE_END_PATTERN.sub("", text) for text in pattern.findall(introduction)]


def _list_introduction_lines(resume_text: str) -> list[str]:
    """Skip the contact details and the first line: a name can be "Cook" or "Baker"."""
    lines = [line.strip() for line in resume_text.splitlines() if line.strip()]
    introduction = itertools.takewhile(
        lambda line: match_heading(line) in INTRODUCTION_KINDS, lines[1:MAX_INTRODUCTION_LINE_COUNT]
    )
    return [line for line in introduction if "@" not in line]
