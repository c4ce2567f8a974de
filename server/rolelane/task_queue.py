"""The Celery application."""

from typing import Any

from celery import Celery, Task
from flask import Flask

from rolelane.config import Settings


def configure_celery(app: Flask, settings: Settings) -> None:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery = Celery(app.name, task_cls=AppContextTask)
    celery.conf.update(
        broker_url=settings.redis_url,
        broker_transport_options={"global_keyprefix": settings.redis_key_prefix},
        task_ignore_result=True,
        worker_hijack_root_logger=False,
    )
    celery.set_default()
    app.extensions["celery"] = celery
