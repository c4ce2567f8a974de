"""Shortens words of a posting so that a sentence of a draft can contain them."""

import re
from functools import cache

from rolelane.ai.drafting.grammar.nouns import is_activity_noun
from rolelane.ai.drafting.grammar.sentences import is_english
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.names import REMARK_PATTERN
from rolelane.ai.drafting.word_lists import get_words, load_drafting_data

NEXT_VERB_PATTERN = re.compile(r"(?:,? (?P<link>to|that|and)|,) (?=(?P<word>\w+) )")
OWNER_PATTERN = re.compile(r"\b[Oo]ur\b")
SHARED_OWNER_PATTERN = re.compile(r"\bour(?= (planet|world|nation|country|economy|oceans)\b)")
CITATION_PREFIX = "Job posting: "
MIN_WORD_COUNT = 3
MIN_SHORTENED_WORD_COUNT = 5


@cache
def load_posting_pattern(name: str) -> re.Pattern[str]:
    """Return the list `name` of postings.toml as one pattern."""
    return re.compile("|".join(load_drafting_data("postings")[name]), re.IGNORECASE)


def cite_posting(sentence: str) -> str:
    """Return `sentence` as a line of evidence."""
    return CITATION_PREFIX + sentence


def quote_phrase(text: str, max_word_count: int) -> str | None:
    """Return the start of `text`, addressed to the employer, or None if no start is complete."""
    text = " ".join(REMARK_PATTERN.sub("", text).replace(" & ", " and ").split())
    detail = load_posting_pattern("detail").search(text)
    text = text[: detail.start() if detail else None].rstrip(".,!: ")
    for phrase in (text, *_list_shortened_phrases(text)):
        if len(phrase.split()) <= max_word_count and _is_quotable(phrase):
            return OWNER_PATTERN.sub("your", SHARED_OWNER_PATTERN.sub("the", phrase)).replace(
                "’", "'"
            )
    return None


def _list_shortened_phrases(text: str) -> list[str]:
    """Return the starts of `text` that end before a detail or another verb, longest first."""
    ends = [match.start() for match in load_posting_pattern("optional_detail").finditer(text)]
    ends += [match.start() for match in NEXT_VERB_PATTERN.finditer(text) if _starts_action(match)]
    phrases = (text[:end] for end in sorted(ends, reverse=True))
    return [
        phrase
        for phrase in phrases
        if len(phrase.split()) >= MIN_SHORTENED_WORD_COUNT and not _awaits_complement(phrase)
    ]


def _starts_action(match: re.Match[str]) -> bool:
    verb = find_verb(match["word"])
    if verb is None or verb.form is VerbForm.PAST:
        return False
    if match["link"] == "to":
        # "Easy to use" has no purpose to leave out.
        word = match.string[: match.start()].rpartition(" ")[2]
        is_noun = (
            word.endswith("s")
            or is_activity_noun(word)
            or word in get_words("count_nouns", "mass_nouns")
        )
        return is_noun and not verb.is_ambiguous
    return match["link"] == "that" or not verb.is_ambiguous


def _awaits_complement(phrase: str) -> bool:
    """Recognize "enable small shops", which says nothing without "to sell online"."""
    *_, previous_word, last_word = phrase.split()
    last_verb = find_verb(last_word)
    is_plural = last_verb and last_verb.is_ambiguous and last_verb.form is VerbForm.THIRD_PERSON
    if previous_word in get_words("pronouns") or (last_verb and not is_plural):
        return True
    verbs = filter(None, map(find_verb, phrase.split()))
    return " from " in phrase or any(verb.base in get_words("complement_verbs") for verb in verbs)


def _is_quotable(phrase: str) -> bool:
    words = phrase.split()
    if len(words) < MIN_WORD_COUNT or load_posting_pattern("unquotable").search(phrase):
        return False
    is_heading = sum(word[0].isupper() for word in words) > len(words) / 2
    is_cut_off = words[-1] in get_words(
        "prepositions", "conjunctions", "determiners", "incomplete_endings"
    ) - {"all"}
    return is_english(phrase) and not (is_heading or is_cut_off or _ends_inside_list(phrase))


def _ends_inside_list(phrase: str) -> bool:
    """Tell "order flour, sugar" from "bake fresh, seasonal bread"."""
    start, _, last_item = phrase.rpartition(", ")
    words = last_item.split()
    if not start or {"and", "or"}.intersection(words):
        return False
    is_verb = has_form(words[0], VerbForm.BASE, VerbForm.GERUND, VerbForm.THIRD_PERSON)
    return len(words) == 1 or is_verb or start.endswith(("s", "ion", "ing", "ment"))
