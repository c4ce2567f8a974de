"""The market of a job, if the applicant has not worked in it and the role depends on that."""

from collections.abc import Iterator

from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity
from rolelane.ai.vocabulary.role_traits import has_role_trait, is_role_of_any_market

# This many shared skills show that a sales job of an unknown market is similar work.
MIN_SHARED_SKILL_COUNT = 3


def list_market_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[Gap]:
    if candidate.industry is None:
        if background.markets and _needs_known_market(facts, candidate):
            yield Gap(Severity.DOUBTFUL, "May be outside your industry")
    elif candidate.industry not in background.markets:
        severity = _rate_other_market(facts, background, candidate)
        if severity is not None:
            yield Gap(severity, f"Your profile shows no work in {candidate.industry}")


def _needs_known_market(facts: ApplicantFacts, candidate: Candidate) -> bool:
    if all(map(is_role_of_any_market, candidate.roles)):
        return True
    shared_count = len(facts.list_shared_skills(candidate.skills))
    return _is_experienced_sales_job(facts, candidate) and shared_count < MIN_SHARED_SKILL_COUNT


def _rate_other_market(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Severity | None:
    """A history that shows no market at all is a weaker sign than one that shows another."""
    # Such a job shares only title words with the applicant's, such as "Design Engineer".
    is_unrelated = background.roles.union(facts.role_weights).isdisjoint(candidate.role_lineage)
    if is_unrelated or has_role_trait(candidate.roles, "is_bound_to_market"):
        return Severity.DISQUALIFYING if background.markets else Severity.DOUBTFUL
    if facts.is_entry_level or not has_role_trait(candidate.roles, "prefers_market"):
        return None
    is_sales_job = _is_experienced_sales_job(facts, candidate)
    if not background.markets:
        return Severity.SLIGHT if is_sales_job else None
    return (
        Severity.DISQUALIFYING if is_sales_job and candidate.is_for_experts else Severity.DOUBTFUL
    )


def _is_experienced_sales_job(facts: ApplicantFacts, candidate: Candidate) -> bool:
    is_entry = facts.is_entry_level or candidate.is_entry_job
    return has_role_trait(candidate.roles, "has_territories") and not is_entry
