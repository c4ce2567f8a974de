"""Splits a search sentence into phrases and marks the negated ones."""

import re
from dataclasses import replace

from rolelane.ai.levels import find_title_level
from rolelane.ai.places.countries import join_initials
from rolelane.ai.query_planning.negation import JOB_KINDS, mark_negations
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind, load_phrase_matcher
from rolelane.ai.query_planning.place_names import COMMA, read_place
from rolelane.ai.query_planning.spelling import correct_word, is_known_word
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.roles import (
    COORDINATOR_PATTERN,
    VICE_PRESIDENT_PATTERN,
    normalize_title_word,
    tokenize_title,
)

CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,;:!?()]|\.(?:\s|$)|\s[-–—]\s")
US_PATTERN = re.compile(r"\bUS\b|\b(?i:the us|the states|us(?= only| based)|(?<=remote )us)\b")
IT_PATTERN = re.compile(r"\bIT\b|(?i:(^|\b(in|into|level|remote) )it\b|\bit (job|role|intern))")
WORD_PAIR_PATTERN = re.compile(r"(\b[\w+#]+) ?([/&]) ?(?=(\w+))")
SHORT_WEEK_PATTERN = re.compile(
    r"\b(?!12|24)[12]\d ?(hours|hrs)\b(?! shift)|\b[1-3] days (a|per) week", re.IGNORECASE
)
ELDERLY_PATTERN = re.compile(r"\bsenior(s| citizens)\b", re.IGNORECASE)
OPERATING_ROOM_PATTERN = re.compile(r"(^|(?<=\ban )|(?<=travel ))OR(?= (nurse|RN|tech))")
DAYS_PATTERN = re.compile(r"(?<!\d )\bdays(?= *(,|\.|$|no |not |in |near ))", re.IGNORECASE)
ARROW_PATTERN = re.compile(r"[-=]+>|→")
# The synonyms that cannot be phrases, which ignore capitals, plurals and symbols.
REPLACEMENTS = {
    US_PATTERN: "USA",
    VICE_PRESIDENT_PATTERN: "vp",
    COORDINATOR_PATTERN: "co",
    SHORT_WEEK_PATTERN: "part time",
    ELDERLY_PATTERN: "elderly",
    OPERATING_ROOM_PATTERN: "operating room",
    DAYS_PATTERN: "day shift",
    ARROW_PATTERN: " turned ",
}
ADJECTIVE_ENDINGS = ("able", "ed", "ful", "ible", "ive", "less", "ly", "ous")
AMBIGUOUS_STATE_CODES = ("ma", "pa")
NOUN_MARKER_KINDS = (PhraseKind.ORGANIZATION, PhraseKind.EXPERIENCE)
JOB_LIST_KINDS = [PhraseKind.ROLE, PhraseKind.ALTERNATIVE]
MAX_WORD_COUNT = 80
MAX_PHRASE_LENGTH = 6


def scan_sentence(sentence: str, home_country: str) -> list[Phrase]:
    typed_words = _split_words(sentence)[:MAX_WORD_COUNT]
    words = [correct_word(word) for word in typed_words]
    phrases: list[Phrase] = []
    while words:
        phrase, length = _read_phrase(words[:MAX_PHRASE_LENGTH], phrases, home_country)
        if phrase.kind in (PhraseKind.UNKNOWN, PhraseKind.EMPLOYER):
            phrase = replace(phrase, text=typed_words[0])
        if phrase.text == "it" and IT_PATTERN.search(sentence):
            phrase = Phrase(PhraseKind.SECTOR, "it")
        is_synonym = phrase.kind is PhraseKind.SYNONYM
        words[:length] = typed_words[:length] = phrase.value.split() if is_synonym else []
        if not is_synonym:
            phrases.append(phrase)
    return mark_negations([*map(_reread_phrase, phrases, phrases[1:]), *phrases[-1:]])


def _reread_phrase(phrase: Phrase, next_phrase: Phrase) -> Phrase:
    """Correct the first phrase of "brand analyst" and of "live in Leeds"."""
    if phrase.value == "live-in" and next_phrase.kind is PhraseKind.PLACE:
        return Phrase(PhraseKind.PLACE_MARKER, "in")
    is_modifier = phrase.kind in NOUN_MARKER_KINDS and next_phrase.kind is PhraseKind.HEAD_NOUN
    return replace(phrase, kind=PhraseKind.UNKNOWN) if is_modifier else phrase


def _split_words(sentence: str) -> list[str]:
    text = join_initials(sentence)
    for pattern, replacement in REPLACEMENTS.items():
        text = pattern.sub(replacement, text)
    text = WORD_PAIR_PATTERN.sub(_spell_out_pair, text)
    clauses = CLAUSE_SEPARATOR_PATTERN.split(text)
    return [word for clause in clauses for word in (*tokenize_text(clause), COMMA)]


def _spell_out_pair(match: re.Match[str]) -> str:
    """ "Admin/reception" lists two jobs, but "UI/UX" and "FP&A" are one phrase each."""
    first_word, symbol, second_word = match.groups()
    has_letter = min(len(first_word), len(second_word)) == 1
    if has_letter or load_phrase_matcher().get_value(tokenize_title(f"{first_word} {second_word}")):
        return f"{first_word} "
    return f"{first_word} or " if symbol == "/" else f"{first_word} and "


def _get_preceding_kind(phrases: list[Phrase]) -> PhraseKind | None:
    """In "in Leeds or the Bay Area", both places count as following "in"."""
    if phrases and phrases[-1].kind in (PhraseKind.EMPLOYER_MARKER, PhraseKind.EMPLOYER):
        return PhraseKind.EMPLOYER_MARKER
    if len(phrases) > 1 and phrases[-2].kind is PhraseKind.EMPLOYER and phrases[-1].text == "or":
        return PhraseKind.EMPLOYER_MARKER
    skipped_kinds = (PhraseKind.ARTICLE, PhraseKind.ALTERNATIVE, PhraseKind.PLACE)
    kinds = [phrase.kind for phrase in phrases if phrase.kind not in skipped_kinds]
    return PhraseKind.PLACE_MARKER if kinds[-1:] == [PhraseKind.PLACE_MARKER] else None


def _read_phrase(words: list[str], earlier: list[Phrase], home_country: str) -> tuple[Phrase, int]:
    """Return the longest phrase at the start of `words`, and its length in words."""
    if words[0] == COMMA:
        return Phrase(PhraseKind.BOUNDARY, COMMA), 1
    kinds = [phrase.kind for phrase in earlier]
    preceding_kind = _get_preceding_kind(earlier)
    follows_marker = preceding_kind is PhraseKind.PLACE_MARKER
    follows_job = any(kind in (*JOB_KINDS, PhraseKind.JOB_NOUN) for kind in kinds)
    matches = load_phrase_matcher().find_matches([normalize_title_word(word) for word in words])
    length = matches[0].end if matches and matches[0].start == 0 else 0
    label, place_length = read_place(words, home_country, follows_marker, follows_job)
    # "PA" is a state in "nurse in PA", and a role in "PA jobs" and "nurse or PA".
    expects_place = follows_marker or (follows_job and kinds[-2:] != JOB_LIST_KINDS)
    is_state_code = length == 1 and words[0] in AMBIGUOUS_STATE_CODES and expects_place
    if place_length > length or is_state_code:
        return Phrase(PhraseKind.PLACE, " ".join(words[:place_length]), label), place_length
    is_employer = preceding_kind is PhraseKind.EMPLOYER_MARKER
    if length and not (is_employer and matches[0].value.kind is PhraseKind.SKILL):
        return matches[0].value, length
    if words[0] == "staff":
        level = find_title_level(" ".join(words))
        return Phrase(PhraseKind.LEVEL if level else PhraseKind.JOB_NOUN, "staff", level or ""), 1
    if words[0][0].isdigit() or len(words[0]) == 1:
        return Phrase(PhraseKind.FILLER, words[0]), 1
    if is_employer:
        return Phrase(PhraseKind.EMPLOYER, words[0]), 1
    is_adjective = words[0].endswith(ADJECTIVE_ENDINGS) and not is_known_word(words[0])
    return Phrase(PhraseKind.FILLER if is_adjective else PhraseKind.UNKNOWN, words[0]), 1
