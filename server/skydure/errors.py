"""Errors that reach the client as {code, detail}. The app translates the code."""

from typing import ClassVar


class ApiError(Exception):
    status_code: ClassVar[int]
    code: ClassVar[str]

    def __init__(self, detail: str, *, headers: dict[str, str] | None = None) -> None:
        super().__init__(detail)
        self.detail = detail
        self.headers = headers


class UnauthorizedError(ApiError):
    status_code = 401
    code = "unauthorized"


class ForbiddenError(ApiError):
    status_code = 403
    code = "forbidden"


class NotFoundError(ApiError):
    status_code = 404
    code = "notFound"


class ConflictError(ApiError):
    status_code = 409
    code = "conflict"


class InvalidRequestError(ApiError):
    status_code = 422
    code = "invalidRequest"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "serviceUnavailable"
