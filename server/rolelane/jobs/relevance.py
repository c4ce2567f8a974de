"""The order of search results.

A criterion is a `tsquery` on `title_vector`. The jobs that match it sort before the others.
"""

from collections.abc import Sequence

from rolelane.ai.keywords import Keywords
from rolelane.ai.levels import Level, get_role_level, is_entry_role
from rolelane.ai.places.keys import build_remote_keys
from rolelane.ai.query_planning import SearchQuery
from rolelane.ai.query_planning.implied_roles import list_peer_roles
from rolelane.ai.ranking.applicant_facts import ApplicantFacts
from rolelane.ai.vocabulary.roles import ASSISTANT_NOUNS, list_narrower_roles
from rolelane.ai.vocabulary.sectors import STARTER_SECTOR, load_sectors
from rolelane.jobs import text_queries
from rolelane.jobs.lexemes import (
    ANY_JOB,
    MIXED_TITLE,
    NOT_REMOTE,
    PLAIN_TITLE,
    join_all,
    join_any,
    negate_query,
)

# For a search outside the applicant's line of work, whose level is therefore unknown.
DEFAULT_LEVELS = (Level.JUNIOR, Level.MID, Level.SENIOR)


def list_criteria(searches: dict[SearchQuery, Keywords], facts: ApplicantFacts) -> list[str]:
    """Return the most important first. `facts` stand in for an unstated location or level."""
    keyword_sets = list(searches.values())
    with_terms = [keywords for keywords in keyword_sets if keywords.terms]
    with_roles = [keywords for keywords in keyword_sets if keywords.roles]
    main_roles = _list_main_roles(searches)
    uses_home = bool(facts.countries) and not any(query.location for query in searches)

    criteria = [join_any(*map(_build_strong_query, keyword_sets))]
    if uses_home:
        criteria.append(text_queries.build_place_keys_query(build_remote_keys(facts.countries)))
    if any(role not in main_roles for keywords in with_roles for role in keywords.roles):
        criteria.append(text_queries.build_roles_query(main_roles))
    if preferred_queries := _list_preferred_term_queries(keyword_sets):
        criteria.append(join_any(*preferred_queries))
    criteria += _list_level_criteria(searches, facts)
    if with_terms and with_roles:
        criteria.append(join_any(*map(_build_heading_terms_query, with_terms)))
    if with_roles:
        criteria.append(negate_query(MIXED_TITLE))
    titles = (keywords.role_words for keywords in with_roles)
    title_criteria = (
        [
            join_any(*map(text_queries.build_title_words_query, titles)),
            _build_typical_title_query(main_roles),
        ]
        if with_roles
        else []
    )
    if uses_home:
        reachable_query = text_queries.build_reachable_query(facts.home, facts.commute_keys)
        # Being remote does not put a job with an unusual title ahead of the requested title.
        criteria.append(
            join_all(reachable_query, join_any(NOT_REMOTE, *title_criteria or [ANY_JOB]))
        )
    return [*criteria, *title_criteria]


def list_likely_levels(keywords: Keywords, facts: ApplicantFacts) -> Sequence[Level]:
    roles = keywords.roles
    if not roles and any(term.words == ("manager",) for term in keywords.terms):
        return [Level.MID, Level.SENIOR, Level.LEAD]
    if roles and all(get_role_level(role) is Level.LEAD for role in roles):
        return [Level.LEAD]
    if " ".join(keywords.role_words).endswith(ASSISTANT_NOUNS):
        return [Level.JUNIOR, Level.MID]
    is_own_work = any(role in facts.role_weights for role in roles)
    return facts.acceptable_levels if is_own_work else DEFAULT_LEVELS


def _list_level_criteria(searches: dict[SearchQuery, Keywords], facts: ApplicantFacts) -> list[str]:
    stated_levels = {query.level for query in searches}
    if stated_levels == {Level.JUNIOR}:
        return [text_queries.build_levels_query([Level.JUNIOR])]
    if stated_levels != {None}:
        return []
    levels = [level for item in searches.values() for level in list_likely_levels(item, facts)]
    levels_query = text_queries.build_possible_levels_query(levels)
    if any(keywords.names_work for keywords in searches.values()):
        return [levels_query]
    open_roles = [*facts.role_weights, *load_sectors()[STARTER_SECTOR]]
    return [text_queries.build_named_roles_query(open_roles), levels_query]


def _build_typical_title_query(roles: Sequence[str]) -> str:
    """Match a plain title of one of `roles` itself, and not of a narrower role."""
    narrower_roles = {name for role in roles for name in list_narrower_roles(role)} - set(roles)
    return join_all(PLAIN_TITLE, negate_query(text_queries.build_roles_query(narrower_roles)))


def _build_strong_query(keywords: Keywords) -> str:
    """Match the jobs whose title names the role or, without a role, has every term."""
    if keywords.roles:
        return text_queries.build_named_roles_query(keywords.roles)
    return _build_heading_terms_query(keywords)


def _build_heading_terms_query(keywords: Keywords) -> str:
    return join_all(*map(text_queries.build_heading_query, keywords.terms))


def _list_preferred_term_queries(keyword_sets: Sequence[Keywords]) -> list[str]:
    """Match "Excel" if both "accountant with Excel" and "accountant" are searched."""
    return [
        join_all(
            *(
                text_queries.build_term_query(term)
                for term in narrow.terms
                if term not in broad.terms
            )
        )
        for narrow in keyword_sets
        for broad in keyword_sets
        if narrow.roles == broad.roles and set(narrow.terms) > set(broad.terms)
    ]


def _list_main_roles(searches: dict[SearchQuery, Keywords]) -> list[str]:
    """Leave out the peers of an earlier search's role and, for a junior, the skilled roles."""
    main_roles: list[str] = []
    for query, keywords in searches.items():
        peers = {name for role in main_roles for name in list_peer_roles(role)}
        roles = [role for role in keywords.roles if role not in peers]
        entry_roles = list(filter(is_entry_role, roles))
        is_junior = query.level is Level.JUNIOR or "-senior" in query.keywords
        main_roles += entry_roles if entry_roles and is_junior else roles
    return main_roles
