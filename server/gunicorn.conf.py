"""Gunicorn's configuration. WEB_CONCURRENCY sets the process count and --bind the address."""

worker_class = "gthread"
# Each open Socket.IO connection occupies one thread. Threads are started on demand.
threads = 500
keepalive = 75
graceful_timeout = 10
control_socket_disable = True
