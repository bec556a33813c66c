"""The WebSocket. Its first frame carries the access token, which keeps it out of URLs and logs."""

import asyncio
import time
from contextlib import suppress

import anyio
from fastapi import APIRouter, WebSocket, WebSocketDisconnect, status
from fastapi.concurrency import run_in_threadpool
from pydantic import ValidationError
from sqlalchemy.exc import OperationalError

from skydure.errors import ApiError, UnauthorizedError
from skydure.live.audience import Audience, load_audience
from skydure.live.hub import LiveHub, SubscriptionLostError
from skydure.live.signals import SignalType
from skydure.schemas import Schema

router = APIRouter()

AUTHENTICATION_TIMEOUT_SECONDS = 10
PING_INTERVAL_SECONDS = 20
# Each signal makes a client refetch, so a busy project is reported at a limited rate.
SEND_INTERVAL_SECONDS = 0.5
# A close code is this value plus the HTTP status: 4401 or 4403.
APPLICATION_CLOSE_CODE_BASE = 4000


class AuthenticationFrame(Schema):
    access_token: str


@router.websocket("/live")
async def stream_signals(websocket: WebSocket) -> None:
    await websocket.accept()
    with suppress(WebSocketDisconnect):
        access_token = await receive_access_token(websocket)
        async with anyio.create_task_group() as task_group:
            task_group.start_soon(cancel_on_disconnect, websocket, task_group.cancel_scope)
            with suppress(WebSocketDisconnect):
                await serve_connection(websocket, access_token)
            task_group.cancel_scope.cancel()


async def receive_access_token(websocket: WebSocket) -> str | None:
    try:
        frame = await asyncio.wait_for(websocket.receive_text(), AUTHENTICATION_TIMEOUT_SECONDS)
        return AuthenticationFrame.model_validate_json(frame).access_token
    except (TimeoutError, KeyError, ValidationError):  # A binary frame raises KeyError.
        return None


async def cancel_on_disconnect(websocket: WebSocket, cancel_scope: anyio.CancelScope) -> None:
    while (await websocket.receive())["type"] != "websocket.disconnect":
        pass
    cancel_scope.cancel()


async def serve_connection(websocket: WebSocket, access_token: str | None) -> None:
    try:
        if access_token is None:
            raise UnauthorizedError("The first frame has no accessToken.")
        await forward_signals(websocket, access_token)
    except ApiError as error:
        await websocket.close(APPLICATION_CLOSE_CODE_BASE + error.status_code, error.code)
    except (SubscriptionLostError, OperationalError):
        await websocket.close(status.WS_1013_TRY_AGAIN_LATER)


async def reload_audience(websocket: WebSocket, access_token: str) -> Audience:
    async with websocket.app.state.connection_semaphore:
        return await run_in_threadpool(load_audience, access_token)


async def forward_signals(websocket: WebSocket, access_token: str) -> None:
    hub: LiveHub = websocket.app.state.live_hub
    audience = await reload_audience(websocket, access_token)
    with hub.subscribe_to_team(audience.caller.team_id) as subscription:
        await websocket.send_json({"type": "ready"})
        ping_time = time.monotonic() + PING_INTERVAL_SECONDS
        while True:
            signals = await subscription.take_signals(ping_time - time.monotonic())
            is_ping_due = time.monotonic() >= ping_time
            if is_ping_due or any(signal.type is SignalType.TEAM for signal in signals):
                audience = await reload_audience(websocket, access_token)
            if is_ping_due:
                await websocket.send_json({"type": "ping"})
                ping_time = time.monotonic() + PING_INTERVAL_SECONDS
            for signal in filter(audience.may_receive, signals):
                await websocket.send_text(
                    signal.model_dump_json(by_alias=True, exclude={"team_id"})
                )
            # All sockets wake together, so that their dashboards share one totals query.
            await asyncio.sleep(SEND_INTERVAL_SECONDS - time.time() % SEND_INTERVAL_SECONDS)
