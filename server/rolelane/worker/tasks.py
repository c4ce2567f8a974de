import uuid
from contextlib import suppress

from celery import shared_task
from celery.signals import worker_process_init
from sqlalchemy.exc import NoResultFound

from rolelane.applications.refresh import refresh_applications, request_refresh
from rolelane.browser.service import FormBrowser, get_form_browser
from rolelane.collaborators import get_collaborators
from rolelane.config import get_settings
from rolelane.errors import NotFoundError
from rolelane.task_queue import PROCESS_TASK, RECOVERY_TASK, REFRESH_TASK
from rolelane.worker import recovery
from rolelane.worker.claims import IS_CLAIMABLE, claim_next_application
from rolelane.worker.pacing import schedule_wake_up
from rolelane.worker.processing import process_claim


@shared_task(name=PROCESS_TASK)
def process_next_application() -> None:
    if claim := claim_next_application():
        process_claim(claim, _get_browser())
    else:
        schedule_wake_up(IS_CLAIMABLE)


@shared_task(name=REFRESH_TASK)
def refresh_user_applications(user_id: str) -> None:
    """Refresh one chunk per task, so that other users' work runs in between."""
    # Both errors mean that the account was deleted.
    with suppress(NotFoundError, NoResultFound):
        if refresh_applications(uuid.UUID(user_id)):
            request_refresh(uuid.UUID(user_id))


@shared_task(name=RECOVERY_TASK)
def recover_queue() -> None:
    recovery.recover_queue()


@shared_task
def start_browser() -> None:
    _get_browser().start()


@worker_process_init.connect
def initialize_worker_process(**_kwargs: object) -> None:
    # Calling a task runs it in this process, with an application context.
    start_browser()


def _get_browser() -> FormBrowser:
    return get_form_browser(get_collaborators().address_policy, get_settings().chromium_path)
