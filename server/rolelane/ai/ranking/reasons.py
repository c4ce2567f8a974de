"""One-line reasons for a match. Each states only facts of the posting and of the profile."""

from collections.abc import Iterator

from rolelane.ai.eligibility import parse_requirement
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.location_fit import is_in_home_region
from rolelane.ai.ranking.scoring import MAX_YEARS_RATIO, has_title_words
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.credentials import CredentialKind, find_credentials

MAX_NAMED_SKILL_COUNT = 3
# Too many jobs ask for these for them to explain a match.
COMMON_SKILLS = ("Microsoft Office", "Word", "Outlook", "PowerPoint", "Google Workspace")


def list_reasons(
    facts: ApplicantFacts, background: Background, candidate: Candidate
) -> Iterator[str]:
    """Yield at least one reason for a suitable `candidate`, the most specific first."""
    skills = [skill for skill in facts.list_shared_skills(candidate.skills) if _is_nameable(skill)]
    skills_by_company: dict[str, list[str]] = {}
    for skill in skills:
        if company := facts.skill_companies[skill]:
            skills_by_company.setdefault(company, []).append(skill)
    for company, used_skills in skills_by_company.items():
        if len(used_skills) > 1:
            yield f"Asks for {_join_names(used_skills[:2])}, both in your role at {company}"
    if len(skills) > 1:
        yield f"Asks for {_join_names(skills[:MAX_NAMED_SKILL_COUNT])}, which you have"
    for company, used_skills in skills_by_company.items():
        yield f"Asks for {used_skills[0]}, part of your role at {company}"
    # The names of licenses are American: a British nurse has no "RN license". They are also
    # issued by state, so a job elsewhere may ask for another one.
    if facts.home and facts.home.country == "US" and is_in_home_region(facts, candidate):
        yield from _describe_credentials(background, candidate)
    if len(skills) == 1:
        yield f"Asks for {skills[0]}, one of your skills"
    required_years = candidate.required_years or 0
    if 1 < required_years <= facts.year_count <= MAX_YEARS_RATIO * required_years:
        yield f"Wants {required_years}+ years of experience; you have {facts.year_count}"
    yield _describe_role(facts, candidate) + _describe_location(facts, candidate)


def describe_relocation(facts: ApplicantFacts, candidate: Candidate) -> str:
    """Return the start of the reason for a job that is neither remote nor known to be near."""
    is_measured = any(place.coordinates for place in candidate.places)
    if facts.home and is_in_home_region(facts, candidate) and not is_measured:
        return f"Elsewhere in {facts.home.region}. "
    is_unplaced = not candidate.remote and candidate.places == facts.countries[:1]
    return "City not stated. " if is_unplaced else "Outside your area. "


def _is_nameable(skill: str) -> bool:
    """A credential is left out, because the resume of a "CPA candidate" mentions CPA too."""
    return skill not in COMMON_SKILLS and not find_credentials(tokenize_text(skill))


def _describe_credentials(background: Background, candidate: Candidate) -> Iterator[str]:
    credentials = (
        item for text in candidate.required_credentials for item in parse_requirement(text)
    )
    for item in credentials:
        if item.name in background.credentials and item.is_mandatory and not item.is_general:
            if item.kind is CredentialKind.LANGUAGE:
                yield f"Asks for {item.name}, which you speak"
            else:
                yield f"Asks for the {item.name} that you hold"


def _join_names(names: list[str]) -> str:
    return f"{', '.join(names[:-1])} and {names[-1]}"


def _describe_role(facts: ApplicantFacts, candidate: Candidate) -> str:
    same_role = [
        item
        for item in facts.role_evidence
        if item.role in candidate.roles or has_title_words(candidate.title, item.role)
    ]
    evidence = (same_role or facts.role_evidence)[0]
    if evidence.field_of_study:
        return f"Builds on your studies in {evidence.field_of_study}"
    relation = "Matches" if same_role else "Close to"
    if evidence.work_item is None:
        return f"{relation} the {evidence.role} role on your resume"
    employer = f" at {evidence.work_item.company}" if evidence.work_item.company else ""
    return f"{relation} your work as {evidence.work_item.title}{employer}"


def _describe_location(facts: ApplicantFacts, candidate: Candidate) -> str:
    if facts.home and not facts.commute_keys.isdisjoint(candidate.place_keys):
        return f", in the {facts.home.city} area"
    return ", in a remote role" if candidate.remote else ""
