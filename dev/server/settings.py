"""Configuration of the dev servers. Environment variables override these defaults."""

import base64
import os
from typing import Any

from rolelane.config import Settings

DEV_HOST = os.environ.get("DEV_HOST", "127.0.0.1")
EMPLOYER_SITE_PORT = int(os.environ.get("EMPLOYER_SITE_PORT", "8100"))
EMPLOYER_SITE_URL = f"http://{DEV_HOST}:{EMPLOYER_SITE_PORT}"
# The employer site serves its embedded forms from a second origin.
EMBEDDED_FORM_PORT = int(os.environ.get("EMBEDDED_FORM_PORT", EMPLOYER_SITE_PORT + 1))

LOOSE_RATE_LIMIT = "100000 per minute"
DEFAULTS: dict[str, Any] = {
    "database_url": "postgresql:///rolelane_dev",
    "redis_url": "redis://127.0.0.1:6379",
    "redis_key_prefix": "rolelane-dev:",
    "jwt_secret_key": "rolelane-development-only-jwt-secret",
    "encryption_keys": base64.urlsafe_b64encode(b"rolelane-development-only-key-01").decode(),
    "cors_origins": "*",
    "log_level": "WARNING",
    "smtp_host": "127.0.0.1",
    "mail_sender": "Rolelane <codes@rolelane.example>",
    "employer_host_interval_seconds": 0.5,
    "user_rate_limit": LOOSE_RATE_LIMIT,
    "auth_rate_limit": LOOSE_RATE_LIMIT,
    "code_request_rate_limit": LOOSE_RATE_LIMIT,
    "resume_upload_rate_limit": LOOSE_RATE_LIMIT,
}


def load_dev_settings() -> Settings:
    defaults = {name: value for name, value in DEFAULTS.items() if not os.environ.get(name.upper())}
    return Settings(**defaults)
