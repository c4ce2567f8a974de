"""Resume lines as first-person clauses. A line that cannot be converted reliably is skipped."""

import re
from dataclasses import dataclass, replace

from rolelane.ai.drafting.grammar.articles import restore_articles
from rolelane.ai.drafting.grammar.coordination import (
    conjugate_verbs,
    count_opening_words,
    has_coordinated_gerund,
    join_clauses,
    lower_opening_verbs,
)
from rolelane.ai.drafting.grammar.nouns import is_activity_noun, is_person_noun
from rolelane.ai.drafting.grammar.results import convert_result_note, punctuate_result
from rolelane.ai.drafting.grammar.sentences import (
    is_english,
    lower_common_words,
    lower_first_letter,
)
from rolelane.ai.drafting.grammar.shorthand import expand_shorthand
from rolelane.ai.drafting.grammar.verbs import Verb, VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

BULLET_PATTERN = re.compile(r"^([^\w$€£\"“(]+|\d\d?[.)] )")
LABEL_PATTERN = re.compile(r"(\S+ ){0,4}?\S+(:| [–—-]) ")
SUBJECT_PATTERN = re.compile(r"^((I|He|She) (also )?|Currently )")
AUXILIARY_PATTERN = re.compile(r"(was|am|have) ", re.IGNORECASE)
COMPLEMENT_PATTERN = re.compile(
    r"((solely |fully )?(responsible|accountable) for|in charge of|part of|instrumental in) ",
    re.IGNORECASE,
)
DUTIES_PATTERN = re.compile(r"(duties|responsibilities|tasks) included?:? ", re.IGNORECASE)
# Such a line describes the employer or a product, not the applicant.
DESCRIPTION_PATTERN = re.compile(
    r"\w+ (by|of) |(founded|established|located) in |(designed|built|created|developed|used) to ",
    re.IGNORECASE,
)
UNUSABLE_CHARACTER_PATTERN = re.compile(r"[|•·→\[\]{}]|https?://|:$")
# The ampersand of a name, as in "Pine & Co", stays.
AMPERSAND_PATTERN = re.compile(r"(^\S+|\s[a-z]\S*) & | & (?=[a-z])")
WRAPPED_SLASH_PATTERN = re.compile(r"(?<=\w\w)/ ")
PART_SEPARATOR_PATTERN = re.compile(r"(?:; |(?<!\d) (?:[–—-]|->|→) |(?<=[a-z])—)(?![^(]*\))")
INDEPENDENT_CLAUSE_PATTERN = re.compile(r"(it|they|this|the \w+) \w+(s|ed) \w")
POSITION_PATTERN = re.compile(r"(?P<title>(?:[\w-]+ ){1,4}?)(?:for|on|at|to|once|twice|during) \S")
WORD_COUNTS = range(2, 61)
MAX_ACTIVITY_NAME_WORDS = 5
MAX_REMARK_WORDS = 6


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
        if auxiliary := AUXILIARY_PATTERN.match(self.predicate):
            return f"{self.subject} {auxiliary[1]} also {self.predicate[auxiliary.end() :]}"
        return f"{self.subject} also {self.predicate}"


def remove_bullet(line: str) -> str:
    return BULLET_PATTERN.sub("", line).strip()


def convert_line(line: str, *, is_current: bool) -> Clause | None:
    """Convert one sentence of a resume. `is_current` says whether its role is still held."""
    text = SUBJECT_PATTERN.sub("", expand_shorthand(line).rstrip(".;,! "))
    label = LABEL_PATTERN.match(text)
    if label and not has_form(text.split()[0], VerbForm.PAST):
        words = _split_words(text[label.end() :])
        return _convert_action(words, is_current) if words else None
    first_part, *other_parts = PART_SEPARATOR_PATTERN.split(text)
    # Two dashes enclose a remark.
    if len(other_parts) > 1 and ";" not in text:
        return _convert_part(text, is_current)
    clause = _convert_part(first_part, is_current)
    for part in other_parts[:1]:
        clause = clause and _append_part(clause, part, is_current)
    return clause


def _convert_part(text: str, is_current: bool) -> Clause | None:
    words = _split_words(text)
    converters = (
        _convert_state,
        _convert_action,
        _convert_gerund,
        _convert_position,
        _convert_activity,
    )
    clauses = (convert(words, is_current) for convert in converters if words)
    return next(filter(None, clauses), None)


def _append_part(clause: Clause, part: str, is_current: bool) -> Clause:
    """Add what follows a semicolon or a dash, or leave it out if it has no reliable wording."""
    words = _split_words(part)
    second = words and (_convert_state(words, is_current) or _convert_action(words, is_current))
    ending = ""
    if result := convert_result_note(part):
        ending = f", {result}"
    elif second and second.subject == clause.subject:
        is_simple = second.is_past == clause.is_past and not re.search(",| and ", clause.predicate)
        ending = f" and {second.predicate}" if is_simple else f", and {second.text}"
    elif words and INDEPENDENT_CLAUSE_PATTERN.match(part):
        ending = f"; {part}"
    elif (
        words
        and part[0].isdigit()
        and len(words) <= MAX_REMARK_WORDS
        and "(" not in clause.predicate + part
    ):
        ending = f" ({part})"
    return replace(clause, predicate=clause.predicate + ending)


def _split_words(text: str) -> list[str]:
    """Return no words if `text` is foreign, cut off, in title case or not prose."""
    words = AMPERSAND_PATTERN.sub(r"\1 and ", WRAPPED_SLASH_PATTERN.sub("/", text)).split()
    if len(words) not in WORD_COUNTS or not is_english(text) or text.count("(") != text.count(")"):
        return []
    is_cut_off = words[-1] in get_words("prepositions", "conjunctions") | {"a", "an", "the"}
    is_title_case = len(words) > 3 and not any(word[0].islower() for word in words)
    if is_cut_off or is_title_case or UNUSABLE_CHARACTER_PATTERN.search(text):
        return []
    return words


def _convert_state(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Responsible for…", "Promoted to…" and "Was the only nurse…"."""
    first_word = words[0].lower()
    text = restore_articles([first_word, *words[1:]])
    if AUXILIARY_PATTERN.match(text):
        return Clause("I", text, is_past=first_word == "was")
    if COMPLEMENT_PATTERN.match(text):
        return Clause("I", f"{'am' if is_current else 'was'} {text}", is_past=not is_current)
    is_passive = first_word in get_words("passive_participles") or (
        first_word in get_words("sometimes_passive_participles")
        and words[1] in get_words("passive_prepositions")
    )
    return Clause("I", f"was {text}") if is_passive else None


def _convert_action(words: list[str], is_current: bool) -> Clause | None:
    """Convert a line that opens with a verb in the past or present tense."""
    adverb = ""
    if words[0].endswith("ly") and not find_verb(words[0]) and len(words) > 2:
        adverb, words = f"{words[0].lower()} ", words[1:]
    verb = find_opening_verb(words)
    # "Monthly reports" is no adverb and verb.
    if verb is None or (adverb and verb.is_ambiguous and verb.form is not VerbForm.PAST):
        return None
    words = lower_opening_verbs(words)
    if verb.form is VerbForm.PAST:
        predicate = punctuate_result(restore_articles(join_clauses(words, verb.form)))
        return Clause("I", adverb + predicate, verb.base)
    if clause := _conjugate_line(words, verb, is_current):
        return replace(clause, predicate=adverb + clause.predicate)
    if verb.form is VerbForm.THIRD_PERSON:
        return None
    # Neither wording changes a verb, so both are right however the rest of the line is read.
    predicate = adverb + restore_articles(words)
    if is_current:
        return Clause("I", predicate, verb.base, is_past=False)
    return Clause("it", f"was my job to {predicate}")


def _conjugate_line(words: list[str], verb: Verb, is_current: bool) -> Clause | None:
    conjugated_words = conjugate_verbs(
        join_clauses(words, verb.form), verb.form, to_past=not is_current
    )
    if conjugated_words is None:
        return None
    return Clause(
        "I", punctuate_result(restore_articles(conjugated_words)), verb.base, not is_current
    )


def _convert_gerund(words: list[str], is_current: bool) -> Clause | None:
    """Convert "Running the night desk", but not "Training records" or "Filing and typing"."""
    verb = find_verb(words[0])
    following_words = words[count_opening_words(words) :]
    if not (verb and verb.form is VerbForm.GERUND and following_words) or _is_title(words):
        return None
    is_verb = _opens_object(following_words[0]) or not (
        verb.is_ambiguous or following_words[0] == "of"
    )
    clause = _conjugate_line(lower_opening_verbs(words), verb, is_current) if is_verb else None
    return None if clause is None or has_coordinated_gerund(clause.predicate) else clause


def _convert_position(words: list[str], is_current: bool) -> Clause | None:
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


def _opens_object(word: str) -> bool:
    return word in get_words("determiners", "quantity_words") or not word[0].isalpha()


def find_opening_verb(words: list[str]) -> Verb | None:
    first_word, second_word = words[0].lower().rstrip(","), words[1]
    has_object = _opens_object(second_word)
    is_adjective = first_word in get_words("adjective_participles") and not has_object
    if is_adjective or DESCRIPTION_PATTERN.match(" ".join(words)):
        return None
    verb = find_verb(first_word)
    if verb is None:
        is_transitive = not second_word.istitle() and second_word not in get_words("prepositions")
        is_past = first_word.isalpha() and first_word.endswith("ed") and is_transitive
        return Verb(first_word, first_word, VerbForm.PAST, is_ambiguous=False) if is_past else None
    if verb.form is VerbForm.GERUND:
        return None
    is_certain = verb.form is VerbForm.PAST or not verb.is_ambiguous or has_object
    return verb if is_certain or _reads_as_verb(words, verb) else None


def _reads_as_verb(words: list[str], verb: Verb) -> bool:
    """Tell "Design and build tools" and "Train new hires" from "Design system" and "Lead nurse"."""
    if words[0].endswith(",") or words[1] == "and":
        return len(words) > 3 and any(has_form(word, verb.form) for word in words[1:4])
    if words[1] in {"with", "closely", "directly"}:
        return True
    boundary_words = get_words("prepositions", "conjunctions")
    end = next((index for index, word in enumerate(words) if word in boundary_words), len(words))
    head = words[end - 1].lower().rstrip(",")
    if words[end:][:1] == ["of"] and head in get_words("collective_nouns"):
        return True
    is_plural = (head.endswith("s") and not is_activity_noun(head)) or head == "staff"
    return is_plural and end > 1 and len(words) > 2 and not is_activity_noun(words[1])


def _convert_activity(words: list[str], is_current: bool) -> Clause | None:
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
    else:
        return None
    predicate = f"{'include' if is_current else 'included'} {activity}"
    return Clause("my responsibilities", predicate, is_past=not is_current)


def _is_title(words: list[str]) -> bool:
    """Recognize "Teaching Assistant for" and "Marketing lead"."""
    ends_phrase = len(words) == 2 or words[2] in get_words("prepositions")
    return ends_phrase and is_person_noun(words[1].lower())


def _is_activity_name(words: list[str]) -> bool:
    if len(words) > MAX_ACTIVITY_NAME_WORDS or not all(word.islower() for word in words[1:]):
        return False
    if any(word.endswith(",") for word in words) and "and" not in words:
        return False
    is_common_word = words[0].lower() in get_words("activity_modifiers") or find_verb(words[0])
    return bool(is_common_word) and is_activity_noun(words[-1])
