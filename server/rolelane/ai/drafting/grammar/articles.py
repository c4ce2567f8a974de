"""Indefinite articles, and the articles that resume lines leave out."""

import re

from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

VOWEL_SOUND_PATTERN = re.compile(r"(?!uni|us[ae]|uti|eu|one\b)[aeiou]|hour|hono|8|1[18](?!\d)")
INITIALISM_PATTERN = re.compile(r"[A-Z]{1,3}s?\b|[^\Wa-z\dAEIOU]{2}")
VOWEL_SOUND_LETTERS = "AEFHILMNORSX"
QUANTITY_PATTERN = re.compile(r"[~<>]?\d[\d,.]*[kKMB]?\+?")
ARTICLE_PREPOSITIONS = {"for", "with", "of", "on", "into", "across"}
MAX_NOUN_PHRASE_WORDS = 6


def add_indefinite_article(phrase: str) -> str:
    first_word = phrase.split()[0].lower()
    if INITIALISM_PATTERN.match(phrase) and first_word not in get_words("acronyms"):
        has_vowel_sound = phrase[0] in VOWEL_SOUND_LETTERS
    else:
        has_vowel_sound = bool(VOWEL_SOUND_PATTERN.match(first_word))
    return f"{'an' if has_vowel_sound else 'a'} {phrase}"


def is_activity_noun(word: str) -> bool:
    return word in get_words("activity_nouns") or word.endswith(
        tuple(get_words("activity_suffixes"))
    )


def is_person_noun(word: str) -> bool:
    has_suffix = word.endswith(tuple(get_words("person_suffixes"))) and not is_activity_noun(word)
    return word in get_words("person_nouns") or (
        has_suffix and word not in get_words("prepositions")
    )


def restore_articles(words: list[str]) -> list[str]:
    """Turn "led migration of billing system" into "led the migration of the billing system"."""
    restored_words = words[:1]
    for index in range(1, len(words)):
        word = words[index]
        article = _choose_missing_article(words, index)
        if article == "a":
            word = add_indefinite_article(word)
        elif article:
            word = f"{article} {word}"
        restored_words.append(word)
    return restored_words


def _choose_missing_article(words: list[str], index: int) -> str | None:
    verb_base = _find_governing_verb(words, index)
    if not verb_base and not _follows_preposition(words, index):
        return None
    phrase, next_word = _read_noun_phrase(words[index:])
    if not phrase or _is_determined(phrase):
        return None
    head = phrase[-1].rstrip(",;:")
    if next_word == "of" and head in get_words("collective_nouns"):
        return "a"
    if next_word == "of" and verb_base and is_activity_noun(head):
        return "the" if len(phrase) == 1 and verb_base not in {"take", "provide"} else None
    if (head.lower() if head.isupper() else head) not in get_words("count_nouns"):
        return None
    if not verb_base:
        # One noun after a preposition is often an idiom: "on budget", "on site".
        return "the" if len(phrase) > 1 or head == "team" else None
    is_new = verb_base in get_words("indefinite_object_verbs") and "first" not in phrase
    return "a" if is_new or (len(phrase) > 1 and head in get_words("collective_nouns")) else "the"


def _find_governing_verb(words: list[str], index: int) -> str | None:
    """Return the base form of the main verb whose object starts at `index`."""
    verb_index = index - 2 if words[index - 1] in get_words("particles") else index - 1
    verb = find_verb(words[verb_index])
    if verb is None or words[index - 1].endswith(","):
        return None
    if verb_index == 0:
        return verb.base
    follows_and = words[verb_index - 1] == "and" or words[verb_index - 1].endswith("ly")
    is_certain = verb.form is VerbForm.PAST or (
        verb.form is VerbForm.BASE and not verb.is_ambiguous
    )
    return verb.base if follows_and and is_certain else None


def _follows_preposition(words: list[str], index: int) -> bool:
    return words[index - 1] in ARTICLE_PREPOSITIONS and not words[index].endswith("ing")


def _read_noun_phrase(words: list[str]) -> tuple[list[str], str]:
    """Return the noun phrase that opens `words`, or [] if its end is unclear, and the next word."""
    boundary_words = get_words("prepositions", "conjunctions", "particles")
    for index, word in enumerate(words[: MAX_NOUN_PHRASE_WORDS + 1]):
        following_word = words[index + 1] if index + 1 < len(words) else ""
        starts_clause = has_form(following_word, VerbForm.PAST, VerbForm.GERUND)
        if word in {"and", "or", "&"}:
            # In "platform and data teams", the first noun only modifies the last.
            return (words[:index] if has_form(following_word, VerbForm.PAST) else []), word
        if word in boundary_words or word.startswith("(") or _opens_participle_phrase(words, index):
            return words[:index], word
        if word.endswith(","):
            return (words[: index + 1] if starts_clause or following_word == "which" else []), ""
        if not following_word or word.endswith((";", ":")):
            return words[: index + 1], ""
    return [], ""


def _opens_participle_phrase(words: list[str], index: int) -> bool:
    """Tell "pipeline processing 12 TB" and "tool used by" from "team building events"."""
    if not 0 < index < len(words) - 1 or not has_form(words[index], VerbForm.PAST, VerbForm.GERUND):
        return False
    next_word = words[index + 1]
    is_function_word = next_word in get_words("prepositions", "determiners", "quantity_words")
    return is_function_word or not next_word[0].isalpha()


def _is_determined(phrase: list[str]) -> bool:
    return bool(QUANTITY_PATTERN.fullmatch(phrase[0])) or any(
        word.lower() in get_words("determiners", "quantity_words") or word.endswith(("'s", "’s"))
        for word in phrase
    )
