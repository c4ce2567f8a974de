"""The filters by which AI Mode is stricter than a keyword search, so that no list is padded."""

from collections.abc import Sequence

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.keywords import Keywords, Term
from rolelane.ai.levels import Level, find_title_level, get_role_level, is_manager_role
from rolelane.ai.places import parse_locations_near
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.query_planning.implied_roles import list_peer_roles
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import (
    ASSISTANT_NOUNS,
    GRAMMAR_FILE,
    MANAGER_NOUNS,
    get_title_role,
    list_narrower_roles,
    normalize_title_word,
)
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import (
    ANY_JOB,
    LANGUAGE_IN_TITLE,
    LICENSED_ROLE,
    OPEN_TO_NEWCOMERS,
    PLAIN_TITLE,
    VAGUE_TITLE,
    LexemeKind,
    format_lexemes,
    join_all,
    join_any,
    negate_query,
)
from rolelane.jobs.relevance import DEFAULT_LEVELS, list_likely_levels

# A beginner who asks for a junior job does not qualify for the next level.
ADJACENT_LEVELS = {
    Level.MID: [Level.JUNIOR, Level.SENIOR],
    Level.SENIOR: [Level.MID, Level.LEAD],
    Level.LEAD: [Level.SENIOR],
}
HAS_MANAGER_TITLE = join_any(*format_lexemes(LexemeKind.TITLE_WORD, MANAGER_NOUNS))
HAS_SUPERVISOR_TITLE = join_any(
    *format_lexemes(LexemeKind.TITLE_WORD, ("supervisor", "foreman", "lead", "leader"))
)


def list_plausibility_filters(
    query: SearchQuery, keywords: Keywords, facts: ApplicantFacts, widens_level: bool
) -> list[str]:
    """Leave out other occupations, other levels than a stated one, and unrequested countries."""
    uses_home = facts.countries and not query.location and not query.remote
    return [
        *(
            _list_role_filters(keywords, query.level)
            if keywords.names_work
            else [_build_unlicensed_filter(facts)]
        ),
        *(text_queries.build_branches_query([branch]) for branch in sorted(keywords.branches)),
        *filter(None, (_build_term_filter(term, keywords) for term in keywords.terms)),
        *([text_queries.build_countries_query(facts.countries)] if uses_home else []),
        *([_build_stated_level_filter(query.level, keywords, widens_level)] if query.level else []),
    ]


def list_row_filters(
    query: SearchQuery, keywords: Keywords, facts: ApplicantFacts, widens_level: bool
) -> list[str]:
    """Return the filters that exclude too few jobs to be worth an index scan."""
    filters = [] if query.level else [_build_likely_levels_filter(keywords, facts, widens_level)]
    if keywords.roles and query.level is not Level.INTERN:
        filters.append(negate_query(VAGUE_TITLE))
    technologies = [term.skill for term in keywords.terms if term.skill and term.specialties]
    return [*filters, *map(_build_technology_filter, technologies if keywords.roles else [])]


def build_eligibility_query(
    queries: Sequence[SearchQuery], facts: ApplicantFacts, has_second_language: bool
) -> str:
    """Leave out the titles that need a language, or are remote in a region that nobody named."""
    filters = [] if has_second_language else [negate_query(LANGUAGE_IN_TITLE)]
    if facts.home and facts.home.region:
        locations = filter(None, (query.location for query in queries))
        places = [place for text in locations for place in parse_locations_near(text, facts.home)]
        # "Remote in Ohio" in a title is a limit. A region as the location may be just an office.
        regions_query = text_queries.build_open_regions_query([facts.home, *places])
        title_query = text_queries.build_title_words_query(["remote"])
        filters.append(join_any(regions_query, negate_query(title_query)))
    return join_all(*filters)


def _list_role_filters(keywords: Keywords, level: Level | None) -> list[str]:
    # The title of an internship often names only a field.
    if not keywords.roles or level is Level.INTERN:
        return [text_queries.build_role_or_title_query(keywords)]
    filters = []
    stated_role = get_title_role(" ".join(keywords.role_words))
    if stated_role and stated_role != keywords.roles[0]:
        close_roles = {
            *list_role_lineage(stated_role),
            *list_narrower_roles(stated_role),
            *list_peer_roles(stated_role),
        }
        other_roles = set(list_narrower_roles(keywords.roles[0])) - close_roles
        filters.append(negate_query(text_queries.build_roles_query(other_roles)))
    # One word, such as "nurse" or "sales", is in the titles of other occupations too.
    if len(keywords.roles) > 1 or len(keywords.role_words) == 1:
        return [*filters, text_queries.build_roles_query(keywords.roles)]
    rank_filter = _build_rank_filter(_get_head_noun(keywords), keywords.roles[0], level)
    return [*filters, text_queries.build_role_query(keywords), rank_filter]


def _build_rank_filter(head_noun: str, role: str, level: Level | None) -> str:
    """A "payroll manager" and a "payroll clerk" have one role, but want different jobs."""
    if head_noun == "director" and not level:
        return text_queries.build_title_words_query([head_noun])
    if head_noun == "supervisor":
        return HAS_SUPERVISOR_TITLE
    if head_noun in MANAGER_NOUNS and not is_manager_role(role):
        return HAS_MANAGER_TITLE
    if head_noun == "manager":
        return negate_query(text_queries.build_title_words_query(["supervisor"]))
    if head_noun in ASSISTANT_NOUNS and not level:
        return negate_query(HAS_MANAGER_TITLE)
    return ANY_JOB


def _build_unlicensed_filter(facts: ApplicantFacts) -> str:
    return join_any(negate_query(LICENSED_ROLE), text_queries.build_roles_query(facts.role_weights))


def _build_term_filter(term: Term, keywords: Keywords) -> str | None:
    """Return what `term` needs besides a mention somewhere in the posting."""
    title_query = text_queries.build_title_words_query(term.words)
    heading_query = text_queries.build_heading_query(term)
    if term.work_term or term.branches:
        return None
    if term.industry:
        return join_any(text_queries.build_industry_query(term.industry), title_query)
    if not keywords.roles:
        is_title_word = not term.skill or any(item.is_head_noun for item in keywords.terms)
        return heading_query if is_title_word else None
    if term.skill:
        return None
    return heading_query if term.specialties else join_any(heading_query, PLAIN_TITLE)


def _build_technology_filter(skill: str) -> str:
    """A "Java Developer" is no job for a "Python developer", even if it mentions Python."""
    compatible_skills = load_data_file(GRAMMAR_FILE)["compatible_skills"].get(skill, "")
    return text_queries.build_specialties_query([skill, *split_list(compatible_skills)])


def _build_stated_level_filter(level: Level, keywords: Keywords, widens_level: bool) -> str:
    queries = [text_queries.build_levels_query([level])]
    # A new nurse can take a nursing job that states no level, unlike a beginner in "healthcare".
    if level is Level.JUNIOR and len(keywords.roles) == 1:
        queries.append(join_all(OPEN_TO_NEWCOMERS, PLAIN_TITLE))
    if level is Level.SENIOR:
        # A "Senior Accounting Manager" and a "Senior/Staff Engineer" have the lead level.
        is_lead_role = any(get_role_level(role) is Level.LEAD for role in keywords.roles[:1])
        title_filters = [] if is_lead_role else [text_queries.build_title_words_query([level])]
        queries.append(join_all(text_queries.build_levels_query([Level.LEAD]), *title_filters))
    if widens_level and level in ADJACENT_LEVELS:
        queries.append(text_queries.build_possible_levels_query(ADJACENT_LEVELS[level]))
    return join_any(*queries)


def _build_likely_levels_filter(
    keywords: Keywords, facts: ApplicantFacts, widens_level: bool
) -> str:
    levels = [*DEFAULT_LEVELS, *list_likely_levels(keywords, facts)]
    has_manager_roles = bool(keywords.roles) and all(map(is_manager_role, keywords.roles))
    if widens_level or has_manager_roles or _get_head_noun(keywords) in MANAGER_NOUNS:
        levels.append(Level.LEAD)
    modifiers = [word for term in keywords.terms for word in term.words]
    if title_level := find_title_level(" ".join([*modifiers, *keywords.role_words])):
        levels.append(title_level)
    return text_queries.build_possible_levels_query(levels)


def _get_head_noun(keywords: Keywords) -> str:
    words = keywords.role_words or [term.words[0] for term in keywords.terms if term.is_head_noun]
    return normalize_title_word(words[-1]) if words else ""
