"""Answers about why the applicant wants the job. Each reason comes from the posting."""

from dataclasses import replace

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.job_matches import DutyMatch, match_duties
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
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement, render_parts
from rolelane.ai.drafting.writing.overlap import (
    find_main_work,
    find_overlap,
    find_shared_occupation,
)
from rolelane.ai.drafting.writing.statements import (
    choose_phrase,
    choose_wording,
    introduce_applicant,
)
from rolelane.ai.vocabulary import find_roles

# A resume does not say why its owner wants to change careers, and one shared duty is no reason.
MIN_CAREER_CHANGE_MATCH_COUNT = 2
CITED_MATCH_COUNT = 2
MIN_REASON_WORD_COUNT = 4


def outline_why_company(context: DraftContext) -> list[Part]:
    if not _can_answer_about_employer(context):
        return []
    role = context.role_phrase
    facts = describe_employer(context, Priority.REQUIRED)
    if facts:
        opening = choose_phrase(context, f"I also like that {role}", f"On top of that, {role}")
    else:
        opening = f"I'd like to join {context.company or 'your team'} because {role}"
    parts = _outline_reasons(context, opening, 1 if facts else CITED_MATCH_COUNT)
    if not parts:
        return _outline_open_application(context)
    if facts:
        parts = [*facts, replace(parts[0], priority=Priority.HIGH), *parts[1:]]
    is_introduced = "experience as" in render_parts(parts).text
    if Theme.ABOUT_YOURSELF in context.intent.all_themes and not is_introduced:
        parts = [*introduce_applicant(context), *parts]
    return [*parts, _offer_experience(context)]


def outline_why_role(context: DraftContext) -> list[Part]:
    duty = _find_appealing_duty(context)
    if load_pattern("asks_for_duty").search(context.intent.sentence) and duty is None:
        return []
    role = context.role_phrase
    opening = choose_phrase(
        context,
        f"{role} appeals to me because it",
        f"I'm applying because {role}",
        f"I'm interested in {role} because it",
    )
    parts = _outline_reasons(context, opening, CITED_MATCH_COUNT)
    if not parts:
        return _outline_open_application(context)
    is_about_employer = (
        Theme.WHY_COMPANY in context.intent.all_themes or " and " in context.intent.text
    )
    priority = Priority.NORMAL if is_about_employer or duty is None else Priority.EXTRA
    return [*parts, *(describe_employer(context, priority) or [_offer_experience(context)])]


def outline_next_role(context: DraftContext) -> list[Part]:
    """The application itself shows the goal, but only for a job in the applicant's occupation."""
    overlap = find_main_work(context) or find_shared_occupation(context) or find_overlap(context)
    is_same_field = context.career.families & context.posting.families
    is_same_occupation = any(map(context.posting.is_same_occupation, context.career.roles[:1]))
    if overlap is None or not (is_same_field or is_same_occupation):
        return []
    experience = overlap.experience
    occupation = name_common_occupation([context.career.roles[0], WorkEntry(context.job_title)])
    role = "a role"
    if find_roles(occupation) and {"as", *occupation.split()}.isdisjoint(experience.text.split()):
        role = f"a role as {add_indefinite_article(occupation)}"
    opening = f"I'm looking for {role} where I can keep building on {experience.text}."
    closing = Statement("That's the kind of work I'd like to do more of.", (), Priority.NORMAL)
    for match in _match_appealing_duties(context)[:1]:
        text = f"This opening fits because I'd get to {match.duty.text}."
        closing = Statement(text, match.duty.evidence, Priority.NORMAL)
    return [Statement(opening, experience.evidence), *overlap.examples, closing]


def _offer_experience(context: DraftContext) -> Statement:
    closing = choose_wording(
        context,
        "I'd be glad to put that experience to work for you",
        "I'd welcome the chance to do that kind of work with you",
    )
    return Statement(closing, priority=Priority.NORMAL)


def _can_answer_about_employer(context: DraftContext) -> bool:
    facts, question = context.posting.employer_facts, context.intent.text
    if load_pattern("asks_for_mission").search(question):
        return any(fact.is_mission for fact in facts)
    return bool(facts) or not load_pattern("asks_for_employer_detail").search(question)


def _match_appealing_duties(context: DraftContext) -> list[DutyMatch]:
    """A duty of any job, such as mentoring, is no first reason to want this one."""
    matches = [
        match
        for match in match_duties(context)
        if len(match.duty.text.split()) >= MIN_REASON_WORD_COUNT
    ]
    if all(is_general_area(match.area) for match in matches):
        return []
    return sorted(matches, key=lambda match: is_general_area(match.area))


def _find_appealing_duty(context: DraftContext) -> Duty | None:
    matches = _match_appealing_duties(context)
    return matches[0].duty if matches else context.posting.focus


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
    """Rest on shared areas or tools, or else on the occupation and what the job focuses on."""
    if overlap := find_overlap(context):
        reason = finish_sentence(f"{opening} builds on {overlap.experience.text}")
        return [Statement(reason, overlap.experience.evidence), *overlap.examples]
    overlap = find_shared_occupation(context)
    if overlap is None:
        return []
    if focus := context.posting.focus:
        return [offer_duty(context, opening, focus), *overlap.examples]
    # That a nursing job builds on nursing is no reason, so the sentence states a goal instead.
    is_named = context.company and not context.posting.employer_facts
    vacancy = f"this role at {context.company}" if is_named else "this role"
    experience = overlap.experience
    goal = choose_wording(
        context,
        f"I want to keep building on {experience.text}, "
        f"and I see {vacancy} as a good place to do that",
        f"I'm looking to build on {experience.text}, "
        f"and {vacancy} is the kind of opening I have in mind",
    )
    return [Statement(goal, experience.evidence), *overlap.examples]


def _outline_open_application(context: DraftContext) -> list[Part]:
    """A job without a known occupation or duties gives nothing to claim a fit with."""
    examples = list_other_work(context, [], Priority.HIGH, Priority.NORMAL)
    if context.posting.families or context.posting.duties or not examples:
        return []
    closing = finish_sentence(f"I'd like to bring that experience to {context.vacancy_phrase}")
    return [*introduce_applicant(context), *examples, Statement(closing)]
