"""The action, the result and the aim that one resume line reports."""

import re
from dataclasses import dataclass, replace

from rolelane.ai.drafting.grammar.articles import restore_articles
from rolelane.ai.drafting.grammar.clauses import Clause
from rolelane.ai.drafting.grammar.coordination import conjugate_verbs, has_coordinated_gerund
from rolelane.ai.drafting.grammar.results import RESULT_CLAUSE_PATTERN, punctuate_result
from rolelane.ai.drafting.grammar.verbs import VerbForm, find_verb, has_form
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import singularize_word

TRAILING_RESULT_PATTERN = re.compile(r"(?P<link>, which |, | that )(?=(?P<result>[a-z]+ .+))")
MEANS_PATTERN = re.compile(r"(?P<result>.+?),? by (?P<action>[a-z]+ing .+)")
METHOD_PATTERN = re.compile(
    r"(?P<result>[^;]*?\d[^;]*?),? "
    r"(?P<method>(?:with(?! (?:zero|no|\d))|through|via|using|by [a-z-]+ing) [^;]+)"
)
SCALE_PATTERN = re.compile(
    r"(?P<action>[^,;]+?),? (?:used by|adopted by|serving|handling|processing) "
    r"(?P<scale>[$€£]?\d[^;(]+)"
)
LARGE_NUMBER_PATTERN = re.compile(r"\d(\d\d|,\d{3}|[kKMB]\b| ?[TP]B| million| billion)")
CHANGE_PATTERN = re.compile(
    r"\b(?=(?P<verb>[a-z]+) (?P<measure>(?:[A-Za-z][\w/'-]* ){1,5}?)"
    r"(?:by|from|to(?= \D?\d)|[\d.]+ ?(?:%|percent|x))(?!\w))"
)
FUNCTION_PATTERN = re.compile(r"(?P<action>(?:\w+ and )?\w+ an? .+?) that (?P<function>\w+ .*\d.*)")
ADOPTION_PATTERN = re.compile(
    r"(?P<action>\w+ an? [^,]+?),?(?<! now| was) (?P<adoption>adopted by .+)"
)
USAGE_PATTERN = re.compile(r"(?P<action>\w+ an? [^,(]+) \((?P<usage>(?:now )?used by [^()]+)\)")
DURATION_PATTERN = re.compile(r"\b(minute|hour|day|week|month)s?\b")
PURPOSE_PATTERN = re.compile(r",? (?:in order )?to (?=\w)")
SECOND_CLAUSE_PATTERN = re.compile(r";|, and I ")
COORDINATED_WORD_PATTERN = re.compile(r"(?:, and|,| and) ([a-z]+)")
OUTCOME_VERB_LISTS = ("result_verbs", "purpose_verbs", "movement_verbs")
MIN_ACTION_WORD_COUNT = 3


@dataclass(frozen=True)
class Outcome:
    """A line as its main clause, and the `text` that was split from it."""

    action: Clause
    text: str


@dataclass(frozen=True)
class Aim:
    """Of "cut queue time by half", `verb` is "reduce" and `measure` is "queue time"."""

    verb: str
    measure: str

    @property
    def text(self) -> str:
        return f"{self.verb} {self.measure}"

    def shorten_result(self, result: str) -> str:
        """Return "cut it by half", unless `result` has a second measure."""
        is_plural = singularize_word(self.measure) != self.measure
        pronoun = "them" if is_plural else "it"
        return result if " and " in result else result.replace(self.measure, pronoun, 1)


def split_result(clause: Clause) -> Outcome | None:
    """Split "rebuilt the till, cutting errors by 40%" and "cut errors 40% by rebuilding it"."""
    predicate = clause.predicate
    if (
        not (clause.is_past and clause.verb)
        or SECOND_CLAUSE_PATTERN.search(predicate)
        or predicate.startswith("have ")
    ):
        return None
    if clause.verb in get_words("result_verbs"):
        means = MEANS_PATTERN.fullmatch(predicate)
        action = _convert_gerunds(means["action"]) if means else ""
        return _build_outcome(clause, action, punctuate_result(means["result"])) if means else None
    for match in TRAILING_RESULT_PATTERN.finditer(predicate):
        verb = find_verb(match["result"].split()[0])
        expected_form = VerbForm.GERUND if match["link"] == ", " else VerbForm.PAST
        if verb and verb.form is expected_form and verb.base in get_words(*OUTCOME_VERB_LISTS):
            is_gerund = verb.form is VerbForm.GERUND
            result = _convert_gerunds(match["result"]) if is_gerund else match["result"]
            return _build_outcome(clause, predicate[: match.start()], result)
    return None


def split_second_clause(clause: Clause) -> Outcome | None:
    """Return the end of "moved the tills, and waits fell" as a sentence of its own."""
    action, _, second = clause.predicate.partition(", and ")
    if second.startswith("I "):
        return _build_outcome(clause, action, second)
    if RESULT_CLAUSE_PATTERN.match(f", {second.removeprefix('the ')}"):
        return _build_outcome(clause, action, f"As a result, {second}")
    match = FUNCTION_PATTERN.fullmatch(clause.predicate)
    if match and has_form(match["function"].split()[0], VerbForm.THIRD_PERSON):
        return _build_outcome(clause, match["action"], f"It {match['function']}")
    if match := USAGE_PATTERN.fullmatch(clause.predicate):
        auxiliary = "is" if match["usage"].startswith("now") else "has been"
        return _build_outcome(clause, match["action"], f"It {auxiliary} {match['usage']}")
    if match := ADOPTION_PATTERN.fullmatch(clause.predicate):
        return _build_outcome(clause, match["action"], f"It was {match['adoption']}")
    return None


def split_scale(clause: Clause) -> Outcome | None:
    """Split "built a portal used by 90,000 readers" into its action and "90,000 readers"."""
    match = SCALE_PATTERN.fullmatch(clause.predicate)
    if not match or not LARGE_NUMBER_PATTERN.search(match["scale"]):
        return None
    has_second_clause = ", " in match["scale"] or " and " in match["scale"]
    return None if has_second_clause else _build_outcome(clause, match["action"], match["scale"])


def split_method(clause: Clause) -> Outcome | None:
    """Split "cut waste by 9% through daily counts" into its result and "through daily counts"."""
    match = METHOD_PATTERN.fullmatch(clause.predicate)
    if not (
        match and clause.is_past and clause.verb in get_words("result_verbs", "movement_verbs")
    ):
        return None
    return _build_outcome(
        clause, punctuate_result(match["result"]), re.sub("^via ", "through ", match["method"])
    )


def split_purpose(clause: Clause) -> Outcome | None:
    """Split "built a rota tool to simplify shift swaps" at its "to"."""
    if not (clause.is_past and clause.verb) or SECOND_CLAUSE_PATTERN.search(clause.predicate):
        return None
    for match in PURPOSE_PATTERN.finditer(clause.predicate):
        action, purpose = clause.predicate[: match.start()], clause.predicate[match.end() :]
        is_purpose = purpose.split()[0] in get_words(
            "purpose_verbs", "reduction_verbs", "growth_verbs"
        )
        if (
            is_purpose
            and get_words("pronouns").isdisjoint(action.split())
            and not action.endswith("ed")
        ):
            return _build_outcome(clause, action, purpose)
    return None


def find_aim(clause: Clause) -> Aim | None:
    """Return the improvement of a line that also says how it was made."""
    if not (split_result(clause) or split_method(clause)):
        return None
    for match in CHANGE_PATTERN.finditer(clause.predicate):
        verb, measure = find_verb(match["verb"]), match["measure"].strip()
        if not verb or not get_words("prepositions", "pronouns").isdisjoint(measure.split()):
            continue
        if verb.base in get_words("reduction_verbs"):
            # To cut testing from three days to one is not to reduce testing.
            is_activity = measure.endswith("ing") and DURATION_PATTERN.search(clause.predicate)
            return Aim("speed up" if is_activity else "reduce", measure)
        if verb.base in get_words("growth_verbs"):
            return Aim("improve" if verb.base == "improve" else "increase", measure)
    return None


def _build_outcome(clause: Clause, action: str, text: str) -> Outcome | None:
    is_complete = len(action.split()) >= MIN_ACTION_WORD_COUNT and action.count(
        "("
    ) == action.count(")")
    if not (text and is_complete) or _has_second_action(text):
        return None
    return Outcome(replace(clause, predicate=action), text)


def _has_second_action(text: str) -> bool:
    """In "built a tool that saved a day and trained its users", the tool trained nobody."""
    verbs = filter(None, map(find_verb, COORDINATED_WORD_PATTERN.findall(text)))
    return any(
        verb.form is VerbForm.PAST and verb.base not in get_words(*OUTCOME_VERB_LISTS)
        for verb in verbs
    )


def _convert_gerunds(phrase: str) -> str:
    """Return "cut waste and saved time" for "cutting waste and saving time", or "" if unsure."""
    words = phrase.split()
    past_words = find_verb(words[0]) and conjugate_verbs(words, VerbForm.GERUND, to_past=True)
    text = restore_articles(past_words) if past_words else ""
    return "" if has_coordinated_gerund(text) else text
