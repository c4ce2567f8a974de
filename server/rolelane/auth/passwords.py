"""Password hashing."""

import unicodedata

from argon2 import PasswordHasher
from argon2.exceptions import VerifyMismatchError

_hasher = PasswordHasher()


def hash_password(password: str) -> str:
    return _hasher.hash(_normalize_password(password))


def verify_password(password_hash: str | None, password: str) -> bool:
    if password_hash is None:
        # Takes as long as a verification, so that timing does not reveal a missing account.
        hash_password(password)
        return False
    try:
        return _hasher.verify(password_hash, _normalize_password(password))
    except VerifyMismatchError:
        return False


def _normalize_password(password: str) -> str:
    # Keyboards differ in whether they send an accented letter as one code point or two.
    return unicodedata.normalize("NFKC", password)
