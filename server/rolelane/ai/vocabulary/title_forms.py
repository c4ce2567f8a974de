"""How directly a job title states its role."""

from rolelane.ai.data_files import load_data_file
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.qualifiers import find_qualifiers
from rolelane.ai.vocabulary.roles import (
    GRAMMAR_FILE,
    find_named_roles,
    find_roles,
    load_field_matcher,
    load_head_nouns,
    load_roles,
    load_title_matcher,
    tokenize_title,
)


def is_plain_title(title: str) -> bool:
    """True for "Senior Cook, Nights" and "Marketing Intern", but not for "Cruise Ship Cook"."""
    roles = find_roles(title)
    # A "Construction Analyst" is no construction laborer.
    other_nouns = load_head_nouns() - set(load_data_file(GRAMMAR_FILE)["general_nouns"].split())
    if not find_named_roles(title) and any(
        word in other_nouns and not load_field_matcher().get_value([word])
        for word in tokenize_title(title)
    ):
        return False
    families = {load_roles()[role].family for role in roles}
    field_roles = [
        load_field_matcher().get_value(tokenize_title(" ".join(words)))
        for words in find_qualifiers(title, frozenset(roles))
    ]
    return bool(roles) and all(
        role and load_roles()[role].family in families for role in field_roles
    )


def is_mixed_title(title: str) -> bool:
    """True if `title` also asks for another field or a language, as "HR Project Manager" does."""
    roles = find_roles(title)[:1]
    text = " ".join(word for words in find_qualifiers(title, frozenset(roles)) for word in words)
    other_roles = [
        *load_title_matcher().find_values(text),
        *load_field_matcher().find_values(text),
    ]
    families = {load_roles()[role].family for role in roles + other_roles}
    return names_language(title) or len(families) > 1


def names_language(text: str) -> bool:
    """True if `text` names a language other than English."""
    language_words = load_data_file(GRAMMAR_FILE)["language_words"].split()
    return not set(language_words).isdisjoint(tokenize_text(text))


def is_vague_title(title: str) -> bool:
    """True if `title` has no role, or one inferred from a word that many occupations use.

    "Product Launch Manager" and "VP, Security Operations" are vague, and "Network Operations
    Engineer" is not.
    """
    if is_plain_title(title):
        return False
    if find_named_roles(title):
        is_inverted = not load_title_matcher().find_values(title)
        return is_inverted and is_mixed_title(title)
    ambiguous_words = load_data_file(GRAMMAR_FILE)["ambiguous_words"].split()
    other_words = [word for word in tokenize_title(title) if word not in ambiguous_words]
    roles = find_roles(title)
    return not roles or find_roles(" ".join(other_words)) != roles
