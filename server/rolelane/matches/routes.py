"""The routes of AI Mode and Matches. Those that run AI answer 402 at the free cap."""

import uuid
from http import HTTPStatus
from typing import Any

from rolelane.ai.query_planning import SearchQuery
from rolelane.auth.tokens import get_current_user
from rolelane.billing.entitlements import require_ai_access
from rolelane.blueprint import Blueprint
from rolelane.collaborators import get_collaborators
from rolelane.jobs.listings import build_listing_page, load_listings
from rolelane.jobs.schemas import (
    JobPageSchema,
    MergedSearchInputSchema,
    QueryPlanInputSchema,
    QueryPlanSchema,
)
from rolelane.jobs.search import search_plausible_jobs
from rolelane.matches import service
from rolelane.matches.models import MatchRun
from rolelane.matches.schemas import MatchListSchema, MatchRequestSchema
from rolelane.profiles.service import load_applicant

NO_MATCHES_MESSAGE = "No new matches; update your profile"

blueprint = Blueprint("matches", __name__)


@blueprint.post("/ai/queries")
@blueprint.arguments(QueryPlanInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, QueryPlanSchema)
def plan_queries(text: str) -> dict[str, list[SearchQuery]]:
    """Turn one sentence into 1 to 5 searches. Each also works as parameters of `GET /jobs`."""
    user = get_current_user()
    require_ai_access(user)
    return {"queries": get_collaborators().ai_service.plan_queries(text, load_applicant(user.id))}


@blueprint.post("/ai/search")
@blueprint.arguments(MergedSearchInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, JobPageSchema)
def search_by_queries(queries: list[dict[str, Any]], cursor: str | None) -> dict[str, object]:
    """Run several searches as one list, in which each job appears once."""
    user = get_current_user()
    require_ai_access(user)
    applicant = load_applicant(user.id)
    result = search_plausible_jobs([SearchQuery(**query) for query in queries], applicant, cursor)
    page = build_listing_page(user.id, result)
    service.record_ai_search_page(user.id, result.page.items)
    return page


@blueprint.post("/matches")
@blueprint.arguments(MatchRequestSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, MatchListSchema)
def find_matches(excluded_job_ids: list[uuid.UUID]) -> dict[str, object]:
    """Return the best jobs for the profile, except applied ones and those of the last 5 runs."""
    user = get_current_user()
    require_ai_access(user)
    run = service.create_match_run(user.id, excluded_job_ids)
    return _build_match_list(run, empty_message=NO_MATCHES_MESSAGE)


@blueprint.get("/matches/latest")
@blueprint.response(HTTPStatus.OK, MatchListSchema)
def get_latest_matches() -> dict[str, object]:
    """Return the open jobs of the last run. `createdAt` is null before the first run."""
    runs = service.list_match_runs(get_current_user().id)
    return _build_match_list(runs[0] if runs else None, empty_message=None)


def _build_match_list(run: MatchRun | None, empty_message: str | None) -> dict[str, object]:
    if run is None:
        return {"items": [], "created_at": None, "message": empty_message}
    items = [
        {"job": listing, "reason": run.reasons[str(listing["id"])]}
        for listing in load_listings(run.user_id, run.job_ids)
        if not listing["closed"]
    ]
    return {"items": items, "created_at": run.created_at, "message": None}
