"""Serves a loopback HTTP server over HTTPS, with a self-signed certificate."""

import select
import socket
import ssl
import threading
from contextlib import contextmanager, suppress
from datetime import UTC, datetime, timedelta
from socketserver import BaseRequestHandler, ThreadingTCPServer

from cryptography import x509
from cryptography.hazmat.primitives.asymmetric import ec
from cryptography.hazmat.primitives.hashes import SHA256
from cryptography.hazmat.primitives.serialization import Encoding, NoEncryption, PrivateFormat

HOST = "127.0.0.1"
CHUNK_BYTES = 64 * 1024


class TlsHandler(BaseRequestHandler):
    def handle(self):
        with (
            suppress(OSError),
            self.server.tls_context.wrap_socket(self.request, server_side=True) as client,
            socket.create_connection((HOST, self.server.target_port)) as target,
        ):
            peers = {client: target, target: client}
            while True:
                source, *_ = select.select(list(peers), [], [])[0]
                if not (chunk := source.recv(CHUNK_BYTES)):
                    break
                peers[source].sendall(chunk)
            # The client learns of the close from an encrypted alert, while TCP stays open.
            client.unwrap()


def create_tls_context(directory):
    key = ec.generate_private_key(ec.SECP256R1())
    name = x509.Name.from_rfc4514_string(f"CN={HOST}")
    certificate = x509.CertificateBuilder(
        issuer_name=name,
        subject_name=name,
        public_key=key.public_key(),
        serial_number=1,
        not_valid_before=datetime.now(UTC),
        not_valid_after=datetime.now(UTC) + timedelta(days=1),
    ).sign(key, SHA256())
    pem_path = directory / "server.pem"
    pem_path.write_bytes(
        key.private_bytes(Encoding.PEM, PrivateFormat.PKCS8, NoEncryption())
        + certificate.public_bytes(Encoding.PEM)
    )
    context = ssl.SSLContext(ssl.PROTOCOL_TLS_SERVER)
    context.load_cert_chain(pem_path)
    return context


@contextmanager
def run_tls_proxy(target_port, certificate_directory):
    """Yield the proxy's host and port."""
    with ThreadingTCPServer((HOST, 0), TlsHandler) as server:
        server.daemon_threads = True
        server.tls_context = create_tls_context(certificate_directory)
        server.target_port = target_port
        threading.Thread(target=server.serve_forever, daemon=True).start()
        yield server.server_address
        server.shutdown()
