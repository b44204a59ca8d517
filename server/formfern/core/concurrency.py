"""Bounds the number of HTTP requests that one server process handles at a time."""

import asyncio
from collections.abc import Awaitable, Callable, Mapping
from typing import Any

AsgiApplication = Callable[[Any, Any, Any], Awaitable[None]]

# Enough to keep one core busy while each request waits a second or two for Google.
MAX_CONCURRENT_REQUEST_COUNT = 64


class ConcurrencyLimitMiddleware:
    """Makes the requests above the limit wait in order of arrival.

    Django starts a thread for each request. In a burst, thousands of threads compete for the
    interpreter, and those that hold a database connection keep it until the pool times out.
    """

    def __init__(
        self, application: AsgiApplication, max_count: int = MAX_CONCURRENT_REQUEST_COUNT
    ) -> None:
        self._application = application
        self._semaphore = asyncio.Semaphore(max_count)

    async def __call__(self, scope: Mapping[str, object], receive: object, send: object) -> None:
        # A busy process is still healthy.
        if scope["path"] == "/health":
            await self._application(scope, receive, send)
            return
        async with self._semaphore:
            await self._application(scope, receive, send)
