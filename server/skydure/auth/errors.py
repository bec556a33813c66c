from skydure.errors import ApiError, ConflictError, InvalidRequestError, UnauthorizedError


class InvalidCredentialsError(UnauthorizedError):
    code = "invalidCredentials"


class InvalidRefreshTokenError(UnauthorizedError):
    code = "invalidRefreshToken"


class MemberDeactivatedError(UnauthorizedError):
    """A 401, so that the app refreshes its session and reads `active` from the response."""

    code = "memberDeactivated"


class EmailTakenError(ConflictError):
    code = "emailTaken"


class WeakPasswordError(InvalidRequestError):
    code = "weakPassword"


class WrongPasswordError(InvalidRequestError):
    code = "wrongPassword"


class InvalidCodeError(InvalidRequestError):
    code = "invalidCode"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rateLimited"
