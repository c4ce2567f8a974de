"""The market of a job, if the applicant has not worked in it and the role depends on that."""

from collections.abc import Iterator

from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity, create_gap
from rolelane.ai.vocabulary.role_traits import has_role_trait, is_role_of_any_market

UNKNOWN_MARKET_NOTE = "May be outside your industry"
# This many shared skills show that a sales job of an unknown market is similar work.
MIN_SHARED_SKILL_COUNT = 3


def list_market_gaps(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[Gap]:
    has_own_market = bool(background.markets)
    if candidate.industry is None:
        if has_own_market:
            yield from _list_unknown_market_gaps(facts, candidate)
    elif candidate.industry not in background.markets:
        note = f"Your profile shows no work in {candidate.industry}"
        # Such a job shares only title words with the applicant's, such as "Design Engineer".
        is_unrelated = background.roles.union(facts.role_weights).isdisjoint(candidate.role_lineage)
        is_specialized = has_own_market and not facts.is_entry_level
        if is_unrelated or has_role_trait(candidate.roles, "is_bound_to_market"):
            yield create_gap(note, is_disqualifying=has_own_market)
        elif is_specialized and has_role_trait(candidate.roles, "prefers_market"):
            is_sales_job = has_role_trait(candidate.roles, "has_territories")
            yield create_gap(note, is_disqualifying=is_sales_job and candidate.is_for_experts)


def _list_unknown_market_gaps(facts: ApplicantFacts, candidate: Candidate) -> Iterator[Gap]:
    if all(map(is_role_of_any_market, candidate.roles)):
        yield Gap(Severity.DOUBTFUL, UNKNOWN_MARKET_NOTE)
    elif (
        has_role_trait(candidate.roles, "has_territories")
        and not (facts.is_entry_level or candidate.is_entry_job)
        and len(facts.list_shared_skills(candidate.skills)) < MIN_SHARED_SKILL_COUNT
    ):
        yield Gap(Severity.SLIGHT, UNKNOWN_MARKET_NOTE)
