"""Subscriptions, and the plan that follows from them."""

import uuid
from dataclasses import dataclass
from datetime import datetime, timedelta

import httpx
from sqlalchemy import select

from rolelane.auth.models import Plan, User
from rolelane.billing.entitlements import FREE_AI_APPLICATION_LIMIT, has_ai_access
from rolelane.billing.models import Subscription, SubscriptionStatus
from rolelane.config import get_settings
from rolelane.database import db
from rolelane.errors import NotFoundError
from rolelane.profiles.changes import mark_applicant_changed

# Covers a late renewal notification and a payment that the store is still retrying.
RENEWAL_GRACE_PERIOD = timedelta(days=3)


@dataclass(frozen=True)
class SubscriptionChange:
    user_id: uuid.UUID
    provider_customer_id: str
    status: SubscriptionStatus
    period_end: datetime
    occurred_at: datetime


@dataclass(frozen=True)
class PlanStatus:
    plan: Plan
    ai_apps_used: int
    ai_apps_limit: int
    has_ai_access: bool
    premium_until: datetime | None
    subscription: Subscription | None
    price: str | None
    checkout_url: str | None
    portal_url: str | None


def get_plan_status(user: User) -> PlanStatus:
    settings = get_settings()
    return PlanStatus(
        plan=user.effective_plan,
        ai_apps_used=user.ai_apps_used,
        ai_apps_limit=FREE_AI_APPLICATION_LIMIT,
        has_ai_access=has_ai_access(user),
        premium_until=user.premium_until,
        subscription=_find_subscription(user.id),
        price=settings.premium_price,
        checkout_url=_build_checkout_url(user.id),
        portal_url=str(settings.billing_portal_url) if settings.billing_portal_url else None,
    )


def apply_subscription_change(change: SubscriptionChange) -> None:
    """Store `change` and set the plan. A repeated or out-of-order change has no effect."""
    user = db.session.get(User, change.user_id, with_for_update={"key_share": True})
    if user is None:
        raise NotFoundError
    subscription = _find_subscription(user.id)
    if subscription is None or change.occurred_at > subscription.occurred_at:
        subscription = subscription or Subscription(user_id=user.id)
        subscription.provider_customer_id = change.provider_customer_id
        subscription.status = change.status
        subscription.period_end = change.period_end
        subscription.occurred_at = change.occurred_at
        db.session.add(subscription)
        user.premium_until = _compute_premium_end(change)
        user.plan = Plan.PREMIUM if user.premium_until > change.occurred_at else Plan.FREE
        # An upgrade lets waiting applications get the drafts that the free limit withheld.
        mark_applicant_changed(user.id)
    db.session.commit()


def _compute_premium_end(change: SubscriptionChange) -> datetime:
    if change.status is SubscriptionStatus.CANCELED:
        return change.period_end
    return change.period_end + RENEWAL_GRACE_PERIOD


def _find_subscription(user_id: uuid.UUID) -> Subscription | None:
    return db.session.scalar(select(Subscription).where(Subscription.user_id == user_id))


def _build_checkout_url(user_id: uuid.UUID) -> str | None:
    base_url = get_settings().checkout_url
    if base_url is None:
        return None
    return str(httpx.URL(str(base_url)).copy_set_param("userId", str(user_id)))
