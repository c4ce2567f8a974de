"""Stores how the form responded to each value of a visit."""

from collections.abc import Mapping
from dataclasses import replace

from rolelane.applications.models import Application
from rolelane.applications.refresh import UNRESOLVED_VERSION
from rolelane.applications.stored_fields import (
    FieldProblem,
    StoredField,
    merge_field,
    read_fields,
    write_fields,
)
from rolelane.browser.forms import FieldResult, FieldStatus, FormOutcome, FormResult
from rolelane.worker.visit import ApplicationVisit

REJECTION_BY_STATUS = {
    FieldStatus.NO_MATCHING_OPTION: FieldProblem.NO_MATCHING_OPTION,
    FieldStatus.REJECTED: FieldProblem.REJECTED,
}


def store_field_results(
    application: Application, visit: ApplicationVisit, result: FormResult
) -> None:
    if not result.fields:
        return
    previous_fields = read_fields(application)
    stored_fields = {
        item.field.field_id: _merge_result(item, visit, previous_fields) for item in result.fields
    }
    if result.outcome is FormOutcome.CONFIRMED:
        stored_fields = {key: item.replace_with_page_value() for key, item in stored_fields.items()}
    if result.has_unread_steps:
        for field_id, stored in previous_fields.items():
            if stored.filled:
                stored_fields.setdefault(field_id, stored)
    write_fields(application, stored_fields.values())
    application.has_unread_steps = result.has_unread_steps
    application.work_entry_count, application.education_entry_count = visit.entry_counts
    # A submission resolves nothing, so a question that it found may already have an answer.
    is_resolved = not visit.is_submitting and not _has_newly_required_field(visit, result)
    application.applicant_version = visit.applicant_version if is_resolved else UNRESOLVED_VERSION


def _merge_result(
    result: FieldResult, visit: ApplicationVisit, current_fields: Mapping[str, StoredField]
) -> StoredField:
    written = merge_field(visit.stored_fields, result.field)
    current = merge_field(current_fields, result.field)
    if current.edited and current.value != written.value:
        # The user edited the field during the visit, so `result` describes another value.
        return current
    rejection = REJECTION_BY_STATUS.get(result.status)
    return replace(
        written,
        page_value=result.page_value,
        rejection=rejection,
        employer_message=result.error_message,
        blocking=rejection is not None and (visit.is_submitting or bool(result.error_message)),
    )


def _has_newly_required_field(visit: ApplicationVisit, result: FormResult) -> bool:
    """A page can reveal only through a validation error that a field needs a draft."""
    optional_ids = {key for key, item in visit.stored_fields.items() if not item.field.required}
    return any(
        item.field.required and item.field.field_id in optional_ids for item in result.fields
    )
