"""The per-request database session."""

from collections.abc import AsyncIterator, Iterator
from typing import Annotated

from fastapi import Depends, Request
from sqlalchemy.orm import Session

from skydure.database import open_transaction


async def reserve_connection(request: Request) -> AsyncIterator[None]:
    """Queues excess requests in the event loop.

    Otherwise they occupy every worker thread while they wait for the connection pool, and the
    requests that hold a connection deadlock waiting for a thread.
    """
    async with request.app.state.connection_semaphore:
        yield


def provide_session(
    _: Annotated[None, Depends(reserve_connection, scope="function")],
) -> Iterator[Session]:
    with open_transaction() as session:
        yield session


# The "function" scope commits before the response is sent, so a 2xx means that the data is stored.
RequestSession = Annotated[Session, Depends(provide_session, scope="function")]
