"""The sentences that relate an applicant to a job, which several themes share."""

from collections.abc import Mapping, Sequence
from dataclasses import replace

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.area_selection import (
    find_shared_areas,
    keep_first_areas,
)
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.sentences import finish_sentence
from rolelane.ai.drafting.job_matches import DutyMatch, match_duties
from rolelane.ai.drafting.postings.duties import Duty
from rolelane.ai.drafting.postings.quotations import cite_posting
from rolelane.ai.drafting.selection import (
    rank_achievements,
    rank_skills,
)
from rolelane.ai.drafting.work_areas import is_general_area
from rolelane.ai.drafting.writing.outline import Example, Priority, Statement
from rolelane.ai.drafting.writing.statements import (
    choose_phrase,
    choose_wording,
    list_examples,
    name_skills,
    name_work_areas,
)

CITED_NEED_COUNT = 2
MAX_NAMED_SKILL_COUNT = 4
MIN_NAMED_SKILL_COUNT = 2


def describe_employer(context: DraftContext, priority: Priority) -> list[Statement]:
    """Cite what the employer says about itself, unless the form's other drafts already do."""
    other_text = " ".join(context.other_drafts)
    facts = [fact for fact in context.posting.employer_facts if fact.text not in other_text]
    employer = context.company or "your organization"
    return [
        Statement(
            choose_wording(
                context,
                f"What draws me to {employer} is {fact.text}",
                f"What stands out to me about {employer} is {fact.text}",
                f"What interests me about {employer} is {fact.text}",
                f"A big part of why I'd like to join {employer} is {fact.text}",
            ),
            (cite_posting(fact.sentence),),
            priority,
        )
        for fact in facts[:1]
    ]


def offer_duty(context: DraftContext, opening: str, duty: Duty) -> Statement:
    """Continue `opening`, which ends with the role, with `duty` as something that it offers."""
    offer = choose_phrase(
        context, "offers the chance to", "would give me the chance to", "is an opportunity to"
    )
    return Statement(finish_sentence(f"{opening} {offer} {duty.text}"), duty.evidence)


def choose_link(context: DraftContext, match: DutyMatch) -> str:
    """Return the words between a sentence about a duty and the workplace of its achievement."""
    if not match.is_close:
        return "I've done related work"
    return choose_phrase(context, "I've done similar work", "That's close to what I've done")


def answer_needs(context: DraftContext) -> list[Example]:
    """Return up to two needs of the employer, each followed by the line that meets it."""
    matches = match_duties(context)[:CITED_NEED_COUNT]
    openings = (
        choose_phrase(context, "You're looking for", "This role calls for", "You need"),
        choose_phrase(context, "You also want", "The job also requires"),
    )
    examples = [
        Example(
            match.achievement,
            link="" if index else choose_link(context, match),
            preface=Statement(
                f"{openings[index]} someone to {match.duty.text}.", match.duty.evidence
            ),
        )
        for index, match in enumerate(matches)
    ]
    uncited_work = {
        area: item
        for area, item in find_shared_areas(context).items()
        if not (context.similar_roles and is_general_area(area))
        and all(area != match.area and item != match.achievement for match in matches)
    }
    if work := keep_first_areas(uncited_work, CITED_NEED_COUNT - len(matches)):
        first, *others = work.values()
        repeats_title = context.similar_roles and set(work) <= set(context.job_title_areas)
        preface = None if matches or repeats_title else _describe_areas(context, work)
        examples += [Example(first, preface=preface), *map(Example, others)]
    priorities = (Priority.HIGH, Priority.NORMAL)
    return [
        replace(item, priority=priority)
        for item, priority in zip(examples, priorities, strict=False)
    ]


def list_other_work(
    context: DraftContext, examples: Sequence[Example], *priorities: Priority
) -> list[Example]:
    """Return the best work that is not in `examples`, without duties of another occupation."""
    return list_examples(_rank_uncited_work(context, examples), *priorities)


def list_core_work(
    context: DraftContext, examples: Sequence[Example], *priorities: Priority
) -> list[Example]:
    """Like `list_other_work`, but prefer the resume's first line, which is usually a core duty."""
    core_work = [
        item
        for item in context.career.main_achievements[:1]
        if not (item.is_minor or item.is_vague)
    ]
    work = _rank_uncited_work(context, examples)
    return list_examples(sorted(work, key=lambda item: item not in core_work), *priorities)


def _rank_uncited_work(context: DraftContext, examples: Sequence[Example]) -> list[Achievement]:
    cited = [example.achievement for example in examples]
    work = [item for item in context.career.main_achievements if _is_relevant(context, item)]
    return rank_achievements(context, (item for item in work if item not in cited))


def name_shared_skills(context: DraftContext, examples: Sequence[Example]) -> list[Statement]:
    """Name the skills of the posting that `examples` do not show. One alone is not worth it."""
    shown = [example.achievement for example in examples if example.priority < Priority.EXTRA]
    names = [
        name
        for name in rank_skills(context, context.shared_skills)
        if not any(item.shows_skill(name) for item in shown)
    ]
    if len(names) < MIN_NAMED_SKILL_COUNT:
        return []
    skills = name_skills(context.career, names[:MAX_NAMED_SKILL_COUNT])
    text = choose_wording(
        context,
        f"My skills also include {skills.text}, which your posting mentions",
        f"The role would make use of my experience with {skills.text} as well",
    )
    return [Statement(text, skills.evidence, Priority.NORMAL)]


def _describe_areas(context: DraftContext, work: Mapping[str, Achievement]) -> Statement:
    areas = name_work_areas(work)
    text = choose_wording(
        context,
        f"My experience in {areas.text} matches what this role involves",
        f"I have hands-on experience in {areas.text}, which this role calls for",
    )
    return Statement(text, areas.evidence)


def _is_relevant(context: DraftContext, achievement: Achievement) -> bool:
    return (
        achievement.role == context.career.main_achievements[0].role
        or achievement.role in context.similar_roles
        or any(area in context.job_area_counts for area in context.work_areas[achievement])
    )
