from enum import StrEnum

from rolelane.ai.resume_parser.limits import MAX_PAGE_COUNT


class ParseErrorCode(StrEnum):
    SCANNED = "scanned"
    ENCRYPTED = "encrypted"
    DAMAGED = "damaged"
    UNREADABLE_TEXT = "unreadable_text"
    EMPTY = "empty"
    TOO_MANY_PAGES = "too_many_pages"
    TOO_MUCH_CONTENT = "too_much_content"
    TIMEOUT = "timeout"
    NO_DETAILS = "no_details"


USER_MESSAGES = {
    ParseErrorCode.SCANNED: "This file is a scan or a picture, so it has no text we can read.",
    ParseErrorCode.ENCRYPTED: "This file needs a password, so we and employers can't open it.",
    ParseErrorCode.DAMAGED: "This file is damaged, so we couldn't open it.",
    ParseErrorCode.UNREADABLE_TEXT: "This file uses fonts that we can't turn into text.",
    ParseErrorCode.EMPTY: "This file has no text in it.",
    ParseErrorCode.TOO_MANY_PAGES: f"We can read resumes of up to {MAX_PAGE_COUNT} pages.",
    ParseErrorCode.TOO_MUCH_CONTENT: "This file holds more content than we can read.",
    ParseErrorCode.TIMEOUT: "This file took too long to read.",
    ParseErrorCode.NO_DETAILS: "We found no contact details, jobs or education in this file.",
}


class ResumeParseError(Exception):
    """`message` is shown to the user."""

    def __init__(self, code: ParseErrorCode) -> None:
        super().__init__(code)
        self.code = code
        self.message = f"{USER_MESSAGES[code]} Upload another file, or enter your details yourself."
