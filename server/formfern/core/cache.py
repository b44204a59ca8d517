"""Per-user cache keys, and a Redis backend whose outage only costs cache misses."""

import logging
from collections.abc import Iterator
from contextlib import contextmanager
from functools import cache, cached_property
from typing import Any, cast

from django.core.cache.backends.redis import RedisCache, RedisCacheClient
from redis import Redis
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


class _SingleServerCacheClient(RedisCacheClient):
    """Keeps one thread-safe Redis object. The base class builds a new one for each command."""

    @cached_property
    def _redis(self) -> Redis:
        return super().get_client(write=True)

    def get_client(self, key: object = None, *, write: bool = False) -> Redis:
        return self._redis


# Under ASGI, Django builds a backend per request. Sharing the client keeps its connections open.
_get_shared_client = cache(_SingleServerCacheClient)


class FailOpenRedisCache(RedisCache):
    def __init__(self, server: str, params: dict[str, Any]) -> None:
        super().__init__(server, params)
        self._cache = _get_shared_client((server,), **params.get("OPTIONS", {}))

    def add(self, *args: Any, **kwargs: Any) -> bool:  # noqa: ANN401
        with _log_redis_error("add"):
            return super().add(*args, **kwargs)
        return False

    def incr(self, key: str, delta: int = 1, version: int | None = None) -> int:
        with _log_redis_error("incr"):
            # Unlike Django's method, Redis's own command counts a missing key from zero.
            client = self._cache.get_client(write=True)
            return cast(int, client.incr(self.make_and_validate_key(key, version), delta))
        return delta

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
