"""The sentences of a resume that a draft can use as examples."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from functools import cached_property
from itertools import pairwise

from rolelane.ai.applicant import WorkEntry
from rolelane.ai.drafting.grammar.clauses import Clause
from rolelane.ai.drafting.grammar.lines import (
    convert_line,
    describes_previous_object,
    remove_bullet,
)
from rolelane.ai.drafting.grammar.nouns import lower_opening_word
from rolelane.ai.drafting.grammar.sentences import split_sentences
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.subjects import parse_phrase
from rolelane.ai.drafting.terms import (
    build_text_keys,
    build_title_keys,
    find_content_stems,
    list_stems,
)
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary import find_skills

QUANTITY_PATTERN = re.compile(r"(?<![\w.-])(?!(19|20)\d\d\b)\d")
MEASURE_PATTERN = re.compile(r"\d ?(%|percent|x\b)|[$€£]\d|from \S*\d.* to \S*\d")
# These open like a project, and describe routine work.
SERVICE_PATTERN = re.compile(
    r"delivered (to|(\D+ )?(customer service|care|lessons|support|training))\b"
    r"|(built|developed|established) (\D+ )?(relationships|rapport|trust)\b"
    r"|(authored|wrote) (.{,25} )?(docs|documentation|RFCs|tests|test cases)\b"
)
# "Wrote clean and efficient code" is true of any developer.
GENERIC_WORK_PATTERN = re.compile(
    r"(have )?\w+((,|,? and) \w+)* ((clean|efficient|high.quality|robust|\w+able),? (and )?)+"
    r"(code|software|solutions)\b"
)
ACTION_END_PATTERN = re.compile(r", \w+ing (?!and |or )| (?:about|that|which) ")
DELIVERY_PATTERN = re.compile(r"\b(ahead of schedule|under budget)\b")
PAST_TIME_PATTERN = re.compile(r"\b((19|20)\d\d|last|during|until|when)\b")


@dataclass(frozen=True)
class Achievement:
    """One sentence of the resume. `role` is None for a project."""

    line: str
    clause: Clause
    role: WorkEntry | None

    @property
    def text(self) -> str:
        """What a draft says of `line`, which can lack its label or a fragment at its end."""
        return self.clause.predicate

    @property
    def action_text(self) -> str:
        """`text` without its result or topic."""
        return ACTION_END_PATTERN.split(self.text)[0]

    @cached_property
    def keys(self) -> frozenset[str]:
        return build_text_keys(self.text)

    @cached_property
    def keys_with_title(self) -> frozenset[str]:
        return self.keys | build_title_keys(self.role.title) if self.role else self.keys

    @cached_property
    def content_stems(self) -> set[str]:
        return find_content_stems(self.text)

    @cached_property
    def skills(self) -> list[str]:
        return find_skills(self.text)

    @cached_property
    def has_quantity(self) -> bool:
        has_number_word = not get_words("quantity_words").isdisjoint(tokenize_text(self.text))
        return has_number_word or bool(QUANTITY_PATTERN.search(self.text))

    @cached_property
    def has_measured_result(self) -> bool:
        verbs = filter(None, map(find_verb, self.text.split()))
        has_result_verb = any(verb.base in get_words("result_verbs") for verb in verbs)
        if self.has_verb_in("minor_verbs") and not has_result_verb:
            return False
        is_measured = self.clause.is_past and bool(MEASURE_PATTERN.search(self.text))
        return is_measured or (has_result_verb and self.has_quantity)

    @cached_property
    def is_vague(self) -> bool:
        if GENERIC_WORK_PATTERN.match(self.text):
            return not self.has_measured_result
        is_specific = self.has_quantity or self.skills
        return not (is_specific or get_words("vague_words").isdisjoint(tokenize_text(self.text)))

    @property
    def is_minor(self) -> bool:
        """Whether the line is about assisting or about routine, with no result."""
        is_service = not get_words("served_people").isdisjoint(self.text.split()[:3])
        return self.has_verb_in("minor_verbs", "routine_verbs") and not (
            is_service or self.has_measured_result
        )

    @property
    def is_project(self) -> bool:
        is_change = self.clause.is_past and self.has_verb_in("creation_verbs", "change_verbs")
        is_change = is_change or bool(self.clause.is_past and DELIVERY_PATTERN.search(self.text))
        return is_change and not SERVICE_PATTERN.match(self.text.removeprefix("have "))

    @property
    def is_accomplishment(self) -> bool:
        return self.has_measured_result or self.is_project or self.has_verb_in("distinction_verbs")

    def shows_skill(self, name: str) -> bool:
        is_named = name.islower() and self.content_stems.issuperset(list_stems(name))
        return is_named or name in self.skills or parse_phrase(name).is_covered_by(self.keys)

    def has_verb_in(self, *list_names: str) -> bool:
        return self.clause.verb.replace("-", "") in get_words(*list_names)


def list_sentences(text: str) -> list[str]:
    lines = map(remove_bullet, text.splitlines())
    return [sentence for line in lines for sentence in split_sentences(line)]


def read_role(role: WorkEntry) -> Iterator[Achievement]:
    for line in role.summary.splitlines():
        for previous_sentence, sentence in pairwise(["", *list_sentences(line)]):
            if describes_previous_object(sentence, previous_sentence):
                continue
            if clause := convert_line(sentence, is_current=role.current):
                yield _mark_ongoing_duty(Achievement(sentence, clause, role))


def _mark_ongoing_duty(achievement: Achievement) -> Achievement:
    """Write "I have handled claims" for a duty of the current role that is listed as past."""
    clause, role = achievement.clause, achievement.role
    if not (role and role.current and clause.verb) or achievement.is_accomplishment:
        return achievement
    words = clause.predicate.split()
    # Only the past tense of a regular verb is certain to be its participle too.
    is_regular = all(
        word.rstrip(",").endswith("ed") for word in words if has_form(word, VerbForm.PAST)
    )
    if (
        not has_form(words[0], VerbForm.PAST)
        or not is_regular
        or clause.verb == "lead"
        or words[1] in {"a", "an", "the"}
        or PAST_TIME_PATTERN.search(achievement.line)
    ):
        return achievement
    return replace(achievement, clause=replace(clause, predicate=f"have {clause.predicate}"))


def read_project_line(line: str) -> Achievement | None:
    """Read "Built a tool that…" and "Tool that…". Present tense describes the project itself."""
    text = line
    if not has_form(line.split()[0], VerbForm.PAST):
        description = line.partition(";")[0]
        if " that " not in description and " for " not in description:
            return None
        text = f"Developed {lower_opening_word(description)}"
    clause = convert_line(text, is_current=False)
    if clause is None or (text != line and clause.predicate.split()[1] not in {"a", "an"}):
        return None
    return Achievement(line, clause, None)
