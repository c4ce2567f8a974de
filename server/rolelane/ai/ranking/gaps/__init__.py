"""What a job asks for that an applicant does not show."""

from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.credentials import list_credential_gaps
from rolelane.ai.ranking.gaps.experience import (
    list_experience_gaps,
    list_industry_gaps,
    list_rank_gaps,
    list_skill_gaps,
)
from rolelane.ai.ranking.gaps.gap import Gap, Severity
from rolelane.ai.ranking.gaps.title import list_title_gaps

__all__ = ["Gap", "Severity", "list_gaps"]


def list_gaps(facts: ApplicantFacts, background: Background, candidate: Candidate) -> list[Gap]:
    """Return the most severe first."""
    gaps = [
        *list_credential_gaps(background, candidate),
        *list_rank_gaps(facts, background, candidate),
        *list_title_gaps(background, candidate),
        *list_experience_gaps(facts, candidate),
        *list_industry_gaps(facts, background, candidate),
        *list_skill_gaps(facts, candidate),
    ]
    return sorted(gaps, key=lambda gap: -gap.severity)
