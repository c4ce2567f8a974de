import time

POLL_INTERVAL_SECONDS = 0.05


def wait_until(get_value, timeout_seconds=90):
    """Return the first truthy result of `get_value`."""
    deadline = time.monotonic() + timeout_seconds
    while not (value := get_value()):
        assert time.monotonic() < deadline, f"condition is false after {timeout_seconds=}"
        time.sleep(POLL_INTERVAL_SECONDS)
    return value
