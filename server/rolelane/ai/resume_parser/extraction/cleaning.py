"""Repairs extracted text: ligatures, icons, bullets and typed letter spacing."""

import re
import unicodedata

from rolelane.ai.resume_parser.lexicon import load_terms

BULLET_CHARACTERS = "•●○◦▪▫■□◆◇♦❖►▶▸▹‣⁃∙·⋅∘➢➤➔→✓✔★»›∗⋄"
BULLET_PATTERN = re.compile(
    rf"\s*(?:[{BULLET_CHARACTERS}\uf000-\uf0ff]|[-–—*>]\s|o\t|o +(?=[A-Z]))\s*"
)
LETTER_SPACED_PATTERN = re.compile(r"(?:\S {1,3}){3,}\S")
# A font without a Unicode mapping for a ligature yields NUL in its position.
LOST_LIGATURE_PATTERN = re.compile(r"(?<=[A-Za-z])\x00|\x00(?=[a-z])")
LIGATURES = ("fi", "ff", "ffi", "fl", "ffl", "ti", "tt", "ft", "tf")
# TeX draws an accent as a separate glyph before its letter.
DETACHED_ACCENT_PATTERN = re.compile(r"([´`¨ˆ˜¸])([aeiıouncAEIOUNC])")
COMBINING_ACCENTS = dict(zip("´`¨ˆ˜¸", "\u0301\u0300\u0308\u0302\u0303\u0327", strict=True))
# Control characters, surrogates and unassigned code points become spaces. Icons (private use
# and other symbols) separate values.
CATEGORY_REPLACEMENTS = {"Cc": " ", "Cs": " ", "Cn": " ", "Co": "•", "So": "•"}
# NFKC splits ligatures, but would also turn the ordinal in "3º" into a letter.
NORMALIZED_TEXT_PATTERN = re.compile("[^ºª]+")
INVISIBLE_PATTERN = re.compile("[\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufe0f\ufeff®™]")


def clean_text(text: str) -> str:
    text = LOST_LIGATURE_PATTERN.sub(_restore_ligature, INVISIBLE_PATTERN.sub("", text))
    text = DETACHED_ACCENT_PATTERN.sub(_attach_accent, text)
    text = NORMALIZED_TEXT_PATTERN.sub(lambda match: unicodedata.normalize("NFKC", match[0]), text)
    text = "".join(map(_replace_non_text, text)).lstrip(" •").rstrip()
    if LETTER_SPACED_PATTERN.fullmatch(text):
        text = " ".join(word.replace(" ", "") for word in text.split("  "))
    return " ".join(text.replace("\u2010", "-").replace("\u2212", "-").split())


def remove_bullet(text: str) -> tuple[str, bool]:
    """Return `text` without its leading bullet character, and whether it had one."""
    match = BULLET_PATTERN.match(text)
    return (text[match.end() :], True) if match else (text, False)


def _replace_non_text(character: str) -> str:
    if character == "°":
        return character
    return CATEGORY_REPLACEMENTS.get(unicodedata.category(character), character)


def _attach_accent(match: re.Match[str]) -> str:
    return match[2].replace("ı", "i") + COMBINING_ACCENTS[match[1]]


def _restore_ligature(match: re.Match[str]) -> str:
    """Return the ligature that completes the longest known word fragment, by default "fi"."""
    fragments = load_terms("ligature_fragments")
    context_length = max(map(len, fragments))
    before = match.string[max(match.start() - context_length, 0) : match.start()].lower()
    after = match.string[match.end() : match.end() + context_length]

    def measure_fit(ligature: str) -> int:
        word = before.rpartition(" ")[2] + ligature + after.partition(" ")[0]
        completed = (item for item in fragments if item in word and item not in f"{before} {after}")
        return max(map(len, completed), default=0)

    return max(LIGATURES, key=measure_fit)
