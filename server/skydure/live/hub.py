"""Distributes the signals of one Redis subscription to the WebSockets of this process."""

import asyncio
from collections import defaultdict
from collections.abc import Iterator
from contextlib import contextmanager

import structlog
from redis import RedisError
from redis.asyncio import Redis

from skydure.live.signals import Signal, get_channel_name
from skydure.settings import get_settings

logger = structlog.get_logger()

RECONNECT_DELAY_SECONDS = 1
PING_INTERVAL_SECONDS = 5


class SubscriptionLostError(Exception):
    """Signals may have been missed, so the client must reconnect and refetch."""


class Subscription:
    """The signals that one WebSocket has yet to send. Identical signals merge."""

    def __init__(self) -> None:
        self._signals: set[Signal] = set()
        self._changed = asyncio.Event()
        self._is_lost = False

    def add_signal(self, signal: Signal) -> None:
        self._signals.add(signal)
        self._changed.set()

    def mark_lost(self) -> None:
        self._is_lost = True
        self._changed.set()

    async def take_signals(self, timeout_seconds: float) -> set[Signal]:
        """Returns an empty set if no signal arrives within timeout_seconds."""
        try:
            await asyncio.wait_for(self._changed.wait(), timeout_seconds)
        except TimeoutError:
            return set()
        if self._is_lost:
            raise SubscriptionLostError
        self._changed.clear()
        signals, self._signals = self._signals, set()
        return signals


class LiveHub:
    def __init__(self) -> None:
        self.is_connected = False
        self._subscriptions_by_team: defaultdict[int, set[Subscription]] = defaultdict(set)

    @contextmanager
    def subscribe_to_team(self, team_id: int) -> Iterator[Subscription]:
        if not self.is_connected:
            raise SubscriptionLostError
        subscription = Subscription()
        self._subscriptions_by_team[team_id].add(subscription)
        try:
            yield subscription
        finally:
            self._subscriptions_by_team[team_id].remove(subscription)

    async def relay_signals(self) -> None:
        while True:
            try:
                await self._read_channel()
            except (RedisError, OSError) as error:
                logger.warning("live_channel_unavailable", error=repr(error))
            self.is_connected = False
            for subscriptions in self._subscriptions_by_team.values():
                for subscription in subscriptions:
                    subscription.mark_lost()
            await asyncio.sleep(RECONNECT_DELAY_SECONDS)

    async def _read_channel(self) -> None:
        redis = Redis.from_url(get_settings().redis_url, socket_timeout=PING_INTERVAL_SECONDS)
        async with redis, redis.pubsub() as pubsub:
            await pubsub.subscribe(get_channel_name())
            is_reply_due = True
            while True:
                message = await pubsub.get_message(timeout=PING_INTERVAL_SECONDS)
                if message is None and is_reply_due:
                    raise TimeoutError(f"Redis did not reply within {PING_INTERVAL_SECONDS} s.")
                self.is_connected = True
                is_reply_due = message is None
                if message is None:
                    await pubsub.ping()
                elif message["type"] == "message":
                    self._dispatch_signal(Signal.model_validate_json(message["data"]))

    def _dispatch_signal(self, signal: Signal) -> None:
        for subscription in self._subscriptions_by_team.get(signal.team_id, ()):
            subscription.add_signal(signal)
