"""Finds the applicant's postal address."""

import re
from collections.abc import Iterator
from dataclasses import dataclass, replace
from itertools import groupby

import phonenumbers

from rolelane.ai.places import find_country_code, find_region_name, get_country_name
from rolelane.ai.places.parsing import find_named_places
from rolelane.ai.resume_parser.casing import restore_name_case, restore_title_case
from rolelane.ai.resume_parser.contact import EMAIL_PATTERN, LINK_PATTERN, list_phones
from rolelane.ai.resume_parser.dates import remove_dates
from rolelane.ai.resume_parser.labels import LabeledValue
from rolelane.ai.resume_parser.lexicon import has_suffix, has_term, is_term, split_leading_term
from rolelane.ai.resume_parser.locations import REGION_CODE_PATTERN, is_town_name

PART_SEPARATOR_PATTERN = re.compile(r"[,()|]| [-–—/] |(?<=[a-z])[/-](?=[A-Z]{2}\b)")
POSTAL_CODE_PATTERNS = (
    re.compile(r"\b[A-Z]\d[A-Z] ?\d[A-Z]\d\b"),  # Canada
    re.compile(r"\b[A-Z]{1,2}\d[A-Z\d]? \d[A-Z]{2}\b"),  # United Kingdom
    re.compile(r"^\d{4} ?[A-Z]{2}\b"),  # Netherlands
    re.compile(r"\b\d{4,6}(?:-\d{3,4})?\b"),
)
POSTAL_LABEL_PATTERN = re.compile(r"\b(?:CEP:? |C\.?P\.? |[AD]-|CH-)(?=\d{4})")
METROPOLITAN_AREA_PATTERN = re.compile(r"^(?:Greater )?(.+?)(?: Bay| Metro\w*)? Area$")
HOUSE_NUMBER_PATTERN = re.compile(r"^\d{1,3}[a-zA-Z]?\b|\b\d{1,3} ?[a-zA-Z]?$")
TRAILING_REGION_PATTERN = re.compile(r"(?<=[a-z]) (?=[A-Z]{3}$)|(?<=\w{3}) (?=[A-Z]{2}$)")
MAX_PART_WORD_COUNT = 7
MAX_PART_COUNT = 8


@dataclass(frozen=True)
class Address:
    street_address: str = ""
    city: str = ""
    region: str = ""
    postal_code: str = ""
    country: str = ""


def find_address(values: list[LabeledValue], phone: str) -> Address:
    """Return the most complete address in `values`. One address can span adjacent values."""
    value_parts = [_split_address_parts(value) for value in values]
    addresses = [
        _read_address([part for parts in group for part in parts][:MAX_PART_COUNT], phone)
        for is_address, group in groupby(value_parts, bool)
        if is_address
    ]
    return max(addresses, key=_count_parts, default=Address())


def _count_parts(address: Address) -> int:
    return sum(map(bool, vars(address).values())) + bool(address.city)


def _split_address_parts(value: LabeledValue) -> list[str]:
    """Return the comma-separated parts of `value` if it is an address or a piece of one."""
    text = LINK_PATTERN.sub("|", EMAIL_PATTERN.sub("|", value.text))
    for phone in list_phones(text):
        text = text.replace(phone, "|")
    text = METROPOLITAN_AREA_PATTERN.sub(r"\1", text)
    label, text = split_leading_term(POSTAL_LABEL_PATTERN.sub("", text), "address_labels")
    parts = [part.strip(" -–—") for part in PART_SEPARATOR_PATTERN.split(text)]
    parts = [
        piece
        for part in parts
        if part and not is_term(part, "remote_words") and not is_term(part, "address_labels")
        for piece in _separate_city_from_street(part)
    ]
    if label or is_term(value.label, "address_labels"):
        return parts
    parts = [part for part in parts if _is_address_evidence(part) or _can_be_in_address(part)]
    return parts if any(map(_is_address_evidence, parts)) else []


def _separate_city_from_street(part: str) -> list[str]:
    """Split "12 Alder Street Oakland" where a comma is missing."""
    words = part.split()[:MAX_PART_WORD_COUNT]
    for index in range(2, len(words)):
        street, city = " ".join(words[:index]), part.split(maxsplit=index)[-1]
        ends_street = is_term(words[index - 1], "street_words") or words[index].isdigit()
        is_street = _is_street(street) or has_term(street, "street_words")
        if ends_street and is_street and _list_city_countries(_get_place_name(city)):
            return [street, city]
    return [part]


def _get_place_name(part: str) -> str:
    return TRAILING_REGION_PATTERN.split(_split_postal_code(part)[1])[0]


def _can_be_in_address(part: str) -> bool:
    starts_with_street_word = is_term(part.split()[0], "street_words")
    is_house_number = part.removesuffix(" bis").isdigit()
    is_town = is_town_name(part) or has_term(part, "city_words")
    return starts_with_street_word or is_house_number or is_town


def _is_address_evidence(part: str) -> bool:
    if len(part.split()) > MAX_PART_WORD_COUNT or not remove_dates(part):
        return False
    postal_code, name = _split_postal_code(part)[0], _get_place_name(part)
    is_place = bool(find_named_places(name)) and not is_term(name, "name_suffixes")
    return is_place or _is_street(part) or bool(postal_code and (not name or is_town_name(name)))


def _is_street(part: str) -> bool:
    if find_named_places(_split_postal_code(part)[1]):
        return False
    if has_suffix(part, "street_suffixes") and HOUSE_NUMBER_PATTERN.search(part):
        return True
    has_number = any(map(str.isdigit, part))
    return has_term(part, "district_words") or (has_number and has_term(part, "street_words"))


def _split_postal_code(part: str) -> tuple[str, str]:
    for pattern in POSTAL_CODE_PATTERNS:
        if match := pattern.search(part):
            return match[0], pattern.sub("", part).strip()
    return "", part


def _read_address(parts: list[str], phone: str) -> Address:
    street_indexes = [
        index
        for index, part in enumerate(parts)
        if _is_street(part) or (HOUSE_NUMBER_PATTERN.search(part) and index < len(parts) - 1)
    ]
    street_end = max(street_indexes, default=-1) + 1
    codes_and_names = [_split_postal_code(part) for part in parts[street_end:]]
    names = [
        name for _, text in codes_and_names for name in TRAILING_REGION_PATTERN.split(text) if name
    ]
    place = _read_place(names, phone)
    street_parts = [*parts[:street_end], place.street_address] if street_end else []
    return replace(
        place,
        street_address=restore_title_case(", ".join(filter(None, street_parts))),
        postal_code=next((code for code, _ in codes_and_names if code), ""),
    )


def _read_place(names: list[str], phone: str) -> Address:
    country = _find_stated_country(names)
    is_city_state = len(names) == 1 and _list_city_countries(names[0]) == [country]
    if country and not is_city_state:
        names = names[:-1]
    city_index = _find_city_index(names)
    city = "" if city_index is None else names[city_index]
    region = next(iter(names[0 if city_index is None else city_index + 1 :]), "")
    country = country or next(_infer_countries(city, region, phone), "")
    if country and REGION_CODE_PATTERN.fullmatch(region):
        region = find_region_name(region, country) or region
    return Address(
        street_address=", ".join(names[: city_index or 0]),
        city=_restore_place_case(city),
        region=_restore_place_case(region),
        country=country and get_country_name(country),
    )


def _restore_place_case(name: str) -> str:
    return name if REGION_CODE_PATTERN.fullmatch(name) else restore_name_case(name)


def _find_stated_country(names: list[str]) -> str:
    """After a city, "CA" and "Georgia" are states unless the city lies in that country."""
    country = find_country_code(names[-1]) if names else None
    if country is None:
        return ""
    if len(names) == 1 or any(country in _list_city_countries(name) for name in names[:-1]):
        return country
    is_region = any(_infer_countries(names[-2], names[-1], phone=""))
    return "" if is_region and not find_region_name(names[-2], country) else country


def _find_city_index(names: list[str]) -> int | None:
    def score_name(index: int) -> float:
        name = names[index]
        places = find_named_places(name)
        is_region = any(not place.city for place in places[:1])
        precedes_region = any(_infer_countries(name, "".join(names[index + 1 : index + 2]), ""))
        return (
            1
            + 2 * precedes_region
            + 2 * has_term(name, "city_words")
            + any(place.city for place in places)
            - 2 * is_region
        )

    best_index = max(range(len(names)), key=score_name, default=None)
    return best_index if best_index is not None and score_name(best_index) > 0 else None


def _infer_countries(city: str, region: str, phone: str) -> Iterator[str]:
    """Yield the countries on which two facts agree. A city alone is not enough."""
    city_countries = _list_city_countries(city)
    yield from (country for country in city_countries if find_region_name(region, country))
    yield from (item.country for item in find_named_places(region) if item.region and not item.city)
    yield from (country for country in city_countries if _has_calling_code(phone, country))


def _list_city_countries(name: str) -> list[str]:
    return [place.country for place in find_named_places(name) if place.city]


def _has_calling_code(phone: str, country: str) -> bool:
    return phone.lstrip("(").startswith(f"+{phonenumbers.country_code_for_region(country)}")
