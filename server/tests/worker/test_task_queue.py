import socket

import pytest
from flask import Flask
from kombu.exceptions import OperationalError

from rolelane.task_queue import PROCESS_TASK, configure_celery, send_task


def test_sending_a_task_does_not_wait_for_redis_to_return(settings):
    app = Flask(__name__)
    # A socket that is bound and not listening refuses every connection.
    with socket.socket() as closed_socket, app.app_context():
        closed_socket.bind(("127.0.0.1", 0))
        redis_url = f"redis://127.0.0.1:{closed_socket.getsockname()[1]}"
        configure_celery(app, settings.model_copy(update={"redis_url": redis_url}))

        with pytest.raises(OperationalError):
            send_task(PROCESS_TASK)
