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
from rolelane.ai.drafting.job_matches import find_main_duty, match_duties
from rolelane.ai.drafting.writing.job_statements import (
    answer_needs,
    describe_employer,
    list_other_work,
    name_shared_skills,
    offer_duty,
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
    examples += list_other_work(context, examples, *priorities[len(examples) :])
    if not examples:
        return []
    # Within a tight limit, an example answers the question and the introduction does not.
    introduction = [replace(part, priority=Priority.HIGH) for part in introduce_applicant(context)]
    closing = name_shared_skills(context, examples)
    if not any(example.preface for example in examples) and not closing:
        closing = [
            Statement(f"I'd bring that experience to {context.role_phrase}.", (), Priority.NORMAL)
        ]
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
    count = 1 if is_early else 2
    matches = [
        match
        for match in match_duties(context)
        if match.area and match.area == context.find_main_area(match.achievement)
    ][:count]
    work = {match.area: match.achievement for match in matches}
    if not work:
        own_areas = find_strongest_areas(context) if context.similar_roles else {}
        work = keep_first_areas(find_shared_areas(context) or own_areas, count)
    if not work:
        return []
    examples = [
        Example(item, priority)
        for item, priority in zip(work.values(), FIT_EXAMPLE_PRIORITIES, strict=False)
    ]
    for match in matches[:1]:
        need = Statement(f"You need someone to {match.duty.text}.", match.duty.evidence)
        examples[0] = replace(examples[0], preface=need)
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
        *list_other_work(context, examples, *FIT_EXAMPLE_PRIORITIES[len(examples) : count]),
    ]


def outline_cover_letter(context: DraftContext) -> list[Part]:
    introduction = introduce_applicant(context)
    examples = answer_needs(context)
    # The first line of a role usually states its core duty.
    cited = [example.achievement for example in examples]
    core_work = [item for item in context.career.main_achievements[:1] if item not in cited]
    examples += list_examples(core_work, Priority.NORMAL if examples else Priority.HIGH)
    examples += list_other_work(context, examples, *LETTER_EXAMPLE_PRIORITIES[len(examples) :])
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
            *_describe_appeal(context),
            Statement(closing, priority=Priority.HIGH),
        ],
        [Statement(f"Sincerely,\n{applicant.first_name} {applicant.last_name}".strip())],
    ]
    return [
        replace(part, paragraph=index) for index, parts in enumerate(paragraphs) for part in parts
    ]


def _describe_appeal(context: DraftContext) -> list[Statement]:
    """Name a duty in a letter that would otherwise cite none."""
    duty = None if match_duties(context) else find_main_duty(context)
    if duty is None:
        return []
    reason = offer_duty(context, "The role appeals to me because it", duty)
    return [replace(reason, priority=Priority.NORMAL)]


def _require_best_example(examples: Sequence[Example]) -> list[Example]:
    best = min(examples, key=lambda example: example.priority)
    return [
        replace(item, priority=Priority.REQUIRED) if item is best else item for item in examples
    ]
