"""Why an application stopped, as a code and in the user's words."""

from enum import StrEnum, auto


class ErrorCode(StrEnum):
    MISSING_VALUES = auto()
    MISSING_RESUME = auto()
    FORM_CHANGED = auto()
    VALUE_REJECTED = auto()
    LOGIN_WALL = auto()
    CAPTCHA = auto()
    AMBIGUOUS_BUTTON = auto()
    EMAILED_CODE = auto()
    NO_FORM = auto()
    FORM_REJECTED = auto()
    UNSUPPORTED_FIELD = auto()
    UNCONFIRMED = auto()
    CLOSED = auto()
    UNREACHABLE = auto()
    BLOCKED_ADDRESS = auto()
    TIMEOUT = auto()
    INTERRUPTED = auto()
    BATCH_STOPPED = auto()


# No stored value resolves these: the user has to open the employer's page.
EMPLOYER_SITE_CODES = (
    ErrorCode.LOGIN_WALL,
    ErrorCode.CAPTCHA,
    ErrorCode.AMBIGUOUS_BUTTON,
    ErrorCode.EMAILED_CODE,
    ErrorCode.NO_FORM,
    ErrorCode.FORM_REJECTED,
    ErrorCode.UNSUPPORTED_FIELD,
)
# These follow from the stored fields, and clear when the fields are complete.
FIELD_CODES = (
    ErrorCode.MISSING_VALUES,
    ErrorCode.MISSING_RESUME,
    ErrorCode.FORM_CHANGED,
    ErrorCode.VALUE_REJECTED,
)
PERMANENT_CODES = (ErrorCode.CLOSED, ErrorCode.BLOCKED_ADDRESS)

ERROR_MESSAGES = {
    **dict.fromkeys(EMPLOYER_SITE_CODES, "Finish on the employer's site"),
    ErrorCode.MISSING_VALUES: "This form asks something only you can answer.",
    ErrorCode.MISSING_RESUME: "This form needs your resume. Add it in Profile.",
    ErrorCode.FORM_CHANGED: "The form has a new question, so nothing was sent.",
    ErrorCode.VALUE_REJECTED: "The employer's form didn't accept an answer. Nothing was sent.",
    ErrorCode.UNCONFIRMED: "This may have been sent. Check your email before you try again.",
    ErrorCode.CLOSED: "This job is no longer taking applications.",
    ErrorCode.UNREACHABLE: "We couldn't reach the employer's site. Nothing was sent.",
    ErrorCode.BLOCKED_ADDRESS: "This link doesn't lead to a public website.",
    ErrorCode.TIMEOUT: "The employer's site took too long to respond. Nothing was sent.",
    ErrorCode.INTERRUPTED: "Something went wrong on our side. Nothing was sent.",
    ErrorCode.BATCH_STOPPED: "You stopped Apply For Me before this was sent.",
}
