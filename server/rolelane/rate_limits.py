"""Request rate limits, counted in Redis."""

from flask_jwt_extended import get_jwt_identity
from flask_limiter import Limiter
from flask_limiter.util import get_remote_address

from rolelane.config import get_settings

# While Redis is down, each process counts in its own memory, so that limits still apply.
limiter = Limiter(get_remote_address, in_memory_fallback_enabled=True)


def get_user_key() -> str:
    return str(get_jwt_identity())


limit_per_user = limiter.shared_limit(
    lambda: get_settings().user_rate_limit, scope="user", key_func=get_user_key
)
