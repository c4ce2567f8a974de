"""Licenses, registrations, certificates, clearances, degrees and languages."""

from collections.abc import Collection, Sequence
from dataclasses import dataclass
from enum import StrEnum, auto
from functools import cache, lru_cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher
from rolelane.ai.vocabulary.lineage import list_role_lineage
from rolelane.ai.vocabulary.roles import TITLE_CACHE_SIZE, expand_titles, load_title_matcher

LICENSES_FILE = "vocabulary/credentials/licenses.toml"
LANGUAGES_FILE = "vocabulary/credentials/languages.toml"
ANY_LANGUAGE = "second language"


class CredentialKind(StrEnum):
    LICENSE = auto()
    CLEARANCE = auto()
    LANGUAGE = auto()
    CERTIFICATE = auto()
    DEGREE = auto()
    DRIVING = auto()


@dataclass(frozen=True)
class Credential:
    name: str
    kind: CredentialKind
    phrases: tuple[str, ...]
    # False if employers waive it, or if many who have it leave it off their resume.
    is_mandatory: bool = True
    # True for a class of credentials, such as "CDL", that a narrower one beside it spells out.
    is_general: bool = False
    is_by_state: bool = False
    sole_field_countries: tuple[str, ...] = ()
    assumed_countries: tuple[str, ...] = ()
    includes: tuple[str, ...] = ()
    roles: tuple[str, ...] = ()
    shown_by: tuple[str, ...] = ()


@cache
def load_credentials() -> dict[str, Credential]:
    credentials = [
        Credential(
            name=name,
            kind=CredentialKind(kind),
            phrases=tuple(expand_titles(entry["phrases"])),
            is_mandatory=entry.get("mandatory", kind in ("license", "clearance")),
            is_general=entry.get("general", False),
            is_by_state=entry.get("by_state", False),
            sole_field_countries=tuple(split_list(entry.get("sole_field_in", ""))),
            assumed_countries=tuple(split_list(entry.get("assumed_in", ""))),
            includes=tuple(split_list(entry.get("includes", ""))),
            roles=tuple(split_list(entry.get("roles", ""))),
            shown_by=tuple(split_list(entry.get("shown_by", ""))),
        )
        for kind, entries in load_data_file(LICENSES_FILE).items()
        for name, entry in entries.items()
    ]
    return {credential.name: credential for credential in [*credentials, *_list_languages()]}


def find_credentials(words: Sequence[str], *, skip_role_names: bool = False) -> list[Credential]:
    """Return each credential in `words` once. `skip_role_names` skips the "RN" of a title."""
    names = [
        match.value
        for match in _load_matcher().find_matches(words)
        if not (skip_role_names and _is_role_name(words[match.start : match.end], match.value))
    ]
    return [load_credentials()[name] for name in dict.fromkeys(names) if name]


def find_degree_names(degree: str) -> list[str]:
    """Read the degree of an education entry, where "MA" is no state and "BA" no analyst."""
    return _load_degree_matcher().find_values(degree.replace(".", ""))


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def list_role_credentials(role: str) -> tuple[str, ...]:
    """Return the credentials of which `role` needs one; none if it is unregulated."""
    lineage = set(list_role_lineage(role))
    return tuple(item.name for item in load_credentials().values() if lineage & set(item.roles))


def list_credentials_shown_by_role(role: str) -> list[str]:
    lineage = set(list_role_lineage(role))
    return [
        item.name
        for item in load_credentials().values()
        if lineage.intersection(item.roles + item.shown_by)
    ]


def add_included_credentials(names: Collection[str]) -> frozenset[str]:
    """Add the lesser credentials that `names` imply, such as Class B for Class A."""
    return frozenset(names).union(
        *(add_included_credentials(load_credentials()[name].includes) for name in names)
    )


def _is_role_name(words: Sequence[str], name: str) -> bool:
    role = load_title_matcher().get_value(words)
    return role is not None and name in list_credentials_shown_by_role(role)


def _list_languages() -> list[Credential]:
    kind = CredentialKind.LANGUAGE
    spellings = [item.split(" = ") for item in split_list(load_data_file(LANGUAGES_FILE)["names"])]
    return [
        Credential(ANY_LANGUAGE, kind, ("bilingual", "bi lingual"), is_general=True),
        *(
            Credential(names[0], kind, tuple(names), includes=(ANY_LANGUAGE,))
            for names in spellings
        ),
    ]


@cache
def _load_matcher() -> PhraseMatcher[str]:
    names = {phrase: item.name for item in load_credentials().values() for phrase in item.phrases}
    other_phrases = expand_titles(load_data_file(LANGUAGES_FILE)["other_meanings"])
    return PhraseMatcher(names | dict.fromkeys(other_phrases, ""))


@cache
def _load_degree_matcher() -> PhraseMatcher[str]:
    entries = load_data_file(LICENSES_FILE)[CredentialKind.DEGREE].items()
    return PhraseMatcher(
        {word: name for name, entry in entries for word in split_list(entry["awards"])}
    )
