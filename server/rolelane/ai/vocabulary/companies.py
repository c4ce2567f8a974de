"""Company names."""

import re

from rolelane.ai.text import tokenize_text

DOMAIN_SUFFIX_PATTERN = re.compile(r"(?<=\w)\.(com|org|io)\b", re.IGNORECASE)
LEGAL_SUFFIXES = frozenset(
    {"ab", "ag", "bv", "co", "company", "corp", "corporation", "gmbh", "inc", "incorporated"}
    | {"kg", "limited", "llc", "llp", "lp", "ltd", "nv", "plc", "pty", "pvt", "sa", "sarl", "se"}
)


def normalize_company(name: str) -> str:
    """Return a key that is equal for "The Acme Co., Inc." and "ACME"."""
    text = DOMAIN_SUFFIX_PATTERN.sub("", name).replace(".", "")
    words = [word for word in tokenize_text(text) if word != "and"]
    while len(words) > 1 and words[-1] in LEGAL_SUFFIXES:
        words.pop()
    return " ".join(words).removeprefix("the ")
