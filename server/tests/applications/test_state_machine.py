"""Any order of user actions, visits and faults keeps an application consistent."""

from datetime import timedelta
from itertools import product

import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from rolelane.applications.models import Application, ApplicationState
from rolelane.applications.state_machine import InvalidTransitionError, transition_application
from rolelane.browser.forms import FormOutcome
from rolelane.database import db
from tests.support.applications import FillSessionClient, fill_form, queue_job
from tests.support.jobs import create_job
from tests.worker.fake_browser import FakeBrowser, kill_worker

EXPECTED_NEXT_STATES = {
    "queued": {"filling", "submitted"},
    "filling": {"ready", "needs_input", "failed", "queued", "submitted"},
    "needs_input": {"ready", "queued", "submitted"},
    "ready": {"submitting", "needs_input", "submitted"},
    "submitting": {"submitted", "needs_input", "failed"},
    "failed": {"queued", "submitted"},
    "submitted": set(),
}


class Scenario:
    """One ready application. Its user heeds every warning, and never confirms a second try."""

    def __init__(self, client, worker):
        worker.browser = FakeBrowser()
        self.application = fill_form(client, worker)
        self.form = worker.browser.get_form(self.application.job)
        self._client = client
        self._worker = worker
        self._session = None

    def send_request(self, name):
        assert getattr(self.application, name)().status_code in (200, 409)

    def edit_phone(self, value):
        if self.application.fetch()["fields"]:
            assert self.application.edit_field("phone", value).status_code in (200, 409)

    def remove_and_queue(self):
        if self.application.remove().status_code == 200:
            self.application = queue_job(self._client, self.application.job)

    def visit_form(self, load_outcome=None, press_outcome=FormOutcome.CONFIRMED):
        self.form.load_outcome, self.form.press_outcome = load_outcome, press_outcome
        self._worker.process_next()

    def kill_visit(self, stage):
        self._worker.browser.call_once(stage, kill_worker)
        self.visit_form()
        self._worker.browser.call_once(stage, None)

    def expire_timeouts(self):
        self._worker.recover_queue(after=timedelta(hours=1))

    def open_session(self):
        if not self._session and self.application.fetch_state() not in ("submitting", "submitted"):
            self._session = FillSessionClient(self._client, self.application.job)

    def press_in_session(self, next_event):
        self.open_session()
        has_lease = self._session and self._session.renew().status_code == 204
        if not has_lease or self.application.fetch()["possiblySent"]:
            return
        self._session.send_event("submit_pressed")
        if next_event != "submit_rejected":
            self.form.submissions.append({})
        if next_event:
            self._session.send_event(next_event)

    def close_session(self):
        if self._session:
            assert self._session.close().status_code == 204
            self._session = None


OUTCOMES = st.sampled_from(
    [
        (None, FormOutcome.UNCONFIRMED),
        (None, FormOutcome.VALUE_REJECTED),
        (FormOutcome.TIMEOUT,),
        (FormOutcome.BROWSER_CRASH,),
    ]
)
STEPS = st.one_of(
    st.just(("send_request", "submit")),
    st.just(("send_request", "retry")),
    st.just(("visit_form",)),
    OUTCOMES.map(lambda outcomes: ("visit_form", *outcomes)),
    st.tuples(st.just("kill_visit"), st.sampled_from(["filled", "pressed"])),
    st.tuples(st.just("edit_phone"), st.sampled_from(["", "+14155550199"])),
    st.tuples(st.just("press_in_session"), st.sampled_from(["submit_rejected", None, "confirmed"])),
    st.tuples(st.sampled_from(["remove_and_queue", "open_session", "close_session"])),
    st.just(("expire_timeouts",)),
)


def test_only_the_documented_transitions_are_allowed(client):
    application = db.session.get(Application, queue_job(client, create_job()).id)

    for state, next_state in product(ApplicationState, repeat=2):
        application.state = state
        if next_state in EXPECTED_NEXT_STATES[state]:
            transition_application(application, next_state)
            assert application.state is next_state
        else:
            with pytest.raises(InvalidTransitionError):
                transition_application(application, next_state)


@settings(max_examples=30)
@given(steps=st.lists(STEPS, min_size=6, max_size=14))
def test_application_is_never_stuck_sent_twice_or_misreported(applicant_client, worker, steps):
    scenario = Scenario(applicant_client, worker)

    for method_name, *arguments in [*steps, ("close_session",), ("expire_timeouts",)]:
        getattr(scenario, method_name)(*arguments)
    worker.drain_queue()

    body = scenario.application.fetch()
    submission_count = len(scenario.form.submissions)
    assert body["state"] in ("ready", "needs_input", "submitted", "failed")
    assert bool(body["error"]) == (body["state"] in ("needs_input", "failed"))
    assert submission_count <= 1
    assert body["possiblySent"] or submission_count == (body["state"] == "submitted")
