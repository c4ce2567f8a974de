from datetime import datetime
from enum import StrEnum

from sqlalchemy import UniqueConstraint
from sqlalchemy.orm import Mapped

from rolelane.database import UserRecord


class SubscriptionStatus(StrEnum):
    ACTIVE = "active"
    PAST_DUE = "past_due"
    CANCELED = "canceled"


class Subscription(UserRecord):
    __tablename__ = "subscriptions"
    __table_args__ = (UniqueConstraint("user_id"),)

    provider_customer_id: Mapped[str]
    status: Mapped[SubscriptionStatus]
    period_end: Mapped[datetime]
    # The provider's time of the latest applied change.
    occurred_at: Mapped[datetime]
