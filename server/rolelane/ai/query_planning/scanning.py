"""Splits a search sentence into phrases and marks the negated ones."""

import re
from dataclasses import replace

from rolelane.ai.data_files import load_data_file
from rolelane.ai.levels import find_title_level
from rolelane.ai.places.countries import join_initials, load_country_names
from rolelane.ai.places.gazetteer import Place, build_name_key, format_place
from rolelane.ai.places.parsing import find_area_places, find_named_places, parse_locations
from rolelane.ai.query_planning.negation import mark_negations
from rolelane.ai.query_planning.phrases import DATA_FILE, Phrase, PhraseKind, load_phrase_matcher
from rolelane.ai.query_planning.spelling import correct_word
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.roles import normalize_title_word

CLAUSE_SEPARATOR_PATTERN = re.compile(r"[,;:!?()]|\.(?:\s|$)|\s[-–—]\s")
US_PATTERN = re.compile(r"\bUS\b|\b(?i:the us|the states|us(?= only| based)|(?<=remote )us)\b")
IT_PATTERN = re.compile(r"(?:(?<=\bno )|(?<=\bnot )|(?<=\bbut ))IT\b(?! [a-z])|(?<=\bin )IT\b|^IT$")
COMMA = ","
MAX_WORD_COUNT = 80
MAX_PHRASE_LENGTH = 6
MAX_CODE_LENGTH = 3
MIN_UNMARKED_CITY_POPULATION = 150_000


def scan_sentence(sentence: str) -> list[Phrase]:
    typed_words = _split_words(sentence)[:MAX_WORD_COUNT]
    words = [correct_word(word) for word in typed_words]
    phrases: list[Phrase] = []
    index = 0
    while index < len(words):
        window = words[index : index + MAX_PHRASE_LENGTH]
        phrase, length = _read_phrase(window, _get_preceding_kind(phrases))
        if phrase.kind in (PhraseKind.UNKNOWN, PhraseKind.EMPLOYER):
            phrase = replace(phrase, text=typed_words[index])
        phrases.append(phrase)
        index += length
    return mark_negations(phrases)


def _split_words(sentence: str) -> list[str]:
    synonyms = load_data_file(DATA_FILE)["synonyms"]
    text = US_PATTERN.sub("USA", join_initials(sentence))
    text = IT_PATTERN.sub("information technology", text)
    words = []
    for clause in CLAUSE_SEPARATOR_PATTERN.split(text):
        for word in tokenize_text(clause):
            words += synonyms.get(word, word).split()
        words.append(COMMA)
    return words


def _get_preceding_kind(phrases: list[Phrase]) -> PhraseKind | None:
    """In "in Leeds or the Bay Area", both places count as following "in"."""
    if phrases and phrases[-1].kind in (PhraseKind.EMPLOYER_MARKER, PhraseKind.EMPLOYER):
        return PhraseKind.EMPLOYER_MARKER
    if len(phrases) > 1 and phrases[-2].kind is PhraseKind.EMPLOYER and phrases[-1].text == "or":
        return PhraseKind.EMPLOYER_MARKER
    skipped_kinds = (PhraseKind.ARTICLE, PhraseKind.ALTERNATIVE, PhraseKind.PLACE)
    kinds = [phrase.kind for phrase in phrases if phrase.kind not in skipped_kinds]
    return PhraseKind.PLACE_MARKER if kinds[-1:] == [PhraseKind.PLACE_MARKER] else None


def _read_phrase(words: list[str], preceding_kind: PhraseKind | None) -> tuple[Phrase, int]:
    """Return the longest phrase at the start of `words`, and its length in words."""
    if words[0] == COMMA:
        return Phrase(PhraseKind.BOUNDARY, COMMA), 1
    matches = load_phrase_matcher().find_matches([normalize_title_word(word) for word in words])
    length = matches[0].end if matches and matches[0].start == 0 else 0
    place_label, place_length = _read_place(words, preceding_kind is PhraseKind.PLACE_MARKER)
    if place_length > length:
        return Phrase(PhraseKind.PLACE, " ".join(words[:place_length]), place_label), place_length
    is_employer = preceding_kind is PhraseKind.EMPLOYER_MARKER
    if length and not (is_employer and matches[0].value.kind is PhraseKind.SKILL):
        return matches[0].value, length
    if words[0] == "staff" and (level := find_title_level(" ".join(words))):
        return Phrase(PhraseKind.LEVEL, words[0], level), 1
    if words[0][0].isdigit() or len(words[0]) == 1:
        return Phrase(PhraseKind.FILLER, words[0]), 1
    return Phrase(PhraseKind.EMPLOYER if is_employer else PhraseKind.UNKNOWN, words[0]), 1


def _read_place(words: list[str], follows_marker: bool) -> tuple[str, int]:
    """Return the label of the place at the start of `words` and its length, which may be 0."""
    for length in range(len(_cut_at_comma(words)), 0, -1):
        name = " ".join(words[:length])
        if find_area_places(name):
            return name.upper() if len(name) <= MAX_CODE_LENGTH else name.title(), length
        places = find_named_places(name)
        if not places:
            continue
        qualified_place, qualifier_length = _read_qualifier(name, words[length:])
        if qualified_place:
            return format_place(qualified_place), length + qualifier_length
        if follows_marker or _is_unmistakable(name, places[0]):
            return format_place(next(iter(parse_locations(name)), places[0])), length
    return "", 0


def _read_qualifier(city_name: str, words: list[str]) -> tuple[Place | None, int]:
    """Read the region or country in "Portland, Maine" or "London Ontario"."""
    comma_count = int(words[:1] == [COMMA])
    clause = _cut_at_comma(words[comma_count:])
    for length in range(len(clause), 0, -1):
        # "or", "in" and "me" are state codes only at the end of a clause.
        if length < len(clause) and load_phrase_matcher().get_value(clause[:length]):
            continue
        for scope in find_named_places(" ".join(clause[:length])):
            cities = [place for place in find_named_places(city_name, scope) if place.city]
            if cities and not scope.city:
                return cities[0], comma_count + length
    return None, 0


def _cut_at_comma(words: list[str]) -> list[str]:
    return words[: words.index(COMMA)] if COMMA in words else words


def _is_unmistakable(name: str, place: Place) -> bool:
    """Without "in" before it, a code or a small city's name is more likely an ordinary word."""
    if place.city:
        is_own_name = len(name) <= MAX_CODE_LENGTH or build_name_key(place.city)[:3] == name[:3]
        return is_own_name and place.population >= MIN_UNMARKED_CITY_POPULATION
    return len(name) > MAX_CODE_LENGTH or place.country == "US" or name in load_country_names()
