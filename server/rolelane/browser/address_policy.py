"""Decides which network addresses the worker's browser may connect to."""

from dataclasses import dataclass


@dataclass(frozen=True)
class AddressPolicy:
    """Allows public addresses, and the (host, port) pairs in `allowed_endpoints`."""

    allowed_endpoints: frozenset[tuple[str, int]] = frozenset()
