"""What an applicant and a job have in common, as a phrase and its examples."""

from rolelane.ai.drafting.area_selection import (
    find_shared_areas,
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
    list_other_work,
)
from rolelane.ai.drafting.writing.outline import Example, Priority
from rolelane.ai.drafting.writing.statements import (
    Phrase,
    list_examples,
    name_duration,
    name_skills,
    name_work_areas,
)


def find_overlap(context: DraftContext) -> tuple[Phrase, list[Example]] | None:
    """Return what the job would use, such as "my experience in payroll", and its examples."""
    priorities = (Priority.HIGH, Priority.NORMAL)
    work = {
        area: item for area, item in find_shared_areas(context).items() if not is_general_area(area)
    }
    work = keep_first_areas(work, len(priorities))
    examples = list_examples(list(work.values()), *priorities)
    examples += list_other_work(context, examples, *priorities[len(examples) :])
    # One area is less to go on than several tools.
    if len(work) < len(priorities) and (tool_overlap := _find_shared_tools(context)):
        return tool_overlap
    if work:
        areas = name_work_areas(work)
        return Phrase(f"my experience in {areas.text}", areas.evidence), examples
    occupation = _name_shared_occupation(context)
    return (occupation, examples) if occupation and examples else None


def _find_shared_tools(context: DraftContext) -> tuple[Phrase, list[Example]] | None:
    """One shared tool alone is too thin to be a reason, and so are tools that no line shows."""
    career = context.career
    tools = rank_skills(context, filter(career.is_tool, context.shared_skills))
    lines = [item for item in career.main_achievements if any(map(item.shows_skill, tools))]
    if len(tools) < MIN_NAMED_SKILL_COUNT or not lines:
        return None
    skills = name_skills(career, tools[:MAX_NAMED_SKILL_COUNT])
    examples = list_examples(rank_achievements(context, lines), Priority.HIGH, Priority.NORMAL)
    return Phrase(f"my experience with {skills.text}", skills.evidence), examples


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
