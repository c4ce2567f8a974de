"""Everything that a draft may say about an applicant."""

import re
from dataclasses import dataclass
from datetime import date
from functools import cache, cached_property
from itertools import islice

from babel import Locale

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.ai.drafting.achievements import (
    Achievement,
    list_sentences,
    read_project_line,
    read_role,
)
from rolelane.ai.drafting.facts.usage import remove_training
from rolelane.ai.drafting.grammar.nouns import is_activity_noun
from rolelane.ai.drafting.grammar.sentences import is_english, lower_common_words
from rolelane.ai.drafting.resume_sections import read_section
from rolelane.ai.drafting.terms import (
    build_text_keys,
    is_single_word_key,
)
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.work_areas import find_families
from rolelane.ai.resume_parser.headings import SectionKind
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary import find_skills
from rolelane.ai.vocabulary.skills import load_skill_matcher

INTERNSHIP_PATTERN = re.compile(
    r"\b(intern(ship)?|co-op|student|trainee|volunteer)\b", re.IGNORECASE
)
MAX_ACHIEVEMENT_COUNT = 80
MAX_MAIN_ROLE_AGE_YEARS = 10
MAX_SKILL_WORDS = 4
MAX_TERSE_WORD_COUNT = 3
MIN_MAIN_LINE_COUNT = 4


@dataclass(frozen=True)
class Career:
    applicant: Applicant
    today: date

    @cached_property
    def roles(self) -> list[WorkEntry]:
        """The latest role is first."""
        roles = [role for role in self.applicant.work_items if role.title or role.company]
        return sorted(
            roles, key=lambda role: (role.current, role.end or role.start or ""), reverse=True
        )

    @cached_property
    def achievements(self) -> list[Achievement]:
        achievements = (item for role in self.roles for item in read_role(role))
        return list(islice(achievements, MAX_ACHIEVEMENT_COUNT))

    @cached_property
    def main_achievements(self) -> list[Achievement]:
        """The lines that a claim of experience may rest on. Projects add to a short resume."""
        work = [item for item in self.achievements if remove_training(item.line)]
        oldest_end = str(self.today.year - MAX_MAIN_ROLE_AGE_YEARS)
        main_roles = [
            role
            for index, role in enumerate(self.roles)
            if index == 0 or not (is_internship(role) or (role.end or oldest_end) < oldest_end)
        ]
        work = [item for item in work if item.role in main_roles] or work
        detailed = [item for item in work if len(item.line.split()) > MAX_TERSE_WORD_COUNT]
        if sum(map(self.is_in_field, detailed)) >= MIN_MAIN_LINE_COUNT:
            return detailed
        return [*work, *self.projects]

    @cached_property
    def families(self) -> frozenset[str]:
        """The fields of the latest role whose title is in the vocabulary."""
        families = (find_families(role.title) for role in self.roles)
        return next(filter(None, families), frozenset())

    @cached_property
    def projects(self) -> list[Achievement]:
        lines = read_section(self.applicant.resume_text, SectionKind.PROJECTS)
        sentences = list_sentences("\n".join(lines[:MAX_ACHIEVEMENT_COUNT]))
        return list(filter(None, map(read_project_line, sentences)))

    @cached_property
    def summary_sentences(self) -> list[str]:
        return list_sentences(
            "\n".join(read_section(self.applicant.resume_text, SectionKind.SUMMARY))
        )

    @cached_property
    def listed_skill_names(self) -> dict[str, str]:
        """The wording of each skill of the profile, by its name in the vocabulary."""
        names: dict[str, str] = {}
        work_text = " ".join(role.summary for role in self.roles)
        for listed_skill in filter(_is_usable_skill, self.applicant.skills):
            # One item can list several skills, as "HTML/CSS" does.
            found_names = find_skills(listed_skill) or [listed_skill]
            for name in found_names:
                names.setdefault(
                    name, name if found_names[1:] else _format_skill(listed_skill, name, work_text)
                )
        return names

    @cached_property
    def skill_names(self) -> dict[str, str]:
        """`listed_skill_names`, followed by the skills in achievements and job titles."""
        names = [name for item in self.achievements for name in item.skills]
        names += [name for role in self.roles for name in find_skills(role.title)]
        unlisted_names = [name for name in names if name not in self.listed_skill_names]
        return self.listed_skill_names | {
            name: name for name in filter(_is_usable_skill, unlisted_names)
        }

    @cached_property
    def established_skill_names(self) -> list[str]:
        """The skills that are worth naming in a draft."""
        return list(filter(self._is_established, self.skill_names))

    @cached_property
    def listed_skill_keys(self) -> frozenset[str]:
        """The keys of whole listed skills: "Product Marketing" does not list "product"."""
        return frozenset(
            key
            for skill in self.applicant.skills
            for key in build_text_keys(skill)
            if not is_single_word_key(key) or len(tokenize_text(skill)) == 1
        )

    @cached_property
    def is_in_english(self) -> bool:
        text = " ".join(f"{role.title} {role.summary}" for role in self.roles)
        return bool(self.achievements) or is_english(text)

    def is_in_field(self, achievement: Achievement) -> bool:
        """Return False for a line of a role in another field than the latest one."""
        families = find_families(achievement.role.title if achievement.role else "")
        return not families or not families.isdisjoint(self.families)

    def is_tool(self, skill_name: str) -> bool:
        wording = self.skill_names.get(skill_name, "")
        is_name = bool(wording) and not wording.split()[-1].islower()
        return is_name and get_words("non_tool_names").isdisjoint(tokenize_text(skill_name))

    def has_used_skill(self, name: str) -> bool:
        """Return False for a skill that only a course, an internship or an old role shows."""
        lines = [item for item in self.achievements if item.shows_skill(name)]
        if not lines:
            return name in self.listed_skill_names
        return any(item in self.main_achievements for item in lines)

    def _is_established(self, name: str) -> bool:
        is_basic = not get_words("basic_skills", "non_tool_names").isdisjoint(tokenize_text(name))
        is_named = name in self.listed_skill_names or self.is_tool(name)
        return is_named and not is_basic and self.has_used_skill(name)


def is_internship(role: WorkEntry) -> bool:
    return bool(INTERNSHIP_PATTERN.search(role.title))


def _is_usable_skill(skill: str) -> bool:
    tokens = tokenize_text(skill)
    if not 0 < len(tokens) <= MAX_SKILL_WORDS or (len(skill) == 1 and not find_skills(skill)):
        return False
    is_spoken_language = skill.split()[0] in load_language_names() and not find_skills(skill)
    return (
        not is_spoken_language and tokens[-1] not in get_words("soft_skills") and is_english(skill)
    )


@cache
def load_language_names() -> frozenset[str]:
    return frozenset(Locale("en").languages.values())


def _format_skill(listed_skill: str, vocabulary_name: str, work_text: str) -> str:
    """Lower the case of "Vendor Management", but not of "SAP Ariba"."""
    words = listed_skill.split()
    is_used_in_lower_case = words[-1].islower() or f" {listed_skill.lower()}" in work_text
    if load_skill_matcher().get_value(tokenize_text(listed_skill)):
        is_common_phrase = vocabulary_name[0].islower()
    else:
        has_name = vocabulary_name != listed_skill and not vocabulary_name[0].islower()
        is_common_phrase = not has_name and (
            is_used_in_lower_case or is_activity_noun(words[-1].lower())
        )
    if is_common_phrase or listed_skill.lower() in get_words("activity_modifiers"):
        return lower_common_words(listed_skill)
    return listed_skill
