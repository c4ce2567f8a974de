"""The duties of a job, reworded to follow "the chance to" or "someone to"."""

import re
from dataclasses import dataclass
from functools import cached_property
from itertools import pairwise

from rolelane.ai.drafting.grammar.articles import restore_articles
from rolelane.ai.drafting.grammar.clauses import find_opening_verb
from rolelane.ai.drafting.grammar.coordination import (
    conjugate_verbs,
    has_coordinated_gerund,
    join_clauses,
    lower_opening_verbs,
)
from rolelane.ai.drafting.grammar.verbs import Verb, VerbForm, find_verb, has_form
from rolelane.ai.drafting.postings.quotations import (
    cite_posting,
    load_posting_pattern,
    quote_phrase,
)
from rolelane.ai.drafting.postings.sentences import PostingSentence, Section
from rolelane.ai.drafting.terms import find_specific_stems
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.vocabulary import find_skills

LABEL_PATTERN = re.compile(r"^[^:.]{3,45}(:| [–—-]) (?=[A-Z])")
ADVERB_PATTERN = re.compile(r"^[A-Z][a-z]+(ive|ate|ent|ul|ous|fe|er)ly ")
MAIN_CLAUSE_PATTERN = re.compile(r", (we|you|the|this|our|[A-Z]\w+)\b|\b(is|will)\b")
SECOND_ITEM_PATTERN = re.compile(r"\w+(?:,| and| or) (\S+)")
AUXILIARY_PATTERN = re.compile(r"\b(is|has|being)\b")
THIRD_PERSON_PATTERN = re.compile(r"(,| and| or) (\w+ly )?\w+s (?!(and|or|for|of|in|to)\b)\w")
MAX_DUTY_WORD_COUNT = 18
MAX_SIMPLE_DUTY_WORD_COUNT = 6
MIN_DUTY_WORD_COUNT = 3
MAX_NAME_COUNT = 2
MAX_COMMA_COUNT = 3
DUTY_VERB_LISTS = (
    "creation_verbs",
    "change_verbs",
    "leadership_verbs",
    "duty_verbs",
    "light_duty_verbs",
)


@dataclass(frozen=True)
class Duty:
    """`text` reads like "train your cashiers".

    `is_explicit` means that a heading or words such as "you will" call it a duty.
    """

    text: str
    sentence: PostingSentence
    is_explicit: bool

    @cached_property
    def tools(self) -> list[str]:
        return [
            name
            for name in find_skills(self.text)
            if name[0].isupper() and not name.endswith("APIs")
        ]

    @cached_property
    def names(self) -> list[str]:
        """The capitalized words that are neither tools nor acronyms, such as a vendor's name."""
        return [name.rstrip(",") for name in _list_names(self.text.split()) if name.istitle()]

    @cached_property
    def specific_stems(self) -> set[str]:
        return find_specific_stems(self.text)

    @property
    def evidence(self) -> tuple[str, ...]:
        return (cite_posting(self.sentence.text),)

    @property
    def is_compound(self) -> bool:
        return "," in self.text or len(self.text.split()) > MAX_SIMPLE_DUTY_WORD_COUNT

    @property
    def verb(self) -> str:
        return self.text.split()[0].rstrip(",")


def parse_duties(sentence: PostingSentence) -> list[Duty]:
    """Return [] if `sentence` states no duty, or cannot be reworded reliably."""
    text = ADVERB_PATTERN.sub("", LABEL_PATTERN.sub("", sentence.text))
    predicate, prefix_count = load_posting_pattern("duty_prefix").subn("", text)
    predicate, collaboration_count = load_posting_pattern("collaboration_prefix").subn(
        "", predicate
    )
    words = predicate.split()
    if len(words) < MIN_DUTY_WORD_COUNT or sentence.section is Section.BENEFITS:
        return []
    verb = (
        find_verb(words[0])
        if prefix_count or collaboration_count
        else _find_duty_verb(words, sentence.section)
    )
    if verb is None or verb.form is VerbForm.PAST:
        return []
    phrase = quote_phrase(" ".join(lower_opening_verbs(words)), MAX_DUTY_WORD_COUNT)
    duties = _split_duty_list(_convert_to_infinitive(phrase, verb)) if phrase else []
    is_explicit = bool(prefix_count) or sentence.section is Section.DUTIES
    return [
        Duty(restore_articles(join_clauses(text.split(), VerbForm.BASE)), sentence, is_explicit)
        for text in filter(_is_citable_duty, duties)
    ]


def _is_citable_duty(duty: str) -> bool:
    """Capitalized words can be internal jargon, or the next item of a list with no line breaks."""
    words = duty.split()
    if words[0].rstrip(",") not in get_words(*DUTY_VERB_LISTS) or duty.count(",") > MAX_COMMA_COUNT:
        return False
    names = _list_names(words)
    has_next_item = any(map(find_verb, names)) or (words[-1] in names and words[-1].istitle())
    has_jargon = any(
        name.isupper() and name.lower().rstrip(",") not in get_words("common_acronyms")
        for name in names
    )
    is_routine = load_posting_pattern("routine_duty").search(duty)
    return len(names) <= MAX_NAME_COUNT and not (has_next_item or has_jargon or is_routine)


def _list_names(words: list[str]) -> list[str]:
    return [word for word in words if word[0].isupper() and not find_skills(word.rstrip(","))]


def _find_duty_verb(words: list[str], section: Section | None) -> Verb | None:
    """Tell "Training new bakers" from "Training provided" and "Serving Leeds, we…"."""
    verb = find_verb(words[0])
    if verb and verb.form is VerbForm.GERUND:
        has_object = words[1].islower() and words[1] != "of"
        is_listed = section is Section.DUTIES or (section is None and not verb.is_ambiguous)
        is_item = not MAIN_CLAUSE_PATTERN.search(" ".join(words))
        return verb if is_listed and has_object and is_item else None
    return find_opening_verb(words)


def _convert_to_infinitive(phrase: str, verb: Verb) -> str:
    """Return "" if a verb of `phrase` may be left in its old form."""
    second_item = SECOND_ITEM_PATTERN.match(phrase)
    # "Present, alert and polite" and "Onboarding and induction" are no verbs.
    if second_item and not find_verb(second_item[1]):
        return ""
    if verb.form is VerbForm.BASE:
        return "" if _mixes_persons(phrase) else phrase
    if AUXILIARY_PATTERN.search(phrase):
        return ""
    infinitive = " ".join(conjugate_verbs(phrase.split(), verb.form, to_past=False) or [])
    if verb.form is VerbForm.GERUND:
        return "" if has_coordinated_gerund(infinitive) else infinitive
    return "" if THIRD_PERSON_PATTERN.search(infinitive) else infinitive


def _mixes_persons(phrase: str) -> bool:
    """Recognize "install pumps or modifies them"."""
    words = phrase.partition(" that ")[0].split()
    verbs = (find_verb(word) for previous, word in pairwise(words) if previous in {"and", "or"})
    return any(
        verb and verb.form is VerbForm.THIRD_PERSON and not verb.is_ambiguous for verb in verbs
    )


def _split_duty_list(text: str) -> list[str]:
    """Split "train new staff, resolve complaints by phone, and oversee stock counts"."""
    items = [item.removeprefix("and ").split() for item in text.split(", ")]
    is_duty_list = ", and " in text and all(
        len(words) >= MIN_DUTY_WORD_COUNT and has_form(words[0], VerbForm.BASE) for words in items
    )
    return [" ".join(words) for words in items] if is_duty_list else list(filter(None, [text]))
