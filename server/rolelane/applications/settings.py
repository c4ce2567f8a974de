"""Configuration of the application queue."""

from pydantic import BaseModel, Field


class QueueSettings(BaseModel):
    # Minimum time between two form visits to one host. 0 disables pacing.
    employer_host_interval_seconds: float = Field(default=2, ge=0)
    form_timeout_seconds: float = Field(default=90, gt=0)
    confirmation_timeout_seconds: float = Field(default=30, gt=0)
    # A live worker renews its claim, so this only bounds the time to detect a dead one.
    claim_timeout_seconds: float = Field(default=30, gt=0)
    lease_timeout_seconds: float = Field(default=600, gt=0)
    recovery_interval_seconds: float = Field(default=10, gt=0)
