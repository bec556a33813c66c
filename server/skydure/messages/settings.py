from datetime import timedelta
from functools import cache
from typing import Literal, Self

from pydantic import Field, SecretStr, model_validator

from skydure.settings import EnvironmentSettings

SENDER_NUMBER_PATTERN = r"^[0-9]{8,12}$"


class MessageSettings(EnvironmentSettings):
    send_delay_seconds: int = Field(default=30, ge=0, le=3600)
    send_window_start_hour: int = Field(default=7, ge=0, le=23)
    send_window_end_hour: int = Field(default=21, ge=1, le=24)
    default_sender_number: str | None = Field(default=None, pattern=SENDER_NUMBER_PATTERN)

    @model_validator(mode="after")
    def validate_window(self) -> Self:
        if self.send_window_start_hour >= self.send_window_end_hour:
            raise ValueError("SEND_WINDOW_START_HOUR must be less than SEND_WINDOW_END_HOUR")
        return self

    @property
    def send_delay(self) -> timedelta:
        return timedelta(seconds=self.send_delay_seconds)


class SmppSettings(EnvironmentSettings):
    """Only the gateway worker reads these."""

    smpp_host: str
    smpp_port: int = Field(ge=1, le=65535)
    smpp_tls: bool = True
    # SMPP 3.4 limits these fields, and smpplib truncates a longer value without an error.
    smpp_system_id: str = Field(max_length=15)
    smpp_password: SecretStr = Field(max_length=8)
    smpp_system_type: str = Field(default="", max_length=12)
    smpp_receipt_id_format: Literal["same", "decimal"] = "same"
    smpp_rate_per_second: float = Field(default=10, gt=0)
    smpp_timeout_seconds: float = Field(default=10, gt=0, le=30)
    smpp_enquire_link_seconds: float = Field(default=30, gt=0)
    smpp_reconnect_seconds: float = Field(default=5, gt=0)


@cache
def get_message_settings() -> MessageSettings:
    return MessageSettings()
