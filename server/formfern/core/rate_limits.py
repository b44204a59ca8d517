"""Fixed-window request counters in the cache. Without Redis they count nothing."""

import time
from dataclasses import dataclass

from django.core.cache import cache

from formfern.core.cache import build_user_key
from formfern.core.errors import RateLimitedError


@dataclass(frozen=True)
class RateLimit:
    name: str
    max_count: int
    window_seconds: int = 60

    def count_user_call(self, user_id: int) -> None:
        self.count_call(build_user_key(user_id))

    def count_call(self, caller_key: str) -> None:
        """Count one call, and raise RateLimitedError if it exceeds `max_count` in this window."""
        window_index, elapsed_seconds = divmod(int(time.time()), self.window_seconds)
        key = f"{caller_key}.rate.{self.name}.{window_index}"
        # The key outlives its window, so it cannot expire between the two calls.
        cache.add(key, 0, 2 * self.window_seconds)
        if cache.incr(key) > self.max_count:
            raise RateLimitedError(
                limit_name=f"{self.name} ({self.max_count} per {self.window_seconds} s)",
                retry_after_seconds=self.window_seconds - elapsed_seconds,
            )
