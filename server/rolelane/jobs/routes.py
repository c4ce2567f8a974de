import uuid
from http import HTTPStatus
from typing import Any

from rolelane.ai.places import find_country_code
from rolelane.ai.places.suggestions import complete_place_name
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.vocabulary.roles import complete_role_name
from rolelane.auth.tokens import get_current_user
from rolelane.blueprint import Blueprint
from rolelane.jobs import links, schemas
from rolelane.jobs.listings import JobListing, build_listing_page, load_listings
from rolelane.jobs.search import search_jobs
from rolelane.jobs.service import load_job
from rolelane.matches.service import find_fit_reason
from rolelane.profiles.service import load_applicant, load_profile

SUGGESTION_COUNT = 8

blueprint = Blueprint("jobs", __name__)


@blueprint.get("/jobs")
@blueprint.arguments(schemas.JobListQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.JobPageSchema)
def list_jobs(q: str, cursor: str | None, **filters: Any) -> dict[str, object]:
    """Search the open jobs. `-word` in `q` excludes. Without `q`, the newest come first."""
    user_id = get_current_user().id
    result = search_jobs(SearchQuery(q, **filters), load_applicant(user_id), cursor)
    return build_listing_page(user_id, result)


@blueprint.get("/jobs/<uuid:job_id>")
@blueprint.response(HTTPStatus.OK, schemas.JobDetailSchema)
def get_job(job_id: uuid.UUID) -> JobListing:
    """Return a job, open or closed. `fitReason` is null unless the job fits the profile."""
    user_id = get_current_user().id
    job = load_job(user_id, job_id)
    return {**load_listings(user_id, [job.id])[0], "fit_reason": find_fit_reason(user_id, job)}


@blueprint.post("/jobs/links")
@blueprint.arguments(schemas.JobLinkInputSchema, as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.JobSchema)
def add_job_link(url: str, title: str, company: str) -> JobListing:
    """Return the job at `url`. A job that the board lacks is added for this user only."""
    user_id = get_current_user().id
    return load_listings(user_id, [links.add_job_link(user_id, url, title, company)])[0]


@blueprint.get("/places")
@blueprint.arguments(schemas.SuggestionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SuggestionListSchema)
def suggest_places(q: str) -> dict[str, list[str]]:
    """Complete the name of a city, area, region or country."""
    home_country = find_country_code(load_profile(get_current_user().id).country)
    return {"items": complete_place_name(q, SUGGESTION_COUNT, home_country)}


@blueprint.get("/roles")
@blueprint.arguments(schemas.SuggestionQuerySchema, location="query", as_kwargs=True)
@blueprint.response(HTTPStatus.OK, schemas.SuggestionListSchema)
def suggest_role_names(q: str) -> dict[str, list[str]]:
    """Complete the name of a role."""
    return {"items": complete_role_name(q, SUGGESTION_COUNT)}
