"""The required credentials that an applicant does not show."""

from collections.abc import Iterator

from rolelane.ai.eligibility import parse_requirement
from rolelane.ai.ranking.background import Background
from rolelane.ai.ranking.candidates import Candidate
from rolelane.ai.ranking.gaps.gap import Gap, Severity, create_gap
from rolelane.ai.text import tokenize_text
from rolelane.ai.vocabulary.branches import find_branches
from rolelane.ai.vocabulary.credentials import (
    Credential,
    CredentialKind,
    add_included_credentials,
)

MAX_NAMED_ALTERNATIVE_COUNT = 2
OFTEN_WAIVED_NAMES = ("driver's license", "associate degree", "bachelor's degree")


def list_credential_gaps(background: Background, candidate: Candidate) -> Iterator[Gap]:
    for alternatives in filter(None, map(parse_requirement, candidate.required_credentials)):
        held = [item for item in alternatives if item.name in background.credentials]
        if not held:
            yield _describe_unmet_requirement(alternatives, background)
        elif all(item.is_by_state for item in held) and (
            state := _find_other_state(background, candidate)
        ):
            # People get another state's license to commute or move there, but not to stay at home.
            severity = Severity.DISQUALIFYING if candidate.remote else Severity.SLIGHT
            yield Gap(severity, f"May require a license for {state}")
        elif candidate.remote and held[0].kind is CredentialKind.DRIVING:
            if state := _find_other_state(background, candidate):
                yield Gap(Severity.DISQUALIFYING, f"Remote, but may involve driving in {state}")
        elif _is_for_other_field(held, background, candidate):
            yield Gap(Severity.DISQUALIFYING, "May be outside the field of your registration")


def _describe_unmet_requirement(alternatives: list[Credential], background: Background) -> Gap:
    names = " or ".join(item.name for item in alternatives[:MAX_NAMED_ALTERNATIVE_COUNT])
    note = f"Required, but not in your profile: {names}"
    is_expected = any(item.name in background.expected_credentials for item in alternatives)
    if is_expected or any(item.name in OFTEN_WAIVED_NAMES for item in alternatives):
        return Gap(Severity.SLIGHT, note)
    return create_gap(note, is_disqualifying=all(item.is_mandatory for item in alternatives))


def _find_other_state(background: Background, candidate: Candidate) -> str | None:
    """Return a US state of the job, unless the applicant's address or resume names one of them."""
    states = [place.region for place in candidate.places if place.country == "US" and place.region]
    is_named = any(all(map(background.has_word, tokenize_text(state))) for state in states)
    return states[0] if states and not is_named else None


def _is_for_other_field(
    held: list[Credential], background: Background, candidate: Candidate
) -> bool:
    """A British mental health nurse is a registered nurse, but not one for a general ward."""
    fields = background.sole_fields
    is_general = all(
        any(item.name in add_included_credentials(field.includes) for field in fields)
        for item in held
    )
    return is_general and not find_branches(candidate.title, candidate.roles) & background.branches
