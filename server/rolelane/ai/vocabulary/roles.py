"""The role vocabulary, and the roles that a job title names."""

import itertools
import re
from collections.abc import Iterator
from dataclasses import dataclass
from functools import cache, lru_cache

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatch, PhraseMatcher, singularize_word, tokenize_text

GRAMMAR_FILE = "vocabulary/titles.toml"
SEGMENT_SEPARATOR_PATTERN = re.compile(
    r"[,;:|()\[\]–—]|\s-|-\s|\s/\s|\s(?:to the|for|at|with)\s", re.I
)
VICE_PRESIDENT_PATTERN = re.compile(r"\bvice[ -]president\b", re.IGNORECASE)
COORDINATOR_PATTERN = re.compile(r"\bco[ -](?=ordinat)", re.IGNORECASE)
# A nursing license at the end of a title's part, unless it is one of two alternatives.
LICENSE_PATTERN = re.compile(r"(?<![/\w])(?<!\bor )(RN|LPN|LVN|CNA)(?= *(?:$|[-–,(|]))")
ASSISTANT_NOUNS = ("assistant", "clerk", "coordinator")
MANAGER_NOUNS = ("manager", "director", "head", "lead", "leader", "supervisor", "vp")
TITLE_CACHE_SIZE = 20_000
WORD_CACHE_SIZE = 100_000
MAX_TITLE_WORD_COUNT = 5


@dataclass(frozen=True)
class Role:
    name: str
    family: str
    parent: str | None
    related: tuple[str, ...]
    titles: tuple[str, ...]
    fields: tuple[str, ...]


@lru_cache(maxsize=WORD_CACHE_SIZE)
def normalize_title_word(word: str) -> str:
    abbreviations: dict[str, str] = load_data_file(GRAMMAR_FILE)["abbreviations"]
    singular = singularize_word(word)
    return abbreviations.get(singular, singular)


def tokenize_title(title: str) -> list[str]:
    """Return singular, unabbreviated words. Stems would equate "account" and "accounting"."""
    words = tokenize_text(VICE_PRESIDENT_PATTERN.sub("vp", COORDINATOR_PATTERN.sub("co", title)))
    return [normalize_title_word(word) for word in words]


def split_title(title: str) -> list[str]:
    """Split "Cook - Nights (Austin)" at its punctuation."""
    return SEGMENT_SEPARATOR_PATTERN.split(title)


@cache
def load_roles() -> dict[str, Role]:
    roles = {}
    for file_name in load_data_file(GRAMMAR_FILE)["role_files"]:
        for family, entries in load_data_file(f"vocabulary/roles/{file_name}.toml").items():
            for name, entry in entries.items():
                roles[name] = Role(
                    name=name,
                    family=family,
                    parent=entry.get("parent"),
                    related=tuple(split_list(entry.get("related", ""))),
                    titles=(name, *expand_titles(entry.get("titles", ""))),
                    fields=tuple(split_list(entry.get("fields", ""))),
                )
    return roles


@cache
def load_families() -> dict[str, list[str]]:
    """Return the role names of each family."""
    families: dict[str, list[str]] = {}
    for role in load_roles().values():
        families.setdefault(role.family, []).append(role.name)
    return families


@cache
def load_title_matcher() -> PhraseMatcher[str]:
    names = {title: role.name for role in load_roles().values() for title in role.titles}
    return PhraseMatcher(names, tokenize_title)


@cache
def load_field_matcher() -> PhraseMatcher[str]:
    names = {field: role.name for role in load_roles().values() for field in role.fields}
    return PhraseMatcher(names, tokenize_title)


@cache
def load_head_nouns() -> frozenset[str]:
    return frozenset(load_data_file(GRAMMAR_FILE)["head_nouns"].split())


@cache
def load_specialty_words() -> frozenset[str]:
    return frozenset(load_data_file(GRAMMAR_FILE)["specialty_words"].split())


@cache
def list_narrower_roles(name: str) -> tuple[str, ...]:
    """Return the roles that are a kind of the role `name`, at any depth."""
    children = [role.name for role in load_roles().values() if role.parent == name]
    return (*children, *(role for child in children for role in list_narrower_roles(child)))


def get_title_role(title: str) -> str | None:
    """Return the role of which `title` is exactly one of the titles."""
    return load_title_matcher().get_value(tokenize_title(title))


def find_roles(title: str) -> list[str]:
    """Return the roles that `title` names, the main one first; none outside the vocabulary."""
    return list(_read_title_roles(title)) or load_field_matcher().find_values(title)[:1]


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def find_named_roles(title: str) -> tuple[str, ...]:
    """Like `find_roles`, but empty if the role is only inferred.

    It is inferred from a field ("Marketing Intern"), or from words that are not adjacent
    ("Product Launch Manager"). An inverted title ("Manager, Accounting") names its role.
    """
    roles = _read_title_roles(title)
    segments = [tokenize_title(segment) for segment in split_title(title)]
    phrases = [*segments, *_list_inverted_titles(segments)]
    spelled_roles = {role for words in phrases for role in _list_spelled_roles(words)}
    return roles if roles and {roles[0], load_roles()[roles[0]].parent} & spelled_roles else ()


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def list_roles_by_title_end(words: tuple[str, ...]) -> list[str]:
    """For ("teacher",), return "Teacher" and "Preschool teacher", but not "Teaching assistant"."""
    ending = [normalize_title_word(word) for word in words]
    titles = _load_title_tokens()
    return sorted({role for role, tokens in titles if tokens[-len(ending) :] == ending})


def complete_role_name(prefix: str, limit: int) -> list[str]:
    """Return the roles with a word that starts with `prefix`: in the name, then in a title."""
    word_start = " " + " ".join(tokenize_text(prefix))
    roles = load_roles().values()

    def has_prefix(title: str) -> bool:
        return word_start in " " + title.lower().replace("-", " ")

    names = [
        *find_roles(prefix),
        *(role.name for role in roles if has_prefix(role.name)),
        *(role.name for role in roles if any(map(has_prefix, role.titles))),
    ]
    return list(dict.fromkeys(names))[:limit] if word_start.strip() else []


def expand_titles(patterns: str) -> Iterator[str]:
    for pattern in split_list(patterns.format_map(load_data_file(GRAMMAR_FILE)["placeholders"])):
        for words in itertools.product(*(word.split("/") for word in pattern.split())):
            yield " ".join(words)


@cache
def _load_title_tokens() -> list[tuple[str, list[str]]]:
    roles = load_roles().values()
    return [(role.name, tokenize_title(title)) for role in roles for title in role.titles]


def _list_inverted_titles(segments: list[list[str]]) -> Iterator[list[str]]:
    """Yield "sales director" for "Director, Sales" and for "Director of Sales and Service"."""
    words = [word for segment in segments for word in (*segment, ",")]
    head_nouns = [word for word in words if word in load_head_nouns()][:1]
    for is_separator, group in itertools.groupby(words, key=lambda word: word in (",", "and")):
        if not is_separator:
            yield [*group, *head_nouns]


def _list_spelled_roles(words: list[str]) -> Iterator[str]:
    """Yield the role of every title in `words`, overlapping titles included."""
    for start in range(len(words)):
        window = words[start : start + MAX_TITLE_WORD_COUNT + 1]
        for match in load_title_matcher().find_matches(window):
            if match.start == 0 and not _is_modifier(match, window):
                yield match.value


@lru_cache(maxsize=TITLE_CACHE_SIZE)
def _read_title_roles(title: str) -> tuple[str, ...]:
    segments = [tokenize_title(segment) for segment in split_title(title)]
    for segment in segments:
        if roles := _find_segment_roles(segment, segments):
            return _find_licensed_roles(title, segment, roles) or tuple(dict.fromkeys(roles))
    return ()


def _find_licensed_roles(title: str, segment: list[str], roles: list[str]) -> tuple[str, ...]:
    """The license decides in "Staffing Coordinator, RN" and in "Nurse - LPN"."""
    is_nursing_title = load_roles()[roles[0]].family == "nursing"
    if is_nursing_title and segment != ["nurse"]:
        return ()
    return tuple(load_title_matcher().find_values(" ".join(LICENSE_PATTERN.findall(title)[:1])))


def _find_segment_roles(segment: list[str], all_segments: list[list[str]]) -> list[str]:
    head_indexes = [index for index, word in enumerate(segment) if word in load_head_nouns()]
    # In "Director of Software Engineering", the words after "of" only name the department.
    leading_heads = [index for index in head_indexes if segment[index + 1 : index + 2] == ["of"]]
    if leading_heads and (roles := _combine_with_head(all_segments, segment[leading_heads[0]])):
        return roles[:1]
    matches = load_title_matcher().find_matches(segment)
    if main_matches := [match for match in matches if not _is_modifier(match, segment)]:
        first_match, *other_matches = main_matches
        # A bare noun after a full title, as in "LPN Clinic Nurse", names no second role.
        other_roles = [
            match.value
            for match in other_matches
            if match.end - match.start > 1 or match.start not in head_indexes
        ]
        title_words = segment[first_match.start : first_match.end]
        return [_narrow_role(first_match.value, title_words, all_segments), *other_roles]
    if head_indexes and (roles := _combine_with_head(all_segments, segment[head_indexes[-1]])):
        return roles[:1]
    return [match.value for match in matches if not _is_person_noun(segment[match.end - 1])]


def _is_modifier(match: PhraseMatch[str], segment: list[str]) -> bool:
    """True for the first role of "Nurse Recruiter", but not of "Diesel Technician/Mechanic"."""
    if match.end == len(segment) or segment[match.end] not in load_head_nouns():
        return False
    return match.value not in _combine_with_head([segment[: match.end]], segment[match.end])


def _narrow_role(role: str, title_words: list[str], segments: list[list[str]]) -> str:
    """Use the second part of "Software Engineer, Frontend" and "Project Manager, Construction"."""
    for words in filter(None, segments):
        if longer_role := load_title_matcher().get_value([*words, *title_words]):
            return longer_role
    combined_roles = _combine_with_head(segments, title_words[-1])
    return next((name for name in combined_roles if name in list_narrower_roles(role)), role)


def _is_person_noun(word: str) -> bool:
    """A "Driver Trainer" is no driver, but a "Payroll Consultant" works in payroll."""
    return word in load_head_nouns() or word.endswith(("er", "ist", "ian"))


def _combine_with_head(segments: list[list[str]], head_noun: str) -> list[str]:
    """Return the roles of the form "modifier head_noun", as in "Manager, Accounting".

    An earlier segment comes first, then a longer modifier, then a later one.
    """
    phrases = (
        [*words[start : start + length], head_noun]
        for words in segments
        for length in (3, 2, 1)
        for start in reversed(range(len(words) - length + 1))
    )
    return [role for phrase in phrases if (role := load_title_matcher().get_value(phrase))]
