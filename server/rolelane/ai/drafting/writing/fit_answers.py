"""Answers about what the applicant offers. They claim a fit only where one was found."""

import re
from collections.abc import Sequence
from dataclasses import replace

from rolelane.ai.drafting.area_selection import (
    find_shared_areas,
    find_strongest_areas,
    keep_first_areas,
)
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.writing.job_statements import (
    answer_needs,
    describe_employer,
    list_core_work,
    list_other_work,
    name_shared_skills,
)
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.qualifications import name_qualifications
from rolelane.ai.drafting.writing.statements import (
    choose_phrase,
    choose_wording,
    describe_education,
    introduce_applicant,
    list_examples,
    name_work_areas,
)

EARLY_IMPACT_PATTERN = re.compile(r"\b(first \w+|immediate\w*|day 1|right away|quickly)\b")
FIT_EXAMPLE_PRIORITIES = (Priority.HIGH, Priority.NORMAL)
LETTER_EXAMPLE_PRIORITIES = (*FIT_EXAMPLE_PRIORITIES, Priority.NORMAL)
STATEMENT_EXAMPLE_PRIORITIES = (*LETTER_EXAMPLE_PRIORITIES, Priority.NORMAL)


def outline_fit(context: DraftContext) -> list[Part]:
    examples = answer_needs(context)
    if not examples and context.posting.is_career_change(context.career.roles):
        return []
    is_statement = "statement" in context.intent.sentence
    priorities = STATEMENT_EXAMPLE_PRIORITIES if is_statement else FIT_EXAMPLE_PRIORITIES
    examples += list_core_work(context, examples, *priorities[len(examples) :])
    if not examples:
        return []
    # Within a tight limit, an example answers the question and the introduction does not.
    introduction = [replace(part, priority=Priority.HIGH) for part in introduce_applicant(context)]
    closing = name_shared_skills(context, examples)
    if not any(example.preface for example in examples) and not closing:
        closing = [Statement("I'd bring that experience to this role.", (), Priority.NORMAL)]
    if is_statement:
        closing += describe_employer(context, Priority.NORMAL)
    return [
        *introduction,
        *name_qualifications(context),
        *_require_best_example(examples),
        *closing,
    ]


def outline_contribution(context: DraftContext) -> list[Part]:
    """Name one kind of work for a question about the first weeks, and two otherwise."""
    is_early = bool(EARLY_IMPACT_PATTERN.search(context.intent.text))
    own_areas = find_strongest_areas(context) if context.similar_roles else {}
    work = find_shared_areas(context) or own_areas
    # That a support agent would contribute to customer support goes without saying.
    work = {
        area: item for area, item in work.items() if area not in context.job_title_areas
    } or work
    work = keep_first_areas(work, 1 if is_early else 2)
    if not work:
        return []
    examples = list_examples(list(work.values()), *FIT_EXAMPLE_PRIORITIES)
    areas = name_work_areas(work)
    opening = choose_phrase(
        context, "I'd bring hands-on experience in", "I could contribute most in"
    )
    if is_early:
        opening = choose_phrase(
            context, "I could make the quickest difference in", "I'd expect to contribute first in"
        )
    reason = ", because I've already done that work" if is_early else ""
    return [
        Statement(finish_sentence(f"{opening} {areas.text}{reason}"), areas.evidence),
        *examples,
        *list_other_work(context, examples, *FIT_EXAMPLE_PRIORITIES[len(examples) :]),
    ]


def outline_cover_letter(context: DraftContext) -> list[Part]:
    introduction = introduce_applicant(context)
    examples = answer_needs(context)
    examples += list_core_work(context, examples, *LETTER_EXAMPLE_PRIORITIES[len(examples) :])
    if not (introduction and examples):
        return []
    applicant, vacancy = context.career.applicant, context.vacancy_phrase
    degrees = [
        replace(degree, priority=Priority.NORMAL)
        for degree in describe_education(context.career)[:1]
        if degree not in introduction
    ]
    opening = choose_wording(
        context, f"I'm writing to apply for {vacancy}", f"I'd like to be considered for {vacancy}"
    )
    closing = choose_wording(
        context,
        "I'd be glad to discuss how I could contribute. Thank you for considering my application",
        "I'd welcome a conversation about what I could bring to your team. Thank you for your time",
    )
    paragraphs: list[Sequence[Part]] = [
        [Statement("Dear Hiring Team,")],
        [Statement(opening), *introduction, *degrees, *name_qualifications(context)],
        [*examples, *name_shared_skills(context, examples)],
        [
            *describe_employer(context, Priority.NORMAL),
            Statement(closing, priority=Priority.HIGH),
        ],
        [Statement(f"Sincerely,\n{applicant.first_name} {applicant.last_name}".strip())],
    ]
    return [
        replace(part, paragraph=index) for index, parts in enumerate(paragraphs) for part in parts
    ]


def _require_best_example(examples: Sequence[Example]) -> list[Example]:
    best = min(examples, key=lambda example: example.priority)
    return [
        replace(item, priority=Priority.REQUIRED) if item is best else item for item in examples
    ]
