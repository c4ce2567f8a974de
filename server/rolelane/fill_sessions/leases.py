"""While a form is open in the web view or the extension, workers leave its application alone."""

from datetime import timedelta

from sqlalchemy import func, select

from rolelane.applications.conflicts import require_unsent
from rolelane.applications.error_codes import FIELD_CODES
from rolelane.applications.models import Application, ApplicationState
from rolelane.applications.scheduling import enqueue_application
from rolelane.applications.state_machine import (
    cancel_fill,
    delete_application,
    publish_application,
    transition_application,
)
from rolelane.applications.submit_press import record_unconfirmed_press
from rolelane.config import get_settings
from rolelane.database import db, get_current_time
from rolelane.fill_sessions.models import FillSession


def extend_lease(session: FillSession) -> None:
    """Take the lease for `session`, or keep it."""
    timeout = timedelta(seconds=get_settings().lease_timeout_seconds)
    session.expires_at = get_current_time() + timeout
    require_unsent(session.application)
    session.application.lease_expires_at = session.expires_at
    cancel_fill(session.application)


def release_lease(application: Application) -> None:
    """End the lease, unless a session that has not expired still holds it."""
    last_expiry = db.session.scalar(
        select(func.max(FillSession.expires_at)).where(FillSession.application_id == application.id)
    )
    if last_expiry is None and application.provisional:
        delete_application(application)
        return
    application.lease_expires_at = last_expiry
    if application.leased:
        return
    application.lease_expires_at = None
    if last_expiry and application.auto_submit:
        # The form can still be open on a suspended phone, so only the user may send it now.
        application.auto_submit = False
        publish_application(application)
    if application.possibly_sent:
        record_unconfirmed_press(application)
    elif application.state is ApplicationState.QUEUED:
        enqueue_application(application)
    elif application.error_code in FIELD_CODES and application.has_unread_steps:
        transition_application(application, ApplicationState.QUEUED)
