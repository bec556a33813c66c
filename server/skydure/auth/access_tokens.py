from dataclasses import dataclass
from datetime import timedelta

import jwt

from skydure.clock import get_current_time
from skydure.errors import UnauthorizedError
from skydure.settings import get_settings
from skydure.teams.models import Member

ALGORITHM = "HS256"
ACCESS_TOKEN_LIFETIME = timedelta(minutes=15)


@dataclass(frozen=True)
class AccessClaims:
    member_id: int
    team_id: int | None
    token_version: int


def load_signing_key() -> jwt.Key:
    return jwt.Key.load(get_settings().signing_secret.get_secret_value(), ALGORITHM)


def create_access_token(member: Member) -> str:
    claims = {
        "sub": str(member.id),
        "teamId": None if member.team_id is None else str(member.team_id),
        "version": member.token_version,
        "exp": get_current_time() + ACCESS_TOKEN_LIFETIME,
    }
    return jwt.encode(claims, load_signing_key(), ALGORITHM)


def decode_access_token(access_token: str) -> AccessClaims:
    try:
        claims = jwt.decode(
            access_token, load_signing_key(), [ALGORITHM], options={"require": ["exp", "sub"]}
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError("The access token is invalid or expired.") from error
    team_id = None if claims["teamId"] is None else int(claims["teamId"])
    return AccessClaims(int(claims["sub"]), team_id, claims["version"])
