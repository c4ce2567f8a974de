"""Rejects a draft that says more than its evidence. Both writers' drafts pass through it."""

import re
from enum import StrEnum, auto

from rolelane.ai.applicant import Applicant
from rolelane.ai.drafting.grammar.sentences import replace_number_words, split_sentences
from rolelane.ai.drafting.grammar.shorthand import expand_shorthand
from rolelane.ai.drafting.grammar.verbs import find_verb
from rolelane.ai.drafting.names import shorten_organization, shorten_vacancy_title
from rolelane.ai.drafting.postings.posting import Posting
from rolelane.ai.drafting.postings.quotations import CITATION_PREFIX
from rolelane.ai.drafting.request import Draft
from rolelane.ai.drafting.subjects import parse_phrase
from rolelane.ai.drafting.terms import build_text_keys, list_stems
from rolelane.ai.drafting.word_lists import get_words, load_drafting_data
from rolelane.ai.drafting.work_areas import find_families, find_work_areas
from rolelane.ai.text import normalize_text, tokenize_text
from rolelane.ai.vocabulary import find_skills

NUMBER_PATTERN = re.compile(r"([$€£]?)(\d+(?:[.,]\d+)*)\+? ?(%|[kmbx]\b|year|month)?")
ONE_PATTERN = re.compile(r"\bone\b(?! year)")
NAME_PATTERN = re.compile(r"(\B\.)?\b[^\W\d_]*[A-ZÀ-Þ]\w*(\+\+|#|['’]s\b)?")
SALUTATION_PATTERN = re.compile(r"^Dear Hiring (Team|Manager),")
DUTY_LEAD_INS = ("chance to", "opportunity to", "get to", "someone to")


class GroundingFault(StrEnum):
    PLACEHOLDER = auto()
    REFUSAL = auto()
    NEGATIVE_CLAIM = auto()
    FEELING = auto()
    CREDENTIAL = auto()
    LINK = auto()
    NUMBER = auto()
    SKILL = auto()
    NAME = auto()
    WRONG_EMPLOYER = auto()


def find_grounding_fault(
    draft: Draft, applicant: Applicant, posting: Posting
) -> GroundingFault | None:
    # A line of the posting supports a citation of it, but no claim about the applicant.
    evidence = "\n".join(line for line in draft.evidence if not line.startswith(CITATION_PREFIX))
    text = _remove_phrases(draft.text, _list_citations(posting))
    claims = _remove_phrases(text, _list_job_names(posting))
    claims = SALUTATION_PATTERN.sub("", claims).replace("I'm", "I am")
    if fault := _find_forbidden_phrase(claims, evidence):
        return fault
    if not _find_numbers(claims) <= _find_numbers(evidence):
        return GroundingFault.NUMBER
    supported_words = [evidence, applicant.first_name, applicant.last_name]
    supported_words += _list_work_areas(evidence, applicant, posting)
    evidence_stems = set(list_stems(" ".join(supported_words)))
    new_skills = set(find_skills(claims)) - set(find_skills("\n".join(supported_words)))
    if any(not evidence_stems.issuperset(list_stems(skill)) for skill in new_skills):
        return GroundingFault.SKILL
    new_names = [
        name
        for name in _find_names(claims)
        if not any(
            evidence_stems.issuperset(list_stems(form)) for form in (name, name.removesuffix("'s"))
        )
    ]
    if not all(_is_implied(name, evidence) for name in new_names):
        return GroundingFault.NAME
    if any(
        _credits_wrong_employer(sentence, applicant, posting)
        for sentence in split_sentences(text)
        if sentence not in evidence
    ):
        return GroundingFault.WRONG_EMPLOYER
    return None


def _list_citations(posting: Posting) -> list[str]:
    """Return the phrases that cite the posting, which claim nothing of the applicant."""
    duties = filter(None, [*posting.duties, posting.focus])
    return [
        *(fact.text for fact in posting.employer_facts),
        *(f"{lead_in} {duty.text}" for duty in duties for lead_in in DUTY_LEAD_INS),
    ]


def _list_job_names(posting: Posting) -> list[str]:
    job = posting.job
    titles = filter(None, (job.title, shorten_vacancy_title(job.title)))
    return [
        *(f"{title} {noun}" for title in titles for noun in ("role", "position")),
        job.company,
        shorten_organization(job.company),
    ]


def _remove_phrases(text: str, phrases: list[str]) -> str:
    for phrase in sorted(filter(None, phrases), key=len, reverse=True):
        if phrase in text:
            text = re.sub(rf"(?<!\w){re.escape(phrase)}(?!\w)", "it", text)
    return text


def _list_work_areas(evidence: str, applicant: Applicant, posting: Posting) -> list[str]:
    """A line about Jenkins supports "CI/CD"."""
    families = posting.families.union(*(find_families(role.title) for role in applicant.work_items))
    return find_work_areas(expand_shorthand(evidence), families)


def _find_forbidden_phrase(claims: str, evidence: str) -> GroundingFault | None:
    claims, evidence = normalize_text(claims), normalize_text(evidence)
    for fault, patterns in load_drafting_data("grounding").items():
        if any(match[0] not in evidence for match in re.finditer("|".join(patterns), claims)):
            return GroundingFault(fault)
    return None


def _find_numbers(text: str) -> set[str]:
    """Return each quantity with its unit, so that "18%" does not support "18 years"."""
    text = ONE_PATTERN.sub("", expand_shorthand(text).lower())
    text = replace_number_words(text).replace(" percent", "%")
    numbers = {"".join(parts).replace(",", "") for parts in NUMBER_PATTERN.findall(text)}
    return numbers | get_words("quantity_words").intersection(tokenize_text(text))


def _find_names(text: str) -> list[str]:
    """Return the capitalized words of `text`, except common words that open a sentence."""
    common_words = get_words("function_words", "prepositions", "determiners", "sentence_openers")
    return [
        match[0]
        for sentence in split_sentences(text)
        for match in NAME_PATTERN.finditer(sentence)
        if match[0].lower().removesuffix("'s") not in common_words
        and not (match.start() == 0 and find_verb(match[0]))
    ]


def _is_implied(name: str, evidence: str) -> bool:
    """Return whether `evidence` shows `name` in other words, as "LLM" shows "AI"."""
    return parse_phrase(name).is_covered_by(build_text_keys(evidence))


def _credits_wrong_employer(sentence: str, applicant: Applicant, posting: Posting) -> bool:
    """Return whether `sentence` places past work or a figure at the wrong employer."""
    named_roles = [
        role
        for role in applicant.work_items
        if role.company and shorten_organization(role.company) in sentence
    ]
    if not named_roles:
        company = re.escape(shorten_organization(posting.job.company))
        past_work_pattern = (
            rf"\b(At {company},? I (?!would|could|can|will|hope)|worked (at|for) {company})"
        )
        return bool(company and re.search(past_work_pattern, sentence))
    own_numbers = _find_numbers(
        " ".join(f"{role.title} {role.company} {role.summary}" for role in named_roles)
    )
    all_numbers = _find_numbers(" ".join(role.summary for role in applicant.work_items))
    figures = {number for number in _find_numbers(sentence) if not number.endswith("year")}
    return bool(figures & (all_numbers - own_numbers))
