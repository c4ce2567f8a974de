"""Clauses for resume lines that open with a verb, or with words such as "Responsible for"."""

import re
from dataclasses import dataclass, replace

from rolelane.ai.drafting.grammar.articles import restore_articles
from rolelane.ai.drafting.grammar.coordination import (
    conjugate_verbs,
    join_clauses,
    lower_opening_verbs,
)
from rolelane.ai.drafting.grammar.nouns import is_activity_noun
from rolelane.ai.drafting.grammar.results import punctuate_result
from rolelane.ai.drafting.grammar.verbs import Verb, VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

AUXILIARY_PATTERN = re.compile(r"(was|am|have) ", re.IGNORECASE)
COMPLEMENT_PATTERN = re.compile(
    r"((solely |fully )?(responsible|accountable) for"
    r"|in charge of|on.call for|part of|instrumental in) ",
    re.IGNORECASE,
)
RESPONSIBILITY_PATTERN = re.compile(r"((full|sole|overall) (\S+ )?)?responsibility for ")
# Such a line describes the employer or a product, not the applicant.
DESCRIPTION_PATTERN = re.compile(
    r"\w+ (by|of) |(founded|established|located) in |(designed|built|created|developed|used) to ",
    re.IGNORECASE,
)


@dataclass(frozen=True)
class Clause:
    """`verb` is the base form of the main verb, or "" when the line describes no action."""

    subject: str
    predicate: str
    verb: str = ""
    is_past: bool = True

    @property
    def text(self) -> str:
        return f"{self.subject} {self.predicate}"

    @property
    def additive_text(self) -> str:
        if auxiliary := AUXILIARY_PATTERN.match(self.predicate):
            return f"{self.subject} {auxiliary[1]} also {self.predicate[auxiliary.end() :]}"
        return f"{self.subject} also {self.predicate}"


def convert_state(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Responsible for…", "Promoted to…" and "Was the only nurse…"."""
    first_word = words[0].lower()
    text = restore_articles([first_word, *words[1:]])
    if AUXILIARY_PATTERN.match(text):
        return Clause("I", text, is_past=first_word == "was")
    if COMPLEMENT_PATTERN.match(text):
        return Clause("I", f"{'am' if is_current else 'was'} {text}", is_past=not is_current)
    if RESPONSIBILITY_PATTERN.match(text):
        return Clause("I", f"{'have' if is_current else 'had'} {text}", "own", not is_current)
    is_passive = first_word in get_words("passive_participles") or (
        first_word in get_words("sometimes_passive_participles")
        and words[1] in get_words("passive_prepositions")
    )
    return Clause("I", f"was {text}") if is_passive else None


def convert_action(words: list[str], is_current: bool) -> Clause | None:
    """Convert a line that opens with a verb in the past or present tense."""
    adverb = ""
    if words[0].endswith("ly") and not find_verb(words[0]) and len(words) > 2:
        adverb, words = f"{words[0].lower()} ", words[1:]
    verb = find_opening_verb(words)
    # "Monthly reports" is no adverb and verb.
    if verb is None or (adverb and verb.is_ambiguous and verb.form is not VerbForm.PAST):
        return None
    words = lower_opening_verbs(words)
    if verb.form is VerbForm.PAST:
        predicate = _complete_predicate(words, verb.form)
        return Clause("I", adverb + predicate, verb.base)
    if clause := conjugate_line(words, verb, is_current):
        return replace(clause, predicate=adverb + clause.predicate)
    if verb.form is VerbForm.THIRD_PERSON:
        return None
    # Neither wording changes a verb, so both are right however the rest of the line is read.
    predicate = adverb + restore_articles(words)
    if is_current:
        return Clause("I", predicate, verb.base, is_past=False)
    return Clause("it", f"was my job to {predicate}")


def conjugate_line(words: list[str], verb: Verb, is_current: bool) -> Clause | None:
    conjugated_words = conjugate_verbs(words, verb.form, to_past=not is_current)
    if conjugated_words is None:
        return None
    predicate = _complete_predicate(
        conjugated_words, VerbForm.BASE if is_current else VerbForm.PAST
    )
    return Clause("I", predicate, verb.base, not is_current)


def opens_object(word: str) -> bool:
    return word in get_words("determiners", "quantity_words") or not word[0].isalpha()


def find_opening_verb(words: list[str]) -> Verb | None:
    first_word, second_word = words[0].lower().rstrip(","), words[1]
    has_object = opens_object(second_word)
    is_adjective = first_word in get_words("adjective_participles") and not has_object
    if is_adjective or DESCRIPTION_PATTERN.match(" ".join(words)):
        return None
    verb = find_verb(first_word)
    if verb is None:
        is_transitive = not second_word.istitle() and second_word not in get_words("prepositions")
        is_past = first_word.isalpha() and first_word.endswith("ed") and is_transitive
        return Verb(first_word, first_word, VerbForm.PAST, is_ambiguous=False) if is_past else None
    if verb.form is VerbForm.GERUND:
        return None
    is_certain = verb.form is VerbForm.PAST or not verb.is_ambiguous or has_object
    return verb if is_certain or _reads_as_verb(words, verb) else None


def _complete_predicate(words: list[str], form: VerbForm) -> str:
    """Supply the conjunction, punctuation and articles that a resume leaves out."""
    return restore_articles(punctuate_result(" ".join(join_clauses(words, form))).split())


def _reads_as_verb(words: list[str], verb: Verb) -> bool:
    """Tell "Design and build tools" and "Train new hires" from "Design system" and "Lead nurse"."""
    if words[0].endswith(",") or words[1] == "and":
        return len(words) > 3 and any(has_form(word, verb.form) for word in words[1:4])
    if words[1] in get_words("verb_followers"):
        return True
    boundary_words = get_words("prepositions", "conjunctions")
    ends = (
        index
        for index, word in enumerate(words)
        if word in boundary_words
        or (index and words[index - 1].endswith(",") and has_form(word, verb.form))
    )
    end = next(ends, len(words))
    head = words[end - 1].lower().rstrip(",")
    if words[end:][:1] == ["of"] and head in get_words("collective_nouns"):
        return True
    is_plural = (head.endswith("s") and not is_activity_noun(head)) or head == "staff"
    return is_plural and end > 1 and len(words) > 2 and not is_activity_noun(words[1])
