"""Builds the `tsquery` text for keywords, roles and places."""

from collections.abc import Iterable, Sequence

from rolelane.ai.keywords import STOP_WORDS, Keywords, Term
from rolelane.ai.levels import Level
from rolelane.ai.places import Place
from rolelane.ai.places.keys import (
    REGION_LIMIT_KEY,
    UNKNOWN_PLACE_KEY,
    build_commute_keys,
    build_region_key,
    build_remote_keys,
)
from rolelane.ai.text import stem_word
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.industries import find_named_industry
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import (
    list_roles_by_title_end,
    load_families,
    load_field_matcher,
    load_roles,
    normalize_title_word,
)
from rolelane.jobs.lexemes import (
    ANY_JOB,
    NO_NAMED_ROLE,
    NO_SPECIALTY,
    REMOTE,
    UNKNOWN_LEVEL,
    LexemeKind,
    format_lexeme,
    format_lexemes,
    format_stem_lexeme,
    join_all,
    join_any,
    negate_query,
)

UNKNOWN_PLACE = format_lexeme(LexemeKind.PLACE, UNKNOWN_PLACE_KEY)
REGION_LIMIT = format_lexeme(LexemeKind.PLACE, REGION_LIMIT_KEY)
DAY_SHIFT = format_lexeme(LexemeKind.WORK_TERM, "day shift")
LATE_SHIFTS = ("evening", "night")
MIN_PREFIX_LENGTH = 3
# Whoever excludes one of these words also excludes the levels beyond it.
EXCLUDED_LEVELS = {
    "senior": (Level.SENIOR, Level.LEAD, Level.EXECUTIVE),
    "junior": (Level.INTERN, Level.JUNIOR),
}


def list_term_queries(keywords: Keywords) -> list[str]:
    """Return the queries for the terms and exclusions of `keywords`. A job must match all."""
    queries = [build_term_query(term) for term in keywords.terms]
    exclusions = [item for item in keywords.exclusions if item.roles or item.terms]
    excluded_text = " ".join(
        word for item in exclusions for term in item.terms for word in term.words
    )
    if excluded_branches := find_branches(excluded_text, keywords.roles):
        queries.append(negate_query(build_branches_query(excluded_branches)))
    return [*queries, *map(_build_exclusion_query, exclusions)]


def build_named_roles_query(roles: Iterable[str]) -> str:
    return join_all(build_roles_query(roles), negate_query(NO_NAMED_ROLE))


def build_roles_query(roles: Iterable[str]) -> str:
    """Match `roles` and their narrower roles, with the fewest lexemes: each slows an index scan."""
    names = set(roles)
    families = [family for family, members in load_families().items() if names.issuperset(members)]
    names.difference_update(*(load_families()[family] for family in families))
    broadest_names = [name for name in names if names.isdisjoint(list_role_lineage(name)[1:])]
    return join_any(
        *format_lexemes(LexemeKind.FAMILY, families),
        *format_lexemes(LexemeKind.ROLE, sorted(broadest_names)),
    )


def build_title_words_query(words: Iterable[str]) -> str:
    title_words = [normalize_title_word(word) for word in words if word not in STOP_WORDS]
    return join_all(*format_lexemes(LexemeKind.TITLE_WORD, title_words or [""]))


def build_heading_query(term: Term) -> str:
    """Match `term` in the title, company, location or level."""
    if term.is_head_noun:
        return build_title_words_query(term.words)
    stems = [stem_word(normalize_title_word(word)) for word in term.words]
    typed_stems = map(stem_word, term.words)
    return join_any(
        join_all(*format_lexemes(LexemeKind.HEADING_STEM, stems)),
        join_all(*format_lexemes(LexemeKind.HEADING_STEM, typed_stems)),
    )


def build_term_query(term: Term) -> str:
    """Match `term` anywhere. An employer, or a noun like "manager", needs the heading."""
    if term.work_term:
        return format_lexeme(LexemeKind.WORK_TERM, term.work_term)
    queries = [build_heading_query(term), *format_lexemes(LexemeKind.BRANCH, term.branches)]
    if term.skill:
        queries.append(format_lexeme(LexemeKind.SKILL, term.skill))
    if term.industry:
        queries.append(build_industry_query(term.industry))
    if term.is_free_text:
        (word,) = term.words
        queries.append(format_stem_lexeme(word))
        if len(word) >= MIN_PREFIX_LENGTH:
            queries.append(format_lexeme(LexemeKind.TITLE_WORD, word) + ":*")
    return join_any(*queries)


def build_industry_query(industry: str) -> str:
    return format_lexeme(LexemeKind.INDUSTRY, industry)


def build_levels_query(levels: Iterable[Level]) -> str:
    return join_any(*format_lexemes(LexemeKind.LEVEL, levels))


def build_possible_levels_query(levels: Iterable[Level]) -> str:
    return join_any(build_levels_query(levels), UNKNOWN_LEVEL)


def build_specialties_query(specialties: Iterable[str]) -> str:
    """Match the jobs whose title has no specialty, or one of `specialties`."""
    return join_any(NO_SPECIALTY, *format_lexemes(LexemeKind.SPECIALTY, sorted(specialties)))


def build_branches_query(branches: Iterable[str]) -> str:
    return join_any(*format_lexemes(LexemeKind.BRANCH, sorted(branches)))


def build_place_keys_query(place_keys: Iterable[str]) -> str:
    return join_any(*format_lexemes(LexemeKind.PLACE, sorted(place_keys)))


def build_commute_query(places: Iterable[Place]) -> str:
    return build_place_keys_query(build_commute_keys(places))


def build_remote_query(places: Sequence[Place]) -> str:
    """Match the remote jobs that are not limited to countries outside `places`."""
    if not places:
        return REMOTE
    scope_query = build_place_keys_query(build_remote_keys(places))
    return join_all(REMOTE, join_any(scope_query, UNKNOWN_PLACE))


def build_countries_query(countries: Sequence[Place]) -> str:
    """Match the jobs, on site or remote, that somebody in one of `countries` can take."""
    return join_any(build_commute_query(countries), build_remote_query(countries))


def build_open_regions_query(places: Iterable[Place]) -> str:
    """Match the jobs that are not limited to regions outside `places`."""
    region_keys = [build_region_key(place) for place in places if place.region]
    return join_any(negate_query(REGION_LIMIT), build_place_keys_query(region_keys))


def build_reachable_query(home: Place | None, commute_keys: Iterable[str]) -> str:
    """Match the jobs that need no move within a country."""
    remote_query = join_all(REMOTE, build_open_regions_query([home] if home else []))
    return join_any(remote_query, build_place_keys_query(commute_keys))


def build_role_query(keywords: Keywords) -> str:
    """Also match a title that ends with the same words, as "Digital Marketing Manager" does."""
    roles_query = build_roles_query(keywords.roles)
    if len(keywords.roles) > 1:
        return roles_query
    # A "Preschool Teacher" is a teacher, but a hotel's "Night Auditor" is no auditor.
    family = load_roles()[keywords.roles[0]].family
    other_roles = [
        role
        for role in list_roles_by_title_end(keywords.role_words)
        if keywords.roles[0] not in list_role_lineage(role) and load_roles()[role].family == family
    ]
    if not other_roles:
        return roles_query
    title_query = build_title_words_query(keywords.role_words)
    return join_any(roles_query, join_all(build_roles_query(other_roles), title_query))


def build_role_or_title_query(keywords: Keywords) -> str:
    """The words of "product manager" do not match "Product Marketing Manager", another role."""
    if not keywords.roles:
        return ANY_JOB
    title_query = build_title_words_query(keywords.role_words)
    if len(keywords.roles) == 1:
        title_query = join_all(title_query, NO_NAMED_ROLE)
    return join_any(build_role_query(keywords), title_query)


def _build_exclusion_query(exclusion: Keywords) -> str:
    """A mere word of the description excludes nothing; a fact derived from it does."""
    queries = []
    if exclusion.roles:
        title_query = build_title_words_query(exclusion.role_words)
        industry = find_named_industry(" ".join(exclusion.role_words))
        industry_queries = [build_industry_query(industry)] if industry else []
        queries.append(join_any(build_roles_query(exclusion.roles), title_query, *industry_queries))
    for term in exclusion.terms:
        if levels := EXCLUDED_LEVELS.get(term.words[0]):
            queries.append(join_any(build_levels_query(levels), build_heading_query(term)))
        elif term.work_term in LATE_SHIFTS:
            # A job with a choice of shifts can be worked by day.
            queries.append(join_all(build_term_query(term), negate_query(DAY_SHIFT)))
        elif not term.is_free_text:
            queries.append(build_term_query(term))
        else:
            queries.append(build_heading_query(term))
    # "-recruiting" also excludes a "Talent Acquisition Partner".
    words = [normalize_title_word(word) for term in exclusion.terms for word in term.words]
    field_role = None if exclusion.roles else load_field_matcher().get_value(words)
    field_queries = [build_roles_query([field_role])] if field_role else []
    return negate_query(join_any(join_all(*queries), *field_queries))
