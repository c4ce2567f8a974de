"""Tells "veteran" from "protected veteran", which often only a field's options do."""

from collections.abc import Sequence

from rolelane.ai.text import normalize_text, tokenize_text

NEGATIONS = {"no", "not", "dont", "decline"}


def is_other_veteran_status(saved_texts: Sequence[str], field_texts: Sequence[str]) -> bool:
    """Compare a saved question and answer with a field's label and options.

    Every protected veteran is a veteran, so a "yes" widens and a "no" narrows, not the reverse.
    """
    saved_text = normalize_text(" ".join(saved_texts))
    if "veteran" not in saved_text:
        return False
    is_saved_protected = "protected" in saved_text
    is_field_protected = "protected" in normalize_text(" ".join(field_texts))
    is_negative = not NEGATIONS.isdisjoint(tokenize_text(saved_text))
    return is_saved_protected != is_field_protected and is_saved_protected == is_negative
