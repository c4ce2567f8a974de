"""The licenses, registrations, clearances, degrees and languages that an applicant shows."""

import re
from collections.abc import Iterator
from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.eligibility.clauses import has_cue, remove_unrelated_words, split_clauses
from rolelane.ai.eligibility.languages import find_foreign_language
from rolelane.ai.levels import is_trainee_title
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.credentials import (
    CredentialKind,
    add_included_credentials,
    find_credentials,
    find_degree_names,
    list_credentials_shown_by_role,
)
from rolelane.ai.vocabulary.roles import find_named_roles

# Splits "Spanish (basic), Hindi", but not "CPA, expected 2027" or "CPA (3 sections, pending)".
ITEM_SEPARATOR_PATTERN = re.compile(
    r",(?= [A-Z])(?![^(]{0,80}\))(?! (?:Expected|Anticipated|In )) "
)


def find_held_credentials(applicant: Applicant, today: date) -> frozenset[str]:
    """Work in a regulated role shows its license. A degree that ends this year counts."""
    summaries = [item.summary for item in applicant.work_items]
    text = "\n".join([applicant.resume_text, *summaries])
    names = {*find_stated_credentials("\n".join([text, *_list_own_skills(applicant)]))}
    names.update(filter(None, [find_foreign_language(text)]))
    for item in applicant.work_items:
        if not is_trainee_title(item.title):
            names.update(find_stated_credentials(item.title, skip_role_names=True))
            for role in find_named_roles(item.title):
                names.update(list_credentials_shown_by_role(role))
    for entry in applicant.education:
        if (entry.end or "")[:4] <= str(today.year):
            names.update(find_degree_names(entry.degree))
    return add_included_credentials(names)


def find_stated_credentials(text: str, *, skip_role_names: bool = False) -> Iterator[str]:
    for clause in split_clauses(text):
        for item in ITEM_SEPARATOR_PATTERN.split(clause):
            words = tokenize_text(item)
            own_words = remove_unrelated_words(words)
            credentials = find_credentials(own_words, skip_role_names=skip_role_names)
            if credentials and not has_cue(words, "pending"):
                yield from (item.name for item in credentials if item.kind != CredentialKind.DEGREE)
            if own_words != words:
                break


def _list_own_skills(applicant: Applicant) -> list[str]:
    """A skill that was parsed from the resume has lost its context, such as "(beginner)"."""
    return [skill for skill in applicant.skills if skill not in applicant.resume_text]
