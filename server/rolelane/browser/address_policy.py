"""Decides which network addresses the worker's browser may connect to."""

from dataclasses import dataclass
from ipaddress import IPv4Address, IPv4Network, IPv6Address, IPv6Network

GLOBAL_UNICAST_NETWORK = IPv6Network("2000::/3")
NAT64_NETWORK = IPv6Network("64:ff9b::/96")
# Cloud hosts serve instance data on these, and `is_global` accepts them.
CLOUD_INTERNAL_NETWORKS = (IPv4Network("192.0.0.0/24"), IPv4Network("168.63.129.16/32"))


@dataclass(frozen=True)
class AddressPolicy:
    """Allows public addresses, and the (host, port) pairs in `allowed_endpoints`."""

    allowed_endpoints: frozenset[tuple[str, int]] = frozenset()

    def allows_connection(self, host: str, port: int, address: IPv4Address | IPv6Address) -> bool:
        """`address` is one of the addresses that `host` resolved to."""
        return (host, port) in self.allowed_endpoints or _is_public_address(address)


def _is_public_address(address: IPv4Address | IPv6Address) -> bool:
    if isinstance(address, IPv4Address):
        is_cloud_internal = any(address in network for network in CLOUD_INTERNAL_NETWORKS)
        return address.is_global and not address.is_multicast and not is_cloud_internal
    if embedded_address := _get_embedded_ipv4_address(address):
        return _is_public_address(embedded_address)
    return address.is_global and address in GLOBAL_UNICAST_NETWORK


def _get_embedded_ipv4_address(address: IPv6Address) -> IPv4Address | None:
    if address in NAT64_NETWORK:
        return IPv4Address(address.packed[-4:])
    return address.ipv4_mapped or address.sixtofour
