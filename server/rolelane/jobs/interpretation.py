"""How AI Mode reads keywords more freely than a keyword search does."""

from dataclasses import replace

from rolelane.ai.keywords import Keywords, Term
from rolelane.ai.levels import is_entry_role
from rolelane.ai.vocabulary.industries import is_implied_industry
from rolelane.ai.vocabulary.roles import find_roles, get_title_role, load_roles
from rolelane.ai.vocabulary.title_forms import is_plain_title
from rolelane.ai.vocabulary.work_terms import get_work_term_group

GENERAL_SOFTWARE_ROLE = "Software engineer"
RANK_WORDS = ("chief", "executive", "head")


def interpret_keywords(keywords: Keywords) -> Keywords:
    """Drop the first word of "insurance underwriter" and of "complex litigation attorney"."""

    def is_redundant(term: Term) -> bool:
        if term.industry and keywords.roles:
            return is_implied_industry(term.industry, keywords.roles[0])
        is_unknown_word = term.is_free_text and not (term.branches or term.specialties)
        return is_unknown_word and bool(keywords.branches)

    terms = [term for term in keywords.terms if not is_redundant(term)]
    return _broaden_role(_infer_role(replace(keywords, terms=tuple(terms))))


def remove_qualifiers(keywords: Keywords) -> Keywords:
    """Keep the role and its rank, the subject of a "math teacher", and work terms but shifts."""
    if not keywords.roles:
        return keywords
    terms = [
        term
        for term in keywords.terms
        if (term.work_term and get_work_term_group(term.work_term) != "shift")
        or term.words[0] in (*keywords.role_words, *RANK_WORDS)
    ]
    roles = tuple(dict.fromkeys(map(_get_general_role, keywords.roles)))
    return replace(keywords, roles=roles, terms=tuple(terms), branches=frozenset())


def _get_general_role(name: str) -> str:
    """A forklift operator would take other warehouse work, but a GP no other medical post."""
    role = load_roles()[name]
    if role.parent and (role.parent in role.related or is_entry_role(role.parent)):
        return role.parent
    return name


def _broaden_role(keywords: Keywords) -> Keywords:
    """Let "backend engineer with Go" find a "Software Engineer" who uses Go."""
    role = load_roles().get(get_title_role(" ".join(keywords.role_words)) or "")
    has_technology = any(term.skill and term.specialties for term in keywords.terms)
    is_broadened = role and role.parent == GENERAL_SOFTWARE_ROLE and has_technology
    return replace(keywords, roles=(GENERAL_SOFTWARE_ROLE,)) if is_broadened else keywords


def _infer_role(keywords: Keywords) -> Keywords:
    """Give "cleaning supervisor" the role of its field, so that it finds "Custodial Lead" too."""
    terms = [term for term in keywords.terms if not (term.work_term or term.is_employer)]
    words = tuple(word for term in terms for word in term.words)
    if keywords.roles or not terms or not terms[-1].is_head_noun:
        return keywords
    if not is_plain_title(" ".join(words)):
        return keywords
    other_terms = tuple(term for term in keywords.terms if term not in terms)
    roles = tuple(find_roles(" ".join(words)))
    return replace(keywords, roles=roles, role_words=words, terms=other_terms)
