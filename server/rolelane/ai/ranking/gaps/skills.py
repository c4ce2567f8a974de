"""The skills and technologies of a job that an applicant does not show."""

from collections.abc import Iterator

from rolelane.ai.levels import is_flat_role
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity, create_gap
from rolelane.ai.text import stem_text
from rolelane.ai.vocabulary.role_traits import has_role_trait
from rolelane.ai.vocabulary.roles import tokenize_title
from rolelane.ai.vocabulary.specialties import find_specialties

# A posting with fewer skills than this says too little about the work to be compared.
MIN_COMPARABLE_SKILL_COUNT = 4
MIN_LIKELY_TECHNOLOGY_SHARE = 0.25
MIN_CERTAIN_TECHNOLOGY_SHARE = 0.5
# A long list of technologies has alternatives, so this many shared ones are enough.
AMPLE_TECHNOLOGY_COUNT = 3


def list_skill_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    if "Software engineer" in candidate.role_lineage and facts.specialties:
        yield from _list_technology_gaps(facts, candidate)
    elif _lacks_every_skill(facts, candidate) and not _is_same_work(facts, candidate):
        yield Gap(Severity.DOUBTFUL, "Asks for skills that aren't in your profile")


def _is_same_work(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """An equal title means the same work for an accountant, but not for an engineer."""
    own = facts.main_evidence
    has_own_title = candidate.title_key.split() == tokenize_title(own.title)
    return is_flat_role(own.role) or (
        has_own_title and not has_role_trait([own.role], "is_specialist")
    )


def _lacks_every_skill(facts: ApplicantFacts, candidate: Candidate) -> bool:
    """A project manager has "project management" without listing it."""
    skill_count = min(len(candidate.skills), len(facts.skill_companies))
    if skill_count < MIN_COMPARABLE_SKILL_COUNT or facts.list_shared_skills(candidate.skills):
        return False
    role_stems = set(stem_text(facts.main_evidence.role))
    return not any(role_stems.issuperset(stem_text(skill)) for skill in candidate.skills)


def _list_technology_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    technologies = find_specialties("", candidate.skills)
    shared_count = len(technologies & facts.specialties)
    expected_count = min(MIN_CERTAIN_TECHNOLOGY_SHARE * len(technologies), AMPLE_TECHNOLOGY_COUNT)
    note = "Uses technologies that aren't in your profile"
    if not technologies:
        yield Gap(Severity.DOUBTFUL, "May use technologies that aren't in your profile")
    elif shared_count < expected_count and facts.is_entry_level:
        # Employers teach a newcomer the rest of their stack.
        yield Gap(Severity.SLIGHT if shared_count else Severity.DOUBTFUL, note)
    elif shared_count < expected_count:
        share = shared_count / len(technologies)
        is_other_stack = shared_count <= 1 and share < MIN_LIKELY_TECHNOLOGY_SHARE
        yield create_gap(note, is_disqualifying=is_other_stack)
