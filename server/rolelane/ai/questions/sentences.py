"""Separates what a label asks from the remarks around it."""

import re
from dataclasses import dataclass
from itertools import takewhile

from rolelane.ai.questions.question import AnswerType
from rolelane.ai.questions.spelling import correct_spelling
from rolelane.ai.questions.vocabulary import detect_language, split_words

# Initialisms that would read as stop words in lower case.
INITIALISM_SUBSTITUTIONS = (
    (re.compile(r"\bUSA?\b"), "United States"),
    (re.compile(r"\bu\.s\b(\.a\b)?\.?", re.IGNORECASE), "United States"),
    (re.compile(r"\b(the|a|in|years of) usa?\b", re.IGNORECASE), r"\1 United States"),
    (re.compile(r"\bu\.?k\b(?:(?<=\.k)\.)?", re.IGNORECASE), "United Kingdom"),
    (re.compile(r"\bIT\b|\bit(?= experience)"), "information technology"),
    (re.compile(r"\b([a-z]) ?& ?([a-z])\b", re.IGNORECASE), r"\1and\2"),
)
# Whatever else tokenization would drop.
NOTATION_SUBSTITUTIONS = (
    (re.compile(r"\b(class|category|series|cdl|klasse)[ -]([a-z])\b", re.IGNORECASE), r"\1 type\2"),
    (re.compile(r"\ba\+", re.IGNORECASE), "aplus"),
    (re.compile(r"(?<=\d) ?(lbs?|pounds)\b", re.IGNORECASE), " lb"),
    (re.compile(r"\b(e\.g|i\.e|z\. ?b|p\. ?e[jx])\b\.?", re.IGNORECASE), "eg"),
    (re.compile(r"(?<=\w)\((s|es|ies|e|a)\)", re.IGNORECASE), ""),
    (re.compile(r"(?<=\d) ?[+*×] ?(?=\d)"), " arithmetic operator "),
    (re.compile(r"(?<=\d) ?\+"), " or more "),
    (re.compile(r"(?<=\d) ?(-|–|to) ?(?=\d)"), " through "),
    (re.compile(r"(?<=\d)\.(?=\d)"), " point "),
)
SYMBOL_WORDS = str.maketrans(
    {"€": " eur ", "£": " gbp ", "₹": " inr ", "$": " dollar ", "%": " percent "}
    | {"<": " less than ", ">": " more than ", "&": " and "}
)
URL_PATTERN = re.compile(r"(https?://|www\.)\S+")
EXAMPLE_PATTERN = re.compile(r"\((?:eg|ex|for example|such as)\b[^()]*\)", re.IGNORECASE)
SENTENCE_BOUNDARY_PATTERN = re.compile(r"(?<=\?)|(?<=[\w)]{3}[.!])(?<!etc\.)\s|[\n|]")
# "We are curious: how did you find us?" is a statement and a question.
INTRODUCTION_PATTERN = re.compile(r"\b(\w+ \w+ \w+): (?=how|wh)", re.IGNORECASE)
CLAUSE_BOUNDARY_PATTERN = re.compile(r"[,:;¿(]| [-–—] ")


@dataclass(frozen=True)
class LabelParts:
    # The sentences that ask for something. For a label with none, its first sentence.
    prompts: list[str]
    # Statements and examples.
    remarks: list[str]
    # The remarks that precede the first prompt.
    preamble: list[str]


def split_label(label: str) -> LabelParts:
    text = INTRODUCTION_PATTERN.sub("\\1\n", expand_abbreviations(correct_spelling(label)))
    pieces = SENTENCE_BOUNDARY_PATTERN.split(EXAMPLE_PATTERN.sub(" ", text))
    sentences = [piece.strip() for piece in pieces if any(map(str.isalnum, piece))]
    prompts = [sentence for sentence in sentences if _is_prompt(sentence)] or sentences[:1]
    remarks = [sentence for sentence in sentences if sentence not in prompts]
    preamble = list(takewhile(lambda sentence: sentence not in prompts, sentences))
    return LabelParts(prompts, remarks + EXAMPLE_PATTERN.findall(text), preamble)


def expand_initialisms(text: str) -> str:
    for pattern, replacement in INITIALISM_SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    return text


def expand_abbreviations(text: str) -> str:
    text = expand_initialisms(text)
    for pattern, replacement in NOTATION_SUBSTITUTIONS:
        text = pattern.sub(replacement, text)
    return text.translate(SYMBOL_WORDS)


def detect_answer_type(sentence: str) -> AnswerType | None:
    """Return the type that the first clause with an opener ("Do you", "How") asks for."""
    clauses = [split_words(clause) for clause in CLAUSE_BOUNDARY_PATTERN.split(sentence)]
    openers = detect_language([token for clause in clauses for token in clause]).openers
    for clause in clauses:
        matches = openers.find_matches(clause)
        if matches and matches[0].start == 0:
            return matches[0].value
    return None


def _is_prompt(sentence: str) -> bool:
    return sentence.endswith("?") or detect_answer_type(sentence) is not None
