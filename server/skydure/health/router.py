from typing import Literal

from fastapi import APIRouter
from redis import RedisError
from sqlalchemy import select

from skydure.dependencies import RequestSession
from skydure.redis_client import get_redis
from skydure.schemas import Schema

router = APIRouter(tags=["health"])


class HealthResponse(Schema):
    status: Literal["ok", "degraded"]


@router.get("/health")
async def get_health() -> HealthResponse:
    """Answers while the process runs."""
    return HealthResponse(status="ok")


@router.get("/ready")
def get_readiness(session: RequestSession) -> HealthResponse:
    """Answers 503 without MySQL, and `degraded` without Redis, when sync still works."""
    session.execute(select(1))
    try:
        get_redis().ping()
    except RedisError:
        return HealthResponse(status="degraded")
    return HealthResponse(status="ok")
