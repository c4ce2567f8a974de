"""Company names."""

from rolelane.ai.text import tokenize_text

LEGAL_SUFFIXES = frozenset(
    {"ab", "ag", "bv", "co", "company", "corp", "corporation", "gmbh", "inc", "incorporated"}
    | {"kg", "limited", "llc", "llp", "lp", "ltd", "nv", "plc", "pty", "pvt", "sa", "sarl", "se"}
)


def normalize_company(name: str) -> str:
    """Return a key that is equal for "The Acme Co., Inc." and "ACME"."""
    words = [word for word in tokenize_text(name.replace(".", "")) if word != "and"]
    while len(words) > 1 and words[-1] in LEGAL_SUFFIXES:
        words.pop()
    return " ".join(words).removeprefix("the ")
