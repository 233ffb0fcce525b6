import time


def wait_until(predicate, *, timeout_seconds=60):
    """Returns the first truthy result of `predicate`."""
    deadline = time.monotonic() + timeout_seconds
    while not (result := predicate()):
        if time.monotonic() > deadline:
            raise TimeoutError(f"{predicate} was not true within {timeout_seconds} seconds")
        time.sleep(0.05)
    return result
