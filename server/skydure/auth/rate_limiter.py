"""Counts attempts in Redis, and in this process's memory while Redis is unavailable."""

import math
from collections.abc import Callable
from datetime import datetime, timedelta
from functools import cache
from typing import TypeVar

import structlog
from limits import RateLimitItem
from limits.storage import MemoryStorage, RedisStorage
from limits.strategies import MovingWindowRateLimiter
from redis import Redis, RedisError

from skydure.auth.digests import compute_keyed_digest
from skydure.auth.errors import RateLimitedError
from skydure.clock import get_current_time
from skydure.redis_client import get_redis
from skydure.settings import get_settings

logger = structlog.get_logger()

# After a failure Redis is skipped for this long, so that requests do not each wait for a timeout.
REDIS_RETRY_DELAY = timedelta(seconds=30)

Result = TypeVar("Result")


class RateLimiter:
    """A counter is identified by scope and subject. The subject is hashed, as it is personal."""

    def __init__(self, redis: Redis, key_prefix: str) -> None:
        storage = RedisStorage("redis://", redis.connection_pool, key_prefix)
        self._redis_strategy = MovingWindowRateLimiter(storage)
        self._memory_strategy = MovingWindowRateLimiter(MemoryStorage())
        self._redis_retry_time: datetime | None = None

    def count_attempt(self, limit: RateLimitItem, *, scope: str, subject: str) -> None:
        """Raises RateLimitedError if limit is already reached."""
        key = compute_keyed_digest(scope, subject)
        if self._run_operation(lambda strategy: strategy.hit(limit, key)):
            return
        window = self._run_operation(lambda strategy: strategy.get_window_stats(limit, key))
        delay_seconds = max(1, math.ceil(window.reset_time - get_current_time().timestamp()))
        raise RateLimitedError(
            f"scope={scope} is limited to {limit}.", headers={"Retry-After": str(delay_seconds)}
        )

    def clear_attempts(self, limit: RateLimitItem, *, scope: str, subject: str) -> None:
        key = compute_keyed_digest(scope, subject)
        self._run_operation(lambda strategy: strategy.clear(limit, key))

    def _run_operation(self, operation: Callable[[MovingWindowRateLimiter], Result]) -> Result:
        if self._redis_retry_time is None or get_current_time() >= self._redis_retry_time:
            try:
                return operation(self._redis_strategy)
            except RedisError as error:
                logger.warning("rate_limit_storage_unavailable", error=repr(error))
                self._redis_retry_time = get_current_time() + REDIS_RETRY_DELAY
        return operation(self._memory_strategy)


@cache
def get_rate_limiter() -> RateLimiter:
    return RateLimiter(get_redis(), f"{get_settings().redis_key_prefix}limits")
