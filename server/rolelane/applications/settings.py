"""Configuration of the application queue."""

from pydantic import BaseModel, Field


class QueueSettings(BaseModel):
    employer_host_interval_seconds: float = Field(default=2, ge=0)
