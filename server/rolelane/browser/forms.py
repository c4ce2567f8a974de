"""The plain data that callers exchange with the worker's browser."""

from collections.abc import Callable, Mapping
from dataclasses import dataclass
from enum import StrEnum

from rolelane.autofill.fields import FieldValue, FormField


@dataclass(frozen=True)
class Attachment:
    file_name: str
    mime_type: str
    content: bytes


@dataclass(frozen=True)
class FormRequest:
    """One visit to a form. Callbacks run on the caller's thread and their exceptions propagate.

    `get_values` receives each field when it first appears, and again if its options are loaded
    later. It returns values by field ID and omits the fields that have none.
    """

    get_values: Callable[[list[FormField]], Mapping[str, FieldValue]]
    get_file: Callable[[FormField], Attachment | None]
    report_progress: Callable[[int, int], None] = lambda filled_count, total_count: None
    work_entry_count: int = 0
    education_entry_count: int = 0
    confirmation_timeout_seconds: float = 30


class FormOutcome(StrEnum):
    COMPLETE = "complete"
    CONFIRMED = "confirmed"
    # The only outcome after which the employer may or may not have the application.
    UNCONFIRMED = "unconfirmed"

    MISSING_VALUES = "missing_values"
    FORM_CHANGED = "form_changed"
    VALUE_REJECTED = "value_rejected"

    LOGIN_WALL = "login_wall"
    CAPTCHA = "captcha"
    AMBIGUOUS_BUTTON = "ambiguous_button"
    EMAILED_CODE = "emailed_code"

    CLOSED = "closed"
    NO_FORM = "no_form"
    UNREACHABLE = "unreachable"
    BLOCKED_ADDRESS = "blocked_address"
    TIMEOUT = "timeout"
    BROWSER_CRASH = "browser_crash"


class FieldStatus(StrEnum):
    # Written and read back, or a file that is attached once submission is authorized.
    FILLED = "filled"
    EMPTY = "empty"
    NO_MATCHING_OPTION = "no_matching_option"
    REJECTED = "rejected"


@dataclass(frozen=True)
class FieldResult:
    field: FormField
    status: FieldStatus
    # What the form holds, such as the label of the matched option.
    page_value: FieldValue | None = None
    # The employer's validation message.
    error_message: str | None = None


@dataclass(frozen=True)
class FormResult:
    outcome: FormOutcome
    fields: tuple[FieldResult, ...] = ()
    has_unread_steps: bool = False
    # A JPEG image of the confirmation page.
    screenshot: bytes | None = None


class FormStoppedError(Exception):
    """Ends a visit with `outcome`. It does not leave this package."""

    def __init__(self, outcome: FormOutcome) -> None:
        super().__init__(outcome)
        self.outcome = outcome
