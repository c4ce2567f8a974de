"""Derives the level, required experience and work location of a posting."""

import re
from dataclasses import dataclass

from rolelane.ai.eligibility.languages import find_foreign_language
from rolelane.ai.places import Place, find_countries, parse_locations

REMOTE_PATTERN = re.compile(r"\b(remote(?! sensing| patient)|work from home|wfh|home.based)\b")
NOT_REMOTE_PATTERN = re.compile(r"\b(not?|non)[ -](a |fully |100% )*remote")
REMOTE_STATEMENT_PATTERN = re.compile(
    r" is (a )?(fully|100%) remote| is a remote (role|position|job)"
)
WORLDWIDE_PATTERN = re.compile(r"\b(worldwide|global|anywhere|international)\b", re.IGNORECASE)
RESIDENCE_PATTERN = re.compile(
    r"(?:must|need to|required to|only|open to)[^.\n]{0,40}"
    r"(?:based|located|reside|live|to work) (?:with)?in ([^\n;]{2,40})",
    re.IGNORECASE,
)
REMOTE_AREA_PATTERN = re.compile(r"\bremote\b([^;|)]+)", re.IGNORECASE)
ONLY_COUNTRY_PATTERN = re.compile(r"[Rr]emote\b([^\n;]{2,30}) only\b")
US_EMPLOYMENT_PATTERN = re.compile(r"401 ?\(?[kK]\b|\bW-?2\b|E-Verify|protected veteran")
GERMAN_TITLE_PATTERN = re.compile(r"\b(m/w/d|w/m/d|d/m/w)\b")
# Spanish is the language of too many countries to limit a job.
COUNTRIES_BY_LANGUAGE = {
    "Dutch": ["NL", "BE"],
    "French": ["FR", "BE", "CH", "CA"],
    "German": ["DE", "AT", "CH"],
    "Italian": ["IT"],
    "Polish": ["PL"],
    "Portuguese": ["BR", "PT"],
    "Swedish": ["SE"],
}

BOILERPLATE_HEADING_PATTERN = re.compile(r"benefit|perks|we offer|compensation|about us|diversity")
BOILERPLATE_PHRASES = ("equal opportunit", "equal employment", "accommodation", "401", "paid time")
MAX_HEADING_LENGTH = 60


@dataclass(frozen=True)
class WorkLocation:
    """For a remote job, `places` limit where the employee may live. Empty means unknown."""

    places: list[Place]
    remote: bool
    worldwide: bool = False
    # False if a remote job only names its office, and so is open to the whole country.
    limited_to_region: bool = False


def split_boilerplate(description: str) -> tuple[str, str]:
    """Return the text about the work, and the text about benefits and legal matters.

    "Childcare" or "accessibility" in the second is no skill that the job asks for.
    """
    work_lines: list[str] = []
    boilerplate_lines: list[str] = []
    is_in_boilerplate_section = False
    for line in description.splitlines():
        lowercase_line = line.lower()
        if 0 < len(line) <= MAX_HEADING_LENGTH and not line.startswith("- "):
            is_in_boilerplate_section = bool(BOILERPLATE_HEADING_PATTERN.search(lowercase_line))
        has_phrase = any(phrase in lowercase_line for phrase in BOILERPLATE_PHRASES)
        is_boilerplate = is_in_boilerplate_section or has_phrase
        # A description without line breaks is one line, which has the requirements too.
        is_minor_part = 2 * len(line) < len(description)
        (boilerplate_lines if is_boilerplate and is_minor_part else work_lines).append(line)
    return "\n".join(work_lines), "\n".join(boilerplate_lines)


def derive_work_location(
    title: str, location: str, description: str, stated_remote: bool
) -> WorkLocation:
    places = parse_locations(location)
    if not _is_remote(f"{title} {location}".lower(), description, stated_remote):
        return WorkLocation(places, remote=False)
    if regions := _find_remote_regions(title, location, places):
        return WorkLocation(regions, remote=True, limited_to_region=True)
    if any(place.country for place in places):
        return WorkLocation(places, remote=True)
    limits = [
        title,
        *RESIDENCE_PATTERN.findall(description),
        *ONLY_COUNTRY_PATTERN.findall(description),
    ]
    places = [Place(country=country) for country in find_countries(" and ".join(limits))]
    is_worldwide = not places and WORLDWIDE_PATTERN.search(location) is not None
    if not places and not is_worldwide:
        places = [Place(country=country) for country in _infer_countries(title, description)]
    return WorkLocation(places, remote=True, worldwide=is_worldwide)


def _infer_countries(title: str, description: str) -> list[str]:
    """Return the countries that a posting's benefits or language point to."""
    if US_EMPLOYMENT_PATTERN.search(description):
        return ["US"]
    language = (
        "German" if GERMAN_TITLE_PATTERN.search(title) else find_foreign_language(description)
    )
    return COUNTRIES_BY_LANGUAGE.get(language or "", [])


def _find_remote_regions(title: str, location: str, places: list[Place]) -> list[Place]:
    """Return the places of "Remote in Ohio" or of "Ohio" alone; none if a country is named."""
    countries = {place.country for place in places}
    named_places = [
        place
        for text in REMOTE_AREA_PATTERN.findall(f"{title};{location}")
        for place in parse_locations(text)
        if place.country and (not countries or place.country in countries)
    ]
    named_places = named_places or [place for place in places if not place.city]
    return named_places if all(place.region for place in named_places) else []


def _is_remote(heading: str, description: str, stated_remote: bool) -> bool:
    if REMOTE_PATTERN.search(heading):
        return not NOT_REMOTE_PATTERN.search(heading)
    if "hybrid" in heading.replace("hybrid cloud", ""):
        return False
    return stated_remote or REMOTE_STATEMENT_PATTERN.search(description.lower()) is not None
