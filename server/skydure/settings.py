"""Settings that every process reads from the environment. A domain keeps its own beside it."""

from functools import cache

from pydantic import Field, SecretStr
from pydantic_settings import BaseSettings, SettingsConfigDict


class EnvironmentSettings(BaseSettings):
    model_config = SettingsConfigDict(env_ignore_empty=True, hide_input_in_errors=True)


class DatabaseSettings(EnvironmentSettings):
    database_url: str
    database_pool_size: int = Field(default=20, ge=2, le=30)


class Settings(EnvironmentSettings):
    redis_url: str
    redis_key_prefix: str = "skydure:"
    signing_secret: SecretStr = Field(min_length=32)
    cors_origins: list[str] = []
    log_level: str = "INFO"


@cache
def get_database_settings() -> DatabaseSettings:
    return DatabaseSettings()


@cache
def get_settings() -> Settings:
    return Settings()
