"""Parses the keywords of a search into a role, required terms and excluded terms."""

import re
from dataclasses import dataclass, replace
from functools import lru_cache
from itertools import takewhile

from rolelane.ai.levels import Level
from rolelane.ai.text import PhraseMatch, tokenize_text
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.industries import find_named_industry
from rolelane.ai.vocabulary.roles import (
    find_named_roles,
    load_head_nouns,
    load_roles,
    load_title_matcher,
    normalize_title_word,
)
from rolelane.ai.vocabulary.sectors import load_sector_matcher
from rolelane.ai.vocabulary.skills import load_skill_matcher
from rolelane.ai.vocabulary.specialties import find_specialties
from rolelane.ai.vocabulary.work_terms import load_work_term_matcher

EXCLUSION_PATTERN = re.compile(r'(?<!\S)-(?:"([^"]*)"|(\w\S*))')
STOP_WORDS = frozenset(
    {"a", "an", "and", "as", "at", "for", "in", "of", "on", "or", "the", "to", "with"}
    | {"job", "jobs"}
)
MAX_WORD_COUNT = 20


@dataclass(frozen=True)
class Term:
    """One word, or the words of one skill, work term, industry or employer."""

    words: tuple[str, ...]
    skill: str | None = None
    work_term: str | None = None
    industry: str | None = None
    is_employer: bool = False
    # The branches of the searched role that these words help to name.
    branches: tuple[str, ...] = ()

    @property
    def is_head_noun(self) -> bool:
        return not self._has_meaning and normalize_title_word(self.words[0]) in load_head_nouns()

    @property
    def is_free_text(self) -> bool:
        """True for a word that is searched for in descriptions too."""
        return not (self._has_meaning or self.is_head_noun or self.words[0] in tuple(Level))

    @property
    def specialties(self) -> frozenset[str]:
        return find_specialties(" ".join(self.words), filter(None, [self.skill]))

    @property
    def _has_meaning(self) -> bool:
        return bool(self.skill or self.work_term or self.industry or self.is_employer)


@dataclass(frozen=True)
class Keywords:
    """A job matches if it has one of `roles`, or `role_words` in its title, and all `terms`."""

    roles: tuple[str, ...] = ()
    role_words: tuple[str, ...] = ()
    terms: tuple[Term, ...] = ()
    exclusions: tuple["Keywords", ...] = ()
    # "ICU nurse" has a branch, and "nurse with ICU" has none.
    branches: frozenset[str] = frozenset()

    @property
    def names_work(self) -> bool:
        """False for keywords such as "part time", which jobs of every occupation have."""
        return bool(self.roles) or not all(term.work_term for term in self.terms)


@lru_cache(maxsize=1000)
def parse_keywords(text: str) -> Keywords:
    """A minus sign before a word or a quoted phrase excludes it. "at" precedes an employer."""
    excluded_phrases = ["".join(groups) for groups in EXCLUSION_PATTERN.findall(text)]
    exclusions = tuple(map(parse_keywords, excluded_phrases[:MAX_WORD_COUNT]))
    words = tokenize_text(EXCLUSION_PATTERN.sub(" ", text))[:MAX_WORD_COUNT]
    employer_words = words[words.index("at") + 1 :] if "at" in words else []
    employers = [Term(tuple(employer_words), is_employer=True)] if employer_words else []
    words = words[: len(words) - len(employer_words)]
    roles, start, end = _find_role_span(words)
    role_words = words[start:end]
    is_title = bool(find_named_roles(" ".join(role_words)))
    role_name = roles[0] if is_title else " ".join(role_words)
    title_words = list(takewhile(lambda word: word != "with", words))
    branches = find_branches(" ".join(title_words), roles) - find_branches(role_name, roles)
    specialties = _find_specialties(role_words, role_name) if is_title else []
    if specialties:
        # "Python developer" also finds a "Software Engineer" who uses Python.
        roles = (load_roles()[role_name].parent or role_name,)

    def add_branches(term: Term) -> Term:
        other_text = " ".join(word for word in title_words if word not in term.words)
        return replace(term, branches=tuple(sorted(branches - find_branches(other_text, roles))))

    terms = [*_split_terms(words[:start]), *specialties, *_split_terms(words[end:])]
    all_terms = (*map(add_branches, terms), *employers)
    return Keywords(roles, tuple(role_words), all_terms, exclusions, frozenset(branches))


def _find_role_span(words: list[str]) -> tuple[tuple[str, ...], int, int]:
    """Return the roles that `words[start:end]` name, then `start` and `end`."""
    title_words = [normalize_title_word(word) for word in words]
    named_roles = find_named_roles(" ".join(words))
    parents = [load_roles()[role].parent for role in named_roles]
    for title in load_title_matcher().find_matches(title_words):
        if title.value in (*named_roles, *parents):
            return (title.value,), title.start, title.end
    sectors = load_sector_matcher().find_matches(title_words)
    if not sectors or not load_head_nouns().isdisjoint(title_words):
        return (), 0, 0

    def is_industry(match: PhraseMatch[tuple[str, ...]]) -> bool:
        return find_named_industry(" ".join(words[match.start : match.end])) is not None

    # "Healthcare marketing" is marketing.
    sector = min(sectors, key=is_industry)
    return sector.value, sector.start, sector.end


def _find_specialties(role_words: list[str], role: str) -> list[Term]:
    """Return the terms by which the title `role_words` is narrower than `role`."""
    # The "Spanish" of a teacher is a subject, not a second language.
    terms = [Term(term.words, skill=term.skill) for term in _split_terms(role_words)]
    return [
        term
        for term in terms
        if term.specialties and (term.skill or len(term.words) == 1)
        if term.words[0] not in tokenize_text(role)
    ]


def _split_terms(words: list[str]) -> list[Term]:
    terms = []
    while words:
        prefixes = (words[:length] for length in range(len(words), 0, -1))
        term = next(filter(None, map(_find_known_term, prefixes)), Term((words[0],)))
        terms.append(term)
        words = words[len(term.words) :]
    return [term for term in terms if not STOP_WORDS.issuperset(term.words)]


def _find_known_term(words: list[str]) -> Term | None:
    term = Term(
        tuple(words),
        skill=load_skill_matcher().get_value(words),
        work_term=load_work_term_matcher("words").get_value(words),
        industry=find_named_industry(" ".join(words)),
    )
    return term if term != Term(term.words) else None
