"""Plain data about an applicant and a job, independent of the database."""

from dataclasses import dataclass


@dataclass(frozen=True)
class WorkEntry:
    """`start` and `end` are `YYYY-MM` or `YYYY`. `summary` has one achievement per line."""

    title: str = ""
    company: str = ""
    start: str | None = None
    end: str | None = None
    current: bool = False
    summary: str = ""


@dataclass(frozen=True)
class EducationEntry:
    school: str = ""
    degree: str = ""
    field: str = ""
    start: str | None = None
    end: str | None = None


@dataclass(frozen=True)
class WorkAuthorization:
    """`country` is an ISO 3166-1 alpha-2 code."""

    country: str
    authorized: bool
    needs_sponsorship: bool


@dataclass(frozen=True)
class Applicant:
    """An empty string is a missing value. `country` is text, normally the English name."""

    first_name: str = ""
    last_name: str = ""
    preferred_name: str = ""
    email: str = ""
    phone: str = ""
    street_address: str = ""
    city: str = ""
    region: str = ""
    postal_code: str = ""
    country: str = ""
    links: tuple[str, ...] = ()
    skills: tuple[str, ...] = ()
    work_items: tuple[WorkEntry, ...] = ()
    education: tuple[EducationEntry, ...] = ()
    work_auth: tuple[WorkAuthorization, ...] = ()
    resume_text: str = ""


@dataclass(frozen=True)
class JobContext:
    """`countries` are ISO 3166-1 alpha-2 codes."""

    title: str
    company: str
    description: str = ""
    location: str = ""
    countries: tuple[str, ...] = ()
