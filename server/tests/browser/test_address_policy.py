import socket
from ipaddress import ip_address

import pytest

from rolelane.browser.address_policy import AddressPolicy
from tests.support.polling import wait_until


@pytest.mark.parametrize(
    "address",
    [
        "0.0.0.0",
        "10.1.2.3",
        "100.64.0.1",
        "127.0.0.1",
        "168.63.129.16",
        "169.254.10.20",
        "172.16.0.1",
        "192.0.0.192",
        "192.168.1.1",
        "224.0.0.1",
        "255.255.255.255",
        "::",
        "::1",
        "::10.0.0.1",
        "::ffff:127.0.0.1",
        "64:ff9b::10.0.0.1",
        "2002:c0a8:101::1",
        "fc00::1",
        "fe80::1",
        "fec0::1",
        "ff0e::1",
    ],
)
def test_policy_refuses_an_address_that_is_not_public(address):
    assert not AddressPolicy().allows_connection("careers.example", 443, ip_address(address))


@pytest.mark.parametrize("address", ["93.184.216.34", "2606:4700::1", "64:ff9b::93.184.216.34"])
def test_policy_allows_a_public_address(address):
    assert AddressPolicy().allows_connection("careers.example", 443, ip_address(address))


@pytest.mark.parametrize(
    ("host", "port", "expected"),
    [("127.0.0.1", 8100, True), ("127.0.0.1", 8101, False), ("careers.example", 8100, False)],
)
def test_allowed_endpoint_covers_only_its_host_and_port(host, port, expected):
    policy = AddressPolicy(allowed_endpoints=frozenset({("127.0.0.1", 8100)}))

    assert policy.allows_connection(host, port, ip_address("127.0.0.1")) is expected


@pytest.mark.parametrize("host", ["127.0.0.1", "localhost", "2130706433", "[::ffff:127.0.0.1]"])
def test_navigation_to_loopback_is_blocked(private_server, fill_form, host):
    result = fill_form(f"http://{host}:{private_server.server_port}/")

    assert (result.outcome, private_server.connection_count) == ("blocked_address", 0)


def test_redirect_hop_to_loopback_is_blocked(page_server, private_server, fill_form):
    private_hop_url = private_server.add_redirect(page_server.add_form())

    result = fill_form(page_server.add_redirect(private_hop_url))

    assert (result.outcome, private_server.connection_count) == ("blocked_address", 0)


def test_apply_link_to_loopback_is_blocked(page_server, private_server, fill_form):
    url = page_server.add_page(
        f'<h1>Designer</h1><a href="{private_server.add_form()}">Apply now</a>'
    )

    result = fill_form(url)

    assert (result.outcome, private_server.connection_count) == ("blocked_address", 0)


def test_popup_cannot_reach_loopback(page_server, private_server, fill_form):
    url = page_server.add_page(f"""<h1>Designer</h1>
        <button onclick="window.open('{private_server.add_form()}')">Apply now</button>""")

    result = fill_form(url)

    assert (result.outcome, private_server.connection_count) == ("unreachable", 0)


def test_subresources_and_websockets_cannot_reach_loopback(page_server, private_server, fill_form):
    completion_url = page_server.add_page()
    url = page_server.add_form(f"""<script>
        const target = '{private_server.url}';
        const loadElement = tag => new Promise(resolve => document.body.append(Object.assign(
          document.createElement(tag), {{src: target, onload: resolve, onerror: resolve}})));
        Promise.allSettled([
          ...['img', 'script', 'iframe'].map(loadElement),
          fetch(target),
          new Promise(resolve => new WebSocket(target.replace('http', 'ws')).onclose = resolve),
        ]).then(() => fetch('{completion_url}'));
    </script>""")

    def wait_for_attempts(*counts):
        wait_until(lambda: completion_url in page_server.request_headers_by_url)

    result = fill_form(url, report_progress=wait_for_attempts)

    assert (result.outcome, private_server.connection_count) == ("complete", 0)


def test_public_looking_name_that_resolves_to_loopback_is_blocked(
    private_server, fill_form, monkeypatch
):
    resolve_host = socket.getaddrinfo

    def resolve_to_loopback(host, *args, **kwargs):
        return resolve_host("127.0.0.1" if host == "careers.example" else host, *args, **kwargs)

    monkeypatch.setattr(socket, "getaddrinfo", resolve_to_loopback)

    result = fill_form(f"http://careers.example:{private_server.server_port}/")

    assert (result.outcome, private_server.connection_count) == ("blocked_address", 0)


def test_form_is_not_reported_to_the_autofill_service_of_chromium(
    page_server, fill_form, monkeypatch
):
    resolve_host = socket.getaddrinfo
    hosts = []

    def record_host(host, *args, **kwargs):
        hosts.append(host)
        return resolve_host("127.0.0.1", *args, **kwargs)

    monkeypatch.setattr(socket, "getaddrinfo", record_host)

    for _ in range(3):
        fill_form(page_server.add_form())

    assert "127.0.0.1" in hosts
    assert "content-autofill.googleapis.com" not in hosts


def test_file_url_is_blocked(tmp_path, fill_form):
    page_path = tmp_path / "form.html"
    page_path.write_text("<label>Email <input type=email></label>")

    assert fill_form(page_path.as_uri()).outcome == "blocked_address"
