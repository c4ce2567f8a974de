"""What each plan may do."""

import uuid
from http import HTTPStatus

from sqlalchemy import update

from rolelane.auth.models import Plan, User
from rolelane.database import db
from rolelane.errors import ApiError

FREE_AI_APPLICATION_LIMIT = 15


def is_premium(user: User) -> bool:
    return user.effective_plan is Plan.PREMIUM


def has_ai_access(user: User) -> bool:
    return is_premium(user) or user.ai_apps_used < FREE_AI_APPLICATION_LIMIT


def require_premium(user: User) -> None:
    if not is_premium(user):
        message = "Apply For Me is part of Premium."
        raise ApiError(HTTPStatus.PAYMENT_REQUIRED, "premium_required", message)


def require_ai_access(user: User) -> None:
    if not has_ai_access(user):
        message = f"You've used your {FREE_AI_APPLICATION_LIMIT} free AI applications."
        raise ApiError(HTTPStatus.PAYMENT_REQUIRED, "ai_limit_reached", message)


def count_ai_application(user_id: uuid.UUID) -> None:
    """Call in the transaction in which an AI-assisted application first reaches `submitted`."""
    if is_premium(db.session.get_one(User, user_id)):
        return
    db.session.execute(
        update(User)
        .where(User.id == user_id, User.ai_apps_used < FREE_AI_APPLICATION_LIMIT)
        .values(ai_apps_used=User.ai_apps_used + 1)
    )
