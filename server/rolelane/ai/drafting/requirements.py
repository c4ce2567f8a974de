"""The duties and the experience that a posting asks for, reworded so that a draft can cite them."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from rolelane.ai.drafting.grammar.clauses import find_opening_verb
from rolelane.ai.drafting.grammar.coordination import conjugate_verbs, lower_opening_verbs
from rolelane.ai.drafting.grammar.sentences import lower_first_letter
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words

LABEL_PATTERN = re.compile(r"^[^:.]{3,45}: ")
DUTY_PREFIX_PATTERN = re.compile(
    r"^(?:(?:In|As) .{3,50}? )?[Yy]ou(?: will|['’]ll) (?:also )?(?:be responsible for |be )?"
    r"|^(?:Responsible for|Ability to) "
)
EXPERIENCE_PATTERN = re.compile(r"^(?:\S+ ){0,5}?([Ee]xperience (?:with|in|[a-z]+ing) \D+)$")
# A sentence is still complete without the detail that one of these introduces.
DETAIL_PATTERN = re.compile(
    r"(,? (including|such as|like|e\.g|ideally|preferably|especially|while|so that|as needed)\b"
    r"|,? (is|are|would be|a plus|preferred|required|as well as)\b|, (from|with|which|ensuring)\b"
    r"| in (compliance|accordance|line) with| ?[(;:—–]| - ).*"
)
PURPOSE_PATTERN = re.compile(r",? (?:in order )?to (\w+) .*")
# A citation with one of these would need more rewording.
UNQUOTABLE_PATTERN = re.compile(
    r"\b(we|us|you|your|this|these|those|them|it|etc|other|above|both|will|must|enjoy)\b"
    r"|[^\w ,./+#&'’-]",
    re.IGNORECASE,
)
WORKING_CONDITION_PATTERN = re.compile(r"(work (\w+ly )?(with|in|within)|utili[sz]e|leverage) ")
OWNER_PATTERN = re.compile(r"\bour\b")
WORD_COUNTS = range(3, 19)
MIN_DUTY_WORD_COUNT = 3


@dataclass(frozen=True)
class Requirement:
    """`text` is a duty, as in "train your cashiers", or reads like "experience with payroll"."""

    text: str
    is_duty: bool

    @property
    def noun_phrase(self) -> str:
        return f"someone to {self.text}" if self.is_duty else self.text

    @property
    def citations(self) -> tuple[str, str]:
        """Sentences, without a full stop, for the first and the second one in a draft."""
        return (
            f"You're looking for {self.noun_phrase}",
            f"The role also calls for {self.noun_phrase}",
        )

    @property
    def opportunity(self) -> str:
        """The duty as a reason to apply, or "" if it only names a tool or a colleague."""
        is_reason = self.is_duty and not WORKING_CONDITION_PATTERN.match(self.text)
        return f"the chance to {self.text}" if is_reason else ""


def parse_requirements(sentence: str) -> list[Requirement]:
    """Return what `sentence` asks for, or [] if it cannot be reworded reliably."""
    text = DETAIL_PATTERN.sub("", LABEL_PATTERN.sub("", sentence)).rstrip(".,! ")
    requirements = [Requirement(duty, is_duty=True) for duty in _parse_duties(text)]
    if not requirements and (match := EXPERIENCE_PATTERN.match(text)):
        requirements = [Requirement(lower_first_letter(match[1]), is_duty=False)]
    return [
        Requirement(OWNER_PATTERN.sub("your", item.text), item.is_duty)
        for item in requirements
        if _is_quotable(item.text)
    ]


def _parse_duties(text: str) -> Iterator[str]:
    predicate, prefix_count = DUTY_PREFIX_PATTERN.subn("", text)
    words = predicate.split()
    if len(words) < MIN_DUTY_WORD_COUNT:
        return
    verb = find_verb(words[0]) if prefix_count else find_opening_verb(words)
    if verb is None or verb.form is VerbForm.PAST or verb.base in get_words("non_duty_verbs"):
        return
    words = lower_opening_verbs(words)
    if verb.form is not VerbForm.BASE:
        words = conjugate_verbs(words, verb.form, to_past=False) or []
    for duty in _split_duty_list(" ".join(words)):
        yield duty if len(duty.split()) in WORD_COUNTS else _remove_purpose(duty)


def _split_duty_list(text: str) -> list[str]:
    """Split "train new staff, resolve complaints by phone, and oversee stock counts"."""
    items = [item.removeprefix("and ").split() for item in text.split(", ")]
    is_duty_list = ", and " in text and all(
        len(words) >= MIN_DUTY_WORD_COUNT and has_form(words[0], VerbForm.BASE) for words in items
    )
    return [" ".join(words) for words in items] if is_duty_list else [text]


def _remove_purpose(duty: str) -> str:
    match = PURPOSE_PATTERN.search(duty)
    verb = find_verb(match[1]) if match else None
    return duty[: match.start()] if match and verb and not verb.is_ambiguous else duty


def _is_quotable(text: str) -> bool:
    words = text.split()
    if len(words) not in WORD_COUNTS or UNQUOTABLE_PATTERN.search(text):
        return False
    is_heading = all(word.istitle() for word in words[1:])
    is_cut_off = words[-1] in get_words("prepositions", "conjunctions", "determiners")
    return not (is_heading or is_cut_off)
