"""What a draft may say about a job, read from its posting."""

import re
from dataclasses import dataclass
from functools import cached_property
from itertools import product

from rolelane.ai.applicant import JobContext, WorkEntry
from rolelane.ai.drafting.career import list_sentences
from rolelane.ai.drafting.terms import list_stems
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import tokenize_text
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
    def mission(self) -> str | None:
        """The words after "Our mission is to"."""
        for match in filter(None, map(MISSION_PATTERN.search, list_sentences(self.text))):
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


def find_content_stems(text: str) -> set[str]:
    ignored_words = get_words(
        "function_words", "prepositions", "determiners", "experience_words", "generic_words"
    )
    tokens = {token for token in tokenize_text(text) if token.isalpha()} - ignored_words
    return set(list_stems(" ".join(tokens)))


def _is_quotable(text: str) -> bool:
    return len(text.split()) in QUOTATION_WORD_COUNTS and not UNQUOTABLE_PATTERN.search(text)


def _is_close_role(name: str, other_name: str) -> bool:
    role, other_role = load_roles()[name], load_roles()[other_name]
    # Two kinds of engineer in one field are close; a nurse and a surgeon are not.
    is_sibling = role.family == other_role.family and name.split()[-1] == other_name.split()[-1]
    return is_sibling or other_name in (*list_narrower_roles(name), *role.related)
