"""What a job asks for that an applicant does not show."""

from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.credentials import list_credential_gaps
from rolelane.ai.ranking.gaps.experience import (
    list_experience_gaps,
    list_rank_gaps,
)
from rolelane.ai.ranking.gaps.gap import Gap, Severity
from rolelane.ai.ranking.gaps.market import list_market_gaps
from rolelane.ai.ranking.gaps.qualifiers import has_unexplained_qualifier
from rolelane.ai.ranking.gaps.skills import list_skill_gaps
from rolelane.ai.ranking.gaps.territory import list_territory_gaps
from rolelane.ai.ranking.gaps.title import list_role_gaps, list_title_gaps

__all__ = ["Gap", "Severity", "list_gaps"]


def list_gaps(facts: ApplicantFacts, background: Background, candidate: Candidate) -> list[Gap]:
    """Return the most severe first."""
    gaps = [
        *list_credential_gaps(background, candidate),
        *list_territory_gaps(facts, candidate),
        *list_rank_gaps(facts, background, candidate),
        *list_title_gaps(background, candidate),
        *list_role_gaps(facts, background, candidate),
        *list_experience_gaps(facts, candidate),
        *_list_domain_gaps(facts, background, candidate),
    ]
    return sorted(gaps, key=lambda gap: -gap.severity)


def _list_domain_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> list[Gap]:
    """Such a gap shows that a qualifier, as in "Marketing Manager, Proposals", names other work."""
    gaps = [*list_market_gaps(facts, background, candidate), *list_skill_gaps(facts, candidate)]
    if gaps and has_unexplained_qualifier(background, candidate):
        return [Gap(Severity.DISQUALIFYING, gaps[0].note)]
    return gaps
