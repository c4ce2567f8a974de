"""Configuration, read from environment variables and validated at start-up."""

from typing import Annotated, Literal, cast

from cryptography.fernet import Fernet
from flask import current_app
from pydantic import Field, HttpUrl, SecretStr, field_validator
from pydantic_settings import BaseSettings, NoDecode, SettingsConfigDict
from sqlalchemy import URL, make_url

from rolelane.applications.settings import QueueSettings

MAX_PRICE_LENGTH = 60
MIN_SECRET_LENGTH = 32


class Settings(QueueSettings, BaseSettings):
    """Each field is read from the environment variable of the same name in upper case."""

    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)

    database_url: str = Field(pattern=r"^postgres(ql)?(\+psycopg)?://", repr=False)
    redis_url: str = Field(pattern=r"^rediss?://", repr=False)
    redis_key_prefix: str = "rolelane:"

    jwt_secret_key: SecretStr = Field(min_length=MIN_SECRET_LENGTH)
    encryption_keys: Annotated[list[SecretStr], NoDecode] = Field(min_length=1)

    cors_origins: Annotated[list[str], NoDecode] = []
    trusted_proxy_count: int = Field(default=0, ge=0)
    log_level: Literal["INFO", "WARNING", "ERROR"] = "INFO"

    smtp_host: str
    smtp_port: int = 587
    smtp_security: Literal["starttls", "tls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr = SecretStr("")
    mail_sender: str

    chromium_path: str | None = None

    model_server_url: HttpUrl | None = None
    model_server_model: str = ""
    model_server_api_key: SecretStr | None = None
    model_server_timeout_seconds: float = Field(default=8, gt=0)

    premium_price: str | None = Field(default=None, max_length=MAX_PRICE_LENGTH)
    checkout_url: HttpUrl | None = None
    billing_portal_url: HttpUrl | None = None
    billing_notification_secret: SecretStr | None = Field(
        default=None, min_length=MIN_SECRET_LENGTH
    )

    user_rate_limit: str = "1200 per minute"
    auth_rate_limit: str = "30 per minute"
    sign_in_failure_rate_limit: str = "10 per 15 minutes"
    code_request_rate_limit: str = "5 per hour"
    resume_upload_rate_limit: str = "30 per hour"

    @field_validator("encryption_keys", "cors_origins", mode="before")
    @classmethod
    def split_comma_separated_value(cls, value: object) -> object:
        return [part.strip() for part in value.split(",")] if isinstance(value, str) else value

    @field_validator("encryption_keys")
    @classmethod
    def validate_fernet_keys(cls, keys: list[SecretStr]) -> list[SecretStr]:
        for key in keys:
            Fernet(key.get_secret_value())
        return keys

    @property
    def sqlalchemy_url(self) -> URL:
        return make_url(self.database_url).set(drivername="postgresql+psycopg")


def get_settings() -> Settings:
    return cast(Settings, current_app.extensions["settings"])
