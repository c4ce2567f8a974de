"""Finds where a sentence wants each job to be."""

from collections.abc import Sequence
from typing import NamedTuple

from rolelane.ai.applicant import Applicant
from rolelane.ai.places import Place, get_country_name, parse_locations, parse_locations_near
from rolelane.ai.places.gazetteer import format_place
from rolelane.ai.query_planning.phrases import Phrase, PhraseKind, is_tolerated
from rolelane.ai.query_planning.subjects import Subject
from rolelane.ai.ranking import find_home

LOCATION_KINDS = (PhraseKind.PLACE, PhraseKind.NEARBY, PhraseKind.REMOTE, PhraseKind.ON_SITE)


class LocationOption(NamedTuple):
    location: str | None
    remote: bool | None


def find_location_options(
    phrases: Sequence[Phrase], subject: Subject, subjects: Sequence[Subject], applicant: Applicant
) -> list[LocationOption]:
    """Return at least one option. "In Austin or remote" has two, and "remote in Spain" one."""
    if all(_has_location(_select_following(phrases, item, subjects)) for item in subjects):
        phrases = [*phrases[: subjects[0].start], *_select_following(phrases, subject, subjects)]
    locations = _list_locations(phrases, applicant)
    remote = _find_remote_filter(phrases)
    if not locations:
        return [LocationOption(None, remote)]
    if not _is_remote_an_alternative(phrases):
        return [LocationOption(location, remote) for location in locations]
    countries = {place.country for location in locations for place in parse_locations(location)}
    remote_scope = get_country_name(countries.pop()) if len(countries) == 1 else None
    return [
        *(LocationOption(location, None) for location in locations),
        LocationOption(remote_scope, True),
    ]


def _select_following(
    phrases: Sequence[Phrase], subject: Subject, subjects: Sequence[Subject]
) -> Sequence[Phrase]:
    later_starts = [item.start for item in subjects if item.start > subject.start]
    return phrases[subject.end : min(later_starts, default=len(phrases))]


def _has_location(phrases: Sequence[Phrase]) -> bool:
    return any(phrase.kind in LOCATION_KINDS for phrase in phrases)


def _list_locations(phrases: Sequence[Phrase], applicant: Applicant) -> list[str]:
    affirmed = [phrase for phrase in phrases if not phrase.negated]
    home = find_home(applicant)
    locations = [_resolve_place(item, home) for item in affirmed if item.kind is PhraseKind.PLACE]
    if home and any(phrase.kind is PhraseKind.NEARBY for phrase in affirmed):
        locations.append(format_place(home))
    # In "Texas, USA", the country only qualifies the state.
    return [
        location
        for location in dict.fromkeys(locations)
        if not any(other.endswith(f", {location}") for other in locations)
    ]


def _resolve_place(phrase: Phrase, home: Place | None) -> str:
    places = parse_locations_near(phrase.text, home)
    return phrase.value if places == parse_locations(phrase.text) else format_place(places[0])


def _find_remote_filter(phrases: Sequence[Phrase]) -> bool | None:
    """Return None for a sentence that accepts both, such as "remote or hybrid"."""
    values = {
        (phrase.kind is PhraseKind.REMOTE) != phrase.negated
        for index, phrase in enumerate(phrases)
        if phrase.kind in (PhraseKind.REMOTE, PhraseKind.ON_SITE)
        and not is_tolerated(phrases, index)
    }
    return values.pop() if len(values) == 1 else None


def _is_remote_an_alternative(phrases: Sequence[Phrase]) -> bool:
    def find_indexes(*kinds: PhraseKind) -> list[int]:
        return [i for i, item in enumerate(phrases) if item.kind in kinds and not item.negated]

    place_indexes = find_indexes(PhraseKind.PLACE, PhraseKind.NEARBY)
    for remote_index in find_indexes(PhraseKind.REMOTE):
        _, place_index = min((abs(index - remote_index), index) for index in place_indexes)
        between = phrases[min(remote_index, place_index) + 1 : max(remote_index, place_index)]
        joining = [item for item in between if item.kind is not PhraseKind.FILLER]
        joining = [item for item in joining if item.kind is not PhraseKind.BOUNDARY]
        if joining and joining[0].kind is PhraseKind.ALTERNATIVE and joining[0].text != "and":
            return True
        if is_tolerated(phrases, remote_index):
            return True
    return False
