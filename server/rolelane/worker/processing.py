"""Fills or submits one claimed application."""

from contextlib import suppress

import structlog

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.models import Application, ApplicationState
from rolelane.applications.refresh import refresh_applications
from rolelane.applications.state_machine import transition_application
from rolelane.batches.progress import commit_applications, start_batch_submission
from rolelane.browser.service import FormBrowser, OpenPosting
from rolelane.config import get_settings
from rolelane.database import db
from rolelane.worker.claims import Claim, ClaimLostError, keep_claim_alive, lock_claimed_application
from rolelane.worker.field_results import store_field_results
from rolelane.worker.outcomes import record_interruption, record_outcome
from rolelane.worker.visit import ApplicationVisit

logger = structlog.get_logger()


def process_claim(claim: Claim, browser: FormBrowser) -> None:
    with keep_claim_alive(claim), suppress(ClaimLostError):
        try:
            # The page loads during the first transaction, and closes after the last.
            with browser.open_posting(
                claim.apply_url, get_settings().form_timeout_seconds
            ) as posting:
                _visit_form(claim, posting)
        except Exception as error:
            db.session.rollback()
            # Raises ClaimLostError if the cause is a removed application or a deleted account.
            application = lock_claimed_application(claim)
            logger.error("visit_failed", application_id=str(application.id), exc_info=error)
            record_interruption(application)
            commit_applications(application)
    db.session.rollback()


def _visit_form(claim: Claim, posting: OpenPosting) -> None:
    application = lock_claimed_application(claim)
    _start_visit(application)
    visit = ApplicationVisit(claim, application) if application.claim_token else None
    commit_applications(application)
    if visit is None:
        return

    result = visit.run(posting)

    application = lock_claimed_application(claim)
    store_field_results(application, visit, result)
    record_outcome(application, result)
    commit_applications(application)
    logger.info("visit_finished", application_id=str(claim.application_id), outcome=result.outcome)
    refresh_applications(claim.user_id, Application.id == claim.application_id)


def _start_visit(application: Application) -> None:
    """Move to `filling` or `submitting`, or else end the claim."""
    if application.state is ApplicationState.QUEUED:
        transition_application(application, ApplicationState.FILLING)
    elif application.state is ApplicationState.READY and application.batch:
        start_batch_submission(application, application.batch)
    if application.claim_token and application.job.closed:
        transition_application(application, ApplicationState.FAILED, ErrorCode.CLOSED)
