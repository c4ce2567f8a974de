"""Pairs what a posting asks for with the resume lines that show it."""

import re
from collections.abc import Sequence
from dataclasses import dataclass

from rolelane.ai.drafting.career import Achievement
from rolelane.ai.drafting.requirements import Requirement
from rolelane.ai.drafting.selection import DraftContext, score_achievement
from rolelane.ai.drafting.terms import (
    build_text_keys,
    find_content_stems,
    list_stems,
    list_topic_keys,
)
from rolelane.ai.drafting.word_lists import get_words

NAME_PATTERN = re.compile(r"\S*[A-Z]\S*")
# A shared skill or concept is enough for a match. Of ordinary words it takes two.
SHARED_TOPIC_SCORE = 2
MIN_SIMILARITY = 2
# Otherwise a long duty would match any line by chance.
MIN_SIMILARITY_PER_WORD = 0.45
# A longer requirement is about more than the one topic that it shares with a line.
MAX_SINGLE_TOPIC_WORD_COUNT = 4
DUTY_SCORE = 1.5
ACHIEVEMENT_WEIGHT = 0.7


@dataclass(frozen=True)
class RequirementMatch:
    requirement: Requirement
    achievement: Achievement
    score: float


def match_requirements(
    context: DraftContext, achievements: Sequence[Achievement]
) -> list[RequirementMatch]:
    """Return the best match first. No requirement or achievement occurs twice."""
    matches: list[RequirementMatch] = []
    for candidate in sorted(_list_candidates(context, achievements), key=lambda item: -item.score):
        if all(
            match.requirement != candidate.requirement
            and match.achievement != candidate.achievement
            for match in matches
        ):
            matches.append(candidate)
    return matches


def _list_citable_requirements(context: DraftContext) -> list[Requirement]:
    """To cite "experience with Go and Rust" would suggest that the applicant has both."""
    career = context.career
    known_stems = set(list_stems(" ".join(career.skill_names)))
    known_stems.update(*(achievement.content_stems for achievement in career.achievements))
    return [
        requirement
        for requirement in context.posting.requirements
        if _find_name_stems(requirement) <= known_stems
    ]


def _find_name_stems(requirement: Requirement) -> set[str]:
    return set(list_stems(" ".join(NAME_PATTERN.findall(requirement.text))))


def _list_candidates(
    context: DraftContext, achievements: Sequence[Achievement]
) -> list[RequirementMatch]:
    common_stems = set(list_stems(" ".join(get_words("workplace_words"))))
    scores = {item: ACHIEVEMENT_WEIGHT * score_achievement(context, item) for item in achievements}
    candidates = []
    for requirement in _list_citable_requirements(context):
        stems = find_content_stems(requirement.text)
        topic_keys = set(list_topic_keys(build_text_keys(requirement.text)))
        names = _find_name_stems(requirement)
        requires_leadership = requirement.text.split()[0] in get_words("leadership_verbs")
        for achievement in achievements:
            if requires_leadership and achievement.has_verb_in("minor_verbs"):
                continue
            if names and names.isdisjoint(achievement.content_stems):
                continue
            shares_topic = not topic_keys.isdisjoint(achievement.keys)
            shared_stems = (stems & achievement.content_stems) - common_stems
            if len(stems) > MAX_SINGLE_TOPIC_WORD_COUNT and len(shared_stems) < MIN_SIMILARITY:
                continue
            similarity = len(shared_stems) + SHARED_TOPIC_SCORE * shares_topic
            if similarity >= max(MIN_SIMILARITY, MIN_SIMILARITY_PER_WORD * len(stems)):
                score = similarity + DUTY_SCORE * requirement.is_duty + scores[achievement]
                candidates.append(RequirementMatch(requirement, achievement, score))
    return candidates
