from django.db import connection


def release_database_connection() -> None:
    """Return this thread's connection to the pool, so that a slow call cannot exhaust it."""
    if not connection.in_atomic_block:
        connection.close()
