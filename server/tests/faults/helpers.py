"""The results that a user can see after a fault."""

from typing import NamedTuple

from tests.support.polling import wait_until

RESULT_TIMEOUT_SECONDS = 240
PENDING_STATES = ("queued", "filling", "submitting")


class Result(NamedTuple):
    state: str
    message: str | None = None
    possibly_sent: bool = False


READY = Result("ready")
SUBMITTED = Result("submitted")
POSSIBLY_SENT = Result(
    "failed", "This may have been sent. Check your email before you try again.", possibly_sent=True
)


def wait_for_result(application):
    """Return the `Result` of `application` once no worker has anything to do for it."""
    wait_until(lambda: application.fetch_state() not in PENDING_STATES, RESULT_TIMEOUT_SECONDS)
    body = application.fetch()
    return Result(body["state"], body["error"], body["possiblySent"])
