"""Route dependencies that identify the caller and check the role."""

from dataclasses import dataclass
from typing import Annotated

from fastapi import Depends
from fastapi.security import HTTPAuthorizationCredentials, HTTPBearer
from sqlalchemy.orm import Session

from skydure.auth.access_tokens import decode_access_token
from skydure.auth.errors import MemberDeactivatedError
from skydure.dependencies import RequestSession
from skydure.errors import ForbiddenError, UnauthorizedError
from skydure.teams.models import Member, Role

BearerCredentials = Annotated[
    HTTPAuthorizationCredentials | None, Depends(HTTPBearer(auto_error=False))
]


@dataclass(frozen=True)
class Caller:
    """An active member of a team."""

    member_id: int
    team_id: int
    role: Role
    work_team_id: int | None


def authenticate_member(session: Session, access_token: str) -> Member:
    """Reads the member on every call, so that a deactivation or role change applies at once."""
    claims = decode_access_token(access_token)
    member = session.get(Member, claims.member_id)
    if member is None or member.token_version != claims.token_version:
        raise UnauthorizedError("The access token was revoked.")
    if member.team_id != claims.team_id:
        raise UnauthorizedError("The access token's teamId is outdated.")
    return member


def build_caller(member: Member) -> Caller:
    if not member.active:
        raise MemberDeactivatedError(f"member_id={member.id} is deactivated.")
    if member.team_id is None or member.role is None:
        raise ForbiddenError(f"member_id={member.id} has no team.")
    return Caller(member.id, member.team_id, member.role, member.work_team_id)


def require_member(session: RequestSession, credentials: BearerCredentials) -> Member:
    if credentials is None:
        raise UnauthorizedError("The Authorization header has no bearer token.")
    return authenticate_member(session, credentials.credentials)


# Any signed-in account, including a deactivated one and one without a team.
CurrentAccount = Annotated[Member, Depends(require_member)]


class RequireRole:
    def __init__(self, *roles: Role) -> None:
        self.roles = roles

    async def __call__(self, member: CurrentAccount) -> Caller:
        caller = build_caller(member)
        if caller.role not in self.roles:
            raise ForbiddenError(f"role={caller.role} cannot call this route.")
        return caller


TeamCaller = Annotated[Caller, Depends(RequireRole(*Role))]
WriterCaller = Annotated[Caller, Depends(RequireRole(Role.ADMIN, Role.OPERATOR))]
AdminCaller = Annotated[Caller, Depends(RequireRole(Role.ADMIN))]
