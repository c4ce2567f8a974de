"""What a draft may say about a job, read from its posting."""

import re
from collections.abc import Sequence
from dataclasses import dataclass
from functools import cached_property
from itertools import product

from rolelane.ai.applicant import JobContext, WorkEntry
from rolelane.ai.drafting.career import list_sentences
from rolelane.ai.drafting.requirements import Requirement, parse_requirements
from rolelane.ai.drafting.terms import find_content_stems
from rolelane.ai.vocabulary import find_roles, find_skills
from rolelane.ai.vocabulary.roles import list_narrower_roles, load_roles

MISSION_PATTERN = re.compile(r"\b(?:on a mission|[Oo]ur mission is) to ([^.!:;—–(]+)[.!]?$")
# A quotation with one of these would need rewording, or would read as a claim of the applicant's.
UNQUOTABLE_PATTERN = re.compile(
    r"\b(we|us|our|you|this|etc|mission|and (every|the|it|that|they))\b"
    r"|[^\w ,/'’-]|\d| - ",
    re.IGNORECASE,
)
NAMED_VACANCY_PATTERN = re.compile(r"\b(?:the|our|this) ((?:\S+ ){1,6}?)(?:role|position)\b")
# A feed that strips HTML can join list items: "Count stock.Train staff".
LOST_LINE_BREAK_PATTERN = re.compile(r"(?<=[a-z]{2}\.)(?=[A-Z][a-z])| ?• ")
QUOTATION_WORD_COUNTS = range(4, 19)
MAX_DESCRIPTION_LENGTH = 12_000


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
    def sentences(self) -> list[str]:
        """A feed can truncate a description, so a last sentence with no full stop is left out."""
        description = self.job.description[:MAX_DESCRIPTION_LENGTH]
        sentences = list_sentences(LOST_LINE_BREAK_PATTERN.sub("\n", description))
        return sentences if description.rstrip().endswith((".", "!")) else sentences[:-1]

    @cached_property
    def requirements(self) -> list[Requirement]:
        return [item for sentence in self.sentences for item in parse_requirements(sentence)]

    @cached_property
    def mission(self) -> str | None:
        """The words after "Our mission is to"."""
        for match in filter(None, map(MISSION_PATTERN.search, self.sentences)):
            if _is_quotable(match[1]):
                return match[1]
        return None

    def mentions_skill(self, name: str) -> bool:
        """`name` is a skill of the vocabulary, or any other skill that an applicant lists."""
        if find_skills(name):
            return name in self.skills
        return bool(re.search(rf"(?<!\w){re.escape(name)}(?!\w)", self.text, re.IGNORECASE))

    def is_other_job(self, question_text: str) -> bool:
        """Return whether `question_text` asks about a vacancy in another occupation."""
        titles = filter(find_roles, NAMED_VACANCY_PATTERN.findall(question_text))
        is_other = any(not self.is_same_occupation(WorkEntry(title)) for title in titles)
        return is_other and bool(find_roles(self.job.title))

    def is_same_occupation(self, role: WorkEntry) -> bool:
        pairs = product(find_roles(role.title), find_roles(self.job.title))
        return any(
            _is_close_role(held, offered) or _is_close_role(offered, held)
            for held, offered in pairs
        )

    def is_career_change(self, roles: Sequence[WorkEntry]) -> bool:
        """Return whether the job is in another field than all `roles`, or False if unknown."""
        held_families = {family for role in roles for family in _find_families(role.title)}
        job_families = _find_families(self.job.title)
        if not (held_families and job_families) or any(map(self.is_same_occupation, roles)):
            return False
        return held_families.isdisjoint(job_families)


def _find_families(title: str) -> set[str]:
    return {load_roles()[name].family for name in find_roles(title)}


def _is_quotable(text: str) -> bool:
    return len(text.split()) in QUOTATION_WORD_COUNTS and not UNQUOTABLE_PATTERN.search(text)


def _is_close_role(name: str, other_name: str) -> bool:
    role, other_role = load_roles()[name], load_roles()[other_name]
    # Two kinds of engineer in one field are close; a nurse and a surgeon are not.
    is_sibling = role.family == other_role.family and name.split()[-1] == other_name.split()[-1]
    return is_sibling or other_name in (*list_narrower_roles(name), *role.related)
