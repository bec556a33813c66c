from functools import cache

from pydantic import Field

from skydure.settings import EnvironmentSettings


class AuthSettings(EnvironmentSettings):
    password_hash_rounds: int = Field(default=12, ge=4, le=16)


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
