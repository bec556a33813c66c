"""Connections and transactions."""

from collections.abc import Callable, Hashable, Iterator
from contextlib import contextmanager
from functools import cache

import structlog
from sqlalchemy import Engine, create_engine
from sqlalchemy.orm import Session

from skydure.settings import get_database_settings

logger = structlog.get_logger()

AFTER_COMMIT_KEY = "after_commit_calls"


@cache
def get_engine() -> Engine:
    settings = get_database_settings()
    return create_engine(
        settings.database_url,
        # Under REPEATABLE READ, a read after SELECT ... FOR UPDATE can return a stale snapshot.
        isolation_level="READ COMMITTED",
        pool_size=settings.database_pool_size,
        pool_pre_ping=True,
        # Statement parameters contain phone numbers, and exceptions reach the log.
        hide_parameters=True,
    )


@contextmanager
def open_transaction() -> Iterator[Session]:
    """Commits on success and then makes the calls registered with run_after_commit."""
    with Session(get_engine(), expire_on_commit=False) as session:
        yield session
        session.commit()
    for function, arguments in session.info.get(AFTER_COMMIT_KEY, {}):
        try:
            function(*arguments)
        except Exception as error:
            # The data is committed, and a periodic task repeats a lost notification.
            logger.warning("after_commit_call_failed", error=repr(error))


def begin_snapshot(session: Session) -> None:
    """Commits, and starts a transaction whose reads all see the same snapshot."""
    session.commit()
    session.connection(execution_options={"isolation_level": "REPEATABLE READ"})


def run_after_commit(
    session: Session, function: Callable[..., object], *arguments: Hashable
) -> None:
    """Registers function(*arguments). Identical registrations in one transaction run once."""
    session.info.setdefault(AFTER_COMMIT_KEY, {})[function, arguments] = None
