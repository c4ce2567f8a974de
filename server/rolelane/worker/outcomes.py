"""Moves an application to the state that follows from the end of a visit."""

from rolelane.applications.error_codes import EMPLOYER_SITE_CODES, ErrorCode
from rolelane.applications.models import Application, ApplicationState, SubmitMode
from rolelane.applications.readiness import find_field_error
from rolelane.applications.scheduling import dequeue_application, enqueue_application, revoke_claim
from rolelane.applications.state_machine import publish_application, transition_application
from rolelane.applications.submit_press import clear_press, record_press
from rolelane.browser.forms import FormOutcome, FormResult
from rolelane.files.models import StoredFile
from rolelane.jobs.service import close_job

MAX_INTERRUPTION_COUNT = 3
ERROR_CODE_BY_OUTCOME = {
    FormOutcome.LOGIN_WALL: ErrorCode.LOGIN_WALL,
    FormOutcome.CAPTCHA: ErrorCode.CAPTCHA,
    FormOutcome.AMBIGUOUS_BUTTON: ErrorCode.AMBIGUOUS_BUTTON,
    FormOutcome.EMAILED_CODE: ErrorCode.EMAILED_CODE,
    FormOutcome.NO_FORM: ErrorCode.NO_FORM,
    FormOutcome.CLOSED: ErrorCode.CLOSED,
    FormOutcome.UNREACHABLE: ErrorCode.UNREACHABLE,
    FormOutcome.BLOCKED_ADDRESS: ErrorCode.BLOCKED_ADDRESS,
    FormOutcome.TIMEOUT: ErrorCode.TIMEOUT,
}


def record_outcome(application: Application, result: FormResult) -> None:
    # After a filled step, the page may be turning away only this applicant.
    if result.outcome is FormOutcome.CLOSED and not result.fields:
        close_job(application.job)

    if result.outcome is FormOutcome.CONFIRMED:
        _record_confirmation(application, result.screenshot)
    elif result.outcome is FormOutcome.UNCONFIRMED:
        if application.submit_pressed_at is None:
            # A button that seemed to open the next step led to a confirmation page.
            record_press(application, SubmitMode.APP)
        transition_application(application, ApplicationState.FAILED, ErrorCode.UNCONFIRMED)
    else:
        _record_unsent_outcome(application, result.outcome)


def record_interruption(application: Application) -> None:
    """Handle a visit that ended with no result. It is repeated only if nothing was pressed."""
    application.interruption_count += 1
    if application.submit_pressed_at:
        transition_application(application, ApplicationState.FAILED, ErrorCode.UNCONFIRMED)
    elif application.interruption_count >= MAX_INTERRUPTION_COUNT:
        _stop_retrying(application)
    elif application.state is ApplicationState.FILLING:
        transition_application(application, ApplicationState.QUEUED)
    else:
        revoke_claim(application)
        enqueue_application(application)


def _stop_retrying(application: Application) -> None:
    """A visit that fails before its first commit leaves the state `queued` or `ready`."""
    if application.state is ApplicationState.READY:
        application.auto_submit = False
        dequeue_application(application)
        publish_application(application)
        return
    if application.state is ApplicationState.QUEUED:
        transition_application(application, ApplicationState.FILLING)
    transition_application(application, ApplicationState.FAILED, ErrorCode.INTERRUPTED)


def _record_confirmation(application: Application, screenshot: bytes | None) -> None:
    if screenshot:
        application.confirmation_file = StoredFile(
            user_id=application.user_id,
            file_name="confirmation.jpg",
            mime_type="image/jpeg",
            content=screenshot,
        )
    transition_application(application, ApplicationState.SUBMITTED)


def _record_unsent_outcome(application: Application, outcome: FormOutcome) -> None:
    clear_press(application)
    error_code = ERROR_CODE_BY_OUTCOME.get(outcome)
    if outcome is FormOutcome.BROWSER_CRASH:
        record_interruption(application)
    elif error_code in EMPLOYER_SITE_CODES:
        transition_application(application, ApplicationState.NEEDS_INPUT, error_code)
    elif error_code:
        transition_application(application, ApplicationState.FAILED, error_code)
    elif application.state is ApplicationState.SUBMITTING:
        _record_refused_submission(application, outcome)
    else:
        _record_filled_form(application, outcome)


def _record_refused_submission(application: Application, outcome: FormOutcome) -> None:
    # A form that differs at every load would make a batch resolve and submit forever.
    application.interruption_count += 1
    if application.interruption_count >= MAX_INTERRUPTION_COUNT:
        application.auto_submit = False
    error_code = find_field_error(application, has_form_changed=outcome is FormOutcome.FORM_CHANGED)
    transition_application(
        application, ApplicationState.NEEDS_INPUT, error_code or ErrorCode.FORM_REJECTED
    )


def _record_filled_form(application: Application, outcome: FormOutcome) -> None:
    if error_code := find_field_error(application):
        transition_application(application, ApplicationState.NEEDS_INPUT, error_code)
    elif outcome is FormOutcome.COMPLETE:
        transition_application(application, ApplicationState.READY)
    elif outcome is FormOutcome.MISSING_VALUES:
        # The user supplied the values during the visit.
        record_interruption(application)
    else:
        transition_application(application, ApplicationState.NEEDS_INPUT, ErrorCode.FORM_REJECTED)
