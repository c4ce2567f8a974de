"""Gunicorn's configuration. WEB_CONCURRENCY sets the process count and --bind the address."""

import gc

from rolelane.ai.preloading import preload_vocabularies
from rolelane.ai.questions import classify_question
from rolelane.ai.resume_parser.extraction.process import start_fork_server

worker_class = "gthread"
# Each open Socket.IO connection occupies one thread. Threads are started on demand.
threads = 500
keepalive = 75
graceful_timeout = 10
control_socket_disable = True


def on_starting(_server: object) -> None:
    # Loaded before the fork, so that processes share them and no request waits for them.
    preload_vocabularies()
    classify_question("What is your notice period?")
    # Otherwise each full collection scans the vocabularies, which stalls a request for 250 ms.
    gc.freeze()


def post_worker_init(_worker: object) -> None:
    start_fork_server()
