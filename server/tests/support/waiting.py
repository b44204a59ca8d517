import time

POLL_INTERVAL_SECONDS = 0.01


def wait_until(predicate, timeout_seconds=20):
    deadline = time.monotonic() + timeout_seconds
    while not predicate():
        if time.monotonic() > deadline:
            raise TimeoutError(f"predicate still false after timeout_seconds={timeout_seconds}")
        time.sleep(POLL_INTERVAL_SECONDS)
