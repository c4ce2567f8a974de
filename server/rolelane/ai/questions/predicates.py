"""Finds what a question asks about its topic: a fact, willingness, ability or history."""

from collections.abc import Sequence

from rolelane.ai.questions.vocabulary import find_groups, list_predicates, split_words

DEFAULT_PREDICATE = "fact"


def detect_predicate(prompts: Sequence[str]) -> str:
    """Return the first entry of the `predicates` section of en.toml that occurs in `prompts`."""
    tokens = split_words(" ".join(prompts))
    # The "can you" of "can you describe" does not ask about an ability.
    request_indexes = find_groups(tokens)["request"]
    indexes = find_groups(tokens, "predicates")
    found = (name for name in list_predicates() if indexes[name] - request_indexes)
    return next(found, DEFAULT_PREDICATE)
