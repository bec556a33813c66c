"""Bounds concurrent password hashing, which would otherwise take the threads that sync needs."""

import asyncio
import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import Depends, FastAPI, Request

MAX_SLOT_COUNT = 4


@asynccontextmanager
async def create_hashing_slots(app: FastAPI) -> AsyncIterator[None]:
    app.state.hashing_semaphore = asyncio.Semaphore(min(MAX_SLOT_COUNT, os.cpu_count() or 1))
    yield


async def reserve_hashing_slot(request: Request) -> AsyncIterator[None]:
    async with request.app.state.hashing_semaphore:
        yield


# As a route-level dependency it resolves before the session, so a waiting request holds nothing.
HASHING_SLOT = Depends(reserve_hashing_slot, scope="function")
