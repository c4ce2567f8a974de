"""English verb forms."""

from dataclasses import dataclass, replace
from enum import Enum, auto
from functools import cache, lru_cache

from rolelane.ai.drafting.word_lists import load_drafting_data

PREFIXES = ("re-", "co-", "cross-", "pre-", "self-", "re")
VERB_CACHE_SIZE = 20_000
VOWELS = "aeiou"


class VerbForm(Enum):
    BASE = auto()
    THIRD_PERSON = auto()
    GERUND = auto()
    PAST = auto()


@dataclass(frozen=True)
class Verb:
    """`is_ambiguous` means that `base` is also a common noun or adjective."""

    base: str
    past: str
    form: VerbForm
    is_ambiguous: bool


@lru_cache(maxsize=VERB_CACHE_SIZE)
def find_verb(word: str) -> Verb | None:
    word = word.lower().strip(",;:")
    verbs = _load_verbs()
    if word in verbs:
        return verbs[word]
    for prefix in PREFIXES:
        verb = verbs.get(word.removeprefix(prefix))
        if verb and word not in load_drafting_data("verbs")["unprefixed"].split():
            return replace(verb, base=prefix + verb.base, past=prefix + verb.past)
    return None


def has_form(word: str, *forms: VerbForm) -> bool:
    verb = find_verb(word)
    return verb is not None and verb.form in forms


@cache
def _load_verbs() -> dict[str, Verb]:
    data = load_drafting_data("verbs")
    ambiguous_bases = data["ambiguous"].split()
    verbs = {}
    for base in [*data["unambiguous"].split(), *ambiguous_bases]:
        past = data["past_tenses"].get(base) or _add_suffix(base.removesuffix("e"), "ed")
        spellings = {
            VerbForm.BASE: base,
            VerbForm.THIRD_PERSON: _spell_third_person(base),
            VerbForm.GERUND: _spell_gerund(base, past),
            VerbForm.PAST: past,
        }
        for form, spelling in spellings.items():
            # "Cut" and "found" are read as past tenses.
            if form is VerbForm.PAST or spelling not in verbs:
                verbs[spelling] = Verb(base, past, form, base in ambiguous_bases)
    return verbs


def _ends_in_consonant_y(base: str) -> bool:
    return base.endswith("y") and base[-2] not in VOWELS


def _add_suffix(base: str, suffix: str) -> str:
    return f"{base[:-1]}i{suffix}" if _ends_in_consonant_y(base) else base + suffix


def _spell_third_person(base: str) -> str:
    takes_es = base.endswith(("s", "sh", "ch", "x")) or _ends_in_consonant_y(base)
    return _add_suffix(base, "es" if takes_es else "s")


def _spell_gerund(base: str, past: str) -> str:
    if past == f"{base}{base[-1]}ed" or base in load_drafting_data("verbs")["doubling"].split():
        return f"{base}{base[-1]}ing"
    return f"{base}ing" if base.endswith("ee") else f"{base.removesuffix('e')}ing"
