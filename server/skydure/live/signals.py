"""Tells every API process, through Redis, what changed. A signal carries no data."""

from enum import StrEnum

from sqlalchemy.orm import Session

from skydure.database import run_after_commit
from skydure.redis_client import get_redis
from skydure.schemas import Id, Schema
from skydure.settings import get_settings


class SignalType(StrEnum):
    PARCELS = "parcels"
    MESSAGES = "messages"
    PROJECT = "project"
    TEAM = "team"


class Signal(Schema, frozen=True):
    type: SignalType
    team_id: Id
    project_id: Id | None


def get_channel_name() -> str:
    return f"{get_settings().redis_key_prefix}live"


def publish_signal(signal: Signal) -> None:
    get_redis().publish(get_channel_name(), signal.model_dump_json())


def publish_after_commit(
    session: Session, signal_type: SignalType, *, team_id: int, project_id: int | None = None
) -> None:
    signal = Signal(type=signal_type, team_id=team_id, project_id=project_id)
    run_after_commit(session, publish_signal, signal)
