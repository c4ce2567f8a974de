"""Fictional applicants, saved through the HTTP API."""

import json
from pathlib import Path
from typing import Any

import httpx
from fpdf import FPDF

PROFILE_DIRECTORY = Path(__file__).parent / "profiles"

Profile = dict[str, Any]


def save_applicant(client: httpx.Client, profile_name: str) -> None:
    """Save profiles/<profile_name>.json and a matching resume for the user of `client`."""
    profile = json.loads((PROFILE_DIRECTORY / f"{profile_name}.json").read_bytes())
    file_name = f"{profile['firstName']}_{profile['lastName']}_Resume.pdf"
    client.post("/resume", files={"file": (file_name, render_resume(profile))}).raise_for_status()
    client.put("/profile", json={**profile, "version": 0}).raise_for_status()


def render_resume(profile: Profile) -> bytes:
    pdf = FPDF(format="letter")
    pdf.set_margin(20)
    pdf.add_page()

    def add_line(text: str, size: int = 10, style: str = "", top_margin: int = 0) -> None:
        pdf.set_y(pdf.get_y() + top_margin)
        pdf.set_font("Helvetica", style, size)
        pdf.multi_cell(0, size * 0.55, text, new_x="LMARGIN", new_y="NEXT")

    add_line(f"{profile['firstName']} {profile['lastName']}", size=22, style="B")
    add_line(f"{profile['city']}, {profile['region']} | {profile['email']} | {profile['phone']}")
    add_line("Experience", size=14, style="B", top_margin=6)
    for item in profile["workItems"]:
        add_line(item["title"], size=11, style="B", top_margin=2)
        add_line(f"{item['company']} | {_format_period(item)}")
        for achievement in item["summary"].splitlines():
            add_line(f"- {achievement}")
    add_line("Education", size=14, style="B", top_margin=6)
    for item in profile["education"]:
        add_line(f"{item['degree']} in {item['field']}", size=11, style="B", top_margin=2)
        add_line(f"{item['school']} | {_format_period(item)}")
    add_line("Skills", size=14, style="B", top_margin=6)
    add_line(", ".join(profile["skills"]))
    return bytes(pdf.output())


def _format_period(entry: dict[str, Any]) -> str:
    start, end = (
        "/".join(reversed(date.split("-"))) for date in (entry["start"], entry["end"] or "Present")
    )
    return f"{start} - {end}"
