"""What an applicant's profile, resume and chosen roles show, to compare with a job's demands."""

from collections.abc import Sequence
from dataclasses import dataclass
from datetime import date

from rolelane.ai.applicant import Applicant
from rolelane.ai.eligibility import find_held_credentials
from rolelane.ai.keywords import parse_keywords
from rolelane.ai.levels import Level
from rolelane.ai.ranking.applicant_facts import ApplicantFacts, join_history_text
from rolelane.ai.text import stem_word, tokenize_text
from rolelane.ai.vocabulary import find_roles
from rolelane.ai.vocabulary.branches import find_branches, list_branch_phrases
from rolelane.ai.vocabulary.credentials import (
    Credential,
    add_included_credentials,
    list_role_credentials,
    load_credentials,
)
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.markets import list_history_markets
from rolelane.ai.vocabulary.qualifiers import list_implied_words
from rolelane.ai.vocabulary.roles import normalize_title_word
from rolelane.ai.vocabulary.skills import load_skill_spellings
from rolelane.ai.vocabulary.specialties import find_title_specialties


@dataclass(frozen=True)
class Background:
    # The applicant's own and chosen roles, and their broader roles.
    roles: frozenset[str]
    # The chosen levels that the applicant's history would not suggest.
    added_levels: frozenset[Level]
    credentials: frozenset[str]
    # The licenses that the applicant's line of work leads to, whether held yet or not.
    expected_credentials: frozenset[str]
    # The registrations that limit the applicant to one field in their country.
    sole_fields: Sequence[Credential]
    specialties: frozenset[str]
    branches: frozenset[str]
    markets: Sequence[str]
    stems: frozenset[str]

    def has_word(self, word: str) -> bool:
        return _stem_title_word(word) in self.stems


def derive_background(
    applicant: Applicant,
    facts: ApplicantFacts,
    today: date,
    chosen_roles: Sequence[str] = (),
    chosen_levels: Sequence[Level] = (),
) -> Background:
    own_roles = [evidence.role for evidence in facts.role_evidence]
    roles = [*own_roles, *(role for title in chosen_roles for role in _read_chosen_roles(title))]
    text = "\n".join([join_history_text(applicant), *chosen_roles, *own_roles])
    branches = find_branches(text, [*roles, *facts.role_weights])
    spellings = load_skill_spellings().items()
    synonyms = [spelling for spelling, skill in spellings if skill in facts.skill_companies]
    markets = list_history_markets(text)
    synonyms += [
        *markets,
        *list_branch_phrases(branches),
        *list_implied_words(" ".join([text, *markets])),
    ]
    address = [facts.home.city, facts.home.region] if facts.home else []
    words = tokenize_text(" ".join([text, *synonyms, *address]))
    role_credentials = [name for role in own_roles for name in list_role_credentials(role)]
    country = facts.home.country if facts.home else None
    credentials = find_held_credentials(applicant, today).union(
        item.name for item in load_credentials().values() if country in item.assumed_countries
    )
    held = [load_credentials()[name] for name in credentials]
    return Background(
        roles=frozenset(name for role in roles for name in list_role_lineage(role)),
        added_levels=frozenset(chosen_levels).difference(facts.target_levels),
        credentials=credentials,
        expected_credentials=add_included_credentials(role_credentials),
        sole_fields=[item for item in held if country in item.sole_field_countries],
        specialties=facts.specialties.union(*map(find_title_specialties, chosen_roles)),
        branches=frozenset(branches),
        markets=markets,
        stems=frozenset(map(_stem_title_word, set(words))),
    )


def _read_chosen_roles(text: str) -> list[str]:
    """`text` is a title, or a sector such as "marketing"."""
    return [*find_roles(text), *parse_keywords(text).roles]


def _stem_title_word(word: str) -> str:
    return stem_word(normalize_title_word(word))
