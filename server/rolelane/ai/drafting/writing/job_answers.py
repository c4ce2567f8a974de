"""Answers that relate the applicant to the job. They claim a fit only where one was found."""

import re
from collections.abc import Sequence
from dataclasses import replace

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.names import format_workplace
from rolelane.ai.drafting.requirement_matches import RequirementMatch, match_requirements
from rolelane.ai.drafting.selection import DraftContext, rank_achievements, rotate_items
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

MISSION_QUESTION_PATTERN = re.compile(r"\b(about|to|in|by) (our|\S+'s) mission\W*$")
DUTY_QUESTION_PATTERN = re.compile(r"\b(which|what) (parts?|responsibilit\w+|dut(y|ies))\b")
ANSWER_PRIORITIES = (Priority.HIGH, Priority.NORMAL)
LETTER_PRIORITIES = (Priority.HIGH, Priority.NORMAL, Priority.NORMAL)
MAX_CITED_REQUIREMENT_COUNT = 2


def outline_why_company(context: DraftContext) -> list[Part]:
    if MISSION_QUESTION_PATTERN.search(context.intent.text) and not _cite_mission(context):
        return []
    role, employer = context.role_phrase, context.company or "your team"
    parts = _outline_interest(
        context,
        duty_openings=(
            f"What draws me to {employer} is the work itself, especially",
            f"I'd like to join {employer} for",
            f"I'm interested in {employer} because {role} offers",
        ),
        overlap_openings=(
            f"I'd like to join {employer} because {role} builds directly on",
            f"What brings me to {employer} is the work itself: {role} draws on",
        ),
    )
    if parts and Theme.ABOUT_YOURSELF in context.intent.all_themes:
        parts = _prepend_introduction(context, parts)
    return [*parts, *_cite_mission(context)] if parts else []


def outline_why_role(context: DraftContext) -> list[Part]:
    role = context.role_phrase
    return _outline_interest(
        context,
        duty_openings=(
            f"What interests me most about {role} is",
            f"I'm applying because {role} offers",
            f"The main appeal of {role} for me is",
        ),
        overlap_openings=(
            f"{role} appeals to me because it builds on",
            f"I'm applying because {role} would make direct use of",
        ),
    )


def outline_fit(context: DraftContext) -> list[Part]:
    examples = _list_job_examples(context, _match_work(context), ANSWER_PRIORITIES)
    support: list[Part] = [*examples, *_name_shared_skills(context, examples)]
    if not support:
        return []
    # Within a tight limit, the support answers the question and the introduction does not.
    introduction = [replace(part, priority=Priority.HIGH) for part in introduce_applicant(context)]
    index = min(range(len(support)), key=lambda index: support[index].priority)
    support[index] = replace(support[index], priority=Priority.REQUIRED)
    return [*introduction, *support]


def outline_contribution(context: DraftContext) -> list[Part]:
    examples = _list_job_examples(context, _match_work(context), ANSWER_PRIORITIES)
    overlap = find_overlap(context, _list_default_achievements(examples))
    if overlap is None or not examples:
        return []
    return [Statement(finish_sentence(f"I'd bring {overlap.text}"), overlap.evidence), *examples]


def outline_next_role(context: DraftContext) -> list[Part]:
    """The application itself shows the goal, but only for a job in the applicant's occupation."""
    achievements = _rank_work(context)
    overlap = find_overlap(context, achievements[:1])
    is_same_occupation = any(map(context.posting.is_same_occupation, context.career.roles[:1]))
    if not (overlap and is_same_occupation and achievements and achievements[0].role):
        return []
    opening = f"I'm looking for a role where I can keep building on {overlap.text}"
    workplace = format_workplace(achievements[0].role)
    lead_in = f"I'd like more of the kind of work I've done {workplace}, where"
    parts: list[Part] = [
        Statement(finish_sentence(opening), overlap.evidence),
        Example(achievements[0], Priority.HIGH, lead_in=lead_in),
        *list_examples(achievements[1:]),
    ]
    if duty := _find_duty(_match_work(context)):
        closing = f"This role stands out because it offers {duty.requirement.opportunity}."
        parts.append(Statement(closing, priority=Priority.NORMAL))
    return parts


def outline_cover_letter(context: DraftContext) -> list[Part]:
    introduction = introduce_applicant(context)
    if not introduction:
        return []
    applicant, vacancy = context.career.applicant, context.vacancy_phrase
    examples = _list_job_examples(context, _match_work(context), LETTER_PRIORITIES)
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
        "Thank you for considering my application. I'd be glad to discuss it in an interview",
        "I'd welcome a conversation about the role. Thank you for your time",
        "Thank you for reading. I look forward to hearing from you",
    )
    paragraphs: list[Sequence[Part]] = [
        [Statement("Dear Hiring Team,")],
        [Statement(opening), *introduction, *degrees],
        examples,
        [*_name_shared_skills(context, examples), *_cite_mission(context)],
        [Statement(closing, priority=Priority.HIGH)],
        [Statement(f"Sincerely,\n{applicant.first_name} {applicant.last_name}".strip())],
    ]
    return [
        replace(part, paragraph=index) for index, parts in enumerate(paragraphs) for part in parts
    ]


def _outline_interest(
    context: DraftContext, duty_openings: Sequence[str], overlap_openings: Sequence[str]
) -> list[Part]:
    """Give as the reason a duty that the resume shows, or else a shared skill or occupation."""
    matches = _match_work(context)
    if duty := _find_duty(matches):
        reasons = [f"{opening} {duty.requirement.opportunity}" for opening in duty_openings]
        matches.sort(key=lambda match: match is not duty)
        first, *others = _list_job_examples(context, matches, ANSWER_PRIORITIES)
        return [Statement(choose_wording(context, *reasons)), replace(first, preface=""), *others]
    if DUTY_QUESTION_PATTERN.search(context.intent.sentence):
        return []

    examples = _list_job_examples(context, matches, ANSWER_PRIORITIES)
    if overlap := find_overlap(context, _list_default_achievements(examples)):
        reasons = [f"{opening} {overlap.text}" for opening in overlap_openings]
        positions = [describe_position(role) for role in context.career.roles[:1]]
        support: Sequence[Part] = examples or positions
        return [Statement(choose_wording(context, *reasons), overlap.evidence), *support]

    # A resume does not say why its owner wants to change careers.
    if not matches and context.posting.is_career_change(context.career.roles):
        return []
    closing = finish_sentence(f"I'd like to bring that experience to {context.vacancy_phrase}")
    return [*introduce_applicant(context), *examples, Statement(closing)] if examples else []


def _prepend_introduction(context: DraftContext, parts: list[Part]) -> list[Part]:
    """Give only the latest position if the opening of `parts` already states the years."""
    introduction, opening = introduce_applicant(context), parts[0]
    if opening in introduction:
        return parts
    if isinstance(opening, Statement) and "years of experience" in opening.text:
        introduction = [describe_position(context.career.roles[0])]
    return list(dict.fromkeys([*introduction, *parts]))


def _list_job_examples(
    context: DraftContext, matches: Sequence[RequirementMatch], priorities: Sequence[Priority]
) -> list[Example]:
    """Give `priorities` to the examples that answer a requirement, then to the best other work."""
    cited_matches = matches[:MAX_CITED_REQUIREMENT_COUNT]
    examples = [
        Example(
            match.achievement, priorities[index], preface=f"{match.requirement.citations[index]}."
        )
        for index, match in enumerate(cited_matches)
    ]
    cited_work = [match.achievement for match in cited_matches]
    other_work = [item for item in _rank_work(context) if item not in cited_work]
    return [*examples, *list_examples(other_work, *priorities[len(examples) :])]


def _list_default_achievements(examples: Sequence[Example]) -> list[Achievement]:
    return [example.achievement for example in examples if example.priority < Priority.EXTRA]


def _name_shared_skills(context: DraftContext, examples: Sequence[Example]) -> list[Statement]:
    skills = find_shared_skills(context, _list_default_achievements(examples))
    if skills is None:
        return []
    text = choose_wording(
        context,
        f"This role would make direct use of {skills.text}",
        f"{skills.text} is directly relevant to this role",
    )
    # A cited requirement already shows the fit.
    is_redundant = sum(bool(example.preface) for example in examples) > 1
    return [Statement(text, skills.evidence, Priority.EXTRA if is_redundant else Priority.HIGH)]


def _cite_mission(context: DraftContext) -> list[Statement]:
    if not (context.company and context.posting.mission):
        return []
    text = f"I'd like my work to support your mission to {context.posting.mission}."
    return [Statement(text, priority=Priority.NORMAL)]


def _find_duty(matches: Sequence[RequirementMatch]) -> RequirementMatch | None:
    return next((match for match in matches if match.requirement.opportunity), None)


def _match_work(context: DraftContext) -> list[RequirementMatch]:
    achievements = rank_achievements(context, context.career.achievements)
    return rotate_items(match_requirements(context, achievements), context.variant)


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
        or role in context.similar_roles
        or any(map(achievement.shows_skill, context.shared_skills))
    )
