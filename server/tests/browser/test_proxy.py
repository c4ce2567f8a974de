import asyncio
import socket
from contextlib import closing

from rolelane.browser.address_policy import AddressPolicy
from rolelane.browser.proxy import CONNECT_TO_DOMAIN_REQUEST, FilteringProxy

HOST = "careers.example"
GREETING = b"\x05\x01\x00"


async def fetch_through_proxy(port):
    proxy = FilteringProxy(AddressPolicy(frozenset({(HOST, port)})))
    async with await proxy.start_server() as server:
        reader, writer = await asyncio.open_connection(*server.sockets[0].getsockname())
        with closing(writer):
            target = bytes([len(HOST)]) + HOST.encode() + port.to_bytes(2)
            writer.write(GREETING + CONNECT_TO_DOMAIN_REQUEST + target + b"GET / HTTP/1.0\r\n\r\n")
            return await reader.read()


def test_host_is_resolved_once_so_a_second_dns_answer_is_never_used(page_server, monkeypatch):
    resolved_hosts = []

    def resolve_to_page_server(host, *arguments):
        resolved_hosts.append(host)
        return [(socket.AF_INET, socket.SOCK_STREAM, 0, "", page_server.server_address)]

    monkeypatch.setattr(socket, "getaddrinfo", resolve_to_page_server)

    response = asyncio.run(fetch_through_proxy(page_server.server_port))

    assert b"HTTP/1.0 404" in response
    assert resolved_hosts.count(HOST) == 1
