"""Fictional applicants, saved through the HTTP API."""

import json
from pathlib import Path
from typing import Any

import httpx

PROFILE_DIRECTORY = Path(__file__).parent / "profiles"

Profile = dict[str, Any]


def load_profile(profile_name: str) -> Profile:
    profile: Profile = json.loads((PROFILE_DIRECTORY / f"{profile_name}.json").read_bytes())
    return profile


def save_applicant(client: httpx.Client, profile_name: str, **overrides: Any) -> None:
    """Save profiles/<profile_name>.json and a matching resume for the new user of `client`."""
    profile = {**load_profile(profile_name), **overrides, "version": 0}
    client.put("/profile", json=profile).raise_for_status()
    client.post("/resume/from-profile").raise_for_status()
