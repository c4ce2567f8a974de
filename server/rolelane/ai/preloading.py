"""Loads the job vocabularies ahead of the first request."""

from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.places.suggestions import complete_place_name
from rolelane.ai.query_planning import plan_queries
from rolelane.ai.ranking import rank_matches
from rolelane.ai.vocabulary.roles import list_roles_by_title_end


def preload_vocabularies() -> None:
    """Each vocabulary loads on first use, so these calls use all of them."""
    plan_queries("senior Python developer or marketing in Berlin, Germany", Applicant())
    complete_place_name("Berlin", limit=1)
    list_roles_by_title_end(("developer",))
    rank_matches(Applicant(city="Berlin", resume_text="Teacher"), [], date.min)
