"""Indefinite articles, and the articles that resume lines leave out."""

import re

from rolelane.ai.drafting.grammar.nouns import is_activity_noun, read_noun_phrase
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

VOWEL_SOUND_PATTERN = re.compile(r"(?!uni|us[ae]|uti|eu|one\b)[aeiou]|hour|hono|\W?(8|1[18](?!\d))")
INITIALISM_PATTERN = re.compile(r"[A-Z]{1,3}s?\b|M[AE][a-z]|[^\Wa-z\dAEIOU]{2}")
VOWEL_SOUND_LETTERS = "AEFHILMNORSX"
COUNT_PATTERN = re.compile(r"(?!20\d\d$)[~<>]?\d[\d,.]*[kKMB]?\+?")
INDEFINITE_MODIFIER_PATTERN = re.compile(
    r"new|busy|single|fast-paced|small|large|high-\w+|[\d,]+-[a-z]+|[$€£]\S+|\S+%"
)
SUPERLATIVE_PATTERN = re.compile(r"\b(first|main|core|entire|(larg|bigg|slow|busi|high|old)est)\b")
CAPACITY_PATTERN = re.compile(r"\d+-(bed|employee|member|person|room|seat|store|unit)")
ADJECTIVE_ENDINGS = (
    "al",
    "ble",
    "ed",
    "ful",
    "ient",
    "ing",
    "ive",
    "lent",
    "less",
    "ly",
    "ous",
    "tent",
)
DEFINITE_PATTERN = re.compile(
    r"(top|first|last|past|next) (\d|(two|three|four|five|six)\b)|first (year|quarter|month|week)\b"
    r"|(biggest|entire|largest|(company|department|firm|organi[sz]ation|team)['’]s) "
    r"|(C[EFOT]O|board|charge nurse|head chef)(,|$| (and|of|on|to)\b)"
)
INSTRUMENT_PREPOSITIONS = {"through", "using", "via"}
ARTICLE_PREPOSITIONS = INSTRUMENT_PREPOSITIONS | {
    "for",
    "with",
    "of",
    "on",
    "in",
    "into",
    "across",
    "within",
    "as",
}


def add_indefinite_article(phrase: str) -> str:
    first_word = phrase.split()[0].lower()
    if INITIALISM_PATTERN.match(phrase) and first_word.partition("-")[0] not in get_words(
        "acronyms"
    ):
        has_vowel_sound = phrase[0] in VOWEL_SOUND_LETTERS
    else:
        has_vowel_sound = bool(VOWEL_SOUND_PATTERN.match(first_word))
    return f"{'an' if has_vowel_sound else 'a'} {phrase}"


def restore_articles(words: list[str]) -> str:
    """Turn "led migration of billing system" into "led the migration of the billing system"."""
    restored_words = words[:1]
    for index, word in enumerate(words[1:], start=1):
        article = _choose_missing_article(words, index)
        if article == "a":
            restored_words.append(add_indefinite_article(word))
        else:
            restored_words.append(f"{article} {word}" if article else word)
    return " ".join(restored_words)


def _choose_missing_article(words: list[str], index: int) -> str | None:
    verb_base = _find_governing_verb(words, index)
    is_object = verb_base or words[index - 1] in ARTICLE_PREPOSITIONS | {"by", "to"}
    if is_object and DEFINITE_PATTERN.match(" ".join(words[index : index + 2])):
        return "the"
    if not verb_base and (not _follows_preposition(words, index) or _is_action(words, index)):
        return None
    phrase = read_noun_phrase(words[index:])
    if not phrase or _is_determined(phrase):
        return None
    next_word = next(iter(words[index + len(phrase) :]), "")
    if _is_always_indefinite(phrase, next_word):
        return "a"
    if verb_base:
        return _choose_object_article(verb_base, phrase, next_word)
    return _choose_prepositional_article(words[index - 1], phrase, next_word)


def _is_action(words: list[str], index: int) -> bool:
    """Tell "by shipping tool" and "for managing budget" from "for shipping platform"."""
    verb = find_verb(words[index])
    if verb is None or verb.form is not VerbForm.GERUND:
        return False
    if words[index - 1] in ARTICLE_PREPOSITIONS | {"to"} and words[0] not in {
        "accountable",
        "responsible",
    }:
        return not (verb.is_ambiguous or words[index] in get_words("gerund_modifiers"))
    return True


def _follows_preposition(words: list[str], index: int) -> bool:
    previous_word = words[index - 1]
    if previous_word == "to":
        return words[0] in get_words("destination_verbs") and not has_form(
            words[index], VerbForm.BASE
        )
    if previous_word == "of" and words[index - 2] in {"end", "point", "proof"}:
        return False
    is_agent = previous_word == "by" and "team" in words[index : index + 3]
    return is_agent or previous_word in ARTICLE_PREPOSITIONS


def _choose_prepositional_article(
    preposition: str, phrase: list[str], next_word: str
) -> str | None:
    if preposition == "for" and next_word in {"serving", "that", "with"} and _is_countable(phrase):
        return "a"
    # One noun after a preposition is often an idiom: "on budget", "on site".
    is_idiom = (len(phrase) == 1 and phrase != ["team"]) or phrase[-1] in {"condition", "form"}
    if is_idiom or not _is_countable(phrase):
        return None
    return "a" if preposition in INSTRUMENT_PREPOSITIONS else "the"


def _choose_object_article(verb_base: str, phrase: list[str], next_word: str) -> str | None:
    if verb_base in {"assure", "demonstrate", "ensure"}:
        return None
    if next_word == "of" and is_activity_noun(phrase[-1]):
        is_event = len(phrase) == 1 or _is_countable(phrase)
        return "the" if is_event and verb_base not in {"maintain", "provide", "take"} else None
    if not _is_countable(phrase):
        # In "built sales tax and payroll tools", the phrase has not ended.
        return None if next_word in {"and", "or"} else _guess_object_article(verb_base, phrase)
    if SUPERLATIVE_PATTERN.search(" ".join(phrase)):
        return "the"
    is_new = verb_base in get_words("indefinite_object_verbs") or next_word == "that"
    is_described_group = len(phrase) > 1 and phrase[-1] in get_words("collective_nouns")
    is_changed = verb_base in get_words("result_verbs", "change_verbs")
    return "a" if is_new or (is_described_group and not is_changed) else "the"


def _guess_object_article(verb_base: str, phrase: list[str]) -> str | None:
    """Choose for a noun of no list. "The" is also right before most uncountable nouns."""
    head = phrase[-1]
    is_new = verb_base in get_words("construction_verbs")
    if is_new and head in get_words("created_nouns"):
        return "a"
    is_uncountable = (
        is_activity_noun(head)
        or head in get_words("mass_nouns", "function_words")
        or head.endswith(tuple(get_words("uncountable_endings")))
    )
    if len(phrase) == 1 or not (head.isalpha() and head.islower()) or is_uncountable:
        return None
    if is_new:
        return "a"
    is_existing = verb_base in get_words("leadership_verbs", "change_verbs")
    return "the" if is_existing else None


def _is_always_indefinite(phrase: list[str], next_word: str) -> bool:
    """Recognize "team of 5", "30% increase", "9-bed ICU" and "fast-paced environment"."""
    head = phrase[-1]
    return (
        (next_word == "of" and head in get_words("collective_nouns"))
        or (next_word == "of" and phrase in (["high", "volume"], ["large", "volume"]))
        or (phrase[0].endswith("%") and head in get_words("change_nouns"))
        or (bool(CAPACITY_PATTERN.fullmatch(phrase[0])) and not head.endswith("s"))
        or (bool(INDEFINITE_MODIFIER_PATTERN.fullmatch(phrase[0])) and _is_countable(phrase))
        or (len(phrase) > 1 and head in get_words("indefinite_nouns"))
    )


def _is_countable(phrase: list[str]) -> bool:
    *modifiers, head = phrase
    if head == "service":
        return any(map(_names_software_service, modifiers[-1:]))
    return (head.lower() if head.isupper() else head) in get_words("count_nouns")


def _names_software_service(modifier: str) -> bool:
    """Tell "search service" from "customer service" and "excellent service"."""
    is_adjective = modifier.endswith(ADJECTIVE_ENDINGS) and modifier not in get_words(
        "gerund_modifiers"
    )
    return not is_adjective and modifier.lower().rpartition("-")[2] not in get_words(
        "service_kinds"
    )


def _find_governing_verb(words: list[str], index: int) -> str | None:
    """Return the base form of the verb whose object certainly starts at `index`."""
    verb_index = index - 2 if words[index - 1] in get_words("particles") else index - 1
    verb = find_verb(words[verb_index])
    is_modifier = (
        verb_index > 0
        and has_form(words[verb_index], VerbForm.GERUND)
        and not _is_action(words, verb_index)
    )
    if verb is None or is_modifier or words[index - 1].endswith(","):
        return None
    if verb.base == "help" and has_form(words[index], VerbForm.BASE, VerbForm.PAST):
        return None
    if verb_index == 0 or words[verb_index - 1] in {"help", "helped"}:
        return verb.base
    # In "a clean and organized floor", the participle is an adjective.
    *_, article, word, _ = ["", "", *words[:verb_index]]
    if article in {"a", "an"} and not _is_countable([word]):
        return None
    preceding_words = {
        VerbForm.PAST: {"and", "that", "which"},
        VerbForm.BASE: set() if verb.is_ambiguous else {"and", "to"},
        VerbForm.GERUND: {"after", "before", "by", "for", "in", "of", "on", "while"},
    }
    is_result = verb.form is VerbForm.GERUND and verb.base in get_words(
        "result_verbs", "purpose_verbs"
    )
    if is_result and words[verb_index - 1].endswith(","):
        return verb.base
    return verb.base if words[verb_index - 1] in preceding_words.get(verb.form, ()) else None


def _is_determined(phrase: list[str]) -> bool:
    return bool(COUNT_PATTERN.fullmatch(phrase[0])) or any(
        word.lower() in get_words("determiners", "quantity_words", "pronouns")
        or word.endswith(("'s", "’s"))
        for word in phrase
    )
