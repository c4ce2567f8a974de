"""What a draft may say about a job, read from its posting."""

import re
from collections import Counter, defaultdict
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import filterfalse, product

from rolelane.ai.applicant import JobContext, WorkEntry
from rolelane.ai.drafting.postings.duties import Duty, parse_duties
from rolelane.ai.drafting.postings.employers import EmployerFact, list_employer_facts
from rolelane.ai.drafting.postings.sentences import PostingSentence, Section, read_sentences
from rolelane.ai.drafting.terms import find_content_stems
from rolelane.ai.drafting.work_areas import (
    find_families,
    find_work_areas,
    is_general_area,
    join_areas,
)
from rolelane.ai.vocabulary import find_roles, find_skills
from rolelane.ai.vocabulary.roles import list_narrower_roles, load_roles

NAMED_VACANCY_PATTERN = re.compile(r"\b(?:the|our|this) ((?:\S+ ){1,6}?)(?:role|position)\b")
REQUIREMENT_PATTERN = re.compile(r"\b(experience|knowledge|proficien\w+|responsible)\b", re.I)
MAX_DESCRIPTION_LENGTH = 12_000
TITLE_MENTION_WEIGHT = 3
FOCUS_AREA_COUNT = 2
MIN_FOCUS_DUTY_COUNT = 2


@dataclass(frozen=True)
class Posting:
    job: JobContext

    @cached_property
    def text(self) -> str:
        return f"{self.job.title}\n{self.job.description[:MAX_DESCRIPTION_LENGTH]}"

    @cached_property
    def skills(self) -> list[str]:
        return find_skills(self.text)

    @cached_property
    def content_stems(self) -> set[str]:
        return find_content_stems(self.text)

    @cached_property
    def families(self) -> frozenset[str]:
        return find_families(self.job.title)

    @cached_property
    def sentences(self) -> list[PostingSentence]:
        """A feed can truncate a description, so a last sentence with no full stop is left out."""
        description = self.job.description[:MAX_DESCRIPTION_LENGTH]
        sentences = [item for item in read_sentences(description) if "..." not in item.text]
        return sentences if description.rstrip().endswith((".", "!")) else sentences[:-1]

    @cached_property
    def duties(self) -> list[Duty]:
        return [duty for sentence in self.sentences for duty in parse_duties(sentence)]

    @cached_property
    def employer_facts(self) -> list[EmployerFact]:
        return list_employer_facts([item.text for item in self.sentences], self.job.company)

    @cached_property
    def focus(self) -> Duty | None:
        """The two areas that most of the job's duties are about, as one duty."""
        sentences_by_area = defaultdict(list)
        for sentence in self._duty_sentences:
            for area in find_work_areas(sentence.text, self.families)[:1]:
                sentences_by_area[area].append(sentence)
        ranked_areas = sorted(sentences_by_area, key=lambda area: -len(sentences_by_area[area]))
        areas = list(filterfalse(is_general_area, ranked_areas))[:FOCUS_AREA_COUNT]
        if len(areas) < FOCUS_AREA_COUNT or len(sentences_by_area[areas[1]]) < MIN_FOCUS_DUTY_COUNT:
            return None
        return Duty(
            f"focus on {join_areas(areas)}", sentences_by_area[areas[0]][0], is_explicit=True
        )

    def count_work_areas(self, families: frozenset[str]) -> Counter[str]:
        """Count the duties and requirements that mention each area."""
        counts = Counter(find_work_areas(self.job.title, families) * TITLE_MENTION_WEIGHT)
        for sentence in self.sentences:
            is_requirement = sentence.section is Section.REQUIREMENTS or (
                REQUIREMENT_PATTERN.search(sentence.text)
                and sentence.section is not Section.BENEFITS
            )
            if is_requirement or sentence in self._duty_sentences:
                counts.update(find_work_areas(sentence.text, families))
        return counts

    @cached_property
    def _duty_sentences(self) -> list[PostingSentence]:
        quoted = {duty.sentence for duty in self.duties}
        return [item for item in self.sentences if item.section is Section.DUTIES or item in quoted]

    def mentions_skill(self, name: str) -> bool:
        """`name` is a skill of the vocabulary, or any other skill that an applicant lists."""
        if find_skills(name):
            return name in self.skills
        return bool(re.search(rf"(?<!\w){re.escape(name)}(?!\w)", self.text, re.IGNORECASE))

    def is_other_job(self, question_text: str) -> bool:
        """Return whether `question_text` asks about a vacancy in another field."""
        titles = NAMED_VACANCY_PATTERN.findall(question_text)
        return any(self.is_career_change([WorkEntry(title)]) for title in titles)

    def is_same_occupation(self, role: WorkEntry) -> bool:
        return is_same_occupation(role.title, self.job.title)

    def is_career_change(self, roles: Sequence[WorkEntry]) -> bool:
        """Return whether the job is in another field than all `roles`, or False if unknown."""
        held_families = {family for role in roles for family in find_families(role.title)}
        if not (held_families and self.families) or any(map(self.is_same_occupation, roles)):
            return False
        return held_families.isdisjoint(self.families)


def is_same_occupation(title: str, other_title: str) -> bool:
    pairs = product(find_roles(title), find_roles(other_title))
    return any(_is_close_role(name, other) or _is_close_role(other, name) for name, other in pairs)


def _is_close_role(name: str, other_name: str) -> bool:
    role, other_role = load_roles()[name], load_roles()[other_name]
    # Two kinds of engineer in one field are close; a nurse and a surgeon are not.
    is_sibling = role.family == other_role.family and name.split()[-1] == other_name.split()[-1]
    return is_sibling or other_name in (*list_narrower_roles(name), *role.related)
