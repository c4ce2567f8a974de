"""Supplies the browser with one claimed application's values, and records its submit press."""

from rolelane.applications.attachments import find_attachment, get_fill_value
from rolelane.applications.models import Application, ApplicationState, SubmitMode
from rolelane.applications.resolution import FieldResolver
from rolelane.applications.state_machine import publish_application
from rolelane.applications.stored_fields import merge_field, read_fields
from rolelane.applications.submit_press import record_press
from rolelane.autofill.fields import FieldValue, FormField
from rolelane.browser.forms import Attachment, FormRequest, FormResult
from rolelane.browser.service import OpenPosting
from rolelane.config import get_settings
from rolelane.database import db
from rolelane.worker.claims import Claim, lock_claimed_application, require_claim


class ApplicationVisit:
    """Each callback ends its transaction, so that none is open while the browser works."""

    def __init__(self, claim: Claim, application: Application) -> None:
        self.is_submitting = application.state is ApplicationState.SUBMITTING
        self.stored_fields = read_fields(application)
        self._claim = claim
        self._resolver = FieldResolver(claim.user_id)
        self._unpublished_counts: tuple[int, int] | None = None
        self.applicant_version = self._resolver.applicant_version
        self.entry_counts = (
            application.entry_counts if self.is_submitting else self._resolver.entry_counts
        )
        work_entry_count, education_entry_count = self.entry_counts
        self._request = FormRequest(
            get_values=self._get_stored_values if self.is_submitting else self._resolve_values,
            get_file=self._load_file,
            report_progress=self._set_progress,
            work_entry_count=work_entry_count,
            education_entry_count=education_entry_count,
            confirmation_timeout_seconds=get_settings().confirmation_timeout_seconds,
        )

    def run(self, posting: OpenPosting) -> FormResult:
        if self.is_submitting:
            return posting.submit_form(self._request, self._commit_press)
        return posting.fill_form(self._request)

    def _get_stored_values(self, fields: list[FormField]) -> dict[str, FieldValue]:
        stored_fields = [merge_field(self.stored_fields, field) for field in fields]
        return {
            stored.field.field_id: value
            for stored in stored_fields
            if stored.filled and (value := get_fill_value(stored))
        }

    def _resolve_values(self, fields: list[FormField]) -> dict[str, FieldValue]:
        if self._unpublished_counts:
            self._commit_progress(*self._unpublished_counts)
        application = db.session.get_one(Application, self._claim.application_id)
        # The page receives nothing more for an application that the user has removed.
        require_claim(application, self._claim)
        resolved_fields = self._resolver.resolve_fields(application, fields, self.stored_fields)
        db.session.commit()
        self.stored_fields |= resolved_fields
        return {
            field_id: value
            for field_id, stored in resolved_fields.items()
            if (value := get_fill_value(stored))
        }

    def _load_file(self, field: FormField) -> Attachment | None:
        lock_claimed_application(self._claim)
        attachment = find_attachment(self._claim.user_id, merge_field(self.stored_fields, field))
        db.session.commit()
        return attachment

    def _set_progress(self, filled_count: int, total_count: int) -> None:
        # Published when another step begins. The result of the visit covers the last step.
        self._unpublished_counts = (filled_count, total_count)

    def _commit_progress(self, filled_count: int, total_count: int) -> None:
        application = lock_claimed_application(self._claim)
        application.filled_fields, application.total_fields = filled_count, total_count
        publish_application(application)
        db.session.commit()
        self._unpublished_counts = None

    def _commit_press(self) -> None:
        record_press(lock_claimed_application(self._claim), SubmitMode.APP)
        db.session.commit()
