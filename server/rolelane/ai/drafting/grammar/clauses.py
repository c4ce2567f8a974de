"""Resume lines as first-person clauses. A line that cannot be converted reliably is skipped."""

import re
from dataclasses import dataclass

from rolelane.ai.drafting.grammar.articles import is_activity_noun, is_person_noun, restore_articles
from rolelane.ai.drafting.grammar.sentences import is_english, lower_first_letter
from rolelane.ai.drafting.grammar.verbs import Verb, VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

BULLET_PATTERN = re.compile(r"^[^\w$€£\"“(]+")
LABEL_PATTERN = re.compile(r"^(\S+ ){0,4}?\S+(:| [–—-]) ")
SUBJECT_PATTERN = re.compile(r"^(I|He|She) (also )?")
COMPLEMENT_PATTERN = re.compile(
    r"((solely |fully )?(responsible|accountable) for|in charge of|part of|instrumental in) ",
    re.IGNORECASE,
)
DUTIES_PATTERN = re.compile(r"(duties|responsibilities|tasks) included?:? ", re.IGNORECASE)
UNUSABLE_CHARACTER_PATTERN = re.compile(r"[|•·→\[\]{}\t]|https?://|:$")
SHORTHAND = {"&": "and", "w/": "with", "w/o": "without"}
MIN_WORD_COUNT = 2
MAX_WORD_COUNT = 60


@dataclass(frozen=True)
class Clause:
    """`verb` is the base form of the main verb, or "" when the line describes no action."""

    subject: str
    predicate: str
    verb: str = ""
    is_past: bool = True

    @property
    def text(self) -> str:
        return f"{self.subject} {self.predicate}"

    @property
    def additive_text(self) -> str:
        first_word, _, rest = self.predicate.partition(" ")
        if first_word in {"am", "was", "have"}:
            return f"{self.subject} {first_word} also {rest}"
        return f"{self.subject} also {self.predicate}"


def remove_bullet(line: str) -> str:
    return BULLET_PATTERN.sub("", line).strip()


def convert_line(line: str, *, is_current: bool) -> Clause | None:
    """Convert one sentence of a resume. `is_current` says whether its role is still held."""
    text = SUBJECT_PATTERN.sub("", remove_bullet(line).rstrip(".;,! "))
    if (label := LABEL_PATTERN.match(text)) and not has_form(text.split()[0], VerbForm.PAST):
        words = _split_words(text[label.end() :])
        return _convert_action(words, is_current) if words else None
    words = _split_words(text)
    if not words:
        return None
    return _convert_action(words, is_current) or _convert_activity(words, is_current)


def _split_words(text: str) -> list[str]:
    """Return no words if `text` is foreign, cut off or not prose."""
    words = text.split()
    if not MIN_WORD_COUNT <= len(words) <= MAX_WORD_COUNT or not is_english(text):
        return []
    is_cut_off = words[-1] in get_words("prepositions", "conjunctions") | {"a", "an", "the"}
    if is_cut_off or text.count("(") != text.count(")") or UNUSABLE_CHARACTER_PATTERN.search(text):
        return []
    # The ampersand of a name, as in "Pine & Co", stays.
    return [
        word if word == "&" and _is_name(next_word) else SHORTHAND.get(word, word)
        for word, next_word in zip(words, [*words[1:], ""], strict=True)
    ]


def _is_name(word: str) -> bool:
    return word[:1].isupper() and not has_form(word, VerbForm.PAST)


def _convert_action(words: list[str], is_current: bool) -> Clause | None:
    text = " ".join(words)
    if COMPLEMENT_PATTERN.match(text):
        copula = "am" if is_current else "was"
        predicate = " ".join([copula, *restore_articles(lower_first_letter(text).split())])
        return Clause("I", predicate, is_past=not is_current)
    if _is_passive(words):
        return Clause("I", f"was {lower_first_letter(text)}")
    has_adverb = words[0].endswith("ly") and not find_verb(words[0])
    adverbs, words = ([words[0].lower()], words[1:]) if has_adverb else ([], words)
    verb = _find_opening_verb(words) if len(words) >= MIN_WORD_COUNT else None
    if verb is None or (has_adverb and verb.is_ambiguous and verb.form is not VerbForm.PAST):
        return None
    words = _lower_opening_verbs(words)
    if verb.form is VerbForm.PAST:
        predicate = " ".join(adverbs + restore_articles(_join_past_clauses(words)))
        return Clause("I", predicate, verb.base)
    return _convert_present_tense(adverbs, words, verb, is_current)


def _is_passive(words: list[str]) -> bool:
    first_word = words[0].lower()
    return first_word in get_words("passive_participles") or (
        first_word in get_words("sometimes_passive_participles")
        and words[1] in get_words("passive_prepositions")
    )


def _find_opening_verb(words: list[str]) -> Verb | None:
    first_word, second_word = words[0].lower().rstrip(","), words[1].lower().rstrip(",")
    if second_word in {"by", "of"}:
        return None
    has_object = (
        second_word in get_words("determiners", "quantity_words") or not second_word[:1].isalpha()
    )
    if first_word in get_words("adjective_participles") and not has_object:
        return None
    verb = find_verb(first_word)
    if verb is None:
        is_unlisted_past = first_word.isalpha() and first_word.endswith("ed") and has_object
        return Verb(first_word, first_word, VerbForm.PAST, False) if is_unlisted_past else None
    if verb.form is VerbForm.GERUND:
        return None
    is_certain = verb.form is VerbForm.PAST or not verb.is_ambiguous or has_object
    return verb if is_certain or _reads_as_verb(words, verb) else None


def _reads_as_verb(words: list[str], verb: Verb) -> bool:
    """Tell "Design and build tools" and "Train new hires" from "Design system" and "Lead nurse"."""
    if words[0].endswith(",") or words[1] == "and":
        other_verbs = filter(None, map(find_verb, words[1:4]))
        return any(other.form is verb.form for other in other_verbs) and len(words) > 3
    if words[1] in {"with", "closely", "directly"}:
        return True
    boundary_words = get_words("prepositions", "conjunctions")
    end = next((index for index, word in enumerate(words) if word in boundary_words), len(words))
    head = words[end - 1].lower().rstrip(",")
    is_plural = head.endswith("s") and not is_activity_noun(head)
    return end > 1 and len(words) > 2 and (is_plural or head == "staff")


def _lower_opening_verbs(words: list[str]) -> list[str]:
    """Lower the case of each verb in an opening such as "Designed, Built and Tested"."""
    words = [words[0].lower(), *words[1:]]
    for index in range(1, len(words)):
        if _follows_conjunction(words, index) and find_verb(words[index]):
            words[index] = words[index].lower()
        elif words[index] != "and":
            break
    return words


def _follows_conjunction(words: list[str], index: int) -> bool:
    return words[index - 1] in {"and", "or"} or words[index - 1].endswith((",", ";"))


def _join_past_clauses(words: list[str]) -> list[str]:
    """Supply the "and" of "managed the budget, trained 4 clerks"."""
    for index in range(len(words) - 2, 1, -1):
        if not has_form(words[index], VerbForm.PAST) or not _follows_conjunction(words, index):
            continue
        next_word = words[index + 1]
        is_participle = next_word in get_words("prepositions", "conjunctions")
        is_in_list = words[index - 1].endswith(",") and "and" in words[index:]
        if words[index - 1] in {"and", "or"} or is_participle or is_in_list:
            break
        if words[index - 2] in get_words("determiners") or index == 2:
            # The comma separates adjectives: "built a scalable, automated pipeline".
            break
        previous_word = words[index - 1].rstrip(",;")
        return [
            *words[: index - 1],
            previous_word,
            "and",
            words[index].lower(),
            *words[index + 1 :],
        ]
    return words


def _convert_present_tense(
    adverbs: list[str], words: list[str], verb: Verb, is_current: bool
) -> Clause | None:
    conjugated_words = _conjugate_verbs(words, verb.form, to_past=not is_current)
    if conjugated_words:
        predicate = " ".join(adverbs + restore_articles(conjugated_words))
        return Clause("I", predicate, verb.base, is_past=not is_current)
    if verb.form is VerbForm.THIRD_PERSON:
        return None
    predicate = " ".join(adverbs + restore_articles(words))
    if is_current:
        return Clause("I", predicate, verb.base, is_past=False)
    return Clause("it", f"was my job to {predicate}")


def _conjugate_verbs(words: list[str], form: VerbForm, *, to_past: bool) -> list[str] | None:
    """Return None if a word after "and" may be a noun, as in "prepares budgets and reports"."""
    conjugated_words = list(words)
    is_in_opening = True
    for index, word in enumerate(words):
        verb = find_verb(word)
        if (
            verb is None
            or verb.form is not form
            or (index and not _follows_conjunction(words, index))
        ):
            is_in_opening = is_in_opening and word == "and"
            continue
        next_word = words[index + 1] if index + 1 < len(words) else ""
        if not is_in_opening:
            if verb.is_ambiguous and (not next_word or word.endswith(",")):
                continue
            is_subordinate = not {"to", "that", "which", "who"}.isdisjoint(words[:index])
            if is_subordinate or (verb.is_ambiguous and next_word not in get_words("determiners")):
                return None
        punctuation = "," if word.endswith(",") else ""
        conjugated_words[index] = (verb.past if to_past else verb.base) + punctuation
    return conjugated_words


def _convert_activity(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Managing the front desk", "Inventory management" and "Duties included filing"."""
    text = " ".join(words)
    first_word = words[0].lower().rstrip(",")
    if duties := DUTIES_PATTERN.match(text):
        activity = text[duties.end() :]
    elif words[1] == "of" and is_activity_noun(first_word):
        activity = f"the {lower_first_letter(text)}"
    elif has_form(first_word, VerbForm.GERUND) and not _is_title(words):
        activity = " ".join(restore_articles(_lower_opening_verbs(words)))
    elif _is_activity_name(words):
        activity = text.lower()
    else:
        return None
    predicate = f"{'includes' if is_current else 'included'} {activity}"
    return Clause("my work", predicate, is_past=not is_current)


def _is_title(words: list[str]) -> bool:
    """Recognize "Teaching Assistant for" and "Marketing lead"."""
    ends_phrase = len(words) == 2 or words[2] in get_words("prepositions")
    return ends_phrase and is_person_noun(words[1].lower())


def _is_activity_name(words: list[str]) -> bool:
    is_common_word = words[0].lower() in get_words("common_skill_words") or find_verb(words[0])
    is_sentence_case = all(word.islower() for word in words[1:])
    return (
        bool(is_common_word)
        and is_sentence_case
        and len(words) <= 5
        and is_activity_noun(words[-1])
    )
