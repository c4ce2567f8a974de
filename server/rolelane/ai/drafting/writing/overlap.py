"""What an applicant and a job have in common, as a phrase and its examples."""

from collections.abc import Mapping
from dataclasses import dataclass

from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.area_selection import (
    find_shared_areas,
    find_strongest_areas,
    keep_first_areas,
)
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.names import cite_role, format_title, name_common_occupation, remove_grade
from rolelane.ai.drafting.selection import (
    rank_achievements,
    rank_skills,
)
from rolelane.ai.drafting.work_areas import is_general_area
from rolelane.ai.drafting.writing.job_statements import (
    MAX_NAMED_SKILL_COUNT,
    MIN_NAMED_SKILL_COUNT,
    list_core_work,
    list_other_work,
)
from rolelane.ai.drafting.writing.outline import Example, Priority
from rolelane.ai.drafting.writing.statements import (
    Phrase,
    list_examples,
    name_duration,
    name_skills,
    name_work_areas,
    sort_examples,
)

EXAMPLE_PRIORITIES = (Priority.HIGH, Priority.NORMAL)
MIN_SOLE_AREA_MENTION_COUNT = 3


@dataclass(frozen=True)
class Overlap:
    """`experience` reads like "my experience in payroll"."""

    experience: Phrase
    examples: list[Example]


def find_overlap(context: DraftContext) -> Overlap | None:
    """Return the areas or tools of the applicant that the job would use."""
    work = _keep_main_areas(find_shared_areas(context))
    if len(work) == len(EXAMPLE_PRIORITIES):
        return _describe_areas(context, work)
    # The occupation is a better reason than one area that is marginal or only repeats the title.
    if context.similar_roles and any(
        context.job_area_counts[area] < MIN_SOLE_AREA_MENTION_COUNT
        or area in context.job_title_areas
        for area in work
    ):
        work = {}
    return _find_shared_tools(context) or _describe_areas(context, work)


def find_main_work(context: DraftContext) -> Overlap | None:
    """Return two areas, of the job if possible. One alone is too narrow to be a career goal."""
    for areas in (find_shared_areas(context), find_strongest_areas(context)):
        if len(work := _keep_main_areas(areas)) == len(EXAMPLE_PRIORITIES):
            return _describe_areas(context, work)
    return None


def _keep_main_areas(work: Mapping[str, Achievement]) -> dict[str, Achievement]:
    specific_work = {area: item for area, item in work.items() if not is_general_area(area)}
    return keep_first_areas(specific_work, len(EXAMPLE_PRIORITIES))


def _list_two_examples(context: DraftContext, achievements: list[Achievement]) -> list[Example]:
    """Add the applicant's best other work if `achievements` has one line."""
    examples = list_examples(achievements[: len(EXAMPLE_PRIORITIES)], *EXAMPLE_PRIORITIES)
    other_work = list_other_work(context, examples, *EXAMPLE_PRIORITIES[len(examples) :])
    return sort_examples([*examples, *other_work])


def _describe_areas(context: DraftContext, work: Mapping[str, Achievement]) -> Overlap | None:
    if not work:
        return None
    examples = _list_two_examples(context, list(work.values()))
    areas = name_work_areas(work)
    return Overlap(Phrase(f"my experience in {areas.text}", areas.evidence), examples)


def _find_shared_tools(context: DraftContext) -> Overlap | None:
    """One shared tool alone is too thin to be a reason, and so are tools that no line shows."""
    career = context.career
    tools = rank_skills(context, filter(career.is_tool, context.shared_skills))
    lines = [item for item in career.main_achievements if any(map(item.shows_skill, tools))]
    if len(tools) < MIN_NAMED_SKILL_COUNT or not lines:
        return None
    skills = name_skills(career, tools[:MAX_NAMED_SKILL_COUNT])
    lines = rank_achievements(context, lines)
    lines.sort(key=lambda item: -sum(map(item.shows_skill, tools)))
    examples = _list_two_examples(context, lines)
    return Overlap(Phrase(f"my experience with {skills.text}", skills.evidence), examples)


def find_shared_occupation(context: DraftContext) -> Overlap | None:
    occupation = _name_shared_occupation(context)
    examples = list_core_work(context, [], *EXAMPLE_PRIORITIES)
    return Overlap(occupation, examples) if occupation and examples else None


def _name_shared_occupation(context: DraftContext) -> Phrase | None:
    """Return "my six years of experience as a nurse" for a job in nursing."""
    roles = context.similar_roles
    if not roles:
        return None
    occupation = name_common_occupation(roles)
    if not occupation:
        title = format_title(remove_grade(roles[0].title))
        return Phrase(f"my experience as {title}", (cite_role(roles[0]),))
    experience = f"experience as {add_indefinite_article(occupation)}"
    citations = tuple(map(cite_role, roles))
    duration = name_duration(context.career, roles)
    if duration and roles[0] == context.career.roles[0]:
        return Phrase(f"my {duration.text} of {experience}", citations + duration.evidence)
    return Phrase(f"my {experience}", citations)
