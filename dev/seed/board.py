"""Generates postings of fictional companies that apply to the dev employer site."""

import tomllib
from collections.abc import Iterator
from dataclasses import dataclass, field
from datetime import UTC, datetime, timedelta
from pathlib import Path
from random import Random
from urllib.parse import urlencode

DATA_DIRECTORY = Path(__file__).with_name("board_data")
EMPLOYERS = tomllib.loads((DATA_DIRECTORY / "employers.toml").read_text(encoding="utf-8"))
MAIN_COUNTRY = "United States"
MAIN_COUNTRY_SHARE = 0.75
HUB_SHARE = 0.5
FEATURED_COMPANY_SHARE = 0.4
FIRST_POSTING_ID = 1000
MAX_AGE = timedelta(days=28)
TITLE_FORMATS = {
    "intern": ["{} Intern"],
    "junior": ["Junior {}", "Junior {}", "Associate {}", "{} I", "{}, New Graduate"],
    "mid": ["{}", "{}", "{} II"],
    "senior": ["Senior {}"],
    "lead": ["Lead {}", "Principal {}"],
}
EXPERIENCE_REQUIREMENTS = {
    "intern": ["You are studying a related subject and are free for twelve weeks"],
    "junior": ["Training or a first job in this field; recent graduates are welcome"],
    "mid": ["2+ years of experience doing this work", "3+ years of relevant experience"],
    "senior": ["5+ years of experience doing this work", "6+ years of relevant experience"],
    "lead": ["7+ years of experience, some of it guiding other people"],
    "executive": ["12+ years of experience, half of it leading managers"],
}


@dataclass(frozen=True)
class Occupation:
    titles: list[str]
    weight: float
    remote_share: float
    sectors: list[str]
    levels: list[str]
    summaries: list[str]
    duties: list[str]
    requirements: list[str]
    hubs: list[str] = field(default_factory=list)
    has_prefixes: bool = False


def generate_postings(
    count: int, employer_site_url: str, seed: int = 0
) -> Iterator[dict[str, object]]:
    """Yield `count` objects of the JSON Lines format. Only their dates depend on the day."""
    random = Random(seed)
    occupations = _load_occupations()
    weights = [occupation.weight for occupation in occupations]
    form_types, form_weights = zip(*EMPLOYERS["form_weights"].items(), strict=True)
    midnight = datetime.now(UTC).replace(hour=0, minute=0, second=0, microsecond=0)
    featured_jobs: set[tuple[str, str]] = set()
    for posting_id in range(FIRST_POSTING_ID, FIRST_POSTING_ID + count):
        (occupation,) = random.choices(occupations, weights)
        level = random.choice(occupation.levels)
        title_format = random.choice(TITLE_FORMATS[level]) if occupation.has_prefixes else "{}"
        title = title_format.format(random.choice(occupation.titles))
        sector = EMPLOYERS["sectors"][random.choice(occupation.sectors)]
        company = _choose_company(random, sector, title, featured_jobs)
        remote = random.random() < occupation.remote_share
        (form_type,) = random.choices(form_types, form_weights)
        path = f"{form_type}/{company.lower().replace(' ', '-')}/{posting_id}"
        yield {
            "sourceId": f"dev-{posting_id}",
            "title": title,
            "company": company,
            "location": _choose_location(random, occupation, remote),
            "remote": remote,
            "level": level,
            "description": _write_description(random, occupation, level, sector, company),
            "applyUrl": f"{employer_site_url}/{path}?{urlencode({'title': title})}",
            "postedAt": (midnight - MAX_AGE * random.random()).isoformat(timespec="seconds"),
        }


def _load_occupations() -> list[Occupation]:
    data = tomllib.loads((DATA_DIRECTORY / "occupations.toml").read_text(encoding="utf-8"))
    return [Occupation(**entry) for entry in data["occupations"]]


def _choose_company(
    random: Random, sector: dict[str, list[str]], title: str, featured_jobs: set[tuple[str, str]]
) -> str:
    """A featured company posts each title once; `featured_jobs` records those pairs."""
    available = [name for name in sector["featured"] if (name, title) not in featured_jobs]
    if available and random.random() < FEATURED_COMPANY_SHARE:
        company = random.choice(available)
        featured_jobs.add((company, title))
        return company
    return f"{random.choice(EMPLOYERS['names'])} {random.choice(sector['suffixes'])}"


def _choose_location(random: Random, occupation: Occupation, remote: bool) -> str:
    cities: dict[str, list[str]] = EMPLOYERS["cities"]
    country = MAIN_COUNTRY if random.random() < MAIN_COUNTRY_SHARE else random.choice(list(cities))
    if remote:
        return country
    is_in_hub = occupation.hubs and random.random() < HUB_SHARE
    return random.choice(occupation.hubs if is_in_hub else cities[country])


def _write_description(
    random: Random, occupation: Occupation, level: str, sector: dict[str, list[str]], company: str
) -> str:
    experience = random.choice(EXPERIENCE_REQUIREMENTS[level])
    sections = {
        "About the role": random.choice(occupation.summaries),
        "What you'll do": _format_list(random.sample(occupation.duties, 4)),
        "What we look for": _format_list([experience, *random.sample(occupation.requirements, 3)]),
        f"About {company}": random.choice(sector["about"]).format(company=company),
        "What we offer": _format_list(random.sample(EMPLOYERS["benefits"], 4)),
        "How we hire": random.choice(EMPLOYERS["closings"]),
    }
    return "\n\n".join(f"## {heading}\n\n{body}" for heading, body in sections.items())


def _format_list(items: list[str]) -> str:
    return "\n".join(f"- {item}" for item in items)
