"""Answers that relate the applicant to the job. They claim a fit only where one was found."""

from collections.abc import Sequence
from dataclasses import replace

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import format_workplace
from rolelane.ai.drafting.selection import (
    DraftContext,
    rank_achievements,
)
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.writing.outline import Example, Part, Priority, Statement
from rolelane.ai.drafting.writing.overlap import find_overlap, find_shared_skills
from rolelane.ai.drafting.writing.statements import (
    choose_wording,
    describe_education,
    describe_position,
    introduce_applicant,
    list_examples,
)

LETTER_CLOSING = (
    "I'd welcome the chance to discuss how I could contribute. "
    "Thank you for considering my application."
)


def outline_why_company(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    role, employer = context.role_phrase, context.company or "your team"
    overlap = find_overlap(context, achievements[:2])
    if overlap is None:
        return _outline_interest_without_overlap(context, achievements)
    if Theme.ABOUT_YOURSELF in context.intent.all_themes:
        return [
            *introduce_applicant(context),
            *list_examples(achievements, Priority.HIGH, Priority.NORMAL),
            Statement(f"I'd like to join {employer} because {role} builds on that experience."),
        ]
    opening = choose_wording(
        context,
        f"I'd like to join {employer} because {role} builds directly on {overlap.text}",
        f"What brings me to {employer} is the work itself: {role} draws on {overlap.text}",
    )
    closing = choose_wording(
        context,
        "I'd like to put that experience to work for you",
        "That is the kind of work I'd like to do with you",
    )
    if context.company and (mission := context.posting.mission):
        closing = f"I'd like to put that experience toward your mission to {mission}."
    return [
        Statement(opening, overlap.evidence),
        *([] if achievements else _name_latest_role(context)),
        *list_examples(achievements, Priority.HIGH, Priority.NORMAL),
        Statement(closing, priority=Priority.NORMAL),
    ]


def outline_why_role(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    role = context.role_phrase
    overlap = find_overlap(context, achievements[:2])
    if overlap is None:
        return _outline_interest_without_overlap(context, achievements)
    opening = choose_wording(
        context,
        f"{role} appeals to me because it builds on {overlap.text}",
        f"I'm applying because {role} would make direct use of {overlap.text}",
    )
    closing = f"I'd like to keep doing that kind of work {_format_destination(context)}"
    return [
        Statement(opening, overlap.evidence),
        *([] if achievements else _name_latest_role(context)),
        *list_examples(achievements, Priority.HIGH, Priority.NORMAL),
        Statement(finish_sentence(closing), priority=Priority.NORMAL),
    ]


def outline_fit(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    examples = list_examples(achievements, Priority.HIGH, Priority.NORMAL)
    support: list[Part] = [*examples, *_conclude_fit(context, achievements[:2])]
    return [*introduce_applicant(context), *support] if support else []


def outline_contribution(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    overlap = find_overlap(context, achievements[:2])
    if overlap is None or not achievements:
        return []
    opening = finish_sentence(f"I could contribute from the start by drawing on {overlap.text}")
    closing = finish_sentence(
        f"I'd look for ways to do similar work {_format_destination(context)}"
    )
    return [
        Statement(opening, overlap.evidence),
        *list_examples(achievements, Priority.HIGH, Priority.NORMAL),
        Statement(closing, priority=Priority.NORMAL),
    ]


def outline_next_role(context: DraftContext) -> list[Part]:
    """The application itself shows the goal, but only for a job in the applicant's occupation."""
    achievements = _rank_work(context)
    overlap = find_overlap(context, achievements[:1])
    is_same_occupation = any(map(context.posting.is_same_occupation, context.career.roles[:1]))
    if not (overlap and is_same_occupation and achievements and achievements[0].role):
        return []
    opening = f"I'm looking for a role where I can keep building on {overlap.text}"
    workplace = format_workplace(achievements[0].role)
    return [
        Statement(finish_sentence(opening), overlap.evidence),
        Example(
            achievements[0],
            Priority.HIGH,
            lead_in=f"I'd like more of the kind of work I've done {workplace}, where",
        ),
        *list_examples(achievements[1:]),
        Statement(f"That is why I'm applying for {context.role_phrase}.", priority=Priority.NORMAL),
    ]


def outline_cover_letter(context: DraftContext) -> list[Part]:
    introduction = introduce_applicant(context)
    if not introduction:
        return []
    achievements = _rank_work(context)
    applicant = context.career.applicant
    vacancy = _format_vacancy(context)
    degrees = [
        replace(degree, priority=Priority.NORMAL)
        for degree in describe_education(context.career)[:1]
        if degree not in introduction
    ]
    paragraphs: list[Sequence[Part]] = [
        [Statement("Dear Hiring Team,")],
        [Statement(finish_sentence(f"I'm writing to apply for {vacancy}")), *introduction],
        list_examples(achievements, Priority.HIGH, Priority.NORMAL, Priority.NORMAL),
        [*_conclude_fit(context, achievements[:3]), *degrees],
        [Statement(LETTER_CLOSING, priority=Priority.HIGH)],
        [Statement(f"Sincerely,\n{applicant.first_name} {applicant.last_name}".strip())],
    ]
    return [
        replace(part, paragraph=index) for index, parts in enumerate(paragraphs) for part in parts
    ]


def _outline_interest_without_overlap(
    context: DraftContext, achievements: list[Achievement]
) -> list[Part]:
    if not achievements:
        return []
    return [
        *introduce_applicant(context),
        *list_examples(achievements, Priority.HIGH),
        Statement(
            finish_sentence(f"I'd like to bring that experience to {_format_vacancy(context)}")
        ),
    ]


def _conclude_fit(context: DraftContext, examples: Sequence[Achievement]) -> list[Statement]:
    if skills := find_shared_skills(context, examples):
        text = choose_wording(
            context,
            f"This role would make direct use of {skills.text}",
            f"I could put {skills.text} to work from the start",
        )
        return [Statement(text, skills.evidence, Priority.HIGH)]
    if any(map(context.posting.is_same_occupation, context.career.roles[:1])):
        return [
            Statement("That background carries over directly to this role.", priority=Priority.HIGH)
        ]
    return []


def _name_latest_role(context: DraftContext) -> list[Statement]:
    return [describe_position(role) for role in context.career.roles[:1]]


def _rank_work(context: DraftContext) -> list[Achievement]:
    career = context.career
    relevant = [item for item in career.achievements if _is_relevant(context, item)]
    return rank_achievements(context, relevant or career.projects)


def _is_relevant(context: DraftContext, achievement: Achievement) -> bool:
    """Return False for a routine duty of an earlier role in another occupation."""
    role = achievement.role
    return (
        role == context.career.achievements[0].role
        or achievement.has_measured_result
        or (role is not None and context.posting.is_same_occupation(role))
        or any(map(achievement.shows_skill, context.shared_skills))
    )


def _format_vacancy(context: DraftContext) -> str:
    return f"{context.role_phrase} at {context.company}" if context.company else context.role_phrase


def _format_destination(context: DraftContext) -> str:
    return f"at {context.company}" if context.company else "on your team"
