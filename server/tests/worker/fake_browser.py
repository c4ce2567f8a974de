"""A browser without Chromium, for tests of the queue's own rules."""

from contextlib import contextmanager
from dataclasses import dataclass, field
from functools import partial
from types import SimpleNamespace

from rolelane.browser.forms import FieldResult, FieldStatus, FormOutcome, FormResult
from tests.support.applications import CONTACT_FIELDS

SCREENSHOT = b"\xff\xd8 confirmation page"


class WorkerKilled(BaseException):
    """Ends a visit as a killed process does: no handler of the worker runs."""


def kill_worker():
    raise WorkerKilled


@dataclass
class FakeForm:
    """`load_outcome` ends a visit before any field. `press_outcome` follows the submit press."""

    fields: list = field(default_factory=lambda: list(CONTACT_FIELDS))
    load_outcome: FormOutcome | None = None
    press_outcome: FormOutcome = FormOutcome.CONFIRMED
    has_more_steps: bool = False
    submissions: list = field(default_factory=list)


class FakeBrowser:
    """A stage in `call_once` is "load", "filled" (before the press) or "pressed"."""

    def __init__(self):
        self._forms = {}
        self._callbacks = {}

    def get_form(self, job):
        return self._forms.setdefault(job.apply_url, FakeForm())

    def count_submissions(self):
        return sum(len(form.submissions) for form in self._forms.values())

    def call_once(self, stage, callback):
        self._callbacks[stage] = callback

    @contextmanager
    def open_posting(self, url, timeout_seconds):
        form = self._forms.setdefault(url, FakeForm())
        yield SimpleNamespace(
            fill_form=partial(self._visit_form, form, record_press=None),
            submit_form=partial(self._visit_form, form),
        )

    def _visit_form(self, form, request, record_press):
        self._run_callback("load")
        if form.load_outcome:
            return FormResult(form.load_outcome)
        values = request.get_values(form.fields)
        results = tuple(_build_result(item, values.get(item.field_id)) for item in form.fields)
        self._run_callback("filled")
        if any(item.field.required and item.status is not FieldStatus.FILLED for item in results):
            outcome = FormOutcome.FORM_CHANGED if record_press else FormOutcome.MISSING_VALUES
            return FormResult(outcome, results, has_unread_steps=form.has_more_steps)
        if not record_press:
            return FormResult(FormOutcome.COMPLETE, results)
        record_press()
        if form.press_outcome in (FormOutcome.CONFIRMED, FormOutcome.UNCONFIRMED):
            form.submissions.append(values)
        self._run_callback("pressed")
        return FormResult(form.press_outcome, results, screenshot=SCREENSHOT)

    def _run_callback(self, stage):
        if callback := self._callbacks.pop(stage, None):
            callback()


def _build_result(form_field, value):
    if value is None:
        return FieldResult(form_field, FieldStatus.EMPTY)
    if form_field.options and value not in form_field.options:
        return FieldResult(form_field, FieldStatus.NO_MATCHING_OPTION)
    return FieldResult(form_field, FieldStatus.FILLED, value)
