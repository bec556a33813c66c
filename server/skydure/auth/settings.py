from functools import cache
from typing import Annotated

import limits
from pydantic import Field, PlainValidator
from pydantic_settings import NoDecode

from skydure.settings import EnvironmentSettings

RateLimit = Annotated[limits.RateLimitItem, NoDecode, PlainValidator(limits.parse)]


class AuthSettings(EnvironmentSettings):
    password_hash_rounds: int = Field(default=12, ge=4, le=16)

    # A carrier NAT puts a whole crew behind one IP address, so these three are high.
    rate_limit_sign_in_per_ip: RateLimit = Field(default="600/10 minutes")
    rate_limit_sign_up_per_ip: RateLimit = Field(default="200/hour")
    rate_limit_reset_per_ip: RateLimit = Field(default="300/hour")

    rate_limit_password_attempts_per_email: RateLimit = Field(default="10/15 minutes")
    rate_limit_reset_mails_per_email: RateLimit = Field(default="5/hour")
    rate_limit_invitations_per_admin: RateLimit = Field(default="200/day")
    rate_limit_invitations_per_recipient: RateLimit = Field(default="5/hour")
    rate_limit_code_attempts_per_member: RateLimit = Field(default="20/hour")


@cache
def get_auth_settings() -> AuthSettings:
    return AuthSettings()
