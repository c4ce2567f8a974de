"""The value that a profile gives to each kind of field. An empty string is a missing value."""

from collections.abc import Sequence
from urllib.parse import urlsplit

import phonenumbers

from rolelane.ai.applicant import Applicant, WorkEntry
from rolelane.ai.places import find_country_code, find_region_name, get_country_name
from rolelane.autofill.fields import FieldKind

LINKEDIN_DOMAIN = "linkedin.com"
GITHUB_DOMAIN = "github.com"
NON_WEBSITE_DOMAINS = (
    LINKEDIN_DOMAIN,
    GITHUB_DOMAIN,
    "bsky.app",
    "facebook.com",
    "instagram.com",
    "tiktok.com",
    "twitter.com",
    "x.com",
    "xing.com",
)


def build_profile_values(applicant: Applicant) -> dict[FieldKind, str]:
    country_code = find_country_code(applicant.country)
    country = get_country_name(country_code) if country_code else applicant.country
    region_name = find_region_name(applicant.region, country_code) if country_code else None
    region = region_name or applicant.region
    location = ", ".join(dict.fromkeys(filter(None, [applicant.city, region, country])))
    names = [applicant.first_name, applicant.last_name]
    current_role = _find_current_role(applicant.work_items)
    return {
        FieldKind.FIRST_NAME: applicant.first_name,
        FieldKind.LAST_NAME: applicant.last_name,
        FieldKind.FULL_NAME: " ".join(names) if all(names) else "",
        FieldKind.PREFERRED_NAME: applicant.preferred_name or applicant.first_name,
        FieldKind.EMAIL: applicant.email,
        FieldKind.STREET_ADDRESS: applicant.street_address,
        FieldKind.CITY: applicant.city,
        FieldKind.REGION: region,
        FieldKind.POSTAL_CODE: applicant.postal_code,
        FieldKind.COUNTRY: country,
        FieldKind.LOCATION: location if applicant.city else "",
        FieldKind.CURRENT_COMPANY: current_role.company,
        FieldKind.CURRENT_TITLE: current_role.title,
        **_build_phone_values(applicant.phone, country_code),
        **_build_link_values(applicant.links),
    }


def build_entry_values(applicant: Applicant, entry_index: int) -> dict[FieldKind, str]:
    """Return the values for row `entry_index` of the work and education sections."""
    values: dict[FieldKind, str] = {}
    if entry_index < len(applicant.work_items):
        role = applicant.work_items[entry_index]
        values |= {
            FieldKind.WORK_COMPANY: role.company,
            FieldKind.WORK_TITLE: role.title,
            FieldKind.WORK_START_DATE: role.start or "",
            FieldKind.WORK_END_DATE: role.end or "",
            FieldKind.WORK_CURRENT: "Yes" if role.current else "No",
            FieldKind.WORK_SUMMARY: role.summary,
        }
    if entry_index < len(applicant.education):
        education = applicant.education[entry_index]
        values |= {
            FieldKind.EDUCATION_SCHOOL: education.school,
            FieldKind.EDUCATION_DEGREE: education.degree,
            FieldKind.EDUCATION_FIELD: education.field,
            FieldKind.EDUCATION_START_DATE: education.start or "",
            FieldKind.EDUCATION_END_DATE: education.end or "",
        }
    return values


def _find_current_role(work_items: Sequence[WorkEntry]) -> WorkEntry:
    current_roles = [item for item in work_items if item.current]
    return max(current_roles, key=lambda item: item.start or "", default=WorkEntry())


def _build_phone_values(phone: str, country_code: str | None) -> dict[FieldKind, str]:
    """A `phone` that is not a possible number stays as the user typed it, with no dialing code."""
    try:
        number = phonenumbers.parse(phone, country_code)
    except phonenumbers.NumberParseException:
        return {FieldKind.PHONE: phone}
    if (
        phonenumbers.is_possible_number_with_reason(number)
        != phonenumbers.ValidationResult.IS_POSSIBLE
    ):
        return {FieldKind.PHONE: phone}
    return {
        FieldKind.PHONE: phonenumbers.format_number(number, phonenumbers.PhoneNumberFormat.E164),
        FieldKind.PHONE_COUNTRY_CODE: _format_dialing_code(number, country_code),
    }


def _format_dialing_code(number: phonenumbers.PhoneNumber, home_country: str | None) -> str:
    # Several countries share +1 and +44. The first of `regions` is the main one.
    regions = phonenumbers.region_codes_for_country_code(number.country_code or 0)
    default_region = home_country if home_country in regions else regions[0]
    region = phonenumbers.region_code_for_number(number) or default_region
    if country_code := find_country_code(region or ""):
        return f"{get_country_name(country_code)} (+{number.country_code})"
    return f"+{number.country_code}"


def _build_link_values(links: Sequence[str]) -> dict[FieldKind, str]:
    linkedin_links = (link for link in links if _has_domain(link, [LINKEDIN_DOMAIN]))
    github_links = (link for link in links if _has_domain(link, [GITHUB_DOMAIN]))
    websites = (link for link in links if not _has_domain(link, NON_WEBSITE_DOMAINS))
    return {
        FieldKind.LINKEDIN_URL: next(linkedin_links, ""),
        FieldKind.GITHUB_URL: next(github_links, ""),
        FieldKind.WEBSITE_URL: next(websites, ""),
    }


def _has_domain(link: str, domains: Sequence[str]) -> bool:
    host = f".{urlsplit(link).hostname}"
    return any(host.endswith(f".{domain}") for domain in domains)
