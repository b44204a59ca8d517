"""Per-user cache keys, and a Redis backend whose outage only costs cache misses."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

from django.core.cache.backends.redis import RedisCache
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)


def build_user_key(user_id: int, *parts: str) -> str:
    """Scope a cache key or a Channels group name to one user."""
    return ".".join(["user", str(user_id), *parts])


@contextmanager
def _log_redis_error(operation: str) -> Iterator[None]:
    try:
        yield
    except RedisError as error:
        logger.error("cache %s failed: %s", operation, error)


class FailOpenRedisCache(RedisCache):
    def get(self, key: str, default: object = None, version: int | None = None) -> object:
        with _log_redis_error("get"):
            return super().get(key, default, version)
        return default

    def set(self, *args: Any, **kwargs: Any) -> None:  # noqa: ANN401
        with _log_redis_error("set"):
            super().set(*args, **kwargs)

    def delete(self, key: str, version: int | None = None) -> bool:
        with _log_redis_error("delete"):
            return super().delete(key, version)
        return False
