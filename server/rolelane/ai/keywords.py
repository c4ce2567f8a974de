"""Parses the keywords of a search into a role, required terms and excluded terms."""

import re
from dataclasses import dataclass

from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.roles import (
    find_named_roles,
    load_head_nouns,
    load_roles,
    load_specialty_words,
    load_title_matcher,
    normalize_title_word,
)
from rolelane.ai.vocabulary.sectors import load_sector_matcher
from rolelane.ai.vocabulary.skills import find_skills, load_skill_matcher
from rolelane.ai.vocabulary.work_terms import load_work_term_matcher

EXCLUSION_PATTERN = re.compile(r'(?<!\S)-(?:"([^"]*)"|(\w\S*))')
STOP_WORDS = frozenset(
    {"a", "an", "and", "as", "at", "for", "in", "of", "on", "or", "the", "to", "with"}
    | {"job", "jobs"}
)
MAX_WORD_COUNT = 20


@dataclass(frozen=True)
class Term:
    """One word, the words of one skill or work term, or the name of an employer."""

    words: tuple[str, ...]
    skill: str | None = None
    work_term: str | None = None
    is_employer: bool = False

    @property
    def is_head_noun(self) -> bool:
        is_plain_word = self.skill is None and not self.is_employer
        return is_plain_word and normalize_title_word(self.words[0]) in load_head_nouns()


@dataclass(frozen=True)
class Keywords:
    """A job matches if it has one of `roles`, or `role_words` in its title, and all `terms`."""

    roles: tuple[str, ...] = ()
    role_words: tuple[str, ...] = ()
    terms: tuple[Term, ...] = ()
    exclusions: tuple["Keywords", ...] = ()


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
    specialties = _find_specialties(role_words, roles[0]) if len(roles) == 1 else []
    if specialties:
        # "Python developer" also finds a "Software Engineer" who uses Python.
        roles = (load_roles()[roles[0]].parent or roles[0],)
    terms = (*_split_terms(words[:start]), *specialties, *_split_terms(words[end:]), *employers)
    return Keywords(roles, tuple(role_words), terms, exclusions)


def _find_role_span(words: list[str]) -> tuple[tuple[str, ...], int, int]:
    """Return the roles that `words[start:end]` name, then `start` and `end`."""
    title_words = [normalize_title_word(word) for word in words]
    named_roles = find_named_roles(" ".join(words))
    parents = [load_roles()[role].parent for role in named_roles]
    for title in load_title_matcher().find_matches(title_words):
        if title.value in (*named_roles, *parents):
            return (title.value,), title.start, title.end
    if load_head_nouns().isdisjoint(title_words):
        for sector in load_sector_matcher().find_matches(title_words):
            return sector.value, sector.start, sector.end
    return (), 0, 0


def _find_specialties(role_words: list[str], role: str) -> list[Term]:
    """Return the terms by which the title `role_words` is narrower than `role`."""
    if not find_named_roles(" ".join(role_words)):
        return []
    name_words, name_skills = set(tokenize_text(role)), find_skills(role)
    return [
        term
        for term in _split_terms(role_words)
        if len(term.words) == 1 and term.words[0] not in name_words
        if (term.skill and term.skill not in name_skills)
        or normalize_title_word(term.words[0]) in load_specialty_words()
    ]


def _split_terms(words: list[str]) -> list[Term]:
    skills = load_skill_matcher().find_matches(words)
    skill_indexes = {index for skill in skills for index in range(skill.start, skill.end)}
    work_terms = [
        match
        for match in load_work_term_matcher("words").find_matches(words)
        if match.start not in skill_indexes
    ]
    used_indexes = skill_indexes.union(*(range(match.start, match.end) for match in work_terms))
    other_words = [word for index, word in enumerate(words) if index not in used_indexes]
    return [
        *(Term(tuple(words[item.start : item.end]), skill=item.value) for item in skills),
        *(Term(tuple(words[item.start : item.end]), work_term=item.value) for item in work_terms),
        *(Term((word,)) for word in other_words if word not in STOP_WORDS),
    ]
