"""The Celery application. A task only prompts a worker to look for work in PostgreSQL."""

from typing import Any, cast

from celery import Celery, Task
from flask import Flask, current_app

from rolelane.config import Settings
from rolelane.redis_client import REDIS_TIMEOUT_SECONDS

PROCESS_TASK = "process_next_application"
REFRESH_TASK = "refresh_user_applications"
RECOVERY_TASK = "recover_queue"

# Workers alternate between the queues, so a backlog of applications cannot delay maintenance.
APPLICATIONS_QUEUE = "applications"
MAINTENANCE_QUEUE = "maintenance"
TIME_LIMIT_MARGIN_SECONDS = 180
PROCESS_START_TIMEOUT_SECONDS = 60


def configure_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    visit_timeout_seconds = settings.form_timeout_seconds + settings.confirmation_timeout_seconds
    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        imports=["rolelane.worker.tasks"],
        broker_url=settings.redis_url,
        broker_transport_options={
            "global_keyprefix": settings.redis_key_prefix,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
            # An emulated acknowledgement crashes the worker if Redis disconnected during the task.
            "ack_emulation": False,
        },
        broker_connection_max_retries=None,
        # A request must not wait for Redis: RECOVERY_TASK replaces every lost task.
        task_publish_retry=False,
        task_queues={APPLICATIONS_QUEUE: {}, MAINTENANCE_QUEUE: {}},
        task_default_queue=MAINTENANCE_QUEUE,
        task_routes={PROCESS_TASK: {"queue": APPLICATIONS_QUEUE}},
        task_ignore_result=True,
        task_time_limit=visit_timeout_seconds + TIME_LIMIT_MARGIN_SECONDS,
        # Together these keep a busy worker from holding a task that an idle one could run.
        task_acks_late=True,
        worker_prefetch_multiplier=1,
        worker_cancel_long_running_tasks_on_connection_loss=False,
        worker_proc_alive_timeout=PROCESS_START_TIMEOUT_SECONDS,
        worker_hijack_root_logger=False,
        beat_scheduler="celery.beat:Scheduler",
        beat_schedule={
            RECOVERY_TASK: {"task": RECOVERY_TASK, "schedule": settings.recovery_interval_seconds}
        },
    )
    celery.set_default()
    app.extensions["celery"] = celery


def send_task(task_name: str, *arguments: str, delay_seconds: float | None = None) -> None:
    celery = cast(Celery, current_app.extensions["celery"])
    celery.send_task(task_name, arguments, countdown=delay_seconds, ignore_result=True)
