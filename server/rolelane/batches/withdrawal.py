"""Keeps a batch from sending applications that it has already created."""

import uuid

from sqlalchemy import ColumnElement

from rolelane.applications.error_codes import ErrorCode
from rolelane.applications.locks import lock_applications
from rolelane.applications.models import Application
from rolelane.applications.scheduling import dequeue_application
from rolelane.applications.state_machine import (
    delete_application,
    publish_application,
    transition_application,
)
from rolelane.applications.states import ApplicationGroup, ApplicationState


def withdraw_applications(user_id: uuid.UUID, condition: ColumnElement[bool]) -> None:
    """Delete those that were never filled. The others stay in the queue for the user to send."""
    is_unsent = Application.auto_submit & (Application.state != ApplicationState.SUBMITTED)
    for application in lock_applications(user_id, is_unsent, condition):
        application.auto_submit = False
        if _is_unfilled(application):
            delete_application(application)
        elif _is_before_press(application):
            transition_application(application, ApplicationState.FAILED, ErrorCode.BATCH_STOPPED)
        else:
            if application.state is ApplicationState.READY:
                dequeue_application(application)
            publish_application(application)


def _is_unfilled(application: Application) -> bool:
    is_unread = application.group is ApplicationGroup.FILLING and application.total_fields == 0
    return is_unread and application.lease_expires_at is None


def _is_before_press(application: Application) -> bool:
    return application.state is ApplicationState.SUBMITTING and not application.submit_pressed_at
