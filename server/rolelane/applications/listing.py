"""The queue tab's list."""

import uuid
from dataclasses import dataclass
from typing import Any

from sqlalchemy import SQLColumnExpression, func, select
from sqlalchemy.orm import selectinload

from rolelane.applications.models import GROUP_RANKS, Application
from rolelane.applications.states import ApplicationGroup
from rolelane.database import db
from rolelane.pagination import Page, fetch_page


@dataclass(frozen=True)
class ApplicationPage(Page[Application]):
    counts: dict[ApplicationGroup, int]


def list_applications(
    user_id: uuid.UUID,
    group: ApplicationGroup | None,
    batch_id: uuid.UUID | None,
    cursor: str | None,
) -> ApplicationPage:
    """`counts` covers every group, whatever `group` is."""
    conditions = [Application.user_id == user_id, Application.removed_at.is_(None)]
    sort_keys: list[SQLColumnExpression[Any]] = [Application.created_at, Application.id]
    if batch_id:
        conditions.append(Application.batch_id == batch_id)
    else:
        sort_keys.insert(0, Application.group_rank)

    query = select(Application).where(*conditions).options(selectinload(Application.job))
    if group:
        query = query.where(Application.group_rank == GROUP_RANKS[group])
    page = fetch_page(query, sort_keys, cursor)

    count_query = select(Application.group_rank, func.count()).group_by(Application.group_rank)
    count_by_rank = dict(db.session.execute(count_query.where(*conditions)).all())
    counts = {name: count_by_rank.get(rank, 0) for name, rank in GROUP_RANKS.items()}
    return ApplicationPage(page.items, page.next_cursor, counts)
