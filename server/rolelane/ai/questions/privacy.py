"""Recognizes a request to accept a privacy notice."""

from rolelane.ai.questions.classification import classify_question
from rolelane.ai.questions.employers import find_possible_names
from rolelane.ai.questions.sentences import URL_PATTERN
from rolelane.ai.questions.vocabulary import detect_language, find_groups, merge_groups, split_words

NOTICE_GROUPS = ("privacy_notice", "personal_data", "privacy_wording", "consent", "read")
NEUTRAL_GROUPS = ("employer", "job", "apply", "request", "conjunction", "modal")


def is_only_privacy_notice(label: str) -> bool:
    """Any word outside the usual wording of a notice, except a name, may be a second consent."""
    text = URL_PATTERN.sub("", label)
    if classify_question(text).topic != "privacy_notice":
        return False
    tokens = split_words(text)
    known_indexes = merge_groups(find_groups(tokens), NOTICE_GROUPS + NEUTRAL_GROUPS)
    other_words = {token for index, token in enumerate(tokens) if index not in known_indexes}
    return other_words <= detect_language(tokens).stop_words | find_possible_names(text)
