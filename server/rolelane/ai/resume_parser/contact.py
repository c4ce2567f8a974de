"""Finds the e-mail address, phone number and links."""

import re
from collections.abc import Iterator
from urllib.parse import unquote

from rolelane.ai.resume_parser.dates import remove_dates
from rolelane.ai.resume_parser.document import Hyperlink
from rolelane.ai.resume_parser.labels import LabeledValue
from rolelane.ai.resume_parser.lexicon import is_term, load_terms

EMAIL_PATTERN = re.compile(r"\b[\w.+'-]{1,64}@[\w-]+(?:\.[\w-]+)*\.[A-Za-z]{2,}")
PHONE_PATTERN = re.compile(r"(?<![\w/#-])\(?\+? ?\d(?:[ ()./–-]{0,3}\d){6,14}(?![\w@])")
LINK_PATTERN = re.compile(r"(?<![\w.@-])(https?://)?((?:[\w-]+\.)+[a-z]{2,})\b(/[^\s|,;()]*)?")
POSTAL_NUMBER_PATTERN = re.compile(r"\b\d{5}-\d{3,4}\b(?!-)|\b\d{4}-\d{3}(?= [A-Z])")
LEADING_POSTAL_CODE_PATTERN = re.compile(r"(?<=[A-Z]{2} )\d{5}(?:-\d{4})? ")
# A slash after a whole number starts a second number. After an area code, it does not.
PHONE_SEPARATOR_PATTERN = re.compile(r"(?<=[\d -]{9}) ?/ ?")
MIN_UNLABELED_PHONE_DIGIT_COUNT = 8


def find_email(values: list[LabeledValue], hyperlinks: list[Hyperlink]) -> str:
    linked_texts = [unquote(link.url) for link in hyperlinks if link.url.startswith("mailto:")]
    for text in [*(value.text for value in values), *linked_texts]:
        if match := EMAIL_PATTERN.search(text):
            return match[0].lower() if match[0].isupper() else match[0]
    return ""


def find_phone(values: list[LabeledValue]) -> str:
    """Return the first number with a phone label, or else the first that is long enough."""
    phones = [(phone, value.label) for value in values for phone in list_phones(value.text)]
    labeled_phones = (phone for phone, label in phones if is_term(label, "phone_labels"))
    long_phones = (
        phone
        for phone, _ in phones
        if sum(map(str.isdigit, phone)) >= MIN_UNLABELED_PHONE_DIGIT_COUNT
    )
    return next(labeled_phones, "") or next(long_phones, "")


def list_phones(text: str) -> Iterator[str]:
    text = PHONE_SEPARATOR_PATTERN.sub(" | ", LEADING_POSTAL_CODE_PATTERN.sub("| ", text))
    for match in PHONE_PATTERN.finditer(text):
        phone = match[0].strip()
        if remove_dates(phone) and not POSTAL_NUMBER_PATTERN.fullmatch(phone):
            yield phone if ")" in phone else phone.lstrip("(")


def find_links(values: list[LabeledValue], hyperlinks: list[Hyperlink]) -> tuple[str, ...]:
    """Return the web addresses that `values` show or link to."""
    contact_text = "\n".join(value.line.text for value in values)
    linked_matches = [
        match
        for link in hyperlinks
        if (match := LINK_PATTERN.match(link.url))
        and ((link.text and link.text in contact_text) or _is_profile_link(match))
    ]
    written_matches = LINK_PATTERN.finditer(EMAIL_PATTERN.sub("", contact_text))
    links: dict[str, str] = {}
    for match in [*linked_matches, *filter(_is_web_address, written_matches)]:
        scheme, host, path = match.groups(default="")
        address = f"{host}{path}".rstrip("./")
        links.setdefault(address.lower().removeprefix("www."), f"{scheme or 'https://'}{address}")
    # An address that wraps or is shortened is a prefix of its own link target.
    return tuple(
        url for key, url in links.items() if sum(other.startswith(key) for other in links) == 1
    )


def _is_web_address(match: re.Match[str]) -> bool:
    """Return False for names such as "Node.js"."""
    scheme, host, _ = match.groups()
    return bool(scheme) or host.rpartition(".")[2] in load_terms("top_level_domains")


def _is_profile_link(match: re.Match[str]) -> bool:
    """Return whether the address is a person's page on a known site, not a project's page."""
    _, host, path = match.groups(default="")
    user_name = path.strip("/").removeprefix("in/")
    return host.split(".")[-2] in load_terms("profile_hosts") and "/" not in (user_name or "/")
