"""Decides what a question asks, before any evidence is read."""

import re
from dataclasses import dataclass

from rolelane.ai.applicant import JobContext
from rolelane.ai.drafting.grammar.sentences import is_english, replace_number_words, split_sentences
from rolelane.ai.drafting.names import shorten_organization
from rolelane.ai.drafting.request import NoDraftReason
from rolelane.ai.drafting.terms import build_text_keys, list_topic_keys
from rolelane.ai.drafting.themes import Theme, load_pattern, load_theme_rules
from rolelane.ai.drafting.word_lists import get_words, load_drafting_data
from rolelane.ai.places import parse_locations
from rolelane.ai.questions import classify_question
from rolelane.ai.questions.sentences import expand_initialisms
from rolelane.ai.questions.spelling import correct_spelling
from rolelane.ai.text import normalize_text, remove_accents, tokenize_text
from rolelane.ai.vocabulary import find_roles, normalize_company

NAME_TOKEN = "<name>"
NAME_PATTERN = re.compile(
    r"\b(at|for|with|join(ing)?|about|[Ww]hy|to|interest(ed)? in|of|help) "
    r"(?P<name>[A-Z][\w&-]*( [A-Z][\w&-]*)*)"
)
ELABORATION_PATTERN = re.compile(r"\b(describe|explain|example|tell|share|elaborate|detail)")
REASONS_BY_PATTERN = {
    "ai_forbidden": NoDraftReason.AI_FORBIDDEN,
    "own_words": NoDraftReason.AI_FORBIDDEN,
    "attention_check": NoDraftReason.HUMAN_TEST,
    "other_language": NoDraftReason.UNSUPPORTED_LANGUAGE,
    "follow_up": NoDraftReason.UNRECOGNIZED,
    "multiple_choice": NoDraftReason.NO_MATCHING_OPTION,
}


@dataclass(frozen=True)
class Intent:
    """`sentence` is the one that decided `theme`. `text` is the whole question, in lower case."""

    theme: Theme
    sentence: str
    text: str
    all_themes: frozenset[Theme]
    names_other_company: bool

    @property
    def asks_for_details(self) -> bool:
        return bool(ELABORATION_PATTERN.search(self.text))


def classify_intent(question_text: str, company: str = "") -> Intent | NoDraftReason:
    question_text = correct_spelling(question_text)
    text = normalize_text(question_text)
    question = classify_question(question_text, company or None)
    if question.user_only and question.topic:
        return _get_topic_reason(question.topic)
    for pattern_name, reason in REASONS_BY_PATTERN.items():
        if load_pattern(pattern_name).search(text):
            return reason
    if not is_english(question_text):
        return NoDraftReason.UNSUPPORTED_LANGUAGE
    return _match_theme(question_text, company) or NoDraftReason.UNRECOGNIZED


def posting_forbids_ai(job: JobContext) -> bool:
    return any(
        load_pattern("application_text").search(sentence)
        and load_pattern("ai_forbidden").search(sentence)
        and not load_pattern("employer_ai_use").search(sentence)
        for sentence in map(normalize_text, split_sentences(job.description))
    )


def _get_topic_reason(topic: str) -> NoDraftReason:
    for reason, topics in load_drafting_data("themes")["topics_by_reason"].items():
        if topic in topics.split():
            return NoDraftReason(reason)
    return NoDraftReason.PERSONAL_FACT


def _match_theme(question_text: str, company: str) -> Intent | None:
    text_without_company = _mask_company(remove_accents(question_text), company)
    sentences = split_sentences(text_without_company)
    masked_sentences = [
        _normalize_sentence(NAME_PATTERN.sub(_mask_name, text)) for text in sentences
    ]
    matches = [
        (rule.theme, sentence)
        for rule in load_theme_rules()
        for sentence, masked_sentence in zip(sentences, masked_sentences, strict=True)
        if rule.matches_sentence(masked_sentence)
    ]
    if not matches:
        return None
    theme, sentence = matches[0]
    has_name = any(NAME_TOKEN in text for text in masked_sentences)
    return Intent(
        theme=theme,
        sentence=_normalize_sentence(sentence),
        text=_normalize_sentence(text_without_company),
        all_themes=frozenset(theme for theme, _ in matches),
        names_other_company=has_name and NAME_TOKEN not in text_without_company,
    )


def _normalize_sentence(sentence: str) -> str:
    return replace_number_words(normalize_text(expand_initialisms(sentence)))


def _mask_company(text: str, company: str) -> str:
    words = normalize_company(company).split()
    if not words:
        return text
    names = filter(None, (remove_accents(company).strip(), shorten_organization(company)))
    pattern = "|".join([*map(re.escape, names), r"\W{1,3}".join(map(re.escape, words))])
    return re.sub(rf"\b({pattern})(?!\w)", NAME_TOKEN, text, flags=re.IGNORECASE)


def _mask_name(match: re.Match[str]) -> str:
    name = match["name"]
    is_common_word = tokenize_text(name)[0] in get_words(
        "function_words", "experience_words", "application_words"
    )
    # One joins the company Figma, but works with the tool.
    is_place = any(place.country for place in parse_locations(name))
    is_subject = is_place or list_topic_keys(build_text_keys(name)) or find_roles(name)
    if is_common_word or (is_subject and not match[1].startswith(("join", "at"))):
        return match[0]
    return match[0].removesuffix(name) + NAME_TOKEN
