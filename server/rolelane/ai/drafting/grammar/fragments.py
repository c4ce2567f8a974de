"""Clauses for resume lines without a finite verb, such as "Inventory management"."""

import re
from itertools import takewhile

from rolelane.ai.drafting.grammar.articles import restore_articles
from rolelane.ai.drafting.grammar.clauses import (
    Clause,
    conjugate_line,
    opens_object,
)
from rolelane.ai.drafting.grammar.coordination import (
    count_opening_words,
    has_coordinated_gerund,
    lower_opening_verbs,
)
from rolelane.ai.drafting.grammar.nouns import is_activity_noun, is_person_noun, lower_opening_word
from rolelane.ai.drafting.grammar.sentences import (
    join_phrases,
    lower_common_words,
    lower_first_letter,
)
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import singularize_word

DUTIES_PATTERN = re.compile(r"(duties|responsibilities|tasks) included?:? ", re.IGNORECASE)
POSITION_PATTERN = re.compile(r"(?P<title>(?:[\w-]+ ){1,4}?)(?:for|on|at|to|once|twice|during) \S")
DUTY_NOUN_PATTERN = re.compile(r"[a-z-]+|[A-Z]{2,}s?")
MAX_ACTIVITY_NAME_WORDS = 5
MAX_DUTY_LIST_WORDS = 9


def convert_gerund(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Running the night desk", but not "Training records" or "Filing and typing"."""
    verb = find_verb(words[0])
    following_words = words[count_opening_words(words) :]
    if not (verb and verb.form is VerbForm.GERUND and following_words) or _is_title(words):
        return None
    opening_verbs = filter(None, map(find_verb, words[: count_opening_words(words)]))
    is_certain = following_words[0] != "of" and not all(item.is_ambiguous for item in opening_verbs)
    is_verb = is_certain or opens_object(following_words[0])
    clause = conjugate_line(lower_opening_verbs(words), verb, is_current) if is_verb else None
    return None if clause is None or has_coordinated_gerund(clause.predicate) else clause


def convert_position(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Fire warden for the second floor"."""
    match = POSITION_PATTERN.match(" ".join(words))
    title_words = match["title"].lower().split() if match else []
    if not title_words or title_words[-1] not in get_words("position_nouns"):
        return None
    if not get_words("prepositions").isdisjoint(set(title_words) - {"of"}):
        return None
    title = lower_common_words(" ".join(words[: len(title_words)]))
    position = restore_articles([title, *words[len(title_words) :]])
    return Clause(
        "I", f"{'serve' if is_current else 'served'} as {position}", "serve", not is_current
    )


def convert_activity(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Managing the front desk", "Inventory management" and "Duties included filing"."""
    text = " ".join(words)
    first_word = words[0].lower().rstrip(",")
    noun_index = 1 if first_word.endswith("ly") else 0
    if duties := DUTIES_PATTERN.match(text):
        activity = text[duties.end() :]
    elif words[noun_index + 1 :][:1] == ["of"] and is_activity_noun(words[noun_index].lower()):
        activity = f"the {lower_first_letter(text)}"
    elif has_form(first_word, VerbForm.GERUND) and not _is_title(words):
        activity = restore_articles(lower_opening_verbs(words))
    elif _is_activity_name(words):
        activity = text.lower()
    elif _opens_with_activity(words):
        activity = restore_articles(lower_opening_word(text).split())
    elif _is_duty_list(words):
        items = lower_opening_word(text).split(", ")
        activity = ", ".join(items) if "and" in words else join_phrases(items)
    else:
        return None
    predicate = f"{'include' if is_current else 'included'} {activity}"
    return Clause("my responsibilities", predicate, is_past=not is_current)


def describes_organization(words: list[str]) -> bool:
    """Recognize "Growing freight startup specializing in rail"."""
    phrase = list(takewhile(lambda word: word not in get_words("prepositions", "pronouns"), words))
    while phrase and phrase[-1].endswith(("ing", "ed")):
        phrase.pop()
    has_object = not get_words("determiners").isdisjoint(phrase[1:])
    return bool(phrase) and phrase[-1] in get_words("organization_nouns") and not has_object


def _is_title(words: list[str]) -> bool:
    """Recognize "Teaching Assistant for" and "Marketing lead"."""
    ends_phrase = len(words) == 2 or words[2] in get_words("prepositions")
    return ends_phrase and is_person_noun(words[1].lower())


def _opens_with_activity(words: list[str]) -> bool:
    """Recognize "Weekly cash reporting to the owners"."""
    phrase = list(takewhile(lambda word: word not in get_words("prepositions"), words))
    if not 1 < len(phrase) <= min(MAX_ACTIVITY_NAME_WORDS, len(words) - 1):
        return False
    is_plain = all(
        word.islower()
        and word not in get_words("function_words") - {"and"}
        and not word.endswith(",")
        for word in phrase[1:]
    )
    is_thing = phrase[-1] in get_words("count_nouns", "created_nouns")
    has_verb = has_form(phrase[0], VerbForm.PAST, VerbForm.THIRD_PERSON, VerbForm.BASE)
    is_noun_phrase = not has_verb and phrase[0].lower() not in get_words(
        "determiners", "adjective_participles"
    )
    return is_plain and is_noun_phrase and is_activity_noun(phrase[-1]) and not is_thing


def _is_duty_list(words: list[str]) -> bool:
    """Recognize "Blood draws, injections and EKGs", but not "Python, Django and Redis"."""
    nouns = [word.rstrip(",") for word in words if word != "and"]
    is_list = len(nouns) < len(words) or any(word.endswith(",") for word in words)
    is_plain = all(DUTY_NOUN_PATTERN.fullmatch(word) for word in nouns[1:])
    if not (is_list and is_plain and get_words("function_words").isdisjoint(nouns)):
        return False
    has_activity = any(
        word.islower() and is_activity_noun(singularize_word(word)) for word in nouns
    )
    return has_activity and len(nouns) <= MAX_DUTY_LIST_WORDS and not find_verb(nouns[0])


def _is_activity_name(words: list[str]) -> bool:
    if len(words) > MAX_ACTIVITY_NAME_WORDS or not all(word.islower() for word in words[1:]):
        return False
    if any(word.endswith(",") for word in words) and "and" not in words:
        return False
    is_common_word = words[0].lower() in get_words("activity_modifiers") or find_verb(words[0])
    return bool(is_common_word) and is_activity_noun(words[-1])
