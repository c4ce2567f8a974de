"""Reads the job board exports of Greenhouse, Lever and Ashby, or a JSON array of postings."""

import html
import json
from collections.abc import Callable, Iterable, Iterator
from typing import Any, TextIO

from rolelane.ai.places import get_country_name, parse_locations
from rolelane.jobs.importing.records import FeedError, FeedRecord
from rolelane.jobs.posting_keys import find_board_company

JsonObject = dict[str, Any]


def read_json_feed(file: TextIO, company: str) -> Iterator[FeedRecord]:
    """Lever and Ashby name no employer. If `company` is empty, it is read from the URL."""
    try:
        document = json.load(file)
    except json.JSONDecodeError as error:
        raise FeedError(f"invalid JSON ({error}); name a JSON Lines file *.jsonl") from error
    jobs = document.get("jobs") if isinstance(document, dict) else document
    if not isinstance(jobs, list):
        raise FeedError('expected a JSON array, or an object with a "jobs" array')
    for number, job in enumerate(jobs, start=1):
        if not isinstance(job, dict):
            yield FeedRecord(f"job {number}", job)
        elif job.get("isListed") is not False:
            yield _convert_job(f"job {number}", job, company)


def _convert_job(position: str, job: JsonObject, company: str) -> FeedRecord:
    for system, (url_property, convert_job) in SYSTEMS.items():
        if url_property not in job:
            continue
        try:
            values = convert_job(job)
            name = job.get("company_name") or company or find_board_company(job[url_property])
        except (AttributeError, KeyError, TypeError, ValueError) as error:
            return FeedRecord(position, error=f"not a valid {system} job: {error!r}")
        return FeedRecord(position, {**values, "company": name}, feed_name=f"{system}:{name}")
    return FeedRecord(position, job)


def _convert_greenhouse_job(job: JsonObject) -> JsonObject:
    return {
        "sourceId": job.get("id"),
        "title": job.get("title"),
        "location": (job.get("location") or {}).get("name"),
        "description": html.unescape(job.get("content") or ""),
        "applyUrl": job["absolute_url"],
        "postedAt": job.get("first_published") or job.get("updated_at"),
    }


def _convert_lever_job(job: JsonObject) -> JsonObject:
    categories = job.get("categories") or {}
    main_location = categories.get("location") or ""
    other_locations = [item for item in categories.get("allLocations", ()) if item != main_location]
    lists = [f"<h3>{item['text']}</h3><ul>{item['content']}</ul>" for item in job.get("lists", ())]
    sections = filter(None, [job.get("description"), *lists, job.get("additional")])
    locations = [_add_country(main_location, job.get("country")), *other_locations]
    return {
        "sourceId": job.get("id"),
        "title": job.get("text"),
        "location": _join_locations(locations),
        "remote": job.get("workplaceType") == "remote",
        "description": "".join(f"<div>{section}</div>" for section in sections),
        "applyUrl": job.get("applyUrl") or job["hostedUrl"],
        "postedAt": job.get("createdAt"),
    }


def _convert_ashby_job(job: JsonObject) -> JsonObject:
    other_locations = [item["location"] for item in job.get("secondaryLocations", ())]
    # Ashby sets `isRemote` on hybrid jobs too.
    workplace_type = job.get("workplaceType")
    return {
        "sourceId": job.get("id"),
        "title": job.get("title"),
        "location": _join_locations([job.get("location"), *other_locations]),
        "remote": workplace_type == "Remote" if workplace_type else job.get("isRemote"),
        "description": job.get("descriptionHtml") or job.get("descriptionPlain"),
        "applyUrl": job.get("applyUrl") or job["jobUrl"],
        "postedAt": job.get("publishedAt"),
    }


def _add_country(location: str, country: str | None) -> str:
    """Add `country` if `location` alone, such as "Cambridge", would be read as another."""
    if not country or any(place.country == country for place in parse_locations(location)):
        return location
    return ", ".join(filter(None, [location, get_country_name(country)]))


def _join_locations(locations: Iterable[str | None]) -> str:
    return "; ".join(dict.fromkeys(filter(None, locations)))


# The property that identifies each system, and its converter.
SYSTEMS: dict[str, tuple[str, Callable[[JsonObject], JsonObject]]] = {
    "greenhouse": ("absolute_url", _convert_greenhouse_job),
    "lever": ("hostedUrl", _convert_lever_job),
    "ashby": ("jobUrl", _convert_ashby_job),
}
