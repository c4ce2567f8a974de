"""Finds each field's value: the user's edit, the profile, a saved answer, then an AI draft."""

import hashlib
import uuid
from collections.abc import Mapping, Sequence
from dataclasses import replace
from functools import cached_property

from sqlalchemy import select

from rolelane.answers.service import is_privacy_notice, list_answers_in_scope
from rolelane.applications.models import Application
from rolelane.applications.stored_fields import CHECKED_VALUE, StoredField, merge_field
from rolelane.auth.models import User
from rolelane.autofill.fields import FormField, ResolvedValue, ValueSource
from rolelane.autofill.service import load_value_resolver
from rolelane.batches.models import ApplyPrefs
from rolelane.billing.entitlements import has_ai_access
from rolelane.database import db
from rolelane.drafts.service import draft_fields
from rolelane.jobs.models import Job


class FieldResolver:
    """Resolves from one user's data as of `applicant_version`.

    Drafting can take seconds, so callers hold no row lock.
    """

    def __init__(self, user_id: uuid.UUID) -> None:
        # Read before the data: a concurrent change then makes the result stale, never the reverse.
        user = db.session.get_one(User, user_id)
        self.applicant_version = user.applicant_version
        self._user_id = user_id
        self._has_ai_access = has_ai_access(user)
        self._value_resolver = load_value_resolver(user_id)
        self._applicant = self._value_resolver.applicant
        self.entry_counts = (len(self._applicant.work_items), len(self._applicant.education))

    def resolve_fields(
        self,
        application: Application,
        fields: Sequence[FormField],
        stored_fields: Mapping[str, StoredField],
    ) -> dict[str, StoredField]:
        """Return an entry for each of `fields`. `stored_fields` has earlier edits and drafts."""
        merged = [merge_field(stored_fields, field) for field in fields]
        values = self._value_resolver.resolve_values(
            [stored.field for stored in merged], application.job
        )
        if application.batch_id and self._accepts_privacy_notices:
            values = _accept_privacy_notices(merged) | values
        resolved = {
            stored.field.field_id: self._choose_value(stored, values, application.job)
            for stored in merged
        }
        other_fields = {**stored_fields, **resolved}
        return resolved | self._draft_required_fields(resolved, other_fields, application.job)

    def _choose_value(
        self, stored: StoredField, values: Mapping[str, ResolvedValue], job: Job
    ) -> StoredField:
        if stored.edited:
            return stored
        if resolved := values.get(stored.field.field_id):
            return stored.replace_value(resolved.value, resolved.source)
        return stored if self._has_current_draft_result(stored, job) else stored.replace_value(None)

    def _has_current_draft_result(self, stored: StoredField, job: Job) -> bool:
        if stored.draft_fingerprint is None:
            return False
        # A draft from before the free cap can still be sent, and cannot be written again.
        if not self._has_ai_access:
            return True
        return stored.draft_fingerprint == self._compute_fingerprint(stored, job)

    def _draft_required_fields(
        self, targets: Mapping[str, StoredField], form: Mapping[str, StoredField], job: Job
    ) -> dict[str, StoredField]:
        unanswered = {key: stored for key, stored in targets.items() if _needs_draft(stored)}
        if not unanswered or not self._has_ai_access:
            return {}
        fields = [stored.field for stored in unanswered.values()]
        existing_drafts = [
            str(stored.value) for stored in form.values() if stored.source is ValueSource.AI_DRAFT
        ]
        for field_id, draft in draft_fields(self._user_id, fields, job, existing_drafts).items():
            unanswered[field_id] = unanswered[field_id].replace_value(
                draft.text, ValueSource.AI_DRAFT, evidence=draft.evidence
            )
        return {
            field_id: replace(stored, draft_fingerprint=self._compute_fingerprint(stored, job))
            for field_id, stored in unanswered.items()
        }

    def _compute_fingerprint(self, stored: StoredField, job: Job) -> str:
        """Digest the field's limits, the applicant and the saved answers that the draft quotes."""
        answers = list_answers_in_scope(self._user_id, job) if stored.evidence else []
        quoted_answers = sorted(
            item.answer for item in answers if any(line in item.answer for line in stored.evidence)
        )
        inputs = (list(stored.field.options), stored.field.max_length, self._applicant)
        return hashlib.sha256(repr((inputs, quoted_answers)).encode()).hexdigest()

    @cached_property
    def _accepts_privacy_notices(self) -> bool:
        query = select(ApplyPrefs.accept_privacy_notices).where(ApplyPrefs.user_id == self._user_id)
        return bool(db.session.scalar(query))


def _needs_draft(stored: StoredField) -> bool:
    is_settled = stored.value or stored.edited or stored.draft_fingerprint
    return stored.field.required and not is_settled


def _accept_privacy_notices(stored_fields: Sequence[StoredField]) -> dict[str, ResolvedValue]:
    notices = [stored.field for stored in stored_fields if is_privacy_notice(stored.field)]
    return {
        field.field_id: ResolvedValue(
            field.options[0] if len(field.options) == 1 else CHECKED_VALUE, ValueSource.USER
        )
        for field in notices
    }
