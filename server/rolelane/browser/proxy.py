"""A SOCKS5 proxy (RFC 1928) that applies the address policy to Chromium's connections.

Playwright's request interception does not see redirect hops. The proxy sees every connection, and
connects to the very address that it checked, so a second DNS answer cannot change the target.
"""

import asyncio
import socket
from collections import deque
from collections.abc import AsyncIterator
from contextlib import closing, suppress
from ipaddress import ip_address

from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.resend_guard import Connection, Endpoint, ResendGuard

NO_AUTHENTICATION_REPLY = b"\x05\x00"
# Chromium sends every host as a domain name, IP literals included.
CONNECT_TO_DOMAIN_REQUEST = b"\x05\x01\x00\x03"
SUCCESS_REPLY = b"\x05\x00\x00\x01" + bytes(6)

CONNECT_TIMEOUT_SECONDS = 10
CHUNK_BYTES = 256 * 1024
MAX_STREAM_BYTES = 64 * 1024 * 1024
REMEMBERED_REFUSAL_COUNT = 256


class FilteringProxy:
    def __init__(self, address_policy: AddressPolicy) -> None:
        self.resend_guard = ResendGuard()
        self._address_policy = address_policy
        self._refused_endpoints: deque[Endpoint] = deque(maxlen=REMEMBERED_REFUSAL_COUNT)

    async def start_server(self) -> asyncio.Server:
        return await asyncio.start_server(self._handle_client, "127.0.0.1", 0)

    def has_refused(self, endpoint: Endpoint) -> bool:
        """Chromium reports a refused and an unreachable endpoint with the same error."""
        return endpoint in self._refused_endpoints

    async def _handle_client(
        self, reader: asyncio.StreamReader, writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer), suppress(OSError, EOFError, UnicodeError):
            host, port = await _read_connect_request(reader, writer)
            remote_reader, remote_writer = await self._connect_to_host(host, port)
            writer.write(SUCCESS_REPLY)
            connection = Connection((host, port))
            await asyncio.gather(
                self._forward_chunks(
                    connection, self._read_requests(connection, reader), remote_writer
                ),
                self._forward_chunks(connection, _read_chunks(remote_reader), writer),
            )

    async def _read_requests(
        self, connection: Connection, reader: asyncio.StreamReader
    ) -> AsyncIterator[bytes]:
        async for chunk in _read_chunks(reader):
            await self.resend_guard.authorize_write(connection)
            yield chunk

    async def _forward_chunks(
        self, connection: Connection, chunks: AsyncIterator[bytes], writer: asyncio.StreamWriter
    ) -> None:
        with closing(writer):
            with suppress(OSError):
                async for chunk in chunks:
                    writer.write(chunk)
                    await writer.drain()
            self.resend_guard.record_close(connection)

    async def _connect_to_host(
        self, host: str, port: int
    ) -> tuple[asyncio.StreamReader, asyncio.StreamWriter]:
        records = await asyncio.get_running_loop().getaddrinfo(host, port, type=socket.SOCK_STREAM)
        addresses = [ip_address(socket_address[0]) for *_, socket_address in records]
        allowed_addresses = [
            address
            for address in addresses
            if self._address_policy.allows_connection(host, port, address)
        ]
        if not allowed_addresses:
            self._refused_endpoints.append((host, port))
        for address in allowed_addresses:
            with suppress(OSError):
                async with asyncio.timeout(CONNECT_TIMEOUT_SECONDS):
                    return await asyncio.open_connection(str(address), port)
        raise ConnectionError(f"no allowed address of {host=} accepted a connection on {port=}")


async def _read_connect_request(
    reader: asyncio.StreamReader, writer: asyncio.StreamWriter
) -> tuple[str, int]:
    _version, method_count = await reader.readexactly(2)
    await reader.readexactly(method_count)
    writer.write(NO_AUTHENTICATION_REPLY)
    if await reader.readexactly(len(CONNECT_TO_DOMAIN_REQUEST)) != CONNECT_TO_DOMAIN_REQUEST:
        raise ConnectionError("the SOCKS5 request is not a CONNECT to a domain name")
    (host_length,) = await reader.readexactly(1)
    host = await reader.readexactly(host_length)
    return host.decode("ascii"), int.from_bytes(await reader.readexactly(2))


async def _read_chunks(reader: asyncio.StreamReader) -> AsyncIterator[bytes]:
    byte_count = 0
    while byte_count < MAX_STREAM_BYTES and (chunk := await reader.read(CHUNK_BYTES)):
        byte_count += len(chunk)
        yield chunk
