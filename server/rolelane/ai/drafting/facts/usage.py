"""Tells a skill that a role used throughout from one that a resume line only mentions."""

import re

TRAINING_PATTERN = re.compile(
    r"^(attended|studied|learn(ed|t|ing)|shadowed)\b.*"
    r"|^(took|completed) .*(course|training|workshop).*|\bexposure to\b.*",
    re.IGNORECASE,
)
# The line names a date or a short event, so it says nothing of the rest of the role.
SHORT_PERIOD_PATTERN = re.compile(
    r"\b((in|since) (\w+ )?20\d\d|hackathon|proof.of.concept|one-off|recently|briefly|occasional)",
    re.IGNORECASE,
)
# What follows was taken up or given up during the role, or used only a little.
ADOPTION_PATTERN = re.compile(
    r"\b(introduced|adopted|started|began|piloted|evaluated|experimented|prototyped|replaced"
    r"|some|basic|a small(?! (team|group|business)))\b.*",
    re.IGNORECASE,
)
MIGRATION_PATTERN = re.compile(
    r"(\b(?:migrat|mov|port(?:ed|ing)|switch|transition|convert)\w* .*?)\b(?:from|to|onto)\b.*",
    re.IGNORECASE,
)


def remove_training(line: str) -> str:
    return TRAINING_PATTERN.sub("", line)


def remove_partial_use(line: str) -> str:
    """Of "Moved the Java services to AWS", keep "Moved the Java services"."""
    if SHORT_PERIOD_PATTERN.search(line):
        return ""
    return MIGRATION_PATTERN.sub(r"\1", ADOPTION_PATTERN.sub("", remove_training(line)))
