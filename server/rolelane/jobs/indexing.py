"""Computes the columns of a job from its posting."""

from typing import Any

from rolelane.ai.eligibility import find_required_credentials, find_required_years
from rolelane.ai.job_facts import (
    WorkLocation,
    derive_work_location,
    split_boilerplate,
)
from rolelane.ai.levels import Level, derive_level, find_title_level
from rolelane.ai.places import get_country_name, parse_locations
from rolelane.ai.places.keys import (
    REGION_LIMIT_KEY,
    UNKNOWN_PLACE_KEY,
    WORLDWIDE_KEY,
    build_job_keys,
)
from rolelane.ai.text import stem_text, tokenize_text
from rolelane.ai.vocabulary import find_roles, find_skills, normalize_company
from rolelane.ai.vocabulary.branches import find_branches, find_main_branch
from rolelane.ai.vocabulary.credentials import list_role_credentials
from rolelane.ai.vocabulary.industries import count_industry_phrases, find_industries
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.markets import find_posting_market, list_market_roles
from rolelane.ai.vocabulary.roles import find_named_roles, load_roles, split_title, tokenize_title
from rolelane.ai.vocabulary.specialties import find_title_specialties
from rolelane.ai.vocabulary.title_forms import (
    is_mixed_title,
    is_plain_title,
    is_vague_title,
    names_language,
)
from rolelane.ai.vocabulary.work_terms import find_work_terms
from rolelane.jobs import lexemes
from rolelane.jobs.lexemes import LexemeKind, format_lexeme, format_lexemes
from rolelane.jobs.posting_keys import build_posting_key
from rolelane.jobs.postings import Posting

WORK_MODE_WORDS = frozenset({"remote", "hybrid", "onsite"})


def build_job_values(posting: Posting) -> dict[str, Any]:
    title, description = posting.title, posting.description
    work_text, boilerplate = split_boilerplate(description)
    work_words = tokenize_text(work_text)
    boilerplate_words = tokenize_text(boilerplate)
    all_words = [*work_words, *boilerplate_words]
    work_phrases = count_industry_phrases(work_words)
    all_phrases = work_phrases + count_industry_phrases(boilerplate_words)
    market = find_posting_market(title, posting.company, work_phrases)
    roles = list(dict.fromkeys([*find_roles(title), *list_market_roles(title, market)]))
    required_years = find_required_years(description)
    level = derive_level(title, roles, posting.level, required_years)
    location = derive_work_location(title, posting.location, description, posting.remote)
    place_keys = _build_place_keys(location)
    # An employer that is named after its product mentions it without asking for it.
    company_skills = find_skills(posting.company)
    mentioned_skills = [*find_skills(title), *find_skills(work_text, work_words)]
    skills = [skill for skill in dict.fromkeys(mentioned_skills) if skill not in company_skills]
    bare_title = _remove_locations(title, location)
    states_seniority = bool(posting.level or required_years or find_title_level(title))
    flags = {
        lexemes.PLAIN_TITLE: is_plain_title(bare_title),
        lexemes.LANGUAGE_IN_TITLE: names_language(title) and "Translator" not in roles,
        lexemes.MIXED_TITLE: is_mixed_title(bare_title),
        lexemes.VAGUE_TITLE: is_vague_title(bare_title) and roles == find_roles(title),
        lexemes.NO_NAMED_ROLE: not find_named_roles(title),
        lexemes.LICENSED_ROLE: any(map(list_role_credentials, roles)),
        lexemes.OPEN_TO_NEWCOMERS: level is Level.MID and not states_seniority,
    }
    title_lexemes = [
        *_build_heading_lexemes(posting, level, location),
        *_build_role_lexemes(title, roles),
        *(lexeme for lexeme, is_set in flags.items() if is_set),
        *format_lexemes(LexemeKind.SKILL, skills),
        *format_lexemes(LexemeKind.WORK_TERM, find_work_terms(title, all_words)),
        *format_lexemes(LexemeKind.INDUSTRY, find_industries(title, posting.company, all_phrases)),
        *format_lexemes(LexemeKind.PLACE, place_keys),
        format_lexeme(LexemeKind.LEVEL, level) if level else lexemes.UNKNOWN_LEVEL,
        lexemes.REMOTE if location.remote else lexemes.NOT_REMOTE,
        lexemes.ANY_JOB,
    ]
    search_lexemes = [*title_lexemes, *map(lexemes.format_stem_lexeme, set(all_words))]
    return {
        **vars(posting),
        "level": level,
        "remote": location.remote,
        "posting_key": build_posting_key(posting.apply_url),
        "company_key": normalize_company(posting.company),
        "title_key": " ".join(tokenize_title(bare_title)),
        "roles": roles,
        "skills": skills,
        "countries": sorted({place.country for place in location.places if place.country}),
        "place_keys": place_keys,
        "required_years": required_years,
        "required_credentials": find_required_credentials(title, description, roles),
        "branch": find_main_branch(work_words, roles),
        "industry": market,
        "title_vector": " ".join(title_lexemes),
        "search_vector": " ".join(search_lexemes),
    }


def _build_place_keys(location: WorkLocation) -> list[str]:
    if location.worldwide:
        return [WORLDWIDE_KEY]
    keys = build_job_keys(location.places)
    if location.limited_to_region:
        return [*keys, REGION_LIMIT_KEY]
    return keys if any(place.country for place in location.places) else [*keys, UNKNOWN_PLACE_KEY]


def _build_heading_lexemes(
    posting: Posting, level: Level | None, location: WorkLocation
) -> list[str]:
    title_words = tokenize_title(posting.title)
    if "information technology" in posting.title.lower():
        title_words.append("it")
    heading = [posting.title, *title_words, posting.company, posting.location, level or ""]
    for place in location.places[:1]:
        heading += [place.city, place.region, get_country_name(place.country)]
    if location.remote:
        heading.append("remote")
    return [
        *format_lexemes(LexemeKind.TITLE_WORD, title_words),
        *format_lexemes(LexemeKind.HEADING_STEM, set(stem_text(" ".join(heading)))),
    ]


def _build_role_lexemes(title: str, roles: list[str]) -> list[str]:
    lineage = {name for role in roles for name in list_role_lineage(role)}
    specialties = format_lexemes(LexemeKind.SPECIALTY, find_title_specialties(title))
    return [
        *format_lexemes(LexemeKind.ROLE, lineage),
        *format_lexemes(LexemeKind.FAMILY, {load_roles()[role].family for role in roles}),
        *(specialties or [lexemes.NO_SPECIALTY]),
        *format_lexemes(LexemeKind.BRANCH, find_branches(title, roles)),
    ]


def _remove_locations(title: str, location: WorkLocation) -> str:
    """Return "Cook" for "Cook - Austin", so that each city's copy of a job has one title."""
    countries = {place.country for place in location.places} - {""}

    def names_location(segment: str) -> bool:
        if not WORK_MODE_WORDS.isdisjoint(tokenize_text(segment)):
            return True
        return any(place.country in countries for place in parse_locations(segment))

    first_segment, *other_segments = split_title(title)
    segments = [first_segment, *(item for item in other_segments if not names_location(item))]
    return ", ".join(segments)
