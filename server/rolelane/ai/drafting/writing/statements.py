"""The sentences and runs of examples that several themes share."""

from collections.abc import Mapping, Sequence
from dataclasses import dataclass
from itertools import filterfalse

from rolelane.ai.applicant import EducationEntry, WorkEntry
from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.career import Career, is_internship
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.facts.degrees import cite_education, find_degree_level, is_completed
from rolelane.ai.drafting.facts.years import cite_duration
from rolelane.ai.drafting.grammar.articles import add_indefinite_article
from rolelane.ai.drafting.grammar.sentences import (
    finish_sentence,
    is_english,
    join_phrases,
    spell_number,
)
from rolelane.ai.drafting.grammar.shorthand import expand_shorthand
from rolelane.ai.drafting.names import (
    cite_role,
    format_organization,
    format_position,
    format_workplace,
    name_common_occupation,
    shorten_title,
)
from rolelane.ai.drafting.resume_sections import convert_self_description
from rolelane.ai.drafting.selection import rotate_items
from rolelane.ai.drafting.work_areas import join_areas
from rolelane.ai.drafting.writing.outline import Example, Priority, Statement
from rolelane.ai.experience import MONTHS_PER_YEAR, count_experience_months, has_date_passed
from rolelane.ai.vocabulary import find_roles

MAX_EXAMPLE_COUNT = 6
MIN_STATED_YEARS = 3
FIELDS_BY_DEGREE = {
    "ADN": "nursing",
    "BSN": "nursing",
    "MSN": "nursing",
    "MBA": "business administration",
    "MSW": "social work",
}
BARE_DEGREE_NAMES = {"bachelor", "master", "associate"}


@dataclass(frozen=True)
class Phrase:
    """A part of a sentence, with its evidence."""

    text: str
    evidence: tuple[str, ...]


def choose_phrase(context: DraftContext, *phrases: str) -> str:
    """Return a phrase that the form's other drafts lack.

    The first choice depends on the applicant and the question, so wordings vary.
    """
    offset = context.hash_text(phrases[0]) + context.variant
    other_text = " ".join(context.other_drafts).lower()
    return min(rotate_items(list(phrases), offset), key=lambda text: other_text.count(text.lower()))


def choose_wording(context: DraftContext, *wordings: str) -> str:
    return finish_sentence(choose_phrase(context, *wordings))


def list_examples(achievements: Sequence[Achievement], *priorities: Priority) -> list[Example]:
    """Give `priorities` to the first achievements, and put all in the order of the resume."""
    padded_priorities = [*priorities, *[Priority.EXTRA] * MAX_EXAMPLE_COUNT]
    examples = [
        Example(achievement, priority)
        for achievement, priority in zip(
            achievements[:MAX_EXAMPLE_COUNT], padded_priorities, strict=False
        )
    ]
    return sort_examples(examples)


def sort_examples(examples: Sequence[Example]) -> list[Example]:
    return sorted(examples, key=_build_recency_key, reverse=True)


def _build_recency_key(example: Example) -> tuple[bool, str, str, int]:
    role = example.role or WorkEntry()
    line_offset = role.summary.find(example.achievement.line)
    return role.current, role.end or role.start or "", cite_role(role), -line_offset


def name_skills(career: Career, names: Sequence[str]) -> Phrase:
    wordings = [career.skill_names[name] for name in names]
    return Phrase(join_phrases(wordings), (f"Skills: {', '.join(wordings)}",))


def name_work_areas(work: Mapping[str, Achievement]) -> Phrase:
    return Phrase(join_areas(list(work)), tuple(item.line for item in work.values()))


def name_duration(career: Career, roles: Sequence[WorkEntry]) -> Phrase | None:
    """Return "six years", or None if it could contradict a count in the resume's summary."""
    month_count = count_experience_months(filterfalse(is_internship, roles), career.today)
    year_count = month_count // MONTHS_PER_YEAR
    if year_count < MIN_STATED_YEARS or any(
        "years" in expand_shorthand(text) for text in career.summary_sentences
    ):
        return None
    return Phrase(f"{spell_number(year_count)} years", (cite_duration(month_count),))


def introduce_applicant(context: DraftContext) -> list[Statement]:
    """Say who the applicant is, in the words of the resume's summary if it has one."""
    career = context.career
    for sentence in career.summary_sentences[:2]:
        text = convert_self_description(sentence)
        if text and not any(text in draft for draft in context.other_drafts):
            return [Statement(text, (sentence,))]
    if career.roles and is_internship(career.roles[0]):
        return [*describe_education(career)[:1], describe_position(career.roles[0])]
    if career.roles:
        return [_describe_career(career)]
    return describe_education(career)[:1]


def _describe_career(career: Career) -> Statement:
    """Name the occupation only if every role is in it, because the years count every role."""
    roles = list(filterfalse(is_internship, career.roles))
    occupation, duration = name_common_occupation(roles), name_duration(career, roles)
    if duration is None or not find_roles(occupation):
        return describe_experience(career, roles, "professional experience")
    latest_role = roles[0]
    is_title_redundant = shorten_title(latest_role.title).lower() == occupation.lower()
    position = format_workplace(latest_role) if is_title_redundant else format_position(latest_role)
    text = finish_sentence(
        f"I have {duration.text} of experience as {add_indefinite_article(occupation)}, "
        f"{'currently' if latest_role.current else 'most recently'} {position}"
    )
    return Statement(text, (*duration.evidence, *map(cite_role, roles)), role=latest_role)


def describe_experience(career: Career, roles: Sequence[WorkEntry], noun: str) -> Statement:
    """State the length of `roles` as years of `noun`, and name the latest one."""
    latest_role = roles[0]
    duration = name_duration(career, roles)
    if duration is None:
        return describe_position(latest_role, is_latest=latest_role == career.roles[0])
    link = " and currently work" if latest_role.current else ", most recently"
    text = finish_sentence(f"I have {duration.text} of {noun}{link} {format_position(latest_role)}")
    return Statement(text, (*duration.evidence, cite_role(latest_role)), role=latest_role)


def describe_position(role: WorkEntry, *, is_latest: bool = True) -> Statement:
    past_opening = "I most recently worked" if is_latest else "I previously worked"
    opening = "I currently work" if role.current else past_opening
    return Statement(
        finish_sentence(f"{opening} {format_position(role)}"), (cite_role(role),), role=role
    )


def describe_education(career: Career) -> list[Statement]:
    """Return one sentence for each university degree, the highest first."""
    entries = sorted(
        career.applicant.education, key=lambda entry: -(find_degree_level(entry.degree) or 0)
    )
    return [
        Statement(_describe_degree(career, entry), (cite_education(entry),))
        for entry in entries
        if find_degree_level(entry.degree)
        and (is_completed(entry, career.today) or _is_in_progress(career, entry))
        and is_english(f"{entry.degree} {entry.field}")
    ]


def _is_in_progress(career: Career, entry: EducationEntry) -> bool:
    return entry.end is not None and not has_date_passed(entry.end, career.today)


def _describe_degree(career: Career, entry: EducationEntry) -> str:
    bare_name = entry.degree.lower().removesuffix(" degree").rstrip("'’s")
    degree = f"{bare_name}'s degree" if bare_name in BARE_DEGREE_NAMES else entry.degree
    verb, preposition = (
        ("hold", "from") if is_completed(entry, career.today) else ("am studying for", "at")
    )
    words = [f"I {verb} {add_indefinite_article(degree)}"]
    is_implied = FIELDS_BY_DEGREE.get(degree.replace(".", "")) == entry.field.lower()
    if entry.field and entry.field not in degree and not is_implied:
        words.append(f"in {entry.field}")
    if entry.school:
        words.append(f"{preposition} {format_organization(entry.school)}")
    return finish_sentence(" ".join(words))
