"""Matching of jobs to an applicant."""

from rolelane.ai.ranking.applicant_facts import find_home
from rolelane.ai.ranking.applicant_roles import suggest_roles
from rolelane.ai.ranking.candidates import Candidate, RankedMatch
from rolelane.ai.ranking.ranker import rank_matches

__all__ = [
    "Candidate",
    "RankedMatch",
    "find_home",
    "rank_matches",
    "suggest_roles",
]
