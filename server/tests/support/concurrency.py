from concurrent.futures import ThreadPoolExecutor


def call_concurrently(function, call_count):
    """Call `function` once in each of `call_count` threads, and return the results."""
    with ThreadPoolExecutor(call_count) as executor:
        futures = [executor.submit(function) for _ in range(call_count)]
    return [future.result() for future in futures]
