"""What a question is about, and whether the keys of a text cover all of it.

A word of the question that is in no list must occur in the text, so it can only prevent a draft.
"""

import re
from collections.abc import Set as AbstractSet
from dataclasses import dataclass
from functools import lru_cache

from rolelane.ai.drafting.grammar.nouns import is_activity_noun, is_person_noun
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb
from rolelane.ai.drafting.terms import Term, parse_terms
from rolelane.ai.text import tokenize_text

REQUIREMENT_SEPARATOR_PATTERN = re.compile(r"\b(?:in|with|for|using|at|through|as an?)\b|[()]")
ALTERNATIVE_SEPARATOR_PATTERN = re.compile(r"\bor\b|,")
EXAMPLES_PATTERN = re.compile(r"\(?\b(such as|like|e\.g\.?|for example)(?!\w)|\((?=[^()]*,)")
ELABORATION_PATTERN = re.compile(r"\b(includ(e|ing)|by providing|if (yes|so))\b.*")
PHRASE_CACHE_SIZE = 10_000

Alternative = tuple[Term, ...]


@dataclass(frozen=True)
class Subject:
    """The subject "managing teams in sales or marketing" has two requirements.

    The second has two alternatives.
    """

    requirements: tuple[tuple[Alternative, ...], ...] = ()

    def is_covered_by(self, keys: AbstractSet[str]) -> bool:
        return all(
            any(all(term & keys for term in alternative) for alternative in alternatives)
            for alternatives in self.requirements
        )


def parse_subject(sentence: str, ignored_words: frozenset[str]) -> Subject:
    text = EXAMPLES_PATTERN.sub(" or ", ELABORATION_PATTERN.sub("", sentence.lower()))
    requirements = []
    for segment in REQUIREMENT_SEPARATOR_PATTERN.split(text):
        parts = _split_alternatives(segment, ignored_words)
        alternatives = (tuple(parse_terms(tokens, ignored_words)) for tokens in parts)
        requirements.append(tuple(filter(None, alternatives)))
    return Subject(tuple(filter(None, requirements)))


@lru_cache(maxsize=PHRASE_CACHE_SIZE)
def parse_phrase(phrase: str) -> Subject:
    """Return the subject that requires every word of `phrase`."""
    terms = tuple(parse_terms(tokenize_text(phrase), ignored_words=frozenset()))
    return Subject(((terms,) if terms else (),))


def _split_alternatives(segment: str, ignored_words: frozenset[str]) -> list[list[str]]:
    """Repeat the word that is shared in "teaching Go or C" and "sales or store management"."""
    # Without "or", a comma separates items that are all required.
    if "or" not in tokenize_text(segment):
        return [tokenize_text(segment)]
    all_parts = map(tokenize_text, ALTERNATIVE_SEPARATOR_PATTERN.split(segment))
    parts = [part for part in all_parts if not ignored_words.issuperset(part)]
    if not parts:
        return []
    words = [[token for token in part if token not in ignored_words] for part in parts]
    verb, noun = words[0][0], words[-1][-1]
    shares_verb = len(words[0]) > 1 and _is_certain_verb(verb)
    shares_noun = len(words[-1]) > 1 and (is_activity_noun(noun) or is_person_noun(noun))
    prefix, suffix = [verb] if shares_verb else [], [noun] if shares_noun else []
    return [
        [*prefix, *part_words, *suffix] if len(part_words) == 1 else part
        for part, part_words in zip(parts, words, strict=True)
    ]


def _is_certain_verb(word: str) -> bool:
    verb = find_verb(word)
    return bool(verb and (verb.form in (VerbForm.PAST, VerbForm.GERUND) or not verb.is_ambiguous))
