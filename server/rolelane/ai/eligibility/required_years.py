"""The years of experience that a posting asks for."""

import re

from rolelane.ai.eligibility.clauses import split_clauses

NUMBER_WORDS = ("one", "two", "three", "four", "five", "six", "seven", "eight", "nine", "ten")
NUMBER = rf"\d{{1,2}}|{'|'.join(NUMBER_WORDS)}"
# Captures the lower bound of "3+ years", "3-5 years", "3 or more years" or "three (3) years".
YEAR_COUNT_PATTERN = re.compile(
    rf"(?<![\w.])({NUMBER})\)?(?: ?(?:-|–|to) ?(?:[a-z]+ \()?(?:{NUMBER}))?[ +)]*"
    r"(?:or more |plus )?y(?:ear|r)s?\b"
)
REQUIREMENT_PATTERN = re.compile(
    r"experience|\+ ?years?|\b(minimum|at least|required)\b|^\W*\d[^a-z]*years? (of|in|as)\b"
)
OTHER_DURATION_PATTERN = re.compile(
    r"years?'? (of age|old|degree|college|contract|fixed|of (college|service|employment))"
    r"|\b(we have|we've|our|up to|with over|for over|within|last|past|every|after|aged?|held) "
    r"|\b(references|history|record for|licen[cs]e for|resid)"
)
MAX_REQUIRED_YEARS = 15
CONTEXT_LENGTH = 25


def find_required_years(description: str) -> int | None:
    """Return the years of experience of the first requirement that `description` states."""
    for clause in map(str.lower, split_clauses(description)):
        if ("year" not in clause and "yr" not in clause) or not REQUIREMENT_PATTERN.search(clause):
            continue
        for match in YEAR_COUNT_PATTERN.finditer(clause):
            count = int(match[1]) if match[1].isdigit() else NUMBER_WORDS.index(match[1]) + 1
            start = max(0, match.start() - CONTEXT_LENGTH)
            context = clause[start : match.end() + len(" of employment")]
            if count <= MAX_REQUIRED_YEARS and not OTHER_DURATION_PATTERN.search(context):
                return count
    return None
