"""What a question asks for besides its main request, as in "What was the result?"."""

import re

from rolelane.ai.drafting.classification import Intent
from rolelane.ai.drafting.grammar.sentences import split_sentences
from rolelane.ai.drafting.subjects import ELABORATION_PATTERN
from rolelane.ai.drafting.themes import Theme, list_specific_words, load_pattern
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.text import tokenize_text

# The answer is one or two resume lines, so any further request goes unanswered.
EXAMPLE_THEMES = {
    Theme.PROUDEST_WORK,
    Theme.SOMETHING_BUILT,
    Theme.SOLVED_PROBLEM,
    Theme.SIDE_PROJECT,
    Theme.AI_USE,
    Theme.EXAMPLE,
    Theme.EXPERIENCE,
    Theme.HAS_EXPERIENCE,
}
SECOND_QUESTION_PATTERN = re.compile(r"\band (what|how|which|who|where|when)\b.*")
FULL_STOP_PATTERN = re.compile(r"(?<=\w\w)\. ")


def asks_for(intent: Intent, detail: str) -> bool:
    """`detail` is "reason", "result", "method" or "tools"."""
    return bool(load_pattern(f"asks_for_{detail}").search(intent.text))


def has_unanswerable_follow_up(intent: Intent) -> bool:
    """Recognize "Describe a launch. How did you set its price?"."""
    follow_up = " ".join(_list_follow_ups(intent))
    main_request = SECOND_QUESTION_PATTERN.sub("", ELABORATION_PATTERN.sub("", intent.sentence))
    new_words = (
        set(list_specific_words(follow_up))
        - get_words("project_words", "follow_up_words")
        - set(tokenize_text(main_request))
    )
    allowed_count = 0 if intent.theme in EXAMPLE_THEMES else 1
    return len(new_words) > allowed_count or bool(load_pattern("asks_for_figure").search(follow_up))


def _list_follow_ups(intent: Intent) -> list[str]:
    other_text = FULL_STOP_PATTERN.sub("\n", intent.text.replace(intent.sentence, "\n"))
    endings = (
        pattern.search(intent.sentence)
        for pattern in (ELABORATION_PATTERN, SECOND_QUESTION_PATTERN)
    )
    return [
        *filter(load_pattern("request").search, split_sentences(other_text)),
        *(ending[0] for ending in endings if ending),
    ]
