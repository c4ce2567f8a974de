"""Country names and groups of countries. A code is ISO 3166-1 alpha-2."""

import re
from functools import cache

import pycountry
from babel import Locale

from rolelane.ai.data_files import load_data_file, split_list
from rolelane.ai.text import PhraseMatcher, tokenize_text

DATA_FILE = "places/countries.toml"
LANGUAGES = ("nl", "it", "pt", "es", "fr", "de", "en")
DOTTED_INITIALS_PATTERN = re.compile(r"\b(?:[A-Za-z]\.){1,2}[A-Za-z]\b\.?")
UPPERCASE_US_PATTERN = re.compile(r"\bUS\b(?!\$)")


def join_initials(text: str) -> str:
    """Rewrite "u.s." as "US" and "D.C." as "DC"."""
    return DOTTED_INITIALS_PATTERN.sub(lambda match: match[0].replace(".", "").upper(), text)


def get_country_name(code: str) -> str:
    """Return the English name, or `code` itself if it is unknown."""
    name = _load_english_names().get(code.upper(), code)
    return name.removesuffix(" SAR China")


def find_country_code(name: str) -> str | None:
    """Return the code if the whole of `name` is a country's name, alias or ISO code."""
    key = " ".join(tokenize_text(join_initials(name)))
    return load_country_names().get(key) or _load_iso_codes().get(key)


def find_group_countries(name: str) -> list[str]:
    """Return the members if the whole of `name` is a group, such as "EU" or "LATAM"."""
    key = " ".join(tokenize_text(name))
    return _load_groups("unions").get(key) or _load_groups("zones").get(key, [])


def list_group_names() -> list[str]:
    return [*_load_groups("unions"), *_load_groups("zones")]


def find_countries(sentence: str) -> list[str]:
    """Return the countries that `sentence` names, in order. The EU and EEA give their members."""
    text = join_initials(sentence)
    is_uppercase_sentence = text.isupper() and len(text.split()) > 1
    if not is_uppercase_sentence:
        text = UPPERCASE_US_PATTERN.sub("USA", text)
    groups = _load_sentence_matcher().find_values(text)
    return list(dict.fromkeys(code for codes in groups for code in codes))


@cache
def load_country_names() -> dict[str, str]:
    """Return the code for each normalized name."""
    aliases = load_data_file(DATA_FILE)["aliases"]
    territories = [Locale(language).territories for language in LANGUAGES]
    codes: dict[str, str] = {}
    for country in pycountry.countries:
        names = [
            *(names_by_code.get(country.alpha_2, "") for names_by_code in territories),
            *(value for field, value in country if field.endswith("name")),
            *split_list(aliases.get(country.alpha_2, "")),
        ]
        codes |= {" ".join(tokenize_text(name)): country.alpha_2 for name in names if name}
    return codes


@cache
def _load_english_names() -> dict[str, str]:
    return dict(Locale("en").territories)


@cache
def _load_iso_codes() -> dict[str, str]:
    return {
        code.lower(): country.alpha_2
        for country in pycountry.countries
        for code in (country.alpha_2, country.alpha_3)
    }


@cache
def _load_groups(table_name: str) -> dict[str, list[str]]:
    return {
        " ".join(tokenize_text(name)): group["countries"].split()
        for group in load_data_file(DATA_FILE)[table_name]
        for name in split_list(group["names"])
    }


@cache
def _load_sentence_matcher() -> PhraseMatcher[list[str]]:
    data = load_data_file(DATA_FILE)
    phrases = {name: [code] for name, code in load_country_names().items()}
    for code, demonyms in data["demonyms"].items():
        phrases |= {demonym: [code] for demonym in split_list(demonyms)}
    phrases |= _load_groups("unions")
    phrases |= {name: [] for name in data["ambiguous_names"]}
    return PhraseMatcher(phrases)
