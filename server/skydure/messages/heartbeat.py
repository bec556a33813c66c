"""Lets the API tell whether the gateway worker is connected to the provider."""

from datetime import timedelta

from sqlalchemy import delete
from sqlalchemy.orm import Session

from skydure.clock import get_current_time
from skydure.messages.models import GatewayHeartbeat

HEARTBEAT_ID = 1
HEARTBEAT_INTERVAL = timedelta(seconds=5)
HEARTBEAT_TIMEOUT = timedelta(seconds=20)


def record_heartbeat(session: Session) -> None:
    session.merge(GatewayHeartbeat(id=HEARTBEAT_ID, seen_at=get_current_time()))


def clear_heartbeat(session: Session) -> None:
    session.execute(delete(GatewayHeartbeat))


def is_gateway_reachable(session: Session) -> bool:
    heartbeat = session.get(GatewayHeartbeat, HEARTBEAT_ID)
    return heartbeat is not None and get_current_time() - heartbeat.seen_at < HEARTBEAT_TIMEOUT
