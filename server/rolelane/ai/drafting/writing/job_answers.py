"""Answers that relate the applicant to the job. They claim a fit only where one was found."""

from collections.abc import Sequence
from dataclasses import dataclass, replace

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import cite_role, format_title
from rolelane.ai.drafting.selection import (
    DraftContext,
    find_matching_duty,
    rank_achievements,
    rank_skills,
)
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.writing.outline import Part, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    choose_wording,
    describe_education,
    introduce_applicant,
    list_examples,
    name_skills,
)

MAX_NAMED_SKILL_COUNT = 3


@dataclass(frozen=True)
class Overlap:
    """What the applicant and the job share. `phrase` is "my experience with…" or "…as a nurse"."""

    phrase: str
    evidence: tuple[str, ...]


def outline_why_company(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    role, employer = context.role_phrase, context.company or "your team"
    overlap = _find_overlap(context, achievements[:2])
    if overlap is None:
        return _outline_interest_without_overlap(context, achievements)
    opening = choose_wording(
        context,
        f"I'd like to join {employer} because {role} builds directly on {overlap.phrase}",
        f"What draws me to {employer} is the work itself: {role} is a close match for {overlap.phrase}",
    )
    closing = choose_wording(
        context,
        "I'd like to put that experience to work for you",
        "That is the kind of work I'd like to do with you",
    )
    if context.posting.mission and context.company:
        closing = (
            f"I'd like to put that experience toward your mission to {context.posting.mission}."
        )
    introduction = (
        introduce_applicant(context) if Theme.ABOUT_YOURSELF in context.intent.all_themes else []
    )
    return [
        *introduction,
        Statement(opening, overlap.evidence),
        *(
            list_examples(achievements, Priority.HIGH, Priority.NORMAL)
            or ([] if introduction else introduce_applicant(context))
        ),
        Statement(closing, priority=Priority.NORMAL),
    ]


def outline_why_role(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    role = context.role_phrase
    overlap = _find_overlap(context, achievements[:2])
    if overlap is None:
        return _outline_interest_without_overlap(context, achievements)
    opening = choose_wording(
        context,
        f"{role} appeals to me because it builds on {overlap.phrase}",
        f"I'm applying because {role} would make direct use of {overlap.phrase}",
    )
    closing = f"I'd like to keep doing that kind of work {_format_destination(context)}"
    if achievements and (duty := find_matching_duty(context, achievements[0])):
        closing = f"I'd welcome the chance to {duty}"
    return [
        Statement(opening, overlap.evidence),
        *(
            list_examples(achievements, Priority.HIGH, Priority.NORMAL)
            or introduce_applicant(context)
        ),
        Statement(finish_sentence(closing), priority=Priority.NORMAL),
    ]


def outline_fit(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    examples = list_examples(achievements, Priority.HIGH, Priority.NORMAL)
    overlap = _find_overlap(context, achievements[:2])
    if overlap is None:
        return [*introduce_applicant(context), *examples] if examples else []
    closing = choose_wording(
        context,
        f"{overlap.phrase} lines up with what you're looking for",
        f"{overlap.phrase} applies directly to this role",
    )
    return [
        *introduce_applicant(context),
        *examples,
        Statement(closing, overlap.evidence, Priority.HIGH),
    ]


def outline_contribution(context: DraftContext) -> list[Part]:
    achievements = _rank_work(context)
    overlap = _find_overlap(context, achievements[:2])
    if overlap is None or not achievements:
        return []
    opening = finish_sentence(f"I could contribute from the start by drawing on {overlap.phrase}")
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
    overlap = _find_overlap(context, achievements[:1])
    roles = context.career.roles
    if not (overlap and achievements and roles and context.posting.is_same_occupation(roles[0])):
        return []
    opening = finish_sentence(
        f"I'm looking for a role where I can keep building on {overlap.phrase}"
    )
    closing = f"I'd like to do more work of that kind, which is why I'm applying for {context.role_phrase}."
    return [
        Statement(opening, overlap.evidence),
        *list_examples(achievements, Priority.HIGH),
        Statement(closing, priority=Priority.NORMAL),
    ]


def outline_cover_letter(context: DraftContext) -> list[Part]:
    introduction = introduce_applicant(context)
    if not introduction:
        return []
    achievements = _rank_work(context)
    applicant = context.career.applicant
    vacancy = _format_vacancy(context)
    qualifications = [
        replace(degree, priority=Priority.NORMAL)
        for degree in describe_education(context.career)[:1]
        if degree not in introduction
    ]
    if overlap := _find_overlap(context, achievements[:3]):
        text = finish_sentence(f"{overlap.phrase} lines up with what your posting describes")
        qualifications.insert(0, Statement(text, overlap.evidence, Priority.HIGH))
    closing = "I'd welcome the chance to discuss how I could contribute. Thank you for considering my application."
    paragraphs: list[Sequence[Part]] = [
        [Statement("Dear Hiring Team,")],
        [Statement(finish_sentence(f"I'm writing to apply for {vacancy}")), *introduction],
        list_examples(achievements, Priority.HIGH, Priority.NORMAL, Priority.NORMAL),
        qualifications,
        [Statement(closing, priority=Priority.HIGH)],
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


def _rank_work(context: DraftContext) -> list[Achievement]:
    return rank_achievements(context, context.career.achievements or context.career.projects)


def _find_overlap(context: DraftContext, examples: Sequence[Achievement]) -> Overlap | None:
    names = rank_skills(context, context.shared_skills, examples)[:MAX_NAMED_SKILL_COUNT]
    role = next(filter(context.posting.is_same_occupation, context.career.roles), None)
    # One shared skill can be a coincidence of wording.
    if len(names) > 1:
        skills, evidence = name_skills(context.career, names)
        return Overlap(f"my experience with {skills}", evidence)
    return role and Overlap(f"my experience as {format_title(role.title)}", (cite_role(role),))


def _format_vacancy(context: DraftContext) -> str:
    return f"{context.role_phrase} at {context.company}" if context.company else context.role_phrase


def _format_destination(context: DraftContext) -> str:
    return f"at {context.company}" if context.company else "on your team"
