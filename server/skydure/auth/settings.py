from functools import cache
from typing import Annotated

import limits
from pydantic import Field, PlainValidator
from pydantic_settings import NoDecode

from skydure.settings import EnvironmentSettings

RateLimit = Annotated[
    limits.RateLimitItem, NoDecode, PlainValidator(limits.parse), Field(validate_default=False)
]


class AuthSettings(EnvironmentSettings):
    password_hash_rounds: int = Field(default=12, ge=4, le=16)

    # A carrier NAT puts a whole team behind one IP address, so these three are high.
    rate_limit_sign_in_per_ip: RateLimit = limits.parse("600/10 minutes")
    rate_limit_sign_up_per_ip: RateLimit = limits.parse("200/hour")
    rate_limit_reset_per_ip: RateLimit = limits.parse("300/hour")

    rate_limit_password_attempts_per_email: RateLimit = limits.parse("10/15 minutes")
    rate_limit_reset_mails_per_email: RateLimit = limits.parse("5/hour")
    rate_limit_invitations_per_admin: RateLimit = limits.parse("200/day")
    rate_limit_invitations_per_recipient: RateLimit = limits.parse("5/hour")
    rate_limit_code_attempts_per_member: RateLimit = limits.parse("20/hour")


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
