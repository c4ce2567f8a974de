"""The question, the applicant and the job of one draft, and what they have in common."""

import hashlib
from collections import Counter
from dataclasses import dataclass
from functools import cached_property
from itertools import filterfalse

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.achievements import Achievement
from rolelane.ai.drafting.career import Career
from rolelane.ai.drafting.classification import Intent
from rolelane.ai.drafting.names import (
    format_organization,
    is_undisclosed_name,
    shorten_vacancy_title,
)
from rolelane.ai.drafting.postings.posting import Posting
from rolelane.ai.drafting.subjects import Subject, parse_subject
from rolelane.ai.drafting.themes import Theme
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.work_areas import find_families, find_work_areas, is_general_area
from rolelane.ai.vocabulary import find_roles

WORD_ROOT_LENGTH = 6
IGNORED_LISTS_BY_THEME: dict[Theme, tuple[str, ...]] = {
    # "Yes" affirms every word of the question.
    Theme.HAS_EXPERIENCE: (),
    Theme.EXPERIENCE: ("generic_words",),
    Theme.EXAMPLE: ("generic_words",),
    Theme.STRENGTHS: ("generic_words", "project_words", "strength_words"),
    Theme.SIDE_PROJECT: ("generic_words", "project_words", "side_project_words"),
}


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
        """The employer's name, or "" if it is withheld or the question uses another."""
        if self.intent.names_other_company or is_undisclosed_name(self.posting.job.company):
            return ""
        return format_organization(self.posting.job.company)

    @cached_property
    def job_title(self) -> str:
        return shorten_vacancy_title(self.posting.job.title)

    @cached_property
    def role_phrase(self) -> str:
        return f"the {self.job_title} role" if self.job_title else "this role"

    @cached_property
    def vacancy_phrase(self) -> str:
        return f"{self.role_phrase} at {self.company}" if self.company else self.role_phrase

    @cached_property
    def similar_roles(self) -> list[WorkEntry]:
        """The applicant's roles in the job's occupation."""
        return list(filter(self.posting.is_same_occupation, self.career.roles))

    @cached_property
    def holds_job_title(self) -> bool:
        job_roles = set(find_roles(self.posting.job.title))
        return any(job_roles.intersection(find_roles(role.title)) for role in self.career.roles[:1])

    @cached_property
    def shared_skills(self) -> list[str]:
        """The applicant's skills that the posting mentions."""
        return list(filter(self.posting.mentions_skill, self.career.established_skill_names))

    @cached_property
    def job_families(self) -> frozenset[str]:
        return self.posting.families or self.career.families

    @cached_property
    def job_title_areas(self) -> list[str]:
        """The areas that the title names, as "Recruiter" names recruiting."""
        title = self.posting.job.title
        prefixes = {word[:WORD_ROOT_LENGTH] for word in title.lower().split()}
        named_areas = [
            area
            for area in self.job_area_counts
            if prefixes.issuperset(word[:WORD_ROOT_LENGTH] for word in area.lower().split())
        ]
        return [*find_work_areas(title, self.job_families), *named_areas]

    @cached_property
    def job_area_counts(self) -> Counter[str]:
        return self.posting.count_work_areas(self.job_families)

    @cached_property
    def work_areas(self) -> dict[Achievement, list[str]]:
        achievements = [*self.career.achievements, *self.career.projects]
        return {item: self._find_work_areas(item, item.text) for item in achievements}

    def find_main_area(self, achievement: Achievement) -> str:
        """Return the one area that a draft may call the subject of `achievement`, or ""."""
        return self._main_areas[achievement]

    @cached_property
    def _main_areas(self) -> dict[Achievement, str]:
        """ "Wrote a guide that shortened staff training" is no experience in training."""
        return {
            item: next(iter(self._find_work_areas(item, item.action_text)), "")
            for item in self.work_areas
        }

    def hash_text(self, text: str) -> int:
        """Return a byte that is stable for `text`, and differs between applicants and questions."""
        key = f"{self.career.applicant.last_name}{self.intent.text}{text}"
        return hashlib.sha256(key.encode()).digest()[0]

    def _find_work_areas(self, achievement: Achievement, text: str) -> list[str]:
        """A project of an iOS Engineer is mobile development, unless its line names an area."""
        title = achievement.role.title if achievement.role else ""
        families = find_families(title) or self.career.families or self.posting.families
        areas = find_work_areas(text, families)
        if achievement.is_project and not areas:
            return list(filterfalse(is_general_area, find_work_areas(title, families)))
        return areas


def parse_open_subject(intent: Intent) -> Subject:
    list_names = IGNORED_LISTS_BY_THEME.get(intent.theme, ("generic_words", "project_words"))
    return parse_subject(
        intent.sentence,
        get_words("function_words", "experience_words", "length_words", *list_names),
    )
