"""The rules that turn what a page shows into the outcome of a visit."""

from http import HTTPStatus

from rolelane.autofill.fields import ControlType
from rolelane.browser.fill_script import NextAction, PageSnapshot, PageState
from rolelane.browser.forms import FieldResult, FieldStatus, FormOutcome

BLOCKING_STATE_OUTCOMES = {
    PageState.LOGIN_WALL: FormOutcome.LOGIN_WALL,
    PageState.CAPTCHA: FormOutcome.CAPTCHA,
    PageState.CLOSED: FormOutcome.CLOSED,
}


def classify_formless_page(snapshot: PageSnapshot, http_status: int) -> FormOutcome:
    if outcome := BLOCKING_STATE_OUTCOMES.get(snapshot.state) or _find_challenge(snapshot):
        return outcome
    if http_status in {HTTPStatus.NOT_FOUND, HTTPStatus.GONE}:
        return FormOutcome.CLOSED
    if http_status == HTTPStatus.UNAUTHORIZED:
        return FormOutcome.LOGIN_WALL
    return FormOutcome.UNREACHABLE if http_status >= HTTPStatus.BAD_REQUEST else FormOutcome.NO_FORM


def find_page_problem(snapshot: PageSnapshot) -> FormOutcome | None:
    """Return what stops a form that is being filled, apart from its fields."""
    if snapshot.state is PageState.CONFIRMATION and snapshot.next_action is not NextAction.SUBMIT:
        # The button that claimed to open the next step may have sent the application.
        return FormOutcome.UNCONFIRMED
    return BLOCKING_STATE_OUTCOMES.get(snapshot.state) or _find_challenge(snapshot)


def find_field_problem(results: list[FieldResult], *, is_submitting: bool) -> FormOutcome | None:
    """A submission must hold every stored value, so there an optional field counts too."""
    statuses = {
        result.status
        for result in results
        if result.field.required or (is_submitting and result.status is not FieldStatus.EMPTY)
    }
    if statuses & {FieldStatus.EMPTY, FieldStatus.NO_MATCHING_OPTION}:
        return FormOutcome.FORM_CHANGED if is_submitting else FormOutcome.MISSING_VALUES
    return FormOutcome.VALUE_REJECTED if FieldStatus.REJECTED in statuses else None


def classify_submit_reaction(
    before: PageSnapshot, after: PageSnapshot, http_status: int
) -> FormOutcome | None:
    """Compare the page `before` and `after` the press. None means that it proves nothing yet."""
    has_new_confirmation = not set(after.confirmation_messages) <= set(before.confirmation_messages)
    if has_new_confirmation and not after.asks_for_emailed_code:
        is_confirmed = (
            after.state is PageState.CONFIRMATION and http_status < HTTPStatus.BAD_REQUEST
        )
        return FormOutcome.CONFIRMED if is_confirmed else None
    # A form that resets itself after a successful submission shows errors or a new captcha too.
    if _was_reset(before, after):
        return None
    if after.asks_for_emailed_code or after.state is PageState.CAPTCHA:
        return _find_challenge(after)
    # Another form, such as a survey or a sign-up, can follow a successful submission.
    if after.field_ids.isdisjoint(before.field_ids):
        return None
    has_new_errors = bool(after.validation_errors.items() - before.validation_errors.items())
    return _find_challenge(after) or (FormOutcome.VALUE_REJECTED if has_new_errors else None)


def _was_reset(before: PageSnapshot, after: PageSnapshot) -> bool:
    text_ids = {field.field_id for field in after.fields if field.control_type is ControlType.TEXT}
    typed_ids = text_ids & before.values.keys()
    return bool(typed_ids) and typed_ids.isdisjoint(after.values)


def _find_challenge(snapshot: PageSnapshot) -> FormOutcome | None:
    if snapshot.asks_for_emailed_code:
        return FormOutcome.EMAILED_CODE
    if snapshot.has_visible_captcha or snapshot.state is PageState.CAPTCHA:
        return FormOutcome.CAPTCHA
    return None
