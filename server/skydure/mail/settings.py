from functools import cache
from typing import Literal

from pydantic import SecretStr

from skydure.settings import EnvironmentSettings


class MailSettings(EnvironmentSettings):
    smtp_host: str
    smtp_port: int = 587
    smtp_tls: Literal["tls", "starttls", "none"] = "starttls"
    smtp_username: str | None = None
    smtp_password: SecretStr | None = None
    mail_from: str


@cache
def get_mail_settings() -> MailSettings:
    return MailSettings()
