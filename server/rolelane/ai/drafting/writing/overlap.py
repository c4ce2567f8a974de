"""What an applicant and a job have in common, as a phrase."""

from collections.abc import Sequence

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.names import cite_role, format_title, name_common_occupation, remove_grade
from rolelane.ai.drafting.selection import DraftContext, rank_skills
from rolelane.ai.drafting.writing.statements import Phrase, name_duration, name_skills
from rolelane.ai.vocabulary import find_skills

MAX_NAMED_SKILL_COUNT = 3


def find_overlap(context: DraftContext, examples: Sequence[Achievement]) -> Phrase | None:
    """Return "my experience with Go" or "…as a nurse", whichever the other drafts lack."""
    overlaps = [find_shared_skills(context, examples), _find_shared_role(context)]
    is_unsupported = examples and not _shows_any_skill(examples, context.shared_skills)
    if is_unsupported or len(context.shared_skills) < 2:
        overlaps.reverse()
    other_text = " ".join(context.other_drafts)
    return min(filter(None, overlaps), key=lambda overlap: overlap.text in other_text, default=None)


def find_shared_skills(context: DraftContext, examples: Sequence[Achievement]) -> Phrase | None:
    names = rank_skills(context, context.shared_skills, examples)[:MAX_NAMED_SKILL_COUNT]
    is_shown = _shows_any_skill(examples, names)
    is_in_title = not set(names).isdisjoint(find_skills(context.posting.job.title))
    # One shared skill alone can be a coincidence of wording.
    if len(names) < 2 and not (is_in_title or (is_shown and context.similar_roles)):
        return None
    skills = name_skills(context.career, names)
    preposition = "in" if is_in_title and skills.text.islower() else "with"
    return Phrase(f"my experience {preposition} {skills.text}", skills.evidence)


def _shows_any_skill(examples: Sequence[Achievement], names: Sequence[str]) -> bool:
    return any(example.shows_skill(name) for name in names for example in examples)


def _find_shared_role(context: DraftContext) -> Phrase | None:
    roles = context.similar_roles
    if not roles:
        return None
    occupation = name_common_occupation(roles)
    if not occupation:
        title = format_title(remove_grade(roles[0].title))
        return Phrase(f"my experience as {title}", (cite_role(roles[0]),))
    experience = f"experience as {add_indefinite_article(occupation)}"
    citations = tuple(map(cite_role, roles))
    if duration := name_duration(context.career, roles):
        return Phrase(f"my {duration.text} of {experience}", citations + duration.evidence)
    return Phrase(f"my {experience}", citations)
