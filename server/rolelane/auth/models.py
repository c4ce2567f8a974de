import uuid
from datetime import datetime
from enum import StrEnum

from sqlalchemy.orm import Mapped, mapped_column

from rolelane.database import Entity, UserRecord, get_current_time

# Column.info of a credential: the account export omits such columns.
CREDENTIAL_INFO = {"credential": True}


class Plan(StrEnum):
    FREE = "free"
    PREMIUM = "premium"


class User(Entity):
    __tablename__ = "users"

    auth_id: Mapped[uuid.UUID] = mapped_column(unique=True, default=uuid.uuid4)
    email: Mapped[str] = mapped_column(unique=True)
    email_verified: Mapped[bool] = mapped_column(default=False)
    password_hash: Mapped[str | None] = mapped_column(info=CREDENTIAL_INFO)
    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    plan: Mapped[Plan] = mapped_column(default=Plan.FREE)
    premium_until: Mapped[datetime | None]
    ai_apps_used: Mapped[int] = mapped_column(default=0)
    # Incremented by every change to the profile, resume, saved answers or plan.
    applicant_version: Mapped[int] = mapped_column(default=0)

    @property
    def has_password(self) -> bool:
        return self.password_hash is not None

    @property
    def effective_plan(self) -> Plan:
        """Premium ends at `premium_until` even if no billing notification arrives."""
        has_expired = self.premium_until is None or self.premium_until <= get_current_time()
        return Plan.FREE if has_expired else self.plan


class AuthSession(UserRecord):
    """One sign-in. A token is valid only while its session row exists."""

    __tablename__ = "auth_sessions"

    created_at: Mapped[datetime] = mapped_column(default=get_current_time)
    expires_at: Mapped[datetime]


class SignInCode(Entity):
    """The one-time code of an address, which may not have an account yet."""

    __tablename__ = "sign_in_codes"

    email: Mapped[str] = mapped_column(unique=True)
    code_hash: Mapped[str] = mapped_column(info=CREDENTIAL_INFO)
    expires_at: Mapped[datetime] = mapped_column(index=True)
    attempt_count: Mapped[int]
