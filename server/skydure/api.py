"""The HTTP API. Run it with `uvicorn --factory skydure.api:create_app`."""

import asyncio
import gc
import sys
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from fastapi import FastAPI
from fastapi.middleware.cors import CORSMiddleware
from fastapi.middleware.gzip import GZipMiddleware
from starlette.middleware.body_limit import RequestBodyLimitMiddleware

from skydure.auth.router import router as auth_router
from skydure.dashboard.router import router as dashboard_router
from skydure.error_handlers import register_error_handlers
from skydure.health.router import router as health_router
from skydure.imports.router import router as imports_router
from skydure.live.hub import LiveHub
from skydure.live.router import router as live_router
from skydure.logs import configure_logging
from skydure.messages.router import router as messages_router
from skydure.middleware import NoStoreMiddleware
from skydure.parcels.router import router as parcels_router
from skydure.projects.router import router as projects_router
from skydure.schemas import ErrorResponse
from skydure.settings import get_database_settings, get_settings
from skydure.sync.router import router as sync_router
from skydure.teams.router import router as teams_router

# The import route sets its own, larger limit.
MAX_REQUEST_BODY_BYTES = 4 * 1024 * 1024
GZIP_LEVEL = 3
# A thread that holds a project's lock waits this long for the interpreter after each query.
# The default of 5 ms multiplies the lock's duration whenever another request is computing.
THREAD_SWITCH_INTERVAL_SECONDS = 0.0005

ROUTERS = (
    auth_router,
    teams_router,
    projects_router,
    imports_router,
    parcels_router,
    sync_router,
    messages_router,
    dashboard_router,
    live_router,
    health_router,
)


@asynccontextmanager
async def manage_lifespan(app: FastAPI) -> AsyncIterator[None]:
    app.state.connection_semaphore = asyncio.Semaphore(get_database_settings().database_pool_size)
    app.state.live_hub = LiveHub()
    relay_task = asyncio.create_task(app.state.live_hub.relay_signals())
    yield
    relay_task.cancel()


def build_api() -> FastAPI:
    """Builds the routes without reading settings, which is enough to export the schema."""
    app = FastAPI(
        title="SkyDure API",
        version="1.0.0",
        lifespan=manage_lifespan,
        generate_unique_id_function=lambda route: route.name,
        responses={"4XX": {"model": ErrorResponse}, 503: {"model": ErrorResponse}},
    )
    register_error_handlers(app)
    for router in ROUTERS:
        app.include_router(router)
    return app


def create_app() -> FastAPI:
    configure_logging()
    app = build_api()
    app.add_middleware(RequestBodyLimitMiddleware, max_body_size=MAX_REQUEST_BODY_BYTES)
    app.add_middleware(NoStoreMiddleware)
    app.add_middleware(GZipMiddleware, compresslevel=GZIP_LEVEL)
    app.add_middleware(
        CORSMiddleware,
        allow_origins=get_settings().cors_origins,
        allow_methods=["*"],
        allow_headers=["*"],
    )
    # Otherwise every full collection during a large response traverses all imported modules.
    gc.freeze()
    sys.setswitchinterval(THREAD_SWITCH_INTERVAL_SECONDS)
    return app
