"""Fills the visible step of a form until its fields and values stop changing."""

from collections import Counter
from dataclasses import replace

from rolelane.autofill.fields import ControlType, FieldKind, FieldValue, FormField
from rolelane.browser.deadline import DeadlineRunner
from rolelane.browser.fill_script import FillStatus, PageSnapshot
from rolelane.browser.form_page import FormPage
from rolelane.browser.forms import FieldResult, FieldStatus, FormRequest

MAX_PASS_COUNT = 8
MAX_ATTACH_COUNT = 2
LOOKUP_TIMEOUT_SECONDS = 5


class FormStep:
    def __init__(
        self, request: FormRequest, page: FormPage, runner: DeadlineRunner, snapshot: PageSnapshot
    ) -> None:
        self.snapshot = snapshot
        self._initial_errors = snapshot.validation_errors
        self._request = request
        self._page = page
        self._run = runner.run
        self._resolved_fields: dict[str, FormField] = {}
        self._values: dict[str, FieldValue] = {}
        self._statuses: dict[str, FillStatus] = {}
        self._opened_combobox_ids: set[str] = set()
        self._attach_counts: Counter[str] = Counter()
        self._allowed_file_ids: set[str] = set()
        self._allows_all_files = False

    def allow_all_files(self) -> None:
        self._allows_all_files = True

    def allow_files(self, fields: list[FormField]) -> None:
        self._allowed_file_ids.update(field.field_id for field in fields)

    def list_deferred_files(self) -> list[FormField]:
        """Many forms upload a file as soon as it is attached, so files wait until allowed."""
        return [field for field in self.snapshot.fields if self._is_deferred_file(field)]

    def add_entries(self) -> None:
        if self.snapshot.has_repeated_section:
            counts = (self._request.work_entry_count, self._request.education_entry_count)
            self.snapshot = self._run(self._page.add_entries(*counts))

    def fill_fields(self) -> None:
        for _ in range(MAX_PASS_COUNT):
            if self._run_pass():
                return

    def list_results(self) -> list[FieldResult]:
        results = [self._build_result(field) for field in self.snapshot.fields]
        # Some forms remove a file input once it has uploaded its file.
        return results + [
            FieldResult(
                self._resolved_fields[field_id], FieldStatus.FILLED, self._values.get(field_id)
            )
            for field_id in self._attach_counts
            if field_id not in self.snapshot.field_ids
        ]

    def _run_pass(self) -> bool:
        """Write every value once. Return True if the page kept them and showed nothing new."""
        fields = self.snapshot.fields
        self._resolve_values()
        # Files go first because an employer's resume parser overwrites other fields.
        self._attach_files()
        values = self._build_writable_values()
        self._statuses, written_values, snapshot = self._run(self._page.write_values(values))
        if self._load_missing_options():
            snapshot = self._run(self._page.wait_for_stable_page())
        self.snapshot = self._run(self._page.wait_for_requests(snapshot, LOOKUP_TIMEOUT_SECONDS))

        changed_ids = [
            field_id
            for field_id in values
            if written_values.get(field_id) != self.snapshot.values.get(field_id)
        ]
        self._statuses.update(dict.fromkeys(changed_ids, FillStatus.REJECTED))
        return (
            self.snapshot.fields == fields
            and not changed_ids
            and not self._list_files_to_attach()
            and self._build_writable_values().keys() <= self._statuses.keys()
        )

    def _resolve_values(self) -> None:
        fields = [
            field
            for field in self.snapshot.fields
            if self._resolved_fields.get(field.field_id) != field
        ]
        if not fields:
            return
        for field in fields:
            previous_field = self._resolved_fields.get(field.field_id)
            if previous_field and previous_field.label != field.label:
                self._values.pop(field.field_id, None)
            self._resolved_fields[field.field_id] = field
        values = self._request.get_values(fields)
        self._values.update({field_id: value for field_id, value in values.items() if value})

    def _build_writable_values(self) -> dict[str, FieldValue]:
        """An empty value clears an answer that the page supplied and the applicant did not."""
        return {
            field.field_id: self._values.get(field.field_id, "")
            for field in self.snapshot.fields
            if field.field_id in self._values or self._holds_page_default(field)
        }

    def _holds_page_default(self, field: FormField) -> bool:
        return (
            field.field_id in self.snapshot.values
            and field.field_id not in self._values
            # A dialing code without a number says nothing about the applicant.
            and field.field_kind is not FieldKind.PHONE_COUNTRY_CODE
        )

    def _has_file_value(self, field: FormField) -> bool:
        return field.control_type is ControlType.FILE and field.field_id in self._values

    def _is_deferred_file(self, field: FormField) -> bool:
        is_allowed = self._allows_all_files or field.field_id in self._allowed_file_ids
        return self._has_file_value(field) and not is_allowed

    def _list_files_to_attach(self) -> list[FormField]:
        return [
            field
            for field in self.snapshot.fields
            if self._has_file_value(field)
            and not self._is_deferred_file(field)
            and field.field_id not in self.snapshot.values
            and self._attach_counts[field.field_id] < MAX_ATTACH_COUNT
        ]

    def _attach_files(self) -> None:
        for field in self._list_files_to_attach():
            if attachment := self._request.get_file(field):
                self._attach_counts[field.field_id] += 1
                self._run(self._page.attach_file(field.field_id, attachment))
            else:
                del self._values[field.field_id]

    def _load_missing_options(self) -> bool:
        """Return whether a combobox was opened."""
        field_ids = [
            field.field_id
            for field in self.snapshot.fields
            if field.control_type is ControlType.COMBOBOX
            and not field.options
            and field.field_id not in self._opened_combobox_ids
            and not self._is_written(field)
        ]
        if field_ids:
            self._opened_combobox_ids.update(field_ids)
            self._run(self._page.load_options(field_ids))
        return bool(field_ids)

    def _is_written(self, field: FormField) -> bool:
        status = self._statuses.get(field.field_id)
        return field.field_id in self._values and status is FillStatus.FILLED

    def _find_error_message(self, field: FormField) -> str | None:
        """A message that was shown before anything was written is not about the value."""
        message = self.snapshot.validation_errors.get(field.field_id)
        return None if message == self._initial_errors.get(field.field_id) else message

    def _build_result(self, field: FormField) -> FieldResult:
        if self._is_deferred_file(field):
            return FieldResult(field, FieldStatus.FILLED, self._values[field.field_id])

        page_value = self.snapshot.values.get(field.field_id)
        error_message = self._find_error_message(field)
        if field.field_id not in self._values:
            # A default that cannot be cleared would be sent as the applicant's answer.
            if error_message is not None or self._holds_page_default(field):
                field = replace(field, required=True)
            status = FieldStatus.EMPTY
        elif self._statuses.get(field.field_id) is FillStatus.NO_MATCHING_OPTION:
            status = FieldStatus.NO_MATCHING_OPTION
        else:
            # A required checkbox that was answered "No" is written, and has no page value.
            is_accepted = error_message is None and (page_value is not None or not field.required)
            is_filled = self._is_written(field) and is_accepted
            status = FieldStatus.FILLED if is_filled else FieldStatus.REJECTED
        return FieldResult(field, status, page_value, error_message)
