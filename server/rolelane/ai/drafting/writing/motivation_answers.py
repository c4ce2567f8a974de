"""Answers about why the applicant wants the job. Each reason comes from the posting."""

from dataclasses import replace

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.job_matches import DutyMatch, find_main_duty, match_duties
from rolelane.ai.drafting.names import name_common_occupation
from rolelane.ai.drafting.postings.duties import Duty
from rolelane.ai.drafting.themes import Theme, load_pattern
from rolelane.ai.drafting.work_areas import is_general_area
from rolelane.ai.drafting.writing.job_statements import (
    choose_link,
    describe_employer,
    list_other_work,
    offer_duty,
)
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.overlap import find_overlap
from rolelane.ai.drafting.writing.statements import (
    choose_phrase,
    choose_wording,
    describe_position,
    introduce_applicant,
)
from rolelane.ai.vocabulary import find_roles

# A resume does not say why its owner wants to change careers, and one shared duty is no reason.
MIN_CAREER_CHANGE_MATCH_COUNT = 2
CITED_MATCH_COUNT = 2


def outline_why_company(context: DraftContext) -> list[Part]:
    if not _can_answer_about_employer(context):
        return []
    role, employer = context.role_phrase, context.company
    if facts := describe_employer(context, Priority.REQUIRED):
        opening = choose_phrase(context, f"I also like that {role}", f"On top of that, {role}")
        reasons = _outline_reasons(context, opening, cited_count=1)
        parts = reasons and [*facts, replace(reasons[0], priority=Priority.HIGH), *reasons[1:]]
    else:
        opening = f"I'd like to join you because {role}"
        if employer:
            opening = choose_phrase(
                context,
                f"I'd like to join {employer} because {role}",
                f"I'm interested in {employer} because {role}",
            )
        parts = _outline_reasons(context, opening, CITED_MATCH_COUNT)
    if not parts:
        return _outline_open_application(context)
    if Theme.ABOUT_YOURSELF in context.intent.all_themes:
        parts = [*map(describe_position, context.career.roles[:1]), *parts]
    closing = choose_wording(
        context,
        "I'd like to bring that experience to your team",
        "I'd be glad to put that experience to work for you",
        "It's the kind of work I'd like to keep doing",
    )
    return [*parts, Statement(closing, priority=Priority.NORMAL)]


def outline_why_role(context: DraftContext) -> list[Part]:
    duty = _find_appealing_duty(context)
    if load_pattern("asks_for_duty").search(context.intent.sentence) and duty is None:
        return []
    role = context.role_phrase
    opening = choose_phrase(
        context,
        f"{role} appeals to me because it",
        f"I'm applying because {role}",
        f"What interests me most about {role} is that it",
    )
    parts = _outline_reasons(context, opening, CITED_MATCH_COUNT)
    if not parts:
        return _outline_open_application(context)
    is_about_employer = (
        Theme.WHY_COMPANY in context.intent.all_themes or " and " in context.intent.text
    )
    priority = Priority.NORMAL if is_about_employer or duty is None else Priority.EXTRA
    return [*parts, *describe_employer(context, priority)]


def outline_next_role(context: DraftContext) -> list[Part]:
    """The application itself shows the goal, but only for a job in the applicant's occupation."""
    overlap = find_overlap(context)
    is_same_field = context.career.families & context.posting.families
    is_same_occupation = any(map(context.posting.is_same_occupation, context.career.roles[:1]))
    if overlap is None or not (is_same_field or is_same_occupation):
        return []
    experience, examples = overlap
    occupation = name_common_occupation([context.career.roles[0], WorkEntry(context.job_title)])
    is_stated = not find_roles(occupation) or " as " in experience.text
    role = "a role" if is_stated else f"a role as {add_indefinite_article(occupation)}"
    opening = f"I'm looking for {role} where I can keep building on {experience.text}."
    parts: list[Part] = [Statement(opening, experience.evidence), *examples]
    if duty := _find_appealing_duty(context):
        closing = f"This opening fits because I'd get to {duty.text}."
        parts.append(Statement(closing, duty.evidence, Priority.NORMAL))
    return parts


def _can_answer_about_employer(context: DraftContext) -> bool:
    facts, question = context.posting.employer_facts, context.intent.text
    if load_pattern("asks_for_mission").search(question):
        return any(fact.is_mission for fact in facts)
    return bool(facts) or not load_pattern("asks_for_employer_detail").search(question)


def _match_appealing_duties(context: DraftContext) -> list[DutyMatch]:
    """A duty of any job, such as mentoring, is no first reason to want this one."""
    matches = match_duties(context)
    if all(is_general_area(match.area) for match in matches):
        return []
    return sorted(matches, key=lambda match: is_general_area(match.area))


def _find_appealing_duty(context: DraftContext) -> Duty | None:
    matches = _match_appealing_duties(context)
    return matches[0].duty if matches else find_main_duty(context)


def _outline_reasons(context: DraftContext, opening: str, cited_count: int) -> list[Part]:
    """Continue `opening`, which ends with the role, with what it offers and the related work."""
    matches = _match_appealing_duties(context)
    is_career_change = context.posting.is_career_change(context.career.roles)
    if is_career_change and len(matches) < MIN_CAREER_CHANGE_MATCH_COUNT:
        return []
    if not matches:
        return _outline_overlap(context, opening)
    first, *others = matches[:cited_count]
    examples = [Example(first.achievement, Priority.HIGH, link=choose_link(context, first))]
    for match in others:
        reason = choose_wording(
            context,
            f"I'd also welcome the opportunity to {match.duty.text}",
            f"I also like that I'd get to {match.duty.text}",
        )
        preface = Statement(reason, match.duty.evidence)
        examples.append(Example(match.achievement, Priority.NORMAL, preface=preface))
    return [
        offer_duty(context, opening, first.duty),
        *examples,
        *list_other_work(context, examples, *[Priority.NORMAL] * (cited_count - len(examples))),
    ]


def _outline_overlap(context: DraftContext, opening: str) -> list[Part]:
    """Name a duty without claiming to have done it, then what the job and the resume share."""
    overlap = find_overlap(context)
    if overlap is None:
        return []
    experience, examples = overlap
    duty = find_main_duty(context)
    if duty is None:
        reason = finish_sentence(f"{opening} builds on {experience.text}")
        return [Statement(reason, experience.evidence), *examples]
    return [
        offer_duty(context, opening, duty),
        Statement(
            f"The job would build on {experience.text}.", experience.evidence, Priority.NORMAL
        ),
        *examples,
    ]


def _outline_open_application(context: DraftContext) -> list[Part]:
    """A job without a known occupation or duties gives nothing to claim a fit with."""
    examples = list_other_work(context, [], Priority.HIGH, Priority.NORMAL)
    if context.posting.families or context.posting.duties or not examples:
        return []
    closing = finish_sentence(f"I'd like to bring that experience to {context.vacancy_phrase}")
    return [*introduce_applicant(context), *examples, Statement(closing)]
