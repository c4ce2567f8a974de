"""One visit to a posting: open its form, fill each step, and press submit if authorized."""

import time
from collections.abc import Callable
from concurrent.futures import Future
from contextlib import suppress
from dataclasses import replace

from rolelane.browser.deadline import DeadlineRunner
from rolelane.browser.fill_script import NextAction, PageSnapshot, PageState
from rolelane.browser.form_page import FormPage
from rolelane.browser.form_step import FormStep
from rolelane.browser.forms import (
    FieldResult,
    FieldStatus,
    FormOutcome,
    FormRequest,
    FormResult,
    FormStoppedError,
)
from rolelane.browser.outcomes import (
    classify_formless_page,
    classify_submit_reaction,
    find_field_problem,
    find_page_problem,
)

MAX_ENTRY_PAGE_COUNT = 5
MAX_STEP_COUNT = 15
REACTION_POLL_INTERVAL_SECONDS = 0.2
SCREENSHOT_TIMEOUT_SECONDS = 10


class FormVisit:
    """Submission is authorized when `record_press` is given."""

    def __init__(
        self,
        request: FormRequest,
        page: FormPage,
        runner: DeadlineRunner,
        record_press: Callable[[], None] | None,
    ) -> None:
        self._request = request
        self._page = page
        self._runner = runner
        self._record_press = record_press
        self._results: dict[str, FieldResult] = {}
        self._has_unread_steps = False

    def run(self, first_snapshot: Future[PageSnapshot]) -> FormResult:
        try:
            step = self._fill_steps(self._open_form(first_snapshot.result()))
            outcome = FormOutcome.COMPLETE
            if self._record_press:
                self._runner.run(self._page.prevent_resending())
                self._record_press()
                outcome = self._submit_step(step)
        except FormStoppedError as error:
            outcome = error.outcome
        screenshot = self._take_screenshot() if outcome is FormOutcome.CONFIRMED else None
        return FormResult(
            outcome, tuple(self._results.values()), self._has_unread_steps, screenshot
        )

    def _open_form(self, snapshot: PageSnapshot) -> PageSnapshot:
        for _ in range(MAX_ENTRY_PAGE_COUNT):
            if snapshot.has_cookie_dialog and self._runner.run(self._page.dismiss_cookie_dialog()):
                snapshot = self._runner.run(self._page.wait_for_stable_page())
            if snapshot.state is PageState.FORM:
                return snapshot
            if snapshot.embedded_form_url:
                snapshot = self._runner.run(self._page.load_url(snapshot.embedded_form_url))
            elif snapshot.next_action is NextAction.APPLY:
                snapshot = self._runner.run(self._page.open_application())
            else:
                break
        raise FormStoppedError(classify_formless_page(snapshot, self._page.http_status))

    def _fill_steps(self, snapshot: PageSnapshot) -> FormStep:
        """Return the last step, filled and read back, with its submit button not yet pressed."""
        for _ in range(MAX_STEP_COUNT):
            step = FormStep(self._request, self._page, self._runner, snapshot)
            if self._record_press:
                step.allow_all_files()
            if snapshot.fields and not snapshot.asks_for_emailed_code:
                step.add_entries()
                step.fill_fields()
            self._check_step(step)
            if step.snapshot.next_action is NextAction.SUBMIT:
                return step
            if step.snapshot.next_action is not NextAction.ADVANCE:
                break
            snapshot = self._advance_step(step)
        raise FormStoppedError(FormOutcome.AMBIGUOUS_BUTTON)

    def _check_step(self, step: FormStep) -> None:
        """Record the results of `step`, and stop the visit if the step cannot be completed."""
        results = self._record_results(step)
        filled_count = sum(result.status is FieldStatus.FILLED for result in self._results.values())
        self._request.report_progress(filled_count, len(self._results))
        self._has_unread_steps = step.snapshot.next_action is NextAction.ADVANCE
        problem = find_page_problem(step.snapshot) or find_field_problem(
            results, is_submitting=self._record_press is not None
        )
        if problem:
            raise FormStoppedError(problem)

    def _record_results(self, step: FormStep) -> list[FieldResult]:
        results = step.list_results()
        self._results.update({result.field.field_id: result for result in results})
        return results

    def _advance_step(self, step: FormStep) -> PageSnapshot:
        """Attach only the deferred files that the step cannot be passed without."""
        needed_files = [field for field in step.list_deferred_files() if field.required]
        while True:
            if needed_files:
                step.allow_files(needed_files)
                step.fill_fields()
                self._check_step(step)
            snapshot = self._runner.run(self._page.advance_step())
            if snapshot.state is PageState.NO_FORM and snapshot.next_action is NextAction.NONE:
                # The form ended, perhaps in a confirmation whose wording is not recognized.
                raise FormStoppedError(FormOutcome.UNCONFIRMED)
            if not snapshot.fields or snapshot.field_ids != step.snapshot.field_ids:
                return snapshot

            step.snapshot = snapshot
            invalid_ids = snapshot.field_ids.intersection(snapshot.validation_errors)
            needed_files = [
                field
                for field in step.list_deferred_files()
                if field.field_id in invalid_ids or not invalid_ids
            ]
            if not needed_files:
                self._check_step(step)
                raise FormStoppedError(FormOutcome.VALUE_REJECTED)

    def _submit_step(self, step: FormStep) -> FormOutcome:
        """Press once. Any fault from here on leaves it unknown what the employer received."""
        self._runner.reset_deadline(self._request.confirmation_timeout_seconds)
        snapshot_before_press = step.snapshot
        try:
            if not self._runner.run(self._page.press_submit()):
                return FormOutcome.AMBIGUOUS_BUTTON
            while True:
                snapshot = self._runner.run(self._page.wait_for_stable_page())
                if outcome := classify_submit_reaction(
                    snapshot_before_press, snapshot, self._page.http_status
                ):
                    break
                time.sleep(REACTION_POLL_INTERVAL_SECONDS)
        except FormStoppedError:
            return FormOutcome.UNCONFIRMED
        if outcome is FormOutcome.VALUE_REJECTED:
            # A page that the server rendered again has lost its files, which is not a rejection.
            step.snapshot = replace(snapshot, values=snapshot_before_press.values)
            self._record_results(step)
        return outcome

    def _take_screenshot(self) -> bytes | None:
        self._runner.reset_deadline(SCREENSHOT_TIMEOUT_SECONDS)
        with suppress(FormStoppedError):
            return self._runner.run(self._page.take_screenshot())
        return None
