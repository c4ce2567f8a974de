"""What an employer says about itself, reworded to follow "What draws me to you is"."""

import re
from collections.abc import Callable, Sequence
from dataclasses import dataclass
from functools import partial

from rolelane.ai.drafting.grammar.coordination import conjugate_verbs
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb
from rolelane.ai.drafting.names import shorten_organization
from rolelane.ai.drafting.postings.quotations import load_posting_pattern, quote_phrase
from rolelane.ai.drafting.terms import find_specific_stems
from rolelane.ai.drafting.word_lists import get_words

MISSION_PATTERN = re.compile(
    r"\b(?:(?:[Oo]ur|whose|its|[A-Z]\w+['’]s|The [A-Z]\w+) (?:mission|purpose)(?: at \w+)?"
    r" is(?: simple| clear)?[:,]?|(?:on|with) (?:a|the) mission|[Ww]e exist)"
    r" to (?P<goal>[a-z].+)"
)
COMMITMENT_PATTERN = re.compile(r"(?:is|are) (?:committed|dedicated) to (?P<phrase>\w+ing .+)")
FOCUS_PATTERN = re.compile(r"(?:speciali[sz]es? in|(?:is |are )?focus(?:es|ed)? on) (?P<phrase>.+)")
ACTIVITY_PATTERN = re.compile(r"(?P<auxiliary>is |are )?(?P<phrase>(?P<verb>[a-z]+),? .+)")
IDENTITY_PATTERN = re.compile(
    r"(?:is|are) (?P<phrase>(?:an?|the|one of|(?:[A-Z]\w+ )?[A-Z]\w+['’]s) .+)"
)
# The word before one of these is the head of "a family-run bakery in Leeds".
MODIFIER_PATTERN = re.compile(
    r",? (?:that|which|who|with|of|in|for|to|on|\w+ing|\w+ed|built|known|where)\b"
)
WORKPLACE_PATTERN = re.compile(r"(?P<subject>(?:\S+ ){1,6}?)(?P<predicate>is .+)")
NON_VERB_PATTERN = re.compile(r"\w{3,}ing|\w+[^su]s|life|people")
CONTRACTION_PATTERN = re.compile(r"(?<=[Ww]e)['’]re\b")
SECOND_VERB_PATTERN = re.compile(r"\b(its|(and|,) (is|are|has|was|operates?|offers?))\b")
OPENING_PHRASE = (
    r"(?:Here at|At) [^,]{2,40}?,? "
    r"|(?:As|Founded|Established|Based|Since|Today|With|For)\b.{0,90}?, "
    r"|(?:About|Company) \w+:? "
)
APPOSITION = r", (?:founded|established|based|headquartered|an?) .{3,70}?,"
MAX_WORD_COUNT = 24
MIN_SPECIFIC_WORD_COUNT = 2


@dataclass(frozen=True)
class EmployerFact:
    """`text` reads like "your mission to end food waste" or "that you build ovens"."""

    text: str
    sentence: str

    @property
    def is_mission(self) -> bool:
        return self.text.startswith("your mission")


def list_employer_facts(sentences: Sequence[str], company: str) -> list[EmployerFact]:
    """Return the mission first, then the employer's other statements, then any about the site."""
    readers: list[Callable[[str], str | None]] = [_read_workplace]
    subject_pattern = _compile_subject_pattern(company)
    if any(map(load_posting_pattern("agency").search, [company, *sentences])):
        sentences = [sentence for sentence in sentences if not subject_pattern.match(sentence)]
    else:
        readers = [_read_mission, partial(_read_statement, subject_pattern), *readers]
    return [
        EmployerFact(text, sentence)
        for read_fact in readers
        for sentence in sentences
        if (text := read_fact(sentence))
    ]


def _compile_subject_pattern(company: str) -> re.Pattern[str]:
    """Match a sentence whose subject is "we", or `company` with or without its later words."""
    first_word, *other_words = shorten_organization(company).removeprefix("The ").split() or ["We"]
    later_words = "|".join(map(re.escape, [*other_words, "Inc", "LLC", "Ltd", "Limited"]))
    name = rf"(?i:(?:The )?{re.escape(first_word)}(?:,? (?:{later_words})\.?)*)(?: \([^()]*\))?"
    return re.compile(rf"(?:{OPENING_PHRASE})?(?:[Ww]e|{name}(?:{APPOSITION})?) (?P<predicate>.+)")


def _quote_description(text: str) -> str | None:
    """Return None for "provide innovative solutions", which describes any employer."""
    phrase = quote_phrase(text, MAX_WORD_COUNT)
    if (
        not phrase
        or load_posting_pattern("employment_topic").search(phrase)
        or SECOND_VERB_PATTERN.search(phrase)
    ):
        return None
    common_words = " ".join(
        word
        for word in phrase.split()
        if not (word.istitle() or word in get_words("quantity_words"))
    )
    return phrase if len(find_specific_stems(common_words)) >= MIN_SPECIFIC_WORD_COUNT else None


def _read_mission(sentence: str) -> str | None:
    match = MISSION_PATTERN.search(sentence)
    if not match:
        return None
    # "On a mission to the moon" does not end with a goal.
    first_word = match["goal"].split()[0]
    if first_word in get_words("determiners", "quantity_words") or NON_VERB_PATTERN.fullmatch(
        first_word
    ):
        return None
    goal = _quote_description(match["goal"])
    return goal and f"your mission to {goal}"


def _read_statement(subject_pattern: re.Pattern[str], sentence: str) -> str | None:
    match = subject_pattern.match(CONTRACTION_PATTERN.sub(" are", sentence))
    predicate = match["predicate"] if match else ""
    return _read_focus(predicate) or _read_activity(predicate) or _read_identity(predicate)


def _read_focus(predicate: str) -> str | None:
    for pattern, opening in (
        (FOCUS_PATTERN, "your focus on"),
        (COMMITMENT_PATTERN, "your commitment to"),
    ):
        if (match := pattern.match(predicate)) and (phrase := _quote_description(match["phrase"])):
            return f"{opening} {phrase}"
    return None


def _read_activity(predicate: str) -> str | None:
    """Read "build ovens", "builds ovens" and "is building ovens"."""
    match = ACTIVITY_PATTERN.match(predicate)
    verb = find_verb(match["verb"]) if match else None
    if not (match and verb and verb.base in get_words("business_verbs")):
        return None
    words = (_quote_description(match["phrase"]) or "").split()
    if not get_words("prepositions").isdisjoint(words[1:2]):
        return None
    if words and verb.form is VerbForm.THIRD_PERSON:
        words = conjugate_verbs(words, verb.form, to_past=False) or []
    is_progressive = verb.form is VerbForm.GERUND
    if not words or verb.form is VerbForm.PAST or is_progressive != bool(match["auxiliary"]):
        return None
    return " ".join(["that you're" if is_progressive else "that you", *words])


def _read_identity(predicate: str) -> str | None:
    phrase = _quote_identity(predicate, "employer_noun") or _quote_identity(
        predicate, "product_noun"
    )
    return phrase and f"that you're {phrase}"


def _read_workplace(sentence: str) -> str | None:
    """Read "Elm Ward is a 20-bed unit for stroke patients"."""
    match = WORKPLACE_PATTERN.match(sentence)
    if not match or load_posting_pattern("non_workplace_subject").search(match["subject"]):
        return None
    phrase = _quote_identity(match["predicate"], "employer_noun")
    return f"the chance to join {phrase}" if phrase and " who " not in phrase else None


def _quote_identity(predicate: str, noun_pattern_name: str) -> str | None:
    """Read "is a bakery that supplies schools". "Is a growing company" says too little."""
    match = IDENTITY_PATTERN.match(predicate)
    phrase = _quote_description(match["phrase"]) if match else None
    if not phrase or "your" in phrase.split():
        return None
    heads = (
        phrase[: modifier.start()].split()[-1] for modifier in MODIFIER_PATTERN.finditer(phrase)
    )
    return phrase if any(map(load_posting_pattern(noun_pattern_name).match, heads)) else None
