"""Answers about having experience and its length. None of them is ever "No" or "0"."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.achievements import list_sentences
from rolelane.ai.drafting.career import Career
from rolelane.ai.drafting.facts.options import answer_yes, choose_duration_option
from rolelane.ai.drafting.facts.usage import remove_partial_use, remove_training
from rolelane.ai.drafting.grammar.sentences import replace_number_words
from rolelane.ai.drafting.names import cite_role
from rolelane.ai.drafting.request import Draft, NoDraftReason
from rolelane.ai.drafting.subjects import Subject, parse_subject
from rolelane.ai.drafting.terms import build_text_keys, build_title_keys, is_single_word_key
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.experience import MONTHS_PER_YEAR, count_experience_months

YEAR_COUNT_PATTERN = re.compile(
    r"(?<![\d.])(\d\d?(?:\.\d)?)(?: ?(?:[-–]|to) ?\d+)? ?\+? (?:or more )?(?:years?|yrs)\b"
)
WORKPLACE_PATTERN = re.compile(r"professional|commercial|work experience|industry|\brole\b")
EXCLUSIVE_MINIMUM_PATTERN = re.compile(r"(more than|over) \d")
# A subject has no numbers, so "Python 2" would read as any Python.
VERSION_PATTERN = re.compile(r"[a-z] \d+(\.\d+)?(\?| experience|$)")
# Without a subject of its own, such a question refers to one that is stated elsewhere.
REFERENCE_PATTERN = re.compile(
    r"\b(with|in(?! total| years)|this|as|industry|development|(?!work)\w+ing)\b"
)


@dataclass(frozen=True)
class Experience:
    month_count: int
    evidence: tuple[str, ...]


def answer_years(career: Career, question: str, options: Sequence[str]) -> Draft | NoDraftReason:
    experience = _measure_experience(career, question)
    year_count = experience.month_count // MONTHS_PER_YEAR
    if options and experience.month_count:
        option = choose_duration_option(experience.month_count, options)
        return Draft(option, experience.evidence) if option else NoDraftReason.NO_MATCHING_OPTION
    if not year_count:
        return NoDraftReason.NO_EVIDENCE
    # A field that names the unit often accepts only a number.
    text = str(year_count) if "years" in question else _format_count(year_count, "year")
    return Draft(text, experience.evidence)


def answer_minimum_years(
    career: Career, question: str, options: Sequence[str]
) -> Draft | NoDraftReason:
    year_counts = [float(count) for count in YEAR_COUNT_PATTERN.findall(question)]
    if len(year_counts) != 1:
        return NoDraftReason.UNRECOGNIZED
    is_exclusive = bool(EXCLUSIVE_MINIMUM_PATTERN.search(question))
    minimum_months = year_counts[0] * MONTHS_PER_YEAR + is_exclusive
    experience = _measure_experience(career, YEAR_COUNT_PATTERN.sub("", question))
    return answer_yes(
        experience.evidence if experience.month_count >= minimum_months else (), options
    )


def answer_has_experience(
    career: Career, question: str, options: Sequence[str]
) -> Draft | NoDraftReason:
    subject = _parse_fact_subject(question)
    if not subject.requirements:
        return NoDraftReason.UNRECOGNIZED
    evidence = [
        line
        for role in career.roles
        for line in _cite_role_lines(career, role, subject, remove_training)
    ]
    # A listed skill shows experience, but not that it was gained in a job.
    if not evidence and not WORKPLACE_PATTERN.search(question):
        skills = career.applicant.skills
        evidence = [
            f"Skills: {name}" for name in skills if subject.is_covered_by(build_text_keys(name))
        ]
    return answer_yes(evidence, options)


def cite_duration(month_count: int) -> str:
    years, months = divmod(month_count, MONTHS_PER_YEAR)
    parts = [
        _format_count(count, unit) for count, unit in ((years, "year"), (months, "month")) if count
    ]
    return f"{' and '.join(parts)}, counted from the dates of your jobs"


def _format_count(count: int, unit: str) -> str:
    return f"{count} {unit}" if count == 1 else f"{count} {unit}s"


def _parse_fact_subject(question: str) -> Subject:
    return parse_subject(question, get_words("function_words", "experience_words"))


def _measure_experience(career: Career, question: str) -> Experience:
    """Add up the roles that show the subject, unless the resume's summary states more."""
    subject = _parse_fact_subject(question)
    is_subject_elsewhere = not subject.requirements and REFERENCE_PATTERN.search(question)
    if is_subject_elsewhere or VERSION_PATTERN.search(question):
        return Experience(0, ())
    citations = {
        role: lines
        for role in career.roles
        if (lines := _cite_role_lines(career, role, subject, remove_partial_use))
    }
    month_count = count_experience_months(citations, career.today)
    evidence = (
        *(line for lines in citations.values() for line in lines),
        cite_duration(month_count),
    )
    candidates = [Experience(month_count, evidence), *_list_stated_experience(career, subject)]
    return max(candidates, key=lambda experience: experience.month_count)


def _cite_role_lines(
    career: Career, role: WorkEntry, subject: Subject, filter_line: Callable[[str], str]
) -> list[str]:
    """Return the evidence that `role` involved `subject`, in the text that `filter_line` keeps."""
    title_keys = build_title_keys(role.title)
    if subject.is_covered_by(title_keys):
        return [cite_role(role)]
    for line in list_sentences(role.summary):
        # One ordinary word is too weak: "built marketing pages" is no experience in marketing.
        keys = {
            key
            for key in build_text_keys(filter_line(line))
            if not is_single_word_key(key) or key in career.listed_skill_keys
        }
        if subject.is_covered_by(title_keys | keys):
            return [cite_role(role), line]
    return []


def _list_stated_experience(career: Career, subject: Subject) -> list[Experience]:
    """Read "9 years of nursing, including 2 years in oncology" as two statements."""
    statements = []
    for sentence in career.summary_sentences:
        _, *pieces = YEAR_COUNT_PATTERN.split(replace_number_words(sentence))
        for year_count, description in zip(pieces[::2], pieces[1::2], strict=True):
            keys = {
                key
                for key in build_text_keys(description.partition("including")[0])
                if not is_single_word_key(key)
            }
            if subject.is_covered_by(keys):
                statements.append(Experience(int(float(year_count) * MONTHS_PER_YEAR), (sentence,)))
    return statements
