"""Spaces out the form visits of all workers to one employer host."""

import math
from datetime import timedelta

from sqlalchemy import ColumnElement, Select, func, select
from sqlalchemy.dialects.postgresql import insert

from rolelane.applications.models import Application, EmployerHost
from rolelane.config import get_settings
from rolelane.database import db, get_current_time
from rolelane.redis_client import build_redis_key, get_redis_client
from rolelane.task_queue import PROCESS_TASK, send_task

WAKE_UP_RESOLUTION_SECONDS = 0.1


def select_paced_hosts() -> Select[str]:
    return select(EmployerHost.name).where(EmployerHost.available_at > get_current_time())


def reserve_host(host_name: str) -> bool:
    """Return False if another worker has just reserved the host."""
    interval = timedelta(seconds=get_settings().employer_host_interval_seconds)
    if not interval:
        return True
    now = get_current_time()
    statement = (
        insert(EmployerHost)
        .values(name=host_name, available_at=now + interval)
        .on_conflict_do_update(
            index_elements=[EmployerHost.name],
            set_={"available_at": now + interval},
            where=EmployerHost.available_at <= now,
        )
    )
    return db.session.scalar(statement.returning(EmployerHost.name)) is not None


def schedule_wake_up(is_waiting: ColumnElement[bool]) -> None:
    """Wake a worker when the first application that is paced, or briefly locked, is available."""
    now = get_current_time()
    available_at = db.session.scalar(
        select(func.min(func.greatest(EmployerHost.available_at, now)))
        .outerjoin_from(Application, EmployerHost, EmployerHost.name == Application.employer_host)
        .where(is_waiting)
    )
    if available_at is None:
        return
    tick = math.floor(available_at.timestamp() / WAKE_UP_RESOLUTION_SECONDS) + 1
    delay_seconds = tick * WAKE_UP_RESOLUTION_SECONDS - now.timestamp()
    # Every waiting application has sent a task. The key merges them into one delayed task.
    key = build_redis_key(f"wake-up:{tick}")
    if get_redis_client().set(key, 1, nx=True, ex=math.ceil(delay_seconds) + 1):
        send_task(PROCESS_TASK, delay_seconds=delay_seconds)
