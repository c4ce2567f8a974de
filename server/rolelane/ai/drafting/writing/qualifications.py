"""The languages and credentials of an applicant that a posting asks for."""

import re

from rolelane.ai.drafting.career import load_language_names
from rolelane.ai.drafting.context import DraftContext
from rolelane.ai.drafting.grammar.sentences import join_phrases
from rolelane.ai.drafting.word_lists import get_words
from rolelane.ai.drafting.writing.outline import Priority, Statement

WORD_PATTERN = re.compile(r"\w+")
INCOMPLETE_PATTERN = re.compile(
    r"\b(a1|a2|basic|beginner|candidate|conversational|elementary|eligible|expired|learning|level"
    r"|part|pending|progress|some|studying)\b",
    re.IGNORECASE,
)


def name_qualifications(context: DraftContext) -> list[Statement]:
    """Read the listed skills, and the line with the name, as in "Noor Halvorsen, CPA"."""
    applicant = context.career.applicant
    name_lines = [
        line for line in applicant.resume_text.splitlines()[:1] if f"{applicant.last_name}," in line
    ]
    requested_words = set(WORD_PATTERN.findall(context.posting.text)) - {"English"}
    sources = {
        word: line
        for line in [*(f"Skills: {skill}" for skill in applicant.skills), *name_lines]
        for word in WORD_PATTERN.findall(line)
        if word in requested_words and not INCOMPLETE_PATTERN.search(line)
    }
    languages = [
        word
        for word in sources
        if word in load_language_names() and sources[word] not in name_lines
    ]
    credentials = [word for word in sources if word.lower() in get_words("credentials")]
    predicates = [f"speak {join_phrases(languages)}"] if languages else []
    if credentials:
        noun = "credentials" if credentials[1:] else "credential"
        predicates.append(f"hold the {join_phrases(credentials)} {noun}")
    if not predicates:
        return []
    evidence = tuple(sources[word] for word in [*languages, *credentials])
    return [Statement(f"I also {' and '.join(predicates)}.", evidence, Priority.HIGH)]
