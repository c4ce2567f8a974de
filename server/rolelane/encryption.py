"""Column types that are encrypted at rest."""

import json
from typing import Any, cast

from cryptography.fernet import Fernet, MultiFernet
from flask import current_app
from sqlalchemy import Dialect, LargeBinary, TypeDecorator

from rolelane.config import Settings


def create_cipher(settings: Settings) -> MultiFernet:
    """The first of `encryption_keys` encrypts; every key decrypts."""
    return MultiFernet([Fernet(key.get_secret_value()) for key in settings.encryption_keys])


def get_cipher() -> MultiFernet:
    return cast(MultiFernet, current_app.extensions["cipher"])


class EncryptedBytes(TypeDecorator[Any]):
    impl = LargeBinary
    cache_ok = True

    def serialize_value(self, value: Any) -> bytes:
        return bytes(value)

    def deserialize_value(self, plaintext: bytes) -> Any:
        return plaintext

    def process_bind_param(self, value: Any, dialect: Dialect) -> bytes | None:
        return None if value is None else get_cipher().encrypt(self.serialize_value(value))

    def process_result_value(self, value: bytes | None, dialect: Dialect) -> Any:
        return None if value is None else self.deserialize_value(get_cipher().decrypt(value))


class EncryptedText(EncryptedBytes):
    cache_ok = True

    def serialize_value(self, value: str) -> bytes:
        return value.encode()

    def deserialize_value(self, plaintext: bytes) -> str:
        return plaintext.decode()


class EncryptedJson(EncryptedBytes):
    """In-place changes are not tracked: assign a new value to the attribute."""

    cache_ok = True

    def serialize_value(self, value: Any) -> bytes:
        return json.dumps(value).encode()

    def deserialize_value(self, plaintext: bytes) -> Any:
        return json.loads(plaintext)
