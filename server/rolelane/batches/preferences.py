"""What the user wants Apply For Me to apply to."""

import uuid
from collections.abc import Sequence
from dataclasses import dataclass, replace
from datetime import datetime
from typing import Any

from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rolelane.ai.applicant import Applicant
from rolelane.ai.levels import Level
from rolelane.ai.ranking import suggest_roles
from rolelane.ai.ranking.applicant_facts import derive_applicant_facts
from rolelane.ai.ranking.role_relations import list_similar_roles
from rolelane.batches.models import ApplyPrefs
from rolelane.database import db, get_current_time
from rolelane.matches.batch_criteria import RemotePreference
from rolelane.profiles.changes import mark_applicant_changed
from rolelane.profiles.service import load_applicant


@dataclass(frozen=True)
class Preferences:
    levels: Sequence[Level]
    locations: Sequence[str]
    remote: RemotePreference
    roles: Sequence[str]
    excluded_companies: Sequence[str]
    accept_privacy_notices: bool = False
    confirmed_at: datetime | None = None


def load_preferences(user_id: uuid.UUID) -> Preferences:
    """Return the saved preferences, or else defaults from the profile."""
    saved = db.session.scalar(select(ApplyPrefs).where(ApplyPrefs.user_id == user_id))
    if saved is None:
        return _build_defaults(load_applicant(user_id))
    return Preferences(
        levels=[Level(level) for level in saved.levels],
        locations=saved.locations,
        remote=RemotePreference(saved.remote),
        roles=saved.roles,
        excluded_companies=saved.excluded_companies,
        accept_privacy_notices=saved.accept_privacy_notices,
        confirmed_at=saved.confirmed_at,
    )


def describe_preferences(user_id: uuid.UUID) -> dict[str, Any]:
    own_roles = suggest_roles(load_applicant(user_id), get_current_time().date())
    similar_roles = list_similar_roles(own_roles[0]) if own_roles else []
    suggested_roles = list(dict.fromkeys([*own_roles, *similar_roles]))
    return {**vars(load_preferences(user_id)), "suggested_roles": suggested_roles}


def save_preferences(user_id: uuid.UUID, changes: dict[str, Any]) -> Preferences:
    """A preference that `changes` omits is kept. The caller locks the user's row and commits."""
    previous = load_preferences(user_id)
    preferences = replace(previous, **changes, confirmed_at=get_current_time())
    db.session.execute(
        insert(ApplyPrefs)
        .values(user_id=user_id, **vars(preferences))
        .on_conflict_do_update(index_elements=[ApplyPrefs.user_id], set_=vars(preferences))
    )
    if preferences.accept_privacy_notices != previous.accept_privacy_notices:
        mark_applicant_changed(user_id)
    return preferences


def _build_defaults(applicant: Applicant) -> Preferences:
    home = ", ".join(filter(None, (applicant.city, applicant.region or applicant.country)))
    current_employers = {item.company for item in applicant.work_items if item.current}
    facts = derive_applicant_facts(applicant, get_current_time().date())
    return Preferences(
        levels=facts.target_levels if facts.has_dated_history else [],
        locations=[home] if home else [],
        remote=RemotePreference.YES,
        roles=facts.default_roles,
        excluded_companies=sorted(filter(None, current_employers)),
    )
