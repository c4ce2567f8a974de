"""What matching needs to know about an applicant, in the terms that describe jobs."""

from collections.abc import Iterable
from dataclasses import dataclass
from datetime import date
from functools import cached_property

from rolelane.ai.applicant import Applicant
from rolelane.ai.experience import MONTHS_PER_YEAR, count_experience_months
from rolelane.ai.levels import Level
from rolelane.ai.places import Place, find_country_code, get_country_name, parse_locations
from rolelane.ai.places.keys import build_commute_keys, build_remote_keys
from rolelane.ai.ranking.applicant_levels import (
    ENTRY_LEVELS,
    derive_applicant_level,
    list_acceptable_levels,
    list_student_levels,
    list_target_levels,
)
from rolelane.ai.ranking.applicant_roles import list_career_items, list_default_roles, weigh_roles
from rolelane.ai.ranking.role_evidence import RoleEvidence, list_role_evidence, sort_work_items
from rolelane.ai.resume_parser.headings import match_heading
from rolelane.ai.vocabulary import find_skills, normalize_company
from rolelane.ai.vocabulary.role_traits import is_local_role
from rolelane.ai.vocabulary.roles import load_roles
from rolelane.ai.vocabulary.specialties import find_specialties

LONG_COMMUTE_RADIUS_KM = 80
# Work in a local role is found in most towns, so people travel less far for it.
LOCAL_ROLE_COMMUTE_RADIUS_KM = 50
NO_EVIDENCE = RoleEvidence("")


@dataclass(frozen=True)
class ApplicantFacts:
    role_evidence: list[RoleEvidence]
    role_weights: dict[str, float]
    # The latest company at which each skill was used; "" if no work item names the skill.
    skill_companies: dict[str, str]
    # Skill names and specialty words, to compare with those of a job title.
    specialties: frozenset[str]
    # Completed years in the current line of work.
    year_count: int
    # False if `year_count` may be too low, because the profile lacks dates.
    has_dated_history: bool
    level: Level
    target_levels: list[Level]
    home: Place | None
    commute_keys: frozenset[str]
    long_commute_keys: frozenset[str]
    countries: list[Place]
    current_company_keys: frozenset[str]

    @cached_property
    def unlisted_titles(self) -> list[str]:
        """The applicant's titles that are outside the role vocabulary."""
        return [item.role for item in self.role_evidence if item.role not in load_roles()]

    @property
    def main_evidence(self) -> RoleEvidence:
        return self.role_evidence[0] if self.role_evidence else NO_EVIDENCE

    @property
    def is_entry_level(self) -> bool:
        return self.level in ENTRY_LEVELS

    @cached_property
    def acceptable_levels(self) -> list[Level]:
        return list_acceptable_levels(self.main_evidence.role, self.level)

    @cached_property
    def default_roles(self) -> list[str]:
        return list_default_roles(self.role_evidence)

    @cached_property
    def remote_keys(self) -> list[str]:
        return build_remote_keys(self.countries)

    def list_shared_skills(self, skills: Iterable[str]) -> list[str]:
        return [skill for skill in skills if skill in self.skill_companies]


def derive_applicant_facts(applicant: Applicant, today: date) -> ApplicantFacts:
    evidence = list_role_evidence(applicant, today)
    main = evidence[0] if evidence else NO_EVIDENCE
    career_items = list_career_items(applicant, main)
    year_count = count_experience_months(career_items, today) // MONTHS_PER_YEAR
    level = derive_applicant_level(applicant, main, year_count, today) if evidence else Level.JUNIOR
    home = find_home(applicant)
    home_cities = [home] if home and home.city else []
    max_commute_km = (
        LOCAL_ROLE_COMMUTE_RADIUS_KM if is_local_role(main.role) else LONG_COMMUTE_RADIUS_KM
    )
    current_companies = [item.company for item in applicant.work_items if item.current]
    skill_companies = _find_skill_companies(applicant)
    return ApplicantFacts(
        role_evidence=evidence,
        role_weights=weigh_roles(evidence),
        skill_companies=skill_companies,
        specialties=find_specialties(join_history_text(applicant), skill_companies),
        year_count=year_count,
        has_dated_history=_has_dated_history(applicant),
        level=level,
        target_levels=(
            list_student_levels(applicant, today)
            if level is Level.INTERN
            else list_target_levels(main, level, year_count)
        ),
        home=home,
        commute_keys=frozenset(build_commute_keys(home_cities)),
        long_commute_keys=frozenset(build_commute_keys(home_cities, max_commute_km)),
        countries=list_work_countries(applicant),
        current_company_keys=frozenset(map(normalize_company, current_companies)),
    )


def find_home(applicant: Applicant) -> Place | None:
    country = find_country_code(applicant.country)
    parts = [applicant.city, applicant.region, get_country_name(country) if country else ""]
    places = parse_locations(", ".join(filter(None, parts)))
    homes = [place for place in places if place.country and country in (None, place.country)]
    return homes[0] if homes else (Place(country=country) if country else None)


def list_work_countries(applicant: Applicant) -> list[Place]:
    """Return the country of residence and those in which the applicant may work."""
    home = find_home(applicant)
    codes = [home.country] if home else []
    codes += [entry.country for entry in applicant.work_auth if entry.authorized]
    return [Place(country=code) for code in dict.fromkeys(codes)]


def join_history_text(applicant: Applicant) -> str:
    """Return the resume without its headings, and the profile's lines that do not repeat it."""
    work_texts = [f"{item.title}\n{item.company}\n{item.summary}" for item in applicant.work_items]
    fields_of_study = [entry.field for entry in applicant.education]
    lines = "\n".join([*work_texts, *fields_of_study, *applicant.skills]).splitlines()
    resume_lines = [line.strip() for line in applicant.resume_text.splitlines()]
    resume_text = " ".join(line for line in resume_lines if not match_heading(line))
    return "\n".join([*(line for line in lines if line not in resume_text), resume_text])


def _has_dated_history(applicant: Applicant) -> bool:
    has_history = bool(applicant.work_items or applicant.education)
    return has_history and all(item.start for item in applicant.work_items)


def _find_skill_companies(applicant: Applicant) -> dict[str, str]:
    companies: dict[str, str] = {}
    sources = [
        *((item.summary, item.company) for item in sort_work_items(applicant)),
        *((item.title, item.company) for item in applicant.work_items),
        *((skill, "") for skill in applicant.skills),
        (applicant.resume_text, ""),
    ]
    for text, company in sources:
        for skill in find_skills(text):
            companies.setdefault(skill, company)
    return companies
