"""Answers work authorization and sponsorship questions from the profile's per-country entries."""

import re
from collections.abc import Sequence

from rolelane.ai.applicant import Applicant, WorkAuthorization
from rolelane.ai.places import find_countries, find_country_code
from rolelane.ai.questions.authorization_claims import (
    combine_results,
    evaluate_question,
    evaluate_statement,
    find_authorization_groups,
)
from rolelane.ai.questions.question import AnswerType
from rolelane.ai.questions.sentences import detect_answer_type, expand_abbreviations, split_label
from rolelane.ai.questions.vocabulary import merge_groups
from rolelane.ai.text import tokenize_text

# "No sponsorship needed" is a statement; "No, I do not" is the answer "No".
YES_NO_PREFIX_PATTERN = re.compile(
    r"(?:(?P<yes>yes|ja|oui|s[ií]|sim)|no|nein|non|não)\s*(?:$|[,.:;(–—-]|(?= i\b))", re.IGNORECASE
)
FIRST_PERSON_PATTERN = re.compile(r"(i|ich|je|j)\b", re.IGNORECASE)
IF_YES_PATTERN = re.compile(r"\(?if (yes|so)\b", re.IGNORECASE)
# A longer text has conditions that the user should read.
MAX_TEXT_LENGTH = 1_500
SHORT_ANSWER_GROUPS = {"filler", "not", "now", "future"}


def answer_authorization_question(
    label: str, options: Sequence[str], applicant: Applicant, job_countries: Sequence[str]
) -> str | None:
    """Return one of `options`, or "Yes" or "No" if there are none. None means: ask the user."""
    if sum(map(len, [label, *options])) > MAX_TEXT_LENGTH:
        return None
    parts = split_label(label)
    remarks = " ".join(parts.remarks)
    prompts = [prompt for prompt in parts.prompts if not IF_YES_PATTERN.match(prompt)]
    if len(prompts) != 1 or find_authorization_groups(remarks)["instruction"]:
        return None
    prompt = prompts[0]
    if not options and detect_answer_type(prompt) is not AnswerType.YES_NO:
        return None
    countries = _list_asked_countries(prompt, [remarks, *options], applicant, job_countries)
    entries = {entry.country: entry for entry in applicant.work_auth}
    answers = {
        _select_option(prompt, options or ("Yes", "No"), entries[code]) if code in entries else None
        for code in countries
    }
    answer = answers.pop() if len(answers) == 1 else None
    needs_explanation = answer == "Yes" and not options and prompts != parts.prompts
    return None if needs_explanation else answer


def _list_asked_countries(
    prompt: str, other_texts: list[str], applicant: Applicant, job_countries: Sequence[str]
) -> Sequence[str]:
    """Return the countries whose entries must all give the same answer."""
    single_job_country = job_countries if len(job_countries) == 1 else []
    if named_countries := find_countries(prompt):
        # "The US or Canada" and "the EU" mean the one of them that the job is in.
        is_choice = not find_authorization_groups(prompt)["both"]
        job_country = [code for code in single_job_country if code in named_countries]
        return job_country if is_choice and job_country else named_countries
    if find_authorization_groups(prompt)["residence"]:
        home_country = find_country_code(applicant.country)
        return [home_country] if home_country else []
    # A form that mentions only other countries may be a template from another office.
    mentioned_countries = find_countries(expand_abbreviations(". ".join(other_texts)))
    if mentioned_countries:
        return [code for code in single_job_country if code in mentioned_countries]
    return single_job_country


def _select_option(prompt: str, options: Sequence[str], entry: WorkAuthorization) -> str | None:
    """Return the only true option, unless another kind of the same "Yes" or "No" may be true."""
    answer = _evaluate_prompt(prompt, entry)
    results = {option: _evaluate_option(option, answer, entry) for option in options}
    true_options = [option for option, result in results.items() if result]
    if len(true_options) != 1:
        return None
    polarity = _get_polarity(true_options[0])
    undecided = [_get_polarity(option) for option, result in results.items() if result is None]
    return None if polarity is not None and polarity in undecided else true_options[0]


def _evaluate_prompt(prompt: str, entry: WorkAuthorization) -> bool | None:
    if FIRST_PERSON_PATTERN.match(prompt):
        return evaluate_statement(prompt, entry)
    # "Yes" to a negative question is ambiguous.
    if detect_answer_type(prompt) is AnswerType.VALUE or find_authorization_groups(prompt)["not"]:
        return None
    return evaluate_question(prompt, entry)


def _get_polarity(option: str) -> bool | None:
    match = YES_NO_PREFIX_PATTERN.match(option)
    return bool(match["yes"]) if match else None


def _evaluate_option(option: str, answer: bool | None, entry: WorkAuthorization) -> bool | None:
    """Return whether `option` is true, given the `answer` to the question."""
    prefix = YES_NO_PREFIX_PATTERN.match(option)
    statement = expand_abbreviations(option[prefix.end() :] if prefix else option)
    named_countries = find_countries(statement)
    if named_countries and entry.country not in named_countries:
        return None
    if not prefix:
        return evaluate_statement(statement, entry)
    prefix_result = None if answer is None else answer == bool(prefix["yes"])
    if _is_short_answer(statement):
        return prefix_result
    return combine_results([prefix_result, evaluate_statement(statement, entry)])


def _is_short_answer(statement: str) -> bool:
    """Return whether `statement` adds nothing to "Yes" or "No", like "I do not"."""
    groups = find_authorization_groups(statement)
    short_answer_indexes = merge_groups(groups, SHORT_ANSWER_GROUPS)
    return len(short_answer_indexes) == len(tokenize_text(statement))
