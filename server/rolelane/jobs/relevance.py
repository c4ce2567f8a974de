"""The order of search results."""

from collections.abc import Sequence
from dataclasses import dataclass

from sqlalchemy import ColumnElement, case, literal, select

from rolelane.ai.keywords import EXCLUSION_PATTERN, Keywords, parse_keywords
from rolelane.ai.levels import Level, get_role_level, is_manager_role
from rolelane.ai.places.keys import build_remote_keys
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.roles import load_field_matcher, load_roles
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import NO_NAMED_ROLE, join_all, join_any, negate_query
from rolelane.jobs.models import Job
from rolelane.jobs.text_search import match_listed_jobs, match_title

# For a search outside the applicant's line of work, whose level is therefore unknown.
DEFAULT_LEVELS = (Level.JUNIOR, Level.MID, Level.SENIOR)


@dataclass(frozen=True)
class Criterion:
    """The jobs that match `text_query` sort before the others."""

    text_query: str
    reads_description: bool = False
    # At most one criterion of a search has this flag.
    may_be_rare: bool = False


def list_criteria(queries: Sequence[SearchQuery], facts: ApplicantFacts) -> list[Criterion]:
    """Return the most important first. `facts` stand in for an unstated location or level."""
    keyword_sets = [parse_keywords(query.keywords) for query in queries]
    with_terms = [keywords for keywords in keyword_sets if keywords.terms]
    with_roles = [keywords for keywords in keyword_sets if keywords.roles]
    main_roles = _list_main_roles(with_roles)
    uses_home = bool(facts.countries) and not any(query.location for query in queries)

    strong_query = join_any(*map(_build_strong_query, keyword_sets))
    criteria = [Criterion(strong_query, may_be_rare=not with_roles)]
    if uses_home:
        country_keys = build_remote_keys(facts.countries)
        criteria.append(Criterion(text_queries.build_place_keys_query(country_keys)))
    if narrow_sets := _select_narrow_sets(keyword_sets):
        narrow_query = join_any(*map(text_queries.build_keywords_query, narrow_sets))
        criteria.append(Criterion(narrow_query, reads_description=True))
    if any(keywords.roles[0] not in main_roles for keywords in with_roles):
        criteria.append(Criterion(text_queries.build_roles_query(main_roles)))
    if not any(query.level for query in queries):
        levels = [level for item in keyword_sets for level in _list_likely_levels(item, facts)]
        criteria.append(Criterion(text_queries.build_possible_levels_query(levels)))
    if with_terms and with_roles:
        heading_query = join_any(*map(_build_heading_terms_query, with_terms))
        criteria.append(Criterion(heading_query, may_be_rare=True))
    if uses_home:
        reachable_query = text_queries.build_reachable_query(facts.home, facts.commute_keys)
        criteria.append(Criterion(reachable_query))
    if with_roles:
        titles = dict.fromkeys(keywords.role_words for keywords in with_roles)
        criteria.append(Criterion(join_any(*map(text_queries.build_title_words_query, titles))))
    return criteria


def build_plausible_query(query: SearchQuery, facts: ApplicantFacts) -> str:
    """Leave out the countries and levels that an applicant would have asked for by name.

    Titles from which the role is only inferred are left out too, except for internships, whose
    titles normally name only a field.
    """
    keywords = parse_keywords(query.keywords)
    branches = _find_stated_branches(query.keywords, keywords)
    queries = [text_queries.build_branches_query(branches)] if branches else []
    if keywords.roles and query.level != Level.INTERN:
        queries.append(negate_query(NO_NAMED_ROLE))
    if field_roles := _find_field_roles(keywords):
        queries.append(text_queries.build_roles_query(field_roles))
    if facts.countries and not query.location:
        queries.append(text_queries.build_countries_query(facts.countries))
    if keywords.roles and not query.level:
        levels = [*DEFAULT_LEVELS, *_list_likely_levels(keywords, facts)]
        levels += [Level.LEAD] if any(map(is_manager_role, keywords.roles)) else []
        queries.append(text_queries.build_possible_levels_query(levels))
    return join_all(*queries)


def build_score(criteria: Sequence[Criterion]) -> ColumnElement[int]:
    """Each criterion outweighs all the later ones together."""
    conditions = map(_match_criterion, reversed(criteria))
    points = (case((condition, 2**index), else_=0) for index, condition in enumerate(conditions))
    return sum(points, start=literal(0))


def _find_stated_branches(text: str, keywords: Keywords) -> set[str]:
    """Return the branch of "ICU nurse", but not that of "nurse with ICU" or "nurse -ICU"."""
    title = EXCLUSION_PATTERN.sub("", text).partition(" with ")[0]
    role_title = " ".join(keywords.role_words)
    return find_branches(title, keywords.roles) - find_branches(role_title, keywords.roles)


def _find_field_roles(keywords: Keywords) -> list[str]:
    """Return "Welder" for "welding", a search that names a field and no role."""
    words = [word for term in keywords.terms if not term.is_employer for word in term.words]
    return [] if keywords.roles else load_field_matcher().find_values(" ".join(words))


def _match_criterion(criterion: Criterion) -> ColumnElement[bool]:
    if not criterion.reads_description:
        return match_title(criterion.text_query)
    return Job.id.in_(select(Job.id).where(match_listed_jobs(criterion.text_query)).correlate(None))


def _build_strong_query(keywords: Keywords) -> str:
    """Match the jobs whose title names the role or, without a role, has every term."""
    if keywords.roles:
        return text_queries.build_named_roles_query(keywords.roles)
    return _build_heading_terms_query(keywords)


def _build_heading_terms_query(keywords: Keywords) -> str:
    return join_all(*map(text_queries.build_heading_query, keywords.terms))


def _select_narrow_sets(keyword_sets: Sequence[Keywords]) -> list[Keywords]:
    """Return "fintech recruiter" if "recruiter" is searched too."""
    min_term_count = min(len(keywords.terms) for keywords in keyword_sets)
    return [keywords for keywords in keyword_sets if len(keywords.terms) > min_term_count]


def _list_main_roles(keyword_sets: Sequence[Keywords]) -> list[str]:
    """Return the searched roles, without those that are related to an earlier search's role."""
    main_roles: list[str] = []
    for keywords in keyword_sets:
        related_roles = {name for role in main_roles for name in load_roles()[role].related}
        main_roles += [role for role in keywords.roles if role not in related_roles]
    return main_roles


def _list_likely_levels(keywords: Keywords, facts: ApplicantFacts) -> Sequence[Level]:
    roles = keywords.roles
    if not roles and any(term.words == ("manager",) for term in keywords.terms):
        return [Level.MID, Level.SENIOR, Level.LEAD]
    if roles and all(get_role_level(role) is Level.LEAD for role in roles):
        return [Level.LEAD]
    is_own_work = any(role in facts.role_weights for role in roles)
    return facts.acceptable_levels if is_own_work else DEFAULT_LEVELS
