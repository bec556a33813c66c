"""Converts exceptions to {code, detail} responses."""

from collections.abc import Mapping
from http import HTTPStatus

import structlog
from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import OperationalError
from starlette.exceptions import HTTPException

from skydure.errors import ApiError, InvalidRequestError, ServiceUnavailableError

logger = structlog.get_logger()

MAX_REPORTED_ERROR_COUNT = 5


def build_error_response(
    status_code: int, code: str, detail: str, headers: Mapping[str, str] | None
) -> JSONResponse:
    return JSONResponse({"code": code, "detail": detail}, status_code, headers)


def register_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error.status_code, error.code, error.detail, error.headers)

    @app.exception_handler(HTTPException)
    async def handle_http_error(request: Request, error: HTTPException) -> JSONResponse:
        code = to_camel(HTTPStatus(error.status_code).name.lower())
        return build_error_response(error.status_code, code, error.detail, error.headers)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The default handler echoes the input, which can be a password or a phone number.
        detail = "; ".join(
            f"{'.'.join(map(str, item['loc']))}: {item['msg']}"
            for item in error.errors()[:MAX_REPORTED_ERROR_COUNT]
        )
        return await handle_api_error(request, InvalidRequestError(detail))

    @app.exception_handler(OperationalError)
    async def handle_database_error(request: Request, error: OperationalError) -> JSONResponse:
        logger.error("database_unavailable", exc_info=error)
        return await handle_api_error(request, ServiceUnavailableError("The database failed."))
