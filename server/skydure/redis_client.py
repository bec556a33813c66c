from functools import cache

from redis import Redis

from skydure.settings import get_settings

# Short, because a request must complete while Redis is stopped or frozen.
REDIS_TIMEOUT_SECONDS = 0.5


@cache
def get_redis() -> Redis:
    return Redis.from_url(
        get_settings().redis_url,
        socket_timeout=REDIS_TIMEOUT_SECONDS,
        socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
    )
