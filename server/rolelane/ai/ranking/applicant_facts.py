"""What matching needs to know about an applicant, in the terms that describe jobs."""

from dataclasses import dataclass
from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.experience import MONTHS_PER_YEAR, count_experience_months
from rolelane.ai.job_facts import derive_level
from rolelane.ai.levels import LEVEL_RANKS, MIN_SENIOR_YEARS, Level, get_level_for_years
from rolelane.ai.places import Place, find_country_code, get_country_name, parse_locations
from rolelane.ai.places.keys import build_commute_keys
from rolelane.ai.ranking.applicant_roles import (
    RoleEvidence,
    is_same_career,
    list_role_evidence,
    sort_work_items,
    weigh_roles,
)
from rolelane.ai.vocabulary import find_roles, find_skills, normalize_company
from rolelane.ai.vocabulary.roles import load_roles
from rolelane.ai.vocabulary.specialties import find_specialties

LONG_COMMUTE_RADIUS_KM = 80
ENTRY_LEVELS = (Level.INTERN, Level.JUNIOR)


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
    level: Level
    home: Place | None
    commute_keys: frozenset[str]
    long_commute_keys: frozenset[str]
    countries: list[Place]
    current_company_keys: frozenset[str]

    @property
    def unlisted_titles(self) -> list[str]:
        """The applicant's titles that are outside the role vocabulary."""
        return [item.role for item in self.role_evidence if item.role not in load_roles()]

    @property
    def is_career_starter(self) -> bool:
        return self.year_count == 0 and self.level in ENTRY_LEVELS

    @property
    def acceptable_levels(self) -> list[Level]:
        rank = LEVEL_RANKS[self.level]
        levels = [level for level in Level if abs(LEVEL_RANKS[level] - rank) <= 1]
        is_beginner = self.level is Level.INTERN or self.year_count == 0
        return [level for level in levels if level is not Level.INTERN or is_beginner]


def derive_applicant_facts(applicant: Applicant, today: date) -> ApplicantFacts:
    evidence = list_role_evidence(applicant)
    career_items = [
        item
        for item in applicant.work_items
        if any(item is entry.work_item for entry in evidence)
        or any(
            is_same_career(own.role, role) for own in evidence for role in find_roles(item.title)
        )
    ]
    year_count = count_experience_months(career_items, today) // MONTHS_PER_YEAR
    home = find_home(applicant)
    home_cities = [home] if home and home.city else []
    current_companies = [item.company for item in applicant.work_items if item.current]
    skill_companies = _find_skill_companies(applicant)
    return ApplicantFacts(
        role_evidence=evidence,
        role_weights=weigh_roles(evidence),
        skill_companies=skill_companies,
        specialties=find_specialties(join_history_text(applicant), skill_companies),
        year_count=year_count,
        level=_derive_level(evidence[0], year_count) if evidence else Level.JUNIOR,
        home=home,
        commute_keys=frozenset(build_commute_keys(home_cities)),
        long_commute_keys=frozenset(build_commute_keys(home_cities, LONG_COMMUTE_RADIUS_KM)),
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
    work_texts = [f"{item.title} {item.summary}" for item in applicant.work_items]
    fields_of_study = [entry.field for entry in applicant.education]
    return " ".join([*work_texts, *fields_of_study, *applicant.skills, applicant.resume_text])


def _derive_level(evidence: RoleEvidence, year_count: int) -> Level:
    if not evidence.work_item and not evidence.field_of_study:
        return Level.MID
    title = evidence.work_item.title if evidence.work_item else ""
    title_level = derive_level(title, [evidence.role], stated_level="", required_years=None)
    # "Engineer II" is a grade of one employer, and says less than many years do.
    if title_level is Level.MID and year_count >= MIN_SENIOR_YEARS:
        return Level.SENIOR
    return title_level or get_level_for_years(year_count)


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
