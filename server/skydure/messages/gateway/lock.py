"""Elects one gateway worker per database with a MySQL named lock."""

from collections.abc import Iterator
from contextlib import contextmanager

from sqlalchemy import Connection, func, select, text

from skydure.database import get_engine

MAX_LOCK_NAME_LENGTH = 64
# MySQL ends the session after this idle time, which frees the lock of a host that has vanished.
IDLE_TIMEOUT_SECONDS = 120


class GatewayLock:
    def __init__(self, connection: Connection) -> None:
        self.connection = connection
        # A named lock is global to the server, which can hold several SkyDure databases.
        self.name = f"gateway:{get_engine().url.database}"[:MAX_LOCK_NAME_LENGTH]

    def acquire(self, timeout_seconds: int) -> bool:
        return bool(self.connection.scalar(select(func.get_lock(self.name, timeout_seconds))))

    def is_held(self) -> bool:
        """Raises OperationalError if the session has ended, as it does when MySQL restarts."""
        is_holder = func.is_used_lock(self.name) == func.connection_id()
        return bool(self.connection.scalar(select(is_holder)))


@contextmanager
def open_gateway_lock() -> Iterator[GatewayLock]:
    with get_engine().connect().execution_options(isolation_level="AUTOCOMMIT") as connection:
        # A detached connection closes on exit and does not carry the lock back into the pool.
        connection.detach()
        connection.execute(text(f"SET SESSION wait_timeout = {IDLE_TIMEOUT_SECONDS}"))
        yield GatewayLock(connection)
