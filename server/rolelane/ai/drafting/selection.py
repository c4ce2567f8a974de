"""Chooses the achievements and skills that suit one question and one job."""

import hashlib
from collections import Counter
from collections.abc import Container, Iterable
from dataclasses import dataclass
from functools import cached_property
from typing import TypeVar

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.career import Achievement, Career
from rolelane.ai.drafting.classification import Intent
from rolelane.ai.drafting.names import format_organization, shorten_title
from rolelane.ai.drafting.postings.posting import Posting
from rolelane.ai.drafting.request import Draft
from rolelane.ai.drafting.subjects import Subject, parse_subject
from rolelane.ai.drafting.terms import find_content_stems
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.work_areas import find_families, find_work_areas, is_general_area

IGNORED_LISTS_BY_THEME: dict[Theme, tuple[str, ...]] = {
    # "Yes" affirms every word of the question.
    Theme.HAS_EXPERIENCE: (),
    Theme.EXPERIENCE: ("generic_words",),
    Theme.EXAMPLE: ("generic_words",),
    Theme.STRENGTHS: ("generic_words", "project_words", "strength_words"),
    Theme.SIDE_PROJECT: ("generic_words", "project_words", "side_project_words"),
}
SHARED_SKILL_SCORE = 1.5
SECOND_SHARED_SKILL_SCORE = 0.5
SHARED_WORDS_SCORE = 3.0
MEASURED_RESULT_SCORE = 2.0
QUANTITY_SCORE = 1.0
OWNERSHIP_SCORE = 1.0
MINOR_PART_SCORE = -1.5
SAME_OCCUPATION_SCORE = 1.5
EARLIER_ROLE_SCORE = -1.0
SHORT_LINE_SCORE = -1.5
SHORT_LINE_WORD_COUNT = 5
# At most this is added at random, so that different questions draw on different good lines.
VARIETY_SCORE = 2.0
MAX_HASH = 255
# A reworded sentence still shares most of its words with its source.
MIN_REPEATED_WORD_RATIO = 0.8

Item = TypeVar("Item")


@dataclass(frozen=True)
class DraftContext:
    intent: Intent
    career: Career
    posting: Posting
    other_drafts: tuple[str, ...]
    variant: int = 0

    @cached_property
    def subject(self) -> Subject:
        return parse_open_subject(self.intent)

    @cached_property
    def company(self) -> str:
        """The employer's name, or "" if the question calls the employer something else."""
        if self.intent.names_other_company:
            return ""
        return format_organization(self.posting.job.company)

    @cached_property
    def role_phrase(self) -> str:
        title = shorten_title(self.posting.job.title)
        return f"the {title} role" if title else "this role"

    @cached_property
    def vacancy_phrase(self) -> str:
        return f"{self.role_phrase} at {self.company}" if self.company else self.role_phrase

    @cached_property
    def similar_roles(self) -> list[WorkEntry]:
        """The applicant's roles in the job's occupation."""
        return list(filter(self.posting.is_same_occupation, self.career.roles))

    @cached_property
    def shared_skills(self) -> list[str]:
        """The applicant's skills that the posting mentions."""
        return list(filter(self.posting.mentions_skill, self.career.established_skill_names))

    @cached_property
    def job_families(self) -> frozenset[str]:
        return self.posting.families or self.career.families

    @cached_property
    def job_area_counts(self) -> Counter[str]:
        return self.posting.count_work_areas(self.job_families)

    @cached_property
    def work_areas(self) -> dict[Achievement, list[str]]:
        """A line of a project or of an unknown title is read as one of the applicant's field."""
        default_families = self.career.families or self.posting.families
        return {
            item: find_work_areas(
                item.text, find_families(item.role.title if item.role else "") or default_families
            )
            for item in [*self.career.achievements, *self.career.projects]
        }

    def hash_text(self, text: str) -> int:
        """Return a byte that is stable for `text`, and differs between applicants and questions."""
        key = f"{self.career.applicant.last_name}{self.intent.text}{text}"
        return hashlib.sha256(key.encode()).digest()[0]


def parse_open_subject(intent: Intent) -> Subject:
    list_names = IGNORED_LISTS_BY_THEME.get(intent.theme, ("generic_words", "project_words"))
    return parse_subject(
        intent.sentence, get_words("function_words", "experience_words", *list_names)
    )


def select_achievements(context: DraftContext) -> list[Achievement]:
    """Return the lines that cover the question's subject, best first."""
    achievements = [*context.career.achievements, *context.career.projects]
    return rank_achievements(
        context,
        (item for item in achievements if context.subject.is_covered_by(item.keys_with_title)),
    )


def rank_achievements(
    context: DraftContext, achievements: Iterable[Achievement]
) -> list[Achievement]:
    """Order `achievements` best first. Those in the form's other drafts count only if all are."""
    ranked = sorted(achievements, key=lambda item: -score_achievement(context, item))
    other_stems = [find_content_stems(text) for text in context.other_drafts]
    ranked = [item for item in ranked if not _is_repeated(item, other_stems)] or ranked
    return rotate_items(ranked, context.variant)


def has_new_example(context: DraftContext, draft: Draft, earlier_text: str) -> bool:
    """Return whether `draft` rests on a resume line that `earlier_text` lacks."""
    earlier_stems = [find_content_stems(earlier_text)]
    return any(
        item.line in draft.evidence and not _is_repeated(item, earlier_stems)
        for item in [*context.career.achievements, *context.career.projects]
    )


def rotate_items(items: list[Item], offset: int) -> list[Item]:
    start = offset % len(items) if items else 0
    return items[start:] + items[:start]


def rank_skills(context: DraftContext, names: Iterable[str]) -> list[str]:
    """Order skills by whether the job's title names them, then by how many lines show them."""
    achievements = context.career.main_achievements

    def build_sort_key(name: str) -> tuple[bool, int]:
        is_in_title = name.lower() in context.posting.job.title.lower().split()
        return is_in_title, sum(item.shows_skill(name) for item in achievements)

    return sorted(names, key=build_sort_key, reverse=True)


def list_strongest_areas(context: DraftContext) -> list[str]:
    """Return the areas of the applicant's own field, those that the most lines show first."""
    career = context.career
    achievements = rank_achievements(context, filter(career.is_in_field, career.main_achievements))
    line_counts = Counter(area for item in achievements for area in context.work_areas[item])
    return sorted((area for area, _ in line_counts.most_common()), key=is_general_area)


def list_job_areas(context: DraftContext) -> list[str]:
    """Return the areas of the job, those that its posting mentions most often first."""
    return sorted((area for area, _ in context.job_area_counts.most_common()), key=is_general_area)


def choose_area_examples(
    context: DraftContext, areas: Iterable[str], count: int, excluded: Container[Achievement] = ()
) -> dict[str, Achievement]:
    """Return the first `count` of `areas` that a line shows, each with a different line."""
    achievements = [
        item
        for item in rank_achievements(context, context.career.main_achievements)
        if item not in excluded and not item.has_verb_in("minor_verbs")
    ]
    examples: dict[str, Achievement] = {}
    for area in areas:
        lines = [item for item in achievements if area in context.work_areas[item]]
        if unused_lines := [item for item in lines if item not in examples.values()]:
            examples[area] = unused_lines[0]
    return dict(rotate_items(list(examples.items()), context.variant)[:count])


def score_achievement(context: DraftContext, achievement: Achievement) -> float:
    score = _score_significance(context, achievement)
    # The applicant's best work depends on neither the posting nor the question's wording.
    if context.intent.theme is Theme.PROUDEST_WORK:
        return score
    variety = VARIETY_SCORE * context.hash_text(achievement.line) / MAX_HASH
    return score + variety + _score_posting_overlap(context, achievement)


def _score_significance(context: DraftContext, achievement: Achievement) -> float:
    roles = context.career.roles
    is_owner = achievement.has_verb_in("creation_verbs", "change_verbs", "leadership_verbs")
    is_minor = achievement.has_verb_in("minor_verbs") or not achievement.clause.verb
    return (
        MEASURED_RESULT_SCORE * achievement.has_measured_result
        + QUANTITY_SCORE * achievement.has_quantity
        + OWNERSHIP_SCORE * is_owner
        + MINOR_PART_SCORE * is_minor
        + SHORT_LINE_SCORE * (len(achievement.line.split()) <= SHORT_LINE_WORD_COUNT)
        + SAME_OCCUPATION_SCORE * (achievement.role in context.similar_roles)
        + EARLIER_ROLE_SCORE * (roles.index(achievement.role) if achievement.role else len(roles))
    )


def _score_posting_overlap(context: DraftContext, achievement: Achievement) -> float:
    stems = achievement.content_stems
    shared_skill_count = sum(map(achievement.shows_skill, context.shared_skills))
    return (
        SHARED_SKILL_SCORE * (shared_skill_count > 0)
        + SECOND_SHARED_SKILL_SCORE * (shared_skill_count > 1)
        + SHARED_WORDS_SCORE * len(stems & context.posting.content_stems) / (len(stems) + 2)
    )


def _is_repeated(achievement: Achievement, other_stems: list[set[str]]) -> bool:
    stems = achievement.content_stems
    return any(len(stems & other) >= MIN_REPEATED_WORD_RATIO * len(stems) for other in other_stems)
