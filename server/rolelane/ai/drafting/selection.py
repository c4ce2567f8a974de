"""Chooses the achievements and skills that suit one question and one job."""

from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from functools import cached_property
from typing import TypeVar

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.career import Achievement, Career
from rolelane.ai.drafting.classification import Intent
from rolelane.ai.drafting.names import format_organization, shorten_title
from rolelane.ai.drafting.posting import Posting
from rolelane.ai.drafting.subjects import Subject, parse_subject
from rolelane.ai.drafting.terms import find_content_stems
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.word_lists import get_words

IGNORED_LISTS_BY_THEME: dict[Theme, tuple[str, ...]] = {
    # "Yes" affirms every word of the question.
    Theme.HAS_EXPERIENCE: (),
    Theme.EXPERIENCE: ("generic_words",),
    Theme.EXAMPLE: ("generic_words",),
    Theme.STRENGTHS: ("generic_words", "project_words", "strength_words"),
    Theme.SIDE_PROJECT: ("generic_words", "project_words", "side_project_words"),
}
# These ask for the applicant's best work, which does not depend on the posting's keywords.
HIGHLIGHT_THEMES = (Theme.PROUDEST_WORK, Theme.ADDITIONAL_INFORMATION)
SHARED_SKILL_SCORE = 1.5
SECOND_SHARED_SKILL_SCORE = 0.5
SHARED_WORDS_SCORE = 3.0
MEASURED_RESULT_SCORE = 2.0
QUANTITY_SCORE = 1.0
OWNERSHIP_SCORE = 1.0
MINOR_PART_SCORE = -1.5
SAME_OCCUPATION_SCORE = 1.5
EARLIER_ROLE_SCORE = -1.0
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
        names = filter(self.posting.mentions_skill, self.career.skill_names)
        return [name for name in names if not self.career.has_only_studied(name)]


def parse_open_subject(intent: Intent) -> Subject:
    list_names = IGNORED_LISTS_BY_THEME.get(intent.theme, ("generic_words", "project_words"))
    return parse_subject(
        intent.sentence, get_words("function_words", "experience_words", *list_names)
    )


def rank_achievements(
    context: DraftContext, achievements: Iterable[Achievement]
) -> list[Achievement]:
    """Order `achievements` best first. Those in the form's other drafts count only if all are."""
    ranked = sorted(achievements, key=lambda item: -score_achievement(context, item))
    other_stems = [find_content_stems(text) for text in context.other_drafts]
    ranked = [item for item in ranked if not _is_repeated(item, other_stems)] or ranked
    return rotate_items(ranked, context.variant)


def rotate_items(items: list[Item], offset: int) -> list[Item]:
    start = offset % len(items) if items else 0
    return items[start:] + items[:start]


def rank_skills(
    context: DraftContext, names: Iterable[str], examples: Sequence[Achievement]
) -> list[str]:
    """Order skills by whether `examples` show them, then by how often the resume does."""
    achievements = context.career.achievements

    def build_sort_key(name: str) -> tuple[bool, bool, int]:
        is_in_title = name.lower() in context.posting.job.title.lower().split()
        is_shown = any(example.shows_skill(name) for example in examples)
        return is_in_title, is_shown, sum(item.shows_skill(name) for item in achievements)

    return sorted(names, key=build_sort_key, reverse=True)


def score_achievement(context: DraftContext, achievement: Achievement) -> float:
    score = _score_significance(context, achievement)
    if context.intent.theme in HIGHLIGHT_THEMES:
        return score
    return score + _score_posting_overlap(context, achievement)


def _score_significance(context: DraftContext, achievement: Achievement) -> float:
    roles = context.career.roles
    is_owner = achievement.has_verb_in("creation_verbs", "change_verbs", "leadership_verbs")
    is_minor = achievement.has_verb_in("minor_verbs") or not achievement.clause.verb
    return (
        MEASURED_RESULT_SCORE * achievement.has_measured_result
        + QUANTITY_SCORE * achievement.has_quantity
        + OWNERSHIP_SCORE * is_owner
        + MINOR_PART_SCORE * is_minor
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
